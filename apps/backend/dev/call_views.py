"""Endpoints that let an end-to-end test control the signed-in user's calls."""

from typing import Any

from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from calls.errors import CallNotFoundError
from calls.limits import MAX_CALL_DURATION_SEC
from calls.live.notifications import notify_call_changed
from calls.models import Call
from calls.selectors import get_live_call
from config.views import get_request_user, validate_input
from dev.scripted_buyer import BuyerScript, ScriptedBuyer, select_scripted_buyer


class ScriptedBuyerInputSerializer(serializers.Serializer[Any]):
    script = serializers.ChoiceField(list(BuyerScript))
    user_turn_count = serializers.IntegerField(min_value=1, required=False)
    price = serializers.IntegerField(min_value=1, required=False)


class CallClockInputSerializer(serializers.Serializer[Any]):
    advance_sec = serializers.FloatField(min_value=0, max_value=MAX_CALL_DURATION_SEC)


@extend_schema(exclude=True)
class ScriptedBuyerView(APIView):
    """Takes effect on the user's next socket connection."""

    def put(self, request: Request) -> Response:
        data = validate_input(ScriptedBuyerInputSerializer, request.data)
        select_scripted_buyer(get_request_user(request).id, ScriptedBuyer(**data))
        return Response(status=204)

    def delete(self, request: Request) -> Response:
        select_scripted_buyer(get_request_user(request).id, None)
        return Response(status=204)


@extend_schema(exclude=True)
class CallClockView(APIView):
    def post(self, request: Request) -> Response:
        data = validate_input(CallClockInputSerializer, request.data)
        call = get_live_call(get_request_user(request))
        if call is None:
            raise CallNotFoundError
        Call.objects.filter(id=call.id).update(
            accumulated_sec=F("accumulated_sec") + data["advance_sec"]
        )
        notify_call_changed(call.id)
        return Response(status=204)
