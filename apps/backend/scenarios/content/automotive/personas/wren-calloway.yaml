product_id: norvik-boulder
public_name: Wren Calloway
role: Wildlife biologist
stated_need: I need to get to places that don't have roads.
pronouns: they
portrait: {head: hatBeanie, skin_color: ffdbb4, clothing_color: 78e185, background_color: fed7aa}
voice: {name: slt, pitch_shift: 0.84, duration_stretch: 1.06}
difficulty: 3
temperament: aloof
budget_max: 4270000
max_hard_push_count: 3
opening: Hi. Wren Calloway. I'm in town for a day, so I'm calling about the Boulder. I'm not great on the phone.
small_talk: Okay. It's loud here. Towns are loud.
concerns:
  - id: stuck
    description: Getting stuck alone
    topics: [terrain, current_vehicle, past_experience]
    question: What kind of ground do you drive on?
    disclosure: I get stuck out there, and there's nobody to pull me out.
    detail: Last spring I dug for eleven hours with a frying pan.
    keywords: [stuck, pull you out, pull yourself out, dig, digging, mud, bogged, frying pan]
    fact_ids: [winch]
    reaction: So I could get myself out. I like not needing people.
  - id: no-signal
    description: No way to call for help
    topics: [safety, technology, family]
    question: What happens if you get hurt out there?
    disclosure: There's no signal where I work. If I got hurt, nobody would know for days.
    detail: A colleague broke her leg and waited three nights. I found her.
    keywords: [signal, got hurt, get hurt, injured, nobody would know, no service, emergency, reach someone]
    fact_ids: [satellite]
    reaction: Huh. My mom might sleep again.
hidden_fact:
  description: They are giving up their apartment to live in the vehicle all field season.
  topics: [comfort, monthly_payment, future_plans]
  question: Where do you sleep during field season?
  hint: I won't be paying rent much longer, so that changes things.
  cues: [rent, sleep, field season, changes things, apartment, where will you live]
  disclosure: I gave up my apartment. From April to November, whatever I buy is where I live.
  keywords: [live in, living in, your home, apartment, rent, april, bedroom]
  fact_ids: [sleeping-deck]
  usage_line: The back folds into a seven-foot sleeping deck, so you can really live in it.
  reaction: Seven feet. That's better than my last bedroom.
objections:
  - kind: need_to_think
    line: I usually watch a thing for a while before I move.
    detail: It's the most I've ever spent. I keep looking for the catch.
    reaction: I think I've observed enough.
  - kind: monthly_payment
    line: My pay comes from grants, so a monthly bill is tricky.
    detail: I'm funded for three years. Much over $650 and I'm eating lichen.
    reaction: That's survivable.
product_questions:
  - {line: "Does the warranty still count off road?", answer_ids: [warranty]}
  - {line: "What's the gas mileage?", answer_ids: [mpg]}
answers:
  needs: [Field work., "Old logging tracks, and then past where they end."]
  priorities: [Getting back., Getting there is optional.]
  motivation: [My study area moved higher up., The animals didn't consult me.]
  timeline: [Before the snow melts., I'm only near a phone now and then.]
  budget: [Around thirty-nine., I don't spend on anything else.]
  monthly_payment: [Maybe $580 a month., I worked it out on a map.]
  financing: ["A loan, with some savings down.", The bank found my address confusing.]
  decision_makers: [Just me., "It's mostly just me, in general."]
  alternatives: [I looked at a used pickup., Too long for the switchbacks.]
  past_experience: [I bought my last one from a ranger., It took about nine words. That was nice.]
  impression: [It looks capable., It's a little shiny. That won't last.]
  family: ["Just my mother, back in Ohio.", She sends articles about bears.]
  work: [I study wolverines., Six years. I've seen four.]
  commute: ["Sixty miles of dirt, each way.", It takes most of a morning.]
  hobbies: ["Same as work, without the clipboard.", "Sometimes I make drawings of birds."]
  future_plans: [The study runs five more years., I'd like one vehicle to see it through.]
  current_vehicle: [I have an old station wagon., The bumper's on with rope.]
  trade_in: You can have the wagon. There may be a mouse.
  pets: No pets. They'd upset the data.
  running_costs: Gas and tires. Lots of tires.
  safety: I'm careful, but I'm alone a lot.
  condition: Scratches don't matter.
  warranty: Most of them quit where the pavement does.
  maintenance: I do my own, mostly.
  style: Dirt colored, eventually.
  accessibility: I climb things all day. It's fine.
  storage: Trail cameras, snowshoes and frozen bait.
  parking: Under a tree.
  resale_value: There won't be any.
  reliability: The nearest mechanic is a day away.
  fuel_economy: Gas stations are far apart up there.
  seating: One intern, some summers.
  towing: A snowmobile, now and then.
  terrain: Mud, rock and snow, often together.
  technology: I carry paper maps.
  comfort: I'm used to not having much.
  performance: Slow and strong is what I need.
details:
  stuck:
    How often?: Three or four times a season.
    Is everyone okay?: Sore. Otherwise fine.
    Is it mud or snow?: Mud in spring, snow the rest of the time.
    Were you alone?: I'm always alone out there.
    Why a frying pan?: The shovel broke in the first hour.
    Did you get out? How did you get out?: Branches under the wheels. About two in the morning.
    Do you have a winch? Do you carry recovery gear?: A strap. It needs a second truck.
    Can you call a tow? Would a tow truck come?: One did, once. It cost $900 and got stuck too.
    Do you lose data? What does it cost your research?: I miss camera checks. That's a month of data, gone.
    How did you finally get free? What finally worked?: Branches under the wheels. About two in the morning.
  no-signal:
    Is everyone okay?: She recovered. She has a desk job now.
    Do you carry a satellite phone?: The project has one. It's never my turn.
    How did you find her?: She missed a meeting. I followed her tracks for a day.
    How did she survive? How did she last three nights?: A tarp and a bag of raisins. She's tougher than me.
    How far is the nearest signal? How far is help?: About forty miles, on one particular ridge.
    Have you been hurt? Have you ever been injured?: Cut my hand once. I sewed it. Not well.
    Do you check in? Does anyone know where you are?: I leave a note at the ranger station. I don't think they read it.
  current_vehicle:
    How old?: The wagon's seventeen years old.
    How many miles are on it?: Two hundred and ten thousand miles.
    Why is the bumper on with rope? What about the bumper?: A stump. The rope's held two years.
    Is the old wagon a four by four?: It was, once.
  work:
    Where is that?: High up, in the northern range.
    What gear do you carry?: Cameras, traps, and food for two weeks.
    How long do you stay out?: About two weeks at a time.
    Why wolverines?: They go wherever they want, and they avoid everyone. I admire that.
    What are wolverines like? Tell me about wolverines.: Thirty pounds, and they'll chase off a bear. Mostly they walk.
    What was it like seeing one? Tell me about the four.: The first one looked at me for nine seconds. Best day I've had.
    How do you study them? How do you track them?: Cameras, tracks, and hair on little brushes.
    Are they dangerous? Have you been attacked?: Not to people. One ate my glove.
    Who do you work for? Who funds the study?: The university, on a federal grant.
    How many wolverines are there?: Eleven, in my area. I know them by their chest markings.
    Do you get lonely? Is it lonely?: Not there. Sometimes here.
    Are they endangered?: They're getting there. They need deep snow.
  hidden_fact:
    How big is it? How tall are you?: I'm five foot nine, lying down.
    Will you sleep in it?: Every night, yes.
    Where have you been sleeping? Where did you sleep before?: A tent, or the front seat. Neither's good.
    Why give up the apartment?: I slept there nineteen nights last year.
    How much was the rent?: It was $900 a month, to store a couch.
    What about winter? Where will you live in winter?: There's a bunk at the research station.
    How will you cook? How will you shower?: A camp stove and a creek.
  needs:
    Which places? Where do you need to get to?: High basins, above the tree line. They mostly don't have names.
    What happens where the tracks end?: I drive until I can't. Then snowshoes.
  timeline:
    Why are you in town? What brings you to town?: Batteries, laundry and the dentist. And this.
    When do you leave town? When do you head back?: Tomorrow, before it's light.
    Can you come see it today? Do you want to look at it while you're in town?: I could come this afternoon. If it's not crowded.
    When does the snow melt?: Late April, lower down.
    How can I reach you? Would you rather text? Is email better?: Write to me. I answer when I come down.
  motivation:
    Why did they move higher?: The snow did. They den in it.
    How high is it? How far up?: About nine thousand feet.
  priorities:
    Why is getting back the priority? Why getting back?: The data's no good if it stays up there with me.
  family:
    What does your mother think? Does your mother worry?: She'd like me to study something in Ohio.
    Do you see bears? Have you met a bear?: Most weeks. We nod.
  hobbies:
    Which birds do you draw?: Gray jays, mostly. They hold still for crackers.
  financing:
    What is your address? Why was the address confusing?: It's a box number and a mile marker.
  past_experience:
    What were the nine words? What did the ranger say?: He said, it runs, two thousand. I said okay. The rest was goodbye.
  alternatives:
    How tight are the switchbacks? What was wrong with the pickup?: It'd take five tries a corner, with a drop on one side.
  trade_in:
    Is there really a mouse? What about the mouse?: A deer mouse, in the glove box. I'd want to move him first.
  storage:
    What is the bait? What bait do you use?: Beaver, mostly. You'll want the windows down.
    How many cameras?: Forty cameras, across three valleys.
  fuel_economy:
    How far is the gas station?: Ninety miles. I carry two cans.
  seating:
    Who is the intern? Do the interns last?: A different one each summer. They don't come back.
  need_to_think:
    What would you watch for? What do you need to observe?: Whether it's the same thing tomorrow. Most things aren't.
    What catch are you expecting?: Something that only breaks far from here.
  monthly_payment:
    What happens when the grant ends? Will the grant be renewed?: I write another one. It's worked twice.
