"""Answers a question that names no topic, from what the buyer has just said."""

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.details import MAX_SUBJECT_AGE_TURN_COUNT, get_subject_lines
from engine.buyer.answering.disclosure import give_concern_detail
from engine.buyer.answering.question_kinds import prefers_short_answer
from engine.buyer.answering.topic_questions import (
    answer_general_question,
    answer_topic_question,
    answer_unscripted_question,
)
from engine.buyer.answering.topics import find_topic_by_words, is_exhausted
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.product_questions import was_question_just_asked
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind
from engine.buyer.understanding.question_forms import QuestionForm, has_question_syntax
from engine.labels import Topic

MAX_FOLLOW_UP_STEM_COUNT = 2
# A follow-up on one of these broad topics leads on to the buyer's concerns.
BROAD_TOPICS = (Topic.NEEDS, Topic.PRIORITIES, Topic.MOTIVATION)


def has_detail(context: TurnContext) -> bool:
    """Whether the buyer has more to say about their last remark."""
    if (topic := context.get_focus_subject(FocusKind.TOPIC)) is not None:
        return not is_exhausted(context, Topic(topic))
    if (concern_id := context.get_focus_subject(FocusKind.CONCERN)) is not None:
        return not context.state.concerns[concern_id].is_detailed
    return context.was_focus(FocusKind.BID, FocusKind.HINT)


def answer_follow_up(context: TurnContext) -> None:
    state, action, focus = context.state, context.action, context.previous_focus
    is_specific = bool(context.utterance.content_stems)
    asks_why = context.utterance.has_keyword(["why"]) and len(context.utterance.question.stems) <= 1
    if was_question_just_asked(context) and asks_why:
        action.answer = SharedLine("question_reason")
    elif is_specific and not has_detail(context) and (topic := find_topic_by_words(context)):
        answer_topic_question(context, [topic])
    elif focus is None:
        explain_opening(context)
    elif not is_continuation(context):
        answer_unscripted_question(context)
    elif focus.kind == FocusKind.TOPIC:
        topic = Topic(focus.subject)
        if not is_exhausted(context, topic):
            answer_topic_question(context, [topic])
        elif topic in BROAD_TOPICS:
            answer_general_question(context)
        else:
            answer_unscripted_question(context)
    elif focus.kind == FocusKind.CONCERN:
        if not give_concern_detail(context, context.persona.get_concern(focus.subject)):
            answer_unscripted_question(context)
    elif focus.kind == FocusKind.HINT and not state.is_hidden_fact_found:
        action.answer = SharedLine("private_matter")
    elif focus.kind == FocusKind.BID and is_about_bid(context):
        action.answer = SharedLine("bid_reason")
    else:
        answer_unscripted_question(context)


def is_about_bid(context: TurnContext) -> bool:
    question = context.utterance.question
    return (
        question.form == QuestionForm.REASON
        or len(question.stems) <= MAX_FOLLOW_UP_STEM_COUNT
        or context.utterance.asks_about(["number", "price", "offer", "figure"])
    )


def explain_opening(context: TurnContext) -> None:
    if context.utterance.question.form != QuestionForm.REASON:
        answer_topic_question(context, [Topic.NEEDS])
    elif context.persona.opening_refuses_price and context.state.turn_number == 1:
        context.action.answer = SharedLine("price_doubt_reason")
    else:
        answer_topic_question(context, [Topic.MOTIVATION])


def is_latest_subject(context: TurnContext, subject: str) -> bool:
    state = context.state
    return (
        state.turn_number - state.subject_turn_numbers.get(subject, 0) <= MAX_SUBJECT_AGE_TURN_COUNT
    )


def is_continuation(context: TurnContext) -> bool:
    """Whether the next written line on the current subject can pass as an answer."""
    utterance, focus = context.utterance, context.previous_focus
    if focus is None or focus.kind not in (FocusKind.TOPIC, FocusKind.CONCERN):
        return True
    subject_text = " ".join(get_subject_lines(context).get(focus.subject, ()))
    if prefers_short_answer(context, subject_text):
        return False
    if focus.subject in context.state.get_concern_ids(ConcernStatus.ADDRESSED):
        return utterance.question.form != QuestionForm.YES_NO
    return (
        (focus.kind == FocusKind.CONCERN and is_latest_subject(context, focus.subject))
        or (len(utterance.question.stems) <= 1 and not utterance.has_keyword(["about the"]))
        or utterance.count_shared_stems(subject_text) > 0
        or Topic.FOLLOW_UP in utterance.analysis.question_topics
    )


def answer_unclassified_question(context: TurnContext) -> None:
    utterance, action = context.utterance, context.action
    is_open = utterance.question.form != QuestionForm.YES_NO
    is_separate = is_open or (
        context.has_effect(EffectKind.LIMITATION_ADMITTED)
        and has_question_syntax(utterance.question.text)
    )
    if action.has_content or (action.reaction_priority >= Priority.MAJOR and not is_separate):
        return
    last_reply = " ".join(context.state.last_sentences)
    is_on_subject = context.previous_focus is not None and (
        utterance.count_shared_stems(last_reply) > 0 or utterance.refers_back
    )
    if is_on_subject or (context.was_focus(FocusKind.BID) and find_topic_by_words(context) is None):
        answer_follow_up(context)
    elif (topic := find_topic_by_words(context)) is not None:
        answer_topic_question(context, [topic])
    elif len(utterance.question.stems) <= MAX_FOLLOW_UP_STEM_COUNT and (
        is_open or context.was_focus(FocusKind.CONCERN, FocusKind.HIDDEN_FACT)
    ):
        answer_follow_up(context)
    else:
        answer_unscripted_question(context)
