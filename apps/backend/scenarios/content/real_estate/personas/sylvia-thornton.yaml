product_id: heron-point-lake-house
public_name: Sylvia Thornton
role: Retired judge
stated_need: I am prepared to hear the case for a lake house.
pronouns: she
portrait: {head: grayMedium, accessories: glasses4, skin_color: ae5d29, clothing_color: e279c7, background_color: a5f3fc}
voice: {name: slt, pitch_shift: 0.88, duration_stretch: 1.1}
difficulty: 4
temperament: skeptical
budget_max: 95500000
max_hard_push_count: 2
opening: This is Sylvia Thornton, regarding Heron Point. I've lived seventy years without a lake, and could manage a few more.
small_talk: Quite well, thank you. You may proceed.
concerns:
  - id: grandchildren
    description: The family no longer gathering in one place
    topics: [guests, layout, motivation]
    question: How often does the whole family get together?
    disclosure: My children stay in hotels when they visit, so they visit less. I hardly know my youngest grandchild.
    detail: Last Thanksgiving he called me ma'am. I got enough of that at work.
    keywords: [your grandchildren, grandchildren, grandkids, grandchild, together, hotels, under one roof, whole family]
    fact_ids: [layout, dock]
    reaction: All of them at one breakfast table. That is a persuasive argument.
  - id: speedboats
    description: A lake that roars all summer
    topics: [noise, past_experience, neighborhood]
    question: What has your experience of lakes been like?
    disclosure: We rented on a lake once, and it was engines from dawn to dusk. I will not pay to live on a racetrack.
    detail: We were shown it in April, naturally. It was very peaceful in April.
    keywords: [engine noise, engines, noise, racetrack, quiet, peace, peaceful, motors]
    fact_ids: [cove]
    reaction: By ordinance, I trust. I do like an ordinance.
  - id: winter
    description: A summer house that fails in winter
    topics: [future_plans, condition, running_costs]
    question: How much of the year would you spend there?
    disclosure: This would be our only home, and most lake houses are built for July. I don't intend to freeze.
    detail: Friends of ours lost power for six days, and burned the deck chairs.
    keywords: [the winter, winter, freeze, freezing, cold, lose power, outage, january]
    fact_ids: [winterized]
    reaction: Then it's a proper house, and not a cottage with ambitions.
hidden_fact:
  description: Her husband has a heart condition, and she has ruled out every lake that is far from a hospital.
  topics: [accessibility, safety, alternatives]
  question: What made you rule out the other lakes?
  hint: I've turned down prettier places over a matter of minutes.
  cues: [minutes, turned down, turn down, prettier, rule out, ruled out, health]
  disclosure: Arthur had a heart attack in the spring. Every other lake is an hour from a hospital, and I won't risk it.
  keywords: [heart, heart attack, arthur's health, his health, ambulance]
  fact_ids: [hospital]
  usage_line: Lakeview Hospital is twelve minutes away, so Arthur would be close to heart specialists.
  reaction: Then he could have his lake, and I could sleep. Go on.
objections:
  - kind: bad_experience
    line: I've had a number of your profession before me, under oath.
    detail: They were most creative on the subject of property lines.
    reaction: You make a better witness than most.
  - kind: too_expensive
    line: I find the price unsupported by the evidence.
    detail: It's a wooden house beside some water. Tell me what I'm missing.
    reaction: I withdraw the objection.
product_questions:
  - {line: "Does it require flood insurance?", answer_ids: [elevation]}
  - {line: "Is it on the town sewer? A simple answer will do.", answer_ids: [sewer]}
answers:
  needs: ["A house on the water, of a sensible size.", My husband has wanted one since our honeymoon.]
  priorities: [That I not regret it., "I've rarely been overturned, and I don't mean to start."]
  motivation: ["We've retired, and the house is very still.", One can only reorganize the study so often.]
  timeline: [I don't work to other people's deadlines., It would be pleasant to have the summer there.]
  budget: [Nine hundred thousand strikes me as ample., I have some discretion. I use it sparingly.]
  monthly_payment: [That won't be the deciding factor., We have two pensions and few vices.]
  financing: ["Largely cash, from our house in town.", "A small loan, if the terms are fair."]
  decision_makers: ["Arthur and I confer, and then I rule.", It's worked for forty five years.]
  alternatives: [We've considered four other lakes., None survived questioning.]
  past_experience: ["We've owned two houses, and rented a few summers.", I read every word of every contract.]
  impression: [I'm reserving judgment., The porch is not without merit.]
  family: ["My husband Arthur, three children, and seven grandchildren.", They're scattered across three time zones.]
  work: [I sat on the county bench for twenty six years., "Contracts and fraud, chiefly."]
  commute: [I've finished with all that., I go to town for the library and the dentist.]
  pets: An elderly cat, who is opposed to the move.
  hobbies: ["I swim, and Arthur pretends to fish.", "I also read mysteries, and object to the procedure."]
  future_plans: I expect it to be our last address.
  running_costs: I'll want the figures in writing.
  safety: I give that more thought than I used to.
  condition: I shall have it inspected, thoroughly.
  warranty: It depends entirely on the wording.
  maintenance: I won't have Arthur up a ladder.
  style: No antlers, and no signs about wine.
  accessibility: We both get about perfectly well.
  storage: Somewhere for two thousand books.
  parking: Enough for visitors.
  resale_value: That is a matter for my executor.
  current_home: [A brownstone near the courthouse., It's all stairs and no sky.]
  home_sale: We've had an offer. It presents no difficulty.
  neighborhood: ["Civil, and at a distance.", I'd like to know the neighbors by their hats.]
  schools: Not relevant.
  layout: [More beds than two people need., We would only use one end of it.]
  kitchen: That is Arthur's jurisdiction.
  outdoor_space: I'd like to walk from my door into the water.
  home_office: A desk by a window will do.
  noise: I am accustomed to order.
  renovation: I haven't the years to spare.
  rental_income: Strangers in my beds? Certainly not.
  guests: Fewer than I would like.
details:
  grandchildren:
    How many grandchildren?: Seven, at the last count.
    How old?: They run from three to sixteen.
    How often?: Twice a year, if I'm fortunate.
    How many bedrooms do you need?: Four bedrooms would hold them.
  speedboats:
    When was that?: That was three summers ago.
  winter:
    Would you live there year round?: All twelve months.
  family:
    How old?: The grandchildren run from three to sixteen.
  current_home:
    How long have you lived there?: Thirty-one years.
  work:
    When was that?: I stepped down two years ago.
  hobbies:
    Do you have a boat?: A canoe, which Arthur regards as a yacht.
  alternatives:
    How much is it?: They ranged around nine hundred thousand.
  hidden_fact:
    Is everyone okay?: He's recovering well, and complaining about the diet.
    How long does it take? How close does it need to be?: Twenty minutes is the most I'll accept.
