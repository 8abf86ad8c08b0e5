import pytest

from calls.live.events import CallServerEvent
from dev.scripted_buyer import BuyerScript

QUESTION = "What are you looking for?"


def test_new_call_opens_with_snapshot_and_speech_of_opening(open_scripted_call):
    client = open_scripted_call()

    assert [event["type"] for event in client.events] == ["snapshot", "speech", "speech"]
    assert client.events[0]["turns"] == [
        {
            "index": 0,
            "speaker": "buyer",
            "text": "Hello. I'm here about your listing.",
            "tOffsetSec": 0,
        }
    ]


def test_reply_sends_turns_then_offers_then_sentences_in_order(open_scripted_call):
    client = open_scripted_call()
    client.speak_turn(QUESTION)

    assert [(event["type"], event.get("sentenceIndex")) for event in client.events[-5:]] == [
        ("transcript", None),
        ("transcript", None),
        ("negotiation", None),
        ("speech", 0),
        ("speech", 1),
    ]


def test_negotiation_event_carries_bid_and_mood(open_scripted_call):
    client = open_scripted_call()
    client.speak_turn(QUESTION)

    assert client.get_events("negotiation")[0]["negotiation"] == {
        "mood": "skeptical",
        "sellerOffer": None,
        "buyerOffer": 2_250_000,
        "addOnIds": [],
    }


def test_events_match_published_schema(call_socket):
    call_socket.speak_turn(QUESTION)
    call_socket.send_event("end")

    assert call_socket.events == [
        CallServerEvent.model_validate(event).model_dump(mode="json")
        for event in call_socket.events
    ]


def test_deal_ends_call_with_price_and_bounds(open_scripted_call):
    client = open_scripted_call(user_turn_count=1, price=2_400_000)
    client.speak_turn(QUESTION)

    assert client.is_closed
    assert client.events[-1] == {
        "type": "outcome",
        "outcome": "deal",
        "price": 2_400_000,
        "priceBounds": {"floorPrice": 2_250_000, "budgetMax": 2_520_000},
    }


def test_deal_is_credited_once_when_app_reconnects(open_scripted_call, user):
    open_scripted_call(user_turn_count=1, price=2_400_000).speak_turn(QUESTION)
    second_client = open_scripted_call()

    user.refresh_from_db()
    assert [event["type"] for event in second_client.events] == ["outcome"]
    assert user.commission_balance == 72_000


@pytest.mark.parametrize(
    ("script", "expected_outcome"),
    [
        (BuyerScript.WALKOUT, "walkout"),
        (BuyerScript.DEAL_ABOVE_BUDGET, "error"),
        (BuyerScript.DEAL_BELOW_FLOOR, "error"),
        (BuyerScript.DEAL_WITHOUT_PRICE, "error"),
    ],
)
def test_outcome_without_deal_has_no_price_or_bounds(open_scripted_call, script, expected_outcome):
    client = open_scripted_call(script, user_turn_count=1)
    client.speak_turn(QUESTION)

    assert client.events[-1] == {
        "type": "outcome",
        "outcome": expected_outcome,
        "price": None,
        "priceBounds": None,
    }


def test_end_event_ends_call_as_user_ended(call_socket):
    call_socket.send_event("end")

    assert call_socket.events[-1]["outcome"] == "userEnded"


def test_call_times_out_at_eight_minutes(call_socket, api_client):
    api_client.post("/dev/call-clock", {"advanceSec": 475})
    call_socket.send_pings(4)
    assert not call_socket.is_closed

    call_socket.send_pings(1)
    assert call_socket.events[-1]["outcome"] == "timeout"


def test_call_ended_over_http_closes_socket(call_socket, api_client, live_call):
    api_client.post(f"/calls/{live_call.id}/end", {"outcome": "userEnded"})
    call_socket.send_pings(2)

    assert call_socket.is_closed
    assert call_socket.events[-1]["outcome"] == "userEnded"


def test_account_deletion_closes_socket(call_socket, api_client):
    api_client.delete("/me")
    call_socket.send_pings(2)

    assert call_socket.get_error_code() == "refused"


def test_dev_endpoint_selects_scripted_buyer(api_client, open_socket, call_path):
    api_client.put("/dev/buyer", {"script": "walkout", "userTurnCount": 1})
    client = open_socket(call_path)
    client.speak_turn(QUESTION)

    assert client.events[-1]["outcome"] == "walkout"
