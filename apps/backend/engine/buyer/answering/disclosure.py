"""Disclosure of concerns and of the hidden fact."""

from engine.buyer.action import Priority, SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus, FocusKind, HiddenFactStatus
from engine.buyer.tuning import MIN_TRUST_TO_DISCLOSE
from engine.labels import Mood, Topic
from engine.persona import Concern


def get_concerns(context: TurnContext, *statuses: ConcernStatus) -> list[Concern]:
    return [
        concern
        for concern in context.persona.concerns
        if context.state.concerns[concern.id].status in statuses
    ]


def is_willing_to_disclose(context: TurnContext) -> bool:
    return context.can_earn and context.state.trust >= MIN_TRUST_TO_DISCLOSE


def disclose_concern(context: TurnContext, concern: Concern) -> None:
    mark_disclosed(context, concern)
    weight = context.get_concern_weight(concern.id)
    context.apply_effect(EffectKind.CONCERN_DISCLOSED, concern.id, weight)
    context.action.disclosure = concern.disclosure
    recall_earlier_fact(context, concern)


def volunteer_concern(context: TurnContext, lead_in_intent: str) -> None:
    """Give the main concern to a seller who has uncovered none. It earns them nothing."""
    concern = context.persona.concerns[0]
    mark_disclosed(context, concern)
    context.state.concerns[concern.id].is_volunteered = True
    context.action.move += [SharedLine(lead_in_intent), concern.disclosure]
    recall_earlier_fact(context, concern)


def recall_earlier_fact(context: TurnContext, concern: Concern) -> None:
    """Ask about a fact that was pitched before `concern` came out, so as not to seem deaf to it."""
    cited_ids = set(concern.fact_ids) & set(context.state.cited_fact_ids)
    fact = next((item for item in context.product.facts if item.id in cited_ids), None)
    if fact is not None and context.state.focus is not None:
        context.action.move.append(SharedLine("recall_fact", {"label": fact.label}))
        context.state.focus.recalled_fact_id = fact.id


def mark_disclosed(context: TurnContext, concern: Concern) -> None:
    concern_state = context.state.concerns[concern.id]
    concern_state.status = ConcernStatus.DISCLOSED
    concern_state.disclosure_turn_number = context.state.turn_number
    context.action.mood = Mood.CONCERNED
    context.set_focus(FocusKind.CONCERN, concern.id)


def give_concern_detail(context: TurnContext, concern: Concern) -> bool:
    """Return False when the detail was already given."""
    concern_state = context.state.concerns[concern.id]
    context.set_focus(FocusKind.CONCERN, concern.id)
    if concern_state.is_detailed:
        return False
    concern_state.is_detailed = True
    context.action.answer = concern.detail
    return True


def give_hint(context: TurnContext) -> None:
    context.state.hidden_fact_status = HiddenFactStatus.HINTED
    context.action.disclosure = context.persona.hidden_fact.hint
    context.set_focus(FocusKind.HINT)


def disclose_hidden_fact(context: TurnContext) -> None:
    context.state.hidden_fact_status = HiddenFactStatus.FOUND
    context.apply_effect(EffectKind.HIDDEN_FACT_FOUND)
    if context.action.reaction_priority == Priority.MINOR:
        context.action.reaction = None
    context.action.disclosure = context.persona.hidden_fact.disclosure
    context.action.mood = Mood.CONCERNED
    context.set_focus(FocusKind.HIDDEN_FACT)


def leads_to_concern(context: TurnContext, topics: list[Topic]) -> bool:
    concerns = get_concerns(context, ConcernStatus.UNDISCLOSED)
    return any(topic in concern.topics for concern in concerns for topic in topics[:1])
