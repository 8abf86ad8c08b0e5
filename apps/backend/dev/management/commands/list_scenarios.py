import json

from django.core.management.base import BaseCommand, CommandError

from scenarios.catalog import ContentError, load_catalog


class Command(BaseCommand):
    help = "Validate the content files and write one JSON line per scenario."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        try:
            scenarios = load_catalog().list_scenarios()
        except ContentError as error:
            raise CommandError(error) from error
        for scenario in scenarios:
            persona, product = scenario.persona, scenario.product
            record = {
                "sector_id": persona.sector_id,
                "persona_id": persona.id,
                "product_id": product.id,
                "list_price": product.list_price,
                "floor_price": product.floor_price,
                "budget_max": persona.budget_max,
                "max_hard_push_count": persona.max_hard_push_count,
                "product_facts": [fact.sentence for fact in product.facts],
            }
            self.stdout.write(json.dumps(record))
