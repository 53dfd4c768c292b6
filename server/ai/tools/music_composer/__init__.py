import base64

from rest_framework import serializers

from ai.inputs import build_choice, build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt
from ai.tools.music_composer import render
from ai.tools.music_composer.score import BEATS_PER_BAR, Score, arrange_score
from files.services import store_file

PROMPT = read_prompt(__file__)
WAVEFORM_PEAK_COUNT = 48


class MusicComposerInputSerializer(serializers.Serializer):
    mood = build_choice("calm", "happy", "melancholic", "dramatic", "dreamy")
    tempoBpm = serializers.IntegerField(min_value=50, max_value=180, default=90)
    durationSec = serializers.IntegerField(min_value=15, max_value=120, default=30)
    description = build_optional_text(500)


class MusicComposerResult(ResultModel):
    title: str
    tempo_bpm: int
    duration_sec: float
    peaks: list[int]
    midi_base64: str


def compose_music(context: ToolContext) -> ToolOutput:
    score = context.generate_object(PROMPT, context.input, Score)
    tempo_bpm = context.input["tempoBpm"]
    notes = arrange_score(
        score, round(context.input["durationSec"] * tempo_bpm / 60 / BEATS_PER_BAR)
    )
    samples = render.synthesize_notes(notes, tempo_bpm)
    result = MusicComposerResult(
        title=score.title,
        tempo_bpm=tempo_bpm,
        duration_sec=len(samples) / render.SAMPLE_RATE,
        peaks=render.compute_peaks(samples, WAVEFORM_PEAK_COUNT),
        midi_base64=base64.b64encode(render.encode_midi(notes, tempo_bpm)).decode(),
    )
    file = store_file(
        owner=context.user, content=render.encode_mp3(samples), content_type="audio/mpeg"
    )
    return ToolOutput(score.title, result, file)


tool = Tool("music-composer", MusicComposerInputSerializer, MusicComposerResult, compose_music)
