from engine.coaching.tests.calls import (
    CLOSE,
    CONFIRMATION,
    DISCOUNT,
    GREETING,
    PITCH,
    QUESTION,
    REFLECTION,
    evaluate_lines,
)


def rate_lines(skill, *lines):
    rating = next(item for item in evaluate_lines(*lines).skills if item.skill == skill)
    return rating.rating, rating.evidence_quote


def test_small_talk_rates_no_skill():
    skills = evaluate_lines(GREETING, "How are you today?").skills
    assert [item.rating for item in skills] == [None] * 5


def test_closing_is_unrated_without_a_closing_attempt():
    assert rate_lines("closing", QUESTION, REFLECTION, PITCH) == (None, None)


def test_fact_that_resembles_a_close_is_not_a_closing_attempt():
    fact = "It is inspected and ready to drive home today."
    assert rate_lines("closing", QUESTION, PITCH, fact) == (None, None)


def test_timely_close_that_makes_the_deal_rates_five():
    close = f"{DISCOUNT} {CLOSE}"
    assert rate_lines("closing", QUESTION, REFLECTION, PITCH, close, CONFIRMATION) == (5, close)


def test_premature_close_rates_two():
    assert rate_lines("closing", GREETING, CLOSE) == (2, CLOSE)


def test_asking_more_often_lowers_closing():
    assert rate_lines("closing", CLOSE, "Are you ready to sign the paperwork?")[0] == 1


def test_finding_every_secret_rates_discovery_five():
    questions = (
        QUESTION,
        "How much are you spending on gas?",
        "What are the roads like in winter?",
        "How are you getting to work right now?",
    )
    assert rate_lines("discovery", *questions)[0] == 5


def test_reflection_is_the_listening_evidence():
    assert rate_lines("listening", QUESTION, REFLECTION, PITCH) == (4, REFLECTION)


def test_false_claim_is_the_evidence_for_a_low_pitching_rating():
    assert rate_lines("pitching", GREETING, "It has a sunroof.") == (1, "It has a sunroof.")


def test_unearned_discount_is_the_evidence_for_a_low_negotiation_rating():
    assert rate_lines("negotiation", GREETING, DISCOUNT) == (2, DISCOUNT)


def test_straight_answer_alone_rates_listening_three():
    assert rate_lines("listening", QUESTION, PITCH, "No, it has no sunroof.")[0] == 3
