from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Subquery

from accounts.models import User
from calls.selectors import get_next_persona, get_retry_turn_index, has_ended_call
from config.errors import ApiError
from daily_paths.local_day import get_day_end
from daily_paths.models import CallAvailability, DailyPath, PathDrill, PathStatus
from engine.drills.drill import Drill
from memberships.selectors import has_active_membership
from scenarios.models import BuyerPersona


@dataclass(frozen=True)
class PathOverview:
    path: DailyPath
    drills: list[PathDrill]
    streak_days: int
    has_history: bool
    next_persona: BuyerPersona
    call_availability: CallAvailability
    next_free_call_at: datetime | None
    retryable_call_id: UUID | None


def get_latest_path(user: User) -> DailyPath | None:
    return user.daily_paths.order_by("-date").first()


def get_path_drill(user: User, drill_id: str) -> PathDrill:
    """Look on the latest path, not today's, so that an answer begun before midnight counts."""
    latest_path_id = Subquery(user.daily_paths.order_by("-date").values("id")[:1])
    path_drills = PathDrill.objects.filter(path_id=latest_path_id, drill_id=drill_id)
    path_drill = path_drills.select_related("path", "drill").first()
    if path_drill is None:
        raise ApiError("drill_not_found", "That drill isn't on today's path.", 404)
    return path_drill


def get_drill_definition(user: User, drill_id: str) -> Drill:
    return Drill.model_validate(get_path_drill(user, drill_id).drill.definition)


def get_call_availability(user: User, path: DailyPath) -> CallAvailability:
    if path.status == PathStatus.DRILLS_DONE or has_active_membership(user):
        return CallAvailability.AVAILABLE
    if path.status == PathStatus.OPEN:
        return CallAvailability.DRILLS_REQUIRED
    return CallAvailability.LIMIT_REACHED


def get_retryable_call_id(path: DailyPath) -> UUID | None:
    """Return the call that a user without a membership may still retry today."""
    if path.call_id is None or path.is_retry_used or get_retry_turn_index(path.call_id) is None:
        return None
    return path.call_id


def get_path_overview(path: DailyPath) -> PathOverview:
    user = path.user
    availability = get_call_availability(user, path)
    is_limit_reached = availability == CallAvailability.LIMIT_REACHED
    drills = path.drills.select_related("drill__persona").defer("drill__persona__definition")
    return PathOverview(
        path=path,
        drills=list(drills),
        streak_days=user.streak_days,
        has_history=has_ended_call(user) or user.daily_paths.filter(drills_done__gt=0).exists(),
        next_persona=get_next_persona(user),
        call_availability=availability,
        next_free_call_at=get_day_end(path.date, user.time_zone) if is_limit_reached else None,
        retryable_call_id=get_retryable_call_id(path),
    )
