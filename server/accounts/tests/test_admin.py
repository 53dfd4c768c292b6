import pytest
from django.test import Client
from django.utils import timezone

from accounts.models import User
from ai.models import AiJob
from billing.tests.helpers import submit_proof


@pytest.fixture
def operator():
    browser = Client()
    browser.force_login(User.objects.create_superuser("operator@sundry.test", "password"))
    return browser


@pytest.mark.parametrize(
    "path", ["accounts/user", "plans/planreport", "billing/subscription", "ai/aijob"]
)
def test_operator_opens_the_list(operator, client, path):
    submit_proof(client, f"pro:{client.user.id}", "dev")
    assert operator.get(f"/admin/{path}/").status_code == 200


def test_job_page_shows_status_without_content(operator, client):
    job = AiJob.objects.create(
        user=client.user,
        mini_app_id="email-composer",
        input={"instructions": "confidential"},
        output="confidential",
        result={"body": "confidential"},
        credit_period_start=timezone.now(),
    )
    page = operator.get(f"/admin/ai/aijob/{job.id}/change/").text
    assert ("Queued" in page, "confidential" in page) == (True, False)


def test_operator_can_suspend_but_not_grant_a_plan(operator, client):
    operator.post(f"/admin/accounts/user/{client.user.id}/change/", {"plan_id": "premium"})
    client.user.refresh_from_db()
    assert (client.user.is_active, client.user.plan_id) == (False, "free")
