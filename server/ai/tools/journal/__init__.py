from rest_framework import serializers

from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)


class JournalInputSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=20_000)
    mood = serializers.IntegerField(min_value=1, max_value=5)


class JournalResult(ResultModel):
    needs_help: bool
    insight: str


def reflect_on_entry(context: ToolContext) -> ToolOutput:
    result = context.generate_object(PROMPT, context.input, JournalResult)
    # The app then shows its own pointer to help, never the model's words.
    if result.needs_help:
        result.insight = ""
    return ToolOutput(result.insight, result)


tool = Tool("journal", JournalInputSerializer, JournalResult, reflect_on_entry)
