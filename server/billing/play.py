"""Reads and acknowledges subscriptions through the Google Play Developer API."""

import json
import logging
from datetime import datetime
from functools import cache, partial
from typing import Any
from urllib.parse import quote

from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from billing.reports import (
    InvalidPurchaseError,
    RenewalReport,
    StoreNotConfiguredError,
    SubscriptionReport,
    get_product_plan_id,
)
from core.errors import ApiError
from core.http import Deadline, UpstreamError, fetch_bytes

logger = logging.getLogger(__name__)

STORE = "google"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
# Play answers these for a token that is malformed, another app's, or long expired.
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}
GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


@cache
def load_credentials(path: str) -> Credentials:
    return Credentials.from_service_account_file(path, scopes=[OAUTH_SCOPE])


def call_play(method: str, path: str, **options: Any) -> bytes:
    if not (settings.PLAY_API_URL and settings.PLAY_SERVICE_ACCOUNT_PATH):
        raise StoreNotConfiguredError("PLAY_API_URL and PLAY_SERVICE_ACCOUNT_PATH")
    credentials = load_credentials(settings.PLAY_SERVICE_ACCOUNT_PATH)
    application_path = f"androidpublisher/v3/applications/{settings.STORE_BUNDLE_ID}"
    try:
        if not credentials.valid:
            credentials.refresh(partial(Request(), timeout=TIMEOUT_SECONDS))
        return fetch_bytes(
            method,
            f"{settings.PLAY_API_URL}/{application_path}/purchases/{path}",
            deadline=Deadline(TIMEOUT_SECONDS),
            headers={"Authorization": f"Bearer {credentials.token}"},
            **options,
        )
    except GoogleAuthError as error:
        raise ApiError(503, "provider_error", "Google issued no access token.") from error
    except UpstreamError as error:
        if method == "GET" and error.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidPurchaseError("Google Play does not know the purchase token.") from error
        raise ApiError(503, "provider_error", f"Google Play failed: {error}") from error


def acknowledge_purchase(product_id: str, token_path: str) -> None:
    """A failure does not withhold a paid plan: the next scheduled read tries again."""
    try:
        call_play("POST", f"subscriptions/{product_id}/{token_path}:acknowledge", json={})
    except ApiError as error:
        logger.warning("A purchase of %s was not acknowledged: %s", product_id, error)


def verify_purchase_token(token: str) -> SubscriptionReport:
    """Also acknowledges a paid purchase, which Play would otherwise refund after three days."""
    if len(token) > 1024 or not token.strip("."):
        raise InvalidPurchaseError("The purchase token is malformed.")
    token_path = f"tokens/{quote(token, safe='')}"
    requested_at = timezone.now()
    purchase = json.loads(call_play("GET", f"subscriptionsv2/{token_path}"))
    if "testPurchase" in purchase and not settings.ACCEPT_TEST_PURCHASES:
        raise InvalidPurchaseError("Test purchases require ACCEPT_TEST_PURCHASES.")

    # A pending purchase has no expiryTime, and a deferred replacement has two items.
    line_item = max(purchase["lineItems"], key=lambda item: item.get("expiryTime", ""))
    expiry_time = line_item.get("expiryTime")
    plan_id = get_product_plan_id(line_item["productId"])
    is_granted = purchase["subscriptionState"] in GRANTING_STATES
    if is_granted and purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING":
        acknowledge_purchase(line_item["productId"], token_path)

    return SubscriptionReport(
        store=STORE,
        store_id=token,
        plan_id=plan_id,
        account_id=purchase.get("externalAccountIdentifiers", {}).get(
            "obfuscatedExternalAccountId"
        ),
        # Play answers with the present state, so the time of the request alone orders reports.
        purchased_at=requested_at,
        reported_at=requested_at,
        expires_at=datetime.fromisoformat(expiry_time) if expiry_time else requested_at,
        is_revoked=not is_granted,
        renewal=RenewalReport(
            will_renew=line_item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False)
        ),
        replaced_store_id=purchase.get("linkedPurchaseToken"),
    )
