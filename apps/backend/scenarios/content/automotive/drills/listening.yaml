- id: auto-say-it-back
  situation: ignoredConcern
  title: Say it back
  prompt: The buyer shares a bad memory. Show that you heard it.
  persona_id: tasha-greene
  buyer_line: My last car broke down twice on the way to work. I nearly lost my job.
  model_line: That's a lot of stress. So what you need most is a car that gets you to work every single day.
  rubric:
    moves: [reflect]
    tip: Say the worry back in your own words before you sell anything.
    keywords: [break down, breakdown, job, work, reliable, reliability, depend, dependable, count on, stress, stressful, stranded, scary, livelihood, trust]
- id: auto-burned-before
  situation: ignoredConcern
  title: Burned by a dealer
  prompt: The buyer expects a trick. Don't get defensive.
  persona_id: travis-boone
  buyer_line: Last time, the dealer snuck two thousand in fees onto the contract.
  model_line: I'd be angry too. It sounds like you want every number up front, with no surprises.
  rubric:
    moves: [reflect, ask_open]
    tip: Name how that felt and what they want this time.
    keywords: [fees, surprise, up front, upfront, trust, burned, hidden, blindsided, ambushed, angry, wary, every number, line by line, frustrating, cautious, charges, guard, cheated, tricked, transparent, transparency]
- id: auto-new-baby
  situation: ignoredConcern
  title: Hear the feeling
  prompt: There's a feeling under the facts. Name it.
  persona_id: joy-tanaka
  buyer_line: My niece will be riding with me, and she's only two. I keep reading crash reports at night.
  model_line: It sounds like keeping her safe matters more than anything else about this car.
  rubric:
    moves: [reflect]
    tip: Name what they're afraid of before you reach for a safety rating.
    keywords: [safe, safety, protect, niece, precious, worry, little one, responsibility, crash, peace of mind]
- id: auto-sum-it-up
  situation: ignoredConcern
  title: Sum it up
  prompt: The buyer gave you three things. Play them back.
  persona_id: amar-singh
  buyer_line: It has to fit my narrow garage, take the dog, and not cost a fortune in gas.
  model_line: So it's narrow enough for the garage, roomy enough for the dog, and easy on gas. Did I miss anything?
  rubric:
    moves: [reflect]
    tip: Repeat all three needs, then check that you got them right.
    keywords: [garage, dog, gas, fuel, narrow, compact, pup, small, mileage, economical, efficient, mpg]
    min_keyword_count: 3
- id: auto-answer-the-mileage
  situation: ignoredQuestion
  title: Answer the question
  prompt: The buyer asked twice. Give a straight answer.
  persona_id: frank-dolan
  buyer_line: You still haven't told me. How many miles are on it?
  facts: ["62,000 miles", Full service record]
  model_line: Sorry about that. It has 62,000 miles, with a full service record. How does that compare with what you wanted?
  rubric:
    moves: [state_fact]
    tip: Give the number first. Anything else can come after it.
    keywords: [miles, mileage]
    fact_keywords: ["62,000", "62", sixty two]
- id: auto-accident-question
  situation: ignoredQuestion
  title: The awkward question
  prompt: The honest answer isn't perfect. Give it anyway.
  persona_id: gloria-stanton
  buyer_line: Has this car ever been in an accident?
  facts: [Rear bumper replaced in 2023, No frame damage]
  model_line: Yes, a minor one. The rear bumper was replaced and the frame wasn't touched. Would you like to see the report?
  rubric:
    moves: [state_fact]
    tip: Say yes, say what was repaired, and offer the report.
    keywords: [accident, report, history]
    fact_keywords: [bumper, fender bender, rear end]
- id: auto-out-the-door
  situation: ignoredQuestion
  title: “What's the total?”
  prompt: The buyer wants one number. Don't dodge.
  persona_id: amar-singh
  buyer_line: Forget the monthly payment. What's the total, out the door?
  facts: ["$28,900 out the door", Includes tax and title]
  model_line: It's $28,900 out the door, and that includes tax and title. Would you like it in writing?
  rubric:
    moves: [state_fact]
    tip: Say the total plainly, and what it includes.
    keywords: [total, out the door, payment, tax, title]
    fact_keywords: ["28,900", twenty eight thousand nine, twenty eight nine, "28.9"]
    asking_price: 2890000
- id: auto-overwhelmed
  situation: monologue
  title: You lost them
  prompt: You've talked too long. Hand the turn back.
  persona_id: mateo-cruz
  buyer_line: I'm sorry, you lost me somewhere around the torque converter.
  model_line: That's my fault, I got carried away. What's the one thing you most want to know?
  rubric:
    moves: [ask_open]
    tip: Own it in a few words, then ask what they care about.
    keywords: [jargon, technical, matters, carried away, simple, drive]
- id: auto-credit-embarrassed
  situation: ignoredConcern
  title: A hard thing to admit
  prompt: The buyer is embarrassed. Make it safe to go on.
  persona_id: tasha-greene
  buyer_line: I should tell you, my credit took a hit a while back. I'm afraid you'll turn me down.
  model_line: Thank you for telling me. It sounds like you're worried about being turned down, so let's look at it together first.
  rubric:
    moves: [reflect, ask_open]
    tip: Thank them and name the fear. Don't promise an approval.
    keywords: [credit, turned down, rejected, approved, afraid, nervous, worried, rough year, hard year, tough, judge, financing, easy to say]
- id: auto-feels-pushed
  situation: pressure
  title: “Stop pushing me”
  prompt: You pushed too hard. Repair it.
  persona_id: wren-calloway
  buyer_line: You're being really pushy, and I don't like it.
  model_line: You're right, and I'm sorry. We'll go at your pace. What would be useful to you now?
  rubric:
    moves: [ease_off]
    tip: Apologize without a “but”, and give them back control.
    keywords: [pushy, pace, pressure, decision]
