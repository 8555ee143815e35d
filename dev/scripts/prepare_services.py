"""Check that PostgreSQL and Redis respond, and create the development database if it is missing."""

import os
import sys
from typing import NoReturn

from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import ArgumentError, DBAPIError

CONNECT_TIMEOUT_SECONDS = 5


def create_missing_database(database_url: str) -> None:
    url = make_url(database_url)
    if not url.database:
        raise ValueError("the URL has no database name")
    engine = create_engine(
        url.set(database="postgres"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            name = engine.dialect.identifier_preparer.quote(url.database)
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))


def ping_redis(redis_url: str) -> None:
    timeout = CONNECT_TIMEOUT_SECONDS
    with Redis.from_url(redis_url, socket_connect_timeout=timeout, socket_timeout=timeout) as redis:
        redis.ping()


def exit_with_error(service_name: str, variable_name: str, error: BaseException) -> NoReturn:
    reason = str(error).partition("\n")[0]
    sys.exit(f"Cannot use {service_name}. Start it, or set {variable_name}. Reason: {reason}")


def main() -> None:
    try:
        create_missing_database(os.environ["DATABASE_URL"])
    except DBAPIError as error:
        exit_with_error("PostgreSQL", "DATABASE_URL", error.orig or error)
    except (ArgumentError, ValueError) as error:
        exit_with_error("PostgreSQL", "DATABASE_URL", error)

    try:
        ping_redis(os.environ["REDIS_URL"])
    except (RedisError, ValueError) as error:
        exit_with_error("Redis", "REDIS_URL", error)


if __name__ == "__main__":
    main()
