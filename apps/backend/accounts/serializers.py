from typing import Any

from rest_framework import serializers

from accounts.identity import IdentityProvider

MAX_TOKEN_LENGTH = 8192


class UserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField(help_text="Empty unless the provider verified an address")
    commission_balance = serializers.IntegerField()
    current_sector_id = serializers.CharField()
    streak_days = serializers.IntegerField()
    weekly_summary_enabled = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class PreferencesSerializer(serializers.Serializer[Any]):
    weekly_summary_enabled = serializers.BooleanField(required=False)


class SignInSerializer(serializers.Serializer[Any]):
    provider = serializers.ChoiceField(IdentityProvider.choices)
    id_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    nonce = serializers.CharField(
        min_length=16, max_length=256, help_text="The token holds its SHA-256 in hexadecimal"
    )


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class SessionTokensSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SessionSerializer(SessionTokensSerializer):
    user = UserSerializer()
