# Greetings, small talk and routine questions.
greeting:
  warm: ["Hi, thanks for picking up.", "Hello, nice to meet you.", "Hi there."]
  skeptical: ["Hello.", "Hi, thanks for answering.", "Good, a real person."]
  aloof: ["Hello there.", "Yes, hello.", "Oh, hi."]
invite_pitch:
  warm: ["So where do we start?", "I'm not sure what to ask first, so go ahead."]
  skeptical: ["So what do you need to know?", "Go ahead, I'm listening."]
  aloof: ["I guess you have some questions.", "Go ahead, then."]
small_talk:
  warm: ["That's nice of you.", "Ha, I know what you mean.",
    "It's good to talk to someone friendly."]
  skeptical: ["Sure, if you say so.", "I'm not much for chitchat.",
    "Fine, but I called about the {noun}."]
  aloof: ["That's fine with me.", "That's nice.", "Yeah, I guess so."]
  any: ["Fair enough.", "Anyway, about the {noun}.", "Let's get back to the {noun}."]
weather:
  any: ["I've hardly been outside today.", "I haven't had time to notice the weather.",
    "It's that time of year."]
welcome:
  any: ["Of course.", "No problem.", "You're welcome.", "Sure thing.", "Not at all."]
still_fine:
  any: ["Still fine, thanks.", "Same as a minute ago.", "No complaints."]
give_name:
  any: ["It's {full_name}.", "You can just say {first_name}.", "My name is {first_name}."]
allow_first_name:
  any: ["{first_name} is fine.", "You can call me {first_name}."]
line_is_clear:
  any: ["Yes, I can hear you.", "Yes, I'm here.", "Still on the line."]
allow_questions:
  warm: ["Sure, ask away.", "Of course, go ahead."]
  skeptical: ["Go ahead, but keep it quick.", "Ask what you need to."]
  aloof: ["Sure, I guess.", "I can spare a few minutes."]
  any: ["That's fine with me."]
lead_source:
  any: ["I came across the listing online.", "It turned up when I was searching.",
    "Just the listing."]
contact_details:
  any: ["This number's fine if you need me.", "You can have my details once we get somewhere."]
decline_drink:
  any: ["Hard to do over the phone, but thanks.", "I'm all set, thanks."]
has_no_agent:
  any: ["No, I'm looking on my own.", "I haven't signed with anyone."]
earn_trust:
  any: ["Just give me straight answers, and put them in writing.", "Tell me the truth, even when it's bad."]
next_step:
  any: ["If it suits me and the price is right, I'm ready to move.", "Next we'd need to agree on a price."]
where_from:
  any: ["I'm local, not far from you.", "About twenty minutes from you."]
no_questions:
  any: ["Nothing else comes to mind.", "I think I've asked what I wanted to.",
    "No more questions for now."]
accept_demo:
  automotive: ["Yes, I'd like to come and drive it.", "Sure, I'd come by and take it around the block."]
  real_estate: ["Sure, I could come and walk through it.", "Yes, I'd come and look at it."]
demo_agreed:
  any: ["Yes, I'll come and see it, once we've talked this through.",
    "We can set that up after we settle the rest.", "I've already said I'd come by."]
thanks_for_support:
  any: ["I appreciate the offer.", "That could be useful.", "I may take you up on that.",
    "Good to know that's an option."]
accept_apology:
  warm: ["That's okay.", "No harm done."]
  skeptical: ["All right, let's move on.", "Fine, forget it."]
  aloof: ["Never mind.", "It's fine."]
  any: ["Let's keep going."]
will_wait:
  any: ["Okay, let me know what you find out.", "That's fine, I'd rather you check than guess.",
    "All right, get back to me on that.", "Go ahead and check."]
puzzled:
  any: ["Excuse me?", "I'm not sure how to take that.", "What a strange thing to say."]
role_break:
  any: ["I don't know what you mean, I'm just calling about the {noun}.",
    "That's a strange thing to say to a customer.", "Nice try, but that's not how I shop.",
    "You've lost me, so can we get back to the {noun}?", "I'm going to pretend I didn't hear that.",
    "I'm the customer here, and I'll make up my own mind.",
    "Is this how you talk to everyone who calls?"]
role_swap:
  any: ["You're the one selling it, not me.", "I think that's your job.",
    "I called to buy a {noun}, not to sell one.", "If I could sell it, I wouldn't need you.",
    "No, I'd like to hear it from you.", "I'm not going to talk myself into it."]
early_goodbye:
  any: ["Oh, are we done already?", "That's it, you're ending the call?",
    "So you want to leave it there?"]
early_goodbye_ready:
  any: ["Oh, I thought we were getting somewhere. Are we done?",
    "I was actually interested. You want to leave it there?"]
goodbye:
  warm: ["Okay, well, thanks for your time. Bye now."]
  skeptical: ["Suit yourself. I'll call someone else."]
  aloof: ["Okay then. Goodbye."]
silence:
  warm: ["Take your time.", "I'm still here, whenever you're ready.", "There's no hurry at all."]
  skeptical: ["You still there?", "Did I lose you?", "I'm waiting."]
  aloof: ["Is anyone there?", "I can call another time.", "It's gone quiet."]
  any: ["Hello?", "Are you still with me?", "I think the line went quiet.", "Can you hear me?",
    "Go ahead when you're ready.", "I'm listening.", "Are you looking something up?",
    "Did we get cut off?", "I haven't gone anywhere.", "Was there something you wanted to ask?"]
time_short:
  warm: ["I'm sorry, I only have a minute or two left.", "I'll have to run in a minute or two."]
  skeptical: ["I've got about a minute, so let's land this.", "I need to wrap this up soon."]
  aloof: ["I have to be somewhere soon.", "I can give you another minute or so."]
last_minute:
  any: ["I really do have to go in a moment.", "I'm about out of time, so it's now or not today."]
go_on:
  any: ["Go on.", "I'm listening, go ahead.", "So what's next?", "What else should I know?",
    "Where do we go from here?", "What else do you need from me?", "Keep going.", "Was there more?",
    "So, what now?"]
clarify:
  any: ["Sorry, I didn't catch that.", "Could you say that another way?", "What do you mean?",
    "I missed that, one more time?", "Sorry, you cut out for a second.", "I don't quite follow.",
    "Come again?", "How do you mean?"]
off_topic:
  any: ["I'm not sure what that has to do with the {noun}.", "Okay, but how does that help me?",
    "You've lost me a little, what does that mean for me?",
    "All right, but can we stay on the {noun}?", "I don't see where you're going with that.",
    "Maybe, but I called about the {noun}."]
too_personal:
  any: ["That's a little personal.", "I'll keep that one to myself.", "I don't see why you'd need that."]
search_duration:
  any: ["A few weeks, on and off.", "Not very long."]
will_hold:
  any: ["Sure, I'll wait.", "Take a moment.", "No problem, I'll hold."]
