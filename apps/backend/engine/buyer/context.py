"""Everything that the rules of one turn read and write."""

from dataclasses import dataclass, field

from engine.buyer.action import BuyerAction
from engine.buyer.effects import Effect, EffectKind
from engine.buyer.state import BuyerState, Focus, FocusKind
from engine.buyer.tuning import (
    CONCERN_WEIGHTS_BY_COUNT,
    EFFECT_RULES,
    GAIN_FACTOR_BY_DIFFICULTY,
    MAX_SHARE_BY_HIDDEN_FACT_STATUS,
    TACTICS,
    EffectRule,
    Tactics,
)
from engine.buyer.understanding.utterance import Utterance
from engine.labels import DialogueAct
from engine.persona import Persona
from engine.product import Product
from engine.scenario import Scenario

LARGE_PRICE_THRESHOLD = 10_000_000


def get_price_step(product: Product) -> int:
    """Return the granularity of bids in cents: $50 for a car and $500 for a home."""
    return 50_000 if product.list_price >= LARGE_PRICE_THRESHOLD else 5_000


def get_margin_amount(scenario: Scenario, share: float) -> int:
    """Return `share` of the attainable margin in cents, rounded to a fifth of the price step."""
    unit = get_price_step(scenario.product) // 5
    return round(scenario.attainable_margin * share / unit) * unit


@dataclass
class TurnContext:
    scenario: Scenario
    state: BuyerState
    utterance: Utterance
    elapsed_sec: float
    # What the buyer said last. `state.focus` receives the focus of the new reply.
    previous_focus: Focus | None
    action: BuyerAction = field(default_factory=BuyerAction)
    effects: list[Effect] = field(default_factory=list)
    # Number of the earlier user turn that this one repeats.
    repeated_turn_number: int | None = None
    # False when the line is a repeat or a monologue, which the buyer does not reward.
    can_earn: bool = True
    # Facts cited for the first time in this call.
    new_fact_ids: list[str] = field(default_factory=list)
    # The price that the seller names. A rule clears it when the number is not an offer.
    offer_price: int | None = None
    is_question_handled: bool = False
    # The buyer has agreed to a visit, a document or an explanation in this turn.
    is_proposal_accepted: bool = False

    @property
    def persona(self) -> Persona:
        return self.scenario.persona

    @property
    def product(self) -> Product:
        return self.scenario.product

    @property
    def tactics(self) -> Tactics:
        return TACTICS[self.persona.temperament]

    @property
    def standing_price(self) -> int:
        return self.state.seller_offer or self.product.list_price

    @property
    def ceiling_price(self) -> int:
        return min(self.persona.budget_max, self.standing_price)

    @property
    def is_price_acceptable(self) -> bool:
        return self.standing_price <= self.state.reservation_price

    @property
    def has_price_been_named(self) -> bool:
        return any((self.offer_price, self.state.seller_offer, self.state.buyer_offer))

    @property
    def is_price_talk(self) -> bool:
        return (
            self.offer_price is not None
            or self.utterance.is_close_attempt
            or self.utterance.has_act(DialogueAct.PRICE_HOLD, DialogueAct.ACCEPT_OFFER)
        )

    def was_focus(self, *kinds: FocusKind) -> bool:
        return self.previous_focus is not None and self.previous_focus.kind in kinds

    def get_focus_subject(self, kind: FocusKind) -> str | None:
        focus = self.previous_focus
        return focus.subject if focus is not None and focus.kind == kind else None

    def set_focus(self, kind: FocusKind, subject: str = "") -> None:
        self.state.focus = Focus(kind=kind, subject=subject)
        self.state.subject_turn_numbers[subject or kind] = self.state.turn_number

    def has_effect(self, *kinds: EffectKind) -> bool:
        return any(effect.kind in kinds for effect in self.effects)

    def get_concern_weight(self, concern_id: str) -> float:
        concern_ids = [concern.id for concern in self.persona.concerns]
        return CONCERN_WEIGHTS_BY_COUNT[len(concern_ids)][concern_ids.index(concern_id)]

    def move_reservation_price(self, change: int) -> int:
        """Apply `change` within [floor_price, ceiling_price] and return the actual change."""
        previous_price = self.state.reservation_price
        floor_price, max_price = self.product.floor_price, self.ceiling_price
        if max_share := MAX_SHARE_BY_HIDDEN_FACT_STATUS.get(self.state.hidden_fact_status):
            max_price = min(max_price, floor_price + get_margin_amount(self.scenario, max_share))
        self.state.reservation_price = max(floor_price, min(max_price, previous_price + change))
        return self.state.reservation_price - previous_price

    def apply_effect(
        self,
        kind: EffectKind,
        subject: str | None = None,
        weight: float = 1.0,
        concession_amount: int | None = None,
    ) -> None:
        """Record an effect and change trust and the reservation price by its rule."""
        rule = EFFECT_RULES.get(kind, EffectRule())
        is_gain = rule.margin_share > 0
        if is_gain and not self.can_earn:
            return
        occurrence_count = self.state.count_event(kind)
        if rule.max_count is not None and occurrence_count > rule.max_count:
            weight = 0.0
        if weight > 0:
            self.state.trust = round(min(1.0, max(0.0, self.state.trust + rule.trust_change)), 3)
        if is_gain and weight > 0:
            weight *= GAIN_FACTOR_BY_DIFFICULTY[self.persona.difficulty]
            self.state.has_reason_to_concede = self.state.has_gain_since_refusal = True
        change = get_margin_amount(self.scenario, rule.margin_share * weight)
        self.effects.append(
            Effect(
                kind=kind,
                subject=subject,
                price_impact=self.move_reservation_price(change),
                concession_amount=concession_amount,
            )
        )
