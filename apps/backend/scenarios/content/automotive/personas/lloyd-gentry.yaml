product_id: halden-harbor
public_name: Lloyd Gentry
role: Retired railroad brakeman
stated_need: I need something with room. It isn't for people.
pronouns: he
portrait: {head: noHair2, facial_hair: moustache7, skin_color: ffdbb4, clothing_color: 78e185, background_color: e9d5ff}
voice: {name: awb, pitch_shift: 0.9, duration_stretch: 1.14}
difficulty: 3
temperament: aloof
budget_max: 4010000
max_hard_push_count: 2
opening: Lloyd Gentry. You have a van listed. I might have a use for it.
small_talk: Can't complain. Wouldn't help.
concerns:
  - id: heat
    description: Dogs overheating in the back
    topics: [pets, comfort, current_vehicle]
    question: Do you travel with any animals?
    disclosure: I drive rescue dogs, and the back of my wagon gets too hot for them.
    detail: Had an old beagle go limp on me in August. He lived. I didn't sleep.
    keywords: [dogs, too hot, heat, overheat, overheating, beagle, cool]
    fact_ids: [rear-climate]
    reaction: Cold air all the way back. Well. That's good.
  - id: fuel
    description: Paying for gas out of a pension
    topics: [fuel_economy, running_costs, commute]
    question: What are you spending on gas?
    disclosure: Nobody pays me back for gas. It comes out of the pension.
    detail: Four hundred dollars last month. I've quit buying steak.
    keywords: [gas, fuel, pension, pump, out of pocket]
    fact_ids: [mpg]
    reaction: That's about double what I get now. Huh.
hidden_fact:
  description: A shelter is closing, and he promised to move all its dogs, ten crates a trip.
  topics: [storage, motivation]
  question: How many crates do you need to carry?
  hint: I went and made somebody a promise, is the trouble.
  cues: [promise, promised, crates, the trouble]
  disclosure: County shelter's closing. I said I'd move every dog, and that's ten crates a trip. I can fit four.
  keywords: [crates, shelter, every dog, promise, all the dogs]
  fact_ids: [stowing-seats]
  usage_line: The seats fold into the floor, so you can load the crates and empty that shelter.
  reaction: Then nobody gets left behind.
objections:
  - kind: need_to_think
    line: I generally sleep on things. A week or so.
    detail: Never bought new before. Feels like showing off.
    reaction: Suppose a week wouldn't change the facts.
  - kind: too_expensive
    line: That's more than I paid for my house.
    detail: It was a small house, and a long time ago. Still.
    reaction: Well. It'd get used, anyhow.
product_questions:
  - {line: "Do the seats clean up?", answer_ids: [washable]}
  - {line: "All-wheel drive?", answer_ids: [all-wheel-drive]}
answers:
  needs: ["Long drives, with cargo.", The cargo's particular.]
  priorities: [That it does the job., I don't need to be impressed.]
  motivation: [Wagon's not up to it anymore., "Neither am I, but I can't be traded."]
  timeline: [Few weeks., "I don't dawdle, I just don't rush."]
  budget: [Middle thirties., There's a bit more. I'd sooner it stayed put.]
  monthly_payment: [Rather not have much of one., "Five hundred, if I must."]
  financing: ["Some down, the rest through the railroad credit union.", They know me there.]
  decision_makers: [Me., My wife passed. She'd have said get the blue one.]
  alternatives: [Looked at a cargo van., No windows. Didn't seem right.]
  past_experience: [Bought three cars in my life., "Fellow talked the whole time, all three."]
  impression: [It's a van., That's not a criticism.]
  family: [I have one son out west., He calls Sundays.]
  work: [Worked the railroad thirty-four years., Freight. Nobody talked. Suited me.]
  commute: ["About six hundred miles, most weekends.", "Up north and back, same road."]
  hobbies: [I do some volunteering., Gets me out of the house.]
  future_plans: [Keep driving until they take my license., Doctor says that's a ways off.]
  current_vehicle: [An old station wagon., Two hundred and forty thousand miles.]
  trade_in: You can have the wagon. It has a smell.
  pets: Two old hounds of my own.
  running_costs: I write it all down in a little book.
  safety: Never had a wreck. Like to keep it so.
  condition: New's fine. It won't stay that way.
  warranty: I'd use it up in miles, likely.
  maintenance: Every five thousand miles, on the dot.
  style: Don't care.
  accessibility: Knees are original. They work.
  storage: More room than I've got now.
  parking: Carport.
  resale_value: Nobody'll want it after me.
  reliability: It has to get there. Somebody's waiting at the other end.
  fuel_economy: The wagon gets eighteen, downhill.
  seating: One seat's all I sit in.
  towing: Don't tow.
  terrain: Interstate, mostly.
  technology: A radio, for the ball game.
  comfort: I'm comfortable enough up front.
  performance: I do the limit.
details:
  heat:
    Is everyone okay?: He pulled through. Got a home now.
    How many dogs?: As many as I can fit.
    How long has it been?: Six years now.
    Where is that?: From the shelters here to families up north.
    Does it have air conditioning in back?: Front only. Doesn't reach.
  fuel:
    What mileage does it get?: Eighteen, with a tailwind.
  current_vehicle:
    How old?: Wagon's nineteen years old.
    How long have you had it?: Bought it used, twelve years back.
  pets:
    What is the name?: Their names are Charlie and June.
    How old?: They are both over twelve years old.
  work:
    When was that?: Retired eight years ago.
  alternatives:
    How much is it?: Thirty-three thousand, about.
  hidden_fact:
    When was that?: They lock the doors in six weeks.
    How many dogs?: Sixty dogs, all told.
    How big is it?: Medium crates, mostly. A few big ones.
