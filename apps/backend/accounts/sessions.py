"""Session tokens. Each token names a Session row, and is valid only while that row exists."""

import hashlib
import uuid
from dataclasses import dataclass

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token
from rest_framework_simplejwt.utils import datetime_from_epoch

from accounts.models import Session, User
from config.errors import UNAUTHENTICATED_MESSAGE, ApiError

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str


def create_session(user: User) -> SessionTokens:
    session_id = uuid.uuid4()
    token = _create_refresh_token(str(session_id))
    Session.objects.create(
        id=session_id,
        user=user,
        refresh_token_id=token["jti"],
        expires_at=datetime_from_epoch(token["exp"]),
    )
    return _encode_tokens(token)


def refresh_session(refresh_token: str) -> SessionTokens:
    """Exchange `refresh_token` for its successor. This works until the successor is exchanged.

    The successor's id is derived from the old id, so a request that is repeated after a lost
    response gets an equivalent token instead of signing the user out.
    """
    old_token = _decode_token(RefreshToken, refresh_token)
    new_token = _create_refresh_token(old_token[SESSION_ID_CLAIM])
    new_token["jti"] = hashlib.sha256(old_token["jti"].encode()).hexdigest()
    updated_count = Session.objects.filter(
        id=old_token[SESSION_ID_CLAIM], refresh_token_id__in=[old_token["jti"], new_token["jti"]]
    ).update(refresh_token_id=new_token["jti"], expires_at=datetime_from_epoch(new_token["exp"]))
    if updated_count == 0:
        raise _create_session_error()
    return _encode_tokens(new_token)


def revoke_session(refresh_token: str) -> None:
    token = _decode_token(RefreshToken, refresh_token)
    Session.objects.filter(id=token[SESSION_ID_CLAIM]).delete()


def authenticate_access_token(access_token: str) -> Session:
    token = _decode_token(AccessToken, access_token)
    try:
        return Session.objects.select_related("user").get(id=token[SESSION_ID_CLAIM])
    except Session.DoesNotExist as error:
        raise _create_session_error() from error


def is_session_active(session_id: str) -> bool:
    return Session.objects.filter(id=session_id).exists()


def _create_session_error() -> ApiError:
    return ApiError("session_expired", UNAUTHENTICATED_MESSAGE, 401)


def _create_refresh_token(session_id: str) -> RefreshToken:
    token = RefreshToken()
    token[SESSION_ID_CLAIM] = session_id
    return token


def _encode_tokens(token: RefreshToken) -> SessionTokens:
    return SessionTokens(access_token=str(token.access_token), refresh_token=str(token))


def _decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        # simplejwt annotates this parameter as Token, but it takes the encoded string.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise _create_session_error() from error
