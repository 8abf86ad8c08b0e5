from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from django.db import transaction

from accounts.locking import lock_user
from accounts.models import User
from commissions.models import LedgerEntry, LedgerReason, SectorUnlock
from commissions.selectors import SectorAccess, get_sector_access, is_sector_unlocked
from config.errors import ApiError
from scenarios.selectors import get_sector


def calculate_commission(agreed_price: int, commission_rate: Decimal) -> int:
    return int((agreed_price * commission_rate).to_integral_value(ROUND_HALF_UP))


@transaction.atomic
def post_ledger_entry(user_id: UUID, amount: int, reason: LedgerReason, reference: str) -> None:
    """Change the balance by `amount` cents, once per `reason` and `reference`.

    This is the only writer of `commission_balance`.
    """
    user = lock_user(user_id)
    _, is_new = LedgerEntry.objects.get_or_create(
        user=user, reason=reason, reference=reference, defaults={"amount": amount}
    )
    if not is_new:
        return
    if user.commission_balance + amount < 0:
        raise ApiError("insufficient_balance", "You don't have enough commission yet.", 409)
    user.commission_balance += amount
    user.save(update_fields=["commission_balance"])


@transaction.atomic
def unlock_sector(user: User, sector_id: str) -> SectorAccess:
    """Deduct the unlock cost. A sector that is already unlocked costs nothing."""
    user = lock_user(user.id)
    sector = get_sector(sector_id)
    if not is_sector_unlocked(user, sector):
        post_ledger_entry(user.id, -sector.unlock_cost, LedgerReason.UNLOCK, sector.id)
        SectorUnlock.objects.create(user=user, sector=sector)
    return get_sector_access(user, sector)


@transaction.atomic
def select_sector(user: User, sector_id: str) -> SectorAccess:
    """Set the current sector. The path replaces its unfinished drills when it is next opened."""
    user = lock_user(user.id)
    sector = get_sector(sector_id)
    if not is_sector_unlocked(user, sector):
        raise ApiError("sector_locked", f"Unlock {sector.name} first.", 409)
    user.current_sector_id = sector.id
    user.save(update_fields=["current_sector_id"])
    return get_sector_access(user, sector)
