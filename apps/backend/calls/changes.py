"""The per-user change log behind `GET /calls/changes`."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Max

from accounts.models import User
from calls.models import Call, CallChange
from calls.selectors import query_call_details

CHANGES_PAGE_SIZE = 50


@dataclass(frozen=True)
class CallChanges:
    calls: list[Call]
    deleted_call_ids: list[UUID]
    cursor: int
    has_more: bool


def record_change(locked_user: User, call_id: UUID, *, is_deleted: bool) -> None:
    changes = CallChange.objects.filter(user=locked_user)
    last_sequence = changes.aggregate(last=Max("sequence", default=0))["last"]
    changes.update_or_create(
        user=locked_user,
        call_id=call_id,
        defaults={"sequence": last_sequence + 1, "is_deleted": is_deleted},
    )


def list_changes(user: User, cursor: int) -> CallChanges:
    """Return the next page after `cursor`.

    A call deleted between the two queries is left out; its tombstone is on a later page.
    """
    pending = CallChange.objects.filter(user=user, sequence__gt=cursor).order_by("sequence")
    changes = list(pending[: CHANGES_PAGE_SIZE + 1])
    page = changes[:CHANGES_PAGE_SIZE]
    calls = query_call_details().in_bulk([change.call_id for change in page])
    return CallChanges(
        calls=[calls[change.call_id] for change in page if change.call_id in calls],
        deleted_call_ids=[change.call_id for change in page if change.is_deleted],
        cursor=page[-1].sequence if page else cursor,
        has_more=len(changes) > len(page),
    )
