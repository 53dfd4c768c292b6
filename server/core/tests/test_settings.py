import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "EMAIL_HASH_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.sundry.test",
    "DATABASE_URL": "postgres:///sundry",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "DEFAULT_FROM_EMAIL": "hello@sundry.test",
}


def run_deploy_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deploy_check():
    result = run_deploy_check(PRODUCTION_ENVIRONMENT)
    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "EMAIL_HASH_KEY"])
def test_production_settings_refuse_to_start_without_a_secret(name):
    result = run_deploy_check({k: v for k, v in PRODUCTION_ENVIRONMENT.items() if k != name})
    assert f"Set the {name} environment variable" in result.stderr


def test_production_urls_have_no_test_login(guest_client, settings):
    settings.ROOT_URLCONF = "config.urls"
    assert guest_client.post("/dev/login", {"account": "pro"}).status_code == 404
