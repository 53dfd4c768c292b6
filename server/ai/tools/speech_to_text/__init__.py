import re

from rest_framework import serializers

from ai.errors import JobError, JobErrorCode
from ai.inputs import FileRequiredSerializer
from ai.media import transcribe_audio
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput
from core.text import remove_control_characters

SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?]) +")


class SpeechToTextInputSerializer(FileRequiredSerializer):
    splitSentences = serializers.BooleanField(default=False)


class SpeechToTextResult(ResultModel):
    transcript: str


def transcribe_recording(context: ToolContext) -> ToolOutput:
    # Many recorders write audio into an MP4 or WebM container, which is detected as video.
    audio = context.require_file("audio/", "video/")
    text = remove_control_characters(transcribe_audio(audio=audio, deadline=context.deadline))
    if not text:
        raise JobError(JobErrorCode.FILE_WITHOUT_TEXT)
    if context.input["splitSentences"]:
        text = SENTENCE_END_PATTERN.sub("\n", text)
    return ToolOutput(text, SpeechToTextResult(transcript=text))


tool = Tool(
    "speech-to-text",
    SpeechToTextInputSerializer,
    SpeechToTextResult,
    transcribe_recording,
    "TRANSCRIPTION_PROVIDER",
)
