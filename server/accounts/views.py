from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.deletion import delete_account
from accounts.models import DeviceToken
from accounts.serializers import (
    SendCodeSerializer,
    SessionSerializer,
    UpdateUserSerializer,
    UserSerializer,
    VerifyCodeSerializer,
)
from accounts.sign_in import send_sign_in_code, verify_sign_in_code
from core.rate_limits import get_client_id
from core.views import AuthenticatedView, PublicView, validate_data


class SendCodeView(PublicView):
    @extend_schema(operation_id="sendCode", request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_data(SendCodeSerializer, request.data)
        send_sign_in_code(email=data["email"], client_id=get_client_id(request))
        return Response(status=204)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode", request=VerifyCodeSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        data = validate_data(VerifyCodeSerializer, request.data)
        return Response({"token": verify_sign_in_code(**data)})


class LogoutView(AuthenticatedView):
    @extend_schema(operation_id="logOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        cast(DeviceToken, request.auth).delete()
        return Response(status=204)


class LogoutOthersView(AuthenticatedView):
    @extend_schema(operation_id="logOutOtherDevices", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.user.tokens.exclude(pk=cast(DeviceToken, request.auth).pk).delete()
        return Response(status=204)


class MeView(AuthenticatedView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)

    @extend_schema(operation_id="updateMe", request=UpdateUserSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        self.user.display_name = validate_data(UpdateUserSerializer, request.data)["display_name"]
        self.user.save(update_fields=["display_name"])
        return Response(UserSerializer(self.user).data)

    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=self.user)
        return Response(status=204)
