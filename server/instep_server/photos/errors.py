from instep_server.errors import DomainError, ErrorCode


class PhotoNotFoundError(DomainError):
    """The account has no photo."""

    status_code = 404
    code = ErrorCode.PHOTO_NOT_FOUND

    def __init__(self) -> None:
        super().__init__("account has no photo")


class PhotoTooLargeError(DomainError):
    """The file exceeds 10 MB or 64 megapixels. A far larger body gets a plain-text 413."""

    status_code = 413
    code = ErrorCode.PHOTO_TOO_LARGE


class UnsupportedPhotoError(DomainError):
    """The file is not a complete JPEG or PNG image."""

    status_code = 415
    code = ErrorCode.UNSUPPORTED_PHOTO
