"""Fixtures for all tests. PostgreSQL, Redis, SMTP and the provider's HTTP are real."""

import threading
import uuid

import pytest
import redis
from django.conf import settings as django_settings

from accounts.tokens import create_token
from core.providers import ProviderSettings
from core.tests.helpers import SchemaCheckingClient, find_free_port
from dev.accounts import reset_test_account
from dev.stand_ins import inbox
from dev.stand_ins.server import StandInServer


@pytest.fixture(scope="session")
def smtp_server():
    controller = inbox.start_smtp_server(find_free_port())
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def stand_in_server():
    server = StandInServer(0)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.shutdown()


@pytest.fixture
def provider(stand_in_server):
    stand_in_server.scripted_replies.clear()
    stand_in_server.requests.clear()
    return stand_in_server


@pytest.fixture(autouse=True)
def isolate_services(db, settings, smtp_server, provider, tmp_path):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = smtp_server.hostname, smtp_server.port
    settings.EMAIL_HOST_USER, settings.EMAIL_USE_TLS, settings.EMAIL_USE_SSL = "", False, False
    settings.CHAT_PROVIDER = ProviderSettings(f"{provider.url}/v1", "test-key", "test-model")
    settings.MEDIA_ROOT = tmp_path
    inbox.messages.clear()
    with redis.Redis.from_url(django_settings.REDIS_URL) as redis_client:
        for key in redis_client.scan_iter(f"{django_settings.REDIS_KEY_PREFIX}:*"):
            redis_client.delete(key)


@pytest.fixture
def guest_client():
    return SchemaCheckingClient()


@pytest.fixture
def create_client():
    """Returns a function that signs in a new user in the state of a test login."""

    def create(account="free"):
        user = reset_test_account(account=account, email=f"{uuid.uuid4().hex}@sundry.test")
        return SchemaCheckingClient(user=user, token=create_token(user=user))

    return create


@pytest.fixture
def client(create_client):
    return create_client("free")
