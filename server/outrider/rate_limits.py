"""Rate limits. There is no default limit, so no limit can refuse an incident."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from outrider.config import Settings

REDIS_TIMEOUT_S = 0.25

limiter = Limiter(key_func=get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_prefix}:limits",
            "socket_timeout": REDIS_TIMEOUT_S,
            "socket_connect_timeout": REDIS_TIMEOUT_S,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
