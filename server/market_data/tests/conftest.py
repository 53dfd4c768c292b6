from datetime import timedelta

import pytest
from django.utils import timezone

from core.providers import ProviderSettings


@pytest.fixture(autouse=True)
def configure_providers(settings, provider):
    settings.RATES_PROVIDER = ProviderSettings(provider.url)
    settings.PRICES_PROVIDER = ProviderSettings(provider.url, "test-key")


@pytest.fixture
def expire_cache(monkeypatch):
    """Returns a function that moves the clock past the maximum age of rates and prices."""
    later = timezone.now() + timedelta(hours=2)
    return lambda: monkeypatch.setattr(timezone, "now", lambda: later)
