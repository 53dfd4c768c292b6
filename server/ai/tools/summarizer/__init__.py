from pydantic import Field

from ai.inputs import TextOrFileSerializer, build_choice
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)


class SummarizerInputSerializer(TextOrFileSerializer):
    length = build_choice("medium", "short", "long")


class SummarizerResult(ResultModel):
    title: str = Field(min_length=1)
    summary: str = Field(min_length=1)
    key_points: list[str] = Field(min_length=1)


def summarize_document(context: ToolContext) -> ToolOutput:
    data = {"length": context.input["length"], "document": context.read_text_or_document().text}
    result = context.generate_object(PROMPT, data, SummarizerResult)
    return ToolOutput(result.summary, result)


tool = Tool("summarizer", SummarizerInputSerializer, SummarizerResult, summarize_document)
