from unittest.mock import Mock

import pytest
from django.db import OperationalError

from calls import connections
from calls.live import call_connection
from calls.models import Coaching
from config.settings.connections import build_redis_channel_layers

QUESTION = "What are you looking for?"


def list_speakers(snapshot):
    return [turn["speaker"] for turn in snapshot["turns"]]


def get_outcome(call):
    call.refresh_from_db()
    return call.outcome


def test_reconnection_within_ten_seconds_continues_call(call_socket, open_socket, call_path, loop):
    call_socket.speak_turn(QUESTION)
    call_socket.disconnect()
    loop.advance_time(9.9)
    client = open_socket(call_path)
    client.speak_turn("How far do you drive?")

    assert list_speakers(client.events[0]) == ["buyer", "user", "buyer"]
    assert [event["turn"]["index"] for event in client.get_events("transcript")] == [3, 4]


def test_reconnection_resends_speech_of_last_turn(open_scripted_call):
    first_client = open_scripted_call()
    first_client.speak_turn(QUESTION)
    first_client.disconnect()

    assert [event["turnIndex"] for event in open_scripted_call().get_events("speech")] == [2, 2]


def test_lost_connection_ends_call_as_error_without_coaching(call_socket, live_call, loop):
    call_socket.speak_turn(QUESTION)
    call_socket.speak_turn("How far do you drive?")
    call_socket.disconnect()
    loop.advance_time(13)

    assert get_outcome(live_call) == "error"
    assert live_call.turns.count() == 5
    assert not Coaching.objects.exists()


def test_expiry_check_of_old_socket_leaves_resumed_call_live(
    call_socket, open_socket, call_path, live_call
):
    call_socket.disconnect()
    open_socket(call_path).send_pings(15)

    assert get_outcome(live_call) is None


def test_worker_shutdown_leaves_call_resumable(call_socket, open_socket, call_path, loop):
    call_socket.disconnect(code=1012)
    loop.cancel_tasks()

    assert list_speakers(open_socket(call_path).events[0]) == ["buyer"]


def test_newer_connection_supersedes_older(call_socket, open_socket, call_path):
    newer_client = open_socket(call_path)

    assert call_socket.get_error_code() == "superseded"
    assert not newer_client.is_closed


def test_half_open_socket_is_closed_after_five_seconds(call_socket, loop):
    loop.advance_time(4.9)
    assert not call_socket.is_closed

    loop.advance_time(0.2)
    assert call_socket.get_error_code() == "connectionTimeout"


def test_ping_is_answered(call_socket):
    call_socket.send_event("ping")

    assert call_socket.events[-1] == {"type": "pong"}


def test_pause_stops_clock_until_resume(call_socket):
    call_socket.send_pings(3)
    call_socket.send_event("pause")
    call_socket.send_pings(20)
    call_socket.send_event("resume")

    assert [event["elapsedSec"] for event in call_socket.get_events("snapshot")] == [0, 3]


def test_speech_is_heard_after_resume(call_socket):
    call_socket.send_event("pause")
    call_socket.send_event("resume")
    call_socket.speak_turn(QUESTION)

    assert call_socket.get_texts("user") == [QUESTION]


@pytest.mark.parametrize(
    ("pause_sec", "expected_fields"),
    [(299, {"type": "snapshot", "elapsedSec": 0}), (301, {"outcome": "userEnded"})],
)
def test_paused_call_can_be_resumed_for_five_minutes(
    call_socket, open_socket, call_path, loop, pause_sec, expected_fields
):
    call_socket.send_event("pause")
    call_socket.disconnect()
    loop.advance_time(pause_sec)

    assert open_socket(call_path).events[0].items() >= expected_fields.items()


def test_paused_call_can_be_ended(call_socket):
    call_socket.send_event("pause")
    call_socket.send_event("end")

    assert call_socket.events[-1]["outcome"] == "userEnded"


def test_turn_is_sent_only_after_database_outage_ends(call_socket, monkeypatch):
    write_exchange = Mock(wraps=connections.record_exchange, side_effect=OperationalError)
    monkeypatch.setattr(connections, "record_exchange", write_exchange)
    call_socket.speak_turn(QUESTION)
    assert call_socket.get_texts("user") == []

    write_exchange.side_effect = None
    call_socket.send_pings(1)
    assert call_socket.get_texts("user") == [QUESTION]


def test_turn_is_not_doubled_when_commit_reply_is_lost(call_socket, live_call, monkeypatch):
    record_exchange = connections.record_exchange
    pending_errors = [OperationalError()]

    def fail_once_after_commit(*args):
        turns = record_exchange(*args)
        if pending_errors:
            raise pending_errors.pop()
        return turns

    monkeypatch.setattr(connections, "record_exchange", fail_once_after_commit)
    call_socket.speak_turn(QUESTION)

    assert call_socket.get_texts("user") == [QUESTION]
    assert live_call.turns.count() == 3


def test_long_database_outage_asks_app_to_reconnect(call_socket, monkeypatch):
    def fail_heartbeat(*args):
        raise OperationalError

    monkeypatch.setattr(connections, "record_heartbeat", fail_heartbeat)
    call_socket.send_pings(13)

    assert call_socket.get_error_code() == "unavailable"
    assert call_socket.get_events("error")[0]["canReconnect"]


def test_stored_deal_survives_failure_before_finalization(open_scripted_call, monkeypatch):
    def fail_finalization(*args):
        raise RuntimeError

    with monkeypatch.context() as failure:
        failure.setattr(call_connection, "finalize_call", fail_finalization)
        open_scripted_call(user_turn_count=1).speak_turn(QUESTION)

    assert open_scripted_call().events[-1]["outcome"] == "deal"


def test_call_is_audible_without_redis(
    open_socket, call_path, settings, unreachable_redis_url, unreachable_cache, anonymous_client
):
    settings.CHANNEL_LAYERS = build_redis_channel_layers(unreachable_redis_url)
    client = open_socket(call_path)
    client.speak_turn(QUESTION)

    assert client.get_texts("user") == [QUESTION]
    assert anonymous_client.get(client.get_events("speech")[-1]["url"]).status_code == 200
