from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import consume_rate_limit, get_client_id
from core.views import AuthenticatedView, PublicView, validate_data
from market_data.prices import list_prices
from market_data.rates import get_rate_table
from market_data.serializers import (
    PriceSerializer,
    PricesQuerySerializer,
    RatesQuerySerializer,
    RateTableSerializer,
)
from plans.access import require_mini_app_access

# Each new date or symbol costs the operator an upstream call.
HOURLY_DATED_RATES_PER_CLIENT = 1000
HOURLY_PRICE_REQUESTS_PER_USER = 120


class RatesView(PublicView):
    @extend_schema(
        operation_id="getRates", parameters=[RatesQuerySerializer], responses=RateTableSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_data(RatesQuerySerializer, request.query_params)
        if "date" in query:
            consume_rate_limit(
                key=f"rates:{get_client_id(request)}", limit=HOURLY_DATED_RATES_PER_CLIENT
            )
        table = get_rate_table(base=query["base"].upper(), rate_date=query.get("date"))
        return Response(RateTableSerializer(table).data)


class PriceListView(AuthenticatedView):
    @extend_schema(
        operation_id="listPrices",
        parameters=[PricesQuerySerializer],
        responses=PriceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        require_mini_app_access(user=self.user, mini_app_id="investment-tracker")
        query = validate_data(PricesQuerySerializer, request.query_params)
        consume_rate_limit(key=f"prices:{self.user.pk}", limit=HOURLY_PRICE_REQUESTS_PER_USER)
        return Response(PriceSerializer(list_prices(symbols=query["symbols"]), many=True).data)
