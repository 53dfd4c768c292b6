"""The benchmark's baseline: stock DRF, `update_or_create` per note, then all notes returned."""

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import AuthenticatedView
from notes.serializers import NoteSerializer


class BaselineSyncView(AuthenticatedView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        serializer = NoteSerializer(data=request.data, many=True)
        serializer.is_valid(raise_exception=True)
        with transaction.atomic():
            for values in serializer.validated_data:
                note_id = values.pop("id")
                newer_notes = self.user.notes.filter(updated_at__gte=values["updated_at"])
                if not newer_notes.filter(id=note_id).exists():
                    self.user.notes.update_or_create(
                        id=note_id, defaults={**values, "revision": 0, "size_bytes": 0}
                    )
        return Response({"notes": NoteSerializer(self.user.notes.all(), many=True).data})
