- id: home-pitch-office
  situation: ignoredConcern
  title: A door that closes
  prompt: Match one fact to the complaint they let slip.
  persona_id: spencer-yamada
  buyer_line: We manage. I take my work calls in the closet, but one gets used to it.
  facts: [Separate study with a door, Granite counters, Two-car garage, New deck]
  model_line: There's a separate study with a door, so you could take your calls at a desk and give the closet back.
  rubric:
    moves: [link_fact]
    tip: Show them the study and put their work calls in it.
    keywords: [calls, closet, work, quiet, desk, privacy, meetings]
    fact_keywords: [study, office]
- id: home-pitch-stairs
  situation: monologue
  title: Skip the tour speech
  prompt: You could list ten features. Pick the one.
  persona_id: sylvia-thornton
  buyer_line: I don't need the whole tour. My knees aren't fond of stairs, that's all.
  facts: [Everything on one level, Chef's kitchen, Wine cellar, Vaulted ceilings, Pool]
  model_line: Then here's all you need to know. It's all on one level, so your knees never meet a stair.
  rubric:
    moves: [link_fact]
    tip: Tell them it's all on one level and what that spares them.
    keywords: [knees, stairs, climb, steps]
    fact_keywords: [one level, single level, one floor, single story, one story, same level, same floor, ground floor, no stairs, no steps]
- id: home-pitch-old-house
  situation: ignoredConcern
  title: “Old houses are trouble”
  prompt: Answer a doubt with proof.
  persona_id: priya-raman
  buyer_line: Built in 1940? I imagine it's one repair after another.
  facts: [New roof in 2024, Wiring and plumbing replaced, Original fireplace, Corner lot, Rose garden]
  model_line: The roof, wiring and plumbing have all been replaced, so the repairs you're picturing are already paid for.
  rubric:
    moves: [link_fact]
    tip: Name what has been replaced, and what that saves them.
    keywords: [repair, expensive, big ticket, done, old, bills, years]
    fact_keywords: [roof, wiring, plumbing]
- id: home-pitch-train
  situation: missedDiscovery
  title: Sell the hour, not the station
  prompt: Turn a location into something they'd feel.
  persona_id: nadia-rahim
  buyer_line: One suburb's like another. I'll be sitting in traffic for an hour either way.
  facts: [5-minute walk to the train, 25 minutes to downtown, Finished basement, Bay windows, Large pantry]
  model_line: From here it's five minutes to the train and twenty-five to downtown, so you'd get an hour of your day back.
  rubric:
    moves: [link_fact]
    tip: Use the train, and tell them how much time they get back.
    keywords: [traffic, hour, commute, driving, half]
    fact_keywords: [train, station]
- id: home-no-garage
  situation: falseClaim
  title: There is no garage
  prompt: Be honest about what's missing, and stay useful.
  persona_id: quinn-ashby
  buyer_line: I assume there's a garage around the back.
  facts: [No garage, Driveway for two cars, Garden shed]
  model_line: No, there isn't. There's a driveway for two cars and a shed. What would you use a garage for?
  rubric:
    moves: [admit]
    tip: Say no plainly, then ask what they need it for.
    keywords: [driveway, shed, parking, storage]
    missing_features: [garage]
- id: home-basement-water
  situation: falseClaim
  title: Disclose it
  prompt: They ask casually. The answer matters.
  persona_id: nadia-rahim
  buyer_line: Basement's always been dry, I take it?
  facts: [Flooded once in 2021, Sump pump installed since]
  model_line: Not always. It flooded once in 2021, and they put in a sump pump afterward. Would you like to see the paperwork?
  rubric:
    moves: [state_fact]
    tip: Tell them about the flood and what was done about it.
    keywords: [basement, dry, water]
    fact_keywords: [flood, "2021", took on water, had water, got water]
- id: home-can-i-build
  situation: falseClaim
  title: Don't promise a permit
  prompt: You don't know the zoning. Don't guess.
  persona_id: victor-petrov
  buyer_line: I suppose one could put a rental unit over the garage. That's allowed here?
  facts: [Zoning not confirmed, The city answers within a day]
  model_line: I don't know, and it's too important to guess. Let me check with the city and tell you tomorrow.
  rubric:
    moves: [verify]
    tip: Say that you don't know, and when you'll have the answer.
    keywords: [zoning, city, permit, rental, allowed]
