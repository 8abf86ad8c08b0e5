import pytest

from engine.nlu.tokens import tokenize_text
from engine.nlu.yes_no import detect_yes_no


@pytest.mark.parametrize(
    "text",
    [
        "Yes.",
        "yep",
        "Okay.",
        "Deal.",
        "Um, yeah, that's right.",
        "Yes, it has all-wheel drive.",
        "It does.",
        "It does, and it's the good one.",
        "Okay, you've got a deal.",
        "Absolutely, let me get the paperwork.",
        "Yes, let me get the paperwork.",
        "Yeah, let me get the paperwork started.",
        "No problem, I can do that.",
        "Let's do it.",
        "Great, let's write it up.",
        "Congratulations, it's yours.",
        "Good question, yes it is.",
        "That's the price, yes.",
    ],
)
def test_detects_yes(text):
    assert detect_yes_no(tokenize_text(text)) is True


@pytest.mark.parametrize(
    "text",
    [
        "No.",
        "nope sorry",
        "Unfortunately not.",
        "It doesn't, no.",
        "Absolutely not.",
        "Yeah, no, I can't do that.",
        "No, I said twenty-four five.",
        "I'm afraid I can't.",
        "No, let me explain.",
        "That's not right.",
        "No deal.",
    ],
)
def test_detects_no(text):
    assert detect_yes_no(tokenize_text(text)) is False


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Yeah, okay, I hear you.",
        "Yes, I understand.",
        "Mm-hmm.",
        "Right, right, that makes sense.",
        "Yeah, but that's too low.",
        "Okay, so what do you drive now?",
        "Sure, let me think.",
        "No, I get it.",
        "No worries.",
        "I'm not sure.",
        "I don't know.",
        "Deal?",
        "It gets great mileage.",
        "I can't imagine how scary that was.",
    ],
)
def test_backchannel_or_other_statement_is_no_answer(text):
    assert detect_yes_no(tokenize_text(text)) is None
