from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import AuthenticatedView, validate_data
from notes.serializers import SyncedNotesSerializer, SyncNotesSerializer
from notes.services import sync_notes
from notes.versions import parse_versions


class SyncNotesView(AuthenticatedView):
    @extend_schema(
        operation_id="syncNotes", request=SyncNotesSerializer, responses=SyncedNotesSerializer
    )
    def post(self, request: Request) -> Response:
        data = validate_data(SyncNotesSerializer, request.data)
        versions, rejections = parse_versions(data["notes"])
        result = sync_notes(user=self.user, versions=versions, cursor=data.get("cursor"))
        return Response(
            {
                "notes": result.notes,
                "cursor": str(result.cursor),
                "hasMore": result.remaining_count > 0,
                "remainingCount": result.remaining_count,
                "isReset": result.is_reset,
                "rejected": [asdict(rejection) for rejection in rejections],
            }
        )
