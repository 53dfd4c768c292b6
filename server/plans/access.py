from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from plans.catalog import PLANS, Plan, PlanId, get_plan_rank


def get_effective_plan(user: User) -> Plan:
    """Return the highest plan that `user` holds now."""
    plan_ids = [user.plan_id]
    if user.trial_ends_at and timezone.now() < user.trial_ends_at:
        plan_ids.append(PlanId.PRO)
    return PLANS[max(plan_ids, key=get_plan_rank)]


def require_mini_app_access(*, user: User, mini_app_id: str) -> None:
    if not get_effective_plan(user).includes_mini_app(mini_app_id):
        raise ApiError(403, "plan_required", f"The user's plan does not include {mini_app_id}.")
