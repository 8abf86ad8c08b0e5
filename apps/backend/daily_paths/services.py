from dataclasses import dataclass
from datetime import date, timedelta

from django.db import transaction

from accounts.locking import lock_user
from accounts.models import User
from calls.models import Call
from config.errors import ApiError
from daily_paths.drill_selection import select_drills
from daily_paths.local_day import get_local_date, is_known_time_zone
from daily_paths.models import (
    DRILLS_PER_PATH,
    MAX_DAILY_REFUND_COUNT,
    DailyPath,
    DrillAttempt,
    PathDrill,
    PathStatus,
)
from daily_paths.selectors import get_drill_definition, get_latest_path, get_path_drill
from engine.drills.drill import DrillFeedback, DrillGrade
from engine.drills.grading import grade_answer

MAX_ANSWER_LENGTH = 2000


@dataclass(frozen=True)
class DrillResult:
    transcript: str
    grade: DrillGrade
    strength: str | None
    improvement: str
    model_line: str
    drills_done: int


@transaction.atomic
def open_daily_path(user: User, time_zone: str | None = None) -> DailyPath:
    """Return today's path, creating it on first open. The path date never moves backwards.

    An unknown `time_zone` leaves the user's last one in force: a phone can report a zone that is
    newer than the server's database, and an error would lock that user out of the path.
    """
    user = lock_user(user.id)
    if time_zone and time_zone != user.time_zone and is_known_time_zone(time_zone):
        user.time_zone = time_zone
        user.save(update_fields=["time_zone"])
    today = get_local_date(user.time_zone)
    path = get_latest_path(user)
    if path is None or path.date < today:
        path = _create_path(user, today, previous_path=path)
    _fill_drills(path)
    return path


def submit_drill_answer(user: User, drill_id: str, text: str) -> DrillResult:
    """Validate, grade and store a typed answer."""
    text = text.strip()
    if not any(character.isalnum() for character in text):
        raise ApiError("empty_answer", "We didn't catch that. Try again.", 400)
    if len(text) > MAX_ANSWER_LENGTH:
        raise ApiError("answer_too_long", "That answer is too long. Try a shorter one.", 400)
    feedback = grade_answer(get_drill_definition(user, drill_id), text)
    return record_drill_attempt(user, drill_id, text, feedback)


@transaction.atomic
def record_drill_attempt(
    user: User, drill_id: str, text: str, feedback: DrillFeedback
) -> DrillResult:
    """Store a graded answer and mark its drill done. A later answer replaces it."""
    path_drill = get_path_drill(lock_user(user.id), drill_id)
    fields = {"transcript": text, **dict(feedback)}
    DrillAttempt.objects.update_or_create(path_drill=path_drill, defaults=fields)
    if not path_drill.is_done:
        _complete_drill(path_drill)
    return DrillResult(drills_done=path_drill.path.drills_done, **fields)


def settle_path_call(locked_user: User, call: Call, *, is_refundable: bool) -> None:
    """Complete the path of the day on which `call` started, or refund the call."""
    path = locked_user.daily_paths.get(date=call.path_date)
    if is_refundable and _use_refund(path):
        return
    path.status = PathStatus.COMPLETE
    path.call = call
    path.streak_days = _get_streak_before(path) + 1
    path.save(update_fields=["status", "call", "streak_days"])
    _update_user_streak(locked_user)


def settle_retry(locked_user: User, call: Call, *, is_refundable: bool) -> None:
    """Use up the free retry of the day on which `call` started, or refund it."""
    path = locked_user.daily_paths.get(date=call.path_date)
    if is_refundable and _use_refund(path):
        return
    path.is_retry_used = True
    path.save(update_fields=["is_retry_used"])


def _create_path(locked_user: User, today: date, previous_path: DailyPath | None) -> DailyPath:
    path = locked_user.daily_paths.create(
        date=today,
        time_zone=locked_user.time_zone,
        follows_previous_path=previous_path is not None and _is_next_day(previous_path, today),
    )
    _update_user_streak(locked_user)
    return path


def _is_next_day(previous_path: DailyPath, today: date) -> bool:
    """A flight can skip a calendar date, so the next day in either time zone is accepted."""
    earliest_today = min(today, get_local_date(previous_path.time_zone))
    return earliest_today <= previous_path.date + timedelta(days=1)


def _fill_drills(path: DailyPath) -> None:
    """Fill a new path, and replace unfinished drills after a sector switch or content release."""
    kept_drills = [
        path_drill
        for path_drill in path.drills.select_related("drill")
        if path_drill.is_done
        or (
            path_drill.drill.is_active and path_drill.drill.sector_id == path.user.current_sector_id
        )
    ]
    if len(kept_drills) == DRILLS_PER_PATH:
        return
    kept_indexes = {path_drill.index for path_drill in kept_drills}
    path.drills.exclude(index__in=kept_indexes).delete()
    free_indexes = [index for index in range(DRILLS_PER_PATH) if index not in kept_indexes]
    PathDrill.objects.bulk_create(
        PathDrill(path=path, index=index, drill=selected.drill, reason=selected.reason)
        for index, selected in zip(free_indexes, select_drills(path, kept_drills), strict=True)
    )


def _complete_drill(path_drill: PathDrill) -> None:
    path_drill.is_done = True
    path_drill.save(update_fields=["is_done"])
    path = path_drill.path
    path.drills_done += 1
    if path.drills_done == DRILLS_PER_PATH:
        path.status = PathStatus.DRILLS_DONE
    path.save(update_fields=["drills_done", "status"])


def _use_refund(path: DailyPath) -> bool:
    """Count a refund and return True, or return False when the day has none left."""
    if path.refund_count >= MAX_DAILY_REFUND_COUNT:
        return False
    path.refund_count += 1
    path.save(update_fields=["refund_count"])
    return True


def _get_streak_before(path: DailyPath) -> int:
    if not path.follows_previous_path:
        return 0
    return path.user.daily_paths.filter(date__lt=path.date).latest("date").streak_days


def _update_user_streak(locked_user: User) -> None:
    path = locked_user.daily_paths.latest("date")
    locked_user.streak_days = path.streak_days or _get_streak_before(path)
    locked_user.last_path_date = path.date
    locked_user.save(update_fields=["streak_days", "last_path_date"])
