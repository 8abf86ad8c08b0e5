"""Voice activity detection with Silero VAD."""

from dataclasses import dataclass
from functools import cache
from typing import Any

import numpy as np

from speech.audio import SAMPLE_RATE_HZ, Samples
from speech.model_files import load_onnx_model, locate_package_file

WINDOW_SAMPLE_COUNT = 512
WINDOW_MS = WINDOW_SAMPLE_COUNT * 1000 // SAMPLE_RATE_HZ
CONTEXT_SAMPLE_COUNT = 64
STATE_SHAPE = (2, 1, 128)


@dataclass(frozen=True)
class AudioWindow:
    samples: Samples
    speech_probability: float


@cache
def load_voice_activity_model() -> Any:
    return load_onnx_model(locate_package_file("silero-vad", "silero_vad/data/silero_vad.onnx"))


class VoiceActivityDetector:
    """Scores one audio stream in 32 ms windows. Not thread-safe: each stream has its own."""

    def __init__(self) -> None:
        self._model = load_voice_activity_model()
        self._state = np.zeros(STATE_SHAPE, dtype=np.float32)
        self._sample_rate = np.array(SAMPLE_RATE_HZ, dtype=np.int64)
        # The end of the last scored window, which the model takes as context, then the remainder.
        self._buffer: Samples = np.zeros(CONTEXT_SAMPLE_COUNT, dtype=np.float32)

    def score_audio(self, samples: Samples) -> list[AudioWindow]:
        """Returns the windows that `samples` completes, and keeps the remainder."""
        self._buffer = np.concatenate([self._buffer, samples])
        input_sample_count = CONTEXT_SAMPLE_COUNT + WINDOW_SAMPLE_COUNT
        windows = []
        while len(self._buffer) >= input_sample_count:
            model_input = self._buffer[:input_sample_count]
            probabilities, self._state = self._model.run(
                None,
                {"input": model_input[np.newaxis], "state": self._state, "sr": self._sample_rate},
            )
            windows.append(
                AudioWindow(model_input[CONTEXT_SAMPLE_COUNT:], float(probabilities[0, 0]))
            )
            self._buffer = self._buffer[WINDOW_SAMPLE_COUNT:]
        return windows
