from typing import Self
from uuid import UUID

from instep_server.account.models import Account
from instep_server.schemas import ApiModel, UtcDatetime


class AccountResponse(ApiModel):
    auth_subject: UUID
    email: str
    created_at: UtcDatetime
    photo_updated_at: UtcDatetime | None

    @classmethod
    def from_account(cls, account: Account) -> Self:
        return cls(
            auth_subject=account.id,
            email=account.email,
            created_at=account.created_at,
            photo_updated_at=account.photo_updated_at,
        )
