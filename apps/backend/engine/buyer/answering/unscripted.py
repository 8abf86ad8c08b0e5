"""Replies to questions and remarks that the persona has no line for, chosen by their kind."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.disclosure import give_concern_detail
from engine.buyer.context import TurnContext
from engine.buyer.state import FocusKind
from engine.buyer.understanding.question_forms import FACTUAL_FORMS, QuestionForm
from engine.buyer.understanding.utterance import get_content_stems
from engine.labels import DialogueAct

APPOINTMENT_TIME = (
    r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|this (?:weekend|afternoon)|o ?clock)"
)


def compile_patterns(patterns: dict[str, str]) -> dict[str, re.Pattern[str]]:
    return {intent: re.compile(rf"\b(?:{pattern})\b") for intent, pattern in patterns.items()}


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
        r"|(?:put|get you) (?:\w+ ){1,3}in writing",
        "allow_explanation": r"(?:can|may|could|let|mind if) (?:i|me) (?:just )?(?:be (?:honest"
        r"|straight|blunt)|make a suggestion|explain|suggest|(?:show|tell) you (?:something|what)"
        r"|(?:walk|run) you through)(?: \w+){0,3}$|(?:want|like) (?:me to (?:explain|go over|run"
        r"|walk)|to hear)|here is (?:the thing|what i (?:would|will|can) (?:do|suggest))$",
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
        r"|admire (?:that|you|what)|thank you for (?:what you do|your service)",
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
PREFERENCE_PATTERN = re.compile(
    r"\b(?:want|need|prefer|care|interested|important|matter|looking for|would you like"
    r"|must have|deal ?breaker)\b"
)
WILLINGNESS_PATTERN = re.compile(r"^(?:would|could|can|will) you\b|\b(?:open|willing) to\b")
WORRY_PATTERN = re.compile(
    r"\b(?:worr\w+|bother\w*|stress\w*|scar\w+|frustrat\w+|hard|tough|big deal|main|biggest)\b"
)
RIVAL_PRODUCT_PATTERN = re.compile(
    r"\b(?:does|is|did) (?:theirs|his|hers|that one|the other \w+|the (?:\w+ ){1,2}one)\b"
)
PROBLEM_FOCUS_KINDS = (FocusKind.CONCERN, FocusKind.HIDDEN_FACT, FocusKind.OBJECTION)


def find_intent(context: TurnContext, patterns: dict[str, re.Pattern[str]]) -> str | None:
    return next((key for key, item in patterns.items() if context.utterance.matches(item)), None)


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


def answer_problem_question(context: TurnContext) -> bool:
    """Return True for a question on how a problem affects the buyer, or what a fix would mean."""
    form = context.utterance.question.form
    if form not in (QuestionForm.WELLBEING, QuestionForm.IMPACT, QuestionForm.BENEFIT):
        return False
    if not context.was_focus(*PROBLEM_FOCUS_KINDS):
        return False
    concern_id = context.get_focus_subject(FocusKind.CONCERN)
    concern = context.persona.get_concern(concern_id) if concern_id else None
    if not (concern and form != QuestionForm.BENEFIT and give_concern_detail(context, concern)):
        context.action.answer = SharedLine(f"answer_{form}")
    return True


def restates_last_reply(context: TurnContext) -> bool:
    """Whether the question only checks what the buyer has just said: "an hour each way?"."""
    stems = context.utterance.question.stems
    last_reply = " ".join(context.state.last_sentences)
    is_negated = re.search(r"n't\b|\b(?:no|not|never)\b", last_reply, re.IGNORECASE) is not None
    return bool(stems) and not is_negated and stems <= get_content_stems(last_reply)


def answer_by_form(context: TurnContext) -> None:
    """Answer without inventing a fact about the persona."""
    utterance, action = context.utterance, context.action
    form = utterance.question.form
    if utterance.matches(RIVAL_PRODUCT_PATTERN) and form == QuestionForm.YES_NO:
        intent = "unknown_rival_feature"
    elif form in FACTUAL_FORMS or form in (QuestionForm.CHOICE, QuestionForm.REASON):
        intent = f"unknown_{form}"
    elif form != QuestionForm.YES_NO:
        is_about_subject = context.previous_focus is not None and utterance.refers_back
        intent = "skip_detail" if is_about_subject else "unknown_open_question"
    elif restates_last_reply(context):
        intent = "agreed"
    elif context.was_focus(*PROBLEM_FOCUS_KINDS) and utterance.matches(WORRY_PATTERN):
        intent = "confirm_worry"
    elif utterance.matches(PREFERENCE_PATTERN):
        intent = "unknown_preference"
    elif WILLINGNESS_PATTERN.search(utterance.question.text):
        intent = "unknown_willingness"
    else:
        intent = "unknown_question"
    action.answer = SharedLine(intent)
    action.is_fallback = intent in ("unknown_question", "unknown_open_question", "skip_detail")
