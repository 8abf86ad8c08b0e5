import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from accounts.sessions import create_session
from calls.live.events import CallServerEvent
from calls.tests.helpers import start_next_call
from daily_paths.services import open_daily_path

ONE_SECOND_OF_AUDIO = bytes(32_000)

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.text(max_size=8),
    lambda children: st.lists(children, max_size=2),
)
valid_events = st.one_of(
    st.sampled_from(["pause", "resume", "ping", "end"]).map(lambda name: {"type": name}),
    st.integers(0, 3).map(lambda index: {"type": "listen", "turnIndex": index}),
    st.booleans().map(lambda is_muted: {"type": "mute", "isMuted": is_muted}),
    st.just({"type": "authenticate", "accessToken": "again"}),
)
arbitrary_events = st.fixed_dictionaries(
    {"type": st.sampled_from(["listen", "mute", "authenticate"]) | json_values},
    optional={"turnIndex": json_values, "isMuted": json_values},
)
valid_frames = valid_events.map(json.dumps) | st.binary(max_size=800).map(lambda data: data * 4)
arbitrary_frames = arbitrary_events.map(json.dumps) | st.text() | st.binary()


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(frames=st.lists(valid_frames, max_size=12), last_frame=arbitrary_frames)
def test_any_frames_end_in_one_outcome_or_refusal(open_socket, member, frames, last_frame):
    call = start_next_call(member)
    client = open_socket(f"/ws/calls/{call.id}")
    for frame in [*frames, last_frame]:
        client.send_frame(frame)
    client.send_event("end")
    client.disconnect()
    call.delete()

    event_types = [CallServerEvent.model_validate(event).root.type for event in client.events]
    assert [name for name in event_types if name in ("outcome", "error")] == event_types[-1:]
    assert client.get_error_code() in (None, "invalidFrame")
    assert client.task.exception() is None


@pytest.mark.parametrize(
    "frame",
    [
        "not json",
        '{"type": "finishAnswer"}',
        '{"type": "listen", "turnIndex": -1}',
        '{"type": "ping"}' + " " * 4_096,
        bytes(3),
        bytes(32_002),
    ],
    ids=["not JSON", "drill event", "bad field", "long text", "half a sample", "long audio"],
)
def test_invalid_frame_closes_socket(call_socket, frame):
    call_socket.send_frame(frame)

    assert call_socket.get_error_code() == "invalidFrame"


def test_audio_backlog_of_twelve_seconds_is_accepted(call_socket):
    for _ in range(12):
        call_socket.send_frame(ONE_SECOND_OF_AUDIO)

    assert not call_socket.is_closed


def test_audio_faster_than_real_time_is_refused(call_socket, loop):
    for _ in range(40):
        call_socket.send_frame(ONE_SECOND_OF_AUDIO)
        loop.advance_time(0.5)

    assert call_socket.get_error_code() == "rateLimited"


def test_too_many_frames_are_refused(call_socket):
    for _ in range(301):
        call_socket.send_event("ping")

    assert call_socket.get_error_code() == "rateLimited"


def test_eleventh_pause_is_refused(call_socket):
    for _ in range(10):
        call_socket.send_event("pause")
        call_socket.send_event("resume")
    assert not call_socket.is_closed

    call_socket.send_event("pause")
    assert call_socket.get_error_code() == "pauseLimitReached"


@pytest.fixture
def open_other_users_drill(open_socket, other_user, content, settings):
    settings.MAX_CALLS_PER_WORKER = 1
    path = f"/ws/drills/{open_daily_path(other_user).drills.first().drill_id}"
    return lambda: open_socket(path, create_session(other_user).access_token)


def test_full_worker_refuses_another_user(call_socket, open_other_users_drill):
    assert open_other_users_drill().events == [
        {
            "type": "error",
            "code": "serverBusy",
            "message": "All our buyers are on other calls. Try again in a moment.",
            "canReconnect": True,
        }
    ]


def test_closed_socket_frees_its_slot(call_socket, open_other_users_drill):
    call_socket.disconnect()

    assert open_other_users_drill().events == [{"type": "ready"}]


def test_full_worker_accepts_reconnection(call_socket, open_socket, call_path, settings):
    settings.MAX_CALLS_PER_WORKER = 1

    assert open_socket(call_path).events[0]["type"] == "snapshot"


def test_fourth_socket_of_one_user_is_refused(open_socket, drill_path):
    error_codes = [open_socket(drill_path).get_error_code() for _ in range(4)]

    assert error_codes == [None, None, None, "serverBusy"]
