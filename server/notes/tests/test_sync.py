import json
import uuid

import pytest

from core.tests.helpers import SchemaCheckingClient, run_concurrently
from notes import services
from notes.models import Epoch, Note
from notes.versions import MAX_BODY_BYTES

NOTE_ID = "00000000-0000-4000-8000-000000000001"
LATER = "2027-02-10T11:00:00Z"


def build_note(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "body": "Grüße 北京",
        "tags": ["work"],
        "updatedAt": "2027-02-10T10:00:00Z",
        "deleted": False,
        **overrides,
    }


def post_sync(client, notes=(), cursor=None):
    response = client.post("/sync/notes", {"notes": list(notes), "cursor": cursor})
    assert response.status_code == 200
    return response.json()


def list_bodies(reply):
    return [note["body"] for note in reply["notes"]]


def test_guest_gets_401(guest_client):
    assert guest_client.post("/sync/notes", {"notes": []}).status_code == 401


def test_request_without_cursor_returns_the_merged_set(client):
    first, second = build_note(body="  padded\n"), build_note()
    post_sync(client, [first])
    assert post_sync(client, [second])["notes"] == [first, second]


def test_request_with_cursor_returns_only_changes(client):
    cursor = post_sync(client, [build_note(body="old")])["cursor"]
    post_sync(client, [build_note(body="new", updatedAt="2020-01-01T00:00:00Z")])
    assert list_bodies(post_sync(client, [build_note(body="own")], cursor)) == ["new"]


@pytest.mark.parametrize(
    ("loser", "winner"),
    [
        ({"body": "z"}, {"body": "a", "updatedAt": LATER}),
        ({}, {"deleted": True, "updatedAt": LATER}),
        ({"deleted": True}, {"updatedAt": LATER}),
        ({"body": "z", "deleted": True}, {"body": "a"}),
        ({"body": "from A"}, {"body": "from B"}),
        ({"body": "\uff5e"}, {"body": "\U0001f600"}),
        ({"body": "a", "tags": ["z"]}, {"body": "ab", "tags": []}),
        ({"tags": ["a"]}, {"tags": ["a", "b"]}),
        ({"body": "a", "updatedAt": "2027-02-10T10:00:00.0009Z"}, {"body": "b"}),
    ],
)
@pytest.mark.parametrize("step", [1, -1])
def test_same_version_wins_in_either_order(client, loser, winner, step):
    for overrides in [loser, winner][::step]:
        reply = post_sync(client, [build_note(id=NOTE_ID, **overrides)])
    assert reply["notes"] == [build_note(id=NOTE_ID, **winner)]


def test_duplicate_id_in_one_request_keeps_the_winner(client):
    notes = [build_note(id=NOTE_ID, body="new", updatedAt=LATER), build_note(id=NOTE_ID)]
    assert list_bodies(post_sync(client, notes)) == ["new"]


def test_repeated_push_keeps_the_cursor(client):
    note = build_note()
    assert post_sync(client, [note])["cursor"] == post_sync(client, [note])["cursor"]


def test_users_with_the_same_note_id_are_isolated(client, create_client):
    post_sync(client, [build_note(id=NOTE_ID, body="mine")])
    post_sync(create_client(), [build_note(id=NOTE_ID, body="theirs", updatedAt=LATER)])
    assert list_bodies(post_sync(client)) == ["mine"]


@pytest.mark.parametrize(
    ("item", "code"),
    [
        (build_note(body="ü" * (MAX_BODY_BYTES // 2 + 1)), "note_too_large"),
        (build_note(id="n1"), "invalid_note"),
        (build_note(body="a\0b"), "invalid_note"),
        (build_note(body="\ud83d"), "invalid_note"),
        (build_note(tags=["\ud83d"]), "invalid_note"),
        (build_note(tags=["x" * 51]), "invalid_note"),
        (build_note(updatedAt="9999-12-31T23:59:59-10:00"), "invalid_note"),
        (None, "invalid_note"),
    ],
)
def test_invalid_note_does_not_block_the_others(client, item, code):
    body = json.dumps({"notes": [item, build_note(body="valid")]})
    reply = client.post("/sync/notes", body, content_type="application/json").json()
    assert (reply["rejected"], list_bodies(reply)) == ([{"index": 0, "code": code}], ["valid"])


def test_more_than_1000_notes_return_400(client):
    assert client.post("/sync/notes", {"notes": [build_note()] * 1001}).status_code == 400


def test_malformed_cursor_returns_400(client):
    assert client.post("/sync/notes", {"notes": [], "cursor": "17"}).status_code == 400


@pytest.mark.parametrize("limit_name", ["MAX_PAGE_NOTES", "MAX_PAGE_BYTES"])
def test_pages_end_at_the_limit(client, monkeypatch, limit_name):
    monkeypatch.setattr(services, limit_name, 2)
    first_page = post_sync(client, [build_note(body=body) for body in "abc"])
    second_page = post_sync(client, cursor=first_page["cursor"])
    assert (list_bodies(first_page), first_page["remainingCount"]) == (["a", "b"], 1)
    assert (list_bodies(second_page), second_page["hasMore"]) == (["c"], False)


def test_restored_backup_resets_a_cursor_whose_revision_was_reused(client):
    post_sync(client, [build_note(body="in backup")])
    cursor = post_sync(client, [build_note(body="after backup")])["cursor"]
    Note.objects.filter(revision__gt=1).delete()
    Epoch.objects.filter(revision__gt=1).delete()
    post_sync(client, [build_note(body="after restore")])
    reply = post_sync(client, cursor=cursor)
    assert (reply["isReset"], list_bodies(reply)) == (True, ["in backup", "after restore"])


def test_cursor_from_before_the_first_push_stays_valid(client):
    cursor = post_sync(client)["cursor"]
    post_sync(client, [build_note()])
    assert not post_sync(client, cursor=cursor)["isReset"]


def test_concurrent_pushes_get_distinct_revisions(transactional_db, client):
    run_concurrently(
        lambda _: post_sync(SchemaCheckingClient(token=client.token), [build_note()]), 6
    )
    assert sorted(Note.objects.values_list("revision", flat=True)) == [1, 2, 3, 4, 5, 6]


def test_deleting_the_user_deletes_notes_and_epochs(client):
    post_sync(client, [build_note()])
    client.user.delete()
    assert (Note.objects.count(), Epoch.objects.count()) == (0, 0)
