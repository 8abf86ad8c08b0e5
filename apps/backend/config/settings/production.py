"""Production settings. A variable without a default is required: the server does not start."""

from urllib.parse import urlsplit

import environ

from config.log_format import configure_logging
from config.settings import connections
from config.settings.base import *  # noqa: F403

env = environ.Env()

SERVICES_FACTORY = "config.services.create_production_services"
SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

DATABASES = connections.build_databases(
    env.str("DATABASE_URL"), max_connection_count=env.int("DATABASE_POOL_SIZE", default=10)
)
CELERY_BROKER_URL = env.str("REDIS_URL")
CACHES = connections.build_redis_caches(CELERY_BROKER_URL)
CHANNEL_LAYERS = connections.build_redis_channel_layers(CELERY_BROKER_URL)

SOCIALACCOUNT_PROVIDERS = connections.build_identity_providers(
    google_client_id=env.str("GOOGLE_CLIENT_ID"), apple_client_id=env.str("APPLE_CLIENT_ID")
)

EMAIL_BACKEND = f"anymail.backends.{env.str('MAIL_PROVIDER')}.EmailBackend"
ANYMAIL = env.json("MAIL_OPTIONS")
DEFAULT_FROM_EMAIL = env.str("MAIL_FROM")

STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("STORAGE_BUCKET"),
            "endpoint_url": env.str("STORAGE_URL"),
            "access_key": env.str("STORAGE_ACCESS_KEY"),
            "secret_key": env.str("STORAGE_SECRET_KEY"),
        },
    }
}

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

LOGGING = configure_logging(is_json=True)
