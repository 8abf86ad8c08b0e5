title: 2024 Brannock Courier Van
noun: van
list_price: 3350000
floor_price: 2960000
facts:
  - id: high-roof
    label: Stand-up high roof
    sentence: It has a high roof, so you can stand up straight in the back.
    topics: [accessibility, comfort, storage]
    keywords: [high roof, tall roof, stand up, standing height, stand upright, headroom, head room, walk right in, stand inside, standing room, stand straight]
  - id: cooled-cargo
    label: Cooled cargo area
    sentence: The cargo area is insulated and has its own air conditioning.
    topics: [storage, comfort]
    keywords: [insulated, insulation, air conditioning, air conditioned, own ac, own a c, refrigerated, cooled, climate control, stays cool, stays cold, temperature controlled, refrigeration, keeps them cool, keeps them cold, chilled]
  - id: deadbolts
    label: Deadbolts and alarm
    sentence: The cargo doors have steel deadbolts and an alarm that rings your phone.
    topics: [safety, parking]
    keywords: [deadbolts, dead bolts, deadbolt, alarm, steel locks, security system, anti theft, dead bolt, heavy duty locks, security locks]
  - id: cameras
    label: Cameras on all sides
    sentence: It has cameras on all sides and parking sensors.
    topics: [parking, technology, safety]
    keywords: [cameras, backup camera, back up camera, rear camera, parking sensors, surround view, 360 camera]
  - id: payload
    label: Carries 3,600 lb
    sentence: It carries a payload of 3,600 pounds.
    topics: [towing, performance]
    keywords: [payload, can carry, can haul, load rating, rated for]
    quantity: {value: 3600, units: [pounds, lb, lbs]}
  - id: warranty
    label: 5-year transferable warranty
    sentence: It has a five-year warranty that transfers to the next owner.
    topics: [warranty, reliability, resale_value]
    keywords: [warranty, transferable, transfers, covered for five years]
    quantity: {value: 5, units: [year warranty, years of warranty, years warranty]}
  - id: night-service
    label: Overnight service
    sentence: Our shop does service overnight, so you have it back by morning.
    topics: [maintenance]
    keywords: [overnight service, service overnight, night service, service at night, service it overnight, back by morning, after hours, while you sleep, serviced overnight, serviced at night]
  - id: deferred-payment
    label: No payments for 90 days
    sentence: Business buyers make no payments for the first ninety days.
    topics: [financing, monthly_payment]
    keywords: [no payments, no payment for, ninety days, 90 days, deferred, defer, first payment, pay nothing, for three months, three months without, start paying, payment holiday, first three months, not pay anything, nothing to pay, nothing due]
limitations:
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive, 4wd]}
  - {id: back-seat, label: No back seat, topics: [seating], keywords: [back seat, rear seats, second row, third seat]}
  - {id: diesel, label: "Gas, not diesel", topics: [performance, fuel_economy], keywords: [diesel]}
financing: {annual_rate_percent: 6.9, term_months: 60, down_payment: 400000}
trade_in_value: 300000
add_ons:
  - {id: shelving, label: Steel shelving, cost: 65000, topics: [storage, work], keywords: [shelving, shelves, racks, bins]}
  - {id: lettering, label: Business lettering, cost: 45000, topics: [style, work], keywords: [lettering, logo, decals, signage, wrap, lettered, name on the side, name painted]}
  - {id: first-service, label: First year of service, cost: 38000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
add_on_allowance: 90000
