from datetime import datetime

from django.db import models

from accounts.models import User


class Plan(models.TextChoices):
    NONE = "none"
    WEEKLY = "weekly"
    YEARLY = "yearly"


class Status(models.TextChoices):
    NONE = "none"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Entitlement(models.Model):
    """One store subscription, bound to the first account that presented its proof."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="entitlements")
    subscription_id = models.CharField(max_length=200, unique=True)
    plan = models.CharField(max_length=10, choices=Plan)
    # Lags behind the dates by up to one run of expire_entitlements: use calculate_status.
    status = models.CharField(max_length=10, choices=Status)
    expires_at = models.DateTimeField()
    grace_expires_at = models.DateTimeField(null=True)
    # When the store issued the applied proof. An older proof never replaces a newer one.
    signed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="entitlement_has_plan", condition=models.Q(plan__in=["weekly", "yearly"])
            ),
            models.CheckConstraint(
                name="entitlement_has_status",
                condition=models.Q(status__in=["active", "grace", "expired"]),
            ),
        ]

    def __str__(self) -> str:
        return self.subscription_id

    @property
    def access_ends_at(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)

    def calculate_status(self, now: datetime) -> Status:
        if now < self.expires_at:
            return Status.ACTIVE
        return Status.GRACE if now < self.access_ends_at else Status.EXPIRED
