import pytest

from engine.nlu.clauses import split_clauses
from engine.nlu.tokens import remove_punctuation, tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("It's quiet. Do you cook?", ["it is quiet", "do you cook"]),
        (
            "it gets great mileage how far do you drive",
            ["it gets great mileage", "how far do you drive"],
        ),
        ("I get that but it's worth it", ["i get that", "but it is worth it"]),
        ("what do you drive and do you like it", ["what do you drive", "and do you like it"]),
        ("If you sign today, I can add mats", ["if you sign today i can add mats"]),
        ("what kind of car do you drive", ["what kind of car do you drive"]),
        ("I'd love to know how much you drive", ["i would love to know how much you drive"]),
        ("", []),
    ],
)
def test_splits_clauses(text, expected):
    clauses = split_clauses(tokenize_text(text))

    assert [" ".join(remove_punctuation(clause)) for clause in clauses] == expected
