"""A buyer: the public profile, the secrets and the spoken lines. Prices are integer cents."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, PositiveInt, StringConstraints, model_validator

from engine.frozen_model import FrozenModel
from engine.labels import Topic

HIDDEN_FACT_SUBJECT = "hidden_fact"

HexColor = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{6}$")]
SpokenLine = Annotated[str, StringConstraints(pattern=r"^[^{}]+[.?!]$", max_length=170)]
Keywords = Annotated[tuple[str, ...], Field(min_length=1)]
Topics = Annotated[tuple[Topic, ...], Field(min_length=1)]
FactIds = Annotated[tuple[str, ...], Field(min_length=1)]


def wrap_single_line(value: object) -> object:
    return (value,) if isinstance(value, str) else value


# The reply to a question on a topic, optionally followed by the reply to a follow-up question.
Answer = Annotated[
    tuple[SpokenLine, ...], BeforeValidator(wrap_single_line), Field(min_length=1, max_length=2)
]


class Temperament(StrEnum):
    WARM = "warm"
    SKEPTICAL = "skeptical"
    ALOOF = "aloof"


class Portrait(FrozenModel):
    """Option names of @dicebear/open-peeps."""

    head: str
    facial_hair: str | None = None
    accessories: str | None = None
    skin_color: HexColor
    clothing_color: HexColor
    background_color: HexColor


class Voice(FrozenModel):
    name: Literal["slt", "rms", "awb"]
    pitch_shift: float = Field(ge=0.7, le=1.3)
    duration_stretch: float = Field(ge=0.8, le=1.3)


class Concern(FrozenModel):
    id: str
    description: str = Field(description="Noun phrase for the coach: Breaking down at night")
    topics: Topics = Field(description="A question on one of these uncovers the concern")
    question: str = Field(description="A seller's question that uncovers the concern")
    disclosure: SpokenLine
    detail: SpokenLine = Field(description="Reply to a follow-up question or a reflection")
    keywords: Keywords = Field(description="Words by which a seller refers to the concern")
    fact_ids: FactIds = Field(description="Product facts that address the concern, best first")
    reaction: SpokenLine = Field(description="Spoken when one of fact_ids addresses the concern")


class HiddenFact(FrozenModel):
    description: str = Field(description="Sentence for the coach: Her rental goes back on Friday.")
    topics: Topics = Field(description="A question on one of these leads to the fact")
    question: str = Field(description="A seller's question that uncovers the fact")
    hint: SpokenLine
    cues: Keywords = Field(description="Words that make a question a direct one about the fact")
    disclosure: SpokenLine
    keywords: Keywords = Field(description="Words by which a seller makes use of the fact")
    fact_ids: FactIds = Field(description="Product facts that make use of the fact")
    usage_line: str = Field(description="A seller's line that makes use of the fact")
    reaction: SpokenLine = Field(description="Spoken when the seller makes use of the fact")


class ObjectionKind(StrEnum):
    TOO_EXPENSIVE = "too_expensive"
    CHEAPER_ELSEWHERE = "cheaper_elsewhere"
    MONTHLY_PAYMENT = "monthly_payment"
    PARTNER = "partner"
    NEED_TO_THINK = "need_to_think"
    BAD_EXPERIENCE = "bad_experience"


class Objection(FrozenModel):
    kind: ObjectionKind
    line: SpokenLine
    detail: SpokenLine = Field(description="Reply when the seller asks about the objection")
    reaction: SpokenLine = Field(description="Spoken when the objection is resolved")


class ProductQuestion(FrozenModel):
    line: SpokenLine
    answer_ids: FactIds = Field(description="Facts or limitations that answer the question")


class Persona(FrozenModel):
    id: str
    sector_id: str
    product_id: str
    public_name: str
    role: str
    stated_need: str
    pronouns: Literal["she", "he", "they"]
    portrait: Portrait
    voice: Voice
    difficulty: int = Field(ge=1, le=5)
    temperament: Temperament

    budget_max: PositiveInt
    max_hard_push_count: int = Field(ge=1, le=5)
    opening: SpokenLine
    opening_refuses_price: bool = False
    concerns: tuple[Concern, ...] = Field(min_length=2, max_length=3, description="Main one first")
    hidden_fact: HiddenFact
    objections: tuple[Objection, ...] = Field(min_length=1, max_length=3)
    product_questions: tuple[ProductQuestion, ...] = Field(min_length=1, max_length=3)
    small_talk: SpokenLine = Field(description="Reply to: How are you today?")
    answers: dict[Topic, Answer]
    details: dict[str, dict[str, SpokenLine]] = Field(
        default={}, description="For each subject, a seller's questions and the reply to them"
    )

    @model_validator(mode="after")
    def validate_detail_subjects(self) -> Self:
        subjects = {HIDDEN_FACT_SUBJECT, *self.answers}
        subjects.update(concern.id for concern in self.concerns)
        subjects.update(objection.kind for objection in self.objections)
        if unknown_subjects := sorted(self.details.keys() - subjects):
            raise ValueError(
                f"details: {unknown_subjects} must be a topic in answers, a concern id, "
                f"an objection kind or {HIDDEN_FACT_SUBJECT!r}"
            )
        return self

    @property
    def first_name(self) -> str:
        return self.public_name.split()[0]

    def get_concern(self, concern_id: str) -> Concern:
        return next(concern for concern in self.concerns if concern.id == concern_id)

    def get_objection(self, kind: str) -> Objection:
        return next(objection for objection in self.objections if objection.kind == kind)
