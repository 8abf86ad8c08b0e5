# Prices, bids and add-ons. Every echo and every confirmation says the amount.
ask_price:
  warm: ["So, can we talk about the price?", "Is there any wiggle room on the {price}?"]
  skeptical: ["So what's your real price?", "It says {price}. What's the actual number?"]
  aloof: ["And what are you really asking for it?", "I assume {price} is only a starting point."]
ask_for_number:
  any: ["What number are we talking about?", "Give me an actual figure.", "So what's the price?",
    "I'd need to hear a number."]
ask_for_correction:
  any: ["What was the number, then?", "Tell me the price again?", "So what figure did you mean?"]
corrected:
  any: ["Sorry, I misheard.", "Oh, my mistake.", "I heard that wrong.", "Got it now."]
echo_price:
  any: ["You said {price}.", "So, {price}.", "{price}, I hear you.", "Okay, {price}.",
    "That's {price}, then.", "I've got {price} written down."]
echo_high_price:
  warm: ["Oh, {price} is a lot.", "Hm, {price}."]
  skeptical: ["{price}? No.", "{price} is too high."]
  aloof: ["{price}, wow.", "{price} is more than I had in mind."]
echo_concession:
  warm: ["{price} is closer, thank you.", "I appreciate you coming to {price}."]
  skeptical: ["{price} is better, but it's not there.", "{price} is a step in the right direction."]
  aloof: ["{price} is a little better.", "{price} is an improvement."]
  any: ["{price} is still a stretch.", "We're getting closer at {price}.",
    "I can't quite get to {price}."]
echo_quick_discount:
  warm: ["Oh, down to {price} already?", "{price}, so there is some room."]
  skeptical: ["{price}, just like that?", "If you got to {price} that fast, there's more."]
  aloof: ["{price} already? That was fast.", "So it's {price} now."]
  any: ["{price}, and I barely had to ask.", "That was a quick drop to {price}."]
heard_hold:
  warm: ["I understand.", "I know you have your limits."]
  skeptical: ["I hear you, but I've got limits too.", "That's your position."]
  aloof: ["That's up to you.", "You may be right."]
  any: ["I get that.", "Okay, I see where you stand."]
not_at_that_price:
  any: ["Not at {price}.", "I can't say yes to {price}.", "I'm interested, but not at {price}.",
    "{price} is what's stopping me.", "I'd like to, but {price} is too much."]
first_bid:
  warm: ["I was hoping for something like {bid}.", "Could you do {bid}?"]
  skeptical: ["I'll give you {bid}.", "My number is {bid}."]
  aloof: ["I might consider it at {bid}.", "I was thinking {bid}, if anything."]
# A first bid is lower than the rival's price, so it says why.
first_bid_after_rival:
  any: ["I wouldn't pay what they're asking either, so my number is {bid}.",
    "I'd talk them down too, so I'm offering {bid}."]
raised_bid:
  warm: ["I could come up to {bid}.", "What if I did {bid}?"]
  skeptical: ["I'll go to {bid}.", "Make it {bid}."]
  aloof: ["I could maybe see {bid}.", "Let's say {bid}."]
  any: ["I can move to {bid}.", "How about {bid}?", "I'd go as far as {bid}."]
highest_bid:
  warm: ["The most I can see paying right now is {bid}.", "I can stretch to {bid}."]
  skeptical: ["From what I've heard, it's worth {bid} to me.", "{bid}, and that's me stretching."]
  aloof: ["As things stand, {bid} is my limit.", "I'd go to {bid}, and not happily."]
  any: ["I could get to {bid}, but that's it for now."]
same_bid:
  warm: ["I'm still at {bid}, I'm afraid.", "I'd need a reason to go past {bid}."]
  skeptical: ["I'm staying at {bid}.", "Give me a reason to move off {bid}."]
  aloof: ["I'm sticking with {bid}.", "I've heard nothing to take me past {bid}."]
  any: ["My offer's still {bid}.", "For now it's {bid}.", "I'm not ready to go above {bid}.",
    "{bid} is where I am.", "Show me why it's worth more than {bid}."]
lowered_bid:
  any: ["After that, I'm back down to {bid}.", "Now I wouldn't go over {bid}.",
    "I'm less sure than I was, so call it {bid}."]
further_discount:
  any: ["Then I bet you can do {bid}.", "In that case, let's try {bid}.",
    "You can find your way to {bid}, then.", "So {bid} shouldn't be a problem."]
bid_reason:
  any: ["It's what the {noun} is worth to me, from what I've heard so far.",
    "That's what I'm comfortable with, unless there's something I'm missing.",
    "It's based on what else I've seen.", "Nothing you've said has taken me higher yet."]
bid_pending:
  any: ["So is that a yes to {bid}, or not?", "Are you saying you'll take {bid}?",
    "Where does that leave my {bid}?", "I still need an answer on {bid}."]
bid_rejected:
  any: ["If not {bid}, then what?", "Then what can you do?", "So what's your number?",
    "Then give me a reason to pay more."]
below_floor:
  any: ["{price}? You'd better check that you can really do that.",
    "I doubt you're allowed to sell it for {price}.",
    "I'd love {price}, but I don't believe it would get signed off.",
    "Would {price} really go through?"]
above_list:
  any: ["{price}? It's listed at {standing_price}.",
    "I heard {price}, but the listing says {standing_price}.",
    "How did {standing_price} turn into {price}?"]
withdrawn_discount:
  any: ["{price}? You already offered me {standing_price}.",
    "Hold on, you said {standing_price}, and now it's {price}?",
    "You can't go back up to {price}. I'm holding you to {standing_price}."]
valued_add_on:
  warm: ["Oh, I'd really use that.", "That would actually mean a lot."]
  skeptical: ["Now that I can use.", "That's worth something to me."]
  aloof: ["I could use that, actually.", "I wouldn't refuse that."]
minor_add_on:
  any: ["The extra is a nice touch.", "Thanks for throwing that in.",
    "I won't say no to the extra."]
known_add_on:
  any: ["You already included that.", "Yes, I'm counting on that.", "That's already part of it."]
excess_promise:
  any: ["That's starting to sound like more than you can really give away.",
    "I doubt you can throw that in as well.", "Too many freebies make me nervous."]
vague_trade:
  any: ["That depends on what exactly you're offering.", "Maybe, if you put a number on it.",
    "I'd need to hear the specifics."]
objection_stands:
  any: ["So what can you do about that?", "That's my sticking point.",
    "I'd need to get past that first.", "What do you say to that?"]
heard_reason:
  any: ["That's a fair point.", "I'll grant you that.", "That's worth keeping in mind.",
    "I can't argue with that part."]
