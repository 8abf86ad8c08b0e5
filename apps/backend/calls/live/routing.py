from django.urls import path, re_path

from calls.live.consumers import CallConsumer, DrillConsumer, UnknownPathConsumer

# django-stubs accepts only HTTP views here, but Channels routes ASGI applications the same way.
websocket_urlpatterns = [
    path("ws/calls/<uuid:call_id>", CallConsumer.as_asgi()),  # type: ignore[arg-type]
    path("ws/drills/<slug:drill_id>", DrillConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
