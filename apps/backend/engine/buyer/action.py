"""What the buyer will say, before the wording is chosen."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import IntEnum

from engine.labels import Mood, Outcome

FALLBACK_INTENTS = {
    *("acknowledge", "clarify", "go_on", "off_topic", "puzzled", "small_talk", "vague_claim"),
    *("guarded", "nothing_to_add", "skip_detail", "unknown_open_question", "unknown_question"),
    *("unknown_reason", "vague_trade"),
}


@dataclass(frozen=True)
class SharedLine:
    """One variant of `intent` from lines/*.yaml. An integer in `values` is an amount in cents."""

    intent: str
    values: Mapping[str, str | int] = field(default_factory=dict)


# A string is a line in the persona's own words.
Line = SharedLine | str


class Priority(IntEnum):
    """A reply has one reaction. A minor one is left out when the reply is long enough."""

    MINOR = 1
    MAJOR = 2
    CRITICAL = 3


@dataclass
class BuyerAction:
    reaction: Line | None = None
    reaction_priority: int = 0
    answer: Line | None = None
    # A concern, a hint or the hidden fact. It is never shortened.
    disclosure: Line | None = None
    move: list[Line] = field(default_factory=list)
    mood: Mood | None = None
    outcome: Outcome | None = None
    agreed_price: int | None = None
    notice: str | None = None
    walkout_reason: str | None = None

    @property
    def is_fallback(self) -> bool:
        """Whether the response to the seller's line only asks to rephrase or would fit any line."""
        lines = (self.disclosure, self.answer, self.reaction, *self.move)
        response = next((line for line in lines if line is not None), None)
        return isinstance(response, SharedLine) and response.intent in FALLBACK_INTENTS

    @property
    def has_content(self) -> bool:
        return bool(self.answer or self.disclosure or self.move)

    def react(self, line: Line, priority: Priority = Priority.MINOR) -> None:
        if priority > self.reaction_priority:
            self.reaction, self.reaction_priority = line, priority
