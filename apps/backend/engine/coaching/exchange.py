from engine.buyer.turn import BuyerTurn
from engine.frozen_model import FrozenModel


class UserTurn(FrozenModel):
    # Index in the transcript, which counts both speakers from 0.
    turn_index: int
    text: str
    t_offset_sec: float
    duration_sec: float


class Exchange(FrozenModel):
    """A user turn and the reply. The opening and silence prompts have no user turn."""

    user_turn: UserTurn | None
    buyer_turn: BuyerTurn
