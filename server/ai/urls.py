from django.urls import path

from ai import views

urlpatterns = [
    path("ai/jobs", views.JobListView.as_view()),
    path("ai/jobs/<uuid:id>", views.JobDetailView.as_view()),
]
