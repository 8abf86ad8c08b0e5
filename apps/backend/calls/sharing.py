"""Storage of a deal's share image. It is served only through the API, to the call's owner."""

from functools import partial
from uuid import UUID

import structlog
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from accounts.locking import lock_user
from accounts.models import User
from calls.models import ShareImage
from calls.selectors import get_call
from calls.share_image import render_share_image
from calls.tasks import delete_stored_file
from config.celery import enqueue_on_commit
from config.errors import ApiError
from engine.labels import Outcome

logger = structlog.get_logger(__name__)


def create_share_image(user: User, call_id: UUID) -> None:
    """Draw and store the image, unless the call already has one."""
    call = get_call(user, call_id)
    if call.outcome != Outcome.DEAL:
        raise ApiError("not_a_deal", "Only a closed deal can be shared.", 409)
    images = ShareImage.objects.filter(call=call)
    if images.exists():
        return
    png = render_share_image(call)
    with transaction.atomic():
        # Checked again under the lock, so that a concurrent deletion leaves no file behind.
        get_call(lock_user(user.id), call_id)
        if not images.exists():
            ShareImage.objects.create(call=call, file=ContentFile(png, name=f"{call.id}.png"))


def read_share_image(user: User, call_id: UUID) -> bytes:
    image = ShareImage.objects.filter(call=get_call(user, call_id)).first()
    if image is None:
        raise ApiError("share_image_not_found", "This call has no image yet.", 404)
    with image.file.open("rb") as file:
        return bytes(file.read())


def delete_share_image_file(instance: ShareImage, **_: object) -> None:
    """Receives `post_delete`, the one hook that a cascade from a call or an account also runs."""
    transaction.on_commit(partial(_delete_file_or_enqueue_retry, str(instance.file.name)))


def _delete_file_or_enqueue_retry(file_name: str) -> None:
    try:
        default_storage.delete(file_name)
    except Exception:
        logger.exception("share_image_deletion_failed")
        enqueue_on_commit(delete_stored_file, file_name)
