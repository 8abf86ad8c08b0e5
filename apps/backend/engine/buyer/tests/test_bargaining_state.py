"""The buyer keeps track of what has been said about facts and figures."""

import pytest

from engine.buyer.tests.helpers import get_effect_kinds


@pytest.fixture
def pitched_dana(start_call):
    """The warranty was pitched before Dana said that her last car broke down."""
    return start_call(
        "dana-okafor", "It has a five-year warranty.", "What happened with your last car?"
    )


def test_buyer_recalls_a_fact_that_was_pitched_before_the_concern(pitched_dana):
    assert pitched_dana.last_turn.sentences[-1].startswith("5-year warranty")


def test_yes_to_a_recalled_fact_addresses_the_concern(pitched_dana):
    assert "concern_addressed" in get_effect_kinds(pitched_dana.say_line("Yes, it does."))


@pytest.mark.parametrize("text", ["Not a dollar more.", "it is indeed", "That's the one."])
def test_indirect_yes_confirms_the_price(ready_dana, text):
    ready_dana.say_line("Do we have a deal at $23,500?")
    assert ready_dana.say_line(text).agreed_price == 2_350_000


def test_concession_with_a_deadline_is_not_a_hard_push(bidding_dana):
    bidding_dana.say_line("I can't go that low.")
    assert bidding_dana.say_line("Twenty-five five, today only.").state.hard_push_count == 0


def test_question_on_concerns_after_a_refusal_is_not_a_hard_push(marcus):
    marcus.say_line("The price is $38,500.")
    turn = marcus.say_line("i really can't go lower so is there anything else holding you back")
    assert turn.state.hard_push_count == 0


def test_request_for_a_number_draws_a_bid(start_call):
    assert start_call("simone-archer").say_line("what do you have it at").buyer_offer == 4_000_000


def test_question_on_present_rent_draws_no_bid(start_call):
    assert start_call("yvonne-carver").say_line("what do you pay in rent").buyer_offer is None


def test_bid_under_the_rival_price_comes_with_a_reason(marcus):
    marcus.say_line("The price is $38,500.")
    assert marcus.say_line("What number did you have in mind?").sentences[-1] in (
        "I wouldn't pay what they're asking either, so my number is $32,500.",
        "I'd talk them down too, so I'm offering $32,500.",
    )


def test_figure_after_talk_of_a_trade_in_is_its_value(start_call):
    call = start_call("dennis-fogarty", "Are you trading anything in?")
    assert "$11,000 for the trade" in call.say_line("Eleven thousand for the minivan.").text


def test_saving_is_not_doubted_as_a_payment(start_call):
    call = start_call("quinn-ashby", "They're asking seven ninety-five.")
    assert "$1,800" not in call.say_line("You'd stop paying eighteen hundred a month.").text


def test_monthly_cost_of_a_price_gap_is_not_doubted_as_a_payment(bidding_dana):
    assert "$5 " not in bidding_dana.say_line("That's five bucks a month.").text
