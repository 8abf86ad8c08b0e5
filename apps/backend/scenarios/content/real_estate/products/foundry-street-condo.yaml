title: 62 Foundry Street, 1-bed condo
noun: condo
list_price: 26500000
floor_price: 23900000
facts:
  - id: layout
    label: 1 bed plus den
    sentence: It has one bedroom, plus a den with a door that closes.
    topics: [layout, home_office, guests]
    keywords: [one bedroom, one bed, den, spare room, extra room, second room]
    quantity: {value: 1, units: [bedrooms, bedroom]}
  - id: dues
    label: Dues $240 a month
    sentence: The dues are $240 a month, and they include heat and water.
    topics: [running_costs, monthly_payment]
    keywords: [dues, hoa, condo fee, association fee, monthly fee, heat and water, heat is included, utilities]
  - id: reserves
    label: Fully funded reserves
    sentence: The reserve fund is full, and there has never been a special assessment.
    topics: [condition, running_costs, resale_value]
    keywords: [reserve fund, reserves, fully funded, special assessment, assessment]
  - id: entry
    label: Secure entry, cameras
    sentence: The lobby is locked, with cameras and a front desk that is staffed all night.
    topics: [safety]
    keywords: [secure entry, secure building, security, cameras, front desk, locked, key fob, doorman, staffed, night desk, concierge, door locks, desk all night]
  - id: concrete
    label: Concrete walls and floors
    sentence: The walls and floors are solid concrete, so sound does not carry.
    topics: [noise]
    keywords: [concrete, soundproof, soundproofing, thick walls, solid walls, sound does not carry, will not hear a thing, never hear the neighbors]
  - id: elevator
    label: Elevator, step-free
    sentence: There is an elevator, and no steps between the street and your door.
    topics: [accessibility]
    keywords: [elevator, no steps, no stairs, step free, one level, one floor, not one step, not a single step]
  - id: transit
    label: Light rail on the corner
    sentence: The light rail stops on the corner, and the grocery store and clinic are a block away.
    topics: [commute, neighborhood]
    keywords: [light rail, train, transit, station, grocery, clinic, walkable, walking distance, a block away, walk to everything, supermarket, walk to the store, walk everywhere]
  - id: pets
    label: Dogs of any size allowed
    sentence: The building allows dogs of any size and breed.
    topics: [pets]
    keywords: [allows dogs, dogs are allowed, allows pets, pets are allowed, pet friendly, dog friendly, any size, any breed, no weight limit, dogs are welcome, pets are welcome, takes dogs, big dogs, no breed restrictions, no size limit, no pet restrictions]
  - id: superintendent
    label: Live-in superintendent
    sentence: A live-in superintendent handles the snow, the grounds and small repairs.
    topics: [maintenance]
    keywords: [superintendent, caretaker, handyman, maintenance staff, snow removal, handles the snow, no shoveling, no yard work, low maintenance, live in super, a super who, building super, does the snow, never shovel, never touch a shovel]
limitations:
  - {id: parking, label: No parking space, topics: [parking], keywords: [parking space, parking spot, assigned parking, garage]}
  - {id: balcony, label: No balcony, topics: [outdoor_space], keywords: [balcony, patio, terrace]}
  - {id: gym, label: No gym, topics: [hobbies], keywords: [gym, fitness center, fitness room]}
financing: {annual_rate_percent: 6.25, term_months: 360, down_payment: 2650000}
add_ons:
  - {id: home-warranty, label: One-year home warranty, cost: 60000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
  - {id: closing-credit, label: Closing cost credit, cost: 250000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: movers, label: Moving service, cost: 120000, topics: [timeline, accessibility], keywords: [movers, moving service, moving costs, moving company, pay for the move, cover the move]}
add_on_allowance: 320000
