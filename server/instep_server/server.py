"""The uvicorn configuration of the API process."""

from typing import Any

import uvicorn
from starlette.types import ASGIApp

from instep_server.app import create_app
from instep_server.settings import Settings, load_settings

# A client sends one WebSocket message, which holds its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def get_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return {
        "host": settings.api_host,
        "port": settings.api_port,
        "workers": settings.api_worker_count,
        "log_level": settings.log_level,
        "forwarded_allow_ips": settings.trusted_proxies,
        "ws_max_size": MAX_WEBSOCKET_MESSAGE_BYTES,
        "server_header": False,
    }


def create_app_from_environment() -> ASGIApp:
    return create_app(load_settings(Settings))


def run_server() -> None:
    # Worker processes import the factory by name.
    options = get_uvicorn_options(load_settings(Settings))
    uvicorn.run(f"{__name__}:create_app_from_environment", factory=True, **options)
