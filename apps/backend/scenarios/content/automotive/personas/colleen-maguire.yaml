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
    keywords: [hitch up, hitching, alone, in the dark, dozen tries, your knee, line up]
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
  hitching:
    How long does it take?: Twenty minutes, on a good morning.
  mud:
    How often?: Three or four times a season.
  current_vehicle:
    How old?: The pickup is sixteen years old.
    How many miles are on it?: Two hundred and twenty thousand, and every one earned.
    How long have you had it?: Sixteen years, honey.
  towing:
    How big is it?: About seven thousand pounds, with both horses.
    How often?: Most weekends, spring through fall.
    Is it a bumper pull or a gooseneck?: It's a bumper pull.
  pets:
    What kind?: Quarter horses, mostly, and one opinionated pony.
  work:
    How is business? Is business good?: The barn's full, so I can't complain.
  alternatives:
    How much is it?: The best of them is at about $50,500.
  hidden_fact:
    When was that?: They want me in the fall.
    How old?: They're all teenagers, heaven help me.
