product_id: tessaro-falco
public_name: Dennis Fogarty
role: Dentist
stated_need: I've been sensible for thirty years. I'd like to stop.
pronouns: he
portrait: {head: grayShort, accessories: glasses, skin_color: ffdbb4, clothing_color: 9ddadb, background_color: fbcfe8}
voice: {name: awb, pitch_shift: 1.06, duration_stretch: 0.96}
difficulty: 2
temperament: warm
budget_max: 4660000
max_hard_push_count: 5
opening: Hello there! Dennis Fogarty. I'm calling about the Falco, and yes, I know how this looks at my age.
small_talk: Terrific! It's nice to talk to someone who can answer back.
concerns:
  - id: too-much-car
    description: Not being able to handle the power
    topics: [performance, safety, past_experience]
    question: Have you driven anything this powerful before?
    disclosure: Between us, I'm afraid it's more car than I can handle.
    detail: I saw a video of a fellow my age leaving a dealership. He made it to the first tree.
    keywords: [handle, too much car, more car, lose control, confident, confidence, the tree, afraid]
    fact_ids: [driving-school]
    reaction: With a real teacher? Oh, I'd be a wonderful student.
  - id: upkeep
    description: Exotic service bills
    topics: [maintenance, running_costs, reliability]
    question: What are you expecting the upkeep to be?
    disclosure: I hear an oil change on these costs as much as a crown.
    detail: My golf partner paid $2,000 for a routine visit. And people call me a crook.
    keywords: [oil change, upkeep, service bills, repair bills, crown, routine visit, expensive to maintain]
    fact_ids: [maintenance, warranty]
    reaction: Three years of free checkups! I should offer that.
hidden_fact:
  description: He is planning a surprise anniversary drive down the coast, with luggage.
  topics: [hobbies, storage, timeline]
  question: Do you have a special trip planned?
  hint: I do have a little scheme for September.
  cues: [scheme, september, special trip, planned, planning, surprise]
  disclosure: It's our thirtieth anniversary. I want to drive Carol down the coast, like our honeymoon, and she doesn't pack light.
  keywords: [anniversary, the coast, honeymoon, pack, her bags, the trip]
  fact_ids: [trunk]
  usage_line: The trunk holds two full-size suitcases, so Carol can pack for the whole anniversary trip.
  reaction: Both suitcases! That's the last excuse gone.
objections:
  - kind: partner
    line: I should probably mention this to my wife before it's in the driveway.
    detail: Carol won't mind the money. She'll mind if I've been foolish.
    reaction: I think I could say that to Carol with a straight face.
  - kind: too_expensive
    line: Gosh, that's a lot to spend on myself.
    detail: I've had the same lunch box since dental school.
    reaction: Well, when you say it like that, it's practically prudent.
product_questions:
  - {line: "Is there any sort of back seat?", answer_ids: [back-seat]}
  - {line: "Now, is it a stick shift?", answer_ids: [manual]}
answers:
  needs: [Sunny days and the long way to the office., I'd like to make one teenager jealous.]
  priorities: [I want to grin when I open the garage., "Grins are my line of work, after all."]
  motivation: [Our youngest just finished college., I opened the bank statement and there was money in it.]
  timeline: ["Before the good weather, ideally.", "I've waited since I was twelve, so I can be patient."]
  budget: [I'd pictured something around forty-three., There may be a bit more under the pillow.]
  monthly_payment: [About $700 a month wouldn't hurt a bit., "I say that to patients, too."]
  financing: ["I'd put some money down and borrow the rest.", My accountant will sigh either way.]
  decision_makers: ["It's my toy, but Carol gets a say.", She's been right about everything so far.]
  alternatives: [I sat in a little roadster., It took two salesmen to get me out.]
  past_experience: [I've bought four minivans in a row., All beige. I don't know how it happened.]
  impression: ["I think it's just beautiful.", It's the picture on my office computer.]
  family: ["My wife Carol, and three kids, all launched.", "Perfect teeth, every one."]
  work: [I'm a family dentist., Thirty-one years of people telling me they floss.]
  commute: ["Four miles, with one good corner.", I think about that corner a lot.]
  hobbies: ["Bad golf, and drives in the country.", I also sing in a barbershop quartet.]
  future_plans: [I'll keep it until I can't climb out., Then I'll just sit in it.]
  current_vehicle: ["A beige minivan, with nobody in the back.", I still find toys under the seats.]
  trade_in: The minivan's all yours. It's had every checkup.
  pets: A fat spaniel who'll be staying home.
  running_costs: I'd like to know what I'm in for.
  safety: I'm a cautious man by nature.
  condition: I'd like it without any cavities.
  warranty: I'm a great believer in coverage.
  maintenance: I'm all for preventive care.
  style: That green is just the thing.
  accessibility: I've been doing stretches specially.
  storage: It needs to hold more than a toothbrush.
  parking: I've already cleared out the garage.
  resale_value: The kids can fight over it.
  reliability: I'd hate to own something temperamental.
  fuel_economy: I'll try not to look.
  seating: Just Carol and me.
  towing: Heavens, no.
  terrain: Dry roads only. It'll nap all winter.
  technology: My hygienist sets up my phone.
  comfort: My back likes a decent seat.
  performance: It sounds tremendously fast.
details:
  too-much-car:
    Have you driven a sports car?: Never. The fastest thing I've driven is a golf cart.
    What was in the video? Did he crash?: He pressed the pedal and spun like a top. I've watched it nine times.
    Was he okay?: He was fine. The tree was fine, too.
    What scares you most? Is it the speed or the power?: That I'll sneeze, and be doing ninety.
    Have you had lessons? Would lessons help? Would some training help?: Not since I was sixteen. I'd love somebody to show me how.
    Have you had an accident? Have you ever crashed?: Not so much as a scratch, and I'd hate to start now.
  upkeep:
    What kind?: His is something Italian.
    What does a crown cost? How much is a crown?: About $1,200, and mine last twenty years.
    What does your golf partner drive? What car was it?: Something red and Italian. It spends a lot of time away.
    Who told you? Who did you hear it from?: Stan, my golf partner. He went on for eighteen holes.
    What do you pay for service now? How much is your oil change?: About $60, and they give me a doughnut.
  current_vehicle:
    How old?: The minivan is ten years old.
    How many miles are on it?: A hundred and ten thousand very gentle miles.
    How long have you had it?: Ten years, and not one thrill.
    What is wrong with the minivan? Any problems with the minivan?: Not a thing, and that's the tragedy. It will never die.
  family:
    How old?: The kids are all in their twenties.
    What are their names? What are they called?: Emily, Kate and Ben.
    What do your kids think? What will the kids say?: They've started a group chat about it. I'm not in it.
    Where do your kids live?: Two are in Chicago, and one's just across town.
    Do you have grandchildren? Any grandkids?: Not yet, so I'd better be quick about this.
    What does Carol do for work? What does your wife do for a living?: She taught high school French. She still corrects menus.
    How did you meet?: She was my patient. Two fillings, and I was a goner.
  decision_makers:
    What does she think? Does she know?: Carol knows I'm looking. She raised one eyebrow.
    What does Carol think? What does your wife think? How does Carol feel? What would Carol say?: Carol says it's cheaper than a boat. I'm taking that as a blessing.
    Does Carol know? Does your wife know? Is Carol on board?: She knows I'm looking. She doesn't know how hard.
    Will Carol drive it? Would your wife drive it?: She says not, but she's already bought a scarf.
    Who is Carol?: Carol's my wife, and the brains of the outfit.
  needs:
    Is it a daily driver or a weekend car?: I'd drive it any day the sun is out.
    What have you always dreamed about? What is your dream?: Something low and green, with two seats. I had the poster.
    Do you drive a stick? Can you drive a manual?: Not since my father's pickup. I'm hoping it comes back to me.
  alternatives:
    How much is it?: The roadster was about $41,000.
    What was wrong with the roadster? Did you like the roadster?: It was darling, but I wore it more than sat in it.
  hidden_fact:
    When was that?: It's the second week of September.
    How long does it take?: Ten days, all along the coast.
    Does she know? Is it a surprise?: She has no idea, so not a word.
    How many bags?: Two big suitcases, at the very least.
    Where did you honeymoon? Where will you go? Where are you staying?: A little inn on the cliffs. I've booked the very same room.
    What did you drive on your honeymoon?: A borrowed wagon with no reverse. I owe her a better one.
    What does she pack? What does Carol bring?: Shoes for every weather, and her own pillow.
  motivation:
    How old are you? What age are you?: I'm fifty-eight, and I've been fifty-eight since I was thirty.
    Is it a midlife crisis? Is this a crisis?: I prefer to call it a late bloom.
    What did you always dream of driving? What is your dream?: Something low and loud, with two seats. This, more or less.
    Have you always wanted a sports car? Is it a dream?: Ever since a neighbor gave me a ride in one, when I was twelve.
    What did your youngest study? Which college?: Ben studied accounting, at State. He takes after me, poor boy.
    What made you so sensible?: Three children and three tuitions. I have no regrets, just beige.
    Is this a reward? Are you treating yourself? Are you celebrating?: I suppose it's my graduation present, too.
  work:
    Do you own the practice? Is it your own practice?: It's all mine. Three chairs and a fish tank.
    Do you enjoy it? Do you like being a dentist?: I do, though nobody's ever glad to see me.
    When will you retire?: In five or six years, if my hands hold out.
    What will your patients think? What will your patients say?: They'll think they paid for it, and they'll be right.
  hobbies:
    What part do you sing? Are you a tenor?: I sing baritone. It's the notes nobody else wanted.
    What is the quartet called? What is the quartet's name?: We're the Four Molars. It wasn't my idea.
    What is your handicap? Are you good at golf?: My handicap is twenty-six, and that's being kind.
    Where do you like to drive? Where would you take it first?: Out past the orchards. There's a pie stand at the far end.
  commute:
    Which corner? Tell me about the corner.: It's a long left by the reservoir. The minivan leans like a sailboat.
  performance:
    Can you handle a stick shift? Can you work a manual? Do you know how to use a clutch?: I learned on my father's pickup. I'm hoping it comes back to me.
    Have you driven a sports car? Have you owned a sports car?: Never. I've only admired them at stop lights.
  pets:
    What is the name? What is your dog's name?: His name is Floss.
  style:
    What do you like about the green? Why green?: Well, for one thing, it isn't beige.
  partner:
    What would she call foolish? What counts as foolish?: Buying it on looks alone, without asking one sensible question.
    What will Carol ask? What would she want to know?: Whether I'll be safe, and whether I've thought it through.
    Can we call Carol? Could she join us? Can you bring her in?: I'd like to have my story straight first.
  too_expensive:
    When did you last treat yourself?: I bought a very nice rake, two years ago.
    Do you feel guilty? Is it guilt or the money?: Mostly guilt. I'm used to the money going to somebody else.
