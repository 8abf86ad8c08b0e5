"""Synthesized sentences, and the signed, short-lived URLs that serve them."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

import structlog
from django.core import signing
from django.core.cache import cache as shared_cache
from django.core.cache.backends.locmem import LocMemCache
from django.urls import reverse
from redis.exceptions import RedisError

from accounts.sessions import is_session_active
from calls.live.speech_models import get_synthesizer
from speech.audio import SAMPLE_RATE_HZ, encode_wav
from speech.synthesis import VoiceSettings

logger = structlog.get_logger(__name__)

SPEECH_URL_LIFETIME_SEC = 120
# About 20 MB. Saves synthesis of common sentences, and serves this worker's URLs without Redis.
MAX_LOCAL_CLIP_COUNT = 192

local_cache = LocMemCache(
    "speech", {"TIMEOUT": None, "OPTIONS": {"MAX_ENTRIES": MAX_LOCAL_CLIP_COUNT}}
)


@dataclass(frozen=True)
class SpeechClip:
    cache_key: str
    wav: bytes
    duration_sec: float


def synthesize_clip(text: str, voice: VoiceSettings) -> SpeechClip:
    cache_key = f"speech-{hashlib.sha256(f'{voice}{text}'.encode()).hexdigest()[:32]}"
    clip: SpeechClip | None = local_cache.get(cache_key)
    if clip is None:
        samples = get_synthesizer().synthesize_text(text, voice)
        clip = SpeechClip(cache_key, encode_wav(samples), len(samples) / SAMPLE_RATE_HZ)
        local_cache.set(cache_key, clip)
    return clip


def publish_clip(clip: SpeechClip, auth_session_id: UUID) -> str:
    """Makes `clip` available on every worker. Returns a URL path that ends with the session."""
    try:
        shared_cache.set(clip.cache_key, clip.wav, SPEECH_URL_LIFETIME_SEC)
    except RedisError:
        logger.warning("speech_cache_unavailable")
    return reverse("speech", args=[create_signer().sign(f"{clip.cache_key}.{auth_session_id}")])


def get_published_wav(token: str) -> bytes | None:
    """Returns None if `token` is forged, expired or revoked, or the clip is unavailable."""
    try:
        payload = create_signer().unsign(token, max_age=SPEECH_URL_LIFETIME_SEC)
        cache_key, _, auth_session_id = payload.partition(".")
        if not is_session_active(auth_session_id):
            return None
        clip: SpeechClip | None = local_cache.get(cache_key)
        return clip.wav if clip else shared_cache.get(cache_key)
    except (signing.BadSignature, RedisError):
        return None


def create_signer() -> signing.TimestampSigner:
    return signing.TimestampSigner(salt="speech-url", sep=".")
