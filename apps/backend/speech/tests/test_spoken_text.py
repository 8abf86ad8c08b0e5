import pytest

from speech.spoken_text import spell_out_text


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("$23,750.", "twenty three thousand seven hundred fifty dollars."),
        ("$389/mo", "three hundred eighty nine dollars a month"),
        ("$1.2M", "one million two hundred thousand dollars"),
        ("$24k", "twenty four thousand dollars"),
        ("$3.50", "three dollars and fifty cents"),
        ("$500 more", "five hundred dollars more"),
        ("$2000", "two thousand dollars"),
        ("5.9% APR", "five point nine percent ay P R"),
        ("a 2021 SUV", "a twenty twenty one S U V"),
        ("1,850 sq ft", "one thousand eight hundred fifty square feet"),
        ("38 mpg", "thirty eight miles per gallon"),
        ("the 3rd at 5:30", "the 3rd at 5:30"),
        ("I’m OK", "I'm okay"),
    ],
)
def test_spell_out_text_writes_amounts_and_abbreviations_as_words(text, expected_words):
    assert spell_out_text(text) == expected_words
