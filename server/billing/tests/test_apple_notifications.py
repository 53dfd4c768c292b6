from datetime import timedelta

import pytest
from django.utils import timezone

from billing.tests.app_store import FakeAppStore, get_timestamp
from billing.tests.helpers import get_plan_id, submit_proof


@pytest.fixture
def first_proof(client, app_store):
    proof = app_store.sign_transaction(client.user, signedDate=get_timestamp(seconds=-5))
    submit_proof(client, proof)
    return proof


@pytest.fixture
def send_notification(guest_client, app_store):
    def send(*arguments, **renewal):
        payload = app_store.sign_notification(*arguments, **renewal)
        return guest_client.post("/billing/apple-notifications", {"signedPayload": payload})

    return send


@pytest.fixture
def refunded_proof(client, app_store, first_proof, send_notification):
    send_notification(
        "REFUND", app_store.sign_transaction(client.user, revocationDate=get_timestamp()), 5
    )
    return first_proof


def test_notification_grants_a_purchase_that_the_app_never_sent(
    client, app_store, send_notification
):
    send_notification("SUBSCRIBED", app_store.sign_transaction(client.user))
    assert get_plan_id(client) == "pro"


@pytest.mark.usefixtures("first_proof")
def test_renewal_extends_the_plan(client, app_store, send_notification, time_machine):
    renewal = app_store.sign_transaction(
        client.user, purchaseDate=get_timestamp(days=30), expiresDate=get_timestamp(days=60)
    )
    send_notification("DID_RENEW", renewal)
    time_machine.move_to(timezone.now() + timedelta(days=45))
    assert get_plan_id(client) == "pro"


@pytest.mark.usefixtures("first_proof")
def test_upgrade_survives_a_late_report_of_the_old_transaction(
    client, app_store, send_notification
):
    upgrade = app_store.sign_transaction(client.user, "premium", purchaseDate=get_timestamp())
    send_notification("DID_CHANGE_RENEWAL_PREF", upgrade)
    submit_proof(client, app_store.sign_transaction(client.user, isUpgraded=True))
    assert get_plan_id(client) == "premium"


def test_cancellation_keeps_the_plan_without_renewal(client, first_proof, send_notification):
    send_notification("DID_CHANGE_RENEWAL_STATUS", first_proof, autoRenewStatus=0)
    user = client.get("/me").json()
    assert (user["planId"], user["willRenew"]) == ("pro", False)


@pytest.mark.parametrize(("day_count", "expected"), [(15, "pro"), (17, "free")])
def test_grace_period_keeps_the_plan_until_it_ends(
    client, app_store, send_notification, time_machine, day_count, expected
):
    time_machine.move_to(timezone.now() + timedelta(days=30, minutes=1))
    transaction = app_store.sign_transaction(client.user)
    send_notification(
        "DID_FAIL_TO_RENEW", transaction, 4, gracePeriodExpiresDate=get_timestamp(days=16)
    )
    submit_proof(client, app_store.sign_transaction(client.user))
    time_machine.move_to(timezone.now() + timedelta(days=day_count))
    assert get_plan_id(client) == expected


@pytest.mark.usefixtures("first_proof")
def test_expiry_ends_the_plan(client, app_store, send_notification, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30, minutes=1))
    send_notification("EXPIRED", app_store.sign_transaction(client.user), 2)
    assert get_plan_id(client) == "free"


@pytest.mark.usefixtures("refunded_proof")
def test_refund_ends_the_plan(client):
    assert get_plan_id(client) == "free"


def test_proof_from_before_a_refund_is_refused(client, refunded_proof):
    assert submit_proof(client, refunded_proof).json()["code"] == "purchase_inactive"


def test_refund_outlives_the_account(client, create_client, refunded_proof):
    client.delete("/me")
    assert submit_proof(create_client(), refunded_proof).json()["code"] == "purchase_inactive"


@pytest.mark.usefixtures("first_proof")
def test_refund_of_an_earlier_period_keeps_the_plan(client, app_store, send_notification):
    refund = app_store.sign_transaction(
        client.user, purchaseDate=get_timestamp(days=-30), revocationDate=get_timestamp()
    )
    send_notification("REFUND", refund)
    assert get_plan_id(client) == "pro"


def test_nested_transaction_is_verified(client, send_notification):
    assert (
        send_notification("SUBSCRIBED", FakeAppStore().sign_transaction(client.user)).status_code
        == 400
    )


def test_notification_of_another_root_is_refused(client, guest_client, app_store):
    payload = FakeAppStore().sign_notification(
        "SUBSCRIBED", app_store.sign_transaction(client.user)
    )
    assert (
        guest_client.post("/billing/apple-notifications", {"signedPayload": payload}).status_code
        == 400
    )


def test_notification_without_a_transaction_is_acknowledged(send_notification):
    assert send_notification("TEST").status_code == 200
