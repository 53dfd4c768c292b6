"""The verifier of the app's fake store. It believes any proof, so only dev.settings lists it."""

from datetime import timedelta

from django.utils import timezone

from billing.reports import SubscriptionReport, get_product_plan_id

STORE = "dev"


def verify_fake_purchase(proof: str) -> SubscriptionReport:
    """`proof` is `<plan id>:<user id>`. A user has one subscription, which changes at once."""
    plan_id, _, user_id = proof.partition(":")
    now = timezone.now()
    return SubscriptionReport(
        store=STORE,
        store_id=user_id,
        plan_id=get_product_plan_id(f"app.sundry.{plan_id}.monthly"),
        account_id=user_id,
        purchased_at=now,
        reported_at=now,
        expires_at=now + timedelta(days=30),
    )
