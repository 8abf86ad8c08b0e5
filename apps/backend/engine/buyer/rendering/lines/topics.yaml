# The answer on a topic that a persona has no line for. It must suit any persona.
topic_pets:
  any: ["Pets don't come into it."]
topic_running_costs:
  any: ["I'd like the running costs to be reasonable, that's all."]
topic_safety:
  any: ["I want it to be safe, like anyone would."]
topic_condition:
  any: ["I'd expect it to be in good shape."]
topic_warranty:
  any: ["A warranty is nice to have, but it won't decide it."]
topic_maintenance:
  any: ["The less upkeep, the better."]
topic_style:
  any: ["I'm not fussy about looks."]
topic_accessibility:
  any: ["Getting around isn't an issue for me."]
topic_storage:
  any: ["An ordinary amount of storage would do."]
topic_parking:
  any: ["I don't worry much about parking."]
topic_resale_value:
  any: ["I'm not thinking about resale yet."]
topic_reliability:
  automotive: ["I expect it to be reliable, of course."]
topic_fuel_economy:
  automotive: ["Decent mileage is nice, but it's not the main thing."]
topic_seating:
  automotive: ["The usual number of seats is enough."]
topic_towing:
  automotive: ["I don't plan on towing anything."]
topic_terrain:
  automotive: ["It's ordinary roads, for the most part."]
topic_technology:
  any: ["I don't need a lot of gadgets."]
topic_comfort:
  any: ["As long as it's comfortable enough, I'm fine."]
topic_performance:
  automotive: ["I don't need anything fast."]
topic_schools:
  real_estate: ["Schools aren't what will decide it."]
topic_kitchen:
  real_estate: ["An ordinary working kitchen is fine."]
topic_outdoor_space:
  real_estate: ["Outdoor space is nice, but not essential."]
topic_home_office:
  real_estate: ["I don't need a dedicated office."]
topic_noise:
  real_estate: ["Normal neighborhood noise doesn't bother me."]
topic_renovation:
  real_estate: ["I could paint, but I wouldn't go looking for a project."]
topic_rental_income:
  real_estate: ["I'm not planning to rent it out."]
topic_guests:
  real_estate: ["I have people over now and then, nothing big."]
