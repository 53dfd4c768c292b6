import time
from datetime import timedelta

import pytest
from celery import Celery
from django.utils import timezone

from ai.models import AiJob
from ai.runner import run_job
from ai.services import erase_expired_jobs
from ai.tasks import fail_overdue_jobs_task
from ai.tests.helpers import complete_job, get_credits_used, post_job
from core.tests.helpers import find_free_port
from dev.stand_ins.chat import build_stream_reply, build_text_reply, encode_delta, encode_event
from dev.stand_ins.routing import build_json_reply

FAILURES = {
    "status 500": (build_json_reply({}, 500), "provider_error"),
    "not a stream": (build_json_reply({"choices": []}), "provider_error"),
    "retry after the deadline": (
        build_json_reply({}, 429, {"Retry-After": "120"}),
        "provider_error",
    ),
    "error in the stream": (build_stream_reply([encode_event({"error": "x"})]), "provider_error"),
    "length": (build_text_reply("Subject: Hi\n\nHal", "length"), "output_truncated"),
    "no finish_reason": (build_stream_reply([encode_delta(content="Hal")]), "output_truncated"),
    "empty content": (build_text_reply(""), "output_invalid"),
    "refusal": (build_stream_reply([encode_delta(refusal="No.")]), "refused"),
    "context": (build_json_reply({"type": "exceed_context_size_error"}, 400), "input_too_long"),
}


@pytest.mark.parametrize(("reply", "error_code"), FAILURES.values(), ids=FAILURES)
def test_provider_failure_refunds_the_credit(client, provider, reply, error_code):
    provider.scripted_replies.append(reply)
    assert complete_job(client)["errorCode"] == error_code
    assert get_credits_used(client) == 0


def test_endless_stream_fails_at_the_deadline(client, provider, settings):
    def stream_slowly():
        for _ in range(100):
            yield encode_delta(content="word ")
            time.sleep(0.05)

    settings.AI_JOB_TIMEOUT = timedelta(seconds=0.5)
    provider.scripted_replies.append(build_stream_reply(stream_slowly()))
    assert complete_job(client)["errorCode"] == "timeout"
    assert get_credits_used(client) == 0


def test_overdue_job_is_refunded_once(client, time_machine):
    complete_job(client)
    job_id = post_job(client).json()["id"]
    time_machine.move_to(timezone.now() + timedelta(seconds=61))
    fail_overdue_jobs_task()
    fail_overdue_jobs_task()
    run_job(job_id=job_id)
    client.delete(f"/ai/jobs/{job_id}")
    assert get_credits_used(client) == 1


def test_unreachable_broker_returns_503_and_refunds(client, monkeypatch):
    broker_url = f"redis://127.0.0.1:{find_free_port()}"
    unreachable_app = Celery(broker=broker_url, set_as_current=False)
    unreachable_app.conf.update(
        task_publish_retry=False, broker_transport_options={"max_retries": 0}
    )
    monkeypatch.setattr("ai.services.current_app", unreachable_app)
    assert post_job(client).json()["code"] == "queue_unavailable"
    assert get_credits_used(client) == 0


def test_cancel_before_any_text_refunds(client):
    client.delete(f"/ai/jobs/{post_job(client).json()['id']}")
    assert get_credits_used(client) == 0


def test_cancel_after_streamed_text_keeps_the_charge(client):
    job_id = post_job(client).json()["id"]
    AiJob.objects.update(status="running", output="Dear")
    client.delete(f"/ai/jobs/{job_id}")
    assert get_credits_used(client) == 1


def test_deleting_a_finished_job_keeps_the_charge(client):
    client.delete(f"/ai/jobs/{complete_job(client)['id']}")
    assert get_credits_used(client) == 1


def test_job_is_erased_within_a_day(client, time_machine):
    post_job(client)
    time_machine.move_to(timezone.now() + timedelta(hours=23, minutes=1))
    erase_expired_jobs()
    assert not AiJob.objects.exists()
