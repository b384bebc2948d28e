from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from instep_server.account.models import Account, PendingDeletion
from instep_server.auth.errors import InvalidTokenError
from instep_server.auth.models import SignInCode
from instep_server.events.notifications import Notification, publish_notification
from instep_server.mail import send_mail
from instep_server.photos.storage import remove_photo_file
from instep_server.settings import Settings

# After this period the address is erased even if the email was never delivered.
CONFIRMATION_PERIOD = timedelta(days=3)
CONFIRMATION_SUBJECT = "Your Instep account has been deleted"
CONFIRMATION_BODY = """\
We've deleted your Instep account and your profile photo.

Your runs were only ever stored on your phone, so we hold no copy of them.

Thank you for running with us.
"""


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Lock the account in the caller's transaction, unless another request deleted it."""
    account = await session.get(Account, account_id, with_for_update=True, populate_existing=True)
    if account is None:
        raise InvalidTokenError
    return account


async def begin_account_deletion(session: AsyncSession, account: Account) -> None:
    """Delete the account, its code and its tokens; leave the rest to the worker."""
    async with session.begin():
        # Verification also locks the code before the account, which prevents a deadlock.
        await session.execute(delete(SignInCode).where(SignInCode.email == account.email))
        await session.delete(await lock_account(session, account.id))
        session.add(
            PendingDeletion(
                account_id=account.id, email=account.email, deleted_at=datetime.now(UTC)
            )
        )
        await publish_notification(
            session, Notification(type="accountDeleted", account_id=account.id)
        )


async def complete_account_deletion(
    session: AsyncSession, settings: Settings, account_id: UUID
) -> None:
    """Remove the photo and send the confirmation. A duplicate call does nothing."""
    async with session.begin():
        deletion = await session.get(
            PendingDeletion, account_id, with_for_update={"skip_locked": True}
        )
        if deletion is None:
            return
        await remove_photo_file(settings.photo_directory, account_id)
        if datetime.now(UTC) - deletion.deleted_at < CONFIRMATION_PERIOD:
            await send_mail(
                settings, email=deletion.email, subject=CONFIRMATION_SUBJECT, body=CONFIRMATION_BODY
            )
        await session.delete(deletion)
