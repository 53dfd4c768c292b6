import uuid

from django.conf import settings
from django.db import models


class Note(models.Model):
    """The winning version of a note. A deleted note stays as a tombstone."""

    pk = models.CompositePrimaryKey("user_id", "id")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="notes", db_index=False
    )
    id = models.UUIDField()
    body = models.TextField(blank=True)
    tags = models.JSONField(default=list, blank=True)
    updated_at = models.DateTimeField()
    deleted = models.BooleanField(default=False)
    revision = models.BigIntegerField(help_text="Counts the writes to the user's notes.")
    size_bytes = models.IntegerField(help_text="The UTF-8 length of `body`.")

    class Meta:
        indexes = (models.Index(fields=["user", "revision"], name="notes_by_revision"),)

    def __str__(self) -> str:
        return str(self.id)


class Epoch(models.Model):
    """A random id for the state of a user's notes after one push.

    A restored backup lacks the epochs that followed it, which invalidates their cursors.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.CASCADE,
        related_name="note_epochs",
        db_index=False,
    )
    revision = models.BigIntegerField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "revision"], name="one_epoch_per_revision"),
        )

    def __str__(self) -> str:
        return str(self.id)
