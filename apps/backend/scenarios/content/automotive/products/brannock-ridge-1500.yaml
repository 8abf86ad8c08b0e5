title: 2024 Brannock Ridge 1500
noun: truck
list_price: 3850000
floor_price: 3400000
facts:
  - id: towing
    label: Tows 9,200 lb
    sentence: It tows 9,200 pounds with the factory tow package.
    topics: [towing, performance]
    keywords: [tows, can tow, will tow, tow package, towing package, towing capacity, tow rating, rated to tow, rated for, can pull]
    quantity: {value: 9200, units: [pounds, lb, lbs]}
  - id: warranty
    label: 4-year powertrain warranty
    sentence: The engine and transmission have a four-year warranty.
    topics: [warranty, reliability]
    keywords: [warranty, powertrain]
    quantity: {value: 4, units: [year warranty, year powertrain, years of warranty]}
  - id: loaner
    label: Loaner during repairs
    sentence: You get a loaner truck whenever it is in our shop.
    topics: [maintenance, reliability]
    keywords: [loaner, loan you a truck, courtesy truck, replacement truck, lend you a truck, loan truck, truck to use]
  - id: no-fees
    label: No dealer fees
    sentence: There are no dealer fees, and the price goes in writing.
    topics: [running_costs, past_experience]
    keywords: [no dealer fees, no fees, no hidden fees, no extra fees, in writing, no surprises, no added fees, zero fees, no junk fees, no doc fee]
  - id: crew-cab
    label: Crew cab, seats 5
    sentence: It is a crew cab that seats five adults.
    topics: [seating]
    keywords: [crew cab, seats five, five adults, four doors, four door, room for five, fits five]
  - id: four-wheel-drive
    label: Four-wheel drive
    sentence: It has four-wheel drive with a locking rear axle.
    topics: [terrain]
    keywords: [four wheel drive, four by four, 4x4, 4wd, locking rear]
  - id: mileage
    label: 27,000 miles
    sentence: It has 27,000 miles on it and was never a fleet truck.
    topics: [condition]
    keywords: [miles on it, low miles, low mileage, odometer, fleet truck]
    quantity: {value: 27000, units: [miles on it, miles on the clock]}
  - id: ready-today
    label: Ready today
    sentence: It is in stock and ready to work today.
    topics: [timeline]
    keywords: [ready today, ready to go, ready to work, in stock, same day, on the lot]
limitations:
  - {id: diesel, label: "Gas, not diesel", topics: [performance, fuel_economy], keywords: [diesel]}
  - {id: leather, label: No leather, topics: [comfort, style], keywords: [leather]}
financing: {annual_rate_percent: 6.4, term_months: 72, down_payment: 500000}
trade_in_value: 450000
add_ons:
  - {id: bed-liner, label: Spray-in bed liner, cost: 50000, topics: [storage, towing], keywords: [bed liner, bedliner, spray in liner]}
  - {id: ladder-rack, label: Ladder rack, cost: 60000, topics: [work, storage], keywords: [ladder rack, rack]}
  - {id: first-service, label: First year of service, cost: 40000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
add_on_allowance: 90000
