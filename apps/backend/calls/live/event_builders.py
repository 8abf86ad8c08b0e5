"""Selects what the app may see of a call. A `BuyerTurn` and a `Call` also hold secrets."""

from calls.live.events import LiveTurn, Negotiation, OutcomeEvent, PriceBounds
from calls.models import Call
from engine.buyer.turn import BuyerTurn
from engine.coaching.exchange import Exchange
from engine.labels import Outcome


def build_turns(turn_index: int, exchange: Exchange, buyer_t_offset_sec: float) -> list[LiveTurn]:
    """Returns the turns of `exchange`, the first of which has `turn_index`."""
    turns = []
    if user_turn := exchange.user_turn:
        turns.append(
            LiveTurn(
                index=turn_index,
                speaker="user",
                text=user_turn.text,
                t_offset_sec=user_turn.t_offset_sec,
            )
        )
    buyer_turn = LiveTurn(
        index=turn_index + len(turns),
        speaker="buyer",
        text=exchange.buyer_turn.text,
        t_offset_sec=buyer_t_offset_sec,
    )
    return [*turns, buyer_turn]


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
