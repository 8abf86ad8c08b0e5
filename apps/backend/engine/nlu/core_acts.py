"""The acts that any sales dialogue has, as opposed to those that only our buyer needs."""

from collections.abc import Iterable

from engine.labels import DialogueAct

CORE_ACTS = frozenset(
    {
        DialogueAct.GREETING,
        DialogueAct.FAREWELL,
        DialogueAct.OPEN_QUESTION,
        DialogueAct.CLOSED_QUESTION,
        DialogueAct.REFLECTION,
        DialogueAct.EMPATHY,
        DialogueAct.VALUE_CLAIM,
        DialogueAct.PRICE_OFFER,
        DialogueAct.PRICE_HOLD,
        DialogueAct.PRICE_REQUEST,
        DialogueAct.CONCESSION_TRADE,
        DialogueAct.ACCEPT_OFFER,
        DialogueAct.CLOSE_ATTEMPT,
        DialogueAct.PRESSURE,
        DialogueAct.INSULT,
    }
)


def reduce_to_core_acts(acts: Iterable[DialogueAct]) -> list[DialogueAct]:
    """Return the core acts among `acts`, or `other` alone when there is none."""
    return [act for act in acts if act in CORE_ACTS] or [DialogueAct.OTHER]
