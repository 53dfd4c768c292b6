from collections import Counter

from ai.models import AiJob
from ai.tests.helpers import EMAIL_INPUT, get_credits_used, post_job
from core.providers import ProviderSettings
from core.tests.helpers import SchemaCheckingClient, run_concurrently
from files.tests.helpers import upload_file


def test_job_is_queued_and_spends_one_credit(client):
    assert post_job(client).json()["status"] == "queued"
    assert get_credits_used(client) == 1


def test_exhausted_credits_return_402(create_client):
    assert post_job(create_client("free-exhausted")).status_code == 402


def test_plan_without_the_tool_returns_403(client):
    assert post_job(client, "contract-analyzer", {"text": "A lease."}).status_code == 403


def test_50_concurrent_requests_with_10_credits_create_10_jobs(client, transactional_db):
    responses = run_concurrently(lambda _: post_job(SchemaCheckingClient(token=client.token)), 50)
    assert Counter(response.status_code for response in responses) == {201: 10, 402: 40}
    assert AiJob.objects.count() == 10


def test_concurrent_retries_with_one_key_spend_one_credit(client, transactional_db):
    run_concurrently(
        lambda _: post_job(SchemaCheckingClient(token=client.token), HTTP_IDEMPOTENCY_KEY="k"), 8
    )
    assert (AiJob.objects.count(), get_credits_used(client)) == (1, 1)


def test_key_reused_for_other_input_returns_409(client):
    post_job(client, HTTP_IDEMPOTENCY_KEY="k")
    response = post_job(client, job_input={"instructions": "Other"}, HTTP_IDEMPOTENCY_KEY="k")
    assert response.status_code == 409


def test_unconfigured_provider_spends_no_credit(client, settings):
    settings.CHAT_PROVIDER = ProviderSettings()
    assert post_job(client).json()["code"] == "not_configured"
    assert get_credits_used(client) == 0


def test_unlimited_plan_is_rate_limited(create_client, settings):
    settings.HOURLY_JOBS_PER_USER = 1
    client = create_client("premium")
    assert [post_job(client).status_code for _ in range(2)] == [201, 429]


def test_another_users_file_key_returns_404(client, create_client):
    file_key = upload_file(create_client(), b"private").json()["fileKey"]
    body = {"miniAppId": "email-composer", "input": EMAIL_INPUT, "fileKey": file_key}
    assert client.post("/ai/jobs", body).status_code == 404


def test_another_users_job_returns_404(client, create_client):
    path = f"/ai/jobs/{post_job(create_client()).json()['id']}"
    assert (client.get(path).status_code, client.delete(path).status_code) == (404, 404)
