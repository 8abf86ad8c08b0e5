"""The line to say in place of a costly one. Each candidate is tried on the buyer first."""

import re
from collections.abc import Iterator

from engine.buyer.bargaining.finance import calculate_monthly_payment
from engine.buyer.context import get_price_step
from engine.buyer.conversation import respond_to_utterance
from engine.buyer.effects import EffectKind
from engine.buyer.state import (
    BuyerState,
    ConcernStatus,
    FocusKind,
    HiddenFactStatus,
    ObjectionStatus,
)
from engine.buyer.turn import BuyerTurn
from engine.coaching.timeline import ScoredTurn
from engine.coaching.wording import add_article, lower_first
from engine.labels import Situation, Topic
from engine.money import format_dollars
from engine.persona import Concern, ObjectionKind
from engine.scenario import Scenario

BUDGET_QUESTION = "What budget did you have in mind?"

_THIRD_PERSON_PATTERN = re.compile(r"\b(?:he|him|his|she|her|they|them|their)\b", re.IGNORECASE)
_OBJECTION_QUESTIONS = {
    ObjectionKind.TOO_EXPENSIVE: "I hear you. What were you comparing it with?",
    ObjectionKind.CHEAPER_ELSEWHERE: "That's worth a look. What does the other one include?",
    ObjectionKind.MONTHLY_PAYMENT: "I understand. What monthly payment would feel comfortable?",
    ObjectionKind.PARTNER: "Of course. What do you think they'll want to know?",
    ObjectionKind.NEED_TO_THINK: "Of course. What part are you still unsure about?",
    ObjectionKind.BAD_EXPERIENCE: "I'm sorry to hear that. What happened last time?",
}
_OBJECTION_REPLIES = {
    ObjectionKind.PARTNER: "Let's get them on the phone, and I'll answer their questions too.",
    ObjectionKind.NEED_TO_THINK: "Would it help to come and see it for yourself first?",
    ObjectionKind.BAD_EXPERIENCE: "I understand. I'll put everything in writing for you to check.",
}
# A line that responds to the buyer fits even when the price can rise no further.
_RESPONSE_KINDS = (
    EffectKind.CONCERN_ADDRESSED,
    EffectKind.OBJECTION_EXPLORED,
    EffectKind.OBJECTION_RESOLVED,
    EffectKind.QUESTION_ANSWERED,
)
_ANSWER_KINDS = (EffectKind.QUESTION_ANSWERED, EffectKind.LIMITATION_ADMITTED)
_ADMISSION_LINE = "No, and I'd rather you hear that from me now."
_FALLBACK_LINE = "Let me slow down. What would help you most right now?"


def find_better_line(
    scenario: Scenario, turn: ScoredTurn, situation: Situation, price_impact: int
) -> str | None:
    """Return the most fitting line that earns money, or else any that beats `price_impact`."""
    # A close earns nothing itself: it keeps what the call has earned.
    if _is_time_to_close(turn, situation):
        line = _build_closing_line(scenario, turn.before.state)
        if play_line(scenario, turn, line).price_impact > price_impact:
            return line
    impacts: dict[str, int] = {}
    for line in _list_candidates(scenario, turn, situation):
        reply = play_line(scenario, turn, line)
        impacts[line] = reply.price_impact
        is_response = any(effect.kind in _RESPONSE_KINDS for effect in reply.effects)
        if reply.price_impact > 0 or (reply.price_impact == 0 and is_response):
            return line
    best_line = max(impacts, key=impacts.__getitem__)
    return best_line if impacts[best_line] > price_impact else None


def play_line(
    scenario: Scenario, turn: ScoredTurn, line: str, state: BuyerState | None = None
) -> BuyerTurn:
    """Say `line` at the time of `turn`. `state` defaults to the buyer's state before that turn."""
    state = state or turn.before.state
    return respond_to_utterance(scenario, state, line, turn.user_turn.t_offset_sec)


def list_value_lines(scenario: Scenario, state: BuyerState, lead_in: str = "") -> Iterator[str]:
    """Yield the lines that use or uncover a secret, most urgent first."""
    persona = scenario.persona
    concerns = sorted(
        persona.concerns, key=lambda item: -state.concerns[item.id].disclosure_turn_number
    )
    for concern in concerns:
        if state.concerns[concern.id].status is ConcernStatus.DISCLOSED:
            yield build_concern_line(scenario, concern)
    if state.hidden_fact_status is HiddenFactStatus.FOUND:
        yield persona.hidden_fact.usage_line
    questions = [
        persona.get_concern(concern_id).question
        for concern_id in state.get_concern_ids(ConcernStatus.UNDISCLOSED)
    ]
    if not state.is_hidden_fact_found:
        is_hinted = state.hidden_fact_status is HiddenFactStatus.HINTED
        questions.insert(0 if is_hinted else len(questions), persona.hidden_fact.question)
    for question in questions:
        yield lead_in + (lower_first(question) if lead_in.endswith(", ") else question)


def build_concern_line(scenario: Scenario, concern: Concern) -> str:
    sentence = _get_fact_sentence(scenario, concern.fact_ids[0])
    if _THIRD_PERSON_PATTERN.search(concern.description):
        return f"That's a fair worry, and I can help with it. {sentence}"
    return f"You're worried about {lower_first(concern.description)}. {sentence}"


def _is_time_to_close(turn: ScoredTurn, situation: Situation) -> bool:
    if situation is Situation.MISSED_CLOSE or turn.follows_agreement:
        return True
    is_excess_discount = (
        situation is Situation.EARLY_DISCOUNT
        and turn.concession_amount > 0
        and not turn.get_effects(EffectKind.UNEARNED_DISCOUNT)
    )
    return is_excess_discount and turn.before.state.is_ready_to_buy


def _list_candidates(scenario: Scenario, turn: ScoredTurn, situation: Situation) -> Iterator[str]:
    state = turn.before.state
    selling_lines = _list_selling_lines(scenario, turn, situation)
    if state.pending_question_turn_number is None:
        yield from selling_lines
        return
    question = scenario.persona.product_questions[state.asked_question_count - 1]
    answer = next(_list_true_versions(scenario, question.answer_ids[0]), _ADMISSION_LINE)
    if turn.get_effects(*_ANSWER_KINDS):
        # The user did answer, so the answer alone would only repeat the good half of their line.
        yield from (f"{answer} {line}" for line in selling_lines)
    else:
        yield answer
        yield from selling_lines


def _list_selling_lines(
    scenario: Scenario, turn: ScoredTurn, situation: Situation
) -> Iterator[str]:
    state = turn.before.state
    for effect in turn.get_effects(EffectKind.FALSE_CLAIM):
        yield from _list_true_versions(scenario, effect.subject)
    is_objection_fresh = turn.follows_focus(FocusKind.OBJECTION)
    if is_objection_fresh:
        yield from _list_objection_lines(scenario, state)
    value_lines = list_value_lines(scenario, state, _get_question_lead_in(state, situation))
    if situation is Situation.EARLY_DISCOUNT and not state.get_concern_ids(ConcernStatus.DISCLOSED):
        yield from _list_bargaining_lines(scenario, state)
        yield from value_lines
    else:
        yield from value_lines
        yield from _list_bargaining_lines(scenario, state)
    if not is_objection_fresh:
        yield from _list_objection_lines(scenario, state)
    if Topic.BUDGET not in state.answer_counts:
        yield BUDGET_QUESTION
    if state.is_ready_to_buy:
        yield _build_closing_line(scenario, state)
    yield _FALLBACK_LINE


def _get_question_lead_in(state: BuyerState, situation: Situation) -> str:
    if situation is Situation.PRESSURE:
        return "Let me slow down. "
    if situation is not Situation.EARLY_DISCOUNT:
        return ""
    is_bargaining = state.seller_offer is not None or state.buyer_offer is not None
    return (
        "Let's set the price aside for a moment. " if is_bargaining else "Before we talk numbers, "
    )


def _get_fact_sentence(scenario: Scenario, fact_id: str | None) -> str | None:
    return next((fact.sentence for fact in scenario.product.facts if fact.id == fact_id), None)


def _list_true_versions(scenario: Scenario, item_id: str | None) -> Iterator[str]:
    if sentence := _get_fact_sentence(scenario, item_id):
        yield sentence
    for limitation in scenario.product.limitations:
        if limitation.id == item_id and limitation.label.startswith("No "):
            yield f"I'll be straight with you: it has {lower_first(limitation.label)}."


def _list_objection_lines(scenario: Scenario, state: BuyerState) -> Iterator[str]:
    if state.open_objection_kind is None:
        return
    kind = ObjectionKind(state.open_objection_kind)
    if state.objections[kind] is ObjectionStatus.RAISED:
        yield _OBJECTION_QUESTIONS[kind]
    if kind is ObjectionKind.MONTHLY_PAYMENT:
        payment = calculate_monthly_payment(scenario.product, _get_standing_price(scenario, state))
        amount = format_dollars(round(payment, -2))
        yield f"With our financing, that comes to about {amount} a month."
    elif kind in _OBJECTION_REPLIES:
        yield _OBJECTION_REPLIES[kind]


def _list_bargaining_lines(scenario: Scenario, state: BuyerState) -> Iterator[str]:
    if not state.is_ready_to_buy or state.refusal_count == 0:
        return
    product = scenario.product
    price = format_dollars(_get_standing_price(scenario, state))
    concern = scenario.persona.get_concern(state.get_concern_ids(ConcernStatus.ADDRESSED)[0])
    reason_id = min(concern.fact_ids, key=lambda fact_id: fact_id in state.cited_fact_ids)
    yield f"I have to stay at {price}, and here's why. {_get_fact_sentence(scenario, reason_id)}"
    for add_on in product.add_ons:
        if add_on.id not in state.add_on_ids and add_on.cost <= product.add_on_allowance:
            yield f"If I include {add_article(add_on.label)}, can we stay at {price}?"


def _build_closing_line(scenario: Scenario, state: BuyerState) -> str:
    standing_price = _get_standing_price(scenario, state)
    if standing_price <= state.reservation_price:
        return f"Shall we go ahead and do the paperwork at {format_dollars(standing_price)}?"
    step = get_price_step(scenario.product)
    price = max(scenario.product.floor_price, state.reservation_price // step * step)
    return f"If I can do {format_dollars(price)}, are you ready to sign today?"


def _get_standing_price(scenario: Scenario, state: BuyerState) -> int:
    return state.seller_offer or scenario.product.list_price
