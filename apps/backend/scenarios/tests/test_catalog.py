import shutil

import pytest

from scenarios.catalog import CONTENT_DIRECTORY, ContentError, load_catalog

PERSONA_PATH = "automotive/personas/dana-okafor.yaml"
PRODUCT_PATH = "automotive/products/corvane-trail-hybrid.yaml"


@pytest.fixture
def load_edited_content(tmp_path):
    """Load one persona and its product, after replacing text in one of the files."""

    def edit_and_load(relative_path, old_text, new_text):
        for copied_path in ("sectors.yaml", PERSONA_PATH, PRODUCT_PATH):
            (tmp_path / copied_path).parent.mkdir(parents=True, exist_ok=True)
            shutil.copy(CONTENT_DIRECTORY / copied_path, tmp_path / copied_path)
        path = tmp_path / relative_path
        path.write_text(path.read_text().replace(old_text, new_text, 1))
        return load_catalog(tmp_path)

    return edit_and_load


def test_scenario_pairs_a_persona_with_its_product():
    scenario = load_catalog().get_scenario("dana-okafor", "corvane-trail-hybrid")
    assert (scenario.product.floor_price, scenario.persona.budget_max) == (2_250_000, 2_520_000)


def test_other_product_is_not_a_scenario():
    with pytest.raises(LookupError, match="'dana-okafor' with product_id 'aldera-vista'"):
        load_catalog().get_scenario("dana-okafor", "aldera-vista")


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_problem"),
    [
        ("difficulty: 1", "difficulty: 9", "difficulty: Input should be less than or equal to 5"),
        ("pronouns: she", "pronoun: she", "pronouns: Field required"),
        ("budget_max: 2520000", "budget_max: 2250000", "budget_max: 2250000 must be above floor"),
        (
            "fact_ids: [mpg]",
            "fact_ids: [range]",
            r"concerns.1.fact_ids: \['range'\] not in product",
        ),
        ("product_id: corvane-trail-hybrid", "product_id: boat", "product_id: 'boat' is not in"),
        ("  trade_in:", "  resale_value:", r"answers: missing required topics \['trade_in'\]"),
        ("  breakdown:", "  flat-tire:", r"details: \['flat-tire'\] must be a topic"),
        ("answers:", "answers: [", "invalid YAML"),
    ],
)
def test_persona_error_names_the_file_and_field(
    load_edited_content, old_text, new_text, expected_problem
):
    with pytest.raises(ContentError, match=rf"dana-okafor\.yaml: .*{expected_problem}"):
        load_edited_content(PERSONA_PATH, old_text, new_text)


def test_list_price_must_be_in_the_sectors_range(load_edited_content):
    with pytest.raises(ContentError, match=r"hybrid\.yaml: list_price: 99000000 is outside"):
        load_edited_content(PRODUCT_PATH, "list_price: 2600000", "list_price: 99000000")
