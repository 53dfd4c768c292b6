"""Fills in the environment for development: the process, then .env, then these defaults."""

import os
from pathlib import Path
from urllib.parse import urlsplit

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def load_environment(*, database_suffix: str = "") -> None:
    """`database_suffix`, or DATABASE_SUFFIX, selects a sibling of the configured database."""
    for name in [".env", ".env.example"]:
        if (SERVER_DIRECTORY / name).exists():
            environ.Env.read_env(SERVER_DIRECTORY / name)

    if suffix := database_suffix or os.environ.pop("DATABASE_SUFFIX", ""):
        address, separator, query = os.environ["DATABASE_URL"].partition("?")
        os.environ["DATABASE_URL"] = f"{address}{suffix}{separator}{query}"

    stand_in_url = f"http://127.0.0.1:{os.environ.setdefault('STAND_IN_PORT', '8025')}"
    database_name = urlsplit(os.environ["DATABASE_URL"]).path.lstrip("/")
    defaults = {
        "SECRET_KEY": "development-only",
        "EMAIL_HASH_KEY": "development-only",
        # 10.0.2.2 is the host machine as the Android emulator sees it.
        "ALLOWED_HOSTS": "localhost,127.0.0.1,10.0.2.2",
        "DEFAULT_FROM_EMAIL": "Sundry <hello@sundry.test>",
        "MEDIA_ROOT": str(SERVER_DIRECTORY / "var" / database_name),
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)

    stand_in_addresses = {
        "EMAIL_URL": f"smtp://127.0.0.1:{os.environ.setdefault('SMTP_PORT', '8026')}",
        "RATES_API_URL": stand_in_url,
        "PRICES_API_URL": stand_in_url,
        "TRAVEL_API_URL": stand_in_url,
        "CHAT_API_URL": f"{stand_in_url}/v1",
        "IMAGE_API_URL": f"{stand_in_url}/v1",
        "TRANSCRIPTION_API_URL": f"{stand_in_url}/v1",
        "BACKGROUND_API_URL": stand_in_url,
    }
    for name, address in stand_in_addresses.items():
        # Tests must not reach a real provider that .env names.
        if os.environ.get("FORCE_STAND_INS") or name not in os.environ:
            os.environ[name] = address
