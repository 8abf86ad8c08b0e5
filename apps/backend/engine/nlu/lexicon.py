"""Concepts: sets of phrases with one meaning, so that a rare word shares a common word's weight."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from pathlib import Path

import yaml

from engine.nlu.tokens import Tokens, stem_phrase

LEXICON_PATH = Path(__file__).parent / "lexicon.yaml"
_MAX_PHRASE_WORD_COUNT = 5


def find_concepts(stems: Sequence[str]) -> set[str]:
    """Return the concepts of the phrases in `stems`. A phrase hides the shorter ones inside it."""
    concepts_by_phrase = _index_lexicon()
    concepts: set[str] = set()
    covered_end = 0
    for start in range(len(stems)):
        for end in range(min(len(stems), start + _MAX_PHRASE_WORD_COUNT), covered_end, -1):
            if matched := concepts_by_phrase.get(tuple(stems[start:end])):
                concepts.update(matched)
                covered_end = end
                break
        covered_end = max(covered_end, start + 1)
    return concepts


def read_lexicon() -> dict[str, list[str]]:
    entries = yaml.safe_load(LEXICON_PATH.read_text(encoding="utf-8"))
    return {concept: phrases.split(", ") for concept, phrases in entries.items()}


@cache
def _index_lexicon() -> dict[Tokens, list[str]]:
    concepts_by_phrase = defaultdict(list)
    for concept, phrases in read_lexicon().items():
        for phrase in phrases:
            concepts_by_phrase[stem_phrase(phrase)].append(concept)
    return dict(concepts_by_phrase)
