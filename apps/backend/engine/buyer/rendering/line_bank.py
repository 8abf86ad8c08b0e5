"""The lines that all buyers share, from lines/*.yaml.

Each intent maps a group to its variants. A buyer draws on the groups `any`, their temperament and
their sector id.
"""

from functools import cache
from pathlib import Path

import yaml

from engine.scenario import Scenario

LINES_DIRECTORY = Path(__file__).parent / "lines"


@cache
def load_line_bank() -> dict[str, dict[str, list[str]]]:
    bank: dict[str, dict[str, list[str]]] = {}
    for path in sorted(LINES_DIRECTORY.glob("*.yaml")):
        bank |= yaml.load(path.read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)
    return bank


def get_variant_groups(scenario: Scenario, intent: str) -> list[list[str]]:
    """Return the variants of `intent`: those particular to this buyer, then the general ones."""
    groups = load_line_bank()[intent]
    persona = scenario.persona
    particular_variants = groups.get(persona.temperament, []) + groups.get(persona.sector_id, [])
    return [particular_variants, groups.get("any", [])]


def has_intent(scenario: Scenario, intent: str) -> bool:
    return intent in load_line_bank() and any(get_variant_groups(scenario, intent))
