from datetime import UTC, datetime

import pytest
from django.core.mail import EmailMessage

from accounts.mail import build_unsubscribe_url
from accounts.tasks import queue_weekly_summaries

MONDAY_8AM_IN_NEW_YORK = datetime(2027, 1, 11, 13, tzinfo=UTC)
MONDAY_7AM_IN_NEW_YORK = datetime(2027, 1, 11, 12, tzinfo=UTC)
NEXT_MONDAY_8AM_IN_NEW_YORK = datetime(2027, 1, 18, 13, tzinfo=UTC)


@pytest.fixture
def subscriber(user, time_machine):
    time_machine.move_to(MONDAY_8AM_IN_NEW_YORK)
    user.weekly_summary_enabled = True
    user.time_zone = "America/New_York"
    user.save()
    return user


def test_summary_is_off_by_default(api_client):
    assert api_client.get("/me").json()["weeklySummaryEnabled"] is False


def test_switch_enables_the_summary(api_client):
    api_client.patch("/me", {"weeklySummaryEnabled": True})

    assert api_client.get("/me").json()["weeklySummaryEnabled"] is True


def test_summary_cannot_be_enabled_without_an_email_address(api_client, user):
    user.email = ""
    user.save()

    assert api_client.patch("/me", {"weeklySummaryEnabled": True}).json()["code"] == "no_email"


def test_summary_goes_to_subscribers_only(subscriber, mailoutbox):
    queue_weekly_summaries()

    assert [message.to for message in mailoutbox] == [["trainee@fullask.example"]]


def test_summary_waits_for_monday_morning_in_local_time(subscriber, mailoutbox, time_machine):
    time_machine.move_to(MONDAY_7AM_IN_NEW_YORK)

    queue_weekly_summaries()

    assert mailoutbox == []


def test_summary_is_sent_once_a_week(subscriber, mailoutbox, time_machine):
    queue_weekly_summaries()
    queue_weekly_summaries()
    time_machine.move_to(NEXT_MONDAY_8AM_IN_NEW_YORK)
    queue_weekly_summaries()

    assert len(mailoutbox) == 2


def test_summary_is_sent_by_the_next_run_after_a_mail_outage(subscriber, mailoutbox, monkeypatch):
    def raise_connection_error(_):
        raise ConnectionError

    with monkeypatch.context() as outage:
        outage.setattr(EmailMessage, "send", raise_connection_error)
        queue_weekly_summaries()
    queue_weekly_summaries()

    assert len(mailoutbox) == 1


def test_link_in_the_summary_unsubscribes(subscriber, mailoutbox, client):
    queue_weekly_summaries()

    client.post(mailoutbox[0].body.split()[-1])

    subscriber.refresh_from_db()
    assert subscriber.weekly_summary_enabled is False


def test_opening_the_unsubscribe_link_only_asks(subscriber, client):
    client.get(build_unsubscribe_url(subscriber))

    subscriber.refresh_from_db()
    assert subscriber.weekly_summary_enabled is True


def test_altered_unsubscribe_link_is_refused(subscriber, other_user, client):
    url = build_unsubscribe_url(subscriber).replace(str(subscriber.id), str(other_user.id))

    assert client.post(url).status_code == 404
