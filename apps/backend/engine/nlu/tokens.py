"""Tokenization that removes the differences between typed text and recognizer output."""

import re
from functools import lru_cache

Tokens = tuple[str, ...]

SENTENCE_MARKS = frozenset(".?!;")
PUNCTUATION_MARKS = SENTENCE_MARKS | {","}

_FILLERS = frozenset({"um", "umm", "uh", "uhh", "er", "erm", "ah", "eh"})
_TOKEN_PATTERN = re.compile(
    r"\d{1,3}(?:,\d{3})+(?!\d)(?:\.\d+)?|\d+(?:(?:/\d+)+|st\b|nd\b|rd\b|th\b|\.\d+)?"
    r"|[a-z]{1,2}\d{1,3}\b|[a-z]+(?:'[a-z]+)?|[$%,]|[.?!;]+"
)
_REPLACEMENTS = (
    (re.compile(r"[’‘`]"), "'"),
    (re.compile(r"\s-+\s|[—–:](?!\d)|\.\.+|…"), ", "),
    (re.compile(r"/\s*(?:mo|month)\b"), " a month"),
    (re.compile(r"\b(sq|mr|mrs|ms|dr)\."), r"\1"),
    (re.compile(r"\bper cent\b"), "percent"),
    (re.compile(r"\b([a-z])[ .]+([a-z])[ .]+([b-z])\b(?!')"), r"\1\2\3"),
    (re.compile(r"\b(?:\d{3}-)?\d{3}-\d{4}\b(?<!00)"), "phone number"),
    (re.compile(r"\bs\.?f\b\.?"), "sqft"),
    (re.compile(r"&"), " and "),
)
_SUFFIX_EXPANSIONS = {"ll": "will", "re": "are", "ve": "have", "d": "would", "m": "am"}
_IS_SUBJECTS = ("that", "what", "there", "here", "who", "how", "where", "when", "he", "she", "it")
_NEGATED_VERBS = ("do", "does", "did", "is", "are", "was", "were", "has", "have", "had")
_EXPANSIONS = {
    **{f"{subject}s": f"{subject} is" for subject in _IS_SUBJECTS},
    **{f"{verb}nt": f"{verb} not" for verb in (*_NEGATED_VERBS, "would", "could", "should")},
    "cant": "can not",
    "cannot": "can not",
    "wont": "will not",
    "aint": "is not",
    "im": "i am",
    "ive": "i have",
    "ill": "i will",
    "id": "i would",
    "youre": "you are",
    "youll": "you will",
    "youve": "you have",
    "youd": "you would",
    "theyre": "they are",
    "lets": "let us",
    "gonna": "going to",
    "wanna": "want to",
    "gotta": "got to",
    "ok": "okay",
    "u": "you",
    "ya": "you",
    "alright": "all right",
    "%": "percent",
}
_STEM_SUFFIX_PATTERN = re.compile(r"(?<=[a-z]{3})(?:ings?|ed|(?<![su])s|ly)$")
_STEM_ENDING_PATTERN = re.compile(r"(?<=[a-z]{3})(?:ie|e|y|i)$|(?<=([a-z]))\1$")


def tokenize_text(text: str) -> Tokens:
    """Return lower-case words, numerals and punctuation, with contractions expanded."""
    text = text.lower()
    for pattern, replacement in _REPLACEMENTS:
        text = pattern.sub(replacement, text)
    tokens: list[str] = []
    for token in _TOKEN_PATTERN.findall(text):
        if token[0] in PUNCTUATION_MARKS:
            if tokens and tokens[-1] not in PUNCTUATION_MARKS:
                tokens.append("?" if "?" in token else token[0])
        elif token[0].isdigit():
            tokens.append(token.replace(",", ""))
        elif token not in _FILLERS:
            tokens.extend(_expand_word(token))
    return tuple(tokens)


def remove_punctuation(tokens: Tokens) -> Tokens:
    return tuple(token for token in tokens if token not in PUNCTUATION_MARKS)


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    """Map the inflections of a word to one key, which need not be a word itself."""
    return _STEM_ENDING_PATTERN.sub("", _STEM_SUFFIX_PATTERN.sub("", word))


@lru_cache(maxsize=5_000)
def stem_phrase(phrase: str) -> Tokens:
    return tuple(stem_word(word) for word in remove_punctuation(tokenize_text(phrase)))


def _expand_word(word: str) -> list[str]:
    base, _, suffix = word.partition("'")
    if suffix in _SUFFIX_EXPANSIONS:
        return [base, _SUFFIX_EXPANSIONS[suffix]]
    return _EXPANSIONS.get(base + suffix, base + suffix).split()
