import secrets
from datetime import date, timedelta
from functools import partial
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from calls.changes import record_change
from calls.engine_records import load_conversation, store_scenario
from calls.errors import EngineFormatError
from calls.finalization import close_overdue_call, finalize_call
from calls.limits import CONNECT_TIMEOUT_SEC
from calls.live.notifications import notify_call_changed
from calls.models import ENGINE_FORMAT_VERSION, Call, CallChange, CallKind, Turn
from calls.selectors import (
    get_call,
    get_live_call,
    get_next_persona,
    get_retry_turn_index,
    lock_live_call,
)
from config.errors import ApiError
from daily_paths.models import CallAvailability, DailyPath, PathStatus
from daily_paths.selectors import get_call_availability, get_retryable_call_id
from daily_paths.services import open_daily_path
from engine.labels import Outcome
from engine.scenario import Scenario
from memberships.selectors import has_active_membership
from scenarios.models import BuyerPersona

SEED_BIT_COUNT = 31


def start_call(user: User, persona_id: str, product_id: str) -> Call:
    """Create a live call with the user's next buyer. Any other pair is refused."""
    _end_abandoned_call(user)
    with transaction.atomic():
        user = lock_user(user.id)
        path = open_daily_path(user)
        _validate_call_availability(user, path)
        persona = get_next_persona(user)
        if (persona_id, product_id) != (persona.id, persona.product_id):
            raise ApiError("buyer_changed", "Your next buyer has changed. Take another look.", 409)
        kind = CallKind.PATH if path.status == PathStatus.DRILLS_DONE else CallKind.EXTRA
        call = _build_call(user, persona, kind)
        return _save_live_call(call, path.date)


def start_retry(user: User, original_call_id: UUID) -> Call:
    """Create a live call that continues the original from just before its costliest line."""
    get_call(user, original_call_id)
    _end_abandoned_call(user)
    with transaction.atomic():
        user = lock_user(user.id)
        original = get_call(user, original_call_id)
        turn_index = get_retry_turn_index(original.id)
        if turn_index is None:
            raise ApiError("no_moment_to_retry", "This call has no moment to retry.", 409)
        path = open_daily_path(user)
        if not has_active_membership(user) and get_retryable_call_id(path) != original.id:
            raise ApiError(
                "retry_limit_reached", "You get one retry a day, from that day's call.", 403
            )
        try:
            earlier_turns = load_conversation(original).turns[:turn_index]
        except EngineFormatError as error:
            raise ApiError("call_too_old", "This call is too old to retry.", 409) from error

        retry = _build_retry(original, turn_index)
        retry.accumulated_sec = earlier_turns[-1].t_offset_sec if earlier_turns else 0
        live_call = _save_live_call(retry, path.date)
        if live_call is retry:
            _copy_turns(earlier_turns, retry)
        return live_call


def end_call(user: User, call_id: UUID, outcome: Outcome) -> None:
    _end_and_notify(get_call(user, call_id), outcome)


@transaction.atomic
def end_live_call(user: User) -> None:
    if call := get_live_call(lock_user(user.id)):
        _end_and_notify(call, Outcome.USER_ENDED)


@transaction.atomic
def delete_call(user: User, call_id: UUID) -> None:
    """Delete the transcript, coaching and share image. The balance and daily path are kept."""
    user = lock_user(user.id)
    if CallChange.objects.filter(user=user, call_id=call_id, is_deleted=True).exists():
        return
    # A live call is settled first, so that deleting it does not return the daily call.
    call = get_call(user, call_id)
    _end_and_notify(call, Outcome.USER_ENDED)
    call.delete()
    record_change(user, call_id, is_deleted=True)


@transaction.atomic
def _end_abandoned_call(user: User) -> None:
    """End an overdue or paused call. It commits separately, as the new call may be refused."""
    user = lock_user(user.id)
    close_overdue_call(user)
    call = get_live_call(user)
    if call and call.is_paused:
        _end_and_notify(call, Outcome.USER_ENDED)


def _end_and_notify(call: Call, outcome: Outcome) -> None:
    """End `call` if it is live, and have its socket, on whichever worker, close at once."""
    if call.outcome is None:
        finalize_call(call.id, outcome)
        transaction.on_commit(partial(notify_call_changed, call.id))


def _validate_call_availability(user: User, path: DailyPath) -> None:
    availability = get_call_availability(user, path)
    if availability == CallAvailability.DRILLS_REQUIRED:
        raise ApiError("drills_required", "Finish today's three drills to open your call.", 403)
    if availability == CallAvailability.LIMIT_REACHED:
        raise ApiError("limit_reached", "You've had today's call. The next one is tomorrow.", 403)


def _build_call(user: User, persona: BuyerPersona, kind: CallKind) -> Call:
    scenario = Scenario.model_validate(
        {"persona": persona.definition, "product": persona.product.definition}
    )
    return Call(
        user=user,
        kind=kind,
        sector=persona.sector,
        persona=persona,
        product=persona.product,
        snapshot=store_scenario(scenario),
        seed=secrets.randbits(SEED_BIT_COUNT),
        persona_profile=persona.public_profile,
        product_title=scenario.product.title,
        list_price=scenario.product.list_price,
        floor_price=scenario.product.floor_price,
        budget_max=scenario.persona.budget_max,
        commission_rate=persona.sector.commission_rate,
    )


def _build_retry(original: Call, turn_index: int) -> Call:
    return Call(
        user_id=original.user_id,
        kind=CallKind.RETRY,
        sector_id=original.sector_id,
        persona_id=original.persona_id,
        product_id=original.product_id,
        snapshot=original.snapshot,
        seed=original.seed,
        persona_profile=original.persona_profile,
        product_title=original.product_title,
        list_price=original.list_price,
        floor_price=original.floor_price,
        budget_max=original.budget_max,
        commission_rate=original.commission_rate,
        retry_of={
            "call_id": str(original.id),
            "outcome": original.outcome,
            "agreed_price": original.agreed_price,
            "turn_index": turn_index,
        },
    )


def _save_live_call(call: Call, path_date: date) -> Call:
    """Save `call` and return it, or return an equal call that still awaits its connection.

    The latter makes a double tap, or a repeat after a lost response, start a single call.
    """
    live_call = lock_live_call(call.user)
    if live_call and live_call.connection_id is not None:
        raise ApiError(
            "call_in_progress", "You're already on a call. Try again in a few seconds.", 409
        )
    now = timezone.now()
    expires_at = now + timedelta(seconds=CONNECT_TIMEOUT_SEC)
    if live_call:
        is_equal = (live_call.snapshot_id, live_call.kind, live_call.retry_of) == (
            call.snapshot_id,
            call.kind,
            call.retry_of,
        )
        if is_equal:
            live_call.expires_at = expires_at
            live_call.save(update_fields=["expires_at"])
            return live_call
        finalize_call(live_call.id, Outcome.ERROR)
    call.path_date = path_date
    call.engine_format_version = ENGINE_FORMAT_VERSION
    call.started_at = call.last_seen_at = now
    call.expires_at = expires_at
    call.save(force_insert=True)
    return call


def _copy_turns(turns: list[Turn], destination: Call) -> None:
    for turn in turns:
        turn.pk = None
        turn.call = destination
    Turn.objects.bulk_create(turns)
