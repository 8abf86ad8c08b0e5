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
  no-signal:
    Is everyone okay?: She recovered. She has a desk job now.
    Do you carry a satellite phone?: The project has one. It's never my turn.
  current_vehicle:
    How old?: The wagon's seventeen years old.
    How many miles are on it?: Two hundred and ten thousand miles.
  work:
    Where is that?: High up, in the northern range.
    What gear do you carry?: Cameras, traps, and food for two weeks.
    How long do you stay out?: About two weeks at a time.
  hidden_fact:
    How big is it? How tall are you?: I'm five foot nine, lying down.
    Will you sleep in it?: Every night, yes.
