"""Whether the seller showed that they heard the buyer."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.disclosure import (
    disclose_concern,
    get_concerns,
    give_concern_detail,
    is_willing_to_disclose,
)
from engine.buyer.answering.topics import GENERAL_TOPICS
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.remarks import (
    PROPOSAL_PATTERNS,
    find_intent,
    react_to_personal_remark,
)
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind
from engine.buyer.tuning import MIN_SHARED_STEM_COUNT
from engine.buyer.understanding.question_forms import QuestionForm
from engine.labels import DialogueAct, Mood, Topic
from engine.persona import Concern

SECOND_PERSON_PATTERN = re.compile(r"\b(?:you|your|so|sounds)\b")
# Reflecting a plain remark earns this fraction of what reflecting a concern does.
REMARK_REFLECTION_WEIGHT = 0.4
MAX_IGNORED_CONCERN_TURN_COUNT = 2


def assess_listening(context: TurnContext) -> None:
    if not context.can_earn:
        return
    if (concern := find_reflected_concern(context)) is not None:
        acknowledge_concern_reflection(context, concern)
    elif context.utterance.has_act(DialogueAct.REFLECTION) and not context.is_price_talk:
        acknowledge_remark_reflection(context)
    if context.utterance.has_act(DialogueAct.EMPATHY):
        acknowledge_empathy(context)


def find_reflected_concern(context: TurnContext) -> Concern | None:
    """Naming a concern back to the buyer counts even when the classifier missed the act."""
    utterance, analysis = context.utterance, context.utterance.analysis
    has_act = utterance.has_act(DialogueAct.REFLECTION)
    is_implied = utterance.matches(SECOND_PERSON_PATTERN) and not (
        utterance.is_question
        or utterance.has_act(DialogueAct.VALUE_CLAIM, DialogueAct.DEMO_OFFER)
        or analysis.cited_fact_ids
        or context.is_price_talk
        or find_intent(context, PROPOSAL_PATTERNS)
    )
    if not has_act and not is_implied:
        return None
    concerns = get_concerns(context, ConcernStatus.DISCLOSED, ConcernStatus.ADDRESSED)
    concerns.sort(key=lambda item: context.state.concerns[item.id].is_reflected)
    for concern in concerns:
        is_on_topic = any(topic in concern.topics for topic in analysis.statement_topics)
        shared_count = utterance.count_shared_stems(f"{concern.disclosure} {concern.detail}")
        if (
            utterance.has_keyword(concern.keywords)
            or shared_count >= MIN_SHARED_STEM_COUNT
            or (has_act and is_on_topic)
        ):
            return concern
    return None


def acknowledge_concern_reflection(context: TurnContext, concern: Concern) -> None:
    concern_state = context.state.concerns[concern.id]
    if concern_state.is_reflected and context.utterance.analysis.cited_fact_ids:
        return
    if not concern_state.is_reflected:
        concern_state.is_reflected = True
        context.apply_effect(EffectKind.REFLECTION, concern.id)
        context.action.mood = context.action.mood or Mood.PLEASED
    context.action.react(SharedLine("understood"))
    if context.utterance.has_act(DialogueAct.OPEN_QUESTION):
        return
    if concern_state.status == ConcernStatus.DISCLOSED and context.offer_price is None:
        give_concern_detail(context, concern)
    context.is_question_handled |= is_only_a_check(context, concern)


def is_only_a_check(context: TurnContext, concern: Concern) -> bool:
    """Whether a question in the line only checks the reflection: "..., is that right?"."""
    topics = context.utterance.analysis.question_topics
    if not topics and context.utterance.question.form != QuestionForm.YES_NO:
        return False
    return all(topic in (*concern.topics, *GENERAL_TOPICS, Topic.PRIORITIES) for topic in topics)


def confirm_guess(context: TurnContext) -> bool:
    """Return True when the seller's reading of the buyer names a concern not yet disclosed."""
    utterance = context.utterance
    if (
        utterance.analysis.cited_fact_ids
        or utterance.is_question
        or not context.state.answer_counts
    ):
        return False
    for concern in get_concerns(context, ConcernStatus.UNDISCLOSED):
        if utterance.has_keyword(concern.keywords) and is_willing_to_disclose(context):
            context.action.react(SharedLine("agreed"))
            disclose_concern(context, concern)
            return True
    return False


def acknowledge_remark_reflection(context: TurnContext) -> None:
    if confirm_guess(context):
        return
    utterance, state = context.utterance, context.state
    known_remarks = [
        line
        for topic, answer_count in state.answer_counts.items()
        for line in context.persona.answers.get(topic, ())[:answer_count]
    ]
    known_text = " ".join([context.persona.opening, *known_remarks, *state.last_sentences])
    is_on_topic = any(topic in state.answer_counts for topic in utterance.analysis.statement_topics)
    shared_count = utterance.count_shared_stems(known_text)
    is_about_hidden_fact = context.was_focus(FocusKind.HIDDEN_FACT) and (
        shared_count or is_on_topic
    )
    if (
        shared_count >= MIN_SHARED_STEM_COUNT
        or (shared_count and is_on_topic)
        or is_about_hidden_fact
    ):
        if state.count_event("remark_reflection") == 1:
            context.apply_effect(EffectKind.REFLECTION, weight=REMARK_REFLECTION_WEIGHT)
        context.action.react(SharedLine("agreed"))
    elif not utterance.is_question and not utterance.has_act(DialogueAct.VALUE_CLAIM):
        is_close = shared_count > 0 or is_on_topic or context.previous_focus is not None
        context.action.react(SharedLine("roughly_agreed" if is_close else "not_said"))


def acknowledge_empathy(context: TurnContext) -> None:
    """Empathy counts only after the buyer shared a worry."""
    focus = context.previous_focus
    if focus is None or focus.kind not in (
        FocusKind.CONCERN,
        FocusKind.OBJECTION,
        FocusKind.HIDDEN_FACT,
    ):
        return
    if context.state.count_event(f"empathy:{focus.subject}") == 1:
        context.apply_effect(EffectKind.EMPATHY, focus.subject or None)
    if context.utterance.is_question or context.is_price_talk:
        return
    if not react_to_personal_remark(context):
        context.action.react(SharedLine("thanks_for_empathy"))


def notice_ignored_concern(context: TurnContext) -> None:
    """Penalize selling straight past a concern that the buyer has just disclosed."""
    utterance = context.utterance
    concern_id = context.get_focus_subject(FocusKind.CONCERN)
    if concern_id is None or context.state.concerns[concern_id].status != ConcernStatus.DISCLOSED:
        return
    disclosure_turn_number = context.state.concerns[concern_id].disclosure_turn_number
    if context.state.turn_number - disclosure_turn_number > MAX_IGNORED_CONCERN_TURN_COUNT:
        return
    concern = context.persona.get_concern(concern_id)
    is_selling = (
        context.has_effect(EffectKind.GENERIC_PITCH)
        or context.offer_price is not None
        or (utterance.is_confident_close and not utterance.is_temperature_check)
    )
    is_responsive = utterance.has_keyword(concern.keywords) or context.has_effect(
        EffectKind.REFLECTION,
        EffectKind.EMPATHY,
        EffectKind.CONCERN_ADDRESSED,
        EffectKind.HIDDEN_FACT_USED,
        EffectKind.QUESTION_ANSWERED,
        EffectKind.LIMITATION_ADMITTED,
    )
    if is_selling and not is_responsive and context.state.count_event(f"ignored:{concern_id}") == 1:
        context.apply_effect(EffectKind.IGNORED_CONCERN, concern_id)
        context.action.react(SharedLine("ignored_concern"), Priority.MAJOR)
        context.action.answer = None
