# Replies by the kind of question or remark. None may state a particular of a persona's life.
unknown_age:
  any: ["Old enough, let's put it that way.", "I'd have to stop and count the years."]
unknown_tenure:
  any: ["It has been quite some time.", "Long enough that I've stopped counting."]
unknown_duration:
  any: ["I've never really measured it.", "It varies, so I couldn't give you one number."]
unknown_frequency:
  any: ["Often enough that I notice.", "It varies from week to week."]
unknown_count:
  any: ["I'd have to count them up.", "I don't have an exact count for you."]
unknown_amount:
  any: ["I don't have the exact figure in front of me.", "I'd have to look up the amount.",
    "I haven't put an exact number on it."]
unknown_size:
  any: ["I don't have the measurements with me.", "I've never measured, so I'd be guessing."]
unknown_name:
  any: ["I'd rather leave names out of it for now.", "Let's skip the names, if you don't mind."]
unknown_time:
  any: ["I couldn't give you an exact date.", "I'd have to check my calendar for that."]
unknown_location:
  any: ["I'd rather not say exactly where.", "Nowhere you'd know, probably."]
unknown_reason:
  any: ["There's nothing more behind it than that.", "It's just how things worked out."]
unknown_choice:
  any: ["I don't lean strongly either way.", "It could go either way, honestly."]
unknown_preference:
  any: ["It might be nice, but it won't decide it for me.", "That's not high on my list.",
    "I could take it or leave it."]
unknown_willingness:
  any: ["I might, if the rest of it makes sense.", "Possibly, but I'd want the details first."]
confirm_worry:
  any: ["Yes, more than I'd like.", "Yes, it's been on my mind a lot."]
answer_wellbeing:
  any: ["Getting by, thanks for asking.", "All right for now, but it's on my mind."]
answer_impact:
  any: ["It throws everything off, and I'm the one who pays for it.",
    "It costs me time and money that I can't spare.", "It's a real strain, and I end up scrambling."]
answer_benefit:
  any: ["It would take a real load off my mind.", "It would mean one big thing less to worry about.",
    "That would make a real difference to me."]
accept_documents:
  any: ["Yes, I'd like to have that in writing.", "Sure, send it over and I'll read it.",
    "That would help, thanks."]
accept_appointment:
  any: ["That day could work, as long as the numbers do.",
    "I could make that work, but I'd like to talk price first."]
confirm_appointment:
  any: ["That time works for me.", "Yes, pencil me in.", "That's fine, I'll put it on my calendar."]
choose_day:
  any: ["The first of those is better for me.", "Either day would work."]
suggest_time:
  any: ["Late morning is usually best.", "Early afternoon could work too."]
unknown_rival_feature:
  any: ["Not that they mentioned, no.", "They didn't say so, and I think they would have."]
allow_explanation:
  any: ["Sure, go ahead.", "Yes, I'm happy to listen.", "Please do."]
shared_experience:
  warm: ["Oh, then you know just how it is.", "It's nice to talk to someone who gets it."]
  any: ["Then you know what I'm talking about.", "So you've seen it up close."]
thanks_for_praise:
  any: ["Thank you, I appreciate that.", "Thanks, that's good to hear."]
seller_hardship:
  any: ["I know you have to make a living, but so do I.",
    "I get that, but I have to look after my side."]
hard_bargain:
  any: ["I'll take that as a compliment.", "It's a lot of money, so I have to be."]
market_noted:
  any: ["That's useful to know.", "Okay, I'll keep that in mind."]
no_pressure_noted:
  any: ["Good, I appreciate that.", "That suits me fine.", "That's how I like it."]
acknowledge:
  any: ["Okay.", "I see.", "All right then.", "I hear you.", "Got it.", "Sure."]
introduce_objection:
  any: ["There's something you should know."]
introduce_priorities:
  any: ["For now, I'll just tell you what matters to me."]
accept_plan:
  any: ["Sure, that works for me.", "Yes, that makes sense.", "Okay, I'm with you so far."]
not_deal_breaker:
  any: ["It's not a deal breaker.", "It won't decide things for me."]
price_doubt_reason:
  any: ["From what I've seen out there, the price just looks high."]
credentials_noted:
  any: ["Then you should know your stuff.", "Good, then I'll expect straight answers."]
answer_both:
  any: ["A bit of both, it depends on the day.", "Sometimes one, sometimes the other."]
answer_habit:
  any: ["Now and then, yes.", "Sometimes I do.", "Once in a while, yes."]
answer_past_thought:
  any: ["It has crossed my mind.", "Not seriously, but I wouldn't rule it out."]
answer_hypothetical:
  any: ["That could change things, if you can really do it.", "That might help, so tell me how it would work."]
concede_point:
  any: ["You're not wrong about that.", "I can't argue with you there.", "You've got a point."]
answer_relative_feeling:
  any: ["More than they let on, I think.", "A little, yes, though it depends on the day."]
answer_relative_habit:
  any: ["Now and then, yes, when they get the chance.", "Sometimes they do."]
answer_relative_interest:
  any: ["A bit of everything, and it changes all the time."]
answer_feeling:
  any: ["Most days, I do.", "I do, more often than not."]
answer_readiness:
  any: ["I'm getting there.", "Some days more than others."]
answer_attempt:
  any: ["I've tried a few things, and nothing has really worked.", "Not seriously, no."]
answer_experience:
  any: ["Not that I can remember, no.", "No, I can't say I have."]
answer_plan:
  any: ["Maybe down the line, but not right away.", "I might, though I haven't decided."]
answer_self_reliance:
  any: ["Mostly myself, yes.", "As much as I can, yes."]
answer_open_plan:
  any: ["I haven't worked that part out yet.", "I'd figure that out once I've decided."]
answer_superlative:
  any: ["It's hard to pick just one.", "There are a few, and I couldn't choose between them."]
answer_coping:
  any: ["I manage, but only just.", "Not very well, some days."]
answer_chore:
  any: ["That's mostly me.", "It usually falls to me."]
confirm_event:
  any: ["I did, yes.", "Yes, I'm afraid I did."]
accept_delay:
  any: ["I could, but I'd rather hear your best offer first.", "Not if we can settle it now."]
