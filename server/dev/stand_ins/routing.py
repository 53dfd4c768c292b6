"""Requests, replies and the route table of the stand-in HTTP server."""

import json
import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from email.message import Message
from typing import Any


@dataclass(frozen=True)
class StandInRequest:
    path: str
    query: dict[str, str]
    headers: Message
    body: bytes

    def parse_json(self) -> Any:
        return json.loads(self.body)


@dataclass(frozen=True)
class Reply:
    chunks: Iterable[bytes]
    status: int = 200
    content_type: str = "application/json"
    headers: dict[str, str] = field(default_factory=dict)


Handler = Callable[[StandInRequest], Reply]

ROUTES: list[tuple[str, re.Pattern[str], Handler]] = []


def register_route(method: str, path_pattern: str) -> Callable[[Handler], Handler]:
    def add_route(handler: Handler) -> Handler:
        ROUTES.append((method, re.compile(path_pattern), handler))
        return handler

    return add_route


def build_json_reply(value: Any, status: int = 200, headers: dict[str, str] | None = None) -> Reply:
    return Reply([json.dumps(value).encode()], status, headers=headers or {})
