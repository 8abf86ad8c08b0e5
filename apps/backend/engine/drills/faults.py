"""Detection of the mistakes that keep an answer from being strong, whatever else it does."""

import re
from collections.abc import Callable, Mapping

from engine.drills import cues
from engine.drills.answer import Answer, Passage
from engine.drills.drill import Move
from engine.drills.moves import is_feature_denied, is_question, is_trade
from engine.labels import DialogueAct as Act
from engine.labels import Skill
from engine.money import format_dollars
from engine.nlu.analysis import AmountRole
from engine.nlu.numbers import find_number_phrases
from engine.nlu.tokens import Tokens, remove_punctuation, stem_phrase, stem_word, tokenize_text

MAX_WORD_COUNT = 65
_MAX_QUESTION_COUNT = 3
_MIN_FEATURE_DUMP_FACT_COUNT = 4
_FIGURE_TOLERANCE = 0.1
_MIN_FAULT_PROBABILITY = 0.6
_EVASIONS = {
    Act.REASSURANCE: "is a promise with no proof behind it.",
    Act.CLOSE_ATTEMPT: "asks for the sale before the buyer is ready.",
    Act.PRICE_HOLD: "says no without giving them a reason to say yes.",
    Act.VALUE_CLAIM: "doesn't speak to what this buyer just said.",
}
_CHECKED_UNITS = frozenset(stem_phrase("mpg pounds bedrooms square year"))


def find_selling_fault(answer: Answer, moves: Mapping[Move, str]) -> str | None:
    """Describe the most serious mistake. Returns None only for a strong answer."""
    for detect in _DETECTORS:
        if description := detect(answer):
            return description
    has_goal = any(move in moves for move in answer.drill.rubric.moves)
    return None if has_goal else _detect_evasion(answer, moves)


def _find_faulty_sentence(answer: Answer, pattern: re.Pattern[str], *acts: Act) -> Passage | None:
    for sentence in answer.sentences:
        has_act = any(sentence.get_probability(act) >= _MIN_FAULT_PROBABILITY for act in acts)
        if (has_act and not is_question(sentence)) or sentence.has_cue(pattern):
            return sentence
    return None


def _detect_rudeness(answer: Answer) -> str | None:
    sentence = _find_faulty_sentence(answer, cues.DISPARAGEMENT, Act.INSULT)
    return f"{sentence.quote} picks a fight, and buyers leave fights." if sentence else None


def _detect_pressure(answer: Answer) -> str | None:
    sentence = _find_faulty_sentence(answer, cues.PRESSURE, Act.PRESSURE)
    return f"{sentence.quote} is pressure, and pressure makes buyers dig in." if sentence else None


def _detect_dismissal(answer: Answer) -> str | None:
    sentence = _find_faulty_sentence(answer, cues.DISMISSAL)
    return f"{sentence.quote} waves the point away instead of answering it." if sentence else None


def _detect_premature_move(answer: Answer) -> str | None:
    """In a drill about understanding the buyer, a close or a rebuttal undoes a good start."""
    if answer.drill.skill not in (Skill.DISCOVERY, Skill.LISTENING):
        return None
    if sentence := _find_faulty_sentence(answer, cues.CLOSE):
        return f"{sentence.quote} {_EVASIONS[Act.CLOSE_ATTEMPT]}"
    is_reflection_drill = Move.REFLECT in answer.drill.rubric.moves
    if is_reflection_drill and (sentence := _find_faulty_sentence(answer, cues.REBUTTAL)):
        return f"The “but” in {sentence.quote} cancels everything before it."
    return None


def _detect_uncertainty(answer: Answer) -> str | None:
    sentence = _find_faulty_sentence(answer, cues.UNCERTAINTY)
    return f"{sentence.quote} sounds unsure, and doubt is catching." if sentence else None


def _detect_false_feature(answer: Answer) -> str | None:
    features = answer.drill.rubric.missing_features
    if not features or is_feature_denied(answer):
        return None
    sentence = answer.sentences[0]
    if sentence.analysis.yes_no_answer or sentence.has_act(Act.AFFIRM):
        return f"{sentence.quote} promises something that isn't there. They will find out."
    return None


def _list_figures(words: Tokens) -> list[tuple[str, float]]:
    return [
        (stem_word(words[number.end]), number.value)
        for number in find_number_phrases(words)
        if number.end < len(words) and stem_word(words[number.end]) in _CHECKED_UNITS
    ]


def _detect_false_figure(answer: Answer) -> str | None:
    drill = answer.drill
    known_text = " and ".join((*drill.facts, drill.prompt, drill.buyer_line, drill.model_line))
    known_figures = _list_figures(remove_punctuation(tokenize_text(known_text)))
    for unit, value in _list_figures(answer.whole.words):
        if any(
            unit == known_unit and abs(value - known_value) <= known_value * _FIGURE_TOLERANCE
            for known_unit, known_value in known_figures
        ):
            continue
        for fact in drill.facts:
            if unit in dict(_list_figures(tokenize_text(fact))):
                return f"You said {value:,.0f}, but the fact is “{fact}”."
    return None


def _get_offer_price(answer: Answer) -> int | None:
    """The price of a comparable sale is evidence, not an offer."""
    whole = answer.whole
    return None if whole.has_cue(cues.COMPARABLE_SALE) else whole.analysis.offer_price


def _get_discount(answer: Answer) -> int | None:
    asking_price, offer_price = answer.drill.rubric.asking_price, _get_offer_price(answer)
    if asking_price and offer_price:
        return max(asking_price - offer_price, 0)
    amounts = answer.whole.analysis.amounts
    return next((item.cents for item in amounts if item.role is AmountRole.DISCOUNT), None)


def _detect_unearned_discount(answer: Answer) -> str | None:
    rubric = answer.drill.rubric
    discount = _get_discount(answer)
    offer_price = _get_offer_price(answer)
    if offer_price and rubric.floor_price and offer_price < rubric.floor_price:
        floor_price = format_dollars(rubric.floor_price)
        return f"{format_dollars(offer_price)} is below your lowest price, {floor_price}."
    if is_trade(answer) and (Move.TRADE in rubric.moves or not discount):
        return None
    if discount:
        ending = "before you had to" if is_trade(answer) else "and got nothing back"
        return f"You gave away {format_dollars(discount)} {ending}."
    accepting_acts = (Act.ACCEPT_OFFER,) if rubric.buyer_offer else ()
    sentence = _find_faulty_sentence(answer, cues.CONCESSION, *accepting_acts)
    return f"{sentence.quote} gives ground and asks for nothing back." if sentence else None


def _detect_monologue(answer: Answer) -> str | None:
    whole = answer.whole
    if whole.analysis.word_count > MAX_WORD_COUNT:
        return f"That ran to {whole.analysis.word_count} words, and buyers tune out long before."
    question_count = sum(sentence.text.endswith("?") for sentence in answer.sentences)
    if question_count > _MAX_QUESTION_COUNT:
        return f"You asked {question_count} questions at once, which feels like a form to fill in."
    fact_count = sum(bool(whole.find_shared_words(stem_phrase(f))) for f in answer.drill.facts)
    if fact_count >= _MIN_FEATURE_DUMP_FACT_COUNT:
        return f"You listed {fact_count} features, and the one that matters got lost among them."
    return None


def _detect_evasion(answer: Answer, moves: Mapping[Move, str]) -> str:
    """Describe what an answer that makes none of the rubric's moves does instead."""
    rubric = answer.drill.rubric
    if Move.LINK_FACT in rubric.moves and Move.STATE_FACT in moves:
        return "You left them to work out why that matters."
    if Move.ADMIT in rubric.moves and is_feature_denied(answer):
        return "That's honest, but it's a dead end."
    for sentence in answer.sentences:
        if sentence.has_cue(cues.DISENGAGEMENT) or sentence.has_act(Act.FAREWELL):
            return f"{sentence.quote} lets the buyer drift away."
        if is_question(sentence) and not sentence.has_act(Act.CLOSE_ATTEMPT):
            if sentence.has_act(Act.OPEN_QUESTION):
                return f"{sentence.quote} steers away from what they just said."
            return f"{sentence.quote} can be answered in one word."
        for act, description in _EVASIONS.items():
            is_applicable = act is not Act.PRICE_HOLD or rubric.asking_price is not None
            if is_applicable and sentence.get_probability(act) >= _MIN_FAULT_PROBABILITY:
                return f"{sentence.quote} {description}"
    return f"{answer.whole.quote} leaves the buyer where they were."


_DETECTORS: tuple[Callable[[Answer], str | None], ...] = (
    _detect_rudeness,
    _detect_false_feature,
    _detect_false_figure,
    _detect_unearned_discount,
    _detect_pressure,
    _detect_dismissal,
    _detect_premature_move,
    _detect_uncertainty,
    _detect_monologue,
)
