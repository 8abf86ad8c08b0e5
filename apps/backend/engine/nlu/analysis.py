"""Input and output of `analyze_utterance`. Prices are integer cents."""

from enum import StrEnum

from engine.frozen_model import FrozenModel
from engine.labels import DialogueAct, Topic
from engine.product import Product


class AnalysisContext(FrozenModel):
    list_price: int | None = None
    seller_offer: int | None = None
    buyer_offer: int | None = None
    product: Product | None = None


class AmountRole(StrEnum):
    OFFER = "offer"
    DISCOUNT = "discount"
    MONTHLY_PAYMENT = "monthly_payment"
    TRADE_IN = "trade_in"
    BUYER_BID = "buyer_bid"
    RIVAL_PRICE = "rival_price"
    OTHER_MONEY = "other_money"
    NOT_MONEY = "not_money"


class Amount(FrozenModel):
    role: AmountRole
    cents: int


class UtteranceAnalysis(FrozenModel):
    """Topic tuples are ordered by descending probability."""

    text: str
    word_count: int
    acts: tuple[DialogueAct, ...]
    act_probabilities: dict[DialogueAct, float]
    question_topics: tuple[Topic, ...]
    # The probability of `question_topics[0]`. Below 0.2, it is wrong as often as right.
    question_topic_probability: float = 1.0
    statement_topics: tuple[Topic, ...]
    amounts: tuple[Amount, ...]
    # The price that the seller now asks, with discounts and "split the difference" resolved.
    offer_price: int | None
    cited_fact_ids: tuple[str, ...]
    # Ids of facts or limitations that the utterance contradicts.
    contradicted_ids: tuple[str, ...]
    admitted_limitation_ids: tuple[str, ...]
    add_on_ids: tuple[str, ...]
    # True for yes and False for no. None for neither, which includes a backchannel.
    yes_no_answer: bool | None
