"""Builders that drive calls through the real services, with the buyer's turns given by the test."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from django.db import connection

from calls.coaching import store_coaching
from calls.connections import claim_call, record_exchange
from calls.finalization import finalize_call
from calls.models import Call, Coaching
from calls.selectors import get_next_persona
from calls.services import start_call
from config.errors import ApiError
from dev.demo_data import complete_drills
from engine.buyer.state import BuyerState
from engine.buyer.turn import BuyerTurn
from engine.coaching.exchange import Exchange, UserTurn
from engine.coaching.report import CoachingReport, RevealedSecret, SkillRating
from engine.labels import Outcome, Skill

SECONDS_PER_TURN = 5


def start_next_call(user):
    user.refresh_from_db()
    persona = get_next_persona(user)
    return start_call(user, persona.id, persona.product_id)


def connect_call(call):
    """Claim the call and store the buyer's opening. Return the refreshed call."""
    connection_id = uuid4()
    if not claim_call(call.user, call.id, connection_id).turns:
        record_exchange(call.id, connection_id, 0, build_exchange(call, 0, None), 0)
    return Call.objects.get(id=call.id)


def build_exchange(call, turn_index, text, **buyer_turn_fields):
    user_turn = text and UserTurn(
        turn_index=turn_index, text=text, t_offset_sec=turn_index * SECONDS_PER_TURN, duration_sec=2
    )
    concerns = call.snapshot.definition["persona"]["concerns"]
    state = BuyerState(
        seed=call.seed,
        turn_number=(turn_index + 1) // 2,
        trust=0.5,
        reservation_price=call.floor_price,
        concerns={concern["id"]: {} for concern in concerns},
    )
    buyer_turn = BuyerTurn(sentences=("I see.",), state=state, **buyer_turn_fields)
    return Exchange(user_turn=user_turn, buyer_turn=buyer_turn)


def add_exchange(call, text="How was your drive?", **buyer_turn_fields):
    turn_index = call.turns.count()
    exchange = build_exchange(call, turn_index, text, **buyer_turn_fields)
    buyer_t_offset_sec = (turn_index + 1) * SECONDS_PER_TURN
    record_exchange(call.id, call.connection_id, turn_index, exchange, buyer_t_offset_sec)


def finish_call(call, outcome=Outcome.USER_ENDED, price=None, user_turn_count=2):
    """Connect, add `user_turn_count` exchanges and finalize."""
    call = connect_call(call)
    for number in range(1, user_turn_count + 1):
        is_final = number == user_turn_count and outcome in (Outcome.DEAL, Outcome.WALKOUT)
        result = {"outcome": outcome, "agreed_price": price} if is_final else {}
        add_exchange(call, f"This is line {number}.", **result)
    return finalize_call(call.id, outcome)


def play_call(user, outcome=Outcome.USER_ENDED, price=None, user_turn_count=2):
    return finish_call(start_next_call(user), outcome, price, user_turn_count)


def complete_path(user, time_zone=None):
    complete_drills(user, time_zone)
    return play_call(user)


def replace_coaching(call, worst_turn_index=None, worst_situation=None, **ratings):
    """Store a report with the given costliest moment and ratings, such as `closing=2`."""
    Coaching.objects.filter(call=call).delete()
    store_coaching(call, build_report(worst_turn_index, worst_situation, **ratings))


def build_report(worst_turn_index=None, worst_situation=None, **ratings):
    secret = RevealedSecret(description="A secret", found=False, question="Why?")
    skills = [
        SkillRating(skill=skill, rating=ratings.get(skill), evidence_quote="This is line 1.")
        for skill in Skill
    ]
    return CoachingReport(
        best_quote=None,
        best_note="No clear moment.",
        best_price_impact=None,
        best_turn_index=None,
        worst_quote=None,
        worst_note="No clear moment.",
        worst_price_impact=None,
        worst_turn_index=worst_turn_index,
        worst_situation=worst_situation,
        better_line=None,
        skills=skills,
        price_curve=(),
        budget_max=2_520_000,
        budget_found=False,
        budget_question="What is your budget?",
        concerns=(secret,),
        hidden_fact=secret,
        talk_share_percent=50,
        words_per_minute=None,
        longest_monologue_sec=2,
    )


def get_balance(user):
    user.refresh_from_db()
    return user.commission_balance


def get_error_code(function, *arguments):
    """Return the code of the ApiError that `function` raises, or None if it succeeds."""
    try:
        function(*arguments)
    except ApiError as error:
        return error.code
    return None


def run_concurrently(*functions):
    """Run each function in its own thread and database connection. Return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
