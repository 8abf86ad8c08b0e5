from django.db import transaction
from django.utils import timezone

from accounts.models import User
from config.errors import ApiError
from memberships.models import Entitlement, Status
from memberships.verification import VerifiedPurchase


@transaction.atomic
def record_purchase(user: User, purchase: VerifiedPurchase) -> None:
    """Grant `purchase` to `user`. Repeating a proof changes nothing, because expiry is absolute."""
    fields = purchase.model_dump()
    fields["status"] = Entitlement(**fields).calculate_status(timezone.now())
    entitlement, _ = Entitlement.objects.get_or_create(
        subscription_id=purchase.subscription_id, defaults={**fields, "user": user}
    )
    if entitlement.user_id != user.id:
        message = "That purchase belongs to another Full Ask account."
        raise ApiError("purchase_already_used", message, 409)
    Entitlement.objects.filter(id=entitlement.id, signed_at__lt=purchase.signed_at).update(**fields)


def update_lapsed_entitlements() -> None:
    now = timezone.now()
    lapsed = Entitlement.objects.filter(expires_at__lte=now).exclude(status=Status.EXPIRED)
    for entitlement in lapsed.iterator():
        # The signed_at condition skips a row that a renewal changed since it was read.
        lapsed.filter(id=entitlement.id, signed_at=entitlement.signed_at).update(
            status=entitlement.calculate_status(now)
        )
