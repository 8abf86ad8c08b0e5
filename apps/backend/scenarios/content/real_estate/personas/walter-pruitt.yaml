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
    keywords: [upkeep, keep up, keeping up, shoveling, shovel, gutters, chores, yard work, mowing, raking]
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
    Do you still climb the ladder? Do you clean the gutters yourself?: I did until last fall. Janet's hidden the ladder.
    Why were you ashamed?: I used to do his grandmother's walk. I'm not used to being the one.
    Could you hire someone? Have you thought of hiring help?: I could. Then I'd stand at the window and watch him do it wrong.
    Have you had a fall? Did you ever slip?: A little slip on the steps. We needn't tell Janet.
    What else needs doing? What needs fixing?: The porch wants paint, and the fence is leaning on the lilac.
    What would be hardest to leave? What would be hardest to give up? What will you miss most?: The porch, I think. We sat out there every evening.
  thin-walls:
    When was that?: Oh, that was fifty years ago.
    What did you hear? What was the fellow upstairs like?: He paced, and he owned a tuba.
    Are you a light sleeper?: I am now. I hear the icebox thinking.
  current_home:
    How long have you lived there?: Forty four years.
    Is it paid off?: Every penny.
    Which three rooms do you use?: The kitchen, the bedroom, and wherever the records are.
    What would be hardest to give up? What would be hardest to leave behind? What will you miss most?: The porch, I think. We sat out there every evening.
    What would you do with the furniture? What about all your things?: Janet will take some. The church can have the rest.
  family:
    How old?: The boys are twelve and fifteen.
    How long were you married?: Forty eight years, and I'd do it again.
    What is your daughter's name?: That's my Janet.
    What does Janet do?: She's a school nurse. She looks at everyone like they've got a fever.
    What are your grandsons' names?: Sam and Peter. Good boys, both.
    How often do you see them? How often does Janet visit?: Every Sunday, and whenever she thinks I sound funny.
    What do you do with your grandsons? What sports are the boys into playing?: Baseball. I'm teaching them cribbage, and they're humoring me.
    Would you move in with Janet?: She's offered. I'm too fond of her to do it.
    What is your daughter worried will happen? What worries Janet?: Oh, me on my own in that big house.
    What does your daughter say? What did you promise your daughter? What made her ask you to call?: Only that I'd call. She's hoping I'll get carried away.
  motivation:
    When was that?: Helen passed three years ago.
    Why does your daughter want you to move? What makes your daughter want you to downsize? Why does she think you should downsize?: She thinks I rattle around in here. She's not altogether wrong.
    Is downsizing your idea? How do you feel about downsizing yourself?: Some days I do. Then I look at the pencil marks on the door frame.
    What are the brochures for? What is in the brochures?: Gray haired people laughing at salad, mostly.
    What was Helen like?: Quick, and kind, and always right. I miss being corrected.
    How did you first meet your wife Helen?: At a dance. I stepped on her, and she decided to keep me.
    What would Helen say?: She'd have had us packed by now.
  work:
    When was that?: I hung up the bag twelve years ago.
    What about the goose? How did the goose bite you?: It lived on Orchard Street, and it didn't care for catalogs.
    What was the other bite? Was the other one a dog?: A little bitty poodle. I don't tell that one as often.
    Do you miss the route? Do you miss carrying the mail?: I miss the people. I don't miss December.
    How far did you walk? How many miles a day?: About eleven miles, rain or shine.
    Which route did you have?: All over downtown, at one time or another.
  home_sale:
    How much is it? What is it worth?: They tell me about three hundred thousand.
    How much would your house sell for? What do you figure the house would bring?: They tell me about three hundred thousand dollars.
    Who is the young couple? Do you like the couple next door?: The Parks. They've a baby coming, and I'd like it to have the swing.
    Have they made an offer? Is the couple serious?: Nothing on paper. But they keep bringing me muffins.
  hobbies:
    Who is your favorite?: Oh, the piano players. Any of them.
    How many records do you have?: About nine hundred. Janet says a thousand.
    What is your favorite record? Which album is the best?: A piano trio Helen gave me. I've worn out two copies.
    How long have you been collecting?: Sixty years. I started with my paper route money.
    Do you play an instrument? Are you a pianist?: Only the record player. But I'm very good.
    Are you good at cribbage? Who wins at cribbage?: Earl wins. We think he counts funny.
    Do you play the records loud?: No, no. Just loud enough for one chair.
  hidden_fact:
    Is everyone okay?: I'm all right. I just don't like asking for rides.
    What do you need nearby? Where do you need to walk to?: A grocery, a drugstore and the library.
    Does your daughter know?: I haven't told Janet the whole of it.
    What is wrong with your eyes? What did the doctor say?: It's the middle of things that's going. The edges are fine.
    Can they treat it? Will it get worse?: They can slow it down. They can't turn it around.
    How far is the store?: Four miles, and no sidewalk.
    Could you take the train? Would you use the bus?: Gladly, if there was one to take.
  impression:
    What would get your hopes up?: Oh, if it felt like somewhere a person lives, and not somewhere he's put.
    When did you deliver there?: For eleven years, toward the end.
    What was the building like? What do you remember about the building?: Good dry mail room, and folks who said thank you.
    Do you know anyone in the building?: There was a nice widow on three. She may be there yet.
  decision_makers:
    Has Janet seen the condo? Did Janet find the listing?: She found it. She circled it twice.
    Would Janet come along? Could Janet join us?: Oh, try and stop her. She'll bring a tape measure.
  alternatives:
    What was wrong with the senior village? What didn't you like about the village?: Everybody was my age. And they had a schedule for fun.
    Which senior village? Which village did you see?: Maple Glen. There wasn't a maple on the place.
  past_experience:
    How much did you pay for the house?: Fifty two thousand dollars, and I thought we'd been robbed.
    Who sold it to you? Who did you shake hands with?: An old Swedish fellow. He left us his ladder.
  guests:
    Who are the cribbage fellows? How many come for cribbage?: Earl, Frank and Lou. Three old post office men.
    Would the cribbage fellows still come?: They'd go anywhere there's pie.
  monthly_payment:
    What is your favorite pie? What kind of pie?: Sour cherry, when I can get it.
  pets:
    What was the beagle's name?: His name was Biscuit.
    Would you get another beagle?: I think not. I'll just borrow other people's.
  outdoor_space:
    What did Helen grow?: Roses, and more tomatoes than we had friends.
    Would you miss it?: I'd take a cutting of her yellow rose. That would do me.
  kitchen:
    What soup? What kind of soup?: Split pea. It lasts me until Thursday.
  commute:
    Which church do you go to?: First Methodist. Same pew for forty years.
  partner:
    What would Janet want to see? What would she want in writing?: The price, the monthly costs, and who fixes what.
    Has someone taken advantage of you before? Why does she worry?: I bought some gutter guards from a nice young man. She's never let it go.
    When will you talk to Janet?: She calls every evening at six.
  too_expensive:
    How much would you like to leave them?: Enough to help with college. I haven't put a number on it.
