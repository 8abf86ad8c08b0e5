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
    keywords: [bolts, runs off, parking lot, wrestling, hands full, your son, loading, in and out, runs away]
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
    How close did the truck get? Did the truck driver see him?: I let go for one second to hold the door. The driver saw him, thank God.
    Why does he run? Why does he bolt?: He's three. He thinks it's a game.
    Are you alone with both kids? Do you have help? Are you on your own?: On weekdays it's just me, with two hands and three jobs for them.
    What is wrong with the doors? Are the doors heavy?: They swing shut on me, so I need a hand to hold them.
    What have you tried? Have you tried anything?: Bribes, mostly. And a little backpack with a leash, which he escaped.
  carsick:
    How often?: About every other long drive.
    How much is it?: Each cleaning was about $200.
    Have you tried anything? Does anything help? Have you tried medicine?: Ginger candy and an open window. It buys us ten minutes.
    Are the seats cloth? Are they fabric seats?: Pale gray cloth. I was so young.
    Who cleans it up?: I do, on the shoulder of the highway.
  current_vehicle:
    How old?: The sedan is nine years old.
    How long have you had it?: I've had it nine years.
    How many miles are on it?: It has about ninety thousand miles.
  family:
    How old?: Layla is five and Sami is three.
    How many car seats? Are they in car seats?: They're both in car seats.
    What are their names?: Layla and Sami.
    Who put the waffle in your purse?: Sami. He said it was for later.
    What makes Sami a stunt man? What does Sami get up to?: He climbs anything. Last week it was the refrigerator.
    Is Layla in school? Has Layla started kindergarten?: She's in kindergarten, and I believe she runs it.
    What does Kareem do for work? What does your husband do for a living?: He's a civil engineer. He inspects bridges, and receipts.
  work:
    How long has it been?: I've been in practice for ten years.
    Do you have your own practice? Do you own the practice?: I share a little practice with one partner.
    Do you enjoy it? Do you like your job?: I love it when a child puts on glasses and sees leaves.
    What are your hours? Do you work full time?: Four days a week, nine to five.
  decision_makers:
    What matters to him? What does he think?: Kareem mostly cares about the total.
    What does Kareem think? What does your husband think? How does Kareem feel?: He's in the denial stage. He keeps sending me pictures of wagons.
    Will Kareem drive it? Will your husband drive it?: On weekends, probably in sunglasses.
    Who is Kareem?: Kareem's my husband.
  alternatives:
    How much is it?: The crossover was about $39,000.
    What was wrong with the crossover? Why not the crossover?: The third row was a shelf, and the stroller didn't fit behind it.
  hidden_fact:
    When was that?: They're due in June.
    Is everyone okay?: Tired, but very happy, thank you.
    Boys or girls?: We don't know yet.
    How far along are you?: Just far enough to be sure there are two.
    How did Kareem take it? How did your husband react?: He sat down on the floor of the clinic. Then he asked about the total.
    When will you tell your mother?: This weekend. She'll start cooking at once.
    Do twins run in the family? Was it a surprise?: A complete surprise. I made them count again.
  motivation:
    What finally tipped you over? What was the last straw? What changed your mind?: I rode home with a watermelon on my lap, and I gave up.
    Why did you swear off minivans? Why never a minivan?: My mother drove one. I thought I'd turn out more mysterious.
    What is wrong with minivans? What did you have against minivans?: Nothing, and that's what's so annoying. They just make sense.
    How have you outgrown it? What doesn't fit?: It's the stroller or the groceries. We can't bring both.
  priorities:
    What are your mornings like? Walk me through a typical morning.: Two breakfasts, one lost shoe, and everybody buckled by half past seven.
    What slows you down in the morning? Why are you late?: Shoes, then buckles, then somebody needs the bathroom.
  commute:
    Who does the drop offs? Who handles pickup?: I do the mornings, and Kareem does Fridays.
    How long is the school line?: Fifteen minutes, and I've aged in it.
    How many miles a day?: About thirty, all in little circles.
  hobbies:
    Where do your parents live?: Two hours south, in the house I grew up in.
    What food does your mother send? What does your mom cook?: Rice and lamb, enough for a wedding.
  past_experience:
    What took five hours? Why did it take five hours?: Mostly waiting for a man to ask another man.
  impression:
    How many cup holders?: I lost count at fourteen, and I was thrilled.
  technology:
    Which song? What song do they play?: The one about the shark. Please don't hum it.
  pets:
    What pet do the kids want? What are they lobbying for?: Layla wants a pony. She'd settle for a hamster.
  monthly_payment:
    What is on the spreadsheet? How is it color coded?: Green is fine, yellow is careful, and red is daycare.
    How much is daycare? What does daycare cost?: About $1,900 a month, with after school care.
  trade_in:
    What shape is the sedan in? What condition is it in?: It runs beautifully. Just don't look under the seats.
    Is it paid off? Do you owe anything?: It's been paid off for years.
  partner:
    Why does he want a wagon?: He thinks a wagon means he's still young.
    What would convince him? What does Kareem need to hear?: One thing a wagon can't do, and a total that doesn't make him sit down.
    Can we call him? Could Kareem join us? Can you bring him in?: He's on a bridge somewhere. I'd rather bring him a good case tonight.
