from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import delete, select, update

from instep_server.account.models import Account
from instep_server.auth.errors import InvalidTokenError
from instep_server.auth.models import AuthToken
from instep_server.auth.schemas import TokenResponse
from instep_server.dependencies import SessionDep, SettingsDep
from instep_server.digests import compute_digest
from instep_server.events.notifications import Notification, publish_notification

TOKEN_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Principal:
    """The account and the token that a request acts with."""

    account: Account
    token_id: UUID
    expires_at: datetime


def compute_token_expiry() -> datetime:
    # The `exp` claim has a resolution of one second.
    return datetime.now(UTC).replace(microsecond=0) + TOKEN_LIFETIME


@dataclass
class TokenService:
    session: SessionDep
    settings: SettingsDep

    def issue_token(self, account: Account) -> TokenResponse:
        """Add a token row to the caller's transaction, and return its JWT."""
        row = AuthToken(id=uuid4(), account_id=account.id, expires_at=compute_token_expiry())
        self.session.add(row)
        return self._sign_token(Principal(account, row.id, row.expires_at))

    async def authenticate_token(self, token: str) -> Principal:
        try:
            claims = jwt.decode(token, self._get_signing_key(), algorithms=[JWT_ALGORITHM])
        except jwt.InvalidTokenError as error:
            raise InvalidTokenError from error
        token_id = UUID(claims["sid"])
        async with self.session.begin():
            account = await self.session.scalar(
                select(Account)
                .join(AuthToken)
                .where(AuthToken.id == token_id, AuthToken.expires_at > datetime.now(UTC))
            )
        if account is None:
            raise InvalidTokenError
        return Principal(account, token_id, datetime.fromtimestamp(claims["exp"], UTC))

    async def refresh_token(self, principal: Principal) -> TokenResponse:
        """Extend the token's row and return a new JWT for it.

        The previous JWT stays valid until its own expiry, so a lost response is harmless.
        """
        expires_at = compute_token_expiry()
        async with self.session.begin():
            token_id = await self.session.scalar(
                update(AuthToken)
                .where(AuthToken.id == principal.token_id)
                .values(expires_at=expires_at)
                .returning(AuthToken.id)
            )
        if token_id is None:
            raise InvalidTokenError
        return self._sign_token(Principal(principal.account, token_id, expires_at))

    async def revoke_token(self, principal: Principal) -> None:
        notification = Notification(
            type="tokenRevoked", account_id=principal.account.id, token_id=principal.token_id
        )
        async with self.session.begin():
            await self.session.execute(delete(AuthToken).where(AuthToken.id == principal.token_id))
            await publish_notification(self.session, notification)

    def _sign_token(self, principal: Principal) -> TokenResponse:
        account = principal.account
        claims = {
            "sub": str(account.id),
            "sid": str(principal.token_id),
            "exp": principal.expires_at,
        }
        return TokenResponse(
            token=jwt.encode(claims, self._get_signing_key(), JWT_ALGORITHM),
            auth_subject=account.id,
            email=account.email,
            expires_at=principal.expires_at,
        )

    def _get_signing_key(self) -> jwt.Key:
        secret = compute_digest(self.settings, "token-signing-key")
        return jwt.Key.from_secret(secret, JWT_ALGORITHM)


TokenServiceDep = Annotated[TokenService, Depends()]

bearer_scheme = HTTPBearer(scheme_name="bearerToken", bearerFormat="JWT", auto_error=False)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    service: TokenServiceDep,
) -> Principal:
    if credentials is None:
        raise InvalidTokenError
    return await service.authenticate_token(credentials.credentials)


PrincipalDep = Annotated[Principal, Depends(authenticate_request)]
