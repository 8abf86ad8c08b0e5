import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

FIRST_SECTOR_ID = "automotive"


class User(AbstractBaseUser):
    """One identity at one provider. Accounts are never matched by email address."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    auth_subject = models.CharField(max_length=300, unique=True)
    # Empty unless the provider reported the address as verified.
    email = models.EmailField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    # Cents. Always the sum of the user's ledger entries.
    commission_balance = models.PositiveBigIntegerField(default=0)
    current_sector_id = models.CharField(max_length=50, default=FIRST_SECTOR_ID)
    streak_days = models.PositiveIntegerField(default=0)
    last_path_date = models.DateField(null=True)
    time_zone = models.CharField(max_length=64, default="UTC")
    weekly_summary_enabled = models.BooleanField(default=False)
    last_summary_date = models.DateField(null=True)

    objects = models.Manager["User"]()

    USERNAME_FIELD = "auth_subject"

    def __str__(self) -> str:
        return str(self.id)


class Session(models.Model):
    """A signed-in device. Deleting the row revokes its access and refresh tokens at once."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    # The `jti` claim of the newest refresh token.
    refresh_token_id = models.CharField(max_length=64)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class UsedNonce(models.Model):
    """The nonce of an accepted ID token, kept until the token expires to refuse a replay."""

    nonce_hash = models.CharField(primary_key=True, max_length=64)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.nonce_hash
