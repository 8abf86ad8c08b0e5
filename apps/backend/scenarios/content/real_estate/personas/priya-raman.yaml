product_id: alder-lane-bungalow
public_name: Priya Raman
role: Patent translator
stated_need: I might want more space. I'm in no hurry.
pronouns: she
portrait: {head: long, accessories: glasses2, skin_color: d08b5b, clothing_color: 78e185, background_color: fbcfe8}
voice: {name: slt, pitch_shift: 1.06, duration_stretch: 0.97}
difficulty: 1
temperament: aloof
budget_max: 41800000
max_hard_push_count: 3
opening: Hello, this is Priya Raman. Your Alder Lane listing came up in my alerts. I'm really just browsing.
small_talk: "Fine, thanks. I'm between two deadlines."
concerns:
  - id: noise
    description: Having nowhere quiet to work
    topics: [noise, home_office, current_home, work]
    question: What isn't working about where you live now?
    disclosure: I work at the kitchen table over a bus stop, and I can't hear myself think.
    detail: I've started working at midnight just to get some quiet.
    keywords: [quiet, noise, noisy, focus, concentrate, bus stop, kitchen table, hear yourself, peace]
    fact_ids: [studio, cul-de-sac]
    reaction: I could get a full day's work done in daylight. Imagine that.
  - id: repairs
    description: Large repairs right after moving in
    topics: [condition, maintenance, renovation, past_experience]
    question: How do you feel about taking on repairs?
    disclosure: I'm wary of buying a money pit. The down payment takes most of my savings.
    detail: "A friend bought last spring, and found $30,000 of rot by the fall."
    keywords: [money pit, repairs, repair, savings, surprises, surprise, rot]
    fact_ids: [inspection, roof]
    reaction: So no nasty surprises in the first year. That does count for something.
hidden_fact:
  description: Her father is moving in with her and cannot climb stairs.
  topics: [family, guests, accessibility, future_plans]
  question: Who else might be living with you?
  hint: It may not be just me for much longer.
  cues: [who else, just you, living with you, live with you, moving in with, much longer, joining you, your father]
  disclosure: My father is moving in this spring, and he can't manage stairs. Everything else I've seen has them.
  keywords: [father, dad]
  fact_ids: [single-level]
  usage_line: There are no stairs at all, so your father could get everywhere on his own.
  reaction: He'd keep his independence. I'll admit I haven't found that anywhere else.
objections:
  - kind: cheaper_elsewhere
    line: There's a bigger house on Fenwick Road for less.
    detail: It's two stories on a main road. But it is bigger.
    reaction: Fenwick Road can't say that, I suppose.
  - kind: need_to_think
    line: I'd want to sit with it for a few weeks.
    detail: It's the most money I've ever spent, and I don't want to miss something.
    reaction: Perhaps I know enough already.
product_questions:
  - {line: "What are the property taxes?", answer_ids: [taxes]}
  - {line: "Is there a garage?", answer_ids: [garage]}
answers:
  needs: ["A small house, with a bit more room than I have.", I'm home all day. I notice every flaw.]
  priorities: [Somewhere calm that doesn't need work., I'd trade size for calm any day.]
  motivation: [I've rented for twelve years. It gets old., The rent went up again in the fall.]
  timeline: ["No particular rush. Spring, maybe.", I'd like to be settled by April.]
  budget: ["Under four hundred thousand, ideally.", "The bank would lend me more, but I'd need a reason."]
  monthly_payment: ["I pay $2,100 in rent, and I'd like to stay near that.", My income goes up and down by the month.]
  financing: ["I'm pre-approved, with twenty percent down.", That took some doing as a freelancer.]
  decision_makers: [The decision is mine., "I'll get opinions from relatives, whether I ask or not."]
  alternatives: [I've seen six or seven places., None of them made me want to pack.]
  past_experience: [This would be my first house., I've read far too much about it.]
  impression: [It's pleasant enough in the photos., I did look at the garden twice.]
  family: ["I live alone, at the moment.", Most of my family is a few hours away.]
  work: ["I translate patents, from home.", One wrong word can cost a client millions.]
  commute: [I go into the city about once a week., I take the train when I can.]
  pets: No pets. My lease forbids them.
  hobbies: ["I cook, and I keep too many plants.", I'd like to grow them in actual ground.]
  future_plans: I'd expect to stay ten years or more.
  running_costs: I'd rather not pay association dues.
  safety: I want to feel fine walking home after dark.
  condition: "Old is fine, neglected is not."
  maintenance: I own one screwdriver.
  style: I like daylight. The rest is paint.
  accessibility: I get around fine myself.
  storage: "I have a great many dictionaries, and little else."
  parking: I have one small car. A driveway would do.
  resale_value: I'm not buying it to flip it.
  current_home: [I rent a one-bedroom downtown., It was charming for the first five years.]
  home_sale: I have nothing to sell. My lease is month to month.
  neighborhood: ["Somewhere with trees, near a train.", I've had enough of nightlife.]
  schools: Schools don't come into it for me.
  layout: ["Three bedrooms would be right, and two baths.", I don't need a grand living room.]
  kitchen: I cook every night. I'd want counter space.
  outdoor_space: A small garden would be nice.
  home_office: I need a proper place to work.
  noise: I'm rather sensitive to noise.
  renovation: I have no interest in a project.
  rental_income: I don't want to be anyone's landlord.
  guests: I don't entertain much.
details:
  noise:
    How long has it been?: Ever since they moved the bus stop, three years ago.
    How many hours do you work? Is that full time?: It's full time, eight or nine hours a day.
  repairs:
    What went wrong? What happened?: There was a slow leak behind the shower wall.
  current_home:
    How long have you lived there?: Twelve years, in the same apartment.
    How much is the rent? How much do you pay?: I pay $2,100 a month.
    When is your lease up?: It's month to month.
    How big is it?: About six hundred square feet.
  work:
    How long has it been?: About fourteen years.
    What languages do you translate?: German and Japanese, into English.
    Is that full time?: It's full time, yes.
  layout:
    What would you use the extra space for? What is the third bedroom for?: One room would be my office, and one I'd keep spare.
  financing:
    How much are you approved for?: It's enough. I won't give you the number.
  alternatives:
    How much is it?: The nearest rival is asking $405,000.
  hidden_fact:
    How old?: My father is seventy-eight years old.
    Is everyone okay?: He's sharp as ever. It's only his knees.
    Does he use a walker or a wheelchair?: He uses a walker.
