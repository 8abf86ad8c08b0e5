"""Adjustments to the OpenAPI document that drf-spectacular generates."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiResponse

from config.errors import ApiErrorBodySerializer


class ErrorAwareSchema(AutoSchema):
    """Adds the error shape to every operation as its default response."""

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        error_response = OpenApiResponse(ApiErrorBodySerializer, description="Any error")
        error_body = self._get_response_for_code(  # type: ignore[no-untyped-call]
            error_response, "default", ["application/json"]
        )
        return {**super()._get_response_bodies(direction), "default": error_body}
