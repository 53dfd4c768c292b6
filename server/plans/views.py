from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicView
from plans.catalog import PLANS
from plans.serializers import PlanSerializer


class PlanListView(PublicView):
    @extend_schema(operation_id="listPlans", responses=PlanSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(PlanSerializer(PLANS.values(), many=True).data)
