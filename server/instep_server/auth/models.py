from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from instep_server.account.models import Account
from instep_server.database import Base


class SignInCode(Base):
    """The latest code sent to `email`."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthToken(Base):
    """One signed-in phone. Deleting the row revokes every JWT that carries its `id`."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
