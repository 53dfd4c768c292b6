from django.urls import path

from speed_test.views import DownloadView, PingView, UploadView

urlpatterns = [
    path("speed-test/ping", PingView.as_view()),
    path("speed-test/download", DownloadView.as_view()),
    path("speed-test/upload", UploadView.as_view()),
]
