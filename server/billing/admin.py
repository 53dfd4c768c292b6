from django.contrib import admin

from billing.models import Subscription
from core.admin import ReadOnlyAdmin


@admin.register(Subscription)
class SubscriptionAdmin(ReadOnlyAdmin):
    """Omits `store_id`, since a Play purchase token is a proof of purchase."""

    fields = list_display = (
        "id",
        "user",
        "store",
        "plan_id",
        "expires_at",
        "grace_ends_at",
        "will_renew",
        "is_revoked",
    )
    list_filter = ("store", "plan_id", "will_renew", "is_revoked")
    list_select_related = ("user",)
    search_fields = ("user__email",)
