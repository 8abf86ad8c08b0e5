"""Wording around a number that shows its role.

Patterns run on tokenized text, so contractions are expanded. Other numbers appear as `#`.
"""

import re
from dataclasses import dataclass

_HEDGE = (
    r"(?: (?:about|around|roughly|like|maybe|just|only|over|under|almost|nearly|say|at least|an even"
    r"|another|an extra|an additional|a full|a|the|that|right|close to|up to|more than|less than"
    r"|probably|actually|really|even|still|,))*"
)
_NEGATION = r"(?:not|never|no way(?: \w+){0,3}|unable to|wish i could)"


@dataclass(frozen=True)
class NumberContext:
    """The words before and after a number, within its sentence."""

    before: str
    after: str


class Cue:
    """Matches when the text before a number ends with `before`, or the text after starts so."""

    def __init__(self, before: str = r"(?!)", after: str = r"(?!)") -> None:
        self._before_pattern = re.compile(rf"(?:^| )(?:{before}){_HEDGE}$")
        self._after_pattern = re.compile(rf"(?:{after})(?: |$)")

    def matches(self, context: NumberContext) -> bool:
        return self.matches_after(context) or self.matches_before(context)

    def matches_before(self, context: NumberContext) -> bool:
        return self._before_pattern.search(context.before) is not None

    def matches_after(self, context: NumberContext) -> bool:
        return self._after_pattern.match(context.after) is not None


MEASUREMENT = Cue(
    before=r"mil+e?age(?: \w+){0,3}|(?:miles|odometer)(?: (?:is|are|at|reads|says|shows|of))+"
    r"|(?:it|she|that|which|car|one)(?: is| has)?(?: only| just| still)? (?:has|got|gets|averages"
    r"|tows|seats|holds|makes)|good for another|last(?: you)?(?: for| until| to)?|driven|built in"
    r"|(?:replaced|redone|renovated|remodeled|updated|new|back) in|since|until|(?:come|stop|swing) by(?: at)?|(?:tomorrow|tonight) at|aged?|unit|route"
    r"|warranty (?:to|through|until|up to)|score(?: \w+){0,2}|call me at|range(?: is| of)",
    after=r"on (?:it|her|the (?:clock|odometer|dash|engine|motor|body|highway|freeway))"
    r"|in (?:the )?(?:city|town)|for the mil+e?age|mil+e?age|model|edition|series|or more miles"
    r"|(?:to|or) # (?:miles|years|minutes|mpg|days|months)",
)
MONTHLY = Cue(
    before=r"(?:payments?|monthly|mortgage)(?: (?:is|are|of|at|to|be|would|will|comes?|out|down"
    r"|works?|lands?|drops?|going|stays?|runs?))*",
    after=r"(?:(?:or so|ish|and change) )?(?:(?:a|per|each|every) (?:month|mo)|monthly)",
)
TRADE_IN = Cue(
    before=r"(?:trade|trade in|your (?:old|current) \w+)(?: (?:is|worth|at|value|valued|of|for|comes"
    r"|came|in|appraised|appraises|to|up|gets|you|should|bring|would|be))+"
    r"|(?:for|on) (?:your|the) trade(?: in)?(?: ,)?(?: \w+){1,4}",
    after=r"(?:more )?(?:(?:for|on) (?:your|the|that) (?:trade|old|current)|for yours|on trade"
    r"|in trade|trade in|for your (?:car|truck|van|suv|sedan|vehicle))",
)
DISCOUNT = Cue(
    before=r"(?:knock|knocked|take|took|shave|shaved|taking|knocking|cut) off(?: is)?|(?:discount|rebate|reduction) of"
    r"|(?:come|go|coming|move) down(?: by)?|(?:come|go) off (?:it|the price|that)"
    r"|(?:go|do|give you)(?= another)|came down(?= another)"
    r"|(?:drop|lower|reduce|cut|discount|knock|bring|mark|shave)"
    r"(?: (?:it|that|this|the price|my price|the number))?(?: down)?(?: by)?",
    after=r"(?:(?:more|right|straight) )?(?:off|discount|rebate|reduction|price (?:cut|drop)"
    r"|(?:under|below) (?:the )?(?:list|asking|ask|sticker))|less(?! than)|cheaper|lower",
)
INCREMENT = Cue(
    before=r"another|an extra|an additional|a further|(?:come|go|coming) down(?: by)?",
    after=r"more|less|lower|off (?:of )?that",
)
# A difference that is described, not offered: "that is 1,800 below my price".
DESCRIBED_DIFFERENCE = Cue(
    before=r"already(?: \w+){0,4}|that is|which is|it is|we are|you are(?: \w+){0,2}|priced"
    r"|you (?:want|wanted|asked for|need)|(?:came|dropped|took|reduced|lowered)(?: \w+){0,3}"
    r"|(?:they|costs?|(?:price|theirs|one|quote) is|not worth)(?: \w+)?"
)
OTHER_MONEY = Cue(
    before=r"worth|valued? (?:at|of)|(?:deposit|fees?|tax|taxes|dues|hoa|insurance|credit|allowance"
    r"|down payment|utilities|bills?|invoice|my cost|our cost|difference|gap)(?: (?:is|are|of|at"
    r"|runs?|was|between))*|(?:cost|costs) (?:me|us)|(?:i|we|they|owners?|sellers?)(?: \w+)? (?:paid"
    r"|spent|put|owe|invested)(?: in)?|(?:bought|got|purchased) (?:it|this|her)(?: \w+){0,2} for"
    r"|sav(?:e|es|ing)(?: you)?|(?:throw|throwing|toss) in|put(?:ting)? down|los(?:e|ing)"
    r"|(?:rents?|rented|renting)(?: it)?(?: out)? (?:for|at)|financ(?:e|ing)|between(?: # and)?",
    after=r"(?:(?:security|pet|cash|doc|closing|repair) )?(?:deposit|fee|credit|allowance)"
    r"|down(?! from| to)|value|worth|towards?|apart|in (?:\w+ )?(?:upgrades|repairs|savings|work"
    r"|gas|fuel|taxes|fees|costs|extras|equity|rent|options|parts)|(?:a|per|an) (?:year|week|hour"
    r"|day|night|gallon|square|foot)|(?:gift|gas) card|(?:under|below|above|over) (?:the |my )?"
    r"(?:market|blue|book|kbb|invoice|price|cost|what)|(?:more|less) than|into (?:it|the|this)",
)
RIVAL = Cue(
    before=r"(?:sold|went|closed|appraised|appraises)(?: \w+){0,3} (?:for|at)|(?:next door|down the "
    r"(?:street|road|block)|across (?:town|the street)|other (?:dealers?|dealerships?|places?|lots?"
    r"|guys?|ones?|houses?|homes?|buyers?|offers?)|competitors?|comps?|comparables?|similar \w+"
    r"|blue ?book|kbb|kelley|zillow|elsewhere|anywhere else|a new one|brand new|new ones|others"
    r"|same (?:car|vehicle|model|house)|someone|somebody|another (?:buyer|dealer|offer|couple|guy))"
    r"(?: (?!(?:i|we|you|mine|ours|this|so)\b)\w+){0,7}|offered me|(?:turned down|have|had|got) "
    r"(?:an? |\w+ )?offers? (?:of|for|at)|(?:these|they|those) (?:\w+ )?(?:go|sell|run) for"
    r"|(?:quoted|they offered|they told)(?: you)?|(?:they|see|saw|found)(?: \w+){0,2} it for|their (?:price|quote)(?: \w+)?|market(?: value)? is",
    after=r"(?:brand )?new$|quote|when (?:it was )?new|elsewhere|(?:anywhere|somewhere) else|across town"
    r"|down the (?:street|road)|at (?:the|an)? ?other|at another|from (?:the other|another|them)",
)
BUYER_BID = Cue(
    before=r"you(?: \w+)? (?:said|mentioned|offered|told me|are (?:offering|saying|capped at|thinking"
    r"|hoping for)|were (?:at|thinking|hoping for)|want(?:ed)?(?: it for| to (?:pay|be|stay|spend)"
    r"(?: at)?)?|need to (?:be|stay)(?: at)?)|your (?:budget|offer|number|bid|limit|max|ceiling)"
    r"(?: (?:is|of|was|at))?|(?:budget|limit) of|why|where did(?: \w+){0,2}|i hear you (?:on|at)"
    r"|did you say|you (?:can not|will not|do not want to)(?: \w+){1,3}|how did you(?: \w+){1,3}|(?:budget|approved|qualified|stay under|spend)(?: (?!i\b|we\b)\S+){0,4}",
    after=r"is (?:your|where you|what you)|(?:is )?(?:the|a|your) (?:hard )?(?:ceiling|limit|budget)",
)
REJECTED = Cue(
    before=rf"{_NEGATION}(?: (?:be|able|going|to|really|possibly|quite|even|just|afford|willing))*"
    r"(?: (?:do|go|take|accept|get|come|sell|let|make|give|drop|meet|match|swing|knock|doing|taking"
    r"|selling|going|say|work|agree|approve)(?: (?:to|down|it|this|you|for|at|go|as|low|all|the|way"
    r"|that|off|with|them|car|house|her))*)?|(?:more|better|higher) than|instead of|rather than|(?:not|no deal) (?:at|for)",
    after=r"(?:off |[,?] )?(?:no , )?(?:(?:is|would|will|seems|sounds|feels|just|really|be|a|bit|little|way|too"
    r"|much|far|still|pretty|kind|of|quite|simply|honestly|that|on|the|very|probably|tad) )+"
    r"(?:low|lower|below|under|less than|tough|rough|light|steep|insulting|ridiculous|impossible"
    r"|stretch|lowball|joke|out of the question|non starter|not (?:going|work|enough|possible|happen\w*|cut|do|doable|something"
    r"|realistic|fly|get|close|even))|(?:[,?] (?:no , )?that )?(?:just )?does not|(?:[,?] )?(?:no way|i (?:just )?can not"
    r"(?: do| go)?(?: that| it| there)?$)|puts me (?:under|below)"
    r"|(?:, )?(?:i|we|they)(?: \w+){0,2} (?:lose|losing)",
)
MINIMUM = Cue(
    before=rf"(?<!you can )(?<!you will )(?:{_NEGATION}|nothing|no)(?: \w+){{0,7}} "
    r"(?:(?:lower|less|better) th[ae]n|below|under"
    r"|past)|(?:lowest|best|least|bottom|minimum|floor|final)(?: \w+){0,7}",
    after=r"minimum|is (?:\w+ )?(?:as low|(?:the|my|our) (?:\w+ )?(?:lowest|best|least|bottom|floor|final))",
)
FORMER_PRICE = Cue(
    before=r"(?:(?<!said )(?<!gave )(?<!number )(?<!offer )was|were|had it|originally|started"
    r"|initially)(?: (?:originally|listed|priced|at|for))*|(?:down|reduced|dropped|off|up) from|from|off(?: of)?(?: the)?"
    r"|msrp(?: \w+)?|normally(?: \w+){0,2}|usually(?: \w+){0,2}"
)
LIST_PRICE = Cue(
    before=r"(?:list|lists|listed|listing|sticker|asking|ask|(?:was|were) (?:\w+ )?(?:hoping|looking))"
    r"(?: (?:price|is|it|at|for|says|of|to|get))*",
    after=r"(?:is the )?(?:list|sticker|asking)",
)
OFFER = Cue(
    before=r"(?:can|could|will|would|to|us|we|you|might|may|i|they)(?: \w+ly| just| even| still)? "
    r"(?:do|go|take|accept|offer|say|make it|call it|pay|manage|swing|sell|counter|try)(?: you)?"
    r"|(?:down|(?:come|go|get)(?: \w+)? up|drop|lower|reduce|go|come|get|bring|price|it|that|you) to|(?:how|what) a?bout"
    r"|(?:meet|settle|close|agree|deal|firm|hold|holding|stay|staying|stick|sticking|done|shake|land"
    r"|you in|counter|priced|write|yours|sell|go|have it|steal|offer|offering|do|take|give|get)"
    r"(?: (?:you|me|it|up|this|that|her|to|today|home|in|the|middle|car|house|place|on))* "
    r"(?:at|for|on|with)|(?:price|offer|number|total|counter)(?: (?:is|was|of|would|will|be|today|now|stays|becomes))+"
    r"|i (?:said|mean|meant|need|want)(?: was)?|i am (?:at|saying|thinking|offering)|ma[kd]e (?:that|it)"
    r"|(?:looking|going) for|what if (?:i|we) (?:did|said|went)|(?:if|say) (?:i|we) (?:did|got)"
    r"|we are (?:at|looking at)|(?:puts|brings|gets|takes) (?:it|you|us) (?:at|to)|sorry|wait|comes to"
    r"|live with|say to|would (?:consider|want|need)|(?:need|have|got) to (?:get|have)|new price",
    after=r"(?:, )?(?:and (?:it is yours|we have a deal|we are done|i will|you|we)|it is(?: then)?$"
    r"|it is [,.]|out the door|even$|flat|firm|final|cash|all in|works?|deal|today|take it|get it done|sounds? "
    r"(?:good|fair)|if you|is (?:\w+ )?(?:fair|fine|doable|my|the price))",
)
# Wording that fits an offer, but also an age, a count or a measurement.
WEAK_OFFER = Cue(before=r"^|,|it is|that is|at|for|be|okay|so|yes|yeah|no|fine|well|right|but")
SPLIT_PATTERN = re.compile(
    r"\b(?:split (?:the difference|it(?: down the middle)?|that)"
    r"|meet(?: \w+){0,2} (?:in the middle|half ?way))\b"
)
REFUSAL_PATTERN = re.compile(rf"\b{_NEGATION}(?: (?!we\b)\w+){{0,3}} $")
