"""Production settings. A variable without a default is required: the server does not start."""

from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

from config.log_format import configure_logging
from config.settings import base, connections
from config.settings.base import *  # noqa: F403

MIN_SECRET_KEY_LENGTH = 50

env = environ.Env()


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


SERVICES_FACTORY = "config.services.create_production_services"
SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters")
PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

MAX_CALLS_PER_WORKER = env.int("MAX_CALLS_PER_WORKER", default=base.MAX_CALLS_PER_WORKER)

DATABASES = connections.build_databases(
    get_required_variable("DATABASE_URL"),
    max_connection_count=env.int("DATABASE_POOL_SIZE", default=10),
)
CELERY_BROKER_URL = get_required_variable("REDIS_URL")
CACHES = connections.build_redis_caches(CELERY_BROKER_URL)
CHANNEL_LAYERS = connections.build_redis_channel_layers(CELERY_BROKER_URL)

SOCIALACCOUNT_PROVIDERS = connections.build_identity_providers(
    google_client_id=get_required_variable("GOOGLE_CLIENT_ID"),
    apple_client_id=get_required_variable("APPLE_CLIENT_ID"),
)

EMAIL_BACKEND = f"anymail.backends.{get_required_variable('MAIL_PROVIDER')}.EmailBackend"
ANYMAIL = env.json("MAIL_OPTIONS")
DEFAULT_FROM_EMAIL = get_required_variable("MAIL_FROM")

STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": get_required_variable("STORAGE_BUCKET"),
            "endpoint_url": get_required_variable("STORAGE_URL"),
            "access_key": get_required_variable("STORAGE_ACCESS_KEY"),
            "secret_key": get_required_variable("STORAGE_SECRET_KEY"),
        },
    }
}

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

LOGGING = configure_logging(is_json=True)
