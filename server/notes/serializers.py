from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from notes.services import MAX_PAGE_NOTES, Cursor


class NoteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    body = serializers.CharField(allow_blank=True, trim_whitespace=False)
    tags = serializers.ListField(child=serializers.CharField())
    updatedAt = serializers.DateTimeField(source="updated_at")
    deleted = serializers.BooleanField()


@extend_schema_field(NoteSerializer(many=True))
class NoteBatchField(serializers.ListField):
    """Leaves the items to `parse_versions`, which rejects them one by one."""


class SyncNotesSerializer(serializers.Serializer):
    notes = NoteBatchField(max_length=MAX_PAGE_NOTES)
    cursor = serializers.RegexField(r"^[0-9a-f]{32}\.[0-9]{1,18}$", required=False, allow_null=True)

    def validate_cursor(self, value: str | None) -> Cursor | None:
        if value is None:
            return None
        epoch_id, revision = value.split(".")
        return Cursor(UUID(epoch_id), int(revision))


class RejectedNoteSerializer(serializers.Serializer):
    index = serializers.IntegerField(help_text="The index in the request's `notes`.")
    code = serializers.ChoiceField(["invalid_note", "note_too_large"])


class SyncedNotesSerializer(serializers.Serializer):
    notes = NoteSerializer(many=True)
    cursor = serializers.CharField()
    hasMore = serializers.BooleanField()
    remainingCount = serializers.IntegerField(help_text="The notes on the following pages.")
    isReset = serializers.BooleanField(
        help_text="The cursor is unknown, as after a restore. The device must push every note."
    )
    rejected = RejectedNoteSerializer(many=True)
