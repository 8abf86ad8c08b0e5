from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest

from calls.connections import record_heartbeat
from calls.finalization import finalize_call
from calls.tests.helpers import (
    add_exchange,
    complete_drills,
    complete_path,
    connect_call,
    get_error_code,
    play_call,
    run_concurrently,
    start_next_call,
)
from daily_paths.local_day import get_day_end
from daily_paths.models import DailyPath, PathDrill
from daily_paths.services import open_daily_path
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock", "content")

ONE_DAY = timedelta(days=1)


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def get_streak(user, time_zone=None):
    return open_daily_path(user, time_zone).user.streak_days


@pytest.mark.parametrize(
    ("utc_time", "expected"),
    [
        ("2027-03-11 04:59:59", date(2027, 3, 10)),
        ("2027-03-11 05:00:00", date(2027, 3, 11)),
        # Daylight saving begins on March 14, so midnight comes an hour earlier in UTC.
        ("2027-03-15 03:59:59", date(2027, 3, 14)),
        ("2027-03-15 04:00:00", date(2027, 3, 15)),
    ],
)
def test_path_date_changes_at_local_midnight(user, clock, utc_time, expected):
    clock.move_to(parse_utc(utc_time))

    assert open_daily_path(user, "America/New_York").date == expected


@pytest.mark.parametrize(
    ("day", "time_zone", "expected"),
    [
        (date(2027, 3, 14), "America/New_York", "2027-03-15 04:00"),
        (date(2027, 11, 7), "America/New_York", "2027-11-08 05:00"),
        # Havana's clocks go from 23:59 to 01:00.
        (date(2027, 3, 13), "America/Havana", "2027-03-14 05:00"),
        (date(2027, 3, 10), "Asia/Calcutta", "2027-03-10 18:30"),
    ],
)
def test_day_ends_at_first_instant_of_next_day(day, time_zone, expected):
    assert get_day_end(day, time_zone) == parse_utc(expected)


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../zone", "America", None])
def test_unknown_time_zone_keeps_last_one(user, time_zone):
    open_daily_path(user, "Asia/Tokyo")

    assert open_daily_path(user, time_zone).user.time_zone == "Asia/Tokyo"


def test_path_date_never_moves_backwards(user):
    open_daily_path(user, "Pacific/Auckland")

    assert open_daily_path(user, "Pacific/Honolulu").date == date(2027, 3, 11)


def test_day_taken_early_by_changing_zone_is_not_granted_again(user, clock):
    complete_path(user, "Pacific/Auckland")
    clock.shift(ONE_DAY)

    open_daily_path(user, "Pacific/Honolulu")

    assert get_error_code(start_next_call, user) == "limit_reached"


@pytest.mark.django_db(transaction=True)
def test_two_devices_opening_at_once_share_one_path(user):
    run_concurrently(*[partial(open_daily_path, user, "Europe/Paris")] * 4)

    assert (DailyPath.objects.count(), PathDrill.objects.count()) == (1, 3)


@pytest.mark.parametrize("outcome", [Outcome.WALKOUT, Outcome.TIMEOUT, Outcome.USER_ENDED])
def test_any_counted_outcome_raises_streak_at_once(user, outcome):
    complete_drills(user)

    play_call(user, outcome)

    assert get_streak(user) == 1


def test_consecutive_days_extend_streak(user, clock):
    for _ in range(3):
        complete_path(user)
        clock.shift(ONE_DAY)

    assert get_streak(user) == 3


def test_unopened_day_resets_streak(user, clock):
    complete_path(user)
    clock.shift(2 * ONE_DAY)

    assert get_streak(user) == 0


def test_day_without_call_restarts_streak(user, clock):
    complete_path(user)
    clock.shift(ONE_DAY)
    complete_drills(user)
    clock.shift(ONE_DAY)

    complete_path(user)

    assert get_streak(user) == 1


def test_streak_survives_25_hour_day(user, clock):
    clock.move_to(parse_utc("2027-11-07 04:00"))
    complete_path(user, "America/New_York")
    clock.move_to(parse_utc("2027-11-09 04:59"))

    assert get_streak(user) == 1


def test_streak_survives_date_skipped_by_flight(user, clock):
    complete_path(user, "Pacific/Honolulu")
    clock.shift(ONE_DAY)

    path = open_daily_path(user, "Pacific/Auckland")

    assert (path.date, path.user.streak_days) == (date(2027, 3, 12), 1)


@pytest.fixture
def call_after_midnight(user, clock):
    """A connected call of two user turns that began five seconds before midnight."""
    clock.move_to(parse_utc("2027-03-10 23:59:55"))
    complete_drills(user)
    call = connect_call(start_next_call(user))
    add_exchange(call)
    add_exchange(call)
    clock.shift(10)
    record_heartbeat(call.id, call.connection_id)
    return call


def test_call_across_midnight_completes_day_on_which_it_started(user, call_after_midnight):
    finalize_call(call_after_midnight.id, Outcome.USER_ENDED)
    open_daily_path(user)

    assert [path.status for path in user.daily_paths.order_by("date")] == ["complete", "open"]


def test_second_device_opening_new_day_during_call_keeps_streak(user, call_after_midnight):
    open_daily_path(user)

    finalize_call(call_after_midnight.id, Outcome.USER_ENDED)

    assert get_streak(user) == 1
