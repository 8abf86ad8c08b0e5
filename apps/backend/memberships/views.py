from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.services import get_services
from config.views import get_request_user, validate_input
from memberships.models import Plan, Status
from memberships.selectors import get_membership
from memberships.services import record_purchase


class EntitlementSerializer(serializers.Serializer[Any]):
    plan = serializers.ChoiceField(Plan.choices)
    status = serializers.ChoiceField(Status.choices)
    expires_at = serializers.DateTimeField(allow_null=True)


class PurchaseSerializer(serializers.Serializer[Any]):
    proof = serializers.CharField(max_length=32_000)


class EntitlementView(APIView):
    @extend_schema(operation_id="getEntitlement", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(get_membership(get_request_user(request))).data)


class PurchaseView(APIView):
    throttle_scope = "purchase"

    @extend_schema(
        operation_id="submitPurchase", request=PurchaseSerializer, responses=EntitlementSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        proof = validate_input(PurchaseSerializer, request.data)["proof"]
        record_purchase(user, get_services().verify_purchase(proof))
        return Response(EntitlementSerializer(get_membership(user)).data)
