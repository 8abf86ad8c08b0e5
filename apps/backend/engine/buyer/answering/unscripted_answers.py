"""Answers a question that the persona has no line for, by the kind of answer that it expects."""

import re

from engine.buyer.action import SharedLine
from engine.buyer.answering.disclosure import give_concern_detail
from engine.buyer.answering.question_kinds import find_question_kind
from engine.buyer.context import TurnContext
from engine.buyer.state import FocusKind
from engine.buyer.understanding.question_forms import FACTUAL_FORMS, QuestionForm
from engine.buyer.understanding.utterance import get_content_stems
from engine.persona import ObjectionKind

PREFERENCE_PATTERN = re.compile(
    r"\b(?:want|need|prefer|care|interested|important|matter|looking for|would you like"
    r"|must have|deal ?breaker)\b"
)
WILLINGNESS_PATTERN = re.compile(r"^(?:would|could|can|will) you\b|\b(?:open|willing) to\b")
HARDSHIP_PATTERN = re.compile(
    r"\b(?:worr\w+|bother\w*|stress\w*|scar\w+|frustrat\w+|hard|tough|big deal|main|biggest"
    r"|problem|issue)\b"
)
RIVAL_PRODUCT_PATTERN = re.compile(
    r"\b(?:does|is|did) (?:theirs|his|hers|that one|the other \w+|the (?:\w+ ){1,2}one)\b"
)
PROBLEM_FOCUS_KINDS = (FocusKind.CONCERN, FocusKind.HIDDEN_FACT, FocusKind.OBJECTION)
# After a rival offer, "does it have..." and "does the Carlton have..." are about the rival.
RIVAL_FEATURE_PATTERN = re.compile(
    r"^(?:(?:does|did|do|will) (?!you|this)(?:\w+ ){1,3}(?:have|come|include|offer|give)"
    r"|is (?:it|that|his) an?)\b"
)
NEGATION_PATTERN = re.compile(r"n't\b|\b(?:no|not|never)\b", re.IGNORECASE)
PROBLEM_FORMS = (QuestionForm.WELLBEING, QuestionForm.IMPACT, QuestionForm.BENEFIT)


def answer_problem_question(context: TurnContext) -> bool:
    """Return True for a question on how a problem affects the buyer, or what a fix would mean."""
    form = context.utterance.question.form
    if form not in PROBLEM_FORMS:
        return False
    if form == QuestionForm.WELLBEING and not context.was_focus(*PROBLEM_FOCUS_KINDS):
        return False
    concern_id = context.get_focus_subject(FocusKind.CONCERN)
    concern = context.persona.get_concern(concern_id) if concern_id else None
    if not (concern and form != QuestionForm.BENEFIT and give_concern_detail(context, concern)):
        context.action.answer = SharedLine(f"answer_{form}")
    return True


def asks_about_rival_feature(context: TurnContext) -> bool:
    utterance = context.utterance
    is_after_rival_offer = (
        context.get_focus_subject(FocusKind.OBJECTION) == ObjectionKind.CHEAPER_ELSEWHERE
    )
    return utterance.matches(RIVAL_PRODUCT_PATTERN) or (
        is_after_rival_offer and RIVAL_FEATURE_PATTERN.search(utterance.question.text) is not None
    )


def restates_last_reply(context: TurnContext) -> bool:
    """Whether the question only checks what the buyer has just said: "an hour each way?"."""
    stems = context.utterance.question.stems
    last_reply = " ".join(context.state.last_sentences)
    is_negated = NEGATION_PATTERN.search(last_reply) is not None
    return bool(stems) and not is_negated and stems <= get_content_stems(last_reply)


def answer_by_form(context: TurnContext) -> None:
    """Answer without inventing a particular of the persona's life."""
    context.action.answer = SharedLine(select_intent_by_form(context))


def select_intent_by_form(context: TurnContext) -> str:
    utterance = context.utterance
    form = utterance.question.form
    if not asks_about_rival_feature(context) and (intent := find_question_kind(context)):
        return intent
    if form == QuestionForm.YES_NO or utterance.is_tag_question:
        return select_yes_no_intent(context)
    if form == QuestionForm.CHOICE:
        return "unknown_choice" if utterance.matches(PREFERENCE_PATTERN) else "answer_both"
    if form in FACTUAL_FORMS or form == QuestionForm.REASON:
        return f"unknown_{form}"
    if form in (*PROBLEM_FORMS, QuestionForm.HYPOTHETICAL):
        return f"answer_{form}"
    is_about_subject = context.previous_focus is not None and utterance.refers_back
    return "skip_detail" if is_about_subject else "unknown_open_question"


def select_yes_no_intent(context: TurnContext) -> str:
    utterance = context.utterance
    text = utterance.question.text
    if asks_about_rival_feature(context):
        return "unknown_rival_feature"
    if restates_last_reply(context):
        return "agreed"
    if utterance.is_tag_question:
        return "concede_point"
    if context.was_focus(*PROBLEM_FOCUS_KINDS) and utterance.matches(HARDSHIP_PATTERN):
        return "confirm_worry"
    if utterance.matches(PREFERENCE_PATTERN):
        return "unknown_preference"
    if WILLINGNESS_PATTERN.search(text):
        return "unknown_willingness"
    is_about_story = context.was_focus(FocusKind.CONCERN, FocusKind.HIDDEN_FACT)
    return "confirm_event" if is_about_story and text.startswith("did you") else "unknown_question"
