"""A drill and the feedback on an answer to it."""

from enum import StrEnum

from pydantic import Field

from engine.frozen_model import FrozenModel
from engine.labels import Situation, Skill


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


class DrillGrade(StrEnum):
    STRONG = "strong"
    WEAK = "weak"
    IRRELEVANT = "irrelevant"


class DrillFeedback(FrozenModel):
    grade: DrillGrade
    strength: str | None
    improvement: str
    model_line: str
