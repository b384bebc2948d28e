from datetime import datetime
from typing import Any, ClassVar, TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from instep_server.settings import Settings

# libpq parameters that turn an unresponsive database host into an error before the
# app's 10 s timeout. Keepalives do the same for the idle LISTEN connection.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 3,
    "tcp_user_timeout": 4000,
    "keepalives_idle": 30,
    "keepalives_interval": 2,
}
POOL_TIMEOUT_S = 8
# A pooled connection that fails its ping is replaced once, so an unresponsive database
# costs a request this timeout plus `connect_timeout`.
QUERY_TIMEOUT_S = 5

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}


class TimeoutConnection(psycopg.AsyncConnection):
    """A connection that closes when a query gets no response within QUERY_TIMEOUT_S.

    libpq has no such timeout. `asyncio.timeout` does not replace it, because psycopg waits
    up to 10 s more for the server to confirm a cancellation.
    """

    async def wait(
        self,
        gen: PQGen[ResultT],
        interval: float = 0.1,
        timeout: float | None = None,  # noqa: ASYNC109 - the signature is inherited
    ) -> ResultT:
        try:
            return await super().wait(gen, interval, timeout or QUERY_TIMEOUT_S)
        except psycopg.OperationalError:
            # SQLAlchemy discards a closed connection instead of rolling it back.
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                await self.close()
            raise


def build_connection_parameters(settings: Settings) -> dict[str, Any]:
    """Return the keyword arguments of psycopg's `connect`.

    libpq's own URL parser misreads, and then prints, a password that contains "/" or "%".
    """
    url = settings.sqlalchemy_url
    address = url.translate_connect_args(username="user", database="dbname")
    return {**address, **url.query, **CONNECTION_PARAMETERS}


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        async_creator=lambda: TimeoutConnection.connect(**build_connection_parameters(settings)),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        # Parameters include email addresses, which must not reach a log.
        hide_parameters=True,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    """Return a session that holds a connection only inside `session.begin()`."""
    return AsyncSession(engine, autobegin=False, expire_on_commit=False)
