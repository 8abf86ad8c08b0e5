from django.db import transaction
from django.utils import timezone

from accounts.identity import Identity
from accounts.models import User
from accounts.tasks import send_deletion_receipt
from calls.services import end_live_call
from config.celery import enqueue_on_commit
from config.errors import ApiError


def get_or_create_user(identity: Identity) -> User:
    user, _ = User.objects.get_or_create(auth_subject=identity.auth_subject)
    # Apple can omit the address from later tokens.
    if identity.email and identity.email != user.email:
        user.email = identity.email
        user.save(update_fields=["email"])
    return user


def set_weekly_summary(user: User, *, is_enabled: bool) -> None:
    if is_enabled and not user.email:
        raise ApiError("no_email", "Your sign-in didn't share an email address with us.", 409)
    user.weekly_summary_enabled = is_enabled
    User.objects.filter(id=user.id).update(weekly_summary_enabled=is_enabled)


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete `user` and, by cascade, every row, session and file of theirs."""
    end_live_call(user)
    if user.email:
        enqueue_on_commit(send_deletion_receipt, user.email, timezone.now().isoformat())
    user.delete()
