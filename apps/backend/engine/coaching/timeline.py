"""A call's user turns, each with the buyer's turn before and after it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from engine.buyer.effects import Effect, EffectKind
from engine.buyer.state import FocusKind
from engine.buyer.turn import BuyerTurn
from engine.buyer.understanding.utterance import Utterance
from engine.coaching.exchange import Exchange, UserTurn
from engine.labels import DialogueAct

_CLOSE_KINDS = (EffectKind.TIMELY_CLOSE, EffectKind.PREMATURE_CLOSE)
_INVITATION_PATTERN = re.compile(r"\b(?:let us|shall|(?:do|can|should) we|(?:are|would|do) you)\b")


@dataclass(frozen=True)
class ScoredTurn:
    user_turn: UserTurn
    before: BuyerTurn
    after: BuyerTurn

    @property
    def price_impact(self) -> int:
        return self.after.price_impact

    @property
    def is_close_attempt(self) -> bool:
        """A plain fact, such as "it is ready to drive home today", can resemble a close."""
        analysis = self.after.analysis
        if analysis is None:
            return False
        if analysis.cited_fact_ids and "?" not in analysis.text:
            is_invitation = _INVITATION_PATTERN.search(Utterance(analysis).normalized_text)
            if not is_invitation:
                return False
        has_act = Utterance(analysis).has_confident_act(DialogueAct.CLOSE_ATTEMPT)
        return has_act or bool(self.get_effects(*_CLOSE_KINDS))

    @property
    def follows_agreement(self) -> bool:
        return self.follows_focus(FocusKind.CONFIRMATION, FocusKind.BUYING_SIGNAL)

    @property
    def concession_amount(self) -> int:
        """Cents taken off the price in this turn. Add-ons have a subject and are left out."""
        effects = self.after.effects
        return sum(item.concession_amount or 0 for item in effects if item.subject is None)

    def follows_focus(self, *kinds: FocusKind) -> bool:
        focus = self.before.state.focus
        return focus is not None and focus.kind in kinds

    def get_effects(self, *kinds: EffectKind) -> list[Effect]:
        return [effect for effect in self.after.effects if effect.kind in kinds]


def list_scored_turns(exchanges: Sequence[Exchange]) -> list[ScoredTurn]:
    """Leave out each misheard turn that the user corrected, so that it does not count."""
    turns: list[ScoredTurn] = []
    for previous, exchange in pairwise(exchanges):
        if exchange.user_turn is None:
            continue
        turn = ScoredTurn(exchange.user_turn, previous.buyer_turn, exchange.buyer_turn)
        restore_point = turn.before.state.restore_point
        if restore_point is not None and turn.get_effects(EffectKind.CORRECTION):
            # A request to repeat can lie between the misheard turn and its correction.
            while turns and turns[-1].after.state.turn_number > restore_point.turn_number:
                turn = ScoredTurn(turn.user_turn, turns.pop().before, turn.after)
        turns.append(turn)
    return turns
