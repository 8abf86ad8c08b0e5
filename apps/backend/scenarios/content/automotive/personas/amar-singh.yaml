product_id: corvane-lark-hybrid
public_name: Amar Singh
role: Rideshare driver
stated_need: I drive all day, so every cent per mile counts.
pronouns: he
portrait: {head: turban, facial_hair: full3, skin_color: ae5d29, clothing_color: 8fa7df, background_color: fef3c7}
voice: {name: awb, pitch_shift: 1.0, duration_stretch: 0.92}
difficulty: 3
temperament: skeptical
budget_max: 1920000
max_hard_push_count: 3
opening: Hello, Amar Singh speaking. I'm calling about the Lark. My passengers tell me never to trust the advertisement.
small_talk: Not bad, boss. Eleven rides, and only one was rude.
concerns:
  - id: hybrid-battery
    description: A worn hybrid battery
    topics: [condition, reliability, alternatives]
    question: What worries you about a used hybrid?
    disclosure: With a used hybrid, the battery dies the day after you buy it.
    detail: It happened to my friend at the airport lot. $3,500, and two weeks with no income.
    keywords: [battery dies, the battery, your friend, dead battery, no income, worn out]
    fact_ids: [battery, warranty]
    reaction: Show me that receipt, and I'm a happy man.
  - id: fuel
    description: Gas taking his fares
    topics: [fuel_economy, running_costs, commute]
    question: How much of your fares goes to gas?
    disclosure: Until noon every day, I'm only driving for the gas station.
    detail: Forty dollars a day. I know the cashier's children by name.
    keywords: [gas, fuel, fares, noon, pump, fill up, per mile]
    fact_ids: [mpg]
    reaction: That's twenty dollars a day back in my pocket.
hidden_fact:
  description: The driving app drops his car at the end of the month for being too old.
  topics: [current_vehicle, trade_in, work]
  question: Does your car still qualify for the app?
  hint: The app sent me a message about my car that I didn't enjoy.
  cues: [message, the app, qualify, didn't enjoy, what did it say]
  disclosure: My car is too old for them after this month. No approved car, no work, and I have a family.
  keywords: [the app, too old, approved, keep driving, keep working, this month]
  fact_ids: [rideshare]
  usage_line: It's rideshare certified, so the app accepts it and you keep working.
  reaction: Not one day lost. That is worth something, I admit.
objections:
  - kind: cheaper_elsewhere
    line: At the auction, these go for $2,000 less.
    detail: Of course, at the auction you can't even start the engine.
    reaction: True. The auction gives you nothing but a key.
  - kind: monthly_payment
    line: The payment comes every month, but the passengers don't.
    detail: In a slow week I clear $600. I can't go much past $350 a month.
    reaction: That's two good days. Okay.
product_questions:
  - {line: "How many miles has it done?", answer_ids: [mileage]}
  - {line: "Are the seats leather? People spill things.", answer_ids: [leather]}
  - {line: "How is the room in the back?", answer_ids: [back-seat]}
answers:
  needs: ["It's my office, ten hours a day.", "Airport in the morning, bars at night."]
  priorities: [Lowest cost for each mile., The rest is for people with salaries.]
  motivation: [It's time for a newer one., "My car has been to the moon, in miles."]
  timeline: ["Soon, but don't get excited.", I can still say no.]
  budget: ["Seventeen and a half, I was thinking.", "If it saves me money, we can talk."]
  monthly_payment: [About $300 a month., "I pay it first, before groceries."]
  financing: ["A loan, with $2,500 down.", I have three years of tax returns ready.]
  decision_makers: [I decide., Then my wife explains what I decided.]
  alternatives: [I've been watching used hybrids at the auction., All the drivers go there.]
  past_experience: ["Last time, the price grew while I drank the tea.", These days I say no to the tea.]
  impression: [Half the airport line drives one., So it's either good or we're all fools.]
  family: ["My wife, two boys and my mother.", The boys think I know everyone in the city.]
  work: ["I drive for the ride apps, full time.", "Nineteen thousand trips, and nearly five stars."]
  commute: ["Two hundred miles a day, going nowhere.", "All city, all stop and go."]
  hobbies: ["Temple on Sunday, then cricket with the boys.", "On my day off, my wife drives."]
  future_plans: ["Four more years, then my own driving school.", I've seen how much it's needed.]
  current_vehicle: ["A gas sedan with 260,000 miles.", Still clean enough to eat in. But don't.]
  trade_in: I'd trade my sedan, for a fair number.
  pets: Only the passengers' dogs, on a towel.
  running_costs: I write down every dollar.
  safety: I carry other people's children, so it matters.
  condition: I want to know what's been replaced.
  warranty: With my miles, I'll really use it.
  maintenance: I'm in for oil every five weeks.
  style: Silver hides the dust.
  accessibility: Grandmothers must be able to get in.
  storage: Two big suitcases, minimum.
  parking: It's hardly ever parked.
  resale_value: After me, it's scrap.
  reliability: When the car stops, the money stops.
  fuel_economy: I get twenty-five to the gallon now.
  seating: Three in the back on Friday nights.
  towing: No towing, boss.
  terrain: City streets and speed bumps.
  technology: A phone mount and two chargers.
  comfort: I have a cushion with wooden beads.
  performance: Smooth driving gets the tips.
details:
  hybrid-battery:
    When was that?: That was last winter.
    How old?: His was about eight years old.
    What did your friend do?: Every light came on, with a passenger inside. He had to borrow for the repair.
    Did he have a warranty? Was your friend covered?: No warranty at all. The seller stopped answering his phone.
    How much was the battery? What did it cost him?: It was $3,500, plus the two weeks.
    Is he driving again? Is he back on the road?: He's back, and he tells the story to everyone.
    What proof do you need? What would reassure you?: Paper, boss. Something that says how old that battery is.
  fuel:
    What mileage does it get?: About twenty-five to the gallon, in the city.
    How much a month? How much a week? How much is that a year?: About $240 a week, so a thousand a month. I try not to multiply further.
    How often do you fill up?: Every single morning.
    What would you do with the savings? What would you do with the extra money?: It goes in the tin for my driving school.
  current_vehicle:
    How old?: My sedan is fifteen years old.
    How long have you had it?: I've had it seven years.
    How is it running? Any problems with it?: It still runs, but it's tired, like me.
    What do you like about your sedan?: It never once left a passenger on the road.
    Is it paid off? Do you owe anything?: It's all mine, every dent.
  work:
    How long has it been?: Seven years behind the wheel.
    How many hours do you drive? How many days a week?: Ten hours a day, six days a week.
    What do your passengers say? What do passengers tell you?: That the picture is always ten years younger than the car.
    Why not trust the advertisement? Why not trust the ad?: Every advertisement says like new. I'm also like new, boss.
    Which app do you drive for? Which company?: Both of the big ones. Whichever beeps first.
    How many rides a day? How many trips do you do?: About twenty, if the airport is kind.
    What is your rating?: Four point nine six. I remember every one who gave me four.
    Do you enjoy it? Do you like driving?: I like the people. Most of them, until midnight.
    What did the rude one do? What happened with the rude passenger?: He ate noodles, and then he criticized my braking.
    What did you do before?: I drove a delivery truck. The boxes never tipped.
    How much do you make? How much do you earn?: In a good week, maybe $1,000 after expenses.
  family:
    How old?: The boys are eight and eleven.
    What are their names? What are the boys called?: Arjun and Kabir. My wife is Simran.
    Does your mother live with you?: She does, and she sits in the back and gives me three stars.
    Is it the family car too? Will the family use it?: On Sundays, yes. All five of us.
    Does your wife work? What does your wife do for work?: She works at a pharmacy. She's the one with the salary.
  alternatives:
    How much is it?: At the auction they go for around $17,800.
    Have you bid at the auction? Have you bought at auction?: I only watch. My hand stays in my pocket.
  hidden_fact:
    When was that?: I have until the end of this month.
    How new does it have to be? What do they require?: It must be a recent model that passes their inspection.
    Can you get an extension? Can you appeal?: I wrote to them. A robot thanked me for my feedback.
    Could you rent a car? What is your backup plan?: Renting is $300 a week. Then I'm working for the rental company.
    Does your wife know? Have you told your family?: My wife knows. The boys don't need to.
  commute:
    How many miles a week? How many miles are you putting in?: About twelve hundred miles a week.
    How many miles a year?: Close to sixty thousand, in a busy year.
  needs:
    Are the airport runs the best? Which pays better?: The airport pays better, and nobody is sick in the car.
  priorities:
    What is your cost per mile? How much does a mile cost you?: About thirty cents, with everything. I want it lower.
  past_experience:
    Has a dealer burned you? Have you been burned before?: Once. The price grew by $1,200 while I drank the tea.
    What happened with the price? What did they add? What about the tea?: A paper fee, a cleaning fee, and a fee for the fees.
    Did you buy it anyway?: I did. I had already drunk the tea.
  decision_makers:
    What does your wife think? What would your wife say?: She says buy it or don't, but stop talking about it at dinner.
  hobbies:
    Do the boys play cricket? Are they good at cricket?: The big one bats well. The little one argues well.
    Do you bat or bowl? Do you play?: I bowl, slowly. I call it strategy.
    Which temple?: The Sikh temple on the east side. I help in the kitchen.
  future_plans:
    Tell me about the driving school. What is the plan for the school?: Two cars and a small office. I'll teach people to use the signal.
    Why a driving school?: I'd be home for dinner, and somebody else would do the driving.
  impression:
    What do the other drivers say? Do the drivers like it?: They don't complain about it, and they complain about everything.
    Why not trust the ad? Why do they say not to trust the advertisement?: Every advertisement says like new. I'm also like new, boss.
  trade_in:
    What is a fair number? What is it worth?: You say first, boss. I'll try not to laugh.
  cheaper_elsewhere:
    Does the auction give a warranty? Any guarantee?: Nothing. Once the hammer falls, it's your problem.
    Can you inspect them? Can you test drive them?: You may look through the window. That's the inspection.
    Why not buy at the auction?: Because I like to sleep at night.
  monthly_payment:
    When is it slow? When are the slow weeks?: January and February. Nobody goes anywhere.
