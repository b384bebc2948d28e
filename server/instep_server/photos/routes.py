from typing import Annotated

from fastapi import APIRouter, File, Response, UploadFile

from instep_server.account.schemas import AccountResponse
from instep_server.auth.errors import InvalidTokenError
from instep_server.auth.tokens import PrincipalDep
from instep_server.errors import InvalidRequestError, describe_errors
from instep_server.photos.errors import (
    PhotoNotFoundError,
    PhotoTooLargeError,
    UnsupportedPhotoError,
)
from instep_server.photos.images import MAX_FILE_BYTES
from instep_server.photos.service import PhotoServiceDep
from instep_server.schemas import ApiModel

MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
JPEG_MEDIA_TYPE = "image/jpeg"

router = APIRouter(
    prefix="/account/photo", tags=["account"], responses=describe_errors(InvalidTokenError)
)


class UploadPhotoRequest(ApiModel):
    file: UploadFile


@router.put(
    "",
    max_body_size=MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(PhotoTooLargeError, UnsupportedPhotoError, InvalidRequestError),
)
async def upload_photo(
    body: Annotated[UploadPhotoRequest, File()], principal: PrincipalDep, service: PhotoServiceDep
) -> AccountResponse:
    """Replace the photo with `file`, a JPEG or PNG of up to 10 MB."""
    account = await service.replace_photo(principal.account.id, await body.file.read())
    return AccountResponse.from_account(account)


@router.get(
    "",
    response_class=Response,
    responses={
        200: {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(PhotoNotFoundError),
    },
)
async def get_photo(principal: PrincipalDep, service: PhotoServiceDep) -> Response:
    """Return the photo as a JPEG of at most 512 by 512 pixels."""
    jpeg = await service.read_photo(principal.account)
    # All accounts share this URL, so a cache could show one account's photo to another.
    return Response(jpeg, media_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": "no-store"})


@router.delete("", status_code=204)
async def delete_photo(principal: PrincipalDep, service: PhotoServiceDep) -> None:
    """Remove the photo, if there is one."""
    await service.remove_photo(principal.account.id)
