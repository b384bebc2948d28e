"""`npm run dev`: prepares the database, then hands the processes over to concurrently."""

import os
import secrets
import shlex
import sys

from instep_dev.databases import ROOT_DIRECTORY, ensure_database, get_database_url, migrate_database
from instep_dev.environment import API_PORT, MAILBOX_PORT, PREVIEW_PORT, build_server_environment

STATE_DIRECTORY = ROOT_DIRECTORY / ".dev"
PYTHON = shlex.quote(sys.executable)
COMMANDS = {
    "api": f"{PYTHON} -m instep_server",
    "worker": (
        f"{PYTHON} -m celery --quiet --app instep_server.jobs.worker worker --concurrency 1"
        " --beat --schedule .dev/beat-schedule"
    ),
    "mailbox": f"{PYTHON} -m instep_dev.mailbox",
    "metro": "npm run --silent preview",
}
ADDRESSES = f"""
  Preview and Metro  http://localhost:{PREVIEW_PORT}
  API                http://localhost:{API_PORT}
  Sign-in codes      http://localhost:{MAILBOX_PORT}/latest-code (also printed below)
"""


def load_secret_key() -> str:
    """Return the stored secret, which the first call generates."""
    path = STATE_DIRECTORY / "secret-key"
    if not path.exists():
        STATE_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        path.write_text(secrets.token_hex(32))
        path.chmod(0o600)
    return path.read_text()


def start_processes() -> None:
    database_url = get_database_url()
    ensure_database(database_url)
    migrate_database(database_url)
    environment = build_server_environment(
        database_url=database_url,
        secret_key=load_secret_key(),
        photo_directory=STATE_DIRECTORY / "photos",
    )
    print(ADDRESSES, flush=True)
    options = ["--kill-others", "--prefix-colors", "auto", "--names", ",".join(COMMANDS)]
    os.execvpe(
        "concurrently", ["concurrently", *options, *COMMANDS.values()], os.environ | environment
    )


if __name__ == "__main__":
    start_processes()
