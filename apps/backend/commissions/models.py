from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from scenarios.models import Sector


class LedgerReason(models.TextChoices):
    COMMISSION = "commission"
    UNLOCK = "unlock"
    ADJUSTMENT = "adjustment"


class LedgerEntry(models.Model):
    """An append-only change in cents. A user's entries sum to `commission_balance`."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.CASCADE,
        related_name="ledger_entries",
        db_index=False,
    )
    amount = models.BigIntegerField()
    reason = models.CharField(choices=LedgerReason)
    reference = models.CharField(
        help_text="The call id or sector id. Not a foreign key: an entry outlives its call."
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="ledger_entry_posted_once", fields=["user", "reason", "reference"]
            ),
            models.CheckConstraint(
                name="ledger_entry_sign_matches_reason",
                condition=Q(reason="commission", amount__gt=0)
                | Q(reason="unlock", amount__lt=0)
                | Q(reason="adjustment"),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.reason}/{self.reference}"


class SectorUnlock(models.Model):
    """A permanent unlock. A sector with no unlock cost needs no row."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    sector = models.ForeignKey(Sector, on_delete=models.PROTECT, related_name="+")
    unlocked_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="sector_unlocked_once", fields=["user", "sector"])
        ]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.sector_id}"
