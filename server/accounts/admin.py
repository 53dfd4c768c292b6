from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from accounts.models import User
from core.admin import ReadOnlyAdmin


@admin.register(User)
class UserAdmin(ReadOnlyAdmin):
    """An operator can suspend an account. A plan changes only through a verified purchase."""

    list_display = ("email", "plan_id", "renews_at", "trial_ends_at", "is_active", "created_at")
    list_filter = ("plan_id", "subscription_store", "is_active")
    search_fields = ("email",)
    ordering = ("-created_at",)
    readonly_fields = (
        "id",
        "email",
        "display_name",
        "plan_id",
        "subscription_store",
        "renews_at",
        "will_renew",
        "trial_ends_at",
        "ai_credits_used",
        "ai_credits_period_start",
        "created_at",
    )
    fields = (*readonly_fields, "is_active")

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return request.user.has_perm("accounts.change_user")

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        obj.save(update_fields=["is_active"])
