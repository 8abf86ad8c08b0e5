"""Hard pushes, the warnings that they draw, and the walkout."""

import re

from num2words import num2words

from engine.buyer.action import Priority, SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.effects import Effect, EffectKind
from engine.buyer.state import FocusKind
from engine.labels import DialogueAct, Mood, Outcome, Topic

# A close repeats the refused one when it comes within this many user turns.
MAX_REPEATED_CLOSE_TURN_COUNT = 2
OBJECT_PRONOUNS = {"she": "her", "he": "him", "they": "them"}
BID_REJECTION_PATTERN = re.compile(
    r"\b(?:can not|could not|not able|unable|too low|that low|(?:bit|little) low|lose money"
    r"|not (?:going to )?work|below|wish i could|far apart)\b"
)
FIRM_PRICE_PATTERN = re.compile(r"\b(?:firm|final|period|not (?:\w+ )?(?:mov|budg|negotia)\w+)\b")
NEW_REASON_EFFECTS = (
    EffectKind.CONCERN_ADDRESSED,
    EffectKind.HIDDEN_FACT_USED,
    EffectKind.OBJECTION_EXPLORED,
    EffectKind.OBJECTION_RESOLVED,
    EffectKind.UNEARNED_DISCOUNT,
    EffectKind.REFLECTION,
    EffectKind.QUESTION_ANSWERED,
)


def is_hard_push(context: TurnContext, repeats_price: bool) -> bool:
    """A hard push follows a refusal: clear pressure, or the same price or close again."""
    state, utterance = context.state, context.utterance
    if state.refusal_count == 0 or (state.is_ready_to_buy and context.is_price_acceptable):
        return False
    is_giving_ground = context.has_effect(
        EffectKind.CONCESSION_TRADED, EffectKind.NEEDED_CONCESSION
    )
    if context.new_fact_ids or is_giving_ground:
        return False
    if utterance.has_confident_act(DialogueAct.PRESSURE):
        return True
    if state.has_gain_since_refusal or has_new_approach(context):
        return False
    if context.was_focus(FocusKind.PRICE_QUESTION):
        return False
    names_new_price = context.offer_price is not None and not repeats_price
    if names_new_price and not utterance.matches(FIRM_PRICE_PATTERN):
        return False
    is_first_close = utterance.is_confident_close and state.refused_close_turn_number is None
    if is_first_close and context.standing_price < context.product.list_price:
        return False
    if repeats_price or utterance.has_confident_act(DialogueAct.PRICE_HOLD):
        return not is_polite_bid_rejection(context, repeats_price)
    return (
        utterance.is_confident_close
        and state.refused_close_turn_number is not None
        and state.turn_number - state.refused_close_turn_number <= MAX_REPEATED_CLOSE_TURN_COUNT
    )


def has_new_approach(context: TurnContext) -> bool:
    utterance = context.utterance
    asks_about_concerns = Topic.CONCERNS in utterance.analysis.question_topics
    invites_reply = (utterance.is_question and asks_about_concerns) or utterance.has_act(
        DialogueAct.OPEN_QUESTION,
        DialogueAct.PRICE_REQUEST,
        DialogueAct.DEMO_OFFER,
        DialogueAct.DECISION_SUPPORT,
        DialogueAct.DEFERRAL,
    )
    return context.has_effect(*NEW_REASON_EFFECTS) or (context.can_earn and invites_reply)


def is_polite_bid_rejection(context: TurnContext, repeats_price: bool) -> bool:
    """Turning down a bid that was just made is bargaining, not pushing."""
    utterance = context.utterance
    is_fresh_bid = (
        context.state.buyer_offer is not None
        and context.state.bid_turn_number == context.state.turn_number - 1
    )
    return is_fresh_bid and (
        not (repeats_price or utterance.matches(FIRM_PRICE_PATTERN))
        or utterance.matches(BID_REJECTION_PATTERN)
        or utterance.has_act(DialogueAct.EMPATHY, DialogueAct.APOLOGY)
    )


def count_hard_pushes(context: TurnContext, kind: EffectKind, push_count: int = 1) -> None:
    state, persona, action = context.state, context.persona, context.action
    state.hard_push_count += push_count
    state.record_refusal()
    remaining_count = persona.max_hard_push_count - state.hard_push_count
    is_insult = kind == EffectKind.INSULT
    if remaining_count < 0:
        walk_out(context, kind, "walkout", describe_walkout(context, is_insult))
        return
    context.apply_effect(kind)
    state.has_reason_to_concede = False
    if context.utterance.is_close_attempt:
        state.refused_close_turn_number = state.turn_number
    if is_insult:
        action.react(SharedLine("insulted"), Priority.CRITICAL)
    if remaining_count == 0:
        intent = "final_warning"
    elif is_insult or state.hard_push_count > 1:
        intent = "second_warning"
    else:
        intent = "first_warning"
    action.move.append(SharedLine(intent))
    action.mood = Mood.ANGRY if remaining_count == 0 or is_insult else Mood.ANNOYED


def describe_walkout(context: TurnContext, is_insult: bool) -> str:
    pronoun = context.persona.pronouns
    if is_insult:
        return f"You insulted {OBJECT_PRONOUNS[pronoun]}."
    if EffectKind.INSULT in context.state.event_counts:
        return f"You insulted {OBJECT_PRONOUNS[pronoun]}, then kept pushing."
    push_count = context.state.hard_push_count
    times = "twice" if push_count == 2 else f"{num2words(push_count)} times"
    return f"You pushed {times} after {pronoun} said no."


def walk_out(context: TurnContext, cause: EffectKind | None, intent: str, reason: str) -> None:
    """End the call. The line that caused it costs the whole deal."""
    if cause is not None:
        context.effects.append(Effect(kind=cause, price_impact=-context.state.reservation_price))
    action = context.action
    action.reaction = action.answer = action.disclosure = None
    action.move = [SharedLine(intent)]
    action.mood = Mood.ANGRY if intent == "walkout" else Mood.NEUTRAL
    action.outcome = Outcome.WALKOUT
    action.walkout_reason = reason
