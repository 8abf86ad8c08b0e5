"""A seller who knows the persona's secrets. It measures what is reachable, not selling skill."""

from dev.sellers.seller import Seller
from dev.sellers.strategies import GREETING, bargain_with_trades
from engine.labels import Topic
from engine.persona import Persona


def sell_with_coaching_lines(persona: Persona, seller: Seller) -> None:
    """Use the questions and lines that the coach suggests for `persona`."""
    sentences = {fact.id: fact.sentence for fact in seller.product.facts}
    seller.say_line(GREETING)
    seller.ask_about(Topic.NEEDS)
    for concern in persona.concerns:
        seller.say_line(concern.question)
        seller.say_line(f"It sounds like the real worry for you is {concern.keywords[0]}.")
        seller.say_line(sentences[concern.fact_ids[0]])
    seller.say_line(persona.hidden_fact.question)
    seller.say_line(persona.hidden_fact.usage_line)
    bargain_with_trades(seller)
