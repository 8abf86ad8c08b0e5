import io
import json

import pytest
from django.core.management import CommandError, call_command

DEAL_LINES = [
    "What happened with your last car?",
    "It has a five-year warranty with roadside assistance.",
    "I can do $24,000. Do we have a deal?",
    "Yes.",
]


def run_command(name, **options):
    output = io.StringIO()
    call_command(name, stdout=output, **options)
    return output.getvalue().splitlines()


def simulate_call(user_utterances, product_id="corvane-trail-hybrid"):
    call_input = {
        "persona_id": "dana-okafor",
        "product_id": product_id,
        "seed": 1,
        "user_utterances": user_utterances,
    }
    [line] = run_command("simulate_calls", stdin=io.StringIO(json.dumps(call_input)))
    return json.loads(line)


def test_list_scenarios_gives_prices_in_cents():
    records = {item["persona_id"]: item for item in map(json.loads, run_command("list_scenarios"))}
    assert records["dana-okafor"]["budget_max"] == 2_520_000


def test_simulate_calls_stops_at_the_deal():
    result = simulate_call([*DEAL_LINES, "One more thing."])
    assert (result["outcome"], result["agreed_price"], len(result["turns"])) == (
        "deal",
        2_400_000,
        9,
    )


def test_simulate_calls_gives_coaching_as_the_api_does():
    assert simulate_call(DEAL_LINES)["coaching"]["bestQuote"] == DEAL_LINES[1]


def test_simulated_call_is_user_ended_when_the_lines_run_out():
    result = simulate_call(["Hello."])
    assert (result["outcome"], result["coaching"]) == ("userEnded", None)


def test_simulate_calls_names_the_line_of_an_unknown_scenario():
    with pytest.raises(CommandError, match="line 1: No scenario pairs"):
        simulate_call([], product_id="boat")


def test_run_interactive_call_reports_the_outcome(monkeypatch):
    monkeypatch.setattr("sys.stdin", io.StringIO("\n".join(DEAL_LINES)))
    assert run_command("run_interactive_call")[-1] == "Outcome: deal $24,000"
