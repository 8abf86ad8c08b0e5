# Wording around a number that shows its role. Each line is one regular expression over tokenized
# text: contractions are expanded, and other numbers appear as `#`. A `before` line must end at the
# number, apart from hedges such as "about"; an `after` line must start at it.

measurement:
  before: |
    (?:^|(?<!low ))mil+e?age(?: (?!i\b|for\b|asking|so\b)\w+){0,3}
    (?:miles|odometer)(?: (?:is|are|at|reads|says|shows|of))+
    (?:it|she|that|which|car|one)(?: is| has)?(?: only| just| still)? (?:has|got|gets|averages)
    tows|seats up to|holds|rated for|range(?: is| of)
    good for another|last(?: you)?(?: for| until| to| another)|driven|broken in at
    (?:built|replaced|redone|renovated|remodeled|updated|new|back) in
    every|(?:in|of) (?:late|early|mid)
    january|february|april|june|july|august|september|october|november|december
    since|until|aged?|unit number|route|(?:is|in) unit
    (?:you are|you were) (?:only )?(?:getting|averaging)|(?:old|current|last) \S+ (?:gets|got)
    (?:son|daughter|kid|wife|husband|mom|dad|he|oldest|youngest) (?:is|was|turns|just turned)
    been (?:doing this|selling|here)(?: \w+)? for
    (?:come|stop|swing) by(?: at)?|(?:tomorrow|tonight) at|call me at
    warranty (?:to|through|until|up to)
    score(?: \w+){0,2}
  after: |
    (?:of|in) range
    on (?:it|her|the (?:clock|odometer|dash|engine|motor|body|highway|freeway|original))
    in (?:the )?(?:city|town)
    (?:for the )?mil+e?age
    model|edition|series|rpm
    (?:to|or) (?:# |more )(?:miles|years|minutes|mpg|days|months)
    \w+ (?:street|road|avenue|lane)

# Applies only to a number that can be a time of day: "three thirty".
clock_time:
  before: |
    {day}(?: morning| afternoon| evening| night)?(?: at| around| about| say)+
    (?:come|come over|come out|see you|be here|be there|meet you there) (?:at|by|around)
    (?:showing|viewing|tour|test drive|open house|appointment|walkthrough)(?: \w+){0,2} at
  after: |
    (?:on |this |next )?{day}|(?:this|in the) (?:morning|afternoon|evening)|sharp
    (?:\w+ ){0,2}for (?:a|the|our) (?:showing|viewing|tour|test drive|look|visit|walkthrough)

# Applies only to "twenty-four seven".
continuous_service:
  before: |
    (?:roadside|assistance|support|open|available|staffed|security|concierge|monitored){same_clause}
    (?:reach|call|text) (?:me|us)|covered|on call
  after: |
    (?:\w+ )?(?:roadside|assistance|support|security|concierge|monitoring|service|access|coverage)

monthly_payment:
  before: |
    (?:payments?|monthly|mortgage)(?: (?:is|are|of|at|to|be|would|will|going|out|down))*
    (?:payments?|mortgage)(?: \w+)? (?:comes?|works?|lands?|drops?|stays?|runs?)(?: \w+){0,2}
    over # months(?: ,)? (?:you are|it is|that is|you would be)(?: looking)?(?: at)?
  after: |
    (?:(?:or so|ish|and change) )?{per_month}

# A monthly amount that is no loan payment.
recurring_amount:
  before: |
    (?:dues|hoa|association|fees?|tax|taxes|utilities|insurance|heat|bills?|gas){same_clause}
    (?:rents?|rented|leased|tenants?|upstairs|downstairs|unit|brings? in|sav(?:e|es|ing)){same_clause}
  after: |
    {per_month} (?:in|for|on|from) (?:the )?(?:\w+ )?(?:dues|hoa|association|fees|rent|tax\w*|gas)

trade_in:
  before: |
    (?:trade|trade in|your (?:old|current) \w+)(?: (?:is|worth|at|value|valued|of|for|to|up|be))+
    (?:trade|trade in) (?:comes|came|appraised|appraises|gets|should|would)(?: \w+){0,2}
    (?<!# )(?:for|on) (?:your|the) trade(?: in)?(?: ,)?(?: \w+){1,4}
  after: |
    (?:more )?(?:for|on) (?:your|the|that) (?:trade|old|current)
    for yours|for your {vehicle}|for the old
    (?:on|in) trade|trade in

# Applies only to a sum that is far below the product's price.
implied_trade_in:
  after: |
    for (?:it|(?:the|that) {vehicle})

discount:
  before: |
    (?:knock|knocked|knocking|take|took|taking|shave|shaved|cut) off(?: is)?
    (?:discount|rebate|reduction) of
    (?:come|go|coming|move) down(?: by)?
    (?:come|go) off (?:it|the price|that)
    (?:go|do|give you|came down)(?= another)
    (?:drop|lower|reduce|cut|discount|knock|shave)(?: it| that)?(?: down)?(?: by)?
    (?:drop|lower|reduce|cut|discount|knock) (?:the|my) (?:price|rent)(?: down)?(?: by)?
    (?:bring|mark|take) (?:it|that|the price) down(?: by)?
  after: |
    (?:(?:more|right|straight|a month|per month) )?off(?! (?:\w+ ){0,2}(?:deposit|fee|street))
    discount|rebate|reduction|price (?:cut|drop)
    (?:under|below) (?:the )?(?:list|asking|ask|sticker)
    less(?! (?:than|the|your|half|#))|cheaper|lower

# A discount that applies to the standing offer, not to the list price.
increment:
  before: |
    another|an extra|an additional|a further
    (?:come|go|coming) down(?: by)?
  after: |
    more|less|lower|off (?:of )?that

# A difference that is described, not offered: "that is 1,800 below sticker".
described_difference:
  before: |
    already(?: \w+){0,4}
    that is|which is|it is|we are|you are(?: (?!getting)\w+){0,2}|priced
    you (?:want|wanted|asked for|need)
    (?:came|dropped|reduced|lowered)(?: (?!another)\w+){0,3}$
    (?:they are|costs?|(?:price|theirs|one|quote) is|not worth)(?: \w+)?
    # is
    # would be

other_money:
  before: |
    worth|valued at|value of|(?:cost|costs) (?:me|us)|(?:would|will|alone) (?:cost|run)s?(?: you)?
    (?:deposit|fees?|tax|taxes|dues|hoa|insurance|utilities|bills?)(?: (?:is|are|of|runs?|was))+
    my (?:mortgage|loan|payoff)(?: \w+)?|(?:tenants?|renters?) (?:paid|pays?|(?:is|was) paying)
    (?:credit|allowance|down payment|invoice|(?:my|our) cost|difference|gap) (?:is|of|was)
    (?:i|we|they|owners?|sellers?)(?: \w+)? (?:paid|spent|put|owe|invested)(?: in)?
    (?:bought|got|purchased) (?:it|this|her)(?: \w+){0,2} for
    sav(?:e|es|ing)(?: you)?|los(?:e|ing)
    (?:throw|throwing|toss) in|put(?:ting)? down|financ(?:e|ing)
    (?:rents|rented)(?: it)?(?: out| now)? (?:for|at)|brings in
    between(?: # and)?
    (?:i will|we will|i can|if you|and|plus) (?:pay|cover|waive|split) the
    (?:deposit|fees?)(?: (?:will|would|be|to|down|at|is|stays|of))+
    valued (?:it|this|her) at|books (?:for|at)
    (?:#|bill|week|month|day|up) (?:becomes|turns into)|(?:lender|bank) (?:will|would|can) go(?: up)? to
  after: |
    (?:(?:security|pet|cash|doc|closing|repair) )?(?:deposit|fee|credit|allowance|grant)
    down(?! from| to)|up front|value|worth|towards?|apart|more(?! or)|less than
    in (?:\w+ )?(?:upgrades|repairs|savings|work|gas|fuel|taxes|fees|costs|extras|equity|parts)
    (?:a|per|an) (?:year|week|hour|day|night|gallon|tank|square|foot)
    (?:gift|gas) card|(?:after|net of) (?:your|the) (?:trade|down payment|deposit)
    (?:under|below|above|over) (?:the |my )?(?:\w+ )?(?:market|book|kbb|invoice|price|cost|what)
    into (?:it|the|this)|in (?:the |it )?(?:\w+ )?alone
    (?:move in|title|application|cleaning|transfer|admin|registration|delivery) (?:fee|cost|charge)

rival:
  before: |
    (?:sold|went|closed|appraised|appraises)(?: \w+){0,3} (?:for|at)
    (?:next door|down the (?:street|road|block)|across (?:town|the street)|elsewhere){rival_gap}
    other (?:dealers?|dealerships?|places?|lots?|guys?|ones?|cars|houses?|homes?|units){rival_gap}
    (?:other|another) (?:buyers?|offers?|dealer|couple|guy|person){rival_gap}
    (?:competitors?|comps?|comparables?|similar \w+|same (?:car|vehicle|model|house)){rival_gap}
    (?:blue ?book|kbb|kelley|zillow|anywhere else|others|someone|somebody){rival_gap}
    (?:blue ?book|kbb|book value)(?: value| price)? (?:on|for) (?:this|it)(?: \w+){1,2}
    (?:a new one|new ones|brand new (?:it|these|they|this)){rival_gap}
    (?:turned down|have|had|got|gotten) (?:an? |\w+ )?offers? (?:of|for|at)
    offered me|been offered|turned down|(?:quoted|they offered|they told)(?: you)?
    (?:these|they(?! (?:might|would|may|will)\b)|those|most|other)(?: \w+){0,4} (?:go|going|sell|selling|run|rent|list) for
    (?:see|seen|saw|found|they have|they \w+ have) (?:it|them|these|one) (?:for|at)
    (?:average|typical|going) (?:rent|price|rate){rival_gap}
    their (?:price|quote)(?: \w+)?|market(?: value)? is
    (?:dealer\w*|carmax|carvana)(?: \w+)? (?:give|gave|pay|offer|offered)(?: me)?
    (?:have|had|got|gotten|getting) (?:\S+ ){0,2}offers(?: (?:of|for|at|above))?
    (?:applicants?|people|buyers?)(?: \w+)? (?:willing|ready|offering)(?: to pay)?
    (?:around here|in (?:this|the) area|nearby) (?:are|is|go for|run|start at)
    (?:not|never|luck) (?:going to )?(?:find|finding)(?: \S+){0,4} (?:for|at)
  after: |
    (?:brand )?new$|when (?:it was )?new|quote
    elsewhere|(?:anywhere|somewhere) else|across town|down the (?:street|road)
    you (?:could|can) (?:get|find|rent|buy) an?|is what (?:the )?\w+ (?:offered|quoted)
    (?:at|from) (?:the other|another|other|them)
    is what (?:\w+ ){1,3}(?:give|gave|pay) me|and up$

buyer_bid:
  before: |
    you(?: \w+)? (?:said|mentioned|offered|told me)|did you say
    you (?:are|were) (?:offering|saying|capped at|thinking|hoping for)
    (?<!do )(?<!if )you want(?:ed)?(?: it for| to (?:pay|be|stay|spend)(?: at)?)?
    (?:appreciate|thanks for|thank you for)(?: \w+){0,2} (?:offer|offering)(?: of)?
    you need to (?:be|stay)(?: at)?
    so you (?:can not|will not|do not want to)(?: \w+){1,3}
    your (?:budget|offer|number|bid|limit|max|ceiling)(?: (?:is|of|was|at))?
    (?<!stretch your )budget(?: (?!i\b|we\b|how\b|what\b|,)\S+){0,4}
    (?<!manager )(?<!owner )(?<!just )(?<!he )(?<!boss )(?:approved|qualified)(?: \w+){0,2}|stay under
    (?:hoping|trying|planning|looking) to (?:spend|pay)
    where did(?: \w+){0,2}|how did you(?: \w+){1,3}|i hear you (?:on|at)
  after: |
    is (?:your|where you|what you)
    (?:is )?(?:the|a|your) (?:\w+ )?(?:ceiling|limit|budget)
    (?:really )?all you (?:have|got|can)
    (?:that )?you (?:offered|mentioned|suggested|proposed)
    (?:really |honestly )?(?:the (?:most|best|highest) you|your (?:best|max|final|top|limit))

rejected:
  before: |
    (?<!why )(?<!^is ){negation}{modal}
    {negation}{modal} (?:do|go|take|accept|get|come|sell|let|make|give|drop|meet|match){particles}
    {negation}{modal} (?:swing|knock|doing|taking|selling|going|say|work|agree|approve){particles}
    {negation}(?: \w+){0,2} (?:letting|selling|parting|dropping|going){particles}
    (?:would love|wish i could)(?: to)?(?: \w+){1,3}|you keep saying
    {negation}{modal} (?:rent|lower|reduce|offer){particles}
    {negation}{modal} (?:get|bring|talk|move) (?:them|him|her|(?:the|my|our) \w+){particles}
    not (?:think|sure|believe|know if)(?: that)?(?: \w+ (?:can|could|would|will) \w+{particles})?
    (?<!less )(?<!lower )than|better then|instead of
    you are asking(?: \w+){0,4}|(?:not|no deal) (?:at|for)
    no can do(?: on| at| for)?|no (?:go|thanks) (?:on|at|to)|(?:say|said|saying) no to
    not (?:\w+ )?(?:interested|know|sure|comfortable|happy) (?:in|about|at|with)
    (?:have to|will|must) (?:pass on|decline|turn down|reject|refuse)
    (?:los(?:e|ing) money|a loss|giving it away|under ?water|in the hole) (?:at|for|with)
    why would (?:i|we|they) \w+{particles}
    (?:kill|fire|shoot|forgive) me if i \w+{particles}
    (?<!not )(?:hard|difficult|tough|crazy|nuts|foolish|silly|reluctant|hate)(?: time| for me)? (?:to|with){same_subject}
    {negation} (?:really )?(?:want|like|plan|planning|looking|prepared|ready) (?:to|on){same_subject}
  after: |
    {verdict} (?:low|lower|below|under|less than|tough|rough|light|steep|stretch|far|short|half)
    {verdict} (?:insult\w*|ridiculous|impossible|lowball|joke|out of the question|non starter)
    {verdict} not (?:going|work|enough|possible|happen\w*|cut|do|doable|something|realistic)
    (?:\w+ ){0,6}but (?:i can not$|it is impossible)|no can do|(?:, )?i am under ?water
    (?:but )?i (?:have|will have) to (?:decline|pass|say no)
    {verdict} not (?:fly|get|cover|close|even|acceptable|an option)
    (?:[,?] (?:no , )?that )?(?:just )?does not
    (?:[,?] )?(?:no way|no thanks|no$|nope)
    (?:[,?] )?i (?:just )?can not(?: do| go)?(?: that| it| there)?(?: low)?$
    puts me (?:under|below)|(?:, )?(?:i|we|they)(?: \w+){0,2} (?:lose|losing)
    {verdict} (?:(?:long )?ways? (?:off|from)|no$|no from|no go|hard (?:no|pass))
    {verdict} (?:(?:big|huge) )?(?:drop|cut|loss|hit)|hurts|stings
    is (?:# |\w+ )?(?:under|below|less than|short of) (?:\w+ ){0,2}(?:asking|list|price)
    (?:, )?(?:i|we|they) (?:would|will|am|are) (?:\w+ )?(?:rather|sooner|giving|under ?water)
    (?:[,?] )?(?:lol|haha|ha|are you (?:serious|kidding|joking|crazy)|come on$|seriously)
    (?:is|way)(?: \w+){0,2} to (?:low|little)
    is (?:\w+ ){1,3}(?:, )?but (?:i|we) (?:\w+ ){0,3}(?:pass|decline|more|better)

# A complete refusal, so that the number after it is a counteroffer: "can't do it, twenty-four".
complete_refusal:
  before: |
    not (?:do it|get there)(?: (?:my )?(?:friend|sir))?|^no way

# The seller agrees to a number, even one that is also quoted or complained about.
accepted:
  before: |
    (?:i|we) (?:will|can|would) (?:accept|take|match) (?:your|the|that)(?: offer| price)?(?: of)?
  after: |
    works for (?:me|us)|is (?:fine|acceptable|okay)
    (?:[,?] |and )(?:okay , |yes , )?(?:i accept|i can do that|that works|deal$)
    (?:\w+ ){1,7}(?:, )?but (?:i will take it|i accept|okay|fine)
    (?:\w+ ){1,7}(?:, )?(?:but )?i (?:can|will) (?:agree|accept|live with)(?: to)?(?: it| that)?$

minimum:
  before: |
    (?<!you can )(?<!you will )(?:{negation}|nothing|no){same_clause} (?:lower|less|better) th[ae]n
    (?<!you can )(?<!you will )(?:{negation}|nothing|no){same_clause} (?:below|under|past)
    (?<!# is the )(?<!# is my )(?:lowest|best|least|bottom|minimum|floor|final)(?: (?!but\b|not\b)\w+){0,7}
    (?:anything|offers?) (?:under|below|less than)
  after: |
    minimum|is (?:\w+ )?as low
    is (?:\w+ )?(?:the|my|our) (?:\w+ )?(?:lowest|best|least|bottom|floor|final)

former_price:
  before: |
    (?<!said )(?<!gave )(?<!number )(?<!offer )(?:was|were)(?: (?:listed|priced|at|for))*
    (?:had it|originally|started|initially)(?: (?:listed|priced|up|at|for))*
    from|off(?: of)?(?: the)?
    msrp(?: \w+)?|retails?(?: \w+)?|(?:normally|usually)(?: \w+){0,2}
  after: |
    originally|initially|at first

list_price:
  before: |
    (?:list|lists|listed|listing|sticker|asking|ask)(?: (?:price|is|it|at|for|says|of))*
    (?:was|were) (?:\w+ )?(?:hoping|looking)(?: for| to get)?
  after: |
    (?:is the )?(?:list|sticker|asking)

offer:
  before: |
    (?:i|we)(?: can| could)? (?:get|bring) (?:you|them|(?:the|my|our) \w+)(?: down)?(?: to)?
    {offerer}(?: \w+ly| just| even| still| maybe| perhaps)? (?:do|go|take|accept|offer|say|pay|manage|swing)
    (?:get|got|talk|talked|bring) (?:the|my) (?:sellers?|owners?|manager|boss)(?: down)? (?:to|into)
    (?:i|we|you|they) (?:can|could) (?:\w+ )?stretch to
    (?:manager|boss|he|she|sellers?|owners?) (?:just )?(?:approved|okayed)
    (?:they|sellers?|owners?) (?:might|would|may|will) go for
    (?:offer|give) (?:you|me)
    (?:make|made|call) (?:it|that)|(?:how|what) a?bout|live with
    (?:be|are) paying|set you back|say to|counter
    (?:come|go|get)(?: \w+)? up to
    (?:down|drop|lower|reduce|go|come|comes|get|price|it|that|you) to
    (?:meet|settle|close|agree|deal|firm){object} (?:at|on|with|to)
    (?:hold|stay|stick)(?:ing)?{object} (?:at|with|to)
    (?:done|shake|land|you in|counter|priced|write|yours|steal){object} (?:at|for|on|with)
    (?:sell|selling|go|have it|offer|offering|do|take|give|get|rent|part with){object} (?:at|for)
    (?:price|offer|number|total|counter|rent)(?: (?:is|was|of|would|will|be|today|now|stays))+
    i (?:said|mean|meant|need|want)(?: was)?|sorry|wait|new price
    i am (?:at|saying|thinking|offering)|we are (?:at|looking at)|(?:looking|going) for
    (?:if|say) (?:i|we) (?:did|said|went|got)
    (?:puts|brings|gets|takes) (?:it|you|us) (?:at|to)
    would (?:consider|want|need)|(?:need|have|got) to (?:get|have)
  after: |
    (?:, )?and (?:it is yours|we have a deal|we are done|i will|you|we)
    (?:, )?it is(?: then)?(?:$| ,)
    (?:, )?(?:out the door|even$|flat|firm|final|cash|all in|deal|today|take it|if you)
    works?|get it done|sounds? (?:good|fair)|tops|any (?:closer|better)
    be (?:comfortable|doable|okay|all right|fair|better|easier)
    (?:, )?(?:would you like to|do you want to|shall we) (?:go ahead|sign|write|buy|make an offer)
    (?:, )?you would (?:be|pay)(?: \w+){0,2} # {per_month}
    is (?:\w+ ){0,2}(?:fair|fine|doable|my|price|bargain|steal|deal)

# The sentence is about the number and does not ask it. Applies only without `offer` wording.
remark:
  before: |
    (?<!why )(?<!if ){negation}{same_subject}
    (?:you|they|he|she|who|tenants?|neighbors?)(?: only| all| just)? (?:have|has|pay|pays|got)
    (?:ask|check with|talk to) (?:the|my) \w+ about
  after: |
    (?:is|was|would|will|might|seems|sounds|feels) (?!(?:(?!not )\w+ ){0,4}{approval}\b)\w+
    (?:(?!and |if |with |i )\w+ ){1,3}(?:is|would be) (?:stealing|robbery|too|not|crazy|a joke)
    (?:i|we|they) (?:\w+ )?not

# Wording that fits an offer, but also an age, a count or a measurement.
weak_offer:
  before: |
    ^|,|it is|that is|at|for|be
    okay|so|yes|yeah|no|fine|well|right|but|today
