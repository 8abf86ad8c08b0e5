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
    keywords: [leaving it empty, empty house, while you're away, while you're gone, break in, broken into, burglar, unattended, traveling]
    fact_ids: [garage, exterior]
    reaction: So I lock the door and go. That works.
  - id: day-sleep
    description: Sleeping during the day
    topics: [noise, current_home]
    question: How well do you sleep where you are now?
    disclosure: I sleep days, and right now I'm not sleeping. That's a problem in my job.
    detail: Leaf blowers at nine, toddler at ten. I've called in tired twice this year.
    keywords: [sleep, sleeping, rest, tired, noise, quiet, leaf blowers]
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
  day-sleep:
    What hours do you sleep?: Eight in the morning until three.
  call-out:
    How often?: One week out of four.
    How long does it take?: Fifty minutes, on a good day.
  current_home:
    How long have you lived there?: Four years.
    How much is the rent? How much do you pay?: It's $1,900 a month.
    When is your lease up?: It's month to month.
  work:
    How long has it been?: Nineteen years, counting the Air Force.
    What kind? What do you fly?: Wide body freighters.
    How often are you home?: About twelve nights a month.
  financing:
    How much are you approved for?: The amount stays between me and the bank, for now.
  alternatives:
    How much is it?: All around $350,000.
  hidden_fact:
    When was that?: The list comes out next year.
    Would you come back? Would you keep it?: I'd keep it and come back.
