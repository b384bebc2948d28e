import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg

from instep_server.database import build_connection_parameters
from instep_server.errors import DatabaseUnavailableError
from instep_server.events.notifications import NOTIFICATION_CHANNEL, Notification
from instep_server.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
SUBSCRIBE_TIMEOUT_S = 3

# None means that the LISTEN connection is lost, so notifications may have been missed.
NotificationQueue = asyncio.Queue[Notification | None]


class NotificationListener:
    """Distributes notifications from one LISTEN connection to this process's subscribers."""

    def __init__(self, settings: Settings) -> None:
        self._connection_parameters = build_connection_parameters(settings)
        self._queues_by_account: dict[UUID, set[NotificationQueue]] = {}
        self._connected = asyncio.Event()

    @asynccontextmanager
    async def subscribe(self, account_id: UUID) -> AsyncIterator[NotificationQueue]:
        try:
            await asyncio.wait_for(self._connected.wait(), SUBSCRIBE_TIMEOUT_S)
        except TimeoutError as error:
            raise DatabaseUnavailableError("LISTEN connection is unavailable") from error
        queue = NotificationQueue()
        queues = self._queues_by_account.setdefault(account_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_account[account_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.OperationalError as error:
                logger.error("LISTEN connection failed: %s", error)
            self._connected.clear()
            for queues in self._queues_by_account.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            autocommit=True, **self._connection_parameters
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            self._connected.set()
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                for queue in self._queues_by_account.get(notification.account_id, ()):
                    queue.put_nowait(notification)
