- id: auto-cheaper-across-town
  situation: earlyDiscount
  title: “It's cheaper across town”
  prompt: The buyer has a lower quote.
  persona_id: marcus-bell
  buyer_line: I can get the same truck for two grand less across town.
  facts: ["List $38,500", Tow package included, 5-year warranty]
  model_line: That's worth a look. What does their price include?
  rubric:
    moves: [ask, hold]
    tip: Find out what the other quote includes before you touch your price.
    keywords: [quote, include, same, trim, fees, writing, compare, mileage, their price, out the door]
    fact_keywords: [tow package, warranty, side by side, apples to apples, line by line]
    asking_price: 3850000
- id: auto-price-too-high
  situation: earlyDiscount
  title: “The price is too high”
  prompt: The buyer says the price is too high.
  persona_id: dana-okafor
  buyer_line: Twenty-six thousand? That's too much.
  facts: ["List $26,000", 5-year warranty, One owner]
  model_line: I hear you. What were you comparing it with?
  rubric:
    moves: [ask, hold]
    tip: Ask what “too much” is measured against before you move.
    keywords: [compare, budget, expect, total, monthly, payment, too much, in mind]
    fact_keywords: [warranty, one owner]
    asking_price: 2600000
- id: auto-best-price
  situation: earlyDiscount
  title: “What's your best price?”
  prompt: The call has just begun. Don't bid against yourself.
  persona_id: frank-dolan
  buyer_line: Let's skip the dance. What's your best price?
  facts: ["List $31,000", Priced at the local average, New tires]
  model_line: It's $31,000, right at the local average and with new tires. What do you need it to do for you?
  rubric:
    moves: [ask, hold]
    tip: Stand on the list price, then ask what they need the car for.
    keywords: [right car, right one, need, fit, budget, driven]
    fact_keywords: [average, market, new tires]
    asking_price: 3100000
- id: auto-lowball
  situation: earlyDiscount
  title: Answer a lowball
  prompt: The buyer opens far below your lowest price.
  persona_id: frank-dolan
  buyer_line: I'll give you nineteen thousand for it, right now.
  facts: ["List $24,000", "Your lowest $22,000", Certified with warranty]
  model_line: I appreciate the offer, but I can't get there on a certified car. How did you arrive at that number?
  rubric:
    moves: [ask, hold, trade]
    tip: Turn it down calmly and ask where their number came from.
    keywords: [number, based on, arrive, come up, figure, closer]
    fact_keywords: [certified, warranty]
    asking_price: 2400000
    floor_price: 2200000
    buyer_offer: 1900000
- id: auto-trade-for-discount
  situation: earlyDiscount
  title: Give to get
  prompt: You have room to move. Get something back for it.
  persona_id: ruth-lindqvist
  buyer_line: I do like it. Could you take five hundred off?
  facts: ["List $22,000", "Your lowest $20,500"]
  model_line: If I can take $300 off, are you ready to sign today?
  rubric:
    moves: [trade]
    tip: Put an “if” on it, and name what you want in return.
    keywords: [five hundred, sign, today, finance]
    asking_price: 2200000
    floor_price: 2050000
    buyer_offer: 2150000
- id: auto-split-the-difference
  situation: earlyDiscount
  title: “Let's split the difference”
  prompt: You've already come down once. The buyer wants half the gap.
  persona_id: travis-boone
  buyer_line: You're at twenty-nine, I'm at twenty-seven. Let's just split the difference.
  facts: ["Your offer $29,000", "Your lowest $27,500", New brakes and tires]
  model_line: I've already moved once. If you sign today, I can do $28,700.
  rubric:
    moves: [trade, hold, ask]
    tip: Move less than half, and only in return for a commitment.
    keywords: [split, gap, middle, sign]
    fact_keywords: [brakes, tires]
    asking_price: 2900000
    floor_price: 2750000
    buyer_offer: 2700000
- id: auto-nibble
  situation: earlyDiscount
  title: One more thing
  prompt: The price is agreed. Now the buyer wants a freebie.
  persona_id: joy-tanaka
  buyer_line: Oh, and you'll throw in the winter tires too, won't you?
  facts: ["Agreed $23,400", Winter tires cost $450]
  model_line: They're not in the price we agreed. If you finance with us, I can include them.
  rubric:
    moves: [trade, hold]
    tip: Keep the deal as agreed, or trade the tires for something you want.
    keywords: [tires, finance, agreed]
    fact_keywords: [not included, not in the price, not part, separate, at cost, price we agreed, are extra, can not throw, can not include]
    asking_price: 2340000
- id: auto-payment-too-high
  situation: earlyDiscount
  title: The payment is too high
  prompt: The objection is the payment, not the price.
  persona_id: tasha-greene
  buyer_line: Four-forty a month is more than I can manage.
  facts: ["List $26,000", Quoted over 60 months, 72 months available]
  model_line: Let's work on the payment, then. What would feel comfortable each month?
  rubric:
    moves: [ask, state_fact]
    tip: Ask what payment works, then adjust the term or the down payment, not the price.
    keywords: [payment, month, comfortable, down, term, budget]
    fact_keywords: ["72", seventy two, longer term, longer loan, down payment, more down, stretch, extend]
    asking_price: 2600000
- id: auto-trade-in-value
  situation: ignoredConcern
  title: “My trade is worth more”
  prompt: The buyer is insulted by your appraisal.
  persona_id: travis-boone
  buyer_line: Six thousand for my trade? The internet says it's worth eight.
  facts: ["Appraised at $6,000", Needs tires and brakes]
  model_line: I'd ask the same thing. Ours allows for the tires and brakes it needs. What condition did you enter online?
  rubric:
    moves: [ask, state_fact]
    tip: Show how you reached your figure, or ask how they reached theirs.
    keywords: [online, site, condition, estimate, appraisal, retail, private]
    fact_keywords: [tires, brakes, walk you through, go through, show you how]
- id: auto-threatens-to-walk
  situation: pressure
  title: “Match it or I walk”
  prompt: The buyer gives you an ultimatum. Stay calm.
  persona_id: samuel-mensah
  buyer_line: Thirty even, or I'm walking out that door.
  facts: ["Your offer $32,000", "Your lowest $31,000", 3 years of service included]
  model_line: I'd hate to lose you, and I can't get to thirty. Apart from the price, is this the car you want?
  rubric:
    moves: [ask, hold, trade]
    tip: Don't cave and don't push back. Give your reason, or ask what is behind the number.
    keywords: [price, number, only thing, right car, car you want, gap]
    fact_keywords: [service]
    asking_price: 3200000
    floor_price: 3100000
    buyer_offer: 3000000
- id: auto-cash-discount
  situation: earlyDiscount
  title: “I'm paying cash”
  prompt: The buyer expects a reward for paying cash.
  persona_id: ruth-lindqvist
  buyer_line: I'm paying cash, so I assume there's a discount for that.
  facts: ["List $19,500", Same price for cash or loan, Inspected and certified]
  model_line: Cash makes it quick, but the price is the same either way, because it's inspected and certified. How soon would you like it?
  rubric:
    moves: [hold, trade]
    tip: Say kindly that the price is the same, and remind them what it buys.
    keywords: [cash, loan, finance]
    fact_keywords: [same, either way, inspected, certified, does not change]
    asking_price: 1950000
