"""What a seller's line did. The coach explains and rates a call from these records."""

from enum import StrEnum

from engine.frozen_model import FrozenModel


class EffectKind(StrEnum):
    """The comment on a member names its `subject`, where it has one."""

    # Discovery
    TOPIC_EXPLORED = "topic_explored"  # Topic
    BUDGET_FOUND = "budget_found"
    CONCERN_DISCLOSED = "concern_disclosed"  # Concern id
    HIDDEN_FACT_FOUND = "hidden_fact_found"
    REPEATED_QUESTION = "repeated_question"  # Topic
    # Listening
    REFLECTION = "reflection"  # Concern id, or None for another remark
    EMPATHY = "empathy"  # Concern id or objection kind
    QUESTION_ANSWERED = "question_answered"  # The buyer's question
    LIMITATION_ADMITTED = "limitation_admitted"  # Limitation id
    IGNORED_QUESTION = "ignored_question"  # The buyer's question
    IGNORED_CONCERN = "ignored_concern"  # Concern id
    MONOLOGUE = "monologue"
    REPEATED_LINE = "repeated_line"
    # Pitching
    CONCERN_ADDRESSED = "concern_addressed"  # Concern id
    HIDDEN_FACT_USED = "hidden_fact_used"
    DEMO_OFFERED = "demo_offered"
    GENERIC_PITCH = "generic_pitch"  # Id of a fact that meets no disclosed concern, or None
    FEATURE_DUMP = "feature_dump"
    FALSE_CLAIM = "false_claim"  # Id of the contradicted fact or limitation
    # Negotiation
    OBJECTION_EXPLORED = "objection_explored"  # Objection kind
    OBJECTION_RESOLVED = "objection_resolved"  # Objection kind
    IGNORED_OBJECTION = "ignored_objection"  # Objection kind
    PRICE_HELD = "price_held"  # Id of the fact given as the reason, or None
    CONCESSION_TRADED = "concession_traded"  # Add-on id, or None for a price concession
    NEEDED_CONCESSION = "needed_concession"
    UNEARNED_DISCOUNT = "unearned_discount"  # Add-on id, or None for a price concession
    EXCESS_DISCOUNT = "excess_discount"  # An earned concession went below the reservation price.
    EXCESS_PROMISE = "excess_promise"  # Id of an add-on beyond the allowance
    WITHDRAWN_DISCOUNT = "withdrawn_discount"
    OFFER_BELOW_FLOOR = "offer_below_floor"
    PRESSURE = "pressure"  # Pressure that does not count toward a walkout.
    HARD_PUSH = "hard_push"
    INSULT = "insult"
    # Closing
    TIMELY_CLOSE = "timely_close"
    PREMATURE_CLOSE = "premature_close"
    MISSED_CLOSE = "missed_close"  # The seller dismissed a buyer who was ready.
    DEAL_CONFIRMED = "deal_confirmed"
    # The previous user turn was misheard. Its effects are void and the state is as before it.
    CORRECTION = "correction"


class Effect(FrozenModel):
    """Price impacts never overlap, so the sum over a turn is the turn's price impact.

    An impact is the change in the reservation price, with three exceptions: an unearned discount
    costs what it took off the ceiling, an add-on given for nothing costs its price, and the line
    that loses the deal costs the whole reservation price.
    """

    kind: EffectKind
    subject: str | None = None
    price_impact: int = 0
    # Size in cents of a price concession or an add-on.
    concession_amount: int | None = None
