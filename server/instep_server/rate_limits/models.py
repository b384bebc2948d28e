from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from instep_server.database import Base


class RateLimitEvent(Base):
    """One use of a limit, which counts until `expires_at`."""

    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # An HMAC, so that the table holds no email or IP address.
    key: Mapped[bytes] = mapped_column(index=True)
    expires_at: Mapped[datetime]
