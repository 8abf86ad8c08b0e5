import pytest

from engine.nlu.amounts import find_amounts
from engine.nlu.analysis import AmountRole, AnalysisContext
from engine.nlu.offers import resolve_offer_price
from engine.nlu.tokens import tokenize_text

CAR = AnalysisContext(list_price=2_600_000)
HOME = AnalysisContext(list_price=43_900_000)
HAGGLING = AnalysisContext(list_price=2_600_000, seller_offer=2_500_000, buyer_offer=2_100_000)


def read_offer_dollars(text, context=CAR):
    tokens = tokenize_text(text)
    cents = resolve_offer_price(tokens, find_amounts(tokens, context), context)
    return None if cents is None else cents / 100


def read_amounts(text, context=CAR):
    mentions = find_amounts(tokenize_text(text), context)
    return [(mention.role, mention.cents / 100) for mention in mentions]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Let's say twenty-three five.", 23_500),
        ("I could go twenty three seven fifty", 23_750),
        ("how about 23 9", 23_900),
        ("twenty-four nine ninety-five out the door", 24_995),
        ("I'd take 23.5K", 23_500),
        ("twenty four and a half", 24_500),
        ("twenty three thousand five", 23_500),
        ("twenty-three thousand, seven hundred fifty dollars", 23_750),
        ("twenty three thousand seven fifty", 23_750),
        ("twenty three thousand and five dollars", 23_005),
        ("twenty four five hundred", 24_500),
        ("twenty four point five", 24_500),
        ("I can do 245.", 24_500),
        ("On this one twenty five two is fair", 25_200),
        ("Twenty-five.", 25_000),
        ("I'm at twenty five even", 25_000),
        ("could you live with twenty five", 25_000),
        ("would twenty five get it done", 25_000),
        ("what would you say to twenty four", 24_000),
        ("it's twenty-six with new tires", 26_000),
        ("twenty four five, twenty four five, and it's yours", 24_500),
    ],
)
def test_reads_car_shorthand(text, expected):
    assert read_offer_dollars(text) == expected


@pytest.mark.parametrize(
    ("text", "list_dollars", "expected"),
    [
        ("they'd take four fifteen", 439_000, 415_000),
        ("I can do four oh five", 439_000, 405_000),
        ("four twenty-seven five", 439_000, 427_500),
        ("four fifteen thousand", 439_000, 415_000),
        ("four hundred and fifteen thousand dollars", 439_000, 415_000),
        ("How about $415?", 439_000, 415_000),
        ("let's do 4.15", 439_000, 415_000),
        ("let's do 4:15", 439_000, 415_000),
        ("I can do four hundred", 439_000, 400_000),
        ("two forty-five", 255_000, 245_000),
        ("half a million", 520_000, 500_000),
        ("one point two five", 1_300_000, 1_250_000),
        ("one two fifty", 1_300_000, 1_250_000),
        ("a million two", 1_300_000, 1_200_000),
        ("one million two hundred thousand", 1_300_000, 1_200_000),
        ("one million, two hundred fifty thousand dollars", 1_300_000, 1_250_000),
        ("we could do 1.28 million", 1_300_000, 1_280_000),
        ("they would do one three", 1_350_000, 1_300_000),
        ("nine ninety-five", 1_050_000, 995_000),
        ("I can do thirteen nine", 14_500, 13_900),
        ("thirty-five and we're done", 31_000, 30_500),
    ],
)
def test_scales_shorthand_to_list_price(text, list_dollars, expected):
    assert read_offer_dollars(text, AnalysisContext(list_price=list_dollars * 100)) == expected


@pytest.mark.parametrize(
    ("text", "context", "expected"),
    [
        ("twenty 4,500", CAR, 24_500),
        ("I could do twenty-four. Five hundred.", CAR, 24_500),
        ("I could do 24. 500.", CAR, 24_500),
        ("I can do 24,000 500", CAR, 24_500),
        ("I can do twenty for five", CAR, 24_500),
        ("I can do twenty for thousand", CAR, 24_000),
        ("I can do twenty to five", CAR, 22_500),
        ("I can do um twenty uh four five", CAR, 24_500),
        ("They would take for fifteen.", HOME, 415_000),
        ("I could do for hundred fifteen thousand dollars.", HOME, 415_000),
        ("I'll take to thousand off", CAR, 24_000),
        ("three per cent off", CAR, 25_220),
    ],
)
def test_reads_recognition_errors(text, context, expected):
    assert read_offer_dollars(text, context) == expected


@pytest.mark.parametrize(
    ("text", "context", "expected"),
    [
        ("I'll knock five hundred off", CAR, 25_500),
        ("I can take off a grand", CAR, 25_000),
        ("fifteen hundred off if you sign today", CAR, 24_500),
        ("I could give you a ten percent discount", CAR, 23_400),
        ("I can come down a couple hundred", CAR, 25_800),
        ("It's 26,000, but I can take a thousand off", CAR, 25_000),
        ("maybe two, three hundred off", CAR, 25_700),
        ("maybe two three hundred off", CAR, 25_700),
        ("two or three thousand off", CAR, 23_000),
        ("I'll knock two thousand, two hundred off", CAR, 23_800),
        ("they'd take twelve thousand, five hundred off", HOME, 426_500),
        ("I can do twenty-five thousand, five hundred off my last number", CAR, 25_000),
        ("they might take ten off", HOME, 429_000),
        ("I'll take another five hundred off", HAGGLING, 24_500),
        ("Okay, another five hundred.", HAGGLING, 24_500),
        ("I can take five hundred off", HAGGLING, 24_500),
        ("I can do two thousand off sticker", HAGGLING, 24_000),
        ("I can do 24,500, that's 1,500 off", CAR, 24_500),
        ("let's split the difference", HAGGLING, 23_000),
        ("I'll meet you halfway", HAGGLING, 23_000),
        ("let's meet in the middle at 24", HAGGLING, 24_000),
    ],
)
def test_resolves_relative_offers(text, context, expected):
    assert read_offer_dollars(text, context) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I can do 23, no wait, 24", 24_000),
        ("twenty three, I mean twenty four five", 24_500),
        ("No, I said twenty-four five.", 24_500),
        ("no not twenty two, twenty four", 24_000),
        ("I said 24,500, not 22,500", 24_500),
        ("I can't do 22 but I can do 24", 24_000),
        ("i can't do twenty two i can do twenty four", 24_000),
        ("I can't go below 24", 24_000),
        ("you're at 21 and I'm at 25, so how about 24", 24_000),
        ("it was 26,000 and now it's 24,900", 24_900),
        ("24,500, which is about 410 a month", 24_500),
        ("I can do twenty four five, and four thousand for your trade", 24_500),
        ("With your trade I can do 24,500", 24_500),
        ("They want 23 across town, but mine is 24,800 with the warranty", 24_800),
        ("Okay, I can do twenty-one thousand.", 21_000),
        ("Twenty-one thousand, deal.", 21_000),
        ("I can do 24. Five years of warranty come with it.", 24_000),
        ("I'm not going to lie I can do 24", 24_000),
        ("why don't we say 24,500", 24_500),
        ("If I could get you to 24, would you take it home today?", 24_000),
        ("I have another buyer coming so it's 25,000 or nothing", 25_000),
        ("I'll accept your offer of 21,000.", 21_000),
        ("You said 21,000? I can do that.", 21_000),
        ("21,000 is lower than I wanted but I'll take it", 21_000),
        ("It's a great value at $24,500", 24_500),
        ("the price is back to 26,000", 26_000),
    ],
)
def test_picks_the_offer_among_other_numbers(text, expected):
    assert read_offer_dollars(text, HAGGLING) == expected


@pytest.mark.parametrize(
    "text",
    [
        "I can't do 22",
        "There's no way I can get to twenty-two thousand.",
        "Twenty-two is just too low.",
        "Twenty-one thousand?",
        "Twenty-two? I can't do that.",
        "at 22,000 I'd be losing money",
        "So you want to stay under 24,000.",
        "Is your budget closer to 20,000 or 25,000?",
        "Are you trying to stay under twenty five thousand?",
        "How did you get to 22,000?",
        "I can't take two thousand off.",
        "It's already a thousand below market.",
        "I can't split the difference.",
        "The sticker says 26,000, so you're saving a lot.",
        "It only has 24,000 on the odometer.",
        "The mileage is twenty two thousand.",
        "It's a 2022 with 24,000 miles.",
        "The warranty runs five years or 25,000 miles.",
        "It gets 24 in the city and 31 on the highway.",
        "I've been selling cars for twenty-five years.",
        "My son is twenty-four.",
        "The rate is five point nine percent.",
        "A new one costs 29,000.",
        "If you put five thousand down it helps.",
        "You'll save about 12,000 in gas.",
        "We have 24 hour roadside assistance.",
        "I don't think I can go as low as 22,000.",
        "I can take $200 off the fee.",
        "I can get you twenty dollars a month off.",
        "I've seen them for 28,000.",
        "Give me one second.",
    ],
)
def test_finds_no_offer(text):
    assert read_offer_dollars(text, HAGGLING) is None


@pytest.mark.parametrize(
    "text",
    [
        "The dues are four hundred a month.",
        "The dues are only 400.",
        "It's at 415 Maple Street.",
        "Can you come by at 4:15?",
        "It's twenty-four hundred square feet, built in nineteen ninety-eight.",
        "I can give you $500 toward closing.",
        "The one down the street went for four fifty.",
        "It appraised at 445.",
        "Are you pre-approved for four hundred thousand?",
    ],
)
def test_finds_no_offer_for_a_home(text):
    assert read_offer_dollars(text, HOME) is None


@pytest.mark.parametrize(
    ("text", "role", "dollars"),
    [
        ("You'd be at four ten a month.", AmountRole.MONTHLY_PAYMENT, 410),
        ("Your payment would be about $410.", AmountRole.MONTHLY_PAYMENT, 410),
        ("I can give you forty-five hundred for your trade.", AmountRole.TRADE_IN, 4_500),
        ("I can give you four five for your trade.", AmountRole.TRADE_IN, 4_500),
        ("Your trade-in is worth six grand.", AmountRole.TRADE_IN, 6_000),
        ("The other dealer wants 23,000.", AmountRole.RIVAL_PRICE, 23_000),
        ("You said twenty-two.", AmountRole.BUYER_BID, 22_000),
        ("I'll knock off 750 bucks.", AmountRole.DISCOUNT, 750),
        ("There is a $500 deposit.", AmountRole.OTHER_MONEY, 500),
        ("It has 31,000 miles.", AmountRole.NOT_MONEY, 31_000),
    ],
)
def test_assigns_role(text, role, dollars):
    assert read_amounts(text) == [(role, dollars)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("I can do $155", 155), ("I can do twenty-three five", 23_500), ("I'd take 8k", 8_000)],
)
def test_reads_offer_without_list_price(text, expected):
    assert read_offer_dollars(text, AnalysisContext()) == expected


@pytest.mark.parametrize(("offer_probability", "role"), [(0.01, "not_money"), (0.9, "offer")])
def test_classifier_decides_shorthand_that_no_wording_explains(offer_probability, role):
    [mention] = find_amounts(tokenize_text("Picture twenty-five."), CAR, offer_probability)

    assert mention.role == role


def test_discount_without_list_price_gives_no_offer():
    assert read_offer_dollars("I can take $200 off", AnalysisContext()) is None
