from datetime import UTC, datetime, timedelta

import pytest

from dev.billing import build_purchase, sign_purchase
from memberships.models import Entitlement, Plan, Status
from memberships.selectors import has_active_membership
from memberships.tasks import expire_entitlements

NOW = datetime(2027, 1, 11, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def create_proof(status=Status.ACTIVE):
    return sign_purchase(build_purchase("subscription-1", Plan.WEEKLY, status))


def post_proof(client, proof):
    return client.post("/entitlement/purchases", {"proof": proof})


def test_new_user_has_no_entitlement(api_client):
    expected = {"plan": "none", "status": "none", "expiresAt": None}

    assert api_client.get("/entitlement").json() == expected


def test_accepted_proof_grants_the_plan(api_client):
    expected = {"plan": "weekly", "status": "active", "expiresAt": "2027-01-18T00:00:00Z"}

    assert post_proof(api_client, create_proof()).json() == expected


def test_altered_proof_grants_nothing(api_client):
    response = post_proof(api_client, f"{create_proof()}x")

    assert (response.json()["code"], Entitlement.objects.count()) == ("invalid_proof", 0)


def test_repeated_proof_does_not_extend_the_membership(api_client, time_machine):
    proof = create_proof()
    post_proof(api_client, proof)
    time_machine.shift(timedelta(minutes=30))

    assert post_proof(api_client, proof).json()["expiresAt"] == "2027-01-18T00:00:00Z"


def test_proof_serves_one_account(api_client, other_api_client):
    proof = create_proof()
    post_proof(api_client, proof)

    assert post_proof(other_api_client, proof).json()["code"] == "purchase_already_used"


def test_entitlement_is_not_visible_to_another_user(api_client, other_api_client):
    post_proof(api_client, create_proof())

    assert other_api_client.get("/entitlement").json()["status"] == "none"


def test_older_proof_does_not_undo_an_expiry(api_client, time_machine):
    active_proof = create_proof()
    time_machine.shift(timedelta(minutes=1))
    post_proof(api_client, create_proof(Status.EXPIRED))

    assert post_proof(api_client, active_proof).json()["status"] == "expired"


def test_grace_period_keeps_the_membership(api_client, user):
    post_proof(api_client, create_proof(Status.GRACE))

    assert has_active_membership(user) is True


def test_membership_ends_at_expiry_without_the_scheduled_task(api_client, user, time_machine):
    post_proof(api_client, create_proof())
    time_machine.shift(timedelta(weeks=1))

    assert has_active_membership(user) is False


def test_scheduled_task_stores_the_expired_status(api_client, time_machine):
    post_proof(api_client, create_proof())
    time_machine.shift(timedelta(weeks=1))

    expire_entitlements()

    assert Entitlement.objects.get().status == "expired"
