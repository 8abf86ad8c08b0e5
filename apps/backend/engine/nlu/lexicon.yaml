# Each concept lists phrases, separated by commas, that match in any inflection.
# The classifier learns what a concept signals; the names need not be labels.
# Avoid a lone word that shares its stem with a common one: "cane" also matches "can".
needs: >-
  looking for, shopping for, searching for, in the market for, hoping to find, use it for, using it
  for, be using, need it for, need it to do, ideal, wish list, kind of car, kind of vehicle, kind of
  home, kind of place, type of vehicle, type of home, dream, requirements, your needs, use case,
  errands, everyday use, daily driver, good fit, right fit, sedan or, suv or, want out of, need
  from, specs, checklist, in mind, hunting for, envision, sort of car, sort of place, type of car,
  type of place, kind of house, main use, purpose, help you find, suit you, perfect car, perfect
  home, townhouse, crossover, second car, primary residence, day to day, you after, are after
priorities: >-
  most important, matters most, priority, must have, deal breaker, dealbreaker, non negotiable,
  can't live without, top of your list, top three, care most, criteria, compromise, rank, essential,
  nice to have, number one, most valuable, really matters, what counts, deciding factor, biggest
  factor, important to you, important thing, key thing, make or break, trade off, tradeoff, give up,
  prioritize, wouldn't budge, outweigh, trump, crucial, vital, clincher, come down to, boil it down,
  sacrifice, top of the list, high on the list, do without, live without, rule out, one thing, main
  thing, biggest thing, value most, care about, had to pick, had to choose, least important,
  flexible on, hard no
motivation: >-
  brings you, brought you, why now, prompted, what changed, what's changed, motivating, motivation,
  made you decide, got you looking, got you thinking, has you looking, sparked, triggered, reason
  for, why are you, why move, occasion, behind the move, driving the, pushing you, behind this,
  started looking, start shopping, time for a change, why buy, why change, replace, relocate,
  downsize, upsizing, in the market, kicked off, catalyst, impetus, last straw, inspired, led you,
  what led, tipped you, got you out, got you shopping, why today, why leave, why sell, reason you,
  what started, set this off, spurred, convinced you, itch, upgrade
timeline: >-
  timeline, time frame, timeframe, how soon, how quickly, how fast, deadline, hurry, rush, urgent,
  urgency, by when, move in date, closing date, delivery, when do you need, when are you hoping,
  when would you, when were you, asap, target date, date, this month, next month, this week,
  schedule, wait, right away, soon, sooner, how long do you have, time crunch, calendar, move in by,
  be in by, be out by, settled by, take delivery, closing day, cutoff, clock, how long can you, how
  long until, how long till, when do you, when does, when will, by friday, spring, summer, january,
  february, march, april, june, july, august, september, october, november, december, possession,
  moving day, keys by, time pressure, hold out, what day, what month, timing wise, your timing, many
  weeks, few weeks
budget: >-
  budget, price range, price point, spend, afford, ballpark, ceiling, max, maximum, top end, set
  aside, invest, upper limit, looking to pay, hoping to pay, willing to pay, range you, price wise,
  dollar figure, limit, cap, price tag, comfortable spending, comfortable paying, stay under, how
  much money, pocketbook, wallet, funds, amount, bracket, price limit, cost you want, top out, max
  out, too expensive, pricey, stretch, saved up, how high, keep it under, dollars, sum, shell out,
  fork out, splurge
monthly_payment: >-
  monthly, a month, per month, each month, every month, payment, car note, installment, month to
  month, paycheck, biweekly, per paycheck
financing: >-
  finance, loan, cash, credit, credit union, lender, bank, apr, interest rate, rate, down payment,
  put down, money down, pre approved, preapproved, pre approval, preapproval, pre qualified,
  prequalified, mortgage, leasing, fha, va loan, conventional, pay for it, cosigner, co signer,
  fixed rate, adjustable, underwriting, credit score, borrow, lease or buy, buy or lease, loan term,
  inheritance, outright, write a check, earnest money, broker, deposit, cosign, qualify, funding,
  fico, lien, approved, pay in full, up front, jumbo, refinance, bankruptcy, what interest, your
  savings
decision_makers: >-
  decision, decide, anyone else, anybody else, who else, sign off, weigh in, final say, a say,
  spouse, partner, wife, husband, run it by, run this by, talk it over, check with, involved, other
  half, better half, approval, consult, on board, vote, blessing, same page, fiance, fiancee,
  girlfriend, boyfriend, significant other, decision maker, stakeholder, green light, veto, opinion
  counts, on your own, by yourself, input, convince, co buyer, your call, up to you, second opinion,
  last word, purse strings, advice, advise, okay it, clear it with, run it past, permission, solo,
  together, joint, missus, hubby, talk to her, talk to him, she think, he think, she say, he say
alternatives: >-
  other dealer, other dealership, other cars, other homes, other houses, other places, other models,
  other options, other properties, other listings, elsewhere, anywhere else, shopping around,
  compare, comparison, competitor, competition, quote, what else have you, looked at, test driven,
  toured, comps, comparable, across town, shortlist, short list, alternatives, considering, ruled
  out, first stop, other agent, another agent, another dealer, other lots, other brands, open
  houses, seen so far, stack up, versus, runner up, contender, on your list, the other one, their
  price, other store, other guy, where else, who else have you, up against, in the running, front
  runner, plan b, cross shop, research, rival, narrowed, seen any, eye on, carmax, carvana, zillow,
  walked through
past_experience: >-
  last time, experience, bought before, burned, first time, previous purchase, last purchase, last
  dealer, last agent, last salesperson, in the past, ever bought, ever owned, went wrong, first car,
  first home, first house, lemon, been through this, done this before, bad experience, ripped off,
  taken advantage, treated, last realtor, last salesman, previous agent, scammed, misled, lied to,
  first time buyer, last go round, horror story, stung, remorse, regret, soured, fell through, fall
  through, fell apart, outbid, bait and switch, salesman, realtor, bought your last, gone through
  this, dud, hustled, swindled, cheated
concerns: >-
  concern, worry, hesitate, hesitation, hesitant, holding you back, stopping you, nervous, afraid,
  fear, doubt, reservation, bothering, uneasy, on the fence, in the way, gives you pause, up at
  night, unsure, scares, anxious, red flag, sticking point, on your mind, obstacle, roadblock,
  blocker, risk, derail, hang up, hangup, holdup, misgiving, second thoughts, apprehensive, qualm,
  nagging, uncomfortable, objection, catch, think about, think over, downside, stuck on, bugging,
  wary, dread, torn, snag, cold feet, skeptical, weighing on, eating at, putting you off, stress,
  not sold, not convinced, mull, keeping you from, sit right, lose sleep, frighten, the hold up, the
  issue, troubling you
impression: >-
  what do you think, impression, how do you like, like about, your thoughts, stands out, stood out,
  caught your eye, how does it feel, how did it feel, your take, reaction, so far, see yourself,
  picture yourself, gut, drew you, attracted, reckon, opinion of, how do you feel about it, how are
  you feeling, growing on you, first look, vibe, favorite, appeal, grab you, strike you, love it,
  verdict, thoughts, make of, like it, like best, jump out, feel like home, live up to, how did you
  like, how was the drive, sitting with you, impress, imagined, you like it, be the one
follow_up: >-
  tell me more, say more, go on, elaborate, how so, how come, why is that, what do you mean, what
  happened, expand on, more about that, makes you say, in what way, for example, such as, the story,
  unpack, dig into, explain, an example, behind that, meaning, more to it, like what, affect you,
  impact, consequence, cost you, make you feel, that like, since when, be specific, clarify, unpack
  that, keep going, then what, were you okay, are you okay, coping, how long ago, when was, how did
  that, how was that, what was that, why was that, went on, deal with it, get through, turn out, you
  holding up, get hurt, anyone hurt
family: >-
  family, kid, kiddo, child, children, son, daughter, baby, toddler, twins, teen, teenager, little
  one, grandkid, grandchildren, grandson, granddaughter, mom, mother, dad, father, parent, married,
  household, newborn, pregnant, boys, girls, sister, brother, in laws, wife, husband, live with, at
  home with, niece, nephew, grandma, grandpa, grandmother, grandfather, grandparents, stepkids,
  siblings, relatives, infant, youngest, oldest, divorce, widow, single mom, single dad, caregiver,
  empty nest, due date, loved ones, munchkin, grandbaby, stepson, stepdaughter, what ages, how old
  are, how old is he, how old is she, empty nester, live alone, two of you, aunt, uncle, cousin,
  custody, adopt, foster, triplets, preschooler, you expecting, your folks
work: >-
  job, for a living, for work, line of work, career, occupation, profession, employer, business,
  company, shift, client, retired, at work, do you work, your work, job site, boss, promotion, self
  employed, workday, gig, trade are you, industry, nurse, contractor work, hours do you, night
  shift, employed, coworker, employee, customers, salary, laid off, new job, startup, freelance,
  rideshare, deliveries, kind of work, field, teach, firefighter, paramedic, engineer, lawyer,
  attorney, electrician, plumber, carpenter, accountant, dentist, pharmacist, mechanic by trade,
  military, construction, position, role, day job, full time, part time, on call, overtime, work
  nights, patients, own boss, farm, what do you do, workwise
commute: >-
  commute, drive to work, get to work, miles a day, miles a week, miles a year, how many miles do
  you, how far, traffic, rush hour, highway, freeway, train, transit, bus, subway, station, daily
  drive, each way, round trip, route, how much driving, much do you drive, toll, distance, time in
  the car, behind the wheel, on the road, stop and go, interstate, city driving, rack up, miles do
  you, drive every day, drive each day, light rail, metro, miles a month, annual mileage, door to
  door, drive in, trip to the office, weekday, time driving, far is it, ferry, parkway, turnpike,
  territory
pets: >-
  pet, dog, cat, puppy, pup, kitten, animal, furry, four legged, breed, retriever, lab, kennel, dog
  crate, vet, hound, shepherd, labrador, poodle, terrier, mutt, chickens, parrot, rabbit, leash,
  litter, fur, paws, dog park, doggy, doggo, pooch, kitty, critter, husky, beagle, collie, corgi,
  pit bull, bulldog, doodle, dachshund, spaniel, mastiff, great dane, chihuahua, greyhound,
  rottweiler, rescue, fur baby, goats, bird, hamster
hobbies: >-
  hobby, weekend, for fun, free time, spare time, camping, hiking, ski, fishing, golf, bike, kayak,
  surf, road trip, vacation, sport, outdoors, outdoorsy, travel, adventure, days off, golfer,
  cycling, cyclist, runner, snowboard, paddle, canoe, lake, beach, trail, soccer, hockey, tennis,
  pickleball, woodworking, music, band, piano, getaway, unwind, passion, pastime, leisure, like to
  read, books, like to do, like to play, sunday, relax, instrument, guitar, drums, quilt, knit,
  craft, marathon, gym, yoga, sail, scuba, football, baseball, basketball, motorcycle, volunteer,
  collect, photography, gaming, downtime, time off, do you enjoy, get away, fisherman, hunter,
  camper van, your interests, go hunting, the cabin
future_plans: >-
  future, long term, down the road, down the line, years from now, next few years, plan to keep,
  plan on keeping, plan to stay, plan on staying, how long do you plan, forever home, horizon,
  coming up, any changes, life changes, grow into, outgrow, retire, retirement, starter home,
  decade, short term, planning ahead, someday, eventually, in five years, in ten years, next
  chapter, hold on to it, hang on to it, keep it for, stay put, put down roots, long haul, later on,
  five year, ten year, long run, long game, stepping stone, grow old, last move, how long will you,
  how long would you, wheels fall off, years out of, next couple years, keep your cars, more kids
running_costs: >-
  insurance, insure, premium, tax, hoa, dues, fee, utility, bill, cost of ownership, cost to own,
  running cost, operating cost, carrying cost, registration, heating, solar, insulation, energy,
  association, ongoing cost, assessment, special assessment, electric bill, power bill, water bill,
  heating bill, condo fee, upkeep costs, cost to run, cheap to run, cheap to own, expenses,
  overhead, heat pump, property tax, tags, monthly bills, deductible, ownership cost, sewer bill,
  gas and electric
safety: >-
  safe, safety, safest, crash, airbag, collision, blind spot, lane, emergency braking, automatic
  braking, star rating, five star, crime, security, secure, alarm, gated, protect, iihs, nhtsa,
  driver assist, close call, wreck, rollover, dangerous, danger, top safety pick, stability control,
  abs, lane keep, sensors, break in, burglary, doorman, well lit, new driver, teen driver, peace of
  mind, crash test, crash rating, after dark, near miss, lane assist, driver aids, deadbolt, police,
  theft, unsafe, crumple
condition: >-
  condition, shape, inspection, inspected, inspector, accident, history, carfax, one owner, previous
  owner, mileage, low miles, odometer, rust, dent, scratch, clean title, roof, foundation, furnace,
  hvac, plumbing, wiring, water heater, leak, mold, flood, wear, certified, damage, termite, boiler,
  new or used, too old, age of, wear and tear, service records, records, salvage, as is, pre owned,
  second hand, water damage, crack, asbestos, radon, septic, sewer, electrical, transmission, used
  one, ding, fender bender, damp, rot, pest, report, brand new, high miles, chimney, the siding
warranty: >-
  warranty, guarantee, coverage, covered, powertrain, bumper to bumper, return policy, bring it
  back, money back, roadside, service contract, protection plan, guaranteed, claim, refund, return
  it, exchange policy, extended coverage, out of pocket, stand behind
maintenance: >-
  maintenance, maintain, service, oil change, upkeep, repair, mechanic, tune up, mow, yard work,
  brakes, wrench, rotate, service department, service center, loaner, low maintenance, look after,
  landscaping, snow removal, gutters, chores, fixing things, repair bill, shovel, rake, cut grass,
  lock and leave, own repairs, tire rotation, handyman, you handy, spare parts
style: >-
  color, colour, style, design, sleek, sharp, gorgeous, beautiful, charm, character, modern,
  traditional, natural light, sunlight, bright, view, curb appeal, paint, aesthetic, hardwood,
  sunroof, moonroof, craftsman, colonial, architecture, fireplace, red, blue, black, white, silver,
  gray, trim, flashy, classy, stylish, good looking, turn heads, image, decor, ceilings, skylight,
  victorian, ranch style, contemporary, woodwork, sunny, taste, shade of, farmhouse, mid century,
  brick, daylight, old fashioned, rustic, elegant, chrome, green, beige, curb, ugly, attractive,
  appearance, the look of, how it looks, do looks, the finishes
accessibility: >-
  stairs, steps, mobility, wheelchair, walker, knee, hip, back pain, bad back, your back, health,
  getting in and out, step in, single level, one level, single story, one story, ground floor, main
  floor, elevator, ramp, accessible, accessibility, disability, arthritis, surgery, grab bars,
  medical, adaptation, walk in shower, aging in place, age in place, shoulder, joints, lifting,
  bending, climb, climbing stairs, injury, doctor, scooter, oxygen, seat height, step up, sore,
  eyesight, balance, get in and out of, doorway, operation, steady on, crutches, handicap, disabled,
  ground level, one floor, walk up, grab rails, pain, sciatica, stroke, frail, elderly, stairlift, a
  cane, her cane, his cane
storage: >-
  storage, cargo, trunk, closet, basement, attic, luggage, gear, stroller, groceries, cubic feet,
  fold flat, fold down, shed, roof rack, carry, equipment, hatch, liftgate, stuff, load, boxes,
  bulky, bags, suitcase, tools, fit in the back, room for your, shelves, built ins, mudroom, locker,
  belongings, cargo area, lug, pack, roof box, storage unit, cupboard, golf clubs, cooler, samples,
  crib, clutter, in the trunk, boot, to store
parking: >-
  parking, park it, you park, to park, garage, driveway, carport, parallel, parking spot, tight
  spot, tight spaces, park the car, street parking, parking space, parking lot, permit, assigned
  spot, reserved spot, clearance, maneuver, turning radius, park on, off street, one spot, second
  space, alley, curbside, valet, meter
resale_value: >-
  resale, resell, holds its value, hold their value, hold value, depreciation, depreciate,
  appreciation, equity, investment, property values, sell it later, retain, gone up, worth later,
  worth down the road, when you sell, go to sell, prices heading, growth in value, market going,
  overpay, lose value, keeps its value, money back out, appreciate in value, asset, nest egg, drop
  in value, lose its value, values, worth in, get back out, sell on, residual
current_vehicle: >-
  driving now, currently drive, driving currently, driving right now, driving today, driving these
  days, current car, current vehicle, current truck, current ride, old car, old truck, last car,
  your car, your truck, your van, get around, been driving, existing car, existing one, one you
  have, one you've got, old one, present car, drove here, drive here, pulled up in, what you drive,
  no car, without a car, rental car, borrowing a car, old girl, beater, clunker, your ride, your
  sedan, your suv, camry, corolla, civic, accord, altima, outback, jeep, buick, your minivan, your
  pickup, your wagon, what do you drive, what you have, drivable, last legs, loaner, uber, your
  vehicle, was totaled, it totaled
trade_in: >-
  trade, trade in, appraise, appraisal, payoff, owe on, upside down, negative equity, sell it
  yourself, sell it privately, get rid of, value of yours, for your old, turn in, paid off, still
  owe, get for yours, yours is worth, toward this, underwater, upside down on, blue book
reliability: >-
  reliable, reliability, dependable, dependability, break down, breakdown, broke down, stranded,
  durable, durability, bulletproof, last forever, run forever, count on, rely on, let you down,
  longevity, in the shop, recall, just works, won't last, will last, last you, died, dying, stall,
  won't start, wouldn't start, conk out, tow truck, trouble free, problem free, trustworthy, track
  record, stuck on the side, mechanical problems, quit on you, act up, check engine, overheat, side
  of the road, depend on, give you trouble, give you problems, fail, start every, jump start
fuel_economy: >-
  gas, fuel, mpg, miles per gallon, miles to the gallon, gas mileage, hybrid, electric, ev, charge,
  charger, battery, pump, fill up, tank, efficient, efficiency, economy, diesel, plug in, gallon,
  range anxiety, emissions, gas station, gas prices, gas guzzler, guzzle, sip, thirsty, kilowatt,
  outlet, eco, environment, carbon, per charge, on a charge, fuel bill, gas bill, petrol, unleaded,
  supercharger, plug it in, tesla, prius
seating: >-
  seats, passenger, third row, second row, back seat, backseat, legroom, leg room, headroom, car
  seat, booster, carpool, how many people, riding with, latch, captains chairs, riding along,
  seater, seat belts, fit everyone, fit everybody, in the back seat, bench, knee room, tall, room
  for everyone, how many riders, rear seat, three rows, on board with you, crew cab, rear facing,
  buckets, belts, baby seat, middle row, squished, people in the car, occupants
towing: >-
  tow, trailer, haul, hitch, boat, camper, payload, truck bed, pull a, rv, lumber, heavy loads,
  loads, flatbed, horse trailer, fifth wheel, gooseneck, jet ski, towing capacity, tow rating,
  plywood, gravel load, materials, dump, bed liner, pulling, pontoon, caravan, tongue weight, axle,
  u haul, sheetrock, mulch, firewood, hay, livestock, atv, short bed, long bed, in the bed, rig
terrain: >-
  snow, ice, icy, winter, rain, mud, gravel, dirt road, off road, all wheel, four wheel, awd, wheel
  drive, traction, ground clearance, weather, hills, mountain, tires, terrain, slippery, potholes,
  plow, sleet, storm, blizzard, unpaved, back roads, rough roads, steep, skid, slide, grip, road
  conditions, flooded road, climate, paved, pavement, ruts, washboard, slick, sand, muddy, roads
  like, chains, four by four, 4x4, get stuck, been stuck
technology: >-
  tech, technology, bluetooth, carplay, car play, android auto, navigation, gps, touchscreen,
  screen, infotainment, stereo, sound system, speakers, audio, usb, wireless, camera, gadget, hands
  free, remote start, smart home, cruise control, phone, bells and whistles, electronics, take
  calls, podcast, app, voice control, display, buttons, knobs, menus, software, hotspot, keyless,
  adaptive cruise, tech savvy, iphone, android, radio, stream, spotify, maps, tablet, computer,
  dashcam, self driving, wireless charger, pair
comfort: >-
  comfort, comfy, heated seats, leather, lumbar, smooth ride, ride quality, climate control, air
  conditioning, ventilated, cabin, suspension, plush, cushion, comfortable, interior, temperature,
  heater, warm, cozy, cloth, upholstery, supportive, road noise, bumpy, long drives, heated wheel,
  dual zone, massage, soft ride, stiff, cushy, seat warmer, ac, wind noise, driving position,
  armrest
performance: >-
  performance, horsepower, power, acceleration, accelerate, torque, turbo, engine, handling, sporty,
  speed, v6, v8, fun to drive, merge, zero to sixty, punch, cornering, manual, stick shift,
  steering, enthusiast, pickup and go, zippy, peppy, quick off, passing power, fast car, responsive,
  throttle, sport mode, gearbox, driving style, thrill, spirited, oomph, lead foot, gutless,
  sluggish, muscle, cylinder, twisty, on ramp, get up and go, kick, automatic or, fast, track, rev
current_home: >-
  live now, currently live, living currently, current home, current house, current place, current
  apartment, your place, your apartment, renting, rent or own, own or rent, lease, landlord, living
  situation, moving from, where you live, where you are now, old place, old house, place you're in,
  house you're in, home you have, where do you live, where are you living, staying now, give notice,
  your rent, local, from around here, cramped, outgrown, your condo, apartment, where you are, you
  live, your building, month to month lease, where is home, living with your, sublet
home_sale: >-
  sell your, home to sell, house to sell, place to sell, sell first, need to sell, have to sell,
  contingent, contingency, listed your, under contract, bridge loan, two mortgages, proceeds, sale
  of your, sale going, yours sell, yours sold, on the market, your buyer, escrow, tied up in,
  closing on your, sold your, unload, sell before, selling, yours listed, offers on yours, has it
  sold, carry both, buyer lined up, sale, getting showings
neighborhood: >-
  neighborhood, neighbourhood, area, location, located, neighbor, community, walkable, walking
  distance, downtown, restaurants, part of town, side of town, cul de sac, suburb, amenities,
  nearby, close to, park, grocery store, zip code, block, street, town, side of the city, urban,
  rural, coffee shop, cafe, church, library, hospital, walk to, nightlife, up and coming,
  subdivision, surroundings, what's around, walkability, stroll, parts of the city, countryside, out
  in the country, waterfront, around here, near the, to shops, and shops
schools: >-
  school, district, elementary, kindergarten, daycare, preschool, teacher, education, grade, campus,
  homeschool, catchment, enroll, enrollment, school zone, school year, test scores, classroom,
  tuition, college, school bus, principal, high school, middle school, private school, public
  school, montessori, pta, iep, semester
layout: >-
  bedroom, bathroom, bath, beds, square feet, square foot, square footage, floor plan, floorplan,
  layout, open concept, open plan, how much space, how much room, living room, primary suite,
  master, en suite, ensuite, spacious, playroom, nursery, spare room, extra room, bonus room, dining
  room, family room, own room, size, bigger, smaller, rooms, flow, upstairs, downstairs, two story,
  half bath, share a room, split level, hallway, laundry, loft, powder room, footage, foyer
kitchen: >-
  kitchen, cook, bake, chef, counter, countertop, appliance, island, stove, oven, pantry, granite,
  quartz, cabinets, dishwasher, fridge, meals, dinner prep, range hood, burners, sink, gourmet, eat
  in, breakfast bar, foodie, recipes, cooktop, induction, microwave, refrigerator, galley, meal
  prep, prep space, takeout, makes dinner, freezer, backsplash
outdoor_space: >-
  yard, backyard, garden, patio, deck, porch, balcony, lawn, fence, pool, acre, outdoor space,
  outside space, terrace, grill, barbecue, lot size, trees, vegetables, plants, tomatoes, flowers,
  grass, acreage, fire pit, hot tub, swing set, play outside, courtyard, rooftop, shade, green
  thumb, gardener, raised beds, roses, trampoline, out back, sandbox, shed out back, gazebo,
  veranda, outside at home, greenhouse, big a lot
home_office: >-
  office, home office, work from home, remote, study, den, workspace, desk, zoom, video calls,
  internet, fiber, studio, telecommute, hybrid schedule, meetings, conference calls, calls all day,
  work at home, place to work, door that closes, broadband, home based, work out of the house, nook,
  video, teams calls, laptop, monitors, wfh, work remotely
noise: >-
  noise, quiet, loud, peaceful, peace and quiet, privacy, private, soundproof, light sleeper, busy
  street, busy road, secluded, hear the, sleep, barking, thin walls, shared walls, sirens, flight
  path, airport, train tracks, racket, silence, tranquil, calm, nosy, overlooked, double pane,
  stomping, overhead planes, silent, tucked away, awake, peace, share a wall, intrusive, honking,
  the sound, to sound, airplane
renovation: >-
  renovate, renovation, remodel, fixer, fixer upper, move in ready, turnkey, turn key, project, diy,
  update, redo, redone, contractor, needs work, sweat equity, cosmetic, add on, addition, knock
  down, knock out a wall, gut it, rehab, flip, fix up, fix it up, repaint, improvements, permits,
  make it your own, ready to move in, construction work, wallpaper, hammer, extension, rip out, tear
  out, gut job, needs love, tlc, refinish, overhaul, modernize
rental_income: >-
  rent out, rent it out, rental, tenant, income, airbnb, cash flow, cap rate, duplex, investor,
  investment property, adu, roommate, yield, vacancy, renter, lease it, lease out, being a landlord,
  be a landlord, return on, roi, occupancy, short term rental, property manager, rent roll, second
  unit, house hack, passive income, portfolio, lodger, boarder, vrbo, units, vacant, charge for the,
  pay for itself, triplex, fourplex, mother in law suite, noi
guests: >-
  guest, visitor, visit, entertain, host, people over, friends over, company over, stay over,
  holidays, thanksgiving, gathering, dinner party, drop by, fly in, overnight, sleepover, guest
  room, out of town, have over, get together, reunion, socialize, crowd, barbecues, folks over, come
  to stay, spend the night, game night, christmas dinner, stay with you, houseguest, sofa bed,
  potluck, a party, your parties, parties get
greeting: >-
  hi, hello, hey, howdy, hiya, good morning, good afternoon, good evening, welcome, nice to meet,
  pleasure to meet, my name is, greetings, thanks for coming
farewell: >-
  bye, goodbye, take care, good luck, have a good, have a great, have a nice, have a wonderful, see
  you, talk soon, so long, best of luck, doing business, thanks anyway, for your time, for your
  interest, good night, drive safe
paraphrase: >-
  sounds like, seems like, what i'm hearing, i'm hearing, you're saying, you said, you mentioned,
  you told me, if i understand, let me make sure, in other words, to recap, to sum up, summarize, so
  you, i heard, you brought up, i gather, i sense
empathy: >-
  i understand, i get it, i get that, i hear you, i can understand, totally understand, completely
  understand, do understand, understandable, sorry to hear, that must, i can imagine, can't imagine,
  makes sense, don't blame you, i feel you, frustrating, stressful, that's rough, that's tough, been
  there, i can see why, i can appreciate, i know how, sympathize, i respect, i realize, where you're
  coming from, i appreciate your, i appreciate that
praise: >-
  great, excellent, perfect, amazing, wonderful, fantastic, awesome, beautiful, gorgeous, lovely,
  pristine, immaculate, mint, spotless, flawless, superb, terrific, top notch, like new, brand new,
  spacious, roomy, solid, sturdy, clean, well kept, well maintained, upgraded, updated, replaced,
  quality, stunning, incredible, exceptional, rare
low_bid: >-
  too low, bit low, little low, pretty low, so low, that low, way low, kind of low, low for, low
  side, bit lower than, little lower than, lowball, low ball, too little, not enough, unacceptable,
  less than half, losing money, take a loss, at a loss, giving it away, too much off, too far, worth
  more, bit more than, little more than, below my cost, big drop, too steep
minimum: >-
  lowest, as low as, best i can, best i could, best we can, best price, bottom line, bottom dollar,
  rock bottom, minimum, firm, my floor, any lower, go lower, go below, go under, no lower, no less,
  not negotiable, stick with, stick to, stand by, budge, least i
refusal: >-
  can't do, can't go, can't take, can't accept, can't come, can't sell, can't let, couldn't do,
  couldn't go, couldn't take, couldn't accept, won't work, doesn't work, not going to work, no way,
  no can do, won't go, won't take, not willing, not able, unable, have to pass, decline
number_request: >-
  have in mind, your offer, best offer, make an offer, make me an offer, go up, go higher, any
  higher, bit higher, little higher, bump it, do better, your budget, willing to pay, looking to
  pay, looking to spend, hoping to pay, you afford, you offer, your number, what price, what number,
  how high, your max, price range, were you thinking, counter, you come up, come up to, come up a,
  come up some, raise your offer, raise it, how much lower, how low, willing to offer, name a price,
  name your price, give me a number, throw out a number, meet me closer
extra: >-
  throw in, threw in, toss in, include, for free, free, no charge, on the house, on me, on us,
  waive, cover the, pay for the, pay the, deliver, sweeten, no extra cost, at no cost, fill the
  tank, full tank
condition_on_buyer: >-
  if you can, if you pay, if you sign, if you pick, if you come, if you take, if you buy, if you
  agree, if you commit, if you are willing, if you do, if you finance, if you close, if we close, as
  long as, provided, in exchange, in return, on the condition, only if, assuming you, but you, you
  would have to, you will have to
agreement: >-
  deal, it's a deal, you got a deal, have a deal, sold, agreed, i accept, i'll take it, i'll take
  that, i can do that, that works, works for me, that will work, sounds good, sounds fair, sounds
  great, sounds reasonable, fair enough, you got it, it's yours, done, acceptable, live with that
closing: >-
  do we have a deal, paperwork, write it up, write up, sign, ready to, move forward, go ahead, wrap
  this up, wrap it up, shake on, earn your business, make it official, take it home, drive it home,
  work for you, how does that sound, what do you say, lock it in, get this done, close this, seal
  the deal, finalize, contract
rival_buyer: >-
  other buyers, another buyer, other offers, another offer, other people, someone else, somebody
  else, another couple, another customer, another person, others interested, people interested, lot
  of interest, multiple offers, coming to look, coming to see, coming later, coming by, lined up,
  waiting list, bidding war, inquiries, interested parties, next buyer, next person
ultimatum: >-
  final offer, last offer, take it or leave it, last chance, now or never, today only, only today,
  only good, expires, won't last, go fast, go quick, going fast, be gone, act now, act fast, decide
  now, right now, miss out, regret, running out, last one, off the table, first come, walk out, walk
  away, price goes up
abuse: >-
  stupid, idiot, moron, dumb, cheap, cheapskate, broke, ridiculous, joke, kidding, crazy, insane,
  nuts, delusional, clueless, pathetic, loser, waste my time, waste of time, shut up, get lost, get
  real, are you serious, insulting, hell, damn, fuck, shit, ass, bullshit, tire kicker, out of your
  mind, dreaming, absurd, laughable
