"""A clause prepared for comparison with a fact sheet."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from engine.nlu.clauses import split_clauses
from engine.nlu.numbers import NumberPhrase, find_number_phrases
from engine.nlu.phrase_matching import PhraseMatch, find_phrase, find_predicated_phrase
from engine.nlu.tokens import Tokens, remove_punctuation, stem_word

_QUESTION_PATTERN = re.compile(
    r"(?:(?:so|and|now|but|okay|well) )*(?:how|what (?!i |we |you |if )|which|why|who|where|tell me"
    r"|(?:do|does|did|are|is|would|will|have|were) (?:you|your|that|it|a|an|the|there)\b(?! know))"
)
_PROPOSAL_PATTERN = re.compile(r"\b(?:if (?:i|we|they|the sellers?)|how about|(?:can|not) i)\b")
# The buyer, another product or a hypothesis is the subject, until the seller or the product is.
_OTHER_SUBJECT_PATTERN = re.compile(
    r"\b(?:you(?: \w+){0,2} (?:need|needed|want|wanted|said|mentioned|asked|drive|looking|hoping"
    r"|worried|had|told)|your (?:old|current|last|own)|their|theirs|others"
    r"|(?:other|most|many) \w+"
    r"|competitors?|sounds like|unlike|compared|than the|instead of|versus|average|typical|if"
    r"|whether|you (?:can|could)(?: \w+)? (?:add|install|build|put)|room for|about the)\b"
    r"(?!.*\b(?:this|it|ours|here|i|we|sellers?|(?<!if )you (?:get|will|are covered))\b)"
    r"|\b(?:wish|check|find out|not sure|not know)\b"
)


@dataclass(frozen=True)
class ClaimClause:
    words: Tokens
    stems: Tokens
    numbers: list[NumberPhrase]

    def get_text_before(self, index: int) -> str:
        return " ".join(self.words[:index]) + " "

    def is_about_product(self, index: int) -> bool:
        text = self.get_text_before(index)
        return bool(_PROPOSAL_PATTERN.search(text)) or not _OTHER_SUBJECT_PATTERN.search(text)

    def find_keywords(self, keywords: Iterable[str]) -> PhraseMatch | None:
        """Find the first keyword that is said about the product."""
        for keyword in keywords:
            match = find_phrase(self.stems, keyword) or find_predicated_phrase(self.stems, keyword)
            if match and self.is_about_product(match.start):
                return match
        return None


def list_claim_clauses(tokens: Tokens) -> list[ClaimClause]:
    """Return the clauses that state or propose something; a question claims nothing."""
    clauses = []
    for clause_tokens in split_clauses(tokens):
        words = remove_punctuation(clause_tokens)
        text = " ".join(words)
        if _PROPOSAL_PATTERN.search(text) or not _QUESTION_PATTERN.match(text):
            stems = tuple(map(stem_word, words))
            clauses.append(ClaimClause(words, stems, find_number_phrases(words)))
    return clauses
