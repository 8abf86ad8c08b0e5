"""The speech and noise that tests send as the user's audio."""

from functools import cache

import numpy as np

from speech.audio import count_samples, encode_pcm16
from speech.synthesis import FliteSynthesizer, VoiceSettings, trim_leading_silence

FRAME_MS = 100


@cache
def synthesize_speech(text):
    """Has no silence at either end."""
    samples = FliteSynthesizer().synthesize_text(text, VoiceSettings("rms"))
    return trim_leading_silence(samples[::-1])[::-1]


def split_frames(samples):
    frame_length = count_samples(FRAME_MS)
    return [
        encode_pcm16(frame) for frame in np.split(samples, range(0, len(samples), frame_length))[1:]
    ]


def create_noise(duration_ms, amplitude):
    noise = np.random.default_rng(0).normal(0, amplitude, count_samples(duration_ms))
    return noise.astype(np.float32)


def create_noise_burst(duration_ms, smoothing_sample_count):
    """More smoothing makes a lower sound."""
    burst = np.convolve(create_noise(duration_ms, 1), np.hanning(smoothing_sample_count), "same")
    return (0.7 * burst / np.abs(burst).max() * np.geomspace(1, 0.01, len(burst))).astype("f4")
