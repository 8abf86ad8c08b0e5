"""Search for a fact sheet's phrases in a clause, in any inflection."""

from dataclasses import dataclass

from engine.nlu.tokens import Tokens, stem_phrase

_ARTICLES = frozenset({"a", "an", "the"})
_FUNCTION_WORDS = frozenset(
    stem_phrase(
        "a an the it its this that is are was were be been has have had do does can will would you "
        "your i we they and or but so with of on in at to for from by as up out all no not there "
        "very just only really any though either sorry unfortunately"
    )
)
_NEGATIONS = frozenset({"not", "no", "never", "without", "lack", "lacks", "zero", "nor", "missing"})
_NEGATION_BARRIERS = frozenset({"but", "and", "because", "with", "so", "thanks", "since", "just"})
# Verbs whose negation praises the object: "you can't beat the warranty".
_INTENSIFIERS = frozenset({"only", "beat", "mention", "forget", "believe", "problem", "charge"})
_SUBJECTS = frozenset({"it", "this", "i", "we", "there", "they", "you"})
_MAX_GAP_WORD_COUNT = 1
_MAX_REORDERED_GAP_WORD_COUNT = 3
_NEGATION_SCOPE_WORD_COUNT = 6


@dataclass(frozen=True)
class PhraseMatch:
    start: int
    end: int


def find_phrase(stems: Tokens, phrase: str) -> PhraseMatch | None:
    """Find `phrase` with at most one word inserted, or with its words joined ("moon roof")."""
    phrase_stems = stem_phrase(phrase)
    if not phrase_stems:
        return None
    joined_stem = stem_phrase(phrase.replace(" ", "").replace("-", ""))
    for start, stem in enumerate(stems):
        if stem == phrase_stems[0] and (end := _match_in_order(stems, start, phrase_stems)):
            return PhraseMatch(start, end)
        if not joined_stem[0].startswith(stem):
            continue
        for end in (start + 1, start + 2):
            if end <= len(stems) and ("".join(stems[start:end]),) == joined_stem:
                return PhraseMatch(start, end)
    return None


def find_predicated_phrase(stems: Tokens, phrase: str) -> PhraseMatch | None:
    """Find a two-word phrase as a predicate: "heated seats" in "the seats are heated"."""
    phrase_stems = stem_phrase(phrase)
    if len(phrase_stems) != 2 or phrase_stems[0] in _ARTICLES or phrase_stems[1] not in stems:
        return None
    start = stems.index(phrase_stems[1])
    following = stems[start + 1 : start + 2 + _MAX_REORDERED_GAP_WORD_COUNT]
    if phrase_stems[0] not in following:
        return None
    gap = following[: following.index(phrase_stems[0])]
    has_copula = not {"is", "are", "was", "wer"}.isdisjoint(gap)
    return PhraseMatch(start, start + len(gap) + 2) if has_copula else None


def remove_function_words(stems: Tokens) -> frozenset[str]:
    return frozenset(stems) - _FUNCTION_WORDS


def is_negated(words: Tokens, match: PhraseMatch) -> bool:
    if not _NEGATIONS.isdisjoint(words[match.start + 1 : match.end]):
        return True
    following = words[match.end : match.end + 4]
    if following[:2] in (("is", "not"), ("are", "not")) or following == ("no",):
        return True
    if len(following) >= 3 and following[0] in ("it", "this", "we") and "not" in following:
        return following[-1] in ("not", "have")
    for index in reversed(range(max(0, match.start - _NEGATION_SCOPE_WORD_COUNT), match.start)):
        word = words[index]
        if word in _NEGATIONS:
            # In "no, it has a sunroof" and "why don't I add mats", a new subject follows.
            return words[index + 1] not in _SUBJECTS
        is_verb_particle = word == "with" and not {"come", "comes"}.isdisjoint(words)
        if (word in _NEGATION_BARRIERS and not is_verb_particle) or word in _INTENSIFIERS:
            return False
    return False


def _match_in_order(stems: Tokens, start: int, phrase_stems: Tokens) -> int | None:
    end, gap_count = start + 1, 0
    for phrase_stem in phrase_stems[1:]:
        window = stems[end : end + 1 + _MAX_GAP_WORD_COUNT - gap_count]
        if phrase_stem not in window:
            return None
        gap_count += window.index(phrase_stem)
        end += window.index(phrase_stem) + 1
    return end
