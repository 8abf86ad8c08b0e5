import pytest
from channels.testing import HttpCommunicator
from django.core.asgi import get_asgi_application

from config.http_router import HttpRouter

RESPONSE_TIMEOUT_SEC = 30

pytestmark = pytest.mark.django_db(transaction=True)


async def get_status_code(path, headers=()):
    communicator = HttpCommunicator(
        HttpRouter(get_asgi_application()), "GET", path, headers=headers
    )
    return (await communicator.get_response(RESPONSE_TIMEOUT_SEC))["status"]


async def test_worker_is_ready_when_its_dependencies_answer():
    assert await get_status_code("/ready") == 200


async def test_worker_is_not_ready_while_redis_is_down(unreachable_cache):
    assert await get_status_code("/ready") == 503


async def test_worker_is_healthy_while_redis_is_down(unreachable_cache):
    assert await get_status_code("/health") == 200


async def test_body_over_64_kib_is_refused_unread():
    assert await get_status_code("/me", [(b"content-length", b"65537")]) == 413


async def test_body_of_unknown_length_is_refused_unread():
    assert await get_status_code("/me", [(b"transfer-encoding", b"chunked")]) == 411
