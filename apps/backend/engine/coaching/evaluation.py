"""The coaching report of an ended call. Every quote is the whole text of a user turn."""

from collections.abc import Sequence

from engine.buyer.effects import EffectKind
from engine.buyer.state import BuyerState, ConcernStatus
from engine.coaching.better_lines import BUDGET_QUESTION
from engine.coaching.exchange import Exchange, UserTurn
from engine.coaching.moments import find_best_moment, find_costliest_moment
from engine.coaching.notes import NO_MOMENT_NOTE
from engine.coaching.ratings import rate_skills
from engine.coaching.report import CoachingReport, PricePoint, RevealedSecret
from engine.coaching.timeline import ScoredTurn, list_scored_turns
from engine.labels import Outcome
from engine.persona import Concern
from engine.scenario import Scenario

MIN_USER_TURN_COUNT = 2
# Less speech than this gives no reliable pace.
_MIN_PACE_DURATION_SEC = 5.0


def evaluate_call(
    scenario: Scenario, exchanges: Sequence[Exchange], outcome: Outcome
) -> CoachingReport | None:
    """`exchanges` starts with the buyer's opening. Returns None when the call earns no coaching."""
    user_turns = [exchange.user_turn for exchange in exchanges if exchange.user_turn is not None]
    if outcome is Outcome.ERROR or len(user_turns) < MIN_USER_TURN_COUNT:
        return None
    persona, final_state = scenario.persona, exchanges[-1].buyer_turn.state
    turns = list_scored_turns(exchanges)
    best = find_best_moment(scenario, turns)
    worst = find_costliest_moment(scenario, turns, outcome)
    if best and worst and best.turn is worst.turn:
        worst = None
    talk_share_percent = _calculate_talk_share(user_turns, exchanges)
    return CoachingReport(
        best_quote=best.turn.user_turn.text if best else None,
        best_note=best.note if best else NO_MOMENT_NOTE,
        best_price_impact=best.price_impact if best else None,
        best_turn_index=best.turn.user_turn.turn_index if best else None,
        worst_quote=worst.turn.user_turn.text if worst else None,
        worst_note=worst.note if worst else NO_MOMENT_NOTE,
        worst_price_impact=worst.price_impact if worst else None,
        worst_turn_index=worst.turn.user_turn.turn_index if worst else None,
        worst_situation=worst.situation if worst else None,
        better_line=worst.better_line if worst else None,
        skills=rate_skills(scenario, turns, talk_share_percent),
        price_curve=_build_price_curve(exchanges[0].buyer_turn.state, turns),
        budget_max=persona.budget_max,
        budget_found=any(turn.get_effects(EffectKind.BUDGET_FOUND) for turn in turns),
        budget_question=BUDGET_QUESTION,
        concerns=tuple(_reveal_concern(concern, final_state) for concern in persona.concerns),
        hidden_fact=RevealedSecret(
            description=persona.hidden_fact.description,
            found=final_state.is_hidden_fact_found,
            question=persona.hidden_fact.question,
        ),
        talk_share_percent=talk_share_percent,
        words_per_minute=_calculate_pace(user_turns),
        longest_monologue_sec=round(max(turn.duration_sec for turn in user_turns), 1),
    )


def _reveal_concern(concern: Concern, state: BuyerState) -> RevealedSecret:
    """A concern that the buyer had to volunteer counts as found only once it is addressed."""
    concern_state = state.concerns[concern.id]
    is_found = concern_state.status is ConcernStatus.ADDRESSED or (
        concern_state.status is ConcernStatus.DISCLOSED and not concern_state.is_volunteered
    )
    return RevealedSecret(
        description=concern.description, found=is_found, question=concern.question
    )


def _build_price_curve(
    opening_state: BuyerState, turns: Sequence[ScoredTurn]
) -> tuple[PricePoint, ...]:
    points = (
        PricePoint(
            turn_index=turn.user_turn.turn_index,
            t_offset_sec=turn.user_turn.t_offset_sec,
            price=turn.after.state.reservation_price,
        )
        for turn in turns
    )
    return PricePoint(turn_index=0, t_offset_sec=0, price=opening_state.reservation_price), *points


def _count_words(user_turns: Sequence[UserTurn]) -> int:
    return sum(len(turn.text.split()) for turn in user_turns)


def _calculate_talk_share(user_turns: Sequence[UserTurn], exchanges: Sequence[Exchange]) -> int:
    """Count words, so that the share does not depend on the speed of the buyer's voice."""
    user_word_count = _count_words(user_turns)
    buyer_word_count = sum(len(exchange.buyer_turn.text.split()) for exchange in exchanges)
    return round(100 * user_word_count / (user_word_count + buyer_word_count))


def _calculate_pace(user_turns: Sequence[UserTurn]) -> int | None:
    duration_sec = sum(turn.duration_sec for turn in user_turns)
    if duration_sec < _MIN_PACE_DURATION_SEC:
        return None
    return round(60 * _count_words(user_turns) / duration_sec)
