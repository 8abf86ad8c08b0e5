"""Tells a call's socket, on any worker, that the stored call changed.

A notification only brings the socket's next heartbeat forward, so one lost in a Redis outage delays
the socket's reaction by at most `HEARTBEAT_INTERVAL_SEC`.
"""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from uuid import UUID

import structlog
from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis.exceptions import RedisError

logger = structlog.get_logger(__name__)

CHANNEL_LAYER_TIMEOUT_SEC = 1


def notify_call_changed(call_id: UUID) -> None:
    async_to_sync(send_call_notification)(call_id)


async def send_call_notification(call_id: UUID) -> None:
    async with tolerate_redis_outage(CHANNEL_LAYER_TIMEOUT_SEC):
        layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        await layer.group_send(get_group_name(call_id), {"type": "call.changed"})


async def receive_call_notifications(call_id: UUID, handle_change: Callable[[], None]) -> None:
    """Calls `handle_change` for each notification, until cancelled."""
    layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    channel_name = await layer.new_channel()
    try:
        while True:
            async with tolerate_redis_outage(timeout_sec=None):
                await layer.group_add(get_group_name(call_id), channel_name)
                while await layer.receive(channel_name):
                    handle_change()
            await asyncio.sleep(CHANNEL_LAYER_TIMEOUT_SEC)
    finally:
        async with tolerate_redis_outage(CHANNEL_LAYER_TIMEOUT_SEC):
            await layer.group_discard(get_group_name(call_id), channel_name)


def get_group_name(call_id: UUID) -> str:
    return f"call.{call_id}"


@asynccontextmanager
async def tolerate_redis_outage(timeout_sec: float | None) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_sec):
            yield
    except (RedisError, TimeoutError):
        logger.warning("channel_layer_unavailable")
