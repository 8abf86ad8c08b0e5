"""Answers that contain the right words without being the user's own sentence."""

from difflib import SequenceMatcher
from itertools import groupby

from engine.drills.answer import Answer
from engine.drills.vocabulary import FUNCTION_STEMS
from engine.nlu.numbers import find_number_phrases
from engine.nlu.tokens import stem_phrase

_MIN_WORD_COUNT = 3
_MIN_REPEATED_SHARE = 0.8
_MIN_LISTED_KEYWORD_COUNT = 3
# Natural speech is about half function words, and rarely goes long without one.
_MIN_FUNCTION_WORD_SHARE = 0.2
_MAX_CONTENT_RUN_LENGTH = 7
_MIN_DISTINCT_WORD_SHARE = 0.5


def find_wording_fault(answer: Answer) -> str | None:
    if len(answer.whole.words) < _MIN_WORD_COUNT:
        return None
    if _repeats_buyer_line(answer):
        return "You repeated the buyer's line word for word."
    if _has_only_keywords(answer) or _lacks_grammar(answer):
        return f"{answer.whole.quote} is a list of words. Say it as you would to a person."
    return None


def _repeats_buyer_line(answer: Answer) -> bool:
    stems = answer.whole.stems
    blocks = SequenceMatcher(a=stems, b=stem_phrase(answer.drill.buyer_line)).get_matching_blocks()
    return sum(block.size for block in blocks) >= _MIN_REPEATED_SHARE * len(stems)


def _has_only_keywords(answer: Answer) -> bool:
    rubric = answer.drill.rubric
    keywords = answer.whole.find_keywords((*rubric.keywords, *rubric.fact_keywords))
    keyword_stems = {stem for keyword in keywords for stem in stem_phrase(keyword)}
    return len(keywords) >= _MIN_LISTED_KEYWORD_COUNT and keyword_stems.issuperset(
        answer.whole.stems
    )


def _lacks_grammar(answer: Answer) -> bool:
    stems = answer.whole.stems
    is_content = [stem not in FUNCTION_STEMS for stem in stems]
    for number in find_number_phrases(answer.whole.words):
        is_content[number.start : number.end] = [False] * (number.end - number.start)
    run_lengths = [len(list(run)) for is_run, run in groupby(is_content) if is_run]
    return (
        is_content.count(False) < _MIN_FUNCTION_WORD_SHARE * len(stems)
        or max(run_lengths, default=0) > _MAX_CONTENT_RUN_LENGTH
        or len(set(stems)) < _MIN_DISTINCT_WORD_SHARE * len(stems)
    )
