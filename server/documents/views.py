from typing import Any, get_args

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request

from core.rate_limits import consume_rate_limit
from core.text import remove_control_characters
from core.views import AuthenticatedView, validate_data
from documents.blocks import PAGE_SIZES_MM, Block, BlockType
from documents.pdf import render_pdf
from documents.word import render_docx

MAX_DOCUMENT_CHARACTERS = 30_000
HOURLY_DOCUMENTS_PER_USER = 120
FORMATS = {
    "pdf": (render_pdf, "application/pdf"),
    "docx": (
        render_docx,
        "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ),
}


class BlockSerializer(serializers.Serializer):
    type = serializers.ChoiceField(get_args(BlockType))
    text = serializers.CharField(allow_blank=True, max_length=MAX_DOCUMENT_CHARACTERS)


class RenderDocumentSerializer(serializers.Serializer):
    format = serializers.ChoiceField(list(FORMATS))
    pageSize = serializers.ChoiceField(list(PAGE_SIZES_MM), default="a4")
    blocks = serializers.ListField(child=BlockSerializer(), min_length=1, max_length=300)

    def validate_blocks(self, blocks: list[dict[str, Any]]) -> list[Block]:
        if sum(len(block["text"]) for block in blocks) > MAX_DOCUMENT_CHARACTERS:
            raise serializers.ValidationError(f"Use at most {MAX_DOCUMENT_CHARACTERS} characters.")
        return [Block(b["type"], remove_control_characters(b["text"])) for b in blocks if b["text"]]


class RenderDocumentView(AuthenticatedView):
    """Lays out text as a file. It spends no credit, needs no plan and stores nothing."""

    @extend_schema(
        operation_id="renderDocument",
        request=RenderDocumentSerializer,
        responses={(200, "*/*"): bytes},
    )
    def post(self, request: Request) -> HttpResponse:
        data = validate_data(RenderDocumentSerializer, request.data)
        consume_rate_limit(key=f"documents:{self.user.id}", limit=HOURLY_DOCUMENTS_PER_USER)
        render, content_type = FORMATS[data["format"]]
        return HttpResponse(render(data["blocks"], data["pageSize"]), content_type)
