"""The single transition from a live call to an ended one."""

from datetime import datetime
from uuid import UUID

import structlog
from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from calls.changes import record_change
from calls.coaching import create_coaching
from calls.engine_records import Conversation, load_conversation
from calls.errors import CallNotFoundError, ConnectionSupersededError, EngineFormatError
from calls.limits import MAX_CALL_DURATION_SEC, MIN_COUNTED_USER_TURNS
from calls.models import BuyerEncounter, Call, CallKind, Speaker
from calls.selectors import get_live_call, lock_call, lock_live_call
from commissions.models import LedgerReason
from commissions.services import calculate_commission, post_ledger_entry
from daily_paths.services import settle_path_call, settle_retry
from engine.labels import Outcome

logger = structlog.get_logger(__name__)


def get_overdue_outcome(call: Call, now: datetime) -> Outcome | None:
    """Return the outcome that the passage of time has given a live call, if any."""
    if call.get_elapsed_sec(min(now, call.expires_at)) >= MAX_CALL_DURATION_SEC:
        return Outcome.TIMEOUT
    if now > call.expires_at:
        return Outcome.USER_ENDED if call.is_paused else Outcome.ERROR
    return None


def close_overdue_call(user: User) -> None:
    """End the user's live call if it is overdue."""
    call = get_live_call(user)
    if call is None or get_overdue_outcome(call, timezone.now()) is None:
        return
    with transaction.atomic():
        # A reconnection or a deletion can commit after the read above, which takes no lock.
        call = lock_live_call(lock_user(user.id))
        if call and (outcome := get_overdue_outcome(call, timezone.now())):
            finalize_call(call.id, outcome)


@transaction.atomic
def finalize_call(call_id: UUID, outcome: Outcome, connection_id: UUID | None = None) -> Call:
    """End the call, credit its commission and store its coaching. An ended call is unchanged.

    A deal or walkout in the last stored buyer turn takes precedence over `outcome`, so a worker
    that dies after storing a deal does not lose it. An overdue outcome comes next.
    """
    user_id = Call.objects.filter(id=call_id).values_list("user_id", flat=True).first()
    if user_id is None:
        raise CallNotFoundError
    user = lock_user(user_id)
    call = lock_call(call_id)
    if call.outcome is not None:
        return call
    if connection_id is not None and connection_id != call.connection_id:
        raise ConnectionSupersededError

    now = timezone.now()
    outcome = get_overdue_outcome(call, now) or outcome
    is_connection_lost = outcome == Outcome.ERROR and now > call.expires_at
    call.duration_sec = round(
        call.get_elapsed_sec(call.last_seen_at if is_connection_lost else now)
    )
    try:
        conversation = load_conversation(call)
    except EngineFormatError:
        logger.exception("call_unreadable", call_id=str(call.id))
        outcome = Outcome.ERROR
    else:
        outcome = _apply_result(call, conversation, outcome)
        create_coaching(call, conversation, outcome)
    call.outcome = outcome
    call.save()

    if call.commission_earned:
        post_ledger_entry(user.id, call.commission_earned, LedgerReason.COMMISSION, str(call.id))
    _settle_allowance(user, call)
    record_change(user, call.id, is_deleted=False)
    logger.info("call_ended", call_id=str(call.id), outcome=outcome, duration_sec=call.duration_sec)
    return call


def _apply_result(call: Call, conversation: Conversation, outcome: Outcome) -> Outcome:
    """Copy the result from the last buyer turn to `call` and return the validated outcome."""
    if not conversation.exchanges:
        return Outcome.ERROR if outcome == Outcome.DEAL else outcome
    buyer_turn = conversation.exchanges[-1].buyer_turn
    outcome = buyer_turn.outcome or outcome
    call.last_buyer_offer = buyer_turn.buyer_offer
    if outcome == Outcome.WALKOUT:
        call.walkout_reason = buyer_turn.walkout_reason
    if outcome != Outcome.DEAL:
        return outcome

    price = buyer_turn.agreed_price
    if price is None or not call.floor_price <= price <= call.budget_max:
        logger.error("deal_price_invalid", call_id=str(call.id), agreed_price=price)
        return Outcome.ERROR
    call.agreed_price = price
    call.add_ons = [
        add_on.model_dump(include={"id", "label", "cost"})
        for add_on in conversation.scenario.product.add_ons
        if add_on.id in buyer_turn.add_on_ids
    ]
    if call.kind != CallKind.RETRY:
        call.commission_earned = calculate_commission(price, call.commission_rate)
    return outcome


def _settle_allowance(locked_user: User, call: Call) -> None:
    is_refundable = _is_refundable(call)
    if call.kind == CallKind.RETRY:
        settle_retry(locked_user, call, is_refundable=is_refundable)
        return
    if call.kind == CallKind.PATH:
        settle_path_call(locked_user, call, is_refundable=is_refundable)
    if not is_refundable:
        BuyerEncounter.objects.update_or_create(
            user=locked_user, persona_id=call.persona_id, defaults={"last_met_at": call.started_at}
        )


def _is_refundable(call: Call) -> bool:
    if call.outcome == Outcome.ERROR:
        return True
    if call.outcome == Outcome.DEAL:
        return False
    user_turns = call.turns.filter(speaker=Speaker.USER)
    if call.retry_of:
        return not user_turns.filter(index__gte=call.retry_of["turn_index"]).exists()
    return user_turns.count() < MIN_COUNTED_USER_TURNS
