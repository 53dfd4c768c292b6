"""What a store's verifier returns: verified facts, in terms that are the same for every store."""

from dataclasses import dataclass
from datetime import datetime

from billing.models import PLAN_ID_BY_PRODUCT_ID
from core.errors import ApiError


@dataclass(frozen=True)
class RenewalReport:
    will_renew: bool
    grace_ends_at: datetime | None = None


@dataclass(frozen=True)
class SubscriptionReport:
    store: str
    store_id: str
    plan_id: str
    # The user id that the app attached to the purchase.
    account_id: str | None
    purchased_at: datetime
    reported_at: datetime
    expires_at: datetime
    is_revoked: bool = False
    # None when the proof says nothing of renewal, as with Apple's signed transaction.
    renewal: RenewalReport | None = None
    replaced_store_id: str | None = None


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "purchase_invalid", message)


class StoreNotConfiguredError(ApiError):
    def __init__(self, setting_names: str) -> None:
        super().__init__(503, "not_configured", f"Verification requires {setting_names}.")


def get_product_plan_id(product_id: str | None) -> str:
    if product_id not in PLAN_ID_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"The product {product_id!r} is not a plan.")
    return PLAN_ID_BY_PRODUCT_ID[product_id]
