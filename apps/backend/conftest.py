import socket
import uuid

import pytest
from rest_framework.test import APIClient

from accounts.models import User
from accounts.sessions import create_session
from config.settings.connections import build_redis_caches

pytest_plugins = ["calls.tests.fixtures"]


def create_api_client(access_token):
    client = APIClient()
    client.default_format = "json"
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client


@pytest.fixture(autouse=True)
def isolate_cache_and_files(settings, tmp_path):
    # A unique prefix isolates tests without flushing a Redis that others may use.
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": uuid.uuid4().hex}}
    settings.MEDIA_ROOT = tmp_path / "files"


@pytest.fixture
def other_user(db):
    return User.objects.create(auth_subject="google:other", email="other@fullask.example")


@pytest.fixture
def user(other_user):
    """Depends on other_user so that a query without a user filter fails its test."""
    return User.objects.create(auth_subject="google:trainee", email="trainee@fullask.example")


@pytest.fixture
def access_token(user):
    return create_session(user).access_token


@pytest.fixture
def api_client(access_token):
    return create_api_client(access_token)


@pytest.fixture
def other_api_client(other_user):
    return create_api_client(create_session(other_user).access_token)


@pytest.fixture
def anonymous_client(db):
    client = APIClient()
    client.default_format = "json"
    return client


@pytest.fixture
def unreachable_redis_url():
    """Names a loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}/0"


@pytest.fixture
def unreachable_cache(settings, unreachable_redis_url):
    settings.CACHES = build_redis_caches(unreachable_redis_url)
