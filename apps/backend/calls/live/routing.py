from django.urls import path, re_path

from calls.live.consumers import CallConsumer, DrillConsumer, UnknownPathConsumer

websocket_urlpatterns = [
    path("ws/calls/<uuid:call_id>", CallConsumer.as_asgi()),
    path("ws/drills/<slug:drill_id>", DrillConsumer.as_asgi()),
    re_path("", UnknownPathConsumer.as_asgi()),
]
