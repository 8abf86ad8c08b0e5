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
    keywords: [privacy, private, strangers, hallway, sharing, own space, own door, your robe]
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
    What happened to your parents? How did they lose the house?: The plant closed, and Papa was out of work a year.
    How much could you afford? What payment could you manage?: About $2,500, from our own pockets.
    What would help you sleep? What would ease your mind?: Knowing some money comes in every month, no matter what.
    Does Hector worry too? Does Hector lie awake?: He says he doesn't. But I hear him not snoring.
  privacy:
    How long have you lived there?: Twenty years, come August.
    Who shares the hallway? Who else lives in the building?: Two other families, and students who change every year.
    Would a tenant upstairs bother you? Do you mind someone living upstairs?: Not if they have their own way in.
  current_home:
    How long have you lived there?: Twenty years, come August.
    How much is the rent? How much do you pay?: We pay $1,500 a month.
    When is your lease up?: Our lease runs until June.
    Are the stairs hard? How are the three flights?: Forty two steps, with groceries. I've counted.
  work:
    How long has it been?: Seventeen years, and a lot of tater tots.
    What did you feed them? What was for lunch today? What was on the menu?: Chicken and rice. They traded most of it.
    How do you feed six hundred children?: Five ladies, four ovens, and no sitting down.
    Which middle school? Which school do you work at?: Jefferson Middle. I know every child by their allergy.
    Do you enjoy the cafeteria? Do you enjoy it?: I love it. They still hug me at the grocery store.
    What is their favorite lunch? What do the children like best?: Pizza Friday. You could hear it from the street.
    Which route does Hector drive?: The number twelve. He's never once left early.
    How long has Hector been driving the bus?: Twenty two years, and not a scratch.
  family:
    How old?: Our son is twenty.
    What is he studying?: Engineering, if you can believe it.
    What is your son's name?: His name is Gabriel.
    Where does he go to college? Where is your son studying?: At State, about two hours away.
    Is he graduating soon?: In two years, God willing.
    Would your son be moving in after college?: Only summers. But I'm keeping a bed for him.
    How long have you been married?: Twenty five years in May.
    How did you meet Hector? How did you two meet?: I rode his bus past my stop. Three days running.
    How did your aunt do it? What did your aunt buy?: Aunt Lupe bought a duplex thirty years ago. Now she goes on cruises.
    What does your aunt say? What advice did your aunt give?: She says to stop looking and sign something.
  decision_makers:
    What does he think? What matters to him?: Hector needs to see the numbers on paper.
    Have you told Hector about this duplex? Has Hector seen the listing?: He knows. He's pretending he didn't print it out.
    What does the arithmetic say? Has Hector run the numbers?: He's started. There's an envelope covered in pencil.
    Could Hector join us? Is Hector around?: He's on his route until four.
  financing:
    How much are you approved for?: The amount stays between me and the bank, for now.
    Are you approved? Have you talked to a lender?: The credit union said yes. I nearly fainted.
    How did you manage it?: A little every Friday, and we never touched it.
    How much have you saved? How much is the down payment?: A bit over a hundred thousand dollars. I whisper it.
    Where would you go on vacation?: Anywhere with a beach and somebody else cooking.
  needs:
    Have you been a landlord?: Never. My aunt says she'll teach us.
    What is the dream? What are you dreaming of?: A place of our own, with somebody upstairs helping to pay for it.
    How long have you been dreaming?: Oh, since our wedding. That's twenty five years.
    What would make the dream real? What would turn dreaming into doing?: Somebody showing me it adds up, I suppose.
  hidden_fact:
    What do you need in a kitchen?: A big oven and a long counter, that's all.
    How long has it been?: About four years now.
    When was that?: He gave me until June.
    How much do you charge? How much do the cakes bring in?: About $600 a cake. It's most of what we save.
    Why does the landlord want it stopped?: He says the building isn't meant for a business.
    What will you tell the brides? What happens to the brides?: I haven't told them. I can't bear to.
    Could you rent a kitchen? Have you tried a commercial kitchen?: I asked. It costs more than I make on the cake.
    Would you do it full time? Would you like your own bakery?: Oh, don't. I've had the name picked out for years.
  impression:
    What caught your eye about the duplex?: The front steps. I could see myself out there with my coffee.
    Have you driven past it? Have you walked by?: Twice. Hector slowed down without my asking.
  motivation:
    How was turning fifty?: I blew out the candles in somebody else's kitchen, and that did it.
  timeline:
    Why June? What happens in June?: That's when our lease runs out, and school does too.
  monthly_payment:
    How long have you been practicing? How long have you been putting that away?: Two years now, and we haven't missed a month.
    What do you do in the summer?: We put some by all year, and we eat a lot of beans.
  alternatives:
    What was wrong with the open houses? Did you like any of them?: They were all nice. I just never dared ask a question.
    Who had the cookies? Were the cookies any good?: Store bought, every one. I didn't say anything.
  past_experience:
    Why did you lose your nerve? What made you lose your nerve?: We got to the signing, and Hector's hand wouldn't move. Neither would mine.
    When did you almost buy?: Ten years ago. It's worth double now, so we don't drive by.
    Do you regret it?: Only every time we pay the rent.
  pets:
    What is the parakeet's name?: His name is Pepito.
    Does the parakeet talk? What does he say?: He does the microwave beep. It fools Hector every time.
  hobbies:
    What do you bake? What is your specialty?: Oh, sweet things. People do ask for the recipes.
    What was your grandmother like? What did your grandmother teach you?: Tiny and bossy. She measured everything with one teacup.
  storage:
    How many pans do you have? What are all the pans for?: I stopped counting at forty. I do use them all.
  outdoor_space:
    What vegetables would you grow? What would you plant?: Tomatoes and peppers, and cilantro if it behaves.
  guests:
    Who comes on Sundays? How many come on Sundays?: My sisters, the cousins, and Aunt Lupe. About fifteen.
    What do you cook on Sundays?: A big pot of something. Nobody leaves without a container.
  partner:
    What would Hector want to see? What would convince Hector?: What comes in and what goes out, on one page.
    When could you talk to Hector?: Tonight, after he's eaten. Never before.
    Why does he say no first?: It's how he clears his throat. He said no to the parakeet.
  style:
    What do you like about the brick?: It looks like it isn't going anywhere.
  rental_income:
    Have you been a landlord before? Have you ever been a landlord?: Never. My aunt says she'll teach us.
