import pytest
from django.apps import apps
from django.core.mail import EmailMessage
from kombu.exceptions import OperationalError

from accounts.models import User
from accounts.tasks import send_deletion_receipt
from calls.tests.helpers import (
    complete_drills,
    connect_call,
    play_call,
    start_next_call,
)
from commissions.models import SectorUnlock
from dev.demo_data import grant_membership
from engine.labels import Outcome

# Deletion runs its file and mail steps on commit.
pytestmark = pytest.mark.django_db(transaction=True)

# A nonce hash and a copy of released content refer to no user.
MODELS_WITHOUT_USER_DATA = {"accounts.UsedNonce", "calls.ScenarioSnapshot"}
USER_DATA_APPS = {"accounts", "calls", "commissions", "daily_paths", "memberships"}


def count_rows_by_model():
    return {
        model._meta.label: model._base_manager.count()
        for model in apps.get_models()
        if model._meta.label not in MODELS_WITHOUT_USER_DATA
    }


def use_every_feature(user, api_client):
    grant_membership(user)
    drill_id = api_client.get("/daily-path?timeZone=UTC").json()["drills"][0]["id"]
    api_client.post("/daily-path/attempts", {"drillId": drill_id, "text": "What worries you?"})
    complete_drills(user)
    deal = play_call(user, Outcome.DEAL, 2_400_000)
    api_client.post(f"/calls/{deal.id}/share-image")
    api_client.delete(f"/calls/{play_call(user).id}")
    SectorUnlock.objects.create(user=user, sector_id="real_estate")
    connect_call(start_next_call(user))


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_deletion_fixture_fills_every_model_with_user_data(content, user, api_client):
    use_every_feature(user, api_client)

    empty_models = {
        label
        for label, row_count in count_rows_by_model().items()
        if row_count == 0 and label.split(".")[0] in USER_DATA_APPS
    }
    assert empty_models == set()


def test_deletion_removes_the_users_rows_from_every_model(content, other_user, request):
    expected = count_rows_by_model()
    api_client = request.getfixturevalue("api_client")
    use_every_feature(request.getfixturevalue("user"), api_client)

    api_client.delete("/me")

    assert count_rows_by_model() == expected


def test_deletion_removes_the_users_files(content, user, api_client, settings):
    use_every_feature(user, api_client)
    file_count_before = len(list_stored_files(settings))

    api_client.delete("/me")

    assert (file_count_before, list_stored_files(settings)) == (1, [])


def test_deletion_sends_a_receipt(api_client, mailoutbox):
    api_client.delete("/me")

    assert [message.to for message in mailoutbox] == [["trainee@fullask.example"]]


def test_redelivered_receipt_task_sends_one_message(mailoutbox):
    send_deletion_receipt("trainee@fullask.example", "2027-01-11T12:00:00+00:00")
    send_deletion_receipt("trainee@fullask.example", "2027-01-11T12:00:00+00:00")

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("target", "method_name", "exception"),
    [(EmailMessage, "send", ConnectionError), (send_deletion_receipt, "delay", OperationalError)],
    ids=["mail", "broker"],
)
def test_outage_does_not_fail_deletion(
    api_client, user, monkeypatch, target, method_name, exception
):
    def raise_exception(*_):
        raise exception

    monkeypatch.setattr(target, method_name, raise_exception)

    response = api_client.delete("/me")

    assert (response.status_code, User.objects.filter(id=user.id).exists()) == (204, False)
