"""The production entry, run from a copy of the server that has no dev/ directory."""

import hashlib
import os
import shutil
import socket
import subprocess
import sys
import time

import httpx
import pytest
from django.conf import settings
from django.db import connection

from benchmarks.live.workers import STARTUP_TIMEOUT_SEC, find_free_port
from dev.billing import build_purchase, sign_purchase
from dev.identity import build_id_token_claims, sign_id_token
from memberships.models import Plan, Status

# The secret key and client id equal the dev ones, so that only the missing stand-ins can refuse.
REQUIRED_VARIABLES = {
    "SECRET_KEY": settings.SECRET_KEY,
    "PUBLIC_URL": "https://api.fullask.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": settings.REDIS_URL,
    "GOOGLE_CLIENT_ID": settings.DEV_CLIENT_ID,
    "APPLE_CLIENT_ID": settings.DEV_CLIENT_ID,
    "MAIL_PROVIDER": "postmark",
    "MAIL_FROM": "hello@fullask.example",
    "MAIL_OPTIONS": "{}",
    "STORAGE_BUCKET": "share-images",
    "STORAGE_URL": "https://storage.fullask.example",
    "STORAGE_ACCESS_KEY": "access-key",
    "STORAGE_SECRET_KEY": "secret-key",
}


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    ignore = shutil.ignore_patterns("dev", "benchmarks", "tests", ".venv", ".*_cache")
    return shutil.copytree(
        settings.BASE_DIR, tmp_path_factory.mktemp("release") / "server", ignore=ignore
    )


def build_environment(**overrides):
    settings_module = {"DJANGO_SETTINGS_MODULE": "config.settings.production"}
    return {**os.environ, **settings_module, **REQUIRED_VARIABLES, **overrides}


def run_deploy_check(release_directory, **overrides):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    environment = build_environment(**overrides)
    return subprocess.run(
        command, cwd=release_directory, env=environment, capture_output=True, text=True
    )


def get_test_database_url():
    template = "postgres://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}"
    has_host = bool(connection.settings_dict["HOST"])
    return (template if has_host else "postgres:///{NAME}").format(**connection.settings_dict)


def wait_until_listening(port):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SEC
    while time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.2)
    raise TimeoutError(f"Nothing listens on port {port} after {STARTUP_TIMEOUT_SEC} s")


@pytest.fixture(scope="module")
def production_client(release_directory, django_db_setup):
    port = find_free_port()
    environment = build_environment(
        DATABASE_URL=get_test_database_url(),
        # Requests for a provider's keys go to a closed loopback port and never leave the machine.
        https_proxy=f"http://127.0.0.1:{find_free_port()}",
        no_proxy="",
    )
    command = [sys.executable, "-m", "config.server", "--port", str(port)]
    headers = {"Host": "api.fullask.example", "X-Forwarded-Proto": "https"}
    with subprocess.Popen(command, cwd=release_directory, env=environment) as server:
        try:
            wait_until_listening(port)
            base_url = f"http://127.0.0.1:{port}"
            with httpx.Client(
                base_url=base_url, headers=headers, trust_env=False, timeout=30
            ) as client:
                yield client
        finally:
            server.terminate()


def test_settings_pass_the_deploy_check(release_directory):
    result = run_deploy_check(release_directory)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "STORAGE_SECRET_KEY"])
def test_server_does_not_start_without_a_required_variable(release_directory, name):
    result = run_deploy_check(release_directory, **{name: ""})

    assert f"Set the {name} environment variable" in result.stderr


def test_server_does_not_start_with_a_short_secret_key(release_directory):
    result = run_deploy_check(release_directory, SECRET_KEY="secret")

    assert "SECRET_KEY needs at least 50 characters" in result.stderr


@pytest.mark.django_db(transaction=True)
class TestRunningServer:
    def test_server_is_ready(self, production_client):
        assert production_client.get("/ready").status_code == 200

    @pytest.mark.parametrize("path", ["/dev/id-token", "/dev/store/purchases", "/dev/buyer"])
    def test_dev_endpoint_does_not_exist(self, production_client, path):
        assert production_client.post(path).status_code == 404

    def test_test_login_gets_no_session_without_the_providers_keys(self, production_client):
        nonce = "0123456789abcdef"
        claims = build_id_token_claims("google", "new", hashlib.sha256(nonce.encode()).hexdigest())
        body = {"provider": "google", "idToken": sign_id_token(claims), "nonce": nonce}

        response = production_client.post("/auth/session", json=body)

        assert response.json()["code"] == "provider_unavailable"

    def test_fake_purchase_is_refused(self, production_client, access_token):
        proof = sign_purchase(build_purchase("subscription-1", Plan.YEARLY, Status.ACTIVE))
        headers = {"Authorization": f"Bearer {access_token}"}

        response = production_client.post(
            "/entitlement/purchases", json={"proof": proof}, headers=headers
        )

        assert response.json()["code"] == "store_not_connected"
