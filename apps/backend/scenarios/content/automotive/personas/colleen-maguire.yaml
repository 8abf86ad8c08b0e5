product_id: aldera-summit
public_name: Colleen Maguire
role: Horse trainer
stated_need: I need something that can pull two horses.
pronouns: she
portrait: {head: hatHip, skin_color: ffdbb4, clothing_color: e78276, background_color: 99f6e4}
voice: {name: slt, pitch_shift: 0.88, duration_stretch: 0.96}
difficulty: 5
temperament: warm
budget_max: 5180000
max_hard_push_count: 3
opening: Well, hello! Colleen Maguire. I like your Summit, honey, but I've traded horses all my life and never paid the asking price.
opening_refuses_price: true
small_talk: Just grand. I've been stepped on once and it's not even noon.
concerns:
  - id: sway
    description: The horse trailer swaying
    topics: [towing, safety, past_experience]
    question: How does your trailer behave on the highway?
    disclosure: My trailer started whipping on the interstate, with two horses aboard.
    detail: I could feel them scrambling back there. The mare still won't load.
    keywords: [whipping, sway, swaying, fishtail, horses, the mare, scrambling]
    fact_ids: [sway-control, towing]
    reaction: If it keeps my horses steady, I'm listening.
  - id: hitching
    description: Hitching up alone
    topics: [parking, technology, accessibility]
    question: Who helps you hitch up the trailer?
    disclosure: I hitch up alone in the dark, and it takes me a dozen tries.
    detail: In and out, in and out, on a knee that's been kicked twice.
    keywords: [hitch up, hitching, alone, in the dark, dozen tries, your knee, line up, by yourself, hook up, hooking up]
    fact_ids: [hitch-camera]
    reaction: First try? The horses will miss the swearing.
  - id: mud
    description: Bogging down at show grounds
    topics: [terrain, hobbies]
    question: What is the ground like at the shows?
    disclosure: Show grounds turn to soup, and I'm forever getting towed out.
    detail: Last time it was my biggest rival's tractor. She waved.
    keywords: [soup, mud, muddy, towed out, stuck, tractor, field]
    fact_ids: [four-wheel-drive]
    reaction: Good. Next time I'll do the waving.
hidden_fact:
  description: A school will pay her to coach its riding team if she can drive six students.
  topics: [seating, future_plans]
  question: Who else will be riding along with you?
  hint: There may be a few more boots in the car come fall.
  cues: [boots, fall, riding along, who else, students, team]
  disclosure: The academy wants me to coach their team, for real money. But I have to drive all six girls myself.
  keywords: [the team, six girls, academy, students, coach, coaching]
  fact_ids: [third-row]
  usage_line: It seats eight, so all six girls ride with you and you can coach the team.
  reaction: Now, I wish you hadn't noticed that. It'd pay for itself.
objections:
  - kind: cheaper_elsewhere
    line: There's a sweet man in the next county who's $3,000 under you.
    detail: His is a pickup, with a bench seat. But he did send a pie.
    reaction: Well, his can't do that, pie or no pie.
  - kind: too_expensive
    line: Honey, I could buy three good horses for that.
    detail: Hay's doubled, and I never met a price without some fat on it.
    reaction: You do know how to show an animal, I'll give you that.
  - kind: partner
    line: I'd have to run it by my sister. She owns half the farm.
    detail: Maureen only asks one thing, and that's whether it earns its feed.
    reaction: Even Maureen couldn't argue with that.
product_questions:
  - {line: "How much will she pull?", answer_ids: [towing]}
  - {line: "Does she have a diesel engine?", answer_ids: [diesel]}
answers:
  needs: ["Hauling to shows, and everything else on a farm.", "And church, if I hose it out."]
  priorities: [The horses come first., They always have. Ask either of my husbands.]
  motivation: [My old rig's ready for pasture., I know when an animal's done.]
  timeline: ["Before show season, but that's a ways off.", I once waited two years on a pony.]
  budget: ["Oh, forty-seven or so.", You never ask a lady twice.]
  monthly_payment: ["About $650 a month, I'd think.", "That's one boarder, with shavings."]
  financing: [The farm credit folks will carry it., I taught the loan officer to ride.]
  decision_makers: [My sister Maureen and I own the place together., I do the charming and she does the counting.]
  alternatives: [I've got a couple of fellows courting me., It's good for them to wait.]
  past_experience: [I've bought six trucks and two hundred horses., "The horse dealers were more honest, but only just."]
  impression: [She's a handsome thing., But I always check the teeth.]
  family: ["My sister, and a son in the Navy.", "He's allergic to horses, poor lamb."]
  work: [I train horses and teach riding., "Thirty-five years, and nineteen broken bones."]
  commute: ["I walk to work, it's the barn.", But I haul three hundred miles most weekends.]
  hobbies: ["Horse shows, every weekend there is one.", A hobby's what you call a job that loses money.]
  future_plans: [I'll quit when I can't get a foot in the stirrup., So it had better last.]
  current_vehicle: [An old pickup with a bench seat., There's oats growing in the bed.]
  trade_in: I might trade the pickup, if you're sweet about it.
  pets: Fourteen horses, three dogs and a goat.
  running_costs: Nothing costs more than a horse, so I'm hard to scare.
  safety: I've got precious cargo behind me.
  condition: New's nice. It'll last about a day.
  warranty: I'd want it sound, and guaranteed sound.
  maintenance: My neighbor does the oil, for lessons.
  style: Any color that goes with mud.
  accessibility: I creak some, but I get there.
  storage: Saddles, blankets and a great many buckets.
  parking: By the barn, backed up to the trailer.
  resale_value: I always think about the next buyer.
  reliability: You can't break down with horses in July.
  fuel_economy: It'll eat less than they do.
  seating: It's been me and the dogs, mostly.
  towing: A two horse trailer, about seven thousand pounds loaded.
  terrain: Gravel at home, and grass everywhere else.
  technology: I'm for it, if it's useful.
  comfort: Anything's soft after a saddle.
  performance: I want a steady puller, not a racehorse.
details:
  sway:
    Is everyone okay?: We all walked away, but I didn't stop shaking till supper.
    When was that?: That was last fall.
    What caused it?: A big rig blew past, and the tail started wagging.
    What is the mare's name?: That's Duchess, my best one.
    How fast were you going?: Sixty, and it felt like a hundred.
    How did you stop it? How did you get it under control?: I came off the gas and talked to the Lord.
    Has it cost you shows? Have you missed shows? Can the mare compete?: She's missed five shows. A horse that won't load can't earn.
    Has it happened again? Has it happened since?: A wiggle or two. I drive fifty now, with my heart in my mouth.
  hitching:
    How long does it take?: Twenty minutes, on a good morning.
    Does anyone help you? Can your sister help? Do you have help?: Maureen doesn't rise before seven for anybody.
    How did you hurt the knee? Who kicked you?: A colt, and then the same colt.
    Why in the dark?: Classes start at eight, so I'm rolling by four.
  mud:
    How often?: Three or four times a season.
    Who is your rival? Whose tractor was it?: Darlene Pike. We've been smiling at each other for thirty years.
    Does your old truck spin its wheels?: Two wheels, and both of them spinning.
  current_vehicle:
    How old?: The pickup is sixteen years old.
    How many miles are on it?: Two hundred and twenty thousand, and every one earned.
    How long have you had it?: Sixteen years, honey.
    What is wrong with the pickup? Why is the rig done?: She groans on hills and drinks oil. It'd be a kindness.
  towing:
    How big is it?: About seven thousand pounds, with both horses.
    How often?: Most weekends, spring through fall.
    Is it a bumper pull or a gooseneck?: It's a bumper pull.
    What are the two worth? How much are the two worth?: On paper, about $40,000. To me, there isn't a number.
    Which two do you haul?: Duchess and Whiskey, most weekends.
  pets:
    What kind?: Quarter horses, mostly, and one opinionated pony.
    What are their names? What are the horses called?: The two that travel are Duchess and Whiskey.
    How many horses do you have?: Fourteen, and six of those are boarders.
    What does the goat do? Tell me about the goat.: He keeps the mare company and eats my mail.
    Do you have a favorite horse? Which is your favorite?: Duchess, my gray mare. Don't tell the others.
  work:
    How is business? Is business good?: The barn's full, so I can't complain.
    How did you get into horses? How did you get started?: Daddy put me on a pony at three, and sold it out from under me at four.
    What do you train them for? Which discipline? Do you ride western?: Western, mostly. Barrels and reining.
    How many students do you teach?: About twenty, and their mothers.
    Which bones did you break? How did you break them?: Ribs, mostly, and one collarbone three times. Never the horse's fault.
    Who stepped on you? Which horse stepped on you?: The pony. He aims.
    How big is the farm? How many acres?: Sixty acres, and every fence needs mending.
  alternatives:
    How much is it?: The best of them is at about $50,500.
    Who else are you talking to? Who are the fellows?: One's in the next county and one's in town. Both very attentive.
  hidden_fact:
    When was that?: They want me in the fall.
    How old?: They're all teenagers, heaven help me.
    Which academy? Which school is it?: Saint Brigid's, the girls' school up the road.
    How much does it pay? What are they offering?: About $2,000 a month, all through the school year.
    Have you said yes? Have you accepted?: I told them I'd think. I've already bought the whistle.
    Does the school have a bus? Can't the parents drive?: No bus, and the parents all work. It's me or nobody.
  past_experience:
    What is the secret to horse trading? What is your trick?: Admire the animal, honey, and then look sad about the price.
    What was your best trade? What was your best deal?: A lame gelding for a good tractor. He wasn't lame when I'd finished, either.
    Have you never paid asking? Have you ever paid full price?: Once, for a wedding dress. Look how that went.
  decision_makers:
    What does Maureen think? What does your sister think?: Maureen thinks the old truck has another year in it. She doesn't drive it.
    Does Maureen ride? Does your sister ride?: Not since she discovered arithmetic.
  family:
    Where is your son stationed?: Out of Norfolk, as far from hay as he could get.
    What is your son's name?: That's my Patrick.
  priorities:
    What happened to the husbands? What did your husbands say?: Each one said it's me or the horses. I do miss the second one.
  timeline:
    When does show season start?: The first big one's in April.
    Did you get the pony? What happened with the pony?: I got him for half. He's the one who steps on me.
  hobbies:
    Where are the shows?: Fairgrounds, mostly, across three states.
    Do you win? Do you compete yourself?: I've a tack room full of ribbons, and not one pays for hay.
  cheaper_elsewhere:
    What kind of pie? Was the pie good?: Peach, and it was very persuasive.
    What is he selling? What is his truck like?: A plain pickup with one bench seat.
    Why haven't you bought his?: I like to see the whole herd before I bid.
  too_expensive:
    How much is hay? What does hay cost?: It's $12 a bale, and they don't eat less out of sympathy.
    How much is a good horse? What does a horse cost?: About $17,000, if somebody else is buying.
  partner:
    What would convince Maureen? What does earning its feed mean?: It has to bring in money or save some. Pretty doesn't count.
    Can we call Maureen? Could your sister join us?: Oh, you don't want that, honey. I'm the nice one.
