# Readiness, agreement, pressure and walkouts.
not_ready:
  warm: ["Oh, I'm not there yet. I don't even know if it's right for me."]
  skeptical: ["Slow down. I don't know yet that it does what I need."]
  aloof: ["It's too soon for that. I haven't decided I want it at any price."]
concern_unresolved:
  any: ["I can't say yes while I'm still worried about what I told you.",
    "It isn't only the money, you haven't dealt with my problem.",
    "First I need an answer to what I brought up.", "Not until I know it solves my problem.",
    "I'm still stuck on what I mentioned."]
volunteer_concern:
  any: ["Here's what's really holding me back.", "It's not only the money."]
buying_signal:
  warm: ["You know, {price} could work for me.", "I think I could feel good about {price}."]
  skeptical: ["{price} is a fair number.", "I could live with {price}."]
  aloof: ["{price} isn't bad.", "I guess I could do {price}."]
  any: ["I keep thinking {price} might be all right.",
    "At {price}, I don't have much left to argue with.", "I'm comfortable with {price}.",
    "{price} sits fine with me."]
confirm_price:
  warm: ["Okay, I'm in. So that's {price}, right?", "Just so I have it right, it's {price}?"]
  skeptical: ["All right. {price}, and not a dollar more, correct?",
    "So we're clear, the price is {price}?"]
  aloof: ["Fine. The number is {price}, yes?", "Then we're agreed on {price}?"]
  any: ["Can you confirm it's {price}?", "Is it a yes at {price}?", "Do we have it at {price}?"]
deal:
  warm: ["Then it's a deal at {price}. Thank you so much!",
    "Wonderful, {price} it is. I'm so glad I called."]
  skeptical: ["Done, {price}. Send me the paperwork.",
    "You've got a deal at {price}. Don't make me regret it."]
  aloof: ["Then I'll take it, at {price}. Go ahead with the papers.",
    "Agreed, at {price}. Let's get it signed."]
pressured:
  warm: ["Oh, I don't like being rushed.", "That makes me a little uneasy."]
  skeptical: ["Don't try that on me.", "I've heard that line before."]
  aloof: ["I'm in no hurry, even if you are.", "That sort of thing doesn't work on me."]
  any: ["Pressure isn't going to help.", "There's no need to push."]
insulted:
  warm: ["Wow, that was really rude.", "That hurt."]
  skeptical: ["Watch how you talk to me.", "You've got some nerve."]
  aloof: ["Excuse me, what?", "That was uncalled for."]
first_warning:
  warm: ["I did say no, and I'm starting to feel pushed.",
    "Please don't push, I've told you how I feel."]
  skeptical: ["I said no, and pushing won't change it.",
    "I haven't agreed to anything, so don't push."]
  aloof: ["I already said no, so ease off.", "Pushing won't make me want it more."]
second_warning:
  warm: ["I'm getting really uncomfortable with this.",
    "Please stop, this isn't how I want to buy a {noun}.", "I don't like where this is going."]
  skeptical: ["You're pushing again, and I don't like it.", "You're wearing my patience thin.",
    "You need to ease up."]
  aloof: ["This is getting old.", "I'm losing what interest I had.",
    "I don't like your tone."]
final_warning:
  warm: ["If you do that once more, I'm going to have to hang up."]
  skeptical: ["Last warning. One more like that and I'm gone."]
  aloof: ["One more push and I'm hanging up."]
walkout:
  warm: ["I'm sorry, this doesn't feel right. I'm going to look somewhere else."]
  skeptical: ["I told you where I stand. I'm taking my business elsewhere."]
  aloof: ["I think we're finished here. Goodbye."]
