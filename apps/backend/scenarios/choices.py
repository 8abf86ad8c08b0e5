"""The engine's enums as Django choices. The engine itself imports no Django."""

from enum import StrEnum

from engine.drills.drill import DrillGrade
from engine.labels import Outcome, Situation, Skill


def _list_choices(enum_type: type[StrEnum]) -> list[tuple[str, str]]:
    return [(member.value, member.value) for member in enum_type]


DRILL_GRADE_CHOICES = _list_choices(DrillGrade)
OUTCOME_CHOICES = _list_choices(Outcome)
SITUATION_CHOICES = _list_choices(Situation)
SKILL_CHOICES = _list_choices(Skill)
