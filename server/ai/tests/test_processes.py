"""Runs a real Celery worker and a real uvicorn as child processes."""

import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from datetime import timedelta

import pytest
from django.conf import settings
from django.utils import timezone
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from ai.models import AiJob
from ai.tasks import fail_overdue_jobs_task
from ai.tests.helpers import get_credits_used, post_job
from core.tests.helpers import find_free_port, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


@contextmanager
def start_process(*arguments, **environment):
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=settings.BASE_DIR,
        # DATABASE_URL already names the test database.
        env=os.environ | {"DJANGO_SETTINGS_MODULE": "dev.settings", **environment},
        start_new_session=True,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@pytest.fixture
def worker(provider):
    arguments = ["celery", "-A", "config", "worker", "-Q", "jobs", "-c", "1", "--without-mingle"]
    with start_process(
        *arguments, CHAT_API_URL=f"{provider.url}/v1", DATABASE_POOL="false"
    ) as process:
        yield process


@pytest.fixture(scope="module")
def websocket_url():
    port = find_free_port()

    def is_listening():
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    with start_process("uvicorn", "config.asgi:application", "--port", str(port)):
        wait_until(is_listening)
        yield f"ws://127.0.0.1:{port}/ws/jobs"


def open_socket(url, token):
    return connect(url, additional_headers={"Authorization": f"Bearer {token}"}, proxy=None)


def test_text_streams_before_the_job_is_done(client, worker, websocket_url):
    with open_socket(websocket_url, client.token) as websocket:
        post_job(client)
        jobs = [json.loads(websocket.recv(30))]
        while jobs[-1]["status"] in {"queued", "running"}:
            jobs.append(json.loads(websocket.recv(30)))
    assert jobs[-1]["status"] == "done"
    assert any(job["status"] == "running" and job["output"] for job in jobs)


def test_connect_sends_only_the_users_active_jobs(client, create_client, websocket_url):
    post_job(create_client())
    job_id = post_job(client).json()["id"]
    with open_socket(websocket_url, client.token) as websocket:
        assert json.loads(websocket.recv(10))["id"] == job_id


def test_invalid_token_is_refused(websocket_url):
    with pytest.raises(InvalidStatus):
        open_socket(websocket_url, "invalid")


def test_signed_out_device_receives_no_further_job(client, websocket_url):
    post_job(client)
    with open_socket(websocket_url, client.token) as websocket:
        websocket.recv(10)
        client.post("/auth/logout")
        AiJob.objects.update(created_at=timezone.now() - timedelta(seconds=61))
        fail_overdue_jobs_task()
        with pytest.raises(ConnectionClosed):
            websocket.recv(10)


def test_job_of_a_killed_worker_is_refunded(client, worker):
    post_job(client, job_input={"instructions": "#slow"})
    wait_until(AiJob.objects.exclude(output="").exists)
    os.killpg(worker.pid, signal.SIGKILL)
    AiJob.objects.update(created_at=timezone.now() - timedelta(seconds=61))
    fail_overdue_jobs_task()
    assert get_credits_used(client) == 0
