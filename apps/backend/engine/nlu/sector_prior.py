"""How plausible each topic is in a sector."""

from functools import cache

import numpy as np

from engine.labels import Topic
from engine.nlu.linear_model import FloatArray
from engine.nlu.training import TOPICS

# Above zero, because a car seller can still ask "do you work from home?".
_OTHER_SECTOR_WEIGHT = 0.25
_EXCLUSIVE_TOPICS = {
    "automotive": {
        Topic.CURRENT_VEHICLE,
        Topic.TRADE_IN,
        Topic.RELIABILITY,
        Topic.FUEL_ECONOMY,
        Topic.SEATING,
        Topic.TOWING,
        Topic.TERRAIN,
        Topic.TECHNOLOGY,
        Topic.COMFORT,
        Topic.PERFORMANCE,
    },
    "real_estate": {
        Topic.CURRENT_HOME,
        Topic.HOME_SALE,
        Topic.NEIGHBORHOOD,
        Topic.SCHOOLS,
        Topic.LAYOUT,
        Topic.KITCHEN,
        Topic.OUTDOOR_SPACE,
        Topic.HOME_OFFICE,
        Topic.NOISE,
        Topic.RENOVATION,
        Topic.RENTAL_INCOME,
        Topic.GUESTS,
    },
}


@cache
def get_topic_prior(sector_id: str | None) -> FloatArray:
    """Return a weight for each of `TOPICS`. All are 1 when `sector_id` is None or not listed."""
    excluded_topics: set[Topic] = set()
    if sector_id in _EXCLUSIVE_TOPICS:
        excluded_topics = excluded_topics.union(*_EXCLUSIVE_TOPICS.values())
        excluded_topics -= _EXCLUSIVE_TOPICS[sector_id]
    weights = [_OTHER_SECTOR_WEIGHT if topic in excluded_topics else 1 for topic in TOPICS]
    return np.array(weights, dtype=np.float32)
