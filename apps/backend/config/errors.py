"""The API's one error shape: `{code, message}`, with a message that the app can show."""

from typing import Any

from rest_framework import exceptions, serializers

UNAUTHENTICATED_MESSAGE = "Please sign in again."
UNAVAILABLE_MESSAGE = "We're having trouble. Try again in a moment."


class ApiErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


class ApiError(exceptions.APIException):
    """A refusal. `code` is for programs and `message` for the user."""

    def __init__(self, code: str, message: str, status_code: int = 400) -> None:
        super().__init__(detail=message, code=code)
        self.code = code
        self.message = message
        self.status_code = status_code
