title: 218 Mercer Avenue, brick duplex
noun: duplex
list_price: 54000000
floor_price: 48200000
facts:
  - id: layout
    label: Two 2-bed apartments
    sentence: Each apartment has two bedrooms and its own front door.
    topics: [layout, guests, noise]
    keywords: [two bedrooms, two bedroom, two bed, own front door, own entrance, separate entrance, private entrance, two units, two apartments, own door, separate doors, separate front doors, no shared hallway, separate entry]
  - id: rent
    label: Upstairs rents for $1,900
    sentence: The upstairs brings in $1,900 a month in rent.
    topics: [rental_income, monthly_payment]
    keywords: [brings in, rents for, in rent, rental income, rent from, rent covers, rent pays, cash flow, upstairs pays, tenant pays, upstairs rents, rented for]
  - id: tenant
    label: Same tenant for 6 years
    sentence: The same tenant has been there six years and has never paid late.
    topics: [rental_income, past_experience]
    keywords: [same tenant, long term tenant, good tenant, great tenant, reliable tenant, never paid late, never late, never missed, pays on time, six years, paid on time, always on time, never been late, never once late]
  - id: systems
    label: New wiring and plumbing
    sentence: The wiring, the plumbing and both boilers were replaced last year, with permits.
    topics: [condition, maintenance, renovation]
    keywords: [wiring, rewired, electrical, plumbing, pipes, boilers, boiler, permits, repiped, replumbed]
  - id: meters
    label: Separate meters
    sentence: Gas, water and power are on separate meters, so each side pays its own bills.
    topics: [running_costs]
    keywords: [separate meters, separately metered, meters, own bills, own utilities, separate utilities, meters are separate, own heat, own meter]
  - id: zoning
    label: Zoned for a home business
    sentence: The lot is zoned for mixed use, so you can run a business from the ground floor.
    topics: [work, home_office, future_plans]
    keywords: [zoned, zoning, mixed use, run a business, home business, commercial]
  - id: kitchen
    label: Large kitchen, double oven
    sentence: The downstairs kitchen has a double oven and twelve feet of counter.
    topics: [kitchen]
    keywords: [double oven, two ovens, counter space, feet of counter, big kitchen, large kitchen, huge kitchen]
  - id: university
    label: 4 blocks from the university
    sentence: It is four blocks from the university, where almost nothing sits vacant.
    topics: [neighborhood, resale_value, commute]
    keywords: [university, campus, college, four blocks, vacancy, high demand, strong demand]
  - id: closing
    label: Can close in 2 weeks
    sentence: The title is clear, and the owner can close in two weeks.
    topics: [timeline, financing]
    keywords: [title is clear, clear title, clean title, two weeks, fourteen days, quick close, fast close, close quickly, close fast]
limitations:
  - {id: air-conditioning, label: No central air, topics: [comfort], keywords: [central air, air conditioning, air conditioned]}
  - {id: garage, label: No garage, topics: [parking], keywords: [garage]}
  - {id: manager, label: No property manager, topics: [maintenance], keywords: [property manager, management company]}
financing: {annual_rate_percent: 6.5, term_months: 360, down_payment: 10800000}
add_ons:
  - {id: home-warranty, label: Home warranty for both units, cost: 130000, topics: [warranty, maintenance, condition], keywords: [home warranty]}
  - {id: closing-credit, label: Closing cost credit, cost: 500000, topics: [financing, running_costs], keywords: [closing costs, closing cost, closing credit, toward closing, credit at closing]}
  - {id: laundry, label: Two washers and dryers, cost: 280000, topics: [rental_income], keywords: [washer, dryer, appliances, laundry machines]}
add_on_allowance: 650000
