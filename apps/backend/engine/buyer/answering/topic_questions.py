"""Answers a question on a topic, and discloses what the question leads to."""

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.details import find_line_by_words, give_detail
from engine.buyer.answering.disclosure import (
    disclose_concern,
    disclose_hidden_fact,
    get_concerns,
    give_concern_detail,
    give_hint,
    is_willing_to_disclose,
)
from engine.buyer.answering.question_kinds import prefers_short_answer
from engine.buyer.answering.topics import answer_topic, is_exhausted
from engine.buyer.answering.unscripted_answers import answer_by_form
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind, HiddenFactStatus
from engine.buyer.tuning import MIN_CONFIDENT_PROBABILITY, MIN_TRUST_FOR_GENERAL_QUESTION
from engine.buyer.understanding.question_forms import QuestionForm
from engine.buyer.understanding.utterance import get_content_stems
from engine.labels import Topic


def answer_topic_question(context: TurnContext, topics: list[Topic]) -> None:
    topic = topics[0]
    if (subject := context.get_focus_subject(FocusKind.CONCERN)) is not None:
        concern = context.persona.get_concern(subject)
        is_about_concern = topic in concern.topics and (
            topic in context.state.answer_counts or context.utterance.has_keyword(concern.keywords)
        )
        is_quoting = context.offer_price is not None
        fits_detail = not is_quoting and not prefers_short_answer(context, concern.detail)
        if is_about_concern and fits_detail and give_concern_detail(context, concern):
            return
    if is_exhausted(context, topic) and is_new_question(context, topic):
        answer_unscripted_question(context)
    elif is_off_script(context, topic):
        answer_by_form(context)
    else:
        answer_topic(context, topic)
    disclose_on_topic(context, topics)


def is_off_script(context: TurnContext, topic: Topic) -> bool:
    """A topic's first line answers its usual questions, but a later line answers few."""
    lines = context.persona.answers.get(topic, ())
    is_topic_unsure = (
        context.utterance.analysis.question_topic_probability < MIN_CONFIDENT_PROBABILITY
    )
    if topic in context.state.answer_counts and lines:
        return prefers_short_answer(context, lines[-1])
    return is_topic_unsure and prefers_short_answer(context, " ".join((topic, *lines)))


def is_new_question(context: TurnContext, topic: Topic) -> bool:
    """Whether the question asks for something that the answers on `topic` do not mention."""
    utterance = context.utterance
    known_text = " ".join((topic.replace("_", " "), *context.persona.answers.get(topic, ())))
    return (
        context.repeated_turn_number is None
        and context.get_focus_subject(FocusKind.TOPIC) == topic
        and utterance.question.stems.isdisjoint(get_content_stems(known_text))
    )


def disclose_on_topic(context: TurnContext, topics: list[Topic]) -> None:
    state, topic = context.state, topics[0]
    if not is_willing_to_disclose(context):
        return
    for concern in get_concerns(context, ConcernStatus.UNDISCLOSED):
        is_on_second_topic = any(item in concern.topics for item in topics[1:2])
        if topic in concern.topics or (
            is_on_second_topic and context.utterance.count_shared_stems(concern.question) > 0
        ):
            disclose_concern(context, concern)
            return
    if topic not in context.persona.hidden_fact.topics or state.is_hidden_fact_found:
        return
    if state.hidden_fact_status == HiddenFactStatus.HIDDEN:
        give_hint(context)
    elif state.event_counts.get(EffectKind.REFLECTION) or state.is_ready_to_buy:
        disclose_hidden_fact(context)


def answer_general_question(context: TurnContext) -> None:
    """An unspecific question yields a new concern only once the earlier ones were heard."""
    state, action = context.state, context.action
    open_concerns = get_concerns(context, ConcernStatus.DISCLOSED)
    undisclosed_concerns = get_concerns(context, ConcernStatus.UNDISCLOSED)
    is_heard = all(
        state.concerns[concern.id].is_detailed or f"empathy:{concern.id}" in state.event_counts
        for concern in open_concerns
    )
    is_trusted = context.can_earn and state.trust >= MIN_TRUST_FOR_GENERAL_QUESTION
    is_at_close = state.buyer_offer is not None and bool(open_concerns)
    if undisclosed_concerns and is_heard and is_trusted and not is_at_close:
        disclose_concern(context, undisclosed_concerns[0])
    elif open_concerns:
        concern = open_concerns[0]
        is_current = context.get_focus_subject(FocusKind.CONCERN) == concern.id
        if not (is_current and give_concern_detail(context, concern)):
            action.react(SharedLine("same_concern"))
            action.answer = concern.disclosure
            context.set_focus(FocusKind.CONCERN, concern.id)
    elif undisclosed_concerns:
        answer_guardedly(context)
    else:
        action.answer = SharedLine("no_concerns" if context.is_price_acceptable else "only_price")


def answer_guardedly(context: TurnContext) -> None:
    """A buyer who withholds a concern still says what matters in general. It earns nothing."""
    if Topic.PRIORITIES in context.state.answer_counts:
        context.action.answer = SharedLine("withheld_concern")
        return
    context.can_earn = False
    context.action.react(SharedLine("introduce_priorities"), Priority.MAJOR)
    answer_topic(context, Topic.PRIORITIES)


def answer_unscripted_question(context: TurnContext) -> None:
    question = context.utterance.question
    if (detail := find_line_by_words(context)) is not None:
        give_detail(context, detail)
    elif context.action.reaction is not None and context.utterance.analysis.cited_fact_ids:
        return  # The question only rounds off a pitch, which already has its reaction.
    elif question.form == QuestionForm.OPEN and not question.stems:
        context.action.answer = SharedLine("nothing_to_add")
    else:
        answer_by_form(context)
