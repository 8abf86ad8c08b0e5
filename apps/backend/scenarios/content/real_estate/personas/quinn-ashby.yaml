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
    keywords: [your shop, shop, machines, machinery, tools, planer, woodworking, place to work]
    fact_ids: [barn]
    reaction: Huh. I could be cutting wood the first week.
  - id: development
    description: Being surrounded by new houses again
    topics: [neighborhood, noise, current_home]
    question: What has changed around where you live?
    disclosure: Had a hayfield next door once. Now it's ninety houses. Not doing that twice.
    detail: They cut down the oaks and named the streets after them.
    keywords: [development, developers, subdivision, hayfield, crowded, neighbors, ninety houses, built up]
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
  development:
    How much land do you want? How many acres?: Five acres would do.
  rot:
    What do you look for?: Sills first. Then the roof line.
  current_home:
    How long have you lived there?: Nineteen years.
  work:
    How long has it been?: Twenty-five years.
    What wood do you use?: Walnut and white oak.
    How is business? Are you busy?: Two year waiting list.
  financing:
    How much are you approved for?: I'd rather not say how much the bank would lend.
  hidden_fact:
    What is the name?: Their names are Daisy and Major.
    How old?: They are both over twenty years old.
    Where is that?: Boarded, forty minutes off.
    What do they need?: Two stalls, some grass, a good fence.
