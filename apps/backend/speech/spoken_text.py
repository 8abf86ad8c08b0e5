"""Rewrites display text as the words to speak: flite misreads amounts and abbreviations."""

import re
from collections.abc import Callable
from decimal import Decimal

from num2words import num2words

NUMBER = r"\d+(?:,\d{3})*(?:\.\d+)?"
SCALE_FACTORS = {"k": 1_000, "thousand": 1_000, "m": 1_000_000, "million": 1_000_000}
PLAIN_CHARACTERS = str.maketrans({"’": "'", "‘": "'", "“": "", "”": "", "—": ", ", "…": "..."})

ABBREVIATIONS = {
    r"/mo(?:nth)?\b": " a month",
    r"/(?:yr|year)\b": " a year",
    r"\bsq\.? ?ft\b": "square feet",
    r"\bmpg\b": "miles per gallon",
    r"\bmph\b": "miles per hour",
    r"\blbs?\b": "pounds",
    r"\bhp\b": "horsepower",
    r"\bawd\b": "all wheel drive",
    r"\b4wd\b": "four wheel drive",
    r"\bhvac\b": "aitch vack",
    r"\ba/c\b": "AC",
    r"\bok\b": "okay",
    r"\bvs\b\.?": "versus",
    r"%": " percent",
    r"&": " and ",
}
# flite reads a lone "A" as the article.
LETTER_NAMES = {"A": "ay"}


def spell_number(value: Decimal) -> str:
    words: str = num2words(int(value) if value == value.to_integral_value() else value)
    return words.replace(",", "").replace("-", " ").replace(" and ", " ")


def parse_number(match: re.Match[str]) -> Decimal:
    scale_factor = SCALE_FACTORS.get((match["scale"] or "").lower(), 1)
    return Decimal(match["number"].replace(",", "")) * scale_factor


def spell_dollars(match: re.Match[str]) -> str:
    dollars, cents = divmod(round(parse_number(match) * 100), 100)
    words = f"{spell_number(Decimal(dollars))} {'dollar' if dollars == 1 else 'dollars'}"
    return f"{words} and {spell_number(Decimal(cents))} cents" if cents else words


def spell_year(match: re.Match[str]) -> str:
    return str(num2words(int(match[0]), to="year")).replace("-", " ")


def spell_initialism(match: re.Match[str]) -> str:
    letters = " ".join(LETTER_NAMES.get(letter, letter) for letter in match["letters"])
    return f"{letters}'s" if match["plural"] else letters


SPELLING_RULES: tuple[tuple[str, Callable[[re.Match[str]], str]], ...] = (
    (rf"(?i)\$(?P<number>{NUMBER})(?: ?(?P<scale>k|m|thousand|million)\b)?", spell_dollars),
    (r"(?<![\d,.])\b(?:19|20)\d\d\b(?![,.]\d)", spell_year),
    # Ordinals, times and model names such as "3rd", "5:30" and "V6" are left to flite.
    (
        rf"(?i)(?<![\w:])(?P<number>{NUMBER})(?P<scale>k)?(?!\w|:\d)",
        lambda match: spell_number(parse_number(match)),
    ),
    (r"\b(?P<letters>[A-Z]{2,4})(?P<plural>s)?\b", spell_initialism),
)


def spell_out_text(text: str) -> str:
    spoken_text = text.translate(PLAIN_CHARACTERS)
    for pattern, words in ABBREVIATIONS.items():
        spoken_text = re.sub(pattern, words, spoken_text, flags=re.IGNORECASE)
    for pattern, spell_match in SPELLING_RULES:
        spoken_text = re.sub(pattern, spell_match, spoken_text)
    return " ".join(spoken_text.split())
