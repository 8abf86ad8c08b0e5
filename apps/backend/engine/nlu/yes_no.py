"""Whether an utterance answers yes or no."""

import re

from engine.nlu.tokens import Tokens, remove_punctuation

_OPENER = r"(?:(?:oh|well|so|hmm|honestly|actually|i mean|you know what|(?:good|great) question) )*"
_ASSENT = r"(?:okay|all right|right|yeah|yep|yes|sure|mm|mhm|hmm|huh)"
_BACKCHANNEL_PATTERN = re.compile(
    rf"{_OPENER}(?:{_ASSENT} |no )*(?:i (?:\w+ly |do )?(?:hear|see|understand|get (?:it|that|you)"
    r"|know|appreciate)|got it|gotcha|understood|(?:that )?makes sense|interesting|noted|let me"
    r"|(?:hold|hang) on|maybe|i am not sure|i do not know|not sure|no (?:idea|worries|rush|pressure)"
    r"|well|look|listen|what|how|why|tell me|so)\b"
)
_NO_PATTERN = re.compile(
    rf"{_OPENER}(?:(?:{_ASSENT}|sorry|i am sorry|unfortunately|sadly|i am afraid|but) )*"
    r"(?:no(?! problem| doubt| question)|nope|nah|never|negative"
    r"|(?:absolutely |definitely |certainly |of course |afraid )?not(?! a problem| only| bad)"
    r"|(?:it|that|this one|this|there|they|i|we) (?:\w+ly |just )?(?:is|does|do|are|has|was|can|will"
    r"|could) (?:not(?! worry| blame| agree more| a problem| want)|no))\b"
)
_YES_PATTERN = re.compile(
    rf"{_OPENER}(?:(?:okay|all right) )*(?:yes|yeah|yep|yup|yea|sure|absolutely|definitely|certainly"
    r"|of course|correct|exactly|indeed|you bet|for sure|agreed|deal|done|sold|fine|perfect"
    r"|no problem|not a problem|you (?:have )?got (?:it|(?:yourself )?a deal)|it is a deal"
    r"|(?:we|you) have (?:got |yourself )?a deal|that is (?:right|correct|it|fine|a deal)"
    r"|that (?:works|will work)|works for me|sounds (?:good|great|fair)|let us do (?:it|that|this)"
    r"|(?:i|we) can do that|i accept|(?:it|i|we|they) (?:sure |certainly )?(?:does|do|is|has|can"
    r"|will|are)$|it (?:sure|certainly|absolutely) (?:does|is|has|can|will)"
    # The recognizer's usual spellings of a lone "deal".
    r"|(?:dear|dale|dill|deel)$)\b"
)
# Alone, these words are consent. In front of anything else they only take the turn.
_BARE_CONSENT_PATTERN = re.compile(r"(?:okay|all right|right)(?: okay| then| great| good)?")
_RETRACTION_PATTERN = re.compile(rf"{_OPENER}(?:{_ASSENT} )+but\b")


def detect_yes_no(tokens: Tokens) -> bool | None:
    """Return None for an utterance that opens with neither answer, or with a backchannel."""
    text = " ".join(remove_punctuation(tokens))
    backchannel = _BACKCHANNEL_PATTERN.match(text)
    if _NO_PATTERN.match(text):
        is_refusal = not backchannel or re.match(rf"{_OPENER}no (?:so|well|look|what|let)", text)
        return False if is_refusal else None
    if _YES_PATTERN.fullmatch(text) or _BARE_CONSENT_PATTERN.fullmatch(text):
        return None if tokens[-1] == "?" else True
    if _RETRACTION_PATTERN.match(text):
        return None
    is_yes = _YES_PATTERN.match(text) is not None
    if backchannel and not (is_yes and re.search(r"\byes\b", backchannel[0])):
        return None
    return True if is_yes else None
