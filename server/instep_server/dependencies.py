"""Dependencies on the resources that `create_app` stores in `app.state`."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from instep_server.database import create_session
from instep_server.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_celery(connection: HTTPConnection) -> Celery:
    return cast(Celery, connection.app.state.celery)


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with create_session(connection.app.state.engine) as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
CeleryDep = Annotated[Celery, Depends(get_celery)]
SessionDep = Annotated[AsyncSession, Depends(open_session)]
