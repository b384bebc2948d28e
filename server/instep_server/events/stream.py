import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from instep_server.auth.errors import InvalidTokenError
from instep_server.auth.tokens import Principal, TokenServiceDep
from instep_server.errors import DatabaseUnavailableError
from instep_server.events.listener import NotificationListener, NotificationQueue
from instep_server.events.schemas import AccountEvent, EventsAuthRequest

AUTH_TIMEOUT_S = 10


@dataclass
class EventStream:
    websocket: WebSocket
    token_service: TokenServiceDep

    async def serve_client(self) -> None:
        """Send events until an exception, possibly in a group, gives the reason to stop."""
        token = await self._receive_token()
        principal = await self.token_service.authenticate_token(token)
        listener: NotificationListener = self.websocket.app.state.listener
        async with listener.subscribe(principal.account.id) as queue:
            # Detects a revocation that was published just before the subscription.
            await self.token_service.authenticate_token(token)
            await self._send_event(AccountEvent(type="ready"))
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(self._forward_notifications(principal, queue))
                task_group.create_task(self._raise_on_expiry(principal))
                task_group.create_task(self._raise_on_disconnect())

    async def _receive_token(self) -> str:
        try:
            message = await asyncio.wait_for(self.websocket.receive(), AUTH_TIMEOUT_S)
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect
            return EventsAuthRequest.model_validate_json(message.get("text") or "").token
        except (TimeoutError, ValidationError) as error:
            raise InvalidTokenError from error

    async def _forward_notifications(self, principal: Principal, queue: NotificationQueue) -> None:
        while (notification := await queue.get()) is not None:
            if notification.type != "tokenRevoked":
                await self._send_event(AccountEvent(type=notification.type))
            if notification.type == "accountDeleted" or notification.token_id == principal.token_id:
                raise InvalidTokenError
        raise DatabaseUnavailableError("LISTEN connection is lost")

    async def _raise_on_expiry(self, principal: Principal) -> None:
        await asyncio.sleep((principal.expires_at - datetime.now(UTC)).total_seconds())
        raise InvalidTokenError

    async def _raise_on_disconnect(self) -> None:
        while (await self.websocket.receive())["type"] != "websocket.disconnect":
            pass
        raise WebSocketDisconnect

    async def _send_event(self, event: AccountEvent) -> None:
        await self.websocket.send_text(event.model_dump_json())


EventStreamDep = Annotated[EventStream, Depends()]
