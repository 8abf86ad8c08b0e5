product_id: merriton-regent
public_name: Evelyn Cho
role: Heart surgeon
stated_need: I want a good sedan and very little of your time.
pronouns: she
portrait: {head: mediumStraight, skin_color: edb98a, clothing_color: 9ddadb, background_color: fecaca}
voice: {name: slt, pitch_shift: 0.97, duration_stretch: 0.92}
difficulty: 4
temperament: aloof
budget_max: 6200000
max_hard_push_count: 1
opening: This is Doctor Evelyn Cho, regarding the Regent. I'm between cases, so please be brief.
small_talk: On schedule. Go on.
concerns:
  - id: no-time
    description: Losing hours to service visits
    topics: [maintenance, past_experience, reliability]
    question: How has servicing your car been?
    disclosure: I cannot sit in a service lounge. I don't have the hours.
    detail: My warning light has been on since April. I've cancelled five appointments.
    keywords: [service lounge, the hours, your time, no time, appointments, waiting, schedule, warning light]
    fact_ids: [valet-service]
    reaction: So I do nothing. That's the right amount.
  - id: back-pain
    description: Back pain after long operations
    topics: [comfort, accessibility, work]
    question: How do you feel after a day in surgery?
    disclosure: After nine hours standing at the table, my lower back is on fire.
    detail: Some nights I sit in the garage, because getting out hurts.
    keywords: [your back, lower back, back pain, standing, nine hours, sore, hurts]
    fact_ids: [massage-seats]
    reaction: That's clinically sensible. Good.
hidden_fact:
  description: She fell asleep at the wheel after a night operation.
  topics: [commute, safety]
  question: What is the drive home like after a night on call?
  hint: My own drive home was eventful, recently.
  cues: [eventful, drive home, on call, recently, what happened]
  disclosure: I fell asleep at the wheel after a transplant. I woke up on the rumble strip, and I've told no one.
  keywords: [asleep, tired, rumble strip, nod off, exhausted, drift, long night]
  fact_ids: [alertness]
  usage_line: The drowsiness monitor wakes you and holds the lane if you ever start to fall asleep.
  reaction: Then that's the one feature I require.
objections:
  - kind: need_to_think
    line: Send me something, and I'll look when I can.
    detail: I don't consent to anything until I know the risks.
    reaction: That's sufficient. I don't need a second opinion.
  - kind: too_expensive
    line: I can afford it. I'm not persuaded it's worth it.
    detail: Most of that price is a badge, and I don't care about badges.
    reaction: That, at least, has a function.
product_questions:
  - {line: "Is it all-wheel drive?", answer_ids: [all-wheel-drive]}
  - {line: "Is it a hybrid?", answer_ids: [hybrid]}
answers:
  needs: ["Home to the hospital, at any hour.", Occasionally the airport.]
  priorities: [It must not create work for me., I have enough things that need attention.]
  motivation: [It's time to replace mine., I'd rather not elaborate.]
  timeline: ["This week, or not for months.", I have one free afternoon.]
  budget: [The upper fifties., "I'll pay for function, not for ceremony."]
  monthly_payment: [That's not a factor., The total price is what matters.]
  financing: [I'll pay outright., I don't want more mail.]
  decision_makers: [I do., I'm used to it.]
  alternatives: [A colleague recommended another make., "They put me on hold, so that ended."]
  past_experience: [The last purchase took four hours., I can replace a valve in three.]
  impression: [It appears competent., "From me, that's praise."]
  family: [My husband is a retired professor., He doesn't drive. He reads.]
  work: [I'm a cardiac surgeon., About two hundred operations a year.]
  commute: ["Thirty-five minutes, on the parkway.", Often at three in the morning.]
  hobbies: ["I play the cello, rarely.", It's good for the hands.]
  future_plans: [I'll operate for eight more years., The car should last as long.]
  current_vehicle: [A nine-year-old luxury sedan., I couldn't tell you the model.]
  trade_in: Take it, provided you collect it.
  pets: None. It wouldn't be fair.
  running_costs: They're immaterial.
  safety: I've seen what steering columns do.
  condition: I only buy new cars.
  warranty: I expect one.
  maintenance: I'm told I neglect it.
  style: Dark, and unremarkable.
  accessibility: I'm sixty-one and somewhat stiff.
  storage: I carry a single bag.
  parking: The physicians' garage.
  resale_value: I don't think about it.
  reliability: When I'm paged, it has to start.
  fuel_economy: Fewer stops would be preferable.
  seating: Most days I drive alone.
  towing: No towing.
  terrain: I go in whatever the weather.
  technology: It must take calls without fuss.
  comfort: Comfort has begun to matter.
  performance: Adequate is enough.
details:
  no-time:
    How long does it take?: Each visit takes half a day.
    What is the light for? What is wrong with it?: I have no idea. That is the point.
  back-pain:
    How long has it been?: About five years, and it's getting worse.
    How often?: After every long case.
  current_vehicle:
    How many miles are on it?: About a hundred thousand miles.
    How long have you had it?: Nine years.
    What do you like about it?: It starts. I ask little else.
  work:
    How long has it been?: Twenty-two years.
    Where is that? Which hospital?: At University Hospital.
    What are your hours?: Seventy hours a week, plus call.
  hidden_fact:
    Is everyone okay?: I was unhurt. I was also lucky.
    When was that?: Three weeks ago.
