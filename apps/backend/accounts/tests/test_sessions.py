from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Session, UsedNonce
from accounts.sessions import create_session
from accounts.tasks import purge_expired_tokens


@pytest.fixture
def tokens(user):
    return create_session(user)


def get_me(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def test_refresh_issues_a_working_access_token(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30))

    access_token = post_refresh(anonymous_client, tokens.refresh_token).json()["accessToken"]

    assert get_me(anonymous_client, access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    post_refresh(anonymous_client, tokens.refresh_token)

    assert post_refresh(anonymous_client, tokens.refresh_token).status_code == 200


def test_repeated_refresh_keeps_the_first_successor_valid(anonymous_client, tokens):
    successor = post_refresh(anonymous_client, tokens.refresh_token).json()["refreshToken"]
    post_refresh(anonymous_client, tokens.refresh_token)

    assert post_refresh(anonymous_client, successor).status_code == 200


def test_refresh_token_is_refused_once_its_successor_is_used(anonymous_client, tokens):
    successor = post_refresh(anonymous_client, tokens.refresh_token).json()["refreshToken"]
    post_refresh(anonymous_client, successor)

    assert post_refresh(anonymous_client, tokens.refresh_token).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_me(anonymous_client, tokens.refresh_token).status_code == 401


def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    anonymous_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert post_refresh(anonymous_client, tokens.refresh_token).status_code == 401


def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    anonymous_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert get_me(anonymous_client, tokens.access_token).status_code == 401


def test_sign_out_keeps_the_sessions_of_other_devices(anonymous_client, tokens, api_client):
    anonymous_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert api_client.get("/me").status_code == 200


def test_refresh_after_account_deletion_is_refused(anonymous_client, tokens, user):
    user.delete()

    assert post_refresh(anonymous_client, tokens.refresh_token).status_code == 401


def test_purge_deletes_only_expired_sessions(user, time_machine):
    create_session(user)
    time_machine.move_to(timezone.now() + timedelta(days=91))
    create_session(user)

    purge_expired_tokens()

    assert Session.objects.count() == 1


def test_purge_deletes_only_expired_nonces(db):
    UsedNonce.objects.create(nonce_hash="expired", expires_at=timezone.now() - timedelta(hours=1))
    UsedNonce.objects.create(nonce_hash="valid", expires_at=timezone.now() + timedelta(hours=1))

    purge_expired_tokens()

    assert [nonce.nonce_hash for nonce in UsedNonce.objects.all()] == ["valid"]
