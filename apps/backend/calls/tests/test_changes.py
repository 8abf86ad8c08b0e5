from functools import partial

import pytest

from calls.changes import list_changes
from calls.models import Coaching, SkillRating, Turn
from calls.services import delete_call
from calls.tests.helpers import finish_call, play_call, replace_coaching, run_concurrently
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock")


def get_changes(client, cursor=0):
    return client.get("/calls/changes", {"cursor": cursor}).json()


def list_call_ids(page):
    return [call["id"] for call in page["calls"]]


def test_live_call_is_not_listed(api_client, live_call):
    assert get_changes(api_client) == {
        "calls": [],
        "deletedCallIds": [],
        "cursor": 0,
        "hasMore": False,
    }


def test_cursor_returns_only_later_calls(member, api_client):
    play_call(member)
    cursor = get_changes(api_client)["cursor"]

    later_call = play_call(member)

    assert list_call_ids(get_changes(api_client, cursor)) == [str(later_call.id)]


def test_pages_cover_every_call_once(member, api_client, monkeypatch):
    monkeypatch.setattr("calls.changes.CHANGES_PAGE_SIZE", 2)
    call_ids = [str(play_call(member).id) for _ in range(4)]

    first_page = get_changes(api_client)
    second_page = get_changes(api_client, first_page["cursor"])

    assert (list_call_ids(first_page), first_page["hasMore"]) == (call_ids[:2], True)
    assert (list_call_ids(second_page), second_page["hasMore"]) == (call_ids[2:], False)


def test_deletion_reaches_a_synced_device(member, api_client):
    call = play_call(member)
    cursor = get_changes(api_client)["cursor"]

    api_client.delete(f"/calls/{call.id}")

    page = get_changes(api_client, cursor)
    assert (page["calls"], page["deletedCallIds"]) == ([], [str(call.id)])


def test_changes_of_other_users_are_not_listed(member, other_api_client):
    play_call(member)

    assert get_changes(other_api_client)["calls"] == []


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 30])
def test_invalid_cursor_is_refused(api_client, cursor):
    assert api_client.get("/calls/changes", {"cursor": cursor}).status_code == 400


def test_page_takes_six_queries_for_any_call_count(member, api_client, django_assert_num_queries):
    for _ in range(3):
        replace_coaching(play_call(member), closing=3)

    with django_assert_num_queries(6):
        get_changes(api_client)


def test_deletion_removes_transcript_and_coaching(user, live_call):
    replace_coaching(finish_call(live_call), closing=3)

    delete_call(user, live_call.id)

    assert [model.objects.count() for model in (Turn, Coaching, SkillRating)] == [0, 0, 0]


def test_deletion_keeps_balance(user, live_call):
    finish_call(live_call, Outcome.DEAL, 2_400_000)

    delete_call(user, live_call.id)

    user.refresh_from_db()
    assert user.commission_balance == 72_000


def test_repeated_deletion_succeeds(member, api_client):
    call = play_call(member)

    assert [api_client.delete(f"/calls/{call.id}").status_code for _ in range(2)] == [204, 204]


@pytest.mark.django_db(transaction=True)
def test_reader_polling_during_parallel_deletions_misses_none(member):
    call_ids = {play_call(member).id for _ in range(6)}
    cursor = list_changes(member, 0).cursor
    deleted_call_ids = set()

    def poll_changes(poll_count):
        nonlocal cursor
        for _ in range(poll_count):
            page = list_changes(member, cursor)
            deleted_call_ids.update(page.deleted_call_ids)
            cursor = page.cursor

    deletions = [partial(delete_call, member, call_id) for call_id in call_ids]
    run_concurrently(partial(poll_changes, 50), *deletions)
    poll_changes(1)

    assert deleted_call_ids == call_ids
