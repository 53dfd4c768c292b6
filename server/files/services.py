import uuid

import filetype
from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import Sum
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from files.images import sanitize_image
from files.models import StoredFile

# Each file counts as at least this much, which bounds the number of files in a quota.
MIN_CHARGED_BYTES = 64 * 1024


def store_upload(*, owner: User, content: bytes) -> StoredFile:
    """Store an upload. Its type comes from its bytes, never from the client."""
    if len(content) > settings.MAX_UPLOAD_BYTES:
        message = f"The file exceeds {settings.MAX_UPLOAD_BYTES} bytes."
        raise ApiError(413, "file_too_large", message)
    content_type = filetype.guess_mime(content) or "application/octet-stream"
    if content_type.startswith("image/"):
        content, content_type = sanitize_image(content)

    with transaction.atomic():
        User.objects.select_for_update().get(id=owner.id)
        used_bytes = max(
            owner.files.aggregate(total=Sum("size_bytes", default=0))["total"],
            owner.files.count() * MIN_CHARGED_BYTES,
        )
        if used_bytes + len(content) > settings.FILE_QUOTA_BYTES:
            message = f"The user's files would exceed {settings.FILE_QUOTA_BYTES} bytes."
            raise ApiError(413, "storage_full", message)
        return store_file(owner=owner, content=content, content_type=content_type)


def store_file(*, owner: User, content: bytes, content_type: str) -> StoredFile:
    key = uuid.uuid4()
    return StoredFile.objects.create(
        key=key,
        owner=owner,
        content=ContentFile(content, name=key.hex),
        content_type=content_type,
        size_bytes=len(content),
    )


def delete_expired_files() -> None:
    StoredFile.objects.filter(created_at__lte=timezone.now() - settings.CONTENT_RETENTION).delete()
