"""Finds the facts that a seller states in their own words, without the fact sheet's keywords."""

from engine.buyer.state import BuyerState, ConcernStatus
from engine.buyer.tuning import MIN_SHARED_STEM_COUNT
from engine.buyer.understanding.utterance import Utterance, get_content_stems
from engine.labels import DialogueAct
from engine.money import format_dollars
from engine.product import Product, ProductFact
from engine.scenario import Scenario

# A smaller figure, such as 3 or 5, is too common to identify a fact without its topic.
MIN_DISTINCTIVE_VALUE = 30
COMMON_WORDS = "good great nice easy new low high car home house drive day year time way real sure"


def find_implied_fact_ids(utterance: Utterance, product: Product) -> list[str]:
    """Return the facts stated without any of their keywords, as in: forty-one to the gallon."""
    analysis = utterance.analysis
    if analysis.contradicted_ids or analysis.admitted_limitation_ids or analysis.add_on_ids:
        return []
    return [
        fact.id
        for fact in product.facts
        if fact.id not in analysis.cited_fact_ids
        and (states_quantity(utterance, fact) or paraphrases_fact(utterance, fact))
    ]


def is_on_topic(utterance: Utterance, fact: ProductFact) -> bool:
    return any(topic in fact.topics for topic in utterance.analysis.statement_topics)


def states_quantity(utterance: Utterance, fact: ProductFact) -> bool:
    analysis = utterance.analysis
    if analysis.offer_price is not None or analysis.text.endswith("?"):
        return False
    spoken_cents = {amount.cents for amount in analysis.amounts}
    if any(f"{format_dollars(cents)} " in fact.sentence for cents in spoken_cents):
        return True
    if fact.quantity is None or round(fact.quantity.value * 100) not in spoken_cents:
        return False
    return fact.quantity.value >= MIN_DISTINCTIVE_VALUE or is_on_topic(utterance, fact)


def paraphrases_fact(utterance: Utterance, fact: ProductFact) -> bool:
    if utterance.analysis.cited_fact_ids or not utterance.has_act(DialogueAct.VALUE_CLAIM):
        return False
    if not is_on_topic(utterance, fact):
        return False
    return len(get_fact_stems(fact) & utterance.content_stems) >= MIN_SHARED_STEM_COUNT


def find_responsive_fact_ids(
    utterance: Utterance, scenario: Scenario, state: BuyerState
) -> list[str]:
    """In a claim that answers an open concern, one word particular to a fact is enough."""
    analysis = utterance.analysis
    if not utterance.has_act(DialogueAct.VALUE_CLAIM) or utterance.has_act(DialogueAct.REASSURANCE):
        return []
    if analysis.contradicted_ids or analysis.admitted_limitation_ids or analysis.add_on_ids:
        return []
    fact_stems = {fact.id: get_fact_stems(fact) for fact in scenario.product.facts}
    for concern_id in state.get_concern_ids(ConcernStatus.DISCLOSED):
        concern = scenario.persona.get_concern(concern_id)
        is_current = state.focus is not None and state.focus.subject == concern_id
        if not is_current and not set(concern.topics) & set(analysis.statement_topics):
            continue
        named_keywords = [item for item in concern.keywords if utterance.has_keyword([item])]
        stems = utterance.content_stems.difference(
            get_content_stems(f"{COMMON_WORDS} {scenario.product.noun}"),
            *map(get_content_stems, named_keywords),
        )
        for fact_id in concern.fact_ids:
            other_stems = (item for key, item in fact_stems.items() if key != fact_id)
            if stems & fact_stems[fact_id].difference(*other_stems):
                return [fact_id]
    return []


def find_recalled_fact_ids(utterance: Utterance, state: BuyerState) -> list[str]:
    """A yes to "does that cover it?" cites the fact that the buyer has just recalled."""
    is_yes = utterance.analysis.yes_no_answer or utterance.has_act(DialogueAct.AFFIRM)
    recalled_fact_id = state.focus.recalled_fact_id if state.focus is not None else None
    return [recalled_fact_id] if is_yes and recalled_fact_id is not None else []


def get_fact_stems(fact: ProductFact) -> frozenset[str]:
    return get_content_stems(" ".join((fact.sentence, *fact.keywords)))
