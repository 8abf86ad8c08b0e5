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
    keywords: [wilt, wilting, cook, heat, summer, roses, fresh, bride, too hot, wilted]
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
    What do you do when they wilt? Do you eat the cost? Do you have to refund?: I replace them or I refund them. Either way it's my pocket.
    How much do you lose? What does that cost you?: Maybe $400 a week in the summer, straight in the trash.
    What did the bride say? How did the bride react?: She said it was fine, and her chin was shaking. That was worse.
    How hot does it get?: Over a hundred in the back. It's an oven with a radio.
    What have you tried? Have you tried ice?: Ice, wet sheets and prayer. The ice melts first.
    Did it hurt your reputation? Did you get a bad review?: Her mother wrote a review, with photographs.
  alleys:
    Is everyone okay?: Nobody was hurt, only my pride.
    What did the bishop say? Was the bishop angry?: He forgave me. He more or less has to.
    How narrow are the alleys? How tight is it?: They were built for a horse, and a thin one.
    Does anyone guide you? Do you have a camera?: I have a girl who stands behind me and screams.
    How much was the mirror?: It was $400, and free lilies at Easter.
  current_vehicle:
    How old?: It is about thirteen years old now.
    How many miles are on it?: It has about a hundred and ninety thousand miles.
    How long have you had it?: Since the boys were in school.
    What are you using for deliveries? What do you deliver in?: Our old family minivan, with the seats taken out.
    Where did the seats go?: My husband put them somewhere safe. That was eight years ago.
  work:
    How long has it been?: Twenty years, my dear.
    How is business? Is business good? Are you busy?: The orders keep coming, thank God.
    How many people work for you?: Two girls in the shop, and my sister.
    Who does the driving?: I do the driving myself.
    What is the shop called? What is the name of your shop?: It's Flowers by Carmen. I wasn't feeling modest.
    How did you get started? Tell me about the bucket.: I sold carnations to men who were late getting home. It was a wonderful business.
    What is your favorite flower? Which flowers do you love?: Peonies. They have no self control.
    What flowers do you sell? What sells best?: Roses pay the rent, my dear. The rest is for my soul.
    Where do you get your flowers?: From the wholesale market, at five in the morning.
    Why are you up at four? Why so early?: The market opens at five, and the good roses are gone by six.
    Who are your customers?: Brides, hotels, and husbands who are sorry.
  commute:
    How many miles is it?: Maybe sixty miles a day.
  alternatives:
    How much is it?: My cousin's man wants about $30,500.
    What caught fire? What happened with the fire? What was the bargain?: A used freezer. Imagine, a freezer on fire.
  hidden_fact:
    When was that?: The money starts coming in April.
    How much does a wedding pay? What does a wedding bring in?: About $3,000 each, once they pay.
    Do you take deposits? Don't they pay a deposit?: A little one, and I spent it on the heating.
    Would it help to pay later? Would a delay help?: If I could wait until spring, I'd sleep like a baby.
  needs:
    Walk me through your deliveries. What is your delivery workflow? What is a typical day?: We load at eight, I drive until two, and I come back twice for more.
    How many weddings do you do?: One or two most Saturdays, in the warm months.
    How many deliveries a day?: About twenty, and sixty on Valentine's Day.
  motivation:
    What do the extra trips cost you? How much time do you lose?: Two hours a day, when I should be in the shop.
    Why three trips?: Only a third of it fits. The arch goes by itself, like a queen.
    Have you turned down orders? Do you turn away work?: Two big parties last year. It broke my heart.
  storage:
    How big is the arch? How tall is the arch?: Seven feet, and it comes apart in two pieces.
  decision_makers:
    What does your sister think? Does your sister get a say?: My sister thinks it should be pink. That's why she's not a partner.
    Does your sister work in the shop?: She answers the phone and gives away my ribbon.
    What does your husband think?: He asks only if he'll have to carry it.
  family:
    What are their names?: Rafael, Luis and Tony. My husband is Ernesto.
    Do your sons help? Do the boys work in the shop?: On Mother's Day they deliver, out of guilt.
    Do you have grandchildren? Any grandkids?: Four, and they all get flowers at school.
  hobbies:
    What do you cook? What is your specialty?: Chicken and rice, in a pot you could bathe in.
    What do you dance? Do you dance salsa?: Salsa, with my husband. He counts out loud.
  future_plans:
    Where would the second shop be?: By the hospital. People there always need flowers.
  pets:
    What is the name? What is the cat's name?: He's called Don Pedro. He sleeps in the ferns.
  impression:
    Would you put your logo on it? Do you want your name on the side?: My name in gold, and peonies as big as tires.
  cheaper_elsewhere:
    Have you seen the fish van? Does it smell?: I smelled it before I saw it.
    Does it have a warranty? Is it refrigerated?: My cousin says not to ask so many questions.
  monthly_payment:
    Which months are slow? What are the toast months?: January is terrible. Nobody falls in love in January.
