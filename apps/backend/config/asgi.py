from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application


def create_application() -> ProtocolTypeRouter:
    django_application = get_asgi_application()

    # These modules import models, which requires the app registry that the line above loads.
    from calls.live.routing import websocket_urlpatterns
    from calls.live.warmup import warm_up_models
    from config.http_router import HttpRouter

    warm_up_models()
    # The stubs of Django and Channels each describe ASGI applications with their own types.
    return ProtocolTypeRouter(
        {
            "http": HttpRouter(django_application),  # type: ignore[arg-type]
            "websocket": URLRouter(websocket_urlpatterns),  # type: ignore[arg-type]
        }
    )
