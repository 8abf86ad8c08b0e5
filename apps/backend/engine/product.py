"""A product and its fact sheet. Prices are integer cents."""

from typing import Self

from pydantic import Field, PositiveInt, model_validator

from engine.frozen_model import FrozenModel
from engine.labels import Topic


class Quantity(FrozenModel):
    """The figure in a fact. A different figure with the same unit contradicts the fact."""

    value: float
    units: tuple[str, ...] = Field(min_length=1, description="Spoken forms: mpg, miles per gallon")


class ProductFact(FrozenModel):
    id: str
    label: str = Field(max_length=32, description="Short form for the fact sheet: 41 mpg")
    sentence: str = Field(description="The fact as a seller would say it")
    topics: tuple[Topic, ...] = Field(min_length=1)
    keywords: tuple[str, ...] = Field(min_length=1, description="Phrases that cite this fact")
    quantity: Quantity | None = None


class Limitation(FrozenModel):
    """Something that the product lacks. Claiming to have it is a false claim."""

    id: str
    label: str = Field(max_length=32, description="Short form for the fact sheet: No sunroof")
    topics: tuple[Topic, ...] = Field(min_length=1)
    keywords: tuple[str, ...] = Field(min_length=1, description="Names of the missing feature")


class AddOn(FrozenModel):
    id: str
    label: str = Field(max_length=32)
    cost: PositiveInt
    topics: tuple[Topic, ...] = Field(min_length=1)
    keywords: tuple[str, ...] = Field(min_length=1)


class FinancingTerms(FrozenModel):
    annual_rate_percent: float = Field(gt=0)
    term_months: PositiveInt
    down_payment: int = Field(ge=0)


class Product(FrozenModel):
    id: str
    sector_id: str
    title: str
    noun: str | None = Field(default=None, description="What a buyer calls it: truck, condo")
    list_price: PositiveInt
    floor_price: PositiveInt
    facts: tuple[ProductFact, ...] = Field(min_length=1)
    limitations: tuple[Limitation, ...]
    financing: FinancingTerms
    trade_in_value: PositiveInt | None = None
    add_ons: tuple[AddOn, ...]
    add_on_allowance: PositiveInt

    @model_validator(mode="after")
    def validate_price_order(self) -> Self:
        if self.floor_price >= self.list_price:
            raise ValueError(
                f"floor_price {self.floor_price} must be below list_price {self.list_price}"
            )
        return self
