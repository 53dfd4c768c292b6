"""Production settings. A variable without a default stops the start-up when it is missing."""

from datetime import timedelta
from pathlib import Path

import environ

from core.providers import ProviderSettings

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
# Separate from SECRET_KEY, so that rotating that key does not grant everyone a second trial.
EMAIL_HASH_KEY = env.str("EMAIL_HASH_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "plans",
    "files",
    "ai",
    "travel_offers",
    "speed_test",
    "families",
    "billing",
    "market_data",
    "notes",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "core.body_limit.reject_oversized_content_length",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("de", "German")]
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # httpx logs request URLs, which can hold a provider's API key.
    "loggers": {"httpx": {"level": "WARNING"}},
}

# Transport security
PROXY_COUNT = env.int("PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# PostgreSQL. Prefork Celery closes a pool after each task, so workers set DATABASE_POOL=false.
DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
if env.bool("DATABASE_POOL", default=True):
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"min_size": 1, "max_size": 10}

# Redis. The prefix lets deployments with different databases share one Redis index.
REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
    }
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # socket_timeout must exceed the layer's 5 s blocking read, or idle consumers disconnect.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
        },
    }
}

# Celery. Refunds and clean-up have their own queue, so that slow jobs cannot delay them.
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "max_retries": 1,
}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TASK_DEFAULT_QUEUE = "maintenance"
CELERY_TASK_ROUTES = {"ai.tasks.run_job_task": {"queue": "jobs"}}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval}
    for task, interval in {
        "ai.tasks.fail_overdue_jobs_task": timedelta(seconds=15),
        "ai.tasks.erase_expired_jobs_task": timedelta(minutes=30),
        "files.tasks.delete_expired_files_task": timedelta(minutes=30),
        "accounts.tasks.delete_expired_credentials_task": timedelta(hours=1),
        "billing.tasks.expire_subscriptions_task": timedelta(minutes=5),
        "billing.tasks.schedule_play_refreshes_task": timedelta(minutes=15),
        "families.tasks.delete_expired_invites_task": timedelta(hours=1),
        "core.tasks.delete_expired_counters_task": timedelta(hours=1),
    }.items()
}

# Mail
_email_settings = env.email_url("EMAIL_URL")
EMAIL_HOST = _email_settings["EMAIL_HOST"]
EMAIL_PORT = _email_settings["EMAIL_PORT"]
EMAIL_HOST_USER = _email_settings["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_settings["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_settings.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_settings.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Files
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
STATIC_URL = "static/"
WHITENOISE_USE_FINDERS = True
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# Leaves room for the multipart framing around a file of the maximum size.
MAX_REQUEST_BYTES = MAX_UPLOAD_BYTES + 64 * 1024
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_REQUEST_BYTES
FILE_QUOTA_BYTES = env.int("FILE_QUOTA_BYTES", default=200 * 1024 * 1024)
# The clean-up runs every 30 minutes, so nothing is kept for more than 24 hours.
CONTENT_RETENTION = timedelta(hours=23)

# Hourly limits
HOURLY_CODES_PER_EMAIL_AND_CLIENT = 5
HOURLY_CODES_PER_EMAIL = 15
HOURLY_CODES_PER_CLIENT = 60
HOURLY_JOBS_PER_USER = env.int("HOURLY_JOBS_PER_USER", default=120)

# Providers. None has a default address.
CHAT_PROVIDER = ProviderSettings.read_environment(env, "CHAT")
IMAGE_PROVIDER = ProviderSettings.read_environment(env, "IMAGE")
BACKGROUND_PROVIDER = ProviderSettings.read_environment(env, "BACKGROUND")
TRANSCRIPTION_PROVIDER = ProviderSettings.read_environment(env, "TRANSCRIPTION")
CHAT_MAX_INPUT_CHARACTERS = env.int("CHAT_MAX_INPUT_CHARACTERS", default=60_000)
CHAT_MAX_OUTPUT_TOKENS = env.int("CHAT_MAX_OUTPUT_TOKENS", default=4096)
RATES_PROVIDER = ProviderSettings.read_environment(env, "RATES")
PRICES_PROVIDER = ProviderSettings.read_environment(env, "PRICES")
TRAVEL_PROVIDER = ProviderSettings.read_environment(env, "TRAVEL")
AI_JOB_TIMEOUT = timedelta(seconds=60)

# Stores. Purchases of a store that is not configured get a 503.
PURCHASE_VERIFIERS = {
    "apple": "billing.apple.verify_transaction",
    "google": "billing.play.verify_purchase_token",
}
STORE_BUNDLE_ID = env.str("STORE_BUNDLE_ID", default="app.sundry")
ACCEPT_TEST_PURCHASES = env.bool("ACCEPT_TEST_PURCHASES", default=False)
APPLE_ROOT_CERTIFICATE_PATH = env.str("APPLE_ROOT_CERTIFICATE_PATH", default="")
APPLE_APP_ID = env.int("APPLE_APP_ID", default=None)
PLAY_API_URL = env.str("PLAY_API_URL", default="").rstrip("/")
PLAY_SERVICE_ACCOUNT_PATH = env.str("PLAY_SERVICE_ACCOUNT_PATH", default="")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthSafeJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.render_exception",
    "NUM_PROXIES": PROXY_COUNT,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Sundry API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the enum hook, choices stay inline and two tools may each have a `tone`.
    "POSTPROCESSING_HOOKS": ["core.openapi.add_error_responses"],
}
