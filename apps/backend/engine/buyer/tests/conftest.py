import pytest

from dev.text_call import TextCall
from scenarios.catalog import load_catalog


@pytest.fixture
def start_call():
    """Start a call with a persona and say the given lines."""

    def start(persona_id, *lines, seed=1):
        catalog = load_catalog()
        scenario = catalog.get_scenario(persona_id, catalog.personas[persona_id].product_id)
        call = TextCall(scenario, seed)
        for line in lines:
            call.say_line(line)
        return call

    return start


@pytest.fixture
def dana(start_call):
    """Dana Okafor: list $26,000, floor $22,500, budget $25,200."""
    return start_call("dana-okafor")


@pytest.fixture
def worried_dana(start_call):
    """Dana has just said that her last car broke down at night."""
    return start_call("dana-okafor", "What happened with your last car?")


@pytest.fixture
def ready_dana(worried_dana):
    """Dana's main concern is addressed, and she would pay $24,220."""
    worried_dana.say_line("So being stranded is the real worry.")
    worried_dana.say_line("It has a five-year warranty with roadside assistance.")
    return worried_dana


@pytest.fixture
def bidding_dana(ready_dana):
    """Dana has refused the list price and made a bid."""
    ready_dana.say_line("The price is $26,000. What number did you have in mind?")
    return ready_dana


@pytest.fixture
def marcus(start_call):
    """Marcus Bell tolerates three hard pushes and opens by refusing the $38,500 list price."""
    return start_call("marcus-bell")
