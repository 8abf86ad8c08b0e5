- id: auto-just-looking
  situation: missedDiscovery
  title: “Just looking”
  prompt: The buyer has their guard up. Start a conversation.
  persona_id: simone-archer
  buyer_line: I'm just looking, thanks.
  model_line: Of course, look all you like. What got you thinking about a different car?
  rubric:
    moves: [ask_open]
    tip: Take the pressure off, then ask what brought them in.
    keywords: [brought you, driving now, caught your eye, looking for]
- id: auto-real-worry
  situation: missedDiscovery
  title: Find the real worry
  prompt: The buyer hesitates and won't say why.
  persona_id: gloria-stanton
  buyer_line: It's a nice car. I'm just not sure about it.
  model_line: That's fair. What's the part you're least sure about?
  rubric:
    moves: [ask_open]
    tip: Ask an open question about the doubt before you try to answer it.
    keywords: [unsure, holding you back, hesitate, doubt, missing, pause]
- id: auto-something-bigger
  situation: missedDiscovery
  title: “Something bigger”
  prompt: The buyer names a solution. Find the problem behind it.
  persona_id: amina-hassan
  buyer_line: I think I need something bigger than what I've got.
  model_line: What's happening that makes your car feel too small?
  rubric:
    moves: [ask_open]
    tip: Ask what no longer fits before you show them anything.
    keywords: [bigger, small, room, space, fit, carry, passengers, cargo, family, driving now]
- id: auto-define-reliable
  situation: missedDiscovery
  title: What does “reliable” mean?
  prompt: Everyone says this. Find out what it means to them.
  persona_id: dana-okafor
  buyer_line: Honestly, I just want something reliable.
  model_line: It sounds like there's a story there. What happened with your last car?
  rubric:
    moves: [ask_open]
    tip: Ask for the story behind the word before you promise anything.
    keywords: [reliable, last car, current car, trouble, let you down, commute, miles]
- id: auto-hidden-budget
  situation: missedDiscovery
  title: The budget they won't share
  prompt: The buyer won't name a number. Come at it from the side.
  persona_id: tasha-greene
  buyer_line: I'm not telling you my budget. You'll just spend all of it.
  model_line: Fair enough, keep it to yourself. What other cars have you been looking at?
  rubric:
    moves: [ask_open]
    tip: Respect the no, and ask about their needs or what else they've looked at.
    keywords: [budget, range, monthly payment, must have, comfortable, features, driving now]
- id: auto-why-now
  situation: missedDiscovery
  title: Why now?
  prompt: Something changed. Find out what.
  persona_id: dennis-fogarty
  buyer_line: I've had the same car for twelve years. I suppose it might be time.
  model_line: Twelve years is a good run. What's made you start looking now?
  rubric:
    moves: [ask_open]
    tip: Ask what changed, or what they'd miss about the old car.
    keywords: [twelve years, changed, old car, loved, miss, now]
- id: auto-what-to-tow
  situation: missedDiscovery
  title: “Can it tow?”
  prompt: You can't answer this well until you know more.
  persona_id: colleen-maguire
  buyer_line: I need something that can tow. What have you got?
  model_line: Let's get that right first. What are you towing, and how heavy is it loaded?
  rubric:
    moves: [ask]
    tip: Ask what they tow and what it weighs before you recommend anything.
    keywords: [tow, pull, haul, trailer, boat, camper, weigh, heavy]
- id: auto-who-decides
  situation: missedDiscovery
  title: Who else decides?
  prompt: The buyer just said “we”. Find out who that is.
  persona_id: amina-hassan
  buyer_line: We've been going back and forth about it at home for weeks.
  model_line: Who else has a say, and what matters most to them?
  rubric:
    moves: [ask_open]
    tip: Ask who else is deciding and where they disagree.
    keywords: [back and forth, who else, partner, family, decide, disagree, sticking point]
- id: auto-hybrid-curious
  situation: monologue
  title: “Tell me about hybrids”
  prompt: It's an invitation to lecture. Ask first.
  persona_id: carmen-delgado
  buyer_line: Everyone says I should get a hybrid. Tell me all about them.
  model_line: Happy to. It depends on how you drive, so what does a normal week look like?
  rubric:
    moves: [ask_open]
    tip: Ask how they drive, so you only explain the part that applies to them.
    keywords: [hybrid, drive, commute, miles, gas, highway, city, week]
- id: auto-shopping-around
  situation: missedDiscovery
  title: The fourth dealer today
  prompt: They've seen plenty and bought nothing. Learn why.
  persona_id: neil-kapoor
  buyer_line: You're the fourth dealer I've talked to this week.
  model_line: That's a long week. What was missing at the other three?
  rubric:
    moves: [ask_open]
    tip: Ask what kept them from buying at the other dealers.
    keywords: [dealer, others, missing, so far, seen, stopped]
