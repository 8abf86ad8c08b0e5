"""Every operation in openapi.yaml, except the public ones, needs a live session."""

import re
from datetime import timedelta

import pytest
import yaml
from django.conf import settings
from django.utils import timezone

from accounts.sessions import create_session, revoke_session

PUBLIC_PATH_PREFIX = "/auth/"
ANY_ID = "00000000-0000-4000-8000-000000000000"
DOCUMENT = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
OPERATIONS = [
    (method.upper(), re.sub(r"\{\w+\}", ANY_ID, path))
    for path, methods in DOCUMENT["paths"].items()
    for method in methods
    if not path.startswith(PUBLIC_PATH_PREFIX)
]

pytestmark = pytest.mark.parametrize(("method", "path"), OPERATIONS)


def get_status_code(client, method, path, access_token):
    headers = {"Authorization": f"Bearer {access_token}"}
    return client.generic(method, path, headers=headers).status_code


def test_request_without_a_token_is_refused(anonymous_client, method, path):
    assert anonymous_client.generic(method, path).status_code == 401


def test_expired_token_is_refused(anonymous_client, method, path, access_token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    assert get_status_code(anonymous_client, method, path, access_token) == 401


def test_revoked_token_is_refused(anonymous_client, method, path, user):
    tokens = create_session(user)
    revoke_session(tokens.refresh_token)

    assert get_status_code(anonymous_client, method, path, tokens.access_token) == 401


def test_deleted_users_token_is_refused(anonymous_client, method, path, user, access_token):
    user.delete()

    assert get_status_code(anonymous_client, method, path, access_token) == 401
