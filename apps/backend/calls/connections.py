"""What a socket connection does to its call: claim it, store turns, and run its clock.

Each function raises `CallEndedError` once the call has ended or is overdue, and
`ConnectionSupersededError` once a newer connection has claimed it.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from calls.engine_records import load_conversation, store_exchange
from calls.errors import CallEndedError, ConnectionSupersededError, EngineFormatError
from calls.finalization import finalize_call, get_overdue_outcome
from calls.limits import HEARTBEAT_TIMEOUT_SEC, MAX_PAUSE_COUNT, MAX_PAUSE_DURATION_SEC
from calls.models import Call, Turn
from calls.selectors import get_call, lock_call
from config.errors import ApiError
from engine.coaching.exchange import Exchange
from engine.labels import Outcome
from engine.scenario import Scenario

CONNECTION_FIELDS = [
    "connection_id",
    "accumulated_sec",
    "clock_started_at",
    "last_seen_at",
    "expires_at",
    "is_paused",
    "pause_count",
]


@dataclass(frozen=True)
class ClaimedCall:
    scenario: Scenario
    seed: int
    exchanges: list[Exchange]
    turns: list[Turn]
    elapsed_sec: float


def claim_call(user: User, call_id: UUID, connection_id: UUID) -> ClaimedCall:
    """Make `connection_id` the call's only writer, and start or resume the clock."""
    get_call(user, call_id)
    try:
        with _lock_call_if_live(call_id) as call:
            conversation = load_conversation(call)
            call.connection_id = connection_id
            _start_clock(call)
    except EngineFormatError as error:
        raise CallEndedError(finalize_call(call_id, Outcome.ERROR)) from error
    return ClaimedCall(
        scenario=conversation.scenario,
        seed=call.seed,
        exchanges=conversation.exchanges,
        turns=conversation.turns,
        elapsed_sec=call.get_elapsed_sec(call.last_seen_at),
    )


def record_exchange(
    call_id: UUID,
    connection_id: UUID,
    turn_index: int,
    exchange: Exchange,
    buyer_t_offset_sec: float,
) -> list[Turn]:
    """Store an exchange that starts at `turn_index`, unless it is stored. Return its turns."""
    with _lock_connected_call(call_id, connection_id) as call:
        turn_count = call.turns.count()
        if turn_index > turn_count:
            raise ValueError(f"turn_index {turn_index} leaves a gap after {turn_count} turns")
        if turn_index == turn_count:
            return store_exchange(call, turn_index, exchange, buyer_t_offset_sec)
        return list(call.turns.filter(index__gte=turn_index))


def record_heartbeat(call_id: UUID, connection_id: UUID) -> float:
    """Postpone the call's expiry, unless it is paused. Return the call time in seconds."""
    with _lock_connected_call(call_id, connection_id) as call:
        if not call.is_paused:
            _start_clock(call)
    return call.get_elapsed_sec(call.last_seen_at)


def pause_call(call_id: UUID, connection_id: UUID) -> None:
    """Stop the clock for up to `MAX_PAUSE_DURATION_SEC`. `claim_call` restarts it."""
    with _lock_connected_call(call_id, connection_id) as call:
        if not call.is_paused:
            _pause_clock(call)


def _start_clock(call: Call) -> None:
    now = timezone.now()
    call.clock_started_at = call.clock_started_at or now
    call.is_paused = False
    call.last_seen_at = now
    call.expires_at = now + timedelta(seconds=HEARTBEAT_TIMEOUT_SEC)
    call.save(update_fields=CONNECTION_FIELDS)


def _pause_clock(call: Call) -> None:
    if call.pause_count >= MAX_PAUSE_COUNT:
        raise ApiError("pause_limit_reached", "This call can't be paused again.", 429)
    now = timezone.now()
    call.accumulated_sec = call.get_elapsed_sec(now)
    call.clock_started_at = None
    call.is_paused = True
    call.pause_count += 1
    call.last_seen_at = now
    call.expires_at = now + timedelta(seconds=MAX_PAUSE_DURATION_SEC)
    call.save(update_fields=CONNECTION_FIELDS)


@contextmanager
def _lock_connected_call(call_id: UUID, connection_id: UUID) -> Iterator[Call]:
    with _lock_call_if_live(call_id) as call:
        if call.connection_id != connection_id:
            raise ConnectionSupersededError
        yield call


@contextmanager
def _lock_call_if_live(call_id: UUID) -> Iterator[Call]:
    with transaction.atomic():
        call = lock_call(call_id)
        if call.outcome is not None:
            raise CallEndedError(call)
        overdue_outcome = get_overdue_outcome(call, timezone.now())
        if overdue_outcome is None:
            yield call
            return
    # Outside the transaction: finalize_call locks the user before the call, and must commit.
    raise CallEndedError(finalize_call(call_id, overdue_outcome))
