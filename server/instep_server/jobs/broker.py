"""The Celery configuration that the API and the worker share."""

import logging
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from instep_server.database import CONNECTION_PARAMETERS
from instep_server.settings import Settings

logger = logging.getLogger(__name__)

COMPLETE_DELETION_TASK = "instep.complete_account_deletion"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("instep", set_as_current=False)
    celery.conf.task_ignore_result = True
    celery.conf.broker_connection_max_retries = None
    if settings.celery_broker_url:
        celery.conf.update(broker_url=settings.celery_broker_url.get_secret_value())
    else:
        database_url = settings.sqlalchemy_url.render_as_string(hide_password=False)
        celery.conf.update(
            broker_url=f"sqla+{database_url}",
            broker_transport_options={"pool_pre_ping": True, "connect_args": CONNECTION_PARAMETERS},
        )
    return celery


def enqueue_account_deletion(celery: Celery, account_id: UUID) -> None:
    """Publish the deletion task. If the broker is down, the next maintenance run repeats this."""
    try:
        celery.send_task(COMPLETE_DELETION_TASK, args=[str(account_id)])
    except OperationalError as error:
        logger.error("Broker rejected the deletion of account %s: %s", account_id, error)
