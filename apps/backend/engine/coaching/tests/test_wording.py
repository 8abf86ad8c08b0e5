import pytest

from engine.coaching.wording import add_article


@pytest.mark.parametrize(
    ("label", "expected"),
    [("Roof rack", "the roof rack"), ("A year of detailing", "a year of detailing")],
)
def test_add_on_label_gets_one_determiner(label, expected):
    assert add_article(label) == expected
