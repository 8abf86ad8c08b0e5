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
    keywords: [his school, school, your son, education, uprooting, guilty, guilt]
    fact_ids: [schools]
    reaction: Okay. Hang on, I'm closing my laptop. That matters.
  - id: dogs
    description: Two dogs that escape
    topics: [pets, outdoor_space]
    question: What do your pets need from a new place?
    disclosure: Our two huskies are escape artists. Anything open, and they're in the next county.
    detail: Animal control has my cell number. We're on a first name basis.
    keywords: [the dogs, dogs, huskies, escape, getting out, run off, running away]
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
  dogs:
    What is the name?: Pixel and Moose.
    How high does the fence need to be?: Six feet, or they treat it as a suggestion.
    How often?: About once a month.
  pets:
    What kind? How many dogs?: Two huskies.
    What is the name?: Pixel and Moose.
  current_home:
    How long have you lived there?: About nine years.
    How big is it? How many bedrooms?: Three bedrooms, stacked up.
  work:
    When do you start?: Officially, July.
    How long has it been?: Eleven years at this company.
  financing:
    How much are you approved for?: It's enough. I won't give you the number.
  decision_makers:
    What does he think? What matters to him?: Daniel's not thrilled about moving at all.
  alternatives:
    How much is it?: The top row is at $660,000.
  hidden_fact:
    How many students?: About twenty a week.
    What does he need?: A room where nobody outside can hear a beginner.
