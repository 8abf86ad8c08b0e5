from contextlib import suppress

from celery import shared_task
from django.utils import timezone

from calls.errors import CallNotFoundError
from calls.finalization import finalize_call
from calls.models import Call
from engine.labels import Outcome


@shared_task
def close_orphaned_calls() -> None:
    """End live calls whose connection was lost or whose pause ran out."""
    orphaned_calls = Call.objects.filter(outcome=None, expires_at__lt=timezone.now())
    for call_id in orphaned_calls.values_list("id", flat=True):
        with suppress(CallNotFoundError):
            # finalize_call replaces this outcome with the overdue one, such as an expired pause.
            finalize_call(call_id, Outcome.ERROR)
