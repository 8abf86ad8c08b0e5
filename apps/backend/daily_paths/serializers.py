from rest_framework import serializers

from daily_paths.models import CallAvailability, DrillReason, PathDrill, PathStatus
from daily_paths.selectors import PathOverview
from daily_paths.services import MAX_ANSWER_LENGTH, DrillResult
from scenarios.choices import DRILL_GRADE_CHOICES, SKILL_CHOICES
from scenarios.models import CONTENT_ID_MAX_LENGTH, BuyerPersona
from scenarios.serializers import (
    FactSheetSerializer,
    PublicPersonaSerializer,
    SectorSummarySerializer,
)

TIME_ZONE_MAX_LENGTH = 64


class DailyPathQuerySerializer(serializers.Serializer[object]):
    time_zone = serializers.CharField(
        max_length=TIME_ZONE_MAX_LENGTH,
        required=False,
        help_text="An IANA name. If it is missing or unknown, the user's last zone applies.",
    )


class DrillAnswerSerializer(serializers.Serializer[object]):
    drill_id = serializers.CharField(max_length=CONTENT_ID_MAX_LENGTH)
    # submit_drill_answer checks the text, and refuses it with a message for the user.
    text = serializers.CharField(
        allow_blank=True, help_text=f"Up to {MAX_ANSWER_LENGTH} characters."
    )


class DrillAttemptSerializer(serializers.Serializer[DrillResult]):
    transcript = serializers.CharField()
    grade = serializers.ChoiceField(DRILL_GRADE_CHOICES)
    strength = serializers.CharField(allow_null=True)
    improvement = serializers.CharField()
    model_line = serializers.CharField()
    drills_done = serializers.IntegerField()


class PathDrillSerializer(serializers.Serializer[PathDrill]):
    id = serializers.CharField(source="drill.id")
    title = serializers.CharField(source="drill.definition.title")
    skill = serializers.ChoiceField(SKILL_CHOICES, source="drill.skill")
    prompt = serializers.CharField(source="drill.definition.prompt")
    buyer_line = serializers.CharField(source="drill.definition.buyer_line")
    facts = serializers.ListField(child=serializers.CharField(), source="drill.definition.facts")
    buyer = PublicPersonaSerializer(source="drill.persona.public_profile")
    is_done = serializers.BooleanField()
    reason = serializers.ChoiceField(DrillReason.choices, allow_null=True)


class NextCallSerializer(serializers.Serializer[BuyerPersona]):
    persona = PublicPersonaSerializer(source="public_profile")
    product = FactSheetSerializer(source="product.definition")
    sector = SectorSummarySerializer()


class DailyPathSerializer(serializers.Serializer[PathOverview]):
    id = serializers.UUIDField(source="path.id")
    date = serializers.DateField(source="path.date")
    status = serializers.ChoiceField(PathStatus.choices, source="path.status")
    drills_done = serializers.IntegerField(source="path.drills_done")
    streak_days = serializers.IntegerField()
    has_history = serializers.BooleanField()
    drills = PathDrillSerializer(many=True)
    call_id = serializers.UUIDField(
        source="path.call_id",
        allow_null=True,
        help_text="The call that completed the path, unless it was deleted.",
    )
    next_call = NextCallSerializer(source="next_persona")
    call_availability = serializers.ChoiceField(CallAvailability.choices)
    next_free_call_at = serializers.DateTimeField(allow_null=True)
    retryable_call_id = serializers.UUIDField(
        allow_null=True, help_text="The call that a free user may retry. Members may retry any."
    )
