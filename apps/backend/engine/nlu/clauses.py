"""Splitting of a turn into clauses, with or without punctuation."""

import re

from engine.nlu.tokens import SENTENCE_MARKS, Tokens, remove_punctuation

_QUESTION_START_PATTERN = re.compile(
    r"(?:what|how|who|when|where|why|which)(?: (?:else|many|much|long|often|soon|far|big|old"
    r"|important|kind|sort|type)\b| (?:do|does|did|is|are|was|were|would|will|can|could|should|have"
    r"|has|about|if|brings|brought|matters|made|makes)\b)"
    r"|(?:do|did|are|were|would|will|can|could|have|should|shall) (?:you|we)\b"
    r"|(?:is|does|would) (?:there|that|this|it|your|anyone|anybody)\b"
    r"|(?:what|which) \w+ (?:do|did|are|were|would) you\b|who \w+s (?:after|the|it)\b"
    r"|(?:does|did|would) (?:he|she)\b"
    r"|(?:tell|walk) me\b|(?:can|may) i\b"
)
_STATEMENT_START_PATTERN = re.compile(r"(?:i|we|it|this|that|they|there|you|the|let)\b")
# After these words, a question word or an auxiliary continues the clause.
_CONTINUATION_WORDS = frozenset(
    "what how who when where why which me know about is of on to for at with in by from ask "  # noqa: SIM905
    "wondering curious understand see much many long often soon far else that i we you it they "
    "can will would could not if like thing do us the".split()
)
_CONJUNCTIONS = frozenset({"and", "so", "now", "also", "plus", "because", "then", "or"})
_CONDITION_WORDS = frozenset({"if", "when", "once", "since", "assuming", "provided", "unless"})
_QUESTION_WORDS = frozenset({"what", "how", "who", "which", "where", "why"})
_MIN_CLAUSE_WORD_COUNT = 3


def split_clauses(tokens: Tokens) -> list[Tokens]:
    """Return the clauses in order. Together they hold every token."""
    clauses: list[Tokens] = []
    start = 0
    for index in range(1, len(tokens)):
        if tokens[index - 1] in SENTENCE_MARKS or _starts_clause(tokens, start, index):
            clauses.append(tokens[start:index])
            start = index
    return [*clauses, tokens[start:]] if tokens else []


def _starts_clause(tokens: Tokens, clause_start: int, index: int) -> bool:
    words = remove_punctuation(tokens[clause_start:index])
    if len(words) < _MIN_CLAUSE_WORD_COUNT or words[-1] in _CONJUNCTIONS:
        return False
    if tokens[index] == "but":
        return True
    # A condition and its consequence carry one meaning: "if you sign today, I can do 24".
    if _CONDITION_WORDS.intersection(words) or tokens[index] == "or":
        return False
    has_conjunction = tokens[index] in _CONJUNCTIONS
    is_marked = has_conjunction or tokens[index - 1] == ","
    following = " ".join(tokens[index + has_conjunction : index + 4])
    is_in_question = not _QUESTION_WORDS.isdisjoint(words)
    if _QUESTION_START_PATTERN.match(following):
        if is_in_question and following.split()[0] not in _QUESTION_WORDS:
            return has_conjunction
        return is_marked or words[-1] not in _CONTINUATION_WORDS
    is_in_question = is_in_question or _QUESTION_START_PATTERN.match(" ".join(words)) is not None
    return is_marked and not is_in_question and bool(_STATEMENT_START_PATTERN.match(following))
