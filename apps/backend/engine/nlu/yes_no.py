"""Whether an utterance answers yes or no."""

import re

from engine.nlu.tokens import Tokens, remove_punctuation

_OPENER = r"(?:(?:oh|well|so|hmm|honestly|actually|i mean|you know what|(?:good|great) question) )*"
_ASSENT = r"(?:okay|all right|right|yeah|yep|yes|sure|absolutely|of course|great|mm|hmm|huh)"
# Words that take the turn without answering, whatever assent comes before them.
_BACKCHANNEL_PATTERN = re.compile(
    rf"{_OPENER}(?:(?:{_ASSENT}|no) )*(?:i (?:\w+ly |do )?(?:hear|see|understand|know|appreciate"
    r"|get (?:it|that|you))|got it|gotcha|understood|(?:that )?makes sense|interesting|noted|maybe"
    r"|let me (?:think|see|check|ask)|(?:hold|hang) on|i am not sure|not sure|i do not know"
    r"|i can not (?:imagine|believe|blame)|no (?:idea|worries|rush|pressure))\b"
    rf"|{_OPENER}(?:(?!yes){_ASSENT} )+(?:well|look|listen|what|how|why|tell me|so)\b"
    rf"|{_OPENER}(?:{_ASSENT} )+but\b"
)
_NO_PATTERN = re.compile(
    rf"{_OPENER}(?:(?:{_ASSENT}|sorry|i am sorry|unfortunately|sadly|i am afraid|but) )*"
    r"(?:no(?! problem| doubt| question)|nope|nah|never|negative"
    r"|(?:definitely |certainly |afraid )?not(?! a problem| only| bad)"
    r"|(?:it|that|this one|this|there|they|i|we) (?:\w+ly |just )?(?:is|does|do|are|has|was|can"
    r"|will|could) (?:not(?! worry| blame| agree more| a problem| want)|no))\b"
)
_YES_PATTERN = re.compile(
    rf"{_OPENER}(?:(?:okay|all right|great|good) )*(?:yes|yeah|yep|yup|yea|sure|absolutely"
    r"|definitely|certainly|of course|correct|exactly|indeed|you bet|for sure|agreed|deal|done|sold"
    r"|fine|perfect|no problem|not a problem|(?:congratulations )?it is (?:a deal|yours)"
    r"|(?:we|you) (?:have got|have|got) (?:it|(?:yourself )?a deal)"
    r"|that is (?:right|correct|it|fine|a deal)|that (?:works|will work)|works for me"
    r"|sounds (?:good|great|fair)|let us (?:do (?:it|that|this)|write it up|shake on it)"
    r"|(?:i|we) can do that|i accept|it (?:sure|certainly|absolutely) (?:does|is|has|can|will)"
    r"|it does|(?:it|i|we|they) (?:do|is|has|can|will|are)$"
    # The recognizer's usual spellings of a lone "deal".
    r"|(?:dear|dale|dill|deel)$)\b"
    # Alone, these words are consent. In front of anything else they only take the turn.
    r"|(?:okay|all right|right)(?: okay| then| great| good)?$"
    r"|(?:\w+ ){1,5}yes$"
)


def detect_yes_no(tokens: Tokens) -> bool | None:
    """Return None for an utterance that opens with neither answer, or with a backchannel."""
    text = " ".join(remove_punctuation(tokens))
    if _BACKCHANNEL_PATTERN.match(text):
        return None
    if _NO_PATTERN.match(text):
        return False
    yes_match = _YES_PATTERN.match(text)
    is_question = yes_match is not None and yes_match.end() == len(text) and tokens[-1] == "?"
    return True if yes_match and not is_question else None
