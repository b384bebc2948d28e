"""Sliding-window limits in PostgreSQL. Each function runs in the caller's transaction."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import BigInteger, delete, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from instep_server.errors import DomainError, ErrorCode
from instep_server.rate_limits.models import RateLimitEvent


class RateLimitedError(DomainError):
    """A limit is reached. `Retry-After` gives the delay in seconds."""

    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, *, retry_after_s: int) -> None:
        super().__init__(message)
        self.retry_after_s = retry_after_s

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_s)}


@dataclass(frozen=True)
class RateLimit:
    key: bytes
    max_count: int
    window: timedelta


async def get_retry_after_s(session: AsyncSession, limit: RateLimit) -> int:
    """Return the seconds until `limit` allows another event, or 0 if it does now."""
    blocking_expiry = await session.scalar(
        select(RateLimitEvent.expires_at)
        .where(RateLimitEvent.key == limit.key)
        .order_by(RateLimitEvent.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if blocking_expiry is None:
        return 0
    return max(0, math.ceil((blocking_expiry - datetime.now(UTC)).total_seconds()))


async def enforce_limits(session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Lock `limits` until the transaction ends; raise RateLimitedError if one is reached."""
    # Sorting gives all transactions one lock order, which prevents deadlocks.
    for lock_id in sorted(int.from_bytes(limit.key[:8], signed=True) for limit in limits):
        await session.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))
    retry_after_s = max([await get_retry_after_s(session, limit) for limit in limits])
    if retry_after_s > 0:
        raise RateLimitedError(
            f"rate limit reached; retry after {retry_after_s} s", retry_after_s=retry_after_s
        )


def record_events(session: AsyncSession, limits: Sequence[RateLimit]) -> list[RateLimitEvent]:
    now = datetime.now(UTC)
    events = [RateLimitEvent(key=limit.key, expires_at=now + limit.window) for limit in limits]
    session.add_all(events)
    return events


async def delete_events(session: AsyncSession, events: Sequence[RateLimitEvent]) -> None:
    event_ids = [event.id for event in events]
    await session.execute(delete(RateLimitEvent).where(RateLimitEvent.id.in_(event_ids)))
