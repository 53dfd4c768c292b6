"""The clients of the image, background-removal and transcription providers."""

import base64
import binascii
import json
from typing import Any

import filetype
import httpx
from django.conf import settings

from ai.errors import JobError, JobErrorCode
from core.errors import ApiError
from core.http import Deadline, fetch_bytes
from files.images import sanitize_image
from files.models import StoredFile

IMAGE_SIZES = {"square": "1024x1024", "portrait": "1024x1536", "landscape": "1536x1024"}


def validate_output_image(content: bytes) -> tuple[bytes, str]:
    try:
        return sanitize_image(content)
    except ApiError as error:
        raise JobError(JobErrorCode.OUTPUT_INVALID) from error


def download_generated_image(url: str, deadline: Deadline) -> bytes:
    """Only the provider's own origin is fetched, so a reply cannot point the server elsewhere."""
    provider_url = httpx.URL(settings.IMAGE_PROVIDER.url)
    image_url = provider_url.join(url)
    if (image_url.scheme, image_url.netloc) != (provider_url.scheme, provider_url.netloc):
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    headers = settings.IMAGE_PROVIDER.build_bearer_headers()
    return fetch_bytes("GET", str(image_url), deadline=deadline, headers=headers)


def generate_image(*, prompt: str, shape: str, deadline: Deadline) -> tuple[bytes, str]:
    """Return the image and its content type."""
    provider = settings.IMAGE_PROVIDER
    body = fetch_bytes(
        "POST",
        f"{provider.url}/images/generations",
        deadline=deadline,
        headers=provider.build_bearer_headers(),
        json={
            "model": provider.model,
            "prompt": prompt,
            "size": IMAGE_SIZES[shape],
            "response_format": "b64_json",
        },
    )
    try:
        image: dict[str, Any] = json.loads(body)["data"][0]
        if image.get("b64_json"):
            return validate_output_image(base64.b64decode(image["b64_json"]))
        return validate_output_image(download_generated_image(image["url"], deadline))
    except (json.JSONDecodeError, LookupError, binascii.Error) as error:
        raise JobError(JobErrorCode.OUTPUT_INVALID) from error


def remove_background(*, photo: StoredFile, deadline: Deadline) -> bytes:
    provider = settings.BACKGROUND_PROVIDER
    body = fetch_bytes(
        "POST",
        f"{provider.url}/api/remove",
        deadline=deadline,
        headers=provider.build_bearer_headers(),
        data={"model": provider.model} if provider.model else {},
        files={"file": ("photo", photo.read_bytes(), photo.content_type)},
    )
    return validate_output_image(body)[0]


def transcribe_audio(*, audio: StoredFile, deadline: Deadline) -> str:
    provider = settings.TRANSCRIPTION_PROVIDER
    content = audio.read_bytes()
    body = fetch_bytes(
        "POST",
        f"{provider.url}/audio/transcriptions",
        deadline=deadline,
        headers=provider.build_bearer_headers(),
        data={"model": provider.model},
        # Providers read the format from the file's extension.
        files={"file": (f"audio.{filetype.guess_extension(content)}", content, audio.content_type)},
    )
    try:
        return str(json.loads(body)["text"]).strip()
    except (json.JSONDecodeError, KeyError) as error:
        raise JobError(JobErrorCode.OUTPUT_INVALID) from error
