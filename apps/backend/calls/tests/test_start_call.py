from functools import partial

import pytest
from django.db import IntegrityError

from calls.connections import pause_call
from calls.models import Call
from calls.selectors import get_next_persona
from calls.services import delete_call, start_call
from calls.tests.helpers import (
    add_exchange,
    complete_drills,
    complete_path,
    connect_call,
    finish_call,
    get_error_code,
    play_call,
    run_concurrently,
    start_next_call,
)
from daily_paths.services import open_daily_path
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock", "content")

DANA = {"personaId": "dana-okafor", "productId": "corvane-trail-hybrid"}


def test_free_call_requires_drills(user):
    assert get_error_code(start_next_call, user) == "drills_required"


def test_second_free_call_is_refused(user):
    complete_path(user)

    assert get_error_code(start_next_call, user) == "limit_reached"


def test_deleting_call_does_not_return_it(user):
    delete_call(user, complete_path(user).id)

    assert get_error_code(start_next_call, user) == "limit_reached"


def test_deleting_live_call_does_not_return_it(user, connected_call):
    add_exchange(connected_call)
    add_exchange(connected_call)

    delete_call(user, connected_call.id)

    assert get_error_code(start_next_call, user) == "limit_reached"


@pytest.mark.parametrize(
    ("outcome", "user_turn_count"), [(Outcome.ERROR, 4), (Outcome.USER_ENDED, 1)]
)
@pytest.mark.parametrize(("call_count", "expected"), [(3, None), (4, "limit_reached")])
def test_failed_or_short_call_is_refunded_three_times(
    user, outcome, user_turn_count, call_count, expected
):
    complete_drills(user)
    for _ in range(call_count):
        play_call(user, outcome, user_turn_count=user_turn_count)

    assert get_error_code(start_next_call, user) == expected


def test_deal_is_never_refunded(user, live_call):
    finish_call(live_call, Outcome.DEAL, 2_400_000, user_turn_count=1)

    assert get_error_code(start_next_call, user) == "limit_reached"


def test_member_call_before_drills_leaves_path_open(member):
    play_call(member)

    assert open_daily_path(member).status == "open"


def test_member_extra_call_does_not_count_for_path_again(member):
    path_call = complete_path(member)

    play_call(member)

    path = open_daily_path(member)
    assert (path.call_id, path.user.streak_days) == (path_call.id, 1)


@pytest.mark.parametrize(
    ("persona_id", "product_id"),
    [("ruth-lindqvist", "aldera-vista"), ("dana-okafor", "aldera-vista"), ("nobody", "nothing")],
)
def test_pair_other_than_servers_choice_is_refused(member, persona_id, product_id):
    assert get_error_code(start_call, member, persona_id, product_id) == "buyer_changed"


def test_buyers_rotate_from_easiest_before_any_repeats(member, clock):
    persona_ids = []
    for _ in range(5):
        persona_ids.append(play_call(member).persona_id)
        clock.shift(60)

    assert persona_ids == [
        "dana-okafor",
        "ruth-lindqvist",
        "marcus-bell",
        "dana-okafor",
        "ruth-lindqvist",
    ]


def test_deleting_call_does_not_rewind_rotation(member):
    delete_call(member, play_call(member).id)

    assert get_next_persona(member).id == "ruth-lindqvist"


def test_refunded_call_does_not_skip_buyer(member):
    play_call(member, user_turn_count=0)

    assert get_next_persona(member).id == "dana-okafor"


def test_rotation_is_per_user(member, other_user):
    play_call(member)

    assert get_next_persona(other_user).id == "dana-okafor"


def test_repeated_start_before_connection_returns_same_call(user, live_call):
    assert start_next_call(user).id == live_call.id


def test_connected_call_blocks_another(user, connected_call):
    assert get_error_code(start_next_call, user) == "call_in_progress"


def test_orphaned_call_does_not_block_another(user, clock, connected_call):
    clock.shift(13)

    assert start_next_call(user).id != connected_call.id


def test_starting_a_call_ends_a_paused_one(user, connected_call):
    pause_call(connected_call.id, connected_call.connection_id)

    start_next_call(user)

    assert Call.objects.get(id=connected_call.id).outcome == "userEnded"


def test_unconnected_call_of_another_kind_is_replaced(member):
    extra_call = start_next_call(member)
    complete_drills(member)

    path_call = connect_call(start_next_call(member))

    assert (Call.objects.get(id=extra_call.id).outcome, path_call.kind) == ("error", "path")


@pytest.mark.django_db(transaction=True)
def test_parallel_starts_create_one_call(user):
    complete_drills(user)

    run_concurrently(*[partial(start_call, user, *DANA.values())] * 5)

    assert Call.objects.count() == 1


def test_database_rejects_second_live_call(member):
    play_call(member)
    start_next_call(member)

    with pytest.raises(IntegrityError):
        Call.objects.update(outcome=None)


def test_twenty_first_start_in_a_minute_is_throttled(member, api_client):
    status_codes = [api_client.post("/calls", DANA).status_code for _ in range(21)]

    assert status_codes[-2:] == [201, 429]
