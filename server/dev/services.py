"""Prepares PostgreSQL and Redis. A failure exits with one line that names the address."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from flask import Flask
from flask_migrate import upgrade
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.settings import DATABASE_URL, REDIS_URL


def ensure_database(database_url: str) -> None:
    """Create the database when it is missing."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"PostgreSQL role {connection.info.user} cannot create the database {name}. "
                "Grant it CREATEDB, or set DATABASE_URL."
            ) from None


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, then drop it."""
    name = f"outrider_test_{secrets.token_hex(6)}"
    database_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    ensure_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(statement)


def migrate_database(app: Flask) -> None:
    with app.app_context():
        upgrade()


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is unreachable at {url} ({reason}). Start it, or set DATABASE_URL."
        ) from None


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=5, socket_connect_timeout=5) as client:
            client.ping()
    except RedisError:
        address = urlsplit(redis_url).netloc.rpartition("@")[2]
        raise SystemExit(
            f"Redis is unreachable at {address}. Start it, or set REDIS_URL."
        ) from None


@contextmanager
def create_temporary_redis_prefix() -> Iterator[str]:
    """Yield a unique key prefix on the server of REDIS_URL, then delete its keys."""
    check_redis(REDIS_URL)
    prefix = f"outrider-test-{secrets.token_hex(6)}"
    try:
        yield prefix
    finally:
        delete_redis_keys(f"{prefix}:*")


def delete_redis_keys(pattern: str) -> None:
    with Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(match=pattern, count=1000):
            client.delete(key)
