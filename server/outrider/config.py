"""Settings, read from environment variables of the same name."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    secret_key: str = Field(min_length=32)
    public_url: str
    geodata_dir: Path | None = None

    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = None

    # Prefixes every Redis key and channel, so that deployments can share one Redis.
    redis_prefix: str = "outrider"
    # Browser origins, other than public_url, that may call the API.
    extra_origins: list[str] = []
