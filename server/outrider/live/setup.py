from typing import Any
from urllib.parse import urlsplit

from flask import Flask
from flask_socketio import SocketIO

from outrider.config import get_settings
from outrider.live import connections, handlers
from outrider.live.redis_manager import BoundedRedisManager

# A batch of 500 track points is about 60 kB.
MAX_MESSAGE_BYTES = 256 * 1024


def init_live_events(app: Flask) -> None:
    settings = get_settings()
    allowed_origins = {settings.public_url, *settings.extra_origins}

    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the address that it connects to as the Origin.
        is_same_host = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_same_host or origin in allowed_origins

    socketio = SocketIO(
        app,
        async_mode="gevent",
        client_manager=BoundedRedisManager(settings.redis_url, f"{settings.redis_prefix}:events"),
        cors_allowed_origins=is_origin_allowed,
        # Long polling would need sticky routing between web processes.
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", connections.handle_connect)
    socketio.on_event("trip:position", handlers.handle_trip_position)
    socketio.on_event("incident:create", handlers.handle_incident_create)
    socketio.on_event("incident:position", handlers.handle_incident_position)
    socketio.on_error_default(handlers.handle_error)
