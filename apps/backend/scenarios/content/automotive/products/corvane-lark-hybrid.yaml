title: 2023 Corvane Lark Hybrid
noun: car
list_price: 1980000
floor_price: 1750000
facts:
  - id: mpg
    label: 52 mpg
    sentence: It gets 52 miles per gallon.
    topics: [fuel_economy, running_costs, commute]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, fuel efficient, good on gas, great on gas]
    quantity: {value: 52, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
  - id: battery
    label: New hybrid battery
    sentence: The hybrid battery was replaced with a new one last month.
    topics: [reliability, condition]
    keywords: [battery was replaced, new battery, new hybrid battery, replaced the battery, battery is new, battery is brand new, fresh battery, battery has been replaced, battery was just replaced, put in a battery]
  - id: warranty
    label: 3-year warranty
    sentence: It has a three-year warranty with no deductible.
    topics: [warranty, maintenance, reliability]
    keywords: [warranty, no deductible, zero deductible, covered for three years, bumper to bumper]
    quantity: {value: 3, units: [year warranty, years of warranty, years warranty]}
  - id: fixed-rate
    label: Rate locked at signing
    sentence: The rate is locked before you sign, and it never changes.
    topics: [financing, past_experience]
    keywords: [rate is locked, locked rate, lock the rate, locked in, fixed rate, rate is fixed, loan is final, financing is final, in writing, rate cannot change, rate will not change, rate never changes, rate is final]
  - id: rideshare
    label: Rideshare certified
    sentence: It is rideshare certified, so every driving app accepts it.
    topics: [work]
    keywords: [rideshare certified, ride share certified, certified, approved for rideshare, qualifies for rideshare, app accepts, apps accept, rideshare approved, approved for the app, qualifies for the app]
  - id: back-seat
    label: Roomy back seat
    sentence: The back seat has legroom for three adults.
    topics: [seating, comfort]
    keywords: [legroom, leg room, three adults, roomy, big back seat]
  - id: mileage
    label: 44,000 miles
    sentence: It has 44,000 miles on it.
    topics: [condition]
    keywords: [miles on it, low miles, low mileage, odometer]
    quantity: {value: 44000, units: [miles on it, miles on the clock]}
  - id: ready-today
    label: Ready today
    sentence: It is ready to drive home today, with plates and title in your name.
    topics: [timeline]
    keywords: [ready today, ready to go, ready to drive, ready to work, in stock, same day, on the lot, plates and title, title in your name]
limitations:
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive, 4wd]}
  - {id: leather, label: No leather, topics: [comfort, style], keywords: [leather]}
  - {id: heated-seats, label: No heated seats, topics: [comfort], keywords: [heated seats, seat warmers, seats are heated]}
financing: {annual_rate_percent: 6.9, term_months: 60, down_payment: 250000}
trade_in_value: 180000
add_ons:
  - {id: first-service, label: First year of service, cost: 28000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
  - {id: seat-covers, label: Seat covers, cost: 16000, topics: [comfort, seating], keywords: [seat covers, covers for the seats]}
  - {id: car-washes, label: A year of car washes, cost: 22000, topics: [style, work], keywords: [car washes, free washes, wash pass, detailing]}
add_on_allowance: 50000
