import time
from datetime import timedelta

import pytest
from django.utils import timezone

from core.providers import ProviderSettings
from core.tests.helpers import run_concurrently
from dev.stand_ins.routing import Reply, build_json_reply
from market_data import cache
from market_data.rates import get_rate_table


def build_row(quote, rate, age_in_days=0, base="USD"):
    date = timezone.now().date() - timedelta(days=age_in_days)
    return {"date": date.isoformat(), "base": base, "quote": quote, "rate": rate}


def test_rates_are_public_decimal_strings(guest_client):
    body = guest_client.get("/rates?base=USD").json()
    assert (body["base"], body["rates"]["EUR"], body["rates"]["VND"]) == ("USD", "0.921", "25410")


def test_another_base_comes_from_the_same_upstream_call(guest_client, provider):
    guest_client.get("/rates?base=USD")
    assert guest_client.get("/rates?base=eur").json()["rates"]["USD"] == "1.085776330076"
    assert len(provider.requests) == 1


def test_past_date_is_requested_from_the_provider(guest_client):
    assert guest_client.get("/rates?date=2024-03-04").json()["date"] == "2024-03-04"


def test_future_date_gets_the_latest_rates(guest_client):
    body = guest_client.get("/rates?date=2999-01-01").json()
    assert body["date"] == timezone.now().date().isoformat()


def test_unknown_base_returns_404(guest_client):
    assert guest_client.get("/rates?base=ZZZ").json()["code"] == "unknown_currency"


@pytest.mark.parametrize("query", ["base=dollars", "date=yesterday"])
def test_malformed_query_returns_400(guest_client, query):
    assert guest_client.get(f"/rates?{query}").status_code == 400


def test_unconfigured_provider_returns_503(guest_client, settings):
    settings.RATES_PROVIDER = ProviderSettings()
    assert guest_client.get("/rates").json()["code"] == "not_configured"


def test_thousand_callers_cause_one_upstream_call(provider):
    def get_euro_rates(_index):
        return {get_rate_table(base="USD", rate_date=None).rates["EUR"] for _ in range(40)}

    assert run_concurrently(get_euro_rates, 25) == [{"0.921"}] * 25
    assert len(provider.requests) == 1


@pytest.mark.parametrize(
    "reply",
    [
        build_json_reply({"status": 500, "message": "down"}, 500),
        build_json_reply([]),
        build_json_reply({"rates": {"EUR": 2}}),
        Reply([b"<html>Maintenance</html>"]),
    ],
    ids=["down", "empty", "wrong-shape", "not-json"],
)
def test_failed_refresh_keeps_cached_rates(guest_client, provider, expire_cache, reply):
    expected = guest_client.get("/rates").json()
    expire_cache()
    provider.scripted_replies.append(reply)
    assert guest_client.get("/rates").json() == expected
    assert len(provider.requests) == 2


def test_slow_provider_keeps_cached_rates(guest_client, provider, expire_cache, monkeypatch):
    def generate_slow_chunks():
        time.sleep(1)
        yield b"[]"

    expected = guest_client.get("/rates").json()
    expire_cache()
    monkeypatch.setattr(cache, "FETCH_TIMEOUT_SECONDS", 0.1)
    provider.scripted_replies.append(Reply(generate_slow_chunks()))
    assert guest_client.get("/rates").json() == expected


@pytest.mark.parametrize(
    "row",
    [
        *[build_row("EUR", rate) for rate in [0, -1, None, "NaN", "Infinity", True, [2]]],
        build_row("EUR", 2, base="CHF"),
        build_row("EUR", 2, age_in_days=3),
        build_row("EUR", 2, age_in_days=-30),
        "EUR",
    ],
)
def test_wrong_row_keeps_its_cached_rate(guest_client, provider, expire_cache, row):
    guest_client.get("/rates")
    expire_cache()
    provider.scripted_replies.append(build_json_reply([row, build_row("GBP", 0.8)]))
    rates = guest_client.get("/rates").json()["rates"]
    assert (rates["EUR"], rates["GBP"]) == ("0.921", "0.8")


def test_discontinued_currency_is_dropped(guest_client, provider):
    rows = [build_row("HRK", 7, age_in_days=15), build_row("GBP", 0.8)]
    provider.scripted_replies.append(build_json_reply(rows))
    assert "HRK" not in guest_client.get("/rates").json()["rates"]


def test_failure_without_cache_returns_502_and_delays_the_retry(guest_client, provider):
    provider.scripted_replies.append(build_json_reply([]))
    assert [guest_client.get("/rates").status_code for _ in range(3)] == [502] * 3
    assert len(provider.requests) == 1


def test_rates_recover_after_a_failure(guest_client, provider, expire_cache):
    provider.scripted_replies.append(build_json_reply([]))
    guest_client.get("/rates")
    expire_cache()
    assert guest_client.get("/rates").status_code == 200
