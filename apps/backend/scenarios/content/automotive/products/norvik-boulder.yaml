title: 2025 Norvik Boulder
noun: truck
list_price: 4400000
floor_price: 3890000
facts:
  - id: winch
    label: Winch and locking axles
    sentence: It has four-wheel drive, locking axles and a factory winch.
    topics: [terrain, performance]
    keywords: [winch, locking axles, lockers, locking differential, four wheel drive, four by four, 4x4, 4wd, low range]
  - id: wading
    label: Wades 32 inches of water
    sentence: With its raised air intake, it wades through 32 inches of water.
    topics: [terrain]
    keywords: [wades, wade, wading, inches of water, feet of water, deep water, through water, air intake, snorkel, fording, water crossing, ground clearance, drive through a creek, cross a creek]
    quantity: {value: 32, units: [inches of water]}
  - id: satellite
    label: Satellite emergency button
    sentence: A satellite emergency button works where phones have no signal.
    topics: [safety, technology]
    keywords: [satellite, emergency button, sos, emergency beacon, call for help, s o s, panic button]
  - id: sleeping-deck
    label: Flat 7-foot sleeping deck
    sentence: The back folds into a flat sleeping deck, seven feet long.
    topics: [storage, comfort]
    keywords: [sleeping deck, sleeping platform, folds flat, fold flat, seats fold, sleep in the back, flat deck, seven feet long, mattress, sleep in it, into a bed, flat bed]
  - id: highway-ride
    label: Quiet on the highway
    sentence: A hard top and independent suspension keep it quiet and steady on pavement.
    topics: [comfort, commute]
    keywords: [hard top, hardtop, independent suspension, quiet, smooth ride, rides smooth, rides like a car, steady on]
  - id: rustproof
    label: Galvanized frame
    sentence: The frame is galvanized, so it resists rust.
    topics: [condition, reliability]
    keywords: [galvanized, rustproof, rust proof, resists rust, rust resistant, rust protection, corrosion, zinc, will not rust, does not rust, rustproofing]
  - id: warranty
    label: 4-year off-road warranty
    sentence: It has a four-year warranty that still applies off road.
    topics: [warranty, reliability]
    keywords: [warranty, covered for four years, covered off road]
    quantity: {value: 4, units: [year warranty, years of warranty, years warranty]}
  - id: mpg
    label: 21 mpg
    sentence: It gets 21 miles per gallon.
    topics: [fuel_economy, running_costs]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, fuel efficient, good on gas, great on gas]
    quantity: {value: 21, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
limitations:
  - {id: third-row, label: No third row, topics: [seating], keywords: [third row, seats seven, seven seats]}
  - {id: removable-roof, label: Roof does not come off, topics: [style], keywords: [removable roof, removable top, roof comes off, top comes off, convertible, soft top]}
financing: {annual_rate_percent: 6.1, term_months: 72, down_payment: 600000}
trade_in_value: 500000
add_ons:
  - {id: roof-rack, label: Roof rack, cost: 70000, topics: [storage, hobbies], keywords: [roof rack, rack, crossbars]}
  - {id: recovery-kit, label: Recovery kit, cost: 35000, topics: [terrain, safety], keywords: [recovery kit, recovery gear, traction boards, tow straps]}
  - {id: first-service, label: First year of service, cost: 42000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
add_on_allowance: 110000
