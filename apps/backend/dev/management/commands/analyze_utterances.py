import json
import sys
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from pydantic import BaseModel, PositiveInt, ValidationError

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
        for line_number, line in enumerate(options.get("stdin") or sys.stdin, 1):
            if not line.strip():
                continue
            try:
                utterance = UtteranceInput.model_validate_json(line)
            except ValidationError as error:
                raise CommandError(f"line {line_number}: {error}") from error
            context = AnalysisContext(list_price=utterance.list_price)
            analysis = analyze_utterance(utterance.text, context)
            result = {
                "dialogue_acts": reduce_to_core_acts(analysis.acts),
                "offer_price": analysis.offer_price,
            }
            self.stdout.write(json.dumps(result))
