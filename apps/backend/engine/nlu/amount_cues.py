"""Matching of the wording around a number against the cues in amount_cues.yaml."""

import re
from dataclasses import dataclass
from pathlib import Path

import yaml

CUES_PATH = Path(__file__).with_suffix(".yaml")

_HEDGES = (
    r"(?: (?:about|around|roughly|like|maybe|just|only|over|under|almost|nearly|say|at least"
    r"|another|an extra|an additional|a full|an|a|the|that|right|close to|up to|more than"
    r"|less than|probably|actually|really|even|still|,))*"
)
_NEGATION = r"(?:not|never|no way(?: \w+){0,3}|unable to|wish i could)"
# Named parts that the cues include as `{name}`.
_FRAGMENTS = {
    "negation": _NEGATION,
    "modal": r"(?: (?:be|able|going|to|really|possibly|quite|even|just|afford|willing))*",
    "particles": r"(?: (?:to|down|it|this|you|for|at|go|as|low|all|the|way|that|off|with|car))*",
    "object": r"(?: (?:you|me|it|up|this|that|her|to|today|home|in|the|middle|car|house|place))*",
    "offerer": r"(?:can|could|will|would|to|us|we|you|might|may|i|they)",
    "per_month": r"(?:(?:a|per|each|every) (?:month|mo)|monthly)",
    "day": r"(?:tomorrow|tonight|(?:mon|tues|wednes|thurs|fri|satur|sun)day)",
    "vehicle": r"(?:car|truck|van|minivan|wagon|pickup|hatchback|suv|sedan|vehicle)",
    "same_clause": r"(?: \w+){0,7}",
    "same_subject": r"(?: (?!(?:i|we|you|so|and|then|how|what|though|however)\b)\w+){0,6}(?! ,)",
    "approval": (
        r"(?:fair|fine|good|great|okay|doable|reasonable|acceptable|possible|works?|do|better|best"
        r"|price|offer|deal|steal|bargain|yours|perfect|closer|get it|include|comfortable|enough"
        r"|ideal|nice|(?:i|we) (?:can|could)(?! not)|as (?:low|far)|what i|where i|number)"
    ),
    "rival_gap": r"(?: (?!(?:i|we|you|mine|ours|this|so)\b)\w+){0,7}",
    "verdict": (
        r"(?:off |flat |(?:a|per) month |[,?] )?(?:no , )?"
        r"(?:is|would|will|seems|sounds|feels|just|that|a|too|way)"
        r"(?: (?:is|would|will|seems|just|really|be|a|an|bit|little|way|too|much|far|still|pretty"
        r"|kind|of|quite|simply|honestly|on|the|very|probably|tad))*"
    ),
}
_NEVER_MATCHING_PATTERN = "(?!)"
_SPLIT_PATTERN = re.compile(
    r"\b(?:split (?:the difference|it|that)|meet(?: \w+){0,2} (?:in the middle|half ?way))\b"
)
_REFUSAL_PATTERN = re.compile(rf"\b{_NEGATION}(?: (?!we\b)\w+){{0,3}} $")


@dataclass(frozen=True)
class NumberContext:
    """The words before and after a number, within its sentence."""

    before: str
    after: str


class Cue:
    def __init__(
        self, before: str = _NEVER_MATCHING_PATTERN, after: str = _NEVER_MATCHING_PATTERN
    ) -> None:
        self._before_pattern = re.compile(rf"(?:^| )(?:{_join_patterns(before)}){_HEDGES}$")
        self._after_pattern = re.compile(rf"(?:{_join_patterns(after)})(?: |$)")

    def matches(self, context: NumberContext) -> bool:
        return self.matches_after(context) or self.matches_before(context)

    def matches_before(self, context: NumberContext) -> bool:
        return self._before_pattern.search(context.before) is not None

    def matches_after(self, context: NumberContext) -> bool:
        return self._after_pattern.match(context.after) is not None


def proposes_split(text: str) -> bool:
    """True when the tokenized `text` proposes to split the difference, and does not refuse to."""
    match = _SPLIT_PATTERN.search(text)
    return match is not None and not _REFUSAL_PATTERN.search(text[: match.start()])


def _join_patterns(lines: str) -> str:
    pattern = "|".join(lines.splitlines())
    return re.sub(r"\{([a-z_]+)\}", lambda reference: _FRAGMENTS[reference[1]], pattern)


_DEFINITIONS = yaml.safe_load(CUES_PATH.read_text(encoding="utf-8"))

MEASUREMENT = Cue(**_DEFINITIONS["measurement"])
CLOCK_TIME = Cue(**_DEFINITIONS["clock_time"])
CONTINUOUS_SERVICE = Cue(**_DEFINITIONS["continuous_service"])
MONTHLY = Cue(**_DEFINITIONS["monthly_payment"])
RECURRING_AMOUNT = Cue(**_DEFINITIONS["recurring_amount"])
TRADE_IN = Cue(**_DEFINITIONS["trade_in"])
IMPLIED_TRADE_IN = Cue(**_DEFINITIONS["implied_trade_in"])
DISCOUNT = Cue(**_DEFINITIONS["discount"])
INCREMENT = Cue(**_DEFINITIONS["increment"])
DESCRIBED_DIFFERENCE = Cue(**_DEFINITIONS["described_difference"])
OTHER_MONEY = Cue(**_DEFINITIONS["other_money"])
RIVAL = Cue(**_DEFINITIONS["rival"])
BUYER_BID = Cue(**_DEFINITIONS["buyer_bid"])
REJECTED = Cue(**_DEFINITIONS["rejected"])
COMPLETE_REFUSAL = Cue(**_DEFINITIONS["complete_refusal"])
ACCEPTED = Cue(**_DEFINITIONS["accepted"])
MINIMUM = Cue(**_DEFINITIONS["minimum"])
FORMER_PRICE = Cue(**_DEFINITIONS["former_price"])
LIST_PRICE = Cue(**_DEFINITIONS["list_price"])
OFFER = Cue(**_DEFINITIONS["offer"])
REMARK = Cue(**_DEFINITIONS["remark"])
WEAK_OFFER = Cue(**_DEFINITIONS["weak_offer"])
