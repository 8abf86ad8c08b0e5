"""Greetings, small talk, invitations and the routine questions of a phone call."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.answering.topics import GENERAL_TOPICS
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.product_questions import ask_product_question
from engine.buyer.dialogue.remarks import react_to_personal_remark
from engine.buyer.effects import EffectKind
from engine.buyer.state import ConcernStatus
from engine.buyer.understanding.patterns import compile_patterns, find_first_match
from engine.labels import DialogueAct, Topic

# Matched against normalized text, in which contractions are expanded.
ROUTINE_QUESTION_PATTERNS = compile_patterns(
    {
        "give_name": r"(?:is|was|get|have|catch|ask|and) your name\b(?! on)"
        r"|who (?:am i|is this|do i have)|what (?:should|do|can) i call you",
        "too_personal": r"how old are you|how much (?:money )?do you (?:make|earn)|your salary",
        "allow_first_name": r"(?:can|may|if) i call you (?!back|later|tomorrow)\w+",
        "will_hold": r"(?:hold on|hang on|(?:one|just a|give me a) (?:second|moment|sec|minute))"
        r"(?: please)?$",
        "line_is_clear": r"can you hear me|are you (?:still )?there|you still (?:there|with me)",
        "allow_questions": r"(?:can|could|may|if) i (?:just )?ask (?:you )?"
        r"(?:a (?:few|couple|quick|question)|some)"
        r"|(?:have|got) a (?:few )?(?:minute|second|moment)s?|good time",
        "lead_source": r"(?:how|where) did you (?:hear|find|come across|see)",
        "contact_details": r"(?:your|good|best) (?:phone number|email|cell)|number to reach",
        "decline_drink": r"(?:like|want|get you|offer you) (?:\w+ ){0,3}(?:coffee|water|tea|drink)",
        "has_no_agent": r"(?:are you )?working with (?:an|another|a) (?:agent|realtor|broker)",
        "search_duration": r"how long have you been (?:looking|shopping|searching)",
        "earn_trust": r"(?:earn|win|gain) your trust|how (?:can|do) i prove",
        "next_step": r"what (?:is|would be) (?:the|your|a good) next step|where do we go from here",
        "where_from": r"where (?:are you (?:calling )?from|are you (?:located|based))"
        r"|are you local",
    }
)
WELLBEING_PATTERN = re.compile(
    r"\bhow (?:are you(?: doing)?(?: today| this \w+)?(?= (?:what|how|i|my|this|thanks|so|and)\b|$)"
    r"|are you doing|you doing|is it going|is your (?:day|morning|week|afternoon)"
    r"|are things|have you been|was your (?:day|weekend))"
)
QUESTION_INVITATION_PATTERN = re.compile(
    r"\b(?:any (?:other |more )?questions|what questions|what (?:else )?(?:would you like|d\w+ you"
    r" want) to know|(?:can i|i can) (?:tell you$|answer)"
    r"|anything (?:else )?you (?:want(?:ed)?|need(?:ed)?|would like) to (?:know|ask))\b"
)
THANKS_PATTERN = re.compile(r"\b(?:thanks|thank you|appreciate)\b")
WEATHER_PATTERN = re.compile(r"\b(?:weather|rain|raining|sunny|cold out|hot out|beautiful day)\b")


def answer_routine_question(context: TurnContext) -> None:
    """A routine question gives way to a real one in the same line."""
    utterance, action = context.utterance, context.action
    topics = [topic for topic in utterance.analysis.question_topics if topic not in GENERAL_TOPICS]
    if utterance.matches(QUESTION_INVITATION_PATTERN) and context.offer_price is None:
        context.is_question_handled = True
        if not ask_product_question(context):
            action.answer = SharedLine("no_questions")
        return
    line: SharedLine | str | None = None
    if utterance.matches(WELLBEING_PATTERN):
        is_first = context.state.count_event("wellbeing") == 1
        line = context.persona.small_talk if is_first else SharedLine("still_fine")
    elif intent := find_first_match(ROUTINE_QUESTION_PATTERNS, utterance.normalized_text):
        line = SharedLine(intent)
    if line is not None:
        action.react(line, Priority.MAJOR)
        context.is_question_handled |= not topics or not has_further_question(context)


def has_further_question(context: TurnContext) -> bool:
    text = context.utterance.normalized_text
    for pattern in (WELLBEING_PATTERN, *ROUTINE_QUESTION_PATTERNS.values()):
        text = pattern.sub("", text)
    return re.search(r"\b(?:what|how|why|when|who|tell me|(?:do|are|is) you)\b", text) is not None


def respond_to_invitation(context: TurnContext) -> None:
    utterance, state, action = context.utterance, context.state, context.action
    if utterance.has_act(DialogueAct.DEMO_OFFER):
        is_first = state.count_event("demo") == 1
        if len(state.get_concern_ids(ConcernStatus.UNDISCLOSED)) < len(state.concerns):
            context.apply_effect(EffectKind.DEMO_OFFERED)
        if not context.is_proposal_accepted:
            action.react(SharedLine("accept_demo" if is_first else "demo_agreed"), Priority.MAJOR)
    elif utterance.has_act(DialogueAct.DECISION_SUPPORT):
        is_paperwork = utterance.has_keyword(["contract", "paperwork", "to sign"])
        if is_paperwork or Topic.DECISION_MAKERS in utterance.analysis.question_topics:
            return
        action.react(SharedLine("thanks_for_support"))
    else:
        return
    is_suggestion = utterance.question.text.startswith(("why do not", "how about"))
    context.is_question_handled |= is_suggestion or not utterance.has_act(DialogueAct.OPEN_QUESTION)


def acknowledge_remark(context: TurnContext) -> None:
    """Give a line with no sales content the short reply that a person would."""
    utterance, action = context.utterance, context.action
    if utterance.has_act(DialogueAct.GREETING) and context.state.count_event("greeting") == 1:
        action.react(SharedLine("greeting"))
    if action.reaction or action.has_content:
        return
    if not utterance.has_act(DialogueAct.PRESSURE) and react_to_personal_remark(context):
        return
    if utterance.has_act(DialogueAct.EMPATHY):
        action.react(SharedLine("thanks_for_empathy"))
    elif utterance.has_act(DialogueAct.APOLOGY):
        action.react(SharedLine("accept_apology"))
    elif utterance.has_act(DialogueAct.DEFERRAL):
        action.react(SharedLine("will_wait"))
    elif utterance.matches(WEATHER_PATTERN):
        action.react(SharedLine("weather"))
    elif utterance.has_act(DialogueAct.GREETING):
        action.react(SharedLine("line_is_clear"))
    elif utterance.has_act(DialogueAct.SMALL_TALK):
        is_thanks = utterance.matches(THANKS_PATTERN)
        action.react(SharedLine("welcome" if is_thanks else "small_talk"))
    elif utterance.is_trade:
        action.move.append(SharedLine("vague_trade"))
    elif utterance.has_act(DialogueAct.PRESSURE):
        action.react(SharedLine("pressured"), Priority.MAJOR)
    elif utterance.has_act(DialogueAct.INSULT, DialogueAct.ROLE_BREAK):
        action.react(SharedLine("puzzled"))
    elif utterance.has_act(DialogueAct.PRICE_OFFER) and not utterance.analysis.amounts:
        action.move.append(SharedLine("ask_for_number"))
