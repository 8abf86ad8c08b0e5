"""Selects what the app may see of a call. A `BuyerTurn` and a `Call` also hold secrets."""

from calls.live.events import LiveTurn, Negotiation, OutcomeEvent, PriceBounds
from calls.models import Call, Turn
from engine.buyer.turn import BuyerTurn
from engine.labels import Outcome


def build_live_turns(turns: list[Turn]) -> list[LiveTurn]:
    return [LiveTurn.model_validate(turn, from_attributes=True) for turn in turns]


def build_negotiation(buyer_turn: BuyerTurn) -> Negotiation:
    return Negotiation(
        mood=buyer_turn.mood,
        seller_offer=buyer_turn.seller_offer,
        buyer_offer=buyer_turn.buyer_offer,
        add_on_ids=list(buyer_turn.add_on_ids),
    )


def build_outcome_event(ended_call: Call) -> OutcomeEvent:
    bounds = PriceBounds(floor_price=ended_call.floor_price, budget_max=ended_call.budget_max)
    return OutcomeEvent(
        outcome=Outcome(str(ended_call.outcome)),
        price=ended_call.agreed_price,
        price_bounds=bounds if ended_call.outcome == Outcome.DEAL else None,
    )
