"""The audio format used throughout: mono, 16 kHz, float32 in [-1, 1]."""

import io
from pathlib import Path
from typing import BinaryIO

import numpy as np
import soundfile
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 16_000
PCM16_SAMPLE_BYTES = 2
PCM16_FULL_SCALE = 32_768

Samples = NDArray[np.float32]


def count_samples(duration_ms: float) -> int:
    return round(duration_ms * SAMPLE_RATE_HZ / 1000)


def create_silence(duration_ms: float) -> Samples:
    return np.zeros(count_samples(duration_ms), dtype=np.float32)


def decode_pcm16(data: bytes) -> Samples:
    return np.frombuffer(data, dtype="<i2").astype(np.float32) / np.float32(PCM16_FULL_SCALE)


def encode_pcm16(samples: Samples) -> bytes:
    scaled = np.clip(samples * PCM16_FULL_SCALE, -PCM16_FULL_SCALE, PCM16_FULL_SCALE - 1)
    return scaled.astype("<i2").tobytes()


def encode_wav(samples: Samples) -> bytes:
    wav_buffer = io.BytesIO()
    soundfile.write(wav_buffer, samples, SAMPLE_RATE_HZ, format="WAV", subtype="PCM_16")
    return wav_buffer.getvalue()


def read_audio(source: Path | BinaryIO) -> Samples:
    """Decodes WAV or FLAC. Raises ValueError unless `source` is readable, 16 kHz and mono."""
    try:
        samples, sample_rate_hz = soundfile.read(source, dtype="float32", always_2d=True)
    except soundfile.LibsndfileError as error:
        raise ValueError(f"cannot decode audio: {error.error_string}") from error
    channel_count = samples.shape[1]
    if sample_rate_hz != SAMPLE_RATE_HZ or channel_count != 1:
        raise ValueError(
            f"expected {SAMPLE_RATE_HZ} Hz mono audio, "
            f"got {sample_rate_hz} Hz with {channel_count} channel(s)"
        )
    return np.ascontiguousarray(samples[:, 0], dtype=np.float32)
