"""Development settings: production's, with local defaults, stand-ins and test logins."""

from dev.environment import load_environment

load_environment()

from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]  # noqa: F405
ROOT_URLCONF = "dev.urls"
PURCHASE_VERIFIERS = {**PURCHASE_VERIFIERS, "dev": "dev.purchases.verify_fake_purchase"}  # noqa: F405

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

HOURLY_CODES_PER_EMAIL_AND_CLIENT = 1000
HOURLY_CODES_PER_EMAIL = 1000
HOURLY_CODES_PER_CLIENT = 10_000
