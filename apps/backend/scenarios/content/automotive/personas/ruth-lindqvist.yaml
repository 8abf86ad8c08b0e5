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
  touchscreens:
    Do you prefer buttons or knobs?: Give me a knob that I can find by feel.
  current_vehicle:
    How many miles are on it?: Only about seventy thousand miles.
    How long have you had it?: We bought it new, fifteen years ago.
  family:
    Do you have grandchildren?: Two, both nearly grown.
  pets:
    What is the name?: His name is Dewey.
  work:
    When was that?: I retired nine years ago.
  hobbies:
    What do you read? What books do you like?: Murder mysteries, mostly.
  hidden_fact:
    Is everyone okay?: He's improving, slowly. Thank you for asking.
    How big is it?: The chair weighs about thirty-five pounds.
    Does it fold?: It folds, though not willingly.
    Do you have help?: Our daughter comes when she can.
