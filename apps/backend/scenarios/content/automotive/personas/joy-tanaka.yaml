product_id: ostra-lumen-electric
public_name: Joy Tanaka
role: Third-grade teacher
stated_need: I'd love to go electric, but I have questions.
pronouns: she
portrait: {head: bangs, skin_color: edb98a, clothing_color: ffcf77, background_color: bbf7d0}
voice: {name: slt, pitch_shift: 1.14, duration_stretch: 0.97}
difficulty: 2
temperament: warm
budget_max: 3600000
max_hard_push_count: 4
opening: Hi there! I'm Joy Tanaka. My class did a unit on the planet, and now I'm calling about an electric car.
small_talk: Wonderful, thanks! It's recess, so I have glitter on everything.
concerns:
  - id: no-charger
    description: Nowhere to plug in at home
    topics: [parking, fuel_economy]
    question: Where would you charge it?
    disclosure: I live in an apartment, and there's nowhere to plug in.
    detail: I asked my landlord about an outlet, and he just laughed.
    keywords: [apartment, plug in, landlord, outlet, nowhere to charge, at home]
    fact_ids: [fast-charging]
    reaction: Oh! That's just one trip to the grocery store.
  - id: range
    description: Running out on the way to her sister
    topics: [hobbies, family, reliability]
    question: Do you take any longer trips?
    disclosure: My sister's two hundred miles away, and I keep picturing it dying in a cornfield.
    detail: There's one stretch with nothing but cows. I panic when my phone's at half.
    keywords: [your sister, cornfield, run out, running out, dying, stranded, range anxiety, make it there]
    fact_ids: [range]
    reaction: All the way there, with some left over? Gold star.
hidden_fact:
  description: She is being moved to a school across the city, through the worst traffic.
  topics: [work, commute]
  question: What is changing with your school next term?
  hint: Everything changes after spring break, though.
  cues: [spring break, spring, changing, next term, until then, new school]
  disclosure: They're moving me to a school across the city. It's ninety minutes in traffic, and I've thought about quitting.
  keywords: [new school, traffic, ninety minutes, across the city, quitting]
  fact_ids: [carpool]
  usage_line: You get the carpool lane, so you can skip that traffic to the new school.
  reaction: I'd get an hour of my day back. I could keep teaching!
objections:
  - kind: too_expensive
    line: It's an awful lot on a teacher's salary.
    detail: I buy my own crayons. Big numbers make me dizzy.
    reaction: When you put it that way, it does add up.
  - kind: need_to_think
    line: Maybe I should do a little more homework first.
    detail: It's just all so new. I've never even driven one.
    reaction: Okay, I feel much braver now.
product_questions:
  - {line: "Does it need much maintenance?", answer_ids: [low-maintenance]}
  - {line: "Is there a spare tire?", answer_ids: [spare-tire]}
answers:
  needs: ["School, errands and the odd weekend away.", And hauling a lot of poster board.]
  priorities: [I want it to be green and not scary., "I'm not a car person, I'm a sticker person."]
  motivation: [Twenty-four children asked why I still burn gas., I had no good answer. They made a petition.]
  timeline: [In the next month or two., I'd love to show the kids before Earth Day.]
  budget: [I was hoping for the low thirties., "My grandmother left me a little, so there's some wiggle."]
  monthly_payment: [Around $450 a month would be okay., "I tutor in the summer, which helps."]
  financing: ["A loan, with about $5,000 down.", The teachers union has a credit union.]
  decision_makers: [Just me!, And twenty-four unofficial advisors.]
  alternatives: [I peeked at a hybrid., The class voted it down.]
  past_experience: [My dad came along last time and did the talking., I mostly ate the free popcorn.]
  impression: [I think it's adorable., It looks like it's smiling.]
  family: ["I live alone, but I'm very close to my sister.", "She has a new baby, so I visit a lot."]
  work: [I'm a third grade teacher., Eight years. They're old enough for jokes and young enough for hugs.]
  commute: [It's a lovely ten minutes., I barely finish one song.]
  hobbies: ["Pottery, and little road trips.", Everyone I know owns a lumpy mug.]
  future_plans: [I'd keep it for ages. I name my cars., I'm thinking Sparky.]
  current_vehicle: [A little yellow hatchback named Butter., "She's nine, and she's very good."]
  trade_in: I'd trade my hatchback, if she goes to a nice home.
  pets: The class hamster comes home on holidays.
  running_costs: I'd love to stop paying for gas.
  safety: I like a car that looks out for me.
  condition: New would be a first for me.
  warranty: A long one would help me sleep.
  maintenance: I always forget the oil changes.
  style: Something cheerful, please.
  accessibility: I'm five foot one, so the seat has to scoot up.
  storage: Bins. So many bins.
  parking: I have an outdoor spot in a shared lot.
  resale_value: I get too attached to sell things.
  reliability: I need to be able to trust it.
  fuel_economy: Never buying gas again sounds dreamy.
  seating: Usually it's me and a tote bag.
  towing: Only a parade float, once.
  terrain: Regular roads, and some rain.
  technology: The kids will teach me the screen.
  comfort: Quiet would be heaven after school.
  performance: I hear they're zippy. I'll be careful.
details:
  no-charger:
    Can you charge at work? Is there a charger at school?: There's nothing at school either.
    Is there a charger nearby? Any public chargers?: I think I've seen some at the grocery store.
    Why did the landlord laugh? What did the landlord say?: He said I could run a cord from the third floor.
    Are you planning to move? Could you move?: Not at this rent. I'm staying forever.
    How often do you get groceries? How often do you shop?: Every Sunday, for about half an hour.
    Which floor are you on? Could you run a cord?: The third floor, and my spot's across the lot.
    Do your neighbors have electric cars?: Not one. I'd be the pioneer.
  range:
    How often?: I go about twice a month.
    How long does it take?: It's two hundred miles, one way.
    Are there chargers on the way? Is there anywhere to stop?: There's one town in the middle, and I'm not sure it has a stop light.
    Can you charge at your sister's? Does your sister have a garage?: She has a garage with a regular outlet. Does that count?
    Have you ever run out? Have you been stranded?: Never. I fill up at half a tank.
    How much range do you need? How much range would feel safe?: Enough to get there with a big cushion.
    Do you drive it alone? Do you go at night?: Alone, on Friday nights. That's when the cows look spooky.
  current_vehicle:
    How old?: Butter is nine years old.
    How many miles are on it?: She has about eighty thousand miles.
    How long have you had it?: Since my first year of teaching.
    Why Butter? Why is she called Butter?: She's yellow, and she's a little soft on hills.
    Will you miss Butter? Is it hard to let her go?: I'll cry in your parking lot. Just so you know.
    Is anything wrong with Butter? Any problems with her?: Not a thing, which makes me feel so guilty.
  work:
    Where is that? Which school?: I'm at Maple Street Elementary.
    How many students? How many kids are in your class?: Twenty-four, all talking at once.
    What is the glitter for? What are they making?: Paper planets. Saturn got out of hand.
    Do you enjoy teaching? Do you love it? Why third grade?: I love it. They still think I know everything.
    What is your favorite subject?: Science, because we get to make a mess.
    How old are your students?: They're eight and nine.
  commute:
    How many miles is it?: It's about four miles.
  family:
    Where is that?: My sister's a few hours downstate.
    What is your sister's name?: Her name's Amy.
    Is the baby a boy or a girl? Niece or nephew?: A little girl named Hana. She's perfect.
    How old is the baby?: She's four months old.
  hidden_fact:
    When was that?: I start right after spring break.
    How many miles is it?: About thirty miles, all of it crawling.
    Why are they moving you?: They lost a teacher over there, and I'm the one without a family to move.
    Do your students know? Have you told the kids?: Not yet. I can't get through the sentence.
    Would you really quit? Do you want to quit?: I don't want to. But three hours a day is a lot of my life.
    Can you say no? Could you move closer?: I asked, and it's final. And I can't afford the rent over there.
  motivation:
    What was the unit about? What did the class learn? Tell me about the unit.: Oceans, ice caps and recycling. They came out very fierce.
    What did the petition say? Tell me about the petition.: It said, please stop hurting the polar bears. In glitter.
    Did they all sign? Who started the petition?: Olivia started it, and everybody signed. Even the hamster.
    Was it the kids' idea? Did the kids put you up to this?: Completely. But I'd been wanting to anyway.
  needs:
    What questions do you have? What is your first question?: Mostly, how it all works day to day. I've only ever bought gas.
  priorities:
    What is scary about it? What seems scary?: Just that it's all new. I don't even know what a kilowatt is.
  timeline:
    When is Earth Day?: It's April twenty-second. We have a countdown on the wall.
    What are you planning for Earth Day? How will you show the kids?: I'd park it by the playground and let them look for the tailpipe.
  decision_makers:
    What do the kids think? What does the class think?: They've seen the picture, and it won twenty-three to one.
    What does your dad think? Is your dad helping?: He offered to come. I said I'm doing this one myself.
  alternatives:
    Why did they vote it down? What was wrong with the hybrid?: They found out it still uses gas. There was booing.
  past_experience:
    Have you driven an electric? Have you ever tried an electric car?: Never! Only a bumper car.
  hobbies:
    What pottery do you make? Do you use a wheel?: Mugs, on the wheel. They start out as vases.
    Where do you go on road trips?: Anywhere with a giant statue of something.
  future_plans:
    Why Sparky?: The class picked it. Second place was Mister Car.
  running_costs:
    How much do you spend on gas? What does gas cost you?: About $120 a month.
  pets:
    What is the name? What is the hamster's name?: He's called Professor Nibbles.
  budget:
    Were you close to your grandmother? Would your grandmother approve?: She'd love it. She saved every jar she ever met.
  monthly_payment:
    What do you tutor? What subject do you tutor?: Reading, three mornings a week.
  storage:
    What is in the bins?: Markers, costumes, and a volcano.
  towing:
    What was the float?: A giant bookworm. We came in fourth.
  style:
    Which color do you like? What is your favorite color?: Yellow, or a really happy blue.
  too_expensive:
    How much do you spend on supplies? What do the crayons cost?: About $600 a year. Don't tell my dad.
  need_to_think:
    What homework? What would you research? What do you want to look up?: I'm not even sure. I just like to feel prepared.
    Would a test drive help?: I think it would, if you promise not to grade me.
