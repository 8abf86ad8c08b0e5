title: 2025 Tessaro Falco Coupe
noun: car
list_price: 4750000
floor_price: 4200000
facts:
  - id: horsepower
    label: 400 horsepower
    sentence: It makes 400 horsepower.
    topics: [performance]
    keywords: [horsepower, horse power, horses, zero to sixty, twin turbo]
    quantity: {value: 400, units: [horsepower, horse power, horses]}
  - id: manual
    label: Six-speed manual
    sentence: It has a six-speed manual gearbox.
    topics: [performance]
    keywords: [manual, six speed, stick shift, it is a stick, three pedals, clutch, gearbox]
  - id: suspension
    label: Adjustable suspension
    sentence: The adjustable suspension has a comfort mode for rough streets.
    topics: [comfort, commute, terrain]
    keywords: [suspension, comfort mode, dampers, adjustable ride, softens, smooth ride, soft setting, comfort setting]
  - id: driving-school
    label: Driving school included
    sentence: It comes with a day of driving school with an instructor.
    topics: [safety, performance]
    keywords: [driving school, instructor, driving course, driving class, driving lesson, track day, day of training, professional driver, driver training, driving coach]
  - id: maintenance
    label: 3 years of maintenance
    sentence: Scheduled maintenance is included for three years.
    topics: [maintenance, running_costs]
    keywords: [maintenance is included, included maintenance, maintenance included, scheduled maintenance, free maintenance, service is included, years of maintenance, maintenance is covered, free service]
  - id: trunk
    label: Trunk fits 2 suitcases
    sentence: The trunk holds two full-size suitcases.
    topics: [storage]
    keywords: [trunk holds, trunk fits, big trunk, trunk space, real trunk, suitcases, room for luggage, golf bags, fits the luggage]
  - id: green-paint
    label: Racing green, tan leather
    sentence: It is painted racing green, a limited color, with tan leather.
    topics: [style, resale_value]
    keywords: [racing green, green paint, in green, dark green, tan leather, limited color, same green, it is green]
  - id: warranty
    label: 4-year warranty
    sentence: It has a four-year warranty.
    topics: [warranty, reliability]
    keywords: [warranty, covered for four years]
    quantity: {value: 4, units: [year warranty, years of warranty, years warranty]}
limitations:
  - {id: back-seat, label: No back seat, topics: [seating], keywords: [back seat, rear seats, four seats, seats four]}
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive, 4wd]}
  - {id: convertible, label: Not a convertible, topics: [style], keywords: [convertible, top comes down, top goes down, drop top]}
financing: {annual_rate_percent: 6.2, term_months: 60, down_payment: 1000000}
trade_in_value: 1100000
add_ons:
  - {id: paint-film, label: Paint protection film, cost: 85000, topics: [style, condition], keywords: [paint protection, protection film, clear film, ceramic coating]}
  - {id: car-cover, label: Fitted car cover, cost: 30000, topics: [parking, style], keywords: [car cover, fitted cover]}
  - {id: wheel-plan, label: Tire and wheel plan, cost: 60000, topics: [maintenance, terrain], keywords: [tire and wheel, wheel and tire, wheel protection, tire protection]}
add_on_allowance: 120000
