"""Authorises each connection and puts it in the room of its one credential."""

from uuid import UUID

from flask import request, session
from flask_socketio import ConnectionRefusedError, join_room

from outrider.auth.sessions import decode_session_id, load_session_rider
from outrider.config import get_settings
from outrider.console.sessions import find_session
from outrider.error_handlers import convert_exception
from outrider.errors import UnauthorizedError
from outrider.live.rooms import get_operator_session_room, get_rider_session_room, get_share_room
from outrider.sharing.service import find_shared_trip

# The key in Flask-SocketIO's per-connection session, which never reaches a cookie.
RIDER_SESSION_KEY = "rider_session_id"


def handle_connect(auth: object = None) -> None:
    """The refusal's message is the error code, and its data is the error body."""
    try:
        join_room(_authorize_room(auth if isinstance(auth, dict) else {}))
    except Exception as exception:
        error = convert_exception(exception)
        raise ConnectionRefusedError(error.code, error.to_body()) from None


def get_connected_session_id() -> UUID:
    """Return the id of the rider's session, which may have been revoked since the connection."""
    if RIDER_SESSION_KEY not in session:
        raise UnauthorizedError
    session_id: UUID = session[RIDER_SESSION_KEY]
    return session_id


def _authorize_room(auth: dict[str, object]) -> str:
    if "token" in auth:
        return _authorize_rider(str(auth["token"]))
    if "share_token" in auth:
        return _authorize_contact(str(auth["share_token"]))
    return _authorize_operator()


def _authorize_rider(token: str) -> str:
    session_id = decode_session_id(token)
    load_session_rider(session_id)
    session[RIDER_SESSION_KEY] = session_id
    return get_rider_session_room(session_id)


def _authorize_contact(share_token: str) -> str:
    if find_shared_trip(share_token) is None:
        raise UnauthorizedError
    return get_share_room(share_token)


def _authorize_operator() -> str:
    operator_session = find_session()
    # extra_origins may use a bearer token, but not the cookie.
    if operator_session is None or request.origin in get_settings().extra_origins:
        raise UnauthorizedError
    return get_operator_session_room(operator_session.id)
