from rest_framework import serializers

from commissions.selectors import SectorAccess


class SectorSerializer(serializers.Serializer[SectorAccess]):
    id = serializers.CharField(source="sector.id")
    name = serializers.CharField(source="sector.name")
    tagline = serializers.CharField(source="sector.tagline")
    unlock_cost = serializers.IntegerField(source="sector.unlock_cost")
    price_range_min = serializers.IntegerField(source="sector.price_range_min")
    price_range_max = serializers.IntegerField(source="sector.price_range_max")
    commission_rate = serializers.FloatField(source="sector.commission_rate")
    is_unlocked = serializers.BooleanField()
    is_current = serializers.BooleanField()
