"""Output of `evaluate_call`. Prices are integer cents; turn indexes count both speakers from 0."""

from pydantic import Field

from engine.frozen_model import FrozenModel
from engine.labels import Situation, Skill


class SkillRating(FrozenModel):
    skill: Skill
    rating: int | None = Field(ge=1, le=5)
    evidence_quote: str | None


class PricePoint(FrozenModel):
    """What the buyer would have paid after a turn."""

    turn_index: int
    t_offset_sec: float
    price: int


class RevealedSecret(FrozenModel):
    """A concern or the hidden fact, with a question that uncovers it."""

    description: str
    found: bool
    question: str


class CoachingReport(FrozenModel):
    """A missing moment has the note "No clear moment." and None in its other fields."""

    best_quote: str | None
    best_note: str
    best_price_impact: int | None
    best_turn_index: int | None
    worst_quote: str | None
    worst_note: str
    worst_price_impact: int | None
    worst_turn_index: int | None
    worst_situation: Situation | None
    better_line: str | None
    skills: tuple[SkillRating, ...]
    price_curve: tuple[PricePoint, ...]
    budget_max: int
    budget_found: bool
    budget_question: str
    concerns: tuple[RevealedSecret, ...]
    hidden_fact: RevealedSecret
    talk_share_percent: int
    words_per_minute: int | None
    longest_monologue_sec: float
