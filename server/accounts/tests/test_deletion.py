from django.apps import apps
from django.core import serializers

from accounts.sign_in import get_or_create_user
from billing.tests.helpers import submit_proof
from families.tests.helpers import get_effective_plan_id, join_family, send_invite
from files.services import store_file


def dump_database():
    return "".join(
        serializers.serialize("json", model._default_manager.all()) for model in apps.get_models()
    )


def test_deletion_leaves_no_trace_of_the_address(client, guest_client, create_client):
    guest_client.post("/auth/code", {"email": client.user.email})
    send_invite(create_client("premium"), client.user.email)
    submit_proof(client, f"pro:{client.user.id}", "dev")
    client.delete("/me")
    assert client.user.email not in dump_database()


def test_deletion_ends_the_session(client):
    client.delete("/me")
    assert client.get("/me").status_code == 401


def test_deletion_removes_stored_files(client, django_capture_on_commit_callbacks):
    content = store_file(owner=client.user, content=b"lease", content_type="text/plain").content
    with django_capture_on_commit_callbacks(execute=True):
        client.delete("/me")
    assert not content.storage.exists(content.name)


def test_deletion_dissolves_an_owned_family(client, create_client):
    owner = create_client("premium")
    join_family(owner, client)
    owner.delete("/me")
    assert get_effective_plan_id(client) == "free"


def test_new_account_with_the_same_address_gets_no_trial(client):
    get_or_create_user(email=client.user.email)
    client.delete("/me")
    assert get_or_create_user(email=client.user.email).trial_ends_at is None
