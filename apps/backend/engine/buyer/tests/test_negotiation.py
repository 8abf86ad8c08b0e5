from engine.buyer.tests.helpers import get_effect_kinds, get_impact

CLOSING_OFFER = "I can do $24,000. Do we have a deal?"


def test_good_discovery_closes_at_the_offered_price(ready_dana):
    ready_dana.say_line(CLOSING_OFFER)
    turn = ready_dana.say_line("Yes.")
    assert (turn.outcome, turn.agreed_price) == ("deal", 2_400_000)


def test_deal_waits_for_a_yes_to_the_stated_price(ready_dana):
    turn = ready_dana.say_line(CLOSING_OFFER)
    assert (turn.outcome, turn.state.focus.kind) == (None, "confirmation")


def test_price_alone_never_closes(dana):
    dana.say_line("I can do $22,500. Do we have a deal?")
    assert dana.say_line("Yes.").outcome is None


def test_buyer_repeats_a_new_offer(dana):
    assert "$25,500" in dana.say_line("I could do twenty-five five.").text


def test_first_bid_anchors_below_the_floor(dana):
    assert dana.say_line("It's $26,000. What would you offer?").buyer_offer == 2_150_000


def test_bid_rises_when_the_seller_gives_a_reason(bidding_dana):
    previous_bid = bidding_dana.last_turn.buyer_offer
    turn = bidding_dana.say_line("Remember it had one owner and a full service record.")
    assert turn.buyer_offer > previous_bid


def test_bid_stays_when_the_seller_only_insists(bidding_dana):
    previous_bid = bidding_dana.last_turn.buyer_offer
    assert bidding_dana.say_line("The price is $26,000.").buyer_offer == previous_bid


def test_unearned_discount_costs_what_it_took_off_the_ceiling(dana):
    assert dana.say_line("I can do $24,000.").price_impact == -120_000


def test_second_discount_does_not_count_the_first_again(dana):
    dana.say_line("I can do $24,000.")
    assert dana.say_line("I can do $23,500.").price_impact == -50_000


def test_traded_concession_costs_nothing(bidding_dana):
    turn = bidding_dana.say_line("If you can sign today, I can do $24,800.")
    assert get_impact(turn, "concession_traded") >= 0


def test_skeptical_buyer_pushes_again_after_an_unearned_discount(marcus):
    marcus.say_line("What's going on with your current truck?")
    marcus.say_line("You get a loaner truck whenever it is in our shop.")
    assert marcus.say_line("I can do $35,000.").buyer_offer == 3_440_000


def test_withdrawn_discount_leaves_the_lower_offer_standing(dana):
    dana.say_line("I can do $24,000.")
    turn = dana.say_line("Actually the best I can do for you is $25,000.")
    assert (get_effect_kinds(turn), turn.seller_offer) == (["withdrawn_discount"], 2_400_000)


def test_offer_below_the_floor_gets_a_notice_and_does_not_stand(ready_dana):
    turn = ready_dana.say_line("I can do $21,000. Do we have a deal?")
    assert (turn.notice, turn.seller_offer) == ("That's below your lowest price, $22,500.", None)


def test_correction_restores_the_state_before_the_misheard_price(ready_dana):
    ready_dana.say_line("I can do $23,000.")
    turn = ready_dana.say_line("No, I said twenty-five thousand.")
    assert (turn.seller_offer, turn.state.reservation_price) == (2_500_000, 2_422_000)


def test_no_to_the_confirmation_withdraws_the_misheard_price(ready_dana):
    ready_dana.say_line(CLOSING_OFFER)
    turn = ready_dana.say_line("No.")
    assert (turn.outcome, turn.seller_offer) == (None, None)


def test_add_on_given_for_nothing_costs_its_price(ready_dana):
    assert ready_dana.say_line("It also comes with free winter tires.").price_impact == -45_000


def test_add_on_is_valued_by_the_buyers_concerns(start_call):
    def trade_add_on(name):
        call = start_call("dana-okafor", "What are the roads like in winter?")
        turn = call.say_line(f"If you sign today, I'll throw in the {name}.")
        return get_impact(turn, "concession_traded")

    assert (trade_add_on("winter tires"), trade_add_on("floor mats")) == (32_000, 8_000)


def test_add_on_beyond_the_allowance_is_not_given(ready_dana):
    ready_dana.say_line("I'll throw in the winter tires.")
    turn = ready_dana.say_line("And I'll include the first year of service.")
    assert turn.add_on_ids == ("winter-tires",)


def test_list_price_draws_the_personas_objection(ready_dana):
    turn = ready_dana.say_line("The price is $26,000.")
    assert turn.sentences[-1] == "That's more than I planned on spending."


def test_asking_about_an_objection_gets_its_reason(marcus):
    marcus.say_line("It's listed at $38,500.")
    turn = marcus.say_line("What does their price include?")
    assert turn.text == "Theirs has more miles, and they were vague about what comes with it."


def test_fact_resolves_a_rival_quote(marcus):
    marcus.say_line("It's listed at $38,500.")
    turn = marcus.say_line("Ours has no dealer fees, and the price goes in writing.")
    assert turn.state.objections == {"cheaper_elsewhere": "resolved"}


def test_dismissing_a_ready_buyer_costs_the_deal(ready_dana):
    ready_dana.say_line("Okay, goodbye.")
    turn = ready_dana.say_line("Yes, bye now.")
    assert (turn.outcome, get_impact(turn, "missed_close")) == ("walkout", -2_422_000)


def test_pleasure_at_a_buying_signal_leads_to_the_confirmation(ready_dana):
    ready_dana.say_line("I can do $24,000.")
    assert ready_dana.say_line("Awesome, congratulations!").state.focus.kind == "confirmation"


def test_offer_under_the_buyers_own_bid_is_taken(bidding_dana):
    bidding_dana.say_line("I can do $22,600.")
    assert bidding_dana.say_line("Yes.").agreed_price == 2_260_000
