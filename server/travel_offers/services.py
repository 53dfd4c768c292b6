import hashlib
import json
import logging
from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.core.cache import cache

from accounts.models import User
from core.errors import ApiError
from core.http import UpstreamError
from core.rate_limits import consume_rate_limit
from travel_offers.provider import Offer

logger = logging.getLogger(__name__)

CACHE_TIMEOUT_SECONDS = 15 * 60
# Each uncached search costs the operator a paid upstream call.
HOURLY_SEARCHES_PER_USER = 30


def search_offers(
    *, user: User, query: dict[str, Any], fetch_offers: Callable[..., list[Offer]]
) -> list[Offer]:
    """Return the cached offers for `query`, or fetch them within the rate limit of `user`."""
    if not settings.TRAVEL_PROVIDER.url:
        raise ApiError(503, "not_configured", "TRAVEL_API_URL is not set.")
    query_digest = hashlib.sha256(json.dumps(query, sort_keys=True, default=str).lower().encode())
    cache_key = f"travel:{fetch_offers.__name__}:{query_digest.hexdigest()}"
    offers: list[Offer] | None = cache.get(cache_key)
    if offers is None:
        consume_rate_limit(key=f"travel:{user.pk}", limit=HOURLY_SEARCHES_PER_USER)
        try:
            offers = fetch_offers(**query)
        except UpstreamError as error:
            logger.warning("The travel search failed: %s", error)
            raise ApiError(502, "provider_error", "The travel provider failed.") from None
        cache.set(cache_key, offers, CACHE_TIMEOUT_SECONDS)
    return offers
