"""Converts every exception and unknown URL to the error shape of `config.errors`."""

from typing import Any

import structlog
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from redis.exceptions import RedisError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from config.errors import UNAUTHENTICATED_MESSAGE, UNAVAILABLE_MESSAGE, ApiError

logger = structlog.get_logger(__name__)

NOT_FOUND_MESSAGE = "We couldn't find that."
INVALID_REQUEST_MESSAGE = "That request isn't valid."
MESSAGES_BY_STATUS_CODE = {
    401: UNAUTHENTICATED_MESSAGE,
    404: NOT_FOUND_MESSAGE,
    429: "That's too many tries. Wait a minute, then try again.",
}


def describe_validation_error(detail: object) -> str:
    """Return the first error, prefixed with its field name."""
    if isinstance(detail, dict):
        field_name, field_detail = next(iter(detail.items()))
        description = describe_validation_error(field_detail)
        return description if field_name == "non_field_errors" else f"{field_name}: {description}"
    if isinstance(detail, list):
        return describe_validation_error(detail[0])
    return str(detail)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError | RedisError):
        logger.error("dependency_unavailable", exc_info=exception)
        exception = ApiError("unavailable", UNAVAILABLE_MESSAGE, 503)
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ApiError):
        code, message = exception.code, exception.message
    elif isinstance(exception, exceptions.ValidationError):
        code, message = "invalid", describe_validation_error(exception.detail)
    else:
        code = response.data["detail"].code
        message = MESSAGES_BY_STATUS_CODE.get(response.status_code, INVALID_REQUEST_MESSAGE)
    response.data = {"code": code, "message": message}
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "invalid", "message": INVALID_REQUEST_MESSAGE}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": NOT_FOUND_MESSAGE}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    message = "Something went wrong on our side. Try again."
    return JsonResponse({"code": "server_error", "message": message}, status=500)
