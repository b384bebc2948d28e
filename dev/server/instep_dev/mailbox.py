"""A loopback SMTP listener that keeps messages in memory and serves their sign-in codes."""

import logging
import re
import signal
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from typing import Any, cast

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI, Response
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from fastapi.responses import JSONResponse

from instep_dev.environment import (
    LOOPBACK_HOST,
    LOOPBACK_NAMES,
    MAILBOX_PORT,
    PREVIEW_ORIGINS,
    SMTP_PORT,
)
from instep_dev.servers import serve_in_thread

logger = logging.getLogger("mailbox")

CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")
STOP_SIGNALS = {signal.SIGHUP, signal.SIGINT, signal.SIGTERM}


@dataclass(frozen=True)
class ReceivedMessage:
    email: str
    subject: str
    code: str | None


class Mailbox:
    def __init__(self) -> None:
        self.messages: list[ReceivedMessage] = []

    # aiosmtpd looks this hook up by name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(cast(bytes, envelope.content), policy=policy.default)
        match = CODE_PATTERN.search(message.get_content())
        code = match[0] if match else None
        for email in envelope.rcpt_tos:
            self.messages.append(ReceivedMessage(email, message["Subject"], code))
            logger.info("%s for %s: %s", message["Subject"], email, code or "no code")
        return "250 OK"

    def find_latest_code_message(self, email: str | None) -> ReceivedMessage | None:
        """Return the latest message that has a code. An `email` of None matches any."""
        for message in reversed(self.messages):
            if message.code and email in (None, message.email):
                return message
        return None

    def get_latest_code(self, email: str) -> str:
        message = self.find_latest_code_message(email)
        if message is None or message.code is None:
            raise LookupError(f"no code has been received for email={email}")
        return message.code


@contextmanager
def listen_for_mail(port: int, **smtp_options: Any) -> Iterator[Mailbox]:
    mailbox = Mailbox()
    controller = Controller(
        mailbox, LOOPBACK_HOST, port, ready_timeout=60, server_hostname="localhost", **smtp_options
    )
    try:
        controller.start()
    except OSError as error:
        raise SystemExit(f"Cannot listen for mail on port {port}: {error.strerror}") from None
    try:
        yield mailbox
    finally:
        controller.stop()


def create_mailbox_app(mailbox: Mailbox) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=PREVIEW_ORIGINS)
    # Without this check, a web page could read codes through DNS rebinding.
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=LOOPBACK_NAMES)

    @app.get("/latest-code")
    async def get_latest_code(email: str = "") -> Response:
        message = mailbox.find_latest_code_message(email.strip().lower() or None)
        if message is None:
            # The preview polls this route, and a browser logs every 404 as an error.
            return Response(status_code=204)
        return JSONResponse({"email": message.email, "code": message.code})

    return app


@contextmanager
def serve_mailbox() -> Iterator[None]:
    """Serve SMTP and HTTP on the configured ports, and print each code."""
    logging.basicConfig(format="%(message)s")
    logger.setLevel(logging.INFO)
    with (
        listen_for_mail(SMTP_PORT) as mailbox,
        serve_in_thread(create_mailbox_app(mailbox), host=LOOPBACK_HOST, port=MAILBOX_PORT),
    ):
        yield


if __name__ == "__main__":
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    with serve_mailbox():
        signal.sigwait(STOP_SIGNALS)
