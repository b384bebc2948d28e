from typing import Literal

from instep_server.schemas import ApiModel


class EventsAuthRequest(ApiModel):
    """The client's first message on the `/account/events` WebSocket."""

    token: str


class AccountEvent(ApiModel):
    """A server message on the `/account/events` WebSocket. `ready` comes first."""

    type: Literal["ready", "photoChanged", "accountDeleted"]
