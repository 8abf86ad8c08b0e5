from rest_framework import serializers

from calls.changes import CallChanges
from calls.models import Call, Coaching, SkillRating, Speaker, Turn
from engine.labels import Outcome
from scenarios.choices import OUTCOME_CHOICES, SITUATION_CHOICES, SKILL_CHOICES
from scenarios.models import CONTENT_ID_MAX_LENGTH
from scenarios.serializers import (
    AddOnSerializer,
    FactSheetSerializer,
    PublicPersonaSerializer,
    SectorSummarySerializer,
)

MAX_CURSOR = 2**31 - 1
END_CALL_OUTCOME_CHOICES = [Outcome.USER_ENDED.value, Outcome.ERROR.value]


class StartCallSerializer(serializers.Serializer[object]):
    persona_id = serializers.CharField(max_length=CONTENT_ID_MAX_LENGTH)
    product_id = serializers.CharField(max_length=CONTENT_ID_MAX_LENGTH)


class EndCallSerializer(serializers.Serializer[object]):
    outcome = serializers.ChoiceField(END_CALL_OUTCOME_CHOICES)


class CallChangesQuerySerializer(serializers.Serializer[object]):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_CURSOR, default=0)


class RetryOriginSerializer(serializers.Serializer[object]):
    call_id = serializers.UUIDField()
    outcome = serializers.ChoiceField(OUTCOME_CHOICES)
    agreed_price = serializers.IntegerField(allow_null=True)
    turn_index = serializers.IntegerField(help_text="The first turn that was spoken anew.")


class LiveCallSerializer(serializers.Serializer[Call]):
    id = serializers.UUIDField()
    started_at = serializers.DateTimeField()
    sector = SectorSummarySerializer(source="sector_summary")
    persona = PublicPersonaSerializer(source="persona_profile")
    product = FactSheetSerializer(source="snapshot.definition.product")
    retry_of = RetryOriginSerializer(allow_null=True)


class TurnSerializer(serializers.Serializer[Turn]):
    index = serializers.IntegerField()
    speaker = serializers.ChoiceField(Speaker.choices)
    text = serializers.CharField()
    t_offset_sec = serializers.FloatField()


class SkillRatingSerializer(serializers.Serializer[SkillRating]):
    skill = serializers.ChoiceField(SKILL_CHOICES)
    rating = serializers.IntegerField(min_value=1, max_value=5, allow_null=True)
    evidence_quote = serializers.CharField(allow_null=True)


class PricePointSerializer(serializers.Serializer[object]):
    turn_index = serializers.IntegerField()
    t_offset_sec = serializers.FloatField()
    price = serializers.IntegerField()


class RevealedSecretSerializer(serializers.Serializer[object]):
    description = serializers.CharField()
    found = serializers.BooleanField()
    question = serializers.CharField()


class CoachingSerializer(serializers.Serializer[Coaching]):
    best_quote = serializers.CharField(allow_null=True)
    best_note = serializers.CharField()
    best_price_impact = serializers.IntegerField(allow_null=True)
    best_turn_index = serializers.IntegerField(allow_null=True)
    worst_quote = serializers.CharField(allow_null=True)
    worst_note = serializers.CharField()
    worst_price_impact = serializers.IntegerField(allow_null=True)
    worst_turn_index = serializers.IntegerField(allow_null=True)
    worst_situation = serializers.ChoiceField(SITUATION_CHOICES, allow_null=True)
    better_line = serializers.CharField(allow_null=True)
    skills = SkillRatingSerializer(many=True)
    price_curve = PricePointSerializer(many=True)
    budget_max = serializers.IntegerField()
    budget_found = serializers.BooleanField()
    budget_question = serializers.CharField()
    concerns = RevealedSecretSerializer(many=True)
    hidden_fact = RevealedSecretSerializer()
    talk_share_percent = serializers.IntegerField()
    words_per_minute = serializers.IntegerField(allow_null=True)
    longest_monologue_sec = serializers.FloatField()


class CallSerializer(serializers.Serializer[Call]):
    id = serializers.UUIDField()
    sector = SectorSummarySerializer(source="sector_summary")
    persona = PublicPersonaSerializer(source="persona_profile")
    product_title = serializers.CharField()
    list_price = serializers.IntegerField()
    floor_price = serializers.IntegerField()
    started_at = serializers.DateTimeField()
    duration_sec = serializers.IntegerField()
    outcome = serializers.ChoiceField(
        OUTCOME_CHOICES, allow_null=True, help_text="Null while the call is live."
    )
    agreed_price = serializers.IntegerField(allow_null=True)
    commission_earned = serializers.IntegerField()
    margin_kept_percent = serializers.IntegerField(allow_null=True)
    add_ons = AddOnSerializer(many=True)
    last_buyer_offer = serializers.IntegerField(allow_null=True)
    walkout_reason = serializers.CharField(allow_null=True)
    retry_of = RetryOriginSerializer(allow_null=True)
    transcript = TurnSerializer(source="turns", many=True)
    coaching = CoachingSerializer(allow_null=True)


class CallChangesSerializer(serializers.Serializer[CallChanges]):
    calls = CallSerializer(many=True)
    deleted_call_ids = serializers.ListField(child=serializers.UUIDField())
    cursor = serializers.IntegerField(help_text="Send this with the next request.")
    has_more = serializers.BooleanField()
