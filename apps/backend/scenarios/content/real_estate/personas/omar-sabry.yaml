product_id: quarry-row-townhouse
public_name: Omar Sabry
role: Pharmacist
stated_need: I need an address. I'm not excited about it.
pronouns: he
portrait: {head: short2, facial_hair: full, skin_color: d08b5b, clothing_color: 9ddadb, background_color: fed7aa}
voice: {name: awb, pitch_shift: 0.95, duration_stretch: 1.04}
difficulty: 3
temperament: aloof
budget_max: 36100000
max_hard_push_count: 2
opening: This is Omar Sabry, about Quarry Row. I'll be honest, one townhouse looks like another to me.
small_talk: I've had better years. But fine, thank you.
concerns:
  - id: daughters
    description: His daughters not feeling at home
    topics: [family, layout, current_home]
    question: How do your kids like where you live now?
    disclosure: My girls share a sofa bed when they stay with me. They've started asking not to come.
    detail: The little one keeps her backpack on. Like she's waiting for a bus.
    keywords: [your girls, girls, daughters, kids, sofa bed, feel at home, children]
    fact_ids: [layout, school]
    reaction: They could leave their things there. It would be theirs too.
  - id: one-income
    description: Rising costs on one income
    topics: [running_costs, monthly_payment, financing]
    question: How are you feeling about the monthly costs?
    disclosure: I'm paying for two households now. I can't have costs creeping up on me.
    detail: After the lawyers, there's no cushion left. None.
    keywords: [costs creeping up, two households, one income, cushion, creeping, going up, predictable]
    fact_ids: [dues, exterior]
    reaction: A number that stays put. I could plan around that.
hidden_fact:
  description: He needs a permanent home before a custody hearing in five weeks.
  topics: [timeline, motivation]
  question: Is there a date you need to be settled by?
  hint: There's a date on my calendar next month, that's all.
  cues: [what date, that date, the date, calendar, next month, deadline, settled by, custody]
  disclosure: The custody hearing is in five weeks. If I don't have a real home by then, I only get weekends.
  keywords: [hearing, custody, judge, court, five weeks]
  fact_ids: [vacant]
  usage_line: It is vacant and you could close in three weeks, well before the hearing.
  reaction: I could stand up in that room and give them an address. All right. I'm listening.
objections:
  - kind: monthly_payment
    line: I'm not sure I can carry that every month.
    detail: Support comes out first. I live on what's left.
    reaction: That's tight, but it adds up.
  - kind: cheaper_elsewhere
    line: There's a new development out by the mall for less.
    detail: It's still a hole in the ground. They say it'll be done by fall.
    reaction: True. The other one is only a drawing so far.
product_questions:
  - {line: "How far away is the closest school?", answer_ids: [school]}
  - {line: "Is there a backyard?", answer_ids: [yard]}
answers:
  needs: ["Walls, a roof. Something that isn't temporary.", I had the dream house. I don't need another.]
  priorities: ["That it feels like a home, I suppose.", "Not for my sake, particularly."]
  motivation: [I went through a divorce last year., She kept the house. It was the right thing.]
  timeline: [I'm not going to be rushed., "But I wouldn't drag it out, either."]
  budget: ["Three forty, or near it.", There's some room. I'd rather not use it.]
  monthly_payment: ["About $2,100 is what I've worked out.", I've worked it out several times.]
  financing: ["I'm approved, with fifteen percent down.", It's my half of the old house.]
  decision_makers: [Just me. I'm still getting used to that., There's nobody to check with anymore.]
  alternatives: [I've walked through four or five., I couldn't tell you which was which.]
  past_experience: ["We bought once, twelve years ago.", My wife chose. I signed things.]
  impression: [It's fine. It's beige., I didn't dislike it.]
  family: ["I have two daughters, seven and ten.", "The older one reads all day, and the younger one never stops talking."]
  work: [I run the pharmacy counter at a supermarket., I moved to day shifts this year.]
  commute: [Twenty minutes or so. It doesn't matter., I don't mind the time alone.]
  pets: I've been asked for a rabbit. I'm considering it.
  hobbies: [I used to play soccer on Sundays., I should get back to it.]
  future_plans: Until the girls finish school, at least.
  running_costs: I read every bill twice these days.
  safety: It has to be safe for children.
  condition: It should be clean, and it should work.
  warranty: I'd read the exclusions first.
  maintenance: I don't have the weekends for it.
  style: I have no opinion on curtains.
  accessibility: Stairs are no trouble.
  storage: I own about nine boxes.
  parking: One space is enough.
  resale_value: I'd like not to lose money again.
  current_home: [I'm in a furnished rental by the highway., Even the forks aren't mine.]
  home_sale: That's been dealt with.
  neighborhood: [This side of town., Their mother is ten minutes from there.]
  schools: The girls go to Linden, and I won't move them.
  layout: ["More than one bedroom, certainly.", Three would be right.]
  kitchen: I'm learning to cook. It's going slowly.
  outdoor_space: A playground nearby would do.
  home_office: I leave work at work.
  noise: I'd welcome some noise, actually.
  renovation: I've had enough things in pieces.
  rental_income: I'd be living in it.
  guests: My mother visits, and reorganizes the kitchen.
details:
  daughters:
    How old?: They're seven and ten.
    What is the name?: Salma and Mona.
    How often?: Every other weekend, and Wednesdays.
    Would they each want their own room?: A room each would mean everything to them.
  one-income:
    How much is it?: Anything much past $2,100 a month is trouble.
  family:
    What is the name?: Salma and Mona.
    How often?: Every other weekend, and Wednesdays.
  current_home:
    How long have you lived there?: Ten months.
    How much is the rent? How much do you pay?: The rent is $1,700.
    How big is it? How many bedrooms?: It has one bedroom.
    When is your lease up?: It's month to month.
  work:
    How long has it been?: Fifteen years.
  financing:
    How much are you approved for?: The amount stays between me and the bank, for now.
  alternatives:
    How much is it?: The cheapest was about $345,000.
  hidden_fact:
    When was that?: The hearing is in five weeks.
    What does the judge need to see?: A settled address, with proper beds for them.
    Is everyone okay?: I don't sleep much.
