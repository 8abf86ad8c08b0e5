"""The kind of answer that a question expects, and whether a line is of that kind."""

import re
from enum import StrEnum


class QuestionForm(StrEnum):
    AGE = "age"
    TENURE = "tenure"  # How long something has been so.
    DURATION = "duration"  # How long something takes, or how far it is.
    FREQUENCY = "frequency"
    COUNT = "count"
    AMOUNT = "amount"
    SIZE = "size"
    NAME = "name"
    TIME = "time"
    LOCATION = "location"
    WELLBEING = "wellbeing"  # Whether someone is all right.
    BENEFIT = "benefit"  # What a solution would mean.
    IMPACT = "impact"  # What a problem does or how it feels.
    HYPOTHETICAL = "hypothetical"  # Whether something that the seller might do would help.
    REASON = "reason"
    KIND = "kind"
    OPEN = "open"
    CHOICE = "choice"
    YES_NO = "yes_no"


_AUXILIARY = r"(?:do|does|did|is|are|was|were|have|has|had|can|could|will|would|should)"
# Matched against normalized text, in which contractions are expanded.
_NOT_EMBEDDED = r"(?<!know )(?<!that is )(?<!here is )(?<!see )(?<!exactly )\b"
_WH_QUESTION_PATTERN = re.compile(
    rf"{_NOT_EMBEDDED}(?:how (?:long|many|much|often|far|old|big|soon|about|come)"
    r"|what (?:kind|sort|type|else|brings|brought|matters|makes|made|happen\w*|about|got|goes)"
    rf"|(?:what|how|which(?! is| was| has))"
    rf" (?:(?!you |i |we |it |that |they )\w+ ){{0,2}}{_AUXILIARY}"
    rf"|(?:why|when|where|who)(?: else| all)? {_AUXILIARY}|(?:tell|walk) me"
    r"|(?:what|where|how) you (?!\w*thing)\w+ing)\b"
)
_INVERSION_PATTERN = re.compile(
    r"(?<!that )(?<!it )(?<!this )(?<!part )(?<!thing )(?<!news )(?<!\bi )(?<!we )\b(?:"
    r"(?:do|did|are|were|would|will|can|could|have|should) you(?! (?:are|will|would|can|get)\b)"
    r"|(?:does|did|is|was|would|will) (?:that|this|it|he|she|there|any\w+|theirs)"
    r"(?! (?:is|has|comes|gets|will|can|was)\b)"
    r"|(?:do|did|are|were) (?:they|we|there)|(?:does|do|did) (?:your|the)|(?:is|are) your"
    r"|has (?:he|she|any\w+|(?:\w+ ){1,3}(?:ever|\w+ed you))"
    r"|(?:shall|can|could|may|should) (?:i|we)|(?:anybody|anyone|anything) else"
    r"|(?:is|are|was|were) (?:\w+ ){1,2}(?:okay|all right|hurt|a problem|an issue|important))\b"
)
WH_WORD_PATTERN = re.compile(rf"{_NOT_EMBEDDED}(?:how|what|why|which|who)\b")
# An inversion within this many words of a question's start belongs to that question.
_MAX_INVERSION_OFFSET_WORD_COUNT = 6
# The first match wins.
_FORM_PATTERNS = {
    form: re.compile(pattern)
    for form, pattern in {
        QuestionForm.HYPOTHETICAL: r"^what if\b",
        QuestionForm.AGE: r"^how old|^what (?:year|ages?|grade)\b",
        QuestionForm.TENURE: r"^how long (?:have|has|had|were(?! you (?:out|off|stuck|down))"
        r"|did you (?:have|own|live|work))|^how long you been|^how many years",
        QuestionForm.TIME: r"^when\b(?! you)|^how (?:soon|long ago|recent)|^what (?:time|day|date)",
        QuestionForm.DURATION: r"^how (?:long|far)\b",
        QuestionForm.FREQUENCY: r"^how (?:often|many (?:times|days a))",
        QuestionForm.COUNT: r"^how many",
        QuestionForm.SIZE: r"^how (?:big|heavy|tall|large|wide)|^what size|^(?:what|how).* weigh",
        QuestionForm.BENEFIT: r"^what (?:would|will) (?:\w+ ){1,6}(?:mean|change|be worth|do for)"
        r"|^how (?:much )?would (?:it|that) (?:feel|help|change)|^what difference"
        r"|^what .* worth to you$",
        QuestionForm.AMOUNT: r"^how much(?! (?:room|space|time|of|does that (?:matter|worry)))"
        r"|^what (?:\w+ ){1,7}(?:cost\w*|quot\w+|pay(?:ing)?|asking|offering"
        r"|charg\w+|spending|run you|sell for|approved for)\b",
        QuestionForm.NAME: r"^what (?:\w+ ){1,3}names?\b|^what (?:is|are) \w+ called",
        QuestionForm.LOCATION: r"^where\b(?! (?:would|will) you|.* (?:planning|going to) )"
        r"(?!.* (?:right now|at|stand|from here|head)$)",
        QuestionForm.WELLBEING: r"^(?:is|are|was|were|did) (?:\w+ ){1,3}(?:okay|all right|hurt)$"
        r"|^how (?:is|are) (?:\w+ ){1,2}(?:doing|holding up|coping|feeling)(?: now)?$",
        QuestionForm.IMPACT: r"^(?:how|what) (?:\w+ ){1,5}(?:affect\w*|impact\w*|do(?:ing)? to"
        r"|been like)\b(?! about)|^what was (?:that|it) like"
        r"|^what (?:would )?happens? (?:if|when|to (?:you|your)\b)"
        r"|^how (?:does|did) (?:that|it) (?:make you )?feel",
        QuestionForm.REASON: r"^(?:why|how come|what makes you (?:say|think))\b",
        QuestionForm.KIND: r"^(?:what|which) (?:kind|type|sort|breed)",
        QuestionForm.OPEN: r"^(?:how|what|which|who|when|where|tell me|walk me)\b",
        QuestionForm.CHOICE: r"\bor (?!not|no\b|anything|something|so\b|what)",
    }.items()
}

_NUMBER = (
    r"(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty"
    r"|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand|dozen)"
)
_MONTH_OR_DAY = (
    r"(?:January|February|March|April|May|June|July|August|September|October|November|December"
    r"|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day)"
)
# Matched against a written line. A question of one of these forms asks for a particular fact.
_ANSWER_PATTERNS = {
    form: re.compile(pattern)
    for form, pattern in {
        QuestionForm.AGE: rf"(?i)year.old|(?:he's|who's) {_NUMBER}\b|{_NUMBER} and {_NUMBER}\.",
        QuestionForm.TENURE: rf"(?i)\b{_NUMBER} (?:years|months)\b|\bsince\b",
        QuestionForm.DURATION: r"(?i)\b(?:minutes|hours?|miles|blocks|days|weeks|years)\b",
        QuestionForm.FREQUENCY: r"(?i)\b(?:every|twice|once|times|a (?:day|week)|weekends|half)\b",
        QuestionForm.COUNT: rf"(?i)\b{_NUMBER}\b",
        QuestionForm.AMOUNT: r"\$|\b(?:dollars|bucks|grand|percent|thousand\b(?! miles| pounds))",
        QuestionForm.SIZE: r"\b(?:pounds?|feet|foot|tons|bedrooms?)\b",
        QuestionForm.NAME: rf"[a-z,] (?!{_MONTH_OR_DAY})[A-Z][a-z]+|^[A-Z][a-z]+ .* and [A-Z][a-z]",
        QuestionForm.TIME: rf"{_MONTH_OR_DAY}|(?i:\b(?:spring|summer|fall|winter|ago|week|month"
        r"|year|soon|morning)s?\b)",
        QuestionForm.LOCATION: r"\b(?:downtown|town|city|county|country|away|(?:in|on|to) [A-Z])",
    }.items()
}
FACTUAL_FORMS = frozenset(_ANSWER_PATTERNS)


def extract_question(normalized_text: str) -> str:
    """Return `normalized_text` from the start of its last question, or all of it without one."""
    wh_starts = [match.start() for match in _WH_QUESTION_PATTERN.finditer(normalized_text)]
    start = wh_starts[-1] if wh_starts else None
    for match in _INVERSION_PATTERN.finditer(normalized_text, start or 0):
        words = normalized_text[start : match.start()].split()
        is_continuation = len(words) <= _MAX_INVERSION_OFFSET_WORD_COUNT or words[-1] == "or"
        if start is None or not is_continuation:
            start = match.start()
    if start is None and (wh_word := WH_WORD_PATTERN.search(normalized_text)):
        start = wh_word.start()
    return normalized_text[start:]


def has_question_syntax(normalized_text: str) -> bool:
    """False for an embedded clause such as "compared to what you spend"."""
    return any(item.search(normalized_text) for item in (_WH_QUESTION_PATTERN, _INVERSION_PATTERN))


def detect_question_form(question: str) -> QuestionForm:
    """`question` is a result of `extract_question`."""
    forms = (form for form, pattern in _FORM_PATTERNS.items() if pattern.search(question))
    return next(forms, QuestionForm.YES_NO)


def fits_form(line: str, form: QuestionForm) -> bool:
    """Whether `line` states the kind of fact that `form` asks for."""
    return form in FACTUAL_FORMS and _ANSWER_PATTERNS[form].search(line) is not None
