"""Runs one job in a worker."""

import logging
import time
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings
from django.utils import timezone

from ai.errors import JobError, JobErrorCode
from ai.events import publish_job
from ai.models import AiJob, JobStatus
from ai.services import fail_job
from ai.tool import ToolContext, ToolOutput
from ai.tools import TOOLS
from core.http import Deadline, DeadlineExceededError, UpstreamError

logger = logging.getLogger(__name__)

MIN_PUBLISH_INTERVAL_SECONDS = 0.08


def update_running_job(job: AiJob, **values: object) -> None:
    """Store and publish `values`. Raises JobError when the job was cancelled or timed out."""
    if not AiJob.objects.filter(id=job.id, status=JobStatus.RUNNING).update(**values):
        raise JobError(JobErrorCode.CANCELLED)
    for name, value in values.items():
        setattr(job, name, value)
    publish_job(job)


def run_tool(job: AiJob) -> ToolOutput:
    next_publish_at = 0.0

    def publish_text(text: str) -> None:
        nonlocal next_publish_at
        if text and time.monotonic() >= next_publish_at:
            update_running_job(job, output=text)
            next_publish_at = time.monotonic() + MIN_PUBLISH_INTERVAL_SECONDS

    file = job.user.files.filter(key=job.file_key).first() if job.file_key else None
    if job.file_key and file is None:
        raise JobError(JobErrorCode.FILE_EXPIRED)
    remaining_time = job.created_at + settings.AI_JOB_TIMEOUT - timezone.now()
    deadline = Deadline(remaining_time.total_seconds())
    context = ToolContext(job.user, job.input, file, job.language, deadline, publish_text)
    return TOOLS[job.mini_app_id].run(context)


def run_job(*, job_id: UUID) -> None:
    job = AiJob.objects.select_related("user").filter(id=job_id).first()
    queued_jobs = AiJob.objects.filter(id=job_id, status=JobStatus.QUEUED)
    if job is None or not queued_jobs.update(status=JobStatus.RUNNING):
        return
    job.status = JobStatus.RUNNING
    publish_job(job)
    try:
        output = run_tool(job)
        update_running_job(
            job,
            status=JobStatus.DONE,
            output=output.text,
            result=output.result.model_dump(mode="json", by_alias=True),
            output_file_key=output.file.key if output.file else None,
        )
    except JobError as error:
        fail_job(job_id=job_id, error_code=error.code)
    except (DeadlineExceededError, SoftTimeLimitExceeded):
        fail_job(job_id=job_id, error_code=JobErrorCode.TIMEOUT)
    except UpstreamError as error:
        logger.warning("Provider failed for job_id=%s: %s", job_id, error)
        fail_job(job_id=job_id, error_code=JobErrorCode.PROVIDER_ERROR)
    except Exception:
        logger.exception("Unexpected error in job_id=%s.", job_id)
        fail_job(job_id=job_id, error_code=JobErrorCode.INTERNAL_ERROR)
