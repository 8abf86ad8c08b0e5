product_id: brannock-ridge-1500
public_name: Marcus Bell
role: Roofing contractor
stated_need: I need a work truck, and I don't need a sales pitch.
pronouns: he
portrait: {head: flatTop, facial_hair: goatee1, skin_color: ae5d29, clothing_color: ffcf77, background_color: fde68a}
voice: {name: rms, pitch_shift: 1.0, duration_stretch: 0.95}
difficulty: 3
temperament: skeptical
budget_max: 3760000
max_hard_push_count: 3
opening: Marcus Bell here. I'm calling about the Ridge pickup. I'll tell you now, I'm not paying sticker.
opening_refuses_price: true
small_talk: Busy. I've got a crew on a roof right now.
concerns:
  - id: downtime
    description: Losing work days to repairs
    topics: [reliability, maintenance, current_vehicle, warranty]
    question: What's going on with your current truck?
    disclosure: My truck spent nine days in the shop this year. When it sits, nobody gets paid.
    detail: I lost a whole job over it. The customer just hired somebody else.
    keywords: [downtime, in the shop, sits, sitting, nine days, lose work, losing work, lost a job, off the road, keep working, reliable, reliability]
    fact_ids: [loaner, warranty]
    reaction: So I keep working either way. That's worth something.
  - id: trailer
    description: Pulling a loaded dump trailer
    topics: [towing, performance]
    question: What do you need to tow?
    disclosure: My trailer's eight thousand pounds loaded, and I can barely get it up a hill.
    detail: I cooked a transmission that way in July.
    keywords: [trailer, hill, hills, loaded, load, shingles, transmission]
    fact_ids: [towing]
    reaction: That covers my trailer with room to spare.
  - id: surprise-fees
    description: Fees that appear at signing
    topics: [past_experience, running_costs]
    question: How did it go the last time you bought a truck?
    disclosure: The last dealer slipped $1,800 in fees into the paperwork.
    detail: I didn't catch it until I got home. I still feel like a fool.
    keywords: [fees, burned, surprise, surprises, paperwork, last dealer, fine print]
    fact_ids: [no-fees]
    reaction: Put that on paper and we'll get along.
hidden_fact:
  description: He won a school roofing contract that needs a second truck in two weeks.
  topics: [timeline, future_plans, motivation]
  question: What kind of work do you have coming up?
  hint: Things are about to get a lot busier for me.
  cues: [busier, coming up, lined up, new job, big job, contract, growing]
  disclosure: I won the school district contract, and it starts in two weeks. Without a second truck I lose it.
  keywords: [contract, school, two weeks, second truck, district]
  fact_ids: [ready-today]
  usage_line: It's in stock today, so you'll have it working well before the school contract starts.
  reaction: That's the thing. I can't be waiting on an order.
objections:
  - kind: cheaper_elsewhere
    line: I can get the same truck for two grand less across town.
    detail: Theirs has more miles, and they were vague about what comes with it.
    reaction: The other place didn't offer that, I'll admit.
  - kind: need_to_think
    line: I don't buy anything on the first call.
    detail: Every time I've been rushed, it's cost me money.
    reaction: I suppose waiting won't tell me anything new.
product_questions:
  - {line: "Is it a diesel?", answer_ids: [diesel]}
  - {line: "Does it have four-wheel drive?", answer_ids: [four-wheel-drive]}
answers:
  needs: ["It hauls my crew, my tools and a trailer, six days a week.", It's a tool. It has to earn its keep.]
  priorities: [It has to work every single day., Chrome never made me a dime.]
  motivation: [One truck isn't cutting it anymore., I've been putting this off for a year.]
  timeline: [When the deal's right., I'm not looking to drag it out.]
  budget: ["Low thirties, and I'm not telling you more than that.", "There's some room if the truck earns it."]
  monthly_payment: ["I care about the total, not the payment.", Payments are how dealers hide the price.]
  financing: [I've got a business line at my credit union., "Beat their rate and I'll listen."]
  decision_makers: ["It's my company, so it's my call.", "My wife does the books, but she leaves trucks to me."]
  alternatives: [There's a lot across town with one like it., I've talked to them once. Nothing's signed.]
  past_experience: ["I've bought four trucks, and I didn't enjoy it once.", Everybody's your friend until you sign.]
  impression: [It looks all right on paper., They all look good in the pictures.]
  family: ["Married, two girls in high school.", The older one wants my old truck.]
  work: ["I run a roofing company, me and four guys.", "Sixteen years, mostly houses."]
  commute: ["I go job to job, maybe eighty miles a day.", Half of that's with a trailer on.]
  pets: My old shepherd rides along some days.
  hobbies: ["I fish, when it rains too hard to roof.", I've got a little bass boat.]
  future_plans: I run my trucks until they drop.
  running_costs: I track every dollar a truck costs me.
  safety: "I've got four guys riding with me, so it matters."
  condition: I don't want something a fleet already beat up.
  warranty: A warranty's only as good as the shop behind it.
  maintenance: I don't have time to sit in waiting rooms.
  style: "White, gray, I don't care. My logo goes on the door."
  storage: "Ladders, nail guns and a compressor, every day."
  resale_value: There won't be much left to sell when I'm done.
  current_vehicle: ["I've got a twelve-year-old half-ton with two hundred thousand miles.", It doesn't owe me anything.]
  trade_in: I'm keeping the old one as a spare.
  reliability: "If it doesn't start, it's no use to me."
  fuel_economy: It's a truck. I know it drinks.
  seating: I need room for four grown men and me.
  towing: I pull a dump trailer full of old shingles.
  terrain: Job sites are mud half the year.
  technology: A backup camera's handy. The rest just breaks.
  comfort: We get in covered in tar. Keep it simple.
  performance: "I need pulling power, not speed."
details:
  downtime:
    How much is it?: About $2,000 for every day it sits.
    What was wrong with it? What broke?: First the fuel pump, then the transmission.
    How often?: Three times this year.
  trailer:
    How big is it?: Eight thousand pounds, loaded.
    How often?: Just about every day.
    How much is it?: That transmission ran me $4,200.
  surprise-fees:
    When was that?: That was three years ago.
  current_vehicle:
    How long have you had it?: Bought it new, twelve years ago.
    What truck do you have now?: A twelve-year-old half-ton.
  work:
    How is business? Is business good? Are you busy?: Can't complain. Roofs keep leaking.
    Residential or commercial?: Mostly houses.
    How many guys are on your crew?: Four guys, plus me.
  alternatives:
    How much is it?: They quoted me $36,500.
    Is it the same engine? Is it the same trim?: Looked the same to me. I didn't go line by line.
    How many miles are on it?: Theirs has more miles on it.
  cheaper_elsewhere:
    How much is it?: They quoted me $36,500.
    Does it have a warranty? Does it include the tow package? Is it the same trim?: They were vague about that.
    Do you have it in writing?: Not in writing, no.
  hidden_fact:
    How many roofs? How many schools?: It's the roofs on six different schools.
    How big is it? How much is it?: It's the biggest job I've ever landed.
