import pytest


@pytest.mark.parametrize("path", ["/me", "/calls/changes", "/nowhere"])
def test_response_forbids_caching(api_client, path):
    assert api_client.get(path)["Cache-Control"] == "no-store"


def test_request_is_logged_under_the_id_in_its_response(api_client, caplog):
    request_id = api_client.get("/me")["X-Request-Id"]

    assert request_id in caplog.text


def test_signed_token_in_a_path_is_not_logged(client, caplog):
    client.get("/unsubscribe/signed-token")

    assert "signed-token" not in caplog.text
