import json

import numpy as np
import pytest
import soundfile
from django.core.management import CommandError, call_command

from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance
from speech.audio import create_silence
from speech.synthesis import FliteSynthesizer, VoiceSettings


@pytest.fixture
def transcribe_speech(tmp_path, capsys):
    def run_command(text, voice_name="rms"):
        samples = FliteSynthesizer().synthesize_text(text, VoiceSettings(voice_name))
        path = tmp_path / "speech.flac"
        soundfile.write(path, np.concatenate([create_silence(400), samples]), 16_000)
        call_command("transcribe_audio", str(path))
        return json.loads(capsys.readouterr().out)

    return run_command


def test_command_prints_path_and_text(transcribe_speech, tmp_path):
    assert transcribe_speech("What do you drive now?") == {
        "file_path": str(tmp_path / "speech.flac"),
        "text": "What do you drive now?",
    }


@pytest.mark.parametrize("voice_name", ["slt", "rms", "awb"])
@pytest.mark.parametrize(
    ("amount", "list_price", "expected_price"),
    [("$23,750", 2_600_000, 2_375_000), ("$415,000", 43_000_000, 41_500_000)],
)
def test_amount_survives_synthesis_and_recognition(
    transcribe_speech, voice_name, amount, list_price, expected_price
):
    text = transcribe_speech(f"I could do {amount}.", voice_name)["text"]

    analysis = analyze_utterance(text, AnalysisContext(list_price=list_price))
    assert analysis.offer_price == expected_price


def test_other_sample_rate_is_refused(tmp_path):
    soundfile.write(tmp_path / "speech.wav", create_silence(100), 8_000)

    with pytest.raises(CommandError, match="expected 16000 Hz mono audio, got 8000 Hz"):
        call_command("transcribe_audio", str(tmp_path / "speech.wav"))


def test_missing_file_is_named(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.wav"):
        call_command("transcribe_audio", str(tmp_path / "absent.wav"))
