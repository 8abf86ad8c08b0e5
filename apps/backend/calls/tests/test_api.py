from dataclasses import replace

import pytest

from calls.models import Call, ScenarioSnapshot, Turn
from calls.sharing import create_share_image
from calls.tests.helpers import add_exchange, complete_drills, finish_call, replace_coaching
from engine.labels import Outcome
from scenarios.services import load_content

pytestmark = pytest.mark.usefixtures("clock")
DANA = {"personaId": "dana-okafor", "productId": "corvane-trail-hybrid"}
CALL_ENDPOINTS = [
    ("get", "/calls/{id}"),
    ("delete", "/calls/{id}"),
    ("post", "/calls/{id}/end"),
    ("post", "/calls/{id}/retry"),
    ("post", "/calls/{id}/share-image"),
    ("get", "/calls/{id}/share-image"),
]


def find_secrets(response, content):
    assert response.status_code in (200, 201)
    persona = content.personas["dana-okafor"]
    secrets = [
        str(persona.budget_max),
        persona.hidden_fact.description,
        persona.hidden_fact.disclosure,
        *(concern.description for concern in persona.concerns),
        *(concern.disclosure for concern in persona.concerns),
        "maxHardPushCount",
        "reservationPrice",
    ]
    return [secret for secret in secrets if secret in response.content.decode()]


@pytest.mark.parametrize(("method", "path"), CALL_ENDPOINTS)
def test_other_users_call_is_not_found(user, other_api_client, deal, method, path):
    create_share_image(user, deal.id)

    response = getattr(other_api_client, method)(path.format(id=deal.id), {"outcome": "error"})

    assert (response.status_code, response.json()["code"]) == (404, "call_not_found")


def test_start_returns_only_public_persona_fields(content, user, api_client):
    complete_drills(user)

    persona = api_client.post("/calls", DANA).json()["persona"]

    assert set(persona) == {"id", "publicName", "role", "statedNeed", "pronouns", "portrait"}


def test_start_response_has_no_secret(content, user, api_client):
    complete_drills(user)

    assert find_secrets(api_client.post("/calls", DANA), content) == []


@pytest.mark.parametrize("path", ["/daily-path", "/calls/{id}", "/calls/changes"])
def test_reads_during_call_have_no_secret(content, api_client, connected_call, path):
    add_exchange(connected_call)
    add_exchange(connected_call)

    assert find_secrets(api_client.get(path.format(id=connected_call.id)), content) == []


@pytest.mark.parametrize(
    ("outcome", "user_turn_count"), [(Outcome.USER_ENDED, 1), (Outcome.ERROR, 3)]
)
def test_uncoached_call_has_no_secret(content, api_client, live_call, outcome, user_turn_count):
    finish_call(live_call, outcome, user_turn_count=user_turn_count)

    assert find_secrets(api_client.get(f"/calls/{live_call.id}"), content) == []


def test_coached_call_reveals_budget(api_client, deal):
    assert api_client.get(f"/calls/{deal.id}").json()["coaching"]["budgetMax"] == 2_520_000


def test_deal_response_has_result(api_client, deal):
    expected = {
        "sector": {"id": "automotive", "name": "Automotive", "commissionRate": 0.03},
        "listPrice": 2_600_000,
        "floorPrice": 2_250_000,
        "outcome": "deal",
        "agreedPrice": 2_400_000,
        "commissionEarned": 72_000,
        "marginKeptPercent": 43,
        "retryOf": None,
    }

    call = api_client.get(f"/calls/{deal.id}").json()

    assert {key: call[key] for key in expected} == expected


def test_transcript_lists_both_speakers_in_order(api_client, connected_call):
    add_exchange(connected_call, "<b>Hello</b>")

    assert api_client.get(f"/calls/{connected_call.id}").json()["transcript"] == [
        {"index": 0, "speaker": "buyer", "text": "I see.", "tOffsetSec": 0},
        {"index": 1, "speaker": "user", "text": "<b>Hello</b>", "tOffsetSec": 5},
        {"index": 2, "speaker": "buyer", "text": "I see.", "tOffsetSec": 10},
    ]


@pytest.mark.parametrize("outcome", ["userEnded", "error"])
def test_end_returns_ended_call(api_client, connected_call, outcome):
    response = api_client.post(f"/calls/{connected_call.id}/end", {"outcome": outcome})

    assert response.json()["outcome"] == outcome


def test_app_cannot_declare_a_deal(api_client, connected_call):
    response = api_client.post(f"/calls/{connected_call.id}/end", {"outcome": "deal"})

    assert response.status_code == 400


def test_call_is_unchanged_after_its_content_is_removed(content, api_client, deal):
    before = api_client.get(f"/calls/{deal.id}").json()

    load_content(replace(content, personas={}, products={}, drills={}))

    assert api_client.get(f"/calls/{deal.id}").json() == before


def test_call_opens_without_readable_engine_records(api_client, deal):
    replace_coaching(deal, closing=4)
    before = api_client.get(f"/calls/{deal.id}").json()

    Call.objects.update(engine_format_version=0)
    ScenarioSnapshot.objects.update(definition={})
    Turn.objects.update(exchange={"unknown_field": 1})

    assert api_client.get(f"/calls/{deal.id}").json() == before
