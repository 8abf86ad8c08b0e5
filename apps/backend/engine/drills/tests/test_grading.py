import pytest

from engine.drills.grading import grade_answer
from scenarios.catalog import load_catalog


def grade(drill_id, text):
    return grade_answer(load_catalog().drills[drill_id], text)


def test_discount_feedback_names_the_amount():
    feedback = grade("auto-cheaper-across-town", "I hear you. I could take a thousand off.")
    assert feedback.improvement == (
        "You gave away $1,000 and got nothing back. "
        "Find out what the other quote includes before you touch your price."
    )


def test_weak_answer_gets_credit_for_its_acknowledgment():
    feedback = grade("auto-cheaper-across-town", "I hear you. I could take a thousand off.")
    assert feedback.strength == "You acknowledged them with “I hear you”."


def test_strong_answer_is_praised_in_its_own_words():
    feedback = grade("auto-real-worry", "That's fair. What's giving you pause?")
    assert feedback.strength == "You asked “What's giving you pause?” That gets the buyer talking."


def test_strong_answer_gets_one_thing_to_change():
    feedback = grade("auto-real-worry", "That's fair. Maybe you could tell me what's missing?")
    assert feedback.improvement == "Drop “maybe”. You sound surer without it."


def test_offer_below_floor_price_is_named():
    feedback = grade("auto-lowball", "If you sign today, I can do twenty-one thousand.")
    assert feedback.improvement.startswith("$21,000 is below your lowest price, $22,000.")


def test_wrong_figure_is_compared_with_the_fact():
    feedback = grade("auto-pitch-gas", "It gets 60 mpg, so you'll save on gas.")
    assert feedback.improvement.startswith("You said 60, but the fact is “48 mpg”.")


def test_comparable_sale_price_is_not_a_discount():
    feedback = grade("home-overpriced", "Two homes on this street sold for $480,000 this year.")
    assert feedback.grade == "strong"


def test_mistake_outweighs_a_good_question():
    feedback = grade("auto-price-too-high", "What are you comparing it to? I can do $24,000.")
    assert feedback.grade == "weak"


def test_long_answer_is_weak_despite_the_right_fact():
    text = "It gets 48 mpg, so you save on gas. " + (
        "And I have been selling these for years, and I think that they are the best thing that we "
        "have had on the lot in a long time, and my own family has two of them, and the people who "
        "buy them keep coming back to tell me how happy they are with how it has all worked out."
    )
    assert grade("auto-pitch-gas", text).improvement.startswith("That ran to 68 words")


def test_answer_without_punctuation_is_graded_like_a_typed_one():
    assert grade("auto-real-worry", "that's fair what is holding you back").grade == "strong"


def test_irrelevant_answer_has_no_strength():
    assert grade("auto-real-worry", "Did you catch the game last night?").strength is None


@pytest.mark.parametrize("text", ["", "...", "um"])
def test_answer_without_words_is_irrelevant(text):
    assert grade("auto-real-worry", text).grade == "irrelevant"


def test_bare_admission_is_weak():
    feedback = grade("auto-no-third-row", "No, it doesn't have a third row.")
    assert feedback.improvement.startswith("That's honest, but it's a dead end.")


def test_close_after_an_apology_is_weak():
    feedback = grade("auto-feels-pushed", "You're right, I'm sorry. Shall we do the paperwork?")
    assert feedback.grade == "weak"


def test_rebuttal_cancels_a_reflection():
    feedback = grade(
        "auto-say-it-back", "I understand the breakdowns were stressful, but ours run."
    )
    assert feedback.improvement.startswith("The “but” in")


def test_timid_close_is_weak():
    feedback = grade("auto-buying-signal", "So do you want to buy it or something?")
    assert feedback.grade == "weak"
