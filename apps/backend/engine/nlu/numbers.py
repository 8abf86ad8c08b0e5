"""Number phrases: runs of cardinals that are meant as one number ("four seventy-two five")."""

import re
from dataclasses import dataclass

from engine.nlu.cardinals import Cardinal, get_token, read_cardinal
from engine.nlu.tokens import Tokens

UNIT_PATTERN = re.compile(
    r"(?:(?:more|extra|full|whole|other|original|highway|city|free|short|big|good|plus|or so) )?"
    r"(?:miles?|mi|mpg|mph|kilometers?|km|years?|yrs?|months?|weeks?|days?|nights?|hours?|minutes?"
    r"|mins?|seconds?|square|sq|sqft|feet|foot|ft|inch(?:es)?|acres?|pounds?|lbs?|tons?|gallons?"
    r"|cubic|liters?|horses?|horsepower|hp|cylinders?|speed|speakers?|stars?|doors?|seats?|seater"
    r"|passengers?|people|persons?|kids|children|owners?|rows?|wheel|beds?|bedrooms?|br|baths?"
    r"|bathrooms?|rooms?|stor(?:y|ies)|floors?|blocks?|units?|cars?|homes|houses|times|points?"
    r"|airbags|tires|volts?|amps?|kilowatts?|kwh|degrees?|steps|stairs|customers|buyers|families"
    r"|offers|showings|things?|questions?|am|pm|oclock|x|combined|highway|city|of (?:them|these))\b"
)
_DOLLAR_WORDS = frozenset({"dollar", "dollars", "buck", "bucks"})
_PRONOUN_DETERMINERS = frozenset({"this", "that", "which", "no", "any", "another", "new", "other"})
_MAX_DIGIT_COUNT = 7
# A cardinal this close to the first of its phrase is a restart or the end of a range.
_RESTART_TOLERANCE = 0.15


@dataclass(frozen=True)
class NumberPhrase:
    start: int
    end: int
    # The cardinals' digits in sequence: 245 for "twenty-four five".
    value: float
    first_cardinal: float
    is_compound: bool
    has_scale: bool
    is_currency: bool
    is_percent: bool


def find_number_phrases(tokens: Tokens) -> list[NumberPhrase]:
    phrases = []
    index = 0
    while index < len(tokens):
        phrase = _read_phrase(tokens, index)
        if phrase:
            phrases.append(phrase)
        index = phrase.end if phrase else index + 1
    return phrases


def is_followed_by_unit(tokens: Tokens, end: int) -> bool:
    return UNIT_PATTERN.match(" ".join(tokens[end : end + 3])) is not None


def _read_phrase(tokens: Tokens, start: int) -> NumberPhrase | None:
    has_dollar_sign = tokens[start] == "$"
    first = read_cardinal(tokens, start + has_dollar_sign)
    if first is None or _is_pronoun(tokens, start, first):
        return None
    number = first
    while (extended := _extend_number(tokens, number, first)) is not None:
        number = extended
    suffix = get_token(tokens, number.end)
    return NumberPhrase(
        start=start,
        end=number.end + (suffix in _DOLLAR_WORDS or suffix in ("percent", "$")),
        value=number.value,
        first_cardinal=first.value,
        is_compound=number is not first,
        has_scale=number.has_scale,
        is_currency=has_dollar_sign or suffix in _DOLLAR_WORDS or tokens[number.end - 1] == "grand",
        is_percent=suffix == "percent",
    )


def _is_pronoun(tokens: Tokens, start: int, cardinal: Cardinal) -> bool:
    is_bare_one = tokens[start] == "one" and cardinal.end == start + 1
    return is_bare_one and get_token(tokens, start - 1) in _PRONOUN_DETERMINERS


def _extend_number(tokens: Tokens, number: Cardinal, first: Cardinal) -> Cardinal | None:
    """Return `number` joined with the next cardinal, or None when that starts another number."""
    index = number.end
    follows_pause = get_token(tokens, index) in (",", ".")
    index += follows_pause
    has_zero = get_token(tokens, index) in ("oh", "o") and not follows_pause
    index += has_zero or (follows_pause and get_token(tokens, index) == "$")
    following = read_cardinal(tokens, index)
    if following is None or not (number.value.is_integer() and following.value.is_integer()):
        return None
    is_counted = is_followed_by_unit(tokens, following.end)
    if get_token(tokens, following.end) == "percent" or (is_counted and following.value < 10):
        return None
    if follows_pause and (is_counted or not _is_remainder(tokens, number, following)):
        return None
    if number.value >= 1_000 and number.value % 1_000 == 0:
        if 100 <= following.value < 1_000:
            return Cardinal(number.value + following.value, following.end, has_scale=True)
        return None
    if number.has_scale or _starts_new_number(number.value, first.value, following.value):
        return None
    if _starts_second_price(tokens, number, first, following):
        return None
    digits = f"{number.value:.0f}{'0' * has_zero}{following.value:.0f}"
    if len(digits) > _MAX_DIGIT_COUNT:
        return None
    return Cardinal(float(digits), following.end, following.has_scale)


def _is_remainder(tokens: Tokens, number: Cardinal, cardinal: Cardinal) -> bool:
    """After a pause, only hundreds continue a price: "twenty-four. Five hundred." """
    if get_token(tokens, cardinal.end) in ("off", "down", "less", "of"):
        return False
    if 100 <= number.value < 1_000:
        return cardinal.value == 500
    return number.value >= 10 and (2 <= cardinal.value < 10 or 100 <= cardinal.value < 1_000)


def _starts_second_price(
    tokens: Tokens, number: Cardinal, first: Cardinal, following: Cardinal
) -> bool:
    """True at the second price in "eleven five thirteen six" or "three thirty three fifty"."""
    if number is first or not 100 <= number.value < 1_000 or following.has_scale:
        return False
    if first.value >= 10:
        is_price_ending = following.value % 5 == 0 or following.value % 10 == 9
        return first.value < following.value < first.value * 2 and not is_price_ending
    remainder = read_cardinal(tokens, following.end)
    is_similar = following.value in (first.value, first.value + 1)
    return is_similar and remainder is not None and 10 <= remainder.value < 100


def _starts_new_number(current: float, first: float, following: float) -> bool:
    is_full_numeral = current >= 1_000 and current == first
    is_second_price = current >= 100 and following >= 100 and following % 50 != 0
    if is_full_numeral or is_second_price:
        return True
    if first < 10:
        # "two, three hundred" is a range; "one two fifty" is a price.
        range_ends = {(first + step) * scale for step in range(3) for scale in (100, 1_000)}
        return first > 1 and following in range_ends
    leading = following / 1_000 if following >= 1_000 else following
    is_year = first == 20 and 10 <= following < 30
    return not is_year and abs(leading - first) <= first * _RESTART_TOLERANCE
