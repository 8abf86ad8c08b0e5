"""Fixtures for tests that need content, a call or a fixed clock. Registered in conftest.py."""

from datetime import UTC, datetime
from functools import cache

import pytest
import time_machine

from calls.tests.helpers import complete_drills, connect_call, finish_call, start_next_call
from dev.demo_data import grant_membership
from engine.drills.drill import Drill, Move, Rubric
from engine.labels import Outcome, Situation, Skill
from scenarios.catalog import Catalog, load_catalog
from scenarios.services import load_content

DIFFICULTIES = {"dana-okafor": 1, "ruth-lindqvist": 2, "marcus-bell": 3, "priya-raman": 1}
DRILL_PERSONA_IDS = {"automotive": "dana-okafor", "real_estate": "priya-raman"}
DRILLS_PER_SKILL = 4
SITUATIONS = {
    Skill.DISCOVERY: Situation.MISSED_DISCOVERY,
    Skill.LISTENING: Situation.IGNORED_CONCERN,
    Skill.PITCHING: Situation.MONOLOGUE,
    Skill.NEGOTIATION: Situation.EARLY_DISCOUNT,
    Skill.CLOSING: Situation.MISSED_CLOSE,
}


@cache
def build_test_catalog():
    """Four released buyers in a fixed order, and drills named `<sector>-<skill>-<number>`."""
    released = load_catalog()
    personas = {
        persona_id: released.personas[persona_id].model_copy(update={"difficulty": difficulty})
        for persona_id, difficulty in DIFFICULTIES.items()
    }
    products = {item.product_id: released.products[item.product_id] for item in personas.values()}
    drills = [
        Drill(
            id=f"{sector_id}-{skill}-{number}",
            sector_id=sector_id,
            skill=skill,
            situation=situation,
            title="Find the real worry",
            prompt="The buyer hesitates.",
            buyer_line="I'm not sure about this one.",
            persona_id=persona_id,
            model_line="What's holding you back?",
            rubric=Rubric(moves=(Move.ASK_OPEN,), tip="Ask what the doubt is."),
        )
        for sector_id, persona_id in DRILL_PERSONA_IDS.items()
        for skill, situation in SITUATIONS.items()
        for number in range(DRILLS_PER_SKILL)
    ]
    return Catalog(released.sectors, personas, products, {drill.id: drill for drill in drills})


@pytest.fixture
def content(db):
    catalog = build_test_catalog()
    load_content(catalog)
    return catalog


@pytest.fixture
def clock():
    """Stops the time at noon UTC on 2027-03-10. Move it with `shift` or `move_to`."""
    with time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def member(content, user):
    grant_membership(user)
    return user


@pytest.fixture
def live_call(content, user):
    """The user's daily call with Dana Okafor, started and not yet connected."""
    complete_drills(user)
    return start_next_call(user)


@pytest.fixture
def connected_call(live_call):
    return connect_call(live_call)


@pytest.fixture
def deal(live_call):
    """The user's daily call, ended as a deal at $24,000."""
    return finish_call(live_call, Outcome.DEAL, 2_400_000)
