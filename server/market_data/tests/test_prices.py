import pytest

from core.providers import ProviderSettings
from core.tests.helpers import run_concurrently
from dev.stand_ins.market_data import build_quote
from dev.stand_ins.routing import build_json_reply
from market_data.prices import list_prices


@pytest.fixture
def client(create_client):
    return create_client("pro")


def get_prices(client, symbols):
    body = client.get("/prices", {"symbols": symbols}).json()
    return {row["symbol"]: f"{row['price']} {row['currency']}" for row in body}


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [("AAPL", "231.4 USD"), ("SHIB/USD", "0.0000087 USD"), ("VOD", "0.7138 GBP")],
)
def test_price_is_decimal_text_in_a_major_unit(client, symbol, expected):
    assert get_prices(client, symbol) == {symbol: expected}


@pytest.mark.parametrize("symbol", ["NOPE", "not a symbol", ""])
def test_unknown_symbol_fails_alone(client, symbol):
    assert list(get_prices(client, f"aapl,{symbol},BTC/USD")) == ["AAPL", "BTC/USD"]


@pytest.mark.parametrize("status", [200, 400, 404])
def test_single_unknown_symbol_returns_an_empty_list(client, provider, status):
    provider.scripted_replies.append(build_json_reply(build_quote("NOPE"), status))
    assert get_prices(client, "NOPE") == {}


def test_only_uncached_symbols_are_requested(client, provider):
    get_prices(client, "AAPL,NOPE")
    get_prices(client, "AAPL,NOPE,MSFT")
    assert provider.requests[-1].query == {"symbol": "MSFT", "apikey": "test-key"}


def test_thousand_callers_cause_one_upstream_call(provider):
    run_concurrently(lambda _: [list_prices(symbols=["AAPL"]) for _ in range(40)], 25)
    assert len(provider.requests) == 1


@pytest.mark.parametrize(
    "quote",
    [
        {"code": 429, "message": "Out of credits", "status": "error"},
        {"code": 404, "message": "Not found", "status": "error"},
        build_quote("AAPL") | {"close": "0"},
        build_quote("AAPL") | {"close": "1", "currency": "dollars"},
        build_quote("AAPL") | {"close": "1", "last_quote_at": 1},
        build_quote("AAPL") | {"close": "1", "last_quote_at": 10**30},
        None,
    ],
)
def test_wrong_quote_keeps_its_cached_price(client, provider, expire_cache, quote):
    get_prices(client, "AAPL,MSFT")
    expire_cache()
    quotes = {"AAPL": quote, "MSFT": build_quote("MSFT") | {"close": "450"}}
    provider.scripted_replies.append(build_json_reply(quotes))
    assert get_prices(client, "AAPL,MSFT") == {"AAPL": "231.4 USD", "MSFT": "450 USD"}


def test_refused_key_without_cache_returns_502(client, provider):
    provider.scripted_replies.append(build_json_reply({"code": 401, "status": "error"}))
    assert client.get("/prices?symbols=AAPL,MSFT").json()["code"] == "provider_error"


def test_more_than_120_symbols_return_400(client):
    symbols = ",".join(f"S{index}" for index in range(121))
    assert client.get("/prices", {"symbols": symbols}).status_code == 400


def test_guest_gets_401(guest_client):
    assert guest_client.get("/prices?symbols=AAPL").status_code == 401


def test_free_plan_gets_403(create_client):
    assert create_client("free").get("/prices?symbols=AAPL").status_code == 403


def test_unconfigured_provider_returns_503(client, settings):
    settings.PRICES_PROVIDER = ProviderSettings()
    assert client.get("/prices?symbols=AAPL").json()["code"] == "not_configured"
