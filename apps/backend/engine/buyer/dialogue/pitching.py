"""What the seller's claims about the product are worth to this buyer."""

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.disclosure import get_concerns
from engine.buyer.answering.topics import OPINION_TOPICS
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.remarks import react_to_personal_remark
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind, HiddenFactStatus
from engine.labels import DialogueAct, Mood
from engine.persona import Concern
from engine.product import Limitation, ProductFact

MAX_UNRELATED_FACT_COUNT = 2
MAX_FACT_COUNT = 5
# Generic pitches after this many cost money.
FREE_GENERIC_PITCH_COUNT = 2
# A fact counts in full when it follows the concern within this many turns, or names the concern.
MAX_RESPONSE_TURN_COUNT = 3
UNLINKED_FACT_WEIGHT = 0.6
RECALL_PHRASES = ("you said", "you mentioned", "you told me", "you were saying")
VOLUNTEERED_CONCERN_WEIGHT = 0.5


def get_fact_label(context: TurnContext, fact_id: str) -> str:
    """`fact_id` is the id of a fact or of a limitation."""
    items: list[ProductFact | Limitation] = [*context.product.facts, *context.product.limitations]
    return next(item.label for item in items if item.id == fact_id)


def reject_false_claim(context: TurnContext, contradicted_id: str) -> None:
    if context.has_effect(EffectKind.FALSE_CLAIM):
        return
    context.apply_effect(EffectKind.FALSE_CLAIM, contradicted_id)
    is_repeat = context.state.event_counts[EffectKind.FALSE_CLAIM] > 1
    intent = "another_false_claim" if is_repeat else "false_claim"
    line = SharedLine(intent, {"label": get_fact_label(context, contradicted_id)})
    context.action.react(line, Priority.CRITICAL)
    context.action.mood = Mood.SKEPTICAL
    context.can_earn = False


def assess_claims(context: TurnContext) -> None:
    state, analysis = context.state, context.utterance.analysis
    for contradicted_id in analysis.contradicted_ids:
        reject_false_claim(context, contradicted_id)
    if context.has_effect(EffectKind.FALSE_CLAIM):
        return
    fact_ids = analysis.cited_fact_ids
    context.new_fact_ids = [item for item in fact_ids if item not in state.cited_fact_ids]
    state.cited_fact_ids += context.new_fact_ids
    credit_admission(context)
    unrelated_ids = [item for item in fact_ids if item not in get_related_fact_ids(context)]
    if len(unrelated_ids) > MAX_UNRELATED_FACT_COUNT or len(fact_ids) > MAX_FACT_COUNT:
        if not context.has_effect(EffectKind.MONOLOGUE, EffectKind.FEATURE_DUMP):
            context.apply_effect(EffectKind.FEATURE_DUMP)
        context.action.react(SharedLine("feature_dump"), Priority.MAJOR)
        context.can_earn = False
        return
    credit_hidden_fact_use(context)
    for concern in get_concerns(context, ConcernStatus.DISCLOSED):
        if set(fact_ids) & set(concern.fact_ids):
            address_concern(context, concern)


def get_related_fact_ids(context: TurnContext) -> set[str]:
    """Return the facts that bear on something that the buyer has said."""
    concerns = get_concerns(context, ConcernStatus.DISCLOSED, ConcernStatus.ADDRESSED)
    fact_ids = {fact_id for concern in concerns for fact_id in concern.fact_ids}
    if context.state.is_hidden_fact_found:
        fact_ids.update(context.persona.hidden_fact.fact_ids)
    for question in context.persona.product_questions[: context.state.asked_question_count]:
        fact_ids.update(question.answer_ids)
    return fact_ids


def credit_admission(context: TurnContext) -> None:
    for limitation_id in context.utterance.analysis.admitted_limitation_ids:
        if limitation_id not in context.state.cited_fact_ids:
            context.state.cited_fact_ids.append(limitation_id)
            if not context.has_effect(EffectKind.LIMITATION_ADMITTED):
                context.apply_effect(EffectKind.LIMITATION_ADMITTED, limitation_id)
                context.action.react(SharedLine("honest_answer"))


def credit_hidden_fact_use(context: TurnContext) -> None:
    utterance, hidden_fact = context.utterance, context.persona.hidden_fact
    if context.state.hidden_fact_status != HiddenFactStatus.FOUND or not context.can_earn:
        return
    cites_fact = bool(set(utterance.analysis.cited_fact_ids) & set(hidden_fact.fact_ids))
    names_fact = utterance.has_keyword(hidden_fact.keywords)
    offers_help = not utterance.analysis.cited_fact_ids and utterance.has_act(
        DialogueAct.VALUE_CLAIM, DialogueAct.CLOSE_ATTEMPT, DialogueAct.CONCESSION_TRADE
    )
    fact_topics = {
        topic
        for fact in context.product.facts
        if fact.id in hidden_fact.fact_ids
        for topic in fact.topics
    }
    is_on_topic = bool(fact_topics & set(utterance.analysis.statement_topics))
    is_response = context.was_focus(FocusKind.HIDDEN_FACT)
    is_used = (
        cites_fact
        or (offers_help and (names_fact or is_on_topic))
        or (names_fact and is_on_topic and utterance.has_act(DialogueAct.VALUE_CLAIM))
        or utterance.paraphrases(hidden_fact.usage_line)
    )
    if is_used and not utterance.has_confident_act(DialogueAct.PRESSURE):
        context.state.hidden_fact_status = HiddenFactStatus.USED
        weight = 1.0 if names_fact or is_response else UNLINKED_FACT_WEIGHT
        context.apply_effect(EffectKind.HIDDEN_FACT_USED, weight=weight)
        context.action.react(hidden_fact.reaction, Priority.MAJOR)


def address_concern(context: TurnContext, concern: Concern) -> None:
    state = context.state
    concern_state = state.concerns[concern.id]
    repeated_turn_number = context.repeated_turn_number
    # Saying a fact again has a purpose when the concern came out after it was last said.
    is_purposeful_repeat = (
        repeated_turn_number is not None
        and repeated_turn_number < concern_state.disclosure_turn_number
        and not context.has_effect(EffectKind.MONOLOGUE)
    )
    context.can_earn |= is_purposeful_repeat
    if not context.can_earn:
        return
    is_linked = (
        state.turn_number - concern_state.disclosure_turn_number <= MAX_RESPONSE_TURN_COUNT
        or context.get_focus_subject(FocusKind.CONCERN) == concern.id
        or context.utterance.has_keyword((*concern.keywords, *RECALL_PHRASES))
    )
    weight = context.get_concern_weight(concern.id)
    is_bare_yes = not context.utterance.content_stems
    if not is_linked or is_purposeful_repeat or is_bare_yes:
        weight *= UNLINKED_FACT_WEIGHT
    if concern_state.is_volunteered:
        weight *= VOLUNTEERED_CONCERN_WEIGHT
    concern_state.status = ConcernStatus.ADDRESSED
    context.apply_effect(EffectKind.CONCERN_ADDRESSED, concern.id, weight)
    context.action.react(concern.reaction, Priority.MAJOR)
    context.action.mood = Mood.PLEASED


def react_to_pitch(context: TurnContext) -> None:
    """React to a claim that earned nothing under the other rules."""
    utterance, analysis, action = context.utterance, context.utterance.analysis, context.action
    is_pitch = bool(analysis.cited_fact_ids) or utterance.has_act(
        DialogueAct.VALUE_CLAIM, DialogueAct.REASSURANCE
    )
    is_price_talk = context.is_price_talk or (
        context.was_focus(FocusKind.BID) and context.state.is_ready_to_buy and context.new_fact_ids
    )
    has_result = any(effect.kind != EffectKind.EMPATHY for effect in context.effects)
    if not is_pitch or is_price_talk or has_result or not context.can_earn or analysis.add_on_ids:
        return
    is_passing_mention = utterance.has_act(
        DialogueAct.EMPATHY, DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION
    ) and not utterance.has_act(DialogueAct.VALUE_CLAIM, DialogueAct.REASSURANCE)
    is_passing_mention |= utterance.is_temperature_check and not analysis.cited_fact_ids
    if action.reaction_priority >= Priority.MAJOR or action.has_content or is_passing_mention:
        return
    if utterance.has_act(DialogueAct.DECISION_SUPPORT) or context.was_focus(
        FocusKind.BUYING_SIGNAL, FocusKind.CONFIRMATION
    ):
        return
    if not analysis.cited_fact_ids and react_to_personal_remark(context):
        return
    if set(analysis.cited_fact_ids) & get_related_fact_ids(context):
        is_new = bool(context.new_fact_ids)
        label = get_fact_label(context, context.new_fact_ids[0]) if is_new else ""
        action.react(SharedLine("supporting_fact" if is_new else "known_fact", {"label": label}))
    elif (concern := find_unproven_concern(context)) is not None:
        if not utterance.is_question:
            action.move.append(SharedLine("ask_for_proof"))
            context.set_focus(FocusKind.CONCERN, concern.id)
    elif analysis.cited_fact_ids or not utterance.is_question:
        react_to_generic_pitch(context)


def acknowledge_extra_fact(context: TurnContext) -> None:
    """React to a fact that follows the answer to the buyer's question: "no, but it has..."."""
    answer_kinds = {EffectKind.QUESTION_ANSWERED, EffectKind.LIMITATION_ADMITTED}
    effect_kinds = {effect.kind for effect in context.effects}
    if not effect_kinds or not effect_kinds <= answer_kinds or context.action.has_content:
        return
    answer_ids = {id_ for item in context.persona.product_questions for id_ in item.answer_ids}
    if fact_id := next((item for item in context.new_fact_ids if item not in answer_ids), None):
        context.action.answer = SharedLine(
            "supporting_fact", {"label": get_fact_label(context, fact_id)}
        )


def find_unproven_concern(context: TurnContext) -> Concern | None:
    """Return an open concern that the line speaks to without a fact that addresses it."""
    utterance = context.utterance
    for concern in get_concerns(context, ConcernStatus.DISCLOSED):
        is_vague_response = (
            context.get_focus_subject(FocusKind.CONCERN) == concern.id
            and (
                utterance.has_act(DialogueAct.REASSURANCE)
                or not utterance.analysis.statement_topics
            )
            and not utterance.analysis.cited_fact_ids
        )
        is_on_topic = any(topic in concern.topics for topic in utterance.analysis.statement_topics)
        if is_vague_response or is_on_topic or utterance.has_keyword(concern.keywords):
            return concern
    return None


def react_to_generic_pitch(context: TurnContext) -> None:
    state, analysis, action = context.state, context.utterance.analysis, context.action
    facts = [fact for fact in context.product.facts if fact.id in analysis.cited_fact_ids]
    is_free = state.event_counts.get(EffectKind.GENERIC_PITCH, 0) < FREE_GENERIC_PITCH_COUNT
    subject = facts[0].id if facts else None
    context.apply_effect(EffectKind.GENERIC_PITCH, subject, weight=0.0 if is_free else 1.0)
    if not facts:
        action.react(SharedLine("vague_claim" if is_free else "unwanted_pitch"))
        return
    concerns = get_concerns(context, ConcernStatus.UNDISCLOSED)
    needed_ids = {fact_id for concern in concerns for fact_id in concern.fact_ids}
    if needed_fact := next((fact for fact in facts if fact.id in needed_ids), None):
        action.react(SharedLine("interesting_fact", {"label": needed_fact.label}))
        return
    action.react(
        SharedLine("noted_fact" if is_free else "unwanted_pitch", {"label": facts[0].label})
    )
    topic = facts[0].topics[0]
    is_new_opinion = topic in OPINION_TOPICS and topic not in state.answer_counts
    if is_new_opinion and topic in context.persona.answers and not context.utterance.is_question:
        state.answer_counts[topic] = 1
        action.answer = context.persona.answers[topic][0]
        context.set_focus(FocusKind.TOPIC, topic)
