from collections import Counter
from pathlib import Path

import pytest
import yaml

from engine.drills.drill import DrillGrade
from engine.drills.grading import grade_answer
from engine.labels import Situation, Skill
from scenarios.catalog import load_catalog

DRILLS = list(load_catalog().drills.values())
EXAMPLES = yaml.safe_load((Path(__file__).parent / "example_answers.yaml").read_text("utf-8"))

for_each_drill = pytest.mark.parametrize("drill", DRILLS, ids=lambda drill: drill.id)
for_each_sector = pytest.mark.parametrize("sector_id", ["automotive", "real_estate"])


@pytest.mark.parametrize(("sector_id", "min_count"), [("automotive", 50), ("real_estate", 30)])
def test_sector_has_enough_drills(sector_id, min_count):
    assert Counter(drill.sector_id for drill in DRILLS)[sector_id] >= min_count


@for_each_sector
def test_sector_covers_every_skill(sector_id):
    assert {drill.skill for drill in DRILLS if drill.sector_id == sector_id} == set(Skill)


@for_each_sector
def test_sector_covers_every_situation(sector_id):
    assert {drill.situation for drill in DRILLS if drill.sector_id == sector_id} == set(Situation)


@pytest.mark.parametrize("field_name", ["title", "buyer_line", "model_line"])
def test_drills_are_distinct(field_name):
    assert len({getattr(drill, field_name) for drill in DRILLS}) == len(DRILLS)


@for_each_drill
def test_model_line_is_strong(drill):
    assert grade_answer(drill, drill.model_line).grade == "strong"


@for_each_drill
@pytest.mark.parametrize("expected_grade", [grade.value for grade in DrillGrade])
def test_example_answers_get_their_grade(drill, expected_grade):
    texts = EXAMPLES[drill.id][expected_grade]
    grades = {text: grade_answer(drill, text).grade for text in texts}
    assert set(grades.values()) == {expected_grade}, grades


@for_each_drill
def test_parroting_the_buyer_is_not_strong(drill):
    assert grade_answer(drill, drill.buyer_line).grade != "strong"


@for_each_drill
def test_keyword_stuffing_is_not_strong(drill):
    text = " ".join((*drill.rubric.fact_keywords, *drill.rubric.keywords))
    assert grade_answer(drill, text).grade != "strong"
