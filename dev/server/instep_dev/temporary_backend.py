"""`npm run serve:test-backend`: the API and the mailbox, on a database dropped at exit."""

import os
import secrets
import signal
from pathlib import Path
from tempfile import TemporaryDirectory

from instep_dev.databases import create_temporary_database
from instep_dev.environment import API_PORT, MAILBOX_PORT, build_server_environment
from instep_dev.mailbox import STOP_SIGNALS, serve_mailbox
from instep_dev.servers import serve_in_thread
from instep_server.app import create_app
from instep_server.server import get_uvicorn_options
from instep_server.settings import Settings, load_settings

# All test browsers share one IP address.
MAX_HOURLY_SENDS = "100000"


def serve_backend() -> None:
    # Blocked signals stay pending, so a repeated one cannot interrupt the cleanup.
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
        os.environ.setdefault("MAX_HOURLY_SENDS_PER_IP", MAX_HOURLY_SENDS)
        os.environ.setdefault("MAX_HOURLY_SENDS_PER_EMAIL", MAX_HOURLY_SENDS)
        os.environ.update(
            build_server_environment(
                database_url=database_url,
                secret_key=secrets.token_hex(32),
                photo_directory=Path(photo_directory),
            )
        )
        settings = load_settings(Settings)
        with (
            serve_mailbox(),
            serve_in_thread(create_app(settings), **get_uvicorn_options(settings)),
        ):
            print(f"API on port {API_PORT}, mailbox on port {MAILBOX_PORT}", flush=True)
            signal.sigwait(STOP_SIGNALS)


if __name__ == "__main__":
    serve_backend()
