import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from engine.coaching.evaluation import evaluate_call
from engine.coaching.tests.calls import (
    CLOSE,
    CONFIRMATION,
    DISCOUNT,
    GREETING,
    PITCH,
    QUESTION,
    evaluate_lines,
    evaluate_text_call,
    play_call,
)
from engine.labels import Outcome
from engine.money import format_dollars
from engine.nlu.corpus_reader import read_corpus
from scenarios.catalog import load_catalog

SCENARIOS = load_catalog().list_scenarios()
CORPUS_LINES = st.sampled_from([line.text for line in read_corpus()])


@st.composite
def draw_call(draw):
    scenario = draw(st.sampled_from(SCENARIOS))
    persona, product = scenario.persona, scenario.product
    effective_lines = [
        *(concern.question for concern in persona.concerns),
        *(fact.sentence for fact in product.facts),
        f"I can do {format_dollars(product.floor_price)}.",
        "No, that's not what I said.",
        "Sorry, could you say that again?",
        "Take it or leave it.",
        CLOSE,
        CONFIRMATION,
    ]
    line = st.sampled_from(effective_lines) | CORPUS_LINES | st.text(min_size=1, max_size=40)
    return play_call(*draw(st.lists(line, min_size=2, max_size=14)), persona_id=persona.id)


@settings(
    max_examples=150, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck)
)
@given(draw_call())
def test_every_quote_is_a_user_turn_and_every_rating_has_one(call):
    report = evaluate_text_call(call)
    user_turns = [exchange.user_turn for exchange in call.exchanges if exchange.user_turn]
    texts = {turn.turn_index: turn.text for turn in user_turns}
    if len(texts) < 2:
        assert report is None
        return
    assert report.best_quote == texts.get(report.best_turn_index)
    assert report.worst_quote == texts.get(report.worst_turn_index)
    for skill in report.skills:
        assert skill.evidence_quote in (texts.values() if skill.rating else [None])


def test_one_user_turn_earns_no_coaching():
    assert evaluate_lines(QUESTION) is None


def test_error_call_earns_no_coaching():
    call = play_call(QUESTION, PITCH)
    assert evaluate_call(call.scenario, call.exchanges, Outcome.ERROR) is None


def test_price_curve_has_the_opening_and_each_user_turn():
    curve = evaluate_lines(QUESTION, PITCH).price_curve
    assert [point.turn_index for point in curve] == [0, 1, 3]
    assert curve[0].price < curve[1].price < curve[2].price


def test_price_curve_leaves_out_a_misheard_price():
    curve = evaluate_lines(QUESTION, PITCH, DISCOUNT, "No, I said twenty-six thousand.").price_curve
    assert [point.turn_index for point in curve] == [0, 1, 3, 7]


def test_concerns_are_marked_found_or_missed():
    concerns = evaluate_lines(GREETING, QUESTION).concerns
    assert [concern.found for concern in concerns] == [True, False, False]


def test_missed_hidden_fact_is_revealed_with_its_question():
    assert evaluate_lines(GREETING, QUESTION).hidden_fact.model_dump() == {
        "description": "Her rental car goes back on Friday.",
        "found": False,
        "question": "How are you getting to work right now?",
    }


@pytest.mark.parametrize("persona_id", ["dana-okafor", "priya-raman"])
def test_budget_question_finds_the_budget(persona_id):
    question = evaluate_lines(GREETING, QUESTION).budget_question
    assert evaluate_lines(GREETING, question, persona_id=persona_id).budget_found


def test_pace_and_longest_monologue_come_from_turn_durations():
    report = evaluate_lines(QUESTION, PITCH)
    assert (report.words_per_minute, report.longest_monologue_sec) == (156, 3.1)


def test_pace_is_unknown_after_a_few_words():
    assert evaluate_lines("Hi.", "Okay.").words_per_minute is None


def test_talk_share_counts_words():
    call = play_call("One two three.", "Four five six.")
    exchanges = [
        item.model_copy(
            update={"buyer_turn": item.buyer_turn.model_copy(update={"sentences": ("Go on now.",)})}
        )
        for item in call.exchanges
    ]
    assert evaluate_call(call.scenario, exchanges, call.outcome).talk_share_percent == 40
