"""Authorises each connection and puts it in the room of its one credential."""

from flask import request, session
from flask_socketio import ConnectionRefusedError, join_room

from outrider.auth.guards import authenticate_token
from outrider.auth.sessions import authenticate_session
from outrider.config import get_settings
from outrider.console.sessions import find_session
from outrider.error_handlers import convert_exception
from outrider.errors import UnauthorizedError
from outrider.live.rooms import get_operator_session_room, get_rider_session_room, get_share_room
from outrider.riders.models import Rider
from outrider.sharing.service import find_shared_trip

# The key in Flask-SocketIO's per-connection session, which never reaches a cookie.
RIDER_TOKEN_KEY = "rider_token"


def handle_connect(auth: object = None) -> None:
    """The refusal's message is the error code, and its data is the error body."""
    try:
        join_room(_authorize_room(auth if isinstance(auth, dict) else {}))
    except Exception as exception:
        error = convert_exception(exception)
        raise ConnectionRefusedError(error.code, error.to_body()) from None


def authenticate_connected_rider() -> Rider:
    """Check the token again, because its session may have been revoked since the connection."""
    if RIDER_TOKEN_KEY not in session:
        raise UnauthorizedError
    return authenticate_token(session[RIDER_TOKEN_KEY])


def _authorize_room(auth: dict[str, object]) -> str:
    if "token" in auth:
        return _authorize_rider(str(auth["token"]))
    if "share_token" in auth:
        return _authorize_contact(str(auth["share_token"]))
    return _authorize_operator()


def _authorize_rider(token: str) -> str:
    rider_session = authenticate_session(token)
    session[RIDER_TOKEN_KEY] = token
    return get_rider_session_room(rider_session.id)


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
