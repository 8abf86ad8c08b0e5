"""Endpoints that set up the signed-in user's account for an end-to-end test."""

from typing import Any
from uuid import uuid4

from django.db import transaction
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from calls.engine_records import load_conversation
from calls.finalization import finalize_call
from calls.models import BuyerEncounter
from calls.selectors import get_next_persona
from calls.services import start_call
from commissions.models import LedgerReason
from commissions.services import post_ledger_entry
from config.views import get_request_user, validate_input
from dev.demo_data import store_text_call
from dev.text_call import TextCall
from scenarios.models import BuyerPersona

PAST_CALL_SEED = 0


class CommissionInputSerializer(serializers.Serializer[Any]):
    amount = serializers.IntegerField(min_value=1, help_text="Cents")


class NextBuyerInputSerializer(serializers.Serializer[Any]):
    persona_id = serializers.PrimaryKeyRelatedField(
        source="persona", queryset=BuyerPersona.objects.all()
    )


class PastCallInputSerializer(serializers.Serializer[Any]):
    user_utterances = serializers.ListField(child=serializers.CharField())


@extend_schema(exclude=True)
class CommissionView(APIView):
    @transaction.atomic
    def post(self, request: Request) -> Response:
        data = validate_input(CommissionInputSerializer, request.data)
        user_id = get_request_user(request).id
        post_ledger_entry(user_id, data["amount"], LedgerReason.ADJUSTMENT, str(uuid4()))
        return Response(status=204)


@extend_schema(exclude=True)
class NextBuyerView(APIView):
    """Makes `persona_id` the only buyer that the user has not met, and so the next one."""

    @transaction.atomic
    def put(self, request: Request) -> Response:
        next_persona = validate_input(NextBuyerInputSerializer, request.data)["persona"]
        user = get_request_user(request)
        BuyerEncounter.objects.filter(user=user).delete()
        BuyerEncounter.objects.bulk_create(
            BuyerEncounter(user=user, persona=persona, last_met_at=timezone.now())
            for persona in BuyerPersona.objects.exclude(id=next_persona.id)
        )
        return Response(status=204)


@extend_schema(exclude=True)
class PastCallView(APIView):
    """Plays the user's next call in text. It is user-ended when `user_utterances` run out."""

    def post(self, request: Request) -> Response:
        data = validate_input(PastCallInputSerializer, request.data)
        user = get_request_user(request)
        persona = get_next_persona(user)
        call = start_call(user, persona.id, persona.product_id)
        text_call = TextCall(load_conversation(call).scenario, PAST_CALL_SEED)
        text_call.say_lines(data["user_utterances"])
        store_text_call(call, text_call, PAST_CALL_SEED)
        finalize_call(call.id, text_call.outcome)
        return Response({"id": call.id}, status=201)
