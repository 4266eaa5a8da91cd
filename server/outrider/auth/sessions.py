"""Riders' sessions: a database row, and a signed token that names it."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update

from outrider.auth.models import RiderSession
from outrider.auth.schemas import SessionSchema
from outrider.clock import get_utc_now
from outrider.config import get_settings
from outrider.database import db
from outrider.errors import UnauthorizedError
from outrider.riders.models import Rider

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "rider"
# Built once, because it runs for every position upload.
SELECT_SESSION_RIDER_ID = select(RiderSession.rider_id).where(
    RiderSession.id == bindparam("session_id"), RiderSession.expires_at > bindparam("now")
)


def create_session(rider: Rider) -> SessionSchema:
    session = RiderSession(rider_id=rider.id, expires_at=get_utc_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    return issue_token(session.id, session.expires_at)


def renew_session(token: str) -> SessionSchema:
    """Extend the session. `token` stays valid, so a lost response signs nobody out."""
    session_id = decode_session_id(token)
    expires_at = get_utc_now() + SESSION_LIFETIME
    db.session.execute(
        update(RiderSession).where(RiderSession.id == session_id).values(expires_at=expires_at)
    )
    db.session.commit()
    return issue_token(session_id, expires_at)


def revoke_session(token: str) -> None:
    db.session.execute(delete(RiderSession).where(RiderSession.id == decode_session_id(token)))
    db.session.commit()


def get_session_rider_id(session_id: UUID) -> UUID:
    """Raises UnauthorizedError when the session is expired or revoked."""
    parameters = {"session_id": session_id, "now": get_utc_now()}
    rider_id: UUID | None = db.session.connection().scalar(SELECT_SESSION_RIDER_ID, parameters)
    if rider_id is None:
        raise UnauthorizedError
    return rider_id


def load_session_rider(session_id: UUID) -> Rider:
    """Raises UnauthorizedError when the session is expired or revoked."""
    session = db.session.get(RiderSession, session_id)
    if session is None or session.expires_at <= get_utc_now():
        raise UnauthorizedError
    return session.rider


def list_active_session_ids(rider_id: UUID) -> list[UUID]:
    statement = select(RiderSession.id).where(
        RiderSession.rider_id == rider_id, RiderSession.expires_at > get_utc_now()
    )
    return list(db.session.scalars(statement))


def delete_expired_sessions() -> None:
    db.session.execute(delete(RiderSession).where(RiderSession.expires_at <= get_utc_now()))
    db.session.commit()


def issue_token(session_id: UUID, expires_at: datetime) -> SessionSchema:
    claims = {"sid": str(session_id), "aud": TOKEN_AUDIENCE, "exp": expires_at}
    token = jwt.encode(claims, get_signing_key(), TOKEN_ALGORITHM)
    return SessionSchema(token=token, expires_at=expires_at)


def decode_session_id(token: str) -> UUID:
    """Raises UnauthorizedError when `token` is malformed or expired."""
    try:
        claims = jwt.decode(
            token,
            get_signing_key(),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require": ["exp", "sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise UnauthorizedError from None
    return UUID(claims["sid"])


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key, TOKEN_ALGORITHM)
