from pydantic import Field
from rest_framework import serializers

from ai.career import CareerDocument, CareerProfileSerializer, build_career_output, build_model_data
from ai.inputs import build_choice
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt
from documents.blocks import BlockType

PROMPT = read_prompt(__file__)


class CoverLetterWriterInputSerializer(serializers.Serializer):
    profile = CareerProfileSerializer()
    jobPosting = serializers.CharField(max_length=12_000)
    tone = build_choice("professional", "warm", "confident")


class CoverLetter(ResultModel):
    subject: str = Field(min_length=1)
    greeting: str
    paragraphs: list[str] = Field(min_length=1)
    closing: str


def write_cover_letter(context: ToolContext) -> ToolOutput:
    profile = context.input["profile"]
    letter = context.generate_object(PROMPT, build_model_data(context.input), CoverLetter)
    body: list[tuple[BlockType, str]] = [("heading", letter.subject)]
    for text in [letter.greeting, *letter.paragraphs, f"{letter.closing}\n{profile['name']}"]:
        body.append(("paragraph", text))
    return build_career_output(profile, letter.subject, body)


tool = Tool(
    "cover-letter-writer", CoverLetterWriterInputSerializer, CareerDocument, write_cover_letter
)
