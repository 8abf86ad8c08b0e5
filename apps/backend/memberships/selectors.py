from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from accounts.models import User
from memberships.models import Plan, Status


@dataclass(frozen=True)
class Membership:
    plan: Plan
    status: Status
    # The end of the paid period, or of the grace period once that has begun.
    expires_at: datetime | None


def get_membership(user: User) -> Membership:
    entitlement = max(user.entitlements.all(), key=lambda row: row.access_ends_at, default=None)
    if entitlement is None:
        return Membership(Plan.NONE, Status.NONE, None)
    status = entitlement.calculate_status(timezone.now())
    expires_at = entitlement.expires_at if status == Status.ACTIVE else entitlement.access_ends_at
    return Membership(Plan(entitlement.plan), status, expires_at)


def has_active_membership(user: User) -> bool:
    return get_membership(user).status in (Status.ACTIVE, Status.GRACE)
