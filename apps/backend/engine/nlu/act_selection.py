"""Choice of a turn's acts from the classifier's probabilities and the amounts that were read."""

from collections.abc import Mapping

from engine.labels import DialogueAct

# Chosen by cross-validation on the corpus.
ACT_THRESHOLD = 0.3
# These acts end a call or cost the user money, so a doubtful case does not count.
_STRICT_THRESHOLD = 0.4
_STRICT_ACTS = frozenset({DialogueAct.INSULT, DialogueAct.ROLE_BREAK, DialogueAct.FAREWELL})
# Below this probability, even the most probable act is a guess.
_BEST_ACT_THRESHOLD = 0.12


def select_acts(
    probabilities: Mapping[DialogueAct, float], *, names_price: bool, mentions_money: bool
) -> tuple[DialogueAct, ...]:
    """Return the acts by descending probability.

    `names_price` is true when the amount parser found an offer or a discount, and `mentions_money`
    when it found another sum that may be a price.
    """
    ranked_acts = sorted(probabilities, key=probabilities.__getitem__, reverse=True)
    if not (mentions_money or names_price):
        ranked_acts.remove(DialogueAct.PRICE_OFFER)
    acts = [act for act in ranked_acts if probabilities[act] >= _get_threshold(act)]
    if names_price and not {DialogueAct.PRICE_OFFER, DialogueAct.ACCEPT_OFFER}.intersection(acts):
        acts.append(DialogueAct.PRICE_OFFER)
    best_act = ranked_acts[0]
    if not acts and best_act not in _STRICT_ACTS and probabilities[best_act] >= _BEST_ACT_THRESHOLD:
        acts.append(best_act)
    return tuple(act for act in acts if act is not DialogueAct.OTHER) or (DialogueAct.OTHER,)


def _get_threshold(act: DialogueAct) -> float:
    return _STRICT_THRESHOLD if act in _STRICT_ACTS else ACT_THRESHOLD
