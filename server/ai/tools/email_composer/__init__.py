import re
from dataclasses import replace

from rest_framework import serializers

from ai.errors import JobError, JobErrorCode
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
SUBJECT_LABEL_PATTERN = re.compile(r"\A[*#\s]*(Subject|Betreff)[*\s]*:[* ]*", re.IGNORECASE)


class EmailComposerInputSerializer(serializers.Serializer):
    instructions = serializers.CharField(max_length=4000)
    recipient = serializers.CharField(max_length=200, allow_blank=True, default="")
    tone = serializers.ChoiceField(
        ["friendly", "formal", "direct", "apologetic"], default="friendly"
    )
    length = serializers.ChoiceField(["short", "medium", "long"], default="medium")


class EmailComposerResult(ResultModel):
    subject: str
    body: str


def parse_email(text: str) -> EmailComposerResult:
    label = SUBJECT_LABEL_PATTERN.match(text)
    if label is None:
        return EmailComposerResult(subject="", body=text)
    subject, _, body = text[label.end() :].partition("\n")
    if not body.strip():
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    return EmailComposerResult(subject=subject.strip("* \r"), body=body)


def compose_email(context: ToolContext) -> ToolOutput:
    data = context.read_input_with_document()
    unlabelled_context = replace(
        context, publish_text=lambda text: context.publish_text(SUBJECT_LABEL_PATTERN.sub("", text))
    )
    email = parse_email(unlabelled_context.stream_text(PROMPT, data))
    return ToolOutput(f"{email.subject}\n\n{email.body}".strip(), email)


tool = Tool("email-composer", EmailComposerInputSerializer, EmailComposerResult, compose_email)
