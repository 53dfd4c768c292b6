from typing import Any

from dev.stand_ins.chat import register_sample


@register_sample("Transcribe all text in the image")
def build_transcription(data: dict[str, Any]) -> str:
    return "Sample output for a photo. This lease renews for twelve months unless notice is given."
