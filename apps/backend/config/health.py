"""Probes for a load balancer. They bypass Django's host check and HTTPS redirect."""

import structlog
from asgiref.sync import sync_to_async
from django.core.cache import cache
from django.db import Error as DatabaseError
from django.db import connection
from redis.exceptions import RedisError

from config.asgi_types import Receive, Scope, Send, send_json_response

logger = structlog.get_logger(__name__)


def check_dependencies() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
    except (DatabaseError, RedisError):
        logger.exception("readiness_check_failed")
        return False
    finally:
        connection.close()
    return True


async def report_health(scope: Scope, receive: Receive, send: Send) -> None:
    await send_json_response(send, 200, {"status": "ok"})


async def report_readiness(scope: Scope, receive: Receive, send: Send) -> None:
    if await sync_to_async(check_dependencies, thread_sensitive=False)():
        await send_json_response(send, 200, {"status": "ok"})
    else:
        await send_json_response(send, 503, {"status": "unavailable"})
