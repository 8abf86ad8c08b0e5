from dataclasses import dataclass

from accounts.models import User
from commissions.models import SectorUnlock
from scenarios.models import Sector


@dataclass(frozen=True)
class SectorAccess:
    sector: Sector
    is_unlocked: bool
    is_current: bool


def is_sector_unlocked(user: User, sector: Sector) -> bool:
    return sector.unlock_cost == 0 or SectorUnlock.objects.filter(user=user, sector=sector).exists()


def get_sector_access(user: User, sector: Sector) -> SectorAccess:
    return SectorAccess(
        sector=sector,
        is_unlocked=is_sector_unlocked(user, sector),
        is_current=sector.id == user.current_sector_id,
    )


def list_sector_access(user: User) -> list[SectorAccess]:
    sectors = Sector.objects.filter(is_active=True).order_by("unlock_cost", "id")
    return [get_sector_access(user, sector) for sector in sectors]
