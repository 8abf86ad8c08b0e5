"""How a simulated seller understands the buyer, from the buyer's words and the fact sheet alone.

Recognizing the shared stock phrases stands in for a person's grasp of plain English. A persona's
own lines, which carry every secret, are understood only by their topics and words.
"""

import re
from dataclasses import dataclass
from functools import cache

from engine.buyer.rendering.line_bank import load_line_bank
from engine.buyer.rendering.sentences import QUESTION_TAGS, STATEMENT_TAGS, split_sentences
from engine.buyer.understanding.utterance import get_content_stems
from engine.labels import Topic
from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance
from engine.product import Limitation, Product, ProductFact

PLACEHOLDER_PATTERN = re.compile(r"\\\{\w+\\\}")
BID_INTENTS = {
    "first_bid",
    "first_bid_after_rival",
    "raised_bid",
    "highest_bid",
    "same_bid",
    "lowered_bid",
    "further_discount",
}
PRONOUN_SWAPS = {
    **{"i": "you", "me": "you", "my": "your", "mine": "yours", "myself": "yourself", "am": "are"},
    **{"i'm": "you're", "i've": "you've", "i'd": "you'd", "i'll": "you'll"},
    **{"we": "you", "us": "you", "our": "your", "we're": "you're", "we've": "you've"},
}


@dataclass(frozen=True)
class Reply:
    intents: frozenset[str]
    # The sentences that are not stock phrases.
    own_sentences: tuple[str, ...]
    bid: int | None

    @property
    def own_text(self) -> str:
        return " ".join(self.own_sentences)

    @property
    def question(self) -> str | None:
        return next((item for item in self.own_sentences if item.endswith("?")), None)


@cache
def compile_stock_phrases() -> list[tuple[str, re.Pattern[str]]]:
    tags_pattern = f"(?:, (?:{'|'.join((*STATEMENT_TAGS, *QUESTION_TAGS))}))*."
    return [
        (intent, re.compile(PLACEHOLDER_PATTERN.sub(".+", re.escape(sentence[:-1])) + tags_pattern))
        for intent, groups in load_line_bank().items()
        for variants in groups.values()
        for variant in variants
        for sentence in split_sentences(variant)
        # A sentence that is only a placeholder would match anything.
        if not sentence.startswith("{") or " " in sentence
    ]


def restate_sentence(sentence: str) -> str:
    """Turn the buyer's sentence into the second person, without its closing punctuation."""
    return re.sub(
        r"[a-z']+", lambda word: PRONOUN_SWAPS.get(word[0], word[0]), sentence[:-1].lower()
    )


@cache
def find_intents(sentence: str) -> frozenset[str]:
    phrases = compile_stock_phrases()
    return frozenset(intent for intent, pattern in phrases if pattern.fullmatch(sentence))


def understand_reply(sentences: tuple[str, ...]) -> Reply:
    intents: set[str] = set()
    own_sentences = []
    bid = None
    for sentence in sentences:
        matches = find_intents(sentence)
        intents |= matches
        if not matches:
            own_sentences.append(sentence)
        elif matches & BID_INTENTS and (amount := re.search(r"\$([\d,]*\d)", sentence)):
            bid = int(amount[1].replace(",", "")) * 100
    return Reply(frozenset(intents), tuple(own_sentences), bid)


def rank_fact_sheet(
    product: Product, buyer_text: str, asked_topic: Topic | None = None
) -> list[ProductFact | Limitation]:
    """Order the facts and limitations by how closely they bear on `buyer_text`."""
    # The classifier knows sellers' lines, so it reads the remark best as a seller's reflection.
    reflection = " ".join(f"So {restate_sentence(item)}." for item in split_sentences(buyer_text))
    analysis = analyze_utterance(reflection, AnalysisContext())
    topics = {*analysis.statement_topics, *analysis.question_topics, asked_topic}
    stems = get_content_stems(buyer_text)

    def score_item(item: ProductFact | Limitation) -> float:
        wording = " ".join((item.label, *item.keywords, getattr(item, "sentence", "")))
        topic_score = sum(1 / rank for rank, topic in enumerate(item.topics, 1) if topic in topics)
        return len(stems & get_content_stems(wording)) + topic_score

    items: list[ProductFact | Limitation] = [*product.facts, *product.limitations]
    return sorted(items, key=score_item, reverse=True)
