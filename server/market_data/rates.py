"""Exchange rates from a Frankfurter v2 server. One table per date serves every base."""

import re
import statistics
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Context, Decimal
from typing import Any

from django.conf import settings
from django.utils import timezone

from core.errors import ApiError
from core.http import UpstreamError
from market_data.cache import RETENTION, ProviderCache, require_provider
from market_data.upstream import fetch_json, format_decimal, parse_figure

UPSTREAM_BASE = "USD"
LATEST_KEY = "latest"
# The provider carries a currency's last rate forward for this long.
MAX_CARRY_FORWARD = timedelta(days=14)
# A younger date's rates can still be published or corrected.
SETTLING_PERIOD = timedelta(days=3)
CROSS_RATE_CONTEXT = Context(prec=15)


@dataclass(frozen=True)
class Rate:
    value: Decimal
    date: date


@dataclass(frozen=True)
class RateTable:
    base: str
    date: date
    rates: dict[str, str]


def parse_rates(rows: Any, last_date: date) -> dict[str, Rate]:
    """Return the valid rows by currency, without the base's own."""
    rates = {}
    for row in rows if isinstance(rows, list) else []:
        with suppress(KeyError, TypeError, ValueError):
            rate = Rate(parse_figure(row["rate"]), date.fromisoformat(row["date"]))
            is_currency = re.fullmatch("[A-Z]{3}", row["quote"])
            if row["base"] == UPSTREAM_BASE and is_currency and rate.date <= last_date:
                rates[row["quote"]] = rate
    rates.pop(UPSTREAM_BASE, None)
    return rates


def merge_rates(cached: dict[str, Rate], fetched: dict[str, Rate]) -> dict[str, Rate]:
    merged = fetched | {
        currency: rate
        for currency, rate in cached.items()
        if currency not in fetched or rate.date > fetched[currency].date
    }
    oldest_date = max(rate.date for rate in merged.values()) - MAX_CARRY_FORWARD
    return {currency: rate for currency, rate in merged.items() if rate.date >= oldest_date}


def fetch_rates(cached_values: dict[str, Any]) -> dict[str, Any]:
    [(key, cached_rates)] = cached_values.items()
    is_latest = key == LATEST_KEY
    rows = fetch_json(
        f"{settings.RATES_PROVIDER.url}/v2/rates",
        params={"base": UPSTREAM_BASE} | ({} if is_latest else {"date": key}),
        headers=settings.RATES_PROVIDER.build_bearer_headers(),
    )
    tomorrow = timezone.now().date() + timedelta(days=1)
    rates = parse_rates(rows, tomorrow if is_latest else date.fromisoformat(key))
    if not rates:
        raise UpstreamError("The response holds no valid rate.")
    return {key: merge_rates(cached_rates or {}, rates)}


def get_rate_table(*, base: str, rate_date: date | None) -> RateTable:
    require_provider(settings.RATES_PROVIDER)
    today = timezone.now().date()
    key = rate_date.isoformat() if rate_date and rate_date < today else LATEST_KEY
    is_settled = rate_date is not None and rate_date < today - SETTLING_PERIOD
    max_age = RETENTION if is_settled else timedelta(hours=1)
    rates: dict[str, Rate] = ProviderCache("rates", max_age, fetch_rates).get_values([key])[key]

    values = {currency: rate.value for currency, rate in rates.items()}
    values[UPSTREAM_BASE] = Decimal(1)
    if base not in values:
        raise ApiError(404, "unknown_currency", f"There is no rate for base {base}.")
    return RateTable(
        base=base,
        date=statistics.mode(rate.date for rate in rates.values()),
        rates={
            currency: format_decimal(CROSS_RATE_CONTEXT.divide(value, values[base]))
            for currency, value in sorted(values.items())
        },
    )
