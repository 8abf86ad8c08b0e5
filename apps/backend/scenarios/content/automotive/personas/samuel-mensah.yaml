product_id: merriton-regent
public_name: Samuel Mensah
role: Car service owner
stated_need: I need a flagship for my chauffeur business.
pronouns: he
portrait: {head: noHair1, facial_hair: chin, skin_color: 694d3d, clothing_color: fdea6b, background_color: a5f3fc}
voice: {name: awb, pitch_shift: 0.94, duration_stretch: 1.04}
difficulty: 4
temperament: skeptical
budget_max: 6140000
max_hard_push_count: 3
opening: Good day. Samuel Mensah, of Mensah Executive Cars. I am interested in the Regent, though not at that price.
opening_refuses_price: true
small_talk: I am well, thank you. It is kind of you to ask.
concerns:
  - id: voided-warranty
    description: A warranty that excludes working cars
    topics: [warranty, reliability, past_experience]
    question: How have warranties worked out for your business?
    disclosure: The last maker refused my claim, because I carry paying passengers.
    detail: It was a $7,000 transmission. The exclusion was on page thirty.
    keywords: [refused, claim, exclusion, paying passengers, denied, void, voided, fine print, transmission]
    fact_ids: [warranty]
    reaction: Commercial use, in plain words. That is rare.
  - id: cramped
    description: Tall clients cramped in the back
    topics: [seating, current_vehicle, comfort]
    question: How do your clients find the back seat?
    disclosure: My tall clients ride with their knees against the seat, and I am ashamed.
    detail: One gentleman asked to sit up front. He has not booked again.
    keywords: [knees, tall, cramped, ashamed, tall clients, gentleman]
    fact_ids: [legroom]
    reaction: A man could cross his legs. Very good.
  - id: depreciation
    description: The car's value collapsing
    topics: [resale_value, future_plans, trade_in]
    question: What do you do with a car when you replace it?
    disclosure: These big sedans lose their value like ice in the sun.
    detail: I paid sixty for one and was offered fourteen. That was my profit.
    keywords: [value, depreciation, depreciate, resale, worth later, your profit]
    fact_ids: [buyback]
    reaction: A number I can plan on. I like that.
hidden_fact:
  description: His biggest account will leave unless its partners can hold calls in the car.
  topics: [work, alternatives]
  question: What is your biggest client asking for?
  hint: One of my accounts has put me on notice.
  cues: [notice, account, accounts, biggest client, which client]
  disclosure: A law firm is half my income. They cannot hear their calls over the road noise, and they gave me thirty days.
  keywords: [law firm, their calls, road noise, thirty days, account, the firm]
  fact_ids: [quiet-cabin]
  usage_line: The cabin is nearly silent, so the law firm can take their calls and you keep the account.
  reaction: Then I would invite the senior partner for the first ride.
objections:
  - kind: bad_experience
    line: I have been promised many things by dealers, my friend.
    detail: They are charming until the day that something breaks.
    reaction: You speak plainly. I respect that.
  - kind: monthly_payment
    line: The car must earn its payment every month, even in August.
    detail: In a slow month, one car clears perhaps $1,100.
    reaction: That is eight airport runs. It can be done.
  - kind: cheaper_elsewhere
    line: A fleet broker has offered me a rival sedan for $3,000 less.
    detail: He is quick on price and slow on every other question.
    reaction: The broker was silent on that point.
product_questions:
  - {line: "Does it have all-wheel drive, for the airport in snow?", answer_ids: [all-wheel-drive]}
  - {line: "What happens when it needs service?", answer_ids: [valet-service]}
answers:
  needs: ["It will carry executives, six days a week.", "Airports, hotels and board meetings."]
  priorities: [The passenger must feel important., And the figures must work.]
  motivation: [My best car is no longer my best., "In this trade, people notice."]
  timeline: [Within the month., But I will not be hurried into a mistake.]
  budget: [I have set aside fifty-six thousand., "For the right car, I may sharpen my pencil."]
  monthly_payment: [Near $900 a month., I calculate it in airport runs.]
  financing: [The business will finance it., "I have paid off six cars, all early."]
  decision_makers: [The decision is mine., "My wife keeps the accounts, and she misses nothing."]
  alternatives: [I am speaking with a fleet broker also., It is only prudent.]
  past_experience: [I have bought seven cars for this business., "Each one taught me something, at a price."]
  impression: ["It has presence, I admit.", But I do not buy with my eyes.]
  family: [A wife and three children., "The eldest is studying medicine, so I keep driving."]
  work: [I own a chauffeur service with four cars., "I began with one taxi, the year I came from Ghana."]
  commute: [Each car does fifty thousand miles a year., I could find the airport in my sleep.]
  hobbies: ["Church, and football on the television.", I sing bass in the choir.]
  future_plans: [I replace each car after three years., Clients can smell a fourth year.]
  current_vehicle: [A midsize black sedan., I polish it myself every morning.]
  trade_in: I may trade the sedan, for a serious figure.
  pets: Only when a client brings a poodle.
  running_costs: I know exactly what every mile costs me.
  safety: Twenty-two years without a scratch on a passenger.
  condition: It must be new and immaculate.
  warranty: I read every page of those now.
  maintenance: A car in the shop earns nothing.
  style: Black. There is no other color.
  accessibility: Some clients are elderly, so I give them my arm.
  storage: Three suitcases and a set of golf clubs.
  parking: Indoors, always.
  resale_value: That is where the money is made or lost.
  reliability: A missed flight is a lost client.
  fuel_economy: Fuel is my second largest bill.
  seating: One or two passengers, always in the back.
  towing: Certainly not.
  terrain: Highways, in all weather.
  technology: The clients want chargers. I want a good map.
  comfort: The comfort is what I am selling.
  performance: The passenger should never feel it.
details:
  voided-warranty:
    When was that?: That was two years ago.
    Did you pay for it yourself?: I paid every cent myself.
    Did the dealer know? Did you tell them it was for business?: He sold it to Mensah Executive Cars. It was on the check.
    Did you fight it? Did you appeal? Did you complain?: I wrote four letters. Each time, they sent me page thirty.
    How long was the car off the road?: Three weeks, in my best month.
    What did the exclusion say? What was on page thirty?: Not valid for hire or reward. Six words, and $7,000.
    What do you need to see? What would reassure you?: The words commercial use, printed, with covered beside them.
  cramped:
    How tall are they?: Several are well over six feet.
    How often?: It happens every week.
    Who was the gentleman? Who was that client?: A bank chairman. He booked twice a week.
    How much was he worth? What did losing him cost?: About $14,000 a year.
    Did you call him? Could you win him back?: With the right car, I would telephone him the same day.
    Do they complain? Do clients mention it?: Such people do not complain. They simply disappear.
  depreciation:
    How long do you keep a car?: Three years, as a rule. This one has overstayed.
    Why did it lose so much?: The miles. A dealer sees the odometer and begins to sigh.
    Did you take the offer? Did you sell it?: I took it. I did not speak at dinner.
    Have you considered leasing? Why not lease?: With my miles, the penalties would buy a second car.
  current_vehicle:
    How old?: It is four years old.
    How many miles are on it?: Nearly two hundred thousand miles.
    What happens when a car is in the shop?: I lose the bookings, and sometimes the client.
    Why do you polish it yourself?: It is how I find the scratches before the client does.
  work:
    How long has it been?: Eighteen years, my friend.
    How many drivers?: Three drivers, and myself.
    Who are your clients?: Executives, lawyers and their guests.
    How is business? Is business good?: It is steady, but one cannot relax.
    How did you get started? Tell me about the taxi.: I drove nights in another man's taxi, until I could buy it from him.
    Where in Ghana are you from?: From Kumasi. My mother is still there.
    Do you go back to Ghana? Do you visit home?: Every second Christmas, with far too many suitcases.
    Do you still drive yourself? Who will drive it?: The best car, I drive myself.
    How much do you charge? What does an airport run cost?: About $140 to the airport, with water and silence.
    Who is your competition? Do the apps hurt you?: The apps take the people who want cheap. I keep those who want certain.
    How do you find clients?: One secretary tells another. I have never advertised.
    What are the other cars? What is in your fleet?: Three black sedans and one van.
  family:
    How old?: They are twenty-two, eighteen and fifteen.
    What are their names?: Abena, Kofi and Daniel. My wife is Grace.
    Where is the eldest studying?: At the state university. She will be a children's doctor.
    How much is medical school? What does tuition cost?: About one Regent a year, my friend.
    Will your children join the business?: I have worked very hard so that they will not.
  alternatives:
    How much is it?: The broker is at about $60,500.
  hidden_fact:
    When was that? How long does it take?: I have thirty days, and some are already gone.
    How long has it been?: They have been with me eleven years.
    How much is the account worth?: Nearly $200,000 a year.
    What did the firm say? What did the partner say?: That he had to ask a judge to repeat himself. Twice.
    What happens if you lose them? Could you survive without them?: I would let two drivers go. They have children.
    Would a quieter car keep them?: They have said so. They like me, they simply cannot hear.
  budget:
    Why not at that price? What is wrong with the price?: I have divided it by airport runs, and there are too many.
  needs:
    What makes a flagship? Why a flagship?: It is the car I send when I cannot afford to be forgotten.
    How many runs a day? How many trips a day?: Five or six for each car.
  priorities:
    What makes a passenger feel important? What do clients notice?: The door is open, the car is cool, and nothing is asked of him.
  motivation:
    What do people notice? Has a client said something?: They say nothing. They look at the seat before they sit.
  decision_makers:
    What does your wife think? What does your wife say?: Grace says that a beautiful car is still a bill.
  hobbies:
    Which team do you support? Which football club?: The Black Stars of Ghana. They have taught me to suffer.
    What does the choir sing? Which hymns?: The old Methodist hymns. I hold up the bottom.
  maintenance:
    What happens when a car is in the shop? What happens to your business?: I give the bookings to a competitor, and pray that he is rude.
    How much do you lose a day? What does a day in the shop cost?: About $700, for each day.
  past_experience:
    What did they teach you? What lessons did you learn?: That the cheapest car is seldom the least expensive.
  running_costs:
    How much does a mile cost? What is your cost per mile?: Sixty-two cents, before the driver.
  fuel_economy:
    What is your largest bill? What is the biggest bill?: Insurance. It is like a fifth driver who never comes to work.
    How much do you spend on fuel?: About $600 a month, for each car.
  trade_in:
    What is a serious figure? How much do you want for the sedan?: Name it, and I will tell you whether I am laughing.
  bad_experience:
    What were you promised? What did dealers promise?: Priority service, and a car to borrow. I received a bus schedule.
    How can I earn your trust?: Promise less, and put it in writing.
  monthly_payment:
    Why is August slow?: The executives are all at the seaside.
  cheaper_elsewhere:
    Which sedan is the broker offering? What is the rival car?: A large foreign sedan. Handsome, I admit.
    Does his warranty cover commercial use? Does the broker include a warranty?: I asked twice. He changed the subject twice.
    Why haven't you bought from the broker?: Because I have not yet had my answers.
