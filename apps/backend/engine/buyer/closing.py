"""Agreeing to a price. A deal needs a yes to a price that the buyer has said aloud."""

import re

from engine.buyer.action import SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.disclosure import disclose_concern, get_concerns
from engine.buyer.effects import EffectKind
from engine.buyer.objections import CLOSING_OBJECTIONS, raise_objection
from engine.buyer.pressure import REFUSED_CLOSE_EVENT
from engine.buyer.state import ConcernStatus, FocusKind
from engine.buyer.tuning import MIN_TRUST_TO_SKIP_OBJECTION
from engine.labels import DialogueAct, Mood, Outcome

BACKCHANNEL_PATTERN = re.compile(
    r"\b(?:i (?:hear|see|understand|get (?:it|that))|let me (?:think|see|check|ask)|but|maybe"
    r"|hold on|hang on|wait)\b"
)
SHORT_CONSENT_PATTERN = re.compile(
    r"^(?:(?:okay|all right|great|perfect|awesome|wonderful|excellent|good|fine|sounds good|done"
    r"|deal|sold|correct|right|exactly|that is it|thank you|thanks|congratulations) ?)+$"
)
MAX_PLAIN_YES_WORD_COUNT = 6


def is_consent(context: TurnContext) -> bool:
    """Whether the line says yes to the price that the buyer has just named."""
    utterance, analysis = context.utterance, context.utterance.analysis
    if analysis.yes_no_answer is False or utterance.matches(BACKCHANNEL_PATTERN):
        return False
    if utterance.has_act(DialogueAct.ACCEPT_OFFER):
        return True
    if context.was_focus(FocusKind.CONFIRMATION):
        return (
            analysis.yes_no_answer is True
            or utterance.matches(SHORT_CONSENT_PATTERN)
            or utterance.has_act(DialogueAct.CLOSE_ATTEMPT)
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


def record_timely_close(context: TurnContext) -> None:
    is_first = EffectKind.TIMELY_CLOSE not in context.state.event_counts
    if is_first and context.utterance.has_act(DialogueAct.CLOSE_ATTEMPT):
        context.apply_effect(EffectKind.TIMELY_CLOSE)


def request_confirmation(context: TurnContext) -> None:
    context.state.seller_offer = context.standing_price
    context.action.move.append(SharedLine("confirm_price", {"price": context.standing_price}))
    context.action.mood = Mood.PLEASED
    context.set_focus(FocusKind.CONFIRMATION)


def signal_readiness(context: TurnContext) -> None:
    context.state.seller_offer = context.standing_price
    context.action.move.append(SharedLine("buying_signal", {"price": context.standing_price}))
    context.action.mood = Mood.PLEASED
    context.set_focus(FocusKind.BUYING_SIGNAL)


def hesitate_before_closing(context: TurnContext) -> bool:
    """Return True when a buyer who would pay the price raises one last objection instead."""
    state = context.state
    is_own_bid = context.standing_price == state.buyer_offer
    has_agreed = context.was_focus(FocusKind.BUYING_SIGNAL, FocusKind.CONFIRMATION)
    if is_own_bid or has_agreed or state.trust >= MIN_TRUST_TO_SKIP_OBJECTION:
        return False
    return raise_objection(context, CLOSING_OBJECTIONS)


def refuse_before_value(context: TurnContext, is_closing: bool) -> None:
    """Decline to buy on price alone, and give a seller who is stuck a way forward."""
    state, action = context.state, context.action
    state.refusal_count += 1
    if is_closing:
        state.count_event(REFUSED_CLOSE_EVENT)
        context.apply_effect(EffectKind.PREMATURE_CLOSE)
    state.has_reason_to_concede = False
    open_concerns = get_concerns(context, ConcernStatus.DISCLOSED)
    if open_concerns:
        action.move.append(SharedLine("concern_unresolved"))
        if state.count_event("concern_reminder") % 2 == 0:
            action.move.append(open_concerns[0].disclosure)
        context.set_focus(FocusKind.CONCERN, open_concerns[0].id)
    elif state.count_event("not_ready") == 1:
        action.move.append(SharedLine("not_ready"))
    else:
        concern = context.persona.concerns[0]
        disclose_concern(context, concern, is_volunteered=True)
        action.disclosure = None
        action.move += [SharedLine("volunteer_concern"), concern.disclosure]
