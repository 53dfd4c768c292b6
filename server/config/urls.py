from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("plans.urls")),
    path("", include("documents.urls")),
    path("", include("files.urls")),
    path("", include("ai.urls")),
    path("", include("billing.urls")),
    path("", include("families.urls")),
    path("", include("market_data.urls")),
    path("", include("notes.urls")),
    path("", include("travel_offers.urls")),
    path("", include("speed_test.urls")),
    path("admin/", admin.site.urls),
]

handler404 = "core.errors.render_not_found"
handler500 = "core.errors.render_server_error"
