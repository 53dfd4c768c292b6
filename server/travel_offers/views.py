from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import AuthenticatedView, validate_data
from plans.access import require_mini_app_access
from travel_offers.provider import fetch_flights, fetch_hotels
from travel_offers.serializers import (
    FlightOfferSerializer,
    FlightQuerySerializer,
    HotelOfferSerializer,
    HotelQuerySerializer,
)
from travel_offers.services import search_offers


class FlightListView(AuthenticatedView):
    @extend_schema(
        operation_id="listFlights",
        parameters=[FlightQuerySerializer],
        responses=FlightOfferSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        require_mini_app_access(user=self.user, mini_app_id="travel-deals")
        query = validate_data(FlightQuerySerializer, request.query_params)
        offers = search_offers(user=self.user, query=query, fetch_offers=fetch_flights)
        return Response(FlightOfferSerializer(offers, many=True).data)


class HotelListView(AuthenticatedView):
    @extend_schema(
        operation_id="listHotels",
        parameters=[HotelQuerySerializer],
        responses=HotelOfferSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        require_mini_app_access(user=self.user, mini_app_id="travel-deals")
        query = validate_data(HotelQuerySerializer, request.query_params)
        offers = search_offers(user=self.user, query=query, fetch_offers=fetch_hotels)
        return Response(HotelOfferSerializer(offers, many=True).data)
