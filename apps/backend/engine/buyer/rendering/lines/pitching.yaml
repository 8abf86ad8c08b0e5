# Replies to claims about the product.
false_claim:
  warm: ["Hm, that's not what I read. The listing says, {label}.",
    "Are you sure? The listing says, {label}."]
  skeptical: ["That's not true. Your own listing says, {label}."]
  aloof: ["That's strange. The listing says, {label}."]
another_false_claim:
  any: ["That's wrong too. The listing says, {label}.",
    "Now I don't know what to believe. I'm reading it right here, {label}.",
    "Please check your facts. It says, {label}."]
feature_dump:
  warm: ["That's a lot of features, and I'm not sure which ones matter for me.",
    "My head's spinning a little."]
  skeptical: ["I can read the listing myself.", "That's a list, not a reason."]
  aloof: ["You sound like the brochure.", "That's a long list."]
  any: ["Which of those is supposed to matter to me?", "You're throwing everything at me at once.",
    "I can't do much with a list."]
good_answer:
  warm: ["Oh, good.", "Great, thank you."]
  skeptical: ["Okay, that checks out.", "Good, that matches the listing."]
  aloof: ["Okay, that works.", "That's fine, I guess."]
  any: ["That answers that.", "Good to know."]
honest_answer:
  warm: ["That's too bad, but thanks for being honest.", "Oh well, I can live without it."]
  skeptical: ["At least that's a straight answer.", "Fine, I'd rather hear it now."]
  aloof: ["Too bad, but at least you said so.", "I'd survive without it."]
  any: ["Thanks for telling me up front."]
supporting_fact:
  warm: ["{label}, that's good to hear too.", "{label}, oh, that helps."]
  skeptical: ["{label}, that's a point in its favor.", "{label}, okay, that counts."]
  aloof: ["{label}, that doesn't hurt.", "{label}, well, that's something."]
  any: ["{label}, that does matter to me.", "{label}, I'll add that to the plus side."]
known_fact:
  any: ["Yes, you mentioned that.", "I remember, and I like that part.", "Right, I've got that.",
    "I haven't forgotten."]
ask_for_proof:
  warm: ["I'd love to believe that, but what makes you sure?",
    "That's nice to hear, but is there something specific?"]
  skeptical: ["Everybody says that. What backs it up?", "Talk is cheap. Give me a fact."]
  aloof: ["That's what I keep hearing. Based on what?", "I'd need something more concrete."]
  any: ["How would I know that?", "What does it actually have that helps with that?",
    "I need more than your word on that."]
interesting_fact:
  any: ["{label}, that could actually matter for me.", "{label}, now that might be useful.",
    "{label}, that caught my eye in the listing.", "{label}, that's interesting, for my situation."]
noted_fact:
  warm: ["{label}, okay, that's nice.", "{label}, good to know."]
  skeptical: ["{label}, I saw that in the listing.", "{label}, okay, noted."]
  aloof: ["{label}, I see.", "{label}, that's fine."]
vague_claim:
  warm: ["That sounds nice.", "I hope so."]
  skeptical: ["You would say that.", "That's what they all say."]
  aloof: ["Maybe so.", "I'm sure you think so."]
  any: ["Could be."]
unwanted_pitch:
  warm: ["That's nice, but I'm not sure it's what I need.",
    "Okay, though that's not really why I called."]
  skeptical: ["You're pitching, and you haven't asked what matters to me.",
    "That doesn't do much for me."]
  aloof: ["That doesn't really grab me.", "That's not a big thing for me."]
  any: ["I don't see how that helps me.", "That's not what will decide it.",
    "You're telling me about the {noun}, not about my situation.", "Lots of them have that.",
    "I wouldn't pay extra for that.", "It's still not speaking to me."]
monthly_quote:
  any: ["About {amount} a month, okay.", "So that's {amount} a month.",
    "I'll write down {amount} a month."]
trade_in_quote:
  any: ["{amount} for the trade is fair, but let's keep it separate from the price.",
    "I'd take {amount} for the trade, once we agree on the price."]
implausible_figure:
  any: ["I don't see how {amount} adds up.", "{amount} sounds too good to be true.",
    "I'd never get {amount} in writing, would I?"]
financing_noted:
  any: ["Okay, but the total price is what I'm watching.", "Good to know the terms.",
    "I'd look over the terms once we have a price."]
savings_noted:
  any: ["That's true, I'd save there.", "I hadn't counted what I'd save."]
trade_in_noted:
  any: ["We can sort out a trade after the price.", "I'd rather keep the trade separate."]
redirect_pitch:
  any: ["Let me tell you what I actually care about.", "Here's my real problem."]
