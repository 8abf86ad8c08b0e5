"""`python -m dev.prepare` checks the prerequisites and brings the database up to date."""

import os
import shutil
import sys

import django
import psycopg
from django.core.cache import cache
from django.core.management import call_command
from django.db import connection
from psycopg import sql
from redis.exceptions import RedisError


def create_database_if_missing(*, drop_existing: bool = False) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
        if drop_existing:
            statement = sql.SQL("DROP DATABASE IF EXISTS {}")
            server.execute(statement.format(sql.Identifier(database_name)))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if server.execute(query, [database_name]).fetchone() is None:
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def prepare_environment(*, drop_existing_database: bool = False) -> None:
    if shutil.which("flite") is None:
        sys.exit("flite is not on PATH: install it, because it is the buyer's voice.")
    try:
        create_database_if_missing(drop_existing=drop_existing_database)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unavailable: start it or set DATABASE_URL ({reason})")
    try:
        cache.get("prepare")
    except RedisError as error:
        sys.exit(f"Redis is unavailable: start it or unset REDIS_URL ({error})")
    call_command("migrate", verbosity=0)
    call_command("load_content")


if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    prepare_environment()
