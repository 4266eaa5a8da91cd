"""Settings for development, tests and benchmarks."""

import os
from pathlib import Path

from outrider.config import Settings
from outrider.geodata.bundled import get_build_hash

SERVER_DIRECTORY = Path(__file__).parent.parent
VAR_DIRECTORY = SERVER_DIRECTORY / "var"
# The hash changes with the build code, so an outdated region is never reused.
BUNDLED_REGION_DIRECTORY = VAR_DIRECTORY / "regions" / f"riviera-{get_build_hash()}"
# With no host, libpq connects through the local socket as the operating system's user.
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///outrider_dev"
REDIS_URL = os.environ.get("REDIS_URL") or "redis://localhost:6379/0"
# Tests and benchmarks sign in hundreds of accounts from one address.
RELAXED_RATE_LIMITS = {
    name: "1000000 per minute" for name in Settings.model_fields if name.startswith("rate_limit_")
}


def create_dev_settings(**overrides: object) -> Settings:
    defaults = {
        "database_url": DATABASE_URL,
        "redis_url": REDIS_URL,
        "redis_prefix": "outrider-dev",
        "secret_key": "development-only-secret-key-0123456789",
        "public_url": os.environ.get("PUBLIC_URL") or "http://localhost:8000",
        "geodata_dir": os.environ.get("GEODATA_DIR") or BUNDLED_REGION_DIRECTORY,
        "tile_cache_dir": VAR_DIRECTORY / "tiles",
        "mail_server": "127.0.0.1",
        "mail_port": 1025,
        "mail_use_tls": False,
        "mail_use_ssl": False,
        "mail_username": None,
        "mail_password": None,
        "mail_default_sender": "Outrider <no-reply@example.com>",
    }
    return Settings.model_validate(defaults | overrides)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment from which a child process reads the same `settings`."""
    environment = dict(os.environ)
    for name, value in settings.model_dump(mode="json").items():
        if value is None:
            environment.pop(name.upper(), None)
        else:
            environment[name.upper()] = ",".join(value) if isinstance(value, list) else str(value)
    return environment
