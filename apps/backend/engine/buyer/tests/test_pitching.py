import pytest

from engine.buyer.tests.helpers import get_effect_kinds, get_impact

WARRANTY_LINE = "It has a five-year warranty with roadside assistance."


@pytest.fixture
def marcus_asking_about_diesel(marcus):
    marcus.say_line("Do you have any questions for me?")
    return marcus


def test_relevant_fact_addresses_a_disclosed_concern(worried_dana):
    assert get_impact(worried_dana.say_line(WARRANTY_LINE), "concern_addressed") == 89_000


def test_same_fact_earns_nothing_before_discovery(dana):
    assert dana.say_line(WARRANTY_LINE).price_impact == 0


def test_fact_counts_when_only_its_figure_is_said(dana):
    dana.say_line("How much are you spending on gas?")
    assert "concern_addressed" in get_effect_kinds(
        dana.say_line("This gets forty-one on the highway.")
    )


def test_reassurance_without_a_fact_addresses_nothing(worried_dana):
    assert not worried_dana.say_line("Trust me, it's super reliable.").state.is_ready_to_buy


def test_reflecting_a_concern_raises_the_price(worried_dana):
    turn = worried_dana.say_line("So being stranded is the real worry.")
    assert get_impact(turn, "reflection") == 20_000


def test_pitching_past_a_concern_lowers_the_price(worried_dana):
    turn = worried_dana.say_line("The front seats are heated.")
    assert get_impact(turn, "ignored_concern") == -19_000


def test_false_claim_lowers_the_price(ready_dana):
    assert get_impact(ready_dana.say_line("It has a sunroof too."), "false_claim") == -49_000


def test_false_claim_is_checked_against_the_listing(dana):
    assert "41 mpg" in dana.say_line("It gets 60 miles per gallon.").text


def test_reading_out_every_fact_addresses_nothing(worried_dana):
    facts = worried_dana.scenario.product.facts[:6]
    turn = worried_dana.say_line(" ".join(fact.sentence for fact in facts))
    assert not turn.state.is_ready_to_buy


def test_monologue_lowers_the_price(ready_dana):
    turn = ready_dana.say_line("We have been here a long time and people like us a lot. " * 7)
    assert get_impact(turn, "monologue") < 0


def test_buyer_asks_about_the_product(marcus_asking_about_diesel):
    assert marcus_asking_about_diesel.last_turn.text == "Is it a diesel?"


def test_honest_no_earns_credit(marcus_asking_about_diesel):
    turn = marcus_asking_about_diesel.say_line("No, it isn't.")
    assert get_effect_kinds(turn) == ["limitation_admitted"]


def test_untrue_yes_is_a_false_claim(marcus_asking_about_diesel):
    assert get_effect_kinds(marcus_asking_about_diesel.say_line("Yes, it is.")) == ["false_claim"]


def test_selling_past_a_question_is_noticed(marcus_asking_about_diesel):
    turn = marcus_asking_about_diesel.say_line("It is a crew cab that seats five adults.")
    assert "ignored_question" in get_effect_kinds(turn)


def test_mileage_given_as_an_answer_is_not_an_offer(dana):
    dana.say_line("Do you have any questions for me?")
    turn = dana.say_line("About eighteen thousand.")
    assert get_effect_kinds(turn) == ["question_answered"]


def test_impossible_monthly_payment_is_doubted(ready_dana):
    assert ready_dana.say_line("I can get you to $50 a month.").mood == "skeptical"


def test_fact_counts_in_the_sellers_own_words(marcus):
    marcus.say_line("What's going on with your current truck?")
    turn = marcus.say_line("Any time it's in our shop, you drive off in one of ours.")
    assert turn.state.is_ready_to_buy
