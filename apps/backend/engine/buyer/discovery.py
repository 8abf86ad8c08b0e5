"""Answers the seller's questions from the buyer's own life."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.details import (
    find_factual_line,
    find_line_by_words,
    find_written_detail,
    give_detail,
)
from engine.buyer.disclosure import (
    disclose_concern,
    disclose_hidden_fact,
    get_concerns,
    give_concern_detail,
    give_hint,
    is_willing_to_disclose,
)
from engine.buyer.effects import EffectKind
from engine.buyer.product_questions import was_question_just_asked
from engine.buyer.question_forms import FACTUAL_FORMS, QuestionForm
from engine.buyer.state import ConcernStatus, FocusKind, HiddenFactStatus
from engine.buyer.topics import (
    GENERAL_TOPICS,
    answer_topic,
    find_topic_by_words,
    get_question_topics,
    is_exhausted,
)
from engine.buyer.tuning import MIN_TRUST_FOR_GENERAL_QUESTION, MIN_TRUST_TO_EXPLAIN_HINT
from engine.buyer.unscripted import answer_by_form, answer_problem_question
from engine.buyer.utterance import get_content_stems
from engine.labels import DialogueAct, Topic

DISLIKE_PATTERN = re.compile(r"\b(?:not (?:you )?like|dislike|wrong with|bother|change about)")
WORRY_PATTERN = re.compile(r"\b(?:problem|issue|worr\w+|concern\w*|hesitat\w+)\b")
THIRD_PERSON_PATTERN = re.compile(r"\b(?:he|she|him|his|her)\b")
MAX_QUESTION_COUNT = 3
MAX_FOLLOW_UP_STEM_COUNT = 2
# A follow-up on one of these broad topics leads on to the buyer's concerns.
BROAD_TOPICS = (Topic.NEEDS, Topic.PRIORITIES, Topic.MOTIVATION)


def answer_question(context: TurnContext) -> None:
    utterance = context.utterance
    if context.is_question_handled:
        return
    if asks_about_hidden_fact(context):
        disclose_hidden_fact(context)
        return
    if utterance.asks_for_terms:
        answer_general_question(context)
        return
    if utterance.is_temperature_check and not utterance.analysis.question_topics[1:]:
        give_impression(context)
        return
    is_embedded_question = "?" not in utterance.analysis.text and (
        context.has_effect(EffectKind.CONCERN_ADDRESSED, EffectKind.HIDDEN_FACT_USED)
        and not utterance.has_confident_act(DialogueAct.OPEN_QUESTION)
        and not utterance.has_confident_act(DialogueAct.CLOSED_QUESTION)
    )
    if not utterance.is_question or is_embedded_question:
        return
    topics = get_question_topics(context)
    if utterance.analysis.text.count("?") > MAX_QUESTION_COUNT:
        context.action.react(SharedLine("too_many_questions"), Priority.MAJOR)
        context.can_earn = False
    if not any(rule(context, topics) for rule in SPECIFIC_QUESTION_RULES):
        answer_by_topic(context, topics)


def answer_by_topic(context: TurnContext, topics: list[Topic]) -> None:
    if not topics:
        answer_unclassified_question(context)
    elif is_general_question(context, topics[0]):
        answer_general_question(context)
    elif topics[0] == Topic.FOLLOW_UP or is_about_disclosed_person(context):
        answer_follow_up(context)
    elif topics[0] == Topic.IMPRESSION:
        give_impression(context)
    else:
        answer_topic_question(context, topics)


def is_about_disclosed_person(context: TurnContext) -> bool:
    is_after_disclosure = context.was_focus(FocusKind.CONCERN, FocusKind.HIDDEN_FACT)
    return is_after_disclosure and context.utterance.matches(THIRD_PERSON_PATTERN)


def is_general_question(context: TurnContext, topic: Topic) -> bool:
    utterance = context.utterance
    return (
        topic == Topic.CONCERNS
        or (topic == Topic.IMPRESSION and utterance.matches(DISLIKE_PATTERN))
        or (topic == Topic.FOLLOW_UP and utterance.matches(WORRY_PATTERN))
        or (topic in BROAD_TOPICS and utterance.has_keyword(["what else", "anything else"]))
    )


def asks_about_hidden_fact(context: TurnContext) -> bool:
    utterance, hidden_fact = context.utterance, context.persona.hidden_fact
    if context.state.is_hidden_fact_found or not is_willing_to_disclose(context):
        return False
    if utterance.paraphrases(hidden_fact.question):
        return True
    is_hinted = context.state.hidden_fact_status == HiddenFactStatus.HINTED
    has_cue = utterance.has_keyword(hidden_fact.cues)
    is_echo = utterance.has_act(DialogueAct.REFLECTION) or utterance.analysis.text.endswith("?")
    if is_hinted and has_cue:
        return utterance.is_question or is_echo
    if not utterance.is_question:
        return False
    topics = utterance.analysis.question_topics
    is_on_topic = any(topic in hidden_fact.topics for topic in topics)
    if context.was_focus(FocusKind.HINT):
        is_trusted = context.state.trust >= MIN_TRUST_TO_EXPLAIN_HINT
        return utterance.count_shared_stems(hidden_fact.hint) > 0 or (
            is_trusted and (not topics or Topic.FOLLOW_UP in topics)
        )
    return has_cue and is_on_topic


def restate_hidden_fact(context: TurnContext, topics: list[Topic]) -> bool:
    """Return True for a further question about a hidden fact that has just come out."""
    utterance, hidden_fact = context.utterance, context.persona.hidden_fact
    is_on_topic = not topics or topics[0] in (Topic.FOLLOW_UP, *hidden_fact.topics)
    is_about_fact = (is_on_topic and utterance.has_keyword(hidden_fact.cues)) or (
        utterance.matches(THIRD_PERSON_PATTERN) and utterance.has_keyword(["need", "help"])
    )
    is_open = context.state.hidden_fact_status == HiddenFactStatus.FOUND
    if is_open and is_about_fact:
        context.action.answer = hidden_fact.disclosure
    return is_open and is_about_fact


def uncover_concern_by_wording(context: TurnContext, topics: list[Topic]) -> bool:
    """A question that names the concern uncovers it, whichever topic the classifier chose."""
    utterance = context.utterance
    if not is_willing_to_disclose(context):
        return False
    is_unspecific = not topics or topics[0] in (Topic.CONCERNS, Topic.FOLLOW_UP)
    is_probing = is_unspecific or utterance.matches(WORRY_PATTERN)
    for concern in get_concerns(context, ConcernStatus.UNDISCLOSED):
        if utterance.paraphrases(concern.question) or (
            is_probing and utterance.has_keyword(concern.keywords)
        ):
            disclose_concern(context, concern)
            return True
    return False


def answer_detail_question(context: TurnContext, topics: list[Topic]) -> bool:
    """Return True for a question about a particular, which a topic's next line would not fit."""
    if context.repeated_turn_number is not None:
        return False
    if (detail := find_written_detail(context, topics)) is not None:
        give_detail(context, detail)
        if topics and topics[0] == detail.subject:
            disclose_on_topic(context, topics)
        return True
    is_new_topic = bool(topics) and not (
        topics[0] in context.state.answer_counts or topics[0] in GENERAL_TOPICS
    )
    if is_new_topic and not context.utterance.refers_back:
        return False
    if answer_problem_question(context):
        return True
    if context.utterance.question.form not in FACTUAL_FORMS or context.was_focus(FocusKind.BID):
        return False
    if (detail := find_factual_line(context, topics)) is not None:
        give_detail(context, detail)
        if topics and topics[0] == detail.subject:
            disclose_on_topic(context, topics)
    elif is_new_topic or (not topics and context.previous_focus is None):
        return False
    else:
        answer_by_form(context)
    return True


def answer_topic_question(context: TurnContext, topics: list[Topic]) -> None:
    topic = topics[0]
    if (subject := context.get_focus_subject(FocusKind.CONCERN)) is not None:
        concern = context.persona.get_concern(subject)
        is_about_concern = topic in concern.topics and (
            topic in context.state.answer_counts or context.utterance.has_keyword(concern.keywords)
        )
        if is_about_concern and give_concern_detail(context, concern):
            return
    if is_exhausted(context, topic) and is_new_question(context, topic):
        answer_unscripted_question(context)
    else:
        answer_topic(context, topic)
    disclose_on_topic(context, topics)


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
    is_heard = all(state.concerns[concern.id].is_detailed for concern in open_concerns)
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
        action.answer = SharedLine("guarded")
    else:
        action.answer = SharedLine("no_concerns" if context.is_price_acceptable else "only_price")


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
    if was_question_just_asked(context) and context.utterance.has_keyword(["why"]):
        action.answer = SharedLine("question_reason")
    elif is_specific and not has_detail(context) and (topic := find_topic_by_words(context)):
        answer_topic_question(context, [topic])
    elif focus is None:
        answer_topic_question(context, [Topic.NEEDS])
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
    elif focus.kind == FocusKind.BID:
        action.answer = SharedLine("bid_reason")
    else:
        answer_unscripted_question(context)


def give_impression(context: TurnContext) -> None:
    """After a pitch or a price, the reaction to it already answers "how does that sound?"."""
    state, action = context.state, context.action
    if action.reaction_priority >= Priority.MAJOR or action.has_content:
        return
    if state.is_ready_to_buy:
        action.answer = SharedLine("good_impression")
    elif state.answer_counts.get(Topic.IMPRESSION):
        action.answer = SharedLine("undecided")
    else:
        answer_topic(context, Topic.IMPRESSION)


def answer_unclassified_question(context: TurnContext) -> None:
    utterance, action = context.utterance, context.action
    if action.reaction_priority >= Priority.MAJOR or action.has_content:
        return
    last_reply = " ".join(context.state.last_sentences)
    is_open = utterance.question.form != QuestionForm.YES_NO
    is_on_subject = context.previous_focus is not None and (
        utterance.count_shared_stems(last_reply) > 0 or utterance.refers_back
    )
    if is_on_subject:
        answer_follow_up(context)
    elif (topic := find_topic_by_words(context)) is not None:
        answer_topic_question(context, [topic])
    elif len(utterance.question.stems) <= MAX_FOLLOW_UP_STEM_COUNT and (
        is_open or context.was_focus(FocusKind.CONCERN, FocusKind.HIDDEN_FACT)
    ):
        answer_follow_up(context)
    else:
        answer_unscripted_question(context)


def answer_unscripted_question(context: TurnContext) -> None:
    question = context.utterance.question
    if (detail := find_line_by_words(context)) is not None:
        give_detail(context, detail)
    elif question.form == QuestionForm.OPEN and not question.stems:
        context.action.answer = SharedLine("nothing_to_add")
    else:
        answer_by_form(context)


# The first of these that returns True has answered the question.
SPECIFIC_QUESTION_RULES = (uncover_concern_by_wording, answer_detail_question, restate_hidden_fact)
