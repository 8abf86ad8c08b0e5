"""Content as loaded by `load_content`. Prices are integer cents.

Columns hold what queries filter on; `definition` holds the engine's whole record. Content that
a release removes is deactivated, not deleted, because paths and calls refer to it.
"""

from django.db import models
from django.db.models import F, Q

from scenarios.choices import SITUATION_CHOICES, SKILL_CHOICES

CONTENT_ID_MAX_LENGTH = 100


class Content(models.Model):
    id = models.CharField(primary_key=True, max_length=CONTENT_ID_MAX_LENGTH)
    is_active = models.BooleanField(default=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.id


class Sector(Content):
    name = models.CharField()
    tagline = models.CharField()
    unlock_cost = models.PositiveBigIntegerField()
    price_range_min = models.PositiveBigIntegerField()
    price_range_max = models.PositiveBigIntegerField()
    commission_rate = models.DecimalField(max_digits=5, decimal_places=4)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="sector_price_range_ordered",
                condition=Q(price_range_min__lte=F("price_range_max")),
            ),
            models.CheckConstraint(
                name="sector_commission_rate_is_fraction",
                condition=Q(commission_rate__gt=0, commission_rate__lt=1),
            ),
        ]


class Product(Content):
    sector = models.ForeignKey(Sector, on_delete=models.PROTECT, related_name="products")
    definition = models.JSONField()


class BuyerPersona(Content):
    sector = models.ForeignKey(Sector, on_delete=models.PROTECT, related_name="personas")
    product = models.ForeignKey(Product, on_delete=models.PROTECT, related_name="personas")
    difficulty = models.PositiveSmallIntegerField()
    public_profile = models.JSONField(help_text="The only fields that the app may receive.")
    definition = models.JSONField()


class Drill(Content):
    sector = models.ForeignKey(Sector, on_delete=models.PROTECT, related_name="drills")
    persona = models.ForeignKey(BuyerPersona, on_delete=models.PROTECT, related_name="drills")
    skill = models.CharField(choices=SKILL_CHOICES)
    situation = models.CharField(choices=SITUATION_CHOICES)
    definition = models.JSONField()
