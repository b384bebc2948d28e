from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from instep_server.auth.errors import InvalidTokenError
from instep_server.errors import DATABASE_OUTAGE_ERRORS, DatabaseUnavailableError
from instep_server.events.stream import EventStreamDep

INVALID_TOKEN_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/account/events")
async def stream_account_events(websocket: WebSocket, stream: EventStreamDep) -> None:
    await websocket.accept()
    close_code = None
    try:
        await stream.serve_client()
    except* (DatabaseUnavailableError, *DATABASE_OUTAGE_ERRORS):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* InvalidTokenError:
        close_code = INVALID_TOKEN_CLOSE_CODE
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
