"""The price that the seller asks after an utterance."""

from engine.nlu.amount_cues import proposes_split
from engine.nlu.amounts import AmountMention
from engine.nlu.analysis import AmountRole, AnalysisContext
from engine.nlu.tokens import Tokens


def resolve_offer_price(
    tokens: Tokens, mentions: list[AmountMention], context: AnalysisContext
) -> int | None:
    """Return the price asked. Among equals the last one counts, which covers self-corrections."""
    offers = [mention for mention in mentions if mention.role is AmountRole.OFFER]
    discounts = [mention for mention in mentions if mention.role is AmountRole.DISCOUNT]
    offer = max(reversed(offers), key=lambda mention: mention.evidence, default=None)
    standing_offer = context.seller_offer or context.list_price
    if offer and offer.cents not in (context.list_price, standing_offer):
        return offer.cents
    if discounts and standing_offer:
        return _apply_discount(discounts[-1], context.list_price or standing_offer, standing_offer)
    if standing_offer and context.buyer_offer and proposes_split(" ".join(tokens)):
        return round((standing_offer + context.buyer_offer) / 200) * 100
    return offer.cents if offer else None


def _apply_discount(discount: AmountMention, list_price: int, standing_offer: int) -> int | None:
    price = list_price - discount.cents
    if discount.is_increment or price > standing_offer:
        price = standing_offer - discount.cents
    return price if price > 0 else None
