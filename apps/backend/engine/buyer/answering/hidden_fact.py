"""Recognizes the questions that lead to the hidden fact or return to it."""

import re

from engine.buyer.answering.details import find_written_detail
from engine.buyer.answering.disclosure import is_willing_to_disclose
from engine.buyer.context import TurnContext
from engine.buyer.rendering.sentences import split_sentences
from engine.buyer.state import FocusKind, HiddenFactStatus
from engine.buyer.tuning import (
    MIN_CONFIDENT_PROBABILITY,
    MIN_SHARED_STEM_COUNT,
    MIN_TRUST_TO_EXPLAIN_HINT,
)
from engine.buyer.understanding.utterance import get_content_stems
from engine.labels import DialogueAct, Topic

COVER_STORY_TOPICS = (Topic.TIMELINE, Topic.MOTIVATION, Topic.FUTURE_PLANS, Topic.PETS)
THIRD_PERSON_PATTERN = re.compile(r"\b(?:he|she|him|his|her)\b")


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
    if not utterance.is_question or utterance.is_temperature_check:
        return False
    topics = utterance.analysis.question_topics
    is_on_topic = any(topic in hidden_fact.topics for topic in topics)
    if context.was_focus(FocusKind.HINT):
        is_trusted = context.state.trust >= MIN_TRUST_TO_EXPLAIN_HINT
        is_follow_up = not topics or Topic.FOLLOW_UP in topics
        return utterance.count_shared_stems(hidden_fact.hint) > 0 or (
            is_trusted and is_follow_up and not asks_for_other_detail(context)
        )
    if has_cue and is_on_topic:
        return True
    fact_text = f"{hidden_fact.question} {hidden_fact.disclosure}"
    return utterance.asks_about(hidden_fact.cues) and (
        utterance.analysis.question_topic_probability < MIN_CONFIDENT_PROBABILITY
        or utterance.count_shared_stems(fact_text) >= MIN_SHARED_STEM_COUNT
    )


def asks_for_other_detail(context: TurnContext) -> bool:
    """Whether a question that follows the hint has its own subject: "what part do you sing?"."""
    return bool(context.utterance.question.stems) and find_written_detail(context, ()) is not None


def restate_hidden_fact(context: TurnContext, topics: list[Topic]) -> bool:
    """Return True for a further question about a hidden fact that has just come out."""
    utterance, hidden_fact = context.utterance, context.persona.hidden_fact
    is_on_topic = not topics or topics[0] in (Topic.FOLLOW_UP, *hidden_fact.topics)
    is_about_fact = (is_on_topic and utterance.has_keyword(hidden_fact.cues)) or (
        utterance.matches(THIRD_PERSON_PATTERN) and utterance.has_keyword(["need", "help"])
    )
    is_open = context.state.hidden_fact_status == HiddenFactStatus.FOUND
    # The persona's answer on these topics is the cover story, which no longer holds.
    is_cover_story = is_on_topic and bool(topics) and topics[0] in COVER_STORY_TOPICS
    if not (is_open and is_about_fact) and not (
        context.state.is_hidden_fact_found and is_cover_story
    ):
        return False
    stems = get_content_stems(" ".join(hidden_fact.keywords)) | utterance.content_stems
    context.action.answer = max(
        split_sentences(hidden_fact.disclosure),
        key=lambda sentence: len(stems & get_content_stems(sentence)),
    )
    context.set_focus(FocusKind.HIDDEN_FACT)
    return True
