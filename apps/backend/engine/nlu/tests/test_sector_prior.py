from engine.labels import Topic
from engine.nlu.sector_prior import get_topic_prior
from engine.nlu.training import TOPICS


def get_weight(sector_id, topic):
    return get_topic_prior(sector_id)[TOPICS.index(topic)]


def test_topic_of_the_other_sector_is_downweighted():
    assert get_weight("automotive", Topic.KITCHEN) == 0.25


def test_topic_of_the_same_sector_keeps_its_weight():
    assert get_weight("automotive", Topic.TOWING) == 1


def test_shared_topic_keeps_its_weight():
    assert get_weight("real_estate", Topic.BUDGET) == 1


def test_unlisted_sector_keeps_every_weight():
    assert set(get_topic_prior("boats")) == {1}
