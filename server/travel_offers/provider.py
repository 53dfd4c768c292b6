"""Offers from a provider that speaks SerpApi's Google Flights and Google Hotels formats."""

import json
import re
from collections.abc import Callable
from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from django.conf import settings
from pydantic import BaseModel, Field, ValidationError

from core.http import Deadline, UpstreamError, fetch_bytes

FETCH_TIMEOUT_SECONDS = 12
MAX_OFFER_COUNT = 60
# User information and backslashes can disguise the host.
HTTPS_URL_PATTERN = re.compile(r"https://[a-z0-9.-]+(:\d+)?([/?#]\S*)?", re.IGNORECASE | re.ASCII)

Offer = dict[str, Any]
Price = Annotated[Decimal, Field(gt=0, lt=10**10)]


class AirportTime(BaseModel):
    id: str
    time: str = Field(pattern=r"^\d{4}-\d\d-\d\d \d\d:\d\d$")


class Segment(BaseModel):
    airline: str
    departure_airport: AirportTime
    arrival_airport: AirportTime


class Itinerary(BaseModel):
    price: Price
    total_duration: int
    flights: list[Segment] = Field(min_length=1)


class Rate(BaseModel):
    extracted_lowest: Price


class Property(BaseModel):
    name: str
    link: str | None = None
    rate_per_night: Rate
    total_rate: Rate | None = None
    overall_rating: float | None = Field(default=None, allow_inf_nan=False)
    extracted_hotel_class: int | None = None


def sanitize_url(url: Any) -> str | None:
    """Return `url` with the HTTPS scheme, or None when it is not a web address."""
    https_url = re.sub(r"^http://", "https://", str(url), flags=re.IGNORECASE)
    return https_url if HTTPS_URL_PATTERN.fullmatch(https_url) else None


def fetch_results(parameters: dict[str, Any]) -> dict[str, Any]:
    provider = settings.TRAVEL_PROVIDER
    body = fetch_bytes(
        "GET",
        f"{provider.url}/search",
        deadline=Deadline(FETCH_TIMEOUT_SECONDS),
        params={**parameters, "api_key": provider.api_key},
    )
    try:
        results = json.loads(body)
    except ValueError as error:
        raise UpstreamError("The response is not JSON.") from error
    if not isinstance(results, dict) or not isinstance(results.get("search_metadata", {}), dict):
        raise UpstreamError("The response is not a search result.")
    return results


def parse_offers(
    results: dict[str, Any], keys: list[str], parse_offer: Callable[[Any], Offer]
) -> list[Offer]:
    """Skip incomplete entries: the provider lists sold-out offers without a price."""
    offers = []
    for key in keys:
        entries = results.get(key) or []
        if not isinstance(entries, list):
            raise UpstreamError(f"The response's {key} is not a list.")
        for entry in entries:
            try:
                offers.append(parse_offer(entry))
            except ValidationError:
                continue
    return offers[:MAX_OFFER_COUNT]


def fetch_flights(
    *,
    origin: str,
    destination: str,
    start_date: date,
    adults: int,
    currency: str,
    end_date: date | None = None,
) -> list[Offer]:
    results = fetch_results(
        {
            "engine": "google_flights",
            "departure_id": origin,
            "arrival_id": destination,
            "outbound_date": start_date,
            "adults": adults,
            "currency": currency,
            **({"type": 1, "return_date": end_date} if end_date else {"type": 2}),
        }
    )
    url = sanitize_url(results.get("search_metadata", {}).get("google_flights_url"))

    def parse_flight(entry: Any) -> Offer:
        itinerary = Itinerary.model_validate(entry)
        segments = itinerary.flights
        return {
            "price": f"{itinerary.price:f}",
            "airlines": list(dict.fromkeys(segment.airline for segment in segments)),
            "origin": segments[0].departure_airport.id,
            "destination": segments[-1].arrival_airport.id,
            "departs_at": segments[0].departure_airport.time,
            "arrives_at": segments[-1].arrival_airport.time,
            "duration_minutes": itinerary.total_duration,
            "stop_count": len(segments) - 1,
            "url": url,
        }

    return parse_offers(results, ["best_flights", "other_flights"], parse_flight)


def parse_hotel(entry: Any) -> Offer:
    hotel = Property.model_validate(entry)
    return {
        "name": hotel.name,
        "price": f"{hotel.rate_per_night.extracted_lowest:f}",
        "total_price": f"{hotel.total_rate.extracted_lowest:f}" if hotel.total_rate else None,
        "rating": hotel.overall_rating,
        "star_count": hotel.extracted_hotel_class,
        "url": sanitize_url(hotel.link),
    }


def fetch_hotels(
    *, destination: str, start_date: date, end_date: date, adults: int, currency: str
) -> list[Offer]:
    results = fetch_results(
        {
            "engine": "google_hotels",
            "q": destination,
            "check_in_date": start_date,
            "check_out_date": end_date,
            "adults": adults,
            "currency": currency,
        }
    )
    return parse_offers(results, ["properties"], parse_hotel)
