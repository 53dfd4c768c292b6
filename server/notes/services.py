"""Last-write-wins merging, and paging by per-user revision."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from notes.models import Note
from notes.versions import NoteVersion, get_precedence

MAX_PAGE_NOTES = 1000
MAX_PAGE_BYTES = 4 * 1024 * 1024
# A device further behind than this many revisions makes a full sync.
EPOCH_RETENTION_REVISIONS = 100_000
# The epoch of a user who has never pushed a note. It has no row.
INITIAL_EPOCH_ID = UUID(int=0)


@dataclass(frozen=True)
class Cursor:
    epoch_id: UUID
    revision: int

    def __str__(self) -> str:
        return f"{self.epoch_id.hex}.{self.revision}"


@dataclass(frozen=True)
class SyncResult:
    notes: list[dict[str, Any]]
    cursor: Cursor
    remaining_count: int
    is_reset: bool


def get_head(user: User) -> Cursor:
    epoch = user.note_epochs.order_by("revision").last()
    return Cursor(epoch.id, epoch.revision) if epoch else Cursor(INITIAL_EPOCH_ID, 0)


def is_cursor_known(user: User, cursor: Cursor) -> bool:
    if cursor.epoch_id == INITIAL_EPOCH_ID:
        return cursor.revision == 0
    return user.note_epochs.filter(id=cursor.epoch_id, revision__gte=cursor.revision).exists()


@transaction.atomic
def merge_versions(*, user: User, versions: list[NoteVersion]) -> tuple[Cursor, Cursor]:
    """Store the versions that win. Return the head before and after the write."""
    # The lock makes a user's revisions commit in order, so that a cursor cannot skip one.
    User.objects.select_for_update(no_key=True).values("id").get(id=user.id)
    previous_head = get_head(user)
    stored_notes = user.notes.filter(id__in=[version.id for version in versions])
    precedence_by_id = {note.id: get_precedence(note) for note in stored_notes}
    winners: dict[UUID, NoteVersion] = {}
    for version in versions:
        precedence = get_precedence(version)
        if version.id not in precedence_by_id or precedence > precedence_by_id[version.id]:
            precedence_by_id[version.id] = precedence
            winners[version.id] = version
    if not winners:
        return previous_head, previous_head

    Note.objects.bulk_create(
        [
            Note(
                user_id=user.id,
                id=version.id,
                body=version.body,
                tags=version.tags,
                updated_at=version.updated_at,
                deleted=version.deleted,
                revision=revision,
                size_bytes=len(version.body.encode()),
            )
            for revision, version in enumerate(winners.values(), previous_head.revision + 1)
        ],
        update_conflicts=True,
        unique_fields=["user", "id"],
        update_fields=["body", "tags", "updated_at", "deleted", "revision", "size_bytes"],
    )
    epoch = user.note_epochs.create(revision=previous_head.revision + len(winners))
    user.note_epochs.filter(revision__lt=epoch.revision - EPOCH_RETENTION_REVISIONS).delete()
    return previous_head, Cursor(epoch.id, epoch.revision)


def find_page_end(user: User, after_revision: int, last_revision: int) -> int:
    """Return the highest revision that fits into a page that starts after `after_revision`."""
    sizes = (
        user.notes.filter(revision__gt=after_revision, revision__lte=last_revision)
        .order_by("revision")
        .values_list("revision", "size_bytes")
    )
    total_bytes = 0
    for index, (revision, size_bytes) in enumerate(sizes[: MAX_PAGE_NOTES + 1]):
        total_bytes += size_bytes
        if index == MAX_PAGE_NOTES or total_bytes > MAX_PAGE_BYTES:
            return revision - 1
    return last_revision


def sync_notes(*, user: User, versions: list[NoteVersion], cursor: Cursor | None) -> SyncResult:
    if versions:
        previous_head, head = merge_versions(user=user, versions=versions)
    else:
        previous_head = head = get_head(user)

    is_reset = cursor is not None and cursor != previous_head and not is_cursor_known(user, cursor)
    if cursor is None or is_reset:
        after_revision, last_revision = 0, head.revision
    else:
        # The device already has the versions that this request wrote.
        after_revision, last_revision = cursor.revision, previous_head.revision
    if after_revision >= last_revision:
        return SyncResult([], head, 0, is_reset)

    page_end = find_page_end(user, after_revision, last_revision)
    rows = (
        user.notes.filter(revision__gt=after_revision, revision__lte=page_end)
        .order_by("revision")
        .values_list("id", "body", "tags", "updated_at", "deleted")
    )
    notes = [
        {"id": note_id, "body": body, "tags": tags, "updatedAt": updated_at, "deleted": deleted}
        for note_id, body, tags, updated_at, deleted in rows
    ]
    remaining_count = user.notes.filter(revision__gt=page_end, revision__lte=last_revision).count()
    next_cursor = Cursor(head.epoch_id, page_end) if remaining_count else head
    return SyncResult(notes, next_cursor, remaining_count, is_reset)
