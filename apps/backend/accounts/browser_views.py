"""Pages that a browser opens: the sign-in relay and the unsubscribe page."""

from urllib.parse import urlencode

from django.conf import settings
from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_POST

from accounts.mail import read_unsubscribe_token
from accounts.models import User
from accounts.services import set_weekly_summary

RELAYED_FIELDS = ("id_token", "state", "error")


@csrf_exempt
@require_POST
def relay_provider_response(request: HttpRequest) -> HttpResponse:
    """Forward a provider's form_post to the app: neither provider redirects to an app scheme."""
    fields = {name: request.POST[name] for name in RELAYED_FIELDS if name in request.POST}
    location = f"{settings.APP_AUTH_CALLBACK_URL}?{urlencode(fields)}"
    return HttpResponse(status=303, headers={"Location": location})


@csrf_exempt
@require_http_methods(["GET", "POST"])
def unsubscribe_from_summary(request: HttpRequest, token: str) -> HttpResponse:
    """Only POST unsubscribes (RFC 8058), because mail scanners follow links with GET."""
    template_name = "accounts/unsubscribe.html"
    try:
        user_id = read_unsubscribe_token(token)
    except signing.BadSignature:
        return render(request, template_name, {"state": "invalid"}, status=404)
    if request.method == "GET":
        return render(request, template_name, {"state": "confirm"})
    if user := User.objects.filter(id=user_id).first():
        set_weekly_summary(user, is_enabled=False)
    return render(request, template_name, {"state": "done"})
