"""The base of the domain errors, and their translation to HTTP responses."""

import logging
from enum import StrEnum
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from instep_server.schemas import ApiModel

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INVALID_CODE = "invalidCode"
    INVALID_TOKEN = "invalidToken"
    RATE_LIMITED = "rateLimited"
    CODE_ATTEMPTS_EXCEEDED = "codeAttemptsExceeded"
    PHOTO_NOT_FOUND = "photoNotFound"
    PHOTO_TOO_LARGE = "photoTooLarge"
    UNSUPPORTED_PHOTO = "unsupportedPhoto"
    MAIL_UNAVAILABLE = "mailUnavailable"
    DATABASE_UNAVAILABLE = "databaseUnavailable"


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class DomainError(Exception):
    """An expected failure. The docstring of a subclass describes it in the OpenAPI document."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def get_headers(self) -> dict[str, str]:
        return {}


class InvalidRequestError(DomainError):
    """The request body does not match its schema."""

    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class DatabaseUnavailableError(DomainError):
    """The database is unreachable."""

    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE


def describe_errors(*error_classes: type[DomainError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that uses the database."""
    descriptions: dict[int, list[str]] = {}
    all_classes: list[type[DomainError]] = [*error_classes, DatabaseUnavailableError]
    for error_class in all_classes:
        description = f"`{error_class.code}`: {error_class.__doc__}"
        descriptions.setdefault(error_class.status_code, []).append(description)
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(status_descriptions)}
        for status_code, status_descriptions in descriptions.items()
    }


def create_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.get_headers())


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, which can contain a sign-in code.
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return create_error_response(InvalidRequestError("; ".join(problems)))

    @app.exception_handler(400)
    async def handle_unparsable_body(_: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(InvalidRequestError(error.detail))

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database request failed: %s", error)
        return create_error_response(DatabaseUnavailableError("database is unavailable"))

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
