import pytest

from engine.nlu.tokens import stem_word, tokenize_text


@pytest.mark.parametrize(
    "text", ["I can't, it's firm", "i cant, its firm", "I um can’t, it is FIRM"]
)
def test_typed_and_recognized_spellings_give_the_same_tokens(text):
    assert tokenize_text(text) == ("i", "can", "not", ",", "it", "is", "firm")


def test_numeral_keeps_its_separators_apart_from_punctuation():
    assert tokenize_text("$24,500, or 24.5k.") == ("$", "24500", ",", "or", "24.5", "k", ".")


def test_spelled_letters_are_joined():
    assert tokenize_text("the s U V") == ("the", "suv")


@pytest.mark.parametrize(
    ("word", "inflected_word"),
    [("tow", "towing"), ("warranty", "warranties"), ("commute", "commuting"), ("shop", "shopped")],
)
def test_inflections_share_a_stem(word, inflected_word):
    assert stem_word(word) == stem_word(inflected_word)
