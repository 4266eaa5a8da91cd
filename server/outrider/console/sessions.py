"""Operator sessions: a row in PostgreSQL, named by the signed session cookie."""

from datetime import timedelta
from uuid import UUID

from flask import g, session
from sqlalchemy import delete, select

from outrider.clock import get_utc_now
from outrider.console.models import Operator, OperatorSession
from outrider.database import db

COOKIE_KEY = "operator_session_id"
# Polling renews the session, so an open console is never signed out.
IDLE_LIFETIME = timedelta(hours=12)
RENEWAL_INTERVAL = timedelta(hours=1)


def start_session(operator: Operator) -> None:
    operator_session = OperatorSession(operator=operator, expires_at=get_utc_now() + IDLE_LIFETIME)
    db.session.add(operator_session)
    db.session.commit()
    session.clear()
    session[COOKIE_KEY] = operator_session.id


def end_session() -> None:
    db.session.execute(delete(OperatorSession).where(OperatorSession.id == session.get(COOKIE_KEY)))
    db.session.commit()
    session.clear()


def find_session() -> OperatorSession | None:
    """Return the unexpired session that the request's cookie names."""
    if COOKIE_KEY not in session:
        return None
    return db.session.scalar(
        select(OperatorSession).where(
            OperatorSession.id == session[COOKIE_KEY],
            OperatorSession.expires_at > get_utc_now(),
        )
    )


def authenticate_operator() -> bool:
    """Return whether an operator is signed in. If so, renew the session and set the operator."""
    operator_session = find_session()
    if operator_session is None:
        return False
    expires_at = get_utc_now() + IDLE_LIFETIME
    if expires_at - operator_session.expires_at > RENEWAL_INTERVAL:
        operator_session.expires_at = expires_at
        db.session.commit()
    g.operator = operator_session.operator
    return True


def get_current_operator() -> Operator:
    operator: Operator = g.operator
    return operator


def list_operator_session_ids() -> list[UUID]:
    query = select(OperatorSession.id).where(OperatorSession.expires_at > get_utc_now())
    return list(db.session.scalars(query))


def delete_expired_operator_sessions() -> None:
    db.session.execute(delete(OperatorSession).where(OperatorSession.expires_at <= get_utc_now()))
    db.session.commit()
