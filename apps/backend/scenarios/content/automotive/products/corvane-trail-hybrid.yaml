title: 2025 Corvane Trail Hybrid
noun: car
list_price: 2600000
floor_price: 2250000
facts:
  - id: mpg
    label: 41 mpg
    sentence: It gets 41 miles per gallon.
    topics: [fuel_economy, running_costs, commute]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, fuel efficient, good on gas, great on gas, it is a hybrid]
    quantity: {value: 41, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
  - id: all-wheel-drive
    label: All-wheel drive
    sentence: It has all-wheel drive for snow and ice.
    topics: [terrain, safety]
    keywords: [all wheel drive, all wheel, awd, four wheel drive]
  - id: safety-rating
    label: Top safety rating
    sentence: It has the top safety rating, with automatic braking and lane keeping.
    topics: [safety]
    keywords: [safety rating, top safety, crash test, safety pick, automatic braking, lane keeping, lane assist, five star, emergency braking]
  - id: warranty
    label: 5-year warranty
    sentence: It has a five-year warranty with roadside assistance, day and night.
    topics: [warranty, reliability]
    keywords: [warranty, roadside, covered for five years]
    quantity: {value: 5, units: [year warranty, years of warranty, years warranty]}
  - id: one-owner
    label: One owner
    sentence: It had one owner, no accidents and a full service record.
    topics: [condition, reliability, maintenance]
    keywords: [one owner, single owner, one previous owner, no accidents, service record, service history, clean history]
  - id: mileage
    label: 18,400 miles
    sentence: It has only 18,400 miles on it.
    topics: [condition, reliability]
    keywords: [miles on it, low miles, low mileage, odometer]
    quantity: {value: 18400, units: [miles on it, miles on the clock]}
  - id: heated-seats
    label: Heated seats
    sentence: The front seats are heated.
    topics: [comfort]
    keywords: [heated seats, heated front seats, seats are heated, seat warmers]
  - id: ready-today
    label: Ready today
    sentence: It is inspected and ready to drive home today.
    topics: [timeline]
    keywords: [ready today, ready to go, ready to drive, in stock, same day, on the lot, available today]
limitations:
  - {id: sunroof, label: No sunroof, topics: [style, comfort], keywords: [sunroof, moonroof, panoramic roof]}
  - {id: remote-start, label: No remote start, topics: [technology, comfort], keywords: [remote start, remote starter]}
  - {id: third-row, label: No third row, topics: [seating], keywords: [third row, seats seven, seven seats]}
financing: {annual_rate_percent: 5.9, term_months: 72, down_payment: 300000}
trade_in_value: 80000
add_ons:
  - {id: first-service, label: First year of service, cost: 30000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
  - {id: winter-tires, label: Winter tires, cost: 45000, topics: [terrain, safety], keywords: [winter tires, snow tires, new tires, set of tires]}
  - {id: floor-mats, label: All-weather mats, cost: 12000, topics: [comfort, pets], keywords: [mats, floor liners]}
add_on_allowance: 60000
