"""The one way out to a provider: HTTP with a total deadline and retries inside it."""

import ssl
import time
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import Any

import httpx

MAX_ATTEMPT_COUNT = 3
MAX_RESPONSE_BYTES = 30 * 1024 * 1024
RETRYABLE_STATUS_CODES = {429, 502, 503}
DEFAULT_RETRY_DELAY_SECONDS = 0.5


class UpstreamError(Exception):
    """A provider was unreachable or answered with an error status."""

    def __init__(self, message: str, *, status_code: int | None = None, body: str = "") -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = body


class DeadlineExceededError(UpstreamError):
    pass


class Deadline:
    def __init__(self, seconds: float) -> None:
        self.expires_at = time.monotonic() + seconds

    def get_remaining_seconds(self) -> float:
        """Return the time left, or raise DeadlineExceededError when there is none."""
        remaining_seconds = self.expires_at - time.monotonic()
        if remaining_seconds <= 0:
            raise DeadlineExceededError("The deadline has passed.")
        return remaining_seconds


@cache
def get_ssl_context() -> ssl.SSLContext:
    # Loading the CA bundle takes tens of milliseconds, so do it once per process.
    return httpx.create_ssl_context()


def read_body(response: httpx.Response, deadline: Deadline) -> bytes:
    body = bytearray()
    for chunk in response.iter_bytes():
        deadline.get_remaining_seconds()
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise UpstreamError(f"The response exceeds {MAX_RESPONSE_BYTES} bytes.")
    return bytes(body)


def get_retry_delay(response: httpx.Response) -> float:
    retry_after = response.headers.get("Retry-After", "")
    return int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY_SECONDS


@contextmanager
def open_stream(
    method: str, url: str, *, deadline: Deadline, **options: Any
) -> Iterator[httpx.Response]:
    """Yield a successful, unread response. The caller checks `deadline` between chunks."""
    try:
        with httpx.Client(verify=get_ssl_context()) as client:
            for attempt in range(1, MAX_ATTEMPT_COUNT + 1):
                timeout = deadline.get_remaining_seconds()
                with client.stream(method, url, timeout=timeout, **options) as response:
                    if response.is_success:
                        yield response
                        return
                    body = read_body(response, deadline).decode(errors="replace")
                delay = get_retry_delay(response)
                if (
                    response.status_code not in RETRYABLE_STATUS_CODES
                    or attempt == MAX_ATTEMPT_COUNT
                    or delay >= deadline.get_remaining_seconds()
                ):
                    message = f"The provider answered {response.status_code}."
                    raise UpstreamError(message, status_code=response.status_code, body=body)
                time.sleep(delay)
    except httpx.TimeoutException as error:
        raise DeadlineExceededError("The provider timed out.") from error
    except httpx.HTTPError as error:
        raise UpstreamError(f"The request failed with {type(error).__name__}.") from error


def fetch_bytes(method: str, url: str, *, deadline: Deadline, **options: Any) -> bytes:
    with open_stream(method, url, deadline=deadline, **options) as response:
        return read_body(response, deadline)
