"""Word classes that separate a sales sentence from a word list or an unrelated remark."""

from collections import Counter
from functools import cache

from engine.labels import DialogueAct
from engine.nlu.corpus_reader import read_corpus
from engine.nlu.tokens import Tokens, stem_phrase

FUNCTION_STEMS = frozenset(
    stem_phrase(
        "a an the this that these those it its i me my we us our you your yours he him his she her "
        "they them their there here is are was were be been am do does did have has had will would "
        "can could should shall may might not no yes and or but so if then than as because to of "
        "in on at for with from by about into over up down out off what how why when where who "
        "which let get got go going just really very too also now well okay right like some any "
        "all more most much many one thing know think want need make take see say said tell good "
        "still only even back way after before last next time day today new other anything "
        "something ever never always been"
    )
)
# The subjects of small talk, and the vocabulary of the two sectors.
SMALL_TALK_STEMS = frozenset(
    stem_phrase(
        "weather rain sunny cloudy humid forecast storm hot cold chilly windy umbrella game team "
        "playoffs football baseball basketball hockey soccer golf tennis coach season lunch "
        "dinner breakfast snack hungry starving coffee tea soda pizza taco burger sandwich sushi "
        "soup salad pasta chicken cake cookie donut restaurant recipe cook bake eat ate food "
        "grocery milk eggs movie film episode series netflix podcast song music concert band "
        "book novel watching vacation holiday flight airport beach camping fishing hiking gym "
        "yoga marathon birthday wedding party anniversary christmas thanksgiving halloween "
        "cousin uncle aunt nephew grandmother grandma sister brother cat puppy vet bird squirrel "
        "dentist doctor haircut shoes jacket shirt tie cleaning restroom printer wifi "
        "password stapler vending lobby clock elevator parade stadium election favorite weekend "
        "yesterday testing microphone mic blah plants tomatoes"
    )
)
SECTOR_STEMS = frozenset(
    stem_phrase(
        "car truck suv sedan vehicle model engine transmission trim features infotainment seats "
        "sunroof leather stereo mileage miles warranty drive dealer price cost money dollars "
        "thousand hundred budget payment financing discount deal offer buy sell sale sign "
        "paperwork decide decision house home property listing kitchen bedroom yard basement "
        "neighborhood sellers mortgage inspection tour market rates heater upgrade technology "
        "reliable safe quality value minivan hatchback coupe tires flyer brochure room credit"
    )
)
_OFF_TOPIC_ACTS = frozenset({DialogueAct.OTHER, DialogueAct.SMALL_TALK, DialogueAct.ROLE_BREAK})
_MIN_SALES_LINE_COUNT = 2


def select_content_stems(stems: Tokens) -> list[str]:
    return [stem for stem in stems if stem not in FUNCTION_STEMS and stem.isalpha()]


@cache
def load_sales_stems() -> frozenset[str]:
    """Return the stems that the corpus uses more in sales lines than in off-topic ones."""
    sales_counts: Counter[str] = Counter()
    off_topic_counts: Counter[str] = Counter()
    for line in read_corpus():
        counts = sales_counts if _OFF_TOPIC_ACTS.isdisjoint(line.acts) else off_topic_counts
        counts.update(set(stem_phrase(line.text)))
    return frozenset(
        stem
        for stem, count in sales_counts.items()
        if count >= _MIN_SALES_LINE_COUNT and count > off_topic_counts[stem]
    )
