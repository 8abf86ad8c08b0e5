"""Turns a BuyerAction into sentences, none of which was spoken earlier in the call."""

import itertools
import random
import re
import zlib
from collections.abc import Iterator
from functools import lru_cache

from engine.buyer.action import BuyerAction, Line, Priority, SharedLine
from engine.buyer.rendering.line_bank import get_variant_groups
from engine.buyer.state import BuyerState
from engine.money import format_dollars
from engine.scenario import Scenario

MAX_SENTENCE_COUNT = 3
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.?!])(?<!\b(?:Mr|Ms|Dr|St)\.)(?<!\bMrs\.)\s+")
DEFAULT_NOUNS = {"automotive": "car", "real_estate": "place"}
# A sentence that must be said again gets a tag, as a person's would.
RESTATEMENT_TAGS = ("like I said", "as I mentioned", "as I told you", "remember")
STATEMENT_TAGS = ("honestly", "really", "to be honest", "you know", "frankly", "I have to say")
QUESTION_TAGS = ("though", "again", "please", "then", "exactly", "if I may ask")


def split_sentences(text: str) -> list[str]:
    return SENTENCE_BOUNDARY_PATTERN.split(text)


@lru_cache(maxsize=10_000)
def hash_line(text: str) -> int:
    return zlib.crc32(re.sub(r"[^a-z0-9]+", " ", text.lower()).strip().encode())


def is_line_spoken(state: BuyerState, line: str) -> bool:
    return hash_line(split_sentences(line)[0]) in state.spoken_line_hashes


def render_reply(scenario: Scenario, state: BuyerState, action: BuyerAction) -> tuple[str, ...]:
    """Return a reaction, an answer and a move, and record the sentences in `state`.

    The disclosure and the move are never shortened. The answer and the reaction share what is left
    of MAX_SENTENCE_COUNT, and each keeps its first sentence unless it is a minor reaction.
    """
    writer = SentenceWriter(scenario, state)
    ending = [
        sentence
        for line in (action.disclosure, *action.move)
        if line is not None
        for sentence in writer.write_line(line)
    ]
    free_count = MAX_SENTENCE_COUNT - len(ending)
    is_reaction_required = action.reaction_priority >= Priority.MAJOR
    answer: list[str] = []
    if action.answer is not None:
        answer_count = 1 if action.disclosure else max(1, free_count - is_reaction_required)
        answer = writer.write_line(action.answer, answer_count)
    free_count -= len(answer)
    if action.reaction_priority == Priority.CRITICAL:
        free_count = MAX_SENTENCE_COUNT
    reaction: list[str] = []
    if action.reaction is not None and (is_reaction_required or free_count > 0):
        reaction = writer.write_line(action.reaction, max(1, free_count))
    return (*reaction, *answer, *ending)


class SentenceWriter:
    def __init__(self, scenario: Scenario, state: BuyerState) -> None:
        self.scenario = scenario
        self.spoken_hashes = state.spoken_line_hashes
        self.random = random.Random(f"{state.seed}:{len(state.spoken_line_hashes)}")

    def write_line(self, line: Line, max_sentence_count: int | None = None) -> list[str]:
        is_own_line = isinstance(line, str)
        sentences = split_sentences(line if isinstance(line, str) else self.choose_variant(line))
        statement_tags = RESTATEMENT_TAGS if is_own_line else STATEMENT_TAGS
        if is_own_line and self.is_spoken(sentences[0]):
            max_sentence_count = 1
        return [
            self.write_sentence(item, statement_tags) for item in sentences[:max_sentence_count]
        ]

    def is_spoken(self, text: str) -> bool:
        return hash_line(text) in self.spoken_hashes

    def choose_variant(self, line: SharedLine) -> str:
        """Prefer a template that is unused, then one whose amounts make it a new sentence."""
        persona, product = self.scenario.persona, self.scenario.product
        values = {
            "noun": product.noun or DEFAULT_NOUNS.get(product.sector_id, "one"),
            "first_name": persona.first_name,
            "full_name": persona.public_name,
            **{
                name: format_dollars(value) if isinstance(value, int) else value
                for name, value in line.values.items()
            },
        }
        templates = [
            template
            for group in get_variant_groups(self.scenario, line.intent)
            for template in self.random.sample(group, len(group))
        ]
        template = min(
            templates,
            key=lambda item: (
                any(map(self.is_spoken, split_sentences(item.format(**values)))),
                self.is_spoken(f"template {item}"),
            ),
        )
        if self.is_spoken(template.format(**values)):
            template = self.random.choice(templates)
        self.spoken_hashes.append(hash_line(f"template {template}"))
        return template.format(**values)

    def write_sentence(self, sentence: str, statement_tags: tuple[str, ...]) -> str:
        tags = QUESTION_TAGS if sentence.endswith("?") else statement_tags
        text = next(item for item in generate_wordings(sentence, tags) if not self.is_spoken(item))
        self.spoken_hashes.append(hash_line(text))
        return text


def generate_wordings(sentence: str, tags: tuple[str, ...]) -> Iterator[str]:
    """Yield `sentence` and then, without end, its forms with one, two or more closing tags."""
    for tag_count in itertools.count():
        for selected_tags in itertools.product(tags, repeat=tag_count):
            if len(set(selected_tags)) == min(tag_count, len(tags)):
                yield ", ".join((sentence[:-1], *selected_tags)) + sentence[-1]
