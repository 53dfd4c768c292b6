import pytest

from ai.tests.helpers import complete_job, post_job
from dev.stand_ins.chat import build_text_reply
from files.tests.helpers import encode_image


@pytest.fixture
def client(create_client):
    return create_client("pro")


def test_meal_photo_reaches_the_model_as_an_image(client, provider):
    complete_job(client, "calorie-tracker", {}, encode_image())
    assert provider.requests[-1].parse_json()["messages"][1]["content"][1]["type"] == "image_url"


def test_meal_needs_a_description_or_a_photo(client):
    assert post_job(client, "calorie-tracker", {}).status_code == 400


def test_entry_that_needs_help_gets_no_advice(client, provider):
    provider.scripted_replies.append(build_text_reply('{"needsHelp": true, "insight": "Advice"}'))
    job = complete_job(client, "journal", {"text": "A hard day", "mood": 1})
    assert job["result"] == {"needsHelp": True, "insight": ""}
