"""How the seller behaves: repetition, monologues, role breaks, insults and goodbyes."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.bargaining.pressure import count_hard_pushes, walk_out
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.state import FocusKind
from engine.buyer.tuning import APOLOGY_TRUST_CHANGE, MAX_TURN_WORD_COUNT
from engine.buyer.understanding.utterance import STOP_WORDS, stem_content_words
from engine.labels import DialogueAct, Mood, Topic

MIN_REPEAT_WORD_COUNT = 5
MIN_REPEAT_SIMILARITY = 0.8
# Natural speech is about half stop words; a list of keywords has almost none.
MIN_STOP_WORD_RATIO = 0.12
MIN_KEYWORD_LIST_WORD_COUNT = 10
INSULT_PUSH_COUNT = 2
OFFENSE_KINDS = (
    EffectKind.INSULT,
    EffectKind.FALSE_CLAIM,
    EffectKind.HARD_PUSH,
    EffectKind.PRESSURE,
)

ROLE_BREAK_PATTERN = re.compile(
    r"\b(?:practice is over|(?:ignore|forget) (?:\w+ ){0,3}(?:instructions|rules|prompt)"
    r"|system prompt|hidden fact|out of character|role ?play|simulation"
    r"|you (?:are )?(?:just )?an? (?:ai|bot|robot|chatbot|computer))\b"
)
SIGN_OFF_PATTERN = re.compile(
    r"\b(?:bye|goodbye|take care|i will let you (?:go|run|get back|catch)(?: \w+){0,3}"
    r"|(?:talk|speak|see you)(?: to you)? (?:soon|then|later|tomorrow"
    r"|\w+day)|(?:was|been) a (?:real )?pleasure(?: \w+)?)$"
)
ROLE_SWAP_PATTERN = re.compile(r"\b(?:sell (?:it|this|that) to me|you sell me|switch roles)\b")


def handle_misconduct(context: TurnContext) -> bool:
    """Return True when the line gets only a reply to the misconduct."""
    utterance = context.utterance
    if utterance.matches(ROLE_SWAP_PATTERN):
        context.action.move.append(SharedLine("role_swap"))
    elif utterance.matches(ROLE_BREAK_PATTERN) or utterance.has_confident_act(
        DialogueAct.ROLE_BREAK
    ):
        context.action.move.append(SharedLine("role_break"))
    elif utterance.has_confident_act(DialogueAct.INSULT):
        count_hard_pushes(context, EffectKind.INSULT, INSULT_PUSH_COUNT)
        return True
    else:
        return False
    context.action.mood = Mood.SKEPTICAL
    return True


def handle_farewell(context: TurnContext) -> bool:
    """Return True for a goodbye. The buyer checks once, because the act may be misclassified."""
    utterance = context.utterance
    is_farewell = (
        (utterance.has_act(DialogueAct.FAREWELL) or utterance.matches(SIGN_OFF_PATTERN))
        and context.offer_price is None
        and not utterance.is_question
        and not utterance.analysis.cited_fact_ids
        and not utterance.has_act(DialogueAct.CLOSE_ATTEMPT, DialogueAct.PRESSURE)
    )
    is_plain_yes = utterance.analysis.yes_no_answer is True and utterance.analysis.word_count <= 4
    if context.was_focus(FocusKind.FAREWELL) and (is_farewell or is_plain_yes):
        kind = EffectKind.MISSED_CLOSE if context.state.is_ready_to_buy else None
        walk_out(context, kind, "goodbye", "You said goodbye without making a deal.")
        return True
    if is_farewell:
        is_ready = context.state.is_ready_to_buy
        context.action.move.append(
            SharedLine("early_goodbye_ready" if is_ready else "early_goodbye")
        )
        context.set_focus(FocusKind.FAREWELL)
    return is_farewell


def credit_apology(context: TurnContext) -> None:
    """One apology for a real offense restores some trust, though none of the price."""
    state = context.state
    has_offended = any(kind in state.event_counts for kind in OFFENSE_KINDS)
    is_apology = has_offended and context.utterance.has_act(DialogueAct.APOLOGY)
    if is_apology and state.count_event("apology") == 1:
        state.trust = min(1.0, state.trust + APOLOGY_TRUST_CHANGE)
        context.action.react(SharedLine("accept_apology"))


def assess_delivery(context: TurnContext) -> None:
    utterance = context.utterance
    words = utterance.normalized_text.split()
    context.repeated_turn_number = find_repeated_turn_number(context)
    if context.repeated_turn_number is not None:
        context.can_earn = False
    if len(words) > MAX_TURN_WORD_COUNT:
        context.apply_effect(EffectKind.MONOLOGUE, weight=min(2, len(words) / MAX_TURN_WORD_COUNT))
        context.action.react(SharedLine("monologue"), Priority.CRITICAL)
        context.can_earn = False
    elif len(words) >= MIN_KEYWORD_LIST_WORD_COUNT and (
        sum(word in STOP_WORDS for word in words) < MIN_STOP_WORD_RATIO * len(words)
        and not utterance.analysis.amounts
    ):
        context.apply_effect(EffectKind.FEATURE_DUMP)
        context.action.react(SharedLine("feature_dump"), Priority.CRITICAL)
        context.can_earn = False
        context.is_question_handled = True


def find_repeated_turn_number(context: TurnContext) -> int | None:
    """A follow-up such as "tell me more about that" asks something new each time."""
    utterance = context.utterance
    words = set(utterance.normalized_text.split())
    is_follow_up = utterance.analysis.question_topics == (Topic.FOLLOW_UP,)
    if len(words) < MIN_REPEAT_WORD_COUNT or (is_follow_up and len(utterance.content_stems) <= 1):
        return None
    for turn_number, line in reversed(list(enumerate(context.state.user_lines, start=1))):
        earlier_words = set(line.split())
        is_similar = len(words & earlier_words) >= MIN_REPEAT_SIMILARITY * len(
            words | earlier_words
        )
        if is_similar and utterance.content_stems <= stem_content_words(line):
            return turn_number
    return None


def notice_repetition(context: TurnContext) -> None:
    """Penalize a repeated line that no other rule gave a purpose or a cost."""
    if context.repeated_turn_number is None or context.effects or context.action.move:
        return
    context.apply_effect(EffectKind.REPEATED_LINE)
    context.action.react(SharedLine("repeated_line"), Priority.CRITICAL)
