"""Builders of the settings that depend on an address or a client id."""

from typing import Any

import environ
from psycopg_pool import ConnectionPool

DATABASE_POOL_TIMEOUT_SEC = 5
DATABASE_RECONNECT_INTERVAL_SEC = 0.5
CACHE_TIMEOUT_SEC = 1


def build_databases(database_url: str, *, max_connection_count: int = 10) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url, engine="config.database")
    database["OPTIONS"] = {
        "connect_timeout": DATABASE_POOL_TIMEOUT_SEC,
        "pool": {
            "min_size": 2,
            "max_size": max_connection_count,
            "timeout": DATABASE_POOL_TIMEOUT_SEC,
            # The pool doubles its delay between attempts until it gives up, which would extend an
            # outage past the calls' heartbeat timeout. It gives up early, and `check` starts over.
            "reconnect_timeout": DATABASE_RECONNECT_INTERVAL_SEC,
            "reconnect_failed": ConnectionPool.check,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_redis_caches(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "OPTIONS": {
                "socket_connect_timeout": CACHE_TIMEOUT_SEC,
                "socket_timeout": CACHE_TIMEOUT_SEC,
            },
        }
    }


def build_redis_channel_layers(redis_url: str) -> dict[str, Any]:
    # The layer blocks on an idle connection, so a finite socket_timeout would end idle sockets.
    host = {"address": redis_url, "socket_timeout": None}
    return {
        "default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [host]}}
    }


def build_identity_providers(*, google_client_id: str, apple_client_id: str) -> dict[str, Any]:
    return {
        "google": {"APPS": [{"client_id": google_client_id}]},
        "apple": {"APPS": [{"client_id": apple_client_id}]},
    }
