from pydantic import Field
from rest_framework import serializers

from ai.career import CareerDocument, CareerProfileSerializer, build_career_output, build_model_data
from ai.inputs import build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt
from documents.blocks import BlockType

PROMPT = read_prompt(__file__)


class ResumeBuilderInputSerializer(serializers.Serializer):
    profile = CareerProfileSerializer()
    jobPosting = build_optional_text(12_000)


class ResumeEntry(ResultModel):
    title: str
    detail: str
    bullets: list[str]


class ResumeSection(ResultModel):
    heading: str
    entries: list[ResumeEntry]


class Resume(ResultModel):
    headline: str = Field(min_length=1)
    summary: str
    sections: list[ResumeSection] = Field(min_length=1)


def build_resume(context: ToolContext) -> ToolOutput:
    resume = context.generate_object(PROMPT, build_model_data(context.input), Resume)
    body: list[tuple[BlockType, str]] = [
        ("subheading", resume.headline),
        ("paragraph", resume.summary),
    ]
    for section in resume.sections:
        body.append(("heading", section.heading))
        for entry in section.entries:
            body += [("subheading", entry.title), ("detail", entry.detail)]
            body += [("bullet", bullet) for bullet in entry.bullets]
    return build_career_output(context.input["profile"], resume.headline, body)


tool = Tool("resume-builder", ResumeBuilderInputSerializer, CareerDocument, build_resume)
