import re

from pydantic import Field
from rest_framework import serializers

from ai.documents import encode_stored_image
from ai.errors import JobError, JobErrorCode
from ai.inputs import build_choice
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
CHARACTER_LIMITS = {"instagram": 2200, "tiktok": 2200, "x": 280, "linkedin": 3000, "threads": 500}
# X counts characters from here on, such as CJK and emoji, twice.
FIRST_WIDE_CODE_POINT = 0x1100


class CaptionGeneratorInputSerializer(serializers.Serializer):
    topic = serializers.CharField(max_length=2000)
    platform = build_choice(*CHARACTER_LIMITS)
    tone = build_choice("casual", "funny", "inspiring", "professional")


class CaptionDraft(ResultModel):
    text: str = Field(min_length=1)
    hashtags: list[str]


class CaptionDrafts(ResultModel):
    captions: list[CaptionDraft] = Field(min_length=3, max_length=3)


class Caption(CaptionDraft):
    character_count: int


class CaptionGeneratorResult(ResultModel):
    character_limit: int
    captions: list[Caption]


def count_characters(text: str, platform: str) -> int:
    return sum(2 if platform == "x" and ord(c) >= FIRST_WIDE_CODE_POINT else 1 for c in text)


def fit_caption(draft: CaptionDraft, platform: str) -> Caption:
    """Drop hashtags from the end until the caption is within the platform's limit."""
    hashtags = [f"#{tag}" for text in draft.hashtags if (tag := re.sub(r"[\s#]", "", text))]
    for count in range(len(hashtags), -1, -1):
        character_count = count_characters(" ".join([draft.text, *hashtags[:count]]), platform)
        if character_count <= CHARACTER_LIMITS[platform]:
            return Caption(
                text=draft.text, hashtags=hashtags[:count], character_count=character_count
            )
    raise JobError(JobErrorCode.OUTPUT_INVALID)


def generate_captions(context: ToolContext) -> ToolOutput:
    platform = context.input["platform"]
    limit = CHARACTER_LIMITS[platform]
    images = [encode_stored_image(context.require_file("image/"))] if context.file else []
    drafts = context.generate_object(
        PROMPT, context.input | {"characterLimit": limit}, CaptionDrafts, images
    )
    captions = [fit_caption(draft, platform) for draft in drafts.captions]
    result = CaptionGeneratorResult(character_limit=limit, captions=captions)
    return ToolOutput("\n\n".join(" ".join([c.text, *c.hashtags]) for c in captions), result)


tool = Tool(
    "caption-generator", CaptionGeneratorInputSerializer, CaptionGeneratorResult, generate_captions
)
