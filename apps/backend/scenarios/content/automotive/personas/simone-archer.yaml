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
    Does it have to be a manual? Do you drive a stick?: Three pedals, or I'm not interested.
    What have you driven? Which ones did you try?: Four very fast cars, all automatics.
    When did you last drive a manual?: Too long ago. My left foot is wasting away.
    What do you like about shifting? Why a manual?: If I get it wrong, it tells me. I find that restful.
    Do you care about horsepower?: Past a point, it's just a number for men to say.
    What was the email about?: Billing. At ninety miles an hour.
    What about paddles? Would paddle shifters do?: Paddles are a plea bargain.
  harsh-ride:
    How often?: Every working day.
    What did your colleague buy? Does he still have it?: Something low and yellow. He takes the train now.
    How bad are the streets? Are there potholes?: There's a pothole on Court Street old enough to vote.
    Would you use it daily? Would you take it to court?: Every day. I don't keep things for best.
    Can you take another route?: There's one way to the courthouse. I've looked for precedent.
  current_vehicle:
    How old?: It's three years old.
    How many miles are on it?: Thirty thousand forgettable miles.
    What is wrong with the sedan?: Nothing whatever. I can't recall a single thing about it.
    Do you own it? Does the firm own it?: They chose it, and I paid for it. A poor negotiation.
  work:
    How long has it been?: Eighteen years at the bar.
    What is the jury deciding? What is the trial about?: Whether my client was cheated. He was.
    Will you win? How do you think the jury will go?: They asked for a calculator. That's generally good for me.
    How long has the jury been out?: Since ten this morning.
    How do you spot a bluff? How can you tell when people are bluffing?: They explain too much. Do go on.
    Am I bluffing? Do you think I'm bluffing?: You haven't said enough yet. Give it time.
    Are you a partner? Is it your own firm?: I'm a partner. My name is second on the door, for now.
    Do you enjoy it? Do you like trial work?: Cross examination, yes. The rest is carrying boxes.
    Any negotiating tips? How do you negotiate?: I say a number, and then I stop talking.
  motivation:
    What kind? What was the case about?: A contract dispute. The other side blinked.
    How much did you win? How big was the verdict?: Enough that the other side has changed lawyers.
    Have you celebrated? How did you celebrate?: I slept for eleven hours. It seemed insufficient.
    Is this a reward? Is it a trophy?: Call it an exhibit.
    Why do you want this car?: I won a long case, and I'd like something to show for it.
  alternatives:
    How much is it?: The best figure so far is $45,000.
  hidden_fact:
    When was that?: He died in May.
    What kind? What did he drive?: An old green coupe, with a stubborn clutch.
    Were you close? What was he like?: We were very close. He was the patient one.
    How old?: I was fifteen when he taught me.
    Is everyone okay?: I manage, thank you.
    What happened to the coupe? Do you still have his car?: He sold it to pay for my law school. He never mentioned it.
    Where did he teach you?: On the river road, on Sunday mornings.
    What was his name? What was your father's name?: His name was Raymond.
    What would he think? What would your father say?: He'd tell me I was riding the clutch.
    What did your father do for work?: He carried the mail, for thirty-five years.
  impression:
    What did you notice? What caught your eye?: It had the decency to look like a car and not an appliance.
  needs:
    Why might you want one? Why a sports car?: Because everything else I own is useful.
    Which way do you take? Which route is the long way?: The river road. It adds forty minutes and improves my character.
  priorities:
    What holds your interest? What does interest you?: Things that can be done badly. They're the only ones worth doing well.
  budget:
    What is your number? What do you want to pay? What will you pay?: The low forties. Your witness.
    Why not the asking price?: An asking price is an opening statement. Nobody's under oath.
  past_experience:
    What did the intern do? What happened with the intern?: He was offered a test drive. He doesn't have a license.
    Did you buy from them? Did you walk out?: I let them finish, and then I bought elsewhere.
  hobbies:
    Where does the river road go?: North, along the bluffs. Thirty miles without a traffic light.
    Why no passengers? Why no phone?: It's the one hour in which nobody wants my opinion.
    How early do you go? What time do you leave?: By six. The cyclists wake at seven.
  family:
    What does your brother do for work?: He's a pediatrician. He's the likable one.
    Does your mother live nearby? Do you see your mother?: Across town. We have lunch on Sundays, and she cross examines me.
    Are you married? Do you have children?: Neither. I've been busy.
  trade_in:
    Why separately? Why treat it separately?: Because two numbers in one sentence is how people get robbed.
  pets:
    How is the orchid? Is the orchid alive?: Thriving on neglect. We understand each other.
  cheaper_elsewhere:
    Is it a manual? Is theirs a stick? Does it have a clutch?: An automatic, I believe. I was hoping you wouldn't ask.
    What color is it? Is it green?: That one is silver.
    Do you have it in writing? Can I see the offer?: I have it on good authority. Mine.
    Why haven't you bought it? Why are you calling me?: I like to hear from both sides.
    How far is the dealer?: Three hours north.
  need_to_think:
    What evidence is missing? What do you need to rule?: A reason to prefer this one to every other. Briefly.
    When will you rule? When will you decide?: When you've rested your case.
