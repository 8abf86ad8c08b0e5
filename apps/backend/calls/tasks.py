from contextlib import suppress

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from calls.finalization import close_overdue_call
from calls.models import Call
from config.errors import ApiError


@shared_task
def close_orphaned_calls() -> None:
    """End live calls whose connection was lost or whose pause ran out."""
    orphaned_calls = Call.objects.filter(outcome=None, expires_at__lt=timezone.now())
    for call in orphaned_calls.select_related("user"):
        # The account can be deleted by now.
        with suppress(ApiError):
            close_overdue_call(call.user)


# Each storage backend has its own exception types.
@shared_task(autoretry_for=(Exception,), retry_backoff=60, max_retries=12)
def delete_stored_file(file_name: str) -> None:
    default_storage.delete(file_name)
