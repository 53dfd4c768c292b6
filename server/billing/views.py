from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from billing.apple import verify_notification
from billing.services import apply_report, submit_purchase
from core.views import AuthenticatedView, PublicView, validate_data

MAX_SIGNED_DATA_LENGTH = 64 * 1024


class PurchaseSerializer(serializers.Serializer):
    store = serializers.CharField(max_length=16, help_text="`apple` or `google`.")
    proof = serializers.CharField(
        max_length=MAX_SIGNED_DATA_LENGTH,
        help_text="Apple's signed transaction, or Play's purchase token.",
    )


class AppleNotificationSerializer(serializers.Serializer):
    signedPayload = serializers.CharField(max_length=MAX_SIGNED_DATA_LENGTH)


class PurchaseListView(AuthenticatedView):
    @extend_schema(operation_id="submitPurchase", request=PurchaseSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        submit_purchase(user=self.user, **validate_data(PurchaseSerializer, request.data))
        return Response(status=204)


class AppleNotificationView(PublicView):
    @extend_schema(
        operation_id="receiveAppleNotification",
        request=AppleNotificationSerializer,
        responses={200: None},
    )
    def post(self, request: Request) -> Response:
        data = validate_data(AppleNotificationSerializer, request.data)
        if report := verify_notification(data["signedPayload"]):
            apply_report(report)
        return Response()
