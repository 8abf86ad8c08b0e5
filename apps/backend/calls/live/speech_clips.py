"""Synthesized sentences, and the signed, short-lived URLs that serve them."""

import hashlib
from dataclasses import dataclass

import structlog
from django.core import signing
from django.core.cache import cache as shared_cache
from django.core.cache.backends.locmem import LocMemCache
from django.urls import reverse
from redis.exceptions import RedisError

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


def publish_clip(clip: SpeechClip) -> str:
    """Makes `clip` available on every worker and returns its URL path."""
    try:
        shared_cache.set(clip.cache_key, clip.wav, SPEECH_URL_LIFETIME_SEC)
    except RedisError:
        logger.warning("speech_cache_unavailable")
    return reverse("speech", args=[create_signer().sign(clip.cache_key)])


def get_published_wav(token: str) -> bytes | None:
    """Returns None if `token` is forged or expired, or the clip is unavailable."""
    try:
        cache_key = create_signer().unsign(token, max_age=SPEECH_URL_LIFETIME_SEC)
        clip: SpeechClip | None = local_cache.get(cache_key)
        return clip.wav if clip else shared_cache.get(cache_key)
    except (signing.BadSignature, RedisError):
        return None


def create_signer() -> signing.TimestampSigner:
    return signing.TimestampSigner(salt="speech-url", sep=".")
