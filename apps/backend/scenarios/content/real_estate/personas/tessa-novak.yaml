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
    keywords: [feeling safe, safe, safety, scary, scared, followed, late at night, three in the morning, getting home]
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
  surprise-bills:
    What was it for?: The roof, apparently.
  current_home:
    How long have you lived there?: Six years.
    How much is the rent? How much do you pay?: It's $1,600 a month.
    When is your lease up?: It's up in June.
  commute:
    Do you have a car?: No car. I take the light rail.
  work:
    What are your hours? What shifts do you work?: Evenings until two, five nights a week.
  financing:
    How much are you approved for?: I'd rather not say how much the bank would lend.
  hidden_fact:
    How old?: He's five.
    Is he friendly? Is he well behaved?: He's a total baby. He's scared of the toaster.
    Why is that?: It's always the weight limit or the breed.
    How long have you had it?: I've had him four years.
