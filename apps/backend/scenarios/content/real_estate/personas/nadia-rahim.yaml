product_id: hawthorn-court-colonial
public_name: Nadia Rahim
role: Disaster relief coordinator
stated_need: We've outgrown our house, but I doubt yours is the answer.
pronouns: she
portrait: {head: hijab, skin_color: edb98a, clothing_color: 9ddadb, background_color: e9d5ff}
voice: {name: slt, pitch_shift: 0.98, duration_stretch: 0.96}
difficulty: 4
temperament: skeptical
budget_max: 66900000
max_hard_push_count: 3
opening: Nadia Rahim, calling about Hawthorn Court. The listing says stunning twice, which makes me suspicious.
small_talk: Well enough. I've spent the morning in a warehouse, counting blankets.
concerns:
  - id: water
    description: Buying a house that takes in water
    topics: [condition, work, past_experience]
    question: What have you seen go wrong with houses?
    disclosure: I've seen what water does to a house, and how well sellers hide it. I won't buy one that floods.
    detail: I have helped forty families carry their lives out to the curb. I won't be the next.
    keywords: [water damage, water, flood, floods, flooding, damp, mold, leaks]
    fact_ids: [high-ground]
    reaction: I'll check the county map. But if that holds, it's the first good thing I've heard.
  - id: traffic
    description: Her sons playing near traffic
    topics: [safety, outdoor_space, current_home]
    question: Where do your children play now?
    disclosure: Cars do fifty past our front door. I can't let the boys outside.
    detail: My youngest chased a ball off the curb in August. I still hear the brakes.
    keywords: [traffic, cars, the boys, play outside, busy road, busy street, safe, speeding]
    fact_ids: [court, yard]
    reaction: I could open the door and just let them run. Well.
  - id: crowding
    description: Four children in two bedrooms
    topics: [layout, family]
    question: How are the sleeping arrangements working out?
    disclosure: My daughter is fourteen and shares a room with a five year old. It can't go on.
    detail: She does her homework in the bathtub, because that door locks.
    keywords: [sharing a room, your daughter, crowded, cramped, more space, privacy, homework]
    fact_ids: [layout]
    reaction: She'd have a door to slam. She'd be thrilled.
hidden_fact:
  description: Her own house is under contract but closes in three months, and she cannot buy before then.
  topics: [home_sale, timeline]
  question: Where do things stand with selling your house?
  hint: The order of things is a little awkward.
  cues: [things stand, awkward, order of things, what order, your buyer, your buyers, under contract]
  disclosure: Our buyers can't close for three months, and we can't pay until they do. Two sellers have refused to wait.
  keywords: [three months, your buyers, your sale, your house sells, move once, line up]
  fact_ids: [closing]
  usage_line: The owners can wait up to four months, so it would line up with your sale.
  reaction: They'd put that in the contract? Then you've just solved my biggest headache.
objections:
  - kind: bad_experience
    line: The last agent I believed cost me $900 in inspections.
    detail: He said the stain was coffee. On the ceiling.
    reaction: All right. That's something I can verify.
  - kind: cheaper_elsewhere
    line: A similar house on Brook Street is listed for less.
    detail: It's the same size. It does back onto the creek.
    reaction: No, it's not quite a fair comparison. I accept that.
product_questions:
  - {line: "What do the power bills run?", answer_ids: [solar]}
  - {line: "Is there a bedroom on the ground floor?", answer_ids: [downstairs-bedroom]}
answers:
  needs: [A sound house for six people., Sound is the important word.]
  priorities: [That it is what the listing says it is., You'd be surprised how rare that is.]
  motivation: [We bought for two children and had four., The twins were not in the forecast.]
  timeline: [Not immediately., "Before the next school year, ideally."]
  budget: [Around six thirty., There's a reserve. I'd need evidence to touch it.]
  monthly_payment: ["Under $3,600, before taxes.", I've allowed for four sets of braces.]
  financing: ["A mortgage, with twenty percent down.", "We have a fixed rate, and no other debt."]
  decision_makers: ["My husband and I, but he defers to me on houses.", He likes every one we see. It's no help at all.]
  alternatives: [We've seen fourteen., I found something wrong with twelve.]
  past_experience: ["We've bought once, and backed out once.", Backing out was the better decision.]
  impression: [The photographs are very well lit., I noticed there's none of the foundation.]
  family: [A husband and four children., "One girl, twin boys, and a small tyrant."]
  work: [I run storm recovery for a relief charity., Sixteen years. I'm no fun at open houses.]
  commute: ["I'm all over the county, so it hardly matters.", My husband works ten minutes from there.]
  pets: A goldfish that refuses to die.
  hobbies: [I take children to things., I used to have time to paint.]
  future_plans: Twenty years, until the last one leaves.
  running_costs: I'll want a year of actual bills.
  safety: I think about risk for a living.
  condition: I assume the worst, and I'm often right.
  warranty: I have seen what those are worth.
  maintenance: We do it on schedule. It's cheaper.
  style: Charming usually means crooked.
  accessibility: We all manage stairs, mostly at a run.
  storage: Six people own a great many shoes.
  parking: A driveway is sufficient.
  resale_value: A good house on a good lot holds its value.
  current_home: [We have a three bedroom ranch on Route Nine., It has one bathroom. We keep a schedule.]
  home_sale: We do have a house to sell.
  neighborhood: [Somewhere with other families., And within reach of our mosque.]
  schools: They matter, and I've read the reports.
  layout: ["Four bedrooms, no fewer.", "And more than one bathroom, please."]
  kitchen: It has to feed six, three times a day.
  outdoor_space: We would be out in the yard every day.
  home_office: I write my reports wherever it's quiet.
  noise: We are the noise.
  renovation: I know what contractors charge. No.
  rental_income: There won't be a spare inch.
  guests: Thirty relatives, twice a year.
details:
  water:
    What do you look for?: Stains, fresh paint in a basement, and which way the ground slopes.
  traffic:
    Is everyone okay?: He was fine. The driver stopped with a foot to spare.
  crowding:
    How many bedrooms do you need?: Four bedrooms, at the least.
  current_home:
    How long have you lived there?: We've been here eleven years.
  family:
    How old?: Fourteen, nine, nine and five.
  home_sale:
    Is it listed? Is it on the market?: It's spoken for, more or less.
  financing:
    How much are you approved for?: I'd rather not say how much the bank would lend.
    Are you approved?: Yes, we have the letter.
  alternatives:
    How much is it?: The closest was listed at $655,000.
  hidden_fact:
    When was that? How long does it take?: We would need about three months.
    Is it under contract? Are the buyers solid?: It's signed, and they're solid. Only slow.
