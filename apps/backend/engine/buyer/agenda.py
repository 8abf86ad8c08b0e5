"""What the buyer brings up unprompted."""

from engine.buyer.action import BuyerAction, Priority, SharedLine
from engine.buyer.closing import request_confirmation, signal_readiness
from engine.buyer.context import TurnContext
from engine.buyer.disclosure import get_concerns
from engine.buyer.objections import raise_objection
from engine.buyer.product_questions import ask_product_question
from engine.buyer.state import BuyerState, ConcernStatus, FocusKind
from engine.buyer.topics import answer_topic, is_exhausted
from engine.buyer.tuning import WRAP_UP_TIMES_SEC
from engine.labels import DialogueAct, Topic
from engine.persona import ObjectionKind

# The buyer asks about the price unprompted from this user turn on.
PRICE_QUESTION_TURN_NUMBER = 7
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
    if context.was_focus(FocusKind.CONFIRMATION) and context.is_price_acceptable:
        request_confirmation(context)
        return
    if state.focus is not None and state.focus.kind != FocusKind.TOPIC:
        return
    is_idle = action.answer is None and action.reaction_priority < Priority.MAJOR
    turn_count = state.turn_number - state.last_initiative_turn_number
    is_due = turn_count >= context.tactics.initiative_interval
    if state.is_ready_to_buy and context.is_price_acceptable and state.seller_offer is not None:
        if action.answer is None:
            signal_readiness(context)
    elif get_concerns(context, ConcernStatus.DISCLOSED) or state.open_objection_kind:
        if is_idle:
            return_to_open_issue(context)
    elif is_idle and state.turn_number <= 2 and not state.answer_counts and not context.effects:
        if action.reaction is not None:
            action.move.append(SharedLine("invite_pitch"))
    elif (is_due or is_idle) and raise_next_item(context):
        state.last_initiative_turn_number = state.turn_number


def return_to_open_issue(context: TurnContext) -> None:
    open_concerns = get_concerns(context, ConcernStatus.DISCLOSED)
    if context.was_focus(FocusKind.CONCERN, FocusKind.OBJECTION) and context.previous_focus:
        context.action.move.append(SharedLine("invite_solution"))
        context.state.focus = context.previous_focus
    elif open_concerns and context.state.count_event(f"reminder:{open_concerns[0].id}") == 1:
        context.action.move += [SharedLine("return_to_concern"), open_concerns[0].disclosure]
        context.set_focus(FocusKind.CONCERN, open_concerns[0].id)


def raise_next_item(context: TurnContext) -> bool:
    state = context.state
    if state.pending_question_turn_number is not None or context.was_focus(FocusKind.BID):
        return False
    if state.asked_question_count > 0 and raise_objection(context, [ObjectionKind.BAD_EXPERIENCE]):
        return True
    if ask_product_question(context):
        return True
    has_price_talk = state.seller_offer is not None or state.buyer_offer is not None
    if has_price_talk or state.turn_number < PRICE_QUESTION_TURN_NUMBER:
        return False
    if context.action.answer is not None or state.count_event("price_question") > 2:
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
        intent = "bid_rejected" if analysis.yes_no_answer is False else "bid_pending"
        action.move.append(SharedLine(intent, {"bid": state.buyer_offer}))
    elif context.was_focus(FocusKind.PRICE_QUESTION):
        action.move.append(SharedLine("ask_for_number"))
    elif is_backchannel and topic is not None and not is_exhausted(context, Topic(topic)):
        context.can_earn = False
        answer_topic(context, Topic(topic))
    else:
        is_off_topic = len(context.utterance.content_stems) >= 3
        intent = "go_on" if is_backchannel else "off_topic" if is_off_topic else "clarify"
        action.move.append(SharedLine(intent))
        action.is_fallback = True
