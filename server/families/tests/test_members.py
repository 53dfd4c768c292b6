from billing.tests.helpers import submit_proof
from families.tests.helpers import accept_invite, get_effective_plan_id, join_family, send_invite


def test_owner_is_listed_first(owner, member):
    assert member.get("/family").json()["memberIds"] == [str(owner.user.id), str(member.user.id)]


def test_member_sees_no_invites(owner, member):
    send_invite(owner, "lea@sundry.test")
    assert member.get("/family").json()["invites"] == []


def test_removed_member_falls_back_to_their_own_plan(owner, member):
    owner.delete(f"/family/members/{member.user.id}")
    assert get_effective_plan_id(member) == "starter"


def test_removed_member_cannot_reuse_the_invite(owner, member):
    invite_id = owner.get("/family").json()["invites"][0]["id"]
    owner.delete(f"/family/members/{member.user.id}")
    assert accept_invite(member, invite_id).status_code == 404


def test_member_can_leave(member):
    member.delete(f"/family/members/{member.user.id}")
    assert member.get("/me").json()["familyId"] is None


def test_member_cannot_remove_others(owner, member, client):
    join_family(owner, client)
    responses = [member.delete(f"/family/members/{other.user.id}") for other in (owner, client)]
    assert [response.status_code for response in responses] == [404, 404]


def test_owner_of_another_family_cannot_remove_a_member(member, create_client):
    other_owner = create_client("premium-family-full")
    assert other_owner.delete(f"/family/members/{member.user.id}").status_code == 404


def test_leaving_owner_dissolves_the_family(owner, member):
    owner.delete(f"/family/members/{owner.user.id}")
    assert member.get("/family").json()["id"] is None


def test_downgrade_ends_sharing_at_once(owner, member):
    submit_proof(owner, f"pro:{owner.user.id}", "dev")
    assert get_effective_plan_id(member) == "starter"


def test_sharing_resumes_when_the_owner_returns_to_premium(owner, member):
    submit_proof(owner, f"pro:{owner.user.id}", "dev")
    submit_proof(owner, f"premium:{owner.user.id}", "dev")
    assert get_effective_plan_id(member) == "premium"
