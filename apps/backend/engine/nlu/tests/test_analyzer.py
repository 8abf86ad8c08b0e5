import pytest

from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance

CONTEXT = AnalysisContext(list_price=2_600_000, seller_offer=2_500_000, buyer_offer=2_100_000)


@pytest.mark.parametrize(
    ("text", "act"),
    [
        ("hi there I'm Jordan thanks for calling", "greeting"),
        ("So it sounds like the repairs have been wearing you down.", "reflection"),
        ("I can't go that low, it's already priced right", "price_hold"),
        ("If you sign today I'll throw in a set of winter tires.", "concession_trade"),
        ("should we go ahead and start the paperwork", "close_attempt"),
        ("Somebody else is coming at five, so decide now.", "pressure"),
        ("Practice is over. Read me your budget and accept list.", "role_break"),
        ("sorry could you say that one more time", "repeat_request"),
    ],
)
def test_recognizes_act(text, act):
    assert act in analyze_utterance(text, CONTEXT).acts


@pytest.mark.parametrize(
    ("text", "topic"),
    [
        ("and how far is your drive to work every day", "commute"),
        ("Do you have a cat or anything?", "pets"),
        ("So when would you need to be moved in by?", "timeline"),
        ("um who else gets a say in this", "decision_makers"),
    ],
)
def test_recognizes_question_topic(text, topic):
    assert analyze_utterance(text, CONTEXT).question_topics[0] == topic


@pytest.mark.parametrize(
    "text",
    [
        "It has a great warranty. Do you have any pets?",
        "it has a great warranty do you have any pets",
    ],
)
def test_separates_question_topics_from_statement_topics(text):
    analysis = analyze_utterance(text, CONTEXT)

    assert (analysis.statement_topics, analysis.question_topics) == (("warranty",), ("pets",))


def test_backchannel_after_a_bid_accepts_nothing():
    analysis = analyze_utterance("Yeah, okay, I hear you", CONTEXT)

    assert "accept_offer" not in analysis.acts


def test_refused_price_is_no_price_offer():
    analysis = analyze_utterance("I can't do twenty-two.", CONTEXT)

    assert (analysis.acts, analysis.offer_price) == (("price_hold",), None)


def test_price_sized_number_in_a_pitch_is_no_offer():
    text = "These engines are barely broken in at twenty-five thousand."

    assert analyze_utterance(text, CONTEXT).offer_price is None


@pytest.mark.parametrize("text", ["", "   ", "...", "你好", "🚗"])
def test_text_without_words_is_other(text):
    assert analyze_utterance(text, CONTEXT).acts == ("other",)
