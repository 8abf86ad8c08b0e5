import pytest

from daily_paths.services import open_daily_path
from dev.demo_data import populate_account
from memberships.selectors import has_active_membership

pytestmark = pytest.mark.usefixtures("clock", "content")


def test_regular_has_three_week_streak_of_coached_calls(user):
    populate_account(user, "regular")

    assert (user.streak_days, user.calls.exclude(coaching=None).count()) == (21, 21)


def test_saver_balance_comes_from_ledger(user):
    populate_account(user, "saver")

    assert (user.commission_balance, user.ledger_entries.get().amount) == (4_000_000, 4_000_000)


def test_member_has_active_membership(user):
    populate_account(user, "member")

    assert has_active_membership(user)


@pytest.mark.parametrize("time_zone", ["Pacific/Pago_Pago", "UTC", "Pacific/Kiritimati"])
def test_todays_path_is_open_and_continues_streak(user, time_zone):
    populate_account(user, "member")

    path = open_daily_path(user, time_zone)

    assert (path.status, path.user.streak_days) == ("open", 3)
