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
    keywords: [your girls, girls, daughters, kids, sofa bed, feel at home, children, backpack, pull out couch]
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
    Why don't they want to come? Why are they asking that?: There's nothing of theirs there. It's like visiting a motel.
    How does that make you feel? How does that affect you?: I say it's fine. Then I sit in the car for a while.
    What would make them feel at home? What do the girls need?: Their own beds, and somewhere to leave a toothbrush.
    Where do you sleep? Where do they sleep?: They're in the living room, and I'm down the hall. Nobody sleeps well.
    What is in her backpack? Why does she keep the backpack on?: Pajamas and a stuffed cat. She says it saves time.
  one-income:
    How much is it?: Anything much past $2,100 a month is trouble.
    Which costs worry you? What costs could creep up?: Dues that jump, or a roof I didn't plan on.
    How much did the lawyers cost?: About $20,000, between the two of them.
    Are you paying child support? Do you pay support?: Every month, and I don't resent it. It's just arithmetic.
  family:
    What is the name?: Salma and Mona.
    How often?: Every other weekend, and Wednesdays.
    How old are your daughters? How old are the girls?: Salma is ten, and Mona is seven.
    What does the older one read? What books does she like?: Anything with a dragon in it.
    What does the younger one talk about? What is Mona like?: Rabbits, lately. At great length.
    What do you do together for fun? What do the girls enjoy doing for fun?: The library, then pancakes. I burn the first one.
    Are they with you full time?: Only part of the time. They're mostly with their mother.
    Have the girls seen the listing? Have you told the girls about the townhouse?: Not yet. I don't want to promise them anything.
  current_home:
    How long have you lived there?: Ten months.
    How much is the rent? How much do you pay?: The rent is $1,700.
    How big is it? How many bedrooms?: It has one bedroom.
    When is your lease up?: It's month to month.
    Is the highway noisy? Do you hear the highway?: All night. I've stopped noticing.
    Do you have any furniture? Will you need furniture?: I own a lamp. I'd be starting from nothing.
    Could you just stay in the rental longer?: I could. I'm tired of everything being temporary.
  work:
    How long has it been?: Fifteen years.
    Which supermarket? Which pharmacy do you work at?: Garner's, on Fifth Street. I'm behind the vitamins.
    Why did you switch to day shifts?: So I'd be free when school lets out.
    What are your hours? What shifts do you work?: Seven to three, most days.
    Do you like being a pharmacist? Do you enjoy it?: It's steady. People are glad when I'm careful.
  financing:
    How much are you approved for?: The amount stays between me and the bank, for now.
  alternatives:
    How much is it?: The cheapest was about $345,000.
    What was wrong with the others? What didn't you like about them?: Nothing, really. I just couldn't picture breakfast there.
    How long have you been looking?: About two months, on my days off.
  hidden_fact:
    When was that?: The hearing is in five weeks.
    What does the judge need to see?: A settled address, with proper beds for them.
    Is everyone okay?: I don't sleep much.
    What custody are you asking for? What are you hoping for?: Half the time. Ordinary school nights.
    What does your lawyer say?: She says to get an address, and quickly.
    Do the girls know about the hearing?: The older one has guessed. She guesses everything.
  impression:
    How are they all alike?: Same door, same carpet. I may not be looking very hard.
    What would make a townhouse stand out? What would stand out? What would be different?: I don't know. I'm hoping I'd notice.
    What made you call about Quarry Row? What caught your eye?: It's on the right side of town. That's as far as I got.
    Do you dislike beige? What color would you prefer?: Beige is fine. I'd be outvoted for purple anyway.
    Have you driven past it?: I drove by once. I didn't stop.
  needs:
    Why choose a townhouse over a house?: It's less to look after. I have enough to look after.
    What was the dream house you lost like? What was so special about the dream house?: Four bedrooms and a pear tree. I planted the tree.
    Do you miss it?: Some evenings. It isn't really the house I miss.
    Why aren't you excited?: It isn't a move I ever planned on making.
  priorities:
    Whose sake is it for? Who is it for?: My daughters. I could live anywhere.
    What makes it feel like a home?: Shoes by the door. Drawings on the fridge.
  motivation:
    Has it been a rough year? Has the divorce been hard?: It's been long. I'd rather talk about the townhouse.
    How long were you married?: We were married thirteen years.
    Are you on good terms with your ex? Do you get along with their mother?: We're polite. It takes some effort on both sides.
    Why did your ex wife get the house?: So the girls wouldn't lose everything at once.
  pets:
    Who wants the rabbit? Who asked for a rabbit?: Mona, the little one. She's already named it.
    What is the rabbit's name?: It would be called Pancake, I'm told.
    Will you get the rabbit? Are you going to give in?: Probably. I'm not in a strong position.
  hobbies:
    What position?: Defense. I stood in the way, mostly.
    Why did you stop playing soccer?: Sundays got complicated.
    Would you go back to soccer? Do you miss it?: They still text me the schedule. So, maybe.
  kitchen:
    What do you cook? What are you learning to make? What is your best dish?: Rice, and my mother's lentil soup. The soup needs work.
    Who is teaching you?: My mother, by phone, with a lot of sighing.
  guests:
    How often does your mother visit?: About once a month.
    Does your mother live nearby?: She's two hours away. She drives home the same night.
    Would your kids stay with you? Do the girls stay overnight?: My two daughters do. Every other weekend, and Wednesdays.
  storage:
    What is in the boxes? What is in the nine boxes?: Books, winter coats, and photographs I haven't sorted.
  schools:
    Do the girls like Linden? Are they happy at school?: Very much. It's the one thing that hasn't changed.
    What grades are the girls in?: Second grade and fifth.
  resale_value:
    Did you lose money on the old house sale?: Splitting things in two is expensive. Let's leave it there.
  monthly_payment:
    How much is the support? How much is child support?: I'd rather keep that figure private.
    What payment could you carry? What could you manage each month?: About $2,100. I've checked it more than once.
  cheaper_elsewhere:
    How much is the new development? What are they asking?: They start at $345,000.
    When will it be finished? When is it ready?: They say fall. They said summer before that.
    Can you wait until fall? Does fall work for you?: It's later than I'd like.
    Is the mall near the school? Is it close to Linden?: No. It's twenty five minutes the wrong way.
