"""Settings for pytest: the dev settings on a real Redis, with keys apart from a dev server's."""

from config.settings import connections
from dev.settings import *  # noqa: F403
from dev.settings import env

REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/15")
CACHES = connections.build_redis_caches(REDIS_URL)
CHANNEL_LAYERS = connections.build_redis_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_ALWAYS_EAGER = True
