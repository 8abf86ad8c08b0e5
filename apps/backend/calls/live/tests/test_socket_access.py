import pytest

from accounts.sessions import create_session
from calls.live.tests.socket_client import SocketClient
from daily_paths.services import open_daily_path


@pytest.fixture(params=["call_path", "drill_path"])
def socket_path(request, loop):
    return request.getfixturevalue(request.param)


def list_event_types(client):
    return [event["type"] for event in client.events]


def test_other_user_cannot_join_call(open_socket, call_path, other_user):
    client = open_socket(call_path, create_session(other_user).access_token)

    assert list_event_types(client) == ["error"]
    assert client.get_error_code() == "refused"


def test_other_user_does_not_supersede_owner(call_socket, open_socket, call_path, other_user):
    open_socket(call_path, create_session(other_user).access_token)
    call_socket.send_pings(3)

    assert not call_socket.is_closed


def test_other_user_cannot_answer_drill(open_socket, drill_path, other_user):
    client = open_socket(drill_path, create_session(other_user).access_token)

    assert client.get_error_code() == "refused"


def test_drill_outside_path_is_refused(open_socket, content, user):
    open_daily_path(user)

    assert open_socket("/ws/drills/real_estate-closing-0").get_error_code() == "refused"


def test_malformed_token_is_refused(open_socket, socket_path):
    assert open_socket(socket_path, "not-a-token").get_error_code() == "unauthenticated"


def test_expired_token_is_refused(open_socket, socket_path, clock):
    clock.shift(2 * 60 * 60)

    assert open_socket(socket_path).get_error_code() == "unauthenticated"


def test_revoked_token_is_refused(open_socket, socket_path, user, anonymous_client):
    tokens = create_session(user)
    anonymous_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert open_socket(socket_path, tokens.access_token).get_error_code() == "unauthenticated"


def test_deleted_users_token_is_refused(open_socket, socket_path, api_client):
    api_client.delete("/me")

    assert open_socket(socket_path).get_error_code() == "unauthenticated"


def test_audio_before_authentication_is_refused(loop, socket_path):
    client = SocketClient(loop, socket_path)
    client.stream_silence(100)

    assert client.get_error_code() == "unauthenticated"


def test_pings_do_not_keep_unauthenticated_socket_open(loop, socket_path):
    client = SocketClient(loop, socket_path)
    client.send_pings(5)

    assert client.get_error_code() == "unauthenticated"


def test_unknown_path_is_rejected_at_handshake(loop):
    client = SocketClient(loop, "/ws/calls/not-an-id")

    assert (client.is_accepted, client.is_closed) == (False, True)
