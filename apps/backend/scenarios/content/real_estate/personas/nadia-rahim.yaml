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
    keywords: [sharing a room, your daughter, crowded, cramped, more space, privacy, homework, sharing rooms, share a room, bathtub]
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
    How do sellers hide it? What do they cover it with?: New carpet, new paint, and a candle burning.
    Has your own house flooded? Did that happen to you?: Never. I've only done the shoveling for other people.
    What happened to those families? Did they have insurance?: Most weren't insured. Some are still in trailers.
    What proof would you need? What would reassure you?: The county map, and the claims history.
  traffic:
    Is everyone okay?: He was fine. The driver stopped with a foot to spare.
    Where do the boys play? Where do they go instead?: In the hallway, unless I drive them to the park.
    Have you complained to the county? Can they put in speed bumps?: I've written four letters. They sent a man to count cars.
    What is the speed limit?: Thirty. It's treated as a rumor.
  crowding:
    How many bedrooms do you need?: Four bedrooms, at the least.
    How does your daughter feel about it? How is she coping?: She's been patient. It's wearing very thin.
    What is her name? What is your daughter's name?: Her name is Layla.
    Does she need her own room? Would she like her own bedroom?: More than anything. She's drawn floor plans.
  current_home:
    How long have you lived there?: We've been here eleven years.
    How do you manage with one bathroom? How does the bathroom schedule work? What are mornings like?: Eight minutes each, starting at six. There's a timer.
    Where is Route Nine? Where is the ranch?: On the east side of town, past the feed store.
    What do you like about the ranch? What will you miss?: It has never once surprised me. I value that.
    Have you thought about an addition? Could you add on?: We priced it. The lot's too narrow.
    Where do you live? Where are you living now?: On Route Nine, in a three bedroom ranch.
  family:
    How old?: Fourteen, nine, nine and five.
    What are their names?: Layla, then Sami and Zaid, and little Adam.
    How old are the twins? How old are the boys?: The twins are nine, and the youngest is five.
    Who is the small tyrant? Which one is the tyrant?: That's Adam. He's five, and he doesn't negotiate.
    How many kids do you have? How many children?: Four children, and that is the final figure.
    Are the twins identical? Do the twins get along?: They're identical, and they disagree about everything.
    What are the twins into? Do the kids play sports?: Soccer for the twins, and debate for my daughter.
    Are the kids excited about moving?: We haven't told them much. I don't announce things until they're signed.
    Which one is the oldest? Who is the oldest?: My daughter, Layla. She's fourteen.
  home_sale:
    Is it listed? Is it on the market?: It's spoken for, more or less.
  financing:
    How much are you approved for?: I'd rather not say how much the bank would lend.
    Are you approved?: Yes, we have the letter.
  alternatives:
    How much is it?: The closest was listed at $655,000.
    What was wrong with the twelve? What did you find wrong? What was wrong with the others?: Bad roofs, bad wiring, and one imaginary bedroom.
    What about the other two? What happened to the other two?: They were decent houses. We couldn't come to terms.
    How long have you been looking? How long have you been searching?: About seven months.
    Are you working with an agent? Do you have a realtor?: Not at present. I do my own reading.
  hidden_fact:
    When was that? How long does it take?: We would need about three months.
    Is it under contract? Are the buyers solid?: It's signed, and they're solid. Only slow.
    Why can't your buyers close sooner? Why the delay?: They're waiting on a job transfer.
    Could you get a bridge loan? Have you considered bridge financing?: I've seen the rates. I won't carry two houses.
    Why did the sellers refuse? Why wouldn't they wait?: They had faster offers. I can't blame them, but I do.
  impression:
    Why does stunning make you suspicious? Why so suspicious?: In my experience, the adjectives go where the facts are missing.
    What should a good listing say instead of stunning? What word would you use?: I'd settle for dates and measurements.
    What made you call anyway? What caught your eye in the listing?: It was the right size. I try not to hold the writing against it.
    Have you driven past the house?: Only the photographs so far.
    Shall I send foundation pictures? Shall I send more photos of the foundation?: Send them, and not the flattering ones.
    What is so suspicious about stunning? What is wrong with stunning? What makes you suspicious?: It's what people write when they've run out of facts.
  work:
    What are the blankets for? Who gets the blankets?: They're for the next storm. There is always a next one.
    How many blankets did you count?: Two thousand, and the invoice said more.
    Which charity do you work for? Who do you work for?: County Relief. You'll have seen our trucks.
    How long have you been in relief work?: Sixteen years this spring.
    What does storm recovery involve? What does a coordinator do?: I find people beds, meals and the right forms.
    Do you enjoy it? Is the work rewarding? Is it stressful?: It's tiring, and it's useful. I wouldn't do anything else.
    What does your husband do? Does your husband work?: He teaches chemistry. It's made him an optimist, somehow.
  decision_makers:
    What is your husband's name?: His name is Tariq.
    What does your husband think? What does Tariq think? Does your husband like it?: He loves it. He also loved the one with the raccoons.
    What is your husband hoping to have in a house? What matters to your husband?: A place for his grill. He's easily pleased.
  motivation:
    Were the twins a surprise? Did you expect twins?: Completely. I asked the doctor to count again.
  past_experience:
    Why did you back out? What made you back out?: The inspection and the listing described two different houses.
    When did you cancel that purchase?: That was last spring.
  neighborhood:
    Is the mosque close by? Which mosque do you attend?: It's on Cedar Avenue, about ten minutes from your listing.
    How often do you go to the mosque?: Every Friday, and the children have classes on Sunday.
  schools:
    What did the reports say? Which schools do you like?: Westbrook does well. I checked how they count.
    What grades are the kids in?: Ninth grade, two in fourth, and kindergarten.
  pets:
    What is the goldfish's name?: He's called Captain. We won him at a fair.
    How old is the goldfish?: Six years old, against all advice.
  hobbies:
    What did you paint? Do you still paint?: Landscapes, mostly. The brushes are in a box somewhere.
    What activities do you take them to?: Soccer, debate and birthday parties. I mostly see parking lots.
  guests:
    What is the occasion? What brings the relatives? Is that for the holidays?: Both Eid holidays. Everyone brings a dish and an opinion.
    Do the relatives stay overnight?: No, thank goodness. They eat and go home.
  budget:
    What evidence would you need? What evidence?: Documents, from someone who isn't paid on the sale.
    How much is the reserve?: That stays with me. It's why it's called a reserve.
  bad_experience:
    What was the stain really? What did the inspection find? What did the inspector say?: A leak from the bathroom, several years old.
    Did you get the money back? Did he refund you?: Not a cent. He did send a calendar.
    Who was the agent?: Nobody from your office. I checked.
  cheaper_elsewhere:
    How much is Brook Street? What are they asking?: It's listed at $655,000.
    Have you seen Brook Street? Have you been inside?: Once. I spent most of the visit looking at the creek.
    Does the creek flood? Is Brook Street on high ground? Does the creek worry you?: It sits lower than I'd like. I haven't pulled the map yet.
