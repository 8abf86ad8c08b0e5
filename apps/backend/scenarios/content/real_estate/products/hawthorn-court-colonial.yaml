title: 7 Hawthorn Court, 4-bed colonial
noun: house
list_price: 68500000
floor_price: 61900000
facts:
  - id: layout
    label: 4 bed, 3 bath
    sentence: It has four bedrooms and three full bathrooms.
    topics: [layout, family, guests]
    keywords: [four bedrooms, four bedroom, four bed, three bathrooms, three bath, three full, own room, own bedroom, room of her own, her own door, four beds]
    quantity: {value: 4, units: [bedrooms, bedroom, bed]}
  - id: schools
    label: Top-rated school district
    sentence: It is in the Westbrook school district, the best rated in the county.
    topics: [schools, resale_value]
    keywords: [westbrook, school district, district, schools, high school, best rated, top rated]
  - id: yard
    label: Fenced half-acre yard
    sentence: The back yard is a level half acre, fenced all the way around.
    topics: [outdoor_space, pets, safety]
    keywords: [yard, backyard, half acre, half an acre, fenced, fence]
  - id: court
    label: No through traffic
    sentence: It is on a cul-de-sac with sidewalks and no through traffic.
    topics: [safety, neighborhood, noise]
    keywords: [cul de sac, dead end, sidewalks, no through traffic, no traffic, quiet street, zero through traffic, zero traffic, hardly any cars]
  - id: basement
    label: Soundproofed basement room
    sentence: The basement has a soundproofed room that the owner built for his drums.
    topics: [noise, home_office, hobbies]
    keywords: [soundproofed, soundproof, soundproofing, sound proof, basement, music room, drums, studio]
  - id: high-ground
    label: High ground, never flooded
    sentence: It sits on high ground, outside the flood zone, and has never taken in water.
    topics: [condition, safety]
    keywords: [high ground, flood zone, flood plain, never flooded, on a hill, never taken in water, bone dry, never taken water, never had water, never floods, top of the hill, higher ground]
  - id: solar
    label: Solar, bills near $60
    sentence: The solar panels are paid off, and the power bill is about $60 a month.
    topics: [running_costs]
    keywords: [solar, panels, power bill, electric bill, energy bill, utility bills, energy efficient]
  - id: kitchen
    label: New kitchen, seats 12
    sentence: The kitchen was redone last year, and opens onto a dining room that seats twelve.
    topics: [kitchen, guests, renovation]
    keywords: [new kitchen, kitchen was redone, remodeled kitchen, renovated kitchen, updated kitchen, dining room, seats twelve, open plan]
  - id: closing
    label: Flexible closing date
    sentence: The owners can wait up to four months to close, on whatever date suits you.
    topics: [timeline, home_sale]
    keywords: [flexible closing, flexible on, closing date, four months, owners can wait, sellers can wait, whatever date, pick the date, long closing, owners will wait, sellers will wait, they will wait, closing is flexible, close whenever]
limitations:
  - {id: pool, label: No pool, topics: [outdoor_space], keywords: [pool]}
  - {id: transit, label: No train nearby, topics: [commute], keywords: [train, station, subway, public transit]}
  - {id: downstairs-bedroom, label: No ground-floor bedroom, topics: [accessibility], keywords: [ground floor bedroom, downstairs bedroom, bedroom downstairs, first floor bedroom]}
financing: {annual_rate_percent: 6.25, term_months: 360, down_payment: 13700000}
add_ons:
  - {id: home-warranty, label: Two-year home warranty, cost: 150000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
  - {id: closing-credit, label: Closing cost credit, cost: 600000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: play-set, label: Cedar play set, cost: 300000, topics: [outdoor_space, family], keywords: [play set, playset, swing set, swings]}
add_on_allowance: 800000
