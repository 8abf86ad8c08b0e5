import pytest
from django.db import OperationalError

from config.log_format import format_exception_without_message


@pytest.fixture
def fail_entitlement_view(monkeypatch):
    def set_exception(exception):
        def raise_exception(_):
            raise exception

        monkeypatch.setattr("memberships.views.get_membership", raise_exception)

    return set_exception


def test_unknown_url_returns_the_error_shape(anonymous_client):
    expected = {"code": "not_found", "message": "We couldn't find that."}

    assert anonymous_client.get("/nowhere").json() == expected


def test_validation_error_names_the_field(anonymous_client):
    expected = {"code": "invalid", "message": "refresh_token: This field is required."}

    assert anonymous_client.post("/auth/refresh", {}).json() == expected


@pytest.mark.parametrize("body", ["{", "[" * 20_000], ids=["truncated", "deeply nested"])
def test_malformed_json_is_a_bad_request(anonymous_client, body):
    response = anonymous_client.post("/auth/refresh", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_database_outage_is_reported_as_unavailable(api_client, fail_entitlement_view):
    fail_entitlement_view(OperationalError())

    assert api_client.get("/entitlement").status_code == 503


def test_unexpected_exception_returns_the_error_shape(api_client, fail_entitlement_view):
    fail_entitlement_view(ValueError())
    api_client.raise_request_exception = False

    assert api_client.get("/entitlement").json()["code"] == "server_error"


def test_logged_exception_omits_its_message():
    transcript = "I could do twenty-four five"
    with pytest.raises(ValueError, match=transcript) as raised:
        raise ValueError(transcript)

    assert transcript not in format_exception_without_message(
        (raised.type, raised.value, raised.tb)
    )


def test_rate_limited_endpoint_works_while_redis_is_down(anonymous_client, unreachable_cache):
    assert anonymous_client.post("/auth/session", {}).status_code == 400
