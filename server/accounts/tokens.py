"""Per-device session tokens, stored as hashes."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from accounts.models import DeviceToken, User

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, so that most requests only read.
LAST_USED_RESOLUTION = timedelta(hours=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(token_hash=hash_token(token), user=user)
    return token


def authenticate_token(token: str) -> DeviceToken | None:
    """Return the live DeviceToken for `token` and extend its idle timeout."""
    now = timezone.now()
    device_token = (
        DeviceToken.objects.select_related("user")
        .filter(
            token_hash=hash_token(token),
            last_used_at__gt=now - TOKEN_IDLE_TIMEOUT,
            user__is_active=True,
        )
        .first()
    )
    if device_token and now - device_token.last_used_at > LAST_USED_RESOLUTION:
        DeviceToken.objects.filter(pk=device_token.pk).update(last_used_at=now)
    return device_token
