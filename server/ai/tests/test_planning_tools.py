import json
from decimal import Decimal

import pytest

from ai.tests.helpers import complete_job, get_last_prompt_data
from ai.tools.investment_advisor import project_savings
from dev.stand_ins.chat import build_text_reply

TRIP = {"destination": "Lisbon", "startDate": "2027-05-01", "dayCount": 3, "travelerCount": 2}


@pytest.fixture
def client(create_client):
    return create_client("pro")


def script_answer(provider, answer):
    provider.scripted_replies.append(build_text_reply(json.dumps(answer)))


def complete_captions(client, provider, text):
    script_answer(provider, {"captions": [{"text": text, "hashtags": ["one", "#two words"]}] * 3})
    return complete_job(client, "caption-generator", {"topic": "Tea", "platform": "x"})


def test_translation_reports_the_detected_language(client):
    result = complete_job(client, "translator", {"text": "Hi", "targetLanguage": "de"})["result"]
    assert (result["sourceLanguage"], result["sourceText"]) == ("en", "Hi")


def test_summary_prompt_names_the_users_language(client, provider):
    complete_job(client, "summarizer", {"text": "One. Two."}, HTTP_ACCEPT_LANGUAGE="de")
    assert "write in German" in provider.requests[-1].parse_json()["messages"][0]["content"]


def test_caption_drops_hashtags_that_exceed_the_limit(client, provider):
    caption = complete_captions(client, provider, "a" * 272)["result"]["captions"][0]
    assert (caption["hashtags"], caption["characterCount"]) == (["#one"], 277)


def test_caption_too_long_for_x_in_wide_characters_fails(client, provider):
    assert complete_captions(client, provider, "茶" * 141)["errorCode"] == "output_invalid"


@pytest.mark.parametrize("mini_app_id", ["resume-builder", "cover-letter-writer"])
def test_contact_details_reach_the_document_but_not_the_model(client, provider, mini_app_id):
    profile = {"name": "Mia", "contact": "mia@sundry.test", "experience": "Designer"}
    job = complete_job(client, mini_app_id, {"profile": profile, "jobPosting": "Designer"})
    assert job["result"]["blocks"][1] == {"type": "detail", "text": "mia@sundry.test"}
    assert "contact" not in get_last_prompt_data(provider)["profile"]


def test_allocation_sums_to_100(client, provider):
    allocation = [
        {"assetClass": name, "percent": 33, "reason": ""} for name in ["stocks", "bonds", "cash"]
    ]
    script_answer(provider, {"summary": "S", "allocation": allocation, "nextSteps": []})
    result = complete_job(client, "investment-advisor", {"goal": "House", "horizonYears": 5})[
        "result"
    ]
    assert [share["percent"] for share in result["allocation"]] == [34, 33, 33]


def test_projection_compounds_at_the_annual_rate():
    years = project_savings(initial=1_000_000, monthly=0, year_count=10, percent=Decimal(5))
    assert years[-1].value_minor == 1_628_895


def test_projection_adds_monthly_deposits():
    years = project_savings(initial=0, monthly=10_000, year_count=1, percent=Decimal(5))
    assert (years[0].paid_in_minor, years[0].value_minor) == (120_000, 122_726)


def test_scenes_fill_the_requested_length(client):
    job = complete_job(client, "video-script-writer", {"topic": "Tea", "durationSec": 45})
    last_scene = job["result"]["scenes"][-1]
    assert last_scene["startSec"] + last_scene["durationSec"] == 45


def test_trip_budget_is_computed_for_the_group(client):
    result = complete_job(client, "travel-planner", TRIP)["result"]
    assert (result["activitiesCost"], result["lodgingCost"]) == (180, 220)


def test_itinerary_with_missing_days_fails(client, provider):
    script_answer(provider, {"title": "T", "days": [], "lodgingPerNight": 1, "packingList": []})
    assert complete_job(client, "travel-planner", TRIP)["errorCode"] == "output_invalid"


def test_workout_plan_has_the_requested_days(client):
    assert len(complete_job(client, "workout-planner", {"daysPerWeek": 4})["result"]["days"]) == 4
