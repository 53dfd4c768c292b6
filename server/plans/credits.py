"""AI credits. A period starts each calendar month (UTC), and once more when the trial ends."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from plans.access import get_effective_plan


def get_month_start(instant: datetime) -> datetime:
    return instant.replace(day=1, hour=0, minute=0, second=0, microsecond=0)


def get_period_start(user: User) -> datetime:
    now = timezone.now()
    month_start = get_month_start(now)
    if user.trial_ends_at and month_start < user.trial_ends_at <= now:
        return user.trial_ends_at
    return month_start


def get_period_end(user: User) -> datetime:
    now = timezone.now()
    month_end = get_month_start(get_month_start(now) + timedelta(days=31))
    if user.trial_ends_at and now < user.trial_ends_at < month_end:
        return user.trial_ends_at
    return month_end


def get_credits_used(user: User) -> int:
    return user.ai_credits_used if user.ai_credits_period_start == get_period_start(user) else 0


@transaction.atomic
def spend_credit(*, user_id: UUID) -> datetime:
    """Spend one credit and return the start of the period that it was charged in."""
    user = User.objects.select_for_update().get(id=user_id)
    credits_used = get_credits_used(user)
    limit = get_effective_plan(user).monthly_ai_credits
    if limit is not None and credits_used >= limit:
        raise ApiError(402, "quota_exceeded", f"All {limit} AI credits of this period are used.")
    period_start = get_period_start(user)
    User.objects.filter(id=user_id).update(
        ai_credits_used=credits_used + 1, ai_credits_period_start=period_start
    )
    return period_start


def refund_credit(*, user_id: UUID, period_start: datetime) -> None:
    """Return one credit to the period that starts at `period_start`, if it is the stored one."""
    User.objects.filter(
        id=user_id, ai_credits_period_start=period_start, ai_credits_used__gt=0
    ).update(ai_credits_used=F("ai_credits_used") - 1)
