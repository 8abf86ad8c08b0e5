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
    What did your buddy have? What was your buddy's rig?: An old soft top on mud tires. Like riding in a tent in a hurricane.
    Is it the noise or the ride? Was it the noise or the bouncing?: Both. And it wandered, so I never got to relax.
    How often do you make the drive?: Two or three round trips a week.
    Do you drive home tired? Are you tired after a shift?: After twenty-four hours, I've got nothing left to wrestle a truck with.
  rust:
    When was that?: That was last month.
    Can it be fixed? Can you weld it?: There's nothing left to weld to.
    What did the inspector say?: He handed me a piece of it and said sorry.
    Do they salt the roads? Is there a lot of salt?: November to April, like it's a pretzel.
    Did you wash it? Did you have undercoating?: Paid for undercoating and hosed it all winter. Didn't matter.
    Is the frame safe? Are you still using it?: I'm driving it gently. I'd yell at anybody else who did.
  current_vehicle:
    How many miles are on it?: About a hundred and sixty thousand miles.
    How long have you had it?: I've had it ten years.
    What did you love about the truck?: It never quit, and I never had to wash it.
  work:
    What shifts do you work? What is your schedule?: One day on, two days off.
    How was your shift? Was it a quiet shift?: Two false alarms and a guy stuck in a recliner.
    What do you cook? What is your specialty?: Chili. Nobody's died, and we'd know what to do.
    Why are you the cook?: I complained about the food once.
    What made you become a firefighter? How did you get into it?: My dad was one. I grew up washing the truck.
    Which station are you at?: Station Twelve, in the city.
    What do you do on the ladder truck?: Roofs and rescues. I'm the one who breaks things.
    Do you get overtime? Is there much overtime?: All I want. Somebody's always out.
  hobbies:
    What trails do you ride?: Rocky forest trails, mostly. Nothing crazy.
    How often?: A couple of times a month.
    Do you go out alone? Who comes along? Who goes with you?: Jess and the dog, usually. Sometimes just me.
    Where do you camp? Where do you ride?: Up in the national forest, past the last campground.
    What do you hunt?: Deer, in theory. Mostly I sit in a tree.
    Have you been stuck? Do you ever get stuck?: Couple times. The guys have pictures.
    Do you sleep in a tent? Do you sleep in the truck?: A tent. The dog gets the truck.
  family:
    When is the wedding?: The wedding's next fall.
    How did you meet?: Her smoke alarm went off. She says it was an accident.
    Where is the wedding?: In a barn, which somehow costs more than a hotel.
    How big is the wedding? How many guests?: A hundred and twenty, and half of them are firefighters.
  pets:
    What is the name?: His name's Chief.
    How old is your dog?: He's four, going on one.
    Does the lab come along? Does he ride with you?: Everywhere. He thinks it's his truck.
  alternatives:
    How much is it?: The closest one was about $42,000.
    What do the guys at the station say? What do the guys recommend?: Six guys, seven opinions.
  hidden_fact:
    Is everyone okay?: She's okay now. It scared us both.
    How deep does it get?: About two feet, at the worst of it.
    How long does it take?: She's forty minutes out.
    How old?: She's seventy-four.
    How did you get to her? What did you do when she fell?: I waded it on foot, with a rope. Took me most of an hour.
    Was she hurt? Did she break anything?: Broke her wrist. She was on the floor the whole time.
    Is there another road? Is there another way in?: One road, one creek.
    Why won't she move?: Dad built the house. That's the end of that talk.
    Does she live alone?: Just her and the chickens.
  priorities:
    What makes it the real deal? What does the real deal mean?: Low range, real locking axles, and steel where it counts.
    What counts as decorated? What is just for show?: Big tires and stickers on a grocery getter.
    Where did you see plastic tow hooks?: On a showroom floor. Painted red and everything.
  needs:
    Where are you planning on taking it? Where would you take it?: Up in the national forest, as far as the trail goes.
    Do you go out alone? Do you ever go by yourself?: Jess and the dog come, usually. Sometimes it's just me.
  decision_makers:
    What does Jess think? What does your fiancee think?: She likes it fine. She likes the wedding fund more.
    Who is Jess?: Jess is my fiancee.
    What does Jess do for work?: She's a paralegal. That's why she reads things.
    Will Jess drive it?: She will, and better than me.
  timeline:
    When does the sticker run out?: End of next month.
  past_experience:
    What happened with the undercoating? Did the undercoating work?: I paid $800 for what turned out to be black paint.
  impression:
    What about your cousin? Is your cousin tough?: Big beard, neck tattoo. Faints at needles.
    What would you look for underneath? What do you check underneath?: Skid plates, welds, and anything hanging low.
  towing:
    What is on the trailer? What do you haul?: Firewood and mulch. Maybe a thousand pounds.
  cheaper_elsewhere:
    What year was his? How old is his?: A couple years older, I think.
    Does his have a winch? Did it have the winch?: No winch on his, now that you mention it.
    Have you seen his paperwork? Do you believe him?: He also says he benches four hundred.
    Where did he buy it?: Some place out of state.
  partner:
    What would convince Jess? What would Jess want to know?: That it does something we need, besides make me happy.
    How much is the wedding? What does the wedding cost?: About $20,000, and climbing.
    Can we call Jess? Could Jess join us?: She's at work. Give me something good to tell her.
