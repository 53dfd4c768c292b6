"""The test logins, `<account>@sundry.test`."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from dev.purchases import STORE
from families.models import Family, Membership
from plans.catalog import PLANS, PlanId
from plans.credits import get_period_start

PLAN_BY_ACCOUNT = {
    "trial": PlanId.FREE,
    "free": PlanId.FREE,
    "free-exhausted": PlanId.FREE,
    "starter": PlanId.STARTER,
    "pro": PlanId.PRO,
    "premium": PlanId.PREMIUM,
    "premium-family-full": PlanId.PREMIUM,
}
FAMILY_MEMBER_NAMES = ["Jonas", "Lea", "Sam", "Noor", "Emil"]


def create_full_family(owner: User) -> None:
    """A member's address is the owner's with `+<name>`, such as `mia+lea@sundry.test`."""
    family = Family.objects.create(owner=owner)
    Membership.objects.create(user=owner, family=family)
    for name in FAMILY_MEMBER_NAMES:
        email = owner.email.replace("@", f"+{name.lower()}@")
        member, _ = User.objects.get_or_create(email=email, defaults={"display_name": name})
        Membership.objects.update_or_create(
            user=member, defaults={"family": family, "joined_at": timezone.now()}
        )


@transaction.atomic
def reset_test_account(*, account: str, email: str = "") -> User:
    """Put the user with `email` into the state that `account` names, creating it if needed."""
    now = timezone.now()
    plan_id = PLAN_BY_ACCOUNT[account]
    user, _ = User.objects.update_or_create(
        email=email or f"{account}@sundry.test",
        defaults={
            "plan_id": plan_id,
            "renews_at": None if plan_id == PlanId.FREE else now + timedelta(days=30),
            "will_renew": plan_id != PlanId.FREE,
            "subscription_store": "" if plan_id == PlanId.FREE else STORE,
            "trial_ends_at": now + timedelta(days=5 if account == "trial" else -7),
        },
    )
    credit_limit = PLANS[plan_id].monthly_ai_credits or 0
    user.ai_credits_used = credit_limit if account == "free-exhausted" else 0
    user.ai_credits_period_start = get_period_start(user)
    user.save()
    user.subscriptions.all().delete()
    Family.objects.filter(owner=user).delete()
    Membership.objects.filter(user=user).delete()
    if account == "premium-family-full":
        create_full_family(user)
    return user
