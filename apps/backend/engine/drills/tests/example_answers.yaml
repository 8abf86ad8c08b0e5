# Model-labelled answers by drill id and expected grade.
auto-buying-signal:
  strong:
    - "Wonderful. Let's get it written up so you can take it home."
    - "Great, do we have a deal?"
  weak:
    - "And I haven't even shown you the sound system yet."
    - "Great. Take some time and let me know."
  irrelevant:
    - "I think I'm catching a cold."
auto-how-soon:
  strong:
    - "Today. Want me to get the paperwork going?"
    - "It's ready now. Would you like to drive it home this afternoon?"
  weak:
    - "It's available today."
    - "Oh, pretty soon, it depends."
  irrelevant:
    - "My nephew collects stamps."
auto-think-about-it:
  strong:
    - "That's sensible. Is it the car or the price that you want to think over?"
    - "Absolutely. What's still on your mind?"
  weak:
    - "Sure, here's my card."
    - "It might be gone by tomorrow, you know."
  irrelevant:
    - "Sorry, what was the question?"
auto-ask-my-partner:
  strong:
    - "Makes sense. Why don't you both come by tomorrow and drive it together?"
    - "Of course. What do you think their biggest question will be?"
  weak:
    - "Come on, you don't need permission."
    - "Okay, call me when you've talked."
  irrelevant:
    - "I just finished a crossword."
auto-either-color:
  strong:
    - "Nice problem to have. Which one do you picture in your driveway?"
    - "You kept walking back to the blue. Shall we write that one up?"
  weak:
    - "They're both nice, it's up to you."
    - "Silver hides dirt better, but blue is pretty too."
  irrelevant:
    - "Volcanoes are fascinating."
auto-last-objection:
  strong:
    - "Then there's nothing in the way. Shall we wrap it up?"
    - "Perfect. Let's go ahead and do the paperwork."
  weak:
    - "Yes, and the transmission is covered too, and so are the electronics."
    - "Are you sure there's nothing else wrong with it?"
  irrelevant:
    - "I need a haircut."
auto-after-test-drive:
  strong:
    - "It surprises people. Could you see yourself driving it every day?"
    - "Good. Want to go inside and make it yours?"
  weak:
    - "Told you so."
    - "Yeah, it has independent suspension and a turbocharged engine."
  irrelevant:
    - "My phone battery is dying."
auto-cold-feet:
  strong:
    - "Take a breath. If it doesn't feel right this week, you can bring it back."
    - "That's a normal feeling. You told me it fits your budget, and you have a full week to return it."
  weak:
    - "Just sign, you'll feel better."
    - "What if I took another five hundred off?"
  irrelevant:
    - "The ducks are back at the pond."
auto-wait-for-sale:
  strong:
    - "That's an option. What are you hoping the sale would save you?"
    - "You could, though you'd be paying that nine hundred dollar repair in the meantime."
  weak:
    - "I'll give you the sale price now, a thousand off."
    - "This car won't last until then."
  irrelevant:
    - "I dreamed about my old school."
auto-not-today:
  strong:
    - "No problem. Can we meet tomorrow at five to finish?"
    - "Get going. What time works for you to come back this week?"
  weak:
    - "Okay, stop by any time."
    - "It'll only take a minute, just sign here."
  irrelevant:
    - "I'm not sure what I'm supposed to say here."
auto-just-looking:
  strong:
    - "No problem at all. What brought you in today?"
    - "That's the best way to start. Tell me, what are you driving now?"
  weak:
    - "Okay, let me know if you need anything."
    - "We've got a huge sale on, and this sedan has leather seats and a sunroof."
  irrelevant:
    - "I really need to water my plants."
auto-real-worry:
  strong:
    - "I appreciate you saying so. What's giving you pause?"
    - "Sounds like something's nagging at you. What is it?"
  weak:
    - "Trust me, you're going to love it."
    - "Is it the color?"
  irrelevant:
    - "Do you know a good dentist?"
auto-something-bigger:
  strong:
    - "Sure. What are you trying to fit that doesn't fit today?"
    - "Bigger how? More room for people, or for stuff?"
  weak:
    - "Then you want our full-size SUV, it's enormous."
    - "Do you want an SUV?"
  irrelevant:
    - "The moon was beautiful last night."
auto-define-reliable:
  strong:
    - "Makes sense. What does reliable look like for you, day to day?"
    - "How has your current car been treating you?"
  weak:
    - "All of our cars are very reliable."
    - "What color were you thinking?"
  irrelevant:
    - "I'm learning to bake sourdough."
auto-hidden-budget:
  strong:
    - "That's fair. Forget the budget, then. What does the car have to do for you?"
    - "I don't blame you. Which features are must-haves, so I don't waste your time?"
  weak:
    - "I can't help you if you don't give me a number."
    - "Is it under thirty thousand?"
  irrelevant:
    - "My neighbor plays the trumpet at midnight."
auto-why-now:
  strong:
    - "It's served you well. What changed?"
    - "Wow, twelve years. What have you liked most about it?"
  weak:
    - "You're way overdue. The new models have amazing technology."
    - "So do you want to buy today?"
  irrelevant:
    - "What's the capital of Australia?"
auto-what-to-tow:
  strong:
    - "A few options. What'll you be pulling?"
    - "Do you know roughly what your trailer weighs?"
  weak:
    - "This one here is a beast, it'll tow anything."
    - "We have lots of trucks, have a look around."
  irrelevant:
    - "I watched a documentary about whales."
auto-who-decides:
  strong:
    - "Sounds like a real debate. Where do the two of you disagree?"
    - "Who's we, and what's been the sticking point?"
  weak:
    - "Well, you're the one here, so you should just decide."
    - "This car would be perfect for the whole family."
  irrelevant:
    - "My knee has been clicking since yoga."
auto-hybrid-curious:
  strong:
    - "I can. Before I do, how much driving do you do, and where?"
    - "Sure. What got you interested in a hybrid?"
  weak:
    - "A hybrid pairs a gas engine with an electric motor and a battery that recharges when you brake."
    - "Everyone's right, you should definitely get one."
  irrelevant:
    - "Where did you get that jacket?"
auto-shopping-around:
  strong:
    - "You've done your homework. What have you liked so far, and what haven't you?"
    - "And you haven't bought yet. What stopped you?"
  weak:
    - "Well, you saved the best for last."
    - "Whatever they quoted, I'll beat it."
  irrelevant:
    - "Bananas are technically berries."
auto-say-it-back:
  strong:
    - "Wow. So this isn't just about a car, it's about keeping your job."
    - "That sounds really stressful. You need something you can count on every morning."
  weak:
    - "This one has a great stereo and heated seats."
    - "Yeah, that happens with old cars."
  irrelevant:
    - "I'm thinking of repainting my bathroom."
auto-burned-before:
  strong:
    - "I'm sorry. So you got blindsided at the last minute, and you want to be sure it won't happen here."
    - "That would make anyone wary. What would you need to see from me to feel comfortable?"
  weak:
    - "We're not like them, you can trust me."
    - "Well, every dealer has fees."
  irrelevant:
    - "Our cat knocked over the Christmas tree."
auto-new-baby:
  strong:
    - "You're carrying precious cargo, and it's keeping you up at night."
    - "I can hear how much you want to protect her. Safety comes first, then."
  weak:
    - "Don't worry, all modern cars are safe."
    - "It has eight airbags and a five-star rating."
  irrelevant:
    - "I bought new running shoes."
auto-sum-it-up:
  strong:
    - "Let me make sure I have it: fits the garage, room for the dog, good on gas. Right?"
    - "Got it. Compact, dog friendly and cheap on fuel. Which matters most?"
  weak:
    - "Okay, great. Let me show you our best seller."
    - "And what's your budget?"
  irrelevant:
    - "Is that clock on the wall right?"
auto-answer-the-mileage:
  strong:
    - "Sixty-two thousand, and I have every service record."
    - "You're right, I should have said. It's at 62,000 miles."
  weak:
    - "Mileage doesn't really matter on these engines."
    - "It's in great shape for its age."
  irrelevant:
    - "I love a good thunderstorm."
auto-accident-question:
  strong:
    - "It has. Someone tapped the rear bumper in 2023, and there was no frame damage."
    - "Yes, one. The bumper was replaced, and I'll show you the history report."
  weak:
    - "No, never, it's perfectly clean."
    - "It's in beautiful condition, just look at that paint."
  irrelevant:
    - "My brother is moving to Denver."
auto-out-the-door:
  strong:
    - "Twenty-eight thousand nine hundred, tax and title included."
    - "It's twenty-eight nine, all in. Nothing gets added later."
  weak:
    - "Well, what monthly payment are you comfortable with?"
    - "That depends on a lot of things."
  irrelevant:
    - "They changed the coffee brand in the lobby."
auto-overwhelmed:
  strong:
    - "Sorry, too much jargon. What matters most to you in how a car drives?"
    - "I do go on. Let's start over. What would you like to know?"
  weak:
    - "It's simple, the torque converter transfers power from the engine to the transmission."
    - "Don't worry about it, you don't need to understand that."
  irrelevant:
    - "I should call my grandmother."
auto-credit-embarrassed:
  strong:
    - "That can't have been easy to say. You had a rough year, and you're nervous about getting approved."
    - "I appreciate you being upfront. A lot of people worry about their credit. What happened last year?"
  weak:
    - "Don't worry, we approve everybody."
    - "That's going to be a problem."
  irrelevant:
    - "The parade is blocking Main Street."
auto-feels-pushed:
  strong:
    - "I apologize. There's no pressure at all, and the decision is yours."
    - "Thank you for saying so. I'll back off. How would you like to go from here?"
  weak:
    - "I'm not being pushy, I'm just trying to help you."
    - "Sorry, but this deal is only good today."
  irrelevant:
    - "Mangoes are finally in season."
auto-cheaper-across-town:
  strong:
    - "Could be. Is that the same trim and mileage, with the fees included?"
    - "If you've got their quote handy, let's put the two side by side and see what's different."
  weak:
    - "I hear you. I could probably take a thousand off."
    - "Those guys are crooks, you don't want to buy from them."
  irrelevant:
    - "My sister just adopted a beagle."
auto-price-too-high:
  strong:
    - "Okay. When you say too much, is it the total or the monthly that worries you?"
    - "I get it, it's real money. It's a one-owner car with five years of warranty, and that's what you're paying for."
  weak:
    - "Alright, how about twenty-four five?"
    - "Well, that's the price."
  irrelevant:
    - "Looks like it might rain this afternoon."
auto-best-price:
  strong:
    - "Happy to get to numbers. First, how do you know this is the right car for you?"
    - "Thirty-one is right in line with the market, and it has new tires on it."
  weak:
    - "For you, I could go to thirty."
    - "Let me go talk to my manager and see what I can do."
  irrelevant:
    - "Have you tried the taco place next door?"
auto-lowball:
  strong:
    - "Thanks for putting a number out there. Help me understand where nineteen comes from."
    - "I can't do nineteen. This one's certified with a warranty, and that's why it's twenty-four."
  weak:
    - "Okay, you've got a deal."
    - "That's ridiculous, don't waste my time."
  irrelevant:
    - "Testing, testing, one two three."
auto-trade-for-discount:
  strong:
    - "I might be able to do two fifty if you finance through us. Would that work?"
    - "Suppose I get that approved. Would you take it home today?"
  weak:
    - "Sure, five hundred off, no problem."
    - "No, I can't do that."
  irrelevant:
    - "My daughter has a piano recital tonight."
auto-split-the-difference:
  strong:
    - "I can't get to the middle, but I'll do twenty-eight six if you put a deposit down now."
    - "I've already come down, and we just put new brakes and tires on it. Twenty-nine is fair."
  weak:
    - "Fine, twenty-eight it is."
    - "Sure, let's meet in the middle."
  irrelevant:
    - "The printer has been jammed since Tuesday."
auto-nibble:
  strong:
    - "I could include those if you'll do your servicing with us. Fair?"
    - "The tires aren't part of the deal we made, but I can add them for four fifty."
  weak:
    - "Of course, I'll throw them in."
    - "You're really pushing your luck now."
  irrelevant:
    - "We're having a barbecue for the staff on Friday, and I'm bringing the potato salad."
auto-payment-too-high:
  strong:
    - "Thanks for telling me. Where does the payment need to be?"
    - "We could stretch it to seventy-two months, which brings the payment down without changing the car."
  weak:
    - "I'll knock fifteen hundred off the price."
    - "It's only about fifteen dollars a day, you'll be fine."
  irrelevant:
    - "Who do you think wins the playoffs?"
auto-trade-in-value:
  strong:
    - "I understand. Which site was that, and was it a private sale figure?"
    - "Let me walk you through it. It needs tires and brakes, and that's most of the gap."
  weak:
    - "Okay, I'll give you eight for it."
    - "The internet is always wrong about these things."
  irrelevant:
    - "I had oatmeal for breakfast."
auto-threatens-to-walk:
  strong:
    - "I'd be sorry to see you go. What makes thirty the number for you?"
    - "I respect that. I can't reach thirty, but if you sign today I can do thirty-one five."
  weak:
    - "Wait, wait. Okay, thirty."
    - "There's the door, then."
  irrelevant:
    - "By the way, the restroom is down the hall on your left."
auto-cash-discount:
  strong:
    - "I appreciate that. Our price is the same however you pay, and it covers the inspection and certification."
    - "Cash doesn't change the price here, but it does mean you can be driving it in an hour."
  weak:
    - "For cash I can do eighteen five."
    - "Nope."
  irrelevant:
    - "My uncle keeps bees."
auto-pitch-gas:
  strong:
    - "At forty-eight miles a gallon, you'd be filling up about half as often."
    - "That's a lot of driving. This gets 48 mpg, which puts real money back in your pocket."
  weak:
    - "It's got a sunroof, heated seats, premium audio and 48 mpg."
    - "This one gets sixty miles per gallon, so you'll save a fortune."
  irrelevant:
    - "I never learned to swim."
auto-pitch-snow:
  strong:
    - "That's what the all-wheel drive is for. It keeps its grip on a snowy climb."
    - "With all-wheel drive you can get up that hill without holding your breath."
  weak:
    - "You'll love the leather trim and the big screen."
    - "It's great in the winter, trust me."
  irrelevant:
    - "My favorite movie is Casablanca."
auto-pitch-repair-bills:
  strong:
    - "I understand. You'd have three years of warranty, so a big repair wouldn't come out of your pocket."
    - "It passed a 150-point inspection, and if anything does go wrong you're covered for three years."
  weak:
    - "These cars never break down."
    - "It has alloy wheels and remote start too."
  irrelevant:
    - "We're having lasagna tonight."
auto-pitch-car-seats:
  strong:
    - "The power sliding doors fix that. No more squeezing between cars with a kid on your hip."
    - "Press one button and the door slides back, so you've got all the room you need."
  weak:
    - "It has a V6, roof rails, navigation, a tow hitch and sliding doors."
    - "It's a really great family car."
  irrelevant:
    - "I can't find my umbrella."
auto-pitch-trailer:
  strong:
    - "It will. It tows seventy-five hundred, so you've got a comfortable margin."
    - "The rating is 7,500 pounds, and there's a brake controller built in for your trailer."
  weak:
    - "Oh yeah, it'll pull ten thousand pounds easy."
    - "It should be fine."
  irrelevant:
    - "My kid's soccer team made it to the finals, so I'm leaving early today."
auto-no-third-row:
  strong:
    - "It doesn't, I'm afraid. Who are you needing to fit?"
    - "No, this one seats five. If you need seven, I'd rather show you something else."
  weak:
    - "Yes, it does."
    - "Nobody really uses a third row anyway."
  irrelevant:
    - "I got a postcard from Iceland."
auto-not-awd:
  strong:
    - "No, it's front-wheel drive, and I'd rather lose the sale than mislead you."
    - "It isn't, actually. It does have traction control, and we can add winter tires. How much snow do you get?"
  weak:
    - "Yep, it sure is."
    - "It's basically the same thing."
  irrelevant:
    - "My guitar needs new strings."
auto-dont-know:
  strong:
    - "Good question, and I'm not sure. I'll check the records right now."
    - "I'd be guessing. Give me two minutes and I'll find out for you."
  weak:
    - "I'm sure it has been."
    - "Probably, the last owner took good care of it."
  irrelevant:
    - "It's supposed to be really hot this weekend, I might go to the beach."
auto-thirty-seconds:
  strong:
    - "The bed cover locks. Your tools stay put, wherever you park."
    - "One reason: a locking cover, so nobody walks off with your gear again."
  weak:
    - "Chrome package, heated wheel, premium audio, a sunroof, it's got everything."
    - "It's the best truck on the market."
  irrelevant:
    - "I'm going to a wedding in June."
auto-electric-range:
  strong:
    - "With two hundred eighty miles of range, that's nine days of your driving on one charge."
    - "I understand the worry. You'd use thirty of its 280 miles, so you'd never get close to empty."
  weak:
    - "The acceleration is incredible, and look at that glass roof."
    - "That never happens, don't worry."
  irrelevant:
    - "Somebody ate my sandwich."
auto-parking-nerves:
  strong:
    - "It beeps if a car is coming while you're backing out, so you don't have to guess."
    - "Forget the gadgets. The backup camera lets you see everything behind you before you move."
  weak:
    - "It has wireless charging, voice control and a sport mode."
    - "You'll get used to the gadgets."
  irrelevant:
    - "Blah blah blah, whatever, next question."
home-placing-furniture:
  strong:
    - "You've got it all laid out. Would you like to make an offer?"
    - "The piano would look great there. Let's put an offer together."
  weak:
    - "Yes, it's a very spacious room."
    - "Wait until you see the laundry room."
  irrelevant:
    - "My passport expires next year."
home-hypothetical-offer:
  strong:
    - "We'd sit down for twenty minutes and fill it in. Want to do that now?"
    - "It's simple, and I have the forms with me. Shall we get started?"
  weak:
    - "There's a standard form, then earnest money, then inspections and an appraisal."
    - "No rush, think it over."
  irrelevant:
    - "I just learned to ride a unicycle."
home-well-be-in-touch:
  strong:
    - "Thanks for coming. Can I call you Thursday to hear what you thought?"
    - "Of course. Before you go, where does this one rank for you?"
  weak:
    - "Great, you have my number."
    - "Don't wait too long, another couple is interested."
  irrelevant:
    - "The squirrels got into the bird feeder."
home-wait-for-rates:
  strong:
    - "Understandable. What monthly payment would make it work today?"
    - "That's one way to go. What would waiting a year cost you in rent?"
  weak:
    - "Rates are definitely going up, so you have to buy now."
    - "Okay, get back to me next year."
  irrelevant:
    - "I'm making soup this weekend."
home-third-visit:
  strong:
    - "Not a thing. But what keeps bringing you back?"
    - "Noted. Shall we write an offer before there's a fourth?"
  weak:
    - "Take all the time you need."
    - "Okay, I won't. Enjoy the tour."
  irrelevant:
    - "My dog hates the vacuum."
home-one-condition:
  strong:
    - "June works for them. Shall we write it up with a June closing?"
    - "They're happy with June, so let's put the offer in today."
  weak:
    - "Yes, June would be okay."
    - "I'll ask them and let you know sometime."
  irrelevant:
    - "I can whistle with two fingers."
home-only-curious:
  strong:
    - "Glad you did. What caught your eye?"
    - "No pressure at all. How do you like where you're living now?"
  weak:
    - "Well, this one has four bedrooms and a brand-new kitchen."
    - "Okay, feel free to look around."
  irrelevant:
    - "I burned my toast this morning."
home-its-fine:
  strong:
    - "Fair enough. What's missing for you?"
    - "How does it compare with where you live now?"
  weak:
    - "Fine? It's the best house on the street!"
    - "Do you like the kitchen?"
  irrelevant:
    - "My fantasy football team is terrible."
home-no-hurry:
  strong:
    - "No need to rush. What got you looking in the first place?"
    - "Good. If you could change one thing about your place, what would it be?"
  weak:
    - "Prices are only going up, so you need to act now."
    - "Alright, call me when you're ready."
  irrelevant:
    - "Octopuses have three hearts."
home-seen-twenty:
  strong:
    - "That's exhausting. What have they all been missing?"
    - "Out of the twenty, which one do you still think about?"
  weak:
    - "This one is different, you'll see."
    - "You might be too picky."
  irrelevant:
    - "I've been knitting a scarf."
home-more-space:
  strong:
    - "What would you do with the extra room?"
    - "Sure. Tell me about where you run out of space today."
  weak:
    - "This one is twenty-four hundred square feet, so there's tons of space."
    - "Is three bedrooms enough?"
  irrelevant:
    - "The vending machine took my dollar."
home-slip-about-schools:
  strong:
    - "Maple Grove. Do you have kids who'd be going?"
    - "It's in Maple Grove. How do schools figure in your plans?"
  weak:
    - "Maple Grove."
    - "It's the best district in the state, everybody loves it."
  irrelevant:
    - "I prefer tea to coffee."
home-send-listings:
  strong:
    - "Will do. So I don't flood your inbox, what would rule a place out?"
    - "Happy to. Which neighborhoods should I focus on?"
  weak:
    - "Sure, I'll send you everything we have."
    - "Okay, what's your email address?"
  irrelevant:
    - "My niece lost a tooth."
home-lost-bidding-war:
  strong:
    - "That must have stung. You got your hopes up, and now you're protecting yourself."
    - "I'm sorry. Losing a home you'd pictured yourself in is painful."
  weak:
    - "Then you'd better move fast on this one."
    - "Well, this house has a wonderful backyard."
  irrelevant:
    - "I'm reading a book about pirates."
home-commute-aside:
  strong:
    - "That doesn't sound like whatever. You want to be home to tuck them in."
    - "So the commute is costing you evenings with your kids."
  weak:
    - "Yeah, traffic is bad everywhere."
    - "Let me show you the kitchen."
  irrelevant:
    - "The bakery has new croissants."
home-money-pit:
  strong:
    - "Forty thousand is painful. No wonder you're wary of anything charming."
    - "I'm sorry, that's a nasty surprise. What went wrong with it?"
  weak:
    - "This one won't need anything, believe me."
    - "Just look at these original moldings."
  irrelevant:
    - "I once met an astronaut."
home-two-wish-lists:
  strong:
    - "Sounds like you're stuck between walkability for you and a yard for them."
    - "So the right place would need both, somewhere to walk to and some real outdoor space."
  weak:
    - "A yard is a lot of work, you should talk them out of it."
    - "This house has a great kitchen."
  irrelevant:
    - "My watch stopped yesterday."
home-hoa-fee:
  strong:
    - "Four fifty a month, which includes your heat and water."
    - "The dues are $450. That takes care of heat, water and the roof."
  weak:
    - "They're very reasonable for the area."
    - "Wait until you see the view at sunset."
  irrelevant:
    - "I'm allergic to peanuts."
home-days-on-market:
  strong:
    - "It's been seventy-four days. The first buyer's financing fell through."
    - "74 days, because it was tied up with a buyer who couldn't get the loan."
  weak:
    - "Oh, not long at all."
    - "There's been a lot of interest in it."
  irrelevant:
    - "Our team lost again last night."
home-overpriced:
  strong:
    - "Interesting. What would you have expected it to be?"
    - "I can see why you'd ask. Two on this street sold for over four eighty this year."
  weak:
    - "The sellers are pretty flexible."
    - "Well, if you're not interested, that's fine."
  irrelevant:
    - "I should clean my aquarium."
home-casual-lowball:
  strong:
    - "I appreciate the number. What's it based on?"
    - "They're not in a hurry, and it appraised above the asking price."
  weak:
    - "I think they'd take three eighty."
    - "That's an insult."
  irrelevant:
    - "My grandfather was a sailor."
home-how-flexible:
  strong:
    - "I can't speak for them, but I'll present any offer you put in writing."
    - "What would it be worth to you?"
  weak:
    - "Honestly, they'd probably take five thirty."
    - "They're desperate to sell, so make it low."
  irrelevant:
    - "Is there a full moon tonight?"
home-trade-for-closing:
  strong:
    - "I could take six fifteen to them if you'll close within thirty days."
    - "They might give a little on price in exchange for a thirty-day close. Could you do that?"
  weak:
    - "Okay, ten thousand off."
    - "The price is the price."
  irrelevant:
    - "I'm terrible at karaoke."
home-dated-kitchen:
  strong:
    - "That's fair, and it's why it's listed at three seventy-five when renovated ones go for four ten."
    - "It does need updating. How did you get to thirty thousand?"
  weak:
    - "You're right, I can get them to take twenty thousand off."
    - "The kitchen is perfectly fine."
  irrelevant:
    - "We saw a fox on our hike."
home-other-house:
  strong:
    - "Sure. How do the two compare for you?"
    - "That could be a good option. This one has an extra bedroom, which is where the twenty thousand goes."
  weak:
    - "That place is a dump."
    - "We can match that price."
  irrelevant:
    - "I need new glasses."
home-pitch-office:
  strong:
    - "You'd have a real study here, with a door you can shut during calls."
    - "No more closet. The study is away from everything, so your meetings stay private."
  weak:
    - "It has granite counters, a two-car garage and a new deck."
    - "There's a study, a deck, a garage, and granite counters."
  irrelevant:
    - "I'd love to visit Japan."
home-pitch-stairs:
  strong:
    - "Good news, it's a single story. You'd never climb a step."
    - "Everything's on one floor, so it's easy on your knees."
  weak:
    - "You have to see the chef's kitchen, the wine cellar and the pool."
    - "Oh, but you really have to see the vaulted ceilings."
  irrelevant:
    - "Have you been watching that new show everyone's talking about?"
home-pitch-old-house:
  strong:
    - "Reasonable guess, but the roof is from 2024 and the wiring and plumbing are new, so the big bills are behind it."
    - "The expensive things are done. New roof, new plumbing, new wiring, so you won't be calling contractors."
  weak:
    - "They built them better back then."
    - "But look at the fireplace and the rose garden."
  irrelevant:
    - "I forgot my lunch at home."
home-pitch-train:
  strong:
    - "Not here. You'd walk to the train and be downtown in twenty-five minutes, with no traffic."
    - "The station's five minutes away, which cuts your commute in half."
  weak:
    - "It has a finished basement and lovely bay windows."
    - "That's true, traffic is terrible."
  irrelevant:
    - "Giraffes sleep standing up."
home-no-garage:
  strong:
    - "There isn't one, I'm afraid. Is it for parking or for storage?"
    - "No garage, to be straight with you, though the driveway holds two cars."
  weak:
    - "Yes, of course."
    - "You don't really need a garage around here."
  irrelevant:
    - "My cousin juggles."
home-basement-water:
  strong:
    - "No, it flooded once in 2021. A sump pump went in after that."
    - "I want you to know it had water in 2021, and there's been a sump pump since."
  weak:
    - "Bone dry, always."
    - "All basements get a little damp, I wouldn't worry."
  irrelevant:
    - "That song is stuck in my head."
home-can-i-build:
  strong:
    - "I'm not certain. I'll call the zoning office and have an answer for you tomorrow."
    - "It might be, but I'd rather confirm it with the city before you count on it."
  weak:
    - "Oh sure, everybody does it."
    - "I don't see why not."
  irrelevant:
    - "I like pineapple on pizza."
