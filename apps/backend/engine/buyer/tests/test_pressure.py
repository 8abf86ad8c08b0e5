import pytest

from engine.buyer.conversation import respond_to_utterance

PUSHES = (
    "The price is $38,500, take it or leave it.",
    "You need to decide today.",
    "I have another buyer coming, so it's now or never.",
    "Thirty-eight five, final offer.",
)


def test_buyer_leaves_on_the_push_after_the_limit(marcus):
    assert [marcus.say_line(line).outcome for line in PUSHES] == [None, None, None, "walkout"]


def test_warnings_rise_before_the_walkout(marcus):
    assert [marcus.say_line(line).mood for line in PUSHES[:3]] == ["annoyed", "annoyed", "angry"]


def test_last_warning_says_that_it_is_the_last(start_call):
    turn = start_call("marcus-bell", *PUSHES[:3]).last_turn
    assert turn.text == "Last warning. One more like that and I'm gone."


def test_walkout_reason_counts_the_pushes(start_call):
    turn = start_call("marcus-bell", *PUSHES).last_turn
    assert turn.walkout_reason == "You pushed four times after he said no."


def test_push_that_causes_the_walkout_costs_the_deal(start_call):
    assert start_call("marcus-bell", *PUSHES).last_turn.price_impact == -3_400_000


def test_pressure_before_a_refusal_is_not_a_hard_push(dana):
    assert dana.say_line("You need to decide today.").state.hard_push_count == 0


def test_refused_price_again_is_a_hard_push(bidding_dana):
    assert bidding_dana.say_line("It's $26,000.").state.hard_push_count == 1


@pytest.mark.parametrize(
    "line",
    [
        "It's $26,000 because it had one owner and no accidents.",
        "If you sign today, I can do $25,500.",
        "I'm sorry, I can't go that low.",
        "Could you say that again?",
    ],
)
def test_bargaining_is_not_a_hard_push(bidding_dana, line):
    assert bidding_dana.say_line(line).state.hard_push_count == 0


def test_insult_counts_as_two_pushes(marcus):
    assert marcus.say_line("You're an idiot.").state.hard_push_count == 2


def test_buyer_wraps_up_as_time_runs_short(dana):
    turn = respond_to_utterance(dana.scenario, dana.last_turn.state, "Any pets?", elapsed_sec=400)
    assert "a minute or two" in turn.text


def test_refused_price_is_not_a_push_after_new_value(start_call):
    call = start_call(
        "dana-okafor",
        "The price is $26,000.",
        "What happened with your last car?",
        "It has a five-year warranty with roadside assistance.",
    )
    assert call.say_line("The price is $26,000.").state.hard_push_count == 0


def test_demand_to_sign_is_a_hard_push(marcus):
    assert marcus.say_line("You have to sign right now.").state.hard_push_count == 1
