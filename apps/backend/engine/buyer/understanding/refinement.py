"""Corrects an analysis where acting on a classifier error would derail the call."""

import re

from engine.buyer.rendering.sentences import split_sentences
from engine.buyer.state import LASTING_FOCUS_KINDS, BuyerState, FocusKind
from engine.buyer.understanding.implied_facts import (
    find_implied_fact_ids,
    find_recalled_fact_ids,
    find_responsive_fact_ids,
)
from engine.buyer.understanding.patterns import compile_patterns
from engine.buyer.understanding.question_forms import has_question_syntax
from engine.buyer.understanding.utterance import Utterance
from engine.labels import DialogueAct
from engine.scenario import Scenario

# Below this probability, an act in SUPPORTING_WORD_PATTERNS also needs one of its words.
MIN_UNSUPPORTED_PROBABILITY = 0.9
MONEY_WORDS = r"pay|price|number|offer|spend|budget|figure|dollars|money|cost|sticker|\d+"
SUPPORTING_WORD_PATTERNS = compile_patterns(
    {
        DialogueAct.CLOSE_ATTEMPT: r"deal|sign|write|paper\w*|forward|ahead|buy\w*|take it|offer"
        r"|yours|ready|a yes|good|wrap|shake|today|keys|deposit|close|contract|do (?:it|this)|sold"
        r"|business|agree\w*|home|work for you|you in|you say|official"
        r"|lock|proceed|set|done|happen",
        DialogueAct.PRICE_REQUEST: rf"{MONEY_WORDS}|much|come up|better|mind|higher|most|best|meet"
        r"|thinking|range|fair|go to|work for you|more|closer|stretch"
        r"|(?:can|could|would|are) you (?:at|be|do|go)",
        DialogueAct.PRICE_HOLD: rf"{MONEY_WORDS}|low\w*|firm|worth|room|budge|move|best|that|it is"
        r"|down|discount|less|under|negotia\w+|final|priced|margin",
    }
)
# An elliptical question, such as "new work coming in?", tends to be read as one of these.
ACTS_OF_MISSED_QUESTIONS = {DialogueAct.OTHER, DialogueAct.VALUE_CLAIM, DialogueAct.EMPATHY}
ELLIPTICAL_QUESTION_PATTERN = re.compile(r"^(?:so |and )?you (?:\w+ ){1,3}(?:any\w*|ever|much)\b")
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
PRICE_WORD_PATTERN = re.compile(
    r"\b(?:pay\w*|pric\w+|number|offer|spend|budget|figure|sticker|list(?:ed)?|asking|firm|budge"
    r"|discount\w*|negotia\w+|lower|lowest|cheap\w*|worth|afford|range|ballpark|wiggle|haggle"
    r"|in mind|(?:need|want|hoping) to (?:be|land))\b"
)
COMPLIMENT_PATTERN = re.compile(
    r"\byou are (?:clearly |such |obviously )?an? (?:really |very )?"
    r"(?:good|great|smart|wonderful|careful|kind|sharp|brave) \w+$"
)
DENIED_INSULT_PATTERN = re.compile(
    r"\bnot (?:a |an )?(?:wast|stupid|dumb|silly|bother|idiot|cheap)"
)
# These ask about the reason for a bid, or about a sum that is not a bid.
OTHER_AMOUNT_PATTERN = re.compile(
    r"\b(?:(?:where|how) did you|where is that|based on|pay(?:ing)? (?:right )?now|put down|saved"
    r"|(?:do|did) you (?:\w+ly )?pay|approved for"
    r"|what (?:is|are|did) (?:he|she|they|the \w+) (?:offer|ask|quot)\w*)\b"
)
COMPROMISE_PATTERN = re.compile(
    r"\b(?:split the difference|in the middle$|you (?:to )?come up"
    r"|how far (?:apart|off) (?:are we|am i)"
    r"|(?:are we|am i) (?:\w+ )?close$|is that (?:really )?your (?:best|final|limit|max))\b"
)
ACTS_OF_MISSED_LISTENING = {DialogueAct.OTHER, DialogueAct.VALUE_CLAIM, DialogueAct.SMALL_TALK}
PRODUCT_CLAIM_PATTERN = re.compile(
    r"\b(?:this|these|here|we|our|it (?:has|is got|comes|gets|will|can)|you (?:will|get))\b"
)
REFLECTION_PATTERN = re.compile(
    r"^(?:(?:okay|right|got it|yeah) )?so\b|\b(?:sounds like|basically)\b|\byou .* (?:right|huh)$"
)
SYMPATHY_PATTERN = re.compile(
    r"^(?:oh )?(?:man|wow|oh no|geez|jeez|gosh|yikes|ouch|oof|ugh)\b|\b(?:awful|terrible|horrible"
    r"|disgusting|unbelievable|brutal|rough|scary|stinks|sucks|nightmare|poor|shame|ashamed|no fun"
    r"|outrageous|i (?:would (?:never )?(?:have|be|hate)|bet|can (?:only |not )?imagine)"
    r"|adds up|not (?:right|fair|okay|good))\b"
)
VISIT_PATTERN = re.compile(
    r"\b(?:want|like|care) to (?:come (?:\w+ ){0,2})?"
    r"(?:see|look at|walk|tour|drive|test drive) it\b|\bme to bring it (?:by|over|out)\b"
    r"|\b(?:book|schedule|set up) (?:\w+ ){1,4}(?:demo|tour|showing|viewing|drive|walkthrough)\b"
)
ACTS_OF_MISSED_VISIT = (DialogueAct.OTHER, DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION)
BID_REQUEST_PATTERN = re.compile(
    r"\b(?:what|how much) (?:\w+ ){1,5}(?:to pay|you pay|you offer|offering|your number)\b(?! for)"
    r"|\b(?:okay|comfortable|happy) paying$|\bwhat (?:\w+ ){3}(?:it|this) is worth$"
    r"|\bwhere do (?:you|we) (?:need|want) to be\b|\bwhat (?:\w+ ){2,4}(?:consider|call|be) fair$"
    r"|\bwhat (?:do|would) you (?:have|put|value) it at$|\bwhat is your (?:number|offer)$"
)


def refine_utterance(utterance: Utterance, scenario: Scenario, state: BuyerState) -> Utterance:
    analysis = utterance.analysis
    acts = [
        act
        for act in analysis.acts
        if is_supported(utterance, act) and fits_context(utterance, act, state)
    ]
    if DialogueAct.PRICE_REQUEST in analysis.acts and not acts:
        acts.append(DialogueAct.OPEN_QUESTION)
    if is_bid_request(utterance) and DialogueAct.PRICE_REQUEST not in acts:
        acts.append(DialogueAct.PRICE_REQUEST)
    if utterance.matches(VISIT_PATTERN) and DialogueAct.DEMO_OFFER not in acts:
        acts = [*(act for act in acts if act not in ACTS_OF_MISSED_VISIT), DialogueAct.DEMO_OFFER]
    fact_ids = [*analysis.cited_fact_ids, *find_implied_fact_ids(utterance, scenario.product)]
    claims_nothing = is_plain_reflection(utterance) or is_question_on_past(utterance, state)
    if claims_nothing:
        fact_ids = []
    fact_ids = fact_ids or find_recalled_fact_ids(utterance, state)
    is_marked_question = (
        analysis.text.endswith("?")
        or utterance.is_tag_question
        or (acts == [DialogueAct.OTHER] and utterance.matches(ELLIPTICAL_QUESTION_PATTERN))
    )
    if not fact_ids and is_marked_question and set(acts) <= ACTS_OF_MISSED_QUESTIONS:
        acts = [DialogueAct.CLOSED_QUESTION, *(act for act in acts if act == DialogueAct.EMPATHY)]
    elif not fact_ids and not claims_nothing:
        fact_ids = find_responsive_fact_ids(utterance, scenario, state)
    if not fact_ids:
        acts = reread_listening_line(utterance, acts, state)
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


def fits_context(utterance: Utterance, act: DialogueAct, state: BuyerState) -> bool:
    """The classifier reads one line alone, so it can find haggling where no price is in play."""
    analysis = utterance.analysis
    is_haggling = any((analysis.offer_price, state.seller_offer, state.buyer_offer)) or (
        state.focus is not None and state.focus.kind == FocusKind.PRICE_QUESTION
    )
    if act == DialogueAct.PRICE_REQUEST and utterance.matches(OTHER_AMOUNT_PATTERN):
        return False
    if act in (DialogueAct.PRICE_HOLD, DialogueAct.PRICE_REQUEST):
        return is_haggling or utterance.matches(PRICE_WORD_PATTERN)
    if act == DialogueAct.ACCEPT_OFFER:
        return is_haggling
    if act == DialogueAct.INSULT:
        return not (
            utterance.matches(DENIED_INSULT_PATTERN) or utterance.matches(COMPLIMENT_PATTERN)
        )
    if act in (DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION):
        return (
            "?" in analysis.text
            or not utterance.has_act(DialogueAct.VALUE_CLAIM)
            or has_question_syntax(utterance.normalized_text)
        )
    return True


def is_plain_reflection(utterance: Utterance) -> bool:
    """Saying a problem back cites no fact, even when it has the keyword of the fact that helps."""
    return (
        utterance.has_act(DialogueAct.REFLECTION)
        and utterance.matches(REFLECTION_PATTERN)
        and not utterance.has_confident_act(DialogueAct.VALUE_CLAIM)
        and not utterance.matches(PRODUCT_CLAIM_PATTERN)
        and len(split_sentences(utterance.analysis.text)) == 1
    )


def is_question_on_past(utterance: Utterance, state: BuyerState) -> bool:
    """A question such as "did they give you a loaner?" cites no fact, except about a rival."""
    is_after_objection = state.focus is not None and state.focus.kind == FocusKind.OBJECTION
    return (
        not is_after_objection
        and utterance.question.text.startswith(("did ", "was ", "were "))
        and not utterance.has_act(DialogueAct.VALUE_CLAIM)
        and not utterance.matches(PRODUCT_CLAIM_PATTERN)
    )


def reread_listening_line(
    utterance: Utterance, acts: list[DialogueAct], state: BuyerState
) -> list[DialogueAct]:
    """A remark on the buyer's story that claims nothing for the product is not a pitch."""
    is_about_product = utterance.matches(PRODUCT_CLAIM_PATTERN) or utterance.analysis.add_on_ids
    is_after_story = state.focus is not None and state.focus.kind in LASTING_FOCUS_KINDS
    if not is_after_story or is_about_product or not set(acts) <= ACTS_OF_MISSED_LISTENING:
        return acts
    if utterance.matches(REFLECTION_PATTERN):
        return [DialogueAct.REFLECTION]
    return [DialogueAct.EMPATHY] if utterance.matches(SYMPATHY_PATTERN) else acts


def states_true_scarcity(utterance: Utterance, fact_ids: list[str]) -> bool:
    """A fact from the sheet is not pressure, unless the line also urges a decision."""
    return (
        utterance.has_act(DialogueAct.PRESSURE)
        and bool(fact_ids)
        and not utterance.matches(URGENCY_PATTERN)
    )


def is_bid_request(utterance: Utterance) -> bool:
    return not utterance.matches(OTHER_AMOUNT_PATTERN) and (
        utterance.matches(BID_REQUEST_PATTERN)
        or (utterance.analysis.offer_price is None and utterance.matches(COMPROMISE_PATTERN))
    )


def is_supported(utterance: Utterance, act: DialogueAct) -> bool:
    pattern, analysis = SUPPORTING_WORD_PATTERNS.get(act), utterance.analysis
    return (
        pattern is None
        or analysis.offer_price is not None
        or analysis.act_probabilities[act] >= MIN_UNSUPPORTED_PROBABILITY
        or utterance.matches(pattern)
    )
