"""A shared cache of a provider: one caller refreshes a key, and a failure keeps its value."""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.core.cache import cache
from django.utils import timezone

from core.errors import ApiError
from core.http import UpstreamError
from core.providers import ProviderSettings

logger = logging.getLogger(__name__)

FETCH_TIMEOUT_SECONDS = 8
LOCK_TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.05
RETRY_DELAY = timedelta(minutes=1)
RETENTION = timedelta(days=30)

# Receives each key's cached value or None. Returns a value for each key that the provider
# answered, with None for a key that it does not know. An omitted key has failed.
Fetcher = Callable[[dict[str, Any]], dict[str, Any]]


@dataclass(frozen=True)
class Entry:
    value: Any
    refresh_at: datetime
    has_failed: bool


def require_provider(provider: ProviderSettings) -> None:
    if not provider.url:
        raise ApiError(503, "not_configured", "No provider address is configured.")


@dataclass(frozen=True)
class ProviderCache:
    prefix: str
    max_age: timedelta
    fetch: Fetcher

    def get_values(self, keys: list[str]) -> dict[str, Any]:
        """Return the values that exist, or raise a 502 when there are none because of a failure."""
        due_keys = self.list_due_keys(keys)
        locked_keys = [
            key
            for key in due_keys
            if cache.add(self.build_lock_key(key), True, LOCK_TIMEOUT_SECONDS)
        ]
        if locked_keys:
            try:
                # Another caller may have refreshed a key between the read and the lock.
                self.refresh_entries(self.list_due_keys(locked_keys))
            finally:
                cache.delete_many([self.build_lock_key(key) for key in locked_keys])

        entries = self.wait_for_entries(keys)
        values = {key: entry.value for key, entry in entries.items() if entry.value is not None}
        if not values and any(key not in entries or entries[key].has_failed for key in keys):
            raise ApiError(502, "provider_error", "The provider failed and nothing is cached.")
        return values

    def build_lock_key(self, key: str) -> str:
        return f"{self.prefix}-lock:{key}"

    def read_entries(self, keys: list[str]) -> dict[str, Entry]:
        stored = cache.get_many([f"{self.prefix}:{key}" for key in keys])
        return {key: entry for key in keys if (entry := stored.get(f"{self.prefix}:{key}"))}

    def list_due_keys(self, keys: list[str]) -> list[str]:
        entries, now = self.read_entries(keys), timezone.now()
        return [key for key in keys if key not in entries or entries[key].refresh_at <= now]

    def refresh_entries(self, keys: list[str]) -> None:
        if not keys:
            return
        entries = self.read_entries(keys)
        cached_values = {key: entries[key].value if key in entries else None for key in keys}
        try:
            fetched_values = self.fetch(cached_values)
        except UpstreamError as error:
            logger.warning("Refreshing %s failed: %s", self.prefix, error)
            fetched_values = {}
        new_entries = {
            f"{self.prefix}:{key}": Entry(
                value=fetched_values.get(key) or cached_value,
                refresh_at=timezone.now()
                + (self.max_age if key in fetched_values else RETRY_DELAY),
                has_failed=key not in fetched_values,
            )
            for key, cached_value in cached_values.items()
        }
        cache.set_many(new_entries, RETENTION.total_seconds())

    def wait_for_entries(self, keys: list[str]) -> dict[str, Entry]:
        """Wait only for keys that another caller is fetching for the first time."""
        expires_at = time.monotonic() + FETCH_TIMEOUT_SECONDS
        while len(entries := self.read_entries(keys)) < len(keys) and time.monotonic() < expires_at:
            time.sleep(POLL_INTERVAL_SECONDS)
        return entries
