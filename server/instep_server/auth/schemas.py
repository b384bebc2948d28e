from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from instep_server.schemas import ApiModel, UtcDatetime

CODE_LENGTH = 6


def normalize_email(email: str) -> str:
    # Mail software decodes "=?" as the start of an RFC 2047 word, which changes the address.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return validate_email(email.strip().lower(), check_deliverability=False).normalized


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[
    str,
    Field(
        max_length=320,
        description="Case and surrounding spaces are ignored.",
        json_schema_extra={"format": "email"},
    ),
    AfterValidator(normalize_email),
]
Code = Annotated[
    str,
    Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$", description="Spaces are ignored."),
    BeforeValidator(remove_whitespace),
]


class StartSignInRequest(ApiModel):
    email: Email


class VerifyCodeRequest(ApiModel):
    email: Email
    code: Code


class TokenResponse(ApiModel):
    token: str
    auth_subject: UUID
    email: str
    expires_at: UtcDatetime
