"""One connection's claim on a stored call."""

import asyncio
from contextlib import suppress
from typing import NoReturn
from uuid import UUID, uuid4

from accounts.models import User
from calls import connections
from calls.errors import CallEndedError
from calls.finalization import finalize_call
from calls.limits import HEARTBEAT_INTERVAL_SEC, MAX_CALL_DURATION_SEC
from calls.live.concurrency import run_transaction, run_until_first_completes
from calls.live.notifications import receive_call_notifications, send_call_notification
from calls.models import Turn
from engine.coaching.exchange import Exchange
from engine.labels import Outcome

# Keeps a call that is paused just before its time limit from polling the database.
MIN_HEARTBEAT_INTERVAL_SEC = 0.25


class CallConnection:
    """Each method raises CallEndedError or ConnectionSupersededError once the claim is lost."""

    def __init__(self, call_id: UUID) -> None:
        self._call_id = call_id
        self._connection_id = uuid4()
        self._loop = asyncio.get_running_loop()
        self._call_changed = asyncio.Event()
        self._set_elapsed_sec(0)

    @property
    def elapsed_sec(self) -> float:
        """The stored call's clock, extrapolated from the last heartbeat."""
        return min(self._loop.time() - self._clock_origin, MAX_CALL_DURATION_SEC)

    async def claim_call(self, user: User) -> connections.ClaimedCall:
        call = await run_transaction(
            connections.claim_call, user, self._call_id, self._connection_id
        )
        self._set_elapsed_sec(call.elapsed_sec)
        return call

    async def record_exchange(
        self, turn_index: int, exchange: Exchange, buyer_t_offset_sec: float
    ) -> list[Turn]:
        return await run_transaction(
            connections.record_exchange,
            self._call_id,
            self._connection_id,
            turn_index,
            exchange,
            buyer_t_offset_sec,
        )

    async def pause_call(self) -> None:
        await run_transaction(connections.pause_call, self._call_id, self._connection_id)

    async def end_call(self, outcome: Outcome) -> NoReturn:
        call = await run_transaction(finalize_call, self._call_id, outcome, self._connection_id)
        raise CallEndedError(call)

    async def maintain_claim(self) -> None:
        """Runs until the claim is lost. A heartbeat also ends a call that is overdue."""
        await run_until_first_completes(self._send_heartbeats(), self._exchange_notifications())

    async def _exchange_notifications(self) -> None:
        # An older connection learns that it was superseded.
        await send_call_notification(self._call_id)
        await receive_call_notifications(self._call_id, self._call_changed.set)

    async def _send_heartbeats(self) -> None:
        while True:
            remaining_sec = max(
                MAX_CALL_DURATION_SEC - self.elapsed_sec, MIN_HEARTBEAT_INTERVAL_SEC
            )
            with suppress(TimeoutError):
                async with asyncio.timeout(min(HEARTBEAT_INTERVAL_SEC, remaining_sec)):
                    await self._call_changed.wait()
            self._call_changed.clear()
            elapsed_sec = await run_transaction(
                connections.record_heartbeat, self._call_id, self._connection_id
            )
            self._set_elapsed_sec(elapsed_sec)

    def _set_elapsed_sec(self, elapsed_sec: float) -> None:
        self._clock_origin = self._loop.time() - elapsed_sec
