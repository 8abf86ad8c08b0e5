from decimal import Decimal
from functools import partial

import pytest
from django.db import IntegrityError
from django.db.models import Sum

from accounts.models import User
from calls.tests.helpers import get_balance, get_error_code, run_concurrently
from commissions.models import LedgerReason
from commissions.services import calculate_commission, post_ledger_entry, unlock_sector


def sum_ledger(user):
    return user.ledger_entries.aggregate(total=Sum("amount", default=0))["total"]


@pytest.mark.parametrize(
    ("price", "rate", "expected"),
    [
        (2_400_000, "0.03", 72_000),
        (41_500_000, "0.02", 830_000),
        (2_400_150, "0.03", 72_005),
        (2_400_149, "0.03", 72_004),
    ],
)
def test_commission_rounds_half_up(price, rate, expected):
    assert calculate_commission(price, Decimal(rate)) == expected


def test_repeated_reference_is_posted_once(user):
    post_ledger_entry(user.id, 72_000, LedgerReason.COMMISSION, "call-1")
    post_ledger_entry(user.id, 72_000, LedgerReason.COMMISSION, "call-1")

    assert get_balance(user) == 72_000


def test_overdraft_leaves_no_entry(user):
    code = get_error_code(post_ledger_entry, user.id, -1, LedgerReason.UNLOCK, "real_estate")

    assert (code, user.ledger_entries.count()) == ("insufficient_balance", 0)


def test_database_rejects_negative_balance(user):
    with pytest.raises(IntegrityError):
        User.objects.filter(id=user.id).update(commission_balance=-1)


@pytest.mark.django_db(transaction=True)
def test_parallel_unlocks_deduct_once(content, user):
    post_ledger_entry(user.id, 12_000_000, LedgerReason.ADJUSTMENT, "opening")

    run_concurrently(*[partial(unlock_sector, user, "real_estate")] * 6)

    assert (get_balance(user), sum_ledger(user)) == (7_000_000, 7_000_000)


@pytest.mark.django_db(transaction=True)
def test_parallel_credits_and_unlock_keep_balance_equal_to_ledger(content, user):
    post_ledger_entry(user.id, 5_000_000, LedgerReason.ADJUSTMENT, "opening")
    credit_operations = [
        partial(post_ledger_entry, user.id, 1_000, LedgerReason.COMMISSION, f"call-{number}")
        for number in range(5)
    ]

    run_concurrently(*credit_operations, partial(unlock_sector, user, "real_estate"))

    assert (get_balance(user), sum_ledger(user)) == (5_000, 5_000)


@pytest.mark.django_db(transaction=True)
def test_parallel_debits_never_overdraw(user):
    post_ledger_entry(user.id, 250, LedgerReason.ADJUSTMENT, "opening")
    debits = [
        partial(get_error_code, post_ledger_entry, user.id, -100, LedgerReason.UNLOCK, str(number))
        for number in range(6)
    ]

    run_concurrently(*debits)

    assert (get_balance(user), sum_ledger(user)) == (50, 50)
