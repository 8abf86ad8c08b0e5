"""Loads and validates the content files. Needs no database."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, Field, ValidationError

from engine.drills.drill import Drill
from engine.frozen_model import FrozenModel
from engine.labels import Topic
from engine.persona import Persona
from engine.product import Product
from engine.scenario import Scenario

CONTENT_DIRECTORY = Path(__file__).parent / "content"

ModelType = TypeVar("ModelType", bound=BaseModel)


class ContentError(Exception):
    def __init__(self, path: Path, problem: str) -> None:
        super().__init__(f"{path}: {problem}")


class Sector(FrozenModel):
    id: str
    name: str
    tagline: str
    unlock_cost: int = Field(ge=0)
    price_range_min: int = Field(gt=0)
    price_range_max: int = Field(gt=0)
    commission_rate: float = Field(gt=0, lt=1)
    required_topics: tuple[Topic, ...] = Field(
        default=(), description="Topics that every persona answers in their own words"
    )


@dataclass(frozen=True)
class Catalog:
    sectors: dict[str, Sector]
    personas: dict[str, Persona]
    products: dict[str, Product]
    drills: dict[str, Drill]

    def get_scenario(self, persona_id: str, product_id: str) -> Scenario:
        """Raises LookupError unless `product_id` is the product of the persona `persona_id`."""
        persona = self.personas.get(persona_id)
        if persona is None or persona.product_id != product_id:
            raise LookupError(
                f"No scenario pairs persona_id {persona_id!r} with product_id {product_id!r}"
            )
        return Scenario(persona=persona, product=self.products[product_id])

    def list_scenarios(self) -> list[Scenario]:
        return [self.get_scenario(item.id, item.product_id) for item in self.personas.values()]


@cache
def load_catalog(content_directory: Path = CONTENT_DIRECTORY) -> Catalog:
    """Raises ContentError, which names the file and the field, at the first invalid file."""
    sectors_path = content_directory / "sectors.yaml"
    sectors = [parse_record(Sector, sectors_path, item) for item in read_list(sectors_path)]
    catalog = Catalog({sector.id: sector for sector in sectors}, {}, {}, {})
    for sector in sectors:
        sector_directory = content_directory / sector.id
        for path, product in read_records(Product, sector_directory / "products", sector):
            validate_product(path, product, sector)
            add_record(catalog.products, path, product.id, product)
        for path, persona in read_records(Persona, sector_directory / "personas", sector):
            validate_persona(path, persona, sector, catalog)
            add_record(catalog.personas, path, persona.id, persona)
        for path in sorted((sector_directory / "drills").glob("*.yaml")):
            for item in read_list(path):
                drill = parse_record(Drill, path, item, sector_id=sector.id, skill=path.stem)
                validate_drill(path, drill, catalog)
                add_record(catalog.drills, path, drill.id, drill)
    return catalog


def read_yaml(path: Path) -> object:
    try:
        return yaml.load(path.read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)
    except yaml.YAMLError as error:
        raise ContentError(path, f"invalid YAML: {error}") from error


def read_list(path: Path) -> list[object]:
    items = read_yaml(path)
    if not isinstance(items, list):
        raise ContentError(path, f"expected a list, got {type(items).__name__}")
    return items


def read_records(
    model: type[ModelType], directory: Path, sector: Sector
) -> Iterator[tuple[Path, ModelType]]:
    for path in sorted(directory.glob("*.yaml")):
        yield path, parse_record(model, path, read_yaml(path), id=path.stem, sector_id=sector.id)


def parse_record(
    model: type[ModelType], path: Path, fields: object, **implied_fields: str
) -> ModelType:
    """`implied_fields` are the fields that the file's location gives."""
    if not isinstance(fields, dict):
        raise ContentError(path, f"expected a mapping, got {type(fields).__name__}")
    try:
        return model.model_validate(fields | implied_fields)
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        record_name = f"record {fields['id']!r}: " if "id" in fields else ""
        raise ContentError(path, record_name + "; ".join(problems)) from error


def add_record(
    records: dict[str, ModelType], path: Path, record_id: str, record: ModelType
) -> None:
    if record_id in records:
        raise ContentError(path, f"id: {record_id!r} is already in use")
    records[record_id] = record


def validate_product(path: Path, product: Product, sector: Sector) -> None:
    if not sector.price_range_min <= product.list_price <= sector.price_range_max:
        raise ContentError(
            path,
            f"list_price: {product.list_price} is outside the sector's range "
            f"[{sector.price_range_min}, {sector.price_range_max}]",
        )


def validate_persona(path: Path, persona: Persona, sector: Sector, catalog: Catalog) -> None:
    product = catalog.products.get(persona.product_id)
    if product is None or product.sector_id != sector.id:
        raise ContentError(path, f"product_id: {persona.product_id!r} is not in {sector.id!r}")
    parse_record(Scenario, path, {"persona": persona, "product": product})
    missing_topics = [
        topic.value for topic in sector.required_topics if topic not in persona.answers
    ]
    if missing_topics:
        raise ContentError(path, f"answers: missing required topics {missing_topics}")


def validate_drill(path: Path, drill: Drill, catalog: Catalog) -> None:
    persona = catalog.personas.get(drill.persona_id)
    if persona is None or persona.sector_id != drill.sector_id:
        raise ContentError(
            path,
            f"record {drill.id!r}: persona_id: {drill.persona_id!r} is not in {drill.sector_id!r}",
        )
