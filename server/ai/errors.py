from django.db import models


class JobErrorCode(models.TextChoices):
    CANCELLED = "cancelled"
    TIMEOUT = "timeout"
    QUEUE_UNAVAILABLE = "queue_unavailable"
    PROVIDER_ERROR = "provider_error"
    REFUSED = "refused"
    OUTPUT_TRUNCATED = "output_truncated"
    OUTPUT_INVALID = "output_invalid"
    INPUT_TOO_LONG = "input_too_long"
    FILE_EXPIRED = "file_expired"
    FILE_UNSUPPORTED = "file_unsupported"
    FILE_NOT_UTF8 = "file_not_utf8"
    FILE_DAMAGED = "file_damaged"
    FILE_ENCRYPTED = "file_encrypted"
    FILE_WITHOUT_TEXT = "file_without_text"
    TOO_MANY_SCANNED_PAGES = "too_many_scanned_pages"
    INTERNAL_ERROR = "internal_error"


class JobError(Exception):
    """Fails the running job with `code` and refunds its credit."""

    def __init__(self, code: JobErrorCode) -> None:
        super().__init__(code.value)
        self.code = code
