"""Verification of Google and Apple ID tokens."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
import requests
from allauth.socialaccount.adapter import get_adapter
from django.core.exceptions import ValidationError
from django.db import models
from django.http import HttpRequest

from accounts.models import UsedNonce
from config.errors import ApiError


class IdentityProvider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True)
class Identity:
    auth_subject: str
    # Empty unless the provider verified it.
    email: str


def build_auth_subject(provider: str, subject: str) -> str:
    return f"{provider}:{subject}"


def verify_identity(request: HttpRequest, provider: str, id_token: str, nonce: str) -> Identity:
    """Verify `id_token` and consume its nonce.

    allauth checks signature, issuer, audience and expiry. The token carries the SHA-256 of
    `nonce`, so an app that intercepts the redirect cannot use the token.
    """
    _require_rs256(id_token)
    try:
        provider_client = get_adapter().get_provider(request, provider)
        login = provider_client.verify_token(request, {"id_token": id_token})
    except ValidationError as error:
        if isinstance(error.__cause__, requests.RequestException):
            message = f"We couldn't reach {provider.title()}. Try again in a moment."
            raise ApiError("provider_unavailable", message, 503) from error
        raise _create_rejection() from error

    claims = login.account.extra_data
    nonce_hash = hashlib.sha256(nonce.encode()).hexdigest()
    if claims.get("nonce") != nonce_hash:
        raise _create_rejection()
    _, is_first_use = UsedNonce.objects.get_or_create(
        nonce_hash=nonce_hash, defaults={"expires_at": datetime.fromtimestamp(claims["exp"], UTC)}
    )
    if not is_first_use:
        raise _create_rejection()

    email = next((address.email for address in login.email_addresses if address.verified), "")
    return Identity(auth_subject=build_auth_subject(provider, login.account.uid), email=email)


def _require_rs256(id_token: str) -> None:
    """allauth takes the algorithm from the token's own header."""
    try:
        algorithm = jwt.get_unverified_header(id_token).get("alg")
    except jwt.PyJWTError as error:
        raise _create_rejection() from error
    if algorithm != "RS256":
        raise _create_rejection()


def _create_rejection() -> ApiError:
    return ApiError("invalid_identity", "We couldn't sign you in. Try again.", 401)
