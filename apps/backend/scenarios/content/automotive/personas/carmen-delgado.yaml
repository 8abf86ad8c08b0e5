product_id: brannock-courier
public_name: Carmen Delgado
role: Florist
stated_need: My flower shop needs a proper delivery van.
pronouns: she
portrait: {head: bun2, skin_color: d08b5b, clothing_color: e78276, background_color: fef08a}
voice: {name: slt, pitch_shift: 1.02, duration_stretch: 0.9}
difficulty: 3
temperament: warm
budget_max: 3250000
max_hard_push_count: 4
opening: Hello, my dear, this is Carmen Delgado from the flower shop. I'm calling about your big white van.
small_talk: Up since four, covered in pollen, happy as a bee.
concerns:
  - id: wilting
    description: Flowers wilting on the way
    topics: [storage, current_vehicle, past_experience]
    question: How do the flowers hold up on deliveries?
    disclosure: In the summer my flowers cook before they get there.
    detail: I handed a bride brown roses once. I refunded $3,000 and cried in the car.
    keywords: [wilt, wilting, cook, heat, summer, roses, fresh, bride]
    fact_ids: [cooled-cargo]
    reaction: They'd arrive as fresh as they left. Oh, that's beautiful.
  - id: alleys
    description: Backing a big van into alleys
    topics: [parking, commute, safety]
    question: Where do you have to park for deliveries?
    disclosure: I've never driven anything so big, and I back down alleys all day.
    detail: I already took the mirror off a bishop's car. He was nice about it.
    keywords: [alley, alleys, backing, back up, so big, tight, reverse, mirror]
    fact_ids: [cameras]
    reaction: Eyes in the back of my head, like my mother. Good.
hidden_fact:
  description: She has almost no cash until the wedding season pays in spring.
  topics: [financing, timeline]
  question: How is cash flow at this time of year?
  hint: Winter is a funny season in my business.
  cues: [winter, funny season, cash flow, time of year, slow season, season]
  disclosure: I've booked thirty weddings, but nobody pays until spring. Right now the register is nearly empty.
  keywords: [spring, weddings, wedding season, cash flow, register, slow season]
  fact_ids: [deferred-payment]
  usage_line: You make no payments for ninety days, so the spring weddings pay for the van.
  reaction: So the brides buy the van! Now you're talking.
objections:
  - kind: monthly_payment
    line: A payment every single month makes my stomach hurt.
    detail: Some months I'm a queen, and some months I eat toast.
    reaction: That's one nice wedding. I can do that.
  - kind: cheaper_elsewhere
    line: My cousin knows a man with a van for $3,000 less.
    detail: It used to deliver fish. He says you can hardly tell.
    reaction: No, the other van certainly can't say that.
product_questions:
  - {line: "Is there a back seat for my helpers?", answer_ids: [back-seat]}
  - {line: "Can I stand up inside it?", answer_ids: [high-roof]}
answers:
  needs: ["Deliveries all week, and weddings on Saturdays.", "Arches, buckets, centerpieces, everything."]
  priorities: [Everything has to arrive looking perfect., Nobody remembers the flowers unless they're wrong.]
  motivation: ["The shop has grown, thank God.", I'm making three trips where one should do.]
  timeline: ["I'd like it soon, if I can manage it.", I need time to practice driving it.]
  budget: [I told myself twenty-nine thousand., I tell myself a lot of things.]
  monthly_payment: [Maybe $520 a month., That's a lot of carnations.]
  financing: ["It would be a loan, through the business.", I've never missed a bill in twenty years.]
  decision_makers: [It's my name on the awning., My sister thinks she's a partner. She is not.]
  alternatives: [My cousin is always finding me bargains., His last bargain caught fire.]
  past_experience: [I've always made do with family cars., This would be my first real van.]
  impression: ["It's a big blank canvas, isn't it?", I see it with peonies down the side.]
  family: [Three grown sons and a husband who carries things., Not one of them knows a tulip from an onion.]
  work: [I own a flower shop on Mercer Street., I started with one bucket outside the train station.]
  commute: ["Twenty stops a day, all over the old town.", "Churches, hotels and the hospital."]
  hobbies: [On Sundays I cook for fourteen people., "And I dance, when my feet allow."]
  future_plans: [I dream of a second shop., "One thing at a time, Carmen."]
  current_vehicle: [I use our old family minivan., We took out the seats and never found them again.]
  trade_in: Take the minivan, please. It's full of petals.
  pets: There's a shop cat. He's management.
  running_costs: I watch the pennies, since roses aren't cheap.
  safety: I'm a careful driver, just a short one.
  condition: A little used is fine, if it's clean.
  warranty: I'd feel better with one, of course.
  maintenance: It can't be in the shop on a Saturday, ever.
  style: White is perfect. I'll bring the color.
  accessibility: I climb in and out forty times a day.
  storage: I carry forty buckets and a wedding arch.
  parking: Wherever I can squeeze, with the flashers on.
  resale_value: I'll drive it until it's compost.
  reliability: A wedding doesn't wait for a tow truck.
  fuel_economy: It's all stop and go, so I don't expect miracles.
  seating: Me and one helper, sometimes two.
  towing: No trailers. I have enough trouble.
  terrain: Cobblestones, and now and then a vineyard.
  technology: Just a map that talks to me.
  comfort: I never sit long enough to notice.
  performance: Slow and smooth, or the vases tip.
details:
  wilting:
    When was that?: That was last July.
    How often?: I lose something every hot week.
    Does it have air conditioning?: Only in the front, and the flowers ride in back.
  alleys:
    Is everyone okay?: Nobody was hurt, only my pride.
  current_vehicle:
    How old?: It is about thirteen years old now.
    How many miles are on it?: It has about a hundred and ninety thousand miles.
    How long have you had it?: Since the boys were in school.
  work:
    How long has it been?: Twenty years, my dear.
    How is business? Is business good? Are you busy?: The orders keep coming, thank God.
    How many people work for you?: Two girls in the shop, and my sister.
    Who does the driving?: I do the driving myself.
  commute:
    How many miles is it?: Maybe sixty miles a day.
  alternatives:
    How much is it?: My cousin's man wants about $30,500.
  hidden_fact:
    When was that?: The money starts coming in April.
