"""Endpoints that the app times. A test is many short requests, so none holds a worker for long."""

import os
from functools import cache

from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.cache import cache_control
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import consume_rate_limit
from core.views import AuthenticatedView, validate_data
from plans.access import require_mini_app_access

MAX_DOWNLOAD_BYTES = 4 * 1024 * 1024
READ_CHUNK_BYTES = 256 * 1024
# One test makes up to about 70 requests in each direction.
HOURLY_REQUESTS_PER_ENDPOINT = 700


@cache
def get_random_payload() -> bytes:
    """Return bytes that no proxy can compress."""
    return os.urandom(MAX_DOWNLOAD_BYTES)


class DownloadQuerySerializer(serializers.Serializer):
    bytes = serializers.IntegerField(min_value=1, max_value=MAX_DOWNLOAD_BYTES)


@method_decorator(cache_control(no_store=True, no_transform=True), name="dispatch")
class SpeedTestView(AuthenticatedView):
    def require_access(self) -> None:
        require_mini_app_access(user=self.user, mini_app_id="speed-test")

    def consume_request(self, direction: str) -> None:
        self.require_access()
        consume_rate_limit(
            key=f"speed-test:{direction}:{self.user.pk}", limit=HOURLY_REQUESTS_PER_ENDPOINT
        )


class PingView(SpeedTestView):
    """Not rate-limited, because the counter's database write would add to the measured time."""

    @extend_schema(operation_id="pingSpeedTest", responses={204: None})
    def get(self, request: Request) -> Response:
        self.require_access()
        return Response(status=204)


class DownloadView(SpeedTestView):
    @extend_schema(
        operation_id="downloadSpeedTest",
        parameters=[DownloadQuerySerializer],
        responses={(200, "*/*"): bytes},
    )
    def get(self, request: Request) -> HttpResponse:
        byte_count = validate_data(DownloadQuerySerializer, request.query_params)["bytes"]
        self.consume_request("download")
        return HttpResponse(get_random_payload()[:byte_count], "application/octet-stream")


class UploadView(SpeedTestView):
    """Counts and discards a body of any type."""

    @extend_schema(
        operation_id="uploadSpeedTest",
        request={"*/*": bytes},
        responses=inline_serializer(
            "SpeedTestUpload", {"receivedBytes": serializers.IntegerField()}
        ),
    )
    def post(self, request: Request) -> Response:
        self.consume_request("upload")
        received_bytes = 0
        while chunk := request.read(READ_CHUNK_BYTES):
            received_bytes += len(chunk)
        return Response({"receivedBytes": received_bytes})
