"""Calls with Dana Okafor: list $26,000, floor $22,500, budget $25,200."""

from dev.text_call import TextCall
from engine.coaching.evaluation import evaluate_call
from scenarios.catalog import load_catalog

GREETING = "Hi, thanks for calling."
QUESTION = "What happened with your last car?"
REFLECTION = "So being stranded is the real worry."
PITCH = "It has a five-year warranty with roadside assistance."
DISCOUNT = "I can do twenty-three thousand dollars."
CLOSE = "Do we have a deal?"
CONFIRMATION = "Yes, that's right."


def play_call(*lines, persona_id="dana-okafor"):
    catalog = load_catalog()
    call = TextCall(catalog.get_scenario(persona_id, catalog.personas[persona_id].product_id), 1)
    for line in lines:
        if not call.is_over:
            call.say_line(line)
    return call


def evaluate_text_call(call):
    return evaluate_call(call.scenario, call.exchanges, call.outcome)


def evaluate_lines(*lines, persona_id="dana-okafor"):
    return evaluate_text_call(play_call(*lines, persona_id=persona_id))
