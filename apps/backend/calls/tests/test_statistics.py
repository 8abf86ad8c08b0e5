import pytest
from django.utils import timezone

from calls.selectors import CallSummary, get_skill_averages, summarize_calls
from calls.services import delete_call
from calls.tests.helpers import play_call, replace_coaching
from engine.labels import Outcome, Skill

pytestmark = pytest.mark.usefixtures("clock")


def play_rated_call(user, clock, outcome=Outcome.USER_ENDED, price=None, **ratings):
    call = play_call(user, outcome, price)
    replace_coaching(call, **ratings)
    clock.shift(60)
    return call


def test_average_covers_last_ten_calls_that_rated_the_skill(member, clock):
    for rating in [1, 2, *[4] * 9, None]:
        play_rated_call(member, clock, closing=rating)

    assert get_skill_averages(member) == {"closing": 3.8}


def test_deleted_call_leaves_average(member, clock):
    play_rated_call(member, clock, closing=4)

    delete_call(member, play_rated_call(member, clock, closing=1).id)

    assert get_skill_averages(member) == {"closing": 4}


def test_summary_covers_calls_since_start_time(member, clock):
    play_rated_call(member, clock, Outcome.DEAL, 2_500_000)
    since = timezone.now()
    for _ in range(2):
        play_rated_call(member, clock, Outcome.WALKOUT, pitching=2, closing=4)
    play_rated_call(member, clock, Outcome.DEAL, 2_400_000)

    assert summarize_calls(member, since) == CallSummary(
        call_count=3,
        deal_count=1,
        commission_earned=72_000,
        best_margin_kept_percent=43,
        weakest_skill=Skill.PITCHING,
    )


def test_summary_without_calls_is_empty(user):
    assert summarize_calls(user, timezone.now()) == CallSummary(0, 0, 0, None, None)
