import hashlib
from datetime import UTC, datetime, timedelta

import jwt
import pytest
import requests
from cryptography.hazmat.primitives.asymmetric import rsa

from accounts.models import User
from dev.identity import KEY_ID, KeySetTransport, build_id_token_claims, sign_id_token

NONCE = "0123456789abcdef"


def build_claims(provider="google", nonce=NONCE, **overrides):
    nonce_hash = hashlib.sha256(nonce.encode()).hexdigest()
    return {**build_id_token_claims(provider, "ada", nonce_hash), **overrides}


@pytest.fixture
def post_id_token(anonymous_client):
    def post_credentials(id_token, provider="google", nonce=NONCE):
        body = {"provider": provider, "idToken": id_token, "nonce": nonce}
        return anonymous_client.post("/auth/session", body)

    return post_credentials


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_valid_id_token_creates_an_automotive_account_with_no_balance(post_id_token, provider):
    user = post_id_token(sign_id_token(build_claims(provider)), provider).json()["user"]

    assert (user["email"], user["commissionBalance"], user["currentSectorId"]) == (
        "ada@fullask.example",
        0,
        "automotive",
    )


def test_issued_access_token_authenticates_requests(post_id_token, anonymous_client):
    session = post_id_token(sign_id_token(build_claims())).json()

    headers = {"Authorization": f"Bearer {session['accessToken']}"}
    assert anonymous_client.get("/me", headers=headers).json()["id"] == session["user"]["id"]


def test_second_sign_in_returns_the_same_account(post_id_token):
    second_nonce = "fedcba9876543210"
    first = post_id_token(sign_id_token(build_claims())).json()
    second = post_id_token(sign_id_token(build_claims(nonce=second_nonce)), nonce=second_nonce)

    assert second.json()["user"]["id"] == first["user"]["id"]


@pytest.mark.parametrize("provider", ["google", "apple"])
@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-app"},
        {"iss": "https://issuer.example"},
        {"exp": datetime.now(UTC) - timedelta(minutes=1)},
    ],
    ids=["audience", "issuer", "expiry"],
)
def test_id_token_with_a_wrong_claim_is_refused(post_id_token, provider, overrides):
    response = post_id_token(sign_id_token(build_claims(provider, **overrides)), provider)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity")


def test_intercepted_id_token_is_refused_without_the_raw_nonce(post_id_token):
    claims = build_claims()

    assert post_id_token(sign_id_token(claims), nonce=claims["nonce"]).status_code == 401


def test_replayed_id_token_is_refused(post_id_token):
    id_token = sign_id_token(build_claims())
    post_id_token(id_token)

    assert post_id_token(id_token).status_code == 401


def test_id_token_signed_with_another_key_is_refused(post_id_token):
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    id_token = jwt.encode(build_claims(), key, algorithm="RS256", headers={"kid": KEY_ID})

    assert post_id_token(id_token).status_code == 401


@pytest.mark.parametrize(("algorithm", "key"), [("HS256", "k" * 32), ("none", None)])
def test_id_token_with_another_algorithm_is_refused(post_id_token, algorithm, key):
    id_token = jwt.encode(build_claims(), key, algorithm=algorithm, headers={"kid": KEY_ID})

    assert post_id_token(id_token).status_code == 401


def test_malformed_id_token_is_refused(post_id_token):
    assert post_id_token("not a token").status_code == 401


def test_providers_that_report_the_same_email_do_not_share_an_account(post_id_token):
    apple_nonce = "fedcba9876543210"
    post_id_token(sign_id_token(build_claims("google", email_verified=False)))
    apple_claims = build_claims("apple", apple_nonce, email_verified=False)
    post_id_token(sign_id_token(apple_claims), "apple", apple_nonce)

    assert {user.auth_subject for user in User.objects.all()} == {"google:ada", "apple:ada"}


def test_unverified_email_is_not_stored(post_id_token):
    response = post_id_token(sign_id_token(build_claims(email_verified=False)))

    assert response.json()["user"]["email"] == ""


def test_provider_outage_is_reported_as_unavailable(post_id_token, monkeypatch):
    def raise_connection_error(*_, **__):
        raise requests.ConnectionError

    monkeypatch.setattr(KeySetTransport, "send", raise_connection_error)

    response = post_id_token(sign_id_token(build_claims()))

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_sign_in_is_limited_to_60_attempts_a_minute(post_id_token, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)

    status_codes = [post_id_token("not a token").status_code for _ in range(61)]

    assert status_codes[-2:] == [401, 429]


def test_relay_forwards_only_known_fields_to_the_app_scheme(client):
    response = client.post("/auth/callback", {"id_token": "a.b.c", "state": "x&y", "next": "/"})

    assert response["Location"] == "fullask://auth-callback?id_token=a.b.c&state=x%26y"
