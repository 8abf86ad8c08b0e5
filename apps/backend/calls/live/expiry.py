"""Ends a call soon after its reconnection time runs out. If this worker dies first, the periodic
task `close_orphaned_calls` ends the call instead.
"""

import asyncio
from contextlib import suppress

from accounts.models import User
from calls.finalization import close_overdue_call
from calls.limits import HEARTBEAT_TIMEOUT_SEC
from calls.live.concurrency import run_transaction
from calls.live.errors import SocketError
from config.errors import ApiError

EXPIRY_CHECK_DELAY_SEC = HEARTBEAT_TIMEOUT_SEC + 0.5

# The event loop keeps only weak references to tasks.
pending_checks: set[asyncio.Task[None]] = set()


def schedule_expiry_check(user: User) -> None:
    task = asyncio.create_task(check_expiry(user))
    pending_checks.add(task)
    task.add_done_callback(pending_checks.discard)


async def check_expiry(user: User) -> None:
    await asyncio.sleep(EXPIRY_CHECK_DELAY_SEC)
    # The account can be deleted, or the database unavailable, by now.
    with suppress(ApiError, SocketError):
        await run_transaction(close_overdue_call, user)
