"""Wordings that the dialogue acts do not separate. They match the words of `tokenize_text`."""

import re


def _compile_cues(*alternatives: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{'|'.join(alternatives)})\b")


OPEN_QUESTION = _compile_cues(
    r"(?:what|how|why|where|when|who|which)(?: \w+){0,3} (?:do|does|did|is|are|was|were|would|will"
    r"|has|have|could|should|can) (?:you|your|it|that|the|they|their|he|she|this|we)",
    r"what (?:\w+ )?(?:happened|brings|brought|made|makes|matters|changed|worries|caught|went|got)",
    r"(?:tell|walk|talk|take) me (?:a \w+ )?(?:more|about|through|what|how|why)",
    r"(?:what|which) (?:\w+ )?(?:is|was) (?:missing|wrong)|compared (?:to|with) what",
    r"help me understand|give me (?:a few|two|three|your top|an idea)|anything in particular",
    r"(?:can|may|mind if) i ask",
)
INVERTED_QUESTION = _compile_cues(
    r"(?:do|did|are|were|would|will|can|could|have|should|shall) (?:you|we|i)",
    r"(?:is|does|would|was|has|will) (?:there|that|this|it|your|the|theirs?|any\w+|something)",
)
EMPTY_QUESTION = _compile_cues(
    r"why (?:do not|would you (?:not|want|even)|not|did you not|are you (?:even )?here)",
    r"what (?:would|will) it take|what do i (?:have|need) to do",
    r"your (?:name|email|phone)|how bad|the most you|credit score|not to (?:like|love)",
    r"what time it is",
    r"can i help you|^how about an?|what do you think$|how does that sound$",
)
PRODUCT_PITCH = _compile_cues(
    r"(?:it|this(?: \w+)?) (?:has(?! to)|gets|comes)|we have|our \w+ (?:has|have|is|are)",
    r"^(?:\w+ ){0,2}this (?:one|car|truck|house|place|model) is|let me show",
)
ADVICE = _compile_cues(
    r"you (?:should(?! not have| have)|had better|would better|just (?:have|need) to)"
)
COMPARABLE_SALE = _compile_cues(
    r"sold|closed (?:above|at|over|for)|(?:went|go|sell|sells|selling) for|apprais\w+|comps"
)
ANECDOTE = _compile_cues(r"^(?:\w+ )?(?:my|our|(?:i|we)(?! will| can| could| would| bet| do not))")
PRODUCT_REFERENCE = _compile_cues(r"it|that|this|these|they|them|those|ours")
REFLECTION = _compile_cues(
    r"(?:sounds?|seems?|feels?) (?:to me )?(?:like|as if|as though)",
    r"what i (?:am hearing|hear)",
    r"i am hearing",
    r"if i (?:\w+ ){0,2}(?:understand|hearing|heard|hear|got|have)",
    r"let me (?:\w+ ){0,2}(?:sure|back|recap|check i|see if i)",
    r"(?:did|do|have) i (?:get|got|have|miss) (?:that|it|this|anything)",
    r"in other words",
    r"you (?:are saying|said|mentioned|told me)",
    r"so (?:\w+ ){0,2}(?:you|your|it is|the|what|this)",
    r"no wonder",
)
ACKNOWLEDGMENT = _compile_cues(
    r"i (?:\w+ )?(?:hear you|understand|get it|get that|appreciate|respect)",
    r"(?:that is|totally|completely) (?:\w+ )?(?:fair|understandable|smart|reasonable)",
    r"(?:fair|good|great) (?:enough|question|point)",
    r"makes (?:\w+ )?sense",
    r"i am (?:\w+ )?sorry",
    r"thanks? (?:you )?for",
)
APOLOGY = _compile_cues(
    r"sorry|apologi[sz]e|apologies|my (?:fault|mistake|bad)|you are (?:\w+ )?right",
    r"no (?:pressure|rush|pitch|games)|(?:back|ease) (?:off|up)|slow down|your pace|step back",
)
ADDRESSES_BUYER = _compile_cues(r"you|your|yours")
NEGATIVE_ANSWER = _compile_cues(
    r"^(?:\w+ ){0,3}no(?! problem| worries)",
    r"(?:it|this|one|there|that|they|we) (?:\w+ )?(?:does|do|is|are|can|will|has) (?:not|no)",
    r"unfortunately|afraid not",
)
VERIFICATION = _compile_cues(
    r"(?:let me|give me|let us|i will|i can|rather|want to|going to|we can|we will) (?:\w+ ){0,4}"
    r"(?:find out|check|confirm|verify|look|grab|pull|ask|call|get (?:you|the|that))",
)
PRICE_REASON = _compile_cues(
    r"because|since|includes?|including|reflects?|comes with|covers|compar\w+|sold|market|worth",
)
CONDITION = _compile_cues(
    r"(?:if|provided|as long as|assuming|suppose|say) (?:you|we|i|they|the sellers?|it)",
    r"you (?:commit|agree|sign|close|finance)(?: \w+)+ and i",
    r"in (?:return|exchange)|only if|but (?:\w+ ){0,2}need you",
)
COMMITMENT = _compile_cues(
    r"today|tonight|sign|deal|financ\w+|close|closing|deposit|paperwork|buy|take it|commit|waive",
    r"shake|ready|stay at|come up|refer\w*|review|earnest|return|exchange|forward|done|write",
    r"trade|final",
)
CLOSE = _compile_cues(
    r"(?:shall|should|can|let us|ready to|want (?:me )?to|like (?:me )?to|why do not we|how about"
    r"|i will) (?:\w+ ){0,4}(?:paperwork|papers|sign|write (?:it|this|that|up|the|an|your)"
    r"|wrap|official|move forward|go ahead|(?:it|her) home|make it yours|(?:an|the|your) offer"
    r"|deposit|lock|draw up|finalize|get (?:it |this |you )?(?:started|done)|do (?:it|this)$)",
    r"(?:have|got|make|call it|is it|is that) a deal|on the title|(?:taking|take) it home today",
    r"(?:we|us) (?:\w+ ){0,2}(?:put in|put together|write|make|submit) (?:an|the|your) offer",
    r"(?:we will|let us|can we) get (?:started|you (?:in|into|on the road))|let us go with",
)
NEXT_STEP = _compile_cues(
    r"test drive|(?:for a|a quick) (?:spin|drive)|second (?:look|showing|viewing|visit)",
    r"book|schedule|set up|pencil|(?:what|which) (?:time|day)|tonight|this (?:week|evening)",
    r"call you (?:at|on|in)",
    r"(?:bring|call|get|invite) (?:him|her|them|your \w+)",
    r"(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow",
)
MEETING = _compile_cues(
    r"how about|let us|shall|could|can|would|does|what if|why do not|i will|works?"
)
CONCESSION = _compile_cues(
    r"(?:knock|knocked|take|took|shave|get you) (?:\w+ ){1,4}off(?! the market| your)",
    r"(?:i|we|they|sellers?|me) (?:can|could|will|would|might|may) (?:(?!not )\w+ ){0,3}"
    r"(?:come down|go lower|go under|bump|lower|drop|match|beat|discount|do better|budge|reduce"
    r"|take less|cut"
    r"|work (?:with you|on the price|something out)|throw in|toss in|sharpen|negotiate)",
    r"see (?:what i can do|if (?:i|we|they|he|she) (?:can|will) (?:\w+ ){0,2}(?:lower|down"
    r"|better))",
    r"(?<!no )(?<!not much )(?:wiggle room|room (?:on|in) the price|room to (?:move|negotiate))",
    r"(?:is|are) (?:(?!not )\w+ )?(?:negotiable|flexible|desperate|motivated)",
    r"(?:give|get|find|offer|cut) you a (?:\w+ )?(?:discount|better (?:price|deal)|great deal)",
    r"(?:ask|talk to|check with) my (?:manager|boss)",
    r"split the difference|meet (?:you )?(?:in the middle|halfway)",
)
DISMISSAL = _compile_cues(
    r"do not (?:\w+ )?worry|(?:would not|no need to|nothing to) worry|overthink\w*|calm down|relax",
    r"trust me|believe me|take my word|not (?:a|that) big (?:of a )?deal|will get used to",
    r"(?:everybody|everyone|they all|people always) (?:says?|loves?|thinks?)",
    r"(?:you|it) (?:will|should) be (?:\w+ )?(?:fine|okay)|it is what it is",
    r"not my (?:problem|fault)",
    r"you (?:are|were) (?:just )?wrong|you get what you pay",
    r"(?:that|it|mileage|really) does not (?:really )?matter",
    r"(?:nobody|no one) (?:really )?(?:uses|needs|cares)|you do not (?:really )?need (?:a|that|it)",
    r"that happens(?! to (?:\w+ ){0,3}(?:people|folks|everyone|us))|these things happen",
    r"anyway (?:let|so|this|we)",
    r"(?:not|never) like (?:that|them|those)",
    r"(?:will|going to) love|sorry (?:you feel|if|but)",
    r"i guarantee|i promise (?:you|it|i)|part of life",
)
DISPARAGEMENT = _compile_cues(
    r"junk|crooks?|liars?|lying|scam\w*|rip (?:you )?off|garbage|shady|lemons?|a dump|trash",
    r"kidding me|the pants",
    r"(?:then )?go (?:buy|and buy|get) (?:it|that|theirs)",
)
PRESSURE = _compile_cues(
    r"(?:will|could|might|may|going to) (?:\w+ )?be (?:gone|sold)|(?:will not|not going to) last",
    r"(?:another|other) (?:buyer|couple|customer|guy|family|people)s? (?:\w+ ){0,2}"
    r"(?:coming|interested|looking|wants?)",
    r"(?:someone|somebody) else (?:will|is)|take it or leave it|now or never|today only",
    r"only good (?:for )?(?:today|until)|you will regret|last chance|going fast|better move fast",
    r"you (?:\w+ )?(?:need|have|got) to (?:decide|act|sign|move fast|make up|buy)",
    r"not help you (?:unless|until|if)",
    r"what is there to think|you do not need (?:his|her|their|to ask|to think)",
)
DISENGAGEMENT = _compile_cues(
    r"(?:here is|take|have) my (?:card|number)|(?:call|text|email) me",
    r"give me a (?:call|ring|shout)",
    r"let me know|get back to me|think (?:it over|about it)|sleep on it|take (?:your|all the) time",
    r"(?:come|swing|stop) (?:back|by) (?:when|any|some)\w*|if you need (?:me|anything)|a flyer",
    r"whenever you|(?:send|email) you (?:a|some|the) (?:brochure|info\w*|listings)",
    r"keep (?:looking|shopping)|look around|up to you",
)
GUESS = _compile_cues(
    r"i am (?:\w+ )?sure (?:it|that|they)|why not|should be|as far as i know|(?:think|believe) so",
    r"it depends|i do not know$",
)
REBUTTAL = _compile_cues(
    r"(?:i (?:\w+ )?(?:understand|hear you|get it|get that)|sorry)(?: \w+)* but"
)
UNCERTAINTY = _compile_cues(
    r"or (?:something|whatever)$|(?:maybe|i guess)(?: \w+)* (?:maybe|i guess)"
)
HEDGE = _compile_cues(
    r"maybe|probably|i guess|i suppose|hopefully|(?:(?<=is )|(?<=are ))(?:kind|sort) of"
)
