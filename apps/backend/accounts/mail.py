"""The two messages that the server sends. Both are plain text."""

from datetime import datetime

from django.conf import settings
from django.core import signing
from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.urls import reverse

from accounts.models import User
from calls.selectors import CallSummary
from engine.money import format_dollars

UNSUBSCRIBE_SIGNER_SALT = "accounts.unsubscribe"


def build_unsubscribe_url(user: User) -> str:
    token = signing.Signer(salt=UNSUBSCRIBE_SIGNER_SALT).sign(str(user.id))
    return f"{settings.PUBLIC_URL}{reverse('unsubscribe', args=[token])}"


def read_unsubscribe_token(token: str) -> str:
    """Return the user id in `token`, or raise BadSignature."""
    return signing.Signer(salt=UNSUBSCRIBE_SIGNER_SALT).unsign(token)


def build_deletion_receipt(email: str, deleted_at: datetime) -> EmailMessage:
    body = render_to_string("accounts/deletion_receipt.txt", {"deleted_at": deleted_at})
    return EmailMessage("Your Full Ask account is deleted", body, to=[email])


def build_weekly_summary(user: User, summary: CallSummary) -> EmailMessage:
    unsubscribe_url = build_unsubscribe_url(user)
    context = {
        "summary": summary,
        "commission": format_dollars(summary.commission_earned),
        "balance": format_dollars(user.commission_balance),
        "unsubscribe_url": unsubscribe_url,
    }
    return EmailMessage(
        "Your week on Full Ask",
        render_to_string("accounts/weekly_summary.txt", context),
        to=[user.email],
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )
