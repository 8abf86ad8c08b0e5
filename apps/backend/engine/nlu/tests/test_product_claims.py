import pytest

from engine.nlu.product_claims import ProductClaims, find_product_claims
from engine.nlu.tokens import tokenize_text
from engine.product import Product


def build_fact(fact_id, sentence, keywords, value=None, units=()):
    quantity = {"value": value, "units": units} if value else None
    fields = {"sentence": sentence, "keywords": keywords, "quantity": quantity}
    return {"id": fact_id, "label": fact_id, "topics": ["needs"], **fields}


def build_item(item_id, keywords, **fields):
    return {"id": item_id, "label": item_id, "topics": ["needs"], "keywords": keywords, **fields}


PRODUCT = Product(
    id="hybrid",
    sector_id="automotive",
    title="Hybrid",
    list_price=2_600_000,
    floor_price=2_250_000,
    facts=[
        build_fact("mpg", "It gets 41 mpg.", ["mpg"], 41, ["mpg", "miles per gallon"]),
        build_fact("mileage", "It has 31,000 miles.", ["low miles"], 31_000, ["miles on it"]),
        build_fact("warranty", "It has a 5-year warranty.", ["warranty"], 5, ["year warranty"]),
        build_fact("seats", "It has heated seats.", ["heated seats"]),
        build_fact("history", "It has had no accidents.", ["accidents"]),
        build_fact("cargo", "The rear seats fold flat for long cargo.", ["cargo space"]),
    ],
    limitations=[build_item("sunroof", ["sunroof"]), build_item("hitch", ["tow hitch"])],
    financing={"annual_rate_percent": 5.9, "term_months": 60, "down_payment": 0},
    add_ons=[
        build_item("mats", ["floor mats"], cost=15_000),
        build_item("extension", ["extended warranty"], cost=90_000),
    ],
    add_on_allowance=100_000,
)


def find_claims(text):
    return find_product_claims(tokenize_text(text), PRODUCT)


@pytest.mark.parametrize(
    ("text", "fact_id"),
    [
        ("it gets forty-one miles per gallon", "mpg"),
        ("You'll see about 40 mpg.", "mpg"),
        ("It only has thirty-one thousand miles.", "mileage"),
        ("It has around 30k miles on it.", "mileage"),
        ("The warranty runs five years.", "warranty"),
        ("These are warrantied, you know.", "warranty"),
        ("You can't beat the warranty.", "warranty"),
        ("Did you know it has a five year warranty?", "warranty"),
        ("It's three years old and still under warranty.", "warranty"),
        ("You said you drive 60 miles a day, and this gets 41 mpg.", "mpg"),
        ("If it breaks down you get the warranty.", "warranty"),
        ("It has heated front seats.", "seats"),
        ("The seats are heated.", "seats"),
        ("It has never had an accident.", "history"),
        ("There are no accidents.", "history"),
        ("Just fold the seats down flat and you're set.", "cargo"),
    ],
)
def test_cites_fact(text, fact_id):
    assert find_claims(text) == ProductClaims(cited_fact_ids=(fact_id,))


@pytest.mark.parametrize(
    ("text", "item_id"),
    [
        ("It gets fifty-five miles per gallon.", "mpg"),
        ("It only has 12,000 miles.", "mileage"),
        ("It has zero miles on it.", "mileage"),
        ("It comes with a ten-year warranty.", "warranty"),
        ("The warranty is ten years.", "warranty"),
        ("It doesn't have heated seats.", "seats"),
        ("Yes, it has a sunroof.", "sunroof"),
        ("No, it has a sunroof.", "sunroof"),
        ("you get a big sun roof too", "sunroof"),
        ("A towing hitch comes standard.", "hitch"),
    ],
)
def test_detects_false_claim(text, item_id):
    assert find_claims(text) == ProductClaims(contradicted_ids=(item_id,))


@pytest.mark.parametrize(
    "text",
    [
        "No, it doesn't have a sunroof.",
        "there's no sunroof on this one",
        "It doesn't come with a sunroof, sorry.",
        "A sunroof is not something it has.",
        "The only thing missing is a sunroof.",
    ],
)
def test_admits_limitation(text):
    assert find_claims(text) == ProductClaims(admitted_limitation_ids=("sunroof",))


@pytest.mark.parametrize(
    "text",
    [
        "Do you need a sunroof?",
        "is a warranty important to you",
        "So you really want a sunroof.",
        "Your old car got 22 miles per gallon.",
        "Most cars only get 28 mpg.",
        "You drive 80 miles every night.",
        "The shop is only 2 miles away.",
        "Let me check if it has a sunroof.",
        "You could always add a tow hitch.",
        "I can't throw in the floor mats.",
        "It has no warranty problems.",
    ],
)
def test_finds_no_claim(text):
    assert find_claims(text) == ProductClaims()


@pytest.mark.parametrize(
    ("text", "add_on_id"),
    [
        ("I'll throw in the floor mats.", "mats"),
        ("if you sign today i'll add floormats", "mats"),
        ("Would it help if I included floor mats?", "mats"),
        ("Why don't I toss in the floor mats?", "mats"),
        ("I can't move on price but I can do floor mats.", "mats"),
        ("I'll add a two-year extended warranty.", "extension"),
    ],
)
def test_finds_add_on(text, add_on_id):
    assert find_claims(text) == ProductClaims(add_on_ids=(add_on_id,))


def test_admission_does_not_negate_the_next_clause():
    assert find_claims("It has no sunroof, but it does have heated seats.") == ProductClaims(
        cited_fact_ids=("seats",), admitted_limitation_ids=("sunroof",)
    )


def test_surplus_does_not_contradict_a_fact():
    assert find_claims("It gets 41 mpg, so you have 10 mpg to spare.").contradicted_ids == ()
