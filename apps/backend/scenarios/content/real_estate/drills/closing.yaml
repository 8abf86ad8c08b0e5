- id: home-placing-furniture
  situation: missedClose
  title: They're placing furniture
  prompt: They sound bored, but they're moving in. Ask.
  persona_id: sylvia-thornton
  buyer_line: I suppose the piano would go on that wall. And our table would fit, more or less.
  model_line: It sounds like you've already moved in. Shall we write up an offer?
  rubric:
    moves: [close]
    tip: Point out that they're picturing it, and ask for the offer.
    keywords: [piano, table, furniture, offer, living here]
- id: home-hypothetical-offer
  situation: missedClose
  title: “Hypothetically”
  prompt: That's a buying question in disguise.
  persona_id: tessa-novak
  buyer_line: Hypothetically, how would someone go about making an offer?
  facts: [An offer takes 20 minutes to write]
  model_line: It takes about twenty minutes, and I walk you through it. Shall we write it up now?
  rubric:
    moves: [close]
    tip: Answer in one sentence, then offer to do it now.
    keywords: [offer, twenty minutes, write]
- id: home-well-be-in-touch
  situation: missedClose
  title: “We'll be in touch”
  prompt: They're drifting to the door. Get a next step.
  persona_id: spencer-yamada
  buyer_line: Well, thank you. We'll be in touch at some point.
  model_line: Before you go, would a second look on Saturday morning help you decide either way?
  rubric:
    moves: [next_step, ask_open]
    tip: Propose a specific next step, or ask where the house stands with them.
    keywords: [second look, follow up, decide, stand]
- id: home-wait-for-rates
  situation: pressure
  title: “We'll wait for rates”
  prompt: Don't predict the market. Ask about them.
  persona_id: rosa-quintero
  buyer_line: We might just wait a year and see what interest rates do.
  model_line: You could, and nobody knows where they'll go. What would another year in your current place be like?
  rubric:
    moves: [ask]
    tip: Ask what a year of waiting would cost them, or what payment would work.
    keywords: [rates, wait, payment, year, rent, current place, lender]
- id: home-third-visit
  situation: missedClose
  title: The third visit
  prompt: Nobody visits three times for nothing.
  persona_id: priya-raman
  buyer_line: Yes, it's my third visit. Don't read anything into it.
  model_line: I wouldn't dare. What's left to settle before you'd make an offer?
  rubric:
    moves: [ask_open, close]
    tip: Ask what still stands between them and an offer.
    keywords: [third, offer, coming back, settle, holding]
- id: home-one-condition
  situation: missedClose
  title: The last condition
  prompt: One thing is left, and you can give it. Close on it.
  persona_id: walter-pruitt
  buyer_line: It might do, I suppose, if I didn't have to move before June.
  facts: [Sellers are happy to close in June]
  model_line: June suits the sellers. If I put that date in the contract, are you ready to make the offer today?
  rubric:
    moves: [close]
    tip: Confirm June, and ask for the offer in the same breath.
    keywords: [june, closing, date, offer]
