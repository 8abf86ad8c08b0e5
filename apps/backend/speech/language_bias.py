"""A character n-gram model that biases recognition toward the language of given text."""

import math
import re
from collections import Counter
from collections.abc import Iterable

NGRAM_ORDER = 6
BIAS_WEIGHT = 0.3
# Added to each character's log probability, so that a long token is not penalized for its length.
CHARACTER_BONUS = 1.2
# Bounds the penalty on a word that the text lacks, such as a name.
MIN_CHARACTER_LOG_PROBABILITY = -5.0
ALPHABET_SIZE = 28

NON_WORD_PATTERN = re.compile(r"[^a-z']+")


def normalize_characters(text: str) -> str:
    """Keeps letters and apostrophes. Digits and punctuation are left to the acoustic model."""
    return NON_WORD_PATTERN.sub(" ", text.lower().replace("’", "'"))


class LanguageBias:
    """Witten-Bell interpolated character n-grams."""

    def __init__(self, lines: Iterable[str]) -> None:
        text = normalize_characters(f" {' '.join(lines)} ")
        self._ngram_counts = Counter(
            text[start : start + length]
            for length in range(1, NGRAM_ORDER + 1)
            for start in range(len(text) - length + 1)
        )
        self._successor_counts = Counter(ngram[:-1] for ngram in self._ngram_counts)
        self._ngram_counts[""] = len(text)

    def score_continuation(self, prefix: str, continuation: str) -> float:
        """Returns the amount to add to the logit of the token `continuation` after `prefix`."""
        start_index = len(normalize_characters(f" {prefix}"))
        text = normalize_characters(f" {prefix}{continuation}")
        return BIAS_WEIGHT * sum(
            self._compute_log_probability(text, index) + CHARACTER_BONUS
            for index in range(start_index, len(text))
        )

    def _compute_log_probability(self, text: str, index: int) -> float:
        probability = 1 / ALPHABET_SIZE
        for context_length in range(min(NGRAM_ORDER, index + 1)):
            context = text[index - context_length : index]
            successor_count = self._successor_counts[context]
            if successor_count == 0:
                break
            ngram_count = self._ngram_counts[context + text[index]]
            probability = (ngram_count + successor_count * probability) / (
                self._ngram_counts[context] + successor_count
            )
        return max(math.log(probability), MIN_CHARACTER_LOG_PROBABILITY)
