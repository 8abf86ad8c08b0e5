from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from calls.changes import list_changes
from calls.finalization import close_overdue_call
from calls.selectors import get_call_details
from calls.serializers import (
    CallChangesQuerySerializer,
    CallChangesSerializer,
    CallSerializer,
    EndCallSerializer,
    LiveCallSerializer,
    StartCallSerializer,
)
from calls.services import delete_call, end_call, start_call, start_retry
from calls.sharing import create_share_image, read_share_image
from config.views import get_request_user, validate_input
from engine.labels import Outcome


class CallStartView(APIView):
    throttle_scope = "call_start"

    @extend_schema(
        operation_id="startCall", request=StartCallSerializer, responses={201: LiveCallSerializer}
    )
    def post(self, request: Request) -> Response:
        pair = validate_input(StartCallSerializer, request.data)
        call = start_call(get_request_user(request), pair["persona_id"], pair["product_id"])
        return Response(LiveCallSerializer(call).data, status=201)


class CallRetryView(APIView):
    throttle_scope = "call_start"

    @extend_schema(operation_id="retryCall", request=None, responses={201: LiveCallSerializer})
    def post(self, request: Request, call_id: UUID) -> Response:
        call = start_retry(get_request_user(request), call_id)
        return Response(LiveCallSerializer(call).data, status=201)


class CallEndView(APIView):
    @extend_schema(operation_id="endCall", request=EndCallSerializer, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        user = get_request_user(request)
        end_call(user, call_id, Outcome(validate_input(EndCallSerializer, request.data)["outcome"]))
        return Response(CallSerializer(get_call_details(user, call_id)).data)


class CallView(APIView):
    @extend_schema(operation_id="getCall", responses=CallSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        user = get_request_user(request)
        close_overdue_call(user)
        return Response(CallSerializer(get_call_details(user, call_id)).data)

    @extend_schema(operation_id="deleteCall", responses={204: None})
    def delete(self, request: Request, call_id: UUID) -> Response:
        delete_call(get_request_user(request), call_id)
        return Response(status=204)


class CallChangesView(APIView):
    @extend_schema(
        operation_id="listCallChanges",
        parameters=[CallChangesQuerySerializer],
        responses=CallChangesSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        cursor = validate_input(CallChangesQuerySerializer, request.query_params)["cursor"]
        close_overdue_call(user)
        return Response(CallChangesSerializer(list_changes(user, cursor)).data)


class ShareImageView(APIView):
    throttle_scope = "share_image"

    @extend_schema(operation_id="createShareImage", request=None, responses={204: None})
    def post(self, request: Request, call_id: UUID) -> Response:
        create_share_image(get_request_user(request), call_id)
        return Response(status=204)

    @extend_schema(
        operation_id="getShareImage", responses={(200, "image/png"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, call_id: UUID) -> HttpResponse:
        png = read_share_image(get_request_user(request), call_id)
        return HttpResponse(png, content_type="image/png")

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        """Accept `Accept: image/png`, which no renderer matches. Errors are still JSON."""
        return super().perform_content_negotiation(request, force=True)
