from typing import Any, cast

from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from core.errors import ApiError


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class AuthenticatedView(APIView):
    @property
    def user(self) -> User:
        return cast(User, self.request.user)


def validate_data(serializer_class: type[serializers.Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth",
        responses=inline_serializer("Health", {"status": serializers.CharField()}),
    )
    def get(self, request: Request) -> Response:
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(503, "database_unavailable", "PostgreSQL is unreachable.") from error
        return Response({"status": "ok"})
