"""A buyer that replays a script whatever the user says, for tests of the app and the sockets."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from django.core.cache import cache
from redis.exceptions import RedisError

from calls.live.buyer import Buyer, get_engine_buyer
from engine.buyer import conversation
from engine.buyer.state import BuyerState
from engine.buyer.turn import BuyerTurn
from engine.labels import Mood, Outcome
from engine.money import format_dollars
from engine.scenario import Scenario

SELECTION_LIFETIME_SEC = 60 * 60


class BuyerScript(StrEnum):
    DEAL = "deal"
    WALKOUT = "walkout"
    # The bad events: deals that validation must turn into an error.
    DEAL_ABOVE_BUDGET = "dealAboveBudget"
    DEAL_BELOW_FLOOR = "dealBelowFloor"
    DEAL_WITHOUT_PRICE = "dealWithoutPrice"


@dataclass(frozen=True)
class ScriptedBuyer:
    """Objects to each user turn, and ends the call on the one numbered `user_turn_count`."""

    script: BuyerScript
    user_turn_count: int = 2
    # The price of a valid deal, in cents. The default is the highest attainable price.
    price: int | None = None

    def start_conversation(self, scenario: Scenario, seed: int) -> BuyerTurn:
        state = conversation.start_conversation(scenario, seed).state
        return BuyerTurn(sentences=("Hello.", "I'm here about your listing."), state=state)

    def respond_to_utterance(
        self, scenario: Scenario, state: BuyerState, text: str, elapsed_sec: float
    ) -> BuyerTurn:
        state = state.model_copy(update={"turn_number": state.turn_number + 1})
        if state.turn_number < self.user_turn_count:
            bid = scenario.product.floor_price
            return BuyerTurn(
                sentences=("That's too expensive.", f"I could do {format_dollars(bid)}."),
                state=state,
                mood=Mood.SKEPTICAL,
                buyer_offer=bid,
            )
        if self.script == BuyerScript.WALKOUT:
            return BuyerTurn(
                sentences=("I've heard enough.", "Goodbye."),
                state=state,
                mood=Mood.ANGRY,
                outcome=Outcome.WALKOUT,
                walkout_reason="The buyer had heard enough.",
            )
        return BuyerTurn(
            sentences=("All right.", "We have a deal."),
            state=state,
            mood=Mood.PLEASED,
            outcome=Outcome.DEAL,
            agreed_price=self._get_deal_price(scenario),
        )

    def respond_to_silence(
        self, scenario: Scenario, state: BuyerState, elapsed_sec: float
    ) -> BuyerTurn:
        return BuyerTurn(sentences=("Are you still there?",), state=state)

    def _get_deal_price(self, scenario: Scenario) -> int | None:
        return {
            BuyerScript.DEAL: self.price or scenario.attainable_price,
            BuyerScript.DEAL_ABOVE_BUDGET: scenario.persona.budget_max + 1,
            BuyerScript.DEAL_BELOW_FLOOR: scenario.product.floor_price - 1,
            BuyerScript.DEAL_WITHOUT_PRICE: None,
        }[self.script]


def select_scripted_buyer(user_id: UUID, buyer: ScriptedBuyer | None) -> None:
    """None restores the engine."""
    cache.set(get_cache_key(user_id), buyer, SELECTION_LIFETIME_SEC)


def get_selected_buyer(user_id: UUID) -> Buyer:
    try:
        scripted_buyer: ScriptedBuyer | None = cache.get(get_cache_key(user_id))
    except RedisError:
        scripted_buyer = None
    return scripted_buyer or get_engine_buyer(user_id)


def get_cache_key(user_id: UUID) -> str:
    return f"scripted-buyer-{user_id}"
