from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.tokens import create_token
from config.urls import handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from core.views import PublicView, validate_data
from dev.accounts import PLAN_BY_ACCOUNT, reset_test_account
from dev.baseline_sync import BaselineSyncView

__all__ = ["handler404", "handler500", "urlpatterns"]


class TestLoginSerializer(serializers.Serializer):
    account = serializers.ChoiceField(list(PLAN_BY_ACCOUNT))
    email = serializers.RegexField(r"^[a-z0-9.+-]+@sundry\.test$", required=False)


class TestLoginView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        user = reset_test_account(**validate_data(TestLoginSerializer, request.data))
        return Response({"token": create_token(user=user)})


urlpatterns = [
    *production_urlpatterns,
    path("dev/login", TestLoginView.as_view()),
    path("dev/baseline-sync", BaselineSyncView.as_view()),
]
