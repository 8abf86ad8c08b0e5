"""The interface to a store. A verifier returns what a proof attests, or raises ApiError."""

from collections.abc import Callable

from pydantic import AwareDatetime

from config.errors import ApiError
from engine.frozen_model import FrozenModel
from memberships.models import Plan


class VerifiedPurchase(FrozenModel):
    # Stable across renewals of one subscription.
    subscription_id: str
    plan: Plan
    signed_at: AwareDatetime
    expires_at: AwareDatetime
    grace_expires_at: AwareDatetime | None = None


PurchaseVerifier = Callable[[str], VerifiedPurchase]


def create_invalid_proof_error() -> ApiError:
    return ApiError("invalid_proof", "The store didn't confirm that purchase. Nothing changed.")


def reject_purchase_without_store(proof: str) -> VerifiedPurchase:
    raise ApiError("store_not_connected", "Membership isn't available yet.", 409)
