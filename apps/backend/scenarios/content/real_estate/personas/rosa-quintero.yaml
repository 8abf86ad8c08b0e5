product_id: mercer-avenue-duplex
public_name: Rosa Quintero
role: School cafeteria manager
stated_need: We're only dreaming, really. Maybe a place with a rental.
pronouns: she
portrait: {head: longCurly, skin_color: ae5d29, clothing_color: fdea6b, background_color: a7f3d0}
voice: {name: slt, pitch_shift: 1.02, duration_stretch: 1.03}
difficulty: 3
temperament: warm
budget_max: 52700000
max_hard_push_count: 3
opening: Hi, this is Rosa Quintero. That duplex is lovely, but we're only dreaming. I hate to waste your time.
small_talk: Oh, you're sweet. I just fed six hundred children, so I'm sitting down.
concerns:
  - id: mortgage
    description: Carrying the mortgage on two modest wages
    topics: [monthly_payment, rental_income, budget]
    question: How do you feel about taking on a mortgage?
    disclosure: I lie awake over the mortgage. Our two paychecks alone won't cover it.
    detail: My parents lost their house when I was fifteen. I helped carry the boxes.
    keywords: [the mortgage, mortgage, paychecks, afford, lose the house, losing the house, lie awake, cover it]
    fact_ids: [rent, tenant]
    reaction: Oh, that's a big piece of it right there. Maybe we really could.
  - id: privacy
    description: Sharing a home with a stranger
    topics: [noise, layout, current_home]
    question: How do you feel about someone living upstairs?
    disclosure: I don't want strangers walking through my hallway. We've never had a door that was only ours.
    detail: Twenty years of other people's bicycles on my stairs. I want to get the paper in my robe.
    keywords: [privacy, private, strangers, hallway, sharing, own space]
    fact_ids: [layout]
    reaction: Our very own door. I'd paint it yellow.
hidden_fact:
  description: Her landlord has ordered her to close the cake business that she runs from home.
  topics: [hobbies, kitchen, home_office]
  question: What keeps you busy on the weekends?
  hint: My Saturdays have gotten a little out of hand, to tell you the truth.
  cues: [keeps you busy, saturdays, saturday, out of hand, cakes, business, side job]
  disclosure: I sell wedding cakes from home, and the landlord says it has to stop. I have eleven brides booked.
  keywords: [cakes, cake, brides, bakery, baking, wedding]
  fact_ids: [zoning, kitchen]
  usage_line: It is zoned for mixed use, so you could sell your cakes from home legally.
  reaction: I could put a sign in the window? Oh, don't. I'm going to cry.
objections:
  - kind: partner
    line: It's all lovely, but I'd have to ask Hector.
    detail: Hector says no to everything first. He needs to see it on paper.
    reaction: I think even Hector would nod at that.
  - kind: monthly_payment
    line: It's just such a big number, every single month.
    detail: I don't get paid in the summer, you see.
    reaction: When you put it that way, it's not so frightening.
product_questions:
  - {line: "How old is the plumbing? Hector will ask.", answer_ids: [systems]}
  - {line: "Is there a garage?", answer_ids: [garage]}
answers:
  needs: ["One floor for us, and one to help pay for it.", "That's how my aunt did it, and she's very comfortable."]
  priorities: [Something we can hold on to., I don't need fancy. I need to sleep at night.]
  motivation: ["Oh, we look at listings like other people watch television.", "I turned fifty, and I thought, if not now, when?"]
  timeline: [Someday. We always say someday., "Before June would be nice, actually."]
  budget: ["We said five hundred thousand, and then we had to lie down.", "Maybe a little more, if it helps pay for itself."]
  monthly_payment: ["We pay $1,500 in rent now.", "We've been putting away another thousand, for practice."]
  financing: [We have twenty percent saved., It took nineteen years and no vacations.]
  decision_makers: [My husband Hector and I decide together., "I dream, and he does the arithmetic."]
  alternatives: [We've been to a few open houses., Everyone's so nice. I always take a cookie and leave.]
  past_experience: [We've always rented., "We almost bought once, and lost our nerve."]
  impression: ["Oh, it's darling. They're all darling.", I did like that brick.]
  family: ["There's Hector, and our son at college.", He comes home when he runs out of socks.]
  work: [I run the cafeteria at the middle school., Hector drives a city bus.]
  commute: ["I'm at school by six, so there's never traffic.", Hector drops me off on his way.]
  pets: One parakeet. He's very loud for his size.
  hobbies: [I like to bake a little., "My grandmother taught me, with no recipes at all."]
  future_plans: We would stay for the rest of our lives.
  running_costs: Hector goes around turning off lights.
  safety: I'd like a well lit street.
  condition: It doesn't have to be perfect, only sound.
  warranty: That would be a comfort.
  maintenance: Hector can fix anything, eventually.
  style: I love a house with a little age on it.
  accessibility: We'd take the downstairs. My feet have done enough.
  storage: I have an awful lot of pans.
  parking: We're used to the street.
  resale_value: It would go to our son.
  current_home: [We rent the third floor of a big old house., We've been there since our son was born.]
  home_sale: Nothing to sell, dear. I wish.
  neighborhood: [Somewhere with people walking by., I like to wave.]
  schools: We're all done with that, thank goodness.
  layout: [Two bedrooms is all we need., "One for us, and one for when our son visits."]
  kitchen: That's the first room I look at.
  outdoor_space: I would love a little vegetable garden.
  home_office: I do my paperwork next to the mixer.
  noise: A little noise is just life.
  renovation: We could manage paint, not much more.
  rental_income: We'd rent out the upstairs.
  guests: Everybody comes to us on Sundays.
details:
  mortgage:
    How much rent would you need?: If a tenant covered half, I could sleep.
  privacy:
    How long have you lived there?: Twenty years, come August.
  current_home:
    How long have you lived there?: Twenty years, come August.
    How much is the rent? How much do you pay?: We pay $1,500 a month.
    When is your lease up?: Our lease runs until June.
  work:
    How long has it been?: Seventeen years, and a lot of tater tots.
  family:
    How old?: Our son is twenty.
    What is he studying?: Engineering, if you can believe it.
  decision_makers:
    What does he think? What matters to him?: Hector needs to see the numbers on paper.
  financing:
    How much are you approved for?: The amount stays between me and the bank, for now.
    Are you approved? Have you talked to a lender?: The credit union said yes. I nearly fainted.
  needs:
    Have you been a landlord?: Never. My aunt says she'll teach us.
  hidden_fact:
    What do you need in a kitchen?: A big oven and a long counter, that's all.
    How long has it been?: About four years now.
    When was that?: He gave me until June.
