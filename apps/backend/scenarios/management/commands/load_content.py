from django.core.management.base import BaseCommand

from scenarios.catalog import load_catalog
from scenarios.services import load_content


class Command(BaseCommand):
    help = "Validate the content files and load them into the database. Run at each release."

    def handle(self, *args: object, **options: object) -> None:
        catalog = load_catalog()
        load_content(catalog)
        self.stdout.write(
            f"Loaded {len(catalog.sectors)} sectors, {len(catalog.personas)} personas, "
            f"{len(catalog.products)} products and {len(catalog.drills)} drills."
        )
