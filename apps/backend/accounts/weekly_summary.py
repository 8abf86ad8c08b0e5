"""Schedule of the weekly summary: once on Monday, from 8:00 in the user's time zone."""

import calendar
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.mail import build_weekly_summary
from accounts.models import User
from calls.selectors import summarize_calls

SEND_HOUR = 8
# Shorter than a week so that a change of time zone neither skips nor doubles a summary.
MIN_INTERVAL = timedelta(days=3)


def get_subscribers() -> QuerySet[User]:
    return User.objects.filter(weekly_summary_enabled=True).exclude(email="")


def get_due_date(user: User, now: datetime) -> date | None:
    """Return the user's local date if a summary is due at `now`."""
    local_now = now.astimezone(ZoneInfo(user.time_zone))
    if local_now.weekday() != calendar.MONDAY or local_now.hour < SEND_HOUR:
        return None
    if user.last_summary_date and local_now.date() - user.last_summary_date < MIN_INTERVAL:
        return None
    return local_now.date()


def send_summary_if_due(user_id: str) -> None:
    now = timezone.now()
    with transaction.atomic():
        user = get_subscribers().select_for_update().filter(id=user_id).first()
        if user is None or (due_date := get_due_date(user, now)) is None:
            return
        User.objects.filter(id=user_id).update(last_summary_date=due_date)
    # Sending happens after the commit: a slow mail service must not hold the user's row lock.
    try:
        build_weekly_summary(user, summarize_calls(user, now - timedelta(weeks=1))).send()
    except Exception:
        User.objects.filter(id=user_id).update(last_summary_date=user.last_summary_date)
        raise
