"""Refuses a request body above MAX_REQUEST_BYTES before it is stored."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
GetResponse = Callable[[HttpRequest], HttpResponse]


def build_too_large_response() -> JsonResponse:
    message = f"The request body exceeds {settings.MAX_UPLOAD_BYTES} bytes."
    return JsonResponse({"code": "file_too_large", "message": message}, status=413)


def reject_oversized_content_length(get_response: GetResponse) -> GetResponse:
    """Django middleware. Under WSGI, Django never reads past Content-Length."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal() and int(content_length) > settings.MAX_REQUEST_BYTES:
            return build_too_large_response()
        return get_response(request)

    return handle_request


class AsgiBodyLimitMiddleware:
    """Under ASGI, Django spools the whole body before any middleware runs, so count it here."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= settings.MAX_REQUEST_BYTES:
                return message
            headers = [(b"content-type", b"application/json")]
            await send({"type": "http.response.start", "status": 413, "headers": headers})
            await send({"type": "http.response.body", "body": build_too_large_response().content})
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)
