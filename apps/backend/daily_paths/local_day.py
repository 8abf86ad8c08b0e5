from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from django.utils import timezone


@cache
def _get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones())


def is_known_time_zone(name: str) -> bool:
    return name in _get_time_zone_names()


def get_local_date(time_zone: str) -> date:
    return timezone.localdate(timezone=ZoneInfo(time_zone))


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the first instant of the following day, also where daylight saving skips 00:00."""
    return datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(time_zone)).astimezone(UTC)
