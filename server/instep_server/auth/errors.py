from instep_server.errors import DomainError, ErrorCode
from instep_server.rate_limits.service import RateLimitedError


class InvalidCodeError(DomainError):
    """The code is wrong, expired, used or unknown."""

    status_code = 401
    code = ErrorCode.INVALID_CODE

    def __init__(self) -> None:
        super().__init__("code is incorrect or expired")


class CodeAttemptsExceededError(RateLimitedError):
    """The code has no attempts left. Request a new one after `Retry-After` seconds."""

    code = ErrorCode.CODE_ATTEMPTS_EXCEEDED


class InvalidTokenError(DomainError):
    """The token is missing, malformed, expired or revoked."""

    status_code = 401
    code = ErrorCode.INVALID_TOKEN

    def __init__(self) -> None:
        super().__init__("token is missing, malformed, expired or revoked")

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}
