from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from instep_server.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    photo_updated_at: Mapped[datetime | None]


class PendingDeletion(Base):
    """A deleted account whose photo removal and confirmation email are outstanding.

    The row is committed with the deletion, so the work survives a lost broker message.
    """

    __tablename__ = "pending_deletions"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    deleted_at: Mapped[datetime]
