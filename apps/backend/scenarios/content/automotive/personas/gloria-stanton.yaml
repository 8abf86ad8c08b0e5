product_id: pellam-pip
public_name: Gloria Stanton
role: Insurance claims adjuster
stated_need: I want a first car for my sixteen-year-old.
pronouns: she
portrait: {head: mediumBangs2, accessories: glasses3, skin_color: edb98a, clothing_color: 8fa7df, background_color: fecdd3}
voice: {name: slt, pitch_shift: 0.94, duration_stretch: 0.94}
difficulty: 4
temperament: skeptical
budget_max: 1340000
max_hard_push_count: 2
opening: Gloria Stanton. I'm calling about the Pip, for my daughter. I value cars for a living, and that one's priced high.
opening_refuses_price: true
small_talk: Fine, thanks. I have three claims open and ten minutes.
concerns:
  - id: crash
    description: A small car in a crash
    topics: [safety, work]
    question: How important is safety for her?
    disclosure: I see what happens to small cars in a wreck, and I picture her in every one.
    detail: Last week I wrote off a hatchback with a backpack still on the seat.
    keywords: [wreck, crash, accident, protect, protected, keep her safe, small cars, collision, gets hit]
    fact_ids: [airbags]
    reaction: That's the equipment I see in the ones people walk away from.
  - id: washed-title
    description: Hidden flood or crash damage
    topics: [condition, alternatives, past_experience]
    question: What have you found on other used cars?
    disclosure: Half the cheap cars out there have been underwater and cleaned up.
    detail: I pulled back the carpet on one last Sunday and found river mud.
    keywords: [flood, flooded, underwater, damage, salvage, cleaned up, mud, hiding]
    fact_ids: [inspection]
    reaction: Good. I'll read every page of that report, you know.
hidden_fact:
  description: Her daughter was caught doing ninety, and may drive again only with limits.
  topics: [family, technology]
  question: How has your daughter been doing as a driver?
  hint: We had a little incident in October, so she's driving under conditions.
  cues: [incident, october, conditions, as a driver, her driving, what happened]
  disclosure: She got stopped doing ninety in my car. She doesn't drive again unless I can see how fast she's going.
  keywords: [ninety, speeding, how fast, slow her down, ticket, her speed]
  fact_ids: [teen-mode]
  usage_line: Teen mode caps the top speed, and you see exactly how fast Paige drives.
  reaction: She'll hate that. It's perfect.
objections:
  - kind: too_expensive
    line: Book value on that car is well under your number.
    detail: I ran it this morning. You'd have to show me what the book leaves out.
    reaction: The book doesn't account for that, I'll admit.
  - kind: bad_experience
    line: I've caught three dealers lying to me this month.
    detail: One swore a car had never been hit. I had handled the claim.
    reaction: So far your story holds up.
product_questions:
  - {line: "How many miles are on the car?", answer_ids: [mileage]}
  - {line: "Is it all-wheel drive?", answer_ids: [all-wheel-drive]}
  - {line: "What warranty comes with it?", answer_ids: [warranty]}
answers:
  needs: ["School, swim practice and home.", "It's not for road trips, whatever she tells you."]
  priorities: [I want her home in one piece., Everything else is decoration.]
  motivation: [I'm tired of driving to the pool at five in the morning., I've done it for six years.]
  timeline: ["Before swim season, if the car checks out.", "If it doesn't, I'll keep looking."]
  budget: [Twelve thousand is what I consider fair., "I move for evidence, not for charm."]
  monthly_payment: [There won't be a payment., Don't try to sell me one.]
  financing: [Cashier's check., She's paying back a third from lifeguarding.]
  decision_makers: [I decide., She gets to pick the air freshener.]
  alternatives: [I've inspected five cars so far., I brought a flashlight and a magnet.]
  past_experience: [I deal with car lots every week at work., It has not made me trusting.]
  impression: [The photos are fine. Photos usually are., Your pictures don't show the bottom of the car.]
  family: ["It's just me and my daughter, Paige.", "She's bright, and she's sixteen. Those cancel out."]
  work: [I'm an auto claims adjuster., "Nineteen years, mostly total losses."]
  commute: [She'd drive about twelve miles a day., There's one left turn I don't like.]
  hobbies: [I time her swim meets., "And I do crosswords, in pen."]
  future_plans: [It has to get her through college., After that she buys her own.]
  current_vehicle: ["She has nothing, and I have a company sedan.", I'm not handing that over.]
  trade_in: There's no trade.
  pets: One rabbit. It doesn't travel.
  running_costs: I know what a teenager does to a premium.
  safety: Safety is the whole reason I'm being careful.
  condition: I'll be checking the history myself.
  warranty: I read the exclusions first.
  maintenance: She'll learn to check her own oil.
  style: Something bright, so people see her coming.
  accessibility: She's an athlete. She'll manage.
  storage: A swim bag and a backpack.
  parking: The school lot, which is a demolition derby.
  resale_value: It'll be worth nothing when she's done with it.
  reliability: I don't want a call from the side of the road.
  fuel_economy: She buys the gas, so she cares.
  seating: One passenger at most. That's the rule.
  towing: Absolutely no towing.
  terrain: Suburban streets. If it snows, she stays home.
  technology: I like any gadget that's on my side.
  comfort: Her comfort is not my concern.
  performance: The slower, the better.
details:
  crash:
    How often?: I see one most days.
    Is everyone okay?: I don't get told how those end.
    What hit the hatchback? Whose backpack?: A pickup hit it from the side. The driver was seventeen.
    What safety features do you want? Which safety equipment counts?: Side airbags and a strong cabin. That's what decides it.
    Why not a bigger car?: Bigger cars carry more friends, and they roll over.
  washed-title:
    How can you tell? What are the signs?: Silt under the carpet, and rust on the seat bolts.
    What did the seller say? Did you confront them? Did you report it?: He said it was coffee. I reported him on Monday.
    Where was that?: At a lot out on the county road.
    What proof do you need? What would reassure you?: A written inspection, and a history I can check.
  family:
    How old?: Paige is sixteen.
    Does she have her license?: She's had her license since the summer.
    Is she a good driver?: She thinks so.
    What does she want?: She wants a convertible. She's not getting one.
    What is your daughter's name?: Her name is Paige.
    Is this her first car?: Her first, and the last one I'm paying for.
    Is she excited? Does she know about the car? Is it a surprise?: She knows, and she's being suspiciously helpful around the house.
    What grade is she in?: She's a junior, with good grades and bad ideas.
    Who taught her to drive?: I did, in an empty parking lot. We both survived.
    Is her father involved? What about her dad?: He's in Arizona. He sends opinions.
    What does Paige think? Does Paige like it?: She says it looks like a jelly bean. She'll live.
  current_vehicle:
    How does she get around?: I drive her everywhere.
  alternatives:
    How much is it?: They ran from eleven to thirteen thousand.
    What was wrong with them?: Not one of them passed my inspection.
    What is the magnet for? Why a magnet?: It won't stick to body filler. It's ended several conversations.
  too_expensive:
    How much is it? What is the book value?: The book says about $12,000.
    Which book? What book do you use? What does the book say? What does it say?: The valuation guide we use for claims. It says about $12,000.
    What does the book leave out? Does the book include condition?: It assumes an average car with an unknown past. Show me this one isn't.
    What are you comparing it to? Do you have comparables?: Same year and same miles, sold within fifty miles of here.
  hidden_fact:
    Is everyone okay?: Nobody was hurt, by pure luck.
    When was that?: It was in October.
    What was the speed limit?: Fifty-five. She said she didn't notice.
    Did she get a ticket? Did she lose her license?: A ticket and a court date. She's paying the fine herself.
    Why was she speeding?: She was late for a movie. A movie.
    What are the conditions? What are the rules?: No friends, no highway, and I get to see her speed.
    How did you find out? How did you react?: The trooper called me. I know that tone, so I sat down first.
  budget:
    What makes you say it is priced high? What makes you think it is priced high? Why do you think it is overpriced?: I ran it through our valuation guide, and it came out lower.
    How did you get that number? How did you value it? What is that based on?: Year, miles and local sales. The same way I do it all day.
    What evidence do you need? What counts as evidence?: Anything on paper, with a signature. Not adjectives.
    Which book? What does the book say?: The valuation guide we use for claims. It says about $12,000.
    What do you have it at? What do you value it at? What is it worth?: I have it at about twelve thousand.
  hobbies:
    What does she swim? What stroke? Which event?: The butterfly. She was third in the county.
    Is she a good swimmer? Is she on the swim team?: She's varsity, and there's talk of a scholarship.
    Do you finish the crosswords? Why in pen?: Every day. I don't write anything down until I'm sure.
  motivation:
    How far is the pool?: Fifteen minutes each way, in the dark.
    How often is practice?: Six mornings a week.
    What would you do with your mornings? Would you sleep in?: I'd sleep until six, like a rich person.
  timeline:
    When does swim season start?: In about six weeks.
  work:
    Who do you work for? Which insurance company?: A regional insurer. You'd know the jingle.
    What does an adjuster do? How do you value cars?: I look at what's left, and I decide what it was worth.
    What is a total loss?: When the repair costs more than the car. It takes less than you'd think.
    Do you enjoy it? Do you like your job?: I like being right. The job offers plenty of that.
  commute:
    Which left turn? What is wrong with the turn? Tell me about the turn.: It's across four lanes, by the school, with no arrow.
    Will she be on the highway?: Not until I say so.
    Will she be out at night? Will she be out after dark?: To morning practice, yes. Otherwise she's home by nine.
  condition:
    Will you inspect it? Would you like to check it yourself?: I intend to. I'll bring my own flashlight.
  financing:
    Where does she lifeguard?: At the town pool, on weekends.
    Is she chipping in? Is she paying for part? Will she contribute?: She pays back a third. People look after what they pay for.
  running_costs:
    How much is her insurance? What will the premium cost?: About $200 a month, and that's with my discount.
  future_plans:
    Where is she going to college? Which college?: Wherever has a pool and offers money.
  pets:
    What is the name? What is the rabbit's name?: The rabbit is called Deductible. Paige named him.
  bad_experience:
    What did they lie about? What were the lies?: One accident, one odometer, and one set of so called new tires.
    What did he say when you told him? Did you confront him?: I recited the claim number. He went to lunch.
    How can I earn your trust?: Tell me what's wrong with it before I find it.
