"""Development settings: the production code with the stand-ins of this package handed in."""

import environ

from config.log_format import configure_logging
from config.settings import connections
from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE

env = environ.Env()

SERVICES_FACTORY = "dev.services.create_dev_services"
SECRET_KEY = "development-only-secret-key-that-production-settings-never-read"
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
# A phone reaches the server by the computer's address on the local network.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
DATA_DIRECTORY = BASE_DIR / ".data"

# The browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

# A URL without a host leaves host, port and user to libpq's defaults and PG* variables.
DATABASES = connections.build_databases(env.str("DATABASE_URL", default="postgres:///full_ask"))

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CACHES = connections.build_redis_caches(REDIS_URL)
    CHANNEL_LAYERS = connections.build_redis_channel_layers(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True

DEV_CLIENT_ID = "full-ask-dev"
SOCIALACCOUNT_ADAPTER = "dev.identity.DevSocialAccountAdapter"
SOCIALACCOUNT_PROVIDERS = connections.build_identity_providers(
    google_client_id=DEV_CLIENT_ID, apple_client_id=DEV_CLIENT_ID
)

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Full Ask <hello@fullask.example>"
MEDIA_ROOT = DATA_DIRECTORY / "files"

LOGGING = configure_logging(is_json=False)
