product_id: meridian-tower-penthouse
public_name: Xavier Monroe
role: Record producer
stated_need: My assistant put this call in my calendar.
pronouns: he
portrait: {head: dreads2, facial_hair: chin, skin_color: 694d3d, clothing_color: fdea6b, background_color: f5d0fe}
voice: {name: rms, pitch_shift: 0.98, duration_stretch: 1.08}
difficulty: 5
temperament: aloof
budget_max: 133500000
max_hard_push_count: 1
opening: Xavier Monroe. Apparently I'm calling about a penthouse. I've seen a lot of penthouses.
small_talk: I'm upright. It was a long session.
concerns:
  - id: privacy
    description: Strangers reaching his door
    topics: [safety, parking, current_home]
    question: How much privacy do you have where you are?
    disclosure: People find out where I live. I can't cross my own lobby without somebody handing me a demo.
    detail: One got up to my floor and sang through the door. My daughter was home.
    keywords: [privacy, private, lobby, strangers, fans, recognized, left alone, your daughter]
    fact_ids: [elevator, concierge]
    reaction: So nobody gets near my door. Okay. That's got my attention.
  - id: lost-view
    description: Paying for a view that gets built over
    topics: [style, resale_value, past_experience]
    question: What happened with the last place you bought?
    disclosure: I paid for a river view once. Two years later, I was looking at a man on a treadmill.
    detail: Lost $300,000 on that place. The agent knew about the tower the whole time.
    keywords: [losing the view, view, blocked, tower, built over, treadmill, hold its value]
    fact_ids: [view]
    reaction: So that view stays mine. I respect that.
  - id: building-finances
    description: A glamorous building with empty accounts
    topics: [running_costs, condition]
    question: What would you want to know about the building?
    disclosure: These shiny buildings are broke half the time. Then the top floor gets the biggest bill.
    detail: I've been in music for thirty years. I know what cooked books look like.
    keywords: [surprise bills, broke, bill, books, finances, accounts]
    fact_ids: [reserves]
    reaction: My business manager might actually smile. I've never seen it.
hidden_fact:
  description: His late mother's sixty paintings are in storage, and he wants a home that can hang them safely.
  topics: [storage, hobbies]
  question: What do you keep in storage?
  hint: There's some things in a warehouse I'd like to see again.
  cues: [warehouse, see again, what things, in storage, paintings, collection]
  disclosure: My mother painted. Sixty canvases, all in crates, because every place I see is glass and sun.
  keywords: [paintings, painting, canvases, your mother, mother's, your mom, her work]
  fact_ids: [gallery]
  usage_line: The gallery has humidity control, so your mother's paintings could hang there safely.
  reaction: She never had a show, you know. Not one. Give me a second.
objections:
  - kind: cheaper_elsewhere
    line: The Carlton offered me their top floor for less.
    detail: They want my name on the brochure. That's the catch.
    reaction: Yeah. The Carlton doesn't have that.
  - kind: need_to_think
    line: Send something to my assistant. I'll get to it.
    detail: I know a hit in ten seconds. I haven't heard the hook yet.
    reaction: All right. There's the hook.
  - kind: too_expensive
    line: I think the price went up when you heard my name.
    detail: I can afford it. I just don't like being played.
    reaction: Okay. That sounds like a real number.
product_questions:
  - {line: "What's the building charge a month?", answer_ids: [dues]}
  - {line: "Is there a pool?", answer_ids: [pool]}
answers:
  needs: [I don't need anything. That's the problem., "Somewhere I can switch off, maybe."]
  priorities: [How it feels when the door shuts., Marble doesn't do anything for me.]
  motivation: [I get restless every few years., I'm fifty two. I'd like to stop doing that.]
  timeline: [Time's not really a thing for me., "After this album, whenever that is."]
  budget: [I told them one and a quarter million., It's a guideline. I didn't get here by overpaying.]
  monthly_payment: [I have somebody who looks at that., She looks at it very hard.]
  financing: ["Some cash, some loan. Whatever my manager says.", One song from the nineties pays for most things.]
  decision_makers: [Lots of people advise. I decide., Usually at four in the morning.]
  alternatives: [I've been shown five or six., They all had the same white couch.]
  past_experience: [I've bought three places., Never stayed in one past four years.]
  impression: [It's high up., I didn't hate it. Don't quote me.]
  family: ["One daughter. She's twelve, and with me half the time.", She thinks my music's for old people.]
  work: [I make records. You've heard some., "Mostly I sit in the back and say, again."]
  commute: [The studio's by the harbor. Somebody drives me., I do my best listening on the way.]
  pets: My daughter has a lizard. I pay its bills.
  hobbies: [I go to museums on weekday mornings., Nobody looks at you in a museum.]
  future_plans: If it's right, I'd stay.
  running_costs: I don't mind paying. I mind surprises.
  safety: I take that seriously.
  condition: New doesn't mean good.
  warranty: Talk to my manager about that.
  maintenance: I'd like to never think about it.
  style: I like to see a long way.
  accessibility: I'm fine. I do yoga, badly.
  storage: I travel light, mostly.
  parking: I'd want to park indoors.
  resale_value: I don't like losing money.
  current_home: [I'm leasing a loft in the arts district., It was cool until everybody knew about it.]
  home_sale: Sold the last one. Don't remind me.
  neighborhood: [Near the water., "I grew up six blocks from that harbor, on the other side."]
  schools: Her school's sorted.
  layout: [Three bedrooms is fine., "Past that, you're just heating rooms."]
  kitchen: I make one thing. It's gumbo, and it's excellent.
  outdoor_space: I like to step out at night.
  home_office: Work stays at the studio.
  noise: I listen for a living. At home I want nothing.
  renovation: I've waited on enough drummers. No contractors.
  rental_income: Nobody's staying there but me.
  guests: One party a year. It's a good one.
details:
  privacy:
    Is everyone okay?: She was scared. So was I, honestly.
    How often?: A few times a week.
    When was that?: That was last spring.
  lost-view:
    When was that?: About five years back.
  building-finances:
    What would you want to see?: The reserve fund, and the last audit.
  current_home:
    How long have you lived there?: About two years.
    When is your lease up?: Whenever I say it is.
  work:
    How long has it been?: Thirty years.
    What kind? What music do you make?: It's mostly soul music.
    Who have you worked with?: I don't drop names.
    Do you record at home?: No. Home's where it stops.
  family:
    What is the name?: I keep her name out of things.
  alternatives:
    How much is it?: The best offer's around $1,300,000.
  hidden_fact:
    How big is it?: Some are six feet across.
    What kind? What did she paint?: Oils. Mostly people from our block.
    What do they need?: Long walls, and no direct sun.
