"""Raising an objection, and what resolves each kind."""

import re
from collections.abc import Collection

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.details import find_written_detail
from engine.buyer.answering.disclosure import get_concerns
from engine.buyer.answering.topics import GENERAL_TOPICS
from engine.buyer.bargaining.finance import explains_financing
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.remarks import PROPOSAL_PATTERNS, find_intent
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind, ObjectionStatus
from engine.buyer.understanding.question_forms import FACTUAL_FORMS, QuestionForm, fits_form
from engine.buyer.understanding.refinement import BID_REQUEST_PATTERN, REFLECTION_PATTERN
from engine.labels import DialogueAct, Mood, Topic
from engine.persona import Objection, ObjectionKind

PRICE_OBJECTIONS = (
    ObjectionKind.TOO_EXPENSIVE,
    ObjectionKind.CHEAPER_ELSEWHERE,
    ObjectionKind.MONTHLY_PAYMENT,
)
CLOSING_OBJECTIONS = (ObjectionKind.PARTNER, ObjectionKind.NEED_TO_THINK)
# A question on one of these topics, or on none, explores the objection.
EXPLORING_TOPICS = {
    ObjectionKind.TOO_EXPENSIVE: (Topic.ALTERNATIVES,),
    ObjectionKind.CHEAPER_ELSEWHERE: (Topic.ALTERNATIVES, Topic.CONDITION, Topic.WARRANTY),
    ObjectionKind.MONTHLY_PAYMENT: (Topic.MONTHLY_PAYMENT, Topic.BUDGET),
    ObjectionKind.PARTNER: (Topic.DECISION_MAKERS, Topic.FAMILY, Topic.PRIORITIES),
    ObjectionKind.NEED_TO_THINK: (Topic.TIMELINE, Topic.IMPRESSION),
    ObjectionKind.BAD_EXPERIENCE: (Topic.PAST_EXPERIENCE,),
}
RIVAL_PATTERN = re.compile(
    r"\b(?:other|they|their|theirs|that one|same|who|where|compar\w+|why .* (?:call|buy)\w*)\b"
)
UNEXPLORED_RESOLUTION_WEIGHT = 0.6
# The buyer stops raising an objection after this many user turns that do not deal with it.
MAX_UNANSWERED_TURN_COUNT = 3


def raise_objection(context: TurnContext, kinds: Collection[ObjectionKind]) -> bool:
    """Raise the persona's next objection among `kinds`. Only one is open at a time."""
    state = context.state
    if state.open_objection_kind is not None:
        return False
    for objection in context.persona.objections:
        if objection.kind in kinds and objection.kind not in state.objections:
            state.objections[objection.kind] = ObjectionStatus.RAISED
            state.last_initiative_turn_number = state.turn_number
            context.action.move.append(objection.line)
            context.action.mood = Mood.SKEPTICAL
            context.set_focus(FocusKind.OBJECTION, objection.kind)
            return True
    return False


def assess_objection_handling(context: TurnContext) -> None:
    state, action = context.state, context.action
    if state.open_objection_kind is None:
        return
    objection = context.persona.get_objection(state.open_objection_kind)
    kind = objection.kind
    is_explored = state.objections[kind] == ObjectionStatus.EXPLORED
    if context.can_earn and is_resolution(context, kind, is_explored):
        state.objections[kind] = ObjectionStatus.RESOLVED
        is_heard = is_explored or context.utterance.has_act(
            DialogueAct.EMPATHY, DialogueAct.REFLECTION
        )
        weight = 1.0 if is_heard else UNEXPLORED_RESOLUTION_WEIGHT
        context.apply_effect(EffectKind.OBJECTION_RESOLVED, kind, weight)
        action.react(objection.reaction, Priority.MAJOR)
        context.is_question_handled |= not context.utterance.has_act(DialogueAct.OPEN_QUESTION)
    elif context.can_earn and not is_explored and is_exploration(context, kind):
        state.objections[kind] = ObjectionStatus.EXPLORED
        context.apply_effect(EffectKind.OBJECTION_EXPLORED, kind)
        action.answer = select_explanation(context, objection)
        context.set_focus(FocusKind.OBJECTION, kind)
        context.is_question_handled = True
    else:
        unanswered_count = state.count_event(f"unanswered:{kind}")
        if unanswered_count == 1 and is_dismissal(context, kind):
            context.apply_effect(EffectKind.IGNORED_OBJECTION, kind)
            action.react(SharedLine("ignored_objection"), Priority.MAJOR)
        if unanswered_count >= MAX_UNANSWERED_TURN_COUNT:
            state.objections[kind] = ObjectionStatus.DROPPED


def select_explanation(context: TurnContext, objection: Objection) -> str:
    """A question about a particular gets that particular instead of `objection.detail`."""
    topics = context.utterance.analysis.question_topics
    if not context.utterance.is_question:
        return objection.detail
    if (detail := find_written_detail(context, topics)) is not None:
        return detail.line
    asks_for_amount = topics[:1] in ((Topic.MONTHLY_PAYMENT,), (Topic.BUDGET,))
    if asks_for_amount and not fits_form(objection.detail, QuestionForm.AMOUNT):
        return context.persona.answers.get(topics[0], (objection.detail,))[0]
    return objection.detail


def is_exploration(context: TurnContext, kind: ObjectionKind) -> bool:
    utterance = context.utterance
    topics = utterance.analysis.question_topics
    is_response = context.was_focus(FocusKind.OBJECTION)
    if context.offer_price is not None or utterance.is_close_attempt:
        return False
    if kind == ObjectionKind.TOO_EXPENSIVE and utterance.matches(BID_REQUEST_PATTERN):
        return False
    if utterance.question.form == QuestionForm.HYPOTHETICAL:
        return False
    if find_intent(context, PROPOSAL_PATTERNS) or utterance.has_act(DialogueAct.DEMO_OFFER):
        return False
    if not utterance.is_question:
        objection_line = context.persona.get_objection(kind).line
        is_reflection = utterance.has_act(DialogueAct.REFLECTION) and (
            utterance.count_shared_stems(objection_line) > 0
            or utterance.matches(REFLECTION_PATTERN)
        )
        return is_response and (is_reflection or utterance.has_confident_act(DialogueAct.EMPATHY))
    if any(topic in EXPLORING_TOPICS[kind] for topic in topics):
        return True
    if kind == ObjectionKind.CHEAPER_ELSEWHERE and utterance.matches(RIVAL_PATTERN):
        return True
    is_general = (not topics or topics[0] in GENERAL_TOPICS) and (
        utterance.question.form not in FACTUAL_FORMS or not utterance.question.stems
    )
    return is_response and is_general and not utterance.has_act(DialogueAct.PRICE_REQUEST)


def is_resolution(context: TurnContext, kind: ObjectionKind, is_explored: bool) -> bool:
    utterance, analysis = context.utterance, context.utterance.analysis
    if utterance.has_confident_act(DialogueAct.PRESSURE):
        return False
    is_response = context.was_focus(FocusKind.OBJECTION)
    shows_value = context.has_effect(EffectKind.CONCERN_ADDRESSED, EffectKind.HIDDEN_FACT_USED) or (
        bool(analysis.cited_fact_ids) if is_response else bool(context.new_fact_ids)
    )
    if is_response and utterance.has_act(DialogueAct.VALUE_CLAIM):
        known_concerns = get_concerns(context, ConcernStatus.ADDRESSED)
        shows_value |= any(utterance.has_keyword(concern.keywords) for concern in known_concerns)
    offers_support = utterance.has_act(DialogueAct.DECISION_SUPPORT)
    offers_proof = (
        offers_support
        or utterance.has_act(DialogueAct.DEMO_OFFER)
        or find_intent(context, PROPOSAL_PATTERNS) == "accept_documents"
    )
    match kind:
        case ObjectionKind.TOO_EXPENSIVE | ObjectionKind.CHEAPER_ELSEWHERE:
            gives_something = context.offer_price is not None or bool(analysis.add_on_ids)
            return shows_value or (utterance.is_trade and gives_something)
        case ObjectionKind.MONTHLY_PAYMENT:
            shows_savings = shows_value and Topic.FUEL_ECONOMY in analysis.statement_topics
            return shows_savings or explains_financing(context)
        case ObjectionKind.PARTNER:
            return offers_support or (is_explored and shows_value)
        case ObjectionKind.NEED_TO_THINK:
            return offers_proof or (is_explored and shows_value)
        case ObjectionKind.BAD_EXPERIENCE:
            reassures = utterance.has_act(
                DialogueAct.EMPATHY, DialogueAct.REASSURANCE, DialogueAct.APOLOGY
            )
            return offers_proof or (is_explored and (shows_value or (is_response and reassures)))


def is_dismissal(context: TurnContext, kind: ObjectionKind) -> bool:
    """Whether the seller pressed on with the sale straight after the objection."""
    utterance = context.utterance
    if not context.was_focus(FocusKind.OBJECTION) or context.effects or utterance.is_question:
        return False
    if context.offer_price is not None or utterance.has_act(DialogueAct.PRICE_HOLD):
        return False
    return utterance.is_confident_close or (
        kind not in PRICE_OBJECTIONS and bool(utterance.analysis.cited_fact_ids)
    )
