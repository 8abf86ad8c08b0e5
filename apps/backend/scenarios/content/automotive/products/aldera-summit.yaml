title: 2026 Aldera Summit
noun: SUV
list_price: 5350000
floor_price: 4720000
facts:
  - id: sway-control
    label: Trailer sway control
    sentence: Sway control brakes each wheel to keep a trailer straight.
    topics: [towing, safety]
    keywords: [sway control, anti sway, trailer stability, stability control, trailer straight, brake controller, trailer sway, stops the sway, trailer steady, trailer from swaying]
  - id: towing
    label: Tows 8,400 lb
    sentence: It tows 8,400 pounds.
    topics: [towing, performance]
    keywords: [tows, can tow, will tow, tow package, towing capacity, tow rating, rated to tow, can pull]
    quantity: {value: 8400, units: [pounds, lb, lbs]}
  - id: hitch-camera
    label: Hitch camera
    sentence: A hitch camera guides you right onto the ball.
    topics: [parking, technology]
    keywords: [hitch camera, backup camera, back up camera, rear camera, camera, hitch assist, guide lines, see the hitch, lines up the hitch]
  - id: third-row
    label: Seats 8 in three rows
    sentence: It seats eight, with a full-size third row.
    topics: [seating]
    keywords: [seats eight, eight seats, eight people, eight passengers, third row, three rows, room for eight, fits eight, holds eight]
  - id: four-wheel-drive
    label: Four-wheel drive
    sentence: It has four-wheel drive with a mud setting.
    topics: [terrain]
    keywords: [four wheel drive, all wheel drive, four by four, 4x4, 4wd, mud setting, mud mode, low range]
  - id: washable
    label: Wipe-clean interior
    sentence: The leather wipes clean, and the floor is rubber.
    topics: [comfort, pets]
    keywords: [wipes clean, wipe clean, washable, easy to clean, rubber floor, floor is rubber, leather]
  - id: warranty
    label: 5-year warranty
    sentence: It has a five-year warranty.
    topics: [warranty, reliability]
    keywords: [warranty, covered for five years]
    quantity: {value: 5, units: [year warranty, years of warranty, years warranty]}
  - id: mpg
    label: 20 mpg
    sentence: It gets 20 miles per gallon.
    topics: [fuel_economy, running_costs]
    keywords: [mpg, miles per gallon, miles to the gallon, miles a gallon, gas mileage, fuel economy, fuel efficient, good on gas, great on gas]
    quantity: {value: 20, units: [mpg, miles per gallon, miles to the gallon, miles a gallon]}
limitations:
  - {id: diesel, label: "Gas, not diesel", topics: [performance, fuel_economy], keywords: [diesel]}
  - {id: sunroof, label: No sunroof, topics: [style, comfort], keywords: [sunroof, moonroof, panoramic roof]}
financing: {annual_rate_percent: 5.7, term_months: 72, down_payment: 900000}
trade_in_value: 900000
add_ons:
  - {id: towing-mirrors, label: Towing mirrors, cost: 45000, topics: [towing, safety], keywords: [towing mirrors, tow mirrors, extended mirrors]}
  - {id: running-boards, label: Running boards, cost: 70000, topics: [accessibility], keywords: [running boards, side steps]}
  - {id: first-service, label: First year of service, cost: 45000, topics: [maintenance, reliability], keywords: [first service, year of service, free service, oil changes, service plan, free maintenance]}
add_on_allowance: 120000
