"""The buyer's entry points. Each is pure and deterministic for a seed."""

import re

from engine.buyer.action import BuyerAction, SharedLine
from engine.buyer.bargaining.closing import CONFIRMATION_PATTERN
from engine.buyer.context import TurnContext, get_margin_amount
from engine.buyer.dialogue.agenda import announce_time_limit
from engine.buyer.effects import Effect, EffectKind
from engine.buyer.policy import select_buyer_action
from engine.buyer.rendering.sentences import render_reply
from engine.buyer.state import BuyerState, ConcernState, Focus, FocusKind
from engine.buyer.tuning import INITIAL_SHARE_BY_DIFFICULTY, TACTICS
from engine.buyer.turn import BuyerTurn
from engine.buyer.understanding.final_question import add_final_question
from engine.buyer.understanding.refinement import refine_utterance
from engine.buyer.understanding.topic_cues import apply_topic_cue
from engine.buyer.understanding.utterance import Utterance
from engine.labels import DialogueAct, Mood
from engine.nlu.analysis import AnalysisContext, UtteranceAnalysis
from engine.nlu.analyzer import analyze_utterance
from engine.scenario import Scenario

# "Waiting for what?" asks for more, not for the same words.
ECHO_QUESTION_PATTERN = re.compile(r"\w+ (?:for|about|with|of|to|on|like) what$")
CORRECTION_PATTERN = re.compile(r"\b(?:said|meant?|misheard|misspoke|sorry|not)\b")
RESTATEMENT_PATTERN = re.compile(
    r"(?<!like )(?<!as )\bi (?:said|meant|did not (?:say|lower|offer))\b"
)
MAX_CORRECTION_WORD_COUNT = 6
PLEASED_TRUST = 0.75
SKEPTICAL_TRUST = 0.3


def start_conversation(scenario: Scenario, seed: int) -> BuyerTurn:
    persona = scenario.persona
    initial_margin = get_margin_amount(scenario, INITIAL_SHARE_BY_DIFFICULTY[persona.difficulty])
    state = BuyerState(
        seed=seed,
        trust=TACTICS[persona.temperament].initial_trust,
        reservation_price=scenario.product.floor_price + initial_margin,
        concerns={concern.id: ConcernState() for concern in persona.concerns},
        refusal_count=int(persona.opening_refuses_price),
    )
    return build_turn(scenario, state, BuyerAction(move=[persona.opening]))


def respond_to_utterance(
    scenario: Scenario, state: BuyerState, text: str, elapsed_sec: float
) -> BuyerTurn:
    utterance = analyze_line(scenario, state, text)
    if is_repeat_request(utterance):
        return assemble_turn(tuple(state.last_sentences), state, BuyerAction(), utterance.analysis)

    effects = []
    if state.restore_point is not None and is_correction(state, utterance):
        state = restore_state(state, state.restore_point)
        utterance = analyze_line(scenario, state, text)
        effects.append(Effect(kind=EffectKind.CORRECTION))
    previous_state = state.model_copy(update={"restore_point": None})
    context = TurnContext(
        scenario=scenario,
        state=previous_state.model_copy(deep=True),
        utterance=utterance,
        elapsed_sec=elapsed_sec,
        previous_focus=None if effects else state.focus,
        offer_price=utterance.analysis.offer_price,
    )
    if effects and context.offer_price is None:
        context.action.move.append(SharedLine("ask_for_correction"))
        context.set_focus(FocusKind.PRICE_QUESTION)
    else:
        select_buyer_action(context)
    if effects:
        context.action.react(SharedLine("corrected"))
    if context.offer_price not in (None, state.seller_offer):
        context.state.restore_point = previous_state
    return build_turn(
        scenario, context.state, context.action, utterance.analysis, (*effects, *context.effects)
    )


def respond_to_silence(scenario: Scenario, state: BuyerState, elapsed_sec: float) -> BuyerTurn:
    """Prompt the seller. Thinking time changes neither trust nor price."""
    state = state.model_copy(deep=True)
    action = BuyerAction()
    if state.focus == Focus(kind=FocusKind.CONFIRMATION) and state.seller_offer is not None:
        action.move.append(SharedLine("confirm_price", {"price": state.seller_offer}))
    elif not announce_time_limit(state, action, elapsed_sec):
        action.move.append(SharedLine("silence"))
    return assemble_turn(render_reply(scenario, state, action), state, action)


def analyze_line(scenario: Scenario, state: BuyerState, text: str) -> Utterance:
    analysis_context = AnalysisContext(
        list_price=scenario.product.list_price,
        seller_offer=state.seller_offer,
        buyer_offer=state.buyer_offer,
        product=scenario.product,
    )
    utterance = add_final_question(Utterance(analyze_utterance(text, analysis_context)))
    return apply_topic_cue(refine_utterance(utterance, scenario, state))


def is_repeat_request(utterance: Utterance) -> bool:
    analysis = utterance.analysis
    asks_again = utterance.has_act(DialogueAct.REPEAT_REQUEST) or utterance.has_keyword(
        ["where were we"]
    )
    is_echo_question = utterance.matches(ECHO_QUESTION_PATTERN)
    return asks_again and not (analysis.offer_price or analysis.cited_fact_ids or is_echo_question)


def is_correction(state: BuyerState, utterance: Utterance) -> bool:
    """Whether the line says that the buyer misheard the price in the previous one."""
    analysis = utterance.analysis
    if analysis.offer_price is None and utterance.matches(CONFIRMATION_PATTERN):
        return False
    is_explicit = utterance.matches(CORRECTION_PATTERN)
    # After a bid, "no, thirty-six" turns the bid down and names a lower price.
    is_counteroffer = state.focus == Focus(kind=FocusKind.BID) and 0 < (
        analysis.offer_price or 0
    ) < (state.seller_offer or 0)
    if is_counteroffer and not is_explicit:
        return False
    if utterance.has_act(DialogueAct.CORRECTION) or utterance.matches(RESTATEMENT_PATTERN):
        is_about_other = (
            analysis.cited_fact_ids or utterance.is_question or utterance.asks_for_terms
        )
        return analysis.offer_price is not None or not is_about_other
    if analysis.yes_no_answer is not False:
        return False
    if state.focus == Focus(kind=FocusKind.CONFIRMATION):
        return True
    is_higher = (analysis.offer_price or 0) > (state.seller_offer or 0)
    return is_higher and analysis.word_count <= MAX_CORRECTION_WORD_COUNT


def restore_state(state: BuyerState, restore_point: BuyerState) -> BuyerState:
    """Undo the last user turn, but keep the record of what the buyer has said."""
    return restore_point.model_copy(update={"spoken_line_hashes": state.spoken_line_hashes})


def build_turn(
    scenario: Scenario,
    state: BuyerState,
    action: BuyerAction,
    analysis: UtteranceAnalysis | None = None,
    effects: tuple[Effect, ...] = (),
) -> BuyerTurn:
    sentences = render_reply(scenario, state, action)
    state.last_sentences = list(sentences)
    return assemble_turn(sentences, state, action, analysis, effects)


def assemble_turn(
    sentences: tuple[str, ...],
    state: BuyerState,
    action: BuyerAction,
    analysis: UtteranceAnalysis | None = None,
    effects: tuple[Effect, ...] = (),
) -> BuyerTurn:
    return BuyerTurn(
        sentences=sentences,
        state=state,
        analysis=analysis,
        effects=effects,
        mood=action.mood or infer_mood(state, effects),
        seller_offer=state.seller_offer,
        buyer_offer=state.buyer_offer,
        add_on_ids=tuple(state.add_on_ids),
        outcome=action.outcome,
        agreed_price=action.agreed_price,
        notice=action.notice,
        walkout_reason=action.walkout_reason,
        is_fallback=action.is_fallback,
    )


def infer_mood(state: BuyerState, effects: tuple[Effect, ...]) -> Mood:
    if sum(effect.price_impact for effect in effects) < 0 or state.trust < SKEPTICAL_TRUST:
        return Mood.SKEPTICAL
    return Mood.PLEASED if state.trust >= PLEASED_TRUST else Mood.NEUTRAL
