from pydantic import Field
from rest_framework import serializers

from ai.errors import JobError, JobErrorCode
from ai.inputs import build_choice, build_currency, build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
MAX_COST = 1_000_000_000


class TravelPlannerInputSerializer(serializers.Serializer):
    destination = serializers.CharField(max_length=200)
    startDate = serializers.DateField()
    dayCount = serializers.IntegerField(min_value=1, max_value=10)
    travelerCount = serializers.IntegerField(min_value=1, max_value=12, default=1)
    budget = build_choice("moderate", "low", "high")
    interests = build_optional_text(500)
    currency = build_currency()


class TripActivity(ResultModel):
    time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    title: str = Field(min_length=1)
    description: str
    cost_per_person: int = Field(ge=0, le=MAX_COST)


class TripDay(ResultModel):
    title: str
    activities: list[TripActivity] = Field(min_length=1)


class Itinerary(ResultModel):
    title: str = Field(min_length=1)
    days: list[TripDay]
    lodging_per_night: int = Field(ge=0, le=MAX_COST)
    packing_list: list[str]


class TravelPlannerResult(Itinerary):
    start_date: str
    traveler_count: int
    currency: str
    # In whole units of the currency, for the whole group.
    activities_cost: int
    lodging_cost: int
    # The user's ticks, which the app changes.
    packed_indexes: list[int]


def plan_trip(context: ToolContext) -> ToolOutput:
    itinerary = context.generate_object(PROMPT, context.input, Itinerary)
    if len(itinerary.days) != context.input["dayCount"]:
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    cost_per_person = sum(a.cost_per_person for day in itinerary.days for a in day.activities)
    result = TravelPlannerResult(
        **dict(itinerary),
        start_date=context.input["startDate"],
        traveler_count=context.input["travelerCount"],
        currency=context.input["currency"],
        activities_cost=cost_per_person * context.input["travelerCount"],
        lodging_cost=itinerary.lodging_per_night * (len(itinerary.days) - 1),
        packed_indexes=[],
    )
    return ToolOutput(itinerary.title, result)


tool = Tool("travel-planner", TravelPlannerInputSerializer, TravelPlannerResult, plan_trip)
