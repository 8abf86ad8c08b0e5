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
    keywords: [bad tenant, never paid, not paying, eviction, evict, court, deadbeat, getting paid, problem tenant, non paying]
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
    Why did he take the doors? Did he really take the doors?: Seven doors, with hinges. I think it was a message.
    Did you get any money back? Did you ever collect?: I have a judgment. It's a very nice piece of paper.
    Didn't the seller warn you? Did you check him first?: The seller said he was like family. I should have asked about the family.
    What proof do you need? What would you want to see from the tenant?: The lease, and two years of deposits.
    How do you screen tenants?: I call the landlord before last. The last one lies to be rid of them.
  old-systems:
    How much is it?: Forty thousand dollars, for one wall.
    What was behind the wall? What did you find on Grant Street?: Pipes like lace, and wire wrapped in cloth.
    Do you still own Grant Street?: Yes. After what I spent, I'll be buried there.
    Do you want to see the permits? Would permits help?: Permits, with the inspector's signature. Then we talk.
  utilities:
    Were the meters separate?: One boiler, one meter, one fool paying.
    Can't you bill the tenants? Could you split the bill?: With one boiler? They'd each blame the other.
    Have you asked them to close the windows?: I put up a sign. They use it to prop the window.
  work:
    How many buildings do you own? How many units? How many doors?: Six buildings now, twenty-two doors.
    How long has it been?: Thirty years.
    Do you manage them yourself?: Who else would I trust?
    What was wrong with the sink? What about the sink? Did you fix the sink?: A spoon in the drain. Nobody knows whose spoon.
    Which country did you come from? Where are you from originally?: From Bulgaria. A small town, with one factory.
    What was in the suitcase?: Two shirts, a dictionary and a pipe wrench.
    Where were you a janitor?: In an apartment house downtown. Later I bought it.
    How did you buy the first building? How did you get started?: Eight years of two jobs, and no restaurants.
    Where are your buildings? Where are your other properties?: All on this side of town. Fifteen minutes, end to end.
    Are all your units rented and occupied? Do you have vacancies?: One is empty. I'm painting it.
    Would you hire a property manager?: To take ten percent and call me anyway? No.
    Would you ever quit?: To do what? Sit under my own sink?
    Where do you work?: In six basements, on this side of town.
  needs:
    What return do you want? What cap rate?: Six percent, after everything.
    Would you live in it?: No. Both floors are for rent.
    What makes it an investment? What makes a good investment?: It pays me every month, even when something breaks.
    What makes it a hobby? What do you mean by hobby?: A hobby is something you pay for. An investment pays you.
    What made you buy the one?: The numbers were boring, and they were true.
    Why do you pass on so many? What makes you pass on a building?: The seller is in love, or the roof is.
  alternatives:
    How much is it?: The best one is asking $510,000.
    What are the three on your desk? What are the other three?: A triplex, a four unit, and a mistake.
    How does this one compare? How does Mercer rank?: It's the prettiest. That is not a compliment.
  hidden_fact:
    When was that? How long does it take?: Three weeks, and not a day more.
    Is it an exchange?: Yes, an exchange. So you know the clock.
    Which building did you sell?: A six unit on Dover Street. A man offered too much.
    What happens if you miss the deadline?: I write the government a check, and Irina mentions it forever.
    Can you get an extension?: From the tax office? You're a funny person.
  impression:
    What made you call anyway? What caught your eye about Mercer?: It's brick, and it's on my way. Don't get excited.
    Have you driven past it?: I walked around it Tuesday. I looked at your gutters.
    Have you run the numbers? Did you do the math?: On a napkin. The napkin was not impressed.
  past_experience:
    What about the other two? What went wrong with the two? Which two buildings were the bad ideas?: Twice I believed what I was told. It was expensive.
    Which building was your best buy? What was the best deal you did on a building?: The first one. Ugly then, ugly now, never empty.
    When did you last buy?: Four years ago. I'm not in a hurry.
  decision_makers:
    What does your wife think? What would your wife say?: She saw the price and laughed. She doesn't laugh much.
    What is your wife's name?: Her name is Irina.
    What paperwork would your wife want to see?: Leases, tax bills, bank statements. Originals.
  family:
    Why don't your sons want the business?: They grew up holding the flashlight.
    How is he finding himself? Has he found himself?: He's looking in Portugal. I pay for the search.
    How old are your sons?: They're thirty two and twenty seven.
    How long have you been married?: Thirty five years. She has the receipts.
    Are you proud of the dentist?: Of course. He also fixes pipes, only smaller.
  hobbies:
    Are you any good at chess? Do you usually win?: In that park, yes. In Bulgaria, I was average.
    Which park?: In Union Park, by the fountain. Sundays.
    Who do you play chess against in the park? Who are your opponents?: A retired judge and a boy of twelve. The boy is the problem.
    Do you negotiate like you play chess? Are you trying to wait me out too?: You've noticed. Good.
  timeline:
    How fast can you move?: Ten days, when the papers are clean.
  financing:
    Why do you avoid dealing with banks? What questions?: They want to know why I need money. Then they want proof I don't.
    Can you send proof of funds?: When there's something to buy, you'll see it.
  budget:
    How did you get to four seventy? How did you arrive at that number?: Rent, minus everything, divided by my patience.
  condition:
    What is the flashlight for? Where do you look with the flashlight?: The basement. Nobody puts makeup on a basement.
  pets:
    How much is the dog deposit?: It's $500. The dog always spends it.
  layout:
    Did your tenants really start a band?: Once. Five boys and a drum set. I still hear it.
  rental_income:
    What would you charge for the downstairs? How much rent would you ask?: Same as upstairs, if the market agrees.
    Do you take students?: With a parent's signature, I love them.
    What return do you need? What yield are you after? What numbers do you need?: Six percent, after everything.
    Do tenants call often? What do tenants call about?: Toilets. Always on a holiday.
    What cap rate do you want? What cap rate?: Six. Seven, and I might smile.
  cheaper_elsewhere:
    How much is the triplex? What are they asking on Canal Street?: They're asking $510,000, and they're nervous.
    What work does it need? Does the triplex have new wiring?: Roof, wiring, probably the boiler. I'm still counting.
    Why is it half empty?: The owner says bad luck. I say bad owner.
    Why haven't you bought the triplex?: I'm letting it ripen.
  bad_experience:
    How did you catch him? How did you know the rents were made up?: I knocked on the doors and asked.
    Would the rent roll help? Do you want to see the leases?: Paper, I believe. Send paper.
