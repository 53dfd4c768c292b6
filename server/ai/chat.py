"""The client of an OpenAI-compatible chat model."""

import base64
import json
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from django.conf import settings
from httpx_sse import EventSource, SSEError

from ai.errors import JobError, JobErrorCode
from core.http import Deadline, UpstreamError, open_stream

# Some servers put the model's reasoning at the start of the content.
INLINE_REASONING_PATTERN = re.compile(r"\A\s*<think>.*?(</think>|\Z)", re.DOTALL)
CONTEXT_ERROR_PATTERN = re.compile(r"exceed_context_size|context[ _]length", re.IGNORECASE)


@dataclass(frozen=True)
class ChatRequest:
    system_prompt: str
    user_text: str
    jpeg_images: Sequence[bytes] = ()
    json_schema: dict[str, Any] | None = None


def build_request_body(request: ChatRequest) -> dict[str, Any]:
    content: str | list[dict[str, Any]] = request.user_text
    if request.jpeg_images:
        urls = [
            f"data:image/jpeg;base64,{base64.b64encode(i).decode()}" for i in request.jpeg_images
        ]
        content = [
            {"type": "text", "text": request.user_text},
            *({"type": "image_url", "image_url": {"url": url}} for url in urls),
        ]
    body: dict[str, Any] = {
        "model": settings.CHAT_PROVIDER.model,
        "messages": [
            {"role": "system", "content": request.system_prompt},
            {"role": "user", "content": content},
        ],
        "max_tokens": settings.CHAT_MAX_OUTPUT_TOKENS,
        "stream": True,
    }
    if request.json_schema:
        body["response_format"] = {
            "type": "json_schema",
            "json_schema": {"name": request.json_schema["title"], "schema": request.json_schema},
        }
    return body


def get_visible_text(content: str) -> str:
    if "<think>".startswith(content.strip()):
        return ""
    # PostgreSQL cannot store NUL in text.
    return INLINE_REASONING_PATTERN.sub("", content).replace("\0", "").strip()


def read_stream(events: EventSource, deadline: Deadline, on_text: Callable[[str], None]) -> str:
    content = ""
    finish_reason = None
    for event in events.iter_sse():
        deadline.get_remaining_seconds()
        if event.data == "[DONE]":
            break
        chunk = json.loads(event.data or "{}")
        if chunk.get("error"):
            raise UpstreamError("The stream carried an error.", body=event.data)
        for choice in chunk.get("choices") or []:
            delta = choice.get("delta") or {}
            finish_reason = choice.get("finish_reason") or finish_reason
            if delta.get("refusal") or finish_reason == "content_filter":
                raise JobError(JobErrorCode.REFUSED)
            content += delta.get("content") or ""
            if delta.get("content") and (text := get_visible_text(content)):
                on_text(text)

    if finish_reason in {None, "length"}:
        raise JobError(JobErrorCode.OUTPUT_TRUNCATED)
    if not (text := get_visible_text(content)):
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    return text


def complete_chat(
    request: ChatRequest, *, deadline: Deadline, on_text: Callable[[str], None] = lambda _: None
) -> str:
    """Return the model's complete answer. `on_text` receives the text so far as it grows."""
    if len(request.user_text) > settings.CHAT_MAX_INPUT_CHARACTERS:
        raise JobError(JobErrorCode.INPUT_TOO_LONG)
    try:
        with open_stream(
            "POST",
            f"{settings.CHAT_PROVIDER.url}/chat/completions",
            deadline=deadline,
            headers=settings.CHAT_PROVIDER.build_bearer_headers(),
            json=build_request_body(request),
        ) as response:
            return read_stream(EventSource(response), deadline, on_text)
    except (json.JSONDecodeError, SSEError) as error:
        raise UpstreamError("The response is not a chat completion stream.") from error
    except UpstreamError as error:
        if CONTEXT_ERROR_PATTERN.search(error.body):
            raise JobError(JobErrorCode.INPUT_TOO_LONG) from error
        raise
