product_id: corvane-lark-hybrid
public_name: Tasha Greene
role: Bus dispatcher
stated_need: I need an honest deal on an ordinary car.
pronouns: she
portrait: {head: bantuKnots, skin_color: 694d3d, clothing_color: ffcf77, background_color: ddd6fe}
voice: {name: slt, pitch_shift: 0.98, duration_stretch: 1.0}
difficulty: 3
temperament: skeptical
budget_max: 1930000
max_hard_push_count: 2
opening: This is Tasha Greene, calling on the Lark. I'll be straight with you, and I'd appreciate the same.
small_talk: I've had two drivers call out and it's not even lunch. So, normal.
concerns:
  - id: rate-switch
    description: The loan changing after she signs
    topics: [financing, past_experience, monthly_payment]
    question: How did the financing go last time?
    disclosure: One dealer called me back a week after I signed and doubled my rate.
    detail: They said pay it or bring the car back. I'd already shown my kids.
    keywords: [doubled, your rate, called you back, after you signed, switch, change the rate, bait]
    fact_ids: [fixed-rate]
    reaction: Locked means locked, then. I'm holding you to that.
  - id: repair-bill
    description: A repair bill with no savings
    topics: [maintenance, warranty, running_costs]
    question: What would a surprise repair mean for you?
    disclosure: I've got no cushion right now. One big repair would sink me.
    detail: The down payment is the whole savings account. There's nothing behind it.
    keywords: [cushion, repair, repairs, sink you, savings, surprise bill, out of pocket]
    fact_ids: [warranty, battery]
    reaction: Nothing out of pocket for three years. I can breathe with that.
hidden_fact:
  description: Her car is in her ex-husband's name, and he takes it on Sunday.
  topics: [trade_in, current_vehicle, decision_makers]
  question: Whose name is your current car in?
  hint: The car I drive now is a little complicated, on paper.
  cues: [complicated, on paper, whose name, title, who owns]
  disclosure: It's in my ex-husband's name, and he's coming for it Sunday. I want keys that nobody can take back.
  keywords: [sunday, your ex, your own name, your keys, take back, all yours]
  fact_ids: [ready-today]
  usage_line: It's ready today with the title in your name, so Sunday is no problem.
  reaction: My name and nobody else's. I like the sound of that.
objections:
  - kind: bad_experience
    line: No offense, but I don't believe a word car dealers say.
    detail: I got smiled at all the way into the worst deal of my life.
    reaction: Well, you haven't dodged me yet.
  - kind: too_expensive
    line: That's steep for a car somebody else already drove.
    detail: I'm on one income now, and every thousand is real to me.
    reaction: Okay, I see where the money goes.
product_questions:
  - {line: "Has it got heated seats?", answer_ids: [heated-seats]}
  - {line: "What does it really get on gas?", answer_ids: [mpg]}
answers:
  needs: ["Work, school runs and the grocery store.", Nothing cute. Just every day.]
  priorities: [No surprises., I've had my share this year.]
  motivation: [I'm making some changes., "Good ones, mostly."]
  timeline: [Sooner than later., That doesn't mean I'll take anything.]
  budget: [Seventeen thousand and change., "I might go up some, with a good reason."]
  monthly_payment: [About $310 a month., And I mean with everything in it.]
  financing: ["I'll need a loan, and I've got $2,500 down.", I spent two years fixing my credit.]
  decision_makers: ["Me, myself and I.", "That's new, and I'm enjoying it."]
  alternatives: [I called two other lots., Neither one would say a price out loud.]
  past_experience: ["I've bought from a lot before, and it went badly.", I was younger and a lot more polite.]
  impression: [It looks decent., I'm waiting to hear what's wrong with it.]
  family: ["I've got two kids, twelve and fifteen.", They eat like a football team.]
  work: [I dispatch for the city buses., "I hear excuses all day, so I know one when it's coming."]
  commute: ["Eighteen miles, at four thirty in the morning.", "Before the buses run. Isn't that something?"]
  hobbies: ["My son's basketball, and a spin class.", I'm the loud mother in the stands.]
  future_plans: [I'll pay it off and hand it to my daughter., Then I'm getting something red.]
  current_vehicle: [I've been driving a midsize crossover., It runs fine.]
  trade_in: Don't count on a trade from me.
  pets: A goldfish that refuses to die.
  running_costs: I budget to the dollar.
  safety: My kids ride in it, so it had better be safe.
  condition: Used is fine, if you tell me the truth about it.
  warranty: I want to know exactly what's covered.
  maintenance: I keep up with the regular stuff.
  style: Clean. That's my style.
  accessibility: No trouble there.
  storage: Groceries and gym bags.
  parking: In the lot at my building.
  resale_value: I'm not thinking about selling.
  reliability: Forty drivers wait on me every morning.
  fuel_economy: Saving on gas wouldn't hurt.
  seating: My son's six feet tall already.
  towing: I've got nothing to tow.
  terrain: Just city streets.
  technology: If my phone connects, we're good.
  comfort: It's cold at four in the morning.
  performance: I'm not racing anybody.
details:
  rate-switch:
    When was that?: That was six years ago.
    What did you do? Did you pay it?: I paid it. I didn't know I could fight.
    What was the rate?: It went from seven percent to fourteen.
    How much did it cost you? How much did the payment go up?: About $90 more a month, for five years.
    What reason did they give? Why did they change it?: They said the financing fell through. Funny how it fell upward.
    Did you report them? Did you complain?: I didn't know I could. I know now.
    What did your kids say? Did the kids know?: They'd already named it. That's why I paid.
    What would reassure you? What do you need to see?: The rate on paper, final, before I touch the keys.
    Which dealer was it?: A lot out on Route Nine. It's a mattress store now.
  repair-bill:
    How much is it?: Anything over $500 and I'm in trouble.
    Where did your savings go?: It's been an expensive year. Leave it at that.
    Have you had a big repair before?: A transmission, once. We ate a lot of noodles.
    Could you put less down? Would a smaller down payment help?: Then the payment goes up. I've run it both ways.
    Could family help? Could you borrow it?: I'm the one people borrow from.
  current_vehicle:
    How old?: It's about six years old.
    How many miles are on it?: Around eighty thousand miles.
  financing:
    What is your credit score? How is your credit?: It's just under seven hundred now, and I earned every point.
    How did you fix your credit?: Paid off three cards and disputed everything else. I kept a binder.
    Are you preapproved? Have you talked to a bank?: Not yet. I wanted a real price first.
  work:
    How long has it been?: Twelve years on the radio.
    What happens when drivers call out? How do you cover the routes?: I wake somebody up and ask nicely. Once.
    What is the best excuse? What excuses do you hear?: One man's grandmother has died four times.
    What does a dispatcher do?: I keep forty buses where they're supposed to be, with a radio and my tone of voice.
    Do you enjoy it? Do you like your job?: I'm good at it, and there's a pension. That's close enough.
    What are your hours? When does your shift start?: Five in the morning to half past one.
    Did you drive a bus? Were you a driver?: Six years. That's how I know the excuses.
  family:
    Boys or girls?: One of each.
    What are their names?: Andre and Kayla.
    How old are your kids? How old is your son? How old is your daughter?: My son's fifteen, and my daughter's twelve.
    What do the kids think? Are the kids excited?: I haven't told them. I don't show them a car until it's mine.
    Will your son drive it? Is he learning to drive?: He thinks so. He's mistaken.
  hidden_fact:
    When was that?: He's coming for it Sunday.
    Is everyone okay?: I'm all right. Better than I've been in years.
    How will you get to work?: I won't. The buses don't run that early.
    Can he do that? Can you fight it? Have you asked a lawyer?: It's legal. I got the kids and he got the car, and I'd make that trade again.
    Did you pay for it? Who made the payments?: I made half of them. The title doesn't care.
    How long were you married?: Sixteen years.
    Would he give you more time? Can you ask for another week?: I'm through asking that man for things.
    Can you borrow a car? Could you get a ride?: At four thirty in the morning? Nobody loves me that much.
  priorities:
    What does an honest deal look like? What counts as straight?: The number you say is the number I sign.
    What surprises have you had? What happened this year?: Life did. I'm not getting into all of it with a car dealer.
    What counts as ordinary?: Four doors, starts every day, and nobody looks at it twice.
  commute:
    Can you take the bus? Why not take the bus?: I'm the one who sends out the first bus. Somebody has to get there before it.
    When do you get up?: Ten to four, every morning.
    Is it highway or city?: City, and every light's green at that hour.
  needs:
    Who takes the kids to school? Who does the school runs?: They ride the bus in, and I pick them up.
  hobbies:
    What position does he play? Is he good at basketball?: He plays forward, and he's good when he listens.
    Do you travel for games? Are there away games?: Most Saturdays, all over the county.
    What do you yell? How loud are you?: The referees know me by name.
    How often do you spin?: Twice a week. It's the only hour nobody calls me.
  future_plans:
    Why red?: Because I've been practical since I was nineteen.
    What is the red one? What red car do you want?: Something with two seats, so I can't give anybody a ride.
  alternatives:
    What did the other lots say? What did they tell you?: Come on down and we'll talk. I was already talking.
  monthly_payment:
    What does everything include? What do you mean by everything?: Tax, fees, and whatever you were going to mention later.
  pets:
    What is the name? What is the goldfish's name?: His name is Lazarus.
    How old is the goldfish?: Seven years old. We won him at a fair.
  bad_experience:
    What was the worst deal? What made it the worst?: I paid for that car about one and a half times.
    How can I earn your trust? What would make you believe me?: Tell me something bad about the car. Then I'll listen to the good.
  too_expensive:
    What are you comparing it to? Steep compared to what?: To what I've got, mostly. And a new one isn't that much more.
