title: 2026 Halden Harbor Minivan
noun: van
list_price: 4150000
floor_price: 3680000
facts:
  - id: sliding-doors
    label: Power sliding doors
    sentence: Both power sliding doors open with a wave of your foot.
    topics: [parking, accessibility]
    keywords: [sliding doors, sliding door, doors slide, power doors, hands free, wave of your foot, automatic doors, wave your foot, doors open themselves, doors open by themselves]
  - id: child-seats
    label: Seats 8, fits 5 child seats
    sentence: It seats eight and has anchors for five child seats.
    topics: [seating, family]
    keywords: [seats eight, eight seats, eight passengers, eight people, anchors, five child seats, five car seats, third row, three rows]
  - id: washable
    label: Wipe-clean seats, vacuum
    sentence: The upholstery wipes clean, and there is a built-in vacuum.
    topics: [comfort, maintenance, pets]
    keywords: [wipes clean, wipe clean, wipe down, wipes off, washable, stain resistant, stain proof, easy to clean, vacuum, wipe right off, wipes right off, wipe right down]
  - id: rear-climate
    label: Rear air conditioning
    sentence: The back has its own air conditioning, with vents in every row.
    topics: [comfort, pets]
    keywords: [air conditioning, rear air, rear ac, own ac, own a c, own air, cold air, stay cool, keeps them cool, rear climate, climate control, vents, own thermostat, three zone, a c in the back, ac in the back, air in the back, cool in the back]
  - id: stowing-seats
    label: Seats fold into the floor
    sentence: The rear seats fold into the floor and leave a flat cargo bay.
    topics: [storage]
    keywords: [fold into the floor, fold flat, seats fold, fold down, stow, cargo bay, flat floor, cargo space, cargo room, seats disappear, seats drop into]
  - id: safety-rating
    label: Top safety rating
    sentence: It has the top safety rating and automatic braking.
    topics: [safety]
    keywords: [safety rating, top safety, crash test, safety pick, automatic braking, emergency braking, five star]
  - id: mpg
    label: 35 mpg hybrid
    sentence: It is a hybrid that gets 35 miles per gallon.
    topics: [fuel_economy, running_costs]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, fuel efficient, good on gas, great on gas, it is a hybrid]
    quantity: {value: 35, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
  - id: warranty
    label: 5-year warranty
    sentence: It has a five-year warranty.
    topics: [warranty, reliability]
    keywords: [warranty, covered for five years]
    quantity: {value: 5, units: [year warranty, years of warranty, years warranty]}
limitations:
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive, 4wd]}
  - {id: rear-screens, label: No rear video screens, topics: [technology], keywords: [screens, video screens, rear screens, entertainment system, dvd player, tv screens, movie screens]}
financing: {annual_rate_percent: 5.4, term_months: 72, down_payment: 600000}
trade_in_value: 700000
add_ons:
  - {id: roof-box, label: Roof cargo box, cost: 55000, topics: [storage, hobbies], keywords: [roof box, cargo box, roof rack, roof carrier]}
  - {id: first-service, label: First year of service, cost: 35000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
  - {id: floor-mats, label: All-weather mats, cost: 22000, topics: [comfort, pets], keywords: [mats, floor liners, cargo liner]}
add_on_allowance: 90000
