"""Features of an utterance for the classifier."""

from functools import lru_cache
from itertools import pairwise

from engine.nlu.amounts import AmountMention, find_amounts
from engine.nlu.analysis import AmountRole, AnalysisContext
from engine.nlu.lexicon import find_concepts
from engine.nlu.tokens import PUNCTUATION_MARKS, Tokens, stem_word

_CHARACTER_NGRAM_SIZE = 4
_DISCOURSE_MARKERS = frozenset(
    {"so", "and", "well", "now", "but", "okay", "oh", "hmm", "look", "honestly", "then", "also"}
)


def mask_amounts(tokens: Tokens) -> Tokens:
    """Replace each number with its role, which is read without context as in training."""
    masked = list(tokens)
    for mention in reversed(find_amounts(tokens, AnalysisContext(), offer_probability=1)):
        if tokens[mention.phrase.start : mention.phrase.end] != ("one",):
            masked[mention.phrase.start : mention.phrase.end] = [_get_placeholder(mention)]
    return tuple(masked)


def extract_features(masked_tokens: Tokens) -> set[str]:
    """Return features named `kind:value`; the kind selects the weight in training."""
    words = [token for token in masked_tokens if token not in PUNCTUATION_MARKS]
    stems = [stem_word(word) for word in words]
    opening_index = next((i for i, word in enumerate(words) if word not in _DISCOURSE_MARKERS), 0)
    padded = ["^", *stems[opening_index:], "$"]
    features = {f"word:{stem}" for stem in stems}
    features.update(f"bigram:{first} {second}" for first, second in pairwise(padded))
    features.update(f"trigram:{' '.join(padded[i : i + 3])}" for i in range(len(padded) - 2))
    features.update(f"skip:{padded[i]} {padded[i + 2]}" for i in range(len(padded) - 2))
    features.update(f"concept:{concept}" for concept in find_concepts(stems))
    for word in words:
        features.update(_extract_character_features(word))
    if "?" in masked_tokens:
        features.add("word:?")
    return features


def _get_placeholder(mention: AmountMention) -> str:
    """An offer carries its evidence, so that the classifier learns how far to trust each kind."""
    is_offer = mention.role is AmountRole.OFFER
    return f"<offer_{mention.evidence.name.lower()}>" if is_offer else f"<{mention.role}>"


@lru_cache(maxsize=20_000)
def _extract_character_features(word: str) -> tuple[str, ...]:
    if word.startswith("<"):
        return ("word:<number>",)
    padded = f" {word} "
    starts = range(len(padded) - _CHARACTER_NGRAM_SIZE + 1)
    return tuple(f"characters:{padded[i : i + _CHARACTER_NGRAM_SIZE]}" for i in starts)
