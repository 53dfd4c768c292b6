from uuid import UUID

from celery import shared_task
from django.conf import settings

from ai.models import AiJob
from ai.runner import run_job
from ai.services import erase_expired_jobs, fail_overdue_jobs

TIMEOUT_SECONDS = int(settings.AI_JOB_TIMEOUT.total_seconds())


@shared_task(soft_time_limit=TIMEOUT_SECONDS, time_limit=TIMEOUT_SECONDS + 10)
def run_job_task(job_id: str) -> None:
    run_job(job_id=UUID(job_id))


@shared_task
def fail_overdue_jobs_task() -> None:
    fail_overdue_jobs(AiJob.objects.all())


@shared_task
def erase_expired_jobs_task() -> None:
    erase_expired_jobs()
