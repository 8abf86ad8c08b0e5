"""The dollar value that a number phrase stands for, given the price under discussion."""

import math
from dataclasses import dataclass

from engine.nlu.numbers import NumberPhrase

# Ratios to the reference price. Shorthand has the narrower range because any small number can be
# scaled to something.
_LITERAL_RANGE = (0.3, 1.6)
_EVIDENT_LITERAL_RANGE = (0.5, 1.3)
_SHORTHAND_RANGE = (0.55, 1.2)
_CLOSE_RANGE = (0.8, 1.06)
_MIN_DISCOUNT_RATIO = 0.002
_MAX_DISCOUNT_RATIO = 0.15
_MIN_UNREFERENCED_PRICE = 100


@dataclass(frozen=True)
class PriceReading:
    dollars: float
    # False when other evidence is needed to take the number for a price, as for a bare "24".
    is_evident: bool


def read_price(
    phrase: NumberPhrase, reference_dollars: float | None, homophone_digit: int | None = None
) -> PriceReading | None:
    """Return the phrase as a price for the product, or None when it cannot be one.

    `homophone_digit` is the digit that the preceding word may be, as in "for fifteen".
    """
    if phrase.is_percent or phrase.value <= 0:
        return None
    if reference_dollars is None:
        return _read_unreferenced_price(phrase)
    if (dollars := _read_round_tens_price(phrase, reference_dollars)) is not None:
        return PriceReading(dollars, is_evident=False)
    is_literal = _is_in_range(phrase.value, reference_dollars, _LITERAL_RANGE)
    candidates = [phrase.value] if is_literal else _list_shorthand_values(phrase)
    matches = [
        value
        for value in candidates
        if is_literal or _is_in_range(value, reference_dollars, _SHORTHAND_RANGE)
    ]
    if not matches and homophone_digit is not None and 10 <= phrase.first_cardinal < 100_000:
        prefixed = float(f"{homophone_digit}{phrase.value:f}")
        values = (prefixed, prefixed * 100, prefixed * 1_000)
        matches = [value for value in values if _is_in_range(value, reference_dollars)]
    if not matches:
        return None
    dollars = min(matches, key=lambda value: abs(math.log(value / reference_dollars)))
    is_shorthand = phrase.is_compound or not phrase.value.is_integer()
    is_evident = _is_in_range(
        dollars, reference_dollars, _EVIDENT_LITERAL_RANGE if is_literal else _CLOSE_RANGE
    )
    return PriceReading(dollars, is_evident and (is_literal or is_shorthand))


def read_discount(phrase: NumberPhrase, reference_dollars: float | None) -> float:
    """Return the dollars in "five hundred off", "five percent off" or, for a home, "ten off"."""
    if phrase.is_percent:
        return (reference_dollars or 0) * phrase.value / 100
    is_literal = phrase.has_scale or phrase.is_currency or phrase.value >= 100
    if is_literal or not reference_dollars:
        return phrase.value
    if phrase.value >= reference_dollars * _MIN_DISCOUNT_RATIO:
        return phrase.value
    thousands = phrase.value * 1_000
    return thousands if thousands <= reference_dollars * _MAX_DISCOUNT_RATIO else phrase.value * 100


def read_trade_in(phrase: NumberPhrase) -> float:
    """Return the dollars in "six", "four five" or "4,500" for a trade-in."""
    if phrase.is_compound and phrase.value < 1_000:
        leading_magnitude = _get_magnitude(phrase.first_cardinal) * 1_000
        return phrase.value / _get_magnitude(phrase.value) * leading_magnitude
    return phrase.value * 1_000 if phrase.value < 100 else phrase.value


def expand_shorthand(phrase: NumberPhrase) -> float:
    """Return the value with the magnitude that car and home sellers leave out."""
    if phrase.has_scale or (phrase.value >= 100 and not phrase.is_compound):
        return phrase.value
    if phrase.first_cardinal < 2 and phrase.value != 1:
        return phrase.value / _get_magnitude(phrase.value) * 1_000_000
    leading_magnitude = 10_000 if phrase.first_cardinal >= 10 else 100_000
    if phrase.is_compound and phrase.first_cardinal < 100:
        return phrase.value / _get_magnitude(phrase.value) * leading_magnitude
    return phrase.value if phrase.value >= 10_000 else phrase.value * 1_000


def _read_unreferenced_price(phrase: NumberPhrase) -> PriceReading | None:
    if phrase.is_currency and phrase.value.is_integer():
        return PriceReading(phrase.value, is_evident=True)
    if phrase.value < 10 and phrase.value.is_integer():
        return None
    return PriceReading(expand_shorthand(phrase), phrase.value >= _MIN_UNREFERENCED_PRICE)


def _read_round_tens_price(phrase: NumberPhrase, reference_dollars: float) -> float | None:
    """Read "thirty-five" as "thirty, five" (30,500) when 35,000 is well above the reference."""
    value = phrase.value / 100 if phrase.value >= 1_000 else phrase.value
    if phrase.has_scale or phrase.is_compound or not (20 < value < 100 and value.is_integer()):
        return None
    dollars = value // 10 * 10_000 + value % 10 * 100
    is_too_high = value * 1_000 > reference_dollars * _CLOSE_RANGE[1]
    return dollars if is_too_high and dollars <= reference_dollars < dollars * 1.2 else None


def _list_shorthand_values(phrase: NumberPhrase) -> list[float]:
    value = phrase.value
    if phrase.has_scale:
        return []
    values = [value * 1_000, value * 1_000_000]
    if phrase.is_compound or (value % 100 != 0 and value >= 10):
        values += [value * 10, value * 100, value * 10_000, value * 100_000]
    if value < 10:
        values.append(value * 100_000)
    return values


def _get_magnitude(value: float) -> float:
    return 10.0 ** math.floor(math.log10(max(value, 1)))


def _is_in_range(
    value: float, reference: float, bounds: tuple[float, float] = _CLOSE_RANGE
) -> bool:
    return bounds[0] <= value / reference <= bounds[1]
