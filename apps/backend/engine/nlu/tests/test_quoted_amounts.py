import pytest

from engine.nlu.tests.test_amounts import HAGGLING, HOME, read_amounts, read_offer_dollars


@pytest.mark.parametrize(
    "text",
    [
        "no can do on 21000",
        "not interested in 20k",
        "at 21,000 I'd be giving it away",
        "what about the 22000 you offered",
        "is 22000 really the most you can do",
        "23000 is what the dealer would give me",
        "I think 21500 is unreasonable",
        "I can't justify 21000",
        "I would have a hard time with 21000",
    ],
)
def test_refused_or_quoted_price_is_no_offer(text):
    assert read_offer_dollars(text) is None


def test_refusal_in_an_earlier_clause_does_not_reject_the_offer():
    assert read_offer_dollars("I don't want to haggle all day, 24,000") == 24_000


def test_price_before_a_deduction_is_not_a_discount():
    assert read_offer_dollars("it's twenty four five less your deposit") == 24_500


def test_approving_remark_on_a_price_is_an_offer():
    assert read_offer_dollars("24,000 is something we could discuss") == 24_000


def test_fee_is_not_read_as_price_shorthand():
    assert read_offer_dollars("24,800 if you pay the $250 title fee") == 24_800


def test_price_after_a_trade_in_value_is_the_offer():
    assert read_offer_dollars("with 3,500 for your trade the price is twenty four nine") == 24_900


@pytest.mark.parametrize(
    "text",
    ["dues are 900 a month", "the upstairs brings in 900 a month", "it's 900 a month in dues"],
)
def test_dues_and_rent_are_not_the_monthly_payment(text):
    assert read_amounts(text, HOME) == [("other_money", 900)]


def test_amount_after_a_loan_term_is_the_monthly_payment():
    amounts = read_amounts("over seventy two months you're right around five eighty")

    assert amounts[-1] == ("monthly_payment", 580)


def test_price_that_the_owners_refuse_gives_way_to_the_counteroffer():
    text = "I can't get the owners to four ten. I can get them to four twenty-five."

    assert read_offer_dollars(text, HOME) == 425_000


def test_conditional_offer_of_the_buyers_own_bid_is_an_offer():
    assert read_offer_dollars("If I get you twenty-one, will you sign?", HAGGLING) == 21_000


def test_driving_range_is_no_offer():
    assert read_offer_dollars("you get two forty of range so that's once a week") is None
