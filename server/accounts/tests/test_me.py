from datetime import timedelta

from django.utils import timezone

from accounts.tokens import create_token
from core.tests.helpers import SchemaCheckingClient


def test_guest_gets_401(guest_client):
    assert guest_client.get("/me").status_code == 401


def test_trial_grants_pro(create_client):
    user = create_client("trial").get("/me").json()
    assert (user["planId"], user["effectivePlanId"], user["monthlyAiCredits"]) == (
        "free",
        "pro",
        500,
    )


def test_premium_credits_are_null(create_client):
    assert create_client("premium").get("/me").json()["monthlyAiCredits"] is None


def test_patch_changes_the_display_name(client):
    assert client.patch("/me", {"displayName": "Zoë 李"}).json()["displayName"] == "Zoë 李"


def test_patch_cannot_change_the_plan(client):
    client.patch("/me", {"displayName": "Mia", "planId": "premium"})
    assert client.get("/me").json()["planId"] == "free"


def test_logout_ends_only_this_device_session(client):
    other_device = SchemaCheckingClient(token=create_token(user=client.user))
    client.post("/auth/logout")
    assert (client.get("/me").status_code, other_device.get("/me").status_code) == (401, 200)


def test_token_expires_after_90_idle_days(client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=90, minutes=1))
    assert client.get("/me").status_code == 401


def test_use_extends_the_idle_timeout(client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=89))
    client.get("/me")
    time_machine.shift(timedelta(days=89))
    assert client.get("/me").status_code == 200


def test_logout_others_keeps_only_this_device_session(client):
    other_device = SchemaCheckingClient(token=create_token(user=client.user))
    client.post("/auth/logout-others")
    assert (client.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)
