"""Splits one spoken turn into segments at pauses, and collects the text of each."""

from collections import deque
from dataclasses import dataclass

import numpy as np

from speech.audio import Samples, create_silence
from speech.endpointing import is_phrase_unfinished
from speech.voice_activity import WINDOW_MS, AudioWindow

# Lower than Silero's usual 0.5, which misses quiet speech. A run of such windows is speech once its
# probabilities sum to MIN_ONSET_PROBABILITY_SUM, which a click or a knock does not reach.
MIN_SPEECH_PROBABILITY = 0.3
MIN_ONSET_PROBABILITY_SUM = 1.0
# Audio kept around speech. With none before it, errors on short answers triple.
LEADING_WINDOW_COUNT = 12
TRAILING_WINDOW_COUNT = 6
MIN_PAUSE_MS = 64
# A shorter segment is recognized again with the speech that follows, which gives it context.
MIN_SEGMENT_WINDOW_COUNT = 3_000 // WINDOW_MS
MIN_SEGMENT_GAP_MS = 190
# Bounds the recognition time after the last word. A longer segment is split at its quietest window.
MAX_SEGMENT_WINDOW_COUNT = 8_000 // WINDOW_MS
SPLIT_SEARCH_WINDOW_COUNT = 2_500 // WINDOW_MS


@dataclass(frozen=True)
class Segment:
    samples: Samples
    # Set if the segment was split off continuing speech.
    split_window_count: int | None = None


class TurnBuffer:
    """Holds audio only until its text is final. All times are audio time from the first window.

    After `add_window`, recognize each segment from `get_pending_segment` and pass its text to
    `set_segment_text` before adding more.
    """

    def __init__(self) -> None:
        self._elapsed_ms = 0
        self._speech_start_ms: int | None = None
        self._speech_end_ms = 0
        self._final_texts: list[str] = []
        self._segment_windows: list[AudioWindow] = []
        self._segment_text = ""
        self._has_unrecognized_speech = False
        self._leading_windows: deque[AudioWindow] = deque(maxlen=LEADING_WINDOW_COUNT)
        self._silent_window_count = 0
        self._onset_probability_sum = 0.0

    @property
    def text(self) -> str:
        return " ".join(filter(None, [*self._final_texts, self._segment_text]))

    @property
    def silence_ms(self) -> int:
        """Time since the last speech, or 0 while a sound may be the start of more."""
        return 0 if self._onset_probability_sum else self._elapsed_ms - self._speech_end_ms

    @property
    def speech_duration_ms(self) -> int:
        """Time from the first speech to the last."""
        return 0 if self._speech_start_ms is None else self._speech_end_ms - self._speech_start_ms

    @property
    def is_text_current(self) -> bool:
        return not self._has_unrecognized_speech

    def add_window(self, window: AudioWindow) -> None:
        self._elapsed_ms += WINDOW_MS
        if window.speech_probability < MIN_SPEECH_PROBABILITY:
            self._onset_probability_sum = 0.0
        else:
            self._onset_probability_sum += window.speech_probability
        if self._onset_probability_sum < MIN_ONSET_PROBABILITY_SUM:
            self._add_silent_window(window)
        else:
            self._add_speech_window(window)

    def get_pending_segment(self, *, is_turn_over: bool = False) -> Segment | None:
        """Returns the audio to recognize now. `is_turn_over` waives the wait for a pause."""
        if not self._has_unrecognized_speech:
            return None
        if len(self._segment_windows) > MAX_SEGMENT_WINDOW_COUNT:
            split_index = self._find_split_index()
            return Segment(join_windows(self._segment_windows[:split_index]), split_index)
        if self.silence_ms < MIN_PAUSE_MS and not is_turn_over:
            return None
        missing_window_count = max(0, TRAILING_WINDOW_COUNT - self._silent_window_count)
        padding = create_silence(missing_window_count * WINDOW_MS)
        return Segment(np.concatenate([join_windows(self._segment_windows), padding]))

    def set_segment_text(self, segment: Segment, text: str) -> None:
        # A sound that is transcribed as punctuation alone is not a turn.
        if not any(character.isalnum() for character in text):
            text = ""
        if segment.split_window_count is None:
            self._segment_text = text
            self._has_unrecognized_speech = False
        else:
            # The recognizer ends every segment with a period, but this sentence goes on.
            self._final_texts.append(text.removesuffix("."))
            self._segment_text = ""
            del self._segment_windows[: segment.split_window_count]

    def _add_silent_window(self, window: AudioWindow) -> None:
        self._silent_window_count += 1
        self._leading_windows.append(window)
        if self._segment_windows and self._silent_window_count <= TRAILING_WINDOW_COUNT:
            self._segment_windows.append(window)

    def _add_speech_window(self, window: AudioWindow) -> None:
        if self._is_segment_final():
            self._final_texts.append(self._segment_text)
            self._segment_text = ""
            self._segment_windows = []
        leading_windows = list(self._leading_windows)
        if self._segment_windows:
            skipped_window_count = max(0, self._silent_window_count - TRAILING_WINDOW_COUNT)
            leading_windows = leading_windows[max(0, len(leading_windows) - skipped_window_count) :]
        self._segment_windows += [*leading_windows, window]
        self._leading_windows.clear()
        self._silent_window_count = 0
        self._has_unrecognized_speech = True
        if self._speech_start_ms is None:
            self._speech_start_ms = self._elapsed_ms - WINDOW_MS
        self._speech_end_ms = self._elapsed_ms

    def _is_segment_final(self) -> bool:
        """A phrase is not split from its continuation: "twenty-four", "five hundred"."""
        return (
            not self._has_unrecognized_speech
            and len(self._segment_windows) >= MIN_SEGMENT_WINDOW_COUNT
            and self._silent_window_count * WINDOW_MS >= MIN_SEGMENT_GAP_MS
            and not is_phrase_unfinished(self._segment_text)
        )

    def _find_split_index(self) -> int:
        last_index = MAX_SEGMENT_WINDOW_COUNT - LEADING_WINDOW_COUNT
        return min(
            range(last_index - SPLIT_SEARCH_WINDOW_COUNT, last_index),
            key=lambda index: np.square(
                join_windows(self._segment_windows[index - 1 : index + 1])
            ).sum(),
        )


def join_windows(windows: list[AudioWindow]) -> Samples:
    return np.concatenate([window.samples for window in windows])
