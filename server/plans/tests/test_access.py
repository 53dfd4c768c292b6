from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from families.models import Family, Membership
from plans.access import get_effective_plan

# One mini-app for each minimum plan, in ascending order.
MINI_APP_IDS = ["notes", "bill-reminders", "contract-analyzer"]
OPEN_COUNT_BY_PLAN_ID = {"free": 1, "starter": 2, "pro": 3, "premium": 3}
TRIAL_DAY_COUNTS = {"none": None, "running": 3, "ended": -3}

# src/features/catalog/access.test.ts has the same table.
ACCESS_CASES = [
    # own plan, trial, family owner's plan, expected
    ("free", "none", None, "free"),
    ("free", "running", None, "pro"),
    ("free", "ended", None, "free"),
    ("starter", "running", None, "pro"),
    ("starter", "ended", None, "starter"),
    ("pro", "running", None, "pro"),
    ("pro", "ended", None, "pro"),
    ("premium", "running", None, "premium"),
    ("premium", "ended", None, "premium"),
    ("lapsed", "running", None, "pro"),
    ("lapsed", "ended", None, "free"),
    ("free", "running", "premium", "premium"),
    ("free", "ended", "premium", "premium"),
    ("starter", "ended", "premium", "premium"),
    ("pro", "ended", "premium", "premium"),
    ("lapsed", "ended", "premium", "premium"),
    ("free", "ended", "pro", "free"),
    ("free", "running", "pro", "pro"),
    ("starter", "ended", "pro", "starter"),
    ("free", "ended", "lapsed", "free"),
    ("starter", "ended", "lapsed", "starter"),
    ("premium", "ended", "lapsed", "premium"),
]


def create_user(email, plan, trial="none"):
    """The plan `lapsed` is a Premium whose period is over."""
    now = timezone.now()
    trial_day_count = TRIAL_DAY_COUNTS[trial]
    return User.objects.create(
        email=email,
        plan_id="premium" if plan == "lapsed" else plan,
        renews_at=now + timedelta(days=-15 if plan == "lapsed" else 15),
        trial_ends_at=trial_day_count and now + timedelta(days=trial_day_count),
    )


@pytest.mark.parametrize(("own_plan", "trial", "owner_plan", "expected"), ACCESS_CASES)
def test_access(own_plan, trial, owner_plan, expected):
    user = create_user("mia@sundry.test", own_plan, trial)
    if owner_plan:
        family = Family.objects.create(owner=create_user("lea@sundry.test", owner_plan))
        Membership.objects.create(user=user, family=family)
    plan = get_effective_plan(user)
    assert plan.id == expected
    assert (
        list(filter(plan.includes_mini_app, MINI_APP_IDS))
        == MINI_APP_IDS[: OPEN_COUNT_BY_PLAN_ID[expected]]
    )
