"""The addresses and server settings of a backend on this computer."""

import os
from pathlib import Path

LOOPBACK_HOST = "127.0.0.1"
LOOPBACK_NAMES = ["localhost", LOOPBACK_HOST]

API_PORT = int(os.environ.get("INSTEP_API_PORT", "8000"))
PREVIEW_PORT = int(os.environ.get("INSTEP_PREVIEW_PORT", "8081"))
MAILBOX_PORT = int(os.environ.get("INSTEP_MAILBOX_PORT", "8025"))
SMTP_PORT = int(os.environ.get("INSTEP_SMTP_PORT", "1025"))

PREVIEW_ORIGINS = [f"http://{name}:{PREVIEW_PORT}" for name in LOOPBACK_NAMES]


def build_server_environment(
    *,
    database_url: str,
    secret_key: str,
    photo_directory: Path,
    api_port: int = API_PORT,
    smtp_port: int = SMTP_PORT,
) -> dict[str, str]:
    """Return the settings of a server that sends its email to the local mailbox."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secret_key,
        "PHOTO_DIRECTORY": str(photo_directory),
        "API_PORT": str(api_port),
        "LOG_LEVEL": "warning",
        "CORS_ORIGINS": ",".join(PREVIEW_ORIGINS),
        "MAIL_SENDER": "instep@example.com",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }
