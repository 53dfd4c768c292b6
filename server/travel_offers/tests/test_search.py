import pytest

from core.providers import ProviderSettings
from dev.stand_ins.routing import Reply, build_json_reply
from travel_offers import services

TRIP = {"startDate": "2099-05-01", "adults": 1, "currency": "USD"}
FLIGHT_QUERY = {**TRIP, "origin": "LHR,LGW", "destination": "LIS"}
HOTEL_QUERY = {**TRIP, "destination": "Lisbon", "endDate": "2099-05-04"}


@pytest.fixture(autouse=True)
def configure_provider(settings, provider):
    settings.TRAVEL_PROVIDER = ProviderSettings(provider.url, "test-key")


@pytest.fixture
def search_hotels(create_client):
    client = create_client("pro")
    return lambda **overrides: client.get("/travel/hotels", {**HOTEL_QUERY, **overrides})


def test_connecting_flight_spans_its_segments(create_client):
    offers = create_client("pro").get("/travel/flights", FLIGHT_QUERY).json()
    assert offers[1] == {
        "price": "124",
        "airlines": ["Bluejet"],
        "origin": "LHR",
        "destination": "LIS",
        "departsAt": "2099-05-01 06:10",
        "arrivesAt": "2099-05-01 12:15",
        "durationMinutes": 365,
        "stopCount": 1,
        "url": "https://flights.invalid/search",
    }


@pytest.mark.parametrize(("extra", "expected_type"), [({}, "2"), ({"endDate": "2099-05-04"}, "1")])
def test_end_date_selects_the_trip_type(create_client, provider, extra, expected_type):
    create_client("pro").get("/travel/flights", {**FLIGHT_QUERY, **extra})
    assert provider.requests[0].query["type"] == expected_type


def test_hotel_has_nightly_and_total_prices(search_hotels):
    offer = search_hotels().json()[0]
    assert (offer["price"], offer["totalPrice"]) == ("148", "444")


def test_no_results_is_an_empty_list(search_hotels):
    assert search_hotels(destination="Nowhere").json() == []


def test_offer_without_a_price_is_skipped(search_hotels, provider):
    provider.scripted_replies.append(build_json_reply({"properties": [{"name": "Sold out"}]}))
    assert search_hotels().json() == []


@pytest.mark.parametrize(
    ("link", "expected_url"),
    [
        ("http://hotel.invalid/a", "https://hotel.invalid/a"),
        ("javascript:void(0)", None),
        ("https://hotel.invalid@other.invalid/", None),
        (None, None),
    ],
)
def test_links_are_https_or_null(search_hotels, provider, link, expected_url):
    hotel = {"name": "Inn", "link": link, "rate_per_night": {"extracted_lowest": 50}}
    provider.scripted_replies.append(build_json_reply({"properties": [hotel]}))
    assert search_hotels().json()[0]["url"] == expected_url


def test_repeated_search_is_cached(search_hotels, provider):
    search_hotels()
    search_hotels(destination="LISBON")
    assert len(provider.requests) == 1


def test_uncached_search_past_the_limit_returns_429(search_hotels, monkeypatch):
    monkeypatch.setattr(services, "HOURLY_SEARCHES_PER_USER", 1)
    search_hotels()
    assert search_hotels(destination="Porto").status_code == 429


@pytest.mark.parametrize(
    "reply",
    [
        build_json_reply({"error": "Invalid key"}, 401),
        Reply([b"<html>"]),
        build_json_reply([]),
        build_json_reply({"properties": 1}),
    ],
)
def test_provider_failure_returns_provider_error(search_hotels, provider, reply):
    provider.scripted_replies.append(reply)
    assert search_hotels().json()["code"] == "provider_error"


def test_missing_provider_returns_not_configured(search_hotels, settings):
    settings.TRAVEL_PROVIDER = ProviderSettings()
    assert search_hotels().json()["code"] == "not_configured"


@pytest.mark.parametrize(
    "overrides",
    [
        {"startDate": "2020-01-01"},
        {"endDate": "2099-04-30"},
        {"endDate": "2099-05-01"},
        {"adults": 0},
    ],
)
def test_invalid_query_returns_400(search_hotels, overrides):
    assert search_hotels(**overrides).status_code == 400


def test_free_plan_returns_403(client):
    assert client.get("/travel/hotels", HOTEL_QUERY).status_code == 403
