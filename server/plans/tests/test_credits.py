from datetime import UTC, datetime

import pytest

from accounts.models import User
from plans.credits import get_credits_used, refund_credit, spend_credit


@pytest.fixture
def user(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, tzinfo=UTC))
    return User.objects.create(
        email="mia@sundry.test", trial_ends_at=datetime(2027, 1, 17, tzinfo=UTC)
    )


def read_credits_used(user):
    return get_credits_used(User.objects.get(id=user.id))


def test_plans_list_their_mini_apps(guest_client):
    counts = [len(plan["miniAppIds"]) for plan in guest_client.get("/plans").json()]
    assert counts == [29, 59, 80, 80]


def test_credits_reset_when_the_trial_ends(user, time_machine):
    spend_credit(user_id=user.id)
    time_machine.move_to(user.trial_ends_at)
    assert read_credits_used(user) == 0


def test_credits_reset_each_calendar_month(user, time_machine):
    time_machine.move_to(datetime(2027, 1, 31, 23, 59, tzinfo=UTC))
    spend_credit(user_id=user.id)
    assert read_credits_used(user) == 1
    time_machine.shift(60)
    assert read_credits_used(user) == 0


def test_refund_leaves_a_later_period_unchanged(user, time_machine):
    period_start = spend_credit(user_id=user.id)
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    spend_credit(user_id=user.id)
    refund_credit(user_id=user.id, period_start=period_start)
    assert read_credits_used(user) == 1
