import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from ai.errors import JobErrorCode


class JobStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


ACTIVE_STATUSES = [JobStatus.QUEUED, JobStatus.RUNNING]


class AiJob(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="jobs")
    mini_app_id = models.CharField(max_length=40)
    input = models.JSONField()
    language = models.CharField(max_length=8)
    file_key = models.UUIDField(null=True)
    idempotency_key = models.CharField(max_length=100, blank=True)
    credit_period_start = models.DateTimeField()
    status = models.CharField(max_length=8, choices=JobStatus, default=JobStatus.QUEUED)
    # The streamed text so far while running; the whole result as plain text when done.
    output = models.TextField(blank=True)
    result = models.JSONField(null=True)
    output_file_key = models.UUIDField(null=True)
    error_code = models.CharField(max_length=32, choices=JobErrorCode, blank=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "idempotency_key"],
                condition=~models.Q(idempotency_key=""),
                name="unique_job_idempotency_key",
            )
        ]
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(status__in=["queued", "running"]),
                name="active_job_created_at",
            )
        ]

    def __str__(self) -> str:
        return f"{self.mini_app_id} job {self.id}"
