"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import os
import sys

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql


def create_database(*, is_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    database_url = os.environ["DATABASE_URL"]
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as maintenance:
        if is_reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            maintenance.execute(statement.format(sql.Identifier(name)))
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def prepare_database(*, is_reset: bool) -> None:
    try:
        create_database(is_reset=is_reset)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL ({str(error).splitlines()[0]}). Start it and create a role "
            "(docs/development.md), or set DATABASE_URL in server/.env."
        )
    try:
        redis_client = redis.Redis.from_url(settings.REDIS_URL)
        redis_client.ping()
    except redis.RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL in server/.env.")
    if is_reset:
        for key in redis_client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
            redis_client.delete(key)
    (settings.BASE_DIR / "var").mkdir(exist_ok=True)
    call_command("migrate", verbosity=0)
    call_command("reset_test_accounts")


if __name__ == "__main__":
    django.setup()
    prepare_database(is_reset="--reset" in sys.argv)
