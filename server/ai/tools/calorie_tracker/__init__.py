from typing import Any

from pydantic import Field
from rest_framework import serializers

from ai.documents import encode_stored_image
from ai.errors import JobError, JobErrorCode
from ai.inputs import build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)


class CalorieTrackerInputSerializer(serializers.Serializer):
    description = build_optional_text(1000)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not (attrs["description"] or self.context["has_file"]):
            raise serializers.ValidationError({"description": "Send description or fileKey."})
        return attrs


class MealItem(ResultModel):
    name: str = Field(min_length=1)
    kcal: int = Field(ge=0, le=9999)
    protein: int = Field(ge=0, le=999)
    carb: int = Field(ge=0, le=999)
    fat: int = Field(ge=0, le=999)


class CalorieTrackerResult(ResultModel):
    items: list[MealItem] = Field(max_length=20)


def analyze_meal(context: ToolContext) -> ToolOutput:
    images = [encode_stored_image(context.require_file("image/"))] if context.file else []
    result = context.generate_object(PROMPT, context.input, CalorieTrackerResult, images)
    if not result.items:
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    return ToolOutput(", ".join(item.name for item in result.items), result)


tool = Tool("calorie-tracker", CalorieTrackerInputSerializer, CalorieTrackerResult, analyze_meal)
