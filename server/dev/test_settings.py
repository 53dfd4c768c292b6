"""Settings for pytest. conftest.py points mail and providers at stand-ins on free ports."""

from dev.environment import load_environment

load_environment(database_suffix="_pytest")

from dev.settings import *  # noqa: E402, F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Tests and the worker that they start share this database.
DATABASES["default"]["TEST"] = {"NAME": DATABASES["default"]["NAME"]}  # noqa: F405
