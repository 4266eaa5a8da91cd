"""Settings, read from environment variables of the same name."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SETTINGS_EXTENSION = "settings"


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


# Flask-Limiter's notation, such as "5 per minute; 30 per day".
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
Origin = Annotated[
    str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: str = Field(min_length=32, repr=False)
    public_url: Origin
    geodata_dir: Path | None = None
    tile_cache_dir: Path = Field(default_factory=lambda: Path.home() / ".cache/outrider/tiles")
    tile_cache_mb: int = Field(default=256, ge=1)

    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_timeout_s: float = Field(default=5, gt=0)

    # Prefixes every Redis key and channel, so that deployments can share one Redis.
    redis_prefix: str = "outrider"
    # Browser origins, other than public_url, that may call the API. Separated by commas.
    extra_origins: Annotated[list[Origin], NoDecode] = []
    # Number of reverse proxies whose X-Forwarded-For and X-Forwarded-Proto are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Maximum number of PostgreSQL connections per process.
    database_pool_size: int = Field(default=10, ge=1)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    rate_limit_codes_per_address: RateLimit = "5 per 5 minutes; 30 per day"
    rate_limit_codes_per_client: RateLimit = "60 per hour"
    rate_limit_verifications_per_client: RateLimit = "300 per hour"
    rate_limit_support_messages: RateLimit = "10 per hour"
    rate_limit_exports: RateLimit = "10 per hour"
    rate_limit_publishing: RateLimit = "60 per hour"
    rate_limit_routes: RateLimit = "120 per minute"

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, value: str) -> str:
        return "postgresql+psycopg://" + value.partition("://")[2]

    @field_validator("extra_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables. " + "; ".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions[SETTINGS_EXTENSION]
    return settings
