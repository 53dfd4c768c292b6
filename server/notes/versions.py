"""Validation and ordering of note versions."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, StrictBool, ValidationError, field_validator

from notes.models import Note

MAX_BODY_BYTES = 1024 * 1024
MAX_TAG_COUNT = 30
MAX_TAG_LENGTH = 50


class NoteVersion(BaseModel):
    """A pushed note. Pydantic validates a batch several times faster than a DRF serializer."""

    id: UUID
    body: str
    tags: list[Annotated[str, Field(min_length=1, max_length=MAX_TAG_LENGTH)]] = Field(
        max_length=MAX_TAG_COUNT
    )
    updated_at: AwareDatetime = Field(alias="updatedAt")
    deleted: StrictBool

    @field_validator("updated_at")
    @classmethod
    def truncate_to_milliseconds(cls, value: datetime) -> datetime:
        """Devices store milliseconds, and both sides must compare the same value."""
        return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


@dataclass(frozen=True)
class Rejection:
    index: int
    code: str


def parse_versions(items: list[Any]) -> tuple[list[NoteVersion], list[Rejection]]:
    """Validate each item on its own, so that an invalid note does not block the others."""
    versions, rejections = [], []
    for index, item in enumerate(items):
        try:
            version = NoteVersion.model_validate(item)
            size_bytes = len(version.body.encode())
        except (ValidationError, UnicodeEncodeError, OverflowError):
            rejections.append(Rejection(index, "invalid_note"))
            continue
        if size_bytes > MAX_BODY_BYTES:
            rejections.append(Rejection(index, "note_too_large"))
        elif any("\0" in text for text in (version.body, *version.tags)):
            # PostgreSQL cannot store NUL in text or JSON.
            rejections.append(Rejection(index, "invalid_note"))
        else:
            versions.append(version)
    return versions, rejections


def get_precedence(version: Note | NoteVersion) -> tuple[datetime, bool, str, list[str]]:
    """The greater value wins. The app's `compareVersions` implements the same order."""
    return version.updated_at, not version.deleted, version.body, version.tags
