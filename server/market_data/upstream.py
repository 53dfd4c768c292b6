"""Reading a provider's JSON without passing a number through a float."""

import json
from decimal import Decimal, InvalidOperation
from typing import Any

from core.http import Deadline, UpstreamError, fetch_bytes
from market_data import cache

MIN_FIGURE = Decimal("1e-18")
MAX_FIGURE = Decimal("1e15")


def fetch_json(url: str, **options: Any) -> Any:
    body = fetch_bytes("GET", url, deadline=Deadline(cache.FETCH_TIMEOUT_SECONDS), **options)
    try:
        return json.loads(body, parse_float=Decimal)
    except (ValueError, InvalidOperation) as error:
        raise UpstreamError("The response is not JSON.") from error


def parse_figure(value: Any) -> Decimal:
    """Return a positive rate or price, or raise ValueError."""
    try:
        figure = Decimal(str(value))
        if MIN_FIGURE <= figure <= MAX_FIGURE:
            return figure
    except InvalidOperation:
        pass
    raise ValueError(f"value {value!r} is not between {MIN_FIGURE} and {MAX_FIGURE}.")


def format_decimal(value: Decimal) -> str:
    return f"{value.normalize():f}"
