"""Agreeing to a price. A deal needs a yes to a price that the buyer has said aloud."""

import re

from engine.buyer.action import SharedLine
from engine.buyer.answering.disclosure import get_concerns, volunteer_concern
from engine.buyer.bargaining.bidding import AGREEMENT_EVENT
from engine.buyer.bargaining.objections import CLOSING_OBJECTIONS, raise_objection
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind
from engine.buyer.tuning import MIN_TRUST_TO_SKIP_OBJECTION
from engine.labels import DialogueAct, Mood, Outcome

BACKCHANNEL_PATTERN = re.compile(
    r"\b(?:i (?:hear|see|understand|get (?:it|that))|let me (?:think|see|check|ask)|but|maybe"
    r"|hold on|hang on|wait|yes or no)\b"
)
SHORT_CONSENT_PATTERN = re.compile(
    r"^(?:(?:okay|all right|great|perfect|awesome|wonderful|excellent|good|fine|sounds good|done"
    r"|deal|sold|correct|right|exactly|that is it|thank you|thanks|congratulations) ?)+$"
)
# These say yes to a price that was read back, although they have no yes or even have a "not".
CONFIRMATION_PATTERN = re.compile(
    r"\bnot a (?:dollar|penny|cent|dime) (?:more|over|less)|\bon the (?:nose|dot)\b"
    r"|\byou have my word|^(?:it is|we are|we do|that is the (?:number|price|one))(?: indeed)?$"
)
PROCEED_PATTERN = re.compile(
    r"\blet us (?:get|go|do|make)\b|\bi will (?:send|get|start|draw)\b.* (?:agreement|paper\w*)"
    r"|\bwhen (?:\w+ ){2,4}pick it up"
)
MAX_PLAIN_YES_WORD_COUNT = 6


def is_consent(context: TurnContext) -> bool:
    """Whether the line says yes to the price that the buyer has just named."""
    utterance, analysis = context.utterance, context.utterance.analysis
    if context.was_focus(FocusKind.CONFIRMATION) and utterance.matches(CONFIRMATION_PATTERN):
        return True
    if analysis.yes_no_answer is False or utterance.matches(BACKCHANNEL_PATTERN):
        return False
    if utterance.has_act(DialogueAct.ACCEPT_OFFER):
        known_prices = (context.state.buyer_offer, context.standing_price)
        return all(amount.cents in known_prices for amount in analysis.amounts[:1])
    if context.was_focus(FocusKind.CONFIRMATION):
        return (
            analysis.yes_no_answer is True
            or utterance.matches(SHORT_CONSENT_PATTERN)
            or utterance.is_close_attempt
            or utterance.has_confident_act(DialogueAct.AFFIRM)
            or utterance.matches(PROCEED_PATTERN)
        )
    return analysis.yes_no_answer is True and analysis.word_count <= MAX_PLAIN_YES_WORD_COUNT


def handle_confirmation(context: TurnContext) -> bool:
    """Return True when the line confirms the price on the table and so makes the deal."""
    if not context.was_focus(FocusKind.CONFIRMATION, FocusKind.BUYING_SIGNAL):
        return False
    if not context.is_price_acceptable:
        return False
    price, analysis = context.standing_price, context.utterance.analysis
    if context.offer_price not in (None, price) or analysis.contradicted_ids:
        return False
    restates_price = context.offer_price == price and analysis.yes_no_answer is not False
    if not restates_price and not is_consent(context):
        return False
    if not context.has_effect(EffectKind.TIMELY_CLOSE):
        record_timely_close(context)
    context.apply_effect(EffectKind.DEAL_CONFIRMED)
    context.state.buyer_offer = price
    action = context.action
    action.move.append(SharedLine("deal", {"price": price}))
    action.mood, action.outcome, action.agreed_price = Mood.PLEASED, Outcome.DEAL, price
    return True


def handle_go_ahead(context: TurnContext) -> bool:
    """Return True when the seller takes a buying signal as agreement. The price is read back."""
    utterance = context.utterance
    is_go_ahead = (
        context.was_focus(FocusKind.BUYING_SIGNAL)
        and context.is_price_acceptable
        and (utterance.matches(SHORT_CONSENT_PATTERN) or utterance.matches(PROCEED_PATTERN))
        and not (utterance.is_close_attempt or utterance.analysis.amounts)
        and not (utterance.analysis.add_on_ids or utterance.analysis.contradicted_ids)
    )
    if is_go_ahead:
        request_confirmation(context)
    return is_go_ahead


def record_timely_close(context: TurnContext) -> None:
    is_first = EffectKind.TIMELY_CLOSE not in context.state.event_counts
    if is_first and context.utterance.is_close_attempt:
        context.apply_effect(EffectKind.TIMELY_CLOSE)


def request_confirmation(context: TurnContext) -> None:
    agree_to_price(context, "confirm_price", FocusKind.CONFIRMATION)


def signal_readiness(context: TurnContext) -> None:
    agree_to_price(context, "buying_signal", FocusKind.BUYING_SIGNAL)


def agree_to_price(context: TurnContext, intent: str, focus_kind: FocusKind) -> None:
    context.state.seller_offer = context.standing_price
    context.state.count_event(AGREEMENT_EVENT)
    context.action.move.append(SharedLine(intent, {"price": context.standing_price}))
    context.action.mood = Mood.PLEASED
    context.set_focus(focus_kind)


def hesitate_before_closing(context: TurnContext) -> bool:
    """Return True when a buyer who would pay the price raises one last objection instead."""
    state = context.state
    is_own_bid = context.standing_price == state.buyer_offer
    has_agreed = AGREEMENT_EVENT in state.event_counts
    if is_own_bid or has_agreed or state.trust >= MIN_TRUST_TO_SKIP_OBJECTION:
        return False
    return raise_objection(context, CLOSING_OBJECTIONS)


def refuse_before_value(context: TurnContext, is_closing: bool) -> None:
    """Decline to buy on price alone, and give a seller who is stuck a way forward."""
    state, action = context.state, context.action
    state.record_refusal()
    if is_closing:
        state.refused_close_turn_number = state.turn_number
        context.apply_effect(EffectKind.PREMATURE_CLOSE)
    state.has_reason_to_concede = False
    open_concerns = get_concerns(context, ConcernStatus.DISCLOSED)
    if open_concerns:
        action.move.append(SharedLine("concern_unresolved"))
        if state.count_event("concern_reminder") % 2 == 0:
            action.move.append(open_concerns[0].disclosure)
        context.set_focus(FocusKind.CONCERN, open_concerns[0].id)
    elif state.count_event("not_ready") == 1 and state.seller_offer is None:
        action.move.append(SharedLine("not_ready"))
    else:
        volunteer_concern(context, "volunteer_concern")
