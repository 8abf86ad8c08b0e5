"""Comparison of the figures in a clause with a fact's quantity."""

import re
from functools import lru_cache

from engine.nlu.claim_clause import ClaimClause
from engine.nlu.numbers import NumberPhrase, find_number_phrases
from engine.nlu.phrase_matching import remove_function_words
from engine.nlu.price_readings import expand_shorthand
from engine.nlu.tokens import Tokens, stem_phrase, tokenize_text
from engine.product import Quantity

_ROUNDING_TOLERANCE = 0.05
_APPROXIMATION_TOLERANCE = 0.12
_SUBJECT_WINDOW_WORD_COUNT = 5
_APPROXIMATION_PATTERN = re.compile(
    r"\b(?:about|around|roughly|nearly|almost|close to|like|over|under|than|up to|least|below) $"
)
_OWNERSHIP_PATTERN = re.compile(
    r"\b(?:it|she|one|car|truck) (?:\w+ )?(?:has|got) (?:\w+ )?$|only $"
)
_UNIT_MODIFIERS = frozenset(stem_phrase("full whole big large original good plus great spacious"))
# After a unit, these words turn the figure into another measure: "40 miles a day".
_MEASURE_SUFFIXES = frozenset(stem_phrase("a an per each to from of old ago away left more down"))
# A surplus is not the fact's figure: "1,200 pounds to spare".
_SURPLUS_SUFFIX = tuple(stem_phrase("to spare"))
# Anything can be counted in these units, so they do not identify a fact.
_GENERIC_UNITS = frozenset(stem_phrase("miles years months days minutes feet inches"))


def find_figures(clause: ClaimClause, quantity: Quantity) -> list[NumberPhrase]:
    """Find the numbers that the clause gives in one of the quantity's units."""
    return [
        number
        for number in clause.numbers
        if any(_has_unit(clause, number, stem_phrase(unit)) for unit in quantity.units)
        and clause.is_about_product(number.start)
    ]


def is_figure_of(clause: ClaimClause, figure: NumberPhrase, quantity: Quantity) -> bool:
    is_approximate = _APPROXIMATION_PATTERN.search(clause.get_text_before(figure.start))
    tolerance = _APPROXIMATION_TOLERANCE if is_approximate else _ROUNDING_TOLERANCE
    values = (figure.value, expand_shorthand(figure))
    return any(abs(value - quantity.value) <= quantity.value * tolerance for value in values)


def has_specific_units(quantity: Quantity) -> bool:
    return not any(_GENERIC_UNITS.issuperset(stem_phrase(unit)) for unit in quantity.units)


@lru_cache(maxsize=1_000)
def list_stated_values(sentence: str) -> frozenset[float]:
    return frozenset(number.value for number in find_number_phrases(tokenize_text(sentence)))


def _has_unit(clause: ClaimClause, number: NumberPhrase, unit: Tokens) -> bool:
    following = tuple(stem for stem in clause.stems[number.end :] if stem not in _UNIT_MODIFIERS)
    if following[len(unit) :][: len(_SURPLUS_SUFFIX)] == _SURPLUS_SUFFIX:
        return False
    if len(unit) > 1 and following[: len(unit)] == unit:
        return True
    is_other_measure = unit[0] in _GENERIC_UNITS and not _MEASURE_SUFFIXES.isdisjoint(
        following[1:2]
    )
    if following[:1] != unit[:1] or is_other_measure:
        return False
    if len(unit) == 1:
        return True
    # The rest of the unit is the subject ("the warranty runs six years") or is left out ("it has
    # 31,000 miles" for "miles on it").
    if subject := remove_function_words(unit[1:]):
        preceding = clause.stems[max(0, number.start - _SUBJECT_WINDOW_WORD_COUNT) : number.start]
        return subject.issubset(preceding)
    is_owned = _OWNERSHIP_PATTERN.search(clause.get_text_before(number.start)) is not None
    return is_owned and not remove_function_words(following[1:2])
