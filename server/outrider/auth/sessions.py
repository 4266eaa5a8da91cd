"""Riders' sessions: a database row, and a signed token that names it."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update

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


def authenticate_session(token: str) -> RiderSession:
    """Raises UnauthorizedError when `token` is malformed, expired or revoked."""
    session = db.session.get(RiderSession, decode_session_id(token))
    if session is None or session.expires_at <= get_utc_now():
        raise UnauthorizedError
    return session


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
