product_id: aldera-vista
public_name: Ruth Lindqvist
role: Retired librarian
stated_need: I'd like a sensible car that's easy to live with.
pronouns: she
portrait: {head: grayBun, accessories: glasses, skin_color: ffdbb4, clothing_color: e78276, background_color: a7f3d0}
voice: {name: slt, pitch_shift: 0.9, duration_stretch: 1.1}
difficulty: 2
temperament: aloof
budget_max: 2910000
max_hard_push_count: 2
opening: Good afternoon, this is Ruth Lindqvist. I saw your Aldera Vista advertised. I'm only making inquiries.
small_talk: "Quite well, thank you. I've been out in the garden."
concerns:
  - id: hip
    description: Getting in and out with a bad hip
    topics: [accessibility, current_vehicle, comfort, seating]
    question: What don't you like about your current car?
    disclosure: With my hip, climbing out of a low car has become an ordeal.
    detail: Last month a stranger had to help me up in a parking lot. I was mortified.
    keywords: [your hip, that hip, the hip, in and out, climbing, getting out, low car, too low, ordeal]
    fact_ids: [seat-height]
    reaction: So I could simply stand up out of it. That would be a mercy.
  - id: touchscreens
    description: Controls buried in a touchscreen
    topics: [technology, alternatives]
    question: How do you feel about the technology in newer cars?
    disclosure: These new cars put everything in a screen, and I can't use one while I drive.
    detail: I tried one and couldn't find the defroster. I had to pull over.
    keywords: [screen, screens, touchscreen, menus, complicated, simple, defroster]
    fact_ids: [buttons]
    reaction: Thank heavens somebody still makes them that way.
hidden_fact:
  description: Her husband is coming home from rehab in a wheelchair that she must lift herself.
  topics: [family, storage, motivation]
  question: What will change when your husband comes home?
  hint: Things will be rather different once Arne is home.
  cues: [arne, your husband, comes home, is home, be different, wheelchair]
  disclosure: Arne had a stroke, and he comes home next month in a wheelchair. I'll have to lift it into the car myself.
  keywords: [wheelchair, the chair, his chair, arne, your husband]
  fact_ids: [liftgate]
  usage_line: The cargo floor is low and the liftgate is powered, so Arne's wheelchair slides right in.
  reaction: Then I could manage it alone. You don't know what that means to me.
objections:
  - kind: bad_experience
    line: The last salesman I met talked to me as if I were a child.
    detail: He asked whether there was a man he could explain it to.
    reaction: You do seem to be a different sort.
  - kind: partner
    line: I ought to speak to my daughter before I decide.
    detail: She's afraid someone will take advantage of me.
    reaction: I think Karin would be satisfied with that.
product_questions:
  - {line: "How long is the warranty?", answer_ids: [warranty]}
  - {line: "Does it come with a spare tire?", answer_ids: [spare-tire]}
answers:
  needs: ["Errands, church and a good many appointments.", "Nothing far, but I'm out most days."]
  priorities: [I want it to be easy. That's all., I have enough to manage without a difficult car.]
  motivation: [My present car no longer suits me., One puts these things off.]
  timeline: ["Within the month, perhaps.", I won't be hurried.]
  budget: ["I had the middle twenties in mind.", "There's a little more put by, if I'm persuaded."]
  monthly_payment: I don't intend to have a monthly payment.
  financing: [I would write a check., I've never cared for owing money.]
  decision_makers: ["I decide, though my daughter Karin likes to be consulted.", She lives two hours away and she worries.]
  alternatives: [I tried one other car last week., I didn't care for it.]
  past_experience: [My husband always bought the cars., This is the first one I've done alone.]
  impression: [It seems adequate., "The reviews were respectable. I did read them all."]
  family: ["There's my husband, Arne, and our daughter.", We've been married fifty-one years.]
  work: [I ran the town library for thirty years., I still do story hour on Tuesdays.]
  commute: ["I hardly drive sixty miles in a week.", I avoid the highway when I can.]
  pets: We have an elderly dachshund.
  hobbies: ["I garden, and I read.", "Dahlias, mostly. And murder mysteries."]
  future_plans: I expect it will be my last car.
  running_costs: "We're on a pension, so I dislike surprises."
  safety: I don't turn my head as easily as I did.
  condition: I'd like something nobody has mistreated.
  warranty: I'd want a proper warranty.
  maintenance: I take it in when the little light tells me to.
  style: "Anything but red, please."
  accessibility: I'm not as nimble as I was.
  storage: I'll need a fair amount of room in the back.
  parking: "We have a garage, a narrow one."
  current_vehicle: [I drive a fifteen-year-old sedan., It runs perfectly well. That isn't the trouble.]
  trade_in: I suppose you could have the sedan. It's spotless.
  reliability: I assume any newer car will start.
  fuel_economy: I drive too little to fret about gas.
  seating: There are rarely more than two of us.
  terrain: "When it snows, I stay home."
  technology: I'm not fond of gadgets.
  comfort: Comfort matters more than it used to.
  performance: I've never had a speeding ticket.
details:
  hip:
    Is everyone okay?: Only my dignity was hurt.
    How long has it been?: It's been troubling me for two years.
    Is getting in or getting out harder?: Getting out is much the worse.
    Which hip? Left or right?: The left one.
    Will you have surgery? What does the doctor say? Will it be replaced?: He'd like to replace it. I've told him it isn't a convenient time.
    What happened in the parking lot? Did you fall?: I didn't fall. I simply couldn't rise, and there I sat.
    Who helped you? Was the stranger kind?: A young man with a ring in his nose. He was perfectly lovely.
    Do you use a cane?: I own one. It's usually in the umbrella stand.
    Does it keep you home? Do you go out less?: I've begun skipping errands, and I don't like that in myself.
    Would a higher seat help?: I should think so. I manage a dining chair perfectly well.
  touchscreens:
    Do you prefer buttons or knobs?: Give me a knob that I can find by feel.
    Did you find the defroster? Where was the defroster?: Three menus down, under a picture of a fan.
    Which car was it? Which car did you try?: A silver thing, with a television where the dashboard should be.
    Do you use a smartphone? Do you use a computer?: I put a whole library on computer. I just don't do it at forty miles an hour.
    Which controls do you use?: The heat, the wipers and the classical station.
  current_vehicle:
    How many miles are on it?: Only about seventy thousand miles.
    How long have you had it?: We bought it new, fifteen years ago.
  family:
    Do you have grandchildren?: Two, both nearly grown.
    How did you meet?: He returned a book eleven months late. I made an example of him.
    What is the secret to fifty-one years? What is your secret?: Separate reading lamps.
    What is your daughter's name?: Her name is Karin.
  pets:
    What is the name?: His name is Dewey.
    How old is your dachshund?: He's fourteen, and quite deaf.
    Does the dachshund ride along? Does Dewey come in the car?: Only to the vet, under protest.
  work:
    When was that?: I retired nine years ago.
    Do you miss the library?: The books, yes. Not the budget meetings.
    What do you read at story hour? Tell me about story hour.: Anything with a badly behaved animal. I do the voices.
    How old are the children at story hour?: Three to five, and sticky.
    Which library?: The one on Elm Street, with the stone lions.
  hobbies:
    What do you read? What books do you like?: Murder mysteries, mostly.
    What do you grow? What is in your garden?: Dahlias, chiefly, and some ungrateful tomatoes.
    How many dahlias?: Forty varieties. It got away from me.
    Do you show your dahlias? Have you won prizes?: Second at the county fair, three years running. I have views on the judge.
    Who is your favorite author? Which mystery writer?: Dorothy Sayers. She assumes one is paying attention.
    Which book are you reading? What are you reading now?: A vicar has been poisoned. I suspect the organist.
    Do you guess the ending? Do you solve the mysteries?: By chapter four, as a rule.
  hidden_fact:
    Is everyone okay?: He's improving, slowly. Thank you for asking.
    How big is it?: The chair weighs about thirty-five pounds.
    Does it fold?: It folds, though not willingly.
    Do you have help?: Our daughter comes when she can.
    When was the stroke? When did it happen?: Three months ago, at the breakfast table.
    Where is he now? Where is Arne staying?: At the rehabilitation center. I go every afternoon.
    Can he stand? Can he get into the car? Will he walk again?: He can stand and turn, with my arm. Beyond that, they won't promise.
    Can you lift it? Have you tried lifting the chair?: I tried it with the sedan. I got it as far as my knees.
    How are you coping? How are you holding up?: One makes lists. Thank you for asking.
    Where would you take him?: To the lake, to look at the boats. He's asked twice.
  impression:
    Where did you see it advertised? Where did you see the ad?: In the Sunday paper. I'm the one who still takes it.
    What did the reviews say? Which reviews did you read?: That it's dull and well made. I took that as a recommendation.
  needs:
    What would you like to inquire about? What inquiries do you have?: Whether it would suit me, chiefly. You may ask me things.
    Which appointments? What are the appointments for?: Doctors, for the most part. It's the social life of my age group.
    Which church do you attend?: First Lutheran. Third pew, on the left.
  priorities:
    What counts as easy? What makes a car easy to live with?: That I needn't fight with it, or study for it.
    What counts as sensible?: Nothing I won't use, and nothing that shows off.
  decision_makers:
    What does Karin think? What does your daughter think?: She thinks I should have done this a year ago, and that I shouldn't do it alone.
    What does Karin do for work?: She's a school principal. It shows.
    Does Karin visit? Do you see her often?: Every other weekend, with a list.
  past_experience:
    How does it feel doing it alone? Is it daunting?: Rather like the first day of school. I've done the reading.
  style:
    Why not red?: I should feel obliged to live up to it.
    Which color would you like?: A quiet blue, or gray.
  parking:
    How narrow is the garage? How wide is the garage?: About nine feet. It was built for a smaller age.
  commute:
    Why do you avoid the highway?: Everyone on it appears to be fleeing something.
  trade_in:
    What is it worth? How much do you want for the sedan?: I looked it up. I'd like to hear your figure first.
  bad_experience:
    What did you say to him? What did you tell him? Did you walk out?: I said there was, but he'd need it explained more slowly. Then I left.
    How would you like to be treated? What can I do differently?: Answer what I ask, and assume I understood.
  partner:
    What would Karin want to know? What would reassure Karin?: That it's safe, that the price is fair, and that I wasn't hurried.
    Can we call Karin? Could your daughter join us?: She's at school until five. I can report to her myself.
    Has anyone taken advantage of you?: A man tried, about the gutters. He did not succeed.
