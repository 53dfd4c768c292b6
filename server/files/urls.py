from django.urls import path

from files import views

urlpatterns = [
    path("files", views.FileListView.as_view()),
    path("files/<uuid:key>", views.FileDetailView.as_view()),
]
