"""A call held in text, on a clock that advances at speaking pace."""

from collections.abc import Iterable

from calls.limits import MAX_CALL_DURATION_SEC
from engine.buyer.conversation import respond_to_utterance, start_conversation
from engine.buyer.turn import BuyerTurn
from engine.coaching.exchange import Exchange, UserTurn
from engine.labels import Outcome
from engine.scenario import Scenario

WORDS_PER_SEC = 2.6
TURN_GAP_SEC = 1.0


def estimate_duration_sec(text: str) -> float:
    return len(text.split()) / WORDS_PER_SEC


class TextCall:
    def __init__(self, scenario: Scenario, seed: int) -> None:
        self.scenario = scenario
        self.exchanges = [Exchange(user_turn=None, buyer_turn=start_conversation(scenario, seed))]
        self.elapsed_sec = estimate_duration_sec(self.last_turn.text) + TURN_GAP_SEC

    @property
    def last_turn(self) -> BuyerTurn:
        return self.exchanges[-1].buyer_turn

    @property
    def is_over(self) -> bool:
        return self.last_turn.outcome is not None or self.elapsed_sec >= MAX_CALL_DURATION_SEC

    @property
    def outcome(self) -> Outcome:
        """The outcome if the user ends the call now."""
        return self.last_turn.outcome or (Outcome.TIMEOUT if self.is_over else Outcome.USER_ENDED)

    def say_line(self, text: str) -> BuyerTurn:
        user_turn = UserTurn(
            turn_index=2 * len(self.exchanges) - 1,
            text=text,
            t_offset_sec=self.elapsed_sec,
            duration_sec=estimate_duration_sec(text),
        )
        self.elapsed_sec += user_turn.duration_sec + TURN_GAP_SEC
        turn = respond_to_utterance(self.scenario, self.last_turn.state, text, self.elapsed_sec)
        self.elapsed_sec += estimate_duration_sec(turn.text) + TURN_GAP_SEC
        self.exchanges.append(Exchange(user_turn=user_turn, buyer_turn=turn))
        return turn

    def say_lines(self, texts: Iterable[str]) -> None:
        """Lines that follow the end of the call are left out."""
        for text in texts:
            if not self.is_over:
                self.say_line(text)
