"""Quotes from a server that speaks Twelve Data's `/quote`. Each symbol is cached by itself."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from django.conf import settings
from django.utils import timezone

from core.http import UpstreamError
from market_data.cache import ProviderCache, require_provider
from market_data.upstream import fetch_json, format_decimal, parse_figure

MAX_SYMBOL_COUNT = 120
MAX_AGE = timedelta(minutes=5)
SYMBOL_PATTERN = re.compile(r"[A-Z0-9^][A-Z0-9.:/^=&_-]{0,29}")
UNKNOWN_SYMBOL_CODES = (400, 404)
# London, Johannesburg and Tel Aviv quote in hundredths.
CURRENCY_BY_SUBUNIT = {"GBp": "GBP", "GBX": "GBP", "ZAc": "ZAR", "ZAC": "ZAR", "ILA": "ILS"}


@dataclass(frozen=True)
class Price:
    symbol: str
    price: str
    currency: str
    at: datetime


def parse_quote(symbol: str, quote: Any) -> Price:
    """Raise KeyError, TypeError, ValueError or OverflowError for an invalid `quote`."""
    value = parse_figure(quote["close"])
    # A crypto pair has no `currency`; its price is in the second half of its symbol.
    currency = quote.get("currency") or symbol.partition("/")[2]
    if currency in CURRENCY_BY_SUBUNIT:
        value, currency = value / 100, CURRENCY_BY_SUBUNIT[currency]
    if not re.fullmatch("[A-Z]{3}", currency):
        raise ValueError(f"currency {currency!r} is not an ISO 4217 code.")
    seconds = int(quote.get("last_quote_at") or quote["timestamp"])
    quoted_at = datetime(1970, 1, 1, tzinfo=UTC) + timedelta(seconds=seconds)
    return Price(symbol, format_decimal(value), currency, min(quoted_at, timezone.now()))


def fetch_quotes(symbols: list[str]) -> dict[str, Any]:
    provider = settings.PRICES_PROVIDER
    try:
        body = fetch_json(
            f"{provider.url}/quote",
            params={"symbol": ",".join(symbols), "apikey": provider.api_key},
        )
    except UpstreamError as error:
        if len(symbols) > 1 or error.status_code not in UNKNOWN_SYMBOL_CODES:
            raise
        body = {"code": error.status_code}
    if not isinstance(body, dict):
        raise UpstreamError("The response is not an object.")
    return {symbols[0]: body} if len(symbols) == 1 else body


def fetch_prices(cached_prices: dict[str, Any]) -> dict[str, Any]:
    quotes = fetch_quotes(list(cached_prices))
    prices: dict[str, Price | None] = {}
    for symbol, cached_price in cached_prices.items():
        quote = quotes.get(symbol)
        if isinstance(quote, dict) and quote.get("code") in UNKNOWN_SYMBOL_CODES:
            prices[symbol] = None
            continue
        with suppress(KeyError, TypeError, ValueError, OverflowError):
            price = parse_quote(symbol, quote)
            prices[symbol] = cached_price if cached_price and cached_price.at > price.at else price
    return prices


def list_prices(*, symbols: list[str]) -> list[Price]:
    """Return a price for each of `symbols` that has one."""
    require_provider(settings.PRICES_PROVIDER)
    valid_symbols = [symbol for symbol in symbols if SYMBOL_PATTERN.fullmatch(symbol)]
    return list(ProviderCache("prices", MAX_AGE, fetch_prices).get_values(valid_symbols).values())
