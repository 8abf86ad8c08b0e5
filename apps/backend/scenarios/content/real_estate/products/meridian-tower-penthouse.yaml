title: Meridian Tower, 3-bed penthouse
noun: penthouse
list_price: 138000000
floor_price: 122000000
facts:
  - id: layout
    label: 3 bed, whole top floor
    sentence: It has three bedrooms and takes up the whole top floor.
    topics: [layout, guests, noise]
    keywords: [three bedrooms, three bedroom, three bed, whole top floor, entire top floor, whole floor, entire floor, full floor, nobody above you, no one above you, floor to yourself]
    quantity: {value: 3, units: [bedrooms, bedroom, bed]}
  - id: elevator
    label: Private keyed elevator
    sentence: A private elevator runs from the gated garage straight to your own foyer.
    topics: [safety, accessibility, parking]
    keywords: [elevator, garage, foyer, private entrance, keyed, private lift, skip the lobby, never touch the lobby]
  - id: concierge
    label: 24-hour concierge
    sentence: A concierge is on duty around the clock, and screens every visitor.
    topics: [safety, maintenance]
    keywords: [concierge, doorman, front desk, around the clock, security, screens every visitor, screens everybody, screens everyone, screens visitors]
  - id: view
    label: Protected harbor view
    sentence: The building owns the air rights, so the harbor view can never be blocked.
    topics: [style, resale_value]
    keywords: [air rights, harbor view, protected view, view is protected, never be blocked, unobstructed, nobody can build, no one can build, can not be blocked, view is permanent, view is guaranteed]
  - id: terrace
    label: Wraparound terrace
    sentence: The terrace wraps around three sides, with room for forty guests.
    topics: [outdoor_space, guests]
    keywords: [terrace, wraparound, wrap around, balcony, outdoor space]
  - id: gallery
    label: Climate-controlled gallery
    sentence: There is a forty-foot gallery wall, with humidity control and filtered glass.
    topics: [style, storage, hobbies]
    keywords: [gallery, humidity, climate control, climate controlled, filtered glass, wall space, museum, uv glass, uv protection, art wall]
  - id: reserves
    label: Audited, funded reserves
    sentence: The reserves are audited and fully funded, and there has never been a special assessment.
    topics: [condition, running_costs]
    keywords: [reserves, reserve fund, audited, fully funded, assessment, financials]
  - id: dues
    label: Dues $1,650 a month
    sentence: The dues are $1,650 a month, including heat and valet service.
    topics: [running_costs, monthly_payment]
    keywords: [dues, hoa, monthly fee, condo fee, association fee, valet]
  - id: kitchen
    label: Chef's kitchen
    sentence: The chef's kitchen has a catering pantry and a wine room.
    topics: [kitchen, guests]
    keywords: [chef's kitchen, chef kitchen, gourmet kitchen, catering, pantry, wine room]
limitations:
  - {id: pool, label: No pool, topics: [hobbies], keywords: [pool]}
  - {id: fireplace, label: No fireplace, topics: [style], keywords: [fireplace]}
  - {id: rentals, label: No subletting, topics: [rental_income], keywords: [subletting, sublet, short term rentals]}
financing: {annual_rate_percent: 6.5, term_months: 360, down_payment: 41400000}
add_ons:
  - {id: closing-credit, label: Closing cost credit, cost: 1200000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: parking-space, label: Second parking space, cost: 1000000, topics: [parking, guests], keywords: [second parking, extra parking, second space, extra space]}
  - {id: movers, label: Specialist movers, cost: 500000, topics: [timeline, storage], keywords: [movers, moving service, moving costs, moving company]}
add_on_allowance: 1700000
