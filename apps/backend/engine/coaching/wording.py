"""Grammar for notes about a buyer."""

from engine.persona import Persona

_PRONOUN_FORMS = {
    "she": ("she", "her", "her", "was"),
    "he": ("he", "him", "his", "was"),
    "they": ("they", "them", "their", "were"),
}
_DETERMINERS = frozenset({"a", "an", "all", "the", "two"})


def get_buyer_words(persona: Persona) -> dict[str, str]:
    """Return the values of the placeholders {name}, {they}, {They}, {them}, {their} and {were}."""
    subject, object_form, possessive, past_copula = _PRONOUN_FORMS[persona.pronouns]
    return {
        "name": persona.first_name,
        "they": subject,
        "They": subject.capitalize(),
        "them": object_form,
        "their": possessive,
        "were": past_copula,
    }


def lower_first(text: str) -> str:
    """Lower the first letter for use inside a sentence, except in "I" and in acronyms."""
    first_word = text.split()[0]
    keeps_case = first_word.startswith("I'") or (first_word.isupper() and first_word != "A")
    return text if keeps_case else text[0].lower() + text[1:]


def add_article(label: str) -> str:
    """Turn an add-on's label into a noun phrase: "the roof rack", but "a year of detailing"."""
    phrase = lower_first(label)
    return phrase if phrase.split()[0] in _DETERMINERS else f"the {phrase}"
