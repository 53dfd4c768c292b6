import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the imports below need.
django_application = get_asgi_application()

from ai.routing import websocket_urlpatterns  # noqa: E402
from core.body_limit import AsgiBodyLimitMiddleware  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": AsgiBodyLimitMiddleware(django_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
