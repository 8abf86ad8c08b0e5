import sys
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.text_call import TextCall
from engine.buyer.turn import BuyerTurn
from engine.money import format_dollars
from engine.scenario import Scenario
from scenarios.catalog import load_catalog


class Command(BaseCommand):
    help = "Sell to a buyer by typing, one line a turn. End the call with Ctrl-D."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("persona_id", nargs="?", default="dana-okafor")
        parser.add_argument("--seed", type=int, default=0)
        parser.add_argument("--explain", action="store_true", help="show what each line did")

    def handle(self, *args: object, **options: Any) -> None:
        catalog = load_catalog()
        persona = catalog.personas.get(options["persona_id"])
        if persona is None:
            raise CommandError(f"persona_id must be one of: {', '.join(catalog.personas)}")
        call = TextCall(catalog.get_scenario(persona.id, persona.product_id), options["seed"])
        self.write_fact_sheet(call.scenario)
        self.stdout.write(f"{persona.first_name}: {call.last_turn.text}")
        for text in filter(None, map(str.strip, sys.stdin)):
            if not sys.stdin.isatty():
                self.stdout.write(f"You: {text}")
            turn = call.say_line(text)
            self.stdout.write(f"{persona.first_name}: {turn.text}")
            if turn.notice:
                self.stdout.write(f"  ({turn.notice})")
            if options["explain"]:
                self.write_explanation(turn)
            if call.is_over:
                break
        price = call.last_turn.agreed_price
        self.stdout.write(
            f"Outcome: {call.outcome} {format_dollars(price) if price else ''}".strip()
        )

    def write_fact_sheet(self, scenario: Scenario) -> None:
        persona, product = scenario.persona, scenario.product
        terms = product.financing
        add_ons = [f"{item.label} {format_dollars(item.cost)}" for item in product.add_ons]
        lines = [
            f'{persona.public_name}, {persona.role}: "{persona.stated_need}"',
            f"{product.title}: list {format_dollars(product.list_price)}, "
            f"your lowest {format_dollars(product.floor_price)}",
            *(f"  + {fact.sentence}" for fact in product.facts),
            *(f"  - {limitation.label}" for limitation in product.limitations),
            f"Financing: {terms.annual_rate_percent}% for {terms.term_months} months, "
            f"{format_dollars(terms.down_payment)} down",
            f"Add-ons, up to {format_dollars(product.add_on_allowance)}: {', '.join(add_ons)}",
        ]
        if product.trade_in_value is not None:
            lines.append(f"Trade-in value: {format_dollars(product.trade_in_value)}")
        self.stdout.write("\n".join(lines) + "\n\n")

    def write_explanation(self, turn: BuyerTurn) -> None:
        if turn.analysis is None:
            return
        labels = (*turn.analysis.acts, *turn.analysis.question_topics)
        effects = [f"{effect.kind} {effect.price_impact / 100:+,.0f}" for effect in turn.effects]
        reservation_price = format_dollars(turn.state.reservation_price)
        self.stdout.write(f"  [{' '.join(labels)} | {', '.join(effects)} | {reservation_price}]")
