"""What the résumé and the cover letter share: the applicant's profile and the result's shape."""

from typing import Any

from rest_framework import serializers

from ai.inputs import build_optional_text
from ai.tool import ResultModel, ToolOutput
from documents.blocks import BlockType


class CareerProfileSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=100)
    contact = build_optional_text(300)
    experience = serializers.CharField(max_length=12_000)
    education = build_optional_text(3000)
    skills = build_optional_text(2000)


class DocumentBlock(ResultModel):
    type: BlockType
    text: str


class CareerDocument(ResultModel):
    title: str
    blocks: list[DocumentBlock]


def build_model_data(job_input: dict[str, Any]) -> dict[str, Any]:
    """The contact details go straight into the document, so the model never sees or alters them."""
    return job_input | {
        "profile": {k: v for k, v in job_input["profile"].items() if k != "contact"}
    }


def build_career_output(
    profile: dict[str, str], title: str, body: list[tuple[BlockType, str]]
) -> ToolOutput:
    entries: list[tuple[BlockType, str]] = [
        ("title", profile["name"]),
        ("detail", profile["contact"]),
        *body,
    ]
    blocks = [DocumentBlock(type=block_type, text=text) for block_type, text in entries if text]
    return ToolOutput("\n".join(b.text for b in blocks), CareerDocument(title=title, blocks=blocks))
