product_id: norvik-boulder
public_name: Travis Boone
role: Firefighter
stated_need: I want a real off-roader I can drive every day.
pronouns: he
portrait: {head: pomp, facial_hair: moustache6, skin_color: edb98a, clothing_color: e78276, background_color: bfdbfe}
voice: {name: rms, pitch_shift: 0.94, duration_stretch: 1.0}
difficulty: 2
temperament: skeptical
budget_max: 4300000
max_hard_push_count: 4
opening: Hey, Travis Boone. Calling about that Boulder. I want to know if it's the real deal or just big tires.
small_talk: Doing all right. Just came off a twenty-four, and nothing burned down.
concerns:
  - id: highway-noise
    description: A punishing ride on the highway
    topics: [commute, comfort]
    question: How is your drive to the station?
    disclosure: Every off-roader I've been in beats you to death on the highway.
    detail: I borrowed my buddy's for a week. My ears rang at the dinner table.
    keywords: [highway, beats you, loud, noise, noisy, your ears, rough ride, wander]
    fact_ids: [highway-ride]
    reaction: So I could hear the radio. Didn't think they made that.
  - id: rust
    description: Another frame rusting through
    topics: [condition, current_vehicle, trade_in]
    question: What shape is your truck in?
    disclosure: Road salt ate my frame, and I'm not buying another one that rots.
    detail: The inspector put a screwdriver right through it. Engine was perfect, too.
    keywords: [rust, rusted, rusting, salt, rots, rot, screwdriver]
    fact_ids: [rustproof]
    reaction: Now that's how they all ought to be built.
hidden_fact:
  description: A flooded creek cut him off from his mother when she needed him.
  topics: [family, terrain]
  question: What is the road to your mother's place like?
  hint: Getting out to Mom's place can be a whole thing.
  cues: [your mom, your mother, mom's place, whole thing, her place, creek]
  disclosure: The creek floods her road every spring. Last time she fell, and I sat on the wrong side of two feet of water.
  keywords: [creek, floods, your mom, your mother, get to her, reach her]
  fact_ids: [wading]
  usage_line: It wades through 32 inches of water, so you can cross that creek to your mom.
  reaction: I rescue strangers for a living. Be nice to get to my own mother.
objections:
  - kind: cheaper_elsewhere
    line: A guy at the station got one like it for two grand less.
    detail: Well, that's what he says. His might be the base model.
    reaction: Yeah, his sure doesn't have that.
  - kind: partner
    line: My other half's going to want a word about this.
    detail: We're saving for the wedding. Jess wants to know it's not just a toy.
    reaction: All right, Jess would go for that.
product_questions:
  - {line: "Does the roof come off?", answer_ids: [removable-roof]}
  - {line: "Does it come with a winch?", answer_ids: [winch]}
answers:
  needs: ["Work during the week, trails on my days off.", "It's got to do both, I only get one."]
  priorities: ["It's got to be built, not decorated.", I've seen plastic tow hooks. Plastic!]
  motivation: [My truck's not going to pass inspection., I've known for a while. I was in denial.]
  timeline: [Next month or so., "My sticker runs out, and I know all the cops."]
  budget: ["Forty, give or take.", "There's always overtime, if it's worth it."]
  monthly_payment: [Right around $580 a month., That's two extra shifts.]
  financing: ["I'd finance, with six grand down.", Credit's good. I'm boring that way.]
  decision_makers: ["Me, with Jess looking over my shoulder.", She's the one who reads things.]
  alternatives: [I've been eyeing a couple of others online., Everybody at the station's an expert.]
  past_experience: [Last guy sold me undercoating., You can guess how that went.]
  impression: [Looks tough. But so does my cousin., I'd want to crawl under it.]
  family: ["I'm engaged, and I look after my mom.", She's out in the country and won't move.]
  work: ["I'm a firefighter, on the ladder truck.", "Nine years. I'm also the cook, unfortunately."]
  commute: [Fifty miles of interstate to the station., Can't afford to live where I work.]
  hobbies: ["Trail riding, camping, a little hunting.", Anywhere my phone quits.]
  future_plans: [I'd like fifteen years out of it., Maybe teach a kid to drive in it.]
  current_vehicle: [I drive a pickup truck that's twelve years old., I loved that thing.]
  trade_in: I'd trade the pickup, for whatever it's worth.
  pets: A black lab. Everybody asks if he's a dalmatian.
  running_costs: I know it won't be cheap to feed.
  safety: I cut people out of cars, so I notice.
  condition: I look underneath before I look inside.
  warranty: I want to know what voids it.
  maintenance: I do my own oil and brakes.
  style: Not red. I get enough red.
  accessibility: I climb ladders, I'll manage.
  storage: My gear bag, a cooler and a dog.
  parking: Outside, all year.
  resale_value: I hear these hold up pretty well.
  reliability: Shift starts at seven, no excuses.
  fuel_economy: I'm not expecting a miracle.
  seating: Two of us and the dog.
  towing: Just a little utility trailer.
  terrain: Trails, snow and some back roads.
  technology: Give me switches I can work in gloves.
  comfort: After a shift, I'm pretty beat.
  performance: I want grunt, not speed.
details:
  highway-noise:
    What kind?: His has a soft top and mud tires.
    How long does it take?: It's about an hour each way.
  rust:
    When was that?: That was last month.
    Can it be fixed? Can you weld it?: There's nothing left to weld to.
  current_vehicle:
    How many miles are on it?: About a hundred and sixty thousand miles.
    How long have you had it?: I've had it ten years.
  work:
    What shifts do you work? What is your schedule?: One day on, two days off.
  hobbies:
    What trails do you ride?: Rocky forest trails, mostly. Nothing crazy.
    How often?: A couple of times a month.
  family:
    When is the wedding?: The wedding's next fall.
  pets:
    What is the name?: His name's Chief.
  alternatives:
    How much is it?: The closest one was about $42,000.
  hidden_fact:
    Is everyone okay?: She's okay now. It scared us both.
    How deep does it get?: About two feet, at the worst of it.
    How long does it take?: She's forty minutes out.
    How old?: She's seventy-four.
