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


def test_request_is_logged_under_the_id_in_its_response(api_client, caplog):
    request_id = api_client.get("/me")["X-Request-Id"]

    assert request_id in caplog.text


def test_signed_token_in_a_path_is_not_logged(client, caplog):
    client.get("/unsubscribe/signed-token")

    assert "signed-token" not in caplog.text


def test_logged_exception_omits_its_message():
    transcript = "I could do twenty-four five"
    with pytest.raises(ValueError, match=transcript) as raised:
        raise ValueError(transcript)

    assert transcript not in format_exception_without_message(
        (raised.type, raised.value, raised.tb)
    )


def test_rate_limited_endpoint_works_while_redis_is_down(anonymous_client, settings, closed_port):
    location = f"redis://127.0.0.1:{closed_port}"
    settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": location}}

    assert anonymous_client.post("/auth/session", {}).status_code == 400
