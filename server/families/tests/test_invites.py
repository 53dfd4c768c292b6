from datetime import timedelta

import pytest
from django.utils import timezone

from core.tests.helpers import SchemaCheckingClient, find_free_port, run_concurrently
from dev.stand_ins.inbox import list_messages
from families.tests.helpers import accept_invite, get_effective_plan_id, join_family, send_invite


@pytest.fixture
def invite_id(owner, client):
    return send_invite(owner, client.user.email.upper()).json()["id"]


def fill_seats(owner):
    return [send_invite(owner, f"guest{index}@sundry.test").json()["id"] for index in range(5)]


def test_invitee_gets_a_mail(owner):
    send_invite(owner, "o'brien@sundry.test")
    assert "with o'brien@sundry.test" in list_messages("o'brien@sundry.test")[0]["text"]


def test_invitee_sees_the_invite(client, invite_id):
    assert client.get("/me").json()["hasFamilyInvite"]
    assert client.get("/family").json()["receivedInvites"][0]["id"] == invite_id


def test_accepting_grants_premium(client, invite_id):
    accept_invite(client, invite_id)
    assert get_effective_plan_id(client) == "premium"


def test_another_user_cannot_accept(create_client, invite_id):
    assert accept_invite(create_client(), invite_id).status_code == 404


def test_another_user_cannot_cancel(member, invite_id):
    assert member.delete(f"/family/invites/{invite_id}").status_code == 404


def test_invitee_can_decline(client, invite_id):
    client.delete(f"/family/invites/{invite_id}")
    assert not client.get("/me").json()["hasFamilyInvite"]


def test_invite_expires_after_7_days(client, invite_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7, seconds=1))
    assert accept_invite(client, invite_id).json()["code"] == "invite_expired"


def test_sixth_member_gets_409(create_client):
    response = send_invite(create_client("premium-family-full"), "sixth@sundry.test")
    assert (response.status_code, response.json()["message"]) == (409, "Family is full")


def test_pending_invites_hold_seats(owner):
    fill_seats(owner)
    assert send_invite(owner, "sixth@sundry.test").json()["code"] == "family_full"


def test_cancelling_frees_the_seat(owner):
    owner.delete(f"/family/invites/{fill_seats(owner)[0]}")
    assert send_invite(owner, "sixth@sundry.test").status_code == 201


def test_expired_invite_can_be_sent_again(owner, time_machine):
    fill_seats(owner)
    time_machine.move_to(timezone.now() + timedelta(days=8))
    assert send_invite(owner, "guest0@sundry.test").json()["status"] == "pending"


@pytest.mark.usefixtures("transactional_db")
def test_racing_invites_take_five_seats(owner):
    def invite_guest(index):
        return send_invite(
            SchemaCheckingClient(token=owner.token), f"guest{index}@sundry.test"
        ).status_code

    assert sorted(run_concurrently(invite_guest, 8)) == [201] * 5 + [409] * 3


@pytest.mark.usefixtures("invite_id")
def test_pending_address_is_not_invited_twice(owner, client):
    assert send_invite(owner, client.user.email).json()["code"] == "already_invited"


def test_owner_cannot_invite_themselves(owner):
    assert send_invite(owner, owner.user.email).json()["code"] == "already_member"


@pytest.mark.parametrize("account", ["free", "trial", "starter", "pro"])
def test_inviting_requires_premium(create_client, account):
    assert send_invite(create_client(account), "lea@sundry.test").status_code == 403


def test_shared_premium_does_not_allow_inviting(member):
    assert send_invite(member, "lea@sundry.test").status_code == 403


def test_user_joins_one_family_at_most(member, create_client):
    assert join_family(create_client("premium"), member).json()["code"] == "already_in_family"


def test_failed_mail_holds_no_seat(owner, settings):
    settings.EMAIL_PORT = find_free_port()
    assert send_invite(owner, "lea@sundry.test").status_code == 503
    assert owner.get("/family").json()["invites"] == []
