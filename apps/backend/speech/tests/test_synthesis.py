import numpy as np
import pytest

from speech.audio import count_samples
from speech.synthesis import FliteSynthesizer, SynthesisError, VoiceSettings


def synthesize_text(text="Good morning.", **voice_fields):
    return FliteSynthesizer().synthesize_text(text, VoiceSettings("slt", **voice_fields))


def test_speech_is_audible_from_its_start():
    assert np.abs(synthesize_text()[: count_samples(20)]).max() >= 0.01


def test_duration_stretch_slows_speech():
    assert len(synthesize_text(duration_stretch=1.3)) > 1.2 * len(synthesize_text())


def test_text_that_looks_like_an_option_is_spoken():
    assert np.abs(synthesize_text("--version")).max() > 0.1


def test_missing_flite_is_named(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SynthesisError, match="flite program is not on PATH"):
        synthesize_text()
