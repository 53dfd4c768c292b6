from datetime import timedelta

import pytest
from django.utils import timezone

from billing.models import Subscription
from billing.services import expire_subscriptions
from billing.tests.app_store import FakeAppStore, get_timestamp
from billing.tests.helpers import get_plan_id, submit_proof
from config import settings as production_settings


@pytest.mark.parametrize("plan_id", ["starter", "pro", "premium"])
def test_verified_purchase_grants_its_plan(client, app_store, plan_id):
    submit_proof(client, app_store.sign_transaction(client.user, plan_id))
    assert get_plan_id(client) == plan_id


def test_second_submission_is_accepted(client, app_store):
    proof = app_store.sign_transaction(client.user)
    assert [submit_proof(client, proof).status_code for _ in range(2)] == [204, 204]


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"productId": "app.sundry.free.monthly"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
def test_foreign_transaction_is_refused(client, app_store, overrides):
    response = submit_proof(client, app_store.sign_transaction(client.user, **overrides))
    assert (response.json()["code"], get_plan_id(client)) == ("purchase_invalid", "free")


def test_sandbox_purchase_counts_when_enabled(client, app_store, settings):
    settings.ACCEPT_TEST_PURCHASES = True
    submit_proof(client, app_store.sign_transaction(client.user, environment="Sandbox"))
    assert get_plan_id(client) == "pro"


def test_chain_of_another_root_is_refused(client, app_store):
    assert submit_proof(client, FakeAppStore().sign_transaction(client.user)).status_code == 400


def test_leaf_without_the_marker_is_refused(client, app_store):
    signer = FakeAppStore(leaf_oid=None, root=app_store.root)
    assert submit_proof(client, signer.sign_transaction(client.user)).status_code == 400


def test_edited_payload_is_refused(client, app_store):
    header, _, signature = app_store.sign_transaction(client.user, "starter").split(".")
    payload = app_store.sign_transaction(client.user, "premium").split(".")[1]
    assert submit_proof(client, f"{header}.{payload}.{signature}").status_code == 400


def test_malformed_proof_is_refused(client, app_store):
    assert submit_proof(client, "not a JWS").status_code == 400


def test_expired_purchase_is_refused(client, app_store):
    proof = app_store.sign_transaction(client.user, expiresDate=get_timestamp(seconds=-1))
    assert submit_proof(client, proof).json()["code"] == "purchase_inactive"


def test_purchase_of_another_account_is_refused(client, create_client, app_store):
    response = submit_proof(client, app_store.sign_transaction(create_client().user))
    assert (response.json()["code"], get_plan_id(client)) == ("purchase_taken", "free")


def test_deleting_the_account_frees_the_purchase(client, create_client, app_store):
    proof = app_store.sign_transaction(client.user)
    submit_proof(client, proof)
    client.delete("/me")
    new_client = create_client()
    submit_proof(new_client, proof)
    assert get_plan_id(new_client) == "pro"


def test_freed_purchase_is_restored_only_once(client, create_client, app_store):
    proof = app_store.sign_transaction(client.user)
    client.delete("/me")
    assert [submit_proof(create_client(), proof).status_code for _ in range(2)] == [204, 409]


def test_new_purchase_moves_the_subscription_to_its_account(client, create_client, app_store):
    other_client = create_client()
    submit_proof(client, app_store.sign_transaction(client.user))
    proof = app_store.sign_transaction(other_client.user, "premium", purchaseDate=get_timestamp())
    submit_proof(other_client, proof)
    assert (get_plan_id(client), get_plan_id(other_client)) == ("free", "premium")


def test_plan_lapses_without_a_notification(client, app_store, time_machine):
    submit_proof(client, app_store.sign_transaction(client.user))
    time_machine.move_to(timezone.now() + timedelta(days=30, hours=2))
    assert get_plan_id(client) == "free"


def test_lower_subscription_takes_over_after_expiry(client, app_store, time_machine):
    submit_proof(client, app_store.sign_transaction(client.user))
    submit_proof(
        client,
        app_store.sign_transaction(
            client.user, "starter", originalTransactionId="2000", expiresDate=get_timestamp(days=40)
        ),
    )
    time_machine.move_to(timezone.now() + timedelta(days=31))
    expire_subscriptions()
    assert get_plan_id(client) == "starter"


def test_unowned_subscription_is_deleted_after_its_retention(client, app_store, time_machine):
    submit_proof(client, app_store.sign_transaction(client.user))
    client.delete("/me")
    time_machine.move_to(timezone.now() + timedelta(days=66))
    expire_subscriptions()
    assert not Subscription.objects.exists()


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unconfigured_store_answers_503(client, settings, store):
    settings.APPLE_ROOT_CERTIFICATE_PATH = settings.PLAY_API_URL = ""
    assert submit_proof(client, "proof", store).json()["code"] == "not_configured"


def test_production_settings_refuse_the_fake_store(client, settings):
    settings.PURCHASE_VERIFIERS = production_settings.PURCHASE_VERIFIERS
    assert submit_proof(client, f"premium:{client.user.id}", "dev").status_code == 400


def test_guest_cannot_submit_a_purchase(guest_client):
    assert submit_proof(guest_client, "proof").status_code == 401
