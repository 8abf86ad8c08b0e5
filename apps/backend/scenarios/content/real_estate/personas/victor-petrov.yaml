product_id: mercer-avenue-duplex
public_name: Victor Petrov
role: Landlord
stated_need: I look at fifty buildings a year. I buy one, maybe.
pronouns: he
portrait: {head: noHair1, facial_hair: goatee1, skin_color: ffdbb4, clothing_color: e78276, background_color: d9f99d}
voice: {name: rms, pitch_shift: 0.84, duration_stretch: 0.98}
difficulty: 5
temperament: skeptical
budget_max: 52200000
max_hard_push_count: 5
opening: Victor Petrov. I saw your duplex on Mercer. At that price it's a hobby, not an investment.
opening_refuses_price: true
small_talk: I was under a sink at six this morning. So, normal.
concerns:
  - id: bad-tenant
    description: Inheriting a tenant who does not pay
    topics: [past_experience, rental_income]
    question: What has your experience with tenants been like?
    disclosure: My last building came with a tenant who never paid. I won't inherit another one.
    detail: Fourteen months in court. When he left, he took the doors.
    keywords: [bad tenant, never paid, not paying, eviction, evict, court, deadbeat, getting paid]
    fact_ids: [tenant]
    reaction: If the bank statements agree with you, that's a tenant worth having.
  - id: old-systems
    description: Old pipes and wiring behind fresh paint
    topics: [condition, maintenance, renovation]
    question: What do you check first in an older building?
    disclosure: These old brick places are all the same. Fresh paint, and rotten pipes behind it.
    detail: I opened one wall on Grant Street, and it cost me three years of profit.
    keywords: [old pipes, rotten, behind the walls, fresh paint, repairs, hidden problems, surprises]
    fact_ids: [systems]
    reaction: Good. Then somebody did it properly for once.
  - id: utilities
    description: Paying his tenants' utility bills
    topics: [running_costs, monthly_payment]
    question: Which running costs hurt you the most?
    disclosure: What kills me is the heat. I pay, and they leave the windows open in January.
    detail: One building, $11,000 last winter. I'm heating the whole street.
    keywords: [heating bills, heat, heating, utilities, utility, windows open]
    fact_ids: [meters]
    reaction: Then they can open all the windows they like.
hidden_fact:
  description: He must reinvest the proceeds of a sale within three weeks or owe a large tax bill.
  topics: [financing, home_sale]
  question: Where is the money coming from?
  hint: The money is sitting somewhere it can't sit forever.
  cues: [sitting, sit forever, can't sit, money coming from, exchange, deadline, how long]
  disclosure: I sold a building, and I have three weeks left to reinvest. Otherwise I owe $70,000 in tax.
  keywords: [tax, reinvest, exchange, deadline, three weeks]
  fact_ids: [closing]
  usage_line: The owner can close in two weeks, so you would beat your tax deadline.
  reaction: I should not have told you that. But yes, that is worth something.
objections:
  - kind: cheaper_elsewhere
    line: I can get a triplex on Canal Street for less.
    detail: It needs work, and it's half empty. But three doors is three doors.
    reaction: Canal Street has its problems. I'll give you that.
  - kind: too_expensive
    line: The numbers don't work. You know it, and I know it.
    detail: I want six percent on my money. Show me where it is.
    reaction: Maybe they work a little.
  - kind: bad_experience
    line: Every agent tells me it's a gold mine. I have yet to see gold.
    detail: The last one showed me rents that he made up in the parking lot.
    reaction: Fine. You, I half believe.
product_questions:
  - {line: "What does the upstairs pay?", answer_ids: [rent]}
  - {line: "Does it have central air?", answer_ids: [air-conditioning]}
answers:
  needs: [A building that pays me and doesn't call me., I don't fall in love with bricks.]
  priorities: ["What comes in, and what goes out.", Everything else is decoration.]
  motivation: ["Who says I'm buying? I'm asking.", I always have an eye open.]
  timeline: [I have all the time in the world., "When I like something, I move fast."]
  budget: [It's worth four seventy to me., What I have and what I'll pay are different things.]
  monthly_payment: [I look at what's left at the end of the month., "If it's nothing, why get out of bed?"]
  financing: [Cash., Banks ask too many questions.]
  decision_makers: [Me and my calculator., My wife does the books. She's tougher than the calculator.]
  alternatives: [There's always another building., I have three on my desk right now.]
  past_experience: [I've bought nine buildings in thirty years., Seven were good ideas.]
  impression: [It's a box with two doors., The building looks solid enough.]
  family: ["A wife, and two sons who don't want the business.", One is a dentist. The other is finding himself.]
  work: ["I was a janitor. Now I'm a landlord, so I'm still a janitor.", I came here at twenty with one suitcase.]
  commute: ["I visit every building, every week.", Mercer is on my way.]
  pets: Cats, yes. Dogs pay a deposit.
  hobbies: [I play chess in the park., I win by waiting.]
  future_plans: I hold a long time. Then my sons can argue over it.
  running_costs: I count every dollar that goes out.
  safety: Smoke alarms, good locks. I follow the code.
  condition: I bring my own flashlight.
  warranty: I've never seen one pay.
  maintenance: I fix most things myself.
  style: Pretty doesn't pay more rent.
  accessibility: Students can climb stairs.
  storage: Give tenants storage, and they leave you junk.
  parking: They can park on the street.
  resale_value: I make my money when I buy.
  current_home: [Same little house for twenty five years., I'm not moving. This is business.]
  home_sale: My own house stays where it is.
  neighborhood: [Anywhere people need to rent., Near a hospital or a college is best.]
  schools: My tenants don't ask, so I don't.
  layout: [Two bedrooms a unit rents best., Any bigger and they start a band.]
  kitchen: A stove and a sink. It's not a restaurant.
  outdoor_space: Grass is just something to cut.
  home_office: My office is my coat pocket.
  noise: I won't be there to hear it.
  renovation: Only if the price pays for it.
  rental_income: I'd rent out both floors.
  guests: Two weeks, then they go on the lease.
details:
  bad-tenant:
    How much is it?: Thirty thousand dollars, with the lawyer.
    When was that?: That ended two years ago.
  old-systems:
    How much is it?: Forty thousand dollars, for one wall.
  utilities:
    Were the meters separate?: One boiler, one meter, one fool paying.
  work:
    How many buildings do you own? How many units? How many doors?: Six buildings now, twenty-two doors.
    How long has it been?: Thirty years.
    Do you manage them yourself?: Who else would I trust?
  needs:
    What return do you want? What cap rate?: Six percent, after everything.
    Would you live in it?: No. Both floors are for rent.
  alternatives:
    How much is it?: The best one is asking $510,000.
  hidden_fact:
    When was that? How long does it take?: Three weeks, and not a day more.
    Is it an exchange?: Yes, an exchange. So you know the clock.
