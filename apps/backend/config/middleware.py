import time
import uuid
from collections.abc import Callable

import structlog
from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control

logger = structlog.get_logger(__name__)


class RequestLogMiddleware:
    """Logs each request under an id, which the response returns in X-Request-Id."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        with structlog.contextvars.bound_contextvars(request_id=request_id):
            response = self.get_response(request)
            logger.info(
                "request_finished",
                method=request.method,
                route=request.resolver_match.route if request.resolver_match else None,
                status_code=response.status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
        response["X-Request-Id"] = request_id
        return response

    def process_exception(self, request: HttpRequest, exception: Exception) -> None:
        logger.error("request_failed", exc_info=exception)


class NoStoreMiddleware:
    """Keeps responses out of the phone's disk cache, which outlives sign-out and deletion."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        patch_cache_control(response, no_store=True)
        return response
