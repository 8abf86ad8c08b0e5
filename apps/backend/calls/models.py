"""Calls and what they produce. Prices are integer cents."""

import uuid
from datetime import datetime

from django.conf import settings
from django.db import models
from django.db.models import F, Q

from calls.limits import MAX_CALL_DURATION_SEC
from scenarios.choices import OUTCOME_CHOICES, SITUATION_CHOICES, SKILL_CHOICES
from scenarios.models import BuyerPersona, Product, Sector

# Increment when a stored `Scenario` or `BuyerTurn` no longer validates or means something else.
# Older calls still open, since the API reads no engine JSON; they only cannot be retried.
ENGINE_FORMAT_VERSION = 1


class CallKind(models.TextChoices):
    PATH = "path"
    EXTRA = "extra"
    RETRY = "retry"


class Speaker(models.TextChoices):
    USER = "user"
    BUYER = "buyer"


class ScenarioSnapshot(models.Model):
    """A persona and product as they were when a call started, shared by all such calls."""

    digest = models.CharField(primary_key=True, max_length=64)
    definition = models.JSONField()

    def __str__(self) -> str:
        return self.digest


class Call(models.Model):
    """A call is live while `outcome` is null."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="calls", db_index=False
    )
    kind = models.CharField(choices=CallKind)
    path_date = models.DateField(help_text="The user's local day on which the call started.")
    started_at = models.DateTimeField()

    # The scenario, copied so that a content release does not change a past call.
    sector = models.ForeignKey(Sector, on_delete=models.PROTECT, related_name="+")
    persona = models.ForeignKey(BuyerPersona, on_delete=models.PROTECT, related_name="+")
    product = models.ForeignKey(Product, on_delete=models.PROTECT, related_name="+")
    snapshot = models.ForeignKey(ScenarioSnapshot, on_delete=models.PROTECT, related_name="+")
    engine_format_version = models.PositiveSmallIntegerField()
    seed = models.PositiveIntegerField()
    persona_profile = models.JSONField()
    product_title = models.CharField()
    list_price = models.PositiveBigIntegerField()
    floor_price = models.PositiveBigIntegerField()
    budget_max = models.PositiveBigIntegerField()
    commission_rate = models.DecimalField(max_digits=5, decimal_places=4)
    retry_of = models.JSONField(
        null=True, help_text="The original call's id and result; the original can be deleted."
    )

    # The connection and the call clock.
    connection_id = models.UUIDField(null=True)
    accumulated_sec = models.FloatField(default=0, help_text="Call time before clock_started_at.")
    clock_started_at = models.DateTimeField(null=True, help_text="Null while the clock is stopped.")
    last_seen_at = models.DateTimeField()
    expires_at = models.DateTimeField(help_text="A live call is orphaned after this time.")
    is_paused = models.BooleanField(default=False)
    pause_count = models.PositiveSmallIntegerField(default=0)

    # The result.
    outcome = models.CharField(choices=OUTCOME_CHOICES, null=True)  # noqa: DJ001
    duration_sec = models.PositiveSmallIntegerField(default=0)
    agreed_price = models.PositiveBigIntegerField(null=True)
    commission_earned = models.PositiveBigIntegerField(default=0)
    add_ons = models.JSONField(default=list)
    last_buyer_offer = models.PositiveBigIntegerField(null=True)
    walkout_reason = models.CharField(null=True)  # noqa: DJ001

    class Meta:
        indexes = [
            models.Index(name="call_user_started_at", fields=["user", "-started_at"]),
            models.Index(
                name="live_call_expires_at", fields=["expires_at"], condition=Q(outcome=None)
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="call_one_live_per_user", fields=["user"], condition=Q(outcome=None)
            ),
            models.CheckConstraint(
                name="call_price_only_in_deal",
                condition=Q(outcome__isnull=False, outcome="deal", agreed_price__isnull=False)
                | (~Q(outcome="deal") & Q(agreed_price=None, commission_earned=0)),
            ),
            models.CheckConstraint(
                name="call_price_within_bounds",
                condition=Q(agreed_price=None)
                | Q(agreed_price__gte=F("floor_price"), agreed_price__lte=F("budget_max")),
            ),
            models.CheckConstraint(
                name="call_retry_earns_no_commission",
                condition=~Q(kind="retry") | Q(commission_earned=0),
            ),
            models.CheckConstraint(
                name="call_duration_within_limit",
                condition=Q(duration_sec__lte=MAX_CALL_DURATION_SEC),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def sector_summary(self) -> dict[str, object]:
        """The sector, with the commission rate that applied to this call."""
        sector = self.sector
        return {"id": sector.id, "name": sector.name, "commission_rate": self.commission_rate}

    @property
    def margin_kept_percent(self) -> int | None:
        """The share of the range from floor to list price that the deal kept, rounded half up."""
        if self.agreed_price is None:
            return None
        margin = self.list_price - self.floor_price
        kept = min(self.agreed_price - self.floor_price, margin)
        return (200 * kept + margin) // (2 * margin)

    def get_elapsed_sec(self, at: datetime) -> float:
        running_sec = (at - self.clock_started_at).total_seconds() if self.clock_started_at else 0
        return min(self.accumulated_sec + max(running_sec, 0), MAX_CALL_DURATION_SEC)


class Turn(models.Model):
    call = models.ForeignKey(Call, on_delete=models.CASCADE, related_name="turns", db_index=False)
    index = models.PositiveSmallIntegerField()
    speaker = models.CharField(choices=Speaker)
    text = models.TextField()
    t_offset_sec = models.FloatField()
    exchange = models.JSONField(
        null=True, help_text="On a buyer turn, the engine's Exchange. It contains secrets."
    )

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(name="turn_unique_index", fields=["call", "index"]),
        ]

    def __str__(self) -> str:
        return f"{self.call_id}/{self.index}"


class Coaching(models.Model):
    """The fields of `engine.coaching.report.CoachingReport`."""

    call = models.OneToOneField(Call, on_delete=models.CASCADE, primary_key=True)
    best_quote = models.TextField(null=True)  # noqa: DJ001
    best_note = models.TextField()
    best_price_impact = models.BigIntegerField(null=True)
    best_turn_index = models.PositiveSmallIntegerField(null=True)
    worst_quote = models.TextField(null=True)  # noqa: DJ001
    worst_note = models.TextField()
    worst_price_impact = models.BigIntegerField(null=True)
    worst_turn_index = models.PositiveSmallIntegerField(null=True)
    worst_situation = models.CharField(choices=SITUATION_CHOICES, null=True)  # noqa: DJ001
    better_line = models.TextField(null=True)  # noqa: DJ001
    price_curve = models.JSONField()
    budget_max = models.PositiveBigIntegerField()
    budget_found = models.BooleanField()
    budget_question = models.TextField()
    concerns = models.JSONField()
    hidden_fact = models.JSONField()
    talk_share_percent = models.PositiveSmallIntegerField()
    words_per_minute = models.PositiveIntegerField(null=True)
    longest_monologue_sec = models.FloatField()

    def __str__(self) -> str:
        return str(self.call_id)


class SkillRating(models.Model):
    coaching = models.ForeignKey(
        Coaching, on_delete=models.CASCADE, related_name="skills", db_index=False
    )
    skill = models.CharField(choices=SKILL_CHOICES)
    rating = models.PositiveSmallIntegerField(null=True)
    evidence_quote = models.TextField(null=True)  # noqa: DJ001

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="skill_rated_once", fields=["coaching", "skill"]),
            models.CheckConstraint(
                name="skill_rating_has_evidence",
                condition=Q(rating=None) | Q(rating__range=(1, 5), evidence_quote__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.coaching_id}/{self.skill}"


class ShareImage(models.Model):
    call = models.OneToOneField(Call, on_delete=models.CASCADE, primary_key=True)
    file = models.FileField(upload_to="share-images")

    def __str__(self) -> str:
        return str(self.call_id)


class CallChange(models.Model):
    """The latest change to a call, for sync. A deleted call's row is its tombstone.

    `sequence` is assigned while the user's row is locked, so it increases in commit order and
    a cursor never passes a change that is still uncommitted.
    """

    call_id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    sequence = models.PositiveBigIntegerField()
    is_deleted = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="call_change_unique_sequence", fields=["user", "sequence"])
        ]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.sequence}"


class BuyerEncounter(models.Model):
    """When a user last met a buyer. Kept apart from calls, so deletion leaves the rotation."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    persona = models.ForeignKey(BuyerPersona, on_delete=models.PROTECT, related_name="+")
    last_met_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="buyer_encounter_unique", fields=["user", "persona"])
        ]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.persona_id}"
