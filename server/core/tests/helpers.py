import re
import socket
import time
from concurrent.futures import ThreadPoolExecutor
from functools import cache

import jsonschema
import yaml
from django.conf import settings
from django.db import connection
from rest_framework.test import APIClient


@cache
def load_openapi():
    return yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)


def assert_matches_openapi(method, path, response):
    openapi = load_openapi()
    for template, operations in openapi["paths"].items():
        if re.fullmatch(re.sub(r"\{\w+\}", "[^/]+", template), path) and method in operations:
            responses = operations[method]["responses"]
            documented = responses[
                "default" if response.status_code >= 400 else str(response.status_code)
            ]
            if content := documented.get("content", {}).get("application/json"):
                schema = content["schema"] | {"components": openapi["components"]}
                jsonschema.Draft202012Validator(schema).validate(response.json())
            return
    assert response.status_code in {404, 405}, f"{method} {path} is missing from openapi.yaml"


class SchemaCheckingClient(APIClient):
    """Sends JSON, and validates every response against openapi.yaml."""

    def __init__(self, user=None, token=None):
        super().__init__()
        self.default_format = "json"
        self.user = user
        self.token = token
        if token:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def request(self, **request):
        response = super().request(**request)
        assert_matches_openapi(request["REQUEST_METHOD"].lower(), request["PATH_INFO"], response)
        return response


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def run_concurrently(action, count):
    """Return the results of `action(index)` from `count` threads. Needs `transactional_db`."""

    def run_and_close(index):
        try:
            return action(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_and_close, range(count)))


def wait_until(condition, timeout=30):
    deadline = time.monotonic() + timeout
    while not (value := condition()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout} s"
        time.sleep(0.05)
    return value
