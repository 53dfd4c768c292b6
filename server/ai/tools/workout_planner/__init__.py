from pydantic import Field
from rest_framework import serializers

from ai.errors import JobError, JobErrorCode
from ai.inputs import build_choice, build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)


class WorkoutPlannerInputSerializer(serializers.Serializer):
    goal = build_choice("strength", "muscle", "endurance", "mobility")
    level = build_choice("beginner", "intermediate", "advanced")
    equipment = build_choice("none", "bands", "dumbbells", "gym")
    daysPerWeek = serializers.IntegerField(min_value=1, max_value=6, default=3)
    sessionMinutes = serializers.IntegerField(min_value=15, max_value=90, default=45)
    limitations = build_optional_text(500)


class Exercise(ResultModel):
    name: str = Field(min_length=1)
    set_count: int = Field(ge=1, le=6)
    repetitions: str
    rest_sec: int = Field(ge=0, le=600)
    tip: str


class WorkoutDay(ResultModel):
    focus: str
    exercises: list[Exercise] = Field(min_length=1)


class WorkoutPlan(ResultModel):
    title: str = Field(min_length=1)
    days: list[WorkoutDay]


class WorkoutPlannerResult(WorkoutPlan):
    # The user's ticks, as "day.exercise.set" indexes, which the app changes.
    completed_set_ids: list[str]


def plan_workouts(context: ToolContext) -> ToolOutput:
    plan = context.generate_object(PROMPT, context.input, WorkoutPlan)
    if len(plan.days) != context.input["daysPerWeek"]:
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    return ToolOutput(plan.title, WorkoutPlannerResult(**dict(plan), completed_set_ids=[]))


tool = Tool("workout-planner", WorkoutPlannerInputSerializer, WorkoutPlannerResult, plan_workouts)
