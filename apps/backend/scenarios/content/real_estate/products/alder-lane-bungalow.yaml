title: 14 Alder Lane, 3-bed bungalow
noun: house
list_price: 42500000
floor_price: 39000000
facts:
  - id: layout
    label: 3 bed, 2 bath
    sentence: It has three bedrooms and two bathrooms.
    topics: [layout, guests]
    keywords: [three bedrooms, three bedroom, three bed, two bathrooms, two bath]
    quantity: {value: 3, units: [bedrooms, bedroom, bed]}
  - id: single-level
    label: No stairs
    sentence: There are no stairs, and the guest room has its own walk-in shower.
    topics: [accessibility, guests]
    keywords: [no stairs, no steps, one level, single level, single story, one story, one floor, walk in shower, step free, no staircase, not one step, not a single step, zero stairs]
  - id: studio
    label: Insulated garden office
    sentence: There is an insulated office in the garden, wired for fiber internet.
    topics: [home_office, noise, work]
    keywords: [garden office, insulated office, office in the garden, separate office, detached office, backyard office, studio, fiber, dedicated office, office out back, office in the backyard, office in the yard, outdoor office]
  - id: cul-de-sac
    label: Quiet cul-de-sac
    sentence: It is at the end of a quiet cul-de-sac with no through traffic.
    topics: [noise, neighborhood, safety]
    keywords: [cul de sac, dead end, no through traffic, quiet street, no traffic, street is quiet, street is really quiet, zero through traffic, zero traffic, no buses]
  - id: roof
    label: 2-year-old roof
    sentence: The roof and the furnace were replaced two years ago.
    topics: [condition, maintenance]
    keywords: [roof, furnace]
  - id: inspection
    label: Clean inspection report
    sentence: It has a clean inspection report that you can read today.
    topics: [condition, renovation]
    keywords: [inspection, inspected, inspector]
  - id: taxes
    label: Taxes $4,800 a year
    sentence: Property taxes are $4,800 a year, with no association dues.
    topics: [running_costs]
    keywords: [taxes, property tax, no association, no hoa, no dues]
  - id: train
    label: 10 minutes to the train
    sentence: The train station is a ten-minute walk away.
    topics: [commute, neighborhood]
    keywords: [train, station]
limitations:
  - {id: garage, label: No garage, topics: [parking], keywords: [garage]}
  - {id: basement, label: No basement, topics: [storage], keywords: [basement, cellar]}
  - {id: pool, label: No pool, topics: [outdoor_space], keywords: [pool]}
financing: {annual_rate_percent: 6.25, term_months: 360, down_payment: 8500000}
add_ons:
  - {id: home-warranty, label: One-year home warranty, cost: 70000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
  - {id: closing-credit, label: Closing cost credit, cost: 400000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: appliances, label: Washer and dryer, cost: 150000, topics: [kitchen], keywords: [washer, dryer, appliances]}
add_on_allowance: 500000
