"""Settings shared by production and development. Addresses and secrets are set by each."""

from datetime import timedelta
from pathlib import Path

from celery.schedules import crontab

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.apple",
    "allauth.socialaccount.providers.google",
    "anymail",
    "django_celery_beat",
    "drf_spectacular",
    "rest_framework",
    "accounts",
    "memberships",
    "scenarios",
    "commissions",
    "calls",
    "daily_paths",
]

MIDDLEWARE = [
    "config.middleware.RequestLogMiddleware",
    "config.middleware.NoStoreMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

MAX_REQUEST_BODY_BYTES = 64 * 1024
# Calls and spoken drills that one worker process accepts. Run one worker per core.
MAX_CALLS_PER_WORKER = 10
APP_AUTH_CALLBACK_URL = "fullask://auth-callback"

# allauth only verifies ID tokens: accounts have no username or password.
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
    # Tolerates clock differences between workers.
    "LEEWAY": timedelta(seconds=10),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "config.openapi.ErrorAwareSchema",
    "DEFAULT_THROTTLE_CLASSES": ["config.throttles.FailOpenScopedThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "sign_in": "60/minute",
        "purchase": "20/minute",
        "call_start": "20/minute",
        "drill_attempt": "30/minute",
        "drill_speech": "60/minute",
        "share_image": "20/minute",
    },
    "EXCEPTION_HANDLER": "config.error_handlers.handle_api_exception",
    # uvicorn resolves the client address from trusted proxies; other headers are not trusted.
    "NUM_PROXIES": 0,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Full Ask",
    "DESCRIPTION": "Prices are integer cents.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "IdentityProvider": "accounts.identity.IdentityProvider",
        "MembershipPlan": "memberships.models.Plan",
        "MembershipStatus": "memberships.models.Status",
        "DrillGrade": "scenarios.choices.DRILL_GRADE_CHOICES",
        "DrillReason": "daily_paths.models.DrillReason",
        "EndCallOutcome": "calls.serializers.END_CALL_OUTCOME_CHOICES",
        "Outcome": "scenarios.choices.OUTCOME_CHOICES",
        "PathStatus": "daily_paths.models.PathStatus",
        "Situation": "scenarios.choices.SITUATION_CHOICES",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "calls.live.openapi.add_socket_event_schemas",
    ],
}

# With these options `.delay()` fails at once, not after 20 s, while the broker is down.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# With a broadcast queue, a Celery 5.7 worker that holds a task crashes when Redis restarts.
# Remote control has one. So has gossip, which only the option `--without-gossip` turns off.
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_BEAT_SCHEDULER = "django_celery_beat.schedulers:DatabaseScheduler"
CELERY_BEAT_SCHEDULE = {
    "close_orphaned_calls": {"task": "calls.tasks.close_orphaned_calls", "schedule": 15},
    "expire_entitlements": {
        "task": "memberships.tasks.expire_entitlements",
        "schedule": crontab(minute="*/15"),
    },
    "purge_expired_tokens": {
        "task": "accounts.tasks.purge_expired_tokens",
        "schedule": crontab(minute="30"),
    },
    "queue_weekly_summaries": {
        "task": "accounts.tasks.queue_weekly_summaries",
        "schedule": crontab(minute="0"),
    },
}
