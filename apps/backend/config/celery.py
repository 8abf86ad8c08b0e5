from typing import Any

import structlog
from celery import Celery, Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = structlog.get_logger(__name__)

celery_app = Celery("full_ask")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.autodiscover_tasks()
# The current app is thread-local. Without a default, request threads get an unconfigured one.
celery_app.set_default()


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: str) -> None:
    """Queue `task` after the transaction commits. A broker outage is logged, not raised."""

    def enqueue_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError:
            logger.exception("task_enqueue_failed", task_name=task.name)

    transaction.on_commit(enqueue_task)
