"""What the buyer brings up unprompted."""

from engine.buyer.action import BuyerAction, Priority, SharedLine
from engine.buyer.answering.disclosure import get_concerns, volunteer_concern
from engine.buyer.answering.topics import answer_topic, is_exhausted
from engine.buyer.bargaining.bidding import state_bid
from engine.buyer.bargaining.closing import (
    request_confirmation,
    signal_readiness,
)
from engine.buyer.bargaining.objections import raise_objection
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.product_questions import ask_product_question
from engine.buyer.effects import EffectKind
from engine.buyer.state import BuyerState, ConcernStatus, FocusKind, HiddenFactStatus
from engine.buyer.tuning import WRAP_UP_TIMES_SEC
from engine.labels import DialogueAct, Topic
from engine.persona import HIDDEN_FACT_SUBJECT, ObjectionKind

# The buyer asks about the price unprompted from this user turn on.
PRICE_QUESTION_TURN_NUMBER = 7
MAX_INVITATION_DELAY_TURN_COUNT = 1
STUCK_PITCH_COUNT = 4
MAX_BACKCHANNEL_WORD_COUNT = 6


def announce_time_limit(state: BuyerState, action: BuyerAction, elapsed_sec: float) -> bool:
    passed_count = sum(elapsed_sec >= time_sec for time_sec in WRAP_UP_TIMES_SEC)
    if passed_count == 0 or state.count_event(f"wrap_up:{passed_count}") > 1:
        return False
    is_last = passed_count == len(WRAP_UP_TIMES_SEC)
    action.move.insert(0, SharedLine("last_minute" if is_last else "time_short"))
    return True


def take_initiative(context: TurnContext) -> None:
    """Add the buyer's own move, when the reply has room and nothing is awaiting a response."""
    state, action = context.state, context.action
    if action.move or action.disclosure or action.reaction_priority == Priority.CRITICAL:
        return
    if context.utterance.has_act(DialogueAct.DEFERRAL, DialogueAct.PRESSURE):
        return
    if context.is_proposal_accepted:
        return
    if context.was_focus(FocusKind.CONFIRMATION) and context.is_price_acceptable:
        request_confirmation(context)
        return
    if state.focus is not None and state.focus.kind != FocusKind.TOPIC:
        return
    is_unacknowledged = action.reaction is None and action.answer is None
    choose_initiative(context)
    if is_unacknowledged and action.move and not context.utterance.is_question:
        action.react(SharedLine("acknowledge"))


def choose_initiative(context: TurnContext) -> None:
    state, action = context.state, context.action
    is_idle = action.answer is None and action.reaction_priority < Priority.MAJOR
    turn_count = state.turn_number - state.last_initiative_turn_number
    is_due = turn_count >= context.tactics.initiative_interval or (
        is_idle and (turn_count > 1 or not context.effects)
    )
    is_relieved = context.has_effect(EffectKind.CONCERN_ADDRESSED, EffectKind.HIDDEN_FACT_USED)
    if state.is_ready_to_buy and context.is_price_acceptable and state.seller_offer is not None:
        if action.answer is None:
            signal_readiness(context)
    elif has_open_issue(context):
        if is_idle:
            return_to_open_issue(context)
    elif is_idle and state.turn_number <= 2 and not state.answer_counts and not context.effects:
        if action.reaction is not None:
            action.move.append(SharedLine("invite_pitch"))
    elif is_seller_stuck(context):
        action.answer = None
        volunteer_concern(context, "redirect_pitch")
    elif is_due and not is_relieved and raise_next_item(context):
        state.last_initiative_turn_number = state.turn_number


def is_seller_stuck(context: TurnContext) -> bool:
    """Whether the seller keeps pitching without having uncovered any concern."""
    state = context.state
    return (
        context.has_effect(EffectKind.GENERIC_PITCH)
        and state.event_counts[EffectKind.GENERIC_PITCH] >= STUCK_PITCH_COUNT
        and not state.is_ready_to_buy
    )


def has_open_issue(context: TurnContext) -> bool:
    state = context.state
    is_hidden_fact_open = state.hidden_fact_status == HiddenFactStatus.FOUND
    return bool(
        get_concerns(context, ConcernStatus.DISCLOSED)
        or state.open_objection_kind
        or (is_hidden_fact_open and context.was_focus(FocusKind.HIDDEN_FACT))
    )


def return_to_open_issue(context: TurnContext) -> None:
    state, action = context.state, context.action
    open_concerns = get_concerns(context, ConcernStatus.DISCLOSED)
    focus_subject = context.previous_focus.subject if context.previous_focus else None
    is_hidden_fact_open = state.hidden_fact_status == HiddenFactStatus.FOUND
    is_current = (is_hidden_fact_open and context.was_focus(FocusKind.HIDDEN_FACT)) or any(
        concern.id == focus_subject for concern in open_concerns
    )
    if is_current:
        # Sympathy is not a pitch, so the buyer does not answer it with a challenge.
        if context.utterance.has_act(DialogueAct.EMPATHY) and action.reaction is not None:
            return
        mention_turn_number = state.subject_turn_numbers.get(
            focus_subject or HIDDEN_FACT_SUBJECT, 0
        )
        is_fresh = state.turn_number - mention_turn_number <= MAX_INVITATION_DELAY_TURN_COUNT
        if is_fresh and state.count_event(f"invitation:{focus_subject}") == 1:
            action.move.append(SharedLine("invite_solution"))
    elif focus_subject and focus_subject == state.open_objection_kind:
        if action.reaction is None:
            action.move.append(SharedLine("objection_stands"))
    elif context.utterance.has_act(DialogueAct.EMPATHY, DialogueAct.REFLECTION):
        return
    elif open_concerns and state.count_event(f"reminder:{open_concerns[0].id}") == 1:
        action.move += [SharedLine("return_to_concern"), open_concerns[0].disclosure]
        context.set_focus(FocusKind.CONCERN, open_concerns[0].id)


def raise_next_item(context: TurnContext) -> bool:
    state = context.state
    if state.pending_question_turn_number is not None or context.was_focus(FocusKind.BID):
        return False
    if state.asked_question_count > 0 and raise_objection(context, [ObjectionKind.BAD_EXPERIENCE]):
        context.action.move.insert(0, SharedLine("introduce_objection"))
        return True
    if ask_product_question(context):
        return True
    if context.has_price_been_named or state.turn_number < PRICE_QUESTION_TURN_NUMBER:
        return False
    if context.action.answer is not None or state.count_event("price_question") > 1:
        return False
    context.action.move.append(SharedLine("ask_price", {"price": context.product.list_price}))
    context.set_focus(FocusKind.PRICE_QUESTION)
    return True


def fill_empty_reply(context: TurnContext) -> None:
    """Reply to a line that no rule had a response to."""
    state, action, analysis = context.state, context.action, context.utterance.analysis
    if action.reaction or action.has_content:
        return
    is_backchannel = analysis.word_count <= MAX_BACKCHANNEL_WORD_COUNT and (
        analysis.yes_no_answer is not None
        or not context.utterance.content_stems
        or context.utterance.has_act(DialogueAct.AFFIRM, DialogueAct.DENY)
    )
    topic = context.get_focus_subject(FocusKind.TOPIC)
    if context.was_focus(FocusKind.BID) and state.buyer_offer is not None:
        intent = "bid_pending" if is_backchannel else "same_bid"
        if analysis.yes_no_answer is False:
            intent = "bid_rejected"
        action.move.append(SharedLine(intent, {"bid": state.buyer_offer}))
    elif context.was_focus(FocusKind.PRICE_QUESTION):
        action.move.append(SharedLine("ask_for_number"))
    elif is_backchannel and topic is not None and not is_exhausted(context, Topic(topic)):
        context.can_earn = False
        answer_topic(context, Topic(topic))
    elif is_backchannel and state.buyer_offer is not None and not context.is_price_acceptable:
        state_bid(context, state.buyer_offer, "same_bid")
    elif context.utterance.has_act(DialogueAct.DENY):
        action.react(SharedLine("acknowledge"))
    else:
        is_off_topic = len(context.utterance.content_stems) >= 3
        intent = "go_on" if is_backchannel else "off_topic" if is_off_topic else "clarify"
        action.move.append(SharedLine(intent))
