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
    How do they find you? How do people find out where you live?: Somebody posts a picture, and the door's in it.
    How did he get up to your floor? How did he get in?: Walked in behind a pizza.
    Was he any good? Could he sing?: Flat. That's not the point, but he was flat.
    Do you have security? Do you have a bodyguard?: No. I don't want her growing up like that.
    What would make you feel safe? What security do you need?: Car to front door, without meeting anybody.
  lost-view:
    When was that?: About five years back.
    What did they build? What blocked the view?: Forty floors, with a gym right at my eye level.
    Did you sue the agent? Did you take it to court?: My lawyer wanted to. I just wanted out.
    How did you find out he knew?: He was selling units in the tower.
  building-finances:
    What would you want to see?: The reserve fund, and the last audit.
    Has that happened to you? Have you been hit with an assessment?: A friend was. Six figures, for an elevator he didn't break.
    Who cooked the books? Did a label cheat you?: My first label. I learned to read a statement.
  current_home:
    How long have you lived there?: About two years.
    When is your lease up?: Whenever I say it is.
    What do you like about the loft?: High ceilings. That's what's left of the list.
  work:
    How long has it been?: Thirty years.
    What kind? What music do you make?: It's mostly soul music.
    Who have you worked with?: I don't drop names.
    Do you record at home?: No. Home's where it stops.
    How was the session? What were you recording? What was the session for?: Vocals. Nine hours, for one good chorus.
    What are you working on? Whose album is it? What is the album?: A first record, for a young singer. She doesn't know how good she is.
    Which records would I know? What have I heard? Any hits I'd know?: If you've been to a wedding, you've heard me.
    How did you get started? How did you get into producing?: Church organ, then a tape machine in my cousin's garage.
    Do you play an instrument? What do you play?: Keys, and a little bass. I hire better.
    What does a producer do?: I know when it's done. That's the whole job.
    Have you won any awards?: A few. They make good doorstops.
    How late do sessions usually run? What hours do you keep?: Noon till it's right.
    What are you working on these days? What music are you working on?: A soul record, with a young singer. We're on the ninth mix.
  family:
    What is the name?: I keep her name out of things.
    How old is your daughter?: She's twelve, going on forty.
    What does she listen to? What music does she like?: Things that last ninety seconds. Some of it's good.
    Does your daughter play an instrument? Is she musical?: Cello. Picked the one thing I can't help with.
    Would she have her own room?: Her own room, with a shelf for the lizard.
  alternatives:
    How much is it?: The best offer's around $1,300,000.
    What was wrong with the other penthouses? What was wrong with them? What were the others missing?: They were built to be photographed. I'd have to live there.
    How many penthouses have you seen?: Five or six this year. They blur.
    What would be different? What would make this one worth seeing?: Tell me something I can't see in the pictures.
    What is wrong with the white couch? What have you got against white couches?: Nobody's ever sat on one.
    Were any close?: One had a good echo in the stairwell. That's about it.
  hidden_fact:
    How big is it?: Some are six feet across.
    What kind? What did she paint?: Oils. Mostly people from our block.
    What do they need?: Long walls, and no direct sun.
    When did your mother pass?: Six years ago, in the fall.
    What was your mother's name?: Lorraine Monroe. She signed them on the back.
    Do you have a favorite? Which painting is your favorite?: Me at nine, on the steps, mad about sitting still.
    Has your daughter seen them?: Only on my phone. That's not seeing them.
    Would you ever sell them?: No. Next question.
  impression:
    What did your assistant tell you? What did your assistant say about it?: She wrote, penthouse, be nice. That's the whole note.
    What is your assistant's name?: Her name's Renee. She runs my life.
    Have you seen the listing photos?: I scrolled. There was a lot of sky.
    Do you mind heights? Do you like being high up?: High's good. The city sounds better from far away.
  timeline:
    Is the album nearly finished?: The label says spring. The label's sweet.
  financing:
    Which song was it? What was the song from the nineties?: A slow one. It's in a car commercial now.
    Do you still get royalties?: Every quarter. Took twenty minutes to write.
  monthly_payment:
    Who looks at that? Who is your business manager?: Gwen. Twenty years, and she still questions my lunch.
  decision_makers:
    Who advises you? Who are the people who advise?: A manager, a lawyer, and a twelve year old.
    Why four in the morning?: That's when the phone stops.
    Does your daughter get a vote?: She gets a review. They're harsh.
    Did your assistant pick it? Who picked it?: She did. She's usually right, which is annoying.
  motivation:
    What makes you restless? Why do you get restless?: I finish a record and the walls look used.
    What would make you settle down?: A place with some of me in it. Haven't had that.
  needs:
    How do you switch off?: Shoes off, phone in a drawer, nothing playing.
  priorities:
    How should it feel? What should it feel like when the door shuts?: Like the end of a song. That second before anybody claps.
    What does do something for you? What do you like instead of marble?: Wood, and good proportions. Things that don't shout.
  pets:
    What is the lizard's name?: His name's Reverb. That part was me.
    What kind of lizard?: Bearded dragon. Eats better than my musicians.
  hobbies:
    Which museum do you like? What is your favorite museum?: The little one by the harbor. Second floor, nobody's ever there.
    What art do you like? Who is your favorite artist?: Portraits. Ordinary people, looked at properly.
  commute:
    How far is the studio? How long is the drive?: About ten minutes from your tower.
    Who is your driver? Do you have a driver?: Curtis. Eleven years, maybe forty words.
    What do you listen to?: Last night's mix. If it works in a car, it works.
  neighborhood:
    What was it like growing up there? What was the other side like?: Cranes, fish trucks, everybody's radio on. I loved it.
    Do you ever go back? Do you still have family there?: I go back for a haircut. Same chair.
  kitchen:
    What is in the gumbo? What is the secret to the gumbo?: A dark roux and a free afternoon. That's all you get.
  guests:
    How many come to the party? How big is the party?: About forty people. No phones.
    When is the party?: New Year's Day. Everybody's too tired to show off.
  cheaper_elsewhere:
    How much is the Carlton? What are they asking?: Around $1,300,000, with my face thrown in.
    Does the Carlton have a private elevator? Is the Carlton private?: No. Same lobby as everybody.
    Would you let them use your name? Do you want your name on a brochure?: I'd sooner sleep at the studio.
    Why haven't you taken the Carlton?: I don't like being the amenity.
  need_to_think:
    What should I send? What does your assistant need?: One page. If it's two, she won't show me.
