title: 2026 Merriton Regent
noun: car
list_price: 6350000
floor_price: 5600000
facts:
  - id: quiet-cabin
    label: Soundproofed cabin
    sentence: Double glass and noise canceling make the cabin nearly silent.
    topics: [comfort]
    keywords: [double glass, double pane, acoustic glass, noise canceling, noise cancellation, soundproof, soundproofed, silent, quiet, quietest, double glazed, sound insulation]
  - id: legroom
    label: 44 inches of rear legroom
    sentence: The back seat has 44 inches of legroom.
    topics: [seating]
    keywords: [legroom, leg room, long wheelbase, stretch out, roomy back seat]
    quantity: {value: 44, units: [inches of legroom, inches of leg room, inches of rear legroom]}
  - id: massage-seats
    label: Massaging lumbar seats
    sentence: The front seats have heat, massage and adjustable lumbar support.
    topics: [comfort, accessibility]
    keywords: [massage, massaging, lumbar, back support, heated seats, orthopedic]
  - id: valet-service
    label: Service pickup with loaner
    sentence: For service, a valet collects the car and leaves you a loaner.
    topics: [maintenance]
    keywords: [valet, loaner, pick it up, pick up the car, collects the car, service pickup, concierge, we come to you, pick the car up, collect the car, we collect it, come and get it]
  - id: alertness
    label: Drowsiness monitor
    sentence: A drowsiness monitor wakes a tired driver and holds the car in its lane.
    topics: [safety, technology]
    keywords: [drowsiness, fatigue monitor, driver monitor, attention monitor, alertness, wakes you, lane keeping, lane assist, in its lane, watches your eyes, drowsy, wake you up, holds the lane]
  - id: warranty
    label: 4-year warranty, any mileage
    sentence: The four-year warranty has no mileage limit and covers commercial use.
    topics: [warranty, reliability]
    keywords: [warranty, no mileage limit, unlimited miles, unlimited mileage, commercial use]
    quantity: {value: 4, units: [year warranty, years of warranty, years warranty]}
  - id: buyback
    label: Guaranteed buyback
    sentence: We guarantee to buy it back for half its price after three years.
    topics: [resale_value]
    keywords: [buy it back, buyback, buy back, guaranteed value, guaranteed resale, holds its value, half its price, buy the car back]
  - id: all-wheel-drive
    label: All-wheel drive
    sentence: It has all-wheel drive.
    topics: [terrain, safety]
    keywords: [all wheel drive, awd, four wheel drive, 4wd, all wheel]
limitations:
  - {id: hybrid, label: Not a hybrid, topics: [fuel_economy], keywords: [hybrid, plug in, electric motor]}
  - {id: self-driving, label: Does not drive itself, topics: [technology], keywords: [self driving, drives itself, drive itself, autopilot]}
financing: {annual_rate_percent: 5.2, term_months: 60, down_payment: 1200000}
trade_in_value: 1400000
add_ons:
  - {id: detailing, label: A year of detailing, cost: 90000, topics: [style, maintenance], keywords: [detailing, car washes, detail package]}
  - {id: window-tint, label: Privacy tint, cost: 55000, topics: [style, comfort], keywords: [tint, tinted windows, privacy glass]}
  - {id: winter-tires, label: Winter tires, cost: 120000, topics: [terrain, safety], keywords: [winter tires, snow tires, set of tires]}
add_on_allowance: 160000
