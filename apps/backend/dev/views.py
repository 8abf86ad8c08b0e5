"""Endpoints of the identity and store stand-ins."""

from typing import Any

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.identity import IdentityProvider, build_auth_subject
from accounts.models import User
from config.views import PublicView, validate_input
from dev.billing import PERIODS, build_purchase, sign_purchase
from dev.demo_data import populate_account
from dev.identity import build_id_token_claims, sign_id_token
from memberships.models import Plan, Status


class IdTokenInputSerializer(serializers.Serializer[Any]):
    login = serializers.ChoiceField(["new", "regular", "saver", "member"])
    provider = serializers.ChoiceField(IdentityProvider.choices)
    nonce = serializers.CharField(help_text="Copied into the token, as a provider does")
    subject = serializers.SlugField(required=False, help_text="Selects a separate account")


class StorePurchaseInputSerializer(serializers.Serializer[Any]):
    plan_id = serializers.ChoiceField(list(PERIODS))
    subject = serializers.CharField(max_length=100, help_text="The store account")
    state = serializers.ChoiceField([Status.ACTIVE, Status.GRACE, Status.EXPIRED])


@extend_schema(exclude=True)
class IdTokenView(PublicView):
    def post(self, request: Request) -> Response:
        data = validate_input(IdTokenInputSerializer, request.data)
        subject = data.get("subject", data["login"])
        with transaction.atomic():
            auth_subject = build_auth_subject(data["provider"], subject)
            user, is_created = User.objects.get_or_create(auth_subject=auth_subject)
            if is_created and data["login"] != "new":
                populate_account(user, data["login"])
        claims = build_id_token_claims(data["provider"], subject, data["nonce"])
        return Response({"id_token": sign_id_token(claims)})


@extend_schema(exclude=True)
class StorePurchaseView(PublicView):
    def post(self, request: Request) -> Response:
        data = validate_input(StorePurchaseInputSerializer, request.data)
        purchase = build_purchase(data["subject"], Plan(data["plan_id"]), Status(data["state"]))
        return Response({"proof": sign_purchase(purchase)})
