import uuid
from typing import Any

from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from accounts.models import User


class StoredFile(models.Model):
    key = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="files")
    content = models.FileField(upload_to="files/%Y-%m-%d")
    content_type = models.CharField(max_length=100)
    size_bytes = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.key)

    def read_bytes(self) -> bytes:
        with self.content.open("rb") as content:
            return content.read()


@receiver(post_delete, sender=StoredFile)
def delete_stored_content(instance: StoredFile, **kwargs: Any) -> None:
    """Runs for cascades too, so deleting a user removes their files from storage."""
    transaction.on_commit(lambda: instance.content.delete(save=False))
