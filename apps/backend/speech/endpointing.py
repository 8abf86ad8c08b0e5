"""Chooses how much silence ends a turn, from the words said so far.

The call is half-duplex, so ending a turn too early loses the words that follow.
"""

import re

SHORT_SILENCE_TIMEOUT_MS = 220
STATEMENT_SILENCE_TIMEOUT_MS = 570
UNCERTAIN_SILENCE_TIMEOUT_MS = 800
LONG_SILENCE_TIMEOUT_MS = 1400
# A turn with fewer words is usually the start of a longer one: "Okay, so.", "Let me explain."
MIN_STATEMENT_WORD_COUNT = 5
MIN_QUESTION_WORD_COUNT = 3

OPEN_NUMBER_WORDS = (
    "one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|"
    "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|thousand|million|point"
)
# "twenty-four", "24" and "$24,000" can all be followed by "five hundred". "This one" cannot.
OPEN_NUMBER_PATTERN = re.compile(
    rf"(?<!this )(?<!that )(?<!which )(?<!the )"
    rf"(?:\b(?:{OPEN_NUMBER_WORDS})|(?<![\d,])\d{{1,3}}(?:,000)?)$"
)
NUMBER_PATTERN = re.compile(r"(?:\bhundred|\d)$")
# No sentence ends in one of these, whatever punctuation the recognizer adds.
CONTINUATION_PATTERN = re.compile(
    r"\b(?:um+|uh+|er+|ah|hm+|and|but|or|because|cause|if|unless|although|whether|than|plus|"
    r"a|an|the|my|your|our|their|i|i'm|i'd|i'll|i've|we|we're|we'll|it's|that's|there's|"
    r"let's|very|you know|i mean|i think|let me see|let me think)$"
)
# A question can end in one of these ("What are you looking for?"), but a statement rarely does.
STATEMENT_CONTINUATION_PATTERN = re.compile(
    r"\b(?:so|like|maybe|just|also|actually|basically|of|to|for|with|at|from|about|around|in|on|"
    r"is|are|was|has|have|be|can|could|would|will|which|when|what)$"
)
DIRECT_ANSWER_PATTERN = re.compile(
    r"(?:(?:yes|yeah|yep|no|nope|sure|correct|exactly|absolutely|of course|deal|done|sold|agreed|"
    r"it's a deal|that's right|that's correct|that works|sounds good|it does|it is|i can|i do|"
    r"please|thanks|thank you|sir|ma'am|bye|goodbye) ?)+"
)


def normalize_words(text: str) -> str:
    return " ".join(re.findall(r"\d[\d,]*\d|[a-z\d']+", text.lower()))


def is_phrase_unfinished(text: str) -> bool:
    words = normalize_words(text)
    patterns = (OPEN_NUMBER_PATTERN, NUMBER_PATTERN, CONTINUATION_PATTERN)
    return any(pattern.search(words) for pattern in patterns)


def choose_silence_timeout_ms(text: str) -> int:
    words = normalize_words(text)
    if DIRECT_ANSWER_PATTERN.fullmatch(words):
        return STATEMENT_SILENCE_TIMEOUT_MS if text.endswith(",") else SHORT_SILENCE_TIMEOUT_MS
    if OPEN_NUMBER_PATTERN.search(words) or CONTINUATION_PATTERN.search(words):
        return LONG_SILENCE_TIMEOUT_MS
    word_count = len(words.split())
    if text.endswith("?"):
        is_complete = word_count >= MIN_QUESTION_WORD_COUNT
        return SHORT_SILENCE_TIMEOUT_MS if is_complete else UNCERTAIN_SILENCE_TIMEOUT_MS
    if text.endswith((",", "...", "-")) or STATEMENT_CONTINUATION_PATTERN.search(words):
        return LONG_SILENCE_TIMEOUT_MS
    is_complete = text.endswith((".", "!")) and word_count >= MIN_STATEMENT_WORD_COUNT
    if is_complete and not NUMBER_PATTERN.search(words):
        return STATEMENT_SILENCE_TIMEOUT_MS
    return UNCERTAIN_SILENCE_TIMEOUT_MS
