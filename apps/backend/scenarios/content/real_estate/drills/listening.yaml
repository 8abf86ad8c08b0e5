- id: home-lost-bidding-war
  situation: ignoredConcern
  title: Behind the shrug
  prompt: The indifference is armor. Name what's under it.
  persona_id: nadia-rahim
  buyer_line: We lost the last one in a bidding war. I don't get attached anymore.
  model_line: It sounds like losing that one really hurt, and you don't want to go through it again.
  rubric:
    moves: [reflect]
    tip: Name the disappointment before you talk about this house.
    keywords: [losing, lost, hurt, sting, stung, hopes, attached, disappointing, disappointment, let down, rough, tough, heartbreaking, guard, protect, bidding, painful, heart]
- id: home-commute-aside
  situation: ignoredConcern
  title: The throwaway remark
  prompt: They say it doesn't matter. It does.
  persona_id: nadia-rahim
  buyer_line: The commute's whatever. I only miss bedtime with the kids four nights a week.
  model_line: Four nights is a lot. It sounds like getting home for bedtime is what a move would really be about.
  rubric:
    moves: [reflect]
    tip: Say back the part about bedtime. That's the real reason to move.
    keywords: [bedtime, kids, four nights, commute, family, evenings, home earlier, tuck]
- id: home-money-pit
  situation: ignoredConcern
  title: Once bitten
  prompt: Show that you heard the fear.
  persona_id: sylvia-thornton
  buyer_line: Charming, sure. Our last charming house needed forty thousand in repairs.
  model_line: Ouch. So charm is no use to you unless you know there are no expensive surprises behind it.
  rubric:
    moves: [reflect, ask_open]
    tip: Say the fear of surprise repairs back to them.
    keywords: [repairs, surprises, forty thousand, money pit, burned, charm, wary, condition, expensive, solid, painful]
- id: home-two-wish-lists
  situation: ignoredConcern
  title: Two wish lists
  prompt: They want different things. Sum up both.
  persona_id: rosa-quintero
  buyer_line: I want to walk to things. My partner wants a big yard. So we'll probably do nothing.
  model_line: So you want to walk to things, your partner wants a yard, and neither of you should have to lose. Is that right?
  rubric:
    moves: [reflect]
    tip: Play back both wishes without taking a side.
    keywords: [walk, walkable, walkability, yard, partner, both, stuck, outdoor, land, garden, space, torn, compromise]
    min_keyword_count: 2
- id: home-hoa-fee
  situation: ignoredQuestion
  title: The monthly dues
  prompt: It's a big number. Say it anyway.
  persona_id: yvonne-carver
  buyer_line: Yes, lovely view. What are the monthly dues?
  facts: [Dues are $450 a month, "They cover heat, water and the roof"]
  model_line: They're $450 a month, and that covers heat, water and the roof. What do you pay for those now?
  rubric:
    moves: [state_fact]
    tip: Give the figure first, then what it covers.
    keywords: [dues, fees, month, cover]
    fact_keywords: ["450", four fifty, four hundred fifty, four hundred and fifty]
- id: home-days-on-market
  situation: ignoredQuestion
  title: “Why hasn't it sold?”
  prompt: A pointed question deserves a straight answer.
  persona_id: victor-petrov
  buyer_line: It's been listed a while, hasn't it? How long, exactly?
  facts: [Listed 74 days, First buyer's loan fell through]
  model_line: Seventy-four days. It was under contract, and the buyer's loan fell through. Does that raise any questions for you?
  rubric:
    moves: [state_fact]
    tip: Give the number of days and the reason.
    keywords: [listed, days, market]
    fact_keywords: ["74", seventy four, fell through, two and a half months]
