title: 2026 Ostra Lumen Electric
noun: car
list_price: 3690000
floor_price: 3280000
facts:
  - id: range
    label: 310-mile range
    sentence: It has 310 miles of range on a full battery.
    topics: [fuel_economy, commute]
    keywords: [miles of range, mile range, on a charge, on one charge, on a single charge, per charge, full charge, long range, range is]
    quantity: {value: 310, units: [miles of range, mile range, miles on a charge, miles per charge]}
  - id: fast-charging
    label: 20-minute fast charging
    sentence: It fast charges in twenty minutes at any public station.
    topics: [fuel_economy, parking]
    keywords: [fast charges, fast charge, fast charging, fast charger, quick charge, charges in, public station, public charger, charging stations, rapid charger, rapid charging, quick charging]
  - id: warranty
    label: 10-year battery warranty
    sentence: The battery has a ten-year warranty, and we replace it if it fades.
    topics: [warranty, reliability, resale_value]
    keywords: [warranty, replace the battery, battery is covered, covered for ten years, battery guarantee, battery is guaranteed]
    quantity: {value: 10, units: [year warranty, years of warranty, years warranty, year battery warranty]}
  - id: heat-pump
    label: Heat pump for winter
    sentence: A heat pump keeps the battery warm in cold weather.
    topics: [terrain, comfort]
    keywords: [heat pump, battery warm, battery heater, warms the battery, preconditioning, cold weather package]
  - id: privacy
    label: Driving data stays private
    sentence: A privacy switch keeps your driving data in the car.
    topics: [technology]
    keywords: [privacy switch, privacy mode, stays private, data stays, data in the car, never sold, no tracking, turn off tracking, data sharing, sell your data, opt out, does not track, never leaves the car]
  - id: backup-power
    label: Powers a home for 3 days
    sentence: It works as backup power and can run a house for three days.
    topics: [technology, safety]
    keywords: [backup power, back up power, run a house, run the house, run your house, power a home, power your home, power the house, power your house, generator, power the whole house, run the whole house, keep the lights on]
  - id: carpool
    label: Carpool lane sticker
    sentence: It comes with a sticker for the carpool lane, even when you drive alone.
    topics: [commute]
    keywords: [carpool, car pool, hov, express lane, lane sticker, diamond lane]
  - id: low-maintenance
    label: Almost no maintenance
    sentence: With no engine to service, it needs almost no maintenance.
    topics: [maintenance, running_costs]
    keywords: [no maintenance, low maintenance, less maintenance, no engine, no oil, fewer moving parts]
limitations:
  - {id: spare-tire, label: No spare tire, topics: [maintenance], keywords: [spare tire, spare wheel, a spare]}
  - {id: all-wheel-drive, label: No all-wheel drive, topics: [terrain], keywords: [all wheel drive, awd, four wheel drive, 4wd]}
  - {id: self-driving, label: Does not drive itself, topics: [technology], keywords: [self driving, drives itself, drive itself, autopilot]}
financing: {annual_rate_percent: 4.9, term_months: 72, down_payment: 500000}
trade_in_value: 600000
add_ons:
  - {id: home-charger, label: Home charger, cost: 65000, topics: [parking, fuel_economy], keywords: [home charger, wall charger, wall box, charger for your garage]}
  - {id: charging-credit, label: A year of free charging, cost: 50000, topics: [running_costs, fuel_economy], keywords: [free charging, charging credit, charging card]}
  - {id: floor-mats, label: All-weather mats, cost: 14000, topics: [comfort, pets], keywords: [mats, floor liners]}
add_on_allowance: 90000
