from rest_framework import serializers

from ai.inputs import build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)


class TaxCalculatorInputSerializer(serializers.Serializer):
    calculation = serializers.CharField(max_length=4000)
    question = build_optional_text(500)


class TaxCalculatorResult(ResultModel):
    calculation: str
    explanation: str


def explain_tax(context: ToolContext) -> ToolOutput:
    text = context.stream_text(PROMPT, context.input)
    return ToolOutput(
        text, TaxCalculatorResult(calculation=context.input["calculation"], explanation=text)
    )


tool = Tool("tax-calculator", TaxCalculatorInputSerializer, TaxCalculatorResult, explain_tax)
