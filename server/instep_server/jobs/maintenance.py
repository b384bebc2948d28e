from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Boolean, column, delete, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from instep_server.account.models import PendingDeletion
from instep_server.auth.models import AuthToken, SignInCode
from instep_server.rate_limits.models import RateLimitEvent
from instep_server.settings import Settings

# kombu's SQLAlchemy transport creates this table, and only hides a consumed message.
broker_messages = table("kombu_message", column("visible", Boolean))


async def purge_expired_rows(session: AsyncSession, settings: Settings) -> None:
    now = datetime.now(UTC)
    statements = [
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(AuthToken).where(AuthToken.expires_at <= now),
        delete(RateLimitEvent).where(RateLimitEvent.expires_at <= now),
    ]
    if settings.celery_broker_url is None:
        statements.append(delete(broker_messages).where(~broker_messages.c.visible))
    for statement in statements:
        async with session.begin():
            await session.execute(statement)


async def list_pending_deletions(session: AsyncSession) -> Sequence[UUID]:
    async with session.begin():
        return (await session.scalars(select(PendingDeletion.account_id))).all()
