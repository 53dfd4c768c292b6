"""A job's life cycle. Each transition is conditional on the status, so it happens once."""

from typing import Any
from uuid import UUID

from celery import current_app
from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.models import User
from ai.errors import JobErrorCode
from ai.events import publish_job
from ai.models import ACTIVE_STATUSES, AiJob, JobStatus
from ai.tools import TOOLS
from core.errors import ApiError
from core.rate_limits import consume_rate_limit
from plans.access import require_mini_app_access
from plans.credits import refund_credit, spend_credit


def create_job(
    *,
    user: User,
    mini_app_id: str,
    job_input: dict[str, Any],
    file_key: UUID | None,
    language: str,
    idempotency_key: str,
) -> AiJob:
    """Spend a credit and queue a job, or return the job that `idempotency_key` already created."""
    with transaction.atomic():
        # Serializes one user's requests, so that a concurrent retry finds the first one's job.
        user = User.objects.select_for_update().get(id=user.id)
        if idempotency_key and (job := user.jobs.filter(idempotency_key=idempotency_key).first()):
            if (job.mini_app_id, job.input) != (mini_app_id, job_input):
                message = "The Idempotency-Key was used for a different request."
                raise ApiError(409, "idempotency_key_reused", message)
            return job

        require_mini_app_access(user=user, mini_app_id=mini_app_id)
        if not getattr(settings, TOOLS[mini_app_id].provider_setting).url:
            raise ApiError(503, "not_configured", f"No provider is configured for {mini_app_id}.")
        if file_key and not user.files.filter(key=file_key).exists():
            raise ApiError(404, "file_expired", "fileKey names no file of this user.")
        credit_period_start = spend_credit(user_id=user.id)
        consume_rate_limit(key=f"jobs:{user.id}", limit=settings.HOURLY_JOBS_PER_USER)
        job = user.jobs.create(
            mini_app_id=mini_app_id,
            input=job_input,
            file_key=file_key,
            language=language,
            idempotency_key=idempotency_key,
            credit_period_start=credit_period_start,
        )
    enqueue_job(job)
    return job


def enqueue_job(job: AiJob) -> None:
    try:
        current_app.send_task("ai.tasks.run_job_task", [str(job.id)], ignore_result=True)
    except OperationalError as error:
        fail_job(job_id=job.id, error_code=JobErrorCode.QUEUE_UNAVAILABLE)
        # The client never learns of this job, so its retry must create a new one.
        AiJob.objects.filter(id=job.id).update(idempotency_key="")
        raise ApiError(503, "queue_unavailable", "The job queue is unreachable.") from error


def fail_job(*, job_id: UUID, error_code: JobErrorCode) -> None:
    """Fail an active job and refund its credit. A job that has ended is left as it is."""
    with transaction.atomic():
        job = (
            AiJob.objects.select_for_update().filter(id=job_id, status__in=ACTIVE_STATUSES).first()
        )
        if job is None:
            return
        # Otherwise a client could read the streamed answer and cancel it for free.
        is_cancelled_after_output = error_code == JobErrorCode.CANCELLED and job.output
        if not is_cancelled_after_output:
            refund_credit(user_id=job.user_id, period_start=job.credit_period_start)
        job.status = JobStatus.FAILED
        job.error_code = error_code
        job.output = ""
        job.save(update_fields=["status", "error_code", "output"])
    publish_job(job)


def fail_overdue_jobs(jobs: QuerySet[AiJob]) -> None:
    """Fail those of `jobs` that are past their deadline, as after a killed worker."""
    overdue_jobs = jobs.filter(
        status__in=ACTIVE_STATUSES, created_at__lte=timezone.now() - settings.AI_JOB_TIMEOUT
    )
    for job_id in overdue_jobs.values_list("id", flat=True):
        fail_job(job_id=job_id, error_code=JobErrorCode.TIMEOUT)


def delete_job(*, job: AiJob) -> None:
    """Cancel `job` if it is active, then erase it."""
    fail_job(job_id=job.id, error_code=JobErrorCode.CANCELLED)
    job.delete()


def erase_expired_jobs() -> None:
    AiJob.objects.filter(created_at__lte=timezone.now() - settings.CONTENT_RETENTION).delete()
