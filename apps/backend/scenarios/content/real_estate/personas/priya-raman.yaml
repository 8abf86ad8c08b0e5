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
    keywords: [quiet, noise, noisy, focus, concentrate, bus stop, kitchen table, hear yourself, peace, buses, midnight]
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
    How often do the buses come?: Every eight minutes. I could set a clock by it.
    Have you tried headphones? Have you tried earplugs?: I have. I can feel the buses through the table.
    Could you rent an office? Have you tried the library? Have you tried a coworking space?: I've tried. The work's confidential, and the dictionaries don't travel.
    How does that affect your work? How is it affecting you?: Everything takes twice as long, and I turn down jobs.
    When do you sleep? When do you get any rest?: From about four until the buses wake me.
    What would your ideal office be?: A door, a desk, and nothing to listen to.
  repairs:
    What went wrong? What happened?: There was a slow leak behind the shower wall.
    Did your friend get an inspection? Didn't the inspector catch it?: She skipped it, to win the bidding.
    How did your friend pay for it? What did your friend do?: She took out a second loan. She doesn't like to discuss it.
    How much savings would be left? How much could you spend on repairs?: A few thousand dollars. Enough for a tap, not a roof.
    What would reassure you? What proof would you want?: A proper report. I'd read every line.
  current_home:
    How long have you lived there?: Twelve years, in the same apartment.
    How much is the rent? How much do you pay?: I pay $2,100 a month.
    When is your lease up?: It's month to month.
    How big is it?: About six hundred square feet.
    What was charming about it?: Tall windows, and a bakery on the corner.
    Why did it stop being charming?: I got older, and it stayed the same size.
    What floor are you on?: The second floor.
  work:
    How long has it been?: About fourteen years.
    What languages do you translate?: German and Japanese, into English.
    Is that full time?: It's full time, yes.
    What are the deadlines for? What are you working on? What are you translating?: A battery patent, and after that a kind of hinge.
    Who are your clients? Who do you translate for?: Law firms, mostly. They all want it by Friday.
    How did you get into translating? How did you learn the languages?: I studied engineering abroad, and liked the languages better.
    Have you ever got a word wrong? Have you made a mistake?: Once, a comma. I still think about it.
    Do you enjoy translating? Do you enjoy it?: I do. It's a crossword that pays.
    Do clients visit you? Do you take video calls?: Nobody visits. There's a call or two a week.
    What is the strangest patent? What is the most interesting invention?: A heated umbrella. It ran to ninety pages.
  layout:
    What would you use the extra space for? What is the third bedroom for?: One room would be my office, and one I'd keep spare.
  financing:
    How much are you approved for?: It's enough. I won't give you the number.
    Was it hard getting approved as a freelancer?: Three years of tax returns, and a great deal of explaining.
    How long did it take to save? How long did saving take?: Nine years, more or less.
  alternatives:
    How much is it?: The nearest rival is asking $405,000.
    What was wrong with the others? What was missing? Why didn't you like them?: Each had something I couldn't live with. I keep a list.
    Were any close? Which was your favorite?: One had a lovely kitchen. That was all it had.
  hidden_fact:
    How old?: My father is seventy-eight years old.
    Is everyone okay?: He's sharp as ever. It's only his knees.
    Does he use a walker or a wheelchair?: He uses a walker.
    What is your father's name?: His name is Mohan.
    Where does he live now?: Upstate, alone, in a house with fourteen stairs.
    What does your father need? What would he need in the house?: No steps, and a shower he can walk into.
    How does he feel about moving? Does your father want to move?: He calls it a visit. We're letting him.
  impression:
    What made you click on it? What caught your eye in the listing?: The garden, I suppose. It looked as if someone liked it.
    What would turn browsing into buying? What would get you serious?: A house that fixed more problems than it came with.
    Do you know Alder Lane? Have you driven past it?: Only from the map.
  needs:
    What do you need more space for? What is the extra space for?: I'd like to eat and work in different rooms.
    How much more space do you need? How big a house do you want?: About twice what I have. Twelve hundred square feet would do.
    What flaws do you notice? What flaws bother you?: Doors that stick, and taps that drip.
    What are your alerts set for? What do you search for? What alerts did you set?: Small houses near a train. Most of what comes up is neither.
    What sort of thing comes up in your alerts? What are the alerts for?: Mostly houses I can't afford, and the occasional parking lot.
  motivation:
    How much did the rent go up? How much was the increase?: It went up $200 a month.
  timeline:
    Why April? Why by spring?: It suits a few things. Work is slower then, for one.
    How long have you been browsing? How long have you had the alerts?: About eight months. It's become a habit.
  monthly_payment:
    How much does your income vary? How much does it swing?: A good month can be double a bad one.
  decision_makers:
    Which relatives have opinions? What do your relatives say?: Two aunts and a brother. They disagree, which helps.
  past_experience:
    What have you read?: Mostly cautionary tales. I don't recommend it at bedtime.
    Are you nervous? Is it scary?: I'd say thorough. Others have said nervous.
  family:
    Where does your family live? Where are your relatives?: Upstate, about three hours away.
    Do you have brothers or sisters? Do you have siblings?: One brother. He has views on everything.
  commute:
    What takes you into the city each week?: Client meetings, and a proper spice shop.
    Which weekday do you go in?: Thursdays, usually.
  hobbies:
    What do you like to cook? What is your best dish?: South Indian, mostly. My lemon rice is respectable.
    What kind of plants? What plants do you keep?: Ferns, herbs, and a curry leaf tree that's taking over.
    How many plants do you have?: Thirty four. I said it was too many.
    What would you grow? What would you plant in the garden?: Tomatoes, chilies and jasmine.
  pets:
    Would you get a pet? Would you adopt one?: A cat, perhaps. A quiet one.
  storage:
    How many dictionaries do you have?: About sixty. The movers will hate me.
  neighborhood:
    Are there bars? What is wrong with nightlife?: There are three bars on my block. I've been to none of them.
  cheaper_elsewhere:
    How much is Fenwick? What are they asking?: Fenwick Road is asking $405,000.
    Does Fenwick have an office? Does it have a separate office?: No. There's a spare bedroom, facing the road.
    Is Fenwick quiet? Is the main road noisy? How does Fenwick compare on noise?: It isn't quiet. The agent kept the windows shut.
    How much bigger is Fenwick? How many bedrooms does it have?: It has four bedrooms. One more than I need.
    Have you seen Fenwick? Have you made an offer on it?: I've walked through it once. I haven't offered.
  need_to_think:
    What are you afraid of missing? What might you miss?: Something in the small print. It's always in the small print.
  outdoor_space:
    What did you like about the garden?: It gets sun. My plants have only heard about sun.
