"""The buyer's own questions about the product, checked against the fact sheet."""

import math
import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.pitching import reject_false_claim
from engine.buyer.effects import EffectKind
from engine.labels import DialogueAct
from engine.persona import ProductQuestion

YES_NO_QUESTION_PATTERN = re.compile(
    r"(?:^|[.,] )(?:is|are|does|do|did|has|have|can|could|will|would|was|any)\b", re.IGNORECASE
)
MAX_SHORT_ANSWER_WORD_COUNT = 8
QUANTITY_TOLERANCE = 0.1
# The buyer drops a question that is still unanswered after this many user turns.
MAX_PENDING_TURN_COUNT = 3


def ask_product_question(context: TurnContext) -> bool:
    """Return False when the buyer has no question that the seller has not already answered."""
    state, questions = context.state, context.persona.product_questions
    if (pending_question := get_pending_question(context)) is not None:
        state.pending_question_turn_number = state.turn_number
        context.action.move.append(pending_question.line)
        return True
    while state.asked_question_count < len(questions):
        question = questions[state.asked_question_count]
        state.asked_question_count += 1
        if not set(question.answer_ids) & set(state.cited_fact_ids):
            state.pending_question_turn_number = state.turn_number
            context.action.move.append(question.line)
            return True
    return False


def get_pending_question(context: TurnContext) -> ProductQuestion | None:
    if context.state.pending_question_turn_number is None:
        return None
    return context.persona.product_questions[context.state.asked_question_count - 1]


def was_question_just_asked(context: TurnContext) -> bool:
    question = get_pending_question(context)
    return question is not None and question.line[-20:-1] in " ".join(context.state.last_sentences)


def check_product_answer(context: TurnContext) -> None:
    question = get_pending_question(context)
    if question is None:
        return
    utterance, action = context.utterance, context.action
    answer_id = question.answer_ids[0]
    is_limitation = any(item.id == answer_id for item in context.product.limitations)
    is_true = is_true_answer(context, question, is_limitation)
    if is_true is None and not utterance.has_act(DialogueAct.DEFERRAL):
        return
    context.state.pending_question_turn_number = None
    if is_true is None:
        action.react(SharedLine("will_wait"), Priority.MAJOR)
    elif not is_true:
        reject_false_claim(context, answer_id)
    elif is_limitation:
        context.apply_effect(EffectKind.LIMITATION_ADMITTED, answer_id)
        action.react(SharedLine("honest_answer"), Priority.MAJOR)
    else:
        context.apply_effect(EffectKind.QUESTION_ANSWERED, question.line)
        action.react(SharedLine("good_answer"))


def is_true_answer(
    context: TurnContext, question: ProductQuestion, is_limitation: bool
) -> bool | None:
    """Return None when the line does not answer `question`."""
    analysis = context.utterance.analysis
    answer_ids = set(question.answer_ids)
    if answer_ids & set(analysis.contradicted_ids):
        return False
    if answer_ids & {*analysis.cited_fact_ids, *analysis.admitted_limitation_ids}:
        return True
    is_short = analysis.word_count <= MAX_SHORT_ANSWER_WORD_COUNT
    facts = [fact for fact in context.product.facts if fact.id in answer_ids]
    values = [fact.quantity.value for fact in facts if fact.quantity is not None]
    spoken_values = [amount.cents / 100 for amount in analysis.amounts]
    if any(
        math.isclose(spoken_value * scale, value, rel_tol=QUANTITY_TOLERANCE)
        for spoken_value in spoken_values
        for value in values
        for scale in (1, 1000)
    ):
        context.offer_price = None
        return True
    if not was_question_just_asked(context):
        return None
    if analysis.yes_no_answer is not None and YES_NO_QUESTION_PATTERN.search(question.line):
        is_true = analysis.yes_no_answer != is_limitation
        # A longer line can open with "yeah" or "no" as a filler.
        if is_true or (is_short and not context.utterance.is_question):
            return is_true
    is_on_topic = any(topic in fact.topics for fact in facts for topic in analysis.statement_topics)
    shares_words = any(context.utterance.count_shared_stems(fact.sentence) for fact in facts)
    if is_limitation and analysis.yes_no_answer is None and not analysis.cited_fact_ids:
        is_on_topic = is_on_topic or names_alternative(context, answer_ids)
    is_statement = not context.utterance.is_question and context.offer_price is None
    return True if is_statement and (shares_words or (is_on_topic and is_short)) else None


def names_alternative(context: TurnContext, limitation_ids: set[str]) -> bool:
    """Whether the line says what the product has instead, as in: just a driveway."""
    utterance = context.utterance
    return any(
        utterance.count_shared_stems(limitation.label)
        or set(limitation.topics) & set(utterance.analysis.statement_topics)
        for limitation in context.product.limitations
        if limitation.id in limitation_ids
    )


def get_pending_turn_count(context: TurnContext) -> int:
    asked_turn_number = context.state.pending_question_turn_number
    return 0 if asked_turn_number is None else context.state.turn_number - asked_turn_number


def notice_ignored_question(context: TurnContext) -> None:
    """A seller may finish a thought first, but may not sell past the question or skip it twice."""
    utterance, question = context.utterance, get_pending_question(context)
    if question is None or not was_question_just_asked(context):
        return
    is_productive = context.has_effect(
        EffectKind.CONCERN_ADDRESSED, EffectKind.HIDDEN_FACT_USED, EffectKind.REFLECTION
    )
    if is_productive or utterance.count_shared_stems(question.line) > 0:
        return
    is_selling = context.is_price_talk or context.has_effect(EffectKind.GENERIC_PITCH)
    is_ignored = is_selling or get_pending_turn_count(context) > 1
    if is_ignored and context.state.count_event(f"ignored:{question.line}") == 1:
        context.apply_effect(EffectKind.IGNORED_QUESTION, question.line)


def repeat_pending_question(context: TurnContext) -> None:
    """Ask an unanswered question once more, when the reply has room for it."""
    action, question = context.action, get_pending_question(context)
    pending_turn_count = get_pending_turn_count(context)
    if pending_turn_count >= MAX_PENDING_TURN_COUNT:
        context.state.pending_question_turn_number = None
    elif question and pending_turn_count == 1 and not action.disclosure and not action.move:
        if context.has_effect(EffectKind.IGNORED_QUESTION):
            if context.has_effect(EffectKind.GENERIC_PITCH):
                action.answer = None
            action.move.append(SharedLine("ignored_question"))
        action.move.append(question.line)
