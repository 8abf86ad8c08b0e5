from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers, services, sessions
from accounts.identity import verify_identity
from config.views import PublicView, get_request_user, validate_input


class SessionView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="createSession",
        request=serializers.SignInSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        credentials = validate_input(serializers.SignInSerializer, request.data)
        user = services.get_or_create_user(verify_identity(request, **credentials))
        tokens = sessions.create_session(user)
        return Response(serializers.SessionSerializer({**asdict(tokens), "user": user}).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession",
        request=serializers.RefreshTokenSerializer,
        responses=serializers.SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.RefreshTokenSerializer, request.data)
        tokens = sessions.refresh_session(data["refresh_token"])
        return Response(serializers.SessionTokensSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(
        operation_id="revokeSession",
        request=serializers.RefreshTokenSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.RefreshTokenSerializer, request.data)
        sessions.revoke_session(data["refresh_token"])
        return Response(status=204)


class CurrentUserView(APIView):
    @extend_schema(operation_id="getCurrentUser", responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(request.user).data)

    @extend_schema(
        operation_id="updateCurrentUser",
        request=serializers.PreferencesSerializer,
        responses=serializers.UserSerializer,
    )
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        data = validate_input(serializers.PreferencesSerializer, request.data)
        if "weekly_summary_enabled" in data:
            services.set_weekly_summary(user, is_enabled=data["weekly_summary_enabled"])
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(operation_id="deleteCurrentUser", responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_account(get_request_user(request))
        return Response(status=204)
