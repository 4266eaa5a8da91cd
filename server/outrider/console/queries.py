"""The console's lists."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import joinedload

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.incidents.escalation import open_overdue_incidents
from outrider.incidents.models import ESCALATED_STATUSES, Incident, IncidentStatus
from outrider.incidents.operator_actions import require_opened
from outrider.pagination import Page, PageQuery, fetch_page

RECENT_PERIOD = timedelta(hours=1)
MAX_RECENT_COUNT = 8


def list_queue() -> list[Incident]:
    """Return the unresolved incidents, oldest first, then those that await an acknowledgement."""
    open_overdue_incidents()
    query = (
        _select_opened()
        .where(or_(Incident.status.in_(ESCALATED_STATUSES), Incident.needs_acknowledgement))
        .order_by(Incident.needs_acknowledgement, Incident.opened_at, Incident.id)
    )
    return list(db.session.scalars(query))


def list_recently_resolved() -> list[Incident]:
    query = (
        _select_opened()
        .where(Incident.resolved_at > get_utc_now() - RECENT_PERIOD)
        .where(~Incident.needs_acknowledgement)
        .order_by(Incident.resolved_at.desc())
        .limit(MAX_RECENT_COUNT)
    )
    return list(db.session.scalars(query))


def list_history(page_query: PageQuery, status: IncidentStatus | None) -> Page[Incident]:
    query = _select_opened().where(Incident.resolved_at.is_not(None))
    if status is not None:
        query = query.where(Incident.status == status)
    return fetch_page(query, Incident.detected_at, Incident.id, page_query)


def get_opened_incident(incident_id: UUID) -> Incident:
    return require_opened(db.session.scalar(_select_opened().where(Incident.id == incident_id)))


def _select_opened() -> Select[Incident]:
    return (
        select(Incident)
        .where(Incident.opened_at.is_not(None))
        .options(joinedload(Incident.rider), joinedload(Incident.operator))
        # The selected incident is already in the session, and may have changed since.
        .execution_options(populate_existing=True)
    )
