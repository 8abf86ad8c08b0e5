"""The choice of a path's drills. Deterministic for a user and date."""

import random
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from calls.selectors import get_last_costliest_situation, get_weakest_skill
from config.errors import ApiError
from daily_paths.models import DRILLS_PER_PATH, DailyPath, DrillReason, PathDrill
from engine.labels import Skill
from scenarios.models import Drill

# A drill done within this many days is not chosen for a weak skill or a costly moment.
RECENT_DRILL_DAYS = 5
# A drill last done before this many days ranks as never done.
DRILL_HISTORY_DAYS = 60


@dataclass(frozen=True)
class SelectedDrill:
    drill: Drill
    reason: DrillReason | None


def select_drills(path: DailyPath, kept_drills: Sequence[PathDrill]) -> list[SelectedDrill]:
    """Return the drills that fill `path` beside `kept_drills`, in the order of a sales call."""
    last_done_dates = _get_last_done_dates(path)
    candidates = _list_candidates(path, kept_drills, last_done_dates)
    required_count = DRILLS_PER_PATH - len(kept_drills)
    if len(candidates) < required_count:
        raise ApiError("content_unavailable", "No drills are available right now.", 503)

    recent_since = path.date - timedelta(days=RECENT_DRILL_DAYS)
    recent_ids = {drill_id for drill_id, day in last_done_dates.items() if day >= recent_since}
    kept_reasons = {path_drill.reason for path_drill in kept_drills}
    selected: list[SelectedDrill] = []
    for reason, is_match in _get_targets(path).items():
        if len(selected) == required_count or reason in kept_reasons:
            continue
        matches = (drill for drill in candidates if drill.id not in recent_ids and is_match(drill))
        if match := next(matches, None):
            selected.append(SelectedDrill(match, reason))
            candidates.remove(match)

    kept_skills = {path_drill.drill.skill for path_drill in kept_drills}
    while len(selected) < required_count:
        skills = kept_skills | {item.drill.skill for item in selected}
        drill = min(candidates, key=lambda drill: (drill.id in recent_ids, drill.skill in skills))
        selected.append(SelectedDrill(drill, None))
        candidates.remove(drill)
    return sorted(selected, key=lambda item: list(Skill).index(Skill(item.drill.skill)))


def _get_targets(path: DailyPath) -> dict[DrillReason, Callable[[Drill], bool]]:
    weakest_skill = get_weakest_skill(path.user)
    situation = get_last_costliest_situation(path.user)
    return {
        DrillReason.COSTLIEST_MOMENT: lambda drill: drill.situation == situation,
        DrillReason.WEAKEST_SKILL: lambda drill: drill.skill == weakest_skill,
    }


def _get_last_done_dates(path: DailyPath) -> dict[str, date]:
    done_drills = PathDrill.objects.filter(
        path__user=path.user,
        path__date__gte=path.date - timedelta(days=DRILL_HISTORY_DAYS),
        is_done=True,
    )
    return dict(done_drills.order_by("path__date").values_list("drill_id", "path__date"))


def _list_candidates(
    path: DailyPath, kept_drills: Sequence[PathDrill], last_done_dates: dict[str, date]
) -> list[Drill]:
    """Return the current sector's drills, least recently done first, with ties shuffled."""
    drills = list(
        Drill.objects.filter(sector_id=path.user.current_sector_id, is_active=True)
        .exclude(id__in=[path_drill.drill_id for path_drill in kept_drills])
        .only("skill", "situation")
        .order_by("id")
    )
    random.Random(f"{path.user_id}/{path.date}").shuffle(drills)
    return sorted(drills, key=lambda drill: last_done_dates.get(drill.id, date.min))
