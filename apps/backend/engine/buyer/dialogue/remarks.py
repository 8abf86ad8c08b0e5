"""Replies to the seller's proposals and personal remarks, chosen by their kind."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.understanding.patterns import compile_patterns, find_first_match
from engine.buyer.understanding.refinement import COMPLIMENT_PATTERN
from engine.labels import DialogueAct

APPOINTMENT_TIME = (
    r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|this (?:weekend|afternoon)|o ?clock)"
)


# Both tables are matched against normalized text, in order. The keys are intents.
PROPOSAL_PATTERNS = compile_patterns(
    {
        "choose_day": rf"{APPOINTMENT_TIME}(?: \w+){{0,2}} or(?: \w+)? {APPOINTMENT_TIME}",
        "accept_appointment": rf"(?:come|stop by|swing by|free|available|how about|how is|say|down"
        rf" for|can we do|like to|want to|meet|invite)(?: \w+){{0,6}} {APPOINTMENT_TIME}"
        rf"|{APPOINTMENT_TIME}(?: \w+){{0,3}} (?:works?|good|suit|it is)(?: for)?(?: you| \w+)?$",
        "suggest_time": r"(?:when|what (?:time|day))(?: \w+){0,4} (?:come (?:in|by|see)|stop by"
        r"|(?:works?|good|best|suits?)(?: best)?(?: for)?(?: you| her| him)?$)",
        "accept_documents": r"(?:i|me|we)(?: \w+){0,2} (?:send|email|text|print|forward)"
        r"(?! (?:\w+ ){0,2}(?:contract|paperwork|papers))"
        r"|(?:put|get you) (?:\w+ ){1,3}in (?:writing|the contract)",
        "accept_delay": r"(?:want|like|need) to (?:sleep on|think (?:about|over)) (?:it|this)$",
        "ask_for_number": r"(?:want|like) to (?:know|hear|talk(?: about)?) (?:the )?price$",
        "allow_explanation": r"(?:can|may|could|let|mind if) (?:i|me) (?:just )?(?:be (?:honest"
        r"|straight|blunt)|make a suggestion|explain|suggest|(?:show|tell) you (?:something|what)"
        r"|(?:walk|run) you through)(?: \w+){0,3}$|(?:want|like) (?:me to (?:explain|go over|run"
        r"|walk)|to hear)|i (?:get to the point|cut to the chase)$"
        r"|here is (?:the thing|what i (?:would|will|can) (?:do|suggest))$",
    }
)
SCHEDULING_INTENTS = ("choose_day", "accept_appointment", "confirm_appointment", "suggest_time")
REMARK_PATTERNS = compile_patterns(
    {
        "shared_experience": r"i (?:went|have been|have gone) through|been there|same (?:boat|here)"
        r"|happened to (?:me|my)|i (?:used to|grew up)|(?:i|my \w+) (?:\w+ ){1,7}(?:too|myself)"
        r"|my (?:wife|husband|sister|brother|mom|mother|dad|father|son|daughter|kids?|uncle|aunt"
        r"|cousin|buddy|grand\w+)",
        "thanks_for_praise": r"congrat\w+|good for you|you (?:should|must) be proud|impressive"
        rf"|{COMPLIMENT_PATTERN.pattern}|admire (?:that|you|what)"
        r"|thank you for (?:what you do|your service)",
        "seller_hardship": r"my (?:commission|margin|boss|quota)|(?:make|making) (?:much|a living"
        r"|anything|nothing|money)|help me out|work with me|killing me",
        "hard_bargain": r"hard bargain|tough (?:negotiator|customer|cookie)|good negotiator",
        "market_noted": r"on the market|(?:sellers?|owners?) (?:is|are|has|have|wants?)|the market"
        r"|on the lot|comps|comparables?",
        "no_pressure_noted": r"no (?:pressure|rush|obligation|games|pitch)|take your time"
        r"|not (?:here|going|trying) to (?:push|pressure|sell|rush)|(?:keep|make) (?:it|this) "
        r"(?:short|quick|brief|simple|easy)|be (?:straight|honest|upfront) with you",
        "will_hold": r"let me (?:just )?(?:pull|look|grab|write|jot)|bear with me",
        "credentials_noted": r"(?:i|we) have been (?:doing|selling|here|in)|family owned",
    }
)


def find_intent(context: TurnContext, patterns: dict[str, re.Pattern[str]]) -> str | None:
    return find_first_match(patterns, context.utterance.normalized_text)


def accept_proposal(context: TurnContext) -> None:
    """Reply to an offer to send something, to meet or to explain."""
    intent = find_intent(context, PROPOSAL_PATTERNS)
    is_aside = context.utterance.analysis.cited_fact_ids and not context.utterance.is_question
    if intent is None or context.is_price_talk or is_aside:
        return
    if intent == "accept_appointment" and context.state.count_event("appointment") > 1:
        intent = "confirm_appointment"
    if context.action.reaction_priority >= Priority.MAJOR or context.effects:
        context.action.answer = context.action.answer or SharedLine(intent)
    else:
        context.action.react(SharedLine(intent), Priority.MAJOR)
    context.is_proposal_accepted = True
    context.is_question_handled |= intent in SCHEDULING_INTENTS or not context.utterance.has_act(
        DialogueAct.OPEN_QUESTION
    )


def react_to_personal_remark(context: TurnContext) -> bool:
    """Return True when the line is a known kind of remark and the buyer has reacted to it."""
    intent = find_intent(context, REMARK_PATTERNS)
    if intent is not None:
        context.action.react(SharedLine(intent))
    return intent is not None
