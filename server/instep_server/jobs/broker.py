"""The Celery configuration that the API and the worker share."""

import logging
from typing import Any
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from kombu.transport.sqlalchemy import Transport as SqlAlchemyTransport
from sqlalchemy.exc import SQLAlchemyError

from instep_server.database import CONNECTION_PARAMETERS
from instep_server.settings import Settings

logger = logging.getLogger(__name__)

COMPLETE_DELETION_TASK = "instep.complete_account_deletion"


class PostgresTransport(SqlAlchemyTransport):
    # kombu reconnects on OperationalError only. A connection lost in the middle of a poll
    # surfaces as PendingRollbackError, which would terminate the worker.
    connection_errors: tuple[Any, ...] = (SQLAlchemyError,)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("instep", set_as_current=False)
    celery.conf.task_ignore_result = True
    celery.conf.broker_connection_max_retries = None
    if settings.celery_broker_url:
        celery.conf.update(broker_url=settings.celery_broker_url.get_secret_value())
    else:
        # kombu would read a "+driver" scheme as a transport name. psycopg is the default driver.
        database_url = settings.sqlalchemy_url.set(drivername="postgresql")
        celery.conf.update(
            broker_url=database_url.render_as_string(hide_password=False),
            broker_transport=f"{__name__}:{PostgresTransport.__name__}",
            broker_transport_options={"pool_pre_ping": True, "connect_args": CONNECTION_PARAMETERS},
        )
    return celery


def enqueue_account_deletion(celery: Celery, account_id: UUID) -> None:
    """Publish the deletion task. If the broker is down, the next maintenance run repeats this."""
    try:
        celery.send_task(COMPLETE_DELETION_TASK, args=[str(account_id)])
    except OperationalError as error:
        logger.error("Broker rejected the deletion of account %s: %s", account_id, error)
