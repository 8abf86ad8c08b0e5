"""Invariants that hold for any sequence of seller lines."""

import re
import string

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.text_call import TextCall
from engine.buyer.conversation import respond_to_utterance
from engine.buyer.rendering.line_bank import load_line_bank
from engine.buyer.turn import BuyerTurn
from engine.money import format_dollars
from engine.nlu.corpus_reader import read_corpus
from scenarios.catalog import load_catalog

SCENARIOS = load_catalog().list_scenarios()
CORPUS_TEXTS = [line.text for line in read_corpus()]
SHORT_LINES = ["Yes.", "No.", "Deal.", "Do we have a deal?", "Tell me more.", "No, I said so.", ""]

seeded = settings(max_examples=40, deadline=None, derandomize=True, database=None)


@st.composite
def call_inputs(draw):
    scenario = draw(st.sampled_from(SCENARIOS))
    persona, product = scenario.persona, scenario.product
    sentences = {fact.id: fact.sentence for fact in product.facts}
    offers = st.integers(product.floor_price // 5000 - 10, product.list_price // 5000 + 10).map(
        lambda step_count: f"I can do {format_dollars(step_count * 5000)}."
    )
    lines = st.one_of(
        st.sampled_from(CORPUS_TEXTS),
        st.sampled_from(SHORT_LINES),
        st.sampled_from([*sentences.values(), persona.hidden_fact.question]),
        offers,
        st.text(max_size=30),
    )
    concern = persona.concerns[0]
    opening = draw(st.sampled_from([[], [concern.question, sentences[concern.fact_ids[0]]]]))
    return (
        scenario,
        draw(st.integers(0, 99)),
        opening + draw(st.lists(lines, min_size=8, max_size=25)),
    )


def play_turns(scenario, seed, lines):
    call = TextCall(scenario, seed)
    for line in lines:
        if not call.is_over:
            call.say_line(line)
    return [exchange.buyer_turn for exchange in call.exchanges]


def list_unrequested_sentences(turns):
    return [
        sentence
        for turn in turns
        if turn.analysis is None or "repeat_request" not in turn.analysis.acts
        for sentence in turn.sentences
    ]


@seeded
@given(call_inputs())
def test_prices_stay_between_floor_and_budget(call_input):
    scenario = call_input[0]
    for turn in play_turns(*call_input):
        for price in filter(None, (turn.state.reservation_price, turn.agreed_price)):
            assert scenario.product.floor_price <= price <= scenario.persona.budget_max


@seeded
@given(call_inputs())
def test_bid_never_exceeds_the_reservation_price(call_input):
    for turn in play_turns(*call_input):
        assert turn.outcome or (turn.buyer_offer or 0) <= turn.state.reservation_price


@seeded
@given(call_inputs())
def test_same_seed_gives_the_same_call(call_input):
    assert play_turns(*call_input) == play_turns(*call_input)


@seeded
@given(call_inputs())
def test_no_sentence_repeats_unasked(call_input):
    sentences = list_unrequested_sentences(play_turns(*call_input))
    assert len(sentences) == len(set(sentences))


@seeded
@given(call_inputs())
def test_every_line_gets_a_reply(call_input):
    assert all(turn.sentences for turn in play_turns(*call_input))


@pytest.mark.parametrize("line", ["Hmm.", "What do you do for work?", "The seats are heated too."])
def test_no_sentence_repeats_in_sixty_identical_turns(dana, line):
    sentences = list_unrequested_sentences([dana.say_line(line) for _ in range(60)])
    assert len(sentences) == len(set(sentences))


def test_responding_leaves_the_given_state_unchanged(bidding_dana):
    state = bidding_dana.last_turn.state
    expected_json = state.model_dump_json()
    respond_to_utterance(bidding_dana.scenario, state, "No, I said $25,000.", elapsed_sec=60)
    assert state.model_dump_json() == expected_json


def test_turn_survives_a_json_round_trip(bidding_dana):
    turn = bidding_dana.last_turn
    assert BuyerTurn.model_validate_json(turn.model_dump_json()) == turn


def list_variants(*excluded_groups):
    return [
        variant
        for groups in load_line_bank().values()
        for group, variants in groups.items()
        if group not in excluded_groups
        for variant in variants
    ]


def test_home_buyers_have_no_line_about_cars():
    car_pattern = re.compile(r"\b(car|truck|drive|dealer|mileage)\b")
    assert list(filter(car_pattern.search, list_variants("automotive"))) == []


def test_shared_lines_use_only_known_placeholders():
    fields = {item[1] for line in list_variants() for item in string.Formatter().parse(line)}
    assert fields == {
        *(None, "noun", "first_name", "full_name", "label"),
        *("price", "standing_price", "bid", "amount"),
    }
