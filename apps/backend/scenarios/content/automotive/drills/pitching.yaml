- id: auto-pitch-gas
  situation: ignoredConcern
  title: Turn a feature into money
  prompt: Pick the one fact that helps, and say what it means for them.
  persona_id: dana-okafor
  buyer_line: I drive eighty miles a day, and the gas is killing me.
  facts: [48 mpg, Sunroof, Heated seats, Premium audio]
  model_line: This one gets 48 miles per gallon, so your eighty miles takes less than two gallons a day.
  rubric:
    moves: [link_fact]
    tip: Give the 48 mpg, then say what it does to their gas bill.
    keywords: [gas, commute, fuel, pump, fill up, save, eighty miles, bill]
    fact_keywords: ["48", forty eight]
- id: auto-pitch-snow
  situation: ignoredConcern
  title: The icy hill
  prompt: Match one fact to their worry.
  persona_id: ruth-lindqvist
  buyer_line: I live at the top of a steep hill, and in winter I dread it.
  facts: [All-wheel drive, Leather trim, 12-inch screen, Power liftgate]
  model_line: It has all-wheel drive, so when your hill ices over, all four wheels are pulling you home.
  rubric:
    moves: [link_fact]
    tip: Name the all-wheel drive and put it on their hill.
    keywords: [hill, winter, snow, ice, icy, grip, traction, climb, dread]
    fact_keywords: [all wheel, awd, four wheels]
- id: auto-pitch-repair-bills
  situation: ignoredConcern
  title: Proof, not promises
  prompt: The buyer fears repair bills. Give them proof.
  persona_id: mateo-cruz
  buyer_line: With a used car, I'm scared I'll get a huge repair bill in six months.
  facts: [3-year warranty, 150-point inspection, Alloy wheels, Remote start]
  model_line: It comes with a three-year warranty, so if something big fails in six months, the bill is ours, not yours.
  rubric:
    moves: [link_fact]
    tip: Point to the warranty or the inspection, and say who pays if it breaks.
    keywords: [repair, bill, covered, six months, breaks, pocket, surprise, wrong]
    fact_keywords: [warranty, inspection, inspected]
- id: auto-pitch-car-seats
  situation: monologue
  title: One fact is enough
  prompt: You know five good things about it. Say one.
  persona_id: amina-hassan
  buyer_line: I'm forever wrestling kids into car seats in tight parking lots.
  facts: [Power sliding doors, V6 engine, Roof rails, Navigation, Tow hitch]
  model_line: The doors slide open at a button, so you can buckle the kids in even when someone parks right beside you.
  rubric:
    moves: [link_fact]
    tip: Pick the sliding doors and describe their next parking lot.
    keywords: [kids, car seats, parking, tight, buckle, wrestling, squeeze]
    fact_keywords: [sliding, slide]
- id: auto-pitch-trailer
  situation: falseClaim
  title: Get the number right
  prompt: Answer with the real figure, and what it means.
  persona_id: marcus-bell
  buyer_line: My trailer's six thousand pounds loaded. Will this handle it?
  facts: ["Tows 7,500 pounds", Trailer brake controller]
  model_line: Yes. It's rated for 7,500 pounds, so your trailer leaves you 1,500 pounds to spare.
  rubric:
    moves: [state_fact]
    tip: Give the real rating and the margin it leaves them.
    keywords: [trailer, tow, pull, spare, load]
    fact_keywords: ["7,500", seventy five hundred, seven thousand five hundred, seven and a half, fifteen hundred, "1,500"]
- id: auto-no-third-row
  situation: falseClaim
  title: When the answer is no
  prompt: It doesn't have what they asked for. Be honest and stay useful.
  persona_id: carmen-delgado
  buyer_line: It does have a third row, doesn't it?
  facts: [No third row, Seats five, Large cargo area]
  model_line: No, it seats five. How often would you have more than that with you?
  rubric:
    moves: [admit]
    tip: Say no plainly, then ask what they need the seats for.
    keywords: [seats, people, passengers, cargo]
    missing_features: [third row]
- id: auto-not-awd
  situation: falseClaim
  title: Don't stretch the truth
  prompt: A yes would close the deal. It would also be false.
  persona_id: wren-calloway
  buyer_line: If it's all-wheel drive, I'll take it. It is, right?
  facts: [Front-wheel drive only, Traction control, Winter tires available]
  model_line: I wish I could say yes, but it's not. It's front-wheel drive. What kind of roads are you worried about?
  rubric:
    moves: [admit, state_fact]
    tip: Tell them it's front-wheel drive, then ask what they need the grip for.
    keywords: [snow, roads, winter, traction]
    fact_keywords: [front wheel]
    missing_features: [all wheel drive, awd]
- id: auto-dont-know
  situation: falseClaim
  title: When you don't know
  prompt: You have no idea. Don't guess.
  persona_id: samuel-mensah
  buyer_line: Has the timing belt been changed on this one?
  facts: [Not on your fact sheet, Service records are on file]
  model_line: I don't know, and I won't guess. Let me pull the service records and show you.
  rubric:
    moves: [verify]
    tip: Say that you don't know, and how you'll find out.
    keywords: [timing belt, records, service, guess]
- id: auto-thirty-seconds
  situation: monologue
  title: The thirty-second pitch
  prompt: They told you what they need. Keep it to that.
  persona_id: frank-dolan
  buyer_line: I've got one minute. I haul tools and I'm sick of them getting stolen. Why this one?
  facts: [Locking bed cover, Chrome package, Heated wheel, Premium audio, Sunroof]
  model_line: It has a locking bed cover, so your tools stay out of sight and are still there in the morning.
  rubric:
    moves: [link_fact]
    tip: Give them the locking cover and what it protects, then stop.
    keywords: [tools, stolen, secure, safe, thieves, theft, gear]
    fact_keywords: [lock, lockable, bed cover]
- id: auto-electric-range
  situation: ignoredConcern
  title: Range anxiety
  prompt: Put the number into their week.
  persona_id: gloria-stanton
  buyer_line: I drive about thirty miles a day. I'm afraid an electric car will leave me stranded.
  facts: [280 miles of range, Glass roof, Quick acceleration, Phone app]
  model_line: It goes 280 miles on a charge. At thirty a day, you could drive all week and still have some left.
  rubric:
    moves: [link_fact]
    tip: Set the 280 miles against their thirty a day.
    keywords: [thirty, stranded, week, days, charge, daily]
    fact_keywords: ["280", two hundred eighty, two hundred and eighty, two eighty]
- id: auto-parking-nerves
  situation: missedDiscovery
  title: Sell the benefit
  prompt: They don't care about technology. They do care about this.
  persona_id: ruth-lindqvist
  buyer_line: I don't care for gadgets. I just hate backing out of parking spaces.
  facts: [Backup camera, Cross-traffic alert, Wireless charging, Voice control, Sport mode]
  model_line: Then there's just one you'll want. The camera shows what's behind you, so you can back out without twisting around.
  rubric:
    moves: [link_fact]
    tip: Describe what the camera or the alert does as they back out.
    keywords: [back out, backing, parking, reverse, behind, space]
    fact_keywords: [camera, cross traffic, alert, beeps, warns]
