from datetime import timedelta
from uuid import uuid4

import pytest

from calls.connections import claim_call
from calls.engine_records import load_conversation
from calls.models import Call
from calls.selectors import get_skill_averages
from calls.services import delete_call, start_retry
from calls.tests.helpers import finish_call, get_error_code, replace_coaching
from dev.demo_data import grant_membership
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def original(live_call):
    """A deal of three user turns, of which the second (turn index 3) was the costliest."""
    call = finish_call(live_call, Outcome.DEAL, 2_400_000, user_turn_count=3)
    replace_coaching(call, worst_turn_index=3, closing=2)
    return call


def test_retry_restores_exchanges_before_costliest_line(user, original):
    claimed = claim_call(user, start_retry(user, original.id).id, uuid4())

    assert claimed.exchanges == load_conversation(original).exchanges[:2]


def test_retry_clock_continues_from_buyers_last_line(user, original):
    assert claim_call(user, start_retry(user, original.id).id, uuid4()).elapsed_sec == 10


def test_retry_deal_earns_no_commission(user, original):
    retry = finish_call(start_retry(user, original.id), Outcome.DEAL, 2_500_000)

    user.refresh_from_db()
    assert (retry.agreed_price, user.commission_balance) == (2_500_000, 72_000)


def test_retry_stays_out_of_skill_averages(user, original):
    replace_coaching(finish_call(start_retry(user, original.id)), closing=5)

    assert get_skill_averages(user) == {"closing": 2}


def test_retry_shows_original_result_after_original_is_deleted(user, api_client, original):
    retry = finish_call(start_retry(user, original.id))
    delete_call(user, original.id)

    assert api_client.get(f"/calls/{retry.id}").json()["retryOf"] == {
        "callId": str(original.id),
        "outcome": "deal",
        "agreedPrice": 2_400_000,
        "turnIndex": 3,
    }


def test_repeated_retry_request_copies_turns_once(api_client, original):
    call_ids = {api_client.post(f"/calls/{original.id}/retry").json()["id"] for _ in range(2)}

    assert [Call.objects.get(id=call_id).turns.count() for call_id in call_ids] == [3]


def test_second_free_retry_is_refused(user, original):
    finish_call(start_retry(user, original.id), user_turn_count=1)

    assert get_error_code(start_retry, user, original.id) == "retry_limit_reached"


def test_retry_without_new_line_is_refunded(user, original):
    finish_call(start_retry(user, original.id), user_turn_count=0)

    assert get_error_code(start_retry, user, original.id) is None


def test_free_user_cannot_retry_yesterdays_call(user, clock, original):
    clock.shift(timedelta(days=1))

    assert get_error_code(start_retry, user, original.id) == "retry_limit_reached"


def test_member_retries_old_call_repeatedly(user, clock, original):
    grant_membership(user)
    clock.shift(timedelta(days=3))
    finish_call(start_retry(user, original.id))

    assert get_error_code(start_retry, user, original.id) is None


def test_call_without_costliest_moment_cannot_be_retried(user, original):
    replace_coaching(original, worst_turn_index=None)

    assert get_error_code(start_retry, user, original.id) == "no_moment_to_retry"


def test_call_in_an_older_engine_format_cannot_be_retried(user, original):
    Call.objects.update(engine_format_version=0)

    assert get_error_code(start_retry, user, original.id) == "call_too_old"


def test_path_offers_retry_until_it_is_used(user, api_client, original):
    before = api_client.get("/daily-path").json()["retryableCallId"]
    finish_call(start_retry(user, original.id))
    after = api_client.get("/daily-path").json()["retryableCallId"]

    assert (before, after) == (str(original.id), None)
