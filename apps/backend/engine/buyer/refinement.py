"""Corrects an analysis where acting on a classifier error would derail the call."""

import re

from engine.buyer.utterance import Utterance, get_content_stems
from engine.labels import DialogueAct
from engine.product import Product, ProductFact

# A smaller figure, such as 3 or 5, is too common to identify a fact without its topic.
MIN_DISTINCTIVE_VALUE = 30
MIN_SHARED_STEM_COUNT = 2
# Below this probability, an act in SUPPORTING_WORD_PATTERNS also needs one of its words.
MIN_UNSUPPORTED_PROBABILITY = 0.9
MONEY_WORDS = r"pay|price|number|offer|spend|budget|figure|dollars|money|cost|sticker|\d+"
SUPPORTING_WORD_PATTERNS = {
    act: re.compile(rf"\b(?:{words})\b")
    for act, words in {
        DialogueAct.CLOSE_ATTEMPT: r"deal|sign|write|paper\w*|forward|ahead|buy\w*|take it|offer"
        r"|yours|ready|a yes|good|wrap|shake|today|keys|deposit|close|contract|do (?:it|this)|sold"
        r"|business|agree\w*|home|work for you|you in|you say|official"
        r"|lock|proceed|set|done|happen",
        DialogueAct.PRICE_REQUEST: rf"{MONEY_WORDS}|much|come up|better|mind|higher|most|best|meet"
        r"|thinking|range|fair|go to|work for you|more|closer|stretch"
        r"|(?:can|could|would|are) you (?:at|be|do|go)",
        DialogueAct.PRICE_HOLD: rf"{MONEY_WORDS}|low\w*|firm|worth|room|budge|move|best|that|it is"
        r"|down|discount|less|under|negotia\w+|final|priced|margin",
    }.items()
}
BID_REQUEST_PATTERN = re.compile(
    r"\b(?:what|how much) (?:\w+ ){1,5}(?:to pay|you pay|you offer|offering|your number)\b(?! for)"
)


def refine_utterance(utterance: Utterance, product: Product) -> Utterance:
    analysis = utterance.analysis
    acts = [act for act in analysis.acts if is_supported(utterance, act)]
    if utterance.matches(BID_REQUEST_PATTERN) and DialogueAct.PRICE_REQUEST not in acts:
        acts.append(DialogueAct.PRICE_REQUEST)
    changes = {
        "acts": tuple(acts) or (DialogueAct.OTHER,),
        "cited_fact_ids": (*analysis.cited_fact_ids, *find_implied_fact_ids(utterance, product)),
    }
    return Utterance(analysis.model_copy(update=changes))


def is_supported(utterance: Utterance, act: DialogueAct) -> bool:
    pattern, analysis = SUPPORTING_WORD_PATTERNS.get(act), utterance.analysis
    return (
        pattern is None
        or analysis.offer_price is not None
        or analysis.act_probabilities[act] >= MIN_UNSUPPORTED_PROBABILITY
        or utterance.matches(pattern)
    )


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
    if fact.quantity is None or analysis.offer_price is not None or utterance.is_question:
        return False
    is_stated = any(amount.cents == round(fact.quantity.value * 100) for amount in analysis.amounts)
    return is_stated and (
        fact.quantity.value >= MIN_DISTINCTIVE_VALUE or is_on_topic(utterance, fact)
    )


def paraphrases_fact(utterance: Utterance, fact: ProductFact) -> bool:
    if utterance.analysis.cited_fact_ids or not utterance.has_act(DialogueAct.VALUE_CLAIM):
        return False
    if not is_on_topic(utterance, fact):
        return False
    fact_stems = get_content_stems(" ".join((fact.sentence, *fact.keywords)))
    return len(fact_stems & utterance.content_stems) >= MIN_SHARED_STEM_COUNT
