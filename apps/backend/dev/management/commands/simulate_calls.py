import json
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from djangorestframework_camel_case.util import camelize
from pydantic import BaseModel

from calls.serializers import CoachingSerializer
from dev.json_lines import read_json_lines
from dev.text_call import TextCall
from engine.coaching.evaluation import evaluate_call
from scenarios.catalog import load_catalog


class CallInput(BaseModel):
    persona_id: str
    product_id: str
    seed: int = 0
    user_utterances: list[str]


class Command(BaseCommand):
    help = "Play one text call per JSON line of standard input and write each result as JSON."
    requires_system_checks = []
    stealth_options = ("stdin",)

    def handle(self, *args: object, **options: Any) -> None:
        for line_number, call_input in read_json_lines(CallInput, options.get("stdin")):
            try:
                scenario = load_catalog().get_scenario(call_input.persona_id, call_input.product_id)
            except LookupError as error:
                raise CommandError(f"line {line_number}: {error}") from error
            call = TextCall(scenario, call_input.seed)
            call.say_lines(call_input.user_utterances)
            self.stdout.write(json.dumps(describe_call(call)))


def describe_call(call: TextCall) -> dict[str, object]:
    turns = []
    for exchange in call.exchanges:
        if exchange.user_turn is not None:
            turns.append({"speaker": "user", "text": exchange.user_turn.text})
        turns.append({"speaker": "buyer", "text": exchange.buyer_turn.text})
    report: Any = evaluate_call(call.scenario, call.exchanges, call.outcome)
    return {
        "turns": turns,
        "outcome": call.outcome,
        "agreed_price": call.last_turn.agreed_price,
        "hidden_fact_found": call.last_turn.state.is_hidden_fact_found,
        "fallback_reply_count": sum(item.buyer_turn.is_fallback for item in call.exchanges),
        "coaching": report and camelize(CoachingSerializer(report).data),
    }
