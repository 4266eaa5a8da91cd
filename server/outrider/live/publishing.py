import logging
from typing import Any

from flask import current_app

logger = logging.getLogger(__name__)


def publish_event(event: str, payload: dict[str, Any], room: str | list[str]) -> None:
    """Emit a JSON-ready payload to one or more rooms. Call it after the commit; it never raises."""
    # Socket.IO treats an empty recipient as a broadcast to every client.
    if not room:
        return
    try:
        current_app.extensions["socketio"].emit(event, payload, to=room)
    except Exception:
        logger.exception("Cannot publish event %s", event)
