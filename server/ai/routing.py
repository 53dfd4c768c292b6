from django.urls import path

from ai.consumers import JobConsumer

websocket_urlpatterns = [path("ws/jobs", JobConsumer.as_asgi())]
