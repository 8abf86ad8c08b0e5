from dataclasses import replace
from decimal import Decimal

from django.core.management import call_command

from scenarios.catalog import load_catalog
from scenarios.models import BuyerPersona, Drill, Sector
from scenarios.selectors import get_persona
from scenarios.services import load_content


def remove_drill(catalog, drill_id):
    drills = {key: drill for key, drill in catalog.drills.items() if key != drill_id}
    return replace(catalog, drills=drills)


def test_command_loads_every_released_persona(db):
    call_command("load_content")

    assert set(BuyerPersona.objects.values_list("id", flat=True)) == set(load_catalog().personas)


def test_commission_rates_are_exact_decimals(content):
    assert dict(Sector.objects.values_list("id", "commission_rate")) == {
        "automotive": Decimal("0.03"),
        "real_estate": Decimal("0.02"),
    }


def test_stored_persona_equals_its_source(content):
    assert get_persona("dana-okafor") == content.personas["dana-okafor"]


def test_second_load_updates_changed_content(content):
    persona = content.personas["dana-okafor"].model_copy(update={"role": "Pilot"})

    load_content(replace(content, personas=content.personas | {persona.id: persona}))

    assert BuyerPersona.objects.get(id="dana-okafor").public_profile["role"] == "Pilot"


def test_removed_content_is_deactivated(content):
    load_content(remove_drill(content, "automotive-closing-0"))

    assert [drill.id for drill in Drill.objects.filter(is_active=False)] == ["automotive-closing-0"]


def test_restored_content_is_active_again(content):
    load_content(remove_drill(content, "automotive-closing-0"))

    load_content(content)

    assert Drill.objects.get(id="automotive-closing-0").is_active
