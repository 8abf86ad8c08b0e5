- id: home-overpriced
  situation: earlyDiscount
  title: “It seems overpriced”
  prompt: A bored remark is still an opening bid.
  persona_id: yvonne-carver
  buyer_line: Four eighty-five seems ambitious. Not that I'm all that interested.
  facts: ["List $485,000", "Two on this street sold above $480,000"]
  model_line: Two homes on this street just sold above $480,000. What are you comparing it with?
  rubric:
    moves: [ask, hold]
    tip: Use the recent sales, or ask what they're comparing it with.
    keywords: [compare, ambitious, expect, seen, in mind]
    fact_keywords: [sold, closed, comps, comparable, went for, recent sales, this street]
    asking_price: 48500000
- id: home-casual-lowball
  situation: earlyDiscount
  title: The casual lowball
  prompt: They toss out a number as if it's a favor.
  persona_id: victor-petrov
  buyer_line: I might go to three fifty, if the sellers are keen to be rid of it.
  facts: ["List $410,000", "Your lowest $390,000", "Appraised at $412,000"]
  model_line: It appraised at $412,000, so that won't get there. How did you arrive at your number?
  rubric:
    moves: [ask, hold]
    tip: Stay level. Give the appraisal, or ask how they reached their number.
    keywords: [number, based on, arrive, figure, closer]
    fact_keywords: [appraised, appraisal, appraiser, valued]
    asking_price: 41000000
    floor_price: 39000000
    buyer_offer: 35000000
- id: home-how-flexible
  situation: earlyDiscount
  title: “How flexible are they?”
  prompt: The buyer is fishing. Protect your sellers.
  persona_id: quinn-ashby
  buyer_line: Just between us, how low would the sellers go?
  facts: ["List $560,000", Priced on recent sales]
  model_line: They priced it on recent sales, and I'll bring them any serious offer. What did you have in mind?
  rubric:
    moves: [ask, hold]
    tip: Give nothing away, and invite them to make an offer.
    keywords: [offer, in mind, worth, number]
    fact_keywords: [recent sales, comps, in writing, serious offer, written offer, can not share, can not speak, not mine to say, can not say, work for the sellers, represent]
    asking_price: 56000000
- id: home-trade-for-closing
  situation: earlyDiscount
  title: Trade price for terms
  prompt: Your sellers want speed. Trade for it.
  persona_id: xavier-monroe
  buyer_line: Take ten thousand off and I might be bothered to think about it.
  facts: ["List $620,000", "Your lowest $605,000", Sellers want to close in 30 days]
  model_line: If you can close in thirty days, I can take $5,000 off. Would that work?
  rubric:
    moves: [trade]
    tip: Offer less than they asked for, and only in return for a fast close.
    keywords: [close, thirty days, ten thousand]
    asking_price: 62000000
    floor_price: 60500000
    buyer_offer: 61000000
- id: home-dated-kitchen
  situation: ignoredConcern
  title: The list of flaws
  prompt: They're running the place down to soften you up.
  persona_id: tessa-novak
  buyer_line: The kitchen's dated, the carpet's tired. I'd have to knock off thirty thousand.
  facts: ["List $375,000", "Updated homes nearby sell for $410,000"]
  model_line: You're right about the kitchen, and it's in the price. Updated homes here sell for $410,000. What would you change first?
  rubric:
    moves: [hold, ask]
    tip: Agree about the flaws, and show that the price already allows for them.
    keywords: [kitchen, carpet, estimate, quote, update, thirty thousand]
    fact_keywords: [updated homes, updated ones, renovated, already, priced in, reflects, "410,000", four ten]
    asking_price: 37500000
    buyer_offer: 34500000
- id: home-other-house
  situation: pressure
  title: “I like another one”
  prompt: They mention a rival house. Don't run it down.
  persona_id: omar-sabry
  buyer_line: There's one on Birch Street for twenty thousand less. I may just take that.
  facts: ["List $450,000", One more bedroom than Birch Street]
  model_line: It's a nice house. What's kept you from making an offer on it?
  rubric:
    moves: [ask, hold]
    tip: Ask how the two compare for them. They're still here for a reason.
    keywords: [birch, compare, other one, offer]
    fact_keywords: [bedroom]
    asking_price: 45000000
