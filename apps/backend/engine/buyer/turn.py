from engine.buyer.effects import Effect
from engine.buyer.state import BuyerState
from engine.frozen_model import FrozenModel
from engine.labels import Mood, Outcome
from engine.nlu.analysis import UtteranceAnalysis


class BuyerTurn(FrozenModel):
    """The buyer's reply to one user turn. `state` and `effects` hold secrets."""

    sentences: tuple[str, ...]
    state: BuyerState
    analysis: UtteranceAnalysis | None = None
    effects: tuple[Effect, ...] = ()
    mood: Mood = Mood.NEUTRAL
    seller_offer: int | None = None
    buyer_offer: int | None = None
    add_on_ids: tuple[str, ...] = ()
    outcome: Outcome | None = None
    agreed_price: int | None = None
    # Shown to the user and not spoken.
    notice: str | None = None
    walkout_reason: str | None = None
    # The reply only asks the user to rephrase, or would fit any utterance.
    is_fallback: bool = False

    @property
    def text(self) -> str:
        return " ".join(self.sentences)

    @property
    def price_impact(self) -> int:
        return sum(effect.price_impact for effect in self.effects)
