"""The buyer's bids. A bid never exceeds the reservation price."""

from engine.buyer.action import SharedLine
from engine.buyer.context import TurnContext, get_margin_amount, get_price_step
from engine.buyer.state import FocusKind
from engine.persona import ObjectionKind

AGREEMENT_EVENT = "agreement"
# Within this share of the reservation price, the buyer goes straight to the last bid.
FINAL_BID_SHARE = 0.12
# How far under an acceptable offer the buyer bids after an unearned discount.
FURTHER_DISCOUNT_SHARE = 0.15


def round_bid(context: TurnContext, price: float, step_count: int = 2) -> int:
    step = get_price_step(context.product) * step_count
    return int(price // step * step)


def get_highest_bid(context: TurnContext) -> int:
    rounded_price = round_bid(context, context.state.reservation_price, step_count=1)
    return max(context.product.floor_price, rounded_price)


def calculate_next_bid(context: TurnContext) -> int:
    state, tactics = context.state, context.tactics
    highest_bid = get_highest_bid(context)
    bid = state.buyer_offer
    if AGREEMENT_EVENT in state.event_counts:
        return highest_bid
    if bid is None:
        anchor_gap = get_margin_amount(context.scenario, tactics.anchor_share)
        bid = round_bid(context, context.product.floor_price - anchor_gap, step_count=10)
        if not state.is_ready_to_buy:
            return bid
    elif not state.has_reason_to_concede:
        return min(bid, highest_bid)
    raised_bid = round_bid(context, bid + tactics.concession_rate * (highest_bid - bid))
    if highest_bid - raised_bid <= get_margin_amount(context.scenario, FINAL_BID_SHARE):
        return highest_bid
    return max(bid, raised_bid)


def make_bid(context: TurnContext) -> None:
    previous_bid = context.state.buyer_offer
    bid = calculate_next_bid(context)
    if previous_bid is None:
        has_rival_offer = ObjectionKind.CHEAPER_ELSEWHERE in context.state.objections
        intent = "first_bid_after_rival" if has_rival_offer else "first_bid"
    elif bid < previous_bid:
        intent = "lowered_bid"
    elif bid == previous_bid:
        intent = "same_bid"
    elif bid == get_highest_bid(context) and context.state.is_ready_to_buy:
        intent = "highest_bid"
    else:
        intent = "raised_bid"
    state_bid(context, bid, intent)


def ask_for_further_discount(context: TurnContext) -> bool:
    """Return False when there is no room between the last bid and the seller's offer."""
    gap = get_margin_amount(context.scenario, FURTHER_DISCOUNT_SHARE)
    bid = max(round_bid(context, context.standing_price - gap), context.state.buyer_offer or 0)
    if bid >= context.standing_price:
        return False
    state_bid(context, bid, "further_discount")
    return True


def state_bid(context: TurnContext, bid: int, intent: str) -> None:
    state = context.state
    if bid != state.buyer_offer:
        state.bid_turn_number = state.turn_number
    state.buyer_offer = bid
    state.has_reason_to_concede = False
    context.action.move.append(SharedLine(intent, {"bid": bid}))
    context.set_focus(FocusKind.BID)


def withdraw_excess_bid(context: TurnContext) -> None:
    """Take back a bid that the buyer would no longer pay."""
    bid = context.state.buyer_offer
    if bid is not None and bid > context.state.reservation_price and not context.action.outcome:
        state_bid(context, get_highest_bid(context), "lowered_bid")
