from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.models import DeviceToken
from accounts.tokens import authenticate_token
from ai.events import get_group_name
from ai.models import ACTIVE_STATUSES, AiJob
from ai.serializers import JobSerializer

UNAUTHORIZED_CLOSE_CODE = 4401


class JobConsumer(AsyncJsonWebsocketConsumer):
    """Sends each of the user's active jobs on connect, then a job whenever it changes."""

    device_token: DeviceToken

    async def connect(self) -> None:
        header = dict(self.scope["headers"]).get(b"authorization", b"").decode("latin-1")
        token = header.removeprefix("Bearer ")
        device_token = await database_sync_to_async(authenticate_token)(token)
        if device_token is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.device_token = device_token
        # Channels leaves every group in `self.groups` on disconnect.
        self.groups = [get_group_name(device_token.user_id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        await self.accept()
        jobs = AiJob.objects.filter(user_id=device_token.user_id, status__in=ACTIVE_STATUSES)
        for job in await database_sync_to_async(list)(jobs):
            await self.send_json(JobSerializer(job).data)

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """The socket is one-way; client frames are ignored."""

    async def job_changed(self, event: dict[str, Any]) -> None:
        # A device that was signed out must stop receiving the user's content.
        tokens = DeviceToken.objects.filter(pk=self.device_token.pk)
        if await database_sync_to_async(tokens.exists)():
            await self.send_json(event["job"])
        else:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
