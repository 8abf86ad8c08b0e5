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
    Why did you cancel? Why five appointments?: Each time, someone's heart took priority.
    Can someone take it in? Could your assistant take it? Could your husband take it?: My husband doesn't drive, and my assistant isn't a chauffeur.
    What does half a day cost you? How much is your time worth?: One operation. Somebody waits another week for it.
    Does the dealer offer a loaner? Do they pick it up?: They offer a shuttle, and a muffin.
    Is it safe to drive? Are you worried about the light?: I'd scold a patient for it. I'm aware of the irony.
    What would ideal service look like?: It happens, and I'm not there.
  back-pain:
    How long has it been?: About five years, and it's getting worse.
    How often?: After every long case.
    Have you seen a doctor? Have you had treatment? Have you tried therapy?: A colleague prescribed rest. We both laughed.
    Does your seat make it worse? Does the seat have support?: The seat is a plank. It doesn't help.
    What helps the pain? Does heat help?: Heat and pressure, on the lower spine.
    How long do you sit in the garage?: Ten minutes, sometimes. My husband thinks I'm on a call.
    Does it affect your surgery? Could it affect your career?: Not yet. I intend to keep it that way.
  current_vehicle:
    How many miles are on it?: About a hundred thousand miles.
    How long have you had it?: Nine years.
    What do you like about it?: It starts. I ask little else.
  work:
    How long has it been?: Twenty-two years.
    Where is that? Which hospital?: At University Hospital.
    What are your hours?: Seventy hours a week, plus call.
    What is your next case? What surgery is next?: A valve repair. They're preparing him now.
    How much time do you have? How long do you have?: Ten minutes, unless I'm paged.
    How long is an operation? How long does a surgery take?: Four hours, typically. Sometimes far longer.
    What operations do you do? What is your specialty?: Valves, bypasses and transplants.
    Why did you choose surgery? Why hearts?: The results are unambiguous.
    Do you enjoy it? Do you like your work?: In the operating room, yes. The rest is meetings.
    How often are you on call?: Every third night.
  hidden_fact:
    Is everyone okay?: I was unhurt. I was also lucky.
    When was that?: Three weeks ago.
    How long had you been awake?: Twenty-six hours.
    Has it happened before? Has it happened since? Was that the first time?: Once is the number I'm admitting to.
    Does your husband know? Why haven't you told anyone?: He'd worry, and the hospital would form a committee.
    Could you take a cab? Could you sleep at the hospital?: I could. I know myself, and I won't.
    Did it scare you? Were you frightened?: My hands shook. They don't do that.
  needs:
    Why the airport? Why do you fly?: Conferences. I speak and I leave.
  priorities:
    What creates work for you? What counts as work?: Forms, phone calls, and anything with a password.
    What makes a good sedan?: It starts, it's quiet, and I never think about it.
  timeline:
    Which afternoon is free?: Thursday, after two.
    When is your free afternoon?: Thursday, after two o'clock.
  budget:
    What counts as ceremony?: Chrome, gift baskets, and a bow on the hood.
    What counts as function? Which functions matter?: Anything that saves me time or keeps me working.
  alternatives:
    Which make? Which brand did your colleague recommend?: Something German. I didn't retain it.
    How long were you on hold?: Six minutes. I gave them five more than they deserved.
  past_experience:
    What took four hours? Why did it take four hours?: A man kept leaving to consult his manager. I never saw the manager.
  family:
    What did your husband teach? What was he a professor of?: Medieval history. He's never been in a hurry since.
    What does he read? What is he reading?: At present, nine volumes on the Crusades.
    What is your husband's name?: His name is Martin.
    Do you have children? Any kids?: No children. I have residents.
    Why doesn't he drive?: He tried once. He found it distracting.
  decision_makers:
    What does your husband think? Does your husband get a say?: He'll notice it in a month or so.
  hobbies:
    How long have you played the cello?: Since I was seven.
    What music do you play? Which composer?: Bach. Slowly, and with the door closed.
    Do you carry the cello? Does the cello travel?: It hasn't left the house in ten years.
  future_plans:
    What will you do when you retire? What comes after surgery?: Teach, I expect. And practice the cello.
  commute:
    Is there traffic? How is the parkway?: At my hours, it's empty.
    How many miles is it?: Twenty-four miles each way.
  style:
    Which color? Black or gray?: Black or gray. Choose one.
  trade_in:
    What is it worth? How much do you want for it?: Whatever is fair. I'll check the figure once.
    Where would we collect it?: The physicians' garage. My assistant has the key.
  need_to_think:
    What risks do you see? Which risks?: That it wastes my time, or fails when I'm paged.
    What should I send? What information do you need?: One page. What it does for me, and what it costs.
    Will you read it? Will you have time to look?: Candidly, no.
  too_expensive:
    What would make it worth it? What would justify the price?: A function I'd use daily. Name one.
