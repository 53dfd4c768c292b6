import logging
from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from billing import play
from billing.models import Subscription
from billing.reports import InvalidPurchaseError
from billing.services import apply_report, expire_subscriptions
from core.errors import ApiError

logger = logging.getLogger(__name__)

PLAY_REFRESH_INTERVAL = timedelta(hours=6)
# Within this distance of its expiry, a subscription is read on every run.
PLAY_RENEWAL_WINDOW = timedelta(hours=2)
# Covers Play's longest pause, three months, and its account hold.
PLAY_RECOVERY_PERIOD = timedelta(days=150)


@shared_task
def expire_subscriptions_task() -> None:
    expire_subscriptions()


@shared_task
def schedule_play_refreshes_task() -> None:
    """Play notifies only through Cloud Pub/Sub, so its subscriptions are polled."""
    now = timezone.now()
    subscriptions = Subscription.objects.filter(
        Q(reported_at__lte=now - PLAY_REFRESH_INTERVAL)
        | Q(expires_at__range=(now - PLAY_RENEWAL_WINDOW, now + PLAY_RENEWAL_WINDOW)),
        store=play.STORE,
        user__isnull=False,
        is_replaced=False,
        expires_at__gt=now - PLAY_RECOVERY_PERIOD,
    )
    for subscription_id in subscriptions.values_list("id", flat=True):
        refresh_play_subscription_task.delay(subscription_id)


@shared_task
def refresh_play_subscription_task(subscription_id: int) -> None:
    subscriptions = Subscription.objects.filter(id=subscription_id)
    try:
        apply_report(play.verify_purchase_token(subscriptions.get().store_id))
    except InvalidPurchaseError:
        # Play forgets a token 60 days after its expiry. The stored state runs out by itself.
        subscriptions.update(reported_at=timezone.now())
    except ApiError as error:
        logger.warning("Subscription %s was not refreshed: %s", subscription_id, error)
