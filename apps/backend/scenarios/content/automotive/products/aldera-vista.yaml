title: 2025 Aldera Vista
noun: car
list_price: 2980000
floor_price: 2620000
facts:
  - id: seat-height
    label: Hip-height seats
    sentence: The seats are at hip height and the doors open wide, so it is easy to get in and out.
    topics: [accessibility, comfort, seating]
    keywords: [hip height, seat height, doors open wide, wide doors, easy to get in, slide right in, sits higher, hip level, higher seat, seat is higher, chair height, easy to get out]
  - id: buttons
    label: Real knobs and buttons
    sentence: The heat and the radio use real knobs and buttons.
    topics: [technology]
    keywords: [knobs, buttons, physical controls, simple controls, dials, real switches, knob]
  - id: blind-spot
    label: Blind-spot warning
    sentence: It has blind-spot warning and a backup camera.
    topics: [safety, parking]
    keywords: [blind spot, backup camera, back up camera, rear camera, parking sensors]
  - id: liftgate
    label: Power liftgate, low floor
    sentence: It has a power liftgate and a low, flat cargo floor.
    topics: [storage, accessibility]
    keywords: [liftgate, lift gate, power tailgate, cargo floor, low floor, load floor, flat floor, tailgate opens, power hatch, low loading]
  - id: warranty
    label: 6-year warranty
    sentence: It has a six-year warranty.
    topics: [warranty, reliability]
    keywords: [warranty]
    quantity: {value: 6, units: [year warranty, years of warranty, years warranty]}
  - id: mpg
    label: 32 mpg
    sentence: It gets 32 miles per gallon.
    topics: [fuel_economy, running_costs]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, good on gas]
    quantity: {value: 32, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
  - id: return-policy
    label: 7-day return
    sentence: You can return it within seven days for a full refund.
    topics: [warranty, past_experience]
    keywords: [return it, return policy, bring it back, full refund, money back]
limitations:
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive]}
  - {id: spare-tire, label: No spare tire, topics: [maintenance], keywords: [spare tire, spare wheel, a spare]}
financing: {annual_rate_percent: 5.4, term_months: 60, down_payment: 500000}
trade_in_value: 380000
add_ons:
  - {id: lesson, label: Home delivery and lesson, cost: 15000, topics: [technology, accessibility], keywords: [home delivery, lesson, deliver it, walkthrough]}
  - {id: first-service, label: First year of service, cost: 30000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
  - {id: cargo-liner, label: Cargo liner, cost: 14000, topics: [storage, pets], keywords: [cargo liner, cargo mat, mats]}
add_on_allowance: 50000
