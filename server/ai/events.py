import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from redis.exceptions import RedisError

from ai.models import AiJob
from ai.serializers import JobSerializer

logger = logging.getLogger(__name__)


def get_group_name(user_id: UUID) -> str:
    return f"jobs.{user_id}"


def publish_job(job: AiJob) -> None:
    """Push `job` to its user's WebSockets. Clients also poll, so a failed push loses nothing."""
    event = {"type": "job.changed", "job": JobSerializer(job).data}
    try:
        async_to_sync(get_channel_layer().group_send)(get_group_name(job.user_id), event)
    except (RedisError, OSError):
        logger.warning("Could not publish job_id=%s.", job.id)
