"""Speech synthesis behind one small interface, and its flite implementation."""

import io
import subprocess
from dataclasses import dataclass
from typing import Protocol

import numpy as np

from speech.audio import Samples, count_samples, read_audio
from speech.spoken_text import spell_out_text

FLITE_TIMEOUT_SEC = 10
AUDIBLE_AMPLITUDE = 0.01
# Kept before the first audible sample, so that a soft consonant is not clipped.
LEADING_MARGIN_MS = 10


@dataclass(frozen=True)
class VoiceSettings:
    """`pitch_shift` and `duration_stretch` are factors. flite's `rms` ignores `pitch_shift`."""

    name: str
    pitch_shift: float = 1.0
    duration_stretch: float = 1.0


class SpeechSynthesizer(Protocol):
    def synthesize_text(self, text: str, voice: VoiceSettings) -> Samples:
        """Returns `text` spoken, without leading silence. Must be thread-safe."""


class SynthesisError(Exception):
    pass


def trim_leading_silence(samples: Samples) -> Samples:
    first_audible_index = int(np.argmax(np.abs(samples) >= AUDIBLE_AMPLITUDE))
    return samples[max(0, first_audible_index - count_samples(LEADING_MARGIN_MS)) :]


class FliteSynthesizer:
    def synthesize_text(self, text: str, voice: VoiceSettings) -> Samples:
        command = [
            "flite",
            *("-voice", voice.name),
            *("--setf", f"f0_shift={voice.pitch_shift}"),
            *("--setf", f"duration_stretch={voice.duration_stretch}"),
            *("-t", spell_out_text(text)),
            *("-o", "/dev/stdout"),
        ]
        try:
            process = subprocess.run(
                command, capture_output=True, check=True, timeout=FLITE_TIMEOUT_SEC
            )
        except FileNotFoundError:
            raise SynthesisError("The flite program is not on PATH.") from None
        except subprocess.SubprocessError as error:
            # The original error quotes the command, and transcripts must stay out of logs.
            raise SynthesisError(f"flite failed with {type(error).__name__}.") from None
        return trim_leading_silence(read_audio(io.BytesIO(process.stdout)))
