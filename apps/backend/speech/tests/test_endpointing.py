import pytest

from speech.endpointing import choose_silence_timeout_ms


@pytest.mark.parametrize(
    "text",
    ["What are you looking for?", "Do you like this one?", "Deal.", "Yes, it does.", "No, thanks."],
)
def test_question_or_direct_answer_gets_short_timeout(text):
    assert choose_silence_timeout_ms(text) == 220


@pytest.mark.parametrize("text", ["This car has a long warranty.", "No,"])
def test_statement_gets_medium_timeout(text):
    assert choose_silence_timeout_ms(text) == 570


@pytest.mark.parametrize(
    "text",
    ["Okay.", "What?", "Let me explain.", "The best I can do is $24,500.", "It has new tires"],
)
def test_possibly_unfinished_phrase_gets_longer_timeout(text):
    assert choose_silence_timeout_ms(text) == 800


@pytest.mark.parametrize(
    "text",
    [
        "I could do twenty-four.",
        "Would you do 24?",
        "I could do $24,000.",
        "I could do twenty for.",
        "It has new tires and.",
        "What about the?",
        "The thing is, um.",
        "If you buy it today,",
    ],
)
def test_hesitation_conjunction_or_open_number_gets_long_timeout(text):
    assert choose_silence_timeout_ms(text) == 1400
