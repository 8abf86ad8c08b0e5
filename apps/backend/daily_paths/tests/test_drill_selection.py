from dataclasses import replace
from datetime import timedelta

import pytest

from accounts.models import User
from calls.tests.helpers import complete_drills, complete_path, get_error_code, replace_coaching
from daily_paths.services import open_daily_path
from engine.labels import Situation
from scenarios.models import Drill
from scenarios.services import load_content

pytestmark = pytest.mark.usefixtures("clock", "content")

ONE_DAY = timedelta(days=1)


def list_drills(user):
    return [path_drill.drill for path_drill in open_daily_path(user).drills.all()]


def get_drills_by_reason(user):
    return {
        path_drill.reason: path_drill.drill
        for path_drill in open_daily_path(user).drills.exclude(reason=None)
    }


def test_first_path_covers_three_skills(user):
    assert len({drill.skill for drill in list_drills(user)}) == 3


def test_first_path_gives_no_reason(user):
    assert get_drills_by_reason(user) == {}


def test_drills_are_stable_during_day(user):
    assert list_drills(user) == list_drills(user)


def test_path_includes_weakest_rated_skill(user, clock):
    replace_coaching(complete_path(user), discovery=4, pitching=2, closing=3)
    clock.shift(ONE_DAY)

    assert get_drills_by_reason(user)["weakestSkill"].skill == "pitching"


def test_path_includes_situation_of_last_costliest_moment(user, clock):
    for situation in (Situation.MONOLOGUE, Situation.EARLY_DISCOUNT):
        replace_coaching(complete_path(user), worst_situation=situation)
        clock.shift(ONE_DAY)

    assert get_drills_by_reason(user)["costliestMoment"].situation == "earlyDiscount"


def test_no_drill_repeats_within_six_days_even_for_weakest_skill(user, clock):
    drills = []
    for _ in range(6):
        drills += list_drills(user)
        replace_coaching(complete_path(user), worst_situation=Situation.MISSED_CLOSE, closing=1)
        clock.shift(ONE_DAY)

    assert len(set(drills)) == 18


def test_path_is_filled_when_every_drill_is_recent(user, clock):
    Drill.objects.exclude(skill="closing").update(is_active=False)
    complete_drills(user)
    clock.shift(ONE_DAY)

    assert len(list_drills(user)) == 3


def test_sector_switch_replaces_only_unfinished_drills(user):
    open_daily_path(user).drills.filter(index=0).update(is_done=True)

    User.objects.filter(id=user.id).update(current_sector_id="real_estate")

    sector_ids = [drill.sector_id for drill in list_drills(user)]
    assert sector_ids == ["automotive", "real_estate", "real_estate"]


def test_drill_removed_by_release_is_replaced(user):
    removed_drill = list_drills(user)[0]

    Drill.objects.filter(id=removed_drill.id).update(is_active=False)

    drills = list_drills(user)
    assert (len(drills), removed_drill in drills) == (3, False)


def test_missing_content_is_a_clear_error(user, content):
    load_content(replace(content, drills={}))

    assert get_error_code(open_daily_path, user) == "content_unavailable"
