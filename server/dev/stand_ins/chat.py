"""An OpenAI-compatible chat endpoint that streams sample output.

A marker anywhere in the user's input selects a behavior: `#fail` answers 500, `#stall` waits past
the deadline, `#slow` streams slowly, and `#timestamp` starts with the time in milliseconds.
"""

import json
import re
import time
from collections.abc import Callable, Iterable, Iterator
from typing import Any

from dev.stand_ins.routing import Reply, StandInRequest, build_json_reply, register_route

Sample = Callable[[dict[str, Any]], Any]

SAMPLE_NOTICE = "Sample output from the development stand-in."

# Keyed by a phrase of the tool's system prompt. The modules in samples/ fill it.
SAMPLES: dict[str, Sample] = {}


def register_sample(prompt_phrase: str) -> Callable[[Sample], Sample]:
    """A sample receives the user's JSON data and returns text, or an object to send as JSON."""

    def add_sample(sample: Sample) -> Sample:
        SAMPLES[prompt_phrase] = sample
        return sample

    return add_sample


def encode_event(value: Any) -> bytes:
    return f"data: {json.dumps(value)}\n\n".encode()


def encode_delta(finish_reason: str | None = None, **delta: str) -> bytes:
    return encode_event({"choices": [{"delta": delta, "finish_reason": finish_reason}]})


def build_stream_reply(chunks: Iterable[bytes]) -> Reply:
    return Reply(chunks, content_type="text/event-stream")


def build_text_reply(text: str, finish_reason: str = "stop") -> Reply:
    return build_stream_reply([encode_delta(content=text), encode_delta(finish_reason)])


def stream_words(text: str, user_text: str) -> Iterator[bytes]:
    if "#stall" in user_text:
        time.sleep(70)
    if "#timestamp" in user_text:
        yield encode_delta(content=f"{time.time() * 1000:.0f} ")
    words = re.findall(r"\s*\S+", text)
    for word in words:
        yield encode_delta(content=word)
        time.sleep(0.3 if "#slow" in user_text else 0.6 / len(words))
    yield encode_delta("stop")
    yield b"data: [DONE]\n\n"


@register_route("POST", "/v1/chat/completions")
def create_completion(request: StandInRequest) -> Reply:
    system_prompt, content = (message["content"] for message in request.parse_json()["messages"])
    user_text = content if isinstance(content, str) else content[0]["text"]
    if "#fail" in user_text:
        return build_json_reply({"error": {"message": "Requested failure."}}, 500)
    sample = next(sample for phrase, sample in SAMPLES.items() if phrase in system_prompt)
    output = sample(json.loads(user_text) if user_text.startswith("{") else {})
    text = output if isinstance(output, str) else json.dumps(output)
    return build_stream_reply(stream_words(text, user_text))
