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
    What did the bank say? Why did they turn you down?: They said I have no history. Like, I'm trying to start one.
    Could your uncle cosign? Can your mom sign? Could your family help?: My mom's stretched, and my uncle's credit is worse than none.
    Do you have pay stubs? Is your income steady?: Two years of pay stubs, in a shoe box.
    Do you pay rent on time? Do you have any debt?: No debt, and I've never been late on rent.
    Have you tried anywhere else? Did you try a credit union?: No, once was enough for me.
  insurance:
    Have you gotten a quote?: Not yet. I'm kind of scared to look.
    Any tickets or accidents?: No tickets, no nothing.
    What was your buddy's rig? Why does he pay so much?: An old muscle car. And he has hit some stuff.
    How much insurance can you afford?: Like $150 a month, I could live with.
    Can you go on your mom's policy?: She doesn't have a car, so no.
  lemon:
    What was wrong with it? What happened to it?: The engine stopped working one day.
    Where did your cousin buy it?: One of those lots with the wavy balloon guy.
    Did he have a warranty? Did he get it inspected?: Nope. He checked that the radio worked.
    How much does he owe?: Like $6,000, on a thing that holds up a tarp.
    What would reassure you? What proof would help?: If somebody who isn't selling it said it was okay.
  current_vehicle:
    How long does it take?: The bus takes an hour each way.
    Do you have your license? Can you drive?: Yeah, I've had my license two years.
  financing:
    How much have you saved? How much can you put down?: I've got $1,500 saved.
    How long did it take to save?: Since last spring. It lived in a coffee can.
  budget:
    How much have you saved?: I've got $1,500 saved.
  work:
    What kind? What food do you cook?: Steaks, mostly. I'm on the grill.
    What are your hours? What shifts do you work?: Afternoons until close, five nights a week.
    What is the best thing on the menu? What should I order?: The ribeye, medium rare. Tell them Mateo sent you.
    What is the restaurant called? What is the name of the place?: It's called the Iron Rail.
    Do you like cooking? Do you enjoy it?: I love it. Saturday night's like a sport.
    How did you get off dishes? How did you move up?: The grill guy quit in the middle of a Friday. I just stepped over.
    Why do you smell like onions?: I just cut fifty pounds of them.
    Have you been late? Has the bus made you late?: Twice already. So, yeah, I'm sweating.
  hobbies:
    What kind? What music do you play?: It's kind of garage rock.
    What is the band called? What is the band's name?: We're called Grease Fire.
    Which instrument? What do you play in the band?: I'm the drummer.
    Where do you practice?: In our bass player's garage, until his neighbor calls.
  hidden_fact:
    When was that?: The first one's in three weeks.
    How big is it? How many drums?: It's a five piece kit, plus cymbals.
    How much is it?: It's $100 each, every Saturday.
    Where is the gig?: A bar called the Basement. It's upstairs, actually.
    Can the guys drive you? Does anyone else have a car?: One's got a scooter, and the other car's full of amps.
    How do you move the drums now?: I don't. I tried the bus once, and the driver just shut the door.
    Would they really replace you?: They don't want to. But there's a guy with a van.
  past_experience:
    Do you know how it works? Want me to walk you through it? Should I explain the process?: Yes, please. Like I'm five.
    Are you nervous? Are you excited?: Both. I practiced this call in the freezer at work.
  impression:
    Where did you see it?: On your website, on the bus. I've looked at it like forty times.
    Why a toaster?: It's square and shiny, and it looks glad to see you.
  motivation:
    What happens when you get off late? What happens when you miss the bus? How do you get home?: I bike it, or I blow two hours of pay on a ride.
    How much do you spend on rides? What do the rides cost?: Like $20 a pop, a couple times a week.
  commute:
    What happens when you get off late? How do you get home at night?: I miss the last bus. Then it's the bike, or paying for a ride.
    Which buses? Do you have to transfer?: The twelve, then the forty. They hate each other.
  needs:
    Where would you go first?: My mom's. I'd honk until everybody came outside.
  decision_makers:
    What does your uncle say? What does your uncle think? What is his advice?: Never take the first price, and never look happy. I'm already failing.
    Does your uncle know cars? Is your uncle a mechanic?: He's had a lot of them break. He counts that.
  family:
    How old are your sisters?: They're nine and twelve.
    What are their names?: Sofia and Lucy.
    What does your mom think? Does your mom know?: She's proud, and she already bought a saint for the dashboard.
    How many roommates?: Three, and one bathroom.
  future_plans:
    Which cooking school? What would you study?: The community college has a program. I want to learn sauces.
    Do you want your own restaurant? Do you want to be a chef?: Someday. A little place with my mom's recipes.
  alternatives:
    How much was the wagon?: He wanted $4,000, cash only.
    Did you go see the wagon? Did you meet him?: No way. I like having kidneys.
  pets:
    What is the name? What is the lizard's name?: His name's Gordon. He just stares.
  monthly_payment:
    How much is your rent?: About $1,000 a month, with the bills.
    How much do you make? How much do you take home?: I clear about $500 a week.
  partner:
    What will your uncle ask? What would he want to know?: If anybody checked it, and if I got ripped off.
    Can we call your uncle? Could your uncle join us?: You really don't want that. He has one volume.
