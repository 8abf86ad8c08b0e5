title: 9 Quarry Row, 3-bed townhouse
noun: townhouse
list_price: 36900000
floor_price: 33400000
facts:
  - id: layout
    label: 3 bed, 2.5 bath
    sentence: It has three bedrooms, all on the top floor, and two and a half baths.
    topics: [layout, family, guests]
    keywords: [three bedrooms, three bedroom, three bed, half baths, own room, own bedroom, room each, bedroom each, room of their own, rooms of their own]
    quantity: {value: 3, units: [bedrooms, bedroom, bed]}
  - id: end-unit
    label: End unit, triple glazing
    sentence: It is an end unit with triple-pane windows and blackout shades.
    topics: [noise]
    keywords: [end unit, triple pane, triple glazed, triple glazing, blackout, one shared wall, soundproof, black out shades, black out blinds, corner unit]
  - id: exterior
    label: Outside upkeep covered
    sentence: The association takes care of the lawn, the snow and the roof.
    topics: [maintenance, outdoor_space]
    keywords: [association takes care, association handles, association covers, lawn, snow, roof, exterior, landscaping, yard work, low maintenance]
  - id: dues
    label: Dues $180, fixed 3 years
    sentence: The dues are $180 a month, fixed for the next three years.
    topics: [running_costs, monthly_payment]
    keywords: [dues, hoa fee, association fee, monthly fee, fixed for, locked for three years, locked in for three years]
  - id: school
    label: Walk to Linden Elementary
    sentence: Linden Elementary is a five-minute walk, with a playground on the way.
    topics: [schools, neighborhood, family]
    keywords: [linden, elementary, school, playground]
  - id: garage
    label: Attached garage and alarm
    sentence: It has an attached garage and a monitored alarm that you can check from your phone.
    topics: [parking, safety, storage]
    keywords: [garage, alarm, security system, monitored, cameras]
  - id: airport
    label: 15 minutes to the airport
    sentence: The airport is fifteen minutes away, straight down the parkway.
    topics: [commute, work]
    keywords: [airport, parkway, highway, terminal]
  - id: vacant
    label: Vacant, closes in 3 weeks
    sentence: It is vacant and freshly painted, so you could close in three weeks.
    topics: [timeline, renovation, condition]
    keywords: [vacant, empty, freshly painted, fresh paint, three weeks, move in ready, quick close, close quickly, close fast, move in right away, ready to move in, close this month, keys in three weeks]
  - id: leasing
    label: Leasing allowed
    sentence: The bylaws let you rent it out, and the one next door leases for $2,700 a month.
    topics: [rental_income, resale_value, future_plans]
    keywords: [rent it out, lease it, leases for, rents for, leasing, rentals are allowed, bylaws, tenant, lease it out, allowed to rent, renting is allowed, allows rentals, allows renting]
limitations:
  - {id: yard, label: No private yard, topics: [outdoor_space], keywords: [private yard, backyard, back yard, fenced yard]}
  - {id: basement, label: No basement, topics: [storage], keywords: [basement, cellar]}
  - {id: fireplace, label: No fireplace, topics: [style], keywords: [fireplace]}
financing: {annual_rate_percent: 6.25, term_months: 360, down_payment: 5500000}
add_ons:
  - {id: home-warranty, label: One-year home warranty, cost: 70000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
  - {id: closing-credit, label: Closing cost credit, cost: 350000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: furniture, label: Staging furniture, cost: 280000, topics: [layout, style], keywords: [furniture, furnished, furnishings]}
add_on_allowance: 450000
