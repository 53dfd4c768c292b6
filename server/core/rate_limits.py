"""Rate limits that hold under concurrent requests and roll back with their transaction."""

import ipaddress
import math
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import ApiError
from core.models import RateCounter


def get_client_id(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, which one subscriber controls whole."""
    address = BaseThrottle().get_ident(request) or ""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))


def count_seconds_until(instant: datetime) -> int:
    return max(1, math.ceil((instant - timezone.now()).total_seconds()))


@transaction.atomic
def consume_rate_limit(*, key: str, limit: int, window: timedelta = timedelta(hours=1)) -> None:
    """Count one event for `key`, or raise a 429 when its window already holds `limit`."""
    now = timezone.now()
    counter, _ = RateCounter.objects.select_for_update().get_or_create(
        key=salted_hmac("rate-counter", key, algorithm="sha256").hexdigest(),
        defaults={"expires_at": now + window},
    )
    if counter.expires_at <= now:
        counter.count = 0
        counter.expires_at = now + window
    if counter.count >= limit:
        retry_after = count_seconds_until(counter.expires_at)
        raise ApiError(429, "rate_limited", "Rate limit exceeded.", retryAfterSeconds=retry_after)
    counter.count += 1
    counter.save()
