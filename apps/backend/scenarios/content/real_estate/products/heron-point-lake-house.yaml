title: 3 Heron Point, 4-bed lake house
noun: lake house
list_price: 98000000
floor_price: 87000000
facts:
  - id: layout
    label: 4 bed and a bunk room
    sentence: It has four bedrooms, plus a bunk room that sleeps six.
    topics: [layout, guests, family]
    keywords: [four bedrooms, four bedroom, four bed, bunk room, bunks, sleeps, bunk beds, bunkroom]
    quantity: {value: 4, units: [bedrooms, bedroom, bed]}
  - id: dock
    label: Private dock, sandy shore
    sentence: It has a private dock and a shallow, sandy beach.
    topics: [outdoor_space, hobbies]
    keywords: [dock, beach, sandy, shoreline, waterfront, lakefront, boat slip]
  - id: cove
    label: Quiet no-wake cove
    sentence: It is on a no-wake cove, where jet skis and speedboats are banned.
    topics: [noise, neighborhood]
    keywords: [no wake, cove, banned, no jet skis, no speedboats, speed limit, no motorboats, no speed boats, no powerboats]
  - id: elevation
    label: Above the flood line
    sentence: The house stands well above the flood line, so it needs no flood insurance.
    topics: [safety, running_costs, condition]
    keywords: [flood line, flood zone, flood plain, flood insurance, never flooded, high ground, above the water]
  - id: winterized
    label: Winterized, with generator
    sentence: It is fully winterized, with a heat pump and a standby generator.
    topics: [comfort, future_plans]
    keywords: [winterized, insulated, heat pump, generator, year round, four season, all year, backup power, built for winter, built for the winter]
  - id: roof
    label: New metal roof and siding
    sentence: The metal roof and the siding are new, and neither one needs painting.
    topics: [maintenance, condition, renovation]
    keywords: [roof, siding, low maintenance, no painting]
  - id: hospital
    label: 12 minutes to a hospital
    sentence: Lakeview Hospital is twelve minutes away, and it has a cardiac unit.
    topics: [safety, accessibility, neighborhood]
    keywords: [hospital, lakeview, cardiac, emergency room, medical center, doctors, cardiologist, cardiology, heart unit, heart center]
  - id: porch
    label: West-facing screened porch
    sentence: A screened porch faces west, so you get the sunset over the water.
    topics: [style, outdoor_space]
    keywords: [porch, sunset, faces west, west facing, view]
limitations:
  - {id: rentals, label: No short-term rentals, topics: [rental_income], keywords: [short term rentals, short term rental, vacation rental, weekly rentals]}
  - {id: boathouse, label: No boathouse, topics: [storage], keywords: [boathouse, boat house]}
  - {id: sewer, label: No town sewer, topics: [maintenance], keywords: [sewer]}
financing: {annual_rate_percent: 6.5, term_months: 360, down_payment: 30000000}
add_ons:
  - {id: boat, label: Owner's fishing boat, cost: 900000, topics: [hobbies, outdoor_space], keywords: [fishing boat, the boat, owner's boat]}
  - {id: furniture, label: All the furniture, cost: 800000, topics: [guests, layout, style], keywords: [furniture, furnished, furnishings]}
  - {id: home-warranty, label: Two-year home warranty, cost: 180000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
add_on_allowance: 1200000
