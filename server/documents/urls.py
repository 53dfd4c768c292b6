from django.urls import path

from documents.views import RenderDocumentView

urlpatterns = [path("documents", RenderDocumentView.as_view())]
