import asyncio

from calls.live import limits
from calls.live.errors import SocketError
from calls.live.events import SocketErrorCode
from speech.audio import PCM16_SAMPLE_BYTES, SAMPLE_RATE_HZ


class TokenBucket:
    def __init__(self, refill_per_sec: float, capacity: float) -> None:
        self._refill_per_sec = refill_per_sec
        self._capacity = capacity
        self._balance = capacity
        self._refill_time = asyncio.get_running_loop().time()

    def consume_tokens(self, amount: float) -> None:
        current_time = asyncio.get_running_loop().time()
        refill = (current_time - self._refill_time) * self._refill_per_sec
        self._balance = min(self._capacity, self._balance + refill) - amount
        self._refill_time = current_time
        if self._balance < 0:
            raise SocketError(SocketErrorCode.RATE_LIMITED)


class FrameLimiter:
    """Raises SocketError when one socket's frames exceed a size or rate limit."""

    def __init__(self) -> None:
        self._frame_bucket = TokenBucket(limits.MAX_FRAMES_PER_SEC, limits.MAX_FRAME_BURST)
        self._audio_bucket = TokenBucket(limits.MAX_AUDIO_SEC_PER_SEC, limits.MAX_AUDIO_BURST_SEC)

    def check_text_frame(self, text: str) -> None:
        self._frame_bucket.consume_tokens(1)
        if len(text) > limits.MAX_TEXT_FRAME_LENGTH:
            raise SocketError(SocketErrorCode.INVALID_FRAME)

    def check_audio_frame(self, data: bytes) -> None:
        self._frame_bucket.consume_tokens(1)
        if len(data) > limits.MAX_AUDIO_FRAME_BYTES or len(data) % PCM16_SAMPLE_BYTES:
            raise SocketError(SocketErrorCode.INVALID_FRAME)
        self._audio_bucket.consume_tokens(len(data) / PCM16_SAMPLE_BYTES / SAMPLE_RATE_HZ)
