"""The buyer that a live call talks to."""

from collections.abc import Callable
from typing import Protocol
from uuid import UUID

from engine.buyer import conversation
from engine.buyer.state import BuyerState
from engine.buyer.turn import BuyerTurn
from engine.scenario import Scenario


class Buyer(Protocol):
    """Each method is pure, so a reply can be prepared and then discarded."""

    def start_conversation(self, scenario: Scenario, seed: int) -> BuyerTurn: ...

    def respond_to_utterance(
        self, scenario: Scenario, state: BuyerState, text: str, elapsed_sec: float
    ) -> BuyerTurn: ...

    def respond_to_silence(
        self, scenario: Scenario, state: BuyerState, elapsed_sec: float
    ) -> BuyerTurn: ...


# Takes a user's id. It runs off the event loop, so it may block.
BuyerProvider = Callable[[UUID], Buyer]


def get_engine_buyer(user_id: UUID) -> Buyer:
    return conversation
