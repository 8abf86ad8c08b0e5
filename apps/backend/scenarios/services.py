from collections.abc import Sequence
from decimal import Decimal
from typing import TypeVar

from django.db import transaction

from scenarios.catalog import Catalog, load_catalog
from scenarios.models import BuyerPersona, Content, Drill, Product, Sector

PUBLIC_PERSONA_FIELDS = {"id", "public_name", "role", "stated_need", "pronouns", "portrait"}

ContentT = TypeVar("ContentT", bound=Content)


@transaction.atomic
def load_content(catalog: Catalog | None = None) -> None:
    """Make the active content rows equal to `catalog`, by default this release's files."""
    catalog = catalog or load_catalog()
    sectors = [
        Sector(
            id=sector.id,
            name=sector.name,
            tagline=sector.tagline,
            unlock_cost=sector.unlock_cost,
            price_range_min=sector.price_range_min,
            price_range_max=sector.price_range_max,
            commission_rate=Decimal(str(sector.commission_rate)),
        )
        for sector in catalog.sectors.values()
    ]
    products = [
        Product(
            id=product.id, sector_id=product.sector_id, definition=product.model_dump(mode="json")
        )
        for product in catalog.products.values()
    ]
    personas = [
        BuyerPersona(
            id=persona.id,
            sector_id=persona.sector_id,
            product_id=persona.product_id,
            difficulty=persona.difficulty,
            public_profile=persona.model_dump(mode="json", include=PUBLIC_PERSONA_FIELDS),
            definition=persona.model_dump(mode="json"),
        )
        for persona in catalog.personas.values()
    ]
    drills = [
        Drill(
            id=drill.id,
            sector_id=drill.sector_id,
            persona_id=drill.persona_id,
            skill=drill.skill,
            situation=drill.situation,
            definition=drill.model_dump(mode="json"),
        )
        for drill in catalog.drills.values()
    ]
    _replace_active_rows(Sector, sectors)
    _replace_active_rows(Product, products)
    _replace_active_rows(BuyerPersona, personas)
    _replace_active_rows(Drill, drills)


def _replace_active_rows(model: type[ContentT], rows: Sequence[ContentT]) -> None:
    manager = model._default_manager
    manager.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
    manager.exclude(pk__in=[row.pk for row in rows]).update(is_active=False)
