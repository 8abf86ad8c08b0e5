"""A drill, its rubric and the feedback on an answer to it. Prices are integer cents."""

from enum import StrEnum

from pydantic import Field, PositiveInt

from engine.frozen_model import FrozenModel
from engine.labels import Situation, Skill


class Move(StrEnum):
    """Something that a good answer does."""

    ASK_OPEN = "ask_open"  # Asks an open or either/or question.
    ASK = "ask"  # Asks any question on the subject.
    REFLECT = "reflect"  # Says back what the buyer said or feels.
    STATE_FACT = "state_fact"  # Gives a fact that matters here.
    LINK_FACT = "link_fact"  # Gives such a fact and what it does for this buyer.
    ADMIT = "admit"  # Says that the product lacks the feature.
    VERIFY = "verify"  # Promises to find out.
    HOLD = "hold"  # Keeps the price and gives a reason.
    TRADE = "trade"  # Makes a concession conditional.
    CLOSE = "close"  # Asks for the sale.
    NEXT_STEP = "next_step"  # Proposes a test drive, a viewing or a meeting.
    EASE_OFF = "ease_off"  # Apologizes or removes the pressure.


class Rubric(FrozenModel):
    moves: tuple[Move, ...] = Field(min_length=1, description="Any one makes a strong answer")
    tip: str = Field(description="What to do here, as an imperative sentence")
    keywords: tuple[str, ...] = Field(default=(), description="Words for the buyer's subject")
    min_keyword_count: int = Field(default=0, description="Keywords that a reflection must have")
    fact_keywords: tuple[str, ...] = Field(default=(), description="The facts that matter here")
    missing_features: tuple[str, ...] = Field(default=(), description="What the product lacks")
    asking_price: PositiveInt | None = None
    floor_price: PositiveInt | None = None
    buyer_offer: PositiveInt | None = None


class Drill(FrozenModel):
    id: str
    sector_id: str
    skill: Skill
    situation: Situation
    title: str
    prompt: str = Field(description="The situation and the task, as shown to the user")
    buyer_line: str = Field(description="What the buyer says aloud before the user answers")
    persona_id: str = Field(description="The persona whose portrait and voice are used")
    model_line: str = Field(description="A strong answer, shown after the user's own")
    facts: tuple[str, ...] = Field(default=(), description="Short facts shown with the prompt")
    rubric: Rubric


class DrillGrade(StrEnum):
    STRONG = "strong"
    WEAK = "weak"
    IRRELEVANT = "irrelevant"


class DrillFeedback(FrozenModel):
    grade: DrillGrade
    strength: str | None
    improvement: str
    model_line: str
