from django.conf import settings

from config.asgi_types import Application, Receive, Scope, Send, send_json_response
from config.health import report_health, report_readiness

PROBES_BY_PATH: dict[str, Application] = {"/health": report_health, "/ready": report_readiness}


class HttpRouter:
    """Answers probes and refuses unbounded bodies, which Django would spool to disk unchecked."""

    def __init__(self, django_application: Application) -> None:
        self.django_application = django_application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        if b"transfer-encoding" in headers:
            body = {"code": "length_required", "message": "That request needs a Content-Length."}
            await send_json_response(send, 411, body)
        elif int(headers.get(b"content-length", 0)) > settings.MAX_REQUEST_BODY_BYTES:
            body = {"code": "too_large", "message": "That request is too large."}
            await send_json_response(send, 413, body)
        else:
            application = PROBES_BY_PATH.get(scope["path"], self.django_application)
            await application(scope, receive, send)
