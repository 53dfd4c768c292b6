import json
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.utils import timezone

from billing import tasks
from billing.tests.helpers import get_plan_id, submit_proof
from dev.stand_ins import play


@pytest.fixture(scope="module")
def private_key():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(autouse=True)
def configure_play(settings, provider, private_key, tmp_path, monkeypatch):
    account = {
        "client_email": "billing@sundry.test",
        "private_key": private_key,
        "token_uri": f"{provider.url}/oauth2/token",
    }
    account_path = tmp_path / "service-account.json"
    account_path.write_text(json.dumps(account))
    settings.PLAY_SERVICE_ACCOUNT_PATH = str(account_path)
    settings.PLAY_API_URL = provider.url
    settings.ACCEPT_TEST_PURCHASES = False
    play.purchases.clear()
    refresh_task = tasks.refresh_play_subscription_task
    monkeypatch.setattr(refresh_task, "delay", refresh_task.run)


def set_purchase(
    user,
    plan_id="pro",
    *,
    token="token",
    state="ACTIVE",
    day_count=30,
    package="app.sundry",
    **overrides,
):
    expires_at = timezone.now() + timedelta(days=day_count)
    line_item = {
        "productId": f"app.sundry.{plan_id}.monthly",
        "expiryTime": expires_at.strftime("%Y-%m-%dT%H:%M:%S.123456789Z"),
        "autoRenewingPlan": {"autoRenewEnabled": True} if state == "ACTIVE" else {},
    }
    play.purchases[package, token] = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user.id)},
        "lineItems": [line_item],
        **overrides,
    }
    return play.purchases[package, token]


def submit_token(client, token="token"):
    return submit_proof(client, token, "google")


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", "pro"),
        ("IN_GRACE_PERIOD", "pro"),
        ("CANCELED", "pro"),
        ("PENDING", "free"),
        ("PAUSED", "free"),
        ("ON_HOLD", "free"),
        ("EXPIRED", "free"),
        ("PENDING_PURCHASE_CANCELED", "free"),
    ],
)
def test_state_decides_the_plan(client, state, expected):
    set_purchase(client.user, state=state)
    submit_token(client)
    assert get_plan_id(client) == expected


@pytest.mark.parametrize(
    ("state", "expected"), [("ACTIVE", "ACKNOWLEDGED"), ("PENDING", "PENDING")]
)
def test_only_a_paid_purchase_is_acknowledged(client, state, expected):
    purchase = set_purchase(client.user, state=state)
    submit_token(client)
    assert purchase["acknowledgementState"] == f"ACKNOWLEDGEMENT_STATE_{expected}"


@pytest.mark.parametrize("token", ["unknown", "a/b?c", "..", "x" * 2000], ids=lambda t: t[:8])
def test_unknown_token_is_refused(client, token):
    assert submit_token(client, token).json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("overrides", [{"package": "app.other"}, {"testPurchase": {}}], ids=str)
def test_foreign_purchase_is_refused(client, overrides):
    set_purchase(client.user, **overrides)
    assert submit_token(client).json()["code"] == "purchase_invalid"


def test_purchase_of_another_account_is_refused(client, create_client):
    set_purchase(create_client().user)
    assert submit_token(client).json()["code"] == "purchase_taken"


def test_replaced_token_grants_nothing(client):
    set_purchase(client.user, "premium")
    submit_token(client)
    set_purchase(client.user, "starter", token="next", linkedPurchaseToken="token")
    submit_token(client, "next")
    submit_token(client)
    assert get_plan_id(client) == "starter"


def test_pending_replacement_keeps_the_old_plan(client):
    set_purchase(client.user)
    submit_token(client)
    set_purchase(client.user, "premium", token="next", state="PENDING", linkedPurchaseToken="token")
    submit_token(client, "next")
    assert get_plan_id(client) == "pro"


def test_schedule_picks_up_a_renewal(client, time_machine):
    set_purchase(client.user)
    submit_token(client)
    time_machine.move_to(timezone.now() + timedelta(days=30, minutes=5))
    set_purchase(client.user)
    tasks.schedule_play_refreshes_task()
    time_machine.move_to(timezone.now() + timedelta(days=15))
    assert get_plan_id(client) == "pro"


def test_schedule_picks_up_a_refund(client, time_machine):
    set_purchase(client.user)
    submit_token(client)
    set_purchase(client.user, state="EXPIRED", day_count=0)
    time_machine.move_to(timezone.now() + timedelta(hours=7))
    tasks.schedule_play_refreshes_task()
    assert get_plan_id(client) == "free"


def test_outage_keeps_the_plan(client, provider, time_machine):
    set_purchase(client.user)
    submit_token(client)
    provider.scripted_replies.append(play.build_error_reply(403, "Forbidden"))
    time_machine.move_to(timezone.now() + timedelta(hours=7))
    tasks.schedule_play_refreshes_task()
    assert get_plan_id(client) == "pro"


def test_refused_service_account_answers_503(client, provider):
    provider.scripted_replies.append(play.build_json_reply({"error": "invalid_grant"}, 400))
    assert submit_token(client).status_code == 503


def test_failed_acknowledgement_still_grants_the_plan(client, provider):
    purchase = set_purchase(client.user)
    provider.scripted_replies.extend(
        [
            play.create_access_token(None),
            play.build_json_reply(purchase),
            play.build_error_reply(409, "Conflict"),
        ]
    )
    submit_token(client)
    assert get_plan_id(client) == "pro"
