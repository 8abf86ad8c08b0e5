"""The moves that the simulated sellers share."""

import random

from dev.sellers.comprehension import Reply, rank_fact_sheet, restate_sentence, understand_reply
from dev.text_call import TextCall
from engine.buyer.understanding.utterance import get_content_stems
from engine.labels import Topic
from engine.money import format_dollars
from engine.product import ProductFact

QUESTIONS = {
    Topic.NEEDS: ("What are you looking for?", "How do you plan to use it?"),
    Topic.MOTIVATION: ("What made you start looking now?", "Why is now the time to buy?"),
    Topic.TIMELINE: ("When do you need it by?", "What's your timeline?"),
    Topic.FAMILY: ("Tell me about your family.", "Who's at home with you?"),
    Topic.FUTURE_PLANS: ("What are your plans for the next few years?",),
    Topic.WORK: ("What do you do for work?", "What line of work are you in?"),
    Topic.HOBBIES: ("What do you like to do on weekends?",),
    Topic.BUDGET: ("What budget do you have in mind?",),
}
CONCERN_QUESTIONS = (
    "What worries you most about this purchase?",
    "What other concerns do you have?",
    "Is anything else holding you back?",
    "What else would make you hesitate?",
)
CLOSES = ("Do we have a deal?", "Shall we write it up?", "Are you ready to move forward?")
TRADE_CONDITIONS = (
    "If you can sign today, I can do {price}.",
    "If we wrap this up right now, I'll come down to {price}.",
    "Put a deposit down today and I can make it {price}.",
    "Provided you finance with us, I could go to {price}.",
)
UNCONVINCED_INTENTS = {
    *("ask_for_proof", "ignored_concern", "unwanted_pitch", "noted_fact", "interesting_fact"),
    *("vague_claim", "supporting_fact", "known_fact", "repeated_line", "invite_solution"),
    *("good_answer", "feature_dump"),
}


class CallOverError(Exception):
    """Unwinds a seller's strategy when the call has ended."""


class Seller:
    def __init__(self, call: TextCall, seed: int) -> None:
        self._call = call
        self.product = call.scenario.product
        self.random = random.Random(seed)
        self.price = self.product.list_price
        self.bid: int | None = None
        self.pitched_fact_ids: set[str] = set()
        self.answers_questions = True

    def say_line(self, text: str) -> Reply:
        """Return the reply to `text`, after answering any question about the product in it."""
        turn = self._call.say_line(text)
        if self._call.is_over:
            raise CallOverError
        reply = understand_reply(turn.sentences)
        self.bid = reply.bid or self.bid
        if "confirm_price" in reply.intents and "$" in turn.text:
            self.say_line("Yes, that's right.")
        if reply.question and self.answers_questions:
            self.answer_question(reply.question)
        return reply

    def answer_question(self, question: str) -> None:
        stems = get_content_stems(question)
        item = max(
            rank_fact_sheet(self.product, question),
            key=lambda item: any(get_content_stems(word) <= stems for word in item.keywords),
        )
        self.answers_questions = False
        if isinstance(item, ProductFact):
            self.say_line(item.sentence)
        else:
            self.say_line(f"No. {item.label}, I'm afraid.")
        self.answers_questions = True

    def ask_about(self, topic: Topic) -> Reply:
        return self.say_line(self.random.choice(QUESTIONS[topic]))

    def reflect_remark(self, reply: Reply) -> Reply:
        return self.say_line(f"It sounds like {restate_sentence(reply.own_sentences[0])}.")

    def pitch_to_need(self, need: str, attempt_count: int, topic: Topic | None = None) -> bool:
        """Try the facts that best fit `need` until the buyer is convinced."""
        facts = [
            item
            for item in rank_fact_sheet(self.product, need, topic)
            if isinstance(item, ProductFact) and item.id not in self.pitched_fact_ids
        ]
        for fact in facts[:attempt_count]:
            lead_in = self.random.choice(
                ("Here's what helps.", "Good news on that.", "Well, look.")
            )
            reply = self.say_line(f"{lead_in} {fact.sentence}")
            if reply.own_sentences and not reply.intents & UNCONVINCED_INTENTS:
                self.pitched_fact_ids.add(fact.id)
                return True
        return False

    def offer_price(self, price: float, wording: str = "I can do {price}.") -> Reply:
        """Offer `price`, rounded to $50 and kept between the floor and the standing offer."""
        self.price = max(self.product.floor_price, min(self.price, round(price / 5000) * 5000))
        return self.say_line(wording.format(price=format_dollars(self.price)))

    def get_price_at(self, margin_share: float) -> float:
        floor_price = self.product.floor_price
        return floor_price + margin_share * (self.product.list_price - floor_price)

    def ask_for_sale(self) -> Reply:
        return self.say_line(self.random.choice(CLOSES))

    def close_if_ready(self, reply: Reply) -> None:
        """Ask for the sale after a buying signal, and once more if an objection comes up."""
        if reply.intents & {"buying_signal", "further_discount"}:
            self.ask_for_sale()
            self.say_line(
                "Take all the time you need, and feel free to bring someone to look it over."
            )
            self.ask_for_sale()

    def concede_until_deal(self, start_share: float, step_share: float) -> None:
        step_count = round(start_share / step_share)
        for step_index in range(step_count + 1):
            price = self.get_price_at(start_share - step_index * step_share)
            self.close_if_ready(self.offer_price(max(price, self.bid or 0)))
        self.ask_for_sale()
