"""The role of each number in an utterance."""

import re
from dataclasses import dataclass
from enum import IntEnum

from engine.nlu import amount_cues as cues
from engine.nlu.amount_cues import NumberContext
from engine.nlu.analysis import AmountRole, AnalysisContext
from engine.nlu.cardinals import HOMOPHONE_DIGITS, get_token
from engine.nlu.measurements import is_fact_figure, is_measurement
from engine.nlu.numbers import NumberPhrase, find_number_phrases
from engine.nlu.price_readings import PriceReading, read_discount, read_price, read_trade_in
from engine.nlu.tokens import SENTENCE_MARKS, Tokens

_CONTEXT_TOKEN_COUNT = 12
_BARE_INCREMENT_PATTERN = re.compile(r"(?:(?:okay|fine|all right|and|,) )*another")
_MIN_MONEY_DOLLARS = 100
_MAX_DISCOUNT_PERCENT = 60
_MIN_RENT_REDUCTION_RATIO = 0.01
_NEUTRAL_PROBABILITY = 0.3
# From here up, a compound such as "twenty-four five" is neither a time nor a monthly payment.
_MIN_UNAMBIGUOUS_CARDINAL = 13
_MIN_TRADE_IN_DOLLARS = 1_000
_MAX_TRADE_IN_RATIO = 0.3


class OfferEvidence(IntEnum):
    NONE = 0
    LIST_PRICE = 1
    MAGNITUDE = 2
    WORDING = 3


# The less evidence shorthand has, the surer the classifier must be that the turn names a price.
_SHORTHAND_OFFER_THRESHOLDS = {OfferEvidence.NONE: 0.4, OfferEvidence.MAGNITUDE: 0.2}


@dataclass(frozen=True)
class AmountMention:
    phrase: NumberPhrase
    role: AmountRole
    cents: int
    evidence: OfferEvidence = OfferEvidence.NONE
    # True for a discount that applies to the standing offer: "another five hundred off".
    is_increment: bool = False


def find_amounts(
    tokens: Tokens, context: AnalysisContext, offer_probability: float = _NEUTRAL_PROBABILITY
) -> list[AmountMention]:
    """`offer_probability` is the classifier's, and decides shorthand that no wording explains."""
    phrases = find_number_phrases(tokens)
    masked = list(tokens)
    for phrase in phrases:
        masked[phrase.start : phrase.end] = ["#"] + [""] * (phrase.end - phrase.start - 1)
    return [
        _classify_number(
            tokens, phrase, _get_number_context(masked, phrase), context, offer_probability
        )
        for phrase in phrases
    ]


def _get_number_context(masked: list[str], phrase: NumberPhrase) -> NumberContext:
    before: list[str] = []
    for token in reversed(masked[max(0, phrase.start - _CONTEXT_TOKEN_COUNT) : phrase.start]):
        if token in SENTENCE_MARKS:
            break
        before.insert(0, token)
        if token == "but":
            break
    after: list[str] = []
    for token in masked[phrase.end : phrase.end + _CONTEXT_TOKEN_COUNT]:
        # An echoed bid is rejected in the next sentence: "Twenty-one? That is too low."
        if token in SENTENCE_MARKS and (after or token != "?"):
            break
        after.append(token)
    return NumberContext(" ".join(filter(None, before)), " ".join(filter(None, after)))


def _classify_number(
    tokens: Tokens,
    phrase: NumberPhrase,
    words: NumberContext,
    context: AnalysisContext,
    offer_probability: float,
) -> AmountMention:
    reference_cents = context.list_price or context.seller_offer or context.buyer_offer
    reference = reference_cents / 100 if reference_cents else None
    homophone_digit = HOMOPHONE_DIGITS.get(get_token(tokens, phrase.start - 1))
    price = read_price(phrase, reference, homophone_digit)
    literal_cents = round(phrase.value * 100)

    if is_measurement(tokens, phrase, words):
        return AmountMention(phrase, AmountRole.NOT_MONEY, literal_cents)
    is_literal_price = reference is not None and price is not None and price.dollars == phrase.value
    is_discount = _is_discount(phrase, words, price if reference else None)
    role = _find_side_amount_role(phrase, words, is_literal_price)
    if role is not None and not (is_discount and _is_rent_reduction(phrase, role, reference)):
        is_trade_in = role is AmountRole.TRADE_IN
        dollars = read_trade_in(phrase) if is_trade_in else phrase.value
        return AmountMention(phrase, role, round(dollars * 100))
    if is_discount:
        return _classify_discount(phrase, words, reference)
    if _is_implied_trade_in(phrase, words, context):
        return AmountMention(phrase, AmountRole.TRADE_IN, literal_cents)
    if price is None:
        role = AmountRole.OTHER_MONEY if _is_money(phrase) else AmountRole.NOT_MONEY
        return AmountMention(phrase, role, literal_cents)
    return _classify_price(
        phrase, words, price, context, offer_probability, is_shorthand=not is_literal_price
    )


def _classify_price(
    phrase: NumberPhrase,
    words: NumberContext,
    price: PriceReading,
    context: AnalysisContext,
    offer_probability: float,
    *,
    is_shorthand: bool,
) -> AmountMention:
    """Classify a number that can be a price for the product."""
    cents = round(price.dollars * 100)
    is_above_bid = context.buyer_offer is not None and cents > context.buyer_offer
    if is_above_bid and cues.COMPLETE_REFUSAL.matches(words):
        return AmountMention(phrase, AmountRole.OFFER, cents, OfferEvidence.MAGNITUDE)
    if (role := _find_quoted_price_role(words, cents, context)) is not None:
        return AmountMention(phrase, role, cents)
    evidence = _get_offer_evidence(phrase, words, price)
    if evidence < OfferEvidence.WORDING and is_fact_figure(cents, context.product):
        is_offer = False
    elif is_shorthand:
        is_offer = offer_probability >= _get_shorthand_threshold(phrase, price, evidence, context)
    else:
        is_offer = evidence is not OfferEvidence.NONE
    if not is_offer:
        role = AmountRole.OTHER_MONEY if phrase.is_currency else AmountRole.NOT_MONEY
        return AmountMention(phrase, role, round(phrase.value * 100))
    if cents == context.buyer_offer and evidence is not OfferEvidence.WORDING:
        return AmountMention(phrase, AmountRole.BUYER_BID, cents)
    return AmountMention(phrase, AmountRole.OFFER, cents, evidence)


def _get_shorthand_threshold(
    phrase: NumberPhrase, price: PriceReading, evidence: OfferEvidence, context: AnalysisContext
) -> float:
    """Return the classifier's probability of an offer from which shorthand counts as one."""
    is_near_list_price = context.list_price is not None and price.is_evident
    is_unambiguous = is_near_list_price and phrase.first_cardinal >= _MIN_UNAMBIGUOUS_CARDINAL
    if evidence is OfferEvidence.MAGNITUDE and is_unambiguous:
        return 0
    return _SHORTHAND_OFFER_THRESHOLDS.get(evidence, 0)


def _is_implied_trade_in(
    phrase: NumberPhrase, words: NumberContext, context: AnalysisContext
) -> bool:
    """True for "seven thousand for it", when the product takes a trade-in and costs far more."""
    product = context.product
    if product is None or product.trade_in_value is None:
        return False
    max_dollars = product.list_price / 100 * _MAX_TRADE_IN_RATIO
    is_in_range = _MIN_TRADE_IN_DOLLARS <= phrase.value <= max_dollars
    return is_in_range and cues.IMPLIED_TRADE_IN.matches(words)


def _is_money(phrase: NumberPhrase) -> bool:
    return phrase.is_currency or (phrase.value >= _MIN_MONEY_DOLLARS and not phrase.is_percent)


def _find_side_amount_role(
    phrase: NumberPhrase, words: NumberContext, is_literal_price: bool
) -> AmountRole | None:
    """Find the role of money that is not a price for the product."""
    if phrase.is_percent:
        return None
    # A rent is a monthly amount of the size of the list price.
    if cues.MONTHLY.matches(words) and not is_literal_price:
        is_payment = cues.MONTHLY.matches_before(words) or not cues.RECURRING_AMOUNT.matches(words)
        return AmountRole.MONTHLY_PAYMENT if is_payment else AmountRole.OTHER_MONEY
    matches_trade_in = cues.TRADE_IN.matches_after if is_literal_price else cues.TRADE_IN.matches
    if matches_trade_in(words):
        return AmountRole.TRADE_IN
    return None


def _is_rent_reduction(phrase: NumberPhrase, role: AmountRole, reference: float | None) -> bool:
    """True for "$200 a month off", when that is a large share of the price itself."""
    is_large = reference is not None and phrase.value >= reference * _MIN_RENT_REDUCTION_RATIO
    return role is not AmountRole.TRADE_IN and is_large


def _is_discount(phrase: NumberPhrase, words: NumberContext, price: PriceReading | None) -> bool:
    if phrase.is_percent and phrase.value > _MAX_DISCOUNT_PERCENT:
        return False
    is_bare_increment = _BARE_INCREMENT_PATTERN.fullmatch(words.before) and not words.after
    if cues.DISCOUNT.matches_after(words) or is_bare_increment:
        return True
    is_price = price is not None and price.is_evident and not words.before.endswith("another")
    return cues.DISCOUNT.matches_before(words) and not is_price and "rate" not in words.before


def _classify_discount(
    phrase: NumberPhrase, words: NumberContext, reference_dollars: float | None
) -> AmountMention:
    cents = round(read_discount(phrase, reference_dollars)) * 100
    if cues.REJECTED.matches(words) or cues.DESCRIBED_DIFFERENCE.matches(words):
        return AmountMention(phrase, AmountRole.OTHER_MONEY, cents)
    return AmountMention(
        phrase, AmountRole.DISCOUNT, cents, is_increment=cues.INCREMENT.matches(words)
    )


def _find_quoted_price_role(
    words: NumberContext, cents: int, context: AnalysisContext
) -> AmountRole | None:
    """Find the role of a price that the seller mentions without asking it."""
    if cues.MINIMUM.matches(words) or cues.ACCEPTED.matches(words):
        return None
    if cues.REJECTED.matches(words) or cues.BUYER_BID.matches(words):
        return AmountRole.BUYER_BID
    is_own_price = cents in (context.list_price, context.seller_offer)
    if cues.RIVAL.matches(words) and not is_own_price:
        return AmountRole.RIVAL_PRICE
    is_above_offer = context.seller_offer is not None and cents > context.seller_offer
    is_superseded = is_above_offer and cues.LIST_PRICE.matches(words)
    if is_superseded or cues.OTHER_MONEY.matches(words) or cues.FORMER_PRICE.matches(words):
        return AmountRole.OTHER_MONEY
    return None


def _get_offer_evidence(
    phrase: NumberPhrase, words: NumberContext, price: PriceReading
) -> OfferEvidence:
    if cues.LIST_PRICE.matches(words):
        return OfferEvidence.LIST_PRICE
    if any(cue.matches(words) for cue in (cues.OFFER, cues.MINIMUM, cues.ACCEPTED)):
        return OfferEvidence.WORDING
    if cues.REMARK.matches(words):
        return OfferEvidence.NONE
    is_phrase_final = words.after.split(" ", 1)[0] in ("", ",", "?", "and", "but", "then", "with")
    stands_alone = is_phrase_final and phrase.value >= 10 and cues.WEAK_OFFER.matches(words)
    return OfferEvidence.MAGNITUDE if price.is_evident or stands_alone else OfferEvidence.NONE
