"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    BeforeValidator,
    EmailStr,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("change", "example", "password", "placeholder", "secret")


def split_comma_separated(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: SecretStr) -> SecretStr:
        if not value.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        try:
            make_url(value.get_secret_value())
        except ArgumentError:
            # The text of this error can quote the password.
            raise ValueError(
                "must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME"
            ) from None
        return value

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    secret_key: SecretStr
    photo_directory: Path
    celery_broker_url: SecretStr | None = None

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_worker_count: PositiveInt = 1
    log_level: Literal["info", "warning", "error"] = "info"
    database_pool_size: PositiveInt = 10
    cors_origins: CommaSeparatedList = []
    trusted_proxies: CommaSeparatedList = []

    mail_sender: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_s: PositiveFloat = 8

    max_attempts_per_code: PositiveInt = 5
    max_daily_failures_per_email_and_ip: PositiveInt = 10
    max_daily_failures_per_email: PositiveInt = 50
    min_send_interval_s: NonNegativeInt = 30
    max_hourly_sends_per_email: PositiveInt = 6
    max_hourly_sends_per_ip: PositiveInt = 60

    maintenance_interval_s: PositiveFloat = 900

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, value: SecretStr) -> SecretStr:
        secret_key = value.get_secret_value()
        if (
            len(secret_key) < MIN_SECRET_LENGTH
            or len(set(secret_key)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in secret_key.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return value


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment; exit with one line if it is invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
