"""The five skill ratings. A skill is rated only when a user turn is evidence of it."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from engine.buyer.effects import EffectKind as Kind
from engine.coaching.report import SkillRating
from engine.coaching.timeline import ScoredTurn
from engine.labels import Skill
from engine.scenario import Scenario

MIN_RATING = 1
MAX_RATING = 5
# From this rating up, the quote is the best evidence; below it, the worst.
_GOOD_RATING = 3
_MAX_TALK_SHARE_PERCENT = 65
_IDEAL_TALK_SHARE_PERCENT = 50
# Straight answers alone do not rate listening above `_GOOD_RATING`.
_ACTIVE_LISTENING_KINDS = (Kind.REFLECTION, Kind.EMPATHY)


@dataclass(frozen=True)
class _Scale:
    base_score: float
    # Points for each occurrence of an effect, and the number of occurrences that count.
    points: dict[Kind, tuple[float, int]]


_SCALES = {
    Skill.DISCOVERY: _Scale(
        1.3,
        {
            Kind.TOPIC_EXPLORED: (0.2, 3),
            Kind.BUDGET_FOUND: (0.4, 1),
            Kind.CONCERN_DISCLOSED: (0.8, 3),
            Kind.HIDDEN_FACT_FOUND: (1.0, 1),
            Kind.REPEATED_QUESTION: (-0.4, 3),
        },
    ),
    Skill.LISTENING: _Scale(
        2.6,
        {
            Kind.REFLECTION: (0.8, 3),
            Kind.EMPATHY: (0.4, 2),
            Kind.QUESTION_ANSWERED: (0.3, 2),
            Kind.LIMITATION_ADMITTED: (0.4, 1),
            Kind.IGNORED_QUESTION: (-0.8, 3),
            Kind.IGNORED_CONCERN: (-1.2, 3),
            Kind.MONOLOGUE: (-1.0, 3),
            Kind.REPEATED_LINE: (-0.4, 2),
        },
    ),
    Skill.PITCHING: _Scale(
        2.4,
        {
            Kind.CONCERN_ADDRESSED: (0.9, 3),
            Kind.HIDDEN_FACT_USED: (0.9, 1),
            Kind.DEMO_OFFERED: (0.2, 1),
            Kind.GENERIC_PITCH: (-0.35, 4),
            Kind.FEATURE_DUMP: (-1.0, 2),
            Kind.FALSE_CLAIM: (-1.8, 2),
        },
    ),
    Skill.NEGOTIATION: _Scale(
        2.8,
        {
            Kind.OBJECTION_EXPLORED: (0.5, 2),
            Kind.OBJECTION_RESOLVED: (0.4, 2),
            Kind.PRICE_HELD: (0.5, 2),
            Kind.CONCESSION_TRADED: (0.7, 2),
            Kind.NEEDED_CONCESSION: (0.1, 1),
            Kind.IGNORED_OBJECTION: (-0.6, 2),
            Kind.UNEARNED_DISCOUNT: (-1.1, 3),
            Kind.EXCESS_DISCOUNT: (-0.6, 2),
            Kind.EXCESS_PROMISE: (-0.4, 2),
            Kind.WITHDRAWN_DISCOUNT: (-0.8, 1),
            Kind.OFFER_BELOW_FLOOR: (-0.6, 2),
            Kind.PRESSURE: (-0.6, 3),
            Kind.HARD_PUSH: (-0.8, 4),
            Kind.INSULT: (-2.0, 1),
        },
    ),
}


def rate_skills(
    scenario: Scenario, turns: Sequence[ScoredTurn], talk_share_percent: int
) -> tuple[SkillRating, ...]:
    adjustments = {
        Skill.DISCOVERY: _score_question_order(turns),
        Skill.LISTENING: _score_attention(turns, talk_share_percent),
        Skill.PITCHING: 0.0,
        Skill.NEGOTIATION: _score_concessions(scenario, turns),
    }
    ratings = (_rate_skill(skill, turns, adjustment) for skill, adjustment in adjustments.items())
    return (*ratings, _rate_closing(turns))


def _rate_skill(skill: Skill, turns: Sequence[ScoredTurn], adjustment: float) -> SkillRating:
    scale = _SCALES[skill]
    evidence = [turn for turn in turns if turn.get_effects(*scale.points)]
    if not evidence:
        return SkillRating(skill=skill, rating=None, evidence_quote=None)
    score = scale.base_score + adjustment
    for kind, (points, max_count) in scale.points.items():
        score += points * min(max_count, sum(len(turn.get_effects(kind)) for turn in turns))
    rating = max(MIN_RATING, min(MAX_RATING, math.floor(score + 0.5)))

    def rank_turn(turn: ScoredTurn) -> tuple[float, int]:
        effects = turn.get_effects(*scale.points)
        return sum(scale.points[effect.kind][0] for effect in effects), turn.price_impact

    if max(map(rank_turn, evidence))[0] <= 0:
        # A good rating needs a good line to quote.
        rating = min(rating, _GOOD_RATING - 1)
    listens_actively = any(turn.get_effects(*_ACTIVE_LISTENING_KINDS) for turn in turns)
    if skill is Skill.LISTENING and not listens_actively:
        rating = min(rating, _GOOD_RATING)
    # Discovery starts low, so a low rating can rest on good questions alone.
    is_praise = rating >= _GOOD_RATING or min(map(rank_turn, evidence))[0] > 0
    quoted_turn = (max if is_praise else min)(evidence, key=rank_turn)
    return SkillRating(skill=skill, rating=rating, evidence_quote=quoted_turn.user_turn.text)


def _score_question_order(turns: Sequence[ScoredTurn]) -> float:
    """Deduct for pitching before the first concern was found."""
    for turn in turns:
        if turn.get_effects(Kind.CONCERN_DISCLOSED):
            return 0.3
        if turn.get_effects(Kind.GENERIC_PITCH, Kind.FEATURE_DUMP, Kind.MONOLOGUE):
            return -0.3
    return 0.0


def _score_attention(turns: Sequence[ScoredTurn], talk_share_percent: int) -> float:
    uses_answers = any(turn.get_effects(Kind.CONCERN_ADDRESSED) for turn in turns)
    score = 0.4 if uses_answers else 0.0
    if talk_share_percent > _MAX_TALK_SHARE_PERCENT:
        return score - 0.8
    return score + 0.3 if talk_share_percent <= _IDEAL_TALK_SHARE_PERCENT else score


def _score_concessions(scenario: Scenario, turns: Sequence[ScoredTurn]) -> float:
    """Reward the share of the attainable margin kept, and deduct for growing concessions."""
    amounts = [turn.concession_amount for turn in turns if turn.concession_amount]
    score = -0.4 if any(later > earlier for earlier, later in pairwise(amounts)) else 0.0
    if (agreed_price := turns[-1].after.agreed_price) is not None:
        kept_share = (agreed_price - scenario.product.floor_price) / scenario.attainable_margin
        score += 2 * (kept_share - 0.5)
    return score


def _rate_closing(turns: Sequence[ScoredTurn]) -> SkillRating:
    """Rate the timing of the attempts. Asking more often never raises the rating."""
    attempts = [turn for turn in turns if turn.is_close_attempt]
    if not attempts:
        return SkillRating(skill=Skill.CLOSING, rating=None, evidence_quote=None)
    timely_attempts = [
        turn
        for turn in attempts
        if turn.after.state.is_ready_to_buy and not turn.get_effects(Kind.HARD_PUSH, Kind.PRESSURE)
    ]
    mistimed_count = len(attempts) - len(timely_attempts)
    if not timely_attempts:
        rating, quoted_turn = (2 if mistimed_count == 1 else MIN_RATING), attempts[0]
    elif turns[-1].after.agreed_price is None:
        rating, quoted_turn = (2 if mistimed_count else _GOOD_RATING), timely_attempts[-1]
    else:
        # The turn that confirms the price repeats a close that the buyer had already accepted.
        asks = [turn for turn in timely_attempts if turn is not turns[-1]] or timely_attempts
        rating = max(_GOOD_RATING, MAX_RATING - mistimed_count - (len(asks) > 2))
        quoted_turn = asks[-1]
    return SkillRating(
        skill=Skill.CLOSING, rating=rating, evidence_quote=quoted_turn.user_turn.text
    )
