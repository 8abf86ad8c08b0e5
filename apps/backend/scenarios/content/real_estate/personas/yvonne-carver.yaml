product_id: quarry-row-townhouse
public_name: Yvonne Carver
role: Cargo pilot
stated_need: I'm hardly ever home. Renting suits me fine.
pronouns: she
portrait: {head: cornrows2, skin_color: 694d3d, clothing_color: ffcf77, background_color: bfdbfe}
voice: {name: slt, pitch_shift: 0.93, duration_stretch: 0.92}
difficulty: 4
temperament: aloof
budget_max: 35900000
max_hard_push_count: 2
opening: Yvonne Carver. I'm on a layover with ten minutes to kill, so I'm calling about Quarry Row.
small_talk: Good. Not sure what day it is, but good.
concerns:
  - id: empty-house
    description: Leaving the home empty for weeks
    topics: [safety, maintenance, past_experience]
    question: What happens at home while you're away?
    disclosure: I'm gone two weeks at a stretch. An empty house is an invitation.
    detail: I got broken into once. Found out nine days later, in Anchorage.
    keywords: [leaving it empty, empty house, while you're away, while you're gone, break in, broken into, burglar, unattended, traveling, sitting empty, looks empty, robbed]
    fact_ids: [garage, exterior]
    reaction: So I lock the door and go. That works.
  - id: day-sleep
    description: Sleeping during the day
    topics: [noise, current_home]
    question: How well do you sleep where you are now?
    disclosure: I sleep days, and right now I'm not sleeping. That's a problem in my job.
    detail: Leaf blowers at nine, toddler at ten. I've called in tired twice this year.
    keywords: [sleep, sleeping, rest, tired, noise, quiet, leaf blowers, awake, toddler]
    fact_ids: [end-unit]
    reaction: Dark and quiet at noon. Now you're talking.
  - id: call-out
    description: Reaching the airport on short notice
    topics: [commute, neighborhood]
    question: How long does it take you to get to work?
    disclosure: When I'm on call, I get one hour to report. I've been making it with two minutes to spare.
    detail: One stalled truck on the bridge and it goes in my file.
    keywords: [being late, on call, report, one hour, short notice, on time, bridge]
    fact_ids: [airport]
    reaction: That gives me some margin. I like margin.
hidden_fact:
  description: She may be posted overseas for two years, and other associations forbid leasing.
  topics: [future_plans, rental_income, resale_value]
  question: Where do you see yourself living in a few years?
  hint: A lot depends on a list that comes out next year.
  cues: [in a few years, what list, that list, the list, next year, depends, transfer, relocate, overseas]
  disclosure: I'm up for captain, and it means two years in Germany. Every place I've liked bans renting it out.
  keywords: [germany, captain, overseas, abroad, promotion]
  fact_ids: [leasing]
  usage_line: The bylaws let you rent it out, so it pays for itself while you are in Germany.
  reaction: So I'd have somewhere to come back to. That changes the math.
objections:
  - kind: too_expensive
    line: That's a lot for a place I'd see twelve nights a month.
    detail: I worked it out per night. I've stayed in palaces for less.
    reaction: Fair point. It's still mine when I'm not in it.
  - kind: need_to_think
    line: Let me get back to you after this trip.
    detail: I don't commit until I've run the whole checklist.
    reaction: Okay. That's the checklist done.
product_questions:
  - {line: "Dues. How much?", answer_ids: [dues]}
  - {line: "Is there a basement?", answer_ids: [basement]}
answers:
  needs: ["A bed, a shower, and no drama.", It's a base. I'm not nesting.]
  priorities: [It has to look after itself., I get enough warning lights at work.]
  motivation: [My accountant says I should own something., She's said it four years running.]
  timeline: [No deadline., I get a week off in March. That would be the window.]
  budget: [Three thirty five., I can go higher. I'd need a reason.]
  monthly_payment: [The payment's not the issue., I just hate paying for things I don't use.]
  financing: ["Veteran's loan, already approved.", Ten years in the Air Force. Might as well use it.]
  decision_makers: [Me., I'm used to making the call.]
  alternatives: [Three other townhouses., I read the association rules and walked away.]
  past_experience: ["I rented a house once, between postings.", I went back to apartments after that.]
  impression: [Looks serviceable., No red flags so far.]
  family: ["Single, no kids.", My sister's little boy thinks I fly to the moon.]
  work: ["I fly freight, mostly overnight, mostly to Asia.", Boxes don't complain. I love it.]
  commute: [I live across the river from the airport., It's fifty minutes on a good day.]
  pets: I couldn't keep a cactus alive.
  hobbies: [I run. You can do that anywhere., "Eleven marathons, on four continents."]
  future_plans: I plan about one schedule ahead.
  running_costs: I want them low and predictable.
  safety: That's high on the list.
  condition: I'll want the maintenance records.
  warranty: Fine, if somebody else meets the repairman.
  maintenance: I won't be around to do any.
  style: Don't care. Gray's fine.
  accessibility: I pass a physical every six months.
  storage: Two suitcases and a bike.
  parking: Indoors, if possible.
  resale_value: I don't want to be forced to sell.
  current_home: ["Second floor apartment, facing the courtyard.", Most of my things are still in boxes.]
  home_sale: Nothing to sell.
  neighborhood: ["I pick by the map, not the coffee shops.", I won't be at the block party.]
  schools: Not a factor.
  layout: [Two bedrooms minimum., "One to sleep in, one for the laundry pile."]
  kitchen: Does it have a microwave? Then we're good.
  outdoor_space: Anything green would just die.
  home_office: My office has wings.
  noise: I notice all of it.
  renovation: Negative. Ready to go, or forget it.
  rental_income: I'm not looking for a roommate.
  guests: My sister, once a year.
details:
  empty-house:
    What did they take?: They took my computer and my father's watch.
    When was that?: Two years ago.
    Does anyone check on it?: Nobody. That's the problem.
    Who looks after things when you're away? Who gets your mail?: Nobody. The mail just piles up and advertises.
    How did they get in?: Back window. Took their time, too.
    Did you get the watch back? Did they catch anyone?: No. That's the part I'm still mad about.
    How did you find out?: The landlord left a message. I heard it on the ramp.
    Do you have an alarm? Would an alarm help?: Not now. I'd want one I can check from the road.
  day-sleep:
    What hours do you sleep?: Eight in the morning until three.
    Have you tried earplugs? Have you tried blackout curtains?: Earplugs, foil on the windows, a fan. The toddler's undefeated.
    How many hours do you get? How much sleep do you get?: Four, maybe five. I need eight.
    What happens when you call in tired? Does calling in tired count against you?: Officially, nothing. But somebody's counting.
    Have you complained? Have you talked to the landlord?: He says ten in the morning is a normal time for noise.
  call-out:
    How often?: One week out of four.
    How long does it take?: Fifty minutes, on a good day.
    Have you ever been late? Have you missed a report time?: Not yet. I don't like the word yet.
    What happens if it goes in your file? What happens if you're late?: One's a conversation. Two's a career problem.
    Is there another way around the bridge? Is there another route?: There's a tunnel. It's worse.
    How close do you want to be? What drive time do you want?: Under twenty five minutes, and no bridge.
  current_home:
    How long have you lived there?: Four years.
    How much is the rent? How much do you pay?: It's $1,900 a month.
    When is your lease up?: It's month to month.
    What is still in the boxes? Why haven't you unpacked?: Dishes, I think. Haven't needed to find out.
    How big is the apartment? How many bedrooms?: One bedroom. I use about half.
  work:
    How long has it been?: Nineteen years, counting the Air Force.
    What kind? What do you fly?: Wide body freighters.
    How often are you home?: About twelve nights a month.
    Where is your layover? Where are you calling from? Where are you right now?: In Anchorage. It's dark, which doesn't narrow it down.
    Where are you flying today? Where are you headed next? Where are you off to?: On to Seoul, once they finish loading.
    What are you hauling? What cargo do you carry? What is in the boxes?: Phones, mostly. Today it's cherries and a jet engine.
    Which airline do you fly for? Who do you fly for?: Northline Cargo. Gray tail, no windows.
    What is the strangest thing you've carried? What is your weirdest cargo?: Two giraffes. Good passengers.
    What is your favorite city? What is your favorite layover?: Osaka. Good noodles at any hour.
    How long are the flights?: Nine to twelve hours.
    How do you handle jet lag? Do you get jet lag?: I don't have a time zone left to lag from.
    Would you take passengers? Why cargo and not passengers?: No. Nobody in the back asks when we're landing.
    How did you get started as a pilot?: Air show, age eight. That was that.
    When are you back in town? When do you get home? When is your next day off?: Back Thursday, for four days.
    Where do you work? Where are you based?: Out of the cargo side of your airport.
  financing:
    How much are you approved for?: The amount stays between me and the bank, for now.
    What did you fly in the Air Force? What did you do in the service?: Transports. Same job, worse coffee.
    Which bases were you stationed at?: In Texas, Japan, and some places with a lot of sand.
    Why did you leave the Air Force?: They wanted me behind a desk.
    How much would you put down? How much is the down payment?: About fifteen percent. I don't spend much.
  alternatives:
    How much is it?: All around $350,000.
    What was wrong with the association rules?: Too many of the wrong kind. I read every page.
    Did you like the other townhouses?: The buildings were fine. The paperwork wasn't.
  hidden_fact:
    When was that?: The list comes out next year.
    Would you come back? Would you keep it?: I'd keep it and come back.
    How likely is it? What are your chances of making captain?: Good. I'm near the top of the list.
    Where in Germany? Where would you be based?: In Cologne. It's our hub over there.
    Do you want the captain job? Are you excited about Germany?: I've wanted that seat for nineteen years.
    How much rent would you need?: Enough to cover the payment. Call it $2,300.
  impression:
    What made you call about Quarry Row? What caught your eye? What made you spend your ten minutes on this?: It was on the right part of the map.
    What can I cover in ten minutes? What do you need to know in ten minutes?: Short version. What it is, what it costs, what breaks.
    What would be a red flag? What red flags do you look for?: Vague answers. I get enough of those from dispatch.
  motivation:
    Why does your accountant say that?: Taxes. And she says rent is a hole I throw money in.
    Do you agree with your accountant? Is your accountant right?: Probably. She usually is.
    What is different this year?: She made a chart. It was hard to argue with.
    What do you like about renting? How does renting suit you?: Something breaks, it's somebody else's phone that rings.
  timeline:
    Which March week are you free?: Second week of March. It's already on the schedule.
    Could you close remotely? Can you sign from the road?: I can sign from anywhere with a signal.
  past_experience:
    Why did you go back to apartments?: A house needs somebody in it. I wasn't.
  family:
    How old is your nephew? How old is the little boy?: He's five. Big on rockets.
    What is your nephew's name?: His name is Miles.
    Have you told him the truth? Does he really think you fly to the moon?: I bring him rocks from the hotel parking lot. So, no corrections yet.
    Where does your sister live?: In Atlanta. I fly over her a lot.
  hobbies:
    Which was your favorite? Which city had the best race?: Tokyo. Everybody was on time.
    What is your best time? What is your personal record?: Three hours, thirty eight. With a tailwind.
    Which continents are left? Are you going for all seven?: Three to go. Antarctica's a scheduling problem.
    When is your next marathon?: In October, if the schedule allows.
    How far do you run? How many miles do you run?: Six miles, most days. Wherever I wake up.
  pets:
    Did you really kill a cactus? What happened to the cactus?: Two of them. The second was plastic, and it melted.
  storage:
    What kind of bike? Do you ride the bike?: Road bike. It mostly guards the suitcases.
  guests:
    Does your sister stay with you?: They both do. Three days, then we all need a rest.
  too_expensive:
    How much is it per night? What did it come to per night?: Close to $200 a night. And I make my own bed.
  need_to_think:
    What is on the checklist? What is left on your checklist?: Costs, rules, drive time, and a way out if plans change.
    When does this trip end? When are you back?: Thursday, weather permitting.
