from datetime import datetime
from typing import Any, ClassVar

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


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        connect_args=CONNECTION_PARAMETERS,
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
