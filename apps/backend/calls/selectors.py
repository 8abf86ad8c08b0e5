from dataclasses import dataclass
from datetime import datetime
from statistics import fmean
from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery

from accounts.models import User
from calls.errors import CallNotFoundError
from calls.models import BuyerEncounter, Call, CallChange, CallKind, Coaching, SkillRating, Turn
from config.errors import ApiError
from engine.labels import Outcome, Situation, Skill
from scenarios.models import BuyerPersona

ROLLING_AVERAGE_CALL_COUNT = 10


@dataclass(frozen=True)
class CallSummary:
    call_count: int
    deal_count: int
    commission_earned: int
    best_margin_kept_percent: int | None
    weakest_skill: Skill | None


def query_call_details() -> QuerySet[Call]:
    """Return calls with all that `CallSerializer` reads, in three queries."""
    return Call.objects.select_related("sector", "coaching").prefetch_related(
        Prefetch("turns", Turn.objects.defer("exchange")), "coaching__skills"
    )


def get_call(user: User, call_id: UUID) -> Call:
    return _get_first_call(Call.objects.filter(user=user, id=call_id))


def get_call_details(user: User, call_id: UUID) -> Call:
    return _get_first_call(query_call_details().filter(user=user, id=call_id))


def lock_call(call_id: UUID) -> Call:
    return _get_first_call(Call.objects.select_for_update(no_key=True).filter(id=call_id))


def _get_first_call(calls: QuerySet[Call]) -> Call:
    call = calls.first()
    if call is None:
        raise CallNotFoundError
    return call


def get_live_call(user: User) -> Call | None:
    return Call.objects.filter(user=user, outcome=None).first()


def lock_live_call(user: User) -> Call | None:
    return Call.objects.select_for_update(no_key=True).filter(user=user, outcome=None).first()


def has_ended_call(user: User) -> bool:
    """Deleted calls count too."""
    return CallChange.objects.filter(user=user).exists()


def get_next_persona(user: User) -> BuyerPersona:
    """Return the current sector's easiest unmet buyer, or else the one met longest ago."""
    encounters = BuyerEncounter.objects.filter(user=user, persona=OuterRef("id"))
    persona = (
        BuyerPersona.objects.filter(sector_id=user.current_sector_id, is_active=True)
        .select_related("sector", "product")
        .defer("definition")
        .order_by(
            Subquery(encounters.values("last_met_at")).asc(nulls_first=True), "difficulty", "id"
        )
        .first()
    )
    if persona is None:
        raise ApiError("content_unavailable", "No buyers are available right now.", 503)
    return persona


def get_retry_turn_index(call_id: UUID) -> int | None:
    """Return the index of the call's costliest line, if it has one."""
    coaching = Coaching.objects.filter(call_id=call_id)
    return coaching.values_list("worst_turn_index", flat=True).first()


def get_skill_averages(user: User) -> dict[Skill, float]:
    """Return the rolling average of each skill that has a rating. Retries are left out."""
    ratings = (
        SkillRating.objects.filter(coaching__call__user=user, rating__isnull=False)
        .exclude(coaching__call__kind=CallKind.RETRY)
        .order_by("-coaching__call__started_at")
        .values_list("rating", flat=True)
    )
    averages = {}
    for skill in Skill:
        latest = ratings.filter(skill=skill)[:ROLLING_AVERAGE_CALL_COUNT]
        if values := [rating for rating in latest if rating]:
            averages[skill] = fmean(values)
    return averages


def get_weakest_skill(user: User) -> Skill | None:
    averages = get_skill_averages(user)
    return min(averages, key=lambda skill: averages[skill], default=None)


def get_last_costliest_situation(user: User) -> Situation | None:
    situation = (
        Coaching.objects.filter(call__user=user, worst_situation__isnull=False)
        .exclude(call__kind=CallKind.RETRY)
        .order_by("-call__started_at")
        .values_list("worst_situation", flat=True)
        .first()
    )
    return Situation(situation) if situation else None


def summarize_calls(user: User, since: datetime) -> CallSummary:
    """Summarize calls started at or after `since`, leaving out retries and errors.

    `weakest_skill` comes from the rolling averages, as on the Skills screen.
    """
    calls = list(
        Call.objects.filter(user=user, started_at__gte=since, outcome__isnull=False)
        .exclude(kind=CallKind.RETRY)
        .exclude(outcome=Outcome.ERROR)
    )
    margins = [call.margin_kept_percent for call in calls if call.margin_kept_percent is not None]
    return CallSummary(
        call_count=len(calls),
        deal_count=sum(call.outcome == Outcome.DEAL for call in calls),
        commission_earned=sum(call.commission_earned for call in calls),
        best_margin_kept_percent=max(margins, default=None),
        weakest_skill=get_weakest_skill(user),
    )
