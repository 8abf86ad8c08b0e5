product_id: corvane-trail-hybrid
public_name: Dana Okafor
role: Night-shift nurse
stated_need: I need something dependable for a long commute.
pronouns: she
portrait: {head: bun, skin_color: d08b5b, clothing_color: 8fa7df, background_color: ddd6fe}
voice: {name: slt, pitch_shift: 1.0, duration_stretch: 1.0}
difficulty: 1
temperament: warm
budget_max: 2520000
max_hard_push_count: 4
opening: Hi, I'm Dana. I'm calling about the Trail Hybrid. I need something dependable for a long commute.
small_talk: A little tired, I just got off a twelve-hour shift.
concerns:
  - id: breakdown
    description: Breaking down at night
    topics: [current_vehicle, reliability, past_experience, warranty]
    question: What happened with your last car?
    disclosure: My last car died on the highway at three in the morning. I can't go through that again.
    detail: I sat in the dark for two hours waiting for a tow. I've never been so scared.
    keywords: [stranded, stuck, break down, breaking down, broke down, breakdown, died, side of the road, reliable, reliability, dependable, count on]
    fact_ids: [warranty, one-owner, mileage]
    reaction: Okay, that really helps. I just don't want to end up on that shoulder again.
  - id: fuel-cost
    description: What the commute costs in gas
    topics: [fuel_economy, running_costs, commute]
    question: How much are you spending on gas?
    disclosure: The gas is eating my paycheck.
    detail: I fill up twice a week. It's over $300 a month.
    keywords: [gas, fuel, fill up, filling up, pump, paycheck]
    fact_ids: [mpg]
    reaction: That would cut my gas bill almost in half.
  - id: icy-roads
    description: Icy roads before the plows are out
    topics: [terrain, safety]
    question: What are the roads like in winter?
    disclosure: I drive home before the plows are out, and the ice scares me.
    detail: I slid right through a red light last January.
    keywords: [ice, icy, snow, winter, plows, slide, sliding]
    fact_ids: [all-wheel-drive, safety-rating]
    reaction: I'd feel a lot better on those icy mornings.
hidden_fact:
  description: Her rental car goes back on Friday.
  topics: [timeline, motivation]
  question: How are you getting to work right now?
  hint: I'm getting by until Friday, anyway.
  cues: [friday, getting by, getting to work, get to work, getting around, in the meantime, rental]
  disclosure: The truth is, I'm in a rental and it goes back Friday. After that I have no way to get to work.
  keywords: [friday, rental, miss a shift, this week]
  fact_ids: [ready-today]
  usage_line: It's ready to go today, so you can hand the rental back before Friday.
  reaction: That would be such a relief. I really can't miss a shift.
objections:
  - kind: too_expensive
    line: That's more than I planned on spending.
    detail: I wasn't expecting to buy a car this year, so it all feels like a lot.
    reaction: I guess I'd be paying for some peace of mind.
  - kind: monthly_payment
    line: I'm nervous about what the monthly payment would be.
    detail: Rent just went up. Much over $400 a month and I'd feel it.
    reaction: I think I could fit that in each month.
product_questions:
  - {line: "How many miles are on it?", answer_ids: [mileage]}
  - {line: "Does it have remote start?", answer_ids: [remote-start]}
answers:
  needs: [Mostly it's for getting to the hospital and back., "I drive in for the night shift, so it has to start every time."]
  priorities: [Dependable comes first. I don't care about fancy., "People are counting on me to show up, so I need to count on the car."]
  motivation: [My old car finally quit on me., The shop said it wasn't worth fixing.]
  timeline: [Sooner is better., I don't have much time to shop around.]
  budget: ["I was hoping to stay in the low twenties.", "I could stretch a bit for the right car, but it would have to be worth it."]
  monthly_payment: ["Somewhere around $375 a month would be comfortable.", I haven't had a car payment in six years.]
  financing: ["I'd finance it, with about $3,000 down.", My credit's good. I just haven't applied anywhere.]
  decision_makers: ["It's just me deciding.", "My brother has opinions, but he doesn't get a vote."]
  alternatives: [I looked at one little sedan online., "It was cheaper, but it had ninety thousand miles on it."]
  past_experience: ["I bought my last car used, from a neighbor.", I've never really dealt with a dealership.]
  impression: ["I like it, from what I've seen.", It looks solid without being huge.]
  family: ["It's me and my son, Theo. He's nine.", My mom stays with him while I work.]
  work: ["I'm an emergency room nurse, seven at night to seven in the morning.", "Eleven years now. It's hard, but I love it."]
  commute: ["It's mostly highway, about an hour each way.", It's pretty empty out there at night.]
  pets: "Just a cat, and she hates cars."
  hobbies: [Weekends are sleep and Theo's soccer games., We get up to the lake once or twice a summer.]
  future_plans: I'd keep it ten years if it lets me.
  running_costs: I keep a close eye on what I spend each month.
  safety: "Safety matters, especially with my son in the back."
  condition: "Used is fine, as long as it's been looked after."
  warranty: My last car had no warranty at all.
  maintenance: "I get the oil changed on time, and that's all I know about cars."
  style: I'm not picky about color. It's dark when I drive anyway.
  storage: Groceries and a soccer bag is about all I carry.
  parking: I park outside at home and in the garage at work.
  current_vehicle: [I had a fourteen-year-old hatchback., "I loved that car, right up until the end."]
  trade_in: "The old one's sitting at the shop, if you want it. It doesn't run."
  reliability: Reliability is everything to me.
  fuel_economy: Good mileage is why I'm looking at a hybrid.
  seating: "It's usually just the two of us, sometimes my mom."
  towing: I've never towed a thing in my life.
  terrain: "It's all paved, but our winters are rough."
  technology: "If it plays my podcasts, I'm happy."
  comfort: "After twelve hours on my feet, a warm seat sounds wonderful."
  performance: It only needs enough power to merge.
details:
  breakdown:
    Is everyone okay?: I wasn't hurt, just badly shaken.
    When was that?: That was about two weeks ago.
    What did the mechanic say? What was wrong with it? Was it the engine or the transmission?: The engine seized. The shop said it wasn't worth fixing.
    Did anybody come to help? Who did you call?: Just the tow truck, in the end. Nobody else stopped.
    Were you alone? Was your son with you?: I was all alone out there.
  fuel-cost:
    What mileage did it get?: The old car got about twenty-two to the gallon.
  icy-roads:
    Is everyone okay?: I didn't hit anything, thank goodness.
  current_vehicle:
    How old?: It was fourteen years old.
    How many miles are on it?: It had about two hundred thousand miles.
    What did you like about it?: It was small and easy to park.
  work:
    Where is that? Which hospital?: I'm at County General, in the emergency room.
    What shifts do you work? What are your hours?: Seven at night to seven in the morning.
  commute:
    How many miles is it? How far is it?: It's about fifty miles each way.
    How often? Is that every day?: It's four nights a week, sometimes five.
  family:
    How old?: My son Theo is nine.
  alternatives:
    How much is it?: The sedan was about $19,000.
  hidden_fact:
    How much is it?: The rental is $55 a day.
    Can you extend it?: I can't afford another week of it.
