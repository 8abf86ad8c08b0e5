"""What an utterance says about the fact sheet.

A contradiction costs the user money, so it needs explicit wording; a doubtful case is left out.
"""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import TypeVar

from engine.nlu.claim_clause import ClaimClause, list_claim_clauses
from engine.nlu.phrase_matching import PhraseMatch, is_negated, remove_function_words
from engine.nlu.quantities import find_figures, has_specific_units, is_figure_of, list_stated_values
from engine.nlu.tokens import Tokens, stem_phrase
from engine.product import AddOn, Limitation, Product, ProductFact

_POSSESSION_PATTERN = re.compile(
    r"\b(?:has|have|got|get|gets|comes?|includes?|features?|there (?:is|are)"
    r"|(?:it|this|that|one) is|with|equipped|plus|love|enjoy)(?: \w+){0,5} $"
)
_ABSENCE_PATTERN = re.compile(
    r"\b(?:(?:it|this|one|car|house|home|truck|place) (?:has no|lacks"
    r"|does not (?:\w+ )?(?:have|come with|include))"
    r"|there (?:is|are) (?:no|not))(?: (?:a|an|any|the))? $"
)
_NEGATIONS = frozenset({"no", "not", "never", "without"})
# A clause paraphrases a fact when it shares this many content words, and this share of them.
_MIN_SHARED_WORD_COUNT = 3
_MIN_SHARED_WORD_SHARE = 0.4

_Item = TypeVar("_Item", ProductFact, Limitation)


@dataclass(frozen=True)
class ProductClaims:
    cited_fact_ids: tuple[str, ...] = ()
    contradicted_ids: tuple[str, ...] = ()
    admitted_limitation_ids: tuple[str, ...] = ()
    add_on_ids: tuple[str, ...] = ()


def find_product_claims(tokens: Tokens, product: Product) -> ProductClaims:
    clauses = list_claim_clauses(tokens)
    cited_ids, denied_ids = _partition_items(product.facts, clauses, product, _check_fact)
    admitted_ids, claimed_ids = _partition_items(
        product.limitations, clauses, product, _check_limitation
    )
    return ProductClaims(
        cited_fact_ids=cited_ids,
        contradicted_ids=denied_ids + claimed_ids,
        admitted_limitation_ids=admitted_ids,
        add_on_ids=tuple(
            add_on.id
            for add_on in product.add_ons
            if any(_find_add_on(clause, add_on) for clause in clauses)
        ),
    )


def _partition_items(
    items: Iterable[_Item],
    clauses: list[ClaimClause],
    product: Product,
    check_item: Callable[[ClaimClause, _Item, Product], bool | None],
) -> tuple[tuple[str, ...], tuple[str, ...]]:
    """Return the ids of the items that were stated truly, and of those stated falsely."""
    verdicts = {
        item.id: {check_item(clause, item, product) for clause in clauses} for item in items
    }
    false_ids = tuple(item_id for item_id in verdicts if False in verdicts[item_id])
    true_ids = tuple(item_id for item_id in verdicts if verdicts[item_id] - {None} == {True})
    return true_ids, false_ids


def _check_fact(clause: ClaimClause, fact: ProductFact, product: Product) -> bool | None:
    """Return True when the clause cites the fact and False when it contradicts it."""
    match = clause.find_keywords(fact.keywords)
    is_figure_true = _check_figures(clause, fact, product, has_keyword=match is not None)
    if is_figure_true is not None:
        return is_figure_true
    if match is None:
        return True if _is_paraphrase(clause, fact) else None
    if _is_inside_add_on(clause, match, product):
        return None
    is_absent = _ABSENCE_PATTERN.search(clause.get_text_before(match.start)) is not None
    if is_absent and _NEGATIONS.isdisjoint(stem_phrase(fact.sentence)):
        # A noun after the keyword is what is absent: "it has no warranty problems".
        return None if remove_function_words(clause.stems[match.end : match.end + 1]) else False
    return True


def _check_figures(
    clause: ClaimClause, fact: ProductFact, product: Product, has_keyword: bool
) -> bool | None:
    if fact.quantity is None:
        return None
    figures = find_figures(clause, fact.quantity)
    if any(is_figure_of(clause, figure, fact.quantity) for figure in figures):
        return True
    if not figures or not (has_keyword or has_specific_units(fact.quantity)):
        return None
    stated_values = {
        value for other in product.facts for value in list_stated_values(other.sentence)
    }
    is_explained = all(figure.value in stated_values for figure in figures) and any(
        clause.find_keywords(other.keywords) for other in product.facts if other is not fact
    )
    has_add_on = any(_find_add_on(clause, add_on) for add_on in product.add_ons)
    return None if is_explained or has_add_on else False


def _check_limitation(clause: ClaimClause, limitation: Limitation, product: Product) -> bool | None:
    """Return True when the clause admits the limitation and False when it claims the feature."""
    match = clause.find_keywords(limitation.keywords)
    if match is None or _is_inside_add_on(clause, match, product):
        return None
    if is_negated(clause.words, match):
        return True
    is_predicate = not {"is", "are"}.isdisjoint(clause.words[match.start : match.end])
    is_included = not {"standard", "included"}.isdisjoint(clause.words[match.end : match.end + 3])
    is_possessed = _POSSESSION_PATTERN.search(clause.get_text_before(match.start)) is not None
    return False if is_predicate or is_included or is_possessed else None


def _is_paraphrase(clause: ClaimClause, fact: ProductFact) -> bool:
    fact_stems = remove_function_words(stem_phrase(fact.sentence))
    shared_count = len(fact_stems.intersection(clause.stems))
    required_count = max(_MIN_SHARED_WORD_COUNT, len(fact_stems) * _MIN_SHARED_WORD_SHARE)
    return shared_count >= required_count and clause.is_about_product(len(clause.words))


def _find_add_on(clause: ClaimClause, add_on: AddOn) -> PhraseMatch | None:
    match = clause.find_keywords(add_on.keywords)
    return match if match and not is_negated(clause.words, match) else None


def _is_inside_add_on(clause: ClaimClause, match: PhraseMatch, product: Product) -> bool:
    """True for "warranty" in "extended warranty", when that is an add-on."""
    add_on_matches = filter(None, (clause.find_keywords(item.keywords) for item in product.add_ons))
    return any(match.start < other.end and other.start < match.end for other in add_on_matches)
