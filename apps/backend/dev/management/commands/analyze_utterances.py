import json
from typing import Any

from django.core.management.base import BaseCommand
from pydantic import BaseModel, PositiveInt

from dev.json_lines import read_json_lines
from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance
from engine.nlu.core_acts import reduce_to_core_acts


class UtteranceInput(BaseModel):
    text: str
    list_price: PositiveInt | None = None


class Command(BaseCommand):
    help = "Reads JSON lines with text and list_price; writes dialogue_acts and offer_price."
    requires_system_checks = []
    stealth_options = ("stdin",)

    def handle(self, *args: object, **options: Any) -> None:
        for _, utterance in read_json_lines(UtteranceInput, options.get("stdin")):
            context = AnalysisContext(list_price=utterance.list_price)
            analysis = analyze_utterance(utterance.text, context)
            result = {
                "dialogue_acts": reduce_to_core_acts(analysis.acts),
                "offer_price": analysis.offer_price,
            }
            self.stdout.write(json.dumps(result))
