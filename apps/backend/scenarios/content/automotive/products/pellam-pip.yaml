title: 2022 Pellam Pip
noun: car
list_price: 1390000
floor_price: 1220000
facts:
  - id: insurance
    label: Lowest insurance group
    sentence: It is in the lowest insurance group, so it is cheap to insure.
    topics: [running_costs]
    keywords: [insurance group, cheap to insure, cheapest to insure, low insurance, lower insurance, insurance is low, insurance is cheap, less to insure, low premiums, insurance bracket]
  - id: airbags
    label: 8 airbags, auto braking
    sentence: It has eight airbags and automatic emergency braking.
    topics: [safety]
    keywords: [airbags, air bags, automatic braking, emergency braking, auto braking, brakes by itself, brakes itself]
    quantity: {value: 8, units: [airbags, air bags]}
  - id: inspection
    label: Inspected, clean title
    sentence: It has a clean title, and it passed an independent inspection.
    topics: [condition, reliability]
    keywords: [clean title, inspection, inspected, no accidents, clean history, history report, never been wrecked, never flooded, independent mechanic, never been in an accident]
  - id: warranty
    label: 2-year warranty
    sentence: It comes with a two-year warranty.
    topics: [warranty, reliability]
    keywords: [warranty, covered for two years]
    quantity: {value: 2, units: [year warranty, years of warranty, years warranty]}
  - id: first-buyer
    label: No cosigner needed
    sentence: Our first-time buyer program needs no credit history and no cosigner.
    topics: [financing]
    keywords: [first time buyer, buyer program, no cosigner, no co signer, without a cosigner, need a cosigner, no credit history, no credit needed, build your credit, first time buyers, nobody has to cosign]
  - id: teen-mode
    label: Teen mode limits speed
    sentence: Teen mode caps the top speed and sends a driving report to your phone.
    topics: [technology, safety]
    keywords: [teen mode, teen driver, speed limiter, caps the top speed, limits the speed, limit the speed, speed cap, driving report, cap the speed, cap her speed, limit her speed, parental controls]
  - id: hatchback
    label: Fold-flat hatchback
    sentence: It is a hatchback, and the back seats fold flat.
    topics: [storage]
    keywords: [hatchback, hatch, fold flat, folds flat, fold down, seats fold, seats down, cargo space, cargo room]
  - id: mpg
    label: 37 mpg
    sentence: It gets 37 miles per gallon.
    topics: [fuel_economy, commute]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, fuel efficient, good on gas, great on gas]
    quantity: {value: 37, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
  - id: mileage
    label: 52,000 miles
    sentence: It has 52,000 miles on it.
    topics: [condition]
    keywords: [miles on it, low miles, low mileage, odometer]
    quantity: {value: 52000, units: [miles on it, miles on the clock]}
limitations:
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive, 4wd]}
  - {id: navigation, label: No built-in navigation, topics: [technology], keywords: [navigation, gps, built in maps]}
financing: {annual_rate_percent: 7.9, term_months: 60, down_payment: 150000}
trade_in_value: 90000
add_ons:
  - {id: first-service, label: First year of service, cost: 22000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
  - {id: roadside, label: A year of roadside help, cost: 12000, topics: [safety, reliability], keywords: [roadside, towing coverage]}
  - {id: dash-camera, label: Dash camera, cost: 18000, topics: [safety, technology], keywords: [dash camera, dash cam, dashcam]}
add_on_allowance: 40000
