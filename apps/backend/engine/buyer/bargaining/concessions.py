"""What the seller's discounts and add-ons cost or earn."""

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.disclosure import get_concerns
from engine.buyer.context import TurnContext, get_margin_amount
from engine.buyer.effects import Effect, EffectKind
from engine.buyer.state import ConcernStatus
from engine.buyer.tuning import EFFECT_RULES
from engine.buyer.understanding.utterance import CONDITION_PATTERN
from engine.labels import DialogueAct
from engine.product import AddOn

# An earned concession may undercut the reservation price by this share before it counts as a loss.
EXCESS_DISCOUNT_SHARE = 0.1
RELEVANT_ADD_ON_WEIGHT = 2.0
EARNED_CONCESSION_REFUSAL_COUNT = 2


def record_discount(context: TurnContext, price: int) -> None:
    """Lower the standing offer to `price` and record one effect for each dollar that it cost."""
    state = context.state
    amount = context.standing_price - price
    is_traded = context.utterance.is_trade
    is_earned = is_traded or is_concession_needed(context)
    previous_ceiling = context.ceiling_price
    state.seller_offer = price
    state.refused_close_turn_number = None
    if state.buyer_offer is not None:
        state.buyer_offer = min(state.buyer_offer, price)
    ceiling_change = context.ceiling_price - previous_ceiling
    if not is_earned:
        # Before the buyer sees any value, a quick discount also suggests that more will follow.
        share = EFFECT_RULES[EffectKind.UNEARNED_DISCOUNT].margin_share
        penalty = 0 if state.is_ready_to_buy else get_margin_amount(context.scenario, share)
        price_impact = min(ceiling_change, context.move_reservation_price(penalty))
        record_effect(context, EffectKind.UNEARNED_DISCOUNT, price_impact, amount)
        return
    reservation_change = context.move_reservation_price(0)
    state.has_reason_to_concede = True
    if -reservation_change > get_margin_amount(context.scenario, EXCESS_DISCOUNT_SHARE):
        record_effect(context, EffectKind.EXCESS_DISCOUNT, reservation_change, amount)
    elif is_traded:
        is_first = not context.has_effect(EffectKind.CONCESSION_TRADED)
        weight = 1.0 if state.is_ready_to_buy and is_first else 0.0
        context.apply_effect(EffectKind.CONCESSION_TRADED, None, weight, amount)
    else:
        record_effect(context, EffectKind.NEEDED_CONCESSION, 0, amount)


def is_concession_needed(context: TurnContext) -> bool:
    """The value is built, the buyer has refused the price, and the seller did not fold at once."""
    state = context.state
    if not state.is_ready_to_buy or context.is_price_acceptable:
        return False
    is_value_complete = len(state.get_concern_ids(ConcernStatus.ADDRESSED)) == len(state.concerns)
    has_held = EffectKind.PRICE_HELD in state.event_counts
    refusal_count = state.refusal_count - context.persona.opening_refuses_price
    return refusal_count >= EARNED_CONCESSION_REFUSAL_COUNT or (
        refusal_count > 0 and (has_held or is_value_complete)
    )


def record_effect(
    context: TurnContext, kind: EffectKind, impact: int, amount: int, subject: str | None = None
) -> None:
    context.state.count_event(kind)
    context.effects.append(
        Effect(kind=kind, subject=subject, price_impact=impact, concession_amount=amount)
    )


def assess_add_ons(context: TurnContext) -> None:
    state, utterance, action = context.state, context.utterance, context.action
    add_ons = {add_on.id: add_on for add_on in context.product.add_ons}
    # Without a condition, an add-on is a trade only when it stands in for a discount.
    is_traded = utterance.is_trade and (
        context.has_price_been_named or utterance.matches(CONDITION_PATTERN)
    )
    if (
        utterance.is_question
        and not utterance.is_trade
        and not utterance.has_act(DialogueAct.VALUE_CLAIM)
    ):
        return
    for add_on in (add_ons[add_on_id] for add_on_id in utterance.analysis.add_on_ids):
        if add_on.id in state.add_on_ids:
            action.react(SharedLine("known_add_on"))
            continue
        total_cost = add_on.cost + sum(add_ons[add_on_id].cost for add_on_id in state.add_on_ids)
        if total_cost > context.product.add_on_allowance:
            context.apply_effect(EffectKind.EXCESS_PROMISE, add_on.id)
            action.react(SharedLine("excess_promise"), Priority.CRITICAL)
            action.notice = f"{add_on.label} is over your add-on allowance."
            continue
        state.add_on_ids.append(add_on.id)
        is_relevant = is_relevant_add_on(context, add_on)
        if is_traded:
            weight = RELEVANT_ADD_ON_WEIGHT if is_relevant else 0.5
            context.apply_effect(EffectKind.CONCESSION_TRADED, add_on.id, weight, add_on.cost)
        else:
            record_effect(
                context, EffectKind.UNEARNED_DISCOUNT, -add_on.cost, add_on.cost, add_on.id
            )
        action.react(SharedLine("valued_add_on" if is_relevant else "minor_add_on"), Priority.MAJOR)


def is_relevant_add_on(context: TurnContext, add_on: AddOn) -> bool:
    concerns = get_concerns(context, ConcernStatus.DISCLOSED, ConcernStatus.ADDRESSED)
    return any(topic in concern.topics for concern in concerns for topic in add_on.topics)
