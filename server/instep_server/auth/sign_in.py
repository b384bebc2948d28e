import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import uuid4

from fastapi import Depends
from sqlalchemy.dialects.postgresql import insert

from instep_server.account.models import Account
from instep_server.auth.errors import CodeAttemptsExceededError, InvalidCodeError
from instep_server.auth.limits import get_email_send_limits, get_failure_limits, get_ip_send_limit
from instep_server.auth.models import SignInCode
from instep_server.auth.schemas import CODE_LENGTH, TokenResponse
from instep_server.auth.tokens import TokenServiceDep
from instep_server.dependencies import SessionDep, SettingsDep
from instep_server.digests import compute_digest
from instep_server.mail import MailUnavailableError, send_mail
from instep_server.rate_limits.client_network import ClientNetworkDep
from instep_server.rate_limits.service import (
    delete_events,
    enforce_limits,
    get_retry_after_s,
    record_events,
)

CODE_LIFETIME_MIN = 10
CODE_EMAIL_SUBJECT = "Your Instep sign-in code"
CODE_EMAIL_BODY = """\
Your Instep code is {code}

Type it in the app to sign in. It works once, for {lifetime_min} minutes.

If you didn't ask for this code, you can ignore this email.
"""


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


@dataclass
class SignInService:
    session: SessionDep
    settings: SettingsDep
    token_service: TokenServiceDep
    client_network: ClientNetworkDep

    async def send_code(self, email: str) -> None:
        """Email a new code. The previous code stays valid if delivery fails."""
        email_limits = get_email_send_limits(self.settings, email)
        ip_limit = get_ip_send_limit(self.settings, self.client_network)
        async with self.session.begin():
            await enforce_limits(self.session, [*email_limits, ip_limit])
            email_events = record_events(self.session, email_limits)
            record_events(self.session, [ip_limit])

        code = generate_code()
        body = CODE_EMAIL_BODY.format(code=code, lifetime_min=CODE_LIFETIME_MIN)
        try:
            await send_mail(self.settings, email=email, subject=CODE_EMAIL_SUBJECT, body=body)
        except MailUnavailableError:
            # The per-IP event stays, so that undeliverable addresses cannot be tried forever.
            async with self.session.begin():
                await delete_events(self.session, email_events)
            raise
        await self._store_code(email, code)

    async def verify_code(self, email: str, code: str) -> TokenResponse:
        """Exchange `code` for a token, and create the account of a new `email`."""
        failure_limits = get_failure_limits(self.settings, email, self.client_network)
        async with self.session.begin():
            await enforce_limits(self.session, failure_limits)
            if await self._consume_code(email, code):
                return self.token_service.issue_token(await self._upsert_account(email))
            record_events(self.session, failure_limits)
        # Raised outside the transaction, so that the failed attempt is committed.
        raise InvalidCodeError

    async def _store_code(self, email: str, code: str) -> None:
        values = {
            "code_digest": self._compute_code_digest(email, code),
            "attempt_count": 0,
            "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MIN),
        }
        async with self.session.begin():
            await self.session.execute(
                insert(SignInCode)
                .values(email=email, **values)
                .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
            )

    async def _consume_code(self, email: str, code: str) -> bool:
        """Delete the stored code and return True if `code` matches; else count the attempt."""
        stored_code = await self.session.get(SignInCode, email, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
            return False
        if stored_code.attempt_count >= self.settings.max_attempts_per_code:
            send_limits = get_email_send_limits(self.settings, email)
            send_delays_s = [await get_retry_after_s(self.session, limit) for limit in send_limits]
            raise CodeAttemptsExceededError(
                "code has no attempts left; request a new code",
                retry_after_s=max(1, *send_delays_s),
            )
        if not hmac.compare_digest(stored_code.code_digest, self._compute_code_digest(email, code)):
            stored_code.attempt_count += 1
            return False
        await self.session.delete(stored_code)
        return True

    async def _upsert_account(self, email: str) -> Account:
        # The no-op update returns an existing row and locks it against deletion.
        accounts = await self.session.scalars(
            insert(Account)
            .values(id=uuid4(), email=email, created_at=datetime.now(UTC))
            .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
            .returning(Account)
        )
        return accounts.one()

    def _compute_code_digest(self, email: str, code: str) -> bytes:
        return compute_digest(self.settings, "sign-in-code", email, code)


SignInServiceDep = Annotated[SignInService, Depends()]
