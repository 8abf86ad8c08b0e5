"""Helpers shared by every app's views."""

from typing import Any, cast

from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from accounts.models import Session, User


class PublicView(APIView):
    """A view that needs no session, and ignores a stale one."""

    authentication_classes = ()
    permission_classes = ()


def get_request_user(request: Request) -> User:
    """The default permission class guarantees a signed-in user."""
    return cast(User, request.user)


def get_request_session(request: Request) -> Session:
    return cast(Session, request.auth)


def validate_input(serializer_class: type[Serializer[Any]], data: object) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
