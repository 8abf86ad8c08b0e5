- id: home-only-curious
  situation: missedDiscovery
  title: “Only curious”
  prompt: The buyer acts as if they wandered in.
  persona_id: rosa-quintero
  buyer_line: We're not really in the market. I was just passing by.
  model_line: You're welcome either way. What was it about this one that made you stop?
  rubric:
    moves: [ask_open]
    tip: Keep it light, and ask what made them stop.
    keywords: [stop, caught your eye, neighborhood, live now, move]
- id: home-its-fine
  situation: missedDiscovery
  title: “It's fine”
  prompt: A shrug tells you nothing. Get something real.
  persona_id: omar-sabry
  buyer_line: It's fine, I suppose. It's a house.
  model_line: Fine isn't what you move for. What would a place need to have to get you excited?
  rubric:
    moves: [ask_open]
    tip: Ask what would make a home better than fine.
    keywords: [fine, missing, excited, ideal, perfect, live now, room]
- id: home-no-hurry
  situation: pressure
  title: “We're in no hurry”
  prompt: Don't invent urgency. Look for the real reason.
  persona_id: sylvia-thornton
  buyer_line: We're in no hurry. We could stay where we are for years.
  model_line: That's a good position to be in. What would have to change for a move to be worth it?
  rubric:
    moves: [ask_open]
    tip: Ask what started them looking, or what they'd change about their home.
    keywords: [move, current home, change, started looking, where you are, timeline]
- id: home-seen-twenty
  situation: missedDiscovery
  title: Twenty houses later
  prompt: Nothing has pleased them. Learn what came closest.
  persona_id: spencer-yamada
  buyer_line: We've seen about twenty of these. They all blur together.
  model_line: That's a lot of Saturdays. Which one came closest, and what stopped you?
  rubric:
    moves: [ask_open]
    tip: Ask which home came closest and what it lacked.
    keywords: [closest, stood out, missing, twenty, remember, favorite]
- id: home-more-space
  situation: missedDiscovery
  title: Space for what?
  prompt: A vague wish hides a specific problem.
  persona_id: priya-raman
  buyer_line: A little more space might be nice. It's not a big deal.
  model_line: Where does your place feel tightest right now?
  rubric:
    moves: [ask_open]
    tip: Ask what they would do with the space.
    keywords: [space, room, tight, cramped, current home, family, office, storage]
- id: home-slip-about-schools
  situation: missedDiscovery
  title: Follow the clue
  prompt: They let something slip. Follow it.
  persona_id: spencer-yamada
  buyer_line: Not that it matters, but which school district is this?
  facts: [Maple Grove district]
  model_line: It's Maple Grove. What would you be looking for in a school?
  rubric:
    moves: [ask]
    tip: Answer in a word, then ask what schools mean for their plans.
    keywords: [school, kids, children, district, grade, family, ages]
- id: home-send-listings
  situation: monologue
  title: “Just send me listings”
  prompt: Earn one answer before they hang up.
  persona_id: xavier-monroe
  buyer_line: Just email me whatever you have. I'll look if I get a minute.
  model_line: I will, and I'd rather send three good ones than thirty. What's the one thing a place has to have?
  rubric:
    moves: [ask_open]
    tip: Agree, then ask one question that narrows the list.
    keywords: [must have, deal breaker, neighborhood, bedrooms, budget, narrow]
