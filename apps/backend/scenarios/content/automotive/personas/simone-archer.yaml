product_id: tessaro-falco
public_name: Simone Archer
role: Trial lawyer
stated_need: I might want a sports car. I don't need one.
pronouns: she
portrait: {head: medium2, skin_color: 694d3d, clothing_color: e279c7, background_color: fde68a}
voice: {name: slt, pitch_shift: 0.92, duration_stretch: 1.02}
difficulty: 5
temperament: aloof
budget_max: 4630000
max_hard_push_count: 2
opening: Simone Archer. I noticed your Falco. I negotiate for a living, so let's not pretend I'm paying the asking price.
opening_refuses_price: true
small_talk: Well enough. The jury's out, so I have a moment.
concerns:
  - id: numb-driving
    description: A fast car that does the driving for her
    topics: [performance, alternatives, technology]
    question: What was missing from the other cars you drove?
    disclosure: Everything I've tried shifts for itself. I may as well take a cab.
    detail: I drove one with six hundred horsepower and composed an email in my head.
    keywords: [shifts, shift, automatic, bored, boring, involved, engaged, a cab, drive it yourself]
    fact_ids: [manual]
    reaction: Three pedals. You have my attention.
  - id: harsh-ride
    description: Arriving at court rattled
    topics: [commute, comfort, terrain]
    question: What are the streets like on your way to work?
    disclosure: The streets by the courthouse are ruined, and I won't arrive with my teeth loose.
    detail: A colleague bought something Italian. He now sees a chiropractor.
    keywords: [courthouse, teeth, potholes, rough, harsh, stiff, ruined, bumpy]
    fact_ids: [suspension]
    reaction: Civilized on weekdays, then. That's acceptable.
hidden_fact:
  description: Her late father taught her to drive in a green coupe, and she wants that color.
  topics: [style, family]
  question: Is there a color that means something to you?
  hint: The photograph of your car reminded me of someone.
  cues: [reminded, remind, photograph, photo, picture, color, means something]
  disclosure: My father taught me to drive in a green coupe. He died in May, and I've looked for that color ever since.
  keywords: [your father, your dad, taught you, his car, his coupe]
  fact_ids: [green-paint]
  usage_line: It's painted racing green, just like your father's coupe.
  reaction: Yes. It's exactly the same. Give me a moment.
objections:
  - kind: cheaper_elsewhere
    line: A dealer upstate will sell me a Falco for $2,500 less.
    detail: It's silver, and I believe it's an automatic. I didn't say it was identical.
    reaction: I'll concede the distinction.
  - kind: need_to_think
    line: I'll take it under advisement.
    detail: I never decide while the other side is still talking.
    reaction: Very well. I've heard enough to rule.
product_questions:
  - {line: "What does it make, in horsepower?", answer_ids: [horsepower]}
  - {line: "It isn't all-wheel drive, is it?", answer_ids: [all-wheel-drive]}
answers:
  needs: [Need is a strong word., "I'd drive it to work, and then the long way home."]
  priorities: [It has to hold my interest., Very little does.]
  motivation: [I won a long case., Three years. One ought to mark it somehow.]
  timeline: [I have no deadline whatsoever., That's rather my advantage.]
  budget: ["You first. Oh, all right, the low forties.", What I can pay and what I will pay are different questions.]
  monthly_payment: [That doesn't matter to me., Next question.]
  financing: [A wire transfer., "The same afternoon, if I'm satisfied."]
  decision_makers: [I answer to no one., "Apart from judges, and only barely."]
  alternatives: [I've driven four this month., I remember none of them.]
  past_experience: [Dealers tend to address whichever man is nearest., Once it was my intern.]
  impression: [It's not unattractive., Don't write that down.]
  family: ["There's my mother, and a brother in Atlanta.", We're a smaller family than we were.]
  work: [I try commercial cases., I'm paid to notice when people are bluffing.]
  commute: ["Six miles, straight through downtown.", I leave before the traffic does.]
  hobbies: [Early Sunday drives on the river road., "No phone, no passengers."]
  future_plans: ["If it's right, I'd never sell it.", That's a large if.]
  current_vehicle: [A gray sedan the firm chose., I've lost it in parking garages twice.]
  trade_in: I might part with the sedan. We'll treat that separately.
  pets: I have an orchid.
  running_costs: I assume it will be expensive.
  safety: I'm a very good driver.
  condition: I expect it to be flawless.
  warranty: I'll read it more closely than its author did.
  maintenance: My assistant will arrange that.
  style: I have particular tastes.
  accessibility: I can get out of a low car in heels.
  storage: One briefcase.
  parking: A reserved space, underground.
  resale_value: I'm not buying it for the next owner.
  reliability: Judges don't accept car trouble.
  fuel_economy: Nobody buys this car for the mileage.
  seating: Two seats is one more than I need.
  towing: I'll assume that was a joke.
  terrain: City streets, such as they are.
  technology: The less it does for me, the better.
  comfort: I don't require a sofa.
  performance: Speed alone is rather dull.
details:
  numb-driving:
    Do you want a manual? Do you drive a stick?: Three pedals, or I'm not interested.
    What have you driven? Which ones did you try?: Four very fast cars, all automatics.
  harsh-ride:
    How often?: Every working day.
  current_vehicle:
    How old?: It's three years old.
    How many miles are on it?: Thirty thousand forgettable miles.
  work:
    How long has it been?: Eighteen years at the bar.
  motivation:
    What kind? What was the case about?: A contract dispute. The other side blinked.
  alternatives:
    How much is it?: The best figure so far is $45,000.
  hidden_fact:
    When was that?: He died in May.
    What kind? What did he drive?: An old green coupe, with a stubborn clutch.
    Were you close? What was he like?: We were very close. He was the patient one.
    How old?: I was fifteen when he taught me.
    Is everyone okay?: I manage, thank you.
