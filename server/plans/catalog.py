"""The four plans, and which mini-app is in which."""

import csv
from dataclasses import dataclass
from pathlib import Path

from django.db import models


class PlanId(models.TextChoices):
    """In ascending order."""

    FREE = "free"
    STARTER = "starter"
    PRO = "pro"
    PREMIUM = "premium"


def get_plan_rank(plan_id: str) -> int:
    return PlanId.values.index(plan_id)


with Path(__file__).with_name("mini_apps.csv").open(encoding="utf-8") as catalog_file:
    MIN_PLAN_BY_MINI_APP_ID = {row["id"]: row["minPlan"] for row in csv.DictReader(catalog_file)}


@dataclass(frozen=True)
class Plan:
    id: str
    monthly_ai_credits: int | None  # None is unlimited.
    max_family: int = 1

    def includes_mini_app(self, mini_app_id: str) -> bool:
        return get_plan_rank(self.id) >= get_plan_rank(MIN_PLAN_BY_MINI_APP_ID[mini_app_id])

    @property
    def mini_app_ids(self) -> list[str]:
        return list(filter(self.includes_mini_app, MIN_PLAN_BY_MINI_APP_ID))


PLANS = {
    plan.id: plan
    for plan in [
        Plan(PlanId.FREE, monthly_ai_credits=10),
        Plan(PlanId.STARTER, monthly_ai_credits=100),
        Plan(PlanId.PRO, monthly_ai_credits=500),
        Plan(PlanId.PREMIUM, monthly_ai_credits=None, max_family=6),
    ]
}
