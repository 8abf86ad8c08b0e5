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
  fuel:
    What mileage does it get?: About twenty-four to the gallon, in the city.
  current_vehicle:
    How old?: My sedan is fifteen years old.
    How long have you had it?: I've had it seven years.
    How is it running? Any problems with it?: It still runs, but it's tired, like me.
  work:
    How long has it been?: Seven years behind the wheel.
    How many hours do you drive? How many days a week?: Ten hours a day, six days a week.
  family:
    How old?: The boys are eight and eleven.
  alternatives:
    How much is it?: At the auction they go for around $17,800.
  hidden_fact:
    When was that?: I have until the end of this month.
    How new does it have to be? What do they require?: It must be a recent model that passes their inspection.
