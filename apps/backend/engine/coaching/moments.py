"""The best and the costliest moment: the largest gain and the largest loss of a call."""

from collections.abc import Sequence
from dataclasses import dataclass

from engine.buyer.effects import Effect, EffectKind
from engine.buyer.state import FocusKind
from engine.coaching.better_lines import find_better_line, list_value_lines, play_line
from engine.coaching.notes import (
    describe_early_settlement,
    describe_effect,
    describe_missed_close,
)
from engine.coaching.timeline import ScoredTurn
from engine.labels import Outcome, Situation
from engine.scenario import Scenario

_SITUATIONS = {
    EffectKind.REPEATED_QUESTION: Situation.MISSED_DISCOVERY,
    EffectKind.GENERIC_PITCH: Situation.MISSED_DISCOVERY,
    EffectKind.PREMATURE_CLOSE: Situation.MISSED_DISCOVERY,
    EffectKind.IGNORED_QUESTION: Situation.IGNORED_QUESTION,
    EffectKind.IGNORED_CONCERN: Situation.IGNORED_CONCERN,
    EffectKind.IGNORED_OBJECTION: Situation.IGNORED_CONCERN,
    EffectKind.MONOLOGUE: Situation.MONOLOGUE,
    EffectKind.REPEATED_LINE: Situation.MONOLOGUE,
    EffectKind.FEATURE_DUMP: Situation.MONOLOGUE,
    EffectKind.FALSE_CLAIM: Situation.FALSE_CLAIM,
    EffectKind.EXCESS_PROMISE: Situation.FALSE_CLAIM,
    EffectKind.UNEARNED_DISCOUNT: Situation.EARLY_DISCOUNT,
    EffectKind.EXCESS_DISCOUNT: Situation.EARLY_DISCOUNT,
    EffectKind.WITHDRAWN_DISCOUNT: Situation.EARLY_DISCOUNT,
    EffectKind.PRESSURE: Situation.PRESSURE,
    EffectKind.HARD_PUSH: Situation.PRESSURE,
    EffectKind.INSULT: Situation.PRESSURE,
    EffectKind.MISSED_CLOSE: Situation.MISSED_CLOSE,
}
# A question that uncovers a secret, and the line that then uses it.
_LOOKAHEAD_LINE_COUNT = 2


@dataclass(frozen=True)
class Moment:
    turn: ScoredTurn
    price_impact: int
    note: str
    situation: Situation | None = None
    better_line: str | None = None


def find_best_moment(scenario: Scenario, turns: Sequence[ScoredTurn]) -> Moment | None:
    turn = max(turns, key=lambda item: item.price_impact)
    if turn.price_impact <= 0:
        return None
    cause = max(turn.after.effects, key=lambda effect: effect.price_impact)
    return Moment(turn, turn.price_impact, describe_effect(scenario, turn, cause))


def find_costliest_moment(
    scenario: Scenario, turns: Sequence[ScoredTurn], outcome: Outcome
) -> Moment | None:
    if outcome in (Outcome.USER_ENDED, Outcome.TIMEOUT) and _has_missed_close(turns):
        turn = turns[-1]
        note = describe_missed_close(scenario, turn, outcome)
        lost_price = turn.after.state.reservation_price
        return _build_loss(scenario, turn, -lost_price, note, Situation.MISSED_CLOSE)
    turn = min(turns, key=lambda item: item.price_impact)
    if turn.price_impact < 0:
        cause = min(turn.after.effects, key=lambda effect: effect.price_impact)
        note = describe_effect(scenario, turn, cause)
        situation = _SITUATIONS.get(cause.kind, Situation.MISSED_DISCOVERY)
        # The buyer checks a goodbye once, and the line to redo is the goodbye, not the yes.
        is_confirmation = situation is Situation.MISSED_CLOSE and turn.follows_focus(
            FocusKind.FAREWELL
        )
        quoted_turn = turns[turns.index(turn) - 1] if is_confirmation else turn
        return _build_loss(scenario, quoted_turn, turn.price_impact, note, situation)
    return _find_early_settlement(scenario, turns) if outcome is Outcome.DEAL else None


def _build_loss(
    scenario: Scenario, turn: ScoredTurn, price_impact: int, note: str, situation: Situation
) -> Moment:
    better_line = find_better_line(scenario, turn, situation, price_impact)
    return Moment(turn, price_impact, note, situation, better_line)


def _has_missed_close(turns: Sequence[ScoredTurn]) -> bool:
    """The last line is at fault only when it did nothing else and the sale was never asked for."""
    last_turn = turns[-1]
    has_asked = any(turn.is_close_attempt and turn.after.state.is_ready_to_buy for turn in turns)
    has_no_effect = last_turn.price_impact == 0 and not last_turn.concession_amount
    return last_turn.before.state.is_ready_to_buy and has_no_effect and not has_asked


def _find_early_settlement(scenario: Scenario, turns: Sequence[ScoredTurn]) -> Moment | None:
    """In a deal without a mistake, find the concession made while more could still be earned."""
    turn = max(turns, key=lambda item: item.concession_amount)
    shortfall = scenario.attainable_price - (turns[-1].after.agreed_price or 0)
    if not turn.concession_amount or shortfall <= 0:
        return None
    state = turn.before.state
    gain, first_line, first_effect = 0, None, None
    for _ in range(_LOOKAHEAD_LINE_COUNT):
        line = next(list_value_lines(scenario, state), None)
        if line is None:
            break
        reply = play_line(scenario, turn, line, state)
        if reply.price_impact <= 0:
            break
        if first_line is None:
            first_line = line
            first_effect = max(reply.effects, key=lambda effect: effect.price_impact)
        gain += reply.price_impact
        state = reply.state
    loss = min(gain - turn.price_impact, shortfall, turn.concession_amount)
    if first_effect is not None and loss > 0:
        note = describe_early_settlement(scenario, turn, first_effect, loss)
        return Moment(turn, -loss, note, Situation.MISSED_DISCOVERY, first_line)
    return _find_excess_concession(scenario, turns)


def _find_excess_concession(scenario: Scenario, turns: Sequence[ScoredTurn]) -> Moment | None:
    """Find an earned concession that went a little below what the buyer would have paid."""

    def get_price_change(turn: ScoredTurn) -> int:
        return turn.after.state.reservation_price - turn.before.state.reservation_price

    turn = min(turns, key=get_price_change)
    if get_price_change(turn) >= 0:
        return None
    cause = Effect(kind=EffectKind.EXCESS_DISCOUNT, concession_amount=turn.concession_amount)
    note = describe_effect(scenario, turn, cause)
    return _build_loss(scenario, turn, get_price_change(turn), note, Situation.EARLY_DISCOUNT)
