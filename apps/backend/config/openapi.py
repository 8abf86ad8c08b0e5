"""Adjustments to the OpenAPI document that drf-spectacular generates."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiResponse

from config.errors import ApiErrorBodySerializer

INT64_BOUNDS = {"minimum": -(2**63), "maximum": 2**63 - 1}


class ErrorAwareSchema(AutoSchema):
    """Adds the error shape to every operation as its default response."""

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        error_response = OpenApiResponse(ApiErrorBodySerializer, description="Any error")
        return {
            **super()._get_response_bodies(direction),
            "default": self._get_response_for_code(error_response, "default", ["application/json"]),
        }


def remove_int64_formats(result: dict[str, Any], **_: Any) -> dict[str, Any]:
    """Describe 64-bit integers as plain integers, which zod would otherwise read as bigint."""
    for schema in result["components"]["schemas"].values():
        for field in schema.get("properties", {}).values():
            if field.get("format") == "int64":
                del field["format"]
                for keyword, bound in INT64_BOUNDS.items():
                    if field.get(keyword) == bound:
                        del field[keyword]
    return result
