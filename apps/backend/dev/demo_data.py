"""History for the dev logins. Simulated sellers play it through the real engine and services."""

from datetime import timedelta

from django.db.models import F

from accounts.models import User
from calls.engine_records import load_conversation, store_exchange
from calls.finalization import finalize_call
from calls.models import Call
from calls.selectors import get_next_persona
from calls.services import start_call
from commissions.models import LedgerReason
from commissions.services import post_ledger_entry
from daily_paths.models import DRILLS_PER_PATH, DailyPath, PathStatus
from daily_paths.services import open_daily_path
from dev.billing import build_purchase
from dev.sellers.seller import Seller
from dev.sellers.strategies import GREETING, STRATEGIES, simulate_call
from dev.text_call import TURN_GAP_SEC, TextCall
from engine.labels import Outcome, Topic
from memberships.models import Plan, Status
from memberships.services import record_purchase

SAVER_BALANCE = 4_000_000
# One strategy a day, oldest first. The regular improves from week to week.
REGULAR_STRATEGIES = (
    *("pressure", "script", "discounter", "average", "pressure", "average", "discounter"),
    *("average", "pressure", "script", "consultative", "average", "discounter", "consultative"),
    *("average", "consultative", "script", "consultative", "pressure", "consultative", "average"),
)
MEMBER_STRATEGIES = ("discounter", "average", "consultative")
# The last zone to reach each date, so the history ends before today on any phone.
HISTORY_TIME_ZONE = "Etc/GMT+12"
ONE_DAY = timedelta(days=1)
PRESSURE_LINES = (
    "Take it or leave it.",
    "You need to decide today.",
    "I have another buyer coming in an hour.",
    "This is my final offer.",
    "If you walk away, it will be gone.",
    "It's now or never.",
    "You have to sign right now.",
)


def apply_pressure(seller: Seller) -> None:
    """A strategy that loses the deal, so that a history also shows walkouts."""
    seller.say_line(GREETING)
    seller.ask_about(Topic.NEEDS)
    seller.offer_price(seller.price, "The price is {price}.")
    for line in PRESSURE_LINES:
        seller.say_line(line)


DEMO_STRATEGIES = STRATEGIES | {"pressure": apply_pressure}


def populate_account(user: User, login: str) -> None:
    """Give a newly created `user` the data of `login`: regular, saver or member."""
    if login == "regular":
        _play_days(user, REGULAR_STRATEGIES)
    elif login == "saver":
        post_ledger_entry(user.id, SAVER_BALANCE, LedgerReason.ADJUSTMENT, "dev-login")
    elif login == "member":
        grant_membership(user)
        _play_days(user, MEMBER_STRATEGIES)
    else:
        raise ValueError(f"login must be regular, saver or member, got {login!r}")
    user.refresh_from_db()


def grant_membership(user: User) -> None:
    record_purchase(user, build_purchase(str(user.id), Plan.YEARLY, Status.ACTIVE))


def complete_drills(user: User, time_zone: str | None = None) -> DailyPath:
    """Mark today's drills done without grading an answer, and return the path."""
    path = open_daily_path(user, time_zone)
    path.drills.update(is_done=True)
    path.drills_done = DRILLS_PER_PATH
    path.status = PathStatus.DRILLS_DONE
    path.save()
    return path


def record_simulated_call(call: Call, strategy_name: str, seed: int) -> Outcome:
    """Store a simulated conversation in the live `call`, and return the outcome to end it with."""
    scenario = load_conversation(call).scenario
    text_call = simulate_call(scenario, DEMO_STRATEGIES[strategy_name], seed)
    store_text_call(call, text_call, seed)
    return text_call.outcome


def store_text_call(call: Call, text_call: TextCall, seed: int) -> None:
    for exchange in text_call.exchanges:
        if user_turn := exchange.user_turn:
            reply_offset_sec = user_turn.t_offset_sec + user_turn.duration_sec + TURN_GAP_SEC
            store_exchange(call, user_turn.turn_index, exchange, reply_offset_sec)
        else:
            store_exchange(call, 0, exchange, 0)
    Call.objects.filter(id=call.id).update(seed=seed, accumulated_sec=text_call.elapsed_sec)


def _play_days(user: User, strategy_names: tuple[str, ...]) -> None:
    for seed, strategy_name in enumerate(strategy_names):
        complete_drills(user, HISTORY_TIME_ZONE)
        persona = get_next_persona(user)
        call = start_call(user, persona.id, persona.product_id)
        finalize_call(call.id, record_simulated_call(call, strategy_name, seed))
        _move_history_back_one_day(user)


def _move_history_back_one_day(user: User) -> None:
    """The clock cannot be moved instead, because the server's other threads share it."""
    # Oldest first, as two paths may not share a date even within one statement.
    for path in user.daily_paths.order_by("date"):
        path.date -= ONE_DAY
        path.save(update_fields=["date"])
    user.calls.update(started_at=F("started_at") - ONE_DAY, path_date=F("path_date") - ONE_DAY)
    user.ledger_entries.update(created_at=F("created_at") - ONE_DAY)
    User.objects.filter(id=user.id).update(last_path_date=F("last_path_date") - ONE_DAY)
