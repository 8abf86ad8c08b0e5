product_id: foundry-street-condo
public_name: Tessa Novak
role: Bartender
stated_need: Just seeing what's out there. I probably can't buy anyway.
pronouns: she
portrait: {head: mediumBangs2, skin_color: ffdbb4, clothing_color: e279c7, background_color: bae6fd}
voice: {name: slt, pitch_shift: 1.14, duration_stretch: 0.92}
difficulty: 2
temperament: aloof
budget_max: 25900000
max_hard_push_count: 3
opening: Hey, it's Tessa. I clicked on the Foundry Street condo kind of by accident. So, no big deal.
small_talk: I'm okay. I just woke up, so go easy.
concerns:
  - id: late-nights
    description: Getting home safely after closing
    topics: [safety, commute, neighborhood]
    question: How do you get home after work?
    disclosure: I get home at three in the morning with my tips in my pocket. It's kind of scary.
    detail: A guy followed me right into my building last fall. The front door doesn't even latch.
    keywords: [feeling safe, safe, safety, scary, scared, followed, late at night, three in the morning, getting home, walking home, get home late, coming home late]
    fact_ids: [entry, transit]
    reaction: Okay, that's actually huge. I could stop holding my keys like a weapon.
  - id: surprise-bills
    description: Bills that a slow month cannot cover
    topics: [running_costs, monthly_payment, financing]
    question: How do you feel about the monthly costs of owning?
    disclosure: I live on tips. One surprise bill in a slow month and I'm sunk.
    detail: My cousin's condo hit everybody up for $9,000. Like, out of nowhere.
    keywords: [surprise bills, surprise, bill, tips, slow month, unexpected, predictable]
    fact_ids: [reserves, dues]
    reaction: So I'd know what I owe every month. I can work with that.
hidden_fact:
  description: She has a ninety-pound dog that every other building has turned down.
  topics: [pets, alternatives, family]
  question: Why haven't the other buildings worked out?
  hint: Most buildings have a problem with my roommate.
  cues: [roommate, room mate, other buildings, most buildings, dog, what problem]
  disclosure: My roommate's a ninety pound pit bull named Waffles. Five buildings have turned us down.
  keywords: [waffles, pit bull, your dog, roommate]
  fact_ids: [pets]
  usage_line: The building allows dogs of any size and breed, so Waffles is welcome.
  reaction: Wait, seriously? Okay, I'm trying really hard to stay cool right now.
objections:
  - kind: monthly_payment
    line: I don't know, that's a lot to come up with every month.
    detail: December's amazing and February's dead. I have to be able to pay it in February.
    reaction: Huh. I could probably swing that.
  - kind: need_to_think
    line: I should probably, like, think about it for a while.
    detail: The biggest thing I've ever bought is a couch.
    reaction: I guess I've been thinking about it for two years.
product_questions:
  - {line: "What are the dues, anyway?", answer_ids: [dues]}
  - {line: "Does it have a balcony or anything?", answer_ids: [balcony]}
answers:
  needs: ["Something small that's mine, I guess.", I'm not picky. I just want to paint a wall without asking.]
  priorities: ["Mostly I just want a good building.", The inside can be ugly. I can fix ugly.]
  motivation: [I added up six years of rent and felt sick., I basically bought my landlord a boat.]
  timeline: ["Whenever, honestly.", "My lease is up in June, so maybe before that."]
  budget: ["Like, two forty? That already sounds made up.", "The bank said a bit more, but the bank's an optimist."]
  monthly_payment: ["My rent's $1,600, so not way over that.", I've never once paid it late.]
  financing: ["I've got ten percent saved, and a letter from the credit union.", Most of it started out as dollar bills.]
  decision_makers: [It's all me., "My mom thinks I should get married first, so I'm not asking her."]
  alternatives: [I've looked at a handful of condos., A couple were nice. They just didn't work out.]
  past_experience: [I've never bought anything like this., One agent asked if my parents were coming.]
  impression: ["It's cute, I guess.", I might have looked at the pictures a few times.]
  family: ["No partner, no kids.", "My mom's two hours away, which is about right."]
  work: [I work at the bar in a big hotel., Seven years. I'm really good at it.]
  commute: ["I take the light rail, then walk.", The walk's about six blocks.]
  pets: Depends who's asking.
  hobbies: ["Roller derby, and thrift stores.", I'm better at the thrift stores.]
  future_plans: I'd stay five years, maybe more.
  running_costs: I keep all that in a little notebook.
  safety: I think about that more than I'd like.
  condition: As long as nothing's dripping, I'm good.
  warranty: Wait, homes come with those?
  maintenance: I can unclog a drain. It comes with the job.
  style: I like old brick and big windows.
  accessibility: Stairs are fine. I'm twenty eight.
  storage: I own way too many jackets.
  parking: I don't drive, so whatever.
  resale_value: It's way too soon to think about that.
  current_home: [I rent a tiny apartment above a laundry., Everything I own smells like dryer sheets.]
  home_sale: Nothing to sell. I rent.
  neighborhood: [Somewhere close to downtown., I like being able to get noodles at weird hours.]
  schools: That's so not on my list.
  layout: [One bedroom's plenty., A bedroom with an actual door would be new for me.]
  kitchen: I eat at work. It just needs a fridge.
  outdoor_space: A park nearby would do it.
  home_office: You can't really bartend from home.
  noise: I can sleep through anything.
  renovation: I'd paint. That's about my limit.
  rental_income: Me, a landlord? No thanks.
  guests: I serve people all night. Nobody's coming over.
details:
  late-nights:
    Is everyone okay?: I got my door shut in time. I was shaking, though.
    How often?: Five nights a week.
    Did you call the police? Did the landlord fix it?: I reported it. Nothing happened.
    What happened with the guy? What did he do?: He came up the stairs behind me. Then he just stood in the hall.
    Did they catch him? Did you know him?: No. I still look for him on the train.
    How much cash do you carry?: A few hundred bucks, on a good night.
    Could you take a cab? Can someone walk you home?: Sometimes. But a cab's like an hour of tips.
    What would make you feel safe? What would help you feel safer?: A door that locks, and not such a long walk.
    Has the landlord fixed the door? Did you ask about the latch?: I've asked three times. He's on his boat.
  surprise-bills:
    What was it for?: The roof, apparently.
    How did your cousin pay? What did your cousin do?: Two credit cards. She's still paying it off.
    How slow is a slow month? How much do your tips drop?: Like, half. February's brutal.
    Do you have an emergency fund? Do you have a cushion?: A little one. The down payment eats most of it.
  current_home:
    How long have you lived there?: Six years.
    How much is the rent? How much do you pay?: It's $1,600 a month.
    When is your lease up?: It's up in June.
    What is it like above a laundry? Is the laundry loud?: It's warm, and the floor kind of hums.
    How big is the apartment? How tiny is it?: Like, four hundred square feet.
    Is it a studio? Doesn't your bedroom have a door?: It's a studio. My bedroom door is a curtain.
    Is it loud over the laundromat? Is it noisy?: It hums. I kind of can't sleep without it now.
  commute:
    Do you have a car?: No car. I take the light rail.
    Why don't you have a license? Did you ever get a license?: Never needed to. The car money went in the shoebox.
    How long is the train ride? How long does the commute take?: About twenty minutes, plus the walk.
  work:
    What are your hours? What shifts do you work?: Evenings until two, five nights a week.
    Did you close the bar last night? Did I wake you?: Yeah, I closed. There was a dentists' convention.
    Which hotel? Which bar do you work at?: The Langford, downtown. The one with the piano nobody plays.
    What is your best drink? What is your signature cocktail?: An old fashioned. People come back from other states for it.
    Do you enjoy bartending? Do you enjoy it?: I do, actually. Everybody tells me everything.
    How did you get into bartending?: I was a hostess, and somebody didn't show up.
    How long have you been bartending?: Seven years, same bar.
    Would you open your own bar? Do you want your own bar?: Maybe someday. One terrifying purchase at a time.
    Are the tips good?: Better than people think.
  financing:
    How much are you approved for?: I'd rather not say how much the bank would lend.
    Why do you think you can't buy? What makes you think you can't buy?: I don't know. Bartenders don't buy condos, right?
    What does the letter say? What did the credit union tell you in the letter?: It says yes, basically. I keep checking it's my name.
    How much have you saved? How much is the down payment?: About $24,000. Don't make it weird.
    How did you manage it?: Every Friday night went in a shoebox. Then the bank, eventually.
    How long did it take to save?: Five years, give or take.
    Do you have good credit? How is your credit?: It's weirdly great. I'm scared of late fees.
  hidden_fact:
    How old?: He's five.
    Is he friendly? Is he well behaved?: He's a total baby. He's scared of the toaster.
    Why is that?: It's always the weight limit or the breed.
    How long have you had it?: I've had him four years.
    Where did you get him? Is he a rescue?: From the shelter. He'd been there a year.
    Why Waffles? How did he get the name?: He stole one off my plate the first morning.
    Who watches him while you work? What does he do while you're at work?: He sleeps. My neighbor takes him out at ten.
    Does he bark? Is he noisy?: Never. He does snore.
    Would you ever give him up?: No. I'd live in a van first.
  impression:
    How was it an accident? How did the accident happen? What were you searching for when you clicked?: I was looking for a lamp. One thing led to another.
    What made you call? What made you pick up the phone?: I don't know. I kept not closing the page.
    Which was your favorite picture from the listing? What caught your eye in the pictures?: The one with the big window. I already put a plant there, mentally.
    How many times did you look at the pictures?: Like, twelve. It's not a big deal.
    Do you know Foundry Street? Have you walked past the building?: I've been past it. There's a good taco place.
  motivation:
    How much did the rent add up to? How much was six years of rent?: Over a hundred thousand dollars. I had to lie on the floor.
    Does your landlord really have a boat? Is there really a boat?: He really does. He showed me pictures.
    Why do you figure you can't buy? What makes you say you can't buy?: I don't know. Bartenders don't buy condos, right?
  needs:
    What color would you paint it? What color wall?: Dark green. I've had the paint chip for two years.
    Won't your landlord let you paint?: Nope. It's in the lease, right after candles.
  priorities:
    What makes a good building? What is a good building to you?: One where somebody's actually in charge, I guess.
  decision_makers:
    Does your mom know? Have you told your mom?: Nope. I'll tell her when I have keys.
    Why does your mom want you married first?: She thinks houses come with husbands. Like a set.
  family:
    Do you get along with your mom?: Super close, from two hours away.
    Do you have brothers or sisters? Do you have siblings?: One brother. He has a lawn, so he's the favorite.
  past_experience:
    How did you answer?: I said no, and that I wasn't either. Then I left.
    Do they take you seriously?: Not usually. I look like I'm there to water the plants.
  hobbies:
    What is your derby name?: It's Tess of Destruction. I didn't pick it.
    What position? Are you a jammer or a blocker?: Blocker. I fall down in people's way.
    How long have you been skating? How long have you done derby?: Three years, and one wrist.
    What team do you skate for? What is your team?: The Rail Yard Dolls. We lose with a lot of style.
    What is your best thrift find? What is the best thing you found?: A real leather jacket, for eight bucks.
  storage:
    How many jackets do you have?: Twenty three. They're all different, okay?
  neighborhood:
    Which noodles? What is your favorite noodle place?: Lucky Bowl, downtown. They're open till four.
  running_costs:
    What is in the notebook? What do you write in the notebook?: Every dollar in, every dollar out. It has a cat on it.
  timeline:
    Could you renew the lease? Would you renew?: I could. I really don't want to sign that thing again.
  monthly_payment:
    What could you manage in February? How much could you manage in a slow month?: Maybe $1,800, with everything in it.
  need_to_think:
    How long did the couch take? How long did you think about the couch?: Five months. It's a really good couch.
  condition:
    How do you click by accident? Was the click really an accident?: I was looking for a lamp. One thing led to another.
