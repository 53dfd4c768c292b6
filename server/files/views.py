from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import AuthenticatedView, validate_data
from files.services import store_upload


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField()


class UploadedFileSerializer(serializers.Serializer):
    fileKey = serializers.UUIDField(source="key")


class FileListView(AuthenticatedView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadFile", request=UploadSerializer, responses={201: UploadedFileSerializer}
    )
    def post(self, request: Request) -> Response:
        upload = validate_data(UploadSerializer, request.data)["file"]
        stored_file = store_upload(owner=self.user, content=upload.read())
        return Response(UploadedFileSerializer(stored_file).data, status=201)


class FileDetailView(AuthenticatedView):
    @extend_schema(operation_id="downloadFile", responses={(200, "*/*"): bytes})
    def get(self, request: Request, key: UUID) -> FileResponse:
        stored_file = get_object_or_404(self.user.files, key=key)
        return FileResponse(
            stored_file.content.open("rb"),
            as_attachment=True,
            content_type=stored_file.content_type,
        )
