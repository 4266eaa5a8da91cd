"""The server-owned countdown. The deadline is a column, so it survives every process."""

from sqlalchemy import select

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.incidents.events import publish_incident_change
from outrider.incidents.models import Incident, IncidentEvent, IncidentStatus
from outrider.incidents.states import SYSTEM, apply_transition


def open_if_overdue(incident: Incident) -> None:
    """Open a locked incident whose deadline has passed. The caller commits."""
    if incident.status is IncidentStatus.COUNTDOWN and incident.deadline_at <= get_utc_now():
        apply_transition(incident, IncidentEvent.DEADLINE_PASSED, SYSTEM)


def open_overdue_incidents() -> None:
    """Open every overdue countdown, exactly once, however many processes call this at a time."""
    incidents = db.session.scalars(
        select(Incident)
        .where(Incident.status == IncidentStatus.COUNTDOWN, Incident.deadline_at <= get_utc_now())
        .order_by(Incident.deadline_at)
        # A locked row must not delay the others. If it stays in countdown, the next call opens it.
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()
    for incident in incidents:
        open_if_overdue(incident)
    db.session.commit()
    for incident in incidents:
        publish_incident_change(incident, is_newly_opened=True)
