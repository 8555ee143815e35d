"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# The app's timeout is 10 s, so a dependency must fail sooner for the 503 to reach it.
DATABASE_TIMEOUT_SECONDS = 4
REDIS_TIMEOUT_SECONDS = 1
READ_POOL_BIND = "read_pool"
ENGINE_OPTIONS = {
    "pool_timeout": DATABASE_TIMEOUT_SECONDS,
    "connect_args": {
        "connect_timeout": DATABASE_TIMEOUT_SECONDS,
        "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000,
    },
    # An overflow connection is opened and closed per use, which is slower than waiting.
    "max_overflow": 0,
    "pool_size": 8,
    # Keeps email addresses and share codes out of logged exceptions.
    "hide_parameters": True,
}
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


def split_on_commas(value: str | list[str]) -> list[str]:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def strip_trailing_slash(url: str) -> str:
    return url.rstrip("/")


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://[^/]"), AfterValidator(strip_trailing_slash)]
MailSecurity = Literal["starttls", "tls", "none"]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    jwt_secret_key: SecretStr = Field(min_length=32)
    mail_server: str
    mail_port: int = Field(ge=1, le=65535)
    mail_default_sender: str
    public_base_url: BaseUrl
    media_directory: Annotated[Path, AfterValidator(Path.absolute)]

    mail_security: MailSecurity | None = None
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    redis_key_prefix: str = "foxleaf"
    cover_url_template: str | None = None
    operator_contact: str | None = None

    max_shares_per_account: int = Field(default=20, ge=1)
    max_uploads_per_account: int = Field(default=100, ge=1)
    rate_limit_code_per_ip: RateLimit = "20 per hour"
    rate_limit_code_per_email: RateLimit = "5 per hour; 15 per day"
    rate_limit_verify_per_ip: RateLimit = "30 per 10 minutes"
    rate_limit_unknown_share_per_ip: RateLimit = "30 per 10 minutes"
    # Enough to fill in the details of 2,500 books, at two searches each.
    rate_limit_search_per_ip: RateLimit = "5000 per 5 minutes"
    rate_limit_upload_per_account: RateLimit = "60 per hour"


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        # str(error) would include the values, and some are secrets.
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables:\n  " + "\n  ".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SETTINGS": settings,
        "MAX_CONTENT_LENGTH": DEFAULT_MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        # pool_pre_ping replaces the connections that a PostgreSQL restart closed.
        "SQLALCHEMY_ENGINE_OPTIONS": {**ENGINE_OPTIONS, "pool_pre_ping": True},
        "SQLALCHEMY_BINDS": {
            READ_POOL_BIND: {
                **ENGINE_OPTIONS,
                "url": settings.database_url,
                "isolation_level": "AUTOCOMMIT",
            }
        },
        "JWT_SECRET_KEY": settings.jwt_secret_key.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        # While Redis is down each process counts for itself, and viewers still get the shelf.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Requests in flight when Redis fails miss that fallback; they are logged and served.
        "RATELIMIT_SWALLOW_ERRORS": True,
    }
