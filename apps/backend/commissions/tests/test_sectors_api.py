import pytest

from calls.tests.helpers import complete_drills, play_call
from commissions.models import LedgerReason
from commissions.services import post_ledger_entry, select_sector, unlock_sector
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock", "content")


def credit_balance(user, amount):
    post_ledger_entry(user.id, amount, LedgerReason.ADJUSTMENT, "opening")


def list_sector_states(client):
    sectors = client.get("/sectors").json()
    return [(sector["id"], sector["isUnlocked"], sector["isCurrent"]) for sector in sectors]


def test_new_user_has_only_automotive(api_client):
    assert list_sector_states(api_client) == [
        ("automotive", True, True),
        ("real_estate", False, False),
    ]


def test_unlock_at_exact_cost_empties_balance(user, api_client):
    credit_balance(user, 5_000_000)

    response = api_client.post("/sectors/real_estate/unlock")

    assert response.json()["isUnlocked"] is True
    assert api_client.get("/me").json()["commissionBalance"] == 0


def test_unlock_below_cost_is_refused(user, api_client):
    credit_balance(user, 4_999_999)

    response = api_client.post("/sectors/real_estate/unlock")

    assert (response.status_code, response.json()["code"]) == (409, "insufficient_balance")
    assert list_sector_states(api_client)[1] == ("real_estate", False, False)


def test_repeated_unlock_succeeds_without_funds(user, api_client):
    credit_balance(user, 5_000_000)
    api_client.post("/sectors/real_estate/unlock")

    assert api_client.post("/sectors/real_estate/unlock").status_code == 200


def test_unlock_applies_to_one_user_only(user, other_api_client):
    credit_balance(user, 5_000_000)
    unlock_sector(user, "real_estate")

    assert list_sector_states(other_api_client)[1] == ("real_estate", False, False)


def test_locked_sector_cannot_be_selected(api_client):
    response = api_client.post("/sectors/real_estate/select")

    assert (response.status_code, response.json()["code"]) == (409, "sector_locked")


def test_select_changes_current_sector(user, api_client):
    credit_balance(user, 5_000_000)
    unlock_sector(user, "real_estate")

    api_client.post("/sectors/real_estate/select")

    assert list_sector_states(api_client) == [
        ("automotive", True, False),
        ("real_estate", True, True),
    ]


@pytest.mark.parametrize("action", ["unlock", "select"])
def test_unknown_sector_is_not_found(api_client, action):
    assert api_client.post(f"/sectors/yachts/{action}").status_code == 404


def test_real_estate_pays_two_percent_without_membership(user):
    credit_balance(user, 5_000_000)
    unlock_sector(user, "real_estate")
    select_sector(user, "real_estate")
    complete_drills(user)

    assert play_call(user, Outcome.DEAL, 40_000_000).commission_earned == 800_000
