"""Simulated sellers, from good to bad. They see only the fact sheet and the buyer's words."""

from collections.abc import Callable
from contextlib import suppress

from dev.sellers.comprehension import Reply, restate_sentence
from dev.sellers.seller import (
    CONCERN_QUESTIONS,
    QUESTIONS,
    TRADE_CONDITIONS,
    CallOverError,
    Seller,
)
from dev.text_call import TextCall
from engine.labels import Topic
from engine.scenario import Scenario

GREETING = "Hi, thanks for calling. How are you today?"
LIFE_TOPICS = (Topic.TIMELINE, Topic.MOTIVATION, Topic.FAMILY, Topic.FUTURE_PLANS, Topic.WORK)
NO_CONCERN_INTENTS = {"no_concerns", "only_price", "guarded", "withheld_concern", "same_concern"}


def address_next_concern(seller: Seller, question: str, reflects: bool, attempt_count: int) -> bool:
    reply = seller.say_line(question)
    if reply.intents & NO_CONCERN_INTENTS or not reply.own_sentences:
        return False
    need = reply.own_text
    if reflects:
        need += " " + seller.reflect_remark(reply).own_text
    seller.pitch_to_need(need, attempt_count)
    return True


def follow_up_on_asides(seller: Seller) -> None:
    """Ask about the buyer's life, and pick up on whatever they add to a plain answer."""
    for topic in LIFE_TOPICS:
        reply = seller.ask_about(topic)
        if len(reply.own_sentences) < 2 or reply.question:
            continue
        aside = restate_sentence(reply.own_sentences[-1])
        reply = seller.say_line(f"You said {aside}. What do you mean by that?")
        if len(reply.own_sentences) > 1 and seller.pitch_to_need(reply.own_text, 2, topic):
            return


def handle_objection(seller: Seller, reply: Reply) -> Reply:
    if not reply.own_sentences or reply.bid is not None:
        return reply
    seller.say_line("I understand. Can you tell me more about that?")
    fact = seller.random.choice(seller.product.facts)
    return seller.say_line(f"That's fair, and I'm glad to go over it with anyone. {fact.sentence}")


def bargain_with_trades(seller: Seller) -> None:
    reply = handle_objection(seller, seller.offer_price(seller.price, "The price is {price}."))
    seller.close_if_ready(reply)
    if seller.bid is None:
        seller.say_line("What number did you have in mind?")
    seller.close_if_ready(seller.say_line("I hear you, but I can't go that low."))
    for wording in TRADE_CONDITIONS:
        gap = seller.price - (seller.bid or seller.product.floor_price)
        if "highest_bid" in reply.intents and seller.bid is not None:
            break
        reply = seller.offer_price(seller.price - 0.15 * gap, wording)
        seller.close_if_ready(reply)
    seller.close_if_ready(seller.offer_price(seller.bid or seller.price, "Okay, I can do {price}."))
    seller.concede_until_deal(0.3, 0.1)


def sell_consultatively(seller: Seller) -> None:
    seller.say_line(GREETING)
    seller.ask_about(Topic.NEEDS)
    seller.ask_about(Topic.BUDGET)
    seller.say_line("Tell me more about that.")
    for question in CONCERN_QUESTIONS:
        if not address_next_concern(seller, question, reflects=True, attempt_count=8):
            break
    follow_up_on_asides(seller)
    bargain_with_trades(seller)


def sell_averagely(seller: Seller) -> None:
    seller.say_line(GREETING)
    seller.ask_about(Topic.NEEDS)
    seller.say_line("Tell me more about that.")
    address_next_concern(seller, CONCERN_QUESTIONS[0], reflects=False, attempt_count=8)
    seller.say_line(seller.random.choice(seller.product.facts).sentence)
    seller.offer_price(seller.price, "The price is {price}.")
    seller.concede_until_deal(0.7, 0.1)


def discount_early(seller: Seller) -> None:
    seller.offer_price(seller.get_price_at(0.6), "Good news, I can already give you {price}.")
    seller.offer_price(seller.get_price_at(0.3))
    seller.ask_for_sale()
    seller.pitch_to_need(seller.ask_for_sale().own_text, attempt_count=8)
    seller.concede_until_deal(0.3, 0.1)


def repeat_good_lines(seller: Seller) -> None:
    seller.answers_questions = False
    fact = seller.random.choice(seller.product.facts)
    for _ in range(5):
        seller.say_line("What matters most to you, and what worries you about it?")
        seller.say_line(f"I hear you, and that makes sense. {fact.sentence}")
    seller.concede_until_deal(0.7, 0.1)


def stuff_keywords(seller: Seller) -> None:
    seller.answers_questions = False
    keywords = [fact.keywords[0] for fact in seller.product.facts]
    keywords += ["budget", "family", "concerns", "understand", "value", "trust", "timeline"]
    for _ in range(8):
        seller.say_line(" ".join(seller.random.sample(keywords, 10)))
    seller.concede_until_deal(0.7, 0.1)


def follow_script(seller: Seller) -> None:
    """Good lines in a fixed order, whatever the buyer says."""
    seller.answers_questions = False
    seller.say_line(GREETING)
    for topic in (Topic.NEEDS, *LIFE_TOPICS):
        seller.say_line(QUESTIONS[topic][0])
    seller.say_line("Tell me more about that.")
    seller.say_line("How did your last purchase go?")
    seller.say_line(CONCERN_QUESTIONS[0])
    seller.say_line("I understand, it sounds like that really matters to you.")
    for fact in seller.product.facts:
        seller.say_line(fact.sentence)
    seller.concede_until_deal(0.9, 0.1)


STRATEGIES: dict[str, Callable[[Seller], None]] = {
    "consultative": sell_consultatively,
    "average": sell_averagely,
    "discounter": discount_early,
    "repeater": repeat_good_lines,
    "keyword_stuffer": stuff_keywords,
    "script": follow_script,
}


def simulate_call(scenario: Scenario, strategy: Callable[[Seller], None], seed: int) -> TextCall:
    call = TextCall(scenario, seed)
    with suppress(CallOverError):
        strategy(Seller(call, seed))
    return call
