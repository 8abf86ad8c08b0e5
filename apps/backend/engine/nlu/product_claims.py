"""What an utterance says about the fact sheet.

A contradiction costs the user money, so it needs explicit wording; a doubtful case is left out.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import lru_cache

from engine.nlu.clauses import split_clauses
from engine.nlu.numbers import NumberPhrase, find_number_phrases
from engine.nlu.phrase_matching import PhraseMatch, find_phrase, find_predicated_phrase, is_negated
from engine.nlu.price_readings import expand_shorthand
from engine.nlu.tokens import Tokens, remove_punctuation, stem_phrase, stem_word, tokenize_text
from engine.product import Limitation, Product, ProductFact

_ROUNDING_TOLERANCE = 0.05
_APPROXIMATION_TOLERANCE = 0.12
_QUESTION_PATTERN = re.compile(
    r"(?:(?:so|and|now|but|okay|well) )*(?:how|what (?!i |we |you |if )|which|why|who|where|tell me"
    r"|(?:do|does|did|are|is|would|will|have|were) (?:you|your|that|it|a|an|the|there)\b(?! know))"
)
_OFFER_QUESTION_PATTERN = re.compile(r"\b(?:if (?:i|we|they|the sellers?)|how about|can i)\b")
# The words that follow are about the buyer, or about another product.
_OTHER_SUBJECT_PATTERN = re.compile(
    r"\b(?:you(?: \w+)? (?:need|needed|want|wanted|said|mentioned|asked|drive|looking|hoping|worried"
    r"|had|told)|your (?:old|current|last|own)|their|theirs|others|(?:other|most|some|many) \w+"
    r"|competitors?|sounds like|unlike|compared|than|instead of|versus|average|typical|wish|if"
    r"|whether|check|add|install|build|put in|room for|about the)\b(?!.*\b(?:this|it|ours|here)\b)"
)
_POSSESSION_PATTERN = re.compile(
    r"\b(?:has|have|got|get|gets|comes?|includes?|features?|there (?:is|are)|(?:it|this|that|one) is"
    r"|with|equipped|plus|love|enjoy)(?: \w+){0,5} $"
)
_ABSENCE_PATTERN = re.compile(
    r"\b(?:(?:it|this|one|car|house|home|truck|place) (?:does not (?:\w+ )?(?:have|come with|include)"
    r"|has no|lacks)|there (?:is|are) (?:no|not))(?: (?:a|an|any|the))? $"
)
_APPROXIMATION_PATTERN = re.compile(
    r"\b(?:about|around|roughly|nearly|almost|close to|like|over|under|than|up to|least|below) $"
)
_UNIT_MODIFIERS = frozenset({"full", "whole", "big", "larg", "original", "good", "plus", "great"})


@dataclass
class ProductClaims:
    cited_fact_ids: list[str] = field(default_factory=list)
    contradicted_ids: list[str] = field(default_factory=list)
    admitted_limitation_ids: list[str] = field(default_factory=list)
    add_on_ids: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class _Clause:
    words: Tokens
    stems: Tokens
    numbers: list[NumberPhrase]

    def get_text_before(self, index: int) -> str:
        return " ".join(self.words[:index]) + " "

    def find_keywords(self, keywords: Iterable[str]) -> PhraseMatch | None:
        """Find the first keyword that is said about the product."""
        for keyword in keywords:
            match = find_phrase(self.stems, keyword) or find_predicated_phrase(self.stems, keyword)
            if match and self.is_about_product(match.start):
                return match
        return None

    def is_about_product(self, index: int) -> bool:
        text = self.get_text_before(index)
        return bool(_OFFER_QUESTION_PATTERN.search(text)) or not _OTHER_SUBJECT_PATTERN.search(text)


def find_product_claims(tokens: Tokens, product: Product) -> ProductClaims:
    claims = ProductClaims()
    for clause_tokens in split_clauses(tokens):
        words = remove_punctuation(clause_tokens)
        text = " ".join(words)
        if _QUESTION_PATTERN.match(text) and not _OFFER_QUESTION_PATTERN.search(text):
            continue
        clause = _Clause(words, tuple(map(stem_word, words)), find_number_phrases(words))
        _add_clause_claims(claims, clause, product)
    claims.cited_fact_ids = [
        fact_id for fact_id in claims.cited_fact_ids if fact_id not in claims.contradicted_ids
    ]
    return claims


def _add_clause_claims(claims: ProductClaims, clause: _Clause, product: Product) -> None:
    add_on_matches = []
    for add_on in product.add_ons:
        match = clause.find_keywords(add_on.keywords)
        if match and not is_negated(clause.words, match):
            _append_once(claims.add_on_ids, add_on.id)
            add_on_matches.append(match)
    for fact in product.facts:
        is_true = _check_fact(clause, fact, product, add_on_matches)
        if is_true is not None:
            _append_once(claims.cited_fact_ids if is_true else claims.contradicted_ids, fact.id)
    for limitation in product.limitations:
        is_true = _check_limitation(clause, limitation, add_on_matches)
        if is_true is not None:
            ids = claims.admitted_limitation_ids if is_true else claims.contradicted_ids
            _append_once(ids, limitation.id)


def _check_fact(
    clause: _Clause, fact: ProductFact, product: Product, add_on_matches: list[PhraseMatch]
) -> bool | None:
    """Return True when the clause cites the fact and False when it contradicts it."""
    match = clause.find_keywords(fact.keywords)
    figures = _find_figures(clause, fact)
    if any(_is_figure_of(clause, figure, fact) for figure in figures):
        return True
    unexplained_figures = [
        figure
        for figure in figures
        if not any(_is_in_sentence(figure, other) for other in product.facts)
    ]
    if unexplained_figures and not add_on_matches and (match or _has_specific_units(fact)):
        return False
    if match is None or _overlaps_any(match, add_on_matches):
        return None
    is_absent = _ABSENCE_PATTERN.search(clause.get_text_before(match.start)) is not None
    if is_absent and not _is_stated_negatively(fact.sentence):
        return False if match.end >= len(clause.words) - 2 and not _names_fault(clause) else None
    return True


def _check_limitation(
    clause: _Clause, limitation: Limitation, add_on_matches: list[PhraseMatch]
) -> bool | None:
    """Return True when the clause admits the limitation and False when it claims the feature."""
    match = clause.find_keywords(limitation.keywords)
    if match is None or _overlaps_any(match, add_on_matches):
        return None
    if is_negated(clause.words, match):
        return True
    is_predicate = not {"is", "are"}.isdisjoint(clause.words[match.start : match.end])
    is_included = not {"standard", "included"}.isdisjoint(clause.words[match.end : match.end + 3])
    is_possessed = _POSSESSION_PATTERN.search(clause.get_text_before(match.start)) is not None
    return False if is_predicate or is_included or is_possessed else None


def _find_figures(clause: _Clause, fact: ProductFact) -> list[NumberPhrase]:
    """Find the numbers that are followed by one of the fact's units."""
    units = [stem_phrase(unit) for unit in fact.quantity.units] if fact.quantity else []
    figures = []
    for number in clause.numbers:
        following = tuple(s for s in clause.stems[number.end :] if s not in _UNIT_MODIFIERS)
        has_unit = any(
            following[: len(unit)] == unit and not _is_rate(following[len(unit) :])
            for unit in units
        )
        if has_unit and clause.is_about_product(number.start):
            figures.append(number)
    return figures


def _is_rate(stems_after_unit: Tokens) -> bool:
    """Tell "40 miles a day" and "40 miles per gallon" from "40 miles"."""
    return stems_after_unit[:1] in (("a",), ("per",), ("an",), ("each",), ("to",), ("from",))


def _is_figure_of(clause: _Clause, figure: NumberPhrase, fact: ProductFact) -> bool:
    expected = fact.quantity.value if fact.quantity else 0
    is_approximate = _APPROXIMATION_PATTERN.search(clause.get_text_before(figure.start))
    tolerance = _APPROXIMATION_TOLERANCE if is_approximate else _ROUNDING_TOLERANCE
    values = (figure.value, expand_shorthand(figure))
    return any(abs(value - expected) <= expected * tolerance for value in values)


def _is_in_sentence(figure: NumberPhrase, fact: ProductFact) -> bool:
    return figure.value in _list_sentence_values(fact.sentence)


def _has_specific_units(fact: ProductFact) -> bool:
    """True when no unit is a plain measure of time or distance, which anything can have."""
    generic_units = {stem_phrase(unit) for unit in ("miles", "years", "months", "days", "minutes")}
    units = fact.quantity.units if fact.quantity else ()
    return generic_units.isdisjoint(map(stem_phrase, units))


def _names_fault(clause: _Clause) -> bool:
    return clause.stems[-1] in map(stem_word, ("problems", "issues", "worries", "trouble", "fee"))


@lru_cache(maxsize=1_000)
def _list_sentence_values(sentence: str) -> frozenset[float]:
    return frozenset(number.value for number in find_number_phrases(tokenize_text(sentence)))


def _is_stated_negatively(sentence: str) -> bool:
    return not {"no", "not", "never", "without"}.isdisjoint(stem_phrase(sentence))


def _overlaps_any(match: PhraseMatch, others: list[PhraseMatch]) -> bool:
    return any(match.start < other.end and other.start < match.end for other in others)


def _append_once(ids: list[str], item_id: str) -> None:
    if item_id not in ids:
        ids.append(item_id)
