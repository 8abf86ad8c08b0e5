"""Grammar of one cardinal number, written in words, digits or both."""

import re
from dataclasses import dataclass

from engine.nlu.tokens import Tokens

_SMALL_NUMBERS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen eighteen nineteen"
)
_TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
_WORD_VALUES = {
    **{word: value for value, word in enumerate(_SMALL_NUMBERS.split())},
    **{word: 20 + 10 * index for index, word in enumerate(_TENS.split())},
    "fourty": 40,
}
_SCALES = {
    **dict.fromkeys(("thousand", "grand", "k", "gs"), 1_000),
    **dict.fromkeys(("million", "mil", "m"), 1_000_000),
}
_MIN_PRICE = 10_000
_DISCOUNT_VERBS = frozenset({"knock", "take", "shave"})
_NUMERAL_PATTERN = re.compile(r"\d{1,8}(?:\.\d{1,6})?")
_FRACTIONS: dict[Tokens, float] = {("and", "a", "half"): 0.5, ("and", "a", "quarter"): 0.25}
_PREFIX_VALUES = {
    ("half", "a"): 0.5,
    ("a", "half"): 0.5,
    ("a", "couple", "of"): 2,
    ("a", "couple"): 2,
    ("couple",): 2,
    ("a",): 1,
}

# Words that the recognizer writes in place of a digit.
HOMOPHONE_DIGITS = {"for": 4, "to": 2, "too": 2, "ate": 8, "won": 1}


@dataclass(frozen=True)
class Cardinal:
    value: float
    end: int
    # True when "thousand", "million" or a synonym fixes the magnitude.
    has_scale: bool = False


def read_cardinal(tokens: Tokens, start: int) -> Cardinal | None:
    """Read the longest cardinal at index `start`."""
    total, end, previous_scale = 0.0, start, 0
    while True:
        separator = get_token(tokens, end) if previous_scale else ""
        part = _read_hundreds(tokens, end + (separator in ("and", ",")))
        if part is None:
            break
        is_discount = total < _MIN_PRICE or get_token(tokens, start - 1) in _DISCOUNT_VERBS
        if separator == "," and not _continues_after_comma(tokens, part, is_discount):
            break
        scale = _SCALES.get(get_token(tokens, part.end), 1)
        if previous_scale and part.value * scale >= previous_scale:
            break
        if scale == 1:
            if not previous_scale:
                return part
            return _add_remainder(tokens, total, previous_scale, part, separator == "and")
        total, end, previous_scale = total + part.value * scale, part.end + 1, scale
        if fraction := _FRACTIONS.get(tokens[end : end + 3]):
            return Cardinal(total + scale * fraction, end + 3, has_scale=True)
    return Cardinal(total, end, has_scale=True) if previous_scale else None


def get_token(tokens: Tokens, index: int) -> str:
    return tokens[index] if 0 <= index < len(tokens) else ""


def _add_remainder(
    tokens: Tokens, total: float, scale: int, part: Cardinal, follows_and: bool
) -> Cardinal:
    """Complete "23 thousand seven fifty", "24 thousand five" or "a million two"."""
    value, end = part.value, part.end
    is_literal = follows_and or get_token(tokens, end) in ("dollar", "dollars")
    if value < 10:
        tens = _read_tens(tokens, end)
        if tens and 10 <= tens.value < 100:
            value, end = value * 100 + tens.value, tens.end
        elif not is_literal:
            value *= 100
    multiplier = 1 if is_literal else scale // 1_000
    return Cardinal(total + value * multiplier, end, has_scale=True)


def _read_hundreds(tokens: Tokens, start: int) -> Cardinal | None:
    head = _read_tens(tokens, start) or _read_prefix(tokens, start)
    if head is None:
        return None
    value, end = head.value, head.end
    if get_token(tokens, end) == "hundred":
        value, end = value * 100, end + 1
        tail = _read_tens(tokens, end + 1 if get_token(tokens, end) == "and" else end)
        if tail and tail.value < 100:
            value, end = value + tail.value, tail.end
    return _read_fraction(tokens, Cardinal(value, end))


def _read_prefix(tokens: Tokens, start: int) -> Cardinal | None:
    """Read the multiplier in "a grand", "a couple hundred", "for hundred" or "half a million"."""
    if get_token(tokens, start) in ("hundred", "thousand"):
        return Cardinal(1.0, start)
    digit = HOMOPHONE_DIGITS.get(get_token(tokens, start))
    if digit and get_token(tokens, start + 1) in ("hundred", "thousand"):
        return Cardinal(float(digit), start + 1)
    for words, value in _PREFIX_VALUES.items():
        end = start + len(words)
        if tokens[start:end] == words and _is_multiplier(get_token(tokens, end)):
            return Cardinal(float(value), end)
    return None


def _read_tens(tokens: Tokens, start: int) -> Cardinal | None:
    value = _get_value(get_token(tokens, start))
    if value is None:
        return None
    if value in range(20, 100, 10):
        following = get_token(tokens, start + 1)
        units = _get_value(following)
        if following in HOMOPHONE_DIGITS and _continues_after_digit(tokens, start + 2):
            units = HOMOPHONE_DIGITS[following]
        is_word_pair = not (tokens[start].isdigit() and following.isdigit())
        if units is not None and 1 <= units < 10 and is_word_pair:
            return Cardinal(value + units, start + 2)
        if units is not None and 1_000 <= units < 10_000:
            return Cardinal(value * 1_000 + units, start + 2)
    return Cardinal(value, start + 1)


def _read_fraction(tokens: Tokens, whole: Cardinal) -> Cardinal:
    if fraction := _FRACTIONS.get(tokens[whole.end : whole.end + 3]):
        return Cardinal(whole.value + fraction, whole.end + 3)
    if get_token(tokens, whole.end) != "point":
        return whole
    digits, end = "", whole.end + 1
    while True:
        part = Cardinal(0, end + 1) if get_token(tokens, end) == "oh" else _read_tens(tokens, end)
        if part is None:
            break
        digits, end = digits + str(int(part.value)), part.end
    return Cardinal(whole.value + float(f"0.{digits}"), end) if digits else whole


def _continues_after_comma(tokens: Tokens, part: Cardinal, is_discount: bool) -> bool:
    """Tell one number ("two thousand, five hundred off") from a price and then a discount."""
    following = get_token(tokens, part.end)
    is_separate = not is_discount and following in ("off", "down", "a", "per", "less")
    return following in ("thousand", "dollars") or (part.value >= 100 and not is_separate)


def _continues_after_digit(tokens: Tokens, index: int) -> bool:
    """Tell "twenty for five" (24,500) from "twenty to thirty" and "twenty for the car"."""
    token = get_token(tokens, index)
    value = _get_value(token)
    if value is None:
        return token in ("", ".", "?", ",") or _is_multiplier(token)
    return value < 10 or 100 <= value < 1_000


def _is_multiplier(token: str) -> bool:
    return token == "hundred" or (token in _SCALES and len(token) > 1)


def _get_value(token: str) -> float | None:
    if token in _WORD_VALUES:
        return float(_WORD_VALUES[token])
    return float(token) if _NUMERAL_PATTERN.fullmatch(token) else None
