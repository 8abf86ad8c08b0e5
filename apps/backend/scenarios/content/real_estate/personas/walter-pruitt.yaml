product_id: foundry-street-condo
public_name: Walter Pruitt
role: Retired mail carrier
stated_need: My daughter thinks I should downsize. I said I'd call.
pronouns: he
portrait: {head: grayShort, facial_hair: moustache4, skin_color: edb98a, clothing_color: 8fa7df, background_color: fde68a}
voice: {name: rms, pitch_shift: 0.92, duration_stretch: 1.12}
difficulty: 2
temperament: warm
budget_max: 26100000
max_hard_push_count: 4
opening: Hello there, Walter Pruitt. I promised my daughter I'd call about that condo. Don't get your hopes up, now.
small_talk: Oh, can't complain. Nobody listens when I do.
concerns:
  - id: upkeep
    description: A house that he can no longer keep up
    topics: [maintenance, current_home, outdoor_space]
    question: How are you managing the upkeep on your house?
    disclosure: The old place is getting away from me. I can't keep up with the gutters and the shoveling.
    detail: The neighbor boy did my walk last winter without asking. I was so ashamed.
    keywords: [upkeep, keep up, keeping up, shoveling, shovel, gutters, chores, yard work]
    fact_ids: [superintendent]
    reaction: Well, now. I could watch it snow and just enjoy it.
  - id: thin-walls
    description: Hearing neighbors through the walls
    topics: [noise, past_experience, neighborhood]
    question: How do you feel about sharing walls with neighbors?
    disclosure: I dread hearing strangers through the wall. I've had my own four walls for so long.
    detail: Our first apartment, we knew when the fellow upstairs changed his mind.
    keywords: [noise, thin walls, through the wall, neighbors, strangers, quiet, privacy, peace]
    fact_ids: [concrete]
    reaction: They built things properly back then. That eases my mind.
hidden_fact:
  description: His eyesight is failing, and he must give up driving this summer.
  topics: [commute, parking, accessibility]
  question: How will you get around in the years ahead?
  hint: I may be doing more walking, come summer.
  cues: [walking, summer, get around, getting around, driving, license]
  disclosure: My eyes are going, and the doctor says no driving after June. Where I live, you can't buy milk without driving.
  keywords: [without driving, stop driving, need to drive, have to drive, your eyes, eyesight, license, independent, independence]
  fact_ids: [transit]
  usage_line: The grocery store and clinic are a block away, so you could manage without driving.
  reaction: I wouldn't have to ask a soul for a ride. That means more than I can say.
objections:
  - kind: partner
    line: I'd have to talk it over with my daughter, of course.
    detail: Janet worries I'll be taken advantage of. She'd want to see it in writing.
    reaction: I suppose Janet would be glad to hear that.
  - kind: too_expensive
    line: Goodness. That's five times what I paid for a whole house.
    detail: I'd like to leave a little something for the grandchildren.
    reaction: Well, I suppose bread's gone up too.
product_questions:
  - {line: "Is there an elevator in the building?", answer_ids: [elevator]}
  - {line: "And what do they charge for dues?", answer_ids: [dues]}
answers:
  needs: ["Something smaller, I'm told.", "A chair, a window, and a place for my records."]
  priorities: [I'd like life to be a bit simpler., I'm seventy eight. I don't need to impress anybody.]
  motivation: [My daughter keeps leaving brochures on the table., It's been a big house since Helen passed.]
  timeline: ["Oh, one of these days.", "Before another winter, I suppose."]
  budget: [I had two hundred forty thousand in my head., "There's a little more, if it's the right place."]
  monthly_payment: [I'd rather not have one at all., "The pension covers my bills, with a bit left for pie."]
  financing: ["I'd pay outright, once the house sells.", "We burned the mortgage in the barbecue, years ago."]
  decision_makers: ["I decide, and then my daughter tells me if I did.", Janet means well. She's a lot like her mother.]
  alternatives: [Janet took me to one of those senior villages., "Everyone was very nice, and I couldn't leave fast enough."]
  past_experience: ["I've bought one house, forty four years ago.", "We shook hands on the porch, and that was that."]
  impression: [It looks like a very nice place for somebody., "I used to deliver to that building, you know."]
  family: ["I'm a widower, with one daughter and two grandsons.", They're about half an hour away.]
  work: [I carried the mail for thirty six years., "Only bitten twice, and once was a goose."]
  commute: ["I go to the store, the library and church.", That's my whole route these days.]
  pets: Not since our old beagle went.
  hobbies: ["I play cribbage, and I listen to jazz records.", I've got about nine hundred of them.]
  future_plans: I only intend to move the once.
  running_costs: I'm on a pension, so I like things steady.
  safety: I lock the door when I remember.
  condition: Old is all right. I'm old.
  warranty: That's nice to have, I suppose.
  maintenance: I always did everything myself.
  style: I like a good bright room.
  accessibility: My legs are the best part of me.
  storage: Just the records. The rest can go.
  parking: I wouldn't fuss over a parking space.
  resale_value: That'll be Janet's problem.
  current_home: [I'm in the same four bedroom house we raised Janet in., I only use three rooms of it.]
  home_sale: I'd sell the house. The young couple next door has already asked.
  neighborhood: [I like a street where people say hello., I know this town door by door.]
  schools: I've finished, thank you.
  layout: ["One bedroom, and a corner for the record player.", Any more and I'd only fill it.]
  kitchen: I make eggs, and I make soup.
  outdoor_space: The garden was always Helen's.
  home_office: I do the crossword at the kitchen table.
  noise: I do like my peace and quiet.
  renovation: My ladder days are over.
  rental_income: Oh, heavens, no.
  guests: The cribbage fellows come on Thursdays.
details:
  upkeep:
    How big is it?: It's half an acre, and it grows every year.
    Do you have any help?: Janet's boys come when they can.
  thin-walls:
    When was that?: Oh, that was fifty years ago.
  current_home:
    How long have you lived there?: Forty four years.
    Is it paid off?: Every penny.
  family:
    How old?: The boys are twelve and fifteen.
    How long were you married?: Forty eight years, and I'd do it again.
  motivation:
    When was that?: Helen passed three years ago.
  work:
    When was that?: I hung up the bag twelve years ago.
  home_sale:
    How much is it? What is it worth?: They tell me about three hundred thousand.
  hobbies:
    Who is your favorite?: Oh, the piano players. Any of them.
  hidden_fact:
    Is everyone okay?: I'm all right. I just don't like asking for rides.
    What do you need nearby? Where do you need to walk to?: A grocery, a drugstore and the library.
    Does your daughter know?: I haven't told Janet the whole of it.
