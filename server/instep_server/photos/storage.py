"""Photo files. A caller that changes a file holds the lock on its account's row."""

from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from instep_server.photos.errors import PhotoNotFoundError


def get_photo_path(directory: Path, account_id: UUID) -> Path:
    return directory / f"{account_id}.jpg"


def get_temporary_path(directory: Path, account_id: UUID) -> Path:
    return directory / f"{account_id}.tmp"


async def write_photo_file(directory: Path, account_id: UUID, content: bytes) -> None:
    """Replace the photo atomically, so that a reader never sees a partial file."""
    await aiofiles.os.makedirs(directory, mode=0o700, exist_ok=True)
    temporary_path = get_temporary_path(directory, account_id)
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, get_photo_path(directory, account_id))


async def read_photo_file(directory: Path, account_id: UUID) -> bytes:
    try:
        async with aiofiles.open(get_photo_path(directory, account_id), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise PhotoNotFoundError from error


async def remove_photo_file(directory: Path, account_id: UUID) -> None:
    """Remove the photo, and the temporary file of an interrupted write."""
    for path in (get_photo_path(directory, account_id), get_temporary_path(directory, account_id)):
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)
