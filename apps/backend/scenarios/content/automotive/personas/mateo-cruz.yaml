product_id: pellam-pip
public_name: Mateo Cruz
role: Line cook
stated_need: I'm buying my first car, and I have no idea how.
pronouns: he
portrait: {head: short4, skin_color: d08b5b, clothing_color: 9ddadb, background_color: fed7aa}
voice: {name: rms, pitch_shift: 1.16, duration_stretch: 0.9}
difficulty: 2
temperament: warm
budget_max: 1350000
max_hard_push_count: 5
opening: Hey, um, I'm Mateo. I saw the little Pip online. I've never bought a car before, so bear with me.
small_talk: Pretty good! I smell like onions, but pretty good.
concerns:
  - id: no-credit
    description: Being refused a loan
    topics: [financing, decision_makers, past_experience]
    question: How are you planning to pay for it?
    disclosure: I've got zero credit, and there's nobody I can ask to sign for me.
    detail: The bank turned me down in like four minutes. It was so embarrassing.
    keywords: [credit, turned down, turned you down, approved, sign for you, the bank, qualify]
    fact_ids: [first-buyer]
    reaction: Wait, just me, on my own? That's huge.
  - id: insurance
    description: Insurance at twenty years old
    topics: [running_costs, monthly_payment]
    question: Have you looked into insurance yet?
    disclosure: I'm twenty, so I'm scared the insurance will cost more than the car.
    detail: My buddy pays $300 a month. I would have to stop eating.
    keywords: [insurance, insure, premium, your age, young driver]
    fact_ids: [insurance]
    reaction: Oh man, okay. That was keeping me up at night.
  - id: lemon
    description: Buying a lemon unawares
    topics: [condition, reliability, alternatives]
    question: How do you feel about buying used?
    disclosure: I wouldn't know a lemon if it bit me.
    detail: My cousin's car lasted eleven days. He's still paying for it.
    keywords: [lemon, your cousin, junk, ripped off, something wrong]
    fact_ids: [inspection, warranty]
    reaction: Cool. So somebody who knows stuff has my back.
hidden_fact:
  description: His band has a paid weekly gig, but only if he can haul his own drums.
  topics: [hobbies, storage]
  question: What do you need to haul for the band?
  hint: The guys are kind of waiting on me for something.
  cues: [the guys, waiting, band, drums, haul, gig]
  disclosure: We got offered a paid gig every Saturday. If I can't get my drums there, they're finding another drummer.
  keywords: [drums, drum kit, gig, band, drummer]
  fact_ids: [hatchback]
  usage_line: The back seats fold flat, so your whole drum kit gets to every gig.
  reaction: Even the bass drum? Dude, I'm still in the band.
objections:
  - kind: monthly_payment
    line: I don't really get what this costs me each month.
    detail: I clear about $500 a week, and rent takes half.
    reaction: Okay, that's like a few shifts. I can do that.
  - kind: partner
    line: My uncle said not to sign anything without calling him.
    detail: He thinks I'll buy the first thing I see. Which, yeah.
    reaction: I think even my uncle would be cool with that.
product_questions:
  - {line: "Is it good on gas?", answer_ids: [mpg]}
  - {line: "Does it have, like, built-in navigation?", answer_ids: [navigation]}
answers:
  needs: ["Getting to work and back, and just having a life.", Right now everything I do takes two buses.]
  priorities: ["Cheap to own, I guess.", I can't have it eat my whole check.]
  motivation: [I'm so done with the bus., "The last one leaves at eleven, and we close at eleven thirty."]
  timeline: ["Like, this month would be amazing.", I've been saving since last spring.]
  budget: ["I was thinking twelve thousand, ish.", Maybe a bit more if I pick up brunch shifts.]
  monthly_payment: ["Around $230 a month, I think.", I did the math on a napkin.]
  financing: ["I've got $1,500 saved, and I'd need a loan for the rest.", It's all from tips and overtime.]
  decision_makers: ["It's my call, which is kind of terrifying.", "My uncle gives advice, mostly by yelling."]
  alternatives: [Some guy online has an old wagon., "He wanted to meet behind a gas station, so, no."]
  past_experience: [This is literally my first time., The biggest thing I ever bought was a phone.]
  impression: ["I love it. Am I not supposed to say that?", It looks like a happy little toaster.]
  family: ["It's my mom and two little sisters, but I live with roommates.", They already called the front seat.]
  work: [I'm on the grill at a steak place downtown., Two years now. I started on dishes.]
  commute: ["It's nine miles, but the bus takes an hour.", In a car it's like fifteen minutes.]
  hobbies: [I play in a band with some friends., "We're loud, and we're almost good."]
  future_plans: [I want to go to cooking school someday., So I'd keep this thing a long time.]
  current_vehicle: [I've got a bus pass and a bike., The bike's got one working brake.]
  trade_in: Nothing to trade, unless you take bikes.
  pets: My roommate has a lizard, if that counts.
  running_costs: I'm trying to add it all up first.
  safety: My mom's going to ask about that, for sure.
  condition: Used is fine, it's all I can afford.
  warranty: I'd love one. I don't have repair money.
  maintenance: Somebody's going to have to show me where the oil goes.
  style: Any color, honestly. It has wheels, it's beautiful.
  accessibility: I'm twenty, I can fold up into anything.
  storage: I do have some bulky stuff to move around.
  parking: Street parking, so small is good.
  resale_value: I haven't thought that far ahead.
  reliability: If I'm late three times, I'm fired.
  fuel_economy: The less gas, the better.
  seating: Me, and whoever needs a ride.
  towing: Ha, no. I'm not towing anything.
  terrain: Just city streets and potholes.
  technology: I just need to plug in my phone.
  comfort: Anything beats standing on the bus.
  performance: It doesn't have to be fast. Faster than the bus.
details:
  no-credit:
    Do you have a credit card?: Just a debit card.
    When was that?: That was like a month ago.
  insurance:
    Have you gotten a quote?: Not yet. I'm kind of scared to look.
    Any tickets or accidents?: No tickets, no nothing.
  lemon:
    What was wrong with it? What happened to it?: The engine stopped working one day.
  current_vehicle:
    How long does it take?: The bus takes an hour each way.
    Do you have your license? Can you drive?: Yeah, I've had my license two years.
  financing:
    How much have you saved? How much can you put down?: I've got $1,500 saved.
  budget:
    How much have you saved?: I've got $1,500 saved.
  work:
    What kind? What food do you cook?: Steaks, mostly. I'm on the grill.
    What are your hours? What shifts do you work?: Afternoons until close, five nights a week.
  hobbies:
    What kind? What music do you play?: It's kind of garage rock.
  hidden_fact:
    When was that?: The first one's in three weeks.
    How big is it? How many drums?: It's a five piece kit, plus cymbals.
    How much is it?: It's $100 each, every Saturday.
