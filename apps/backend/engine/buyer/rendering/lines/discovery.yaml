# Replies to questions and to signs of listening.
guarded:
  warm: ["Oh, I don't know, it's hard to put into words.", "Let me think about that one."]
  skeptical: ["I don't know you well enough for that yet.", "I'll keep that to myself for now.",
    "You'd have to ask me something more specific."]
  aloof: ["Nothing I feel like going into yet.", "I'd rather not say just now.",
    "That's a pretty broad question."]
  any: ["Ask me something more specific.", "I'm not ready to get into that."]
nothing_to_add:
  any: ["That's about all there is to it.", "There's not much more to say about that.",
    "That's really the whole story.", "Nothing more than that.", "I think that covers it.",
    "It's as simple as that."]
invite_solution:
  warm: ["Is that something you can help with?", "So how would this {noun} do with that?"]
  skeptical: ["So what does this {noun} do about it?", "Tell me why this one would be different."]
  aloof: ["Would this {noun} be any different?", "I don't know if this {noun} changes that."]
  any: ["That's what I need solved.", "I'd like to hear how you'd handle that.",
    "What can you tell me about that?"]
same_concern:
  any: ["It's still the same thing.", "Just what I told you.", "Nothing new."]
return_to_concern:
  any: ["There's still one thing on my mind.", "I keep coming back to one thing.",
    "We skipped past something."]
no_concerns:
  any: ["Nothing, really, you've covered it.", "I can't think of anything holding me back.",
    "No, I feel good about it."]
only_price:
  any: ["At this point it's just the price.", "The {noun} is fine, it's the number I'm stuck on.",
    "It's just the money now."]
good_impression:
  warm: ["I'm liking it more and more.", "It's sounding really good to me."]
  skeptical: ["It's better than I expected.", "So far it holds up."]
  aloof: ["It's growing on me.", "It's not bad at all."]
  any: ["I can see it working, at the right price."]
undecided:
  any: ["I'm not sold yet.", "It's too early to say.", "I haven't heard why it's right for me.",
    "I'm still on the fence."]
unknown_question:
  any: ["I honestly couldn't tell you.", "I'd only be guessing on that one.",
    "I'm not sure, to tell you the truth.", "It's hard to give you a yes or no on that.",
    "I'd have to think about that."]
unknown_open_question:
  any: ["I haven't really thought about that.", "Good question, I don't have an answer.",
    "I'm not sure what to tell you there.", "That hasn't come up for me.",
    "I don't have strong feelings about that.", "I'd have to think about that one."]
too_many_questions:
  any: ["One at a time, please.", "That's a lot of questions at once.",
    "Slow down, I'll take one of those."]
repeated_question:
  warm: ["I think you asked me that.", "Oh, we covered that."]
  skeptical: ["You already asked me that.", "Were you listening the first time?"]
  aloof: ["I already answered that.", "We've been over this."]
  any: ["Same answer as before.", "That hasn't changed.", "I did tell you.", "This again?"]
question_reason:
  any: ["I just like to know what I'm getting.", "It's on my list of things to check.",
    "I'd rather know now than find out later."]
ignored_question:
  warm: ["I'm still wondering about my question.", "Sorry, can we go back a second?"]
  skeptical: ["You didn't answer me.", "You skipped my question."]
  aloof: ["I did ask you something.", "I still have my question."]
understood:
  warm: ["Yes, exactly.", "That's it, you've got it.", "Yes, that's just how it feels."]
  skeptical: ["That's right.", "So you were listening.", "You've got that right."]
  aloof: ["Yes, that's it.", "Exactly.", "That's about right."]
  any: ["That's the heart of it.", "Exactly right."]
agreed:
  any: ["Yes, that's right.", "Right.", "That's about it.", "Pretty much.", "You've got it.",
    "Correct.", "That sums it up."]
roughly_agreed:
  any: ["More or less.", "You could put it that way.", "Something like that.", "That's close to it.",
    "That's part of it."]
not_said:
  any: ["I don't think I said that.", "Not exactly.", "I wouldn't put it that way."]
thanks_for_empathy:
  warm: ["Thank you for saying that.", "That's kind of you."]
  skeptical: ["I'm glad you understand.", "I appreciate that."]
  aloof: ["It is what it is, but thanks.", "That's nice of you to say."]
  any: ["Thanks.", "I'm glad you see it.", "It helps to hear that."]
ignored_concern:
  warm: ["Okay, but that's not what I'm worried about.", "I'm not sure you heard what I just said."]
  skeptical: ["That's got nothing to do with what I just told you.",
    "You went right past my problem."]
  aloof: ["That's kind of beside my point.", "I'd just told you something, but never mind."]
ignored_objection:
  any: ["I still need an answer to what I just raised.", "That doesn't settle what I just brought up.",
    "What I just told you is still a problem."]
monologue:
  warm: ["Whoa, that's a lot to take in.", "Sorry, you lost me partway through."]
  skeptical: ["That was quite a speech.", "Give me the short version next time."]
  aloof: ["I drifted off somewhere in the middle.", "That was a long one."]
  any: ["I can't get a word in.", "I stopped following a while ago."]
repeated_line:
  warm: ["You did mention that.", "I think you said that already."]
  skeptical: ["You said that already.", "I heard you the first time."]
  aloof: ["So you've said.", "Yes, you've told me."]
  any: ["You're repeating yourself.", "Saying it again doesn't change it.",
    "Do you have anything new?", "That sounds like a script.", "We keep going in circles.",
    "I've heard that one.", "That's the same thing again.", "I could say it along with you by now."]
private_matter:
  any: ["Oh, it's a long story.", "I probably shouldn't have mentioned it.",
    "Maybe I'll get into that later."]
skip_detail:
  any: ["Oh, I won't bore you with the details.", "I'd rather not get sidetracked on that.",
    "That's a story for another day.", "I don't think the details matter much here."]
withheld_concern:
  any: ["Mostly that I don't know yet if it suits the way I live.",
    "A couple of things, but you'd have to ask about my situation first.",
    "I'm not convinced it fits me, and we've hardly talked about that."]
recall_fact:
  any: ["{label}, you said, so does that really cover it?",
    "{label}, you told me, but would that take care of it?",
    "{label}, you mentioned, so is that the answer?"]
