from django.urls import path

from notes import views

urlpatterns = [path("sync/notes", views.SyncNotesView.as_view())]
