import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from num2words import num2words

from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance
from engine.nlu.clauses import split_clauses
from engine.nlu.tests.test_amounts import read_offer_dollars
from engine.nlu.tests.test_product_claims import PRODUCT
from engine.nlu.tokens import tokenize_text

SEEDED = settings(derandomize=True, deadline=None, max_examples=200, database=None)
WORDS = (
    "zero one two five nine twenty hundred thousand million grand point oh a and half for to "
    "percent off $ , . ? 0 0.5 24 500 24,500 999999999999 not no i can do miles month your trade "
    "sunroof warranty years mats split the difference but what if"
)
utterances = st.lists(st.sampled_from(WORDS.split()), max_size=12).map(" ".join) | st.text()
prices = st.integers(13_000, 78_000) | st.integers(230_000, 1_400_000)


def build_context(dollars):
    return AnalysisContext(list_price=dollars * 105)


@pytest.mark.parametrize("format_price", [num2words, "${:,}".format, str])
@SEEDED
@given(dollars=prices)
def test_full_price_is_read_exactly(format_price, dollars):
    text = f"I can do {format_price(dollars)} dollars."

    assert read_offer_dollars(text, build_context(dollars)) == dollars


@SEEDED
@given(thousands=st.integers(13, 78).filter(lambda value: value % 10), hundreds=st.integers(1, 9))
def test_car_shorthand_is_read_exactly(thousands, hundreds):
    dollars = thousands * 1_000 + hundreds * 100
    text = f"How about {num2words(thousands)} {num2words(hundreds)}?"

    assert read_offer_dollars(text, build_context(dollars)) == dollars


@SEEDED
@given(hundreds=st.integers(2, 9), remainder=st.integers(10, 99))
def test_home_shorthand_is_read_exactly(hundreds, remainder):
    dollars = (hundreds * 100 + remainder) * 1_000
    text = f"They would take {num2words(hundreds)} {num2words(remainder)}."

    assert read_offer_dollars(text, build_context(dollars)) == dollars


@SEEDED
@given(miles=prices)
def test_mileage_is_never_an_offer(miles):
    assert read_offer_dollars(f"Just {num2words(miles)} miles.", build_context(miles)) is None


@SEEDED
@given(text=utterances, list_price=st.none() | st.integers(1, 140_000_000))
def test_any_text_gives_an_act_and_no_negative_offer(text, list_price):
    analysis = analyze_utterance(text, AnalysisContext(list_price=list_price, product=PRODUCT))

    assert analysis.acts
    assert analysis.offer_price is None or analysis.offer_price > 0


@SEEDED
@given(text=utterances)
def test_clauses_hold_every_token(text):
    tokens = tokenize_text(text)

    assert sum(split_clauses(tokens), ()) == tokens
