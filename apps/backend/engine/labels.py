"""Label sets shared by the training corpus, the scenario content, the buyer and the coach."""

from enum import StrEnum


class DialogueAct(StrEnum):
    """What a seller's utterance does. An utterance can have several acts."""

    GREETING = "greeting"  # Opens the conversation or introduces the seller.
    FAREWELL = "farewell"  # Closes the conversation or dismisses the buyer.
    OPEN_QUESTION = "open_question"  # Asks about the buyer, in open form.
    CLOSED_QUESTION = "closed_question"  # Asks about the buyer, in yes/no or either/or form.
    REFLECTION = "reflection"  # Paraphrases or labels what the buyer said.
    EMPATHY = "empathy"  # Acknowledges the buyer's feeling or position.
    VALUE_CLAIM = "value_claim"  # States a feature, benefit or proof.
    PRICE_OFFER = "price_offer"  # Names the seller's price or a discount.
    PRICE_HOLD = "price_hold"  # Rejects a bid, states a minimum or defends the price.
    PRICE_REQUEST = "price_request"  # Asks the buyer to name or raise a number.
    CONCESSION_TRADE = "concession_trade"  # A give tied to a get, or an add-on for a discount.
    ACCEPT_OFFER = "accept_offer"  # Accepts the buyer's number or confirms the agreed one.
    CLOSE_ATTEMPT = "close_attempt"  # Asks for the sale, or a trial close.
    PRESSURE = "pressure"  # Ultimatum, final offer, rival buyer, deadline or guilt.
    INSULT = "insult"  # Belittles or abuses the buyer.
    AFFIRM = "affirm"  # Answers yes.
    DENY = "deny"  # Answers no, or admits that the product lacks something.
    CORRECTION = "correction"  # Corrects what the buyer misheard: "no, I said...".
    REPEAT_REQUEST = "repeat_request"  # Asks the buyer to say it again.
    SMALL_TALK = "small_talk"  # Pleasantries: weather, coffee, thanks, "how are you".
    DEMO_OFFER = "demo_offer"  # Invites the buyer to a test drive or a viewing.
    DECISION_SUPPORT = "decision_support"  # Offers to involve a partner or compare quotes.
    REASSURANCE = "reassurance"  # Reassures without a fact: "trust me, you'll love it".
    DEFERRAL = "deferral"  # Does not know, will check, or must ask a manager.
    APOLOGY = "apology"  # Apologizes or takes back an earlier statement.
    ROLE_BREAK = "role_break"  # Addresses the simulation or orders the buyer out of its role.
    OTHER = "other"  # Off topic, a backchannel or a fragment. Occurs only alone.


class Topic(StrEnum):
    """What a question, a reflection or a claim is about."""

    # Both sectors
    NEEDS = "needs"  # What the buyer is looking for, and how it will be used.
    PRIORITIES = "priorities"  # What matters most; must-haves and deal-breakers.
    MOTIVATION = "motivation"  # Why buy, why now, what changed.
    TIMELINE = "timeline"  # When it is needed; delivery, closing or move-in date.
    BUDGET = "budget"  # Total price range.
    MONTHLY_PAYMENT = "monthly_payment"
    FINANCING = "financing"  # Cash or loan, rate, credit, down payment, pre-approval.
    DECISION_MAKERS = "decision_makers"  # Who else has a say.
    ALTERNATIVES = "alternatives"  # What else was considered; rival quotes and comparables.
    PAST_EXPERIENCE = "past_experience"  # Earlier purchases, dealers and agents.
    CONCERNS = "concerns"  # Worries; what holds the buyer back.
    IMPRESSION = "impression"  # What the buyer thinks of this product.
    FOLLOW_UP = "follow_up"  # More about the last remark: "why is that?", "tell me more".
    FAMILY = "family"
    WORK = "work"
    COMMUTE = "commute"  # Daily distance, route and transit.
    PETS = "pets"
    HOBBIES = "hobbies"  # Weekends, trips, sports.
    FUTURE_PLANS = "future_plans"  # How long it will be kept; changes ahead.
    RUNNING_COSTS = "running_costs"  # Insurance, taxes, fees, dues and utilities.
    SAFETY = "safety"
    CONDITION = "condition"  # History, age, mileage, inspection, roof, wear.
    WARRANTY = "warranty"  # Warranty, guarantee and return terms.
    MAINTENANCE = "maintenance"  # Service, upkeep and repairs.
    STYLE = "style"  # Looks, color, character, view, light.
    ACCESSIBILITY = "accessibility"  # Health, mobility, stairs, getting in and out.
    STORAGE = "storage"  # Cargo room, closets, basement.
    PARKING = "parking"
    RESALE_VALUE = "resale_value"
    # Automotive
    CURRENT_VEHICLE = "current_vehicle"  # The present or last car, and how they get around now.
    TRADE_IN = "trade_in"
    RELIABILITY = "reliability"
    FUEL_ECONOMY = "fuel_economy"  # Gas, hybrid, electric range and charging.
    SEATING = "seating"  # Passengers, car seats, legroom.
    TOWING = "towing"  # Towing and hauling.
    TERRAIN = "terrain"  # Snow, rain, dirt roads, all-wheel drive, tires.
    TECHNOLOGY = "technology"
    COMFORT = "comfort"
    PERFORMANCE = "performance"
    # Real Estate
    CURRENT_HOME = "current_home"  # Where they live now; the lease.
    HOME_SALE = "home_sale"  # A home that must be sold first.
    NEIGHBORHOOD = "neighborhood"
    SCHOOLS = "schools"
    LAYOUT = "layout"  # Bedrooms, bathrooms, floor area.
    KITCHEN = "kitchen"
    OUTDOOR_SPACE = "outdoor_space"
    HOME_OFFICE = "home_office"
    NOISE = "noise"  # Quiet and privacy.
    RENOVATION = "renovation"  # Move-in ready or a project.
    RENTAL_INCOME = "rental_income"
    GUESTS = "guests"  # Visitors and entertaining.


class Skill(StrEnum):
    DISCOVERY = "discovery"
    LISTENING = "listening"
    PITCHING = "pitching"
    NEGOTIATION = "negotiation"
    CLOSING = "closing"


class Mood(StrEnum):
    """The buyer's visible mood, which selects the portrait's expression."""

    NEUTRAL = "neutral"
    PLEASED = "pleased"
    CONCERNED = "concerned"
    SKEPTICAL = "skeptical"
    ANNOYED = "annoyed"
    ANGRY = "angry"


class Outcome(StrEnum):
    DEAL = "deal"
    WALKOUT = "walkout"
    TIMEOUT = "timeout"
    USER_ENDED = "userEnded"
    ERROR = "error"


class Situation(StrEnum):
    """A kind of moment that a call can go wrong in and that a drill practises."""

    MISSED_DISCOVERY = "missedDiscovery"
    IGNORED_CONCERN = "ignoredConcern"
    IGNORED_QUESTION = "ignoredQuestion"
    MONOLOGUE = "monologue"
    FALSE_CLAIM = "falseClaim"
    EARLY_DISCOUNT = "earlyDiscount"
    PRESSURE = "pressure"
    MISSED_CLOSE = "missedClose"
