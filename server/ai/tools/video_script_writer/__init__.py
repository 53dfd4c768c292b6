from itertools import accumulate

from pydantic import Field
from rest_framework import serializers

from ai.inputs import build_choice
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt
from core.apportion import apportion_total

PROMPT = read_prompt(__file__)


class VideoScriptWriterInputSerializer(serializers.Serializer):
    topic = serializers.CharField(max_length=2000)
    format = build_choice("short", "tutorial", "advert", "story")
    tone = build_choice("energetic", "calm", "funny")
    durationSec = serializers.IntegerField(min_value=15, max_value=300, default=60)


class SceneDraft(ResultModel):
    duration_sec: int = Field(ge=1)
    shot: str
    voice_over: str


class VideoScript(ResultModel):
    title: str = Field(min_length=1)
    hook: str = Field(min_length=1)
    scenes: list[SceneDraft] = Field(min_length=1, max_length=15)


class VideoScene(SceneDraft):
    start_sec: int


class VideoScriptWriterResult(ResultModel):
    title: str
    hook: str
    scenes: list[VideoScene]


def write_video_script(context: ToolContext) -> ToolOutput:
    script = context.generate_object(PROMPT, context.input, VideoScript)
    # Each scene keeps one second, and the rest is shared so that they fill the requested length.
    spare_seconds = context.input["durationSec"] - len(script.scenes)
    durations = [
        1 + share
        for share in apportion_total(spare_seconds, [s.duration_sec for s in script.scenes])
    ]
    scenes = [
        VideoScene(
            start_sec=end - duration,
            duration_sec=duration,
            shot=scene.shot,
            voice_over=scene.voice_over,
        )
        for scene, duration, end in zip(
            script.scenes, durations, accumulate(durations), strict=True
        )
    ]
    return ToolOutput(
        script.hook, VideoScriptWriterResult(title=script.title, hook=script.hook, scenes=scenes)
    )


tool = Tool(
    "video-script-writer",
    VideoScriptWriterInputSerializer,
    VideoScriptWriterResult,
    write_video_script,
)
