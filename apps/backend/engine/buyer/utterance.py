"""The seller's line, with the questions that the buyer's rules ask about it."""

import re
from collections.abc import Iterable
from functools import cached_property

from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS

from engine.buyer.tuning import MIN_CONFIDENT_PROBABILITY
from engine.labels import DialogueAct
from engine.nlu.analysis import AmountRole, UtteranceAnalysis
from engine.nlu.tokens import remove_punctuation, stem_phrase, stem_word, tokenize_text

STOP_WORDS = ENGLISH_STOP_WORDS | {
    *("okay", "yeah", "yes", "just", "like", "really", "right", "oh", "did", "does", "got"),
    *("know", "tell", "kind", "sort", "thing", "things", "little", "bit", "going", "say"),
}


def normalize_text(text: str) -> str:
    """Return lower-case words separated by spaces, with contractions expanded."""
    return " ".join(remove_punctuation(tokenize_text(text)))


def get_content_stems(text: str) -> set[str]:
    return {stem_word(word) for word in normalize_text(text).split() if word not in STOP_WORDS}


class Utterance:
    def __init__(self, analysis: UtteranceAnalysis) -> None:
        self.analysis = analysis
        self.normalized_text = normalize_text(analysis.text)

    @cached_property
    def content_stems(self) -> set[str]:
        return get_content_stems(self.analysis.text)

    @cached_property
    def stemmed_text(self) -> str:
        return f" {' '.join(map(stem_word, self.normalized_text.split()))} "

    @property
    def is_question(self) -> bool:
        return self.has_act(DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION)

    def has_act(self, *acts: DialogueAct) -> bool:
        return any(act in self.analysis.acts for act in acts)

    def has_confident_act(self, act: DialogueAct) -> bool:
        probability = self.analysis.act_probabilities.get(act, 0.0)
        return self.has_act(act) and probability >= MIN_CONFIDENT_PROBABILITY

    def has_keyword(self, keywords: Iterable[str]) -> bool:
        return any(f" {' '.join(stem_phrase(item))} " in self.stemmed_text for item in keywords)

    def matches(self, pattern: re.Pattern[str]) -> bool:
        return pattern.search(self.normalized_text) is not None

    def paraphrases(self, question: str) -> bool:
        """Whether the utterance has most of the words of `question`, and all of its key ones."""
        stems = set(stem_phrase(question))
        shared_stems = stems & set(self.stemmed_text.split())
        return len(shared_stems) >= 0.7 * len(stems) and (
            get_content_stems(question) <= self.content_stems
        )

    def count_shared_stems(self, text: str) -> int:
        return len(self.content_stems & get_content_stems(text))

    def get_amount(self, role: AmountRole) -> int | None:
        return next((item.cents for item in self.analysis.amounts if item.role == role), None)
