import numpy as np

from speech.turn_buffer import TurnBuffer
from speech.voice_activity import AudioWindow

WINDOW_SAMPLE_COUNT = 512


def add_windows(turn, window_count, speech_probability, amplitude=None):
    value = speech_probability if amplitude is None else amplitude
    for _ in range(window_count):
        turn.add_window(AudioWindow(np.full(WINDOW_SAMPLE_COUNT, value, "f4"), speech_probability))


def add_phrase(turn, window_count, text, pause_window_count=10):
    """Returns the number of speech windows in the segment that had to be recognized."""
    add_windows(turn, window_count, 1)
    add_windows(turn, pause_window_count, 0)
    segment = turn.get_pending_segment()
    turn.set_segment_text(segment, text)
    return segment.samples.sum() / WINDOW_SAMPLE_COUNT


def test_single_loud_window_is_not_speech():
    turn = TurnBuffer()
    add_windows(turn, 1, 0.9)
    add_windows(turn, 10, 0)

    assert turn.get_pending_segment() is None


def test_quiet_speech_is_speech():
    turn = TurnBuffer()
    add_windows(turn, 4, 0.35)
    add_windows(turn, 10, 0)

    assert turn.get_pending_segment() is not None


def test_nothing_is_recognized_before_pause():
    turn = TurnBuffer()
    add_windows(turn, 30, 1)

    assert turn.get_pending_segment() is None


def test_segment_keeps_bounded_margins():
    turn = TurnBuffer()
    add_windows(turn, 100, 0)
    add_windows(turn, 20, 1)
    add_windows(turn, 100, 0)

    assert len(turn.get_pending_segment().samples) == (12 + 20 + 6) * WINDOW_SAMPLE_COUNT


def test_short_phrase_is_recognized_again_with_next_phrase():
    turn = TurnBuffer()
    add_phrase(turn, 20, "It has.")

    assert add_phrase(turn, 30, "It has new tires.") == 50
    assert turn.text == "It has new tires."


def test_long_phrase_is_not_recognized_again():
    turn = TurnBuffer()
    add_phrase(turn, 120, "It has new tires.")

    assert add_phrase(turn, 30, "Do you like it?") == 30
    assert turn.text == "It has new tires. Do you like it?"


def test_number_is_recognized_with_its_continuation():
    turn = TurnBuffer()
    add_phrase(turn, 120, "I could do twenty-four.")

    assert add_phrase(turn, 30, "I could do twenty-four five hundred.") == 150


def test_unbroken_speech_is_split_at_its_quietest_window():
    turn = TurnBuffer()
    add_windows(turn, 199, 1)
    add_windows(turn, 2, 1, amplitude=0.01)
    add_windows(turn, 60, 1)

    assert len(turn.get_pending_segment().samples) == 200 * WINDOW_SAMPLE_COUNT


def test_possible_onset_holds_silence_at_zero():
    turn = TurnBuffer()
    add_phrase(turn, 20, "Yes.")
    add_windows(turn, 1, 0.6)

    assert turn.silence_ms == 0


def test_punctuation_alone_is_no_text():
    turn = TurnBuffer()
    add_phrase(turn, 20, "...")

    assert turn.text == ""
