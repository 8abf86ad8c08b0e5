"""Generated requests, valid and invalid, get no 5xx and no response that is off its schema."""

import pytest
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture
def headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


# A WSGI request closes the database connection, which a test transaction would not survive.
@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis_settings(
    max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_response_conforms_to_the_openapi_file(case, deal, headers):
    case.call_and_validate(headers=headers, checks=CHECKS)
    if case.method == "GET" and "callId" in case.path_parameters:
        case.path_parameters["callId"] = str(deal.id)
        case.call_and_validate(headers=headers, checks=CHECKS)
