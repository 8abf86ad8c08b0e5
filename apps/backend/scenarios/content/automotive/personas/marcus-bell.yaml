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
    How long were you out of work? How long was it in the shop?: Nine days, all told.
    How many days did you lose?: Nine days this year.
    How much was the job worth? What did that job cost you?: That was a $14,000 roof.
    Did they give you a loaner? Did you rent a truck?: No loaner. And nobody rents you a truck for shingles.
    What does your crew do? Do you still pay the guys?: They go home. Do that enough and they find another boss.
    Did the customer come back? What did the customer say?: Said he couldn't wait with rain coming. I'd have done the same.
    Why did it take so long?: Waiting on parts. Always waiting on parts.
  trailer:
    How big is it?: Eight thousand pounds, loaded.
    How often?: Just about every day.
    How much is it?: That transmission ran me $4,200.
    What is your truck rated for? What can yours tow?: About seven thousand. So I'm over every time.
    How did you cook the transmission?: Halfway up the landfill hill, it started smoking. That was that.
    Does the trailer have brakes?: It's got its own brakes. Stopping's not the problem.
    Do you make extra trips? Do you haul half loads?: I run half loads now. Twice the trips, twice the dump fees.
  surprise-fees:
    When was that?: That was twelve years ago, and I'm still sore.
    What were the fees for? Which fees?: Prep, etching, and something called protection.
    Did you get it back? Did you complain? Did you go back?: I called. They read me my own signature.
    How can I earn your trust? What do you need to see?: One number, on paper, and it doesn't move.
  current_vehicle:
    How long have you had it?: Bought it new, twelve years ago.
    What truck do you have now?: A twelve-year-old half-ton.
  work:
    How is business? Is business good? Are you busy?: Can't complain. Roofs keep leaking.
    Residential or commercial?: Mostly houses.
    How many guys are on your crew?: Four guys, plus me.
    What is the company called? What is your company's name?: Bell Roofing. It's on the door.
    What is the crew working on? What job are you on today?: A tear off on a two story. Three layers of old shingle.
    How did you get started? How did you get into roofing?: Carried shingles for my uncle one summer. Never came down.
    Do you still get on the roof? Do you still climb?: Every day. I just get down slower.
    How long has your crew been with you?: Two of them since the start.
    When is your busy season?: April to November, and after any hail.
    How much is a typical job? What does a roof bring in?: About $12,000 for a house. Most of that's not mine.
    Do you do metal roofs? Shingle or metal?: Shingle, mostly. Some metal, some flat.
  alternatives:
    How much is it?: They quoted me $36,500.
    Is it the same engine? Is it the same trim?: Looked the same to me. I didn't go line by line.
    How many miles are on it?: Theirs has more miles on it.
    Which lot? Which dealer is it?: The big one by the overpass, with the flags.
    Why haven't you bought theirs? Why are you calling me?: Wanted to see if you'd do better.
  cheaper_elsewhere:
    How much is it?: They quoted me $36,500.
    Does it have a warranty? Does it include the tow package? Is it the same trim?: They were vague about that.
    Do you have it in writing?: Not in writing, no.
    Why are you calling me? Why haven't you bought it?: To see if you'll beat it.
    How many miles does theirs have?: About fifteen thousand more than yours.
    Do they offer a loaner? Do they charge fees?: They didn't say, and I noticed that.
  hidden_fact:
    How many roofs? How many schools?: It's the roofs on six different schools.
    How big is it? How much is it?: It's the biggest job I've ever landed.
    When does it start?: Two weeks from Monday.
    Are you hiring? Do you need a second crew?: Three more guys. They need something to ride in.
    How did you win it?: I wasn't the cheapest. I was the one who showed up.
    Is there a penalty? What happens if you start late?: It goes to the next bidder. It's right there in the contract.
    Could you rent one?: Not with a hitch, not for that long. I checked.
  budget:
    Why not sticker? Why won't you pay sticker?: Nobody pays my first number either.
    How does a truck earn it? What would earn it?: Show me it makes money or saves money. That's it.
  needs:
    Who drives it? Who will be driving the truck?: Me, mostly. My foreman, when I let him.
  motivation:
    Why did you put it off? Why wait a year?: No time. And I don't enjoy talking to you people.
  financing:
    What rate do you get? What is the credit union's rate?: A little under seven percent.
  decision_makers:
    What does your wife think? What does your wife say?: Denise says get it and quit complaining. She'll still read the invoice.
  family:
    What are their names?: Maya and Nicole. My wife's Denise.
    How old are your girls?: Seventeen and fifteen.
    Will she get the old truck? Is your daughter getting the truck?: Not while it can still carry a ladder.
    Do the girls help out? Do your daughters work with you?: The older one picks up nails, for ten bucks an hour.
  hobbies:
    Where do you fish?: Out on the reservoir, where the phone doesn't work.
    What do you catch? What is your biggest bass?: Bass, on a good day. Best was seven pounds.
    Will you tow the boat? How heavy is the boat?: The boat weighs nothing. Anything can pull that.
  pets:
    What is the name? What is your dog's name?: That's Duke. He's the only one who's never late.
  terrain:
    Do you get stuck? Have you been stuck in the mud?: Couple times a spring. Then five men push.
  need_to_think:
    When were you rushed?: Last truck. Signed in an hour, regretted it ever since.
    What would a second call change? What will you know tomorrow?: Maybe nothing. I like to see if the story stays the same.
