import asyncio
import logging
from datetime import UTC, datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

import aiosmtplib
from email_validator import validate_email

from instep_server.errors import DomainError, ErrorCode
from instep_server.settings import Settings

logger = logging.getLogger(__name__)


class MailUnavailableError(DomainError):
    """The SMTP server did not accept the email."""

    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE


async def send_mail(settings: Settings, *, email: str, subject: str, body: str) -> None:
    """Send a plain-text message to `email` within `settings.smtp_timeout_s`."""
    # An international domain in its ASCII form needs no SMTPUTF8 support.
    recipient = validate_email(email, check_deliverability=False).ascii_email or email
    sender = Address("Instep", addr_spec=settings.mail_sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = datetime.now(UTC)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message.set_content(body)
    password = settings.smtp_password
    try:
        # aiosmtplib's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(settings.smtp_timeout_s):
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                local_hostname=sender.domain,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The text of an SMTP reply can quote the recipient or the message, so omit it.
        reply_code = getattr(error, "code", None)
        logger.error("SMTP delivery failed: %s, reply code %s", type(error).__name__, reply_code)
        raise MailUnavailableError("SMTP server did not accept the email") from None
