import io

from django.conf import settings
from django.core.management import call_command


def test_openapi_file_matches_the_code():
    """After an API change, run `npm run generate:api`."""
    generated = io.StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=generated)

    assert generated.getvalue() == (settings.BASE_DIR / "openapi.yaml").read_text()


def test_migrations_match_the_models(db):
    output = io.StringIO()

    call_command("makemigrations", "--dry-run", stdout=output)

    assert output.getvalue() == "No changes detected\n"
