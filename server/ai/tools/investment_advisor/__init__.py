from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

from pydantic import Field
from rest_framework import serializers

from ai.inputs import build_choice, build_currency
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt
from core.apportion import apportion_total

PROMPT = read_prompt(__file__)
MAX_AMOUNT_MINOR = 999_999_999_999
# Illustrative nominal returns. The app shows the blended figure as an assumption.
ANNUAL_RETURN_PERCENT = {"stocks": 7, "realEstate": 5, "bonds": 3, "gold": 3, "cash": 1}


class InvestmentAdvisorInputSerializer(serializers.Serializer):
    goal = serializers.CharField(max_length=500)
    horizonYears = serializers.IntegerField(min_value=1, max_value=40)
    risk = build_choice("medium", "low", "high")
    currency = build_currency()
    initialMinor = serializers.IntegerField(min_value=0, max_value=MAX_AMOUNT_MINOR, default=0)
    monthlyMinor = serializers.IntegerField(
        min_value=0, max_value=MAX_AMOUNT_MINOR // 100, default=0
    )


class AssetShare(ResultModel):
    asset_class: Literal["stocks", "realEstate", "bonds", "gold", "cash"]
    percent: int = Field(ge=1, le=100)
    reason: str


class InvestmentAdvice(ResultModel):
    summary: str = Field(min_length=1)
    allocation: list[AssetShare] = Field(min_length=1, max_length=5)
    next_steps: list[str]


class ProjectedYear(ResultModel):
    year: int
    paid_in_minor: int
    value_minor: int


class InvestmentAdvisorResult(InvestmentAdvice):
    goal: str
    currency: str
    annual_return_percent: str
    projection: list[ProjectedYear]


def project_savings(
    *, initial: int, monthly: int, year_count: int, percent: Decimal
) -> list[ProjectedYear]:
    """Deposits are made at the end of each month, and `percent` is the effective annual rate."""
    monthly_factor = (1 + percent / 100) ** (Decimal(1) / 12)
    value = Decimal(initial)
    years = []
    for year in range(1, year_count + 1):
        for _ in range(12):
            value = value * monthly_factor + monthly
        value_minor = int(value.to_integral_value(ROUND_HALF_UP))
        years.append(
            ProjectedYear(
                year=year, paid_in_minor=initial + 12 * year * monthly, value_minor=value_minor
            )
        )
    return years


def advise_investment(context: ToolContext) -> ToolOutput:
    data = {name: context.input[name] for name in ["goal", "horizonYears", "risk"]}
    advice = context.generate_object(PROMPT, data, InvestmentAdvice)
    percents = apportion_total(100, [share.percent for share in advice.allocation])
    for share, percent in zip(advice.allocation, percents, strict=True):
        share.percent = percent
    weighted_return = sum(
        s.percent * ANNUAL_RETURN_PERCENT[s.asset_class] for s in advice.allocation
    )
    annual_return_percent = Decimal(weighted_return) / 100
    result = InvestmentAdvisorResult(
        **dict(advice),
        goal=context.input["goal"],
        currency=context.input["currency"],
        annual_return_percent=str(annual_return_percent),
        projection=project_savings(
            initial=context.input["initialMinor"],
            monthly=context.input["monthlyMinor"],
            year_count=context.input["horizonYears"],
            percent=annual_return_percent,
        ),
    )
    return ToolOutput(advice.summary, result)


tool = Tool(
    "investment-advisor",
    InvestmentAdvisorInputSerializer,
    InvestmentAdvisorResult,
    advise_investment,
)
