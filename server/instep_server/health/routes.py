from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from instep_server.dependencies import SessionDep
from instep_server.errors import describe_errors
from instep_server.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(session: SessionDep) -> HealthResponse:
    """Return 200 if the database answers a query."""
    async with session.begin():
        await session.execute(select(1))
    return HealthResponse(status="ok")
