"""Sample offers in SerpApi's format. Links use the .invalid domain, which never resolves."""

from datetime import date, datetime, timedelta
from itertools import pairwise
from typing import Any

from dev.stand_ins.market_data import USD_RATES
from dev.stand_ins.routing import Reply, StandInRequest, build_json_reply, register_route

EMPTY_DESTINATIONS = {"KEF", "Nowhere"}
FAILING_DESTINATION = "Outage"
# Airline, minute of departure, duration in minutes, connecting airport, price in US dollars.
FLIGHTS = [
    ("Meridian Air", 435, 205, None, 189),
    ("Bluejet", 370, 365, "AMS", 124),
    ("Northwind", 760, 195, None, 236),
    ("Aurora Airways", 1275, 440, "ZRH", 142),
    ("Meridian Air", 1085, 210, None, 208),
]
# Name, stars, rating, price per night in US dollars.
HOTELS = [
    ("Harbor House", 4, 4.6, 148),
    ("Old Town Guesthouse", 2, 3.9, 62),
    ("The Grand Terrace", 5, 4.8, 310),
    ("Garden Court Suites", 3, 4.3, 96),
]


def convert_price(dollars: int, query: dict[str, str]) -> int:
    return round(dollars * float(str(USD_RATES.get(query["currency"], 1))))


def build_flights(query: dict[str, str]) -> dict[str, Any]:
    itineraries = []
    for airline, start_minute, duration, connection, price in FLIGHTS:
        codes = [query["departure_id"][:3], *filter(None, [connection]), query["arrival_id"][:3]]
        start = datetime.fromisoformat(query["outbound_date"]) + timedelta(minutes=start_minute)
        step = timedelta(minutes=duration / (len(codes) - 1))
        airports = [
            {"id": code, "time": f"{start + step * index:%Y-%m-%d %H:%M}"}
            for index, code in enumerate(codes)
        ]
        itineraries.append(
            {
                "price": convert_price(price * int(query["adults"]), query),
                "total_duration": duration,
                "flights": [
                    {"airline": airline, "departure_airport": departure, "arrival_airport": arrival}
                    for departure, arrival in pairwise(airports)
                ],
            }
        )
    return {
        "search_metadata": {"google_flights_url": "https://flights.invalid/search"},
        "best_flights": itineraries[:2],
        "other_flights": itineraries[2:],
    }


def build_hotels(query: dict[str, str]) -> dict[str, Any]:
    stay = date.fromisoformat(query["check_out_date"]) - date.fromisoformat(query["check_in_date"])
    return {
        "properties": [
            {
                "name": name,
                "link": f"https://hotels.invalid/{name.lower().replace(' ', '-')}",
                "extracted_hotel_class": star_count,
                "overall_rating": rating,
                "rate_per_night": {"extracted_lowest": convert_price(price, query)},
                "total_rate": {"extracted_lowest": convert_price(price, query) * stay.days},
            }
            for name, star_count, rating, price in HOTELS
        ]
    }


@register_route("GET", "/search")
def search_offers(request: StandInRequest) -> Reply:
    query = request.query
    destination = query.get("q") or query.get("arrival_id")
    if destination == FAILING_DESTINATION:
        return build_json_reply({"error": "Invalid API key."}, 401)
    if destination in EMPTY_DESTINATIONS:
        return build_json_reply({"error": "Google hasn't returned any results for this query."})
    is_flight_search = query["engine"] == "google_flights"
    return build_json_reply(build_flights(query) if is_flight_search else build_hotels(query))
