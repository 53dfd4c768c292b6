from celery import shared_task
from django.utils import timezone

from core.models import RateCounter


@shared_task
def delete_expired_counters_task() -> None:
    RateCounter.objects.filter(expires_at__lte=timezone.now()).delete()
