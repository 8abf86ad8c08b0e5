"""A real worker process on a Redis of its own."""

import time

import pytest
import redis

from accounts.tasks import purge_expired_tokens
from benchmarks.faults.servers import run_celery_worker, run_redis
from benchmarks.live.workers import STARTUP_TIMEOUT_SEC, find_free_port
from config.celery import celery_app


def deliver_delayed_task(redis_url):
    """Returns whether a worker took the task. It holds it unacknowledged, as it does a retry."""
    with celery_app.connection_for_write(redis_url) as broker:
        celery_app.send_task(purge_expired_tokens.name, countdown=3_000, connection=broker)
    deadline = time.monotonic() + STARTUP_TIMEOUT_SEC
    with redis.from_url(redis_url) as client:
        while not client.exists("unacked") and time.monotonic() < deadline:
            time.sleep(0.1)
        return bool(client.exists("unacked"))


@pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored")
def test_worker_that_holds_a_task_survives_a_redis_restart(monkeypatch):
    port = find_free_port()
    redis_url = f"redis://127.0.0.1:{port}/0"
    monkeypatch.setenv("REDIS_URL", redis_url)

    with run_redis(port) as redis_server, run_celery_worker():
        assert deliver_delayed_task(redis_url)
        redis_server.stop_process()
        redis_server.start_process()

        assert deliver_delayed_task(redis_url)
