from pydantic import Field
from rest_framework import serializers

from ai.errors import JobError, JobErrorCode
from ai.inputs import TextOrFileSerializer
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
LANGUAGE_PATTERN = r"^(auto|[a-z]{2,3}(-[A-Za-z]{2,4})?)$"
# The translation is as long as its source, and must fit the output limit.
MAX_SOURCE_CHARACTERS = 5000


class TranslatorInputSerializer(TextOrFileSerializer):
    sourceLanguage = serializers.RegexField(LANGUAGE_PATTERN, default="auto")
    targetLanguage = serializers.RegexField(LANGUAGE_PATTERN)


class Translation(ResultModel):
    detected_language: str
    translation: str = Field(min_length=1)


class TranslatorResult(ResultModel):
    source_language: str
    source_text: str
    target_language: str
    translation: str


def translate_text(context: ToolContext) -> ToolOutput:
    text = context.read_text_or_document().text
    if len(text) > MAX_SOURCE_CHARACTERS:
        raise JobError(JobErrorCode.INPUT_TOO_LONG)
    answer = context.generate_object(PROMPT, context.input | {"text": text}, Translation)
    source_language = context.input["sourceLanguage"]
    result = TranslatorResult(
        source_language=answer.detected_language if source_language == "auto" else source_language,
        source_text=text,
        target_language=context.input["targetLanguage"],
        translation=answer.translation,
    )
    return ToolOutput(answer.translation, result)


tool = Tool("translator", TranslatorInputSerializer, TranslatorResult, translate_text)
