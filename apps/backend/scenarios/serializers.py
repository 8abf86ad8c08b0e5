"""Public views of the content. A field that is not listed here never reaches the app."""

from rest_framework import serializers


class PortraitSerializer(serializers.Serializer[object]):
    head = serializers.CharField()
    facial_hair = serializers.CharField(allow_null=True)
    accessories = serializers.CharField(allow_null=True)
    skin_color = serializers.CharField()
    clothing_color = serializers.CharField()
    background_color = serializers.CharField()


class PublicPersonaSerializer(serializers.Serializer[object]):
    id = serializers.CharField()
    public_name = serializers.CharField()
    role = serializers.CharField()
    stated_need = serializers.CharField()
    pronouns = serializers.ChoiceField(["she", "he", "they"])
    portrait = PortraitSerializer()


class LabelledItemSerializer(serializers.Serializer[object]):
    id = serializers.CharField()
    # The metaclass moves declared fields off the class, so Field.label is not overridden.
    label = serializers.CharField()  # type: ignore[assignment]


class ProductFactSerializer(LabelledItemSerializer):
    sentence = serializers.CharField()


class LimitationSerializer(LabelledItemSerializer):
    pass


class AddOnSerializer(LabelledItemSerializer):
    cost = serializers.IntegerField()


class FinancingTermsSerializer(serializers.Serializer[object]):
    annual_rate_percent = serializers.FloatField()
    term_months = serializers.IntegerField()
    down_payment = serializers.IntegerField()


class FactSheetSerializer(serializers.Serializer[object]):
    id = serializers.CharField()
    title = serializers.CharField()
    list_price = serializers.IntegerField()
    floor_price = serializers.IntegerField()
    facts = ProductFactSerializer(many=True)
    limitations = LimitationSerializer(many=True)
    financing = FinancingTermsSerializer()
    trade_in_value = serializers.IntegerField(allow_null=True)
    add_ons = AddOnSerializer(many=True)
    add_on_allowance = serializers.IntegerField()


class SectorSummarySerializer(serializers.Serializer[object]):
    id = serializers.CharField()
    name = serializers.CharField()
    commission_rate = serializers.FloatField()
