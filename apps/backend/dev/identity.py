"""Stand-in for Google and Apple: signs ID tokens and serves its public key in-process."""

import io
import json
from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
import requests
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from jwt.algorithms import RSAAlgorithm

KEY_ID = "dev"
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}
ID_TOKEN_LIFETIME = timedelta(minutes=10)
# Each process has its own key, so sign in on the worker that issued the token. It is generated at
# import because concurrent first requests would each generate a lazily cached one.
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_id_token_claims(provider: str, subject: str, nonce_hash: str) -> dict[str, Any]:
    now = datetime.now(UTC)
    return {
        "iss": ISSUERS[provider],
        "aud": settings.DEV_CLIENT_ID,
        "sub": subject,
        "email": f"{subject}@fullask.example",
        "email_verified": True,
        "nonce": nonce_hash,
        "iat": now,
        "exp": now + ID_TOKEN_LIFETIME,
    }


def sign_id_token(claims: dict[str, Any]) -> str:
    return jwt.encode(claims, PRIVATE_KEY, algorithm="RS256", headers={"kid": KEY_ID})


def build_google_key_set() -> dict[str, Any]:
    name = x509.Name.from_rfc4514_string("CN=Full Ask development")
    now = datetime.now(UTC)
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=PRIVATE_KEY.public_key(),
        serial_number=1,
        not_valid_before=now,
        not_valid_after=now + ID_TOKEN_LIFETIME,
    ).sign(PRIVATE_KEY, hashes.SHA256())
    return {KEY_ID: certificate.public_bytes(serialization.Encoding.PEM).decode()}


def build_apple_key_set() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID}]}


class KeySetTransport(requests.adapters.HTTPAdapter):
    """Answers every request with a key set, without opening a connection."""

    def send(self, request: requests.PreparedRequest, *_: Any, **__: Any) -> requests.Response:
        is_apple = str(request.url).startswith(ISSUERS["apple"])
        key_set = build_apple_key_set() if is_apple else build_google_key_set()
        response = requests.Response()
        response.status_code = 200
        response.raw = io.BytesIO(json.dumps(key_set).encode())
        return response


class DevSocialAccountAdapter(DefaultSocialAccountAdapter):  # type: ignore[misc]
    def get_requests_session(self) -> requests.Session:
        session = requests.Session()
        session.mount("https://", KeySetTransport())
        return session
