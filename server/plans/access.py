"""Which plan a user holds: the highest of their own, the trial's and their family's."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from plans.catalog import PLANS, Plan, PlanId, get_plan_rank

# A store reports a renewal some time after the period ends. Access continues in between.
RENEWAL_TOLERANCE = timedelta(hours=1)


def get_own_plan_id(user: User) -> str:
    """Return the plan that `user` pays for, which lapses even if the store sends no update."""
    tolerance = RENEWAL_TOLERANCE if user.will_renew else timedelta()
    is_lapsed = user.renews_at is not None and timezone.now() >= user.renews_at + tolerance
    return PlanId.FREE if is_lapsed else user.plan_id


def can_share_plan(user: User) -> bool:
    return PLANS[get_own_plan_id(user)].max_family > 1


def find_sharing_owner(user: User) -> User | None:
    """Return the owner of the family of `user`, while that owner's own plan is shared."""
    owner = User.objects.filter(owned_family__memberships__user=user).first()
    return owner if owner and can_share_plan(owner) else None


def get_effective_plan(user: User) -> Plan:
    """Return the highest plan that `user` holds now."""
    plan_ids = [get_own_plan_id(user)]
    if user.trial_ends_at and timezone.now() < user.trial_ends_at:
        plan_ids.append(PlanId.PRO)
    if owner := find_sharing_owner(user):
        plan_ids.append(owner.plan_id)
    return PLANS[max(plan_ids, key=get_plan_rank)]


def require_mini_app_access(*, user: User, mini_app_id: str) -> None:
    if not get_effective_plan(user).includes_mini_app(mini_app_id):
        raise ApiError(403, "plan_required", f"The user's plan does not include {mini_app_id}.")
