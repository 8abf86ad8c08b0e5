from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from speech.audio import create_silence
from speech.language_bias import LanguageBias
from speech.recognition import SpeechRecognizer, count_looped_tokens
from speech.synthesis import FliteSynthesizer, VoiceSettings
from speech.transcription import transcribe_recording


@pytest.fixture(scope="module")
def recognizer():
    return SpeechRecognizer()


def record_speech(text):
    samples = FliteSynthesizer().synthesize_text(text, VoiceSettings("rms"))
    return np.concatenate([create_silence(400), samples])


def test_sentence_is_recognized(recognizer):
    samples = record_speech("What do you drive now?")

    assert transcribe_recording(samples, recognizer) == "What do you drive now?"


def test_threads_can_share_recognizer(recognizer):
    texts = ["What do you drive now?", "Good morning."] * 2

    with ThreadPoolExecutor(4) as pool:
        assert list(pool.map(recognizer.transcribe_audio, map(record_speech, texts))) == texts


@pytest.mark.parametrize("duration_ms", [0, 10, 3_000])
def test_silence_has_no_text(recognizer, duration_ms):
    assert transcribe_recording(create_silence(duration_ms), recognizer) == ""


@pytest.mark.parametrize(
    ("token_ids", "expected_count"),
    [([7, 0, 0, 0, 0, 0], 0), ([7, *[0] * 8], 7), ([7, *[1, 2, 3] * 3], 6), ([1, 2, 3] * 2, 0)],
    ids=["zeros of a price", "one token", "phrase", "phrase said twice"],
)
def test_count_looped_tokens_counts_only_long_repetitions(token_ids, expected_count):
    assert count_looped_tokens(token_ids) == expected_count


def test_bias_prefers_word_from_its_text():
    bias = LanguageBias(["It has a long warranty."] * 5)

    assert bias.score_continuation("a long", " warranty") > 0
    assert bias.score_continuation("a long", " worry") < 0


@pytest.mark.parametrize("continuation", ["?", "4"])
def test_bias_scores_punctuation_and_digits_like_a_space(continuation):
    bias = LanguageBias(["It has a long warranty."])

    assert bias.score_continuation("a", continuation) == bias.score_continuation("a", " ")
