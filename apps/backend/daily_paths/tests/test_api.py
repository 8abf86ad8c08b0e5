from functools import partial

import pytest

from calls.tests.helpers import complete_drills, complete_path, run_concurrently
from daily_paths.models import DrillAttempt
from daily_paths.services import open_daily_path, submit_drill_answer

pytestmark = pytest.mark.usefixtures("clock", "content")

ANSWER = "What matters most to you in your next car?"


def list_drill_ids(user):
    return [path_drill.drill_id for path_drill in open_daily_path(user).drills.all()]


def post_answer(client, drill_id, text=ANSWER):
    return client.post("/daily-path/attempts", {"drillId": drill_id, "text": text})


def get_path_fields(client, *names):
    path = client.get("/daily-path", {"timeZone": "America/New_York"}).json()
    return tuple(path[name] for name in names)


def test_first_path_is_open_and_has_no_history(api_client):
    fields = get_path_fields(api_client, "date", "status", "hasHistory", "callAvailability")

    assert fields == ("2027-03-10", "open", False, "drillsRequired")


def test_path_previews_next_call(api_client):
    (next_call,) = get_path_fields(api_client, "nextCall")

    assert (next_call["persona"]["id"], next_call["product"]["listPrice"]) == (
        "dana-okafor",
        2_600_000,
    )


def test_path_withholds_model_lines(api_client):
    assert "holding you back" not in api_client.get("/daily-path").content.decode()


def test_three_answers_open_call(user, api_client):
    for drill_id in list_drill_ids(user):
        post_answer(api_client, drill_id)

    fields = get_path_fields(api_client, "drillsDone", "status", "callAvailability")
    assert fields == (3, "drillsDone", "available")


def test_used_call_shows_next_local_midnight(user, api_client):
    complete_path(user)

    fields = get_path_fields(api_client, "callAvailability", "nextFreeCallAt")
    assert fields == ("limitReached", "2027-03-11T05:00:00Z")


def test_member_can_call_after_completing_path(member, api_client):
    complete_path(member)

    assert get_path_fields(api_client, "callAvailability", "nextFreeCallAt") == ("available", None)


def test_progress_is_per_user(user, other_api_client):
    complete_drills(user)

    assert get_path_fields(other_api_client, "drillsDone", "hasHistory") == (0, False)


def test_answer_returns_transcript_and_model_line(user, api_client):
    attempt = post_answer(api_client, list_drill_ids(user)[0]).json()

    assert (attempt["transcript"], attempt["modelLine"]) == (ANSWER, "What's holding you back?")


def test_second_answer_to_same_drill_does_not_count_again(user, api_client):
    drill_id = list_drill_ids(user)[0]
    post_answer(api_client, drill_id)

    assert post_answer(api_client, drill_id).json()["drillsDone"] == 1


def test_second_answer_replaces_first(user, api_client):
    drill_id = list_drill_ids(user)[0]
    post_answer(api_client, drill_id)

    post_answer(api_client, drill_id, "What worries you?")

    assert DrillAttempt.objects.get().transcript == "What worries you?"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "empty_answer"),
        (" ... ", "empty_answer"),
        pytest.param("a" * 2001, "answer_too_long", id="long"),
        ("a\x00", "invalid"),
    ],
)
def test_unusable_answer_does_not_count(user, api_client, text, expected_code):
    response = post_answer(api_client, list_drill_ids(user)[0], text)

    assert (response.json()["code"], open_daily_path(user).drills_done) == (expected_code, 0)


def test_drill_off_the_path_is_not_found(user, api_client):
    open_daily_path(user)

    assert post_answer(api_client, "real_estate-closing-0").status_code == 404


def test_other_users_drill_is_not_found(user, other_api_client):
    assert post_answer(other_api_client, list_drill_ids(user)[0]).status_code == 404


def test_answer_begun_before_midnight_is_graded(user, clock):
    drill_id = list_drill_ids(user)[0]
    clock.shift(12 * 3600 + 1)

    assert submit_drill_answer(user, drill_id, ANSWER).drills_done == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_answers_count_each_drill_once(user):
    answers = [
        partial(submit_drill_answer, user, drill_id, ANSWER) for drill_id in list_drill_ids(user)
    ]

    run_concurrently(*answers * 2)

    assert open_daily_path(user).drills_done == 3
