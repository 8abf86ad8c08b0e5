from celery import shared_task

from memberships.services import update_lapsed_entitlements


@shared_task
def expire_entitlements() -> None:
    update_lapsed_entitlements()
