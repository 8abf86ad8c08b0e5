from typing import Self

from pydantic import model_validator

from engine.frozen_model import FrozenModel
from engine.persona import Persona
from engine.product import Product


class Scenario(FrozenModel):
    """A buyer and the product on sale. A call stores a snapshot, so content can change later."""

    persona: Persona
    product: Product

    @property
    def attainable_price(self) -> int:
        return min(self.persona.budget_max, self.product.list_price)

    @property
    def attainable_margin(self) -> int:
        return self.attainable_price - self.product.floor_price

    @model_validator(mode="after")
    def validate_budget(self) -> Self:
        if self.persona.budget_max <= self.product.floor_price:
            raise ValueError(
                f"budget_max: {self.persona.budget_max} must be above floor_price "
                f"{self.product.floor_price} of product {self.product.id!r}"
            )
        return self

    @model_validator(mode="after")
    def validate_fact_references(self) -> Self:
        persona = self.persona
        fact_ids = {fact.id for fact in self.product.facts}
        answer_ids = fact_ids | {limitation.id for limitation in self.product.limitations}
        references = [("hidden_fact.fact_ids", persona.hidden_fact.fact_ids, fact_ids)]
        references += [
            (f"concerns.{index}.fact_ids", concern.fact_ids, fact_ids)
            for index, concern in enumerate(persona.concerns)
        ]
        references += [
            (f"product_questions.{index}.answer_ids", question.answer_ids, answer_ids)
            for index, question in enumerate(persona.product_questions)
        ]
        for field_name, referenced_ids, known_ids in references:
            if unknown_ids := sorted(set(referenced_ids) - known_ids):
                raise ValueError(f"{field_name}: {unknown_ids} not in product {self.product.id!r}")
        return self
