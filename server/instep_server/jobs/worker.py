"""The Celery application of the worker and beat processes."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from instep_server.account.service import complete_account_deletion
from instep_server.database import create_database_engine, create_session
from instep_server.errors import DATABASE_OUTAGE_ERRORS
from instep_server.jobs.broker import (
    COMPLETE_DELETION_TASK,
    create_celery,
    enqueue_account_deletion,
)
from instep_server.jobs.maintenance import list_pending_deletions, purge_expired_rows
from instep_server.mail import MailUnavailableError
from instep_server.settings import Settings, load_settings

MAINTENANCE_TASK = "instep.run_maintenance"
# Backoff of 1, 2, 4... s totals at most 255 s; later attempts come from maintenance runs.
MAX_DELETION_RETRIES = 8

ResultT = TypeVar("ResultT")

settings = load_settings(Settings)
app = create_celery(settings)
app.conf.beat_schedule = {
    MAINTENANCE_TASK: {"task": MAINTENANCE_TASK, "schedule": settings.maintenance_interval_s}
}


def run_with_session(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` on a new engine, since a connection belongs to one event loop."""

    async def run_operation() -> ResultT:
        engine = create_database_engine(settings)
        try:
            async with create_session(engine) as session:
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())


@app.task(
    name=COMPLETE_DELETION_TASK,
    autoretry_for=(MailUnavailableError, OSError, *DATABASE_OUTAGE_ERRORS),
    retry_backoff=True,
    max_retries=MAX_DELETION_RETRIES,
)
def complete_deletion(account_id: str) -> None:
    run_with_session(lambda session: complete_account_deletion(session, settings, UUID(account_id)))


@app.task(name=MAINTENANCE_TASK)
def run_maintenance() -> None:
    run_with_session(lambda session: purge_expired_rows(session, settings))
    for account_id in run_with_session(list_pending_deletions):
        enqueue_account_deletion(app, account_id)
