"""Responds to a price, a bid request or a close."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.topics import GENERAL_TOPICS
from engine.buyer.bargaining.bidding import ask_for_further_discount, make_bid
from engine.buyer.bargaining.closing import (
    hesitate_before_closing,
    is_consent,
    record_timely_close,
    refuse_before_value,
    request_confirmation,
    signal_readiness,
)
from engine.buyer.bargaining.concessions import record_discount
from engine.buyer.bargaining.objections import PRICE_OBJECTIONS, raise_objection
from engine.buyer.bargaining.pressure import count_hard_pushes, is_hard_push
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.state import FocusKind
from engine.buyer.understanding.refinement import BID_REQUEST_PATTERN
from engine.labels import DialogueAct, Mood, Topic
from engine.money import format_dollars
from engine.nlu.analysis import AmountRole
from engine.persona import ObjectionKind

LIST_PRICE_PATTERN = re.compile(r"\b(?:list|listed|sticker|advertised|was|down from)\b")
# Bid requests after this many no longer move the buyer.
MAX_PERSUASIVE_REQUEST_COUNT = 2


def negotiate_price(context: TurnContext) -> None:
    state, utterance = context.state, context.utterance
    price = resolve_offer_price(context)
    if price is not None and reject_invalid_offer(context, price):
        return
    repeats_price = price is not None and price == state.seller_offer
    if price is not None and price < context.standing_price:
        record_discount(context, price)
    elif price is not None:
        state.seller_offer = price
    new_price = None if repeats_price else price

    if is_hard_push(context, repeats_price):
        echo_price(context, new_price, "echo_price")
        count_hard_pushes(context, EffectKind.HARD_PUSH)
        if state.buyer_offer is None and context.action.outcome is None:
            make_bid(context)
        context.is_question_handled = True
        return
    if utterance.has_confident_act(DialogueAct.PRESSURE):
        context.apply_effect(EffectKind.PRESSURE)
        context.action.react(SharedLine("pressured"), Priority.MAJOR)
        context.action.mood = Mood.ANNOYED
        state.record_refusal()

    is_holding = repeats_price or (
        utterance.has_act(DialogueAct.PRICE_HOLD)
        and utterance.analysis.question_topics[:1] != (Topic.CONCERNS,)
        and (context.has_price_been_named or not utterance.analysis.cited_fact_ids)
    )
    is_closing = is_close_attempt(context)
    if is_holding:
        credit_price_hold(context)
    if price is not None or is_holding or is_closing or is_bid_request(context):
        context.is_question_handled = not is_separate_question(context)
        respond_to_price(context, new_price, is_closing, is_holding)
    elif has_improved_case(context):
        respond_to_price(context, None, is_closing=False, is_holding=False)


def resolve_offer_price(context: TurnContext) -> int | None:
    """Return the price that the seller names, or the bid that they accept."""
    price, state = context.offer_price, context.state
    if price is None and state.buyer_offer is not None:
        is_explicit = context.utterance.has_confident_act(DialogueAct.ACCEPT_OFFER) and (
            context.utterance.analysis.word_count > 2
            or state.buyer_offer >= context.product.floor_price
        )
        if (context.was_focus(FocusKind.BID) or is_explicit) and is_consent(context):
            context.offer_price = min(state.buyer_offer, context.standing_price)
    is_list_reference = (
        price == context.product.list_price != context.standing_price
        and context.utterance.matches(LIST_PRICE_PATTERN)
    )
    return None if is_list_reference else context.offer_price


def reject_invalid_offer(context: TurnContext, price: int) -> bool:
    product, action = context.product, context.action
    values = {"price": price, "standing_price": context.standing_price}
    if price < product.floor_price:
        context.apply_effect(EffectKind.OFFER_BELOW_FLOOR)
        action.notice = f"That's below your lowest price, {format_dollars(product.floor_price)}."
        action.move.append(SharedLine("below_floor", values))
    elif price <= context.standing_price:
        return False
    elif context.standing_price == product.list_price:
        action.move.append(SharedLine("above_list", values))
    else:
        context.apply_effect(EffectKind.WITHDRAWN_DISCOUNT)
        action.move.append(SharedLine("withdrawn_discount", values))
    action.mood = Mood.SKEPTICAL
    context.is_question_handled = True
    return True


def is_close_attempt(context: TurnContext) -> bool:
    """A weak close reading of a discovery question or a test drive offer is not acted on."""
    utterance = context.utterance
    if utterance.is_temperature_check and not (
        context.has_price_been_named and context.state.is_ready_to_buy
    ):
        return False
    if utterance.is_confident_close:
        return True
    return utterance.is_close_attempt and not (
        is_separate_question(context)
        or utterance.has_act(DialogueAct.DEMO_OFFER, DialogueAct.DECISION_SUPPORT)
    )


def is_bid_request(context: TurnContext) -> bool:
    """Until a price has been named, a question about money is one about the budget."""
    utterance, state = context.utterance, context.state
    topics = utterance.analysis.question_topics
    if utterance.asks_for_terms and not context.is_question_handled:
        return state.is_ready_to_buy
    if context.is_question_handled or not utterance.has_act(DialogueAct.PRICE_REQUEST):
        return False
    if Topic.MONTHLY_PAYMENT in topics or Topic.TRADE_IN in topics:
        return False
    if context.has_price_been_named or not topics:
        return True
    if not utterance.is_question:
        return True
    if Topic.BUDGET in topics:
        return Topic.BUDGET in state.answer_counts
    return topics[0] in GENERAL_TOPICS or utterance.matches(BID_REQUEST_PATTERN)


def is_separate_question(context: TurnContext) -> bool:
    price_topics = (Topic.BUDGET, Topic.IMPRESSION, Topic.FOLLOW_UP, Topic.CONCERNS)
    topics = context.utterance.analysis.question_topics
    is_firm_price_talk = context.offer_price is not None or context.utterance.is_confident_close
    return (
        not context.is_question_handled
        and context.utterance.is_question
        and (context.utterance.has_act(DialogueAct.OPEN_QUESTION) or not is_firm_price_talk)
        and not context.utterance.has_act(DialogueAct.PRICE_REQUEST)
        and bool(topics)
        and topics[0] not in price_topics
    )


def has_improved_case(context: TurnContext) -> bool:
    """Whether the seller answered a bid or a price objection with value instead of a number."""
    was_price_talk = context.was_focus(FocusKind.BID) or (
        context.get_focus_subject(FocusKind.OBJECTION) in PRICE_OBJECTIONS
    )
    is_persuaded = context.has_effect(
        EffectKind.CONCERN_ADDRESSED, EffectKind.HIDDEN_FACT_USED, EffectKind.OBJECTION_RESOLVED
    )
    if context.was_focus(FocusKind.BID) and not is_persuaded and context.new_fact_ids:
        credit_price_hold(context)
        is_persuaded = context.state.has_reason_to_concede
    is_traded = context.has_effect(EffectKind.CONCESSION_TRADED)
    return (is_traded or (was_price_talk and is_persuaded)) and not context.utterance.is_question


def credit_price_hold(context: TurnContext) -> None:
    """Holding the price earns something only with a reason, and only once there is value."""
    state = context.state
    if state.refusal_count == 0 or context.has_effect(EffectKind.PRESSURE):
        return
    if context.has_effect(EffectKind.UNEARNED_DISCOUNT, EffectKind.EXCESS_DISCOUNT):
        return
    reason_id = next(iter(context.utterance.analysis.cited_fact_ids), None)
    weight = 1.0 if reason_id is not None and state.is_ready_to_buy else 0.0
    context.apply_effect(EffectKind.PRICE_HELD, reason_id, weight)
    if context.can_earn and state.event_counts[EffectKind.PRICE_HELD] == 1:
        state.has_reason_to_concede = True
    if context.new_fact_ids and state.is_ready_to_buy:
        state.has_reason_to_concede |= context.can_earn


def respond_to_price(
    context: TurnContext, new_price: int | None, is_closing: bool, is_holding: bool
) -> None:
    state = context.state
    is_agreeing = state.buyer_offer is not None and context.standing_price <= state.buyer_offer
    if state.is_ready_to_buy and context.is_price_acceptable:
        accept_price(context, new_price, is_closing or is_holding or is_agreeing)
    elif not state.is_ready_to_buy and (is_closing or context.is_price_acceptable):
        echo_price(context, new_price, "echo_price")
        refuse_before_value(context, is_closing)
    else:
        refuse_price(context, new_price, is_closing)


def accept_price(context: TurnContext, new_price: int | None, is_closing: bool) -> None:
    context.is_question_handled = True
    record_timely_close(context)
    move_count = len(context.action.move)
    is_exploitable = context.tactics.exploits_discounts and context.has_effect(
        EffectKind.UNEARNED_DISCOUNT
    )
    is_stalling = (
        hesitate_before_closing(context)
        if is_closing
        else is_exploitable and ask_for_further_discount(context)
    )
    if is_stalling and new_price is not None:
        context.action.move.insert(move_count, SharedLine("echo_price", {"price": new_price}))
    elif not is_stalling and is_closing:
        request_confirmation(context)
    elif not is_stalling:
        signal_readiness(context)


def refuse_price(context: TurnContext, new_price: int | None, is_closing: bool) -> None:
    state, action = context.state, context.action
    is_bid_requested = context.utterance.asks_for_terms or context.utterance.has_act(
        DialogueAct.PRICE_REQUEST
    )
    if is_closing:
        record_timely_close(context)
    if is_closing and not context.utterance.is_trade:
        state.refused_close_turn_number = state.turn_number
    if is_bid_requested and context.can_earn and state.is_ready_to_buy:
        request_count = state.count_event("bid_request")
        state.has_reason_to_concede |= request_count <= MAX_PERSUASIVE_REQUEST_COUNT
    is_first_discount = state.event_counts.get(EffectKind.UNEARNED_DISCOUNT) == 1
    if context.has_effect(EffectKind.UNEARNED_DISCOUNT) and is_first_discount:
        echo_price(context, new_price, "echo_quick_discount")
    else:
        is_discount = new_price is not None and new_price < context.product.list_price
        echo_price(context, new_price, "echo_concession" if is_discount else "echo_high_price")
    if is_closing and new_price is None:
        action.move.append(SharedLine("not_at_that_price", {"price": context.standing_price}))
    elif new_price is None and not is_bid_requested:
        is_reason = bool(context.utterance.analysis.cited_fact_ids)
        action.react(SharedLine("heard_reason" if is_reason else "heard_hold"))
    state.record_refusal()
    owes_bid = is_bid_requested or (
        state.buyer_offer is not None and new_price is None and state.has_reason_to_concede
    )
    may_object = not owes_bid and not context.has_effect(EffectKind.OBJECTION_RESOLVED)
    # A seller who has just quoted the payment has left the buyer no doubt about it to raise.
    is_payment_quoted = context.utterance.get_amount(AmountRole.MONTHLY_PAYMENT) is not None
    kinds = set(PRICE_OBJECTIONS) - (
        {ObjectionKind.MONTHLY_PAYMENT} if is_payment_quoted else set()
    )
    if not (may_object and raise_objection(context, kinds)):
        make_bid(context)


def echo_price(context: TurnContext, new_price: int | None, intent: str) -> None:
    """The buyer repeats each new offer, so that the seller can correct a misheard one."""
    if new_price is not None:
        context.action.move.append(SharedLine(intent, {"price": new_price}))
