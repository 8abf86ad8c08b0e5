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
    What did you do for the beagle?: Pulled over and soaked him with my water jug. Then found a vet.
    What was the beagle's name?: They called him Walter.
    How hot does it get?: Ninety-five back there, in August.
    What have you tried? How do you keep them cool?: Frozen bottles and a clip fan. Not enough.
    How many have you moved? How many have you rescued?: Eleven hundred and some. It's in the book.
    Why do you do it?: Somebody's got to. And they don't talk.
    Do you ever keep one? Is it hard to let them go?: Kept two. I try not to learn the names.
    Do you stop in summer? Do you go at night?: I go at night when it's bad. Eyes don't love it.
  fuel:
    What mileage does it get?: Eighteen, with a tailwind.
    Does the shelter help? Does the rescue pay? Do you get donations?: They've got less than I do.
    How often do you fill up?: Twice a trip.
    What would you do with the savings? What would you do with the extra money?: Might have a steak.
  current_vehicle:
    How old?: Wagon's nineteen years old.
    How long have you had it?: Bought it used, twelve years back.
  pets:
    What is the name?: Their names are Charlie and June.
    How old?: They are both over twelve years old.
    What kind? What breed are they?: One's a coonhound. Other's a guess.
    Do the hounds ride along? Do the hounds come along?: They stay home. They've done their traveling.
    Are they rescues? Where did you get them?: Nobody else would have them. So.
  work:
    When was that?: Retired eight years ago.
    Which railroad? Which line did you work?: The Northern line. Coal and grain.
    What does a brakeman do?: Coupled cars, threw switches. Stood in the rain.
    Do you miss the railroad? Do you miss it?: Miss the quiet.
    How is retirement? Do you enjoy retirement?: Long days. I fill them.
  alternatives:
    How much is it?: Thirty-three thousand, about.
    Why do windows matter? Why do you need windows?: Anybody likes to see where they're going.
  hidden_fact:
    When was that?: They lock the doors in six weeks.
    How many dogs?: Sixty dogs, all told.
    How big is it?: Medium crates, mostly. A few big ones.
    Why is it closing?: County cut the money.
    Who did you promise?: Woman who runs it. And the dogs, I suppose.
    What happens to the dogs? What if you can't move them? What happens if they stay?: You know what happens. I'd sooner not say it.
    Can the dogs wait? Can they wait a week?: No. Suppose they can't.
    Is anyone helping? Are there other drivers?: There was another fellow. His hip went.
    How many trips?: Fifteen in the wagon. Six, with room for ten.
  needs:
    What kind of cargo? What is the cargo?: The living kind. Four legs, mostly.
    What use do you have in mind? What use do you have for it?: Hauling. Long way, most weekends.
    If not people, who is it for? If it isn't for people, what is it for?: Better company than people.
    What makes the cargo particular? Why is it particular?: It breathes.
  hobbies:
    Where do you volunteer?: Animal shelter.
    What volunteering do you do? Tell me about the volunteering.: I drive for the animal shelter. They point, I go.
    How did you start volunteering? What got you into it?: My wife signed us up. I kept on.
  decision_makers:
    What was your wife's name?: Her name was Marian.
    When did she pass? When did you lose her?: Four years ago, in the fall.
    How long were you married? How many years were you married?: Forty-three years.
    Why the blue one? Why blue?: She liked blue. Never needed more reason.
    What was she like? Tell me about your wife.: She did the talking. It worked well.
  family:
    Where does your son live?: Out in Oregon.
    What does your son do for work?: Something with computers. He's explained it.
    What does your son think? Does your son know?: Thinks I drive too much. He's likely right.
    Do you have grandchildren? Any grandkids?: One girl. She sends drawings.
  commute:
    Where up north? Where do you drive to?: Up past the state line. Same church parking lot every time.
    Do you go by yourself? Does anyone ride along?: No people.
    Do you stay overnight? Is it one day?: Up Saturday, back Sunday.
  trade_in:
    What is the smell? What does it smell like?: Wet hound, mostly. You stop noticing.
    What is it worth? How much do you want for the wagon?: Whatever's fair. I'm not attached.
  motivation:
    What is wrong with the wagon?: Old and small. Burns a little oil.
  technology:
    Which team? Who do you root for?: Whoever's on. I like the pauses.
  too_expensive:
    What did you pay for the house? How much was the house?: Thirty-one thousand. Came with a shed.
    When did you buy the house?: Nineteen seventy-nine.
    Do you still live there?: Same house. Same shed.
  need_to_think:
    Why is it showing off? Why does it feel like showing off?: Neighbors would come over to look. Then I'd have to talk.
    What would a week change? What would you sleep on?: Not much, usually. It's a habit.
  storage:
    What cargo do you carry? What is the cargo?: The living kind. Four legs, mostly.
