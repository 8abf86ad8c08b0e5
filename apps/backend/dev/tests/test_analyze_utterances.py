import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command


def run_command(*lines):
    output = StringIO()
    call_command("analyze_utterances", stdin=StringIO("\n".join(lines)), stdout=output)
    return [json.loads(line) for line in output.getvalue().splitlines()]


def test_writes_acts_and_offer_price():
    assert run_command('{"text": "I can do 24 grand.", "list_price": 2600000}') == [
        {"dialogue_acts": ["price_offer"], "offer_price": 2_400_000}
    ]


def test_reports_an_act_outside_the_core_set_as_other():
    assert run_command('{"text": "Can you say that again?", "list_price": null}') == [
        {"dialogue_acts": ["other"], "offer_price": None}
    ]


def test_names_the_line_with_invalid_input():
    with pytest.raises(CommandError, match=r"^line 2: "):
        run_command('{"text": "Hi"}', '{"list_price": 100}')
