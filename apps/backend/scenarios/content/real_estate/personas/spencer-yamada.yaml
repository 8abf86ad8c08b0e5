product_id: hawthorn-court-colonial
public_name: Spencer Yamada
role: Software manager
stated_need: We might be relocating. You're one of many tabs.
pronouns: he
portrait: {head: short4, accessories: glasses3, skin_color: edb98a, clothing_color: 78e185, background_color: fecdd3}
voice: {name: awb, pitch_shift: 1.1, duration_stretch: 0.9}
difficulty: 3
temperament: aloof
budget_max: 67400000
max_hard_push_count: 4
opening: Hi, Spencer here. Sorry, I'm half in a meeting. You're the Hawthorn one. I've got a lot of tabs open.
small_talk: Good, good. Back to back all day.
concerns:
  - id: school
    description: Uprooting his son for a worse school
    topics: [schools, motivation, neighborhood]
    question: How does your son feel about changing schools?
    disclosure: I'm pulling my son out of a great school for my job. If the new one's worse, that's on me.
    detail: He hasn't really talked to me since we told him. He texts me from upstairs.
    keywords: [his school, school, your son, education, uprooting, guilty, guilt, changing schools, switching schools]
    fact_ids: [schools]
    reaction: Okay. Hang on, I'm closing my laptop. That matters.
  - id: dogs
    description: Two dogs that escape
    topics: [pets, outdoor_space]
    question: What do your pets need from a new place?
    disclosure: Our two huskies are escape artists. Anything open, and they're in the next county.
    detail: Animal control has my cell number. We're on a first name basis.
    keywords: [the dogs, dogs, huskies, escape, getting out, run off, running away, husky, animal control]
    fact_ids: [yard]
    reaction: A real fence. That's more than I can say for our place.
hidden_fact:
  description: His husband teaches trumpet at home, and neighbors' complaints cost him his students.
  topics: [noise, home_office, decision_makers]
  question: What does your husband need from the house?
  hint: Daniel has one requirement, and it's kind of a loud one.
  cues: [requirement, loud, daniel need, husband need, daniel do, husband do, trumpet]
  disclosure: Daniel teaches trumpet at home, and our neighbors got him shut down. He'll only move if he can teach again.
  keywords: [trumpet, teach, lessons, students]
  fact_ids: [basement]
  usage_line: The basement has a soundproofed room, so Daniel could teach trumpet all day.
  reaction: That wasn't in the listing. Okay, you just moved to the top of the spreadsheet.
objections:
  - kind: partner
    line: I'd need to loop in Daniel before anything.
    detail: He didn't ask for this move, so he gets a veto.
    reaction: Yeah, I think he'd sign off on that.
  - kind: need_to_think
    line: Let me circle back in a couple of weeks.
    detail: I keep thinking there's a better one on the next page of results.
    reaction: Yeah. More tabs won't help, will they?
product_questions:
  - {line: "Remind me, how many bedrooms is this one?", answer_ids: [layout]}
  - {line: "Is this the one with the pool?", answer_ids: [pool]}
answers:
  needs: ["Standard family house, I guess. Nothing weird.", "Basically what we have, in a different state."]
  priorities: ["Honestly, that nobody's mad at me.", "If the family's happy, I can live anywhere."]
  motivation: [The company's moving my team out there., It was a promotion. I keep telling everyone that.]
  timeline: [It's pretty open ended., "Summer, probably. Between school years."]
  budget: [I set the filter at six forty., I've been known to move the filter.]
  monthly_payment: ["Around $3,500, give or take.", "It's less than we pay now, so that's nice."]
  financing: [Pre-approved. It's in my inbox somewhere., The company covers some of the move.]
  decision_makers: ["Me and my husband, Daniel.", "I make the short list, and he makes the face."]
  alternatives: [I've got thirty one in a spreadsheet., You're row nineteen. It's not ranked.]
  past_experience: [We bought our place in a bidding war., We saw it for eleven minutes.]
  impression: ["It's the white one, right? Seemed fine.", It did pretty well on my spreadsheet.]
  family: ["My husband, and our son Owen, who's fifteen.", Owen's into robots and not talking.]
  work: [I manage a software team. Mostly I attend things., I haven't written code in six years.]
  commute: [Three days a week in the office park., Anything under half an hour is a win.]
  pets: Oh, we have dogs.
  hobbies: [I own a very expensive bicycle., I've ridden it twice.]
  future_plans: Ten years. I've promised no more moves.
  running_costs: There's a column for that.
  safety: Normal safe is fine.
  condition: We're buying from far away, so no surprises.
  warranty: Sure, if it's included.
  maintenance: I'd outsource it.
  style: I don't get a vote on that.
  accessibility: No issues there.
  storage: We have boxes from the last move we never opened.
  parking: Two spots. Three, once Owen's driving.
  resale_value: I'd like the line to go up, obviously.
  current_home: [A row house in Seattle., It's tall and skinny. Lots of stairs.]
  home_sale: My company will buy our house if nobody else does.
  neighborhood: [I only know the area from maps., I've been clicking up and down the streets.]
  schools: That's the first column in the spreadsheet.
  layout: ["Four bedrooms, ideally.", "One's for my calls, and one's for the in-laws."]
  kitchen: Daniel cooks. I load the dishwasher wrong.
  outdoor_space: We'd need a yard.
  home_office: I just need a door and a blank wall.
  noise: I wear headphones all day.
  renovation: I don't have the bandwidth.
  rental_income: Not on the roadmap.
  guests: Daniel's parents come for a month at a time.
details:
  school:
    How old?: My son is fifteen years old.
    What is he into? What does he like?: Robots. He's on the team at school.
    What does he text you? What does he say in the texts?: Mostly the letter K. Sometimes a grocery item.
    What is great about his school? What does he love about his school?: The robotics lab, and three friends he's had since kindergarten.
    What does the new school need? What do you want in a school?: Strong math and science. Ideally a robotics team.
    When did you tell him?: About a month ago. At dinner, which was a mistake.
    Does he have hobbies? Does he play sports?: Just robots. He's the one who does the wiring.
    Does he play an instrument? Does he play music?: No. He quit piano at nine, by email.
    How does that make you feel? How does that affect you?: Pretty terrible. I'm usually the one who fixes things.
  dogs:
    What is the name?: Pixel and Moose.
    How high does the fence need to be?: Six feet, or they treat it as a suggestion.
    How often?: About once a month.
    How do they get out? How do they escape?: Moose digs and Pixel does latches. It's a team effort.
    How far do they get?: The record's eleven miles. They were at a barbecue.
    How much are the fines? What does animal control charge?: It's $90 a dog. I've asked about a subscription.
  pets:
    What kind? How many dogs?: Two huskies.
    What is the name?: Pixel and Moose.
    How old are the dogs?: They're four and six. No sign of slowing down.
    Who walks them?: Daniel, mostly. It's more like being towed.
  current_home:
    How long have you lived there?: About nine years.
    How big is it? How many bedrooms?: Three bedrooms, stacked up.
    Will you miss Seattle? What will you miss about Seattle?: The coffee and our friends. Not the stairs.
    Which part of Seattle?: Up in Ballard, near the water.
  work:
    When do you start?: Officially, July.
    How long has it been?: Eleven years at this company.
    What is the meeting about? What meeting are you in?: It's a meeting to plan another meeting. I'm on mute.
    Should I call back after your meeting? Is there a better time to talk later?: No, this is as free as I get. Go ahead.
    Which company do you work for? Who do you work for?: It's called Ledgerline. You've never heard of it.
    What product does your team build? What software do you make?: Billing software. It's as exciting as it sounds.
    How many people do you manage? How big is your team?: Fourteen people. Nine are making the move.
    Do you miss coding? Do you miss writing code?: Every day. Code never asked for a one on one.
    Could you stay remote? Could you work remotely?: I asked. Apparently leaders are visible.
    Is this a bad time? Should I call back later?: No, this is as free as I get. Go ahead.
  financing:
    How much are you approved for?: It's enough. I won't give you the number.
    What does the company pay for the relocation? What is in the relocation package?: Movers, flights, and a month of somewhere to stay.
  decision_makers:
    What does he think? What matters to him?: Daniel's not thrilled about moving at all.
    What is the face?: One eyebrow goes up, and I delete the row.
    Has Daniel seen the listing? Has Daniel seen this one?: I sent him the link. He sent back a thumb, sideways.
    Could Daniel join a call? Can Daniel come to a tour?: Probably. Evenings are best for him.
  alternatives:
    How much is it?: The top row is at $660,000.
    How many tabs do you have open? How many tabs?: About forty. One of them's playing music.
    What is in the other tabs? What are the other tabs?: Houses, mostly. And one about how to choose a house.
    What columns are in the spreadsheet? What does the spreadsheet track?: Price, taxes, drive time, and about twenty more. It's color coded.
    How do I get to the top of the spreadsheet? What would move us up from row nineteen?: Tell me something that isn't in the listing.
    Which one is the favorite? Who is the front runner?: It changes every time I sort it.
    Have you toured any in person? Have you flown out yet?: Not yet. It's all been video tours.
  hidden_fact:
    How many students?: About twenty a week.
    What does he need?: A room where nobody outside can hear a beginner.
    What did the neighbors do? How did they shut him down?: They kept a log, and sent it to the city.
    How long has he been teaching?: Twenty years. He's really good at it.
    How is Daniel taking it? Does he miss teaching?: He polishes the trumpet a lot. It's hard to watch.
    Does he perform? Does he play in a band?: Weddings, and a brass quintet. Teaching's what he loves.
  impression:
    What made you keep this tab open? What caught your eye about Hawthorn?: It cleared all my filters. Not many do.
  motivation:
    What is the promotion?: Director. It's the same meetings, with more people in them.
    Why is the company moving the team?: Cheaper offices. The memo said synergy.
    Are you happy about the promotion?: I think so. Ask me when everyone's unpacked.
    Is the relocation definite? Is the move certain?: I say might, but I signed the letter.
  priorities:
    Who is mad at you? Who would be mad?: At the moment, everyone I live with.
    What would keep your whole family happy there? What would success look like for them?: If nobody brings up Seattle by Christmas, I've won.
  family:
    How old is Owen? How old is your son?: Owen's fifteen, and taller than me.
    What robots does he build? What is Owen into? Does he have hobbies?: He's on a robotics team. They built one that throws rings.
    Does Owen play an instrument? Does your son play music?: No. He quit piano at nine, by email.
    Does Owen play sports?: Not unless a robot's playing.
    What grade is Owen in?: He'll be a sophomore in the fall.
    How long have you been married? How long have you been together?: Eighteen years together, and twelve married.
  hobbies:
    Why don't you ride the bike more? Why only twice?: It rained, and then I got promoted.
    What kind of bicycle? Which bike do you have?: A carbon road bike. It's holding a coat right now.
    How much did the bicycle cost?: About $5,000. So, a lot per ride.
    What is Owen into? What hobbies does your son have?: Robots. He's on the team at school.
    Does Owen play sports or music? Does he play an instrument? Does your son play anything?: No. Owen quit piano at nine, by email. It's all robots now.
  past_experience:
    Did you overpay in the bidding war? Did you win the bidding war?: We won, if that's the word. We found the laundry room afterward.
    Do you regret buying so fast? Did it turn out well?: It worked out. I just never want to do it that way again.
  commute:
    How far is the office park? Where is the new office?: North of town. The map says twenty minutes from you.
  kitchen:
    What dishes does Daniel like to cook?: Everything, using every pan we own.
  guests:
    Do you get along?: Really well, for the first three weeks.
    How often do his parents visit?: Twice a year.
    Do his parents manage stairs? Would his parents need to sleep downstairs?: Stairs are fine. They hike. It's exhausting.
  storage:
    What is in the boxes?: No idea. One's just labeled urgent.
  partner:
    What would Daniel veto? What would make Daniel say yes?: He has to be able to picture his own life there.
    When can you talk to Daniel?: Tonight, if I ever get out of this meeting.
