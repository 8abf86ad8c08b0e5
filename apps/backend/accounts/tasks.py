from datetime import datetime

from anymail.exceptions import AnymailAPIError
from celery import shared_task
from django.core.cache import cache
from django.utils import timezone

from accounts import weekly_summary
from accounts.mail import build_deletion_receipt
from accounts.models import Session, UsedNonce

RECEIPT_MARKER_TIMEOUT_SEC = 24 * 60 * 60


@shared_task(autoretry_for=(AnymailAPIError, OSError), retry_backoff=60, max_retries=8)
def send_deletion_receipt(email: str, deleted_at: str) -> None:
    """Takes the address instead of an id, because the account no longer exists."""
    marker_key = f"deletion_receipt:{deleted_at}"
    if cache.get(marker_key):
        return
    build_deletion_receipt(email, datetime.fromisoformat(deleted_at)).send()
    cache.set(marker_key, True, RECEIPT_MARKER_TIMEOUT_SEC)


@shared_task
def queue_weekly_summaries() -> None:
    now = timezone.now()
    for user in weekly_summary.get_subscribers().iterator():
        if weekly_summary.get_due_date(user, now):
            send_weekly_summary.delay(str(user.id))


@shared_task
def send_weekly_summary(user_id: str) -> None:
    """After a failure the summary stays due, so the next hourly run queues it again."""
    weekly_summary.send_summary_if_due(user_id)


@shared_task
def purge_expired_tokens() -> None:
    now = timezone.now()
    Session.objects.filter(expires_at__lt=now).delete()
    UsedNonce.objects.filter(expires_at__lt=now).delete()
