"""Routes structlog and the standard library's logging through one formatter."""

import logging
import traceback
from typing import Any

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return frames and type only: an exception's message can quote a transcript or a token."""
    exception_type, _, exception_traceback = exc_info
    return "".join([*traceback.format_tb(exception_traceback), exception_type.__qualname__])


def remove_task_exception_message(record: logging.LogRecord) -> bool:
    """Celery quotes a failed task's exception, and a mail service's error names the recipient."""
    if isinstance(record.args, dict):
        record.args = {**record.args, "exc": "(message omitted)"}
    return True


def configure_logging(*, is_json: bool) -> dict[str, Any]:
    """Configure structlog and return the value of the LOGGING setting."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    renderers: list[Processor] = (
        [
            structlog.processors.ExceptionRenderer(format_exception_without_message),
            structlog.processors.JSONRenderer(),
        ]
        if is_json
        else [structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
    )
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "structured": {
                "()": structlog.stdlib.ProcessorFormatter,
                "foreign_pre_chain": shared_processors,
                "processors": [
                    structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                    *renderers,
                ],
            }
        },
        "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "structured"}},
        "root": {"handlers": ["console"], "level": "INFO"},
        "loggers": {
            "celery.app.trace": {"filters": [remove_task_exception_message]},
            "django": {"handlers": [], "level": "INFO"},
            # These loggers print URL paths, which can hold a signed token. RequestLogMiddleware
            # logs each request by its route pattern instead.
            "django.request": {"level": "CRITICAL"},
            "uvicorn": {"level": "WARNING"},
        },
    }
