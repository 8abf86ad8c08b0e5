- id: automotive
  name: Automotive
  tagline: They want the car. They resist the price.
  unlock_cost: 0
  price_range_min: 1200000
  price_range_max: 6500000
  commission_rate: 0.03
  required_topics: [needs, priorities, motivation, timeline, budget, monthly_payment, financing,
    decision_makers, alternatives, past_experience, impression, family, work, commute, hobbies,
    future_plans, current_vehicle, trade_in]
- id: real_estate
  name: Real Estate
  tagline: Larger sums, and buyers who act uninterested.
  unlock_cost: 5000000
  price_range_min: 25000000
  price_range_max: 140000000
  commission_rate: 0.02
  required_topics: [needs, priorities, motivation, timeline, budget, monthly_payment, financing,
    decision_makers, alternatives, past_experience, impression, family, work, commute, hobbies,
    future_plans, current_home, home_sale, neighborhood, layout]
