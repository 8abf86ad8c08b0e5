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
    Where did it happen?: Out on the highway, miles from any exit.
    Was there any warning? Were there any signs?: A little knocking that week. I turned up the radio.
    How did you get home?: The tow truck driver dropped me off. He was very kind.
    Why were you driving at three?: They'd sent me home early, for once. Lucky me.
    How much was the repair? What did the shop quote?: They wanted $5,000 for an engine.
    How much was the tow?: The tow was $240.
    What scared you most? What was going through your mind?: The trucks going by so close. I kept thinking about Theo.
    Did you miss work? Did you miss a shift?: I missed one shift, and I felt awful about it.
  fuel-cost:
    What mileage did it get?: The old car got about twenty-two to the gallon.
    How much is a fill up? What does a tank cost?: About $40 each time.
    What would you do with the savings? What would you do with the extra money?: Theo wants to go to soccer camp. That would about cover it.
  icy-roads:
    Is everyone okay?: I didn't hit anything, thank goodness.
    How did you slide through the red light? Did you hit anything?: I hit the brakes and nothing happened. Luckily nobody was coming.
    Did the old car have snow tires?: No, just regular tires and front wheel drive.
    Can you stay home when it snows? Can you call out?: Snow days are our busiest nights. I have to go.
  current_vehicle:
    How old?: It was fourteen years old.
    How many miles are on it?: It had about two hundred thousand miles.
    What did you like about it?: It was small and easy to park.
  work:
    Where is that? Which hospital?: I'm at County General, in the emergency room.
    What shifts do you work? What are your hours?: Seven at night to seven in the morning.
    Do you like nights? Why do you work nights?: It pays a bit more, and I'm home to get Theo off to school.
    How was your shift? Was it a busy night?: Busy. I ate my dinner at five in the morning.
    When do you sleep?: From nine to about two, if the neighbors allow.
    What made you become a nurse? How did you get into nursing?: My mom was one. I never really considered anything else.
    What do you love about nursing? Do you enjoy it?: People come in on their worst night, and I get to make it better.
    What happens if you are late? What happens if you miss a shift?: Somebody who's been up twelve hours has to stay. I hate doing that.
  commute:
    How many miles is it? How far is it?: It's about fifty miles each way.
    How often? Is that every day?: It's four nights a week, sometimes five.
    Why so far? Why not move closer?: Theo's school and my mom are both here. So I drive.
    Is there traffic? How is the traffic?: Hardly any. It's just me and the trucks.
    Do you get tired? Are you sleepy after a shift?: Some mornings. I keep the window cracked and a podcast on.
    What time do you leave?: I leave about a quarter to six in the evening.
    How many miles a week? How many miles a year?: About four hundred a week, so twenty thousand a year.
  family:
    How old?: My son Theo is nine.
    What is your son's name?: His name's Theo.
    What is Theo into? What does your son like?: Soccer and sharks. He knows a lot about sharks.
    What grade is he in?: He's in fourth grade.
    Who watches Theo? Who looks after your son?: My mom sleeps over on my work nights.
    Does your mom live nearby? Does your mom live with you?: She's ten minutes away. I'd be lost without her.
    What does Theo think? Is your son excited?: He's only asked if it has cup holders in the back.
  alternatives:
    How much is it?: The sedan was about $19,000.
    Why not the sedan?: All those miles made me nervous.
    Did you drive the sedan? Did you see it in person?: I only saw the pictures.
  hidden_fact:
    How much is it?: The rental is $55 a day.
    Can you extend it?: I can't afford another week of it.
    Can you borrow a car? Could your mom drive you?: My mom doesn't drive anymore, and my brother needs his.
    Is there a bus? Could you take a cab?: No bus goes that far, and a cab would cost more than I make.
    When is your next shift?: Saturday night, so I'm cutting it close.
  hobbies:
    What position does he play? Is he good at soccer?: He's the goalie. I watch through my fingers.
    Which lake? What do you do at the lake?: Silver Lake. We rent a canoe and mostly go in circles.
    Do you drive the team? Do you carpool?: Now and then I take a couple of his friends.
  decision_makers:
    What does your brother think? What does your brother say?: He says to buy a truck. He says that about everything.
    Does your brother know cars? Is your brother a mechanic?: He watches videos about them. It's not the same.
  technology:
    Which podcasts? What podcasts do you listen to?: Cooking shows, mostly. Nothing medical.
  priorities:
    What counts as dependable? How do you define dependable?: I turn the key and it goes, and I never think about it.
  past_experience:
    How did it go with the neighbor? Was the neighbor's car good?: It was fine for years. She threw in a snow brush.
  financing:
    What is your credit score?: Around seven forty, last I looked.
  monthly_payment:
    How much did the rent go up?: It went up $150 a month.
