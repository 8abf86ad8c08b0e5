"""Which answer a question gets when the classifier's topic alone would mislead."""

import pytest

from engine.buyer.tests.helpers import get_effect_kinds


def test_cue_word_settles_the_topic(start_call):
    turn = start_call("priya-raman").say_line("great and what does your timeline look like")
    assert turn.sentences[0] == "No particular rush."


def test_question_with_the_keyword_of_a_concern_uncovers_it(start_call):
    turn = start_call("colleen-maguire").say_line(
        "do you hitch up by yourself or have you got help"
    )
    assert turn.text == "I hitch up alone in the dark, and it takes me a dozen tries."


def test_question_on_the_rival_is_not_answered_with_a_preference(start_call):
    call = start_call("xavier-monroe", "It's one point three eight million.")
    turn = call.say_line("does the carlton have a private elevator")
    assert "accessibility" not in turn.state.answer_counts


def test_question_on_a_relative_is_not_answered_about_the_buyer(start_call):
    call = start_call("spencer-yamada", "Who's moving with you?")
    assert "bicycle" not in call.say_line("Does he play any sports?").text


def test_question_on_a_habit_gets_a_short_answer(marcus):
    assert marcus.say_line("Do you still read a lot?").sentences[0] in (
        "Now and then, yes.",
        "Sometimes I do.",
        "Once in a while, yes.",
    )


def test_tag_question_gets_agreement(marcus):
    assert marcus.say_line("that ladder has gotta be slippery huh").sentences[0] in (
        "You're not wrong about that.",
        "I can't argue with you there.",
        "You've got a point.",
    )


def test_one_common_word_does_not_select_a_detail(worried_dana):
    assert "home early" not in worried_dana.say_line("anyone else going to drive it").text


def test_reflection_does_not_address_the_concern(start_call):
    call = start_call("neil-kapoor", "How do you feel about cars collecting data?")
    turn = call.say_line("It sounds like most new cars sell your location data.")
    assert get_effect_kinds(turn) == ["reflection"]


def test_question_on_the_past_does_not_address_the_concern(start_call):
    call = start_call("marcus-bell", "What's going on with your current truck?")
    assert not call.say_line("Did they give you a loaner?").state.is_ready_to_buy


@pytest.mark.parametrize("text", ["Blorp zag.", "Is a tomato a fruit?", "Okay."])
def test_reply_that_would_fit_any_line_is_a_fallback(dana, text):
    assert dana.say_line(text).is_fallback


def test_written_answer_is_not_a_fallback(dana):
    assert not dana.say_line("What do you do for work?").is_fallback
