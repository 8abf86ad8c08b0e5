"""Builders of the settings that depend on an address or a client id."""

from typing import Any

import environ

DATABASE_POOL_TIMEOUT_SEC = 5
CACHE_TIMEOUT_SEC = 1


def build_databases(database_url: str, *, max_connection_count: int = 10) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": DATABASE_POOL_TIMEOUT_SEC,
        "pool": {
            "min_size": 2,
            "max_size": max_connection_count,
            "timeout": DATABASE_POOL_TIMEOUT_SEC,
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
