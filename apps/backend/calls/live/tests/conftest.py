import pytest

from calls.live.tests.socket_client import SocketClient
from calls.live.tests.virtual_time import VirtualTimeLoop
from daily_paths.services import open_daily_path
from dev.scripted_buyer import BuyerScript, ScriptedBuyer, select_scripted_buyer


@pytest.fixture(autouse=True)
def stop_clock_first(clock):
    """Tokens and calls that other fixtures create must not be older than the stopped clock."""


@pytest.fixture
def loop(clock, settings, transactional_db):
    # The loop cannot tell when a reply from Redis is still to come.
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    virtual_time_loop = VirtualTimeLoop(clock)
    yield virtual_time_loop
    virtual_time_loop.cancel_tasks()
    virtual_time_loop.close()


@pytest.fixture
def open_socket(loop, access_token):
    def open_authenticated_socket(path, token=access_token):
        client = SocketClient(loop, path)
        client.send_event("authenticate", accessToken=token)
        return client

    return open_authenticated_socket


@pytest.fixture
def call_path(live_call):
    return f"/ws/calls/{live_call.id}"


@pytest.fixture
def drill_id(content, user):
    return open_daily_path(user).drills.first().drill_id


@pytest.fixture
def drill_path(drill_id):
    return f"/ws/drills/{drill_id}"


@pytest.fixture
def call_socket(open_socket, call_path):
    """A call with the real buyer, after its opening."""
    return open_socket(call_path)


@pytest.fixture
def open_scripted_call(open_socket, call_path, user):
    def open_call(script=BuyerScript.DEAL, **fields):
        select_scripted_buyer(user.id, ScriptedBuyer(script, **fields))
        return open_socket(call_path)

    return open_call
