"""Bearer authentication of riders."""

from apiflask import HTTPTokenAuth
from flask import request

from outrider.auth.sessions import decode_session_id, load_session_rider
from outrider.errors import UnauthorizedError
from outrider.riders.models import Rider

rider_auth = HTTPTokenAuth()


def authenticate_token(token: str) -> Rider:
    """Raises UnauthorizedError when `token` is malformed, expired or revoked."""
    return load_session_rider(decode_session_id(token))


rider_auth.verify_token(authenticate_token)


def get_current_rider() -> Rider:
    rider = rider_auth.current_user
    if not isinstance(rider, Rider):
        raise UnauthorizedError
    return rider


def get_current_token() -> str:
    if request.authorization is None or request.authorization.token is None:
        raise UnauthorizedError
    return request.authorization.token


def get_rider_key() -> str:
    """The `key_func` of a per-rider rate limit, which is declared below `auth_required`."""
    return str(get_current_rider().id)
