"""Applies verified reports to subscriptions, and subscriptions to their owners' plans."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.models import User
from billing.models import Subscription
from billing.reports import InvalidPurchaseError, SubscriptionReport
from core.errors import ApiError
from core.rate_limits import consume_rate_limit
from plans.access import RENEWAL_TOLERANCE
from plans.catalog import PlanId, get_plan_rank

HOURLY_PURCHASES_PER_USER = 60
# Longer than a billing period, so that every earlier proof of the subscription has expired.
UNOWNED_RETENTION = timedelta(days=35)


def submit_purchase(*, user: User, store: str, proof: str) -> None:
    """Verify `proof` and give its subscription to `user`. Submitting it again changes nothing."""
    if store not in settings.PURCHASE_VERIFIERS:
        raise InvalidPurchaseError(f"The store {store!r} is unknown.")
    consume_rate_limit(key=f"purchase:{user.id}", limit=HOURLY_PURCHASES_PER_USER)
    report = import_string(settings.PURCHASE_VERIFIERS[store])(proof)
    subscription = apply_report(report, claimant=user)
    if subscription.user_id != user.id:
        raise ApiError(409, "purchase_taken", "The purchase belongs to another account.")
    if not subscription.is_active:
        raise ApiError(409, "purchase_inactive", "The purchase has expired or was revoked.")


def find_account_id(account_id: str | None) -> UUID | None:
    try:
        user_id = UUID(account_id or "")
    except ValueError:
        return None
    return user_id if User.objects.filter(id=user_id).exists() else None


@transaction.atomic
def apply_report(report: SubscriptionReport, *, claimant: User | None = None) -> Subscription:
    """Store `report` unless a newer one is known.

    The owner is the account that the purchase names. If that account does not exist, it is the
    present owner, then the owner of the replaced subscription, and only then `claimant`.
    """
    values = {
        "plan_id": report.plan_id,
        "expires_at": report.expires_at,
        "is_revoked": report.is_revoked,
        "purchased_at": report.purchased_at,
        "reported_at": report.reported_at,
    }
    subscriptions = Subscription.objects.select_for_update().filter(store=report.store)
    subscription, _ = subscriptions.get_or_create(
        store=report.store, store_id=report.store_id, defaults=values
    )
    replaced = subscriptions.filter(store_id=report.replaced_store_id or "").first()
    previous_owner_ids = [subscription.user_id, replaced.user_id if replaced else None]

    if (report.purchased_at, report.reported_at) >= (
        subscription.purchased_at,
        subscription.reported_at,
    ):
        for name, value in values.items():
            setattr(subscription, name, value)
        subscription.user_id = find_account_id(report.account_id) or subscription.user_id
    apply_renewal(subscription, report)
    if subscription.user_id is None and replaced:
        subscription.user_id = replaced.user_id
    if subscription.user_id is None:
        subscription.user = claimant
    subscription.save()

    if replaced and subscription.is_active:
        subscriptions.filter(pk=replaced.pk).update(is_replaced=True)
    for user_id in sorted(set(filter(None, [*previous_owner_ids, subscription.user_id]))):
        update_user_plan(user_id=user_id)
    return subscription


def apply_renewal(subscription: Subscription, report: SubscriptionReport) -> None:
    last_reported_at = subscription.renewal_reported_at or report.reported_at
    if report.renewal and report.reported_at >= last_reported_at:
        subscription.will_renew = report.renewal.will_renew
        subscription.grace_ends_at = report.renewal.grace_ends_at
        subscription.renewal_reported_at = report.reported_at


@transaction.atomic
def update_user_plan(*, user_id: UUID) -> None:
    """Copy the highest active subscription onto the user, where each request reads it."""
    users = User.objects.select_for_update(no_key=True).filter(id=user_id)
    if not users:
        return
    best = max(
        (item for item in Subscription.objects.filter(user_id=user_id) if item.is_active),
        key=lambda item: (get_plan_rank(item.plan_id), item.access_ends_at),
        default=None,
    )
    if best is None:
        users.update(plan_id=PlanId.FREE, renews_at=None, will_renew=False, subscription_store="")
    else:
        users.update(
            plan_id=best.plan_id,
            renews_at=best.access_ends_at,
            will_renew=best.will_renew,
            subscription_store=best.store,
        )


def expire_subscriptions() -> None:
    """Catch up with subscriptions that ended without a message from their store."""
    now = timezone.now()
    lapsed_users = User.objects.filter(renews_at__lte=now).exclude(
        will_renew=True, renews_at__gt=now - RENEWAL_TOLERANCE
    )
    for user_id in lapsed_users.values_list("id", flat=True):
        update_user_plan(user_id=user_id)
    Subscription.objects.filter(user=None, expires_at__lte=now - UNOWNED_RETENTION).delete()
