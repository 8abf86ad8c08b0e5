product_id: miller-road-farmhouse
public_name: Quinn Ashby
role: Furniture maker
stated_need: Might want some land. Might not.
pronouns: they
portrait: {head: shaved3, skin_color: ffdbb4, clothing_color: ffcf77, background_color: c7d2fe}
voice: {name: awb, pitch_shift: 1.18, duration_stretch: 1.1}
difficulty: 4
temperament: aloof
budget_max: 77200000
max_hard_push_count: 1
opening: Quinn Ashby. Saw the sign on Miller Road. I'm not much for phones, or for being sold to.
small_talk: Fine. Waiting on some glue.
concerns:
  - id: workshop
    description: Losing a place to build furniture
    topics: [work, home_office, storage]
    question: Where do you do your work now?
    disclosure: The mill I rent is turning into lofts. I've got four tons of machines and nowhere to plug them in.
    detail: Most sheds can't run my planer. No shop, no living.
    keywords: [your shop, shop, machines, machinery, tools, planer, woodworking, place to work, the mill, lofts, equipment]
    fact_ids: [barn]
    reaction: Huh. I could be cutting wood the first week.
  - id: development
    description: Being surrounded by new houses again
    topics: [neighborhood, noise, current_home]
    question: What has changed around where you live?
    disclosure: Had a hayfield next door once. Now it's ninety houses. Not doing that twice.
    detail: They cut down the oaks and named the streets after them.
    keywords: [development, developers, subdivision, hayfield, crowded, neighbors, ninety houses, built up, new houses, sprawl]
    fact_ids: [conservation]
    reaction: So it stays trees. Good.
  - id: rot
    description: Rot in an old timber frame
    topics: [condition, renovation]
    question: What would you look for in a house this old?
    disclosure: Houses that old rot from the sills up. Can't tell from pictures.
    detail: Helped a friend jack one up. Took three summers and his marriage.
    keywords: [rot, rotten, sills, frame, timber, solid, sagging]
    fact_ids: [structure, well]
    reaction: I'd read that. Sounds like somebody cared for it.
hidden_fact:
  description: They promised to take their late sister's two horses, and boarding costs $1,800 a month.
  topics: [pets, outdoor_space, family]
  question: What would you do with the land?
  hint: My sister left me a couple of things to look after.
  cues: [do with the land, sister, look after, couple of things, left you, what things, horses]
  disclosure: My sister left me two old horses. I promised her I'd keep them together, and boarding runs $1,800 a month.
  keywords: [horses, horse, boarding, your sister, promise]
  fact_ids: [land]
  usage_line: There is a fenced pasture with two stalls, so the horses could live at home with you.
  reaction: I'd see them from the kitchen. She'd have liked that.
objections:
  - kind: need_to_think
    line: I need some time to think it over.
    detail: Measure twice. Can't uncut a board.
    reaction: I suppose I have thought about it enough.
  - kind: too_expensive
    line: That's a lot of tables.
    detail: About ninety of them. I make twelve a year.
    reaction: Good work costs. I tell people that myself.
product_questions:
  - {line: "What shape is the septic in?", answer_ids: [well]}
  - {line: "What are the taxes?", answer_ids: [taxes]}
answers:
  needs: [Room. Not many people in it., House matters less than what's around it.]
  priorities: [Being left alone to work., That's about the whole list.]
  motivation: [Things changed., "Wasn't my idea, mostly."]
  timeline: [When it's right., By fall would be good.]
  budget: ["Seven twenty, about.", Could go more. Don't want to.]
  monthly_payment: [Lower's better., I get paid when a piece ships.]
  financing: ["I'd pay most of it up front, and borrow the rest.", Sold a chair design to a company in Denmark.]
  decision_makers: [Me., Never been much for committees.]
  alternatives: [I've seen two other places., One was a swamp. One had a gift shop.]
  past_experience: [Bought my place from the man who built it., No agents. It was nice.]
  impression: [Roof line's straight., That's a compliment.]
  family: [Just me now., Had a full house growing up.]
  work: ["I build furniture. Tables, mostly.", Two year waiting list.]
  commute: [Like it to be a walk across the yard., Go to town on Fridays.]
  pets: No dog, no cat.
  hobbies: [I walk. Look at trees., Some of them I'm thinking about.]
  future_plans: Stay put.
  running_costs: I heat with scraps.
  safety: Never locked a door.
  condition: I'd want to crawl under it.
  warranty: Don't put much stock in those.
  maintenance: Don't mind work.
  style: I like things plain. Made of real wood.
  accessibility: Knees are fine. Nine and a half fingers.
  storage: Got a lot of walnut drying.
  parking: Anywhere flat.
  resale_value: Not selling.
  current_home: ["Small place, edge of town.", "Used to be the edge, anyway."]
  home_sale: Developer's been asking for years. It'll sell.
  neighborhood: [Rather not have one., Crows are all right.]
  schools: No kids.
  layout: [Only need one bedroom., Rest can hold chairs.]
  kitchen: I'd build my own cabinets anyhow.
  outdoor_space: More the better.
  home_office: Don't need a desk.
  noise: Don't mind my own.
  renovation: Trim, sure. Nothing big.
  rental_income: That would mean people.
  guests: Not if I can help it.
details:
  workshop:
    When was that?: Have to be out by fall.
    What power do you need?: Three phase, or close to it.
    How big is it? How much space do you need?: Thousand square feet, at least.
    What does the mill cost you? How much is the rent? What do you pay for the mill?: The mill's $1,400 a month. Cheap, till the lofts came.
    How long have you been at the mill?: Sixteen years.
    What machines do you have? What equipment do you run?: Planer, jointer, band saw, lathe. All older than me.
    What is special about the planer? Why can't sheds run it?: Cast iron, weighs a ton. Wants three phase power.
    Could you rent another shop? Have you looked at other space?: Looked. Everything's lofts or a gym.
    What happens to your orders? What happens if you can't find a place?: Give back two years of deposits. Rather not.
    How would you move the machines?: Flatbed and a forklift. Know a fellow.
  development:
    How much land do you want? How many acres?: Five acres would do.
    When did they build the houses?: Started six years ago. Haven't stopped.
    What are the new neighbors like? Do the neighbors bother you?: Nice enough. They wave. All ninety.
    What do you miss about the hayfield?: Dark at night. Smell of it in June.
  rot:
    What do you look for?: Sills first. Then the roof line.
    What happened to your friend? Did he finish the house?: Finished it. Lives there alone. It's very level.
    Would you inspect it yourself? Would you bring an inspector?: Both. I'd bring an awl.
  current_home:
    How long have you lived there?: Nineteen years.
  work:
    How long has it been?: Twenty-five years.
    What wood do you use?: Walnut and white oak.
    How is business? Are you busy?: Two year waiting list.
    What are you gluing? What is the glue for? What are you working on?: Dining table. Walnut, seats ten.
    Who buys your tables? Who are your customers?: City people, mostly. They're patient, or they learn.
    How much does a table cost? What do you charge for a table?: Around nine thousand dollars. More if they hover.
    How long does a table take?: About four weeks.
    How many tables do you make a year?: Twelve. Thirteen, once. Didn't care for it.
    How did you learn? Who taught you? How did you get started?: Old boat builder. Swept his floor three years.
    Do you have employees? Do you have an apprentice?: No. Tried one. He talked.
    Do customers come to visit? Do you need a showroom?: No. I deliver.
    Could you make me a table? Can I get on the waiting list?: Two years. Same as everybody.
    Do you use hand tools or machines?: Machines for the rough part. Hands for the rest.
  financing:
    How much are you approved for?: I'd rather not say how much the bank would lend.
    What was the chair like? What about the chair design?: Three legs, bent back. Drew it on a feed bag.
    How did Denmark find you? How did the Danish company hear of you?: One of them sat in it at a fair. Wouldn't get up.
    Do you get royalties?: Check comes twice a year.
    Have you been to Denmark?: No. They sent cookies.
    How much would you put down?: More than half. Leave it at that.
  hidden_fact:
    What is the name?: Their names are Daisy and Major.
    How old?: They are both over twenty years old.
    Where is that?: Boarded, forty minutes off.
    What do they need?: Two stalls, some grass, a good fence.
    When did your sister pass?: Year ago March.
    What was your sister like? Were you close?: She did the talking. Worked out for both of us.
    Do you ride them? Do you ride?: No. We just stand around together.
    How often do you see them?: Every Sunday. Bring carrots.
    How much is the boarding? What does boarding cost?: It's $1,800 a month, for the pair.
  impression:
    What made you call? What made you pick up the phone?: Drove past it three times. Figured that meant something.
    When did you see the sign?: Last Friday, on the way to town.
    What did you notice from the road? What caught your eye?: Big maple out front. Nobody's pruned it wrong.
    Do you drive Miller Road often?: Some. Buy lumber out that way.
    Would you rather meet? Would you prefer email or text?: In person's better. We're on the phone now, though.
    What is wrong with phones? What have you got against phones?: Can't see anybody's hands.
    What does a straight roof line tell you?: Somebody built it with care. Rest remains to be seen.
  alternatives:
    What was wrong with the swamp? How bad was the swamp?: Listing said meadow. Lost a boot in it.
    Did it really have a gift shop inside? What was wrong with the gift shop?: Sold candles. Came with a bus stop.
    How long have you been looking?: Few months. Not hard.
  past_experience:
    Who built it? Who was the man who built it?: Carpenter named Otis. Square as a die, him and the house.
    Why don't you like dealing with sales agents? Have agents treated you badly?: They talk while I'm looking.
  family:
    How many brothers and sisters?: Five of us. One table.
    Where did you grow up?: Dairy farm, north end of the county.
    Does it get lonely? Do you get lonely out there?: Not so I notice.
  commute:
    What do you do in town on Fridays? Why Fridays?: Hardware, groceries, post office. Home by noon.
  hobbies:
    What is your favorite tree? Which trees do you like best?: White oak. Doesn't hurry.
    Do you cut your own trees? Do you harvest your own timber?: Only what the wind brings down.
    Which trails do you walk?: State forest, mostly. Early.
  accessibility:
    What happened to the finger? How did you lose the finger?: Table saw. I was in a hurry. Haven't been since.
  storage:
    How much walnut do you have?: Two truckloads. Some of it's older than my truck.
    How long does walnut take to dry?: A year for every inch. So, years.
  running_costs:
    Do you have a wood stove? Do you burn the scraps?: One stove. Burns my mistakes.
  home_sale:
    What is the developer offering? How much did the developer offer?: Enough. Goes up every time I say no.
    Why did you turn the developer down?: Didn't like his shoes.
    Do you need to sell before buying the next one?: No. Can do it in either order.
  neighborhood:
    What do you like about crows?: They mind their business. Loudly.
  outdoor_space:
    How many acres do you want? How much land do you need?: Five acres would do. Wouldn't turn down more.
  timeline:
    Why by fall?: Don't want to move in snow, for one.
  need_to_think:
    How long do you need to think?: Few days. Maybe a long walk.
