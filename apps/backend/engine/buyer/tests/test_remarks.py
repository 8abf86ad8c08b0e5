from engine.buyer.tests.helpers import get_effect_kinds


def test_sympathy_is_not_a_pitch(start_call):
    call = start_call("frank-dolan", "What's wrong with the van you have?")
    assert get_effect_kinds(call.say_line("Man. You can't replace those.")) == ["empathy"]


def test_sympathy_is_not_met_with_a_challenge(worried_dana):
    assert "?" not in worried_dana.say_line("That must have been terrifying.").text


def test_denial_before_any_price_draws_no_bid(start_call):
    call = start_call("tasha-greene", "What happened last time you bought a car?")
    assert call.say_line("We don't do that here.").buyer_offer is None


def test_mention_of_signing_is_not_a_close(dana):
    turn = dana.say_line("You can read every page before you sign anything.")
    assert "premature_close" not in get_effect_kinds(turn)


def test_true_fact_about_scarcity_is_not_pressure(start_call):
    turn = start_call("simone-archer").say_line("This is the last one in racing green.")
    assert "pressure" not in get_effect_kinds(turn)


def test_turning_down_a_fresh_bid_is_not_a_push(bidding_dana):
    turn = bidding_dana.say_line("That's way under what I've got in it.")
    assert turn.state.hard_push_count == 0


def test_counteroffer_that_starts_with_no_is_not_a_correction(bidding_dana):
    assert "correction" not in get_effect_kinds(bidding_dana.say_line("no twenty five five"))


def test_proposed_appointment_is_accepted(dana):
    assert dana.say_line("could you come in Saturday morning").sentences[0] in (
        "That day could work, as long as the numbers do.",
        "I could make that work, but I'd like to talk price first.",
    )


def test_buyer_names_the_fact_that_was_pitched(dana):
    assert dana.say_line("The front seats are heated.").text.startswith("Heated seats, ")


def test_denied_insult_is_not_an_insult(start_call):
    turn = start_call("rosa-quintero").say_line("oh you're not wasting my time at all")
    assert turn.state.hard_push_count == 0


def test_question_on_a_missing_feature_gets_a_direct_answer(dana):
    turn = dana.say_line("It has no remote start, sorry. Is that a deal breaker?")
    assert turn.sentences[1] in ("It's not a deal breaker.", "It won't decide things for me.")


def test_demand_for_a_yes_or_no_does_not_accept_the_bid(bidding_dana):
    assert bidding_dana.say_line("yes or no Dana").seller_offer == 2_600_000


def test_compliment_is_not_an_insult(start_call):
    assert start_call("gloria-stanton").say_line("You're a good mom.").state.hard_push_count == 0
