from django.contrib import admin

from ai.models import AiJob
from core.admin import ReadOnlyAdmin


@admin.register(AiJob)
class AiJobAdmin(ReadOnlyAdmin):
    """Status only: a job's input and output are the user's."""

    fields = list_display = ("id", "user", "mini_app_id", "status", "error_code", "created_at")
    list_filter = ("status", "error_code", "mini_app_id")
    search_fields = ("user__email",)
    ordering = ("-created_at",)
