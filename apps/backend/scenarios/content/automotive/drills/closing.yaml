- id: auto-buying-signal
  situation: missedClose
  title: Ask for the sale
  prompt: The buyer is ready. Stop selling and ask.
  persona_id: dana-okafor
  buyer_line: I love how it drives, and the payment works for me.
  model_line: Then it sounds like we've found your car. Shall we start the paperwork?
  rubric:
    moves: [close]
    tip: Ask for the sale in one plain question, then stay quiet.
    keywords: [paperwork, yours, home, payment]
- id: auto-how-soon
  situation: missedClose
  title: “How soon could I have it?”
  prompt: That's a buying question. Answer it and close.
  persona_id: evelyn-cho
  buyer_line: If I did want it, how soon could I have it?
  facts: [Ready today, Paperwork takes an hour]
  model_line: You could drive it home in about an hour. Shall I start the paperwork?
  rubric:
    moves: [close]
    tip: Answer in a few words, then ask to get started.
    keywords: [today, hour, paperwork]
- id: auto-think-about-it
  situation: missedClose
  title: “I need to think about it”
  prompt: Find out what is left to decide.
  persona_id: ruth-lindqvist
  buyer_line: It's all very nice. I just need to go home and think about it.
  model_line: Of course. So I can help, what's the main thing you'll be weighing up?
  rubric:
    moves: [ask]
    tip: Agree, then ask which part they need to think about.
    keywords: [weighing, unsure, holding, price, the car, mind, concern]
- id: auto-ask-my-partner
  situation: pressure
  title: “I have to ask my partner”
  prompt: Bring the partner in. Don't go around them.
  persona_id: amina-hassan
  buyer_line: I like it, but I can't sign anything without talking to my partner.
  model_line: I'd do the same. What will they want to know? We could call them together now.
  rubric:
    moves: [next_step, ask]
    tip: Ask what the partner will want to know, or set a time for both of them.
    keywords: [partner, together, both, questions]
- id: auto-either-color
  situation: missedClose
  title: The choice close
  prompt: They're down to the color. Help them finish.
  persona_id: dennis-fogarty
  buyer_line: I can't decide between the blue one and the silver one. I'd be happy with either.
  facts: [Both in stock, Same price]
  model_line: They're both here and ready. Which one shall I write up for you, the blue or the silver?
  rubric:
    moves: [close, ask]
    tip: Ask which of the two they'd like to take home.
    keywords: [blue, silver, which, color, driveway]
- id: auto-last-objection
  situation: missedClose
  title: Close after the last doubt
  prompt: Their last worry is gone. Don't open a new subject.
  persona_id: neil-kapoor
  buyer_line: Oh, so the battery's covered too. That was really my only worry.
  model_line: I'm glad that's settled. Are you ready to make it yours?
  rubric:
    moves: [close]
    tip: Confirm that it's settled and ask for the sale.
    keywords: [battery, covered, settled, worry]
- id: auto-after-test-drive
  situation: missedClose
  title: The trial close
  prompt: The test drive went well. See how close they are.
  persona_id: simone-archer
  buyer_line: Huh. That drove better than I expected.
  model_line: Glad to hear it. If the numbers work, is this the one you'd want to take home?
  rubric:
    moves: [close, ask]
    tip: Ask whether they can see themselves owning it.
    keywords: [see yourself, the one, numbers, picture, owning, driveway]
- id: auto-cold-feet
  situation: pressure
  title: Cold feet
  prompt: The pen is in their hand. Steady them without pushing.
  persona_id: carmen-delgado
  buyer_line: Oh dear. It's such a lot of money. What if I'm making a mistake?
  facts: [7-day return policy, Fits the budget they gave you]
  model_line: It's a big decision, and nerves are normal. You have seven days to return it. What's worrying you most?
  rubric:
    moves: [ask, state_fact]
    tip: Slow down. Ask what the fear is, or remind them that they can return it.
    keywords: [mistake, nervous, money, decision, worry, budget]
    fact_keywords: [return, bring it back, seven days, 7 day]
- id: auto-wait-for-sale
  situation: earlyDiscount
  title: “I'll wait for a sale”
  prompt: Close the gap without a discount or a scare.
  persona_id: lloyd-gentry
  buyer_line: Maybe I'll hold off until the holiday sales.
  facts: ["List $27,500", Their current car needs a $900 repair]
  model_line: You could. What would it cost you to keep your current car running until then?
  rubric:
    moves: [ask, state_fact]
    tip: Ask what waiting would cost them, or what they hope it will save.
    keywords: [wait, save, holiday, current car, until then]
    fact_keywords: [repair, nine hundred, "900"]
    asking_price: 2750000
- id: auto-not-today
  situation: missedClose
  title: Book the next step
  prompt: They really do have to go. Leave with a time.
  persona_id: evelyn-cho
  buyer_line: I'm interested, really, but I have to be at work in twenty minutes.
  model_line: Go, don't be late. Would tomorrow at ten or Saturday morning be better to finish up?
  rubric:
    moves: [next_step]
    tip: Let them go, with a specific day and time to pick it up again.
    keywords: [work, late, tomorrow, shift]
