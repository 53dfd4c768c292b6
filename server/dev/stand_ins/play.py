"""The Google Play Developer API and its OAuth endpoint, over the purchases that a test adds."""

from typing import Any
from urllib.parse import unquote

from dev.stand_ins.routing import Reply, StandInRequest, build_json_reply, register_route

ACCESS_TOKEN = "play-access-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/[^/]+/purchases"

# SubscriptionPurchaseV2 resources, by package name and purchase token.
purchases: dict[tuple[str, str], dict[str, Any]] = {}


def find_purchase(request: StandInRequest) -> dict[str, Any] | None:
    segments = request.path.removesuffix(":acknowledge").split("/")
    return purchases.get((segments[4], unquote(segments[-1])))


def build_error_reply(status: int, message: str) -> Reply:
    return build_json_reply({"error": {"code": status, "message": message}}, status)


@register_route("POST", "/oauth2/token")
def create_access_token(request: StandInRequest) -> Reply:
    return build_json_reply({"access_token": ACCESS_TOKEN, "expires_in": 3599})


@register_route("GET", f"{PURCHASES_PATH}/subscriptionsv2/tokens/[^/]+")
def get_subscription(request: StandInRequest) -> Reply:
    if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
        return build_error_reply(401, "Request had invalid authentication credentials.")
    purchase = find_purchase(request)
    return build_json_reply(purchase) if purchase else build_error_reply(400, "Invalid Value")


@register_route("POST", f"{PURCHASES_PATH}/subscriptions/[^/]+/tokens/[^/]+:acknowledge")
def acknowledge_subscription(request: StandInRequest) -> Reply:
    purchase = find_purchase(request)
    if purchase is None:
        return build_error_reply(400, "Invalid Value")
    purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    return Reply([], 204)
