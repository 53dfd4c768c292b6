"""One HTTP server that speaks every provider's wire format. Each sibling module adds its routes."""

import importlib
import pkgutil
from collections import deque
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit

from dev import stand_ins
from dev.stand_ins.routing import ROUTES, Reply, StandInRequest, build_json_reply

for module in pkgutil.walk_packages(stand_ins.__path__, f"{stand_ins.__name__}."):
    if not module.name.endswith("__main__"):
        importlib.import_module(module.name)


class StandInServer(ThreadingHTTPServer):
    """Tests queue `scripted_replies`, which take precedence over the routes."""

    request_queue_size = 128

    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), StandInRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.scripted_replies: deque[Reply] = deque()
        self.requests: deque[StandInRequest] = deque(maxlen=100)

    def build_reply(self, method: str, request: StandInRequest) -> Reply:
        self.requests.append(request)
        if self.scripted_replies:
            return self.scripted_replies.popleft()
        for route_method, pattern, handler in ROUTES:
            if route_method == method and pattern.fullmatch(request.path):
                return handler(request)
        return build_json_reply({"error": f"No route for {method} {request.path}."}, 404)


class StandInRequestHandler(BaseHTTPRequestHandler):
    server: StandInServer
    disable_nagle_algorithm = True

    def send_reply(self) -> None:
        url = urlsplit(self.path)
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = StandInRequest(url.path, dict(parse_qsl(url.query)), self.headers, body)
        reply = self.server.build_reply(self.command, request)
        with suppress(ConnectionError):
            self.send_response(reply.status)
            for name, value in {"Content-Type": reply.content_type, **reply.headers}.items():
                self.send_header(name, value)
            self.end_headers()
            for chunk in reply.chunks:
                self.wfile.write(chunk)

    do_GET = do_POST = send_reply

    def log_message(self, *args: Any) -> None:
        """Requests are not logged."""
