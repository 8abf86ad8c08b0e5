"""Corrects an analysis where acting on a classifier error would derail the call."""

import re

from engine.buyer.state import BuyerState, ConcernStatus
from engine.buyer.utterance import Utterance, get_content_stems
from engine.labels import DialogueAct
from engine.money import format_dollars
from engine.product import Product, ProductFact
from engine.scenario import Scenario

# A smaller figure, such as 3 or 5, is too common to identify a fact without its topic.
MIN_DISTINCTIVE_VALUE = 30
MIN_SHARED_STEM_COUNT = 2
COMMON_WORDS = "good great nice easy new low high car home house drive day year time way real sure"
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
# An elliptical question, such as "new work coming in?", tends to be read as one of these.
ACTS_OF_MISSED_QUESTIONS = {DialogueAct.OTHER, DialogueAct.VALUE_CLAIM, DialogueAct.EMPATHY}
ULTIMATUM_PATTERN = re.compile(
    r"(?<!if )\byou (?:really )?(?:have to|need to|got to|must|better) (?:sign|decide|buy|commit)"
    r"(?: \w+){0,2} (?:now|today|tonight)\b|\btake it or leave it\b|\bnow or never\b"
)
# What the classifier can take an ultimatum for.
ULTIMATUM_ACTS = (DialogueAct.PRESSURE, DialogueAct.CLOSE_ATTEMPT, DialogueAct.OTHER)
URGENCY_PATTERN = re.compile(
    r"\b(?:now|today|tonight|tomorrow|decide|sign|hurry|act|fast|gone|lose|miss|regret|final|last"
    r" (?:long|chance)|not last|(?:someone|somebody) else|(?:another|other) \w+|or leave)\b"
)
BID_REQUEST_PATTERN = re.compile(
    r"\b(?:what|how much) (?:\w+ ){1,5}(?:to pay|you pay|you offer|offering|your number)\b(?! for)"
    r"|\bwhere do you (?:need|want) to be\b"
)


def refine_utterance(utterance: Utterance, scenario: Scenario, state: BuyerState) -> Utterance:
    analysis = utterance.analysis
    acts = [act for act in analysis.acts if is_supported(utterance, act)]
    if utterance.matches(BID_REQUEST_PATTERN) and DialogueAct.PRICE_REQUEST not in acts:
        acts.append(DialogueAct.PRICE_REQUEST)
    fact_ids = [*analysis.cited_fact_ids, *find_implied_fact_ids(utterance, scenario.product)]
    if not fact_ids and analysis.text.endswith("?") and set(acts) <= ACTS_OF_MISSED_QUESTIONS:
        acts = [DialogueAct.CLOSED_QUESTION, *(act for act in acts if act == DialogueAct.EMPATHY)]
    elif not fact_ids:
        fact_ids = find_responsive_fact_ids(utterance, scenario, state)
    if states_true_scarcity(utterance, fact_ids):
        acts = [*(act for act in acts if act != DialogueAct.PRESSURE), DialogueAct.VALUE_CLAIM]
    changes: dict[str, object] = {
        "acts": tuple(dict.fromkeys(acts)) or (DialogueAct.OTHER,),
        "cited_fact_ids": tuple(fact_ids),
    }
    if utterance.matches(ULTIMATUM_PATTERN) and not utterance.is_question:
        changes["acts"] = (
            *(act for act in acts if act not in ULTIMATUM_ACTS),
            DialogueAct.PRESSURE,
        )
        changes["act_probabilities"] = {**analysis.act_probabilities, DialogueAct.PRESSURE: 1.0}
    if DialogueAct.CLOSED_QUESTION in acts and not utterance.is_question:
        changes["question_topics"] = analysis.question_topics or analysis.statement_topics
    return Utterance(analysis.model_copy(update=changes))


def states_true_scarcity(utterance: Utterance, fact_ids: list[str]) -> bool:
    """A fact from the sheet is not pressure, unless the line also urges a decision."""
    return (
        utterance.has_act(DialogueAct.PRESSURE)
        and bool(fact_ids)
        and not utterance.matches(URGENCY_PATTERN)
    )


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


def get_fact_stems(fact: ProductFact) -> frozenset[str]:
    return get_content_stems(" ".join((fact.sentence, *fact.keywords)))
