product_id: halden-harbor
public_name: Amina Hassan
role: Optometrist
stated_need: We've outgrown our car, and I've made peace with a minivan.
pronouns: she
portrait: {head: hijab, skin_color: ae5d29, clothing_color: e279c7, background_color: bae6fd}
voice: {name: slt, pitch_shift: 1.07, duration_stretch: 0.95}
difficulty: 3
temperament: warm
budget_max: 4030000
max_hard_push_count: 3
opening: Hello, this is Amina Hassan, about the Harbor. I always swore I'd never drive a minivan, and here I am.
small_talk: Oh, surviving! Someone put a waffle in my purse this morning.
concerns:
  - id: parking-lots
    description: Loading small children in parking lots
    topics: [parking, safety, current_vehicle]
    question: What is it like loading the kids in a parking lot?
    disclosure: In parking lots, my three-year-old bolts while I'm wrestling with the door.
    detail: Last week he got as far as the cart lane. A truck stopped just in time.
    keywords: [bolts, runs off, parking lot, wrestling, hands full, your son, loading]
    fact_ids: [sliding-doors]
    reaction: So I never have to let go of his hand. Oh, I love that.
  - id: carsick
    description: A carsick child ruining the seats
    topics: [comfort, hobbies, maintenance]
    question: How do the kids do on long drives?
    disclosure: My daughter gets carsick, and our seats have never recovered.
    detail: I've paid for three deep cleans. On a warm day, you still know.
    keywords: [carsick, car sick, gets sick, mess, messes, smell, stains, spills]
    fact_ids: [washable]
    reaction: You have no idea how romantic that sounds to me.
hidden_fact:
  description: She is expecting twins and will need four child seats by June.
  topics: [future_plans, seating]
  question: Is your family going to be growing?
  hint: Let's just say we'll be counting differently by June.
  cues: [june, counting, growing, expecting, more kids, baby, pregnant]
  disclosure: We haven't even told my mother. It's twins, so that's four car seats at once.
  keywords: [twins, four car seats, babies, all four, june]
  fact_ids: [child-seats]
  usage_line: It has anchors for five child seats, so the twins fit with room to spare.
  reaction: All four, and I can reach them. I might cry, sorry.
objections:
  - kind: partner
    line: I promised my husband I wouldn't agree to anything alone.
    detail: My husband still thinks we can get by with a wagon. He needs to hear why not.
    reaction: That should bring Kareem around.
  - kind: monthly_payment
    line: With daycare, another big monthly bill frightens me.
    detail: Daycare is more than our mortgage. Past $600 a month, it hurts.
    reaction: All right, I can find room for that.
product_questions:
  - {line: "Are there video screens in the back?", answer_ids: [rear-screens]}
  - {line: "How did it do in the crash tests?", answer_ids: [safety-rating]}
answers:
  needs: ["Daycare, school, work, groceries, repeat.", I more or less live in the car.]
  priorities: [Anything that makes the mornings easier., We're late before we've even got shoes on.]
  motivation: [We simply don't fit anymore., I rode home from the store with a watermelon on my lap.]
  timeline: [Sometime in the next couple of months., I'd like it settled while I have the energy.]
  budget: [We said thirty-seven or so., We could go higher if it truly solves things.]
  monthly_payment: [About $520 a month is what we penciled in., I have a spreadsheet. It's color coded.]
  financing: ["We'd finance, with $6,000 down.", "My student loans are finally gone, so our credit's lovely."]
  decision_makers: [My husband Kareem and I decide together., "I research, and he frowns at the total."]
  alternatives: [We looked at a large crossover., The third row was a shelf with seat belts.]
  past_experience: [Our last purchase was pleasant enough., "It took five hours, though, with a baby."]
  impression: [I hate how much I like it., I counted the cup holders twice.]
  family: ["My husband and I have two, five and three.", "Layla is the boss, and Sami is the stunt man."]
  work: [I test people's eyes for a living., "I ask better or worse all day, so I compare everything."]
  commute: ["Twenty minutes, or fifty with both drop offs.", The school line is the worst of it.]
  hobbies: [We drive to my parents most weekends., "It's two hours, and she sends us home with food."]
  future_plans: [We'd keep it until the kids are in high school., By then it'll be mostly crackers.]
  current_vehicle: [We have a compact sedan with very heavy doors., I bought it when I was single and tidy.]
  trade_in: We'd trade the sedan. I apologize in advance.
  pets: No pets. The children are lobbying.
  running_costs: I budget everything down to the wipes.
  safety: With little ones, I think about it constantly.
  condition: I'd like new, just once in my life.
  warranty: I'd want it covered for a good while.
  maintenance: Kareem does the oil, and I do the cleaning.
  style: Dark blue would be nice. It hides things.
  accessibility: I do a lot of bending and buckling.
  storage: A stroller, two scooters and the groceries.
  parking: The daycare lot is tiny and frantic.
  resale_value: We'll use it up, I expect.
  reliability: I can't be stranded with children, obviously.
  fuel_economy: A hybrid would be a nice bonus.
  seating: There are two car seats back there today.
  towing: We've nothing to tow.
  terrain: It's all suburbs, and a little slush.
  technology: It needs to play the same song forty times.
  comfort: I'm fine, it's the back row that suffers.
  performance: I drive like there's soup on the seat.
details:
  parking-lots:
    Is everyone okay?: He was fine. I shook for an hour.
    How often?: He tries it almost every day.
  carsick:
    How often?: About every other long drive.
    How much is it?: Each cleaning was about $200.
  current_vehicle:
    How old?: The sedan is nine years old.
    How long have you had it?: I've had it nine years.
    How many miles are on it?: It has about ninety thousand miles.
  family:
    How old?: Layla is five and Sami is three.
    How many car seats? Are they in car seats?: They're both in car seats.
  work:
    How long has it been?: I've been in practice for ten years.
  decision_makers:
    What matters to him? What does he think?: Kareem mostly cares about the total.
  alternatives:
    How much is it?: The crossover was about $39,000.
  hidden_fact:
    When was that?: They're due in June.
    Is everyone okay?: Tired, but very happy, thank you.
    Boys or girls?: We don't know yet.
