from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from accounts.models import User
from core.admin import ReadOnlyAdmin
from plans.catalog import PLANS
from plans.models import PlanReport


@admin.register(PlanReport)
class PlanReportAdmin(ReadOnlyAdmin):
    fields = ("plan_id",)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        rows = [(plan, User.objects.filter(plan_id=plan.id).count()) for plan in PLANS.values()]
        context = {**self.admin_site.each_context(request), "title": "Plans", "rows": rows}
        return TemplateResponse(request, "plans/report.html", context)
