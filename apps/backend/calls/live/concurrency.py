"""Runs blocking work off the event loop, in bounded pools.

A socket awaits each job before it submits the next, so the admission limit bounds the queues.
"""

import asyncio
from collections.abc import Callable, Coroutine
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

import structlog
from channels.db import database_sync_to_async
from django.db import InterfaceError, OperationalError

from calls.limits import RECONNECT_TIMEOUT_SEC
from calls.live.errors import SocketError
from calls.live.events import SocketErrorCode

logger = structlog.get_logger(__name__)

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

DATABASE_RETRY_INTERVAL_SEC = 0.25

inference_pool = ThreadPoolExecutor(max_workers=2, thread_name_prefix="inference")
# Apart from inference, so that an audio frame never waits for another call's recognition.
voice_activity_pool = ThreadPoolExecutor(max_workers=1, thread_name_prefix="voice-activity")
# Channels' default is one thread, on which a slow query would stall every socket.
database_pool = ThreadPoolExecutor(max_workers=4, thread_name_prefix="database")


async def run_inference(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    return await asyncio.get_running_loop().run_in_executor(inference_pool, function, *args)


async def run_transaction(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    """Retries through a brief PostgreSQL outage, so `function` must be idempotent."""
    run_function = database_sync_to_async(function, thread_sensitive=False, executor=database_pool)
    loop = asyncio.get_running_loop()
    deadline = loop.time() + RECONNECT_TIMEOUT_SEC
    while True:
        try:
            result: Result = await run_function(*args)
            return result
        except (OperationalError, InterfaceError) as error:
            logger.warning("database_unavailable", error_type=type(error).__name__)
            if loop.time() >= deadline:
                raise SocketError(SocketErrorCode.UNAVAILABLE) from error
        await asyncio.sleep(DATABASE_RETRY_INTERVAL_SEC)


async def run_until_first_completes(*coroutines: Coroutine[object, object, None]) -> None:
    """Cancels the others when one of `coroutines` returns or raises, and re-raises its error."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        completed_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
    for task in completed_tasks:
        task.result()
