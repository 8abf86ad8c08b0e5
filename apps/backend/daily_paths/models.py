import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q

from calls.models import Call
from scenarios.choices import DRILL_GRADE_CHOICES
from scenarios.models import Drill

DRILLS_PER_PATH = 3
MAX_DAILY_REFUND_COUNT = 3


class PathStatus(models.TextChoices):
    OPEN = "open"
    DRILLS_DONE = "drillsDone"
    COMPLETE = "complete"


class DrillReason(models.TextChoices):
    WEAKEST_SKILL = "weakestSkill"
    COSTLIEST_MOMENT = "costliestMoment"


class CallAvailability(models.TextChoices):
    AVAILABLE = "available"
    DRILLS_REQUIRED = "drillsRequired"
    LIMIT_REACHED = "limitReached"


class DailyPath(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.CASCADE,
        related_name="daily_paths",
        db_index=False,
    )
    date = models.DateField()
    time_zone = models.CharField(help_text="The IANA zone in which the path was created.")
    follows_previous_path = models.BooleanField(help_text="No day was skipped before this path.")
    status = models.CharField(choices=PathStatus, default=PathStatus.OPEN)
    drills_done = models.PositiveSmallIntegerField(default=0)
    call = models.OneToOneField(Call, on_delete=models.SET_NULL, null=True, related_name="+")
    streak_days = models.PositiveIntegerField(
        default=0, help_text="The streak that this path completed; 0 until then."
    )
    refund_count = models.PositiveSmallIntegerField(
        default=0, help_text="Failed or short calls that did not use up the call or the retry."
    )
    is_retry_used = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="daily_path_one_per_day", fields=["user", "date"]),
            models.CheckConstraint(
                name="daily_path_status_matches_drills",
                condition=Q(status="open", drills_done__lt=DRILLS_PER_PATH)
                | Q(status__in=["drillsDone", "complete"], drills_done=DRILLS_PER_PATH),
            ),
            models.CheckConstraint(
                name="daily_path_call_only_when_complete",
                condition=Q(status="complete") | Q(call=None, streak_days=0),
            ),
            models.CheckConstraint(
                name="daily_path_refunds_within_limit",
                condition=Q(refund_count__lte=MAX_DAILY_REFUND_COUNT),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.date}"


class PathDrill(models.Model):
    path = models.ForeignKey(
        DailyPath, on_delete=models.CASCADE, related_name="drills", db_index=False
    )
    index = models.PositiveSmallIntegerField()
    drill = models.ForeignKey(Drill, on_delete=models.PROTECT, related_name="+")
    reason = models.CharField(choices=DrillReason, null=True)  # noqa: DJ001
    is_done = models.BooleanField(default=False)

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(name="path_drill_unique_index", fields=["path", "index"]),
            models.UniqueConstraint(name="path_drill_unique_drill", fields=["path", "drill"]),
            models.CheckConstraint(
                name="path_drill_index_in_range", condition=Q(index__lt=DRILLS_PER_PATH)
            ),
        ]

    def __str__(self) -> str:
        return f"{self.path_id}/{self.index}"


class DrillAttempt(models.Model):
    """The latest answer to a path's drill."""

    path_drill = models.OneToOneField(PathDrill, on_delete=models.CASCADE, related_name="attempt")
    transcript = models.TextField()
    grade = models.CharField(choices=DRILL_GRADE_CHOICES)
    strength = models.TextField(null=True)  # noqa: DJ001
    improvement = models.TextField()
    model_line = models.TextField()

    def __str__(self) -> str:
        return str(self.path_drill_id)
