"""Numbers that are no money: measurements, model years and times."""

from engine.nlu import amount_cues as cues
from engine.nlu.amount_cues import NumberContext
from engine.nlu.cardinals import get_token
from engine.nlu.numbers import NumberPhrase, is_followed_by_unit
from engine.nlu.tokens import Tokens
from engine.product import Product

_MODEL_YEARS = range(1900, 2040)
_YEAR_DETERMINERS = frozenset({"a", "this", "that", "your", "in", "year"})
_CLOCK_HOURS = range(1, 13)
_CLOCK_MINUTES = (15, 30, 45)
_TWENTY_FOUR_SEVEN = 247


def is_measurement(tokens: Tokens, phrase: NumberPhrase, words: NumberContext) -> bool:
    if phrase.is_currency:
        return False
    return (
        is_followed_by_unit(tokens, phrase.end)
        or cues.MEASUREMENT.matches(words)
        or _is_model_year(tokens, phrase, words)
        or (_can_be_clock_time(phrase) and cues.CLOCK_TIME.matches(words))
        or (phrase.value == _TWENTY_FOUR_SEVEN and cues.CONTINUOUS_SERVICE.matches(words))
    )


def _can_be_clock_time(phrase: NumberPhrase) -> bool:
    """True for "eleven" and "three thirty", and false for "three fifty-five"."""
    if phrase.has_scale:
        return False
    hour, minute = divmod(phrase.value, 100)
    return phrase.value in _CLOCK_HOURS or (hour in _CLOCK_HOURS and minute in _CLOCK_MINUTES)


def is_fact_figure(cents: int, product: Product | None) -> bool:
    """True for a figure of the fact sheet, such as the mileage, that is too low for an offer."""
    if product is None or cents >= product.floor_price:
        return False
    return any(fact.quantity and fact.quantity.value * 100 == cents for fact in product.facts)


def _is_model_year(tokens: Tokens, phrase: NumberPhrase, words: NumberContext) -> bool:
    is_year_shaped = phrase.value in _MODEL_YEARS and not phrase.has_scale
    previous = get_token(tokens, phrase.start - 1)
    return is_year_shaped and previous in _YEAR_DETERMINERS and not cues.ACCEPTED.matches(words)
