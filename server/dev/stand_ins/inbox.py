"""An SMTP server that keeps mail in memory, and `GET /messages?to=` to read it."""

from collections import deque
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller

from dev.stand_ins.routing import Reply, StandInRequest, build_json_reply, register_route

# Newest first.
messages: deque[dict[str, str]] = deque(maxlen=1000)


class InboxHandler:
    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:
        message = message_from_bytes(envelope.content, policy=policy.default)
        subject, text = str(message["Subject"]), message.get_content()
        for recipient in envelope.rcpt_tos:
            messages.appendleft({"to": recipient, "subject": subject, "text": text})
        return "250 OK"


def start_smtp_server(port: int) -> Controller:
    controller = Controller(InboxHandler(), "127.0.0.1", port, server_hostname="localhost")
    controller.start()
    return controller


def list_messages(recipient: str) -> list[dict[str, str]]:
    """Return the mail for `recipient`, or all mail when it is empty."""
    return [message for message in list(messages) if recipient.lower() in {"", message["to"]}]


@register_route("GET", "/messages")
def get_messages(request: StandInRequest) -> Reply:
    return build_json_reply(list_messages(request.query.get("to", "")))
