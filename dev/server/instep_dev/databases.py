"""Creates, migrates and drops databases on a PostgreSQL server that is already running."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import make_url

ROOT_DIRECTORY = Path(__file__).resolve().parents[3]
SERVER_DIRECTORY = ROOT_DIRECTORY / "server"
# With no host and no user, libpq uses the local socket and the current user.
DEFAULT_DATABASE_URL = "postgresql:///instep"
CONNECT_TIMEOUT_S = 3
SETUP_HINT = (
    "Cannot use PostgreSQL; start it and give your user a role with CREATEDB "
    "(see docs/server.md), or set DATABASE_URL."
)


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def execute_admin_statement(database_url: str, statement: str) -> None:
    """Run `statement`, with the database's name in place of `{}`; exit if it fails."""
    name = sql.Identifier(make_url(database_url).database or "")
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
        ) as connection:
            connection.execute(sql.SQL(statement).format(name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"{SETUP_HINT} {reason}") from None


def ensure_database(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_S).close()
    except psycopg.Error:
        execute_admin_statement(database_url, "CREATE DATABASE {}")


def run_alembic(database_url: str, *arguments: str) -> int:
    """Return the exit status of `alembic arguments`."""
    return subprocess.call(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
    )


def migrate_database(database_url: str) -> None:
    if exit_status := run_alembic(database_url, "upgrade", "head"):
        raise SystemExit(exit_status)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    url = make_url(get_database_url()).set(database=f"instep_test_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    execute_admin_statement(database_url, "CREATE DATABASE {}")
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        execute_admin_statement(database_url, "DROP DATABASE {} WITH (FORCE)")
