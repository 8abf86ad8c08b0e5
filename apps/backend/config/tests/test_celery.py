import subprocess
import sys
from datetime import timedelta
from threading import Event

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import timezone

from accounts.models import UsedNonce
from accounts.tasks import purge_expired_tokens, send_deletion_receipt
from config.celery import celery_app

TASK_TIMEOUT_SEC = 60


def test_every_schedule_names_a_registered_task():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names - set(celery_app.tasks) == set()


@pytest.mark.django_db(transaction=True)
def test_worker_runs_a_task_from_the_redis_broker():
    UsedNonce.objects.create(nonce_hash="expired", expires_at=timezone.now() - timedelta(hours=1))
    task_finished = Event()

    @task_postrun.connect(sender=celery_app.tasks[purge_expired_tokens.name])
    def record_task_end(**_):
        task_finished.set()

    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=TASK_TIMEOUT_SEC):
        # send_task publishes to the broker even when tasks are eager.
        celery_app.send_task(purge_expired_tokens.name)
        task_finished.wait(TASK_TIMEOUT_SEC)

    assert UsedNonce.objects.count() == 0


@pytest.mark.parametrize("exception_type", [ConnectionError, ValueError], ids=["retry", "failure"])
def test_failed_task_is_logged_without_its_recipient(monkeypatch, caplog, exception_type):
    def raise_exception(message):
        raise exception_type(f"Cannot send to {message.to}")

    monkeypatch.setattr(EmailMessage, "send", raise_exception)

    send_deletion_receipt.delay("trainee@fullask.example", "2027-01-11T12:00:00+00:00")

    assert "raised unexpected" in caplog.messages[-1]
    assert "trainee@fullask.example" not in "".join(caplog.messages)


def test_request_thread_gets_the_configured_app(monkeypatch):
    """The server imports `config` before it names its settings, which disables Celery's fixup."""
    monkeypatch.delenv("DJANGO_SETTINGS_MODULE")
    script = (
        "import celery, config, threading;"
        "threading.Thread(target=lambda: print(celery.current_app.main)).start()"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=settings.BASE_DIR)

    assert output == b"full_ask\n"
