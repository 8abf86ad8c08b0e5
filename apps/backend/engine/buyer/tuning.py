"""Tuning constants. A share is a fraction of the attainable margin, from floor to budget."""

from dataclasses import dataclass

from engine.buyer.effects import EffectKind
from engine.buyer.state import HiddenFactStatus
from engine.persona import Temperament


@dataclass(frozen=True)
class EffectRule:
    margin_share: float = 0.0
    trust_change: float = 0.0
    # Occurrences after this many change neither price nor trust.
    max_count: int | None = None


# The shares of the two concern effects are divided among a persona's concerns.
EFFECT_RULES = {
    EffectKind.TOPIC_EXPLORED: EffectRule(0.01, 0.05, max_count=4),
    EffectKind.BUDGET_FOUND: EffectRule(0.01, 0.0, max_count=1),
    EffectKind.CONCERN_DISCLOSED: EffectRule(0.12, 0.05),
    EffectKind.HIDDEN_FACT_FOUND: EffectRule(0.07, 0.08),
    EffectKind.REPEATED_QUESTION: EffectRule(-0.02, -0.05),
    EffectKind.REFLECTION: EffectRule(0.05, 0.08, max_count=3),
    EffectKind.EMPATHY: EffectRule(0.02, 0.06, max_count=2),
    EffectKind.QUESTION_ANSWERED: EffectRule(0.02, 0.05),
    EffectKind.LIMITATION_ADMITTED: EffectRule(0.03, 0.1, max_count=2),
    EffectKind.IGNORED_QUESTION: EffectRule(-0.04, -0.08),
    EffectKind.IGNORED_CONCERN: EffectRule(-0.07, -0.1),
    EffectKind.MONOLOGUE: EffectRule(-0.08, -0.08),
    EffectKind.REPEATED_LINE: EffectRule(-0.04, -0.08),
    EffectKind.CONCERN_ADDRESSED: EffectRule(0.46, 0.08),
    EffectKind.HIDDEN_FACT_USED: EffectRule(0.18, 0.08),
    EffectKind.DEMO_OFFERED: EffectRule(0.02, 0.05, max_count=1),
    EffectKind.GENERIC_PITCH: EffectRule(-0.02, -0.02),
    EffectKind.FEATURE_DUMP: EffectRule(-0.06, -0.08),
    EffectKind.FALSE_CLAIM: EffectRule(-0.18, -0.25),
    EffectKind.OBJECTION_EXPLORED: EffectRule(0.02, 0.05),
    EffectKind.OBJECTION_RESOLVED: EffectRule(0.05, 0.05),
    EffectKind.IGNORED_OBJECTION: EffectRule(-0.04, -0.06),
    EffectKind.PRICE_HELD: EffectRule(0.03, 0.0, max_count=2),
    EffectKind.CONCESSION_TRADED: EffectRule(0.04, 0.03, max_count=2),
    EffectKind.UNEARNED_DISCOUNT: EffectRule(-0.05, 0.0),
    EffectKind.EXCESS_PROMISE: EffectRule(-0.03, -0.08),
    EffectKind.WITHDRAWN_DISCOUNT: EffectRule(-0.06, -0.15),
    EffectKind.PRESSURE: EffectRule(-0.07, -0.1),
    EffectKind.HARD_PUSH: EffectRule(-0.08, -0.12),
    EffectKind.INSULT: EffectRule(-0.25, -0.4),
    EffectKind.PREMATURE_CLOSE: EffectRule(-0.03, -0.04),
}


@dataclass(frozen=True)
class Tactics:
    initial_trust: float
    # How far under the floor price the first bid starts.
    anchor_share: float
    # Fraction of the gap to the reservation price that one raised bid closes.
    concession_rate: float
    # User turns between two of the buyer's own questions or objections.
    initiative_interval: int
    # Asks for more after an unearned discount, even when the price is acceptable.
    exploits_discounts: bool


TACTICS = {
    Temperament.WARM: Tactics(0.55, 0.3, 0.55, 4, exploits_discounts=False),
    Temperament.SKEPTICAL: Tactics(0.35, 0.4, 0.45, 3, exploits_discounts=True),
    Temperament.ALOOF: Tactics(0.4, 0.45, 0.4, 5, exploits_discounts=True),
}

INITIAL_SHARE_BY_DIFFICULTY = {1: 0.15, 2: 0.12, 3: 0.1, 4: 0.08, 5: 0.06}
GAIN_FACTOR_BY_DIFFICULTY = {1: 1.5, 2: 1.2, 3: 1.05, 4: 0.95, 5: 0.9}
CONCERN_WEIGHTS_BY_COUNT = {2: (0.6, 0.4), 3: (0.48, 0.3, 0.22)}
# The top of the margin is reachable only through the hidden fact.
MAX_SHARE_BY_HIDDEN_FACT_STATUS = {
    HiddenFactStatus.HIDDEN: 0.8,
    HiddenFactStatus.HINTED: 0.8,
    HiddenFactStatus.FOUND: 0.88,
}

# Trust runs from 0 to 1.
MIN_TRUST_TO_DISCLOSE = 0.25
MIN_TRUST_FOR_GENERAL_QUESTION = 0.45
MIN_TRUST_TO_EXPLAIN_HINT = 0.55
APOLOGY_TRUST_CHANGE = 0.15
MIN_TRUST_TO_SKIP_OBJECTION = 0.8

MIN_CONFIDENT_PROBABILITY = 0.6
# Two texts with this many content words in common are about the same thing.
MIN_SHARED_STEM_COUNT = 2
MAX_TURN_WORD_COUNT = 75
# Elapsed times at which the buyer says that the call must end soon.
WRAP_UP_TIMES_SEC = (390, 445)
