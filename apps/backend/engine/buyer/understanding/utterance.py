"""The seller's line, with the questions that the buyer's rules ask about it."""

import re
from collections.abc import Iterable
from functools import cached_property, lru_cache
from typing import NamedTuple

from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS

from engine.buyer.tuning import MIN_CONFIDENT_PROBABILITY
from engine.buyer.understanding.question_forms import (
    WH_WORD_PATTERN,
    QuestionForm,
    detect_question_form,
    extract_question,
    has_question_syntax,
)
from engine.labels import DialogueAct
from engine.nlu.analysis import AmountRole, UtteranceAnalysis
from engine.nlu.tokens import remove_punctuation, stem_phrase, stem_word, tokenize_text

STOP_WORDS = ENGLISH_STOP_WORDS | {
    *("okay", "yeah", "yes", "just", "like", "really", "right", "oh", "did", "does", "got"),
    *("know", "tell", "kind", "sort", "thing", "things", "little", "bit", "going", "say"),
}

# These words say what kind of answer is expected, or soften the question. They name no subject.
QUESTION_FORM_WORDS = (
    "long old far big soon ago years names exactly roughly usually typically actually mind asking "
    "ask curious currently talking doing"
)
BACK_REFERENCE_PATTERN = re.compile(r"\b(?:it|that|they|them|he|she|him|his|her|did|was|were)\b")
SECOND_PERSON_PATTERN = re.compile(
    r"\b(?:(?<!cost )(?<!costing )(?<!run )(?<!take )you|your|need|important|matter|have to)\b"
)
CLOSING_WORDS_PATTERN = re.compile(
    r"\b(?:a deal|write (?:it|this) up|paperwork|move forward"
    r"|shall we|should we|let us|yes or no)\b"
)
TERMS_QUESTION_PATTERN = re.compile(
    r"\bwhat (?:would it|will it|is it going to) take|\bwhat (?:do|can) i (?:have|need|got) to do"
    r"|\bwhat would (?:make (?:this|it|that) a|get you to(?: a)?) (?:yes|ten|10)\b"
    r"|\bwhat (?:else )?would (?:persuade|convince|you need to (?:see|hear|feel|know|say))"
)
TEMPERATURE_CHECK_PATTERN = re.compile(
    r"\b(?:how does (?:that|this|it) (?:sound|feel|sit)|is that (?:good|helpful|okay|fair)"
    r"|make sense|(?:does|would) that (?:help|work|solve|ease|put|fit|pencil|cover|do it|be enough"
    r"|take care|answer|address|change|make you feel)|what do you think|sound good|scale of"
    r"|feel (?:any )?better|how (?:are|do) you feel(?:ing)? (?:so far|about (?:that|it|this))"
    r"|(?:that|this|it) (?:would|will) (?:work for you|do the (?:job|trick))$|where is your head)\b"
)
MIN_TAGGED_STATEMENT_WORD_COUNT = 4
TAG_QUESTION_PATTERN = re.compile(
    r"\b(?:huh|(?:is|was|does|can|will|would) (?:not )?(?:it|that)(?: not)?"
    r"|(?:are|do|can|will) (?:not )?(?:they|you)(?: not)?)$"
)
CONDITION_PATTERN = re.compile(
    r"\b(?:(?:if|provided|as long as) (?:you|we)|in (?:exchange|return)|instead)\b"
)


def normalize_text(text: str) -> str:
    """Return lower-case words separated by spaces, with contractions expanded."""
    return " ".join(remove_punctuation(tokenize_text(text)))


def stem_text(normalized_text: str) -> str:
    """Return the stems with a space around each, so that a search matches whole words."""
    return f" {' '.join(map(stem_word, normalized_text.split()))} "


def contains_keyword(stemmed_text: str, keywords: Iterable[str]) -> bool:
    return any(f" {' '.join(stem_phrase(item))} " in stemmed_text for item in keywords)


def stem_content_words(normalized_text: str) -> frozenset[str]:
    return frozenset(stem_word(word) for word in normalized_text.split() if word not in STOP_WORDS)


@lru_cache(maxsize=10_000)
def get_content_stems(written_line: str) -> frozenset[str]:
    """For content and the buyer's lines. The user's words stay out of the cache."""
    return stem_content_words(normalize_text(written_line))


class Question(NamedTuple):
    text: str
    form: QuestionForm
    stems: frozenset[str]


def parse_question(normalized_text: str) -> Question:
    text = extract_question(normalized_text)
    stems = stem_content_words(text) - get_content_stems(QUESTION_FORM_WORDS)
    return Question(text, detect_question_form(text), stems)


class Utterance:
    def __init__(self, analysis: UtteranceAnalysis) -> None:
        self.analysis = analysis
        self.normalized_text = normalize_text(analysis.text)

    @cached_property
    def content_stems(self) -> frozenset[str]:
        return stem_content_words(self.normalized_text)

    @cached_property
    def stemmed_text(self) -> str:
        return stem_text(self.normalized_text)

    @cached_property
    def question(self) -> Question:
        """The last question in the line, without the remarks that lead up to it."""
        sentences = re.findall(r"[^.?!]+\?", self.analysis.text)
        return parse_question(normalize_text(sentences[-1]) if sentences else self.normalized_text)

    @property
    def refers_back(self) -> bool:
        """Whether the question is about something that the buyer mentioned: "how old was it?"."""
        text = self.question.text
        return bool(BACK_REFERENCE_PATTERN.search(text)) and not SECOND_PERSON_PATTERN.search(text)

    @property
    def is_question(self) -> bool:
        return self.has_act(DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION)

    @property
    def is_tag_question(self) -> bool:
        """Whether a statement ends by asking for agreement: "that must be loud, huh"."""
        tag = TAG_QUESTION_PATTERN.search(self.normalized_text)
        statement = self.normalized_text[: tag.start()] if tag else ""
        return len(statement.split()) >= MIN_TAGGED_STATEMENT_WORD_COUNT and not (
            has_question_syntax(statement) or WH_WORD_PATTERN.search(statement)
        )

    @property
    def is_close_attempt(self) -> bool:
        """A fact such as "it's ready to drive home today" only sounds like a close."""
        is_claim = (
            bool(self.analysis.cited_fact_ids)
            or self.has_keyword(["before you sign"])
            or (
                self.has_act(DialogueAct.VALUE_CLAIM)
                and self.analysis.offer_price is None
                and not has_question_syntax(self.normalized_text)
            )
        )
        is_plain_fact = is_claim and not (
            "?" in self.analysis.text or self.matches(CLOSING_WORDS_PATTERN)
        )
        return self.has_act(DialogueAct.CLOSE_ATTEMPT) and not (
            is_plain_fact or self.asks_for_terms
        )

    @property
    def asks_for_terms(self) -> bool:
        return self.matches(TERMS_QUESTION_PATTERN)

    @property
    def is_temperature_check(self) -> bool:
        """Whether the line asks for an opinion and not for the sale: "how does that sound?"."""
        return self.matches(TEMPERATURE_CHECK_PATTERN) and not self.matches(CLOSING_WORDS_PATTERN)

    @property
    def is_confident_close(self) -> bool:
        return self.is_close_attempt and self.has_confident_act(DialogueAct.CLOSE_ATTEMPT)

    @property
    def is_trade(self) -> bool:
        gives_something = self.analysis.offer_price is not None or bool(self.analysis.add_on_ids)
        return self.has_act(DialogueAct.CONCESSION_TRADE) or (
            gives_something and self.matches(CONDITION_PATTERN)
        )

    def has_act(self, *acts: DialogueAct) -> bool:
        return any(act in self.analysis.acts for act in acts)

    def has_confident_act(self, act: DialogueAct) -> bool:
        probability = self.analysis.act_probabilities.get(act, 0.0)
        return self.has_act(act) and probability >= MIN_CONFIDENT_PROBABILITY

    def has_keyword(self, keywords: Iterable[str]) -> bool:
        return contains_keyword(self.stemmed_text, keywords)

    def asks_about(self, keywords: Iterable[str]) -> bool:
        """Like `has_keyword`, but for the last question alone."""
        return contains_keyword(stem_text(self.question.text), keywords)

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
