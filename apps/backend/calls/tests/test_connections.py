from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from accounts.locking import lock_user
from calls.connections import claim_call, pause_call, record_exchange, record_heartbeat
from calls.errors import CallEndedError, CallNotFoundError, ConnectionSupersededError
from calls.finalization import finalize_call
from calls.models import Call
from calls.tasks import close_orphaned_calls
from calls.tests.helpers import add_exchange, build_exchange, get_error_code
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock")


def send_heartbeats(call, clock, duration_sec):
    for _ in range(duration_sec // 10):
        clock.shift(10)
        record_heartbeat(call.id, call.connection_id)


def get_outcome_after_task(call):
    close_orphaned_calls()
    return Call.objects.get(id=call.id).outcome


def test_other_user_cannot_claim_call(live_call, other_user):
    with pytest.raises(CallNotFoundError):
        claim_call(other_user, live_call.id, uuid4())


def test_claim_returns_stored_exchanges(user, connected_call):
    add_exchange(connected_call, "Hello")

    claimed = claim_call(user, connected_call.id, uuid4())

    assert claimed.exchanges == [
        build_exchange(connected_call, 0, None),
        build_exchange(connected_call, 1, "Hello"),
    ]


def test_newer_claim_supersedes_older_connection(user, connected_call):
    claim_call(user, connected_call.id, uuid4())

    with pytest.raises(ConnectionSupersededError):
        add_exchange(connected_call)


def test_repeated_turn_index_is_stored_once(connected_call):
    add_exchange(connected_call, "First")
    repeat = build_exchange(connected_call, 1, "Repeat")

    record_exchange(connected_call.id, connected_call.connection_id, 1, repeat, 10)

    assert [turn.text for turn in connected_call.turns.all()] == ["I see.", "First", "I see."]


def test_gap_in_turn_indexes_is_rejected(connected_call):
    exchange = build_exchange(connected_call, 2, "Hello")

    with pytest.raises(ValueError, match="turn_index 2 leaves a gap"):
        record_exchange(connected_call.id, connected_call.connection_id, 2, exchange, 10)


def test_ended_call_accepts_no_turn(connected_call):
    finalize_call(connected_call.id, Outcome.USER_ENDED)

    with pytest.raises(CallEndedError):
        add_exchange(connected_call)


def test_clock_starts_at_first_connection(user, clock, live_call):
    clock.shift(20)

    assert claim_call(user, live_call.id, uuid4()).elapsed_sec == 0


def test_reconnection_within_ten_seconds_continues_clock(user, clock, connected_call):
    clock.shift(10)

    assert claim_call(user, connected_call.id, uuid4()).elapsed_sec == 10


def test_late_reconnection_finds_call_ended_as_error(user, clock, connected_call):
    clock.shift(13)

    with pytest.raises(CallEndedError, match="outcome error"):
        claim_call(user, connected_call.id, uuid4())


def test_call_times_out_at_eight_minutes(clock, connected_call):
    send_heartbeats(connected_call, clock, 470)
    clock.shift(10)

    with pytest.raises(CallEndedError) as raised:
        record_heartbeat(connected_call.id, connected_call.connection_id)

    assert (raised.value.call.outcome, raised.value.call.duration_sec) == ("timeout", 480)


def test_pause_stops_clock(user, clock, connected_call):
    send_heartbeats(connected_call, clock, 30)
    pause_call(connected_call.id, connected_call.connection_id)
    clock.shift(300)

    assert claim_call(user, connected_call.id, uuid4()).elapsed_sec == 30


def test_pause_over_five_minutes_is_user_ended(clock, connected_call):
    pause_call(connected_call.id, connected_call.connection_id)
    clock.shift(301)

    assert get_outcome_after_task(connected_call) == "userEnded"


@pytest.mark.parametrize("operation", [record_heartbeat, pause_call])
def test_pause_cannot_be_extended(clock, connected_call, operation):
    pause_call(connected_call.id, connected_call.connection_id)
    clock.shift(200)
    operation(connected_call.id, connected_call.connection_id)
    clock.shift(101)

    assert get_outcome_after_task(connected_call) == "userEnded"


def test_eleventh_pause_is_refused(user, connected_call):
    arguments = (connected_call.id, connected_call.connection_id)
    for _ in range(10):
        pause_call(*arguments)
        claim_call(user, *arguments)

    assert get_error_code(pause_call, *arguments) == "pause_limit_reached"


def test_task_leaves_connected_call_live(clock, connected_call):
    send_heartbeats(connected_call, clock, 60)

    assert get_outcome_after_task(connected_call) is None


def test_task_leaves_call_that_reconnected_after_its_query(clock, connected_call, monkeypatch):
    def commit_reconnection_then_lock(user_id):
        Call.objects.update(expires_at=timezone.now() + timedelta(seconds=12))
        return lock_user(user_id)

    monkeypatch.setattr("calls.finalization.lock_user", commit_reconnection_then_lock)
    clock.shift(13)

    assert get_outcome_after_task(connected_call) is None


def test_task_closes_call_that_never_connected(clock, live_call):
    clock.shift(31)

    assert get_outcome_after_task(live_call) == "error"


def test_orphaned_call_lasts_until_its_last_heartbeat(clock, connected_call):
    send_heartbeats(connected_call, clock, 40)
    clock.shift(3600)

    close_orphaned_calls()

    assert Call.objects.values_list("outcome", "duration_sec").get() == ("error", 40)


def test_task_honors_deal_stored_before_worker_died(clock, connected_call):
    add_exchange(connected_call, outcome=Outcome.DEAL, agreed_price=2_400_000)
    clock.shift(60)

    assert get_outcome_after_task(connected_call) == "deal"


def test_reading_orphaned_call_closes_it_with_partial_transcript(api_client, clock, connected_call):
    add_exchange(connected_call)
    clock.shift(13)

    call = api_client.get(f"/calls/{connected_call.id}").json()

    assert (call["outcome"], len(call["transcript"]), call["coaching"]) == ("error", 3, None)
