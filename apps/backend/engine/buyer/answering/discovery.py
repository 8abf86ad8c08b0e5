"""Answers the seller's questions from the buyer's own life."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.details import find_factual_line, find_written_detail, give_detail
from engine.buyer.answering.disclosure import (
    disclose_concern,
    disclose_hidden_fact,
    get_concerns,
    is_willing_to_disclose,
    leads_to_concern,
)
from engine.buyer.answering.follow_ups import (
    BROAD_TOPICS,
    answer_follow_up,
    answer_unclassified_question,
)
from engine.buyer.answering.hidden_fact import (
    THIRD_PERSON_PATTERN,
    asks_about_hidden_fact,
    restate_hidden_fact,
)
from engine.buyer.answering.question_kinds import asks_about_relative, find_question_kind
from engine.buyer.answering.topic_questions import (
    answer_general_question,
    answer_topic_question,
    disclose_on_topic,
)
from engine.buyer.answering.topics import (
    GENERAL_TOPICS,
    answer_topic,
    find_topic_by_words,
    get_question_topics,
)
from engine.buyer.answering.unscripted_answers import (
    answer_by_form,
    answer_problem_question,
    asks_about_rival_feature,
)
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind
from engine.buyer.tuning import MIN_SHARED_STEM_COUNT
from engine.buyer.understanding.question_forms import FACTUAL_FORMS, QuestionForm
from engine.labels import DialogueAct, Topic

DISLIKE_PATTERN = re.compile(
    r"\b(?:not (?:you )?like|dislike|wrong with|bother|change about|hate|annoy|frustrat|nuts|crazy)"
)
PROBLEM_PATTERN = re.compile(
    r"\b(?:(?:hardest|toughest|worst) (?:part|thing)|(?:goes|gets) wrong|pain point|headache"
    r"|biggest (?:challenge|frustration|problem|bottleneck)|not working"
    r"|falls? short|give you pause)\b"
)
PLAN_CHECK_PATTERN = re.compile(r"\b(?:make sense|sound (?:good|fair|okay)|is that (?:okay|fair))$")
DEAL_BREAKER_PATTERN = re.compile(
    r"\b(?:deal ?breaker|must have"
    r"|(?:is|would|will) that (?:be )?(?:a problem|an issue|important|okay))"
)
WORRY_PATTERN = re.compile(r"\b(?:problem|issue|worr\w+|concern\w*|hesitat\w+)\b")
THIRD_PARTY_SUBJECT_PATTERN = re.compile(
    r"^(?:(?:what|where|how)(?: \w+)? )?(?:does (?!it|that|this|your (?:work|job|day|week)|the)"
    r"|is (?:he|she)\b)"
)
FIRST_PERSON_TOPICS = (Topic.HOBBIES, Topic.WORK, Topic.COMMUTE)
MAX_QUESTION_COUNT = 3


def answer_question(context: TurnContext) -> None:
    utterance = context.utterance
    if context.is_question_handled:
        return
    if asks_about_hidden_fact(context):
        disclose_hidden_fact(context)
        return
    if context.has_effect(EffectKind.LIMITATION_ADMITTED) and utterance.matches(
        DEAL_BREAKER_PATTERN
    ):
        context.action.answer = SharedLine("not_deal_breaker")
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
    is_answered_offer = utterance.question.form == QuestionForm.HYPOTHETICAL and (
        context.action.reaction is not None
    )
    if not utterance.is_question or is_embedded_question or is_answered_offer:
        return
    topics = get_question_topics(context)
    if utterance.analysis.text.count("?") > MAX_QUESTION_COUNT:
        context.action.react(SharedLine("too_many_questions"), Priority.MAJOR)
        context.can_earn = False
    if not any(rule(context, topics) for rule in SPECIFIC_QUESTION_RULES):
        answer_by_topic(context, topics)


def answer_by_topic(context: TurnContext, topics: list[Topic]) -> None:
    if is_problem_question(context, topics) or (topics and is_general_question(context, topics[0])):
        answer_general_question(context)
    elif not topics:
        answer_unclassified_question(context)
    elif topics[0] == Topic.FOLLOW_UP or is_about_last_remark(context):
        answer_follow_up(context)
    elif topics[0] == Topic.IMPRESSION and find_question_kind(context) is not None:
        answer_by_form(context)
    elif topics[0] == Topic.IMPRESSION:
        give_impression(context)
    else:
        answer_topic_question(context, topics)


def is_about_last_remark(context: TurnContext) -> bool:
    if context.utterance.has_keyword(["makes you say", "why do you say", "what do you mean"]):
        return True
    is_after_disclosure = context.was_focus(FocusKind.CONCERN, FocusKind.HIDDEN_FACT)
    return is_after_disclosure and context.utterance.matches(THIRD_PERSON_PATTERN)


def is_problem_question(context: TurnContext, topics: list[Topic]) -> bool:
    """Whether the seller asks what goes wrong, on a topic that leads to no concern by itself."""
    names_problem = PROBLEM_PATTERN.search(context.utterance.question.text) is not None
    return names_problem and not leads_to_concern(context, topics)


def is_general_question(context: TurnContext, topic: Topic) -> bool:
    utterance = context.utterance
    return (
        topic == Topic.CONCERNS
        or (topic == Topic.IMPRESSION and utterance.matches(DISLIKE_PATTERN))
        or (topic == Topic.FOLLOW_UP and utterance.matches(WORRY_PATTERN))
        or (
            (topic in BROAD_TOPICS or utterance.matches(DISLIKE_PATTERN))
            and utterance.has_keyword(["what else", "anything else"])
        )
    )


def uncover_concern_by_wording(context: TurnContext, topics: list[Topic]) -> bool:
    """A question that names the concern uncovers it, whichever topic the classifier chose."""
    utterance = context.utterance
    if not is_willing_to_disclose(context):
        return False
    is_unspecific = not topics or topics[0] in (Topic.CONCERNS, Topic.FOLLOW_UP)
    is_probing = (
        is_unspecific
        or utterance.matches(WORRY_PATTERN)
        or utterance.question.text.startswith(("is that", "does that"))
    )
    for concern in get_concerns(context, ConcernStatus.UNDISCLOSED):
        if utterance.paraphrases(concern.question) or (
            (
                is_probing
                or utterance.count_shared_stems(concern.disclosure) >= MIN_SHARED_STEM_COUNT
            )
            and utterance.has_keyword(concern.keywords)
        ):
            disclose_concern(context, concern)
            return True
    return False


def disclose_named_concern(context: TurnContext) -> bool:
    """Return True when a question on no particular fact has a keyword of an undisclosed concern."""
    utterance = context.utterance
    if not is_willing_to_disclose(context) or asks_about_rival_feature(context):
        return False
    if utterance.question.form in FACTUAL_FORMS - {QuestionForm.LOCATION}:
        return False
    for concern in get_concerns(context, ConcernStatus.UNDISCLOSED):
        if utterance.asks_about(concern.keywords):
            disclose_concern(context, concern)
            return True
    return False


def is_outside_topics(context: TurnContext, topics: list[Topic]) -> bool:
    """The persona's answers are about the buyer, so they fit no question about anyone else."""
    utterance = context.utterance
    is_hypothetical = utterance.question.form == QuestionForm.HYPOTHETICAL
    is_about_third_party = (
        bool(topics)
        and topics[0] in FIRST_PERSON_TOPICS
        and THIRD_PARTY_SUBJECT_PATTERN.search(utterance.question.text) is not None
    )
    return (
        asks_about_rival_feature(context)
        or is_about_third_party
        or (asks_about_relative(context) and topics[:1] != [Topic.DECISION_MAKERS])
        or is_hypothetical
        or (utterance.is_tag_question and not leads_to_concern(context, topics))
    )


def answer_detail_question(context: TurnContext, topics: list[Topic]) -> bool:
    """Return True for a question about a particular, which a topic's next line would not fit."""
    if context.repeated_turn_number is not None or topics[:1] == [Topic.CONCERNS]:
        return False
    if (detail := find_written_detail(context, topics)) is not None:
        give_detail(context, detail)
        if topics and topics[0] == detail.subject:
            disclose_on_topic(context, topics)
        return True
    if disclose_named_concern(context):
        return True
    if is_outside_topics(context, topics):
        answer_by_form(context)
        return True
    is_new_topic = bool(topics) and not (
        topics[0] in context.state.answer_counts or topics[0] in GENERAL_TOPICS
    )
    opens_topic = is_new_topic and not context.utterance.refers_back
    if not (opens_topic and leads_to_concern(context, topics)) and answer_problem_question(context):
        return True
    if opens_topic:
        return False
    if context.utterance.question.form not in FACTUAL_FORMS or context.was_focus(FocusKind.BID):
        return False
    if (detail := find_factual_line(context, topics)) is not None:
        give_detail(context, detail)
        if topics and topics[0] == detail.subject:
            disclose_on_topic(context, topics)
    elif is_new_topic or (not topics and find_topic_by_words(context) is not None):
        return False
    else:
        answer_by_form(context)
    return True


def give_impression(context: TurnContext) -> None:
    """After a pitch or a price, the reaction to it already answers "how does that sound?"."""
    state, action = context.state, context.action
    if action.reaction_priority >= Priority.MAJOR or action.has_content:
        return
    if context.utterance.matches(PLAN_CHECK_PATTERN) and not context.has_price_been_named:
        action.answer = SharedLine("accept_plan")
    elif state.is_ready_to_buy:
        action.answer = SharedLine("good_impression")
    elif state.answer_counts.get(Topic.IMPRESSION):
        action.answer = SharedLine("undecided")
    else:
        answer_topic(context, Topic.IMPRESSION)


# The first of these that returns True has answered the question.
SPECIFIC_QUESTION_RULES = (uncover_concern_by_wording, answer_detail_question, restate_hidden_fact)
