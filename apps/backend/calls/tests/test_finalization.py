from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError

from calls.errors import ConnectionSupersededError
from calls.finalization import finalize_call
from calls.models import Call, Coaching
from calls.tests.helpers import (
    add_exchange,
    build_report,
    finish_call,
    get_balance,
    run_concurrently,
)
from engine.coaching.report import SkillRating
from engine.labels import Outcome, Skill

pytestmark = pytest.mark.usefixtures("clock")


def test_deal_credits_commission(user, live_call):
    call = finish_call(live_call, Outcome.DEAL, 2_400_000)

    assert (call.agreed_price, call.commission_earned) == (2_400_000, 72_000)
    assert get_balance(user) == 72_000


@pytest.mark.parametrize(
    "outcome", [Outcome.WALKOUT, Outcome.TIMEOUT, Outcome.USER_ENDED, Outcome.ERROR]
)
def test_other_outcomes_earn_nothing(user, live_call, outcome):
    call = finish_call(live_call, outcome)

    assert (call.outcome, call.agreed_price, get_balance(user)) == (outcome, None, 0)


@pytest.mark.parametrize("price", [2_249_999, 2_520_001, None])
def test_price_outside_bounds_is_an_error(user, live_call, price):
    call = finish_call(live_call, Outcome.DEAL, price)

    assert (call.outcome, call.agreed_price, get_balance(user)) == ("error", None, 0)


@pytest.mark.parametrize(("price", "expected"), [(2_250_000, 0), (2_400_000, 43), (2_520_000, 77)])
def test_margin_kept_is_measured_from_floor_to_list(live_call, price, expected):
    assert finish_call(live_call, Outcome.DEAL, price).margin_kept_percent == expected


def test_deal_without_buyer_agreement_is_an_error(connected_call):
    assert finalize_call(connected_call.id, Outcome.DEAL).outcome == "error"


def test_stored_deal_takes_precedence_over_requested_outcome(connected_call):
    add_exchange(connected_call, outcome=Outcome.DEAL, agreed_price=2_400_000)

    assert finalize_call(connected_call.id, Outcome.USER_ENDED).outcome == "deal"


def test_ended_call_keeps_its_outcome(live_call):
    finish_call(live_call, Outcome.TIMEOUT)

    assert finalize_call(live_call.id, Outcome.ERROR).outcome == "timeout"


def test_superseded_connection_cannot_end_call(connected_call):
    with pytest.raises(ConnectionSupersededError):
        finalize_call(connected_call.id, Outcome.ERROR, connection_id=uuid4())


def test_deal_lists_add_ons_given(connected_call):
    add_exchange(
        connected_call, outcome=Outcome.DEAL, agreed_price=2_400_000, add_on_ids=("winter-tires",)
    )

    call = finalize_call(connected_call.id, Outcome.DEAL)

    assert call.add_ons == [{"id": "winter-tires", "label": "Winter tires", "cost": 45_000}]


def test_walkout_keeps_reason_and_last_offer(connected_call):
    add_exchange(
        connected_call, outcome=Outcome.WALKOUT, walkout_reason="You pushed.", buyer_offer=2_300_000
    )

    call = finalize_call(connected_call.id, Outcome.WALKOUT)

    assert (call.walkout_reason, call.last_buyer_offer) == ("You pushed.", 2_300_000)


def test_call_in_an_older_engine_format_ends_as_error(connected_call):
    Call.objects.update(engine_format_version=0)

    assert finalize_call(connected_call.id, Outcome.USER_ENDED).outcome == "error"


@pytest.mark.django_db(transaction=True)
def test_parallel_finalization_credits_once(user, connected_call):
    add_exchange(connected_call, outcome=Outcome.DEAL, agreed_price=2_400_000)

    run_concurrently(*[partial(finalize_call, connected_call.id, Outcome.DEAL)] * 5)

    assert (get_balance(user), user.ledger_entries.count()) == (72_000, 1)


def test_coaching_is_stored_with_five_skills(live_call):
    finish_call(live_call, Outcome.DEAL, 2_400_000)

    assert [rating.skill for rating in Coaching.objects.get().skills.all()] == list(Skill)


@pytest.mark.parametrize(
    ("outcome", "user_turn_count"), [(Outcome.USER_ENDED, 1), (Outcome.ERROR, 3)]
)
def test_short_or_failed_call_has_no_coaching(live_call, outcome, user_turn_count):
    finish_call(live_call, outcome, user_turn_count=user_turn_count)

    assert not Coaching.objects.exists()


def test_evaluator_exception_keeps_the_deal(user, live_call, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("evaluation failed")

    monkeypatch.setattr("calls.coaching.evaluate_call", raise_error)

    call = finish_call(live_call, Outcome.DEAL, 2_400_000)

    assert (call.outcome, get_balance(user)) == ("deal", 72_000)


def test_report_rejected_by_database_keeps_the_deal(user, live_call, monkeypatch):
    rating_without_quote = SkillRating(skill=Skill.CLOSING, rating=3, evidence_quote=None)
    report = build_report().model_copy(update={"skills": (rating_without_quote,)})
    monkeypatch.setattr("calls.coaching.evaluate_call", lambda *arguments: report)

    finish_call(live_call, Outcome.DEAL, 2_400_000)

    assert (get_balance(user), Coaching.objects.count()) == (72_000, 0)


@pytest.mark.parametrize(
    "fields",
    [
        {"outcome": "deal"},
        {"agreed_price": 2_400_000},
        {"outcome": "walkout", "agreed_price": 2_400_000},
        {"outcome": "timeout", "commission_earned": 1},
        {"outcome": "deal", "agreed_price": 2_520_001},
        {"outcome": "deal", "agreed_price": 2_400_000, "kind": "retry", "commission_earned": 1},
        {"duration_sec": 481},
    ],
)
def test_database_rejects_inconsistent_result(live_call, fields):
    with pytest.raises(IntegrityError):
        Call.objects.update(**fields)
