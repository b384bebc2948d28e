import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from instep_server.account.models import Account
from instep_server.account.service import lock_account
from instep_server.dependencies import SessionDep, SettingsDep
from instep_server.events.notifications import Notification, publish_notification
from instep_server.photos.errors import PhotoNotFoundError
from instep_server.photos.images import normalize_photo
from instep_server.photos.storage import read_photo_file, remove_photo_file, write_photo_file

# One thread bounds memory: the largest allowed PNG decodes to 256 MB per copy.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


@dataclass
class PhotoService:
    session: SessionDep
    settings: SettingsDep

    async def replace_photo(self, account_id: UUID, content: bytes) -> Account:
        jpeg = await asyncio.wrap_future(image_executor.submit(normalize_photo, content))
        async with self.session.begin():
            account = await lock_account(self.session, account_id)
            account.photo_updated_at = datetime.now(UTC)
            await self._publish_change(account_id)
            await write_photo_file(self.settings.photo_directory, account_id, jpeg)
        return account

    async def read_photo(self, account: Account) -> bytes:
        if account.photo_updated_at is None:
            raise PhotoNotFoundError
        return await read_photo_file(self.settings.photo_directory, account.id)

    async def remove_photo(self, account_id: UUID) -> None:
        async with self.session.begin():
            account = await lock_account(self.session, account_id)
            if account.photo_updated_at is not None:
                account.photo_updated_at = None
                await self._publish_change(account_id)
            await remove_photo_file(self.settings.photo_directory, account_id)

    async def _publish_change(self, account_id: UUID) -> None:
        notification = Notification(type="photoChanged", account_id=account_id)
        await publish_notification(self.session, notification)


PhotoServiceDep = Annotated[PhotoService, Depends()]
