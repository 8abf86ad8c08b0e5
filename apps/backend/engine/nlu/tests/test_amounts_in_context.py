import pytest

from engine.nlu.analysis import AnalysisContext
from engine.nlu.tests.test_amounts import HAGGLING, HOME, read_amounts, read_offer_dollars
from scenarios.catalog import load_catalog

SMALL_CAR = AnalysisContext(list_price=1_390_000)


@pytest.fixture
def product_context():
    """Dana's car: list $26,000, floor $22,500, 18,400 miles."""
    catalog = load_catalog()
    product = catalog.products[catalog.personas["dana-okafor"].product_id]
    return AnalysisContext(list_price=product.list_price, product=product)


@pytest.mark.parametrize(
    "text",
    [
        "can you come at four thirty",
        "how about four fifteen on saturday",
        "the open house is sunday at four thirty",
        "does four fifteen work for a showing",
    ],
)
def test_time_of_day_is_no_offer(text):
    assert read_offer_dollars(text, HOME) is None


def test_price_that_is_no_time_of_day_stays_an_offer_before_a_weekday():
    assert read_offer_dollars("I can do four twenty-five on Friday", HOME) == 425_000


def test_twenty_four_seven_service_is_no_offer():
    assert read_offer_dollars("roadside assistance is twenty four seven") is None


def test_twenty_four_seven_can_be_a_price():
    assert read_offer_dollars("I can do twenty four seven") == 24_700


@pytest.mark.parametrize("text", ["It's, let me check, 18,400.", "um eighteen four"])
def test_bare_mileage_from_the_fact_sheet_is_no_offer(product_context, text):
    assert read_offer_dollars(text, product_context) is None


def test_mileage_figure_with_offer_wording_is_an_offer(product_context):
    assert read_offer_dollars("I can do 18,400", product_context) == 18_400


@pytest.mark.parametrize("text", ["I'll give you five thousand for it", "5,000 for the minivan"])
def test_small_sum_for_a_vehicle_is_the_trade_in(product_context, text):
    assert read_amounts(text, product_context) == [("trade_in", 5_000)]


def test_price_after_a_complete_refusal_is_a_counteroffer():
    assert read_offer_dollars("can't do it twenty four five", HAGGLING) == 24_500


def test_bid_after_a_complete_refusal_is_no_offer():
    assert read_offer_dollars("can't do it twenty one thousand", HAGGLING) is None


@pytest.mark.parametrize(
    ("text", "context", "expected"),
    [
        ("can't do eleven five thirteen six", SMALL_CAR, 13_600),
        ("can't do three ninety five four twenty five", HOME, 425_000),
    ],
)
def test_two_prices_without_a_pause_are_separated(text, context, expected):
    assert read_offer_dollars(text, context) == expected


def test_hedged_offer_replaces_the_list_price():
    assert read_offer_dollars("it's twenty six but i could maybe do twenty five") == 25_000


def test_another_amount_is_a_discount_even_when_it_resembles_a_price():
    assert read_offer_dollars("I'll drop another two fifty", HAGGLING) == 24_750
