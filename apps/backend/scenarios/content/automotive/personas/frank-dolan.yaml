product_id: brannock-courier
public_name: Frank Dolan
role: Master plumber
stated_need: I need a van. Keep it short.
pronouns: he
portrait: {head: noHair3, facial_hair: moustache1, skin_color: edb98a, clothing_color: 8fa7df, background_color: d9f99d}
voice: {name: rms, pitch_shift: 0.84, duration_stretch: 1.05}
difficulty: 4
temperament: aloof
budget_max: 3230000
max_hard_push_count: 1
opening: Dolan. Frank. Calling on the cargo van. I've got five minutes.
small_talk: I'm working under a kitchen sink.
concerns:
  - id: theft
    description: Tools stolen from the van
    topics: [parking, safety, current_vehicle]
    question: Where do you park it overnight?
    disclosure: Been broken into twice. They cleaned out my tools.
    detail: Eleven grand worth. Some were my father's.
    keywords: [broken into, break in, stolen, theft, thieves, tools, cleaned out, secure, ripped off, robbed]
    fact_ids: [deadbolts]
    reaction: Good. Let them try that.
  - id: stooping
    description: Crawling around a low van
    topics: [accessibility, comfort, storage]
    question: How is it working in the back of your van?
    disclosure: I crawl around on my knees to find parts. My back's had it.
    detail: Locked up on me in March. Lay in there twenty minutes.
    keywords: [your back, knees, crawl, crawling, stooping, bending, hunched, bad back, back pain, hunching]
    fact_ids: [high-roof]
    reaction: On my feet. That'd be new.
  - id: lost-days
    description: Losing a day to service
    topics: [maintenance, reliability]
    question: What does a day in the shop cost you?
    disclosure: Every oil change costs me a day of calls.
    detail: That's nine hundred bucks, to sit and drink bad coffee.
    keywords: [lose a day, day of calls, downtime, lost day, miss calls, waiting room]
    fact_ids: [night-service]
    reaction: While I sleep. Fine.
hidden_fact:
  description: He retires next year and wants to leave his daughter a van that is still covered.
  topics: [future_plans, decision_makers, resale_value]
  question: Who will be driving it in a few years?
  hint: Van won't be my problem for long.
  cues: [your problem, for long, retire, retiring, few years, take over, taking over]
  disclosure: I'm done next year. My daughter's taking the business, and I won't hand her a repair bill.
  keywords: [your daughter, hand her, takes over, retire, next owner, taking the business]
  fact_ids: [warranty]
  usage_line: The five-year warranty transfers, so your daughter is covered when she takes over.
  reaction: She'd start clean. That's all I want.
objections:
  - kind: too_expensive
    line: Lot of money for a box on wheels.
    detail: Last one cost me nineteen. Same shape.
    reaction: More than a box, then.
  - kind: bad_experience
    line: Last dealer called me every day for a month.
    detail: Called during my brother's funeral. I don't like being chased.
    reaction: You're all right. So far.
product_questions:
  - {line: "What'll it carry?", answer_ids: [payload]}
  - {line: "Does it have a diesel engine?", answer_ids: [diesel]}
answers:
  needs: [Service calls., "Pipe, tools, a water heater or two."]
  priorities: [No nonsense., In the van or the sale.]
  motivation: [Old one's shot., You can see the road through the floor.]
  timeline: [When I get to it., "This month, maybe."]
  budget: [Under thirty., Depends what I'm getting.]
  monthly_payment: [Don't care about monthly., Give me one number.]
  financing: [Check from the business., It'll clear.]
  decision_makers: [Me., You're talking to him.]
  alternatives: [Saw a couple., Never called them.]
  past_experience: [Bought five vans., Never enjoyed it once.]
  impression: [It's white., Looks straight enough.]
  family: [Wife and a daughter., Daughter's got her license. Better at it than me.]
  work: [I'm a master plumber., Forty-one years.]
  commute: ["Six, seven calls a day.", All in the county.]
  hobbies: ["Bowling, Thursdays.", I carry a one ninety.]
  future_plans: [It should go ten years., They do if you treat them right.]
  current_vehicle: [Fifteen-year-old low roof van., More rust than van.]
  trade_in: You can have it, if it makes the trip.
  pets: No animals.
  running_costs: Gas and tires. It's a write off.
  safety: I drive fine, it's other people.
  condition: Used is fine. Not abused.
  warranty: I read them.
  maintenance: I keep up on it.
  style: It's a van.
  accessibility: I'm sixty-three.
  storage: About two thousand fittings.
  parking: On the street, out front.
  resale_value: Not planning to sell it.
  reliability: People call me when it's already bad.
  fuel_economy: It burns what it burns.
  seating: Two seats.
  towing: A little trencher, once a year.
  terrain: I park in people's driveways.
  technology: My phone flips open.
  comfort: Never had a comfortable one.
  performance: It should go uphill.
details:
  theft:
    When was that?: Last one was in the fall.
    Where is that?: Once at a job. Once in my own driveway.
    Did insurance cover it?: Covered about half.
    How did they get in?: Punched the lock.
    What did they take? Which tools were stolen?: Press tool, drain camera, every wrench.
    How much did you lose? What were the tools worth?: Eleven grand.
    Did the police catch them? Did you get anything back?: Got a case number.
    Was your father a plumber? What were your father's tools?: His pipe wrenches. Initials on the handles. Can't buy those.
    Did you lose work? Could you work without tools?: Lost a week. Borrowed the rest.
    Do you unload it at night? Do you have an alarm? Do you have a garage?: No alarm, no garage. I carry the good stuff in every night.
  stooping:
    How tall are you?: Six foot one.
    Is everyone okay?: I get by.
    How is your back? Is your back bad?: Shot. Worse by Friday.
    How did it lock up? Who found you?: Reached for a valve, couldn't move. Customer found me.
    Have you seen a doctor? What does the doctor say?: Says quit bending. Funny guy.
    How often are you in the back? How many times a day?: Thirty times a day.
    Did you miss work?: Four days. Hated it.
  lost-days:
    How often?: Every couple of months.
    Why does it take all day?: They say an hour. Never is.
    Do you lose customers? Do customers wait?: Water's on the floor, they call the next guy.
    Do you have a spare van? Do you have a backup?: One van.
  current_vehicle:
    How many miles are on it?: Two hundred thirty thousand.
    How long have you had it?: Fifteen years.
  work:
    How many people work for you? How many guys?: Two of us.
    How is business? Are you busy?: Pipes keep breaking.
    Residential or commercial?: Houses, mostly.
    What is wrong with the sink? What job are you on?: Somebody's husband fixed it.
    What is the business called? What is the company name?: Dolan Plumbing. Took me all night.
    How did you get started? Who taught you the trade?: My father. Handed me a wrench at twelve.
    Do you enjoy it? Do you like the work?: Water goes where I tell it. That's nice.
    Do you do emergencies? Do you take night calls?: For old customers.
    Who works with you? Who is the other one?: My daughter.
    What are your hours? When do you start?: Seven, until it stops dripping.
    Why only five minutes?: Glue's drying.
  commute:
    How many miles is it?: Seventy miles a day.
  hidden_fact:
    What is the name?: Name's Katie.
    How long has it been?: She's been with me nine years.
    What will you do when you retire?: I'll go bowling more often.
    Is she ready? Does she want the business?: Been ready five years. I wasn't.
    Has she seen the van? What does she want in a van? What does Katie think?: Doesn't know I'm calling. It's a present.
    Will you miss it? Are you looking forward to retiring?: Ask me next year.
  needs:
    What tools do you carry? What gear do you haul?: Threader, drain snake, torches. Lot of copper.
    How long is the pipe?: Ten foot lengths.
    How heavy is the load? How much weight do you carry?: About a ton, with a heater aboard.
  priorities:
    What counts as nonsense?: Balloons. Talking to the manager. That.
  motivation:
    Is the floor rusted through? How bad is the floor?: Lost a wrench through it Tuesday.
    Will it pass inspection? Is it still running?: Runs. Won't pass.
  family:
    What is your daughter's name?: Name's Katie.
    Is your daughter a plumber? Does your daughter work with you?: Licensed plumber. Rides with me.
    What makes her better? Is she really better?: Cleaner joints. And people like her.
    How long have you been married?: Thirty-eight years.
    What does your wife think? What does your wife say?: Says don't park the old one out front.
  hobbies:
    Are you in a league? Do you bowl on a team?: Thursday league. Same four guys since forever.
    What is your best game? Ever bowled a perfect game?: Two seventy-nine. Don't want to talk about the tenth frame.
    Where do you bowl?: Starlite Lanes. I did their toilets.
  alternatives:
    Why didn't you call them?: No price in the ad.
  past_experience:
    Which van was the best?: Second one. Nothing on it to break.
  storage:
    Do you need shelves? Do you want shelving? Do you use bins?: Got coffee cans now. Shelves would do.
  trade_in:
    What is it worth? How much do you want for it?: Whatever rust goes for.
  style:
    Do you want your name on the side? Any lettering?: Name and number. No cartoon.
  technology:
    Do you text? Can I email you?: No. You're talking to me now.
  too_expensive:
    When did you buy the last one?: Fifteen years ago. I know. Still.
  bad_experience:
    Did you buy from him? What did you tell him?: Told him something. He quit calling.
    How should I follow up? Should I call you?: Don't. I'll call you.
    What was your brother's name? Were you close to your brother?: Tommy. Leave it there.
