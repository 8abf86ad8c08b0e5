from engine.coaching.better_lines import find_better_line
from engine.coaching.tests.calls import (
    CLOSE,
    CONFIRMATION,
    DISCOUNT,
    GREETING,
    PITCH,
    QUESTION,
    REFLECTION,
    evaluate_lines,
    evaluate_text_call,
    play_call,
)
from engine.coaching.timeline import list_scored_turns
from engine.labels import Situation

PRESSURE_LINES = (
    "Take it or leave it.",
    "You need to decide today.",
    "This is your last chance, it will be gone tomorrow.",
    "That's my final offer, so make up your mind.",
)


def test_best_moment_is_the_line_that_raised_the_price_most():
    report = evaluate_lines(QUESTION, REFLECTION, PITCH)
    assert (report.best_quote, report.best_turn_index) == (PITCH, 5)


def test_best_note_names_the_concern_and_the_fact():
    assert evaluate_lines(QUESTION, REFLECTION, PITCH).best_note == (
        "Dana had told you her worry: breaking down at night. You met it with the fact that "
        "answers it (5-year warranty), and that made the car worth more to her."
    )


def test_call_without_gain_or_loss_has_no_clear_moments():
    report = evaluate_lines(GREETING, "How are you today?")
    assert (report.best_quote, report.best_note) == (None, "No clear moment.")
    assert (report.worst_quote, report.worst_note) == (None, "No clear moment.")


def test_early_discount_costs_what_it_took_off_the_budget():
    report = evaluate_lines(DISCOUNT, QUESTION, PITCH)
    assert (report.worst_quote, report.worst_price_impact) == (DISCOUNT, -220_000)


def test_early_discount_note_explains_the_amounts():
    assert evaluate_lines(DISCOUNT, QUESTION, PITCH).worst_note == (
        "You gave away $3,000 before Dana had even pushed back, and got nothing in return. "
        "She could have gone to $25,200, but from here the most you could get was $23,000."
    )


def test_better_line_for_an_early_discount_asks_about_the_main_concern():
    report = evaluate_lines(DISCOUNT, QUESTION, PITCH)
    assert report.better_line == "Before we talk numbers, what happened with your last car?"


def test_better_line_for_an_ignored_concern_addresses_it():
    report = evaluate_lines(QUESTION, "The front seats are heated.")
    assert report.worst_situation == "ignoredConcern"
    assert report.better_line == (
        "You're worried about breaking down at night. "
        "It has a five-year warranty with roadside assistance, day and night."
    )


def test_false_claim_note_cites_the_fact_sheet():
    report = evaluate_lines(QUESTION, PITCH, "It also has a sunroof.")
    assert report.worst_note.startswith("Your fact sheet says “No sunroof”.")


def test_push_that_causes_a_walkout_is_the_costliest_moment():
    report = evaluate_lines(*PRESSURE_LINES, persona_id="marcus-bell")
    assert report.worst_quote == PRESSURE_LINES[3]
    assert "He left, and the whole deal left with him." in report.worst_note


def test_hanging_up_on_a_ready_buyer_is_a_missed_close():
    report = evaluate_lines(QUESTION, PITCH, "Okay, great.")
    assert (report.worst_quote, report.worst_situation) == ("Okay, great.", "missedClose")


def test_better_line_for_a_missed_close_gets_the_deal():
    better_line = evaluate_lines(QUESTION, PITCH, "Okay, great.").better_line
    assert play_call(QUESTION, PITCH, better_line, CONFIRMATION).outcome == "deal"


def test_corrected_price_is_not_held_against_the_user():
    report = evaluate_lines(QUESTION, PITCH, DISCOUNT, "No, I said twenty-six thousand.")
    assert report.worst_quote != DISCOUNT


def test_deal_has_both_moments():
    call = play_call(QUESTION, REFLECTION, PITCH, f"{DISCOUNT} {CLOSE}", CONFIRMATION)
    report = evaluate_text_call(call)
    assert (call.outcome, report.best_turn_index, report.worst_turn_index) == ("deal", 5, 7)


def test_deal_without_a_mistake_points_to_the_concern_left_unfound():
    call = play_call(QUESTION, REFLECTION, PITCH)
    trade = f"If you sign today, I can do ${call.last_turn.state.reservation_price // 100:,}."
    report = evaluate_lines(QUESTION, REFLECTION, PITCH, trade, CONFIRMATION)
    assert (report.worst_quote, report.better_line) == (trade, "How much are you spending on gas?")


def test_goodbye_to_a_ready_buyer_is_quoted_instead_of_its_confirmation():
    report = evaluate_lines(QUESTION, PITCH, "Thanks for your time, goodbye.", "Yes.")
    assert (report.worst_quote, report.worst_situation) == (
        "Thanks for your time, goodbye.",
        "missedClose",
    )


def test_better_line_for_a_discount_after_agreement_is_a_close():
    offer = "I can do twenty-three thousand five hundred dollars. Do we have a deal?"
    call = play_call(QUESTION, REFLECTION, PITCH, offer, "Actually, make it $22,500.")
    turn = list_scored_turns(call.exchanges)[-1]
    better_line = find_better_line(call.scenario, turn, Situation.EARLY_DISCOUNT, turn.price_impact)
    assert better_line == "Shall we go ahead and do the paperwork at $23,500?"


def test_discount_tied_to_a_close_is_not_said_to_get_nothing_in_return():
    note = evaluate_lines(GREETING, f"{DISCOUNT} {CLOSE}").worst_note
    assert note.startswith("You gave away $3,000 before Dana had even pushed back. ")


def test_better_line_sets_the_price_aside_once_a_price_was_named():
    lines = ("The price is twenty-six thousand.", "What were you comparing it with?", DISCOUNT)
    report = evaluate_lines(*lines)
    assert report.better_line == (
        "Let's set the price aside for a moment. What happened with your last car?"
    )
