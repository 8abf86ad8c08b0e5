"""Stand-in for a store: a purchase proof is a payload signed with the dev secret key."""

from datetime import timedelta

from django.core import signing
from django.utils import timezone

from memberships.models import Plan, Status
from memberships.verification import VerifiedPurchase, create_invalid_proof_error

SIGNING_SALT = "dev.billing"
PERIODS = {Plan.WEEKLY: timedelta(weeks=1), Plan.YEARLY: timedelta(days=365)}
GRACE_PERIOD = timedelta(days=3)


def build_purchase(subscription_id: str, plan: Plan, status: Status) -> VerifiedPurchase:
    now = timezone.now()
    expires_at = {
        Status.ACTIVE: now + PERIODS[plan],
        Status.GRACE: now,
        Status.EXPIRED: now - timedelta(days=1),
    }[status]
    return VerifiedPurchase(
        subscription_id=subscription_id,
        plan=plan,
        signed_at=now,
        expires_at=expires_at,
        grace_expires_at=now + GRACE_PERIOD if status == Status.GRACE else None,
    )


def sign_purchase(purchase: VerifiedPurchase) -> str:
    return signing.dumps(purchase.model_dump(mode="json"), salt=SIGNING_SALT)


def verify_dev_purchase(proof: str) -> VerifiedPurchase:
    try:
        return VerifiedPurchase.model_validate(signing.loads(proof, salt=SIGNING_SALT))
    except signing.BadSignature as error:
        raise create_invalid_proof_error() from error
