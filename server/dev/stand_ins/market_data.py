"""Sample rates in Frankfurter's format and sample quotes in Twelve Data's."""

import time
from datetime import UTC, datetime
from typing import Any

from dev.stand_ins.routing import Reply, StandInRequest, build_json_reply, register_route

USD_RATES = {
    "USD": 1, "EUR": 0.921, "GBP": 0.786, "JPY": 152.4, "INR": 87.24, "CHF": 0.884, "CAD": 1.39,
    "AUD": 1.54, "NZD": 1.69, "CNY": 7.21, "HKD": 7.79, "SGD": 1.33, "KRW": 1385, "SEK": 10.6,
    "NOK": 10.9, "DKK": 6.87, "PLN": 3.96, "CZK": 23.2, "HUF": 371, "TRY": 41.5, "MXN": 19.4,
    "BRL": 5.62, "ZAR": 18.1, "AED": 3.6725, "KWD": 0.30745, "THB": 34.2, "VND": 25410,
}  # fmt: skip

QUOTES = {
    "AAPL": ("231.40000", "USD"),
    "MSFT": ("448.15000", "USD"),
    "NKE": ("64.52000", "USD"),
    "VTI": ("319.10000", "USD"),
    "SAP": ("228.65000", "EUR"),
    "VOD": ("71.38000", "GBp"),
    "BTC/USD": ("94650.12", None),
    "ETH/USD": ("3320.55", None),
    "SHIB/USD": ("0.0000087", None),
}


@register_route("GET", "/v2/rates")
def list_rates(request: StandInRequest) -> Reply:
    base = request.query.get("base", "EUR")
    if base not in USD_RATES or request.query.keys() - {"base", "date"}:
        return build_json_reply({"status": 422, "message": "invalid parameter"}, 422)
    date = request.query.get("date", datetime.now(UTC).date().isoformat())
    return build_json_reply(
        [
            {"date": date, "base": base, "quote": quote, "rate": rate / USD_RATES[base]}
            for quote, rate in USD_RATES.items()
        ]
    )


def build_quote(symbol: str) -> dict[str, Any]:
    if symbol not in QUOTES:
        return {"code": 404, "message": f"**symbol** not found: {symbol}", "status": "error"}
    close, currency = QUOTES[symbol]
    now = int(time.time())
    quote = {"symbol": symbol, "close": close, "timestamp": now - 3600, "last_quote_at": now}
    return quote | ({"currency": currency} if currency else {})


@register_route("GET", "/quote")
def list_quotes(request: StandInRequest) -> Reply:
    quotes = {symbol: build_quote(symbol) for symbol in request.query["symbol"].split(",")}
    return build_json_reply(quotes if len(quotes) > 1 else next(iter(quotes.values())))
