"""The API's error format: `{code, message}`, plus `fields` for validation errors."""

from collections.abc import Iterator
from typing import Any

from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler


class ApiError(APIException):
    """An expected refusal. `extra` holds additional camelCase members of the response body."""

    def __init__(self, status_code: int, code: str, message: str, **extra: Any) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.code = code
        self.extra = extra


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, str]]:
    """Yield a dotted field path and a message for each error in DRF's nested `detail`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_field_errors(value, f"{path}.{key}" if path else str(key))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from flatten_field_errors(
                value, path if isinstance(value, str) else f"{path}.{index}"
            )
    else:
        yield path, str(detail)


def render_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        response.data = {
            "code": "invalid_request",
            "message": "The request has invalid fields.",
            "fields": dict(flatten_field_errors(exception.detail)),
        }
        return response

    detail = response.data["detail"]
    extra = exception.extra if isinstance(exception, ApiError) else {}
    response.data = {"code": detail.code, "message": str(detail), **extra}
    if "retryAfterSeconds" in extra:
        response["Retry-After"] = extra["retryAfterSeconds"]
    return response


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
