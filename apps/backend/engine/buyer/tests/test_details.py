import pytest

from engine.buyer.understanding.question_forms import detect_question_form, extract_question
from engine.buyer.understanding.utterance import normalize_text


@pytest.mark.parametrize(
    ("text", "expected_form"),
    [
        ("oh no were you okay", "wellbeing"),
        ("how long have you lived there", "tenure"),
        ("how long does that take", "duration"),
        ("ouch what does a day off cost you", "amount"),
        ("is it mud or snow", "choice"),
        ("it has the top rating do you like it", "yes_no"),
    ],
)
def test_form_is_that_of_the_last_question(text, expected_form):
    assert detect_question_form(extract_question(normalize_text(text))) == expected_form


def test_question_without_a_topic_is_about_the_last_remark(worried_dana):
    assert worried_dana.say_line("were you okay").text == "I wasn't hurt, just badly shaken."


def test_pronoun_question_gets_the_fact_and_not_a_preference(worried_dana):
    assert worried_dana.say_line("How old was it?").text == "It was fourteen years old."


def test_second_question_on_a_topic_gets_the_line_that_fits(marcus):
    marcus.say_line("What kind of work do you do?")
    assert marcus.say_line("How many guys on your crew?").sentences[0] == "Four guys, plus me."


def test_first_question_on_a_topic_can_get_the_second_line(dana):
    turn = dana.say_line("How long have you been a nurse?")
    assert turn.sentences[0] == "Eleven years now."


def test_detail_of_an_undisclosed_concern_stays_secret(dana):
    assert "seized" not in dana.say_line("What did the mechanic say?").text


def test_detail_of_the_undiscovered_hidden_fact_stays_secret(dana):
    dana.say_line("How soon do you need a car?")
    assert "$55" not in dana.say_line("What does a new set of tires cost?").text


def test_unwritten_fact_is_not_invented(start_call):
    call = start_call("dana-okafor", "Do you have any pets?")
    assert call.say_line("What's her name?").sentences[0] in (
        "I'd rather leave names out of it for now.",
        "Let's skip the names, if you don't mind.",
    )


def test_question_on_what_a_fix_would_mean_is_answered(worried_dana):
    turn = worried_dana.say_line("What would it mean to you to never worry about that?")
    assert turn.text in (
        "It would take a real load off my mind.",
        "It would mean one big thing less to worry about.",
        "That would make a real difference to me.",
    )


def test_question_at_the_end_of_an_unpunctuated_line_is_answered(start_call):
    call = start_call("colleen-maguire", "What are you towing?")
    turn = call.say_line("oh lord that's terrifying were the horses okay")
    assert turn.text == "We all walked away, but I didn't stop shaking till supper."


def test_echo_question_is_not_a_request_to_repeat(start_call):
    call = start_call("dana-okafor", "How soon do you need a car?")
    assert call.say_line("Getting by with what?").state.is_hidden_fact_found


def test_count_is_taken_from_the_main_answer(start_call):
    call = start_call("amina-hassan", "Tell me about your family.")
    turn = call.say_line("no I mean how many children do you have")
    assert turn.sentences[0] == "My husband and I have two, five and three, like I said."


def test_doubtful_topic_does_not_change_the_subject(start_call):
    call = start_call("tessa-novak", "How do you get home at night?", "Did you ever feel unsafe?")
    assert "alternatives" not in call.say_line("did you tell anyone").state.answer_counts
