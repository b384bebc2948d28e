from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

NOTIFICATION_CHANNEL = "account_events"


class Notification(BaseModel):
    """The NOTIFY payload that reaches every API process."""

    type: Literal["photoChanged", "accountDeleted", "tokenRevoked"]
    account_id: UUID
    token_id: UUID | None = None


async def publish_notification(session: AsyncSession, notification: Notification) -> None:
    """Queue `notification`. PostgreSQL delivers it when the caller's transaction commits."""
    payload = notification.model_dump_json()
    await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, payload)))
