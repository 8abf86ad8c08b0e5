title: 480 Miller Road, 3-bed farmhouse
noun: farmhouse
list_price: 79500000
floor_price: 70500000
facts:
  - id: layout
    label: 3 bed, 2 bath
    sentence: It has three bedrooms and two bathrooms, with the original pine floors.
    topics: [layout, style, guests]
    keywords: [three bedrooms, three bedroom, three bed, two bathrooms, two bath, pine floors, original floors]
    quantity: {value: 3, units: [bedrooms, bedroom, bed]}
  - id: land
    label: 12 acres, fenced pasture
    sentence: It comes with twelve acres, including a fenced pasture and two stalls.
    topics: [outdoor_space, pets]
    keywords: [twelve acres, acres, acreage, pasture, paddock, stalls, stable, fenced, grazing, horse stalls]
    quantity: {value: 12, units: [acres, acre]}
  - id: barn
    label: Heated barn workshop
    sentence: The barn is a heated workshop, with a concrete floor and three-phase power.
    topics: [work, hobbies, storage]
    keywords: [barn, workshop, three phase, concrete floor, studio, heated shop, wood shop, woodshop, outbuilding]
  - id: conservation
    label: Protected land on 3 sides
    sentence: Conservation land surrounds it on three sides, so nobody can ever build there.
    topics: [noise, neighborhood, resale_value]
    keywords: [conservation, protected land, preserve, nobody can build, no one can build, never be developed, never be built, no neighbors, land trust, land is protected, protected on three sides, nature reserve]
  - id: well
    label: New well and septic
    sentence: The well and the septic system are three years old, and the water tested clean.
    topics: [condition, maintenance]
    keywords: [septic, new well, well water, water tested, water test, drilled]
  - id: structure
    label: Engineer's report on file
    sentence: An engineer has checked the foundation and the beams, and you can read the report.
    topics: [condition, renovation]
    keywords: [engineer, foundation, beams, structural, structurally, report, inspection, inspected]
  - id: internet
    label: Fiber internet
    sentence: Fiber internet runs right to the house.
    topics: [home_office, technology]
    keywords: [fiber, internet, broadband, wifi]
  - id: road
    label: Paved, plowed county road
    sentence: The road is paved and plowed by the county, and town is twenty minutes away.
    topics: [commute, safety]
    keywords: [paved, plowed, plows, county road, twenty minutes]
  - id: taxes
    label: Farm tax rate, $5,200
    sentence: It is taxed as farmland, at $5,200 a year.
    topics: [running_costs]
    keywords: [taxed, taxes, property tax, farm rate, agricultural rate]
limitations:
  - {id: air-conditioning, label: No central air, topics: [comfort], keywords: [central air, air conditioning, air conditioned]}
  - {id: gas, label: No gas line, topics: [running_costs], keywords: [gas line, natural gas, city gas]}
  - {id: garage, label: No garage, topics: [parking], keywords: [garage]}
financing: {annual_rate_percent: 6.5, term_months: 360, down_payment: 20000000}
add_ons:
  - {id: tractor, label: Compact tractor, cost: 800000, topics: [outdoor_space, maintenance], keywords: [tractor, mower]}
  - {id: closing-credit, label: Closing cost credit, cost: 700000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: home-warranty, label: Two-year home warranty, cost: 160000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
add_on_allowance: 1000000
